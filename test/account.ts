import {screen} from '@testing-library/react-native';

import {saveAccountRow} from '@/database/accountRepository';
import {saveEntitlementRow} from '@/database/entitlementRepository';

import {ACTIVE_ENTITLEMENT} from './fakeApi/FakeEntitlements';
import {
  type FakeServices,
  createFakeServices,
} from './fakes/createFakeServices';
import {fillField, pressButton} from './interactions';
import {type RenderedApp, renderApp} from './renderApp';
import {runWithNotebook} from './seed';

const TEST_EMAIL = 'user@example.org';

/** Stores a session as a sign-in would, and returns the user's id. */
export async function seedSession(
  services: FakeServices,
  email = TEST_EMAIL,
): Promise<string> {
  const {token, userId} = services.api.auth.createSession(email);
  await runWithNotebook(services, ({database, getTimestamp}) =>
    database.runTransaction(transaction =>
      saveAccountRow(transaction, {userId, email, signedInAt: getTimestamp()}),
    ),
  );
  await services.secureStorage.writeItem('sessionToken', token);
  return userId;
}

/** As `seedSession`, with an entitlement until 31 May 2026 on the server and on the phone. */
export async function seedEntitledSession(
  services: FakeServices,
  email = TEST_EMAIL,
): Promise<string> {
  const userId = await seedSession(services, email);
  services.api.entitlements.entitlementsByUserId.set(
    userId,
    ACTIVE_ENTITLEMENT,
  );
  await runWithNotebook(services, ({database, getTimestamp}) =>
    database.runTransaction(transaction =>
      saveEntitlementRow(transaction, userId, {
        ...ACTIVE_ENTITLEMENT,
        lastCheckedAt: getTimestamp(),
      }),
    ),
  );
  return userId;
}

export async function openSettings(
  services?: FakeServices,
): Promise<RenderedApp> {
  const app = await renderApp(services);
  await pressButton('Settings');
  return app;
}

export async function openSettingsSignedIn(
  services: FakeServices = createFakeServices(),
): Promise<RenderedApp> {
  await seedSession(services);
  return openSettings(services);
}

/** On the first step of the sign-in form. */
export async function requestCode(email = TEST_EMAIL): Promise<void> {
  await fillField('Email', email);
  await pressButton('Send code');
}

/** On the second step of the sign-in form. */
export async function enterEmailedCode(
  {api}: FakeServices,
  email = TEST_EMAIL,
): Promise<void> {
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', api.auth.codesByEmail.get(email)!);
}
