import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Checkbox } from '@/components/atoms/Checkbox';
import { Text } from '@/components/atoms/Text';
import { TextLink } from '@/components/atoms/TextLink';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { RoleSelector } from '@/components/organisms/RoleSelector';
import { Screen } from '@/components/templates/Screen';
import { useOnboardingForm } from '@/features/session/useOnboardingForm';
import { useSessionManager } from '@/store/contexts';
import { spacing } from '@/theme/layout';

export function OnboardingScreen(): ReactElement {
  const sessionManager = useSessionManager();
  const { control, hasInvite, isSubmitting, errorMessage, toggleInvite, submitForm } =
    useOnboardingForm();
  const terms = useController({ control, name: 'hasAcceptedTerms' });
  const footerError = terms.fieldState.error?.message ?? errorMessage;

  const footer = (
    <>
      <Checkbox
        label="I understand Thrum is for use on dogs, by veterinary professionals only."
        isChecked={terms.field.value}
        onChange={terms.field.onChange}
      />
      {footerError !== null && <Notice tone="danger" message={footerError} />}
      <Button label="Continue" isLoading={isSubmitting} onPress={submitForm} />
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
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
      />
      {hasInvite ? (
        <FormTextField
          control={control}
          name="inviteCode"
          label="Invite code"
          hint="The invite sets your clinic and your role."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ) : (
        <>
          <Controller
            control={control}
            name="role"
            render={({ field, fieldState }) => (
              <RoleSelector
                label="Role"
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            control={control}
            name="clinicName"
            label="Clinic name"
            autoCapitalize="words"
          />
        </>
      )}
      <View style={styles.links}>
        <TextLink
          label={hasInvite ? 'Set up a new clinic' : 'Have an invite code?'}
          onPress={toggleInvite}
        />
        <TextLink label="Sign out" color="textSecondary" onPress={() => sessionManager.signOut()} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingTop: spacing.xxl },
  heading: { gap: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -spacing.xxl,
  },
});
