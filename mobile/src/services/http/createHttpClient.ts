import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

/** Each session has its own client, so a request can never carry another account's token. */
export function createHttpClient(apiUrl: string, token: string | null): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
  });
}
