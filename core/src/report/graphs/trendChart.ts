import { format } from 'date-fns/format';
import { formatWeight, OUT_OF_DATE_LABEL } from '../../clinical';
import { html, type Html } from '../../html';
import { MAX_LEVINE_GRADE } from '../../records';
import { HALF_WIDTH_PX } from '../layout/blocks';
import { ADJUSTED_LEGEND, ADJUSTED_MARK, MISSING_VALUE, renderSvg } from '../layout/elements';
import { PALETTE } from '../layout/palette';
import type { TrendPoint } from '../reportContent';

export const CHART_TITLE_HEIGHT_PX = 16;
export const DATE_AXIS_HEIGHT_PX = 16;
const PLOT_TOP_PX = 19;
const PLOT_BOTTOM_INSET_PX = 7;

/** The weight axis extends by this fraction at each end, so that a small change looks small. */
const WEIGHT_AXIS_PADDING = 0.04;

interface ChartValue {
  /** Position on the vertical axis in [0, 1]; null draws no point. */
  fraction: number | null;
  label: string;
  color: string;
}

function getPointX(index: number, pointCount: number): number {
  return Math.round(((index + 0.5) / pointCount) * HALF_WIDTH_PX);
}

function renderChart(title: string, values: ChartValue[], heightPx: number): Html {
  const bottomY = heightPx - PLOT_BOTTOM_INSET_PX;
  const points = values.map((value, index) => ({
    ...value,
    x: getPointX(index, values.length),
    y: Math.round(bottomY - (value.fraction ?? 0) * (bottomY - PLOT_TOP_PX)),
  }));
  const plotted = points.filter(({ fraction }) => fraction !== null);
  const segments = plotted.slice(1).map(({ x, y, color }, index) => {
    const line = `M${plotted[index].x} ${plotted[index].y}L${x} ${y}`;
    return html`<path
        d="${line}V${bottomY}H${plotted[index].x}z"
        fill="${color}"
        fill-opacity="0.1"
      />
      <path d="${line}" stroke="${color}" stroke-width="2" />`;
  });
  const shapes = html`<path d="M0 ${bottomY + 0.5}H${HALF_WIDTH_PX}" stroke="${PALETTE.rule}" />
    ${segments}
    <g stroke="${PALETTE.paper}" stroke-width="2">
      ${plotted.map(({ x, y, color }) => html`<circle cx="${x}" cy="${y}" r="5" fill="${color}" />`)}
    </g>
    ${points.map(({ x, y, label }) => html`<text class="value" x="${x}" y="${y - 9}">${label}</text>`)}`;

  return html`<p class="overline muted">${title}</p>
    ${renderSvg(HALF_WIDTH_PX, heightPx, `${title} at each visit`, shapes)}`;
}

export function renderGradeChart(trend: TrendPoint[], heightPx: number): Html {
  const values = trend.map(({ grade, isGradeAdjusted, isOutOfDate }) => ({
    fraction: grade === null ? null : grade / MAX_LEVINE_GRADE,
    label: `${grade ?? MISSING_VALUE}${isGradeAdjusted ? ADJUSTED_MARK : ''}${isOutOfDate ? '†' : ''}`,
    color: grade === 0 ? PALETTE.clear : PALETTE.murmur,
  }));
  return renderChart(`Grade, 0–${MAX_LEVINE_GRADE}`, values, heightPx);
}

export function renderWeightChart(trend: TrendPoint[], heightPx: number): Html {
  const weightsKg = trend.map(({ weightKg }) => weightKg);
  const minKg = Math.min(...weightsKg) * (1 - WEIGHT_AXIS_PADDING);
  const maxKg = Math.max(...weightsKg) * (1 + WEIGHT_AXIS_PADDING);
  const values = weightsKg.map((weightKg) => ({
    fraction: (weightKg - minKg) / (maxKg - minKg),
    label: formatWeight(weightKg),
    color: PALETTE.accent,
  }));
  return renderChart('Weight, kg', values, heightPx);
}

export function renderDateAxis(trend: TrendPoint[]): Html {
  const labels = trend.map(
    ({ date }, index) =>
      html`<text x="${getPointX(index, trend.length)}" y="12">${format(date, 'd MMM yy')}</text>`,
  );
  return renderSvg(HALF_WIDTH_PX, DATE_AXIS_HEIGHT_PX, 'Visit dates', html`${labels}`);
}

/** Explains the marks that renderGradeChart adds to its labels. */
export function getTrendLegend(trend: TrendPoint[]): string {
  return [
    trend.some((point) => point.isGradeAdjusted) && ADJUSTED_LEGEND,
    trend.some((point) => point.isOutOfDate) && `† ${OUT_OF_DATE_LABEL}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
