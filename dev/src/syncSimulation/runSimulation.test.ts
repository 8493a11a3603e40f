import { startTestServer } from '@thrum/server/testing';
import { runSimulation } from './runSimulation';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it.each([1, 2, 3, 4])('three phones converge and lose nothing with seed %d', async (seed) => {
  await expect(runSimulation(server, seed)).resolves.toBeUndefined();
});
