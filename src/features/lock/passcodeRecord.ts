import {pbkdf2Async} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, randomBytes} from '@noble/hashes/utils.js';
import {z} from 'zod';

import type {SecureStorageService} from '@/services/SecureStorageService';

/**
 * No count that a phone can afford protects six digits from an offline search.
 * The protection is secure storage and the lockout.
 */
export const PBKDF2_ITERATION_COUNT = 5000;
const SALT_LENGTH_BYTES = 16;

const passcodeRecordSchema = z.object({
  algorithm: z.literal('pbkdf2-sha256'),
  iterationCount: z.number(),
  salt: z.string(),
  passcodeHash: z.string(),
});

type PasscodeRecord = z.infer<typeof passcodeRecordSchema>;

/** Resolves with null only if the record is definitely absent, and rejects if it is unreadable or malformed. */
export async function readPasscodeRecord(
  secureStorage: SecureStorageService,
): Promise<PasscodeRecord | null> {
  const json = await secureStorage.readItem('passcode');
  return json === null ? null : passcodeRecordSchema.parse(JSON.parse(json));
}

export async function writePasscodeRecord(
  secureStorage: SecureStorageService,
  passcode: string,
): Promise<void> {
  const parameters = {
    iterationCount: PBKDF2_ITERATION_COUNT,
    salt: bytesToHex(randomBytes(SALT_LENGTH_BYTES)),
  };
  const record: PasscodeRecord = {
    algorithm: 'pbkdf2-sha256',
    ...parameters,
    passcodeHash: await derivePasscodeHash(passcode, parameters),
  };
  await secureStorage.writeItem('passcode', JSON.stringify(record));
}

export async function isPasscodeCorrect(
  passcode: string,
  record: PasscodeRecord,
): Promise<boolean> {
  return (await derivePasscodeHash(passcode, record)) === record.passcodeHash;
}

async function derivePasscodeHash(
  passcode: string,
  {salt, iterationCount}: Pick<PasscodeRecord, 'salt' | 'iterationCount'>,
): Promise<string> {
  return bytesToHex(
    await pbkdf2Async(sha256, passcode, hexToBytes(salt), {c: iterationCount}),
  );
}
