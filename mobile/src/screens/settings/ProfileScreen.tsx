import { ROLE_LABELS } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { Field } from '@/components/molecules/Field';
import { FormTextField } from '@/components/molecules/FormTextField';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { RoleSelector } from '@/components/organisms/RoleSelector';
import { Screen } from '@/components/templates/Screen';
import { useProfileForm } from '@/features/settings/useProfileForm';
import type { ScreenProps } from '@/navigation/routes';
import { useUnsavedChangesGuard } from '@/navigation/useUnsavedChangesGuard';
import { useUser } from '@/store/contexts';
import { spacing } from '@/theme/layout';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const user = useUser();
  const { control, ...form } = useProfileForm();
  const { field: role } = useController({ control, name: 'role' });
  const guard = useUnsavedChangesGuard(form.isDirty);

  function closeScreen(): void {
    guard.allowNavigation();
    navigation.goBack();
  }

  return (
    <Screen
      header={<NavigationBar title="Profile" onBack={navigation.goBack} />}
      contentStyle={styles.content}
      footer={
        <>
          {form.errorMessage !== null && <Notice tone="danger" message={form.errorMessage} />}
          <Button
            label="Save profile"
            isLoading={form.isSaving}
            onPress={() => form.saveProfile(closeScreen)}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint={`Signed in as ${user.authSubject}`}
        autoCapitalize="words"
      />
      {form.isRoleEditable ? (
        <RoleSelector label="Role" value={role.value} onChange={role.onChange} />
      ) : (
        <Field
          label="Role"
          hint={
            user.isClinicCreator && user.role === 'vet'
              ? 'The clinic’s creator stays a veterinarian.'
              : 'A colleague who manages the clinic can change it, under Members.'
          }
        >
          <Text variant="bodyStrong">{ROLE_LABELS[user.role]}</Text>
        </Field>
      )}
      {guard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
