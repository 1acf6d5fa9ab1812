import {StorageFullError, translateStorageError} from './errors';

it.each([
  new Error('[op-sqlite] statement execution error: database or disk is full'),
  new Error('write failed: ENOSPC (No space left on device)'),
  Object.assign(new Error('Nicht genügend Speicher'), {
    code: 'NSCocoaErrorDomain:640',
  }),
])('translates %s to StorageFullError', error => {
  expect(translateStorageError(error)).toBeInstanceOf(StorageFullError);
});

it('returns any other error unchanged', () => {
  const error = new Error('disk I/O error');

  expect(translateStorageError(error)).toBe(error);
});
