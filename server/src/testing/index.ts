export { ApiClient, createAnalysisForm } from './ApiClient';
export { ADMIN_DATABASE_URL, runQuery, createTestDatabase } from './createTestDatabase';
export { startServerProcess } from './startServerProcess';
export { startTestServer } from './startTestServer';
export { addMember, createClinic, signIn, signUp, type TestMember } from './testAccounts';
