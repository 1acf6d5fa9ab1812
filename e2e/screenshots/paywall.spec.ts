import {
  createUniqueEmail,
  enterEmailedCode,
  requestCode,
} from '../support/account';
import {getButton} from '../support/locators';
import {expect, test} from '../support/test';

const DAY_MS = 86_400_000;

test('subscribing', async ({app, page, captureScreenshot}) => {
  async function captureWithText(name: string, text: string) {
    await page.getByText(text).last().scrollIntoViewIfNeeded();
    await captureScreenshot(name);
  }

  const email = createUniqueEmail();
  await app.open({settings: {billingRequests: 'slow'}});
  await getButton(page, 'Settings').click();
  await getButton(page, 'Upgrade to Pinfolio Plus').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshot('paywall-loading');

  await app.updateSettings({billingRequests: 'normal'});
  await captureScreenshot('paywall-signed-out');

  await getButton(page, 'Sign in to subscribe').click();
  await requestCode(page, email);
  await enterEmailedCode(page, email);
  await captureScreenshot('paywall');

  await getButton(page, 'Restore Purchases').click();
  await captureWithText('paywall-nothing-to-restore', 'No purchase found');

  await app.updateSettings({isOffline: true});
  await captureWithText('paywall-offline', 'Subscribing needs connection');

  await app.updateSettings({
    isOffline: false,
    billingOutcome: 'error',
    billingRequests: 'slow',
  });
  await getButton(page, 'Subscribe').click();
  await captureScreenshot('paywall-purchasing');

  await app.updateSettings({billingRequests: 'normal'});
  await captureWithText('paywall-error', 'didn’t go through');

  await app.updateSettings({billingOutcome: 'pending'});
  await getButton(page, 'Try again').click();
  await captureWithText('paywall-pending', 'Waiting for approval');

  await app.updateSettings({billingOutcome: 'success'});
  await app.runInBackground(0);
  await captureWithText('paywall-subscribed', 'Continue');

  await getButton(page, 'Continue').click();
  await captureWithText('settings-plan-active', 'Active until');

  await app.updateSettings({isOffline: true});
  await app.runInBackground(32 * DAY_MS);
  await captureWithText('settings-plan-grace', 'Connect by');

  await app.runInBackground(7 * DAY_MS);
  await captureWithText('settings-plan-expired', 'Your plan has ended');

  await app.updateSettings({billingOutcome: 'unavailable'});
  await getButton(page, 'Upgrade').click();
  await captureWithText('paywall-unavailable', 'aren’t available yet');
});
