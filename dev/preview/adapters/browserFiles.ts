import type {
  FileDeliveryResult,
  FilesAdapter,
  OutgoingFile,
  PickedFile,
} from '@/platform/files';

const objectUrls: string[] = [];

async function downloadFile({
  name,
  mimeType,
  text,
}: OutgoingFile): Promise<FileDeliveryResult> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  link.download = name;
  link.click();
  objectUrls.push(link.href);
  return 'completed';
}

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file
    ? {name: file.name, sizeBytes: file.size, readText: () => file.text()}
    : null;
}

export const browserFiles: FilesAdapter = {
  saveFile: downloadFile,
  shareFile: downloadFile,
  pickFile,
  deleteTemporaryFiles: async () =>
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url)),
};
