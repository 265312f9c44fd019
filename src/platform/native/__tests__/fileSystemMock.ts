export const CachesDirectoryPath = '/cache';
export const DocumentDirectoryPath = '/documents';

export const textByPath = new Map<string, string>();

function listPaths(path: string) {
  return [...textByPath.keys()].filter(filePath =>
    `${filePath}/`.startsWith(`${path}/`),
  );
}

export const mkdir = jest.fn(async () => {});

export const writeFile = jest.fn(async (path: string, text: string) => {
  textByPath.set(path, text);
});

export async function exists(path: string) {
  return listPaths(path).length > 0;
}

async function assertExists(path: string) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export async function readFile(path: string) {
  await assertExists(path);
  return textByPath.get(path)!;
}

export async function stat(path: string) {
  return {size: Buffer.byteLength(await readFile(path))};
}

export async function unlink(path: string) {
  await assertExists(path);
  listPaths(path).forEach(filePath => textByPath.delete(filePath));
}

export async function moveFile(sourceUri: string, destinationPath: string) {
  const sourcePath = sourceUri.replace('file://', '');
  textByPath.set(destinationPath, await readFile(sourcePath));
  await unlink(sourcePath);
}
