/** @jest-environment node */
import {ESLint} from 'eslint';

const IMPORT_SERVICE =
  "import {saveEntrance} from '@/services/entranceService';";
const IMPORT_WRITER =
  "import {upsertPersonalEntrances} from '@/database/personalEntranceRepository';";

// The import plugin's rules are irrelevant here, and slow to start.
const eslint = new ESLint({
  overrideConfig: {
    rules: {'import/order': 'off', 'import/no-restricted-paths': 'off'},
  },
});

async function isImportRestricted(filePath: string, source: string) {
  const [result] = await eslint.lintText(source, {filePath});
  expect(result!.fatalErrorCount).toBe(0);
  return result!.messages.some(
    ({ruleId}) => ruleId === '@typescript-eslint/no-restricted-imports',
  );
}

it.each([
  ['src/screens/PlaceOverviewScreen/community/example.ts', IMPORT_SERVICE],
  ['src/screens/ContributeScreen/example.ts', IMPORT_SERVICE],
  [
    'src/services/community/example.ts',
    "import {saveEntrance} from '../entranceService';",
  ],
  ['src/services/community/example.ts', IMPORT_WRITER],
  [
    'src/services/community/example.ts',
    "import * as repository from '@/database/personalEntranceRepository';",
  ],
  ['src/screens/EntranceEditorScreen/example.ts', IMPORT_WRITER],
])('forbids in %s: %s', async (filePath, source) => {
  expect(await isImportRestricted(filePath, source)).toBe(true);
});

it.each([
  ['src/screens/EntranceEditorScreen/example.ts', IMPORT_SERVICE],
  ['src/services/entranceService.ts', IMPORT_WRITER],
  ['src/services/backup/restoreService.ts', IMPORT_WRITER],
])('allows in %s: %s', async (filePath, source) => {
  expect(await isImportRestricted(filePath, source)).toBe(false);
});
