import { RHYTHM_LABELS, SITE_LABELS } from '../../clinical';
import { html } from '../../html';
import { createIntervalStrip } from '../../waveform';
import type { Block } from '../layout/blocks';
import { createSectionBlock, renderSvg } from '../layout/elements';
import { PALETTE } from '../layout/palette';
import type { ReportContent } from '../reportContent';
import { listGraphedTakes } from '../reportTakes';
import { createTimeAxis, STRIP_WIDTH_PX } from './siteTable';

const PLOT_SIZE = { width: STRIP_WIDTH_PX, height: 28 };
const AXIS_WIDTH_PX = 36;
/** Leaves room for half of a label above and below the plot. */
const PLOT_INSET_PX = 5;
const FIGURE_HEIGHT_PX = PLOT_SIZE.height + 2 * PLOT_INSET_PX;

/** Draws the take whose rhythm the visit states, else the loudest. Returns none without beats. */
export function listRhythmBlocks(content: ReportContent): Block[] {
  const { rhythm, loudestTake } = content.assessment;
  const takes = listGraphedTakes(content, 'colleague').filter(
    ({ analysis }) => analysis?.beats.length,
  );
  const matchingTakes = takes.filter((take) => take.rhythm === rhythm);
  const candidates = matchingTakes.length > 0 ? matchingTakes : takes;
  const take = candidates.find(({ id }) => id === loudestTake?.id) ?? candidates.at(0);
  const strip =
    take?.analysis &&
    createIntervalStrip(take.analysis.beats, take.recording.durationSec, PLOT_SIZE);
  if (!take || !strip) return [];

  const { bars, intervalTicks, timeTicks, beatCount, shortestMs, longestMs } = strip;
  const axis = intervalTicks
    .filter((_, index) => index !== 1)
    .map(
      ({ intervalMs, y }) =>
        html`<path d="M0 ${y}h${PLOT_SIZE.width}" stroke="${PALETTE.rule}" />
          <text x="${-AXIS_WIDTH_PX / 2}" y="${y + 4}">${intervalMs}</text>`,
    );
  const barsPath = bars.map(
    ({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`,
  );
  const shapes = html`<g transform="translate(${AXIS_WIDTH_PX} ${PLOT_INSET_PX})">
    ${axis}<path d="${barsPath.join('')}" fill="${PALETTE.tableRule}" />
  </g>`;
  const markup = html`<div class="rhythm">
    <div>
      <p><b>${RHYTHM_LABELS[take.rhythm ?? 'undetermined']}</b></p>
      <p class="caption">${beatCount} beats · ${shortestMs} to ${longestMs} ms</p>
    </div>
    ${renderSvg(AXIS_WIDTH_PX + PLOT_SIZE.width, FIGURE_HEIGHT_PX, 'Time between beats', shapes)}
  </div>`;
  return [
    createSectionBlock({
      title: 'Rhythm',
      caption: `Time between beats, ms · ${SITE_LABELS[take.site]}, whole recording · From sound; not an ECG`,
      rows: [{ markup, heightPx: FIGURE_HEIGHT_PX }, createTimeAxis(timeTicks)],
    }),
  ];
}
