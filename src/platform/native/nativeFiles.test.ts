import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import {contentByPath, moveFile, writeFile} from './__tests__/fileSystemMock';
import {nativeFiles} from './nativeFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./__tests__/fileSystemMock'),
);
jest.mock('react-native-quick-crypto', () =>
  require('./__tests__/quickCryptoMock'),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {};
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
    saveDocuments: jest.fn(),
  };
});

const FILE = {name: 'My places.json', mimeType: 'application/json', text: '{}'};

// On iOS a native rejection is a plain object, not an Error.
const CANCELLATION = {code: 'OPERATION_CANCELED'};

function mockSaveResponse(error: string | null) {
  jest
    .mocked(saveDocuments)
    .mockResolvedValue([{uri: 'content://saved', name: FILE.name, error}]);
}

function mockPickedDocument({size}: {size: number | null}) {
  contentByPath.set('/inbox/picked', Buffer.from('content'));
  (pick as jest.Mock).mockResolvedValue([
    {uri: 'file:///inbox/picked', name: 'Café.json', size},
  ]);
  jest.mocked(keepLocalCopy).mockImplementation(async ({files: [file]}) => {
    await moveFile(file.uri, `/cache/uuid/${file.fileName}`);
    const localUri = encodeURI(`file:///cache/uuid/${file.fileName}`);
    return [{status: 'success', sourceUri: file.uri, localUri}];
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  contentByPath.clear();
});

describe('saveFile', () => {
  it('offers a copy of the file to the save dialog', async () => {
    mockSaveResponse(null);

    expect(await nativeFiles.saveFile(FILE)).toBe('completed');
    expect(
      contentByPath.get('/cache/transfers/My places.json')?.toString(),
    ).toBe(FILE.text);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/transfers/My%20places.json'],
      fileName: FILE.name,
      mimeType: FILE.mimeType,
      copy: true,
    });
  });

  it('reports a cancellation', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);

    expect(await nativeFiles.saveFile(FILE)).toBe('canceled');
  });

  it('rejects when the picker resolves with an error', async () => {
    mockSaveResponse('No space left');

    await expect(nativeFiles.saveFile(FILE)).rejects.toThrow('No space left');
  });

  it('rejects when the temporary file cannot be written', async () => {
    writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(nativeFiles.saveFile(FILE)).rejects.toThrow('ENOSPC');
  });
});

describe('shareFile', () => {
  it.each([
    ['completed', {success: true, message: 'OK'}],
    ['canceled', {success: false, dismissedAction: true, message: 'CANCELED'}],
  ])('reports a %s share', async (expectedResult, response) => {
    jest.mocked(Share.open).mockResolvedValue(response);

    expect(await nativeFiles.shareFile(FILE)).toBe(expectedResult);
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({failOnCancel: false}),
    );
  });

  it('rejects when the share sheet fails', async () => {
    jest.mocked(Share.open).mockRejectedValue(new Error('not_available'));

    await expect(nativeFiles.shareFile(FILE)).rejects.toThrow('not_available');
  });
});

describe('pickFile', () => {
  it('reads a document with a non-ASCII name', async () => {
    mockPickedDocument({size: 7});

    const file = await nativeFiles.pickFile();

    expect(file?.name).toBe('Café.json');
    expect(await file?.readText()).toBe('content');
  });

  it('reads a document that the system deleted after it was picked', async () => {
    mockPickedDocument({size: 7});
    const file = await nativeFiles.pickFile();

    contentByPath.delete('/inbox/picked');

    expect(await file?.readText()).toBe('content');
  });

  it('reports the size of an oversized document without copying it', async () => {
    mockPickedDocument({size: 4e9});

    expect(await nativeFiles.pickFile()).toMatchObject({sizeBytes: 4e9});
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('measures a document whose provider reports no size', async () => {
    mockPickedDocument({size: null});

    expect(await nativeFiles.pickFile()).toMatchObject({sizeBytes: 7});
  });

  it('resolves to null on a cancellation', async () => {
    jest.mocked(pick).mockRejectedValue(CANCELLATION);

    expect(await nativeFiles.pickFile()).toBeNull();
  });

  it('rejects on any other picker error', async () => {
    const error = {code: 'ASYNC_OP_IN_PROGRESS'};
    jest.mocked(pick).mockRejectedValue(error);

    await expect(nativeFiles.pickFile()).rejects.toBe(error);
  });

  it('rejects when the copy resolves with an error', async () => {
    mockPickedDocument({size: 7});
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([
        {status: 'error', sourceUri: 'content://picked', copyError: 'Offline'},
      ]);

    await expect(nativeFiles.pickFile()).rejects.toThrow('Offline');
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes saved and picked copies and nothing else', async () => {
    contentByPath.set('/cache/map-tiles', Buffer.from('tiles'));
    mockSaveResponse(null);
    mockPickedDocument({size: null});
    await nativeFiles.saveFile(FILE);
    await nativeFiles.pickFile();

    await nativeFiles.deleteTemporaryFiles();

    expect([...contentByPath.keys()]).toEqual(['/cache/map-tiles']);
  });

  it('resolves when there are none', async () => {
    await expect(nativeFiles.deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});
