import {
  convertWeight,
  formatDateInOrder,
  formatWeightValue,
  type DateOrder,
  type WeightUnit,
} from '../../clinic';
import { ADJUSTED_LABEL } from '../../clinical';
import { html, type Html } from '../../html';
import { MAX_LEVINE_GRADE } from '../../records';
import { joinParts } from '../../summary';
import { getWeightDomain } from '../../waveform';
import { HALF_WIDTH_PX, HEADING_HEIGHT_PX, type Block } from '../layout/blocks';
import { MISSING_VALUE, renderHeading, renderSvg } from '../layout/elements';
import { PALETTE } from '../layout/palette';
import type { ReportContent, TrendPoint } from '../reportContent';

const CHART_TITLE_HEIGHT_PX = 16;
const DATE_AXIS_HEIGHT_PX = 16;
const CHART_HEIGHT_PX = 84;
const PLOT_TOP_PX = 19;
const PLOT_BOTTOM_INSET_PX = 7;

const ADJUSTED_MARK = '*';
const INCOMPLETE_MARK = '†';

interface ChartValue {
  /** Position on the vertical axis in [0, 1]; null draws no point. */
  fraction: number | null;
  label: string;
  color: string;
}

function getPointX(index: number, pointCount: number): number {
  return Math.round(((index + 0.5) / pointCount) * HALF_WIDTH_PX);
}

function renderChart(title: string, values: ChartValue[]): Html {
  const bottomY = CHART_HEIGHT_PX - PLOT_BOTTOM_INSET_PX;
  const points = values.map((value, index) => ({
    ...value,
    x: getPointX(index, values.length),
    y: Math.round(bottomY - (value.fraction ?? 0) * (bottomY - PLOT_TOP_PX)),
  }));
  const plottedPoints = points.filter(({ fraction }) => fraction !== null);
  const segments = plottedPoints.slice(1).map(({ x, y, color }, index) => {
    const line = `M${plottedPoints[index].x} ${plottedPoints[index].y}L${x} ${y}`;
    return html`<path
        d="${line}V${bottomY}H${plottedPoints[index].x}z"
        fill="${color}"
        fill-opacity="0.1"
      />
      <path d="${line}" stroke="${color}" stroke-width="2" />`;
  });
  const shapes = html`<path d="M0 ${bottomY + 0.5}H${HALF_WIDTH_PX}" stroke="${PALETTE.rule}" />
    ${segments}
    <g stroke="${PALETTE.paper}" stroke-width="2">
      ${plottedPoints.map(({ x, y, color }) => html`<circle cx="${x}" cy="${y}" r="5" fill="${color}" />`)}
    </g>
    ${points.map(({ x, y, label }) => html`<text class="value" x="${x}" y="${y - 9}">${label}</text>`)}`;

  return html`<p class="overline muted">${title}</p>
    ${renderSvg(HALF_WIDTH_PX, CHART_HEIGHT_PX, `${title} at each visit`, shapes)}`;
}

function getGradeColor({ grade, isClear }: TrendPoint): string {
  if (isClear) return PALETTE.clear;
  return grade === 0 ? PALETTE.muted : PALETTE.murmur;
}

function renderGradeChart(trend: TrendPoint[]): Html {
  const values = trend.map((point) => ({
    fraction: point.grade === null ? null : point.grade / MAX_LEVINE_GRADE,
    label: joinParts(
      [
        String(point.grade ?? MISSING_VALUE),
        point.isGradeAdjusted && ADJUSTED_MARK,
        point.isIncomplete && INCOMPLETE_MARK,
      ],
      '',
    ),
    color: getGradeColor(point),
  }));
  return renderChart(`Grade, 0–${MAX_LEVINE_GRADE}`, values);
}

function renderWeightChart(trend: TrendPoint[], unit: WeightUnit): Html {
  const weights = trend.flatMap(({ weightKg }) =>
    weightKg === null ? [] : convertWeight(weightKg, unit),
  );
  const getFraction = (weightKg: number): number => {
    const [minimum, maximum] = getWeightDomain(weights);
    return (convertWeight(weightKg, unit) - minimum) / (maximum - minimum);
  };
  const values = trend.map(({ weightKg }) => ({
    fraction: weightKg === null ? null : getFraction(weightKg),
    label: weightKg === null ? MISSING_VALUE : formatWeightValue(weightKg, unit),
    color: PALETTE.accent,
  }));
  return renderChart(`Weight, ${unit}`, values);
}

function renderDateAxis(trend: TrendPoint[], dateOrder: DateOrder): Html {
  const labels = trend.map(
    ({ date }, index) =>
      html`<text class="date muted" x="${getPointX(index, trend.length)}" y="12"
        >${formatDateInOrder(date, dateOrder)}</text
      >`,
  );
  return renderSvg(HALF_WIDTH_PX, DATE_AXIS_HEIGHT_PX, 'Visit dates', html`${labels}`);
}

/** Grade and measured weight side by side. */
export function createTrendBlock({ trend, settings }: ReportContent): Block {
  const legend = joinParts([
    trend.some((point) => point.isGradeAdjusted) && `${ADJUSTED_MARK} ${ADJUSTED_LABEL}`,
    trend.some((point) => point.isIncomplete) && `${INCOMPLETE_MARK} Incomplete visit`,
    trend.some(({ grade, weightKg }) => grade === null || weightKg === null) &&
      `${MISSING_VALUE} Not measured`,
  ]);
  const dateAxis = renderDateAxis(trend, settings.dateOrder);
  return {
    markup: html`${renderHeading('Trend', legend)}
      <div class="halves">
        <div>${renderGradeChart(trend)}${dateAxis}</div>
        <div>${renderWeightChart(trend, settings.weightUnit)}${dateAxis}</div>
      </div>`,
    heightPx: HEADING_HEIGHT_PX + CHART_TITLE_HEIGHT_PX + CHART_HEIGHT_PX + DATE_AXIS_HEIGHT_PX,
  };
}
