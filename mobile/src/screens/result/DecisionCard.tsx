import {
  getVisitDecisions,
  type DecisionRecord,
  type GradeSource,
  type Take,
  type VisitAssessment,
} from '@thrum/core/assessment';
import { getMemberName } from '@thrum/core/clinical';
import type { Visit } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { useMembers } from '@/store/contexts';
import { formatDate, formatTime } from '@/formatting/dates';

const GRADE_VERBS: Record<Exclude<GradeSource, 'estimate'>, string> = {
  agreed: 'Grade confirmed',
  adjusted: 'Adjusted',
  by_ear: 'Graded',
};

interface DecisionCardProps {
  take: Take;
  visit: Visit;
  assessment: VisitAssessment;
}

/** Shows who decided the take's grade and the visit's cause and stage, and when. */
export function DecisionCard({ take, visit, assessment }: DecisionCardProps): ReactElement | null {
  const members = useMembers();
  const { etiology, stage } = getVisitDecisions(visit, assessment.sites);
  const gradeRecord = take.gradeSource === 'estimate' ? null : take.decisionRecord;
  const records = new Set(
    [gradeRecord, stage?.record, etiology?.record].flatMap((record) => record ?? []),
  );
  if (records.size === 0) return null;

  function describeDecision(record: DecisionRecord): string {
    if (record === gradeRecord && take.gradeSource !== 'estimate')
      return GRADE_VERBS[take.gradeSource];
    if (record !== stage?.record) return 'Cause set';
    return record === etiology?.record ? 'Cause and stage set' : 'Stage set';
  }

  return (
    <ListCard>
      {[...records].map((record) => (
        <ListRow
          key={record.id}
          icon="person-outline"
          title={`${describeDecision(record)} by ${getMemberName(members, record.overriddenBy)}`}
          subtitle={
            record.overriddenAt === null
              ? undefined
              : joinParts([formatDate(record.overriddenAt), formatTime(record.overriddenAt)])
          }
        />
      ))}
    </ListCard>
  );
}
