import {type Page, expect} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {API_URL} from './apiUrl';
import {getButton, getField} from './locators';

/** Tests run in parallel, and the server limits code requests by address. */
export function createUniqueEmail(): string {
  return `maps.${randomUUID().slice(0, 6)}@example.org`;
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
}

export async function enterEmailedCode(
  page: Page,
  email: string,
): Promise<void> {
  await expect(getField(page, '6-digit code')).toBeVisible();
  const inbox = await page.request.get(`${API_URL}/dev/inbox`, {
    params: {email},
  });
  const {code} = await inbox.json();
  await getField(page, '6-digit code').fill(code);
  await expect(getField(page, '6-digit code')).toBeHidden();
}

/** From the map list to Settings, signed in. */
export async function signIn(page: Page, email: string): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign in').click();
  await requestCode(page, email);
  await enterEmailedCode(page, email);
}

/** From Settings, signed in, through the paywall and back. */
export async function purchaseSubscription(page: Page): Promise<void> {
  await getButton(page, 'Upgrade').click();
  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Continue').click();
}
