import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {assertNoDevelopmentModules} from './assertNoDevelopmentModules';
import {
  buildReleaseBundle,
  NATIVE_PLATFORMS,
  REACT_NATIVE_CLI_PATH,
  runCommand,
  type NativePlatform,
} from './releaseBundle';

interface AutolinkingConfiguration {
  project: Record<NativePlatform, object | null>;
  dependencies: Record<
    string,
    {platforms: Record<NativePlatform, object | null>}
  >;
}

function checkAutolinking(): void {
  const {project, dependencies}: AutolinkingConfiguration = JSON.parse(
    execFileSync(REACT_NATIVE_CLI_PATH, ['config'], {encoding: 'utf8'}),
  );
  const targets = {app: {platforms: project}, ...dependencies};
  for (const [name, {platforms}] of Object.entries(targets)) {
    const missingPlatform = NATIVE_PLATFORMS.find(
      platform => !platforms[platform],
    );
    if (missingPlatform) {
      throw new Error(
        `Autolinking found no ${missingPlatform} project for ${name}`,
      );
    }
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} libraries`);
}

function checkCodegen(platform: NativePlatform, outputDirectory: string): void {
  const codegenDirectory = path.join(outputDirectory, `${platform}-codegen`);
  runCommand(REACT_NATIVE_CLI_PATH, [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const fileCount = readdirSync(codegenDirectory, {
    recursive: true,
    withFileTypes: true,
  }).filter(entry => entry.isFile()).length;
  console.log(`${platform} codegen: ${fileCount} files`);
}

function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

// NativeWind yields an empty style sheet, not an error, when its output is missing.
function assertThemeCompiled(javascriptPath: string): void {
  if (!readFileSync(javascriptPath, 'utf8').includes('--color-surface')) {
    throw new Error(
      `The release bundle ${javascriptPath} has no NativeWind color variables`,
    );
  }
}

function checkReleaseBundle(
  platform: NativePlatform,
  outputDirectory: string,
): void {
  const bundle = buildReleaseBundle(platform, outputDirectory);
  assertNoDevelopmentModules(bundle.modulePaths);
  assertThemeCompiled(bundle.javascriptPath);
  console.log(
    `${platform} release bundle: ${formatMegabytes(bundle.javascriptSizeBytes)} of JavaScript,`,
    `${formatMegabytes(bundle.bytecodeSizeBytes)} of Hermes bytecode`,
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'doormark-native-'));
try {
  checkAutolinking();
  for (const platform of NATIVE_PLATFORMS) {
    checkCodegen(platform, temporaryDirectory);
    checkReleaseBundle(platform, temporaryDirectory);
  }
} finally {
  rmSync(temporaryDirectory, {recursive: true});
}
