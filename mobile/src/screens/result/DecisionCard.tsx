import type { GradeSource, Take } from '@thrum/core/assessment';
import { getMemberName } from '@thrum/core/clinical';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { useMembers } from '@/store/contexts';
import { formatDate, formatTime } from '@/formatting/dates';

/** With an estimated grade, the decision is on the cause or the stage. */
const DECISION_VERBS: Record<GradeSource, string> = {
  estimate: 'Cause or stage set',
  agreed: 'Grade confirmed',
  adjusted: 'Adjusted',
  by_ear: 'Graded',
};

/** Shows who last decided on a take, and when. Renders nothing when no vet has. */
export function DecisionCard({ take }: { take: Take }): ReactElement | null {
  const members = useMembers();
  if (take.decisionRecord === null) return null;
  const { overriddenBy, overriddenAt } = take.decisionRecord;

  return (
    <ListCard>
      <ListRow
        icon="person-outline"
        title={`${DECISION_VERBS[take.gradeSource]} by ${getMemberName(members, overriddenBy)}`}
        subtitle={
          overriddenAt === null
            ? undefined
            : joinParts([formatDate(overriddenAt), formatTime(overriddenAt)])
        }
      />
    </ListCard>
  );
}
