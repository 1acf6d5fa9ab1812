import {seedSession} from '../../../test/account';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {runWithNotebook} from '../../../test/seed';
import {discardRejectedToken, readSession, readSessionToken} from './session';

it('ignores a token left by an earlier installation', async () => {
  const services = createFakeServices();
  const {secureStorage} = services;
  await secureStorage.writeItem('sessionToken', 'stale');

  const token = await runWithNotebook(services, notebook =>
    readSessionToken({notebook, secureStorage}),
  );

  expect(token).toBeNull();
});

it('keeps the account linked when its token is gone', async () => {
  const services = createFakeServices();
  const {secureStorage} = services;
  await seedSession(services);
  await secureStorage.deleteItem('sessionToken');

  const session = await runWithNotebook(services, notebook =>
    readSession({notebook, secureStorage}),
  );

  expect(session).toMatchObject({
    status: 'expired',
    account: {email: 'user@example.org'},
  });
});

it('keeps a newer token when an older one is rejected', async () => {
  const {secureStorage} = createFakeServices();
  await secureStorage.writeItem('sessionToken', 'newer');

  await discardRejectedToken(secureStorage, 'older');

  expect(await secureStorage.readItem('sessionToken')).toBe('newer');
});
