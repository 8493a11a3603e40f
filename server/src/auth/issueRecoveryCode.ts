// The operator's command for a user who has lost both the password and the recovery code.
import { drizzle } from 'drizzle-orm/node-postgres';
import { parseEnvironment } from '../environment';
import { getRootCause } from '../http/errorHandler';
import { replaceRecoveryCode } from './accounts';
import { clearLockout } from './AttemptLimiter';
import { emailSchema } from './email';

async function issueRecoveryCode(commandArguments: string[]): Promise<string> {
  const email = emailSchema.safeParse(commandArguments[0]).data;
  if (email === undefined || commandArguments.length > 1) {
    throw new Error('usage: npm run issue-recovery-code -- EMAIL');
  }
  const database = drizzle(parseEnvironment(process.env).DATABASE_URL, { casing: 'snake_case' });
  try {
    const recoveryCode = await replaceRecoveryCode(database, email);
    if (recoveryCode === null) throw new Error(`no account has the email ${email}`);
    await clearLockout(database, email);
    return recoveryCode;
  } finally {
    await database.$client.end();
  }
}

issueRecoveryCode(process.argv.slice(2)).then(console.log, (error: Error) => {
  const { message, code } = getRootCause(error);
  console.error(message || code);
  process.exitCode = 1;
});
