/** Runs the steps of a release build that need no platform SDK. */
import {spawnSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

import {
  type AutolinkingConfig,
  MAX_BYTECODE_BYTES,
  type Platform,
  assertAutolinking,
  assertBytecodeSize,
  assertNoDevelopmentSources,
  formatMegabytes,
} from './nativeAssertions.ts';

const PLATFORMS: Platform[] = ['ios', 'android'];
const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const REACT_NATIVE_CLI = 'node_modules/.bin/react-native';
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_HOST}/hermesc`;

/** Metro writes one section per module. */
interface IndexSourceMap {
  sections: {map: {sources: string[]}}[];
}

/** Returns stdout, and throws with all output if the command fails. */
function runCommand(command: string, commandArguments: string[]): string {
  const {error, status, stdout, stderr} = spawnSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${command} ${commandArguments.join(' ')} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

function checkAutolinking(platform: Platform): void {
  const config: AutolinkingConfig = JSON.parse(
    runCommand(REACT_NATIVE_CLI, ['config']),
  );
  assertAutolinking(config, platform);
  const libraryCount = Object.keys(config.dependencies).length;
  console.log(`${platform} autolinking: ${libraryCount} libraries`);
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
  runCommand(process.execPath, [
    CODEGEN_SCRIPT,
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  console.log(`${platform} codegen: passed`);
}

function checkBundle(platform: Platform, bundlePath: string): void {
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(REACT_NATIVE_CLI, [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Xcode and Gradle also pass unminified source to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const {sections}: IndexSourceMap = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sources = sections.flatMap(section => section.map.sources);
  assertNoDevelopmentSources(sources, PROJECT_DIRECTORY);
  const size = formatMegabytes(statSync(bundlePath).size);
  console.log(`${platform} bundle: ${size}, ${sources.length} modules`);
}

function checkBytecode(platform: Platform, bundlePath: string): void {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    // As in both release builds, debug information goes to the source map.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const {size} = statSync(bytecodePath);
  console.log(
    `${platform} bytecode: ${formatMegabytes(size)} of ${formatMegabytes(MAX_BYTECODE_BYTES)}`,
  );
  assertBytecodeSize(size);
}

// The platforms run in sequence because they share NativeWind's cache files.
for (const platform of PLATFORMS) {
  const outputDirectory = path.join(
    PROJECT_DIRECTORY,
    'build/native',
    platform,
  );
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  checkAutolinking(platform);
  checkCodegen(platform, path.join(outputDirectory, 'codegen'));
  checkBundle(platform, bundlePath);
  checkBytecode(platform, bundlePath);
}
