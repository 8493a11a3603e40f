import { getReceiptSecret, parseEnvironment } from './environment';

describe('parseEnvironment', () => {
  it('names every invalid variable', () => {
    expect(() => parseEnvironment({ PORT: 'http' })).toThrow(/DATABASE_URL.*PORT/s);
  });

  it('splits lists and ignores empty variables', () => {
    const environment = parseEnvironment({
      DATABASE_URL: 'postgres://localhost/thrum',
      TRUSTED_PROXIES: '10.0.0.0/8, ::1',
      PORT: '',
    });

    expect(environment).toMatchObject({ TRUSTED_PROXIES: ['10.0.0.0/8', '::1'], PORT: 3000 });
  });
});

describe('getReceiptSecret', () => {
  const DATABASE_URL = 'postgres://thrum:p%40ssword@localhost/thrum';

  it('prefers RECEIPT_SECRET', () => {
    const RECEIPT_SECRET = 'x'.repeat(32);

    expect(getReceiptSecret(parseEnvironment({ DATABASE_URL, RECEIPT_SECRET }))).toBe(
      RECEIPT_SECRET,
    );
  });

  it('defaults to the database password', () => {
    expect(getReceiptSecret(parseEnvironment({ DATABASE_URL }))).toBe('p@ssword');
  });

  it('is random when the database has no password', () => {
    vi.stubEnv('PGPASSWORD', undefined);
    onTestFinished(() => void vi.unstubAllEnvs());
    const environment = parseEnvironment({ DATABASE_URL: 'postgres://localhost/thrum' });

    expect(getReceiptSecret(environment)).not.toBe(getReceiptSecret(environment));
  });
});
