import { INVALID_INVITE_CODE, profileUpdateSchema, type ProfileUpdate } from '@thrum/core/api';
import { clinicNameSchema, displayNameSchema, roleSchema } from '@thrum/core/records';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { getErrorResponse } from '@/services/http/httpErrors';
import { useSessionManager } from '@/store/contexts';
import { useRequest } from './useRequest';

const commonSchema = z.object({
  displayName: displayNameSchema,
  hasAcceptedTerms: z.boolean().refine(Boolean, 'Accept the statement to continue'),
});

const onboardingSchema = z.discriminatedUnion('hasInvite', [
  commonSchema.extend({
    hasInvite: z.literal(false),
    role: roleSchema,
    clinicName: clinicNameSchema,
  }),
  commonSchema.extend({
    hasInvite: z.literal(true),
    inviteCode: profileUpdateSchema.shape.inviteCode.unwrap(),
  }),
]);
type OnboardingValues = z.infer<typeof onboardingSchema>;

interface OnboardingForm {
  control: Control<OnboardingValues>;
  hasInvite: boolean;
  isSubmitting: boolean;
  errorMessage: string | null;
  toggleInvite(): void;
  submitForm(): Promise<void>;
}

export function useOnboardingForm(): OnboardingForm {
  const sessionManager = useSessionManager();
  const { isRunning, errorMessage, runRequest } = useRequest();
  const { control, handleSubmit, setError, setValue } = useSchemaForm(onboardingSchema, {
    defaultValues: { hasInvite: false, displayName: '', clinicName: '', hasAcceptedTerms: false },
  });
  const hasInvite = useWatch({ control, name: 'hasInvite' });

  async function completeOnboarding(update: ProfileUpdate): Promise<void> {
    try {
      await sessionManager.updateProfile({ ...update, termsAcceptedAt: new Date().toISOString() });
    } catch (error) {
      if (getErrorResponse(error)?.code !== INVALID_INVITE_CODE) throw error;
      setError('inviteCode', {
        message: 'This code is wrong, used or expired. Ask for a new one.',
      });
    }
  }

  return {
    control,
    hasInvite,
    isSubmitting: isRunning,
    errorMessage,
    toggleInvite() {
      setValue('inviteCode', '');
      setValue('hasInvite', !hasInvite);
    },
    submitForm: handleSubmit(({ hasInvite, hasAcceptedTerms, ...update }) =>
      runRequest(() => completeOnboarding(update)),
    ),
  };
}
