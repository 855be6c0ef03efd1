import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { navigate, openAppAs, press, signIn, startServer, waitForPath } from '../../testing/app';
import { network } from '../../testing/doubles/network';
import { useSession } from '../session/useSession';
import { currentBilling, useBilling } from './catalog';
import { recoverPurchases } from './purchases';

const BUY_100 = 'Buy 100 points for ₩2,200';

const unfinished = async () => (await currentBilling()).listUnfinished();
const shownBalance = () => useSession.getState().me.pointBalance;
const findDisabledPrice = () => screen.findByRole('button', { name: BUY_100, disabled: true });

async function pay() {
  await press(BUY_100);
  await press('Buy');
}

async function openShop(serverOptions) {
  const server = await startServer(serverOptions);
  const member = await server.member();
  await openAppAs(member, '/shop');
  return { server, member };
}

/** Pays while no answer about the receipt comes back. `arrives` lets the request through. */
async function payWithoutAnswer({ arrives }) {
  network.intercept(async ({ path }, send) => {
    if (path !== '/points/verify') return send();
    if (arrives) await send();
    return { status: 500, text: async () => '' };
  });
  await pay();
  await screen.findByText('Your points are on their way');
}

async function switchTo(member) {
  await act(async () => useSession.getState().signOut());
  await waitForPath('/welcome');
  network.intercept(null);
  await signIn(member);
  await waitForPath('/profiles');
}

/** Stands in for a phone's store, whose `purchase` the test decides. */
async function plugInStore(store) {
  const { listProducts } = await currentBilling();
  const billing = { kind: 'store', listProducts, listUnfinished: async () => [], ...store };
  await act(async () => useBilling.setState({ billing }));
}

test('a purchase raises the balance, shows in the history and is finished', async () => {
  const { member } = await openShop();
  await screen.findByText('No history yet');
  await pay();
  await screen.findByText('100 points added');
  await screen.findByText('+100');
  expect([shownBalance(), await member.balance()]).toEqual([100, 100]);
  expect(await unfinished()).toEqual([]);
});

test('a cancelled purchase changes nothing', async () => {
  const { member } = await openShop();
  await press(BUY_100);
  await press('Cancel');
  await screen.findByRole('button', { name: BUY_100, disabled: false });
  expect([await member.balance(), await unfinished()]).toEqual([0, []]);
});

test.each([
  ['before it was verified', { arrives: false }],
  ['between credit and finish', { arrives: true }],
])('a purchase stopped %s is credited once at the next sign-in', async (_when, how) => {
  const { member } = await openShop();
  await payWithoutAnswer(how);
  expect(await unfinished()).toHaveLength(1);

  await switchTo(member);
  await waitFor(async () => expect(await unfinished()).toEqual([]));
  expect(shownBalance()).toBe(100);
  expect((await member.read('/points/history')).items).toHaveLength(1);
});

test("another member's receipt credits nothing, and stays unfinished for its buyer", async () => {
  const { server, member } = await openShop();
  await payWithoutAnswer({ arrives: false });

  const other = await server.member();
  await switchTo(other);
  await navigate('/shop');
  await act(recoverPurchases);
  expect(await other.balance()).toBe(0);
  expect(await unfinished()).toHaveLength(1);
  expect(screen.queryByText('Check again')).toBeNull();

  await switchTo(member);
  await screen.findByText('100 points added');
});

test('a member who was suspended unawares is stopped before paying', async () => {
  const { server, member } = await openShop();
  await screen.findByRole('button', { name: BUY_100, disabled: false });
  // Straight into the row, so that no event tells the app.
  await server.ctx.db
    .updateTable('members')
    .set({ suspendedUntil: Date.now() + 600_000 })
    .where('id', '=', member.id)
    .execute();
  const purchase = jest.fn();
  await plugInStore({ purchase });

  await press(BUY_100);
  await screen.findAllByText(/Your account is suspended until/);
  await findDisabledPrice();
  expect(purchase).not.toHaveBeenCalled();
});

test('offline, the prices stay and cannot be pressed', async () => {
  await openShop();
  await screen.findByRole('button', { name: BUY_100 });
  await act(async () => network.setConnected(false));
  await screen.findByText('Buying points needs a connection.');
  await findDisabledPrice();
});

test('a failed payment is said, and can be tried again', async () => {
  await openShop();
  await plugInStore({ purchase: () => Promise.reject(new Error('Card declined')) });
  await press(BUY_100);
  await screen.findByText('The payment did not go through. Try again.');
  await screen.findByRole('button', { name: BUY_100, disabled: false });
});

test('against a production server, prices are listed and no local receipt is sent', async () => {
  const receipt = { store: 'local', sku: 'points_100', receipt: 'local:left-over' };
  await AsyncStorage.setItem('unfinishedPurchase/local:left-over', JSON.stringify(receipt));
  await openShop({ mode: 'production' });
  await screen.findByText('Purchases are not available in this version of the app.');
  await findDisabledPrice();
  expect(await unfinished()).toEqual([]);
});

describe('with a store that holds a payment', () => {
  let world;
  beforeEach(async () => {
    world = await (await globalThis.host.loadServerTesting()).startServerWithStores();
    process.env.EXPO_PUBLIC_SERVER_URL = world.server.url;
  });
  afterEach(() => world.stop());

  test('it shows as pending, and is finished only once it is paid and credited', async () => {
    await openAppAs(await world.server.member(), '/shop');
    const receipts = [];
    const finish = jest.fn(async () => {});
    await plugInStore({
      async purchase(sku, accountId) {
        receipts.push(world.google.buy(accountId, { sku, purchaseState: 2 }));
        return { status: 'pending' };
      },
      listUnfinished: async () => receipts,
      finish,
    });

    await press(BUY_100);
    await screen.findByText('Waiting for your payment');
    await act(recoverPurchases);
    expect(finish).not.toHaveBeenCalled();

    world.google.resourceOf(receipts[0]).purchaseState = 0;
    await press('Check again');
    await screen.findByText('100 points added');
    await waitFor(() => expect(screen.queryByText('Waiting for your payment')).toBeNull());
    expect(finish).toHaveBeenCalledWith(receipts[0]);
  });
});
