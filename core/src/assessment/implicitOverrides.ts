import { isPuppy, isYoungDog } from '../clinical/age';
import type { AcvimStage, AnalysisInputs, Etiology } from '../records';
import { BASE_SITES, findLoudestTake, listSiteResults, type SiteAssessment } from './sites';
import { isLargeDog } from './stageTable';
import type { GradedTake } from './takes';

// Release 1.0.0 stored a cause and a stage for each analysis, and prefilled both overrides from an
// adjusted grade. This module reads such records, so its tables must never change.

/** A take's cause and stage as stored, and whether a vet chose each or only accepted a prefill. */
export interface StoredFindings {
  take: GradedTake;
  etiology: Etiology;
  stage: AcvimStage;
  isEtiologyChosen: boolean;
  isStageChosen: boolean;
}

function getPrefilledEtiology(
  { grade, timing, analysis }: GradedTake,
  { site, ageYears }: AnalysisInputs,
): Etiology {
  if (analysis?.murmurPresent && analysis.levineGrade === grade)
    return analysis.etiology ?? 'unknown';
  if (timing === 'continuous') return 'congenital_shunt';
  if (BASE_SITES.includes(site)) {
    if (grade >= 3) return 'other';
    return isPuppy(ageYears) ? 'flow_innocent' : 'unknown';
  }
  if (site === 'mitral') return 'mitral_regurgitation';
  return grade >= 3 && isYoungDog(ageYears) ? 'congenital_shunt' : 'tricuspid_regurgitation';
}

function getPrefilledStage(grade: number, etiology: Etiology, inputs: AnalysisInputs): AcvimStage {
  if (etiology !== 'mitral_regurgitation' || isYoungDog(inputs.ageYears)) return 'indeterminate';
  if (inputs.heartFailure !== 'none') return inputs.heartFailure === 'refractory' ? 'D' : 'C';
  if (grade >= 3) return 'B2';
  return isLargeDog(inputs.weightKg) ? 'indeterminate' : 'B1';
}

function getStoredFindings(take: GradedTake): StoredFindings {
  const { decisionRecord: record, analysis } = take;
  const murmurAnalysis = analysis?.murmurPresent ? analysis : null;
  const etiology = record?.overrideEtiology ?? murmurAnalysis?.etiology ?? 'unknown';
  const stage = record?.overrideStage ?? murmurAnalysis?.acvimStage ?? 'indeterminate';
  const inputs =
    record !== null && 'inputs' in record && !record.isOverrideExplicit ? record.inputs : null;

  return {
    take,
    etiology,
    stage,
    isEtiologyChosen:
      Boolean(record?.overrideEtiology) &&
      (inputs === null || etiology !== getPrefilledEtiology(take, inputs)),
    isStageChosen:
      Boolean(record?.overrideStage) &&
      (inputs === null || stage !== getPrefilledStage(take.grade, etiology, inputs)),
  };
}

/** Returns the findings of the sites with a murmur that can explain the visit, loudest first. */
export function listStoredFindings(sites: SiteAssessment[]): StoredFindings[] {
  const loudestGrade = findLoudestTake(sites)?.grade ?? 0;
  const isSecondary = ({ take, etiology, isStageChosen }: StoredFindings): boolean =>
    take.grade < loudestGrade &&
    !isStageChosen &&
    (etiology === 'flow_innocent' ||
      (etiology === 'mitral_regurgitation' && take.site !== 'mitral'));
  const tieOrder = ['mitral', 'tricuspid', 'pulmonic', 'aortic'];

  return listSiteResults(sites)
    .filter(({ grade }) => grade > 0)
    .sort((a, b) => b.grade - a.grade || tieOrder.indexOf(a.site) - tieOrder.indexOf(b.site))
    .map(getStoredFindings)
    .filter((findings) => !isSecondary(findings));
}

/** Returns the cause and stage that 1.0.0 showed for a visit. */
export function getStoredCauseAndStage(
  sites: SiteAssessment[],
): Pick<StoredFindings, 'etiology' | 'stage'> {
  const allFindings = listStoredFindings(sites);
  const chosenFindings = allFindings.filter(
    (entry) => entry.isEtiologyChosen || entry.isStageChosen,
  );
  const candidates = chosenFindings.length > 0 ? chosenFindings : allFindings;
  const source =
    candidates.find(({ take }) => take.timing === 'continuous') ??
    candidates.find(({ take, stage }) => take.site === 'mitral' && stage !== 'indeterminate') ??
    candidates.at(0);
  return { etiology: source?.etiology ?? 'unknown', stage: source?.stage ?? 'indeterminate' };
}
