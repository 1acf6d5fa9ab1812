import {pbkdf2Sync} from 'node:crypto';

import {createFakeSecureStorage} from '../../../test/fakes/FakeSecureStorage';
import {readPasscodeRecord, writePasscodeRecord} from './passcodeRecord';

async function createRecord(passcode: string) {
  const secureStorage = createFakeSecureStorage();
  await writePasscodeRecord(secureStorage, passcode);
  return JSON.parse(secureStorage.items.get('passcode')!);
}

it('stores only the PBKDF2 parameters and the hash that OpenSSL derives from them', async () => {
  const record = await createRecord('001234');

  expect(record).toEqual({
    algorithm: 'pbkdf2-sha256',
    iterationCount: 5000,
    salt: expect.stringMatching(/^[0-9a-f]{32}$/),
    passcodeHash: pbkdf2Sync(
      '001234',
      Buffer.from(record.salt, 'hex'),
      5000,
      32,
      'sha256',
    ).toString('hex'),
  });
});

it('uses a new salt for each record', async () => {
  const first = await createRecord('1234');
  const second = await createRecord('1234');

  expect(first.salt).not.toBe(second.salt);
});

it.each(['', 'null', '{}'])(
  'rejects the malformed record "%s" instead of reporting it absent',
  async json => {
    const secureStorage = createFakeSecureStorage();
    secureStorage.items.set('passcode', json);

    await expect(readPasscodeRecord(secureStorage)).rejects.toThrow();
  },
);
