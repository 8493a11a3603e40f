import { isPuppy, isYoungDog } from '../clinical/age';
import type { Diagnosis, DogFacts, Etiology, EtiologyReason, MurmurTiming, Site } from '../records';
import { BASE_SITES } from './sites';

export const MAX_SOFT_GRADE = 2;

/** The result of one graded site. */
export interface SiteMurmur {
  site: Site;
  grade: number;
  timing: MurmurTiming | null;
}

export interface EtiologyEstimate {
  etiology: Etiology;
  etiologyReason: EtiologyReason;
}

export const DIAGNOSIS_ETIOLOGIES: Record<Diagnosis, Etiology> = {
  mmvd: 'mitral_regurgitation',
  dilated_cardiomyopathy: 'other',
  subaortic_stenosis: 'other',
  pulmonic_stenosis: 'other',
  patent_ductus_arteriosus: 'congenital_shunt',
  ventricular_septal_defect: 'congenital_shunt',
  innocent_murmur: 'flow_innocent',
  no_heart_disease: 'unknown',
  other: 'other',
};

export function isHeartDisease(diagnosis: Diagnosis): boolean {
  return diagnosis !== 'innocent_murmur' && diagnosis !== 'no_heart_disease';
}

/** Returns the highest grade among murmurs, or -1 when it is empty. */
export function getMaxGrade(murmurs: SiteMurmur[]): number {
  return Math.max(-1, ...murmurs.map(({ grade }) => grade));
}

/**
 * Returns the diagnosis that decides the cause and stage. One that found no disease describes its
 * date only, and stops deciding once a murmur is new or louder.
 */
export function getDecidingDiagnosis(
  murmurs: SiteMurmur[],
  { diagnosis }: DogFacts,
): DogFacts['diagnosis'] {
  if (diagnosis === null || isHeartDisease(diagnosis.diagnosis)) return diagnosis;
  const assumedGrade = diagnosis.diagnosis === 'innocent_murmur' ? MAX_SOFT_GRADE : 0;
  const isLouder = getMaxGrade(murmurs) > (diagnosis.murmurGrade ?? assumedGrade);
  const isNotSystolic = murmurs.some(
    ({ timing }) => timing === 'continuous' || timing === 'diastolic',
  );
  return isLouder || isNotSystolic ? null : diagnosis;
}

/** Applies the rows of the cause table that follow from murmurs; the first matching row wins. */
export function estimateEtiology(murmurs: SiteMurmur[], ageYears: number | null): EtiologyEstimate {
  const getGradeAt = (sites: readonly Site[]): number =>
    getMaxGrade(murmurs.filter(({ site }) => sites.includes(site)));
  const hasTiming = (timing: MurmurTiming): boolean =>
    murmurs.some((murmur) => murmur.timing === timing);

  const grade = getMaxGrade(murmurs);
  const mitralGrade = getGradeAt(['mitral']);
  const baseGrade = getGradeAt(BASE_SITES);
  const tricuspidGrade = getGradeAt(['tricuspid']);
  const isLoudestAtTricuspid = tricuspidGrade === grade && tricuspidGrade > mitralGrade;
  const isSoftInPuppy = isPuppy(ageYears) && grade <= MAX_SOFT_GRADE;

  const rows: [isMatch: boolean, Etiology, EtiologyReason][] = [
    [grade <= 0, 'unknown', 'no_murmur'],
    [hasTiming('continuous'), 'congenital_shunt', 'continuous_murmur'],
    [hasTiming('diastolic'), 'other', 'diastolic_murmur'],
    [baseGrade > MAX_SOFT_GRADE && baseGrade > mitralGrade, 'other', 'loud_basilar'],
    [
      isLoudestAtTricuspid && grade > MAX_SOFT_GRADE && isYoungDog(ageYears),
      'congenital_shunt',
      'loud_tricuspid_young',
    ],
    [isSoftInPuppy && baseGrade === grade, 'flow_innocent', 'soft_basilar_puppy'],
    [isSoftInPuppy && baseGrade < 0, 'unknown', 'puppy_base_not_assessed'],
    [mitralGrade > 0 && tricuspidGrade <= mitralGrade, 'mitral_regurgitation', 'mitral_site'],
    [isLoudestAtTricuspid, 'tricuspid_regurgitation', 'tricuspid_site'],
  ];
  const [, etiology, etiologyReason] = rows.find(([isMatch]) => isMatch) ?? [
    true,
    'unknown',
    'soft_basilar_adult',
  ];
  return { etiology, etiologyReason };
}
