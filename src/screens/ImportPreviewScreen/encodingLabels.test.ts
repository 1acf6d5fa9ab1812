import {parseImportFile} from '@/features/import/parsing';

import {ENCODING_LABELS} from './encodingLabels';

it.each([...ENCODING_LABELS.keys()])(
  'offers %s, which the parser supports',
  encoding => {
    const bytes = Uint8Array.from(Buffer.from('name,lat,lon\nA,1,2'));

    expect(parseImportFile('list.csv', bytes, {encoding}).kind).toBe('parsed');
  },
);
