import {
  exists,
  getFSInfo,
  hash,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';

import {createFileService} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  hash: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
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

describe('readBytes', () => {
  /** As on Android, a read at the end of the file rejects. */
  function mockFileContent(content: Buffer) {
    jest.mocked(stat).mockResolvedValue({size: content.length} as never);
    jest.mocked(read).mockImplementation(async (_, length = 0, offset = 0) => {
      if (offset >= content.length) {
        throw new Error('Read at end of file');
      }
      return content.subarray(offset, offset + length).toString('base64');
    });
  }

  it.each([
    {range: undefined, expected: [1, 2, 3, 4]},
    {range: {offset: 1, length: 2}, expected: [2, 3]},
    {range: {offset: 3, length: 9}, expected: [4]},
    {range: {offset: 4, length: 9}, expected: []},
    {range: {offset: 7, length: 9}, expected: []},
  ])('returns $expected for range $range', async ({range, expected}) => {
    mockFileContent(Buffer.from([1, 2, 3, 4]));

    expect([...(await files.readBytes('/cache/a', range))]).toEqual(expected);
  });

  it('joins the chunks of a large file in order', async () => {
    const content = Buffer.alloc(2_500_000, 'abcdefg');
    mockFileContent(content);

    expect(content.equals(await files.readBytes('/cache/a'))).toBe(true);
  });
});
