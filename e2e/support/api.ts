/** Creates test data through the public API, so that each test has accounts and shops of its own. */
import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/apis/types';

import seededAccounts from '../../server/dev/accounts.json';
import { API_URL } from './environment';

export interface Account {
  token: string;
  user: Schemas['UserResponse'];
  password: string;
}

interface Email {
  to: string;
  subject: string;
  text: string;
}

interface RequestOptions {
  account?: Account;
  body?: object;
  headers?: Record<string, string>;
  /** Defaults to the main server. */
  apiUrl?: string;
}

interface TestItem {
  id: string;
  name: string;
  priceCents: number;
}

export interface TestShop {
  id: string;
  name: string;
  merchant: Account;
  /** At 1.30 and 4.50. */
  items: { baguette: TestItem; loaf: TestItem };
}

const PASSWORD = 'motdepasse1';
const ALL_HOURS = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '00:00', close: '00:00' }));

/** `route` is a method and a path, such as `POST /dev/clock/advance`. Throws unless it succeeds. */
export async function callApi<Result = unknown>(
  route: string,
  { account, body, headers, apiUrl = API_URL }: RequestOptions = {},
): Promise<Result> {
  const [method, path] = route.split(' ');
  const response = await fetch(`${apiUrl}${path}`, {
    method,
    body: body && JSON.stringify(body),
    headers: {
      'Content-Type': 'application/json',
      'Accept-Language': 'en',
      ...(account && { Authorization: `Bearer ${account.token}` }),
      ...headers,
    },
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${route} returned status=${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the one-time code of the last email to `recipient`, or undefined before there is one. */
export async function getEmailedCode(
  recipient: string,
  apiUrl?: string,
): Promise<string | undefined> {
  const emails = await callApi<Email[]>('GET /dev/emails', { apiUrl });
  return emails.findLast((email) => email.to === recipient)?.text.match(/\b\d{8}\b/)?.[0];
}

async function authenticate(
  route: string,
  body: { password: string },
  apiUrl?: string,
): Promise<Account> {
  return {
    ...(await callApi<Schemas['AuthResponse']>(route, { body, apiUrl })),
    password: body.password,
  };
}

/** Signs in as the first account of server/dev/accounts.json that has `role`. */
export function signInSeededAccount(role: Schemas['Role'], apiUrl?: string): Promise<Account> {
  const { email, password } = seededAccounts.find((account) => account.role === role)!;
  const credentials = { email, password };
  return authenticate('POST /auth/signin', credentials, apiUrl);
}

function buildSignUpRequest(firstName: string, lastName: string): Schemas['SignUpRequest'] {
  return {
    firstName,
    lastName,
    phone: '0199001234',
    email: createEmailAddress(),
    password: PASSWORD,
  };
}

export function createCustomer(firstName = 'Camille', apiUrl?: string): Promise<Account> {
  return authenticate('POST /auth/signup', buildSignUpRequest(firstName, 'Martin'), apiUrl);
}

async function createMerchant(operator: Account, shopId: string): Promise<Account> {
  const signUpRequest = buildSignUpRequest('Hélène', 'Roux');
  const { email } = signUpRequest;
  await callApi(`POST /admin/shops/${shopId}/invitations`, { account: operator, body: { email } });
  const body = { ...signUpRequest, code: await getEmailedCode(email) };
  return authenticate('POST /auth/accept-invitation', body);
}

/** Creates a bakery that is open at all hours, with one member of staff and two items. */
export async function createShop(name = `Fournil ${randomUUID().slice(0, 6)}`): Promise<TestShop> {
  const operator = await signInSeededAccount('operator');
  const { id } = await callApi<{ id: string }>('POST /admin/shops', {
    account: operator,
    body: {
      name,
      category: 'bakery',
      address: '8 rue de Lappe, 75011 Paris',
      lat: 48.854,
      lng: 2.372,
    },
  });
  const merchant = await createMerchant(operator, id);
  await callApi(`PATCH /shops/${id}`, {
    account: merchant,
    body: { hours: ALL_HOURS, acceptingOrders: true },
  });
  const category = await callApi<{ id: string }>(`POST /shops/${id}/categories`, {
    account: merchant,
    body: { name: 'Pains' },
  });

  function createItem(itemName: string, priceCents: number): Promise<TestItem> {
    const body = { categoryId: category.id, name: itemName, priceCents };
    return callApi(`POST /shops/${id}/items`, { account: merchant, body });
  }

  const baguette = await createItem('Baguette tradition', 130);
  const loaf = await createItem('Pain de campagne', 450);
  return { id, name, merchant, items: { baguette, loaf } };
}

/** Orders two baguettes, paid at the car. `overrides` replaces fields of the request. */
export function placeOrder(
  customer: Account,
  shop: TestShop,
  overrides: object = {},
): Promise<{ id: string; number: string }> {
  return callApi('POST /orders', {
    account: customer,
    headers: { 'Idempotency-Key': randomUUID() },
    body: {
      shopId: shop.id,
      lines: [{ itemId: shop.items.baguette.id, qty: 2 }],
      paymentMethod: 'pay_at_car',
      expectedTotalCents: 2 * shop.items.baguette.priceCents,
      ...overrides,
    },
  });
}
