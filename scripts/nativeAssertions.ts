import path from 'node:path';

export type Platform = 'ios' | 'android';

/** The fields of `react-native config` that the check reads. */
export interface AutolinkingConfig {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<
    string,
    {platforms: Partial<Record<Platform, object | null>>}
  >;
}

export const MAX_BYTECODE_BYTES = 6_500_000;

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

export function assertAutolinking(
  {project, dependencies}: AutolinkingConfig,
  platform: Platform,
): void {
  if (!project[platform]) {
    throw new Error(`Autolinking found no ${platform} project`);
  }
  const unlinkedNames = Object.entries(dependencies)
    .filter(([, {platforms}]) => !platforms[platform])
    .map(([name]) => name);
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Native modules not linked on ${platform}: ${unlinkedNames.join(', ')}`,
    );
  }
}

/** `sourcePaths` are the absolute paths in the bundle's source map. */
export function assertNoDevelopmentSources(
  sourcePaths: string[],
  projectDirectory: string,
): void {
  const developmentPaths = sourcePaths
    .map(sourcePath => path.relative(projectDirectory, sourcePath))
    .filter(relativePath =>
      DEVELOPMENT_DIRECTORIES.some(directory =>
        relativePath.startsWith(directory + path.sep),
      ),
    );
  if (developmentPaths.length > 0) {
    throw new Error(
      `Release bundle contains development sources: ${developmentPaths.join(', ')}`,
    );
  }
}

export function assertBytecodeSize(byteCount: number): void {
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `Bytecode size is ${byteCount} bytes; maximum is ${MAX_BYTECODE_BYTES}`,
    );
  }
}
