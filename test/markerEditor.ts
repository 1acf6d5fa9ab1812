import {act, screen, waitFor} from '@testing-library/react-native';

import type {MarkerWithImages} from '@/models/marker';

import {readFakeImage} from './fakes/FakeImageResizer';
import {longPressMap} from './fakes/FakeMapCanvas';
import {
  type FakeServices,
  createFakeServices,
} from './fakes/createFakeServices';
import {pressButton} from './interactions';
import {renderApp} from './renderApp';
import {
  readMarker,
  readMarkers,
  seedMapBook,
  seedMarker,
  seedPreferences,
} from './seed';

interface OpenEditor {
  services: FakeServices;
  mapId: string;
}

/** Opens the editor with a long press at 35.5, 139.5 on an empty orange map. */
export async function openNewMarkerEditor(
  services: FakeServices = createFakeServices(),
): Promise<OpenEditor> {
  const mapId = await seedOpenMap(services);
  await renderApp(services);
  await screen.findByText('Add your first marker');
  await longPressMap({latitude: 35.5, longitude: 139.5});
  await screen.findByLabelText('Title');
  return {services, mapId};
}

export async function openExistingMarkerEditor(
  fields?: Parameters<typeof seedMarker>[2],
  services: FakeServices = createFakeServices(),
): Promise<OpenEditor> {
  const mapId = await seedOpenMap(services);
  const {title} = await seedMarker(services, mapId, fields);
  await renderApp(services);
  if (services.configuration.hasMapsKey) {
    await pressButton('List');
  }
  await pressButton(title);
  await pressButton('Edit marker');
  await screen.findByLabelText('Title');
  return {services, mapId};
}

export async function chooseFromLibrary(): Promise<void> {
  await pressButton('Add photos');
  await pressButton('Choose from library');
}

export async function saveMarker(
  editor: OpenEditor,
): Promise<MarkerWithImages> {
  await pressButton('Save marker');
  return waitForSavedMarker(editor);
}

export async function waitForSavedMarker({
  services,
  mapId,
}: OpenEditor): Promise<MarkerWithImages> {
  await waitUntilEditorCloses();
  const [marker] = await readMarkers(services, mapId);
  return (await readMarker(services, marker!.id))!;
}

export async function waitUntilEditorCloses(): Promise<void> {
  await waitFor(() =>
    expect(
      screen.queryAllByLabelText('Save marker', {includeHiddenElements: true})
        .length,
    ).toBe(0),
  );
}

export function listImageLabels(
  {files}: FakeServices,
  {images}: MarkerWithImages,
): string[] {
  return images.map(
    ({relativePath}) =>
      readFakeImage(`${files.documentDirectory}/${relativePath}`).label,
  );
}

/** Keeps every resize pending until the returned function is called. */
export function blockImageResizer({
  imageResizer,
}: FakeServices): () => Promise<void> {
  const {resizeToJpeg} = imageResizer;
  let unblock: () => void;
  const unblocked = new Promise<void>(resolve => {
    unblock = resolve;
  });
  imageResizer.resizeToJpeg = async (...parameters) => {
    await unblocked;
    return resizeToJpeg(...parameters);
  };
  return () => act(async () => unblock());
}

async function seedOpenMap(services: FakeServices): Promise<string> {
  const {id} = await seedMapBook(services, {colour: '#CB4D09'});
  await seedPreferences(services, {lastMapId: id});
  return id;
}

/** Deletes through another connection, so the app's cache does not notice. */
export async function deleteAllRows(
  {database}: FakeServices,
  tableName: string,
): Promise<void> {
  const connection = await database.openConnection();
  await connection.execute(`DELETE FROM ${tableName}`);
  await connection.close();
}
