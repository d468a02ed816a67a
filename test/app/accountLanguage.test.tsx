import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { LiveConnection } from '@/components/app/LiveConnection';
import type { Language } from '@/locales/i18n';
import { buildUser } from '@test/factories/user';
import { waitForRequestBody } from '@test/support/controls';
import { acceptStream } from '@test/support/fakeEventStream';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';

async function startApp(language: Language) {
  mockApi('GET /notifications', { items: [] });
  const userRequest = mockApi('GET /me', buildUser({ language: 'en' }));
  await renderApp(<LiveConnection token="customer-token" />, { role: 'customer', language });
  await acceptStream();
  await waitFor(() => expect(userRequest).toHaveBeenCalled());
}

async function reconnect() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  await acceptStream();
}

test("a start in another language changes the account's language", async () => {
  const request = mockApi('PATCH /me', buildUser({ language: 'fr' }));

  await startApp('fr');

  await waitForRequestBody(request, { language: 'fr' });
});

test("a start in the account's language changes nothing", async () => {
  const request = mockApi('PATCH /me');

  await startApp('en');

  expect(request).not.toHaveBeenCalled();
});

test('a failed change is repeated at the next connection', async () => {
  const failedRequest = mockApi('PATCH /me', NO_CONNECTION);
  await startApp('fr');
  await waitForRequestBody(failedRequest, { language: 'fr' });
  const request = mockApi('PATCH /me', buildUser({ language: 'fr' }));

  await reconnect();

  await waitForRequestBody(request, { language: 'fr' });
});
