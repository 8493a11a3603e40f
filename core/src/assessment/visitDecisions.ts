import type { AcvimStage, Etiology } from '../records';
import { listStoredFindings } from './implicitOverrides';
import type { SiteAssessment } from './sites';
import { findLastDecided, type DecisionRecord, type VisitTakes } from './takes';

/** A value that a vet set, and the record that holds it. */
export interface Decision<TValue> {
  value: TValue;
  record: DecisionRecord;
}

export interface VisitDecisions {
  etiology: Decision<Etiology> | null;
  stage: Decision<AcvimStage> | null;
}

/** Returns the cause and the stage that a vet set on any take of the visit. */
export function getVisitDecisions(visit: VisitTakes, sites: SiteAssessment[]): VisitDecisions {
  const explicitRecords = [...visit.analyses, ...visit.gradesByEar].filter(
    (record) => record.isOverrideExplicit,
  );
  const storedFindings = listStoredFindings(sites);
  const findRecord = (
    field: 'overrideEtiology' | 'overrideStage',
    choiceField: 'isEtiologyChosen' | 'isStageChosen',
  ): DecisionRecord | null =>
    findLastDecided([
      ...explicitRecords.filter((record) => record[field] !== null),
      ...storedFindings
        .filter((entry) => entry[choiceField])
        .flatMap(({ take }) => take.decisionRecord ?? []),
    ]);

  const etiologyRecord = findRecord('overrideEtiology', 'isEtiologyChosen');
  const stageRecord = findRecord('overrideStage', 'isStageChosen');
  return {
    etiology: etiologyRecord?.overrideEtiology
      ? { value: etiologyRecord.overrideEtiology, record: etiologyRecord }
      : null,
    stage: stageRecord?.overrideStage
      ? { value: stageRecord.overrideStage, record: stageRecord }
      : null,
  };
}
