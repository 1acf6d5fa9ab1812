import {createUniqueEmail, enterEmailedCode, signIn} from './support/account';
import {getButton, getField} from './support/locators';
import {enableLock, enterPasscode, getSwitch} from './support/lock';
import {expect, test} from './support/test';

test('keeps an open sheet and its draft beneath the lock', async ({
  app,
  page,
}) => {
  await app.open();
  await getButton(page, 'Settings').click();
  await enableLock(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Create a map').click();
  await getField(page, 'Name').fill('Surprise trip');

  await app.runInBackground(120_000);
  await expect(getField(page, 'Name')).toBeHidden();
  await page.keyboard.type('typed while locked');
  await enterPasscode(page, '1234');

  await expect(getField(page, 'Name')).toHaveValue('Surprise trip');
});

test('keeps the lockout over a restart', async ({app, page}) => {
  await app.open();
  await getButton(page, 'Settings').click();
  await enableLock(page);
  await app.runInBackground(120_000);
  for (const passcode of ['0001', '0002', '0003', '0004', '0005']) {
    await enterPasscode(page, passcode);
  }

  await app.restart();

  await expect(page.getByText('Too many tries')).toBeVisible();
  await expect(getButton(page, '1')).toBeDisabled();
});

test('removes the lock with a code for the linked account', async ({
  app,
  page,
}) => {
  const email = createUniqueEmail();
  await app.open();
  await signIn(page, email);
  await enableLock(page);
  await app.runInBackground(120_000);

  await getButton(page, 'Forgot passcode?').click();
  await getButton(page, 'Send code').click();
  await enterEmailedCode(page, email);

  await expect(getSwitch(page, 'App lock')).not.toBeChecked();
});
