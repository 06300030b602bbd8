import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SUPPORTER_PACK } from '@/lib/billing/billing';
import { billing } from '@/lib/billing/connect';
import { createLocalBilling } from '@/lib/billing/local';
import { usePurchases } from '@/lib/billing/purchases';
import { useSettings } from '@/lib/stores/settings';
import { advance, renderApp } from '@/testing/render-app';

const isActive = () => usePurchases.getState().purchases[SUPPORTER_PACK]?.active ?? false;
const accent = () => useSettings.getState().accent;
const INACTIVE = {
  productId: SUPPORTER_PACK,
  transactionId: 't1',
  purchasedAt: '2026-01-05T08:00:00.000Z',
  active: false,
};

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advance();
}

/** The app's own storage is lost, and the store's records are not. */
async function reinstall() {
  await act(async () => {
    usePurchases.setState({ purchases: {} });
    useSettings.setState({ accent: 'amber' });
    await AsyncStorage.clear();
  });
  await renderApp('/more/store');
  await advance();
}

beforeEach(async () => {
  Object.assign(
    billing,
    createLocalBilling(() => 0),
  );
  await reinstall();
});

it('acceptance check 12: after reinstalling, Restore reactivates a prior purchase', async () => {
  expect(screen.getByText('No money is charged')).toBeOnTheScreen();
  await press(/^Buy/);
  const bought = usePurchases.getState().purchases;
  expect(await AsyncStorage.getItem('user/purchases')).toContain('"active":true');

  screen.unmount();
  await reinstall();
  await press(/^Glacier/);
  expect([isActive(), accent()]).toEqual([false, 'amber']);
  await press('Restore purchases');
  expect(usePurchases.getState().purchases).toEqual(bought);
  expect(screen.getByText('Purchased')).toBeOnTheScreen();
  await press('Glacier');
  expect(accent()).toBe('glacier');
});

it.each([
  ['is refused', () => Promise.reject(new Error('Declined'))],
  ['is not confirmed', async () => INACTIVE],
])('unlocks nothing when a purchase %s, and can be tried again', async (_, answer) => {
  jest.spyOn(billing, 'purchase').mockImplementationOnce(answer);
  await press(/^Buy/);
  expect(isActive()).toBe(false);
  expect(screen.getByText("The purchase didn't go through")).toBeOnTheScreen();
  await press(/^Buy/);
  expect(isActive()).toBe(true);
});

it('keeps a purchase when Restore fails or finds nothing, and gives it up on a refund', async () => {
  await press(/^Buy/);
  await press('Pine');
  jest
    .spyOn(billing, 'restore')
    .mockRejectedValueOnce(new Error('Offline'))
    .mockResolvedValueOnce([])
    .mockResolvedValueOnce([INACTIVE]);
  for (const outcome of ["The store can't be reached", 'The store has no purchases to restore']) {
    await press('Restore purchases');
    expect(screen.getByText(outcome)).toBeOnTheScreen();
    expect([isActive(), accent()]).toEqual([true, 'pine']);
  }
  await press('Restore purchases');
  expect([isActive(), accent()]).toEqual([false, 'amber']);
});
