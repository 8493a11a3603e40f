export { ApiClient, createAnalysisForm } from './ApiClient';
export { AuthorizationFlow } from './AuthorizationFlow';
export { ADMIN_DATABASE_URL, runQuery, createTestDatabase } from './createTestDatabase';
export { startServerProcess } from './startServerProcess';
export { startTestServer } from './startTestServer';
export {
  addMember,
  createClinic,
  generateCredentials,
  signIn,
  signUp,
  type TestMember,
} from './testAccounts';
