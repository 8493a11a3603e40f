import { AxiosError } from 'axios';
import { z } from 'zod';
import { getLogLines, logError, logEvent, MAX_LOG_LINE_COUNT } from './log';

function getLineForError(error) {
  logEvent('test started');
  logError('share report', error);
  return getLogLines().at(-1);
}

describe('logEvent', () => {
  it('writes the time, the event and its details', () => {
    logEvent('capture started', { sampleRateHz: 16000 });

    expect(getLogLines().at(-1)).toMatch(/^\d{4}-.*Z .* capture started sampleRateHz=16000$/);
  });

  it('keeps only the newest lines', () => {
    for (let index = 0; index <= MAX_LOG_LINE_COUNT; index++) logEvent('poll', { index });

    expect(getLogLines()).toHaveLength(MAX_LOG_LINE_COUNT);
    expect(getLogLines()[0]).toContain('poll index=1');
  });

  it('writes a repeated entry once', () => {
    logEvent('first event');
    logEvent('second event');
    logEvent('second event');

    expect(getLogLines().at(-2)).toContain('first event');
  });
});

describe('logError', () => {
  it('keeps the code, function and cause of a native error', () => {
    const message =
      "Call to function 'AudioStream.start' has been rejected.\n→ Caused by: AudioRecord status -38";

    const line = getLineForError(Object.assign(new Error(message), { code: 'ERR_AUDIO' }));

    expect(line).toContain(
      "Error ERR_AUDIO: Call to function 'AudioStream.start' has been rejected. → Caused by: AudioRecord status -38",
    );
  });

  it('follows the cause', () => {
    const line = getLineForError(new Error('write failed', { cause: new Error('ENOSPC') }));

    expect(line).toContain('cause: Error: ENOSPC');
  });

  it.each([
    '/data/user/0/vet.thrum/files/Bella Smith 2.wav: open failed',
    'file:///var/mobile/Bella%20Smith.pdf does not exist',
    'The file “Bella Smith” couldn’t be opened.',
    `Unexpected token 'B', "Bella" is not valid JSON`,
    "no such file 'Bella O'Neil'",
    'Failed query: insert into patients\nparams: 1,Bella',
    'temporary/shared/Bella-report.pdf is missing',
    'no account for Bella@example.com',
  ])('redacts the name in: %s', (message) => {
    expect(getLineForError(new Error(message))).not.toMatch(/Bella|Smith|Neil/);
  });

  it('keeps the reason that follows a path', () => {
    const line = getLineForError(new Error('/data/user/Bella.wav: open failed: EACCES'));

    expect(line).toContain('[redacted]: open failed: EACCES');
  });

  it('writes only the route and outcome of a request', () => {
    const config = { method: 'put', url: '/patients', data: 'Bella', headers: { token: 'secret' } };
    const response = { status: 422, data: { code: 'invalid_request', message: 'Bella' } };

    const line = getLineForError(new AxiosError('failed', 'ERR', config, null, response));

    expect(line).toMatch(/share report: PUT \/patients 422 invalid_request$/);
  });

  it('writes only the path of a validation error', () => {
    const { error } = z.object({ weightKg: z.number() }).safeParse({ weightKg: 'Bella' });

    expect(getLineForError(error)).toMatch(/ZodError: invalid_type at weightKg$/);
  });
});
