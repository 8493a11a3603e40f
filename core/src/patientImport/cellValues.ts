import { AGE_UNITS_PER_YEAR } from '../clinical/age';
import { MAX_AGE_YEARS, type Patient } from '../records';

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

export function parseNeutered(text: string): boolean | null {
  if (/^(?:y|yes|true|t|1|x)$/i.test(text)) return true;
  if (/^(?:n|no|false|f|0)$/i.test(text)) return false;
  return parseSex(text)?.neutered ?? null;
}

function findCountPerYear(unit: string): number | undefined {
  return AGE_UNITS.find(([pattern]) => pattern.test(unit))?.[1];
}

/** Returns the unit that a heading such as "Age (mo)" or "AgeMonths" names, or else years. */
export function findHeadingAgeUnit(heading: string): string {
  const words = heading
    .toLowerCase()
    .replace(/age(?:in)?/, ' ')
    .split(/[^a-z]+/);
  return words.find((word) => findCountPerYear(word) !== undefined) ?? 'years';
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
