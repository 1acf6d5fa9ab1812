import {buildMapBookFields, buildMarkerFields} from '../../../test/fields';
import {createImportPlan, suggestDestination} from './importPlan';

const INTO_PORTO = {destination: {kind: 'existingMap', mapId: 'Porto'}};

/** Serves as an imported map and as an existing map whose id is its name. */
function buildMap(name: string, markerCount: number, titlePrefix = 'Stop') {
  return {
    ...buildMapBookFields({name}),
    id: name,
    markers: Array.from({length: markerCount}, (_, index) =>
      buildMarkerFields({title: `${titlePrefix} ${index + 1}`}),
    ),
  };
}

function buildEmptyMaps(count: number) {
  return Array.from({length: count}, (_, index) => buildMap(`Map ${index}`, 0));
}

function planImport(maps, existingMaps = [], options = {}) {
  return createImportPlan(maps, existingMaps, {
    destination: {kind: 'newMaps'},
    includesDuplicates: false,
    allowsSplit: false,
    ...options,
  });
}

function summarizeTargets({targets}) {
  return targets.map(({name, mapId, markers}) => [name, mapId, markers.length]);
}

describe('suggestDestination', () => {
  it('suggests the map that the file was imported into before', () => {
    expect(
      suggestDestination([buildMap('Porto', 3)], [buildMap('Porto', 2)]),
    ).toEqual({kind: 'existingMap', mapId: 'Porto'});
  });

  it('suggests a new map when only the name is equal', () => {
    expect(
      suggestDestination(
        [buildMap('Porto', 3)],
        [buildMap('Porto', 2, 'Café')],
      ),
    ).toEqual({kind: 'newMaps'});
  });

  it('suggests matching by name for a repeated file with several maps', () => {
    expect(
      suggestDestination(
        [buildMap('Porto', 1), buildMap('Faro', 1)],
        [buildMap('Porto', 1)],
      ),
    ).toEqual({kind: 'matchingMaps'});
  });
});

describe('destinations', () => {
  const maps = [buildMap('Porto', 2), buildMap('Faro', 3, 'Beach')];

  it.each([
    [
      {kind: 'newMaps'},
      [
        ['Porto', null, 2],
        ['Faro', null, 3],
      ],
    ],
    [
      {kind: 'matchingMaps'},
      [
        ['Porto', 'Porto', 2],
        ['Faro', null, 3],
      ],
    ],
    [{kind: 'existingMap', mapId: 'Porto'}, [['Porto', 'Porto', 5]]],
  ])('assigns markers for %j', (destination, expected) => {
    expect(
      summarizeTargets(planImport(maps, [buildMap('Porto', 0)], {destination})),
    ).toEqual(expected);
  });
});

describe('duplicates', () => {
  it('are listed and not added', () => {
    expect(
      planImport([buildMap('Porto', 2)], [buildMap('Porto', 1)], INTO_PORTO),
    ).toMatchObject({
      duplicates: [{title: 'Stop 1'}],
      targets: [{markers: [{title: 'Stop 2'}]}],
    });
  });

  it('are added with includesDuplicates', () => {
    const plan = planImport([buildMap('Porto', 2)], [buildMap('Porto', 2)], {
      ...INTO_PORTO,
      includesDuplicates: true,
    });

    expect(summarizeTargets(plan)).toEqual([['Porto', 'Porto', 2]]);
  });

  it('are found for each of two maps with one name', () => {
    const maps = [buildMap('Untitled', 1), buildMap('Untitled', 2, 'Beach')];

    const plan = planImport(maps, [...maps].reverse(), {
      destination: {kind: 'matchingMaps'},
    });

    expect(plan.duplicates).toHaveLength(3);
  });

  it('include the markers in every part of an earlier split', () => {
    const maps = [buildMap('Porto', 250)];
    const existingMaps = planImport(maps, [], {allowsSplit: true}).targets.map(
      target => ({...target, id: target.name}),
    );

    expect(planImport(maps, existingMaps, INTO_PORTO).duplicates).toHaveLength(
      250,
    );
  });
});

describe('limits', () => {
  it('accepts 100 markers as the 100th map', () => {
    expect(
      planImport([buildMap('Porto', 100)], buildEmptyMaps(99)).violation,
    ).toBeNull();
  });

  it('names the map that has too many markers', () => {
    expect(
      planImport([buildMap('Faro', 1), buildMap('Porto', 101)]).violation,
    ).toMatchObject({
      limitName: 'markers',
      target: {name: 'Porto'},
      splitTargetCount: 3,
    });
  });

  it('splits a new map into numbered maps', () => {
    expect(
      summarizeTargets(
        planImport([buildMap('Porto', 250)], [], {allowsSplit: true}),
      ),
    ).toEqual([
      ['Porto', null, 100],
      ['Porto (2)', null, 100],
      ['Porto (3)', null, 50],
    ]);
  });

  it.each([
    [
      90,
      [
        ['Porto', 'Porto', 10],
        ['Porto (2)', null, 20],
      ],
    ],
    [100, [['Porto (2)', null, 30]]],
  ])(
    'fills a map of %d markers before creating another',
    (existingCount, expected) => {
      const plan = planImport(
        [buildMap('Trip', 30)],
        [buildMap('Porto', existingCount, 'Café')],
        {...INTO_PORTO, allowsSplit: true},
      );

      expect(summarizeTargets(plan)).toEqual(expected);
    },
  );

  it('keeps a numbered name within 60 characters', () => {
    const {targets} = planImport([buildMap('x'.repeat(60), 101)], [], {
      allowsSplit: true,
    });

    expect(targets[1].name).toBe(`${'x'.repeat(55)}… (2)`);
  });

  it('reports the map limit instead of a split that cannot fit', () => {
    expect(
      planImport([buildMap('Porto', 250)], buildEmptyMaps(98)).violation,
    ).toEqual({
      limitName: 'mapBooks',
      newMapCount: 3,
      availableMapCount: 2,
    });
  });
});
