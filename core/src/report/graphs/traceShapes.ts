import { html, type Html } from '../../html';
import { getTimeTicks, type Size, type Trace } from '../../waveform';
import { PALETTE } from '../layout/palette';
import { GRAPH_DURATION_SEC } from './audioExcerpt';

export const GRAPH_WINDOW = { startSec: 0, endSec: GRAPH_DURATION_SEC };
export const MAJOR_GRID_SEC = 0.2;
const MINOR_GRID_SEC = 0.04;
/** Hides the antialiased edge of the trace beneath the murmur. */
const MURMUR_OVERLAP_PX = 0.5;

function createVerticalLinesPath({ width, height }: Size, stepSec: number): string {
  return getTimeTicks(GRAPH_WINDOW, width, stepSec)
    .map(({ x }) => `M${x.toFixed(1)} 0v${height}`)
    .join('');
}

/** Returns square cells of MINOR_GRID_SEC, with a heavier line every MAJOR_GRID_SEC. */
export function renderGrid(size: Size): Html {
  const cellSizePx = (size.width * MINOR_GRID_SEC) / GRAPH_DURATION_SEC;
  const horizontalLines = Array.from(
    { length: Math.ceil(size.height / cellSizePx) },
    (_, rowIndex) => `M0 ${(rowIndex * cellSizePx).toFixed(1)}h${size.width}`,
  );
  const minorPath = createVerticalLinesPath(size, MINOR_GRID_SEC) + horizontalLines.join('');
  return html`<path d="${minorPath}" stroke="${PALETTE.gridMinor}" stroke-width="0.7" />
    <path d="${createVerticalLinesPath(size, MAJOR_GRID_SEC)}" stroke="${PALETTE.gridMajor}" />`;
}

export function renderTrace(trace: Trace, offsetYPx: number, strokeWidthPx: number): Html {
  const { ink, murmur } = PALETTE;
  return html`<g
    transform="translate(0 ${offsetYPx})"
    stroke-width="${strokeWidthPx}"
    stroke-linejoin="round"
  >
    <path d="${trace.path}" fill="${ink}" stroke="${ink}" />
    <path
      d="${trace.murmurPath}"
      fill="${murmur}"
      stroke="${murmur}"
      stroke-width="${strokeWidthPx + MURMUR_OVERLAP_PX}"
    />
  </g>`;
}
