import {listDestinationMaps} from '@/database/destinationRepository';
import {commitImport} from '@/features/import/commitImport';
import {stageDocument} from '@/features/import/importFiles';
import {type Destination, createImportPlan} from '@/features/import/importPlan';
import {readImportSource} from '@/features/import/readImportSource';
import type {ProgressControls} from '@/models/progress';

import type {FakeServices} from './fakes/createFakeServices';
import {loadNotebookContents} from './loadNotebookContents';
import {runWithNotebook} from './seed';

export function buildControls(
  overrides?: Partial<ProgressControls>,
): ProgressControls {
  return {
    signal: new AbortController().signal,
    onProgress: () => {},
    ...overrides,
  };
}

/** The content of a file that the fake resizer accepts. */
export function buildFakeImage(label: string): string {
  return JSON.stringify({label, width: 4096, height: 3072});
}

/** Picks a document, and resolves with its staged path. */
export async function pickDocument(
  services: FakeServices,
  content: string | Uint8Array,
  fileName = 'Trip.kmz',
) {
  services.documents.queueDocument({fileName, content});
  return stageDocument(
    services.files,
    (await services.documents.pickDocument())!,
  );
}

export async function importDocument(
  services: FakeServices,
  content: string | Uint8Array,
  {
    destination = {kind: 'newMaps'} as Destination,
    controls = buildControls(),
  } = {},
) {
  const documentPath = await pickDocument(services, content);
  const source = await readImportSource(services, documentPath);
  if (source.kind !== 'contents') {
    throw new Error(`source.kind is ${source.kind}; expected contents`);
  }
  return runWithNotebook(services, async notebook => {
    const {targets} = createImportPlan(
      source.maps,
      await listDestinationMaps(notebook.database),
      {
        destination,
        includesDuplicates: false,
        allowsSplit: true,
      },
    );
    return commitImport(notebook, services, {documentPath, targets}, controls);
  });
}

export function readNotebook(services: FakeServices) {
  return runWithNotebook(services, ({database}) =>
    loadNotebookContents(database),
  );
}
