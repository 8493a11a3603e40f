import { createHash, randomBytes } from 'node:crypto';
import { APP_REDIRECT_URI, OAUTH_CLIENT_ID, sessionResponseSchema } from '@thrum/core/api';
import { ApiClient } from './ApiClient';

type FormPath = 'authorize' | 'sign-up' | 'recover';
type StringRecord = Record<string, string>;

/** Reads the code from a redirect, or from the link on the page that shows a recovery code. */
export async function readAuthorizationCode(response: Response): Promise<string> {
  const code = /\?code=(\w+)/.exec(
    response.headers.get('location') ?? (await response.text()),
  )?.[1];
  if (code === undefined) {
    throw new Error(`the ${response.status} response has no authorization code`);
  }
  return code;
}

/** One run of the authorization code flow, as the app and its browser perform it. */
export class AuthorizationFlow {
  readonly codeVerifier = randomBytes(32).toString('base64url');

  constructor(
    private readonly serverUrl: string,
    private readonly queryOverrides: StringRecord = {},
  ) {}

  getFormUrl(path: FormPath): string {
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: OAUTH_CLIENT_ID,
      redirect_uri: APP_REDIRECT_URI,
      code_challenge: createHash('sha256').update(this.codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
      ...this.queryOverrides,
    });
    return `${this.serverUrl}/auth/${path}?${query}`;
  }

  submitForm(path: FormPath, fields: StringRecord, headers: StringRecord = {}): Promise<Response> {
    return fetch(this.getFormUrl(path), {
      method: 'POST',
      body: new URLSearchParams(fields),
      headers,
      redirect: 'manual',
    });
  }

  exchangeCode(code: string, overrides: StringRecord = {}): Promise<Response> {
    const body = new URLSearchParams({
      grant_type: 'authorization_code',
      client_id: OAUTH_CLIENT_ID,
      redirect_uri: APP_REDIRECT_URI,
      code,
      code_verifier: this.codeVerifier,
      ...overrides,
    });
    return fetch(`${this.serverUrl}/auth/session`, { method: 'POST', body });
  }

  /** Submits the form and exchanges the code. Throws when the form is refused. */
  async createClient(path: FormPath, fields: StringRecord): Promise<ApiClient> {
    const response = await this.exchangeCode(
      await readAuthorizationCode(await this.submitForm(path, fields)),
    );
    return new ApiClient(
      this.serverUrl,
      sessionResponseSchema.parse(await response.json()).access_token,
    );
  }
}
