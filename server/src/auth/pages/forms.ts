import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const EMAIL_MESSAGE = 'Enter an email address, such as anna@clinic.com';

export interface FormField {
  name: string;
  label: string;
  type: 'email' | 'password' | 'text';
  autocomplete: string;
  autocapitalize?: 'characters';
  hint?: string;
}

export interface FormLink {
  /** The path of another form. */
  path: string;
  label: string;
}

export interface Form<TValues = unknown> {
  /** Relative to /auth/. */
  path: string;
  title: string;
  subtitle: string;
  fields: FormField[];
  schema: z.ZodType<TValues>;
  submitLabel: string;
  helpLink?: FormLink;
  alternativeLink: FormLink;
}

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, EMAIL_MESSAGE);

/** NFKC makes a password independent of how a keyboard encodes accented letters. */
const passwordSchema = z
  .string('Enter your password')
  .normalize('NFKC')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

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

export const signInForm = {
  path: 'authorize',
  title: 'Sign in',
  subtitle: 'On a shared phone, use your own account.',
  fields: [emailField, passwordField],
  schema: z.object({ email: emailSchema, password: passwordSchema.min(1, 'Enter your password') }),
  submitLabel: 'Sign in',
  helpLink: { path: 'recover', label: 'Forgot your password?' },
  alternativeLink: { path: 'sign-up', label: 'Create account' },
} satisfies Form;

export const signUpForm = {
  path: 'sign-up',
  title: 'Create account',
  subtitle: 'Next, you’ll set up your clinic or join one.',
  fields: [emailField, newPasswordField],
  schema: z.object({ email: emailSchema, password: newPasswordSchema }),
  submitLabel: 'Create account',
  alternativeLink: { path: 'authorize', label: 'I already have an account' },
} satisfies Form;

export const recoveryForm = {
  path: 'recover',
  title: 'Reset password',
  subtitle: 'Use the recovery code that you saved when you created your account.',
  fields: [
    emailField,
    {
      name: 'recoveryCode',
      label: 'Recovery code',
      type: 'text',
      autocomplete: 'off',
      autocapitalize: 'characters',
    },
    { ...newPasswordField, label: 'New password' },
  ],
  schema: z.object({
    email: emailSchema,
    recoveryCode: z.string('Enter your recovery code').trim().min(1, 'Enter your recovery code'),
    password: newPasswordSchema,
  }),
  submitLabel: 'Reset password',
  alternativeLink: { path: 'authorize', label: 'Back to sign in' },
} satisfies Form;
