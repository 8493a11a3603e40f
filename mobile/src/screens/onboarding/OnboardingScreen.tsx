import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { TextLink } from '@/components/atoms/TextLink';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { TextField } from '@/components/molecules/TextField';
import { RoleSelector } from '@/components/organisms/RoleSelector';
import { Screen } from '@/components/templates/Screen';
import { useOnboardingForm, type FormerClinic } from '@/features/session/useOnboardingForm';
import { spacing } from '@/theme/layout';
import { Checkbox } from './Checkbox';

function FormerClinicNotice({ name, reason }: FormerClinic): ReactElement {
  return reason === 'removed' ? (
    <Notice
      title={`You were removed from ${name}`}
      message="Its records are no longer on this phone. To go back, ask for a new invite code."
    />
  ) : (
    <Notice
      tone="warning"
      title={`Join ${name} again`}
      message="The server has lost your membership, as it can after a restore. Your records are safe on this phone, and are sent once you rejoin with a new invite code. If the whole clinic was lost, set it up again under the same name."
    />
  );
}

interface OnboardingScreenProps {
  formerClinic: FormerClinic | null;
}

export function OnboardingScreen({ formerClinic }: OnboardingScreenProps): ReactElement {
  const { control, hasInvite, isInviteOffered, ...form } = useOnboardingForm(formerClinic);
  const role = useController({ control, name: 'role' });
  const inviteCode = useController({ control, name: 'inviteCode' });
  const terms = useController({ control, name: 'hasAcceptedTerms' });
  const footerError = terms.fieldState.error?.message ?? form.errorMessage;

  const footer = (
    <>
      <Checkbox
        label="I understand Thrum is for use on dogs, by veterinary professionals only."
        isChecked={terms.field.value}
        onChange={terms.field.onChange}
      />
      {footerError !== null && <Notice tone="danger" message={footerError} />}
      <Button label="Continue" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          Welcome to Thrum
        </Text>
        <Text color="textSecondary">Your name and clinic appear on reports.</Text>
      </View>
      {formerClinic && <FormerClinicNotice {...formerClinic} />}
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
      />
      <RoleSelector
        label="Role"
        value={role.field.value}
        error={role.fieldState.error?.message}
        onChange={role.field.onChange}
      />
      {isInviteOffered && (
        <TextField
          label="Invite code"
          hint={
            hasInvite
              ? 'The invite sets your clinic and your role.'
              : 'Ask a vet at your clinic for one.'
          }
          autoCapitalize="characters"
          autoCorrect={false}
          value={inviteCode.field.value ?? ''}
          error={inviteCode.fieldState.error?.message}
          onChangeText={form.changeInviteCode}
        />
      )}
      {!hasInvite && (
        <FormTextField
          control={control}
          name="clinicName"
          label="Clinic name"
          hint={isInviteOffered ? 'Only to set up a clinic, when you have no code.' : undefined}
          autoCapitalize="words"
        />
      )}
      <View style={styles.links}>
        {!isInviteOffered && <TextLink label="Have an invite code?" onPress={form.offerInvite} />}
        <TextLink label="Sign out" color="textSecondary" onPress={form.signOut} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xxl },
  heading: { gap: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -spacing.xl,
  },
});
