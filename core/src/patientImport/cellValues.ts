import { AGE_UNITS_PER_YEAR } from '../clinical/age';
import { MAX_AGE_YEARS, type Archive, type Patient } from '../records';
import { matchColumns } from './columns';

// Each parser returns null for text that it does not understand.

type SexValues = Partial<Pick<Patient, 'sex' | 'neutered'>>;

const DOG_PATTERN =
  /^(?:dogs?|d|canines?|canid|canis|k-?9|pupp(?:y|ies)|hund|hond|chien|perro|cane$|cão)(?![a-z])/;

const NEUTERED: SexValues = { neutered: true };
const INTACT: SexValues = { neutered: false };

const SEX_WORDS: [RegExp, SexValues][] = [
  [/^(?:m|male|dog|♂)$/, { sex: 'm' }],
  [/^(?:f|female|bitch|♀)$/, { sex: 'f' }],
  [/^(?:mn|nm|mc|cm|castrated?)$/, { sex: 'm', ...NEUTERED }],
  [/^(?:fs|sf|fn|nf|spayed|spay|speyed|s)$/, { sex: 'f', ...NEUTERED }],
  [/^(?:mi|im|me|em)$/, { sex: 'm', ...INTACT }],
  [/^(?:fi|if|fe|ef)$/, { sex: 'f', ...INTACT }],
  [/^(?:n|neutered|neuter|desexed|altered|fixed|sterili[sz]ed)$/, NEUTERED],
  [/^(?:i|e|intact|entire|(?:un|not)(?:neutered|spayed|altered|desexed|castrated))$/, INTACT],
  [/^(?:u|unk|unknown)$/, {}],
];

/** 'active' is a dog that is not archived. */
export type PatientStatus = Archive['reason'] | 'active';

const STATUS_PATTERNS: [RegExp, PatientStatus][] = [
  [/^(?:active|alive|living|current)$/i, 'active'],
  [/^(?:inactive\W+)?(?:deceased|dead|died|euthani[sz]ed|put to sleep|pts|rip)\W*$/i, 'died'],
  [/^(?:moved(?:[ _]away)?|transferred|re-?homed|left(?: practice)?)$/i, 'moved_away'],
  [/^(?:inactive|not active|archived|deleted|lapsed|lost|missing)$/i, 'other'],
];

const AGE_PART_PATTERN = /(\d+(?:[.,]\d+)?)\s*([a-z]*)\.?[\s,]*/g;
const AGE_UNITS: [pattern: RegExp, countPerYear: number][] = [
  [/^(?:y|yo|yrs?|years?)$/, AGE_UNITS_PER_YEAR.years],
  [/^(?:m|mos?|mons?|mn?ths?|months?)$/, AGE_UNITS_PER_YEAR.months],
  [/^(?:w|wks?|weeks?)$/, AGE_UNITS_PER_YEAR.weeks],
  [/^(?:d|days?)$/, 7 * AGE_UNITS_PER_YEAR.weeks],
];
const WEIGHT_UNIT_PATTERN = /(?:^|[^a-z]|in)(kgs?|kilograms|lbs?|pounds|grams|g)(?![a-z])/g;

export function isDog(speciesText: string): boolean {
  return DOG_PATTERN.test(speciesText.toLowerCase());
}

/** Reads text such as "MN", "Female Spayed" or "M (intact)". Words that disagree give null. */
export function parseSex(text: string): SexValues | null {
  const words = text
    .toLowerCase()
    .replace(/\bnot\s+/, 'not')
    .split(/[\s,./()-]+/)
    .filter(Boolean);
  let values: SexValues = {};
  for (const word of words) {
    const wordValues = SEX_WORDS.find(([pattern]) => pattern.test(word))?.[1];
    if (wordValues === undefined) return null;
    const { sex = values.sex, neutered = values.neutered } = wordValues;
    if (sex !== (values.sex ?? sex) || neutered !== (values.neutered ?? neutered)) return null;
    values = { ...values, ...wordValues };
  }
  return values;
}

/** Microsoft Access writes true as -1. */
export function parseFlag(text: string): boolean | null {
  if (/^(?:y|yes|true|t|-?1(?:[.,]0)?|x|✓|✔)$/i.test(text)) return true;
  return /^(?:n|no|false|f|0(?:[.,]0)?)$/i.test(text) ? false : null;
}

/** N means "neutered" in a column whose other values are codes, such as I or S, and none is a flag. */
export function hasNeuteredCodes(columnTexts: string[]): boolean {
  const otherTexts = columnTexts.filter((text) => !/^n?$/i.test(text));
  return (
    otherTexts.some((text) => /^[ies]$/i.test(text)) &&
    otherTexts.every((text) => parseFlag(text) === null)
  );
}

export function parseNeutered(text: string, isCode: boolean): boolean | null {
  return (isCode ? null : parseFlag(text)) ?? parseSex(text)?.neutered ?? null;
}

export function parseStatus(text: string): PatientStatus | null {
  return STATUS_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}

function findCountPerYear(unit: string): number | undefined {
  return AGE_UNITS.find(([pattern]) => pattern.test(unit))?.[1];
}

/** Returns the unit that a heading such as "Age (mo)" names: years for "Age", empty when unknown. */
export function findHeadingAgeUnit(heading: string): string {
  const words = heading
    .toLowerCase()
    .replace(/age(?:in)?/, ' ')
    .split(/[^a-z]+/);
  const unit = words.find((word) => findCountPerYear(word) !== undefined);
  return unit ?? (matchColumns([heading]).age === undefined ? '' : 'years');
}

/** Reads text such as "9", "8 wk" or "2y 3m 12d". defaultUnit applies only to a lone number. */
export function parseAgeYears(text: string, defaultUnit: string): number | null {
  const ageText = text.toLowerCase().replace(/^~\s*|\s*old$/g, '');
  const parts = [...ageText.matchAll(AGE_PART_PATTERN)];
  if (parts.length === 0 || ageText.replace(AGE_PART_PATTERN, '') !== '') return null;

  let ageYears = 0;
  for (const [, count, unit] of parts) {
    const countPerYear = findCountPerYear(
      unit === '' && parts.length === 1 ? defaultUnit.toLowerCase() : unit,
    );
    if (countPerYear === undefined) return null;
    ageYears += Number(count.replace(',', '.')) / countPerYear;
  }
  return ageYears <= MAX_AGE_YEARS ? ageYears : null;
}

/** Returns the unit that a heading such as "Weight (lb)" names; empty unless it names exactly one. */
export function findHeadingWeightUnit(heading: string): string {
  const words = heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/weight|wt/, ' ');
  const matches = [...words.matchAll(WEIGHT_UNIT_PATTERN)];
  return matches.length === 1 ? matches[0][1] : '';
}
