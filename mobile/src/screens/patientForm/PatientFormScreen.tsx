import type { Patient } from '@thrum/core/records';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '@/components/atoms/Button';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { useToast } from '@/components/molecules/Toast';
import { Screen } from '@/components/templates/Screen';
import { DeletePatientDialog } from '@/features/patients/form/DeletePatientDialog';
import { getLittermateValues } from '@/features/patients/form/patientFormSchema';
import { ProfileFields } from '@/features/patients/form/ProfileFields';
import { usePatientForm } from '@/features/patients/form/usePatientForm';
import { PatientLoader, type AssessedPatient } from '@/features/patients/PatientLoader';
import { useStackNavigation, type ScreenProps } from '@/navigation/routes';
import { useUnsavedChangesGuard } from '@/navigation/useUnsavedChangesGuard';
import { spacing } from '@/theme/layout';

export function PatientFormScreen({ navigation, route }: ScreenProps<'PatientForm'>): ReactElement {
  const { patientId } = route.params;
  if (patientId === undefined) return <PatientForm dog={null} />;
  return (
    <PatientLoader patientId={patientId} title="Edit patient" isForm onBack={navigation.goBack}>
      {(dog) => <PatientForm dog={dog} />}
    </PatientLoader>
  );
}

/** Adds a patient when dog is null. */
function PatientForm({ dog }: { dog: AssessedPatient | null }): ReactElement {
  const navigation = useStackNavigation();
  const showToast = useToast();
  const formState = usePatientForm(dog);
  const { form, submitForm } = formState;
  const { isDirty, isSubmitting } = form.formState;
  const guard = useUnsavedChangesGuard(isDirty);
  const deletionDialog = useDialogControl();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function showPatient({ id }: Patient): void {
    guard.allowNavigation();
    if (dog === null) navigation.replace('PatientDetail', { patientId: id });
    else navigation.goBack();
  }

  function startLittermate({ name }: Patient): void {
    showToast(`${name} saved`);
    form.reset(getLittermateValues(form.getValues()), { keepFieldsRef: true });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    form.setFocus('name');
  }

  function showPatientList(): void {
    guard.allowNavigation();
    navigation.popTo('Patients');
  }

  const action = dog
    ? { label: 'Delete', isDestructive: true, onPress: deletionDialog.open }
    : { label: 'Import', onPress: () => navigation.navigate('PatientImport') };

  return (
    <Screen
      header={
        <NavigationBar
          onBack={navigation.goBack}
          title={dog ? 'Edit patient' : 'Add patient'}
          action={action}
        />
      }
      footer={
        <Button
          label="Save patient"
          isLoading={isSubmitting}
          onPress={() => submitForm(showPatient)}
        />
      }
      scrollRef={scrollRef}
      contentStyle={styles.content}
    >
      <ProfileFields formState={formState} isNew={dog === null} />
      {dog === null && (
        <Button
          label="Save and add another"
          variant="secondary"
          icon="add"
          disabled={isSubmitting}
          onPress={() => submitForm(startLittermate)}
        />
      )}
      {dog && deletionDialog.isOpen && (
        <DeletePatientDialog {...dog} onDeleted={showPatientList} onClose={deletionDialog.close} />
      )}
      {guard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
