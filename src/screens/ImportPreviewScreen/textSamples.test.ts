import {getMaps, parseText} from '../../../test/fixtures/import/parseFixture';
import {selectMarkerSamples} from './textSamples';

it.each([
  ['the first three non-ASCII titles', 'A,é\nÁ,\nÉ,\nÍ,\nÓ,', ['Á', 'É', 'Í']],
  ['words of notes when titles are ASCII', 'A,Near Łódź station', ['Łódź']],
  ['nothing from ASCII text', 'A,Near the station', []],
])('selects %s', (_, rows, expectedSamples) => {
  const csv = `lat,lon,name,note\n${rows.replace(/^/gm, '1,2,')}`;

  const samples = selectMarkerSamples(getMaps(parseText('list.csv', csv)));

  expect(samples).toEqual(expectedSamples);
});
