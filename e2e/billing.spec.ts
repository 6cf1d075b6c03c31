import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button, heading, openFromMenu } from './support/steps';

const locks = (page) => page.getByRole('button', { name: /, locked$/ });
const shown = (page, text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();
const entitlementOf = async (member) => (await member.api('GET', '/me')).entitlement;

async function steerStore(page, choice) {
  await button(page, 'Dev store').click();
  await page.getByRole('dialog').getByText(choice, { exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** The list mounts only the cards near the screen. */
const scrollTo = (page, card) =>
  expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 300);
    await expect(card).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });

/** Returns the title of the paid meditation that it opened. */
async function openPaidMeditation(page) {
  await page.goto('/meditate');
  await expect(page.getByText(/^\d+ sessions$/)).toBeVisible();
  await scrollTo(page, locks(page).first());
  const [title] = (await locks(page).first().getAttribute('aria-label')).split(',');
  await locks(page).filter({ hasText: title }).first().click();
  return title;
}

test('Acceptance check 1: a paid meditation opens the Paywall with three plans', async ({
  page,
  signIn,
}) => {
  await signIn({ subscription: 'none' });
  const title = await openPaidMeditation(page);

  await shown(page, `Start with “${title}`);
  await expect(page.getByRole('radio')).toContainText([
    'Monthly$9.99every month',
    'Three-monthlySave $2.00 a month$23.97every 3 months',
    'AnnualSave $5.00 a month$59.88every year',
  ]);
  await shown(page, /renews automatically/);
  await expect(page.getByRole('link')).toHaveText(['Terms of use', 'Privacy policy']);
  await expectAccessible(page);

  await button(page, 'Not now').click();
  await expect(page).toHaveURL('/home');
});

test('Acceptance check 2: buying monthly starts the trial, and the locks go', async ({
  page,
  signIn,
}) => {
  const member = await signIn({ subscription: 'none' });
  const title = await openPaidMeditation(page);
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await shown(page, '7 days free, then $9.99 every month');
  await button(page, 'Start free trial').click();

  await expect(page).toHaveURL('/home');
  expect(await entitlementOf(member)).toMatchObject({ status: 'trial', plan: 'monthly' });
  await shown(page, 'Ready when you are');
  await expect(page.getByRole('button', { name: title }).first()).toBeVisible();

  await openFromMenu(page, 'Meditate');
  await expect(heading(page, 'Meditate')).toBeVisible();
  await scrollTo(page, page.getByRole('button', { name: title }).first());
  await expect(locks(page)).toHaveCount(0);
});

test('each failed purchase stays on the Paywall with its own message', async ({ page, signIn }) => {
  const member = await signIn({ subscription: 'none' });
  await page.goto('/subscribe');
  for (const [outcome, message] of [
    ['Is cancelled', 'You have not been charged'],
    ['Is refused', 'The store declined the payment'],
    ['Stays pending', 'waiting for approval'],
    ['Times out', 'The store took too long'],
  ]) {
    await steerStore(page, outcome);
    await button(page, 'Start free trial').click();
    await shown(page, message);
  }
  expect((await entitlementOf(member)).status).toBe('none');
});

test('a payment that never reached the server is sent at the next launch', async ({
  page,
  signIn,
}) => {
  const member = await signIn({ subscription: 'none' });
  await page.route('**/api/billing/receipts', (route) => route.abort(), { times: 1 });
  await page.goto('/subscribe');
  await button(page, 'Start free trial').click();
  await shown(page, 'Your purchase is safe');

  await page.reload();
  await expect(page).toHaveURL('/home');
  expect((await entitlementOf(member)).status).toBe('trial');
});

test('Restore says when there is nothing, and offers Retry when the store is silent', async ({
  page,
  signIn,
}) => {
  const member = await signIn({ subscription: 'expired' });
  await page.goto('/subscribe');
  await button(page, 'Restore').click();
  await shown(page, 'no active subscription to restore');

  await steerStore(page, 'Leave a purchase for Restore to find');
  await steerStore(page, 'Times out');
  await button(page, 'Restore').click();
  await button(page, 'Retry').click();
  await expect(page).toHaveURL('/home');
  expect((await entitlementOf(member)).status).toBe('active');
});

test('a lapsed member sees locks, is promised no trial and can resubscribe', async ({
  page,
  signIn,
}) => {
  const member = await signIn({ subscription: 'expired' });
  await openPaidMeditation(page);
  await button(page, 'Not now').click();
  await shown(page, 'Your subscription has ended');
  await button(page, 'Resubscribe').click();

  await shown(page, /^\$59\.88 every year/);
  await expect(page.getByText(/trial|days free/)).toHaveCount(0);
  await button(page, 'Buy subscription').click();
  await expect(page).toHaveURL('/home');
  await expect(button(page, 'Resubscribe')).toBeHidden();
  expect(await entitlementOf(member)).toMatchObject({ status: 'active', plan: 'annual' });
});

test('Settings and Home follow the plan through its stages', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/settings');
  await shown(page, 'Annual plan');
  await shown(page, /^Renews on \d+ \w+ \d{4}$/);
  await steerStore(page, 'Not renewing');
  await shown(page, /^Ends on /);

  for (const [stage, row, notice, action] of [
    ['Last day of trial', 'Free trial until', 'Your free trial ends on', 'Manage'],
    ['Grace', 'Payment problem', "Your last payment didn't go through", 'Update payment'],
  ]) {
    await page.goto('/settings');
    await steerStore(page, stage);
    await shown(page, row);
    await page.goto('/home');
    await shown(page, notice);
    await button(page, action).click();
    await expect(page.getByRole('dialog', { name: 'Dev store' })).toBeVisible();
  }
});
