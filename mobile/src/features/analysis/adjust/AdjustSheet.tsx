import {
  ADJUSTED_LABEL,
  ETIOLOGY_LABELS,
  getDisplayedResult,
  getGradeWord,
  getModelFindings,
  GRADE_DESCRIPTIONS,
  prefillFindings,
  prefillStage,
  STAGE_LABELS,
  type Findings,
} from '@thrum/core/clinical';
import {
  acvimStageSchema,
  etiologySchema,
  type Analysis,
  type AnalysisInputs,
  type Etiology,
} from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { GradeBadge } from '@/components/atoms/GradeBadge';
import { Field } from '@/components/molecules/Field';
import { ListCard } from '@/components/molecules/ListCard';
import { Notice } from '@/components/molecules/Notice';
import { RadioRow } from '@/components/molecules/RadioRow';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useOverrideResultMutation } from '@/features/visits/visitsApi';
import { useUser } from '@/store/contexts';
import { useMutationFeedback } from '@/store/useMutationFeedback';

const MODEL_VALUE_LABEL = 'AI estimate';

interface AdjustSheetProps {
  visitId: string;
  analysis: Analysis;
  inputs: AnalysisInputs;
  onClose: () => void;
}

/** Lets a vet override a result, or grade an unreadable recording by ear. */
export function AdjustSheet({
  visitId,
  analysis,
  inputs,
  onClose,
}: AdjustSheetProps): ReactElement {
  const user = useUser();
  const awaitMutation = useMutationFeedback();
  const [overrideResult] = useOverrideResultMutation();
  const storedFindings = getDisplayedResult(analysis);
  const modelFindings = getModelFindings(analysis);
  const [findings, setFindings] = useState<Findings | null>(storedFindings);

  const isChanged =
    findings?.grade !== storedFindings?.grade ||
    findings?.stage !== storedFindings?.stage ||
    findings?.etiology !== storedFindings?.etiology;

  function selectGrade(grade: number): void {
    if (grade !== findings?.grade) setFindings(prefillFindings(analysis, grade, inputs));
  }

  function selectEtiology(etiology: Etiology): void {
    if (findings === null || etiology === findings.etiology) return;
    setFindings(prefillStage(findings.grade, etiology, inputs));
  }

  async function saveAdjustment(): Promise<void> {
    if (findings === null) return;
    if (await awaitMutation(overrideResult({ visitId, analysis, findings, vetId: user.id })))
      onClose();
  }

  return (
    <BottomSheet
      title={modelFindings ? 'Adjust result' : 'Grade by ear'}
      subtitle={`Reports will show “${ADJUSTED_LABEL}”.`}
      hasDisclaimer
      onClose={onClose}
      footer={<Button label="Save adjustment" disabled={!isChanged} onPress={saveAdjustment} />}
    >
      <Field label="Levine grade">
        <View role="radiogroup" aria-label="Levine grade">
          {GRADE_DESCRIPTIONS.map((description, grade) => (
            <RadioRow
              key={grade}
              variant="outlined"
              leading={<GradeBadge grade={grade} />}
              title={getGradeWord(grade)}
              titleAccessory={grade === modelFindings?.grade && MODEL_VALUE_LABEL}
              subtitle={description}
              isSelected={grade === findings?.grade}
              onPress={() => selectGrade(grade)}
            />
          ))}
        </View>
      </Field>
      {findings !== null && findings.grade > 0 ? (
        <>
          <Section label="ACVIM stage">
            <SegmentedControl
              label="ACVIM stage"
              options={acvimStageSchema.options}
              optionLabels={STAGE_LABELS}
              value={findings.stage}
              onChange={(stage) => setFindings({ ...findings, stage })}
            />
          </Section>
          <Section label="Likely cause">
            <View role="radiogroup" aria-label="Likely cause">
              <ListCard>
                {etiologySchema.options.map((etiology) => (
                  <RadioRow
                    key={etiology}
                    size="compact"
                    title={ETIOLOGY_LABELS[etiology]}
                    titleAccessory={
                      analysis.murmurPresent && etiology === analysis.etiology && MODEL_VALUE_LABEL
                    }
                    isSelected={etiology === findings.etiology}
                    onPress={() => selectEtiology(etiology)}
                  />
                ))}
              </ListCard>
            </View>
          </Section>
        </>
      ) : (
        <Notice message="Stage and cause apply from grade 1." />
      )}
    </BottomSheet>
  );
}
