import {
  getCardiacHistory,
  getLastWeighing,
  getVisitDate,
  toCalendarDate,
  type VisitAssessment,
} from '@thrum/core/assessment';
import { formatWeight } from '@thrum/core/clinic';
import { HEART_FAILURE_LABELS } from '@thrum/core/clinical';
import { NO_EXAM_FINDINGS, type Patient, type Visit } from '@thrum/core/records';
import { joinParts, NOT_ASSESSED } from '@thrum/core/summary';
import { mergeVisit } from '@thrum/core/sync';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import {
  AnswerRow,
  NumberRow,
  raisesFlag,
  RhythmRow,
  ThrillSiteRows,
} from '@/features/examFindings/FindingRows';
import {
  applyFindings,
  createFindingsFormSchema,
  getFormValues,
  type VisitFindings,
} from '@/features/examFindings/findingsFormSchema';
import { useRecordForm } from '@/features/sync/useRecordForm';
import { useCreateVisitMutation, useUpdateVisitMutation } from '@/features/visits/visitsApi';
import { formatDate } from '@/formatting/dates';
import { formatPatientLabel } from '@/formatting/text';
import { useStackNavigation } from '@/navigation/routes';
import { useUnsavedChangesGuard } from '@/navigation/useUnsavedChangesGuard';
import { useClinicSettings } from '@/store/contexts';
import { useMutationFeedback } from '@/store/useMutationFeedback';

export const TITLE = 'Exam findings';

interface FindingsFormProps {
  patient: Patient;
  visits: Visit[];
  /** Absent when saving creates today's visit. */
  visit?: Visit;
  assessment?: VisitAssessment;
}

export function FindingsForm({
  patient,
  visits,
  visit,
  assessment,
}: FindingsFormProps): ReactElement {
  const navigation = useStackNavigation();
  const { weightUnit } = useClinicSettings();
  const awaitMutation = useMutationFeedback();
  const [createVisit] = useCreateVisitMutation();
  const [updateVisit] = useUpdateVisitMutation();
  const [initialFindings] = useState<VisitFindings>({
    weightKg: assessment?.measuredWeightKg ?? null,
    findings: assessment?.findings ?? NO_EXAM_FINDINGS,
  });
  const form = useSchemaForm(createFindingsFormSchema(weightUnit, initialFindings.weightKg), {
    defaultValues: getFormValues(initialFindings, weightUnit),
    mode: 'onTouched',
  });
  const draftKey = `findings:${visit?.id ?? patient.id}`;
  const mergeEdit = useRecordForm({
    draftKey,
    form,
    record: visit,
    textLabels: { weight: 'Weight', sleepingBreaths: 'Sleeping breaths' },
    mergeVersions: mergeVisit,
  });
  const { control, formState } = form;
  const [hasThrill, breathsText] = useWatch({ control, name: ['hasThrill', 'sleepingBreaths'] });
  const guard = useUnsavedChangesGuard(formState.isDirty);

  const today = toCalendarDate(new Date());
  const date = visit ? getVisitDate(visit) : today;
  const otherVisits = visits.filter(({ id }) => id !== visit?.id);
  const lastWeighing = getLastWeighing(patient, otherVisits, date);
  const { heartFailure } = getCardiacHistory(patient, visits, date);
  const isAboveRecord = navigation.getState().routes.at(-2)?.name === 'Record';

  async function saveFindings(values: VisitFindings): Promise<void> {
    if (!formState.isDirty && (visit || isAboveRecord)) return navigation.goBack();
    const edit = mergeEdit((openedVisit) =>
      applyFindings(openedVisit, values, {
        initialWeightKg: initialFindings.weightKg,
        carriedWeightKg: lastWeighing.weightKg,
      }),
    );
    const mutation = visit
      ? updateVisit({ visitId: visit.id, edit })
      : createVisit({ patientId: patient.id, edit });
    if (!(await awaitMutation(mutation))) return;

    const { id: visitId } = await mutation.unwrap();
    guard.allowNavigation();
    if (visit) navigation.goBack();
    else if (isAboveRecord)
      navigation.popTo('Record', { patientId: patient.id, visitId }, { merge: true });
    else navigation.replace('VisitDetail', { visitId });
  }

  return (
    <Screen
      header={
        <NavigationBar
          title={TITLE}
          subtitle={joinParts([formatPatientLabel(patient), formatDate(date)])}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={visit || isAboveRecord ? 'Save findings' : 'Start visit'}
          isLoading={formState.isSubmitting}
          onPress={() => form.handleSubmit(saveFindings)()}
        />
      }
    >
      {assessment?.status === 'reviewed' && (
        <Notice message="After a change, this visit needs review again." />
      )}
      <ListCard>
        <NumberRow
          control={control}
          name="weight"
          label={date === today ? 'Today’s weight' : 'Weight'}
          caption={`Last: ${formatWeight(lastWeighing.weightKg, weightUnit)}${lastWeighing.weighedAt === null ? '' : `, ${formatDate(lastWeighing.weighedAt)}`}`}
          unit={weightUnit}
          inputMode="decimal"
        />
      </ListCard>
      <Section label="On examination">
        <ListCard>
          <AnswerRow control={control} name="hasThrill" label="Thrill" />
          {hasThrill && <ThrillSiteRows control={control} />}
          <RhythmRow control={control} measuredRhythm={assessment?.loudestTake?.rhythm ?? null} />
          <AnswerRow control={control} name="hasGallop" label="Gallop" />
          <AnswerRow control={control} name="hasPulseDeficit" label="Pulse deficit" />
        </ListCard>
      </Section>
      <Section label="At home">
        <ListCard>
          <AnswerRow control={control} name="hasCough" label="Cough" />
          <AnswerRow control={control} name="hasFainting" label="Fainting" />
          <NumberRow
            control={control}
            name="sleepingBreaths"
            label="Sleeping breaths"
            caption={breathsText.trim() === '' ? NOT_ASSESSED : undefined}
            isFlagged={raisesFlag({ sleepingBreathsPerMinute: Number(breathsText) })}
            unit="a minute"
            inputMode="numeric"
          />
        </ListCard>
      </Section>
      <Text variant="caption" color="textSecondary" align="center">
        Tap an answer again to clear it.
      </Text>
      <Section label={`In ${patient.name}’s record`}>
        <ListCard>
          <ListRow
            title="Heart failure"
            subtitle="Lasts across visits, and decides stages C and D"
            value={heartFailure === null ? 'Add' : HEART_FAILURE_LABELS[heartFailure.status]}
            onPress={() =>
              heartFailure === null
                ? navigation.navigate('CardiacEntry', {
                    patientId: patient.id,
                    kind: 'heart_failure',
                    date: date,
                  })
                : navigation.navigate('CardiacRecord', { patientId: patient.id })
            }
          />
        </ListCard>
      </Section>
      {guard.dialog}
    </Screen>
  );
}
