import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { apiClient, configureApiClient, getApiUrl } from '@/apis/client';
import { uploadFile } from '@/apis/files';
import { getServerTime } from '@/lib/serverClock';
import { setLanguageOverride } from '@/store/language';
import { buildPickedFile } from '@test/support/fakeAdapters';
import { buildErrorResponse, mockApi } from '@test/support/mockApi';

const onUnauthorized = jest.fn();
let token: string | undefined;

function buildResponse(config: InternalAxiosRequestConfig, overrides: object) {
  return { config, status: 200, statusText: '', headers: {}, data: null, ...overrides };
}

beforeEach(() => {
  token = 'token-a';
  configureApiClient({ baseUrl: 'https://api.test', getToken: () => token, onUnauthorized });
});

test('a request carries the token and the language', async () => {
  const request = mockApi('GET /me');
  setLanguageOverride('fr');

  await apiClient.get('/me');

  expect(request.mock.lastCall?.[0].headers).toMatchObject({
    Authorization: 'Bearer token-a',
    'Accept-Language': 'fr',
  });
});

test('a request that is not answered in 10 seconds fails with no_connection', async () => {
  const adapter = (config: InternalAxiosRequestConfig) =>
    Promise.reject(new AxiosError(`timeout of ${config.timeout}ms`, 'ECONNABORTED', config));

  await expect(apiClient.get('/me', { adapter })).rejects.toMatchObject({
    code: 'no_connection',
    message: 'timeout of 10000ms',
  });
});

test('an error body becomes an ApiError with its fields and details', async () => {
  const extras = { fields: [{ field: 'email', code: 'taken' }], details: { totalCents: 900 } };
  mockApi('POST /orders', buildErrorResponse(409, 'conflict', extras));

  await expect(apiClient.post('/orders')).rejects.toMatchObject({
    status: 409,
    code: 'conflict',
    ...extras,
  });
});

test("a proxy's error page becomes an unknown error", async () => {
  const adapter = (config: InternalAxiosRequestConfig) => {
    const response = buildResponse(config, { status: 502, data: '<h1>Bad Gateway</h1>' });
    return Promise.reject(new AxiosError('Failed', 'ERR_BAD_RESPONSE', config, null, response));
  };

  await expect(apiClient.get('/me', { adapter })).rejects.toMatchObject({
    status: 502,
    code: 'unknown',
  });
});

test('a 401 for a wrong password at sign-in ends no session', async () => {
  token = undefined;
  mockApi('POST /auth/signin', buildErrorResponse(401, 'invalid_credentials'));

  await expect(apiClient.post('/auth/signin')).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test("a late 401 for the previous account's token ends no session", async () => {
  mockApi('GET /me', buildErrorResponse(401, 'unauthorized'));
  const pendingRequest = apiClient.get('/me');
  token = 'token-b';

  await expect(pendingRequest).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test("the Date header corrects a phone's wrong clock", async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-12T09:00:00Z') });
  const adapter = async (config: InternalAxiosRequestConfig) =>
    buildResponse(config, { headers: { date: 'Tue, 12 Jan 2027 09:07:00 GMT' } });

  await apiClient.get('/me', { adapter });

  expect(getServerTime()).toBe(Date.parse('2027-01-12T09:07:00Z'));
});

test('an upload is declared as multipart', async () => {
  const request = mockApi('PUT /items/item-1/photo');

  await uploadFile({ method: 'PUT', url: '/items/item-1/photo' }, buildPickedFile('tarte.jpg'));

  expect(request.mock.lastCall?.[0].headers['Content-Type']).toBe('multipart/form-data');
});

test('a server path resolves against the API address', () => {
  expect(getApiUrl('/images/1')).toBe('https://api.test/images/1');
});
