import { createHash, randomInt } from 'node:crypto';

/** Omits 0, 1, I, L and O, which are confused when a code is copied by hand. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_GROUP_LENGTH = 4;
const RECOVERY_CODE_GROUP_COUNT = 4;

const CODE_GROUP_PATTERN = `[${CODE_ALPHABET}]{${CODE_GROUP_LENGTH}}`;
export const RECOVERY_CODE_PATTERN = new RegExp(
  `^${Array(RECOVERY_CODE_GROUP_COUNT).fill(CODE_GROUP_PATTERN).join('-')}$`,
);

/** For random secrets only. Passwords use Argon2id. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** Returns a random code such as K7M4-92QD, with about 20 bits in each of groupCount groups. */
export function generateTypedCode(groupCount: number): string {
  const generateCharacter = (): string => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  const generateGroup = (): string =>
    Array.from({ length: CODE_GROUP_LENGTH }, generateCharacter).join('');
  return Array.from({ length: groupCount }, generateGroup).join('-');
}

export function generateRecoveryCode(): string {
  return generateTypedCode(RECOVERY_CODE_GROUP_COUNT);
}

/** Ignores letter case, spaces and punctuation. */
export function hashTypedCode(code: string): string {
  return hashSecret(
    code
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, ''),
  );
}
