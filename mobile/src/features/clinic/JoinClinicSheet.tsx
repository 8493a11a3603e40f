import { INVALID_INVITE_CODE, inviteCodeSchema } from '@thrum/core/api';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '@/components/atoms/Button';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { INVALID_INVITE_MESSAGE } from '@/features/session/useOnboardingForm';
import { handleErrorCode, useRequest } from '@/features/session/useRequest';
import { useSessionManager, useUser } from '@/store/contexts';

const joinFormSchema = z.object({ inviteCode: inviteCodeSchema });

/** For the only member of a clinic with no patients. Joining replaces the whole navigation stack. */
export function JoinClinicSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { displayName, clinicName } = useUser();
  const sessionManager = useSessionManager();
  const { isRunning, errorMessage, runRequest } = useRequest();
  const { control, handleSubmit, setError } = useSchemaForm(joinFormSchema, {
    defaultValues: { inviteCode: '' },
  });

  const submitForm = handleSubmit(({ inviteCode }) =>
    runRequest(() =>
      sessionManager
        .joinClinic({ displayName, inviteCode })
        .catch(
          handleErrorCode(INVALID_INVITE_CODE, () =>
            setError('inviteCode', { message: INVALID_INVITE_MESSAGE }),
          ),
        ),
    ),
  );

  return (
    <BottomSheet
      title="Join another clinic"
      subtitle={`${clinicName} has no patients, and will be deleted.`}
      footer={<Button label="Join clinic" isLoading={isRunning} onPress={() => submitForm()} />}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="inviteCode"
        label="Invite code"
        hint="The invite sets your clinic and your role."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </BottomSheet>
  );
}
