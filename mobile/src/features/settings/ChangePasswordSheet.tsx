import {
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
  WRONG_PASSWORD_CODE,
  type PasswordChange,
} from '@thrum/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { Notice } from '@/components/molecules/Notice';
import { useToast } from '@/components/molecules/Toast';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { handleErrorCode, useRequest } from '@/features/session/useRequest';
import { putPassword } from '@/services/auth/accountRequests';
import { useAccount } from '@/store/contexts';
import { spacing } from '@/theme/layout';
import { PasswordField, WRONG_PASSWORD_MESSAGE } from './PasswordField';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { http } = useAccount();
  const showToast = useToast();
  const { isRunning, errorMessage, runRequest } = useRequest();
  const { control, handleSubmit, setError } = useSchemaForm(passwordChangeSchema, {
    defaultValues: { password: '', newPassword: '' },
  });

  async function changePassword(change: PasswordChange): Promise<void> {
    await putPassword(http, change);
    onClose();
    showToast('Password changed');
  }

  const submitForm = handleSubmit((change) =>
    runRequest(() =>
      changePassword(change).catch(
        handleErrorCode(WRONG_PASSWORD_CODE, () =>
          setError('password', { message: WRONG_PASSWORD_MESSAGE }),
        ),
      ),
    ),
  );

  return (
    <BottomSheet
      title="Change password"
      subtitle="Your other phones will be signed out."
      footer={<Button label="Save password" isLoading={isRunning} onPress={() => submitForm()} />}
      onClose={onClose}
    >
      <View style={styles.fields}>
        <PasswordField
          control={control}
          name="password"
          label="Current password"
          autoComplete="current-password"
        />
        <PasswordField
          control={control}
          name="newPassword"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
          autoComplete="new-password"
        />
      </View>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, marginTop: spacing.sm },
});
