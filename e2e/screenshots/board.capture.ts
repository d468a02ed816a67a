import type { Order } from '@/apis/orders';
import type { Shop } from '@/apis/shops';

import { clickButton } from '../support/accountForms';
import { type Account, callApi, createCustomer, signInSeededAccount } from '../support/api';
import { closeSheet, findControl, pressButton, scrollBy, waitForText } from './controls';
import { test } from './fixtures';
import { createEmptyShop, type LineDraft, orderItems, suspendShop, updateShop } from './merchant';
import { answerRequests, editResponses, failRequests, goOffline, holdRequests } from './network';

const TABLET_VIEWPORT = { width: 1180, height: 820 };
const PORTRAIT_TABLET_VIEWPORT = { width: 820, height: 1180 };
const BOARD_PATH = /^\/shops\/.+\/board$/;
const SHOP_PATH = /^\/shops\/[^/]+$/;
const CARD_PAYMENT = { paymentMethod: 'card_in_app', paymentToken: 'test_approve' };
const CLIO = { plate: 'AB-123-CD', colour: 'blue', model: 'Clio' };
const KANGOO = { plate: 'GH-482-KL', colour: 'white', model: 'Kangoo' };
const LONGEST_NOTE =
  'Derrière la camionnette blanche du fleuriste, en double file avec les feux de détresse, juste après le passage piéton';

interface OrderDraft {
  firstName: string;
  lines: LineDraft[];
  request: object;
  /** The calls that follow placement, in order, with their bodies. */
  actions?: Partial<Record<'accept' | 'ready' | 'eta' | 'arrive', object>>;
}

const BUSY_MORNING: OrderDraft[] = [
  {
    firstName: 'Camille',
    lines: [
      { name: 'Baguette tradition', qty: 2 },
      { name: 'Pain de campagne', qty: 1 },
    ],
    request: { carPaymentMethod: 'card' },
    actions: { accept: {}, ready: {}, arrive: { vehicle: CLIO, parkingNote: 'Place 4' } },
  },
  {
    firstName: 'Inès',
    lines: [{ name: 'Paris-Brest', qty: 2 }],
    request: { vehicle: KANGOO, carPaymentMethod: 'cash', tenderedCents: 2000 },
    actions: { accept: {}, ready: {}, eta: { etaMinutes: 10 } },
  },
  {
    firstName: 'Yann',
    lines: [
      { name: 'Pain aux céréales', qty: 1, note: 'Tranché' },
      { name: 'Quiche lorraine', qty: 2 },
      { name: 'Flan parisien', qty: 2 },
    ],
    request: CARD_PAYMENT,
    actions: { accept: {} },
  },
  {
    firstName: 'Louis',
    lines: [
      { name: 'Croissant', qty: 4 },
      { name: 'Tarte aux pommes', qty: 1, note: 'Coupée en six, merci' },
    ],
    request: { ...CARD_PAYMENT, allowMissingItems: true },
  },
  { firstName: 'Nadia', lines: [{ name: 'Jambon-beurre', qty: 2 }], request: {} },
];

const LONGEST_ORDER: OrderDraft = {
  firstName: 'Marie-Bénédicte Anne-Charlotte Élisabeth Joséphine',
  lines: [
    {
      name: 'Cookie chocolat noisette',
      qty: 20,
      note: 'Dans quatre sachets de cinq, avec un ruban, merci',
    },
  ],
  request: { carPaymentMethod: 'cash', tenderedCents: 10_000 },
  actions: {
    accept: {},
    ready: {},
    arrive: {
      vehicle: { plate: '1234 ABC 974', colour: 'silver', model: 'Grand C4 SpaceTourer' },
      parkingNote: LONGEST_NOTE,
    },
  },
};

async function createOrder(merchant: Account, draft: OrderDraft): Promise<void> {
  const customer = await createCustomer(draft.firstName);
  const order = await orderItems(customer, merchant, draft.lines, draft.request);
  for (const [action, body] of Object.entries(draft.actions ?? {})) {
    const account = action === 'eta' || action === 'arrive' ? customer : merchant;
    await callApi(`POST /orders/${order.id}/${action}`, { account, body });
  }
}

/** The seeded shop is shared with the other captures, which expect no open order. */
async function clearBoard(account: Account): Promise<void> {
  const route = `GET /shops/${account.user.shopId}/board`;
  const { items: orders } = await callApi<{ items: Order[] }>(route, { account });
  for (const { id, status, paymentMethod } of orders) {
    if (status === 'submitted') {
      await callApi(`POST /orders/${id}/refuse`, { account, body: { reason: 'Rupture de stock' } });
    } else {
      const body = { reason: 'collected_inside', paymentCollected: paymentMethod === 'pay_at_car' };
      await callApi(`POST /orders/${id}/terminate`, { account, body });
    }
  }
}

test.describe('the seeded shop', () => {
  let merchant: Account;

  test.beforeEach(async () => {
    merchant = await signInSeededAccount('merchant');
    await clearBoard(merchant);
    for (const draft of BUSY_MORNING) await createOrder(merchant, draft);
  });

  test.afterEach(() => clearBoard(merchant));

  test('board', async ({ openApp, capture, t }) => {
    const page = await openApp({ account: merchant });
    await waitForText(page, t('board:connection.live'));
    await waitForText(page, 'Louis');
    await capture(page, 'board-new');

    const louisCard = page.getByRole('group', { name: 'Louis' });
    await louisCard.getByRole('button', { name: t('board:card.adjustShort') }).click();
    await pressButton(page, t('core:decrease', { name: 'Croissant' }));
    await capture(page, 'board-acceptance');
    await closeSheet(page);

    await louisCard.getByRole('button', { name: t('board:card.refuse') }).click();
    await capture(page, 'board-refusal');
    await closeSheet(page);

    await findControl(page, 'tab', t('board:columns.accepted')).click();
    await findControl(page, 'checkbox', '1 × Pain aux céréales').click();
    await capture(page, 'board-preparation');

    await clickButton(page, t('board:card.closeOrder'));
    await findControl(page, 'radio', t('orders:termination.reasons.no_show')).click();
    await capture(page, 'board-termination');
    await closeSheet(page);

    await findControl(page, 'tab', t('board:columns.ready')).click();
    await capture(page, 'board-ready');

    await findControl(page, 'tab', t('board:columns.arrived')).click();
    await capture(page, 'board-outside');

    await findControl(page, 'tab', t('common:tabs.sales')).click();
    await waitForText(page, t('sales:takings'));
    await capture(page, 'board-waiting-car');

    await pressButton(page, t('board:outside.banner', { count: 1, name: 'Camille' }));
    await clickButton(page, t('board:outside.handedOver'));
    await capture(page, 'board-handover');

    await clickButton(page, t('board:handover.confirm'));
    const confirmation = page.getByText(t('board:handover.done', { name: 'Camille' }));
    await confirmation.waitFor();
    await confirmation.waitFor({ state: 'hidden' });
    await capture(page, 'board-outside-empty');

    await createOrder(merchant, LONGEST_ORDER);
    await waitForText(page, LONGEST_ORDER.firstName);
    await capture(page, 'board-outside-longest');
    await scrollBy(page, 1000);
    await capture(page, 'board-outside-longest-end');

    await findControl(page, 'tab', t('board:columns.submitted')).click();
    await goOffline(page);
    await waitForText(page, t('board:connection.offlineTitle'));
    await capture(page, 'board-offline');
  });

  test('board payment notices', async ({ openApp, capture, t }) => {
    const page = await openApp({ account: merchant, path: 'about:blank' });
    let changes: Partial<Order> = { captureDeclineReason: 'insufficient_funds' };
    await editResponses<{ items: Order[] }>(page, BOARD_PATH, ({ items }) => ({
      items: items
        .filter((order) => order.customer.firstName === 'Louis')
        .map((order) => ({ ...order, ...changes })),
    }));
    await page.goto('/');
    await page.getByText(t('board:card.captureDeclined')).scrollIntoViewIfNeeded();
    await capture(page, 'board-capture-declined');

    changes = { isAcceptancePending: true };
    await waitForText(page, t('board:card.acceptancePending'));
    await capture(page, 'board-capture-pending');
    await page.unrouteAll({ behavior: 'wait' });
  });

  test('board on a tablet', async ({ openApp, capture, t }) => {
    const page = await openApp({ account: merchant, viewport: TABLET_VIEWPORT });
    await waitForText(page, t('board:connection.live'));
    await waitForText(page, 'Louis');
    await capture(page, 'board-tablet');

    await page.setViewportSize(PORTRAIT_TABLET_VIEWPORT);
    await capture(page, 'board-tablet-portrait');
  });
});

test('board notices', async ({ openApp, capture, t }) => {
  const merchant = await createEmptyShop();
  const page = await openApp({ account: merchant, path: 'about:blank' });
  const releaseBoard = await holdRequests(page, BOARD_PATH);
  await page.goto('/');
  await waitForText(page, t('board:title'));
  await capture(page, 'board-loading');

  const restoreBoard = await failRequests(page, BOARD_PATH);
  await page.reload();
  await waitForText(page, t('core:loadFailed'));
  await capture(page, 'board-error');

  await releaseBoard();
  await restoreBoard();
  await waitForText(page, t('settings:setup.hours.pending'));
  await capture(page, 'board-setup');

  await suspendShop(merchant);
  await waitForText(page, t('settings:suspension.title'));
  await capture(page, 'board-suspended');
});

test('board warnings', async ({ openApp, capture, t }) => {
  const merchant = await signInSeededAccount('merchant');
  const page = await openApp({ account: merchant, path: 'about:blank', permissions: [] });
  await page.goto('/');
  await waitForText(page, t('common:notifications.deniedTitle'));
  await capture(page, 'board-notifications-denied');

  await page.context().grantPermissions(['notifications']);
  await editResponses<Shop>(page, SHOP_PATH, (shop) => ({
    ...shop,
    isOpen: false,
    acceptingOrders: false,
    closedReason: 'not_accepting',
    pauseReason: 'expired_orders',
  }));
  await page.reload();
  await waitForText(page, t('board:notices.selfPaused'));
  await capture(page, 'board-self-paused');
  await page.unrouteAll({ behavior: 'wait' });
});

test('board pause', async ({ openApp, capture, t }) => {
  const merchant = await signInSeededAccount('merchant');
  const page = await openApp({ account: merchant, path: 'about:blank' });
  await answerRequests(page, BOARD_PATH, { items: [] });
  await failRequests(page, /^\/events$/);
  await page.goto('/');
  await waitForText(page, t('board:connection.delayedTitle'));
  await capture(page, 'board-disconnected');

  await clickButton(page, t('settings:orderTaking.states.open'));
  await capture(page, 'board-order-taking');

  await clickButton(page, t('settings:orderTaking.pauseFor', { count: 30 }));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await capture(page, 'board-paused');
  await updateShop(merchant, { pauseMinutes: null });
});
