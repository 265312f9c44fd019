import {appendFile, read} from './__tests__/fileSystemMock';
import {readTextFile, writeTextFile} from './textFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./__tests__/fileSystemMock'),
);
jest.mock('react-native-quick-crypto', () =>
  require('./__tests__/quickCryptoMock'),
);

// 2.4 MB. The prefix puts each chunk boundary inside a 4-byte character.
const LARGE_TEXT = `a${'🚪'.repeat(600_000)}`;

beforeEach(() => jest.clearAllMocks());

it.each([
  ['empty text', ''],
  ['characters that span a chunk boundary', LARGE_TEXT],
])('round-trips %s', async (_, text) => {
  await writeTextFile('/file', text);

  expect(await readTextFile('/file')).toBe(text);
});

it('replaces the content of an existing file', async () => {
  await writeTextFile('/file', 'First content');

  await writeTextFile('/file', 'Second');

  expect(await readTextFile('/file')).toBe('Second');
});

it('passes at most 1 MB to each native call', async () => {
  await writeTextFile('/file', LARGE_TEXT);
  await readTextFile('/file');

  expect(appendFile).toHaveBeenCalledTimes(3);
  expect(read).toHaveBeenCalledTimes(3);
});
