import {spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {FONT_FAMILIES, THEME_COLORS} from '@/theme/tokens';

import {version as appVersion} from '../app.json';
import {version as packageVersion} from '../package.json';

function readText(filePath: string) {
  return readFileSync(filePath, 'utf8');
}

const xcodeProject = readText('ios/Doormark.xcodeproj/project.pbxproj');

describe('values that the native projects repeat', () => {
  it('has one version', () => {
    expect(packageVersion).toBe(appVersion);
    expect(xcodeProject.match(/(?<=MARKETING_VERSION = ).+(?=;)/g)).toEqual([
      appVersion,
      appVersion,
    ]);
  });

  it.each(Object.values(FONT_FAMILIES))('bundles the font %s', fontFamily => {
    const fileName = `${fontFamily}.otf`;

    expect(
      existsSync(`node_modules/pretendard-std/dist/public/static/${fileName}`),
    ).toBe(true);
    expect(readText('android/app/build.gradle')).toContain(fileName);
    expect(readText('ios/Doormark/Info.plist')).toContain(fileName);
    expect(xcodeProject).toContain(`${fileName} in Resources`);
  });

  it.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ] as const)('has the %s theme colors on Android', (themeName, directory) => {
    const resources = readText(
      `android/app/src/main/res/${directory}/colors.xml`,
    );

    for (const token of ['header', 'personal', 'surface'] as const) {
      expect(resources).toContain(
        `"${token}">${THEME_COLORS[themeName][token]}<`,
      );
    }
  });
});

describe('validate-release-configuration.sh', () => {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'doormark-'));
  const envFilePath = path.join(temporaryDirectory, '.env');

  afterAll(() => rmSync(temporaryDirectory, {recursive: true}));

  it.each([
    ['Release', 'API_BASE_URL=https://example.com', 0],
    ['Release', 'export API_BASE_URL = "https://example.com"', 0],
    ['Release', 'API_BASE_URL=http://example.com', 1],
    ['Release', '# API_BASE_URL=https://example.com', 1],
    ['Debug', '', 0],
  ])(
    'for a %s build with %j exits with %i',
    (configuration, envText, expectedStatus) => {
      writeFileSync(envFilePath, envText);

      const {status} = spawnSync(
        'ios/scripts/validate-release-configuration.sh',
        {
          env: {
            ...process.env,
            CONFIGURATION: configuration,
            ENVFILE: envFilePath,
            SRCROOT: 'ios',
          },
        },
      );

      expect(status).toBe(expectedStatus);
    },
  );
});
