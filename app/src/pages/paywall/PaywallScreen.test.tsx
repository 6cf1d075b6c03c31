import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { provideServices } from '@services/index';
import { useAccount } from '@store/account';
import { billing as website } from '../../../release/billing.web';
import { PaywallScreen } from './PaywallScreen';

jest.mock('@api/billing', () => ({
  getLegalLinks: async () => ({ termsUrl: 'https://fernhour.test/terms', privacyUrl: null }),
}));

const MONTHLY = { plan: 'monthly', price: { amount: 1500, currency: 'JPY', label: '¥1,500' } };

function openWith(billing) {
  provideServices({ billing });
  useAccount.setState({ user: { id: 'ada', entitlement: { status: 'none', expiresAt: null } } });
  const navigation = { isFocused: () => true, addListener: () => () => {} };
  render(
    <NavigationContext value={navigation}>
      <PaywallScreen />
    </NavigationContext>,
  );
}

test('the release website names the three plans and points to the phone app', async () => {
  openWith(website);
  expect(await screen.findAllByText(/^(Monthly|Three-monthly|Annual)$/)).toHaveLength(3);
  expect(screen.getByText(/subscribe in the Fernhour phone app/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Terms of use' })).toBeOnTheScreen();
  expect(screen.queryByText(/Buy|trial|Restore/)).toBeNull();
});

test('plans that fail to load can be retried, and a double tap buys once', async () => {
  const purchase = jest.fn(() => new Promise(() => {}));
  openWith({
    store: 'play_store',
    getPlans: jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue([MONTHLY]),
    getTrialEligibility: () => Promise.reject(new Error()),
    purchase,
  });
  const retry = await screen.findByRole('button', { name: 'Retry' });
  const buy = () => screen.getByRole('button', { name: 'Buy subscription' });
  expect(buy()).toBeDisabled();

  fireEvent.press(retry);
  await screen.findByText('¥1,500 every month. Cancel any time.');
  fireEvent.press(buy());
  fireEvent.press(buy());
  expect(purchase.mock.calls).toEqual([['monthly', 'ada']]);
});
