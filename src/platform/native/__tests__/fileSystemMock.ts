export const CachesDirectoryPath = '/cache';
export const DocumentDirectoryPath = '/documents';

export const contentByPath = new Map<string, Buffer>();

function listPaths(path: string) {
  return [...contentByPath.keys()].filter(filePath =>
    `${filePath}/`.startsWith(`${path}/`),
  );
}

export async function exists(path: string) {
  return listPaths(path).length > 0;
}

async function assertExists(path: string) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
}

async function getContent(path: string) {
  await assertExists(path);
  return contentByPath.get(path)!;
}

export const mkdir = jest.fn(async () => {});

export const writeFile = jest.fn(
  async (path: string, text: string, encoding: BufferEncoding) => {
    contentByPath.set(path, Buffer.from(text, encoding));
  },
);

export const appendFile = jest.fn(
  async (path: string, text: string, encoding: BufferEncoding) => {
    const parts = [await getContent(path), Buffer.from(text, encoding)];
    contentByPath.set(path, Buffer.concat(parts));
  },
);

export const read = jest.fn(
  async (
    path: string,
    length: number,
    offset: number,
    encoding: BufferEncoding,
  ) => (await getContent(path)).toString(encoding, offset, offset + length),
);

export async function stat(path: string) {
  return {size: (await getContent(path)).length};
}

export async function unlink(path: string) {
  await assertExists(path);
  listPaths(path).forEach(filePath => contentByPath.delete(filePath));
}

export async function moveFile(sourceUri: string, destinationPath: string) {
  const sourcePath = sourceUri.replace('file://', '');
  contentByPath.set(destinationPath, await getContent(sourcePath));
  await unlink(sourcePath);
}
