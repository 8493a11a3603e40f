import { canChangeOwnRole } from '@thrum/core/clinic';
import { displayNameSchema, roleSchema } from '@thrum/core/records';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { useClinicRequests } from '@/features/clinic/useClinicRequests';
import { useRequest } from '@/features/session/useRequest';
import { useFormDraft } from '@/features/sync/useRecordForm';
import { putProfile } from '@/services/auth/accountRequests';
import { useAccount, useClinic } from '@/store/contexts';

const profileFormSchema = z.object({ displayName: displayNameSchema, role: roleSchema });
type ProfileValues = z.infer<typeof profileFormSchema>;

interface ProfileForm {
  control: Control<ProfileValues>;
  isDirty: boolean;
  isSaving: boolean;
  isRoleEditable: boolean;
  errorMessage: string | null;
  saveProfile(onSaved: () => void): Promise<void>;
}

export function useProfileForm(): ProfileForm {
  const { user, members } = useClinic();
  const { http } = useAccount();
  const { refreshClinic, saveEdits } = useClinicRequests();
  const { isRunning, errorMessage, runRequest } = useRequest();
  const form = useSchemaForm(profileFormSchema, {
    defaultValues: { displayName: user.displayName, role: user.role },
  });
  useFormDraft('profile', form);
  const { control, handleSubmit, formState } = form;
  const { isDirty, dirtyFields } = formState;

  /** The name can change offline. The server must approve a role. */
  async function sendChanges({ displayName, role }: ProfileValues): Promise<void> {
    if (dirtyFields.role) {
      await putProfile(http, { displayName, role });
      await refreshClinic();
    }
    if (dirtyFields.displayName) await saveEdits({ displayName });
  }

  return {
    control,
    isDirty,
    isSaving: isRunning,
    isRoleEditable: canChangeOwnRole(members),
    errorMessage,
    saveProfile: (onSaved) =>
      handleSubmit((values) => runRequest(() => sendChanges(values).then(onSaved)))(),
  };
}
