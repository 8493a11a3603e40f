import {
  canReviewVisits,
  ETIOLOGY_LABELS,
  getMemberName,
  getModelFindings,
  type Findings,
} from '@thrum/core/clinical';
import { MAX_LEVINE_GRADE, type Analysis } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { useMembers } from '@/features/clinic/useMembers';
import { useRemoveOverrideMutation } from '@/features/visits/visitsApi';
import { formatDate, formatTime } from '@/formatting/dates';
import { joinDetails } from '@/formatting/text';
import { useUser } from '@/store/contexts';
import { useMutationFeedback } from '@/store/useMutationFeedback';

interface AdjustmentCardProps {
  visitId: string;
  analysis: Analysis;
}

/** Shows who overrode a result, when, and what the model gave. A vet can remove the override. */
export function AdjustmentCard({ visitId, analysis }: AdjustmentCardProps): ReactElement {
  const user = useUser();
  const members = useMembers();
  const awaitMutation = useMutationFeedback();
  const [removeOverride] = useRemoveOverrideMutation();
  const removalDialog = useDialogControl();
  const { overriddenBy, overriddenAt } = analysis;
  const modelFindings = getModelFindings(analysis);

  return (
    <ListCard>
      <ListRow
        icon="person-outline"
        title={members ? `Adjusted by ${getMemberName(members, overriddenBy)}` : 'Adjusted'}
        subtitle={
          overriddenAt === null
            ? undefined
            : joinDetails([formatDate(overriddenAt), formatTime(overriddenAt)])
        }
      />
      <ListRow
        icon="pulse-outline"
        title="AI estimate"
        subtitle={describeFindings(modelFindings)}
      />
      {canReviewVisits(user) && (
        <>
          <ListRow
            icon="arrow-undo-outline"
            title="Remove adjustment"
            isDestructive
            onPress={removalDialog.open}
          />
          {removalDialog.isOpen && (
            <ConfirmDialog
              isDestructive
              icon="arrow-undo-outline"
              title="Remove the adjustment?"
              message={
                modelFindings
                  ? 'The result goes back to the AI estimate.'
                  : 'This recording will have no grade.'
              }
              confirmLabel="Remove"
              onConfirm={() =>
                awaitMutation(
                  removeOverride({ visitId, analysisId: analysis.id }),
                  'Adjustment removed',
                )
              }
              onClose={removalDialog.close}
            />
          )}
        </>
      )}
    </ListCard>
  );
}

function describeFindings(findings: Findings | null): string {
  if (findings === null) return 'None: the recording was unreadable';
  const { grade, stage, etiology } = findings;
  const details = grade === 0 ? ['No murmur'] : [`Stage ${stage}`, ETIOLOGY_LABELS[etiology]];
  return joinDetails([`${grade}/${MAX_LEVINE_GRADE}`, ...details]);
}
