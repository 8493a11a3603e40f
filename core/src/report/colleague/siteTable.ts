import type { SiteAssessment } from '../../assessment';
import { SITE_LABELS, UNREADABLE_REASON_LABELS } from '../../clinical';
import { html, type Html } from '../../html';
import type { Site } from '../../records';
import { formatGradeSource, formatSiteResult, joinParts } from '../../summary';
import { getTimeTicks } from '../../waveform';
import { GRAPH_DURATION_SEC, type ReportAudio } from '../graphs/audioExcerpt';
import { GRAPH_WINDOW, MAJOR_GRID_SEC, renderGrid, renderTrace } from '../graphs/traceShapes';
import { createTakeTrace, getGraphDurationSec } from '../graphs/traceSource';
import { CONTENT_WIDTH_PX, type Block } from '../layout/blocks';
import { createSectionBlock, getGradeClass, joinBlocks, renderSvg } from '../layout/elements';
import type { ReportContent } from '../reportContent';
import { getReportedTake, isRecorded, type RecordedTake } from '../reportTakes';

export const STRIP_WIDTH_PX = 452;
const TEXT_ROW_HEIGHT_PX = 24;
const TRACE_INSET_PX = 3;
const BORDERS_PX = 2;
const TIME_AXIS_HEIGHT_PX = 13;
const LABEL_MARGIN_PX = 12;

const SITE_POSITIONS: Record<Site, string> = {
  mitral: 'Left, 5th ICS',
  tricuspid: 'Right, 4th ICS',
  pulmonic: 'Left, 3rd ICS',
  aortic: 'Left, 4th ICS',
};

function renderSiteLabel(site: SiteAssessment, isClear: boolean): Html {
  const { result } = site;
  const unreadableReason = getReportedTake(site)?.analysis?.unreadableReason;
  const source = result
    ? formatGradeSource(result)
    : unreadableReason && UNREADABLE_REASON_LABELS[unreadableReason];
  const rateBpm = result?.heartRateBpm ?? null;
  return html`<div class="site-label">
    <p class="site-name muted">
      <b class="tone-ink">${SITE_LABELS[site.site]}</b>
      ${joinParts([SITE_POSITIONS[site.site], rateBpm !== null && `${rateBpm} bpm`])}
    </p>
    <p>
      <b class="${getGradeClass(result?.grade ?? null, isClear && result !== null)}"
        >${formatSiteResult(site)}</b
      >
    </p>
    <p class="muted">${source}</p>
  </div>`;
}

function renderStrip(take: RecordedTake, audio: ReportAudio, heightPx: number): Html {
  const durationSec = getGraphDurationSec(take, audio);
  // A shorter excerpt ends early, which keeps the time scale.
  const traceSize = {
    width: (STRIP_WIDTH_PX * durationSec) / GRAPH_DURATION_SEC,
    height: heightPx - 2 * TRACE_INSET_PX,
  };
  const trace = createTakeTrace(take, audio, { durationSec }, traceSize);
  const grid = renderGrid({ width: STRIP_WIDTH_PX, height: heightPx });
  const shapes = html`${grid}${renderTrace(trace, TRACE_INSET_PX, 0.4)}`;
  return renderSvg(STRIP_WIDTH_PX, heightPx, `${SITE_LABELS[take.site]} phonocardiogram`, shapes);
}

/** Returns the labels under a plot of STRIP_WIDTH_PX that ends at the right margin. */
export function createTimeAxis(ticks: { timeSec: number; x: number }[]): Block {
  const originX = CONTENT_WIDTH_PX - STRIP_WIDTH_PX;
  const labels = ticks.map(({ timeSec, x }) => {
    const labelX = Math.min(originX + x, CONTENT_WIDTH_PX - LABEL_MARGIN_PX);
    return html`<text x="${labelX}" y="12">${timeSec} s</text>`;
  });
  return {
    markup: renderSvg(CONTENT_WIDTH_PX, TIME_AXIS_HEIGHT_PX, 'Time in seconds', html`${labels}`),
    heightPx: TIME_AXIS_HEIGHT_PX,
  };
}

/** Lists all four sites. stripHeightPx is null to leave out the phonocardiograms. */
export function createSiteTable(
  { assessment, isClear }: ReportContent,
  audio: ReportAudio,
  stripHeightPx: number | null,
): Block {
  const rows = joinBlocks(
    assessment.sites.map((site) => {
      const take = getReportedTake(site);
      const hasStrip = stripHeightPx !== null && isRecorded(take);
      const heightPx = hasStrip ? stripHeightPx + 1 : TEXT_ROW_HEIGHT_PX;
      const markup = html`<div
        class="site ${hasStrip ? '' : 'text-only'}"
        style="height: ${heightPx}px"
      >
        ${renderSiteLabel(site, isClear)}${hasStrip && renderStrip(take, audio, stripHeightPx)}
      </div>`;
      return { markup, heightPx };
    }),
  );
  const table = {
    markup: html`<div class="frame">${rows.markup}</div>`,
    heightPx: rows.heightPx + BORDERS_PX,
  };
  if (stripHeightPx === null) return createSectionBlock({ title: 'Sites', rows: [table] });
  return createSectionBlock({
    title: 'Phonocardiograms',
    caption: joinParts([
      Boolean(assessment.grade) && 'Murmur in amber',
      'Each scaled to its peak',
      `${MAJOR_GRID_SEC} s per major line`,
    ]),
    rows: [table, createTimeAxis(getTimeTicks(GRAPH_WINDOW, STRIP_WIDTH_PX, 1))],
  });
}
