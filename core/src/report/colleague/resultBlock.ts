import type { FindingSource } from '../../assessment';
import { formatDateInOrder } from '../../clinic';
import { getGradeWord, LOW_CONFIDENCE_LABEL, RHYTHM_LABELS } from '../../clinical';
import { html, type Html } from '../../html';
import type { DiagnosisEntry } from '../../records';
import { formatGrade, formatStagedDiagnosis, getCauseHeading, joinParts } from '../../summary';
import { CHIP_HEIGHT_PX, type Block } from '../layout/blocks';
import {
  ADJUSTED_CHIP,
  createCaptionRows,
  createLineRows,
  getGradeClass,
  joinBlocks,
  MISSING_VALUE,
  renderWarningChip,
} from '../layout/elements';
import { countLines } from '../layout/wrapText';
import type { ReportContent } from '../reportContent';

const TILE_PADDING_PX = 24;
/** A tile's padding and label. */
const TILE_FRAME_HEIGHT_PX = 32;
const CAPTION_GAP_PX = 4;

interface Tile {
  label: string;
  className: string;
  widthPx: number;
  value: string;
  detail: string;
  chips: (Html | false | undefined)[];
}

function describeSource(content: ReportContent, source: FindingSource): string {
  const { diagnosis, settings } = content;
  if (source === 'agreed') return 'A vet agrees';
  if (source !== 'diagnosis' || diagnosis === null) return '';
  return `Confirmed ${formatDateInOrder(diagnosis.date, settings.dateOrder)}`;
}

function describeGrade({ assessment }: ReportContent): string {
  const { loudestTake, isIncomplete } = assessment;
  if (loudestTake === null) return '';
  if (loudestTake.grade === 0) return isIncomplete ? 'At the graded sites' : getGradeWord(0);
  return `${getGradeWord(loudestTake.grade)}, ${loudestTake.site}`;
}

function listTiles(content: ReportContent): Tile[] {
  const { etiology, stage, isClear } = content;
  const { grade, loudestTake, isIncomplete, heartRateBpm, rhythm } = content.assessment;
  return [
    {
      label: getCauseHeading(content),
      className: 'tone-accent',
      widthPx: 204,
      value: etiology.label,
      detail: describeSource(content, etiology.source),
      chips: [etiology.source === 'adjusted' && ADJUSTED_CHIP],
    },
    {
      label: 'ACVIM stage',
      className: 'tone-stage',
      widthPx: 171,
      value: stage.label,
      detail: describeSource(content, stage.source),
      chips: [stage.source === 'adjusted' && ADJUSTED_CHIP],
    },
    {
      label: 'Levine grade',
      className: getGradeClass(grade, isClear),
      widthPx: 156,
      value: grade === null ? getGradeWord(grade) : formatGrade(grade),
      detail: describeGrade(content),
      chips: [
        loudestTake?.gradeSource === 'adjusted' && ADJUSTED_CHIP,
        loudestTake?.isLowConfidence && renderWarningChip(LOW_CONFIDENCE_LABEL),
        isIncomplete && renderWarningChip('Incomplete'),
      ],
    },
    {
      label: 'Rate, rhythm',
      className: '',
      widthPx: 150,
      value: heartRateBpm === null ? MISSING_VALUE : `${heartRateBpm} bpm`,
      detail: rhythm === null ? '' : RHYTHM_LABELS[rhythm],
      chips: [],
    },
  ];
}

function createTile({ label, className, widthPx, value, detail, chips }: Tile): Block {
  const box = { widthPx: widthPx - TILE_PADDING_PX, isBold: true };
  const largeBox = { ...box, fontSizePx: 21 };
  const body = joinBlocks([
    ...(countLines(value, largeBox) === 1
      ? createLineRows(value, largeBox, 26, 'tile-value')
      : createLineRows(value, { ...box, fontSizePx: 14 }, 22, 'tile-value small')),
    ...(detail ? createLineRows(detail, { ...box, fontSizePx: 10.5 }, 15, 'tile-detail') : []),
  ]);
  return {
    markup: html`<div class="tile panel ${className}" style="width: ${widthPx}px">
      <h2 class="overline">${label}</h2>
      ${body.markup}${chips}
    </div>`,
    heightPx: TILE_FRAME_HEIGHT_PX + body.heightPx + chips.filter(Boolean).length * CHIP_HEIGHT_PX,
  };
}

function describeReasons({ etiology, stage, assessment }: ReportContent): string {
  const needsExplanation = (reason: string): boolean =>
    !['no_murmur', 'diagnosis'].includes(reason);
  return joinParts(
    [
      assessment.grade === null && 'No grade does not mean that there is no murmur.',
      assessment.grade === 0 &&
        etiology.source !== 'diagnosis' &&
        'This does not exclude heart disease.',
      needsExplanation(etiology.reason) && `Cause: ${etiology.explanation}`,
      needsExplanation(stage.reason) && `Stage: ${stage.explanation}`,
    ],
    ' ',
  );
}

function describeDiagnosis({ settings }: ReportContent, diagnosis: DiagnosisEntry): string {
  const name = formatStagedDiagnosis(diagnosis);
  const date = formatDateInOrder(diagnosis.date, settings.dateOrder);
  return `${joinParts([`${name}: confirmed ${date}`, diagnosis.authorName], ' by ')}.`;
}

/** No edit or switch removes these. */
function describeCaveats(content: ReportContent): string {
  const { assessment, isUpdatedByRecord, isLatestVisit } = content;
  return joinParts(
    [
      ...content.history.diagnoses.map((diagnosis) => describeDiagnosis(content, diagnosis)),
      describeReasons(content),
      ...content.notes.map(({ text }) => text),
      isUpdatedByRecord &&
        `Updated from the record; the visit itself states ${assessment.etiology.label}, ${assessment.stage.label}.`,
      !isLatestVisit && 'The dog has been seen since; the record is as on this date.',
    ],
    ' ',
  );
}

export function createResultBlock(content: ReportContent): Block {
  const tiles = listTiles(content).map(createTile);
  const tileRow = {
    markup: html`<div class="tiles">${tiles.map(({ markup }) => markup)}</div>`,
    heightPx: Math.max(...tiles.map(({ heightPx }) => heightPx)) + CAPTION_GAP_PX,
  };
  return joinBlocks([tileRow, ...createCaptionRows(describeCaveats(content))]);
}
