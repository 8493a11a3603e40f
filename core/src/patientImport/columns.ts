export const IMPORT_FIELD_LABELS = {
  name: 'Name',
  practiceId: 'Practice ID',
  species: 'Species',
  breed: 'Breed',
  sex: 'Sex',
  neutered: 'Neutered',
  birthDate: 'Date of birth',
  age: 'Age',
  ageUnit: 'Age unit',
  weight: 'Weight',
  weightUnit: 'Weight unit',
  ownerLabel: 'Owner',
  notes: 'Notes',
  status: 'Status',
  deceased: 'Deceased',
  active: 'Active',
  inactive: 'Inactive',
  deathDate: 'Date of death',
  thrumId: 'Thrum ID',
  archiveDate: 'Archived on',
  archiveReason: 'Archive reason',
};
export type ImportField = keyof typeof IMPORT_FIELD_LABELS;
export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];

/** The column index of each field that the file has. */
export type ColumnMatches = Partial<Record<ImportField, number>>;

const ANIMAL = '(?:patient|pet|animal|dog)s?';
const OWNER = '(?:owner|client|customer)s?';
const DEATH = '(?:death|deceased|died|euthanasia)';
const IDENTIFIER = '(?:id|no|nr|num|number|ref|code)';

function createFlagPattern(words: string): string {
  return `(?:${ANIMAL})?(?:is)?(?:${words})(?:flag|status|yn)?`;
}

/** Patterns of a heading's lower-case letters, the most specific first. */
const HEADING_PATTERNS: Record<ImportField, string[]> = {
  name: [`${ANIMAL}name`, 'name', ANIMAL],
  practiceId: [`(?:practice|${ANIMAL})${IDENTIFIER}`, `(?:chart|record|file|case)?${IDENTIFIER}`],
  species: [`(?:${ANIMAL})?species(?:name)?`, `${ANIMAL}type`],
  breed: [`(?:${ANIMAL}|primary)?breed(?:name)?`],
  sex: [`(?:${ANIMAL})?(?:sex|gender)(?:status)?`],
  neutered: ['(?:is)?(?:(?:neuter|spay|desex|alter|castrat)(?:ed)?){1,2}(?:status)?'],
  birthDate: [`(?:${ANIMAL})?(?:dob|dateofbirth|birthdate|birthday|born)(?:[dmy]+)?`],
  age: ['(?:years|yrs|y)?', '(?:months|mos?|weeks|wks|days)'].map(
    (unit) => `(?:${ANIMAL}|estimated)?age(?:in)?${unit}`,
  ),
  ageUnit: ['age(?:units?|uom)'],
  weight: [
    `(?:${ANIMAL}|last|latest|current|body)?(?:weight|wt)(?:in)?(?:kgs?|lbs?|pounds|kilograms|g|grams)?`,
  ],
  weightUnit: ['(?:weight|wt)(?:units?|uom)', 'units?'],
  ownerLabel: [
    `${OWNER}(?:lastname|surname)`,
    `${OWNER}(?:name|fullname|label)?`,
    'surname|lastname',
  ],
  notes: [`(?:${ANIMAL})?(?:notes?|comments?|remarks?|alerts?)`],
  status: [`${ANIMAL}status`, '(?:record|life|vital)?status|activeinactive'],
  deceased: [createFlagPattern('deceased|dead|died|euthani[sz]ed')],
  active: [createFlagPattern('active')],
  inactive: [createFlagPattern('inactive|archived|deleted|moved(?:away)?|transferred')],
  thrumId: ['thrumid'],
  archiveDate: ['(?:archived?|inactive|deactivated)(?:on|date|since)'],
  deathDate: [`(?:${ANIMAL})?(?:date(?:of)?${DEATH}|${DEATH}(?:date|on)|dod)(?:[dmy]+)?`],
  archiveReason: ['archivereason'],
};

const HEADING_MATCHERS = IMPORT_FIELDS.flatMap((field) =>
  HEADING_PATTERNS[field].map((pattern) => ({ field, pattern: new RegExp(`^(?:${pattern})$`) })),
);

function getHeadingKey(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace('#', 'no')
    .replace(/[^a-z]/g, '');
}

/** Returns the column that each recognized heading names. No column has two fields. */
export function matchColumns(headings: string[]): ColumnMatches {
  const keys = headings.map(getHeadingKey);
  const matches: ColumnMatches = {};
  for (const { field, pattern } of HEADING_MATCHERS) {
    const index = keys.findIndex((key) => pattern.test(key));
    if (index === -1 || matches[field] !== undefined) continue;
    matches[field] = index;
    keys[index] = '';
  }
  return matches;
}
