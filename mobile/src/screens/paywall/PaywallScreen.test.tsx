import { act, fireEvent, screen } from '@testing-library/react-native';

import { BillingError } from '../../services/billing/billingService';
import { TEST_TIME } from '../../testing/documents';
import { TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { pressButton } from '../../testing/interactions';
import { advanceTime, renderScreen } from '../../testing/renderApp';

const FREE = { user: TEST_USER };

test('states the shared limits', async () => {
  await renderScreen('Paywall', FREE);
  expect(screen.getByLabelText('Watchlist. Free: 14 days. PRO: No limit.')).toBeOnTheScreen();
});

test('states the renewal terms of the selected plan', async () => {
  await renderScreen('Paywall', FREE);
  fireEvent.press(screen.getByRole('radio', { name: 'Yearly, ₩49,000' }));
  expect(screen.getByText(/^Renews yearly at ₩49,000/)).toBeOnTheScreen();
});

test('buys the selected plan', async () => {
  const { billing } = await renderScreen('Paywall', FREE);
  const purchase = jest.spyOn(billing, 'purchase');
  fireEvent.press(screen.getByRole('radio', { name: 'Yearly, ₩49,000' }));
  await pressButton('Subscribe');
  expect(purchase).toHaveBeenCalledWith('yearly');
});

test.each([
  ['cancelled', 'Purchase cancelled. You weren’t charged.'],
  ['failed', 'That didn’t go through. If you were charged, tap Restore.'],
] as const)('a %s purchase says so and can be repeated', async (code, message) => {
  const { billing } = await renderScreen('Paywall', FREE);
  jest.spyOn(billing, 'purchase').mockRejectedValue(new BillingError(code));
  await pressButton('Subscribe');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('a guest who signs in as a subscriber is not charged again', async () => {
  const { auth, billing } = await renderScreen('Paywall', { entitlement: PRO_ENTITLEMENT });
  const purchase = jest.spyOn(billing, 'purchase');
  await pressButton('Subscribe');
  act(() => auth.setUser(TEST_USER));
  await advanceTime(500);
  expect(screen.getByText('You’re on PRO')).toBeOnTheScreen();
  expect(purchase).not.toHaveBeenCalled();
});

test('a lapsed subscription is nothing to restore', async () => {
  await renderScreen('Paywall', { ...FREE, entitlement: { isPro: true, expiresAt: TEST_TIME } });
  await pressButton('Restore');
  expect(screen.getByText('No active subscription to restore.')).toBeOnTheScreen();
});

test('nothing is sold without plans', async () => {
  await renderScreen('Paywall', {
    prepare: ({ billing }) => jest.spyOn(billing, 'getPlans').mockResolvedValue([]),
  });
  expect(screen.getByText('Subscriptions aren’t on sale yet.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('purchases are disabled with a message while offline', async () => {
  await renderScreen('Paywall', { ...FREE, isOnline: false });
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Reconnect to subscribe or restore.')).toBeOnTheScreen();
});
