import * as fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import type {z} from 'zod';

import {fetchBackups} from '@/api/backups';
import {createMapBook} from '@/features/notebook/mapBooks';
import {createMarker} from '@/features/notebook/markers';
import {mapBookFormSchema} from '@/models/mapBookForm';
import {markerFormSchema} from '@/models/markerForm';
import {MARKER_ICON_IDS} from '@/models/markerIcons';

import {seedEntitledSession, seedSession} from '../../../test/account';
import {installFakeBackups} from '../../../test/fakeApi/FakeBackups';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  type TestDevice,
  createControls,
  exportArchive,
  openTestDevice,
  readState,
  restoreArchive,
} from '../../../test/fixtures/backup/testDevice';
import {createCloudBackup} from './createCloudBackup';
import {restoreCloudBackup} from './restoreCloudBackup';

const SEED = 20260501;

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'"\\\n\t {}[]\u2028\ufeff', '👩‍👩‍👧', '🇵🇹', '❤️', '\\u0041'),
    fc.string({unit: 'grapheme', maxLength: 2}),
    fc.string({unit: 'binary', maxLength: 2}),
  ),
});
const colorArbitrary = fc.stringMatching(/^#[0-9A-F]{6}$/);

/** Valid data is whatever a form accepts. */
function createValidArbitrary<Fields>(
  schema: z.ZodType<Fields>,
  values: Record<string, fc.Arbitrary<unknown>>,
) {
  return fc
    .record(values)
    .filter(value => schema.safeParse(value).success)
    .map(value => schema.parse(value));
}

function createDegreesArbitrary(max: number) {
  return fc.double({min: -max, max, noNaN: true});
}

const markerArbitrary = fc.record({
  fields: createValidArbitrary(markerFormSchema, {
    title: textArbitrary,
    note: textArbitrary,
    phone: fc.stringMatching(/^[0-9 +()-]{0,30}$/),
    website: fc.oneof(
      fc.constant(''),
      fc.domain(),
      fc.webUrl({withQueryParameters: true}),
    ),
    coordinate: fc.record({
      latitude: createDegreesArbitrary(90),
      longitude: createDegreesArbitrary(180),
    }),
    iconId: fc.constantFrom(...MARKER_ICON_IDS),
    iconColour: colorArbitrary,
    tags: fc.array(fc.oneof(textArbitrary, fc.constantFrom('food', 'FOOD')), {
      maxLength: 4,
    }),
    pendingTagText: fc.constant(''),
    images: fc.constant([]),
  }),
  imageContents: fc.array(
    fc.oneof(
      fc.uint8Array({minLength: 1}),
      fc.constant(Uint8Array.of(0xff, 0xd8)),
    ),
    {maxLength: 3},
  ),
});

const notebookArbitrary = fc.array(
  fc.record({
    fields: createValidArbitrary(mapBookFormSchema, {
      name: textArbitrary,
      purpose: textArbitrary,
      colour: colorArbitrary,
    }),
    markers: fc.array(markerArbitrary, {maxLength: 4}),
    // Equal timestamps leave the order to the insertion.
    elapsedMs: fc.constantFrom(0, 1500),
  }),
  {minLength: 1, maxLength: 3},
);

type GeneratedNotebook =
  typeof notebookArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function fillNotebook(
  {notebook, files, services}: TestDevice,
  mapBooks: GeneratedNotebook,
) {
  const draft = notebook.imageStore.createDraft();
  function storeImage(content: Uint8Array, index: number) {
    const path = `${files.cacheDirectory}/${randomUUID()}`;
    writeFileSync(path, content);
    return draft.adoptImage(path, {width: 2048, height: 1000 + index});
  }
  for (const {fields, markers, elapsedMs} of mapBooks) {
    const {id: mapId} = await createMapBook(notebook, fields);
    for (const marker of markers) {
      services.clock.advanceTime(elapsedMs);
      const images = await Promise.all(marker.imageContents.map(storeImage));
      await createMarker(notebook, mapId, {...marker.fields, images});
    }
  }
}

it('restores any valid notebook from a file', () =>
  fc.assert(
    fc.asyncProperty(notebookArbitrary, async mapBooks => {
      const source = await openTestDevice();
      const target = await openTestDevice();
      await fillNotebook(source, mapBooks);

      await restoreArchive(target, await exportArchive(source));

      expect(await readState(target)).toEqual(await readState(source));
    }),
    {seed: SEED, numRuns: 50},
  ));

it('restores any valid notebook from the cloud', () =>
  fc.assert(
    fc.asyncProperty(notebookArbitrary, async mapBooks => {
      const source = await openTestDevice();
      const target = await openTestDevice(
        createFakeServices({api: source.services.api}),
      );
      installFakeBackups(source.services.api);
      await seedEntitledSession(source.services);
      await seedSession(target.services);
      await fillNotebook(source, mapBooks);

      await createCloudBackup(source, createControls());
      const [backup] = await fetchBackups(target.api);
      await restoreCloudBackup(target, backup, createControls());

      expect(await readState(target)).toEqual(await readState(source));
    }),
    {seed: SEED, numRuns: 10},
  ));
