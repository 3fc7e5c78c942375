import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {findBundleViolations} from './bundle-rules';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

// These bundles are only inspected: Xcode and Gradle make their own.
const DEFAULT_API_URL = 'https://api.hullkeep.invalid';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
};

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      HULLKEEP_API_URL: process.env.HULLKEEP_API_URL || DEFAULT_API_URL,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Writes the bundle and returns its modules' paths, relative to the project. */
function bundleJavaScript(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source => path.relative(PROJECT_DIRECTORY, source));
}

/** Compiles the bundle and returns the size of its bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`No hermesc path for platform ${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(path.join(PROJECT_DIRECTORY, hermescPath), [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const modulePaths = bundleJavaScript(platform, bundlePath);
  const bytecodeSizeBytes = compileBytecode(bundlePath);
  const sizeMb = (bytecodeSizeBytes / 1_000_000).toFixed(2);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${sizeMb} MB of bytecode`,
  );

  for (const violation of findBundleViolations(
    modulePaths,
    bytecodeSizeBytes,
  )) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
