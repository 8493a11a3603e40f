import { parseWeightKg, type DateOrder } from '../clinic';
import {
  hasVisibleCharacter,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  notesSchema,
  patientSchema,
  type Patient,
} from '../records';
import {
  findHeadingAgeUnit,
  findHeadingWeightUnit,
  parseAgeYears,
  parseFlag,
  parseNeutered,
  parseSex,
  parseStatus,
  type PatientStatus,
} from './cellValues';
import {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ColumnMatches,
  type ImportField,
} from './columns';
import { readDateInEachOrder } from './dates';
import { cleanCell, type TableRow } from './readTable';

/** The cleaned text of each field; empty when the cell is blank or the column is not matched. */
export type RowTexts = Record<ImportField, string>;

/** A value that the row leaves blank is undefined. */
export type RowValues = Partial<
  Pick<
    Patient,
    'practiceId' | 'breed' | 'sex' | 'neutered' | 'weightKg' | 'ownerLabel' | 'notes' | 'archive'
  >
> & { name: string; thrumId?: string; birthDate?: string; estAgeYears?: number };

export interface RowFormat {
  headings: RowTexts;
  dateOrder: DateOrder;
  /** For a weight that neither its cell, its row nor its heading gives a unit. */
  weightUnit: string;
  /** The same for an age. */
  ageUnit: string;
  hasNeuteredCodes: boolean;
  today: string;
}

const PLACEHOLDER_PATTERN = /^(?:[-–—?.]+|#?[Nn]\/[Aa]|NULL|\\N)$/;
/** In these fields, words for "unknown" and a zero cannot be a real value. */
const MEASURED_FIELDS: ImportField[] = [
  'weight',
  'birthDate',
  'deathDate',
  'age',
  'neutered',
  'sex',
  'status',
  'deceased',
];
const UNKNOWN_PATTERN = /^(?:na|nan|null|none|unknown)$/i;
const ZERO_WEIGHT_PATTERN = /^0+(?:[.,]0*)?\s*[a-z]*$/i;
/** What databases and spreadsheets write for a date that was never entered. */
const ZERO_DATE_PATTERN =
  /^(?:[0/.\- ]+|1(?:899|900)-\d\d-\d\d|\d\d?[/.-]\d\d?[/.-]1(?:899|900))(?:[T ][\d:.]+(?: AM)?)?$/;
/** These are kept as typed. The others are codes and numbers, whose full-width forms are folded. */
const FREE_TEXT_FIELDS: ImportField[] = ['name', 'breed', 'ownerLabel', 'notes', 'practiceId'];
/** What a spreadsheet makes of an ID that it takes for a number. */
const DECIMAL_ID_PATTERN = /^(\d+)[.,]0$/;
const EXPONENT_PATTERN = /^\d([.,]\d+)?E[+-]\d+$/i;
const MAX_QUOTED_LENGTH = 24;

/** The status that each flag column gives a dog when it is set, and when it is cleared. */
const FLAG_STATUSES = [
  ['deceased', 'died', 'active'],
  ['inactive', 'other', 'active'],
  ['active', 'active', 'other'],
] as const;
/** The most specific first. */
const ARCHIVE_REASONS = ['died', 'moved_away', 'other'] as const;

const TEXT_SCHEMAS = {
  name: patientSchema.shape.name,
  practiceId: patientSchema.shape.practiceId,
  breed: patientSchema.shape.breed,
  ownerLabel: patientSchema.shape.ownerLabel,
  notes: notesSchema,
};

/** Its message is the reason for skipping the row, for users. */
export class RowError extends Error {}

export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

function isBlank(field: ImportField, text: string): boolean {
  if (field === 'weight' && ZERO_WEIGHT_PATTERN.test(text)) return true;
  if (field.endsWith('Date') && ZERO_DATE_PATTERN.test(text)) return true;
  if (MEASURED_FIELDS.includes(field) && UNKNOWN_PATTERN.test(text)) return true;
  return field !== 'name' && PLACEHOLDER_PATTERN.test(text);
}

export function getRowTexts({ cells }: TableRow, matches: ColumnMatches): RowTexts {
  const texts = {} as RowTexts;
  for (const field of IMPORT_FIELDS) {
    const cell = cells[matches[field] ?? -1];
    const text = cell
      ? cleanCell(FREE_TEXT_FIELDS.includes(field) ? cell : cell.normalize('NFKC'))
      : '';
    texts[field] = text === '' || isBlank(field, text) ? '' : text;
  }
  if (EXPONENT_PATTERN.test(texts.weight))
    texts.weight = String(Number(texts.weight.replace(',', '.')));
  // A Deceased column holds either a flag or the date.
  if (/\d\d/.test(texts.deceased)) {
    if (!isBlank('deathDate', texts.deceased)) texts.deathDate ||= texts.deceased;
    texts.deceased = '';
  }
  return texts;
}

/** Returns the weight with its unit, or as it is when no unit is stated anywhere. */
export function getWeightText(texts: RowTexts, defaultUnit: string): string {
  if (!isBareNumber(texts.weight)) return texts.weight;
  return `${texts.weight} ${texts.weightUnit || defaultUnit}`.trim();
}

export function isBareNumber(text: string): boolean {
  return /^[\d.,]+$/.test(text);
}

function parseWeight(texts: RowTexts, { headings, weightUnit }: RowFormat): number | null {
  const text = getWeightText(texts, findHeadingWeightUnit(headings.weight) || weightUnit);
  const weightKg = parseWeightKg(text, 'kg');
  if (weightKg !== null && (weightKg < MIN_WEIGHT_KG || weightKg > MAX_WEIGHT_KG)) {
    throw new RowError(
      `Weight ${quoteCell(text)} is outside ${MIN_WEIGHT_KG} to ${MAX_WEIGHT_KG} kg`,
    );
  }
  return weightKg;
}

/** Throws RowError for a value that cannot be read. */
export function readRow(texts: RowTexts, format: RowFormat): RowValues {
  const { headings, dateOrder, today } = format;

  function readField<TValue>(
    field: ImportField,
    parseText: (text: string) => TValue | null | undefined,
    problem = 'was not understood',
  ): TValue | undefined {
    if (texts[field] === '') return undefined;
    const value = parseText(texts[field]);
    if (value !== null && value !== undefined) return value;
    throw new RowError(`${IMPORT_FIELD_LABELS[field]} ${quoteCell(texts[field])} ${problem}`);
  }
  const readText = (field: keyof typeof TEXT_SCHEMAS): string | undefined =>
    readField(field, (text) => TEXT_SCHEMAS[field].safeParse(text).data, 'is too long');
  const readDate = (field: ImportField): string | undefined =>
    readField(
      field,
      (text) => readDateInEachOrder(text, today)[dateOrder],
      'is not a possible date',
    );

  function readFlagStatus([field, setStatus, clearedStatus]: (typeof FLAG_STATUSES)[number]):
    PatientStatus | undefined {
    return readField(field, (text) => {
      const isSet = parseFlag(text);
      if (isSet === null) return parseStatus(text);
      return isSet ? setStatus : clearedStatus;
    });
  }

  function readArchive(birthDate = ''): RowValues['archive'] {
    const [deceasedStatus, ...flagStatuses] = FLAG_STATUSES.map(readFlagStatus);
    const deathDate = readDate('deathDate');
    if (deathDate !== undefined) {
      // Some programs write a default date for a living dog.
      const deathText = `Date of death ${quoteCell(texts.deathDate)}`;
      if (deceasedStatus === 'active')
        throw new RowError(`${deathText}, but it is not marked deceased`);
      if (deathDate < birthDate) throw new RowError(`${deathText} is before the date of birth`);
      return { date: deathDate, reason: 'died' };
    }
    const recordStatuses = [readField('status', parseStatus), ...flagStatuses];
    // A record that is active again can keep the date on which it was made inactive.
    const archiveDate = readDate('archiveDate');
    const isDatedArchive = archiveDate !== undefined && !recordStatuses.includes('active');
    const statuses = [
      isDatedArchive ? 'other' : null,
      parseStatus(texts.archiveReason),
      deceasedStatus,
      ...recordStatuses,
    ];
    const reason = ARCHIVE_REASONS.find((archiveReason) => statuses.includes(archiveReason));
    return reason && { date: archiveDate ?? today, reason };
  }

  if (!hasVisibleCharacter(texts.name)) throw new RowError('No name');
  if (EXPONENT_PATTERN.test(texts.practiceId)) {
    throw new RowError(`A spreadsheet rounded the ID to ${quoteCell(texts.practiceId)}`);
  }

  const sexValues = readField('sex', parseSex);
  const birthDate = readDate('birthDate');
  return {
    thrumId: texts.thrumId || undefined,
    practiceId: readText('practiceId')?.replace(DECIMAL_ID_PATTERN, '$1'),
    name: readText('name') ?? '',
    breed: readText('breed'),
    sex: sexValues?.sex,
    neutered:
      readField('neutered', (text) => parseNeutered(text, format.hasNeuteredCodes)) ??
      sexValues?.neutered,
    birthDate,
    estAgeYears: birthDate
      ? undefined
      : readField('age', (text) =>
          parseAgeYears(text, texts.ageUnit || findHeadingAgeUnit(headings.age) || format.ageUnit),
        ),
    weightKg: readField('weight', () => parseWeight(texts, format)),
    ownerLabel: readText('ownerLabel'),
    notes: readText('notes'),
    archive: readArchive(birthDate),
  };
}
