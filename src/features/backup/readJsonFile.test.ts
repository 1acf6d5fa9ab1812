import * as fc from 'fast-check';

import {createNodeFileService} from '../../../test/node/nodeFileService';
import {createTemporaryDirectory} from '../../../test/node/temporaryDirectory';
import {readJsonFile} from './readJsonFile';

const SEED = 20260501;
const files = createNodeFileService(createTemporaryDirectory());

async function parseText(text: string, chunkSizeBytes: number) {
  const path = `${files.cacheDirectory}/data.json`;
  await files.writeText(path, text);
  return readJsonFile(files, path, chunkSizeBytes);
}

it('equals JSON.parse for any value, indentation and chunk size', () =>
  fc.assert(
    fc.asyncProperty(
      fc.dictionary(
        fc.constantFrom('index', 'maps', '{"'),
        fc.jsonValue({
          stringUnit: fc.constantFrom(...'"\\{}[]\n aé🚋'),
          depthSize: 'medium',
          maxDepth: 3,
        }),
      ),
      fc.nat(2),
      fc.integer({min: 1, max: 20}),
      async (value, indentation, chunkSizeBytes) => {
        const text = JSON.stringify(value, null, indentation);

        expect(await parseText(text, chunkSizeBytes)).toEqual(JSON.parse(text));
      },
    ),
    {seed: SEED, numRuns: 200},
  ));

it.each([
  '',
  '{"a":[{"b":1}',
  '{"a":[{"b":1',
  '{"a":[{"b":1}{"b":2}]}',
  '{"a":[{b:1}]}',
  '{"a":"}',
  '{}}',
])('rejects the invalid JSON %j', async text => {
  await expect(parseText(text, 4)).rejects.toThrow(SyntaxError);
});
