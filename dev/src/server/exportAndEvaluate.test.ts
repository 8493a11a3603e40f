import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { encodeWav } from '@thrum/core/audio';
import { createExamFixture, createPatientFixture } from '@thrum/core/testing';
import { createClinic, downloadExport, startTestServer } from '@thrum/server/testing';
import { synthesizeHeartbeat } from '../heartbeat';

const EVALUATE_PATH = join(import.meta.dirname, '../../../analyzer/src/commands/evaluate.ts');

async function seedReviewedDog(vet, preset, grade) {
  const review = {
    status: 'reviewed',
    reviewedBy: vet.user.id,
    reviewedAt: new Date().toISOString(),
  };
  const visit = createExamFixture([['mitral', grade]], {
    id: preset,
    patientId: preset,
    ...review,
  });
  await vet.pushRecord('patients', createPatientFixture({ id: preset }));
  await vet.pushRecord('visits', visit);
  await vet.uploadAudio(
    visit.recordings[0].id,
    encodeWav(synthesizeHeartbeat({ preset, durationSec: 8 })),
  );
}

it('evaluates the analyzer on a clinic’s export', async () => {
  const server = await startTestServer();
  const directory = mkdtempSync(join(tmpdir(), 'thrum-export-'));
  onTestFinished(async () => {
    rmSync(directory, { recursive: true });
    await server.close();
  });
  const vet = await createClinic(server.url);
  await seedReviewedDog(vet, 'normal', 0);
  await seedReviewedDog(vet, 'loud', 4);
  for (const [name, bytes] of Object.entries(await downloadExport(vet))) {
    mkdirSync(dirname(join(directory, name)), { recursive: true });
    writeFileSync(join(directory, name), bytes);
  }

  const { stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', EVALUATE_PATH, join(directory, 'grades.csv')],
    { encoding: 'utf8' },
  );

  expect(stdout).toMatch(/Grade within one step +\| 1\.000 .*\| 2 /);
});
