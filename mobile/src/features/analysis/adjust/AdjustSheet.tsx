import {
  applyVisitEdit,
  decideResult,
  findTake,
  getVisitAssessment,
  type ResultChanges,
  type ResultDecision,
} from '@thrum/core/assessment';
import {
  ADJUSTED_LABEL,
  ETIOLOGY_LABELS,
  getGradeWord,
  GRADE_DESCRIPTIONS,
  SITE_LABELS,
  STAGE_LABELS,
} from '@thrum/core/clinical';
import { acvimStageSchema, etiologySchema, type Site } from '@thrum/core/records';
import { formatGrade } from '@thrum/core/summary';
import { mergeVisit } from '@thrum/core/sync';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { ListCard } from '@/components/molecules/ListCard';
import { Notice } from '@/components/molecules/Notice';
import { RadioRow } from '@/components/molecules/RadioRow';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useDraftState } from '@/features/sync/useRecordForm';
import { useVisitEditor, type AssessedVisit } from '@/features/visits/visitsApi';
import { useServices, useUser } from '@/store/contexts';
import { DecisionSection } from './DecisionSection';
import { GradeBadge } from './GradeBadge';

interface AdjustSheetProps {
  assessedVisit: AssessedVisit;
  site: Site;
  /** Null grades the site by ear, with no recording. */
  takeId: string | null;
  /** Drawn above the grades. */
  children?: ReactNode;
  onClose: () => void;
}

/** Lets a vet set, confirm or withdraw the grade, the cause and the stage, each on its own. */
export function AdjustSheet({
  assessedVisit: { patient, visit, visits, assessment },
  site,
  takeId,
  children,
  onClose,
}: AdjustSheetProps): ReactElement {
  const user = useUser();
  const { createId } = useServices();
  const editVisit = useVisitEditor(visit.id);
  const [newId] = useState(() => createId());
  const storedTake = takeId === null ? null : findTake(assessment.sites, takeId);
  const currentBase = { visit, takeId: storedTake?.id ?? null };
  // Choosing another site discards what was chosen for the one before.
  const [draft, setDraft] = useDraftState(`adjust:${visit.id}:${takeId ?? site}`, {
    site,
    changes: {} as ResultChanges,
    base: currentBase,
  });
  const changes = draft.site === site ? draft.changes : {};
  const isChanged = Object.keys(changes).length > 0;
  // After the first choice, the sheet no longer shows a colleague's decision that arrives.
  const base = isChanged ? draft.base : currentBase;
  const addChanges = (addedChanges: ResultChanges): void =>
    setDraft({ site, changes: { ...changes, ...addedChanges }, base });

  const createDecision = (resultChanges: ResultChanges): ResultDecision => ({
    site,
    takeId: currentBase.takeId,
    changes: resultChanges,
    vetId: user.id,
    decidedAt: new Date().toISOString(),
    newId,
  });
  const { sites, grade, etiology, stage } = isChanged
    ? getVisitAssessment(
        patient,
        applyVisitEdit(visit, decideResult(visit, createDecision(changes))),
        visits,
      )
    : assessment;
  // A grade by ear with no recording is a take of its own, under newId.
  const take = findTake(sites, newId) ?? (storedTake && findTake(sites, storedTake.id));
  const estimatedGrade = storedTake?.estimatedGrade ?? null;
  const hasCauseAndStage =
    grade !== null && (grade > 0 || etiology.source !== 'estimate' || stage.source !== 'estimate');

  async function saveChanges(resultChanges: ResultChanges): Promise<void> {
    const local = decideResult(base.visit, {
      ...createDecision(resultChanges),
      takeId: base.takeId,
    });
    const context = { authorName: user.displayName, now: new Date(), createId };
    if (await editVisit((remote) => mergeVisit({ base: base.visit, local, remote }, context)))
      onClose();
  }

  const footer =
    !isChanged && estimatedGrade !== null && take?.gradeSource === 'estimate' ? (
      <Button
        label={`Confirm grade ${formatGrade(estimatedGrade)}`}
        ignoresDoubleTap
        onPress={() => saveChanges({ grade: estimatedGrade })}
      />
    ) : (
      <Button
        label={estimatedGrade === null ? 'Save grade' : 'Save adjustment'}
        disabled={!isChanged}
        // A cause or stage cannot outlast the visit's only grade.
        onPress={() =>
          saveChanges(grade === null ? { grade, etiology: null, stage: null } : changes)
        }
      />
    );

  return (
    <BottomSheet
      title={estimatedGrade === null ? 'Grade by ear' : 'Adjust result'}
      subtitle={`Changes read “${ADJUSTED_LABEL}”.`}
      hasDisclaimer
      onClose={onClose}
      footer={footer}
    >
      {children}
      <DecisionSection
        label={`${SITE_LABELS[site]} grade`}
        source={take?.grade === null ? undefined : take?.gradeSource}
        onConfirm={() => addChanges({ grade: estimatedGrade })}
        onWithdraw={() => addChanges({ grade: null })}
      >
        <View role="radiogroup" aria-label="Levine grade">
          {GRADE_DESCRIPTIONS.map((description, option) => (
            <RadioRow
              key={option}
              variant="outlined"
              leading={<GradeBadge grade={option} />}
              title={getGradeWord(option)}
              titleAccessory={option === estimatedGrade && 'AI estimate'}
              subtitle={description}
              isSelected={option === take?.grade}
              onPress={() => addChanges({ grade: option })}
            />
          ))}
        </View>
      </DecisionSection>
      {hasCauseAndStage ? (
        <>
          <DecisionSection
            label="ACVIM stage"
            source={stage.source}
            onConfirm={() => addChanges({ stage: stage.value })}
            onWithdraw={() => addChanges({ stage: null })}
          >
            <SegmentedControl
              label="ACVIM stage"
              options={acvimStageSchema.options}
              optionLabels={STAGE_LABELS}
              value={stage.value}
              onChange={(option) => addChanges({ stage: option })}
            />
          </DecisionSection>
          <DecisionSection
            label="Likely cause"
            source={etiology.source}
            onConfirm={() => addChanges({ etiology: etiology.value })}
            onWithdraw={() => addChanges({ etiology: null })}
          >
            <View role="radiogroup" aria-label="Likely cause">
              <ListCard>
                {etiologySchema.options.map((option) => (
                  <RadioRow
                    key={option}
                    size="compact"
                    title={ETIOLOGY_LABELS[option]}
                    isSelected={option === etiology.value}
                    onPress={() => addChanges({ etiology: option })}
                  />
                ))}
              </ListCard>
            </View>
          </DecisionSection>
        </>
      ) : (
        <Notice message="Stage and cause apply from grade 1." />
      )}
    </BottomSheet>
  );
}
