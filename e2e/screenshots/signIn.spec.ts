import {
  createUniqueEmail,
  enterEmailedCode,
  requestCode,
} from '../support/account';
import {getButton, getField} from '../support/locators';
import {expect, test} from '../support/test';

test('signing in and out', async ({app, page, captureScreenshot}) => {
  const email = createUniqueEmail();
  await app.open();
  await getButton(page, 'Settings').click();
  await captureScreenshot('settings-signed-out');

  await getButton(page, 'Sign in').click();
  await captureScreenshot('sign-in-email');

  await requestCode(page, 'maps@example');
  await captureScreenshot('sign-in-invalid-email');

  await page.route('**/auth/request', route => route.abort(), {times: 1});
  await requestCode(page, email);
  await expect(page.getByText('Signing in needs connection.')).toBeVisible();
  await captureScreenshot('sign-in-offline');

  await requestCode(page, email);
  await getField(page, '6-digit code').fill('481');
  await captureScreenshot('sign-in-code');

  await getField(page, '6-digit code').fill('481516');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await captureScreenshot('sign-in-wrong-code');

  await page.route(
    '**/auth/verify',
    route => route.fulfill({status: 429, json: {code: 'sign_in_locked'}}),
    {times: 1},
  );
  await getField(page, '6-digit code').fill('234200');
  await expect(page.getByText('Too many tries')).toBeVisible();
  await captureScreenshot('sign-in-locked');

  await enterEmailedCode(page, email);
  await captureScreenshot('settings-signed-in');

  await getButton(page, 'Credits').click();
  await captureScreenshot('settings-credits');

  await getButton(page, 'Done').click();
  await captureScreenshot('settings-end');

  await getButton(page, 'Sign out').click();
  await captureScreenshot('settings-sign-out');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();
  await captureScreenshot('settings-delete-account');

  await page.route('**/account', route =>
    route.fulfill({status: 401, json: {code: 'unauthorized'}}),
  );
  await getButton(page, 'Delete account').click();
  await expect(getField(page, 'Email')).toBeVisible();
  await captureScreenshot('sign-in-session-ended');
});
