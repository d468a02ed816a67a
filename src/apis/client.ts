import { create, isAxiosError, isCancel } from 'axios';

import { synchroniseServerClock } from '@/lib/serverClock';
import { getLanguage } from '@/locales/i18n';

import { convertAxiosError } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** Called when the server rejects the current token. */
  onUnauthorized: () => void;
}

/** Rejects with `ApiError`. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

export function configureApiClient({ baseUrl, getToken, onUnauthorized }: ApiClientOptions): void {
  apiClient.defaults.baseURL = baseUrl;
  apiClient.interceptors.request.clear();
  apiClient.interceptors.response.clear();

  apiClient.interceptors.request.use(
    (config) => {
      const token = getToken();
      if (token) {
        config.headers.setAuthorization(`Bearer ${token}`, false);
      }
      config.headers.set('Accept-Language', getLanguage());
      return config;
    },
    null,
    // A request carries the token of the moment it is made, even if the session ends next.
    { synchronous: true },
  );

  apiClient.interceptors.response.use(
    (response) => {
      if (response.headers.date) {
        synchroniseServerClock(response.headers.date);
      }
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error) || isCancel(error)) {
        throw error;
      }
      // A late 401 for the previous account's token must not end the current session.
      const hasCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
      if (error.response?.status === 401 && hasCurrentToken) {
        onUnauthorized();
      }
      throw convertAxiosError(error);
    },
  );
}

/** Returns the absolute address of a path on the server, such as that of a photo. */
export function getApiUrl(path: string): string {
  return apiClient.getUri({ url: path });
}
