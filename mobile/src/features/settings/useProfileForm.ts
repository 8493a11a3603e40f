import { canChangeOwnRole } from '@thrum/core/clinic';
import { userSchema } from '@thrum/core/records';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { useMembers } from '@/features/clinic/useMembers';
import { useRequest } from '@/features/session/useRequest';
import { useSessionManager, useUser } from '@/store/contexts';

const profileFormSchema = userSchema.pick({ displayName: true, role: true, clinicName: true });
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
  const user = useUser();
  const members = useMembers();
  const sessionManager = useSessionManager();
  const { isRunning, errorMessage, runRequest } = useRequest();
  const { control, handleSubmit, formState } = useSchemaForm(profileFormSchema, {
    defaultValues: profileFormSchema.parse(user),
  });
  const { isDirty, dirtyFields } = formState;

  async function sendChanges({ displayName, role, clinicName }: ProfileValues): Promise<void> {
    if (dirtyFields.role) await sessionManager.updateProfile({ displayName, role });
    await sessionManager.changeNames({
      ...(dirtyFields.displayName && { displayName }),
      ...(dirtyFields.clinicName && { clinicName }),
    });
  }

  return {
    control,
    isDirty,
    isSaving: isRunning,
    isRoleEditable: members !== undefined && canChangeOwnRole(members),
    errorMessage,
    saveProfile: (onSaved) =>
      handleSubmit((values) => runRequest(() => sendChanges(values).then(onSaved)))(),
  };
}
