import {AppDriver} from './support/AppDriver';
import {
  createUniqueEmail,
  purchaseSubscription,
  signIn,
} from './support/account';
import {getButton} from './support/locators';
import {expect, test} from './support/test';

test('a purchase on one phone unlocks CSV export on another, without a reload', async ({
  app,
  page,
  browser,
}) => {
  const email = createUniqueEmail();
  await app.open({data: 'everyday'});
  await signIn(page, email);
  const buyerPage = await browser.newPage();
  await new AppDriver(buyerPage).open();
  await signIn(buyerPage, email);

  await purchaseSubscription(buyerPage);
  await expect(page.getByText(/^Active until/)).toBeVisible();
  const {content} = await app.captureDownload(getButton(page, 'Export CSV'));

  expect(content.toString()).toContain('Chicago coffee,Corner Roastery,');
  await buyerPage.close();
});
