import type { AnalysisInputs, Etiology, EtiologyReason, MurmurTiming } from '../records';
import { isPuppy, isYoungDog } from './age';

export interface Murmur {
  /** Levine grade; 0 means no murmur. */
  grade: number;
  timing: MurmurTiming | null;
}

export interface EtiologyEstimate {
  etiology: Etiology;
  etiologyReason: EtiologyReason;
}

/** Applies the etiology table; the first matching row wins. */
export function estimateEtiology(
  { grade, timing }: Murmur,
  { site, ageYears }: AnalysisInputs,
): EtiologyEstimate {
  const isBasilar = site === 'pulmonic' || site === 'aortic';

  if (grade === 0) {
    return { etiology: 'unknown', etiologyReason: 'no_murmur' };
  }
  if (timing === 'continuous') {
    return { etiology: 'congenital_shunt', etiologyReason: 'continuous_murmur' };
  }
  if (isBasilar && grade <= 2 && isPuppy(ageYears)) {
    return { etiology: 'flow_innocent', etiologyReason: 'soft_basilar_puppy' };
  }
  if (isBasilar && grade >= 3) {
    return { etiology: 'other', etiologyReason: 'loud_basilar' };
  }
  if (site === 'tricuspid' && grade >= 3 && isYoungDog(ageYears)) {
    return { etiology: 'congenital_shunt', etiologyReason: 'loud_tricuspid_young' };
  }
  if (site === 'tricuspid') {
    return { etiology: 'tricuspid_regurgitation', etiologyReason: 'tricuspid_site' };
  }
  if (site === 'mitral') {
    return { etiology: 'mitral_regurgitation', etiologyReason: 'mitral_site' };
  }
  return { etiology: 'unknown', etiologyReason: 'soft_basilar_adult' };
}
