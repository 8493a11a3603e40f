import { parseArgs } from 'node:util';
import { startTestServer } from '@thrum/server/testing';
import { History } from './History';
import { runSimulation } from './runSimulation';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    runs: { type: 'string', default: '20' },
    verbose: { type: 'boolean', default: false },
  },
});
if (!/^\d{1,9}$/.test(values.seed) || !/^[1-9]\d*$/.test(values.runs)) {
  console.error(
    `--seed must be an integer from 0 and --runs from 1, received ${values.seed} and ${values.runs}`,
  );
  process.exit(2);
}
const firstSeed = Number(values.seed);
const runCount = Number(values.runs);

const server = await startTestServer();
let failureCount = 0;
for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
  const history = new History();
  try {
    await runSimulation(server, seed, history);
    console.log(`seed ${seed} passed`);
  } catch (error) {
    failureCount++;
    if (values.verbose) console.error(history.log.join('\n'));
    console.error(`seed ${seed} failed: ${String(error)}`);
  }
}
await server.close();

console.log(`${runCount - failureCount} of ${runCount} runs passed`);
process.exitCode = failureCount === 0 ? 0 : 1;
