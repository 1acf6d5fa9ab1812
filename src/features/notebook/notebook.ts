import type {Database} from '@/database/database';
import {openDatabase} from '@/database/openDatabase';
import {type ImageStore, createImageStore} from '@/features/images/imageStore';
import type {Services} from '@/services/Services';

export type NotebookServices = Pick<
  Services,
  'clock' | 'database' | 'files' | 'imageResizer'
>;

/** The user's data on this phone: the migrated database and the image files. */
export interface Notebook {
  database: Database;
  imageStore: ImageStore;
  /** The current time in the format of `createdAt` and `updatedAt`. */
  getTimestamp(): string;
  /** Waits for queued file removals and database operations. */
  close(): Promise<void>;
}

/** Only one Notebook may be open: each knows only its own image drafts. */
export async function openNotebook(
  services: NotebookServices,
): Promise<Notebook> {
  const database = await openDatabase(services.database);
  const imageStore = createImageStore(services, database);
  return {
    database,
    imageStore,
    getTimestamp: () => services.clock.getCurrentDate().toISOString(),
    async close() {
      await imageStore.close();
      await database.close();
    },
  };
}
