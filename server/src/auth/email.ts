import { domainToASCII, domainToUnicode } from 'node:url';
import { z } from 'zod';

const EMAIL_MESSAGE = 'Enter an email address, such as anna@clinic.com';

/** Parses to the stored form: lower case, with an internationalized domain in Punycode. */
export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .overwrite((email) =>
    email.replace(/(?<=@)[^@]+$/, (domain) =>
      /^\p{ASCII}+$/u.test(domain) ? domain : domainToASCII(domain),
    ),
  )
  .max(254, EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, EMAIL_MESSAGE);

/** Returns storedEmail as people write it, with a Punycode domain in Unicode. */
export function formatEmail(storedEmail: string): string {
  return storedEmail.replace(/(?<=@).*xn--.*/, (domain) => domainToUnicode(domain) || domain);
}
