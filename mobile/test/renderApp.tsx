import { act, render, screen } from '@testing-library/react-native';
import { createUserFixture } from '@thrum/core/testing';
import { ThrumApp } from '@/ThrumApp';
import { createTestServices } from '../../dev/src/testing/createTestServices';
import { insertSyncedRecords, openTestDatabase } from '../../dev/src/testing/testDatabase';
import { pressControl } from './pressControl';

async function seedAccount(
  services,
  user,
  { patients, visits, reports, members, settings, preferences, files },
) {
  const fileStore = services.createFileStore(user.id);
  const database = await openTestDatabase({
    driver: await services.databases.openDatabase(user.id),
    files: fileStore,
    clinicId: user.clinicId,
  });
  await insertSyncedRecords(database, { patients, visits });
  await database.repositories.members.replaceMembers(members ?? [user]);
  await database.repositories.clinic.saveDetails({
    id: user.clinicId,
    name: user.clinicName,
    settings: settings ?? {},
    formerMembers: [],
  });
  await database.repositories.preferences.updatePreferences(preferences ?? {});
  for (const [path, bytes] of Object.entries(files ?? {})) await fileStore.writeBytes(path, bytes);
  for (const report of reports ?? []) await database.repositories.reports.saveReport(report);
  return { repositories: database.repositories, files: fileStore };
}

/**
 * Renders the whole app on real SQLite with the given records, and with routes stacked above
 * Patients. The returned repositories read the app's database; their writes do not notify it.
 */
export async function renderApp({
  user = createUserFixture(),
  routes = [],
  services = createTestServices(user),
  ...records
} = {}) {
  // Real timers and SQLite update the app between a test's steps, where no act scope can wrap them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const account = user && (await seedAccount(services, user, records));
  const initialNavigationState = { routes: [{ name: 'Patients' }, ...routes] };
  await render(<ThrumApp services={services} initialNavigationState={initialNavigationState} />);
  await screen.findAllByRole('button');
  return { services, ...account };
}

/** Ends the rendered app's session with a 401 response, then signs the same user in again. */
export async function expireSessionAndSignIn({ server, network }) {
  server.onGet('/clinic/members').replyOnce(401, { code: 'unauthorized', message: '' });
  await act(async () => network.setAirplaneMode(false));
  server.onPost('/auth/session').reply(200, { access_token: 'token-2', token_type: 'Bearer' });
  server.onGet('/me/removals').reply(200, { removals: [] });
  server.onGet('/me').reply(200, createUserFixture());
  await pressControl('Sign in');
}
