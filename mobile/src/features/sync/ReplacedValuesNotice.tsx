import type { Patient, ReplacedValue, Visit } from '@thrum/core/records';
import {
  canSettleReplacedValue,
  dismissReplacedValue,
  restorePatientValue,
  restoreVisitValue,
} from '@thrum/core/sync';
import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { Notice } from '@/components/molecules/Notice';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useAccount, useClinicSettings, useServices, useUser } from '@/store/contexts';
import { useSaveErrorHandler } from '@/store/useMutationFeedback';
import { describeReplacedValue, type ReplacedValueDescription } from './describeReplacedValue';
import { ReplacedValueCard } from './ReplacedValueCard';

const MAX_SUMMARY_LENGTH = 90;

interface ReplacedValuesNoticeProps {
  record: Patient | Visit;
}

/** Shows the values that lost a conflict on record, until someone settles each. */
export function ReplacedValuesNotice({ record }: ReplacedValuesNoticeProps): ReactElement | null {
  return record.replacedValues.length === 0 ? null : <UnsettledValues record={record} />;
}

/** Quotes both values of a single conflict when they fit on about two lines. */
function summarizeConflicts(descriptions: ReplacedValueDescription[]): string {
  const [{ subject, currentText, replacedText }] = descriptions;
  const sentence = `${subject}: “${currentText}” or “${replacedText}”?`;
  if (descriptions.length === 1 && sentence.length <= MAX_SUMMARY_LENGTH) return sentence;
  return [...new Set(descriptions.map((description) => description.subject))].join(', ');
}

function UnsettledValues({ record }: ReplacedValuesNoticeProps): ReactElement {
  const { patients, visits } = useAccount().repositories;
  const { createId } = useServices();
  const { weightUnit } = useClinicSettings();
  const user = useUser();
  const handleSaveError = useSaveErrorHandler('settle replaced value');
  const sheet = useDialogControl();
  const items = record.replacedValues.map((replacedValue) => ({
    replacedValue,
    description: describeReplacedValue(record, replacedValue, weightUnit),
  }));

  async function settleValue(value: ReplacedValue, isRestored: boolean): Promise<void> {
    const context = { user, now: new Date(), createId };
    try {
      if ('patientId' in record) {
        await visits.updateVisit(record.id, (visit) =>
          isRestored
            ? restoreVisitValue(visit, value, context)
            : dismissReplacedValue(visit, value.id),
        );
      } else {
        await patients.updatePatient(record.id, (patient) =>
          isRestored
            ? restorePatientValue(patient, value, context)
            : dismissReplacedValue(patient, value.id),
        );
      }
    } catch (error) {
      handleSaveError(error);
    }
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="git-compare"
        title={
          items.length === 1 ? 'Two edits conflict' : `${items.length} edits conflict with others`
        }
        message={summarizeConflicts(items.map(({ description }) => description))}
        action={{ label: 'Compare edits', onPress: sheet.open }}
      />
      {sheet.isOpen && (
        <BottomSheet
          title="Conflicting edits"
          subtitle="These were changed in two places at once. Choose what is right."
          onClose={sheet.close}
        >
          {items.map((item) => (
            <ReplacedValueCard
              key={item.replacedValue.id}
              {...item}
              canSettle={canSettleReplacedValue(user, record, item.replacedValue)}
              onKeepCurrent={() => settleValue(item.replacedValue, false)}
              onRestore={() => settleValue(item.replacedValue, true)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
