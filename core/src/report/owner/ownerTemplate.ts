import type { FlagCode } from '../../assessment';
import type { ReportAudio } from '../graphs/audioExcerpt';
import { createTrendBlock } from '../graphs/trendBlock';
import type { Block, FlowItem } from '../layout/blocks';
import {
  createBodyRows,
  createCaptionRows,
  createCreditRows,
  createFlagRow,
  joinBlocks,
} from '../layout/elements';
import type { ReportContent } from '../reportContent';
import type { ReportSection } from '../reportOptions';
import { formatInputs } from '../reportTakes';
import { getEditableText } from '../reportTexts';
import { listGraphLayouts } from './graphBlocks';
import { canFitUnderHeadline, createHeadlineBlock } from './headlineBlock';
import { createBreathsBlock, createWhenToCallBlock } from './homeCareBlocks';
import { createLoudnessBlock } from './loudnessBlock';
import { listOwnerCaveats, listOwnerFlags } from './ownerCaveats';
import { listStatedDiagnoses } from './ownerWording';
import { createNextStepsSection, hasMedicineList, hasNextCheck, listPlanItems } from './planBlocks';

/** The medicines, and a diagnosis with its next check, state their flags in full. */
function createFlagSection(content: ReportContent): FlowItem {
  const statedCodes: FlagCode[] = [];
  if (hasMedicineList(content)) statedCodes.push('medication');
  if (listStatedDiagnoses(content).length > 0 && hasNextCheck(content))
    statedCodes.push('heart_disease');
  return {
    title: 'What needs attention',
    caption: content.assessment.isIncomplete ? 'This result is incomplete' : '',
    rows: listOwnerFlags(content, statedCodes).map(createFlagRow),
  };
}

export function listOwnerLayouts(
  content: ReportContent,
  sections: ReportSection[],
  audio: ReportAudio,
): FlowItem[][] {
  const summary = getEditableText(content, 'owner-summary');
  const caveatRows = listOwnerCaveats(content).flatMap((caveat) => createBodyRows(caveat));
  const inputs = formatInputs(content);
  const sourceRows = inputs ? createCaptionRows(`Sound source: ${inputs}`) : [];

  const openingItems = [
    createHeadlineBlock(content, summary),
    ...(caveatRows.length > 0 ? [joinBlocks(caveatRows)] : []),
    createFlagSection(content),
    ...listPlanItems(content),
  ];
  const closingItems: FlowItem[] = [];
  if (sections.includes('loudness')) closingItems.push(createLoudnessBlock(content));
  if (sections.includes('nextSteps')) {
    closingItems.push(
      createNextStepsSection(content, getEditableText(content, 'owner-next-steps')),
    );
  }
  if (sections.includes('breaths')) closingItems.push(createBreathsBlock(content));
  closingItems.push(createWhenToCallBlock(content));
  if (sections.includes('trend')) closingItems.push(createTrendBlock(content));
  if (!canFitUnderHeadline(summary.text)) {
    const rows = [
      ...createBodyRows(summary.text),
      ...createCreditRows(content, summary.storedText),
    ];
    closingItems.push({ title: 'Summary', rows });
  }

  const graphLayouts: Block[][] = sections.includes('graph')
    ? listGraphLayouts(content, audio)
    : [[]];
  return graphLayouts.map(([graph, ...otherBlocks]) => {
    const graphRows = graph ? [graph, ...sourceRows] : sourceRows;
    const graphBlocks = graphRows.length > 0 ? [joinBlocks(graphRows), ...otherBlocks] : [];
    return [...openingItems, ...graphBlocks, ...closingItems];
  });
}
