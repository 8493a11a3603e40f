import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { encodeWav } from '@thrum/core/audio';
import { synthesizeHeartbeat } from '../../../dev/src/heartbeat';

const directory = mkdtempSync(join(tmpdir(), 'thrum-analyzer-'));
/** Its first frame declares 2 ** 28 samples. */
const HUGE_FRAME_PATH = join(import.meta.dirname, '../audioFiles/fixtures/alac-huge-frame.m4a');

/** Runs a command as npm does when it is called from directory. */
function runScript(name, ...commandArguments) {
  const scriptPath = join(import.meta.dirname, `${name}.ts`);
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });
}

beforeAll(() => {
  for (const preset of ['normal', 'loud']) {
    const wavBytes = encodeWav(synthesizeHeartbeat({ preset, durationSec: 8 }));
    writeFileSync(join(directory, `${preset}.wav`), wavBytes);
  }
  writeFileSync(join(directory, 'grades.csv'), 'normal.wav,mitral,0\nloud.wav,mitral,5\n');
});

afterAll(() => rmSync(directory, { recursive: true }));

describe('--help', () => {
  it.each(['analyze', 'calibrate', 'evaluate', 'evaluateLive'])(
    'prints the usage of %s',
    (name) => {
      expect(runScript(name, '--help')).toMatchObject({
        status: 0,
        stdout: expect.stringContaining('Usage: npm run'),
      });
    },
  );
});

describe('npm run analyze', () => {
  it('prints one JSON line per file and continues after a bad file', () => {
    const { stdout } = runScript(
      'analyze',
      '--json',
      '--site',
      'tricuspid',
      'grades.csv',
      'loud.wav',
    );

    expect(stdout.trim().split('\n').map(JSON.parse)).toMatchObject([
      { filePath: 'grades.csv', status: 'error', message: expect.stringContaining('WAV') },
      { filePath: 'loud.wav', status: 'done', etiology: 'tricuspid_regurgitation' },
    ]);
  });

  it('calls the stage probable, and states what it assumes', () => {
    expect(runScript('analyze', 'loud.wav').stdout).toMatch(
      /probable stage B2.*assume the mitral site, and an adult dog of up to 20 kg/s,
    );
  });

  it('refuses a file that would take gigabytes to decode, and replaces the worker that it ends', () => {
    expect(runScript('analyze', HUGE_FRAME_PATH)).toMatchObject({
      status: 1,
      stdout: expect.stringContaining('too much memory'),
    });
  }, 180_000);

  it('rejects an unknown site, naming it', () => {
    expect(runScript('analyze', '--site', 'apex', 'loud.wav')).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('received apex'),
    });
  });
});

describe('npm run evaluate', () => {
  let stdout;

  beforeAll(() => {
    ({ stdout } = runScript('evaluate', 'grades.csv'));
  });

  it('scores the recordings that a CSV lists', () => {
    expect(stdout).toMatch(/Grade within one step +\| 1\.000/);
  });

  it('says that each recording counts as one dog when no column names the dog', () => {
    expect(stdout).toContain('each recording counts as one dog');
  });
});
