import {createUniqueEmail, signIn} from '../support/account';
import {getButton, getField} from '../support/locators';
import {
  enableLock,
  enterPasscode,
  getSwitch,
  pressDigits,
} from '../support/lock';
import {expect, test} from '../support/test';

test('without an account', async ({app, page, captureScreenshot}) => {
  await app.open({settings: {biometricKind: 'faceId'}});
  await getButton(page, 'Settings').click();
  await captureScreenshot('settings-lock-off');

  await getSwitch(page, 'App lock').click();
  await captureScreenshot('passcode-choose');

  await enterPasscode(page, '1234');
  await pressDigits(page, '123456');
  await captureScreenshot('passcode-repeat');

  await getButton(page, 'Confirm').click();
  await app.waitUntilIdle();
  await captureScreenshot('passcode-mismatch');

  await enterPasscode(page, '1234');
  await enterPasscode(page, '1234');
  await getButton(page, 'Change passcode').click();
  await expect(page.getByText('App lock is on')).toBeHidden();
  await captureScreenshot('passcode-current');

  await getButton(page, 'Close').click();
  await getSwitch(page, 'Unlock with Face ID').click();
  await enterPasscode(page, '1234');
  await expect(getSwitch(page, 'Unlock with Face ID')).toBeChecked();
  await captureScreenshot('settings-lock-on');

  await app.updateSettings({isBiometricRecognized: false});
  await app.runInBackground(120_000);
  await pressDigits(page, '00');
  await captureScreenshot('lock-biometrics');

  await app.updateSettings({secureStorageReads: 'slow'});
  await pressDigits(page, '00');
  await getButton(page, 'Confirm').click();
  await captureScreenshot('lock-checking');

  await app.updateSettings({secureStorageReads: 'failing'});
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreenshot('lock-storage-error');

  await app.updateSettings({secureStorageReads: 'normal'});
  await getButton(page, 'Try again').click();
  await enterPasscode(page, '0000');
  await enterPasscode(page, '0000');
  await app.waitUntilIdle();
  await captureScreenshot('lock-wrong');

  for (const passcode of ['0003', '0004', '0005']) {
    await enterPasscode(page, passcode);
  }
  await app.waitUntilIdle();
  await captureScreenshot('lock-limit');

  await getButton(page, 'Forgot passcode?').click();
  await captureScreenshot('lock-forgot-no-account');

  await app.clearSecureStorage();
  await app.restart();
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreenshot('lock-transfer-no-account');
});

test('with a linked account', async ({app, page, captureScreenshot}) => {
  await app.open();
  await signIn(page, createUniqueEmail());
  await enableLock(page);
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('App lock is on', {exact: true})).toBeHidden();
  await captureScreenshot('settings-lock-sign-out');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();
  await captureScreenshot('settings-lock-delete-account');

  await app.runInBackground(120_000);
  await getButton(page, 'Forgot passcode?').click();
  await captureScreenshot('lock-forgot');

  await app.updateSettings({isOffline: true});
  await captureScreenshot('lock-forgot-offline');

  await app.updateSettings({isOffline: false});
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').fill('481');
  await captureScreenshot('lock-recovery-code');

  await app.clearSecureStorage();
  await app.restart();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreenshot('lock-transfer');
});
