import { VALIDATION_NOTE } from '../../clinical';
import { html } from '../../html';
import { formatInputNames, listGraphedSites } from '../contentSelectors';
import type { ReportAudio } from '../graphs/audioExcerpt';
import { createHalfTrendBlock, createTrendBlock } from '../graphs/trendBlocks';
import {
  BODY_FONT_SIZE_PX,
  getStackHeight,
  HALF_WIDTH_PX,
  type Block,
  type FlowItem,
  type TextSection,
} from '../layout/blocks';
import {
  createCaptionBlock,
  createTextBlock,
  MISSING_VALUE,
  renderBlocks,
} from '../layout/elements';
import { wrapText } from '../layout/wrapText';
import type { ReportContent, TrendPoint } from '../reportContent';
import type { ReportOptions } from '../reportOptions';
import { createPhonocardiograms } from './phonocardiograms';
import { createResultBlock } from './resultBlock';
import { createSignalmentBlock } from './signalmentBlock';
import { createSiteTable } from './siteTable';

const COLUMN_BOX = { widthPx: HALF_WIDTH_PX, fontSizePx: BODY_FONT_SIZE_PX };
const MAX_COLUMN_HEIGHT_PX = 240;

/** Sets short texts in a column beside the trend, and long ones at full width after it. */
function arrangeTrendAndTexts(trend: TrendPoint[], texts: TextSection[]): FlowItem[] {
  const column = texts.map(({ title, text }) => createTextBlock(title, wrapText(text, COLUMN_BOX)));
  const columnHeightPx = getStackHeight(column);
  if (texts.length === 0 || columnHeightPx > MAX_COLUMN_HEIGHT_PX) {
    return [createTrendBlock(trend), ...texts];
  }
  const trendBlock = createHalfTrendBlock(trend);
  const markup = html`<div class="halves">
    <div>${trendBlock.markup}</div>
    <div>${renderBlocks(column)}</div>
  </div>`;
  return [{ markup, heightPx: Math.max(trendBlock.heightPx, columnHeightPx) }];
}

function createMethodBlock(content: ReportContent): Block {
  const versions = new Set(content.sites.flatMap(({ analysis }) => analysis?.modelVersion ?? []));
  const modelVersions = [...versions].join(', ') || MISSING_VALUE;
  const inputNames = formatInputNames(content) || MISSING_VALUE;
  return createCaptionBlock(
    `Analysis model: ${modelVersions} · Input: ${inputNames}\n${VALIDATION_NOTE}`,
  );
}

export function listColleagueItems(
  content: ReportContent,
  { sections, summary }: ReportOptions,
  audio: ReportAudio,
): FlowItem[] {
  const graphedSites = sections.includes('graph') ? listGraphedSites(content, 'colleague') : [];
  const notes = sections.includes('notes') ? content.visit.clinicianNotes : '';
  const texts = [
    { title: 'Summary', text: summary },
    { title: 'Clinician notes', text: notes },
  ].filter(({ text }) => text.trim() !== '');

  return [
    createSignalmentBlock(content),
    createResultBlock(content),
    createSiteTable(content.sites),
    createMethodBlock(content),
    ...(graphedSites.length > 0 ? [createPhonocardiograms(graphedSites, audio)] : []),
    ...(sections.includes('trend') ? arrangeTrendAndTexts(content.trend, texts) : texts),
  ];
}
