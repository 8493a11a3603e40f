export { ensureDatabase } from './adminDatabase';
export { ApiClient, createAnalysisForm } from './ApiClient';
export { AuthorizationFlow, readAuthorizationCode } from './AuthorizationFlow';
export { createTestDatabase } from './createTestDatabase';
export { downloadExport } from './downloadExport';
export { startServerProcess } from './startServerProcess';
export { startTestServer, type TestServer } from './startTestServer';
export {
  addMember,
  createClinic,
  createInviteCode,
  generateCredentials,
  signIn,
  signUp,
  type TestMember,
} from './testAccounts';
export { backUpAccounts } from './backUpAccounts';
