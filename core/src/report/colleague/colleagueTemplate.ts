import { FILTER_MODE_LABELS, VALIDATION_NOTE } from '../../clinical';
import { html } from '../../html';
import { joinParts } from '../../summary';
import type { ReportAudio } from '../graphs/audioExcerpt';
import { createTrendBlock } from '../graphs/trendBlock';
import { CONTENT_WIDTH_PX, type Block, type FlowItem } from '../layout/blocks';
import {
  createBodyRows,
  createCaptionRows,
  createCreditRows,
  createFlagRow,
  createLineRows,
  joinBlocks,
  MISSING_VALUE,
} from '../layout/elements';
import type { ReportContent } from '../reportContent';
import type { ReportSection } from '../reportOptions';
import { formatInputs, listGraphedTakes, type RecordedTake } from '../reportTakes';
import { getEditableText } from '../reportTexts';
import { createFindingsBlock, createSignalmentBlock } from './fieldBlocks';
import { listRecordItems } from './recordBlocks';
import { createResultBlock } from './resultBlock';
import { listRhythmBlocks } from './rhythmBlock';
import { createSiteTable } from './siteTable';

const STRIP_HEIGHTS_PX = [84, 60, 46];
const SUMMARY_BOX = { widthPx: CONTENT_WIDTH_PX - 40, fontSizePx: 13.3, isBold: true };
const SUMMARY_LINE_HEIGHT_PX = 19;
const MAX_BOXED_LINE_COUNT = 8;
/** The box's borders, padding and title. */
const SUMMARY_FRAME_HEIGHT_PX = 32;

function createSummaryItem(content: ReportContent): FlowItem {
  const { text, storedText } = getEditableText(content, 'colleague-summary');
  const title = text.includes('?') ? 'Question for a colleague' : 'Summary';
  const lineRows = createLineRows(text, SUMMARY_BOX, SUMMARY_LINE_HEIGHT_PX, 'summary-line');
  const creditRows = createCreditRows(content, storedText, SUMMARY_BOX.widthPx);
  if (lineRows.length > MAX_BOXED_LINE_COUNT) {
    return { title, rows: [...createBodyRows(text), ...creditRows] };
  }
  const body = joinBlocks([...lineRows, ...creditRows]);
  return {
    markup: html`<div class="summary frame">
      <h2 class="overline tone-accent">${title}</h2>
      ${body.markup}
    </div>`,
    heightPx: SUMMARY_FRAME_HEIGHT_PX + body.heightPx,
  };
}

function describeProcessing({ recording }: RecordedTake, audio: ReportAudio): string {
  if (audio[recording.id] === undefined) return 'Envelope only';
  const filterLabel = `${FILTER_MODE_LABELS[recording.filterMode]} filter`;
  return recording.noiseCancel ? `${filterLabel}, denoised` : filterLabel;
}

/** audio is null when the report has no phonocardiograms. */
function createMethodBlock(content: ReportContent, audio: ReportAudio | null): Block {
  const takes = listGraphedTakes(content, 'colleague');
  const joinDistinct = (labels: (string | null | undefined)[]): string =>
    joinParts([...new Set(labels)], '; ');
  const versions = joinDistinct(takes.map(({ analysis }) => analysis?.modelVersion));
  const method = joinParts([
    `Analysis model: ${versions || MISSING_VALUE}`,
    `Input: ${formatInputs(content) || MISSING_VALUE}`,
    audio && joinDistinct(takes.map((take) => describeProcessing(take, audio))),
  ]);
  return joinBlocks(createCaptionRows(`${method}\n${VALIDATION_NOTE}`));
}

export function listColleagueLayouts(
  content: ReportContent,
  sections: ReportSection[],
  audio: ReportAudio,
): FlowItem[][] {
  const hasGraphs = sections.includes('graph');
  const openingItems = [
    createSignalmentBlock(content),
    createSummaryItem(content),
    createResultBlock(content),
    { title: 'Flags', rows: content.flags.map(createFlagRow) },
    ...listRecordItems(content),
    createFindingsBlock(content),
  ];
  const closingItems: FlowItem[] = [
    ...listRhythmBlocks(content),
    createMethodBlock(content, hasGraphs ? audio : null),
  ];
  if (sections.includes('trend')) closingItems.push(createTrendBlock(content));
  if (sections.includes('notes')) {
    closingItems.push({
      title: 'Clinician notes',
      rows: createBodyRows(content.visit.clinicianNotes),
    });
  }
  return (hasGraphs ? STRIP_HEIGHTS_PX : [null]).map((stripHeightPx) => [
    ...openingItems,
    createSiteTable(content, audio, stripHeightPx),
    ...closingItems,
  ]);
}
