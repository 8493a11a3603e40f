import {
  ETIOLOGY_LABELS,
  formatWeight,
  getVisitResult,
  HEART_FAILURE_LABELS,
} from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { joinDetails } from '@/formatting/text';
import { isVisitOutOfDate } from './isVisitOutOfDate';
import type { PatientVisit } from './VisitLoader';

/** The visit's likely cause, weight, heart failure history and audio inputs. */
export function VisitFacts({ patient, visit }: PatientVisit): ReactElement {
  const result = getVisitResult(visit);
  const isCurrent = !isVisitOutOfDate(patient, visit);
  const inputNames = joinDetails([...new Set(visit.recordings.map(({ inputName }) => inputName))]);

  return (
    <ListCard>
      {isCurrent && result?.murmurPresent && (
        <ListRow size="compact" title="Likely cause" value={ETIOLOGY_LABELS[result.etiology]} />
      )}
      <ListRow size="compact" title="Weight" value={`${formatWeight(visit.weightKg)} kg`} />
      <ListRow
        size="compact"
        title="Heart failure"
        value={HEART_FAILURE_LABELS[visit.heartFailure]}
      />
      {inputNames !== '' && <ListRow size="compact" title="Recorded with" subtitle={inputNames} />}
    </ListCard>
  );
}
