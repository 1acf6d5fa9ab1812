import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  buildKml,
  buildNetworkLink,
  buildPlacemark,
  buildZip,
} from '../../../test/fixtures/import/generatedFiles';
import {pickDocument} from '../../../test/transfer';
import {readImportSource} from './readImportSource';

const PORTO_KML = buildKml('Porto', buildPlacemark('Bridge'));

async function readDocument(
  content: string | Uint8Array,
  services = createFakeServices(),
) {
  return readImportSource(services, await pickDocument(services, content));
}

function buildKmlWithImages(...imagePaths: string[]) {
  return buildKml('Porto', buildPlacemark('Bridge', {imagePaths}));
}

describe('a plain file', () => {
  it('is refused above 25 MB after reading only its signature', async () => {
    const services = createFakeServices();
    jest.spyOn(services.files, 'getFileSize').mockResolvedValue(25_000_001);
    const readBytes = jest.spyOn(services.files, 'readBytes');

    const source = await readDocument(PORTO_KML, services);

    expect(source).toEqual({kind: 'tooLarge', limitName: 'bytes'});
    expect(readBytes.mock.calls).toEqual([
      [expect.any(String), {offset: 0, length: 4}],
    ]);
  });

  it('reports the images that it refers to but cannot hold', async () => {
    expect(await readDocument(buildKmlWithImages('a.jpg'))).toMatchObject({
      maps: [
        {
          markers: [
            {imagePaths: [], adjustments: [{kind: 'imagesDropped', count: 1}]},
          ],
        },
      ],
    });
  });

  it.each([
    ['with points', buildPlacemark('Bridge')],
    ['without points', ''],
  ])('%s reports a link to a neighboring file', async (_, placemark) => {
    expect(
      await readDocument(
        buildKml('Porto', placemark, buildNetworkLink('more.kml')),
      ),
    ).toMatchObject({
      skippedItems: [{reason: 'externalLink', title: 'more.kml'}],
    });
  });
});

describe('an archive', () => {
  it('follows a doc.kml that only links to other entries', async () => {
    const archive = buildZip({
      'doc.kml': buildKml(
        'Index',
        buildNetworkLink('files/a.kml'),
        buildNetworkLink('files/b.xml'),
      ),
      'files/a.kml': PORTO_KML,
      'files/b.xml': buildKml('Lisbon', buildPlacemark('Tram')),
    });

    expect(await readDocument(archive)).toMatchObject({
      maps: [{name: 'Porto'}, {name: 'Lisbon'}],
      skippedItems: [],
    });
  });

  it('reads each entry of a link cycle once', async () => {
    const archive = buildZip({
      'doc.kml': buildKml('Index', buildNetworkLink('a.kml')),
      'a.kml': buildKml(
        'Porto',
        buildPlacemark('Bridge'),
        buildNetworkLink('doc.kml'),
      ),
    });

    expect(await readDocument(archive)).toMatchObject({
      maps: [{name: 'Porto'}],
    });
  });

  it.each([
    ['missing', {}],
    ['malformed', {'more.kml': '<kml><Document></kml>'}],
  ])('reports a %s linked entry and keeps the rest', async (_, entries) => {
    const archive = buildZip({
      'doc.kml': buildKml(
        'Porto',
        buildPlacemark('Bridge'),
        buildNetworkLink('more.kml'),
      ),
      ...entries,
    });

    expect(await readDocument(archive)).toMatchObject({
      maps: [{name: 'Porto'}],
      skippedItems: [{reason: 'unreadableEntry', title: 'more.kml'}],
    });
  });

  it('is refused with more than 500 KML entries', async () => {
    const entries = Array.from({length: 501}, (_, index) => [
      `${index}.kml`,
      PORTO_KML,
    ]);

    expect(await readDocument(buildZip(Object.fromEntries(entries)))).toEqual({
      kind: 'archiveTooLarge',
    });
  });

  it('gives its name to an unnamed map', async () => {
    const archive = buildZip({
      'doc.kml': buildKml('', buildPlacemark('Bridge')),
    });

    expect(await readDocument(archive)).toMatchObject({maps: [{name: 'Trip'}]});
  });

  it('matches an image entry in another case and Unicode form', async () => {
    const archive = buildZip({
      'doc.kml': buildKmlWithImages('caf\u00e9.jpg'),
      'Cafe\u0301.JPG': 'image',
    });

    expect(await readDocument(archive)).toMatchObject({
      maps: [{markers: [{imagePaths: ['Cafe\u0301.JPG']}]}],
    });
  });

  it('reports an image without an entry', async () => {
    const archive = buildZip({
      'doc.kml': buildKmlWithImages('a.jpg', 'b.jpg'),
      'b.jpg': 'image',
    });

    expect(await readDocument(archive)).toMatchObject({
      maps: [
        {
          markers: [
            {
              imagePaths: ['b.jpg'],
              adjustments: [{kind: 'imagesDropped', count: 1}],
            },
          ],
        },
      ],
    });
  });

  it.each(['__MACOSX/._doc.kml', '../outside.kml'])(
    'ignores the entry %s',
    async entryPath => {
      const archive = buildZip({'doc.kml': PORTO_KML, [entryPath]: 'metadata'});

      expect(await readDocument(archive)).toMatchObject({
        maps: [{name: 'Porto'}],
        skippedItems: [],
      });
    },
  );

  it.each([
    ['more.kml', 25_000_000, {kind: 'tooLarge', limitName: 'bytes'}],
    ['video.mp4', 10 * 1024 ** 3, {kind: 'archiveTooLarge'}],
  ])(
    'is refused without extraction when %s adds %d bytes',
    async (path, sizeBytes, expected) => {
      const services = createFakeServices();
      jest.spyOn(services.zip, 'listEntries').mockResolvedValue([
        {path: 'doc.kml', sizeBytes: 1, isDirectory: false},
        {path, sizeBytes, isDirectory: false},
      ]);
      const extractEntries = jest.spyOn(services.zip, 'extractEntries');

      expect(
        await readDocument(buildZip({'doc.kml': PORTO_KML}), services),
      ).toEqual(expected);
      expect(extractEntries).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['backup', buildZip({'data.json': '{}', 'images/a.jpg': 'image'})],
    ['archiveWithoutKml', buildZip({'Takeout/Saved Places.json': '{}'})],
    ['damagedArchive', buildZip({'doc.kml': PORTO_KML}).subarray(0, 60)],
    ['malformed', buildZip({'doc.kml': '<kml><Document></kml>'})],
  ])('is recognized as %s', async (kind, archive) => {
    expect(await readDocument(archive)).toMatchObject({kind});
  });
});
