import {
  assertAutolinking,
  assertBytecodeSize,
  assertNoDevelopmentSources,
} from './nativeAssertions';

describe('assertAutolinking', () => {
  const config = {
    project: {ios: {}, android: {}},
    dependencies: {maps: {platforms: {ios: {}, android: null}}},
  };

  it('accepts a platform on which every library is linked', () => {
    expect(() => assertAutolinking(config, 'ios')).not.toThrow();
  });

  it('names a library that is not linked', () => {
    expect(() => assertAutolinking(config, 'android')).toThrow(
      'Native modules not linked on android: maps',
    );
  });

  it('rejects a missing native project', () => {
    expect(() => assertAutolinking({...config, project: {}}, 'ios')).toThrow(
      'Autolinking found no ios project',
    );
  });
});

describe('assertNoDevelopmentSources', () => {
  it.each(['dev/phone/index.js', 'test/seed.ts'])('rejects %s', source => {
    expect(() =>
      assertNoDevelopmentSources([`/app/${source}`], '/app'),
    ).toThrow(`Release bundle contains development sources: ${source}`);
  });

  it.each(['src/device/files.ts', 'node_modules/library/dev/index.js'])(
    'accepts %s',
    source => {
      expect(() =>
        assertNoDevelopmentSources(
          [`/home/dev/app/${source}`],
          '/home/dev/app',
        ),
      ).not.toThrow();
    },
  );
});

describe('assertBytecodeSize', () => {
  it('accepts the maximum size', () => {
    expect(() => assertBytecodeSize(6_500_000)).not.toThrow();
  });

  it('rejects one byte over the maximum', () => {
    expect(() => assertBytecodeSize(6_500_001)).toThrow(
      'Bytecode size is 6500001 bytes; maximum is 6500000',
    );
  });
});
