import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

export const NATIVE_PLATFORMS = ['android', 'ios'] as const;

export type NativePlatform = (typeof NATIVE_PLATFORMS)[number];

export interface ReleaseBundle {
  javascriptPath: string;
  javascriptSizeBytes: number;
  bytecodeSizeBytes: number;
  /** Relative to the project root. */
  modulePaths: string[];
}

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

export const REACT_NATIVE_CLI_PATH = 'node_modules/.bin/react-native';

/** Prints only standard error, and throws on a non-zero exit status. */
export function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Bundles and compiles the app as Gradle and Xcode do. Run it from the project root. */
export function buildReleaseBundle(
  platform: NativePlatform,
  outputDirectory: string,
): ReleaseBundle {
  const javascriptPath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${javascriptPath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

  runCommand(REACT_NATIVE_CLI_PATH, [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${javascriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    javascriptPath,
  ]);

  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    javascriptPath,
    javascriptSizeBytes: statSync(javascriptPath).size,
    bytecodeSizeBytes: statSync(bytecodePath).size,
    modulePaths: sources.map(source => path.relative('.', source)),
  };
}
