import {
  inviteCodeSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  passwordSchema,
} from '@thrum/core/api';
import { z } from 'zod';
import { emailSchema } from '../email';
import { generateRecoveryCode, RECOVERY_CODE_PATTERN } from '../secrets';

export interface FormField {
  name: string;
  label: string;
  type: 'email' | 'password' | 'text';
  autocomplete: string;
  autocapitalize?: 'characters';
  hint?: string;
}

export interface FormLink {
  path: string;
  label: string;
}

export interface Form<TValues = unknown> {
  /** Relative to the page that links to it. */
  path: string;
  title: string;
  subtitle: string;
  fields: FormField[];
  schema: z.ZodType<TValues>;
  submitLabel: string;
  isDestructive?: boolean;
  issuesRecoveryCode?: boolean;
  helpLink?: FormLink;
  alternativeLink: FormLink;
}

/**
 * A form that issues a recovery code carries it in a hidden field. Reloading the resulting page
 * posts the same code again, so the page shows it again and replaces nothing.
 */
const newRecoveryCodeSchema = z.string().regex(RECOVERY_CODE_PATTERN).catch(generateRecoveryCode);

const emailField: FormField = {
  name: 'email',
  label: 'Email',
  type: 'email',
  autocomplete: 'username',
};
const passwordField: FormField = {
  name: 'password',
  label: 'Password',
  type: 'password',
  autocomplete: 'current-password',
};
const newPasswordField: FormField = {
  ...passwordField,
  autocomplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
};

const codeField = { type: 'text', autocomplete: 'off', autocapitalize: 'characters' } as const;

export const signInForm = {
  path: 'authorize',
  title: 'Sign in',
  subtitle: 'On a shared phone, use your own account.',
  fields: [emailField, passwordField],
  schema: z.object({ email: emailSchema, password: passwordSchema }),
  submitLabel: 'Sign in',
  helpLink: { path: 'recover', label: 'Forgot your password?' },
  alternativeLink: { path: 'sign-up', label: 'Create account' },
} satisfies Form;

export const signUpForm = {
  path: 'sign-up',
  title: 'Create account',
  subtitle: 'Next, you’ll set up your clinic or join one.',
  fields: [emailField, newPasswordField],
  schema: z.object({
    email: emailSchema,
    password: newPasswordSchema,
    newRecoveryCode: newRecoveryCodeSchema,
  }),
  submitLabel: 'Create account',
  issuesRecoveryCode: true,
  alternativeLink: { path: 'authorize', label: 'I already have an account' },
} satisfies Form;

export const closedSignUpForm = {
  ...signUpForm,
  subtitle: 'Accounts here are by invitation. Ask a vet at your clinic for an invite code.',
  fields: [{ ...codeField, name: 'inviteCode', label: 'Invite code' }, ...signUpForm.fields],
  schema: signUpForm.schema.extend({ inviteCode: inviteCodeSchema }),
} satisfies Form;

export const recoveryForm = {
  path: 'recover',
  title: 'Reset password',
  subtitle:
    'Use the recovery code that you saved. If it’s lost, whoever runs your Thrum server can issue a new one.',
  fields: [
    emailField,
    { ...codeField, name: 'recoveryCode', label: 'Recovery code' },
    { ...newPasswordField, label: 'New password' },
  ],
  schema: z.object({
    email: emailSchema,
    recoveryCode: z.string('Enter your recovery code').trim().min(1, 'Enter your recovery code'),
    password: newPasswordSchema,
    newRecoveryCode: newRecoveryCodeSchema,
  }),
  submitLabel: 'Reset password',
  issuesRecoveryCode: true,
  alternativeLink: { path: 'authorize', label: 'Back to sign in' },
} satisfies Form;

const CONFIRMATION_MESSAGE = 'Type DELETE to confirm';

export const deleteAccountForm = {
  path: 'delete-account',
  title: 'Delete your account',
  subtitle:
    'If you are your clinic’s only member, every patient, visit and recording is deleted too. Otherwise the records stay with the clinic, and your name stays on your work. This can’t be undone.',
  fields: [
    emailField,
    passwordField,
    { ...codeField, name: 'confirmation', label: CONFIRMATION_MESSAGE },
  ],
  schema: signInForm.schema.extend({
    confirmation: z
      .string(CONFIRMATION_MESSAGE)
      .trim()
      .regex(/^delete$/i, CONFIRMATION_MESSAGE),
  }),
  submitLabel: 'Delete account',
  isDestructive: true,
  alternativeLink: { path: 'privacy', label: 'Read about your data' },
} satisfies Form;
