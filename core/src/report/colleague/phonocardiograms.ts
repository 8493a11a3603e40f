import { FILTER_MODE_LABELS, SITE_LABELS } from '../../clinical';
import { html, type Html } from '../../html';
import { getTimeTicks } from '../../waveform';
import { GRAPH_DURATION_SEC, type ReportAudio } from '../graphs/audioExcerpt';
import { GRAPH_WINDOW, MAJOR_GRID_SEC, renderGrid, renderTrace } from '../graphs/traceShapes';
import { createSiteTrace, getGraphDurationSec } from '../graphs/traceSource';
import { CONTENT_WIDTH_PX, HEADING_HEIGHT_PX, type Block } from '../layout/blocks';
import {
  ADJUSTED_LEGEND,
  ADJUSTED_MARK,
  getGradeClass,
  renderHeading,
  renderSvg,
} from '../layout/elements';
import type { RecordedSite } from '../reportContent';
import { describeSiteGrade } from './siteTable';

const STRIP_WIDTH_PX = 600;
/** The strips share this height, each up to MAX_STRIP_PITCH_PX. */
const STRIPS_HEIGHT_PX = 236;
const MAX_STRIP_PITCH_PX = 118;
/** A strip's borders and the gap below it. */
const STRIP_MARGIN_PX = 6;
const TRACE_TOP_PX = 12;
const TRACE_BOTTOM_PX = 2;
const TIME_AXIS_HEIGHT_PX = 12;
const LABEL_MARGIN_PX = 9;

function describeProcessing({ recording }: RecordedSite, audio: ReportAudio): string {
  if (audio[recording.id] === undefined) return 'Envelope only';
  const filterLabel = FILTER_MODE_LABELS[recording.filterMode];
  return recording.noiseCancel ? `${filterLabel}, denoised` : `${filterLabel} filter`;
}

function renderStrip(site: RecordedSite, audio: ReportAudio, heightPx: number): Html {
  const siteLabel = SITE_LABELS[site.site];
  const gradeLabel = [describeSiteGrade(site), site.result?.isGradeAdjusted && ADJUSTED_MARK];
  const durationSec = getGraphDurationSec(site, audio);
  // A shorter excerpt ends early, which keeps the time scale.
  const traceSize = {
    width: (STRIP_WIDTH_PX * durationSec) / GRAPH_DURATION_SEC,
    height: heightPx - TRACE_TOP_PX - TRACE_BOTTOM_PX,
  };
  const trace = createSiteTrace(site, audio, { durationSec }, traceSize);
  const soundLabels = trace.soundMarkers
    .filter(({ x }) => x >= LABEL_MARGIN_PX)
    .slice(0, 2)
    .map(({ sound, x }) => html`<text x="${x}" y="10">${sound}</text>`);
  const grid = renderGrid({ width: STRIP_WIDTH_PX, height: heightPx });
  const shapes = html`${grid}${renderTrace(trace, TRACE_TOP_PX, 0.4)}${soundLabels}`;
  return html`<div class="strip frame">
    <div class="strip-label">
      <h3>${siteLabel}</h3>
      <b class="${getGradeClass(site.result?.grade ?? null)}">${gradeLabel}</b>
      <p class="muted">${describeProcessing(site, audio)}</p>
    </div>
    ${renderSvg(STRIP_WIDTH_PX, heightPx, `${siteLabel} phonocardiogram`, shapes)}
  </div>`;
}

function renderTimeAxis(): Html {
  const originX = CONTENT_WIDTH_PX - STRIP_WIDTH_PX - 1;
  const labels = getTimeTicks(GRAPH_WINDOW, STRIP_WIDTH_PX, 1).map(({ timeSec, x }) => {
    const labelX = Math.min(originX + x, CONTENT_WIDTH_PX - LABEL_MARGIN_PX);
    return html`<text x="${labelX}" y="10">${timeSec} s</text>`;
  });
  return renderSvg(CONTENT_WIDTH_PX, TIME_AXIS_HEIGHT_PX, 'Time in seconds', html`${labels}`);
}

export function createPhonocardiograms(sites: RecordedSite[], audio: ReportAudio): Block {
  const caption = [
    sites.some(({ result }) => result?.isGradeAdjusted) && ADJUSTED_LEGEND,
    sites.some(({ result }) => result?.murmurPresent) && 'Murmur in amber',
    'Each scaled to its peak',
    `${MAJOR_GRID_SEC} s per major line`,
  ]
    .filter(Boolean)
    .join(' · ');
  const pitchPx = Math.min(MAX_STRIP_PITCH_PX, Math.floor(STRIPS_HEIGHT_PX / sites.length));
  const strips = sites.map((site) => renderStrip(site, audio, pitchPx - STRIP_MARGIN_PX));
  return {
    markup: html`${renderHeading('Phonocardiograms', caption)}${strips}${renderTimeAxis()}`,
    heightPx: HEADING_HEIGHT_PX + sites.length * pitchPx + TIME_AXIS_HEIGHT_PX,
  };
}
