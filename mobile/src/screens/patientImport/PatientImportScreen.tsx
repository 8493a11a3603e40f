import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Spinner } from '@/components/atoms/Spinner';
import { Text } from '@/components/atoms/Text';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { StateView } from '@/components/molecules/StateView';
import { Screen } from '@/components/templates/Screen';
import { ColumnMatcher } from '@/features/patientImport/ColumnMatcher';
import { ImportProgress } from '@/features/patientImport/ImportProgress';
import { ImportSummary } from '@/features/patientImport/ImportSummary';
import {
  countChanges,
  usePatientImport,
  type PatientImport,
} from '@/features/patientImport/usePatientImport';
import { formatCount } from '@/formatting/text';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/layout';

export function PatientImportScreen({ navigation }: ScreenProps<'PatientImport'>): ReactElement {
  const patientImport = usePatientImport();
  const { source, step, errorMessage, returnToColumns } = patientImport;
  const isImporting = step.name === 'importing';

  usePreventRemove(isImporting || step.name === 'question' || step.name === 'preview', () => {
    if (!isImporting) returnToColumns();
  });

  return (
    <Screen
      key={step.name}
      contentStyle={styles.content}
      header={
        <NavigationBar
          onBack={isImporting ? undefined : navigation.goBack}
          title="Import patients"
          subtitle={source?.fileName}
        />
      }
      footer={renderAction(patientImport, () => navigation.popTo('Patients'))}
    >
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <StepContent {...patientImport} />
    </Screen>
  );
}

function renderAction(
  { source, step, isBusy, chooseFile, previewImport, runImport }: PatientImport,
  onDone: () => void,
): ReactElement | null {
  if (source === null) {
    return (
      <Button
        label="Choose a CSV file"
        icon="document-outline"
        isLoading={isBusy}
        onPress={chooseFile}
      />
    );
  }
  if (step.name === 'columns') {
    const isNameMissing = source.matches.name === undefined;
    return (
      <Button
        label={isNameMissing ? 'Match the Name column first' : 'Preview'}
        disabled={isNameMissing}
        isLoading={isBusy}
        onPress={() => previewImport({})}
      />
    );
  }
  if (step.name === 'done') return <Button label="Done" ignoresDoubleTap onPress={onDone} />;
  if (step.name !== 'preview') return null;

  const changeCount = countChanges(step.plan);
  return (
    <Button
      label={changeCount === 0 ? 'Nothing to import' : `Import ${formatCount(changeCount, 'dog')}`}
      disabled={changeCount === 0}
      ignoresDoubleTap
      onPress={() => runImport(step.plan)}
    />
  );
}

function StepContent({
  source,
  step,
  isBusy,
  chooseFile,
  setMatches,
  previewImport,
}: PatientImport): ReactElement {
  if (source === null) {
    return (
      <StateView
        icon="download-outline"
        title="Bring in your patient list"
        message="Export it from your practice software as a CSV file, with each dog’s name, species and weight. You see a preview first, and importing again updates by practice ID."
      />
    );
  }
  switch (step.name) {
    case 'columns':
      return (
        <>
          <ListCard>
            <ListRow
              icon="document-text-outline"
              title={formatCount(source.table.rows.length, 'row')}
              value="Choose another file"
              onPress={chooseFile}
            />
          </ListCard>
          <ColumnMatcher table={source.table} matches={source.matches} onChange={setMatches} />
        </>
      );
    case 'question':
      return (
        <>
          <Text role="heading" variant="headline">
            {step.question.title}
          </Text>
          <Text color="textSecondary">{step.question.details}</Text>
          {isBusy ? (
            <Spinner color="accent" />
          ) : (
            step.question.options.map(({ label, answer }) => (
              <Button
                key={label}
                label={label}
                variant="secondary"
                size="large"
                ignoresDoubleTap
                onPress={() => previewImport({ ...step.answers, ...answer })}
              />
            ))
          )}
        </>
      );
    case 'preview':
      return <ImportSummary plan={step.plan} isDone={false} />;
    case 'importing':
      return <ImportProgress storedCount={step.storedCount} totalCount={countChanges(step.plan)} />;
    case 'done':
      return (
        <>
          <Notice
            icon="checkmark-circle"
            tone="accent"
            title="Import complete"
            message="The dogs are on this phone, and sync to your clinic."
          />
          <ImportSummary plan={step.plan} isDone />
        </>
      );
  }
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.md },
});
