import { startTestServer } from '@thrum/server/testing';
import { runSimulation } from './runSimulation';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it.each([1, 2, 3, 55])('three phones converge and lose nothing with seed %d', async (seed) => {
  await expect(runSimulation(server.url, seed)).resolves.toBeUndefined();
});
