import { recoveryCodeRequestSchema, WRONG_PASSWORD_CODE } from '@thrum/core/api';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { Notice } from '@/components/molecules/Notice';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { CodePanel } from '@/features/clinic/CodePanel';
import { handleErrorCode, useRequest } from '@/features/session/useRequest';
import { createRecoveryCode } from '@/services/auth/accountRequests';
import { useAccount } from '@/store/contexts';
import { PasswordField, WRONG_PASSWORD_MESSAGE } from './PasswordField';

export function RecoveryCodeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { http } = useAccount();
  const { isRunning, errorMessage, runRequest } = useRequest();
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  const { control, handleSubmit, setError } = useSchemaForm(recoveryCodeRequestSchema, {
    defaultValues: { password: '' },
  });

  const submitForm = handleSubmit(({ password }) =>
    runRequest(() =>
      createRecoveryCode(http, password).then(
        setRecoveryCode,
        handleErrorCode(WRONG_PASSWORD_CODE, () =>
          setError('password', { message: WRONG_PASSWORD_MESSAGE }),
        ),
      ),
    ),
  );

  const footer =
    recoveryCode === null ? (
      <Button label="Get new code" isLoading={isRunning} onPress={() => submitForm()} />
    ) : (
      <Button label="I’ve saved it" ignoresDoubleTap onPress={onClose} />
    );

  return (
    <BottomSheet
      title="New recovery code"
      subtitle="It resets a forgotten password, and replaces your old code."
      footer={footer}
      onClose={onClose}
    >
      {recoveryCode === null ? (
        <PasswordField
          control={control}
          name="password"
          label="Current password"
          autoComplete="current-password"
        />
      ) : (
        <>
          <CodePanel code={recoveryCode} caption="Touch and hold to copy" />
          <Notice
            tone="warning"
            message="You won’t see this code again. Save it in a password manager, or write it down somewhere safe."
          />
        </>
      )}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </BottomSheet>
  );
}
