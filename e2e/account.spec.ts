import {createUniqueEmail, signIn} from './support/account';
import {getButton} from './support/locators';
import {expect, test} from './support/test';

test('an emailed code signs in, and the session survives a restart', async ({
  app,
  page,
}) => {
  const email = createUniqueEmail();
  await app.open();
  await signIn(page, email);

  await app.restart();
  await getButton(page, 'Settings').click();

  await expect(page.getByText(email)).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeHidden();
});

test('the server accepts the token for deleting the account', async ({
  app,
  page,
}) => {
  await app.open();
  await signIn(page, createUniqueEmail());

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete account').click();

  await expect(page.getByText('Account deleted')).toBeVisible();
});
