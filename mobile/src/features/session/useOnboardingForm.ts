import { INVALID_INVITE_CODE, inviteCodeSchema, type ProfileUpdate } from '@thrum/core/api';
import { getLocaleDefaults } from '@thrum/core/clinic';
import { clinicNameSchema, displayNameSchema, roleSchema } from '@thrum/core/records';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import type { FormerClinic } from '@/services/auth/SessionManager';
import { useServices, useSessionManager } from '@/store/contexts';
import { handleErrorCode, useRequest } from './useRequest';

export type { FormerClinic };

export const INVALID_INVITE_MESSAGE = 'This code is wrong, used or expired. Ask for a new one.';

const commonSchema = z.object({
  displayName: displayNameSchema,
  hasAcceptedTerms: z.boolean().refine(Boolean, 'Accept the statement to continue'),
});

/** hasInvite is true while the invite code field has text. */
const onboardingSchema = z.discriminatedUnion('hasInvite', [
  commonSchema.extend({
    hasInvite: z.literal(false),
    role: roleSchema,
    clinicName: clinicNameSchema,
  }),
  commonSchema.extend({ hasInvite: z.literal(true), inviteCode: inviteCodeSchema }),
]);
type OnboardingValues = z.infer<typeof onboardingSchema>;

interface OnboardingForm {
  control: Control<OnboardingValues>;
  hasInvite: boolean;
  isInviteOffered: boolean;
  isSubmitting: boolean;
  errorMessage: string | null;
  offerInvite(): void;
  changeInviteCode(inviteCode: string): void;
  submitForm(): Promise<void>;
  signOut(): Promise<void>;
}

/** Staff, who seldom set up a clinic, are offered the invite code first, as is a returning member. */
export function useOnboardingForm(formerClinic: FormerClinic | null): OnboardingForm {
  const { locale } = useServices();
  const sessionManager = useSessionManager();
  const { isRunning, errorMessage, runRequest } = useRequest();
  const [isInviteRequested, setIsInviteRequested] = useState(formerClinic !== null);
  const lostClinic = formerClinic?.reason === 'lost' ? formerClinic : null;
  const { control, handleSubmit, setError, setValue, clearErrors } = useSchemaForm(
    onboardingSchema,
    {
      defaultValues: {
        hasInvite: false,
        displayName: '',
        clinicName: lostClinic?.name ?? '',
        hasAcceptedTerms: false,
      },
    },
  );
  const [hasInvite, role] = useWatch({ control, name: ['hasInvite', 'role'] });

  function joinClinic(update: ProfileUpdate): Promise<void> {
    const { weightUnit, paperSize } = getLocaleDefaults(locale);
    const termsAcceptedAt = new Date().toISOString();
    const lostClinicId = update.clinicName === lostClinic?.name ? lostClinic?.id : undefined;
    return sessionManager
      .joinClinic({
        ...update,
        termsAcceptedAt,
        lostClinicId,
        clinicSettings: { weightUnit, paperSize },
      })
      .catch(
        handleErrorCode(INVALID_INVITE_CODE, () =>
          setError('inviteCode', { message: INVALID_INVITE_MESSAGE }),
        ),
      );
  }

  return {
    control,
    hasInvite,
    isInviteOffered: isInviteRequested || hasInvite || role === 'staff',
    isSubmitting: isRunning,
    errorMessage,
    offerInvite: () => setIsInviteRequested(true),
    changeInviteCode(inviteCode) {
      setValue('inviteCode', inviteCode);
      setValue('hasInvite', inviteCode.trim() !== '');
      clearErrors(['inviteCode', 'role', 'clinicName']);
    },
    submitForm: handleSubmit(({ hasInvite, hasAcceptedTerms, ...update }) =>
      runRequest(() => joinClinic(update)),
    ),
    signOut: () => runRequest(() => sessionManager.signOut()),
  };
}
