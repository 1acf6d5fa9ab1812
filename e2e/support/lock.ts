import {type Locator, type Page, expect} from '@playwright/test';

import {getButton} from './locators';

export function getSwitch(page: Page, name: string): Locator {
  return page.getByRole('switch', {name, exact: true});
}

export async function pressDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) {
    await getButton(page, digit).click();
  }
}

export async function enterPasscode(
  page: Page,
  passcode: string,
): Promise<void> {
  await pressDigits(page, passcode);
  await getButton(page, 'Confirm').click();
  await expect(page.getByLabel('Checking')).toBeHidden();
}

/** From Settings back to Settings, with the passcode 1234. */
export async function enableLock(page: Page): Promise<void> {
  await getSwitch(page, 'App lock').click();
  await enterPasscode(page, '1234');
  await enterPasscode(page, '1234');
  await expect(getSwitch(page, 'App lock')).toBeChecked();
}
