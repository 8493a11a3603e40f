import { parseEnvironment } from './environment';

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
