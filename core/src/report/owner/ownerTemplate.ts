import { formatInputNames } from '../contentSelectors';
import type { ReportAudio } from '../graphs/audioExcerpt';
import { createTrendBlock } from '../graphs/trendBlocks';
import type { FlowItem } from '../layout/blocks';
import { createCaptionBlock } from '../layout/elements';
import type { ReportContent } from '../reportContent';
import type { ReportOptions } from '../reportOptions';
import { createGraphBlocks } from './graphBlocks';
import { canFitUnderHeadline, createHeadlineBlock } from './headlineBlock';
import { createLoudnessBlock } from './loudnessBlock';
import { createNextStepsBlock } from './nextStepsBlock';

const LONG_SUMMARY_LEAD = 'Please read our summary at the end of this report.';

export function listOwnerItems(
  content: ReportContent,
  { sections, summary }: ReportOptions,
  audio: ReportAudio,
): FlowItem[] {
  const { patient, result, trend } = content;
  const isSummaryShort = canFitUnderHeadline(summary);
  const inputNames = formatInputNames(content);

  const items: FlowItem[] = [
    createHeadlineBlock(content, isSummaryShort ? summary : LONG_SUMMARY_LEAD),
  ];
  if (sections.includes('graph')) items.push(...createGraphBlocks(content, audio));
  if (inputNames) items.push(createCaptionBlock(`Sound source: ${inputNames}`));
  if (sections.includes('loudness') && result) {
    items.push(createLoudnessBlock(patient.name, result));
  }
  if (sections.includes('nextSteps')) items.push(createNextStepsBlock(content));
  if (sections.includes('trend')) items.push(createTrendBlock(trend));
  if (!isSummaryShort) items.push({ title: 'Summary', text: summary });
  return items;
}
