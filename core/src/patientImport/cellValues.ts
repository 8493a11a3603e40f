import { AGE_UNITS_PER_YEAR, type AgeUnit } from '../clinical/age';
import { MAX_AGE_YEARS, type Patient } from '../records';

// Each parser returns null for text that it does not understand.

type SexValues = Partial<Pick<Patient, 'sex' | 'neutered'>>;

const DOG_PATTERN =
  /^(?:dogs?|d|canines?|canid|canis|k-?9|pupp(?:y|ies)|hund|hond|chien|perro|cane|cão)(?![a-z])/;

const NEUTERED: SexValues = { neutered: true };
const INTACT: SexValues = { neutered: false };

const SEX_WORDS: [RegExp, SexValues][] = [
  [/^(?:m|male|♂)$/, { sex: 'm' }],
  [/^(?:f|female|bitch|♀)$/, { sex: 'f' }],
  [/^(?:mn|nm|mc|cm|castrated?)$/, { sex: 'm', ...NEUTERED }],
  [/^(?:fs|sf|fn|nf|spayed|spay|speyed|s)$/, { sex: 'f', ...NEUTERED }],
  [/^(?:mi|im|me|em)$/, { sex: 'm', ...INTACT }],
  [/^(?:fi|if|fe|ef)$/, { sex: 'f', ...INTACT }],
  [/^(?:n|neutered|neuter|desexed|altered|fixed|sterili[sz]ed)$/, NEUTERED],
  [/^(?:i|e|intact|entire|(?:un|not)(?:neutered|spayed|altered|desexed|castrated))$/, INTACT],
  [/^(?:u|unk|unknown)$/, {}],
];

const AGE_PART_PATTERN = /(\d+(?:[.,]\d+)?)\s*(?:(y|m|w)[a-z]*\.?)?[\s,]*/g;
const AGE_UNITS: Record<string, AgeUnit> = { y: 'years', m: 'months', w: 'weeks' };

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

/** Reads text such as "9", "8 wk" or "2 years 3 months". heading can name a bare number's unit. */
export function parseAgeYears(text: string, heading: string): number | null {
  const headingUnit = /(m)onths|(w)eeks/.exec(heading.toLowerCase())?.[0][0] ?? 'y';
  let ageYears = 0;
  const remainingText = text
    .toLowerCase()
    .replace(AGE_PART_PATTERN, (_part, count: string, unit: string | undefined) => {
      ageYears +=
        Number(count.replace(',', '.')) / AGE_UNITS_PER_YEAR[AGE_UNITS[unit ?? headingUnit]];
      return '';
    });
  return /^~?\s*(?:old)?$/.test(remainingText) && ageYears <= MAX_AGE_YEARS ? ageYears : null;
}

/** Returns the unit that a heading such as "Weight (lb)" names, or an empty string. */
export function findHeadingWeightUnit(heading: string): string {
  const words = heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/weight|wt/, ' ');
  return /(?:^|[^a-z]|in)(kgs?|kilograms|lbs?|pounds|grams|g)(?![a-z])/.exec(words)?.[1] ?? '';
}
