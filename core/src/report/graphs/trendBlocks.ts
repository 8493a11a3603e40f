import { html } from '../../html';
import { HEADING_HEIGHT_PX, type Block } from '../layout/blocks';
import { renderHeading } from '../layout/elements';
import type { TrendPoint } from '../reportContent';
import {
  CHART_TITLE_HEIGHT_PX,
  DATE_AXIS_HEIGHT_PX,
  getTrendLegend,
  renderDateAxis,
  renderGradeChart,
  renderWeightChart,
} from './trendChart';

const CHART_HEIGHT_PX = 84;
const STACKED_GRADE_HEIGHT_PX = 50;
const STACKED_WEIGHT_HEIGHT_PX = 38;
const LABELS_HEIGHT_PX = HEADING_HEIGHT_PX + CHART_TITLE_HEIGHT_PX + DATE_AXIS_HEIGHT_PX;

/** Grade and weight side by side, at full width. */
export function createTrendBlock(trend: TrendPoint[]): Block {
  return {
    markup: html`${renderHeading('Trend', getTrendLegend(trend))}
      <div class="halves">
        <div>${renderGradeChart(trend, CHART_HEIGHT_PX)}${renderDateAxis(trend)}</div>
        <div>${renderWeightChart(trend, CHART_HEIGHT_PX)}${renderDateAxis(trend)}</div>
      </div>`,
    heightPx: LABELS_HEIGHT_PX + CHART_HEIGHT_PX,
  };
}

/** Grade above weight, at half width. */
export function createHalfTrendBlock(trend: TrendPoint[]): Block {
  const parts = [
    renderHeading('Trend', getTrendLegend(trend)),
    renderGradeChart(trend, STACKED_GRADE_HEIGHT_PX),
    renderWeightChart(trend, STACKED_WEIGHT_HEIGHT_PX),
    renderDateAxis(trend),
  ];
  return {
    markup: html`${parts}`,
    heightPx:
      LABELS_HEIGHT_PX + STACKED_GRADE_HEIGHT_PX + CHART_TITLE_HEIGHT_PX + STACKED_WEIGHT_HEIGHT_PX,
  };
}
