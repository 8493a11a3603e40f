import type { TestEntry } from '../records';

/** The exponent of the allometric scaling by Cornell et al. (2004). */
const LVIDDN_WEIGHT_EXPONENT = 0.294;

export interface B2Criterion {
  id: 'murmur' | 'laAo' | 'lviddn' | 'vhs' | 'vhsWithoutEcho' | 'vlasWithoutEcho';
  name: string;
  /** For example "≥ 1.6". */
  threshold: string;
  value: number | null;
  status: 'met' | 'not_met' | 'not_measured';
}

export interface B2Criteria {
  /** The four of ACVIM 2019, all of which stage B2 needs. */
  criteria: B2Criterion[];
  /** Either may stand in for the echocardiography; empty when the test has echo measurements. */
  radiographicCriteria: B2Criterion[];
}

type TestValues = Pick<TestEntry, 'weightKg' | 'laAo' | 'lviddCm' | 'vhs' | 'vlas'>;

/** Returns LVIDd normalized for weight, rounded to the two decimals that are shown. */
export function getLviddn({
  lviddCm,
  weightKg,
}: Pick<TestValues, 'lviddCm' | 'weightKg'>): number | null {
  if (lviddCm === null || weightKg === null) return null;
  return Number((lviddCm / weightKg ** LVIDDN_WEIGHT_EXPONENT).toFixed(2));
}

export function hasEcho({ laAo, lviddCm }: TestValues): boolean {
  return laAo !== null || lviddCm !== null;
}

function createCriterion(
  id: B2Criterion['id'],
  name: string,
  value: number | null,
  operator: '≥' | '>',
  limit: number,
): B2Criterion {
  const threshold = `${operator} ${limit}${id === 'murmur' ? '/6' : ''}`;
  if (value === null) return { id, name, threshold, value, status: 'not_measured' };
  const isMet = operator === '≥' ? value >= limit : value > limit;
  return { id, name, threshold, value, status: isMet ? 'met' : 'not_met' };
}

/** murmurGrade is that of the last visit up to the test. A vet, not this result, sets the stage. */
export function getB2Criteria(test: TestValues, murmurGrade: number | null): B2Criteria {
  return {
    criteria: [
      createCriterion('murmur', 'Murmur', murmurGrade, '≥', 3),
      createCriterion('laAo', 'LA:Ao', test.laAo, '≥', 1.6),
      createCriterion('lviddn', 'LVIDDN', getLviddn(test), '≥', 1.7),
      createCriterion('vhs', 'VHS', test.vhs, '>', 10.5),
    ],
    radiographicCriteria: hasEcho(test)
      ? []
      : [
          createCriterion('vhsWithoutEcho', 'VHS', test.vhs, '≥', 11.5),
          createCriterion('vlasWithoutEcho', 'VLAS', test.vlas, '≥', 3),
        ],
  };
}
