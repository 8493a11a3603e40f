export { ApiClient } from './ApiClient';
export { ADMIN_DATABASE_URL, runQuery, createTestDatabase } from './createTestDatabase';
export { startTestServer } from './startTestServer';
export { addMember, createClinic, signIn, signUp } from './testAccounts';
