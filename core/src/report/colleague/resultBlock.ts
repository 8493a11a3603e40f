import {
  describeEtiologyReason,
  describeStageReason,
  ETIOLOGY_LABELS,
  getGradeWord,
  STAGE_LABELS,
  type VisitResult,
} from '../../clinical';
import { html, type Html, type HtmlValue } from '../../html';
import { MAX_LEVINE_GRADE } from '../../records';
import { isCauseLowConfidence } from '../contentSelectors';
import { CHIP_HEIGHT_PX, type Block } from '../layout/blocks';
import {
  ADJUSTED_CHIP,
  createCaptionBlock,
  getGradeClass,
  LOW_CONFIDENCE_CHIP,
  MISSING_VALUE,
  MITRAL_NOT_ASSESSED_CHIP,
} from '../layout/elements';
import type { ReportContent } from '../reportContent';

const TILE_HEIGHT_PX = 58;
const REASONS_GAP_PX = 5;

interface Tile {
  label: string;
  className: string;
  value: HtmlValue;
  chips: (Html | false)[];
}

function listTiles(result: VisitResult): Tile[] {
  const { grade, stage, heartRateBpm } = result;
  const siteSuffix = result.murmurPresent ? `, ${result.loudest.site}` : '';
  const causeConfidenceChip = isCauseLowConfidence(result) && LOW_CONFIDENCE_CHIP;
  return [
    {
      label: 'Levine grade',
      className: getGradeClass(grade),
      value: html`<b>${grade}/${MAX_LEVINE_GRADE}</b> ${getGradeWord(grade)}${siteSuffix}`,
      chips: [
        result.isGradeAdjusted && ADJUSTED_CHIP,
        result.isLowConfidence && LOW_CONFIDENCE_CHIP,
        !result.isMitralAssessed && MITRAL_NOT_ASSESSED_CHIP,
      ],
    },
    {
      label: 'Likely cause',
      className: 'tone-accent',
      value: html`<strong
        >${result.murmurPresent ? ETIOLOGY_LABELS[result.etiology] : MISSING_VALUE}</strong
      >`,
      chips: [result.isEtiologyAdjusted && ADJUSTED_CHIP, causeConfidenceChip],
    },
    {
      label: 'Probable stage',
      className: 'tone-stage',
      value:
        stage === 'indeterminate'
          ? html`<strong>${STAGE_LABELS[stage]}</strong>`
          : html`<b>${STAGE_LABELS[stage]}</b> ACVIM`,
      chips: [result.isStageAdjusted && ADJUSTED_CHIP, causeConfidenceChip],
    },
    {
      label: 'Heart rate',
      className: '',
      value: heartRateBpm === null ? MISSING_VALUE : html`<b>${heartRateBpm}</b> bpm`,
      chips: [],
    },
  ];
}

function describeReasons({ causeSource }: VisitResult): string {
  const etiologyReason = describeEtiologyReason(causeSource.analysis);
  const stageReason = describeStageReason(causeSource.analysis);
  return [etiologyReason && `Cause: ${etiologyReason}`, stageReason && `Stage: ${stageReason}`]
    .filter(Boolean)
    .join(' ');
}

function renderTile({ label, className, value, chips }: Tile): Html {
  return html`<div class="tile panel ${className}">
    <h2 class="overline">${label}</h2>
    <p class="tile-value">${value}</p>
    ${chips}
  </div>`;
}

const UNGRADED_TILE: Tile = {
  label: 'No grade',
  className: getGradeClass(null),
  value:
    'No recording from this visit has been graded. This does not mean that there is no murmur.',
  chips: [],
};

const OUT_OF_DATE_TILE: Tile = {
  label: 'Result out of date',
  className: 'tone-murmur',
  value:
    'Details were corrected after the analysis. The result is withheld until it is analyzed again.',
  chips: [],
};

export function createResultBlock({ result, isOutOfDate }: ReportContent): Block {
  if (result === null) {
    const tile = isOutOfDate ? OUT_OF_DATE_TILE : UNGRADED_TILE;
    return { markup: renderTile(tile), heightPx: TILE_HEIGHT_PX };
  }
  const tiles = listTiles(result);
  const chipCount = Math.max(...tiles.map(({ chips }) => chips.filter(Boolean).length));
  const reasons = createCaptionBlock(describeReasons(result));
  return {
    markup: html`<div class="tiles">${tiles.map(renderTile)}</div>
      ${reasons.markup}`,
    heightPx: TILE_HEIGHT_PX + chipCount * CHIP_HEIGHT_PX + REASONS_GAP_PX + reasons.heightPx,
  };
}
