import type {ImageResizerService} from '@/services/ImageResizerService';

import type {SampleImage} from '../sampleData/images';
import {loadSampleData} from '../sampleData/loadSampleData';
import type {DataSet} from './previewControls';
import {DEFAULT_SETTINGS} from './previewSettings';
import {createBrowserServices} from './services/createBrowserServices';
import {readFile, writeTemporaryFile} from './services/opfs';

/** The dev panel's faults do not apply to these services. */
const services = createBrowserServices(() => DEFAULT_SETTINGS);

/** op-sqlite's web build cannot delete a database file. */
async function eraseDatabase(): Promise<void> {
  const connection = await services.database.openConnection();
  const schemaObjects = await connection.execute(
    "SELECT type, name FROM sqlite_schema WHERE type IN ('table', 'view') AND name NOT LIKE 'sqlite%'",
  );
  for (const {type, name} of schemaObjects) {
    await connection.execute(`DROP ${type} IF EXISTS "${name}"`);
  }
  await connection.execute('PRAGMA user_version = 0');
  await connection.close();
}

async function copyImageToTemporaryFile(image: SampleImage): Promise<string> {
  const response = await fetch(String(image));
  return writeTemporaryFile(await response.blob());
}

async function readImage(path: string) {
  const file = await readFile(path);
  const {width, height} = await createImageBitmap(file);
  return {file, width, height};
}

/** The sample images are small JPEGs already, and a copy is much faster than an encode. */
function createCopyingResizer(): ImageResizerService {
  const imagesByPath = new Map<string, ReturnType<typeof readImage>>();
  return {
    async resizeToJpeg(sourcePath) {
      const image = imagesByPath.get(sourcePath) ?? readImage(sourcePath);
      imagesByPath.set(sourcePath, image);
      const {file, width, height} = await image;
      return {path: await writeTemporaryFile(file), width, height};
    },
  };
}

export async function deleteImageFiles(): Promise<void> {
  const {files} = services;
  for (const directory of [files.documentDirectory, files.cacheDirectory]) {
    await files.deletePath(directory);
  }
}

/** The app must not be mounted. */
export async function replaceData(dataSet: DataSet): Promise<void> {
  await eraseDatabase();
  await deleteImageFiles();
  if (dataSet !== 'empty') {
    await loadSampleData(
      {...services, imageResizer: createCopyingResizer()},
      dataSet,
      copyImageToTemporaryFile,
    );
  }
}
