import {Linking, NativeModules} from 'react-native';

import type {FileService} from '@/services/FileService';

import {createDocumentService} from './documents';

jest.mock('@react-native-documents/picker', () =>
  require('../../test/fakes/nativeModules').loadWithNativeMock(
    '@react-native-documents/picker',
    'RNDocumentPicker',
    ['keepLocalCopy', 'pick', 'writeDocuments'],
  ),
);
jest.mocked(Linking.getInitialURL).mockResolvedValue(null);

const {keepLocalCopy, pick, writeDocuments} = NativeModules.RNDocumentPicker;
const files: Partial<FileService> = {getFileSize: async () => 42};
const documents = createDocumentService(files as FileService);
const BACKUP_FILE = {path: '/cache/My backup.zip', mimeType: 'application/zip'};

describe('pickDocument', () => {
  beforeEach(() => {
    pick.mockResolvedValue([{uri: 'file:///inbox/1', name: 'Café.kml'}]);
  });

  it('resolves with a local copy under its original name', async () => {
    keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: 'file:///app%20cache/document'},
    ]);

    expect(await documents.pickDocument()).toEqual({
      path: '/app cache/document',
      fileName: 'Café.kml',
      sizeBytes: 42,
    });
  });

  it('resolves with null on a cancel', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documents.pickDocument()).toBeNull();
  });

  it('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

    await expect(documents.pickDocument()).rejects.toThrow('ENOSPC');
  });
});

describe('saveDocument', () => {
  it('saves a copy under the name of the source', async () => {
    writeDocuments.mockResolvedValue([{error: null}]);

    expect(await documents.saveDocument(BACKUP_FILE)).toBe('saved');
    expect(writeDocuments.mock.lastCall[0]).toMatchObject({
      sourceUris: ['file:///cache/My%20backup.zip'],
      fileName: 'My backup.zip',
      copy: true,
    });
  });

  it('reports a cancel', async () => {
    writeDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documents.saveDocument(BACKUP_FILE)).toBe('cancelled');
  });

  it('rejects when the result has an error', async () => {
    writeDocuments.mockResolvedValue([{error: 'No data was copied'}]);

    await expect(documents.saveDocument(BACKUP_FILE)).rejects.toThrow(
      'No data was copied',
    );
  });
});
