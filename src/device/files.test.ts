import {exists, getFSInfo, hash, unlink} from '@dr.pogodin/react-native-fs';

import {createFileService} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  hash: jest.fn(),
  unlink: jest.fn(),
}));

const files = createFileService();

it('resolves when the path to delete is absent', async () => {
  jest.mocked(unlink).mockRejectedValue(new Error('ENOENT'));
  jest.mocked(exists).mockResolvedValue(false);

  await expect(files.deletePath('/cache/a.jpg')).resolves.toBeUndefined();
});

it('rejects when an existing path cannot be deleted', async () => {
  jest.mocked(unlink).mockRejectedValue(new Error('EACCES'));
  jest.mocked(exists).mockResolvedValue(true);

  await expect(files.deletePath('/cache/a.jpg')).rejects.toThrow('EACCES');
});

it('requests the sha256 algorithm', async () => {
  await files.computeSha256('/cache/a.jpg');

  expect(hash).toHaveBeenCalledWith('/cache/a.jpg', 'sha256');
});

it('reports the free space of internal storage', async () => {
  jest.mocked(getFSInfo).mockResolvedValue({
    totalSpace: 100,
    freeSpace: 10,
    totalSpaceEx: 900,
    freeSpaceEx: 800,
  });

  await expect(files.getFreeSpaceBytes()).resolves.toBe(10);
});
