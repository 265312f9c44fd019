import type {
  FileDeliveryResult,
  FilesAdapter,
  OutgoingFile,
  PickedFile,
} from '@/platform/files';

import {webCrypto} from './webCrypto';

export class FakeFiles implements FilesAdapter {
  /** How each system dialog ends. */
  dialogOutcome: FileDeliveryResult | 'failed' = 'completed';
  /** The file that the user picks; null cancels the picker. */
  fileToPick: {name: string; text: string; sizeBytes?: number} | null = null;
  readonly savedFiles: OutgoingFile[] = [];
  readonly sharedFiles: OutgoingFile[] = [];
  temporaryFileCount = 0;

  async saveFile(file: OutgoingFile): Promise<FileDeliveryResult> {
    return this.deliverFile(file, this.savedFiles);
  }

  async shareFile(file: OutgoingFile): Promise<FileDeliveryResult> {
    return this.deliverFile(file, this.sharedFiles);
  }

  async pickFile(): Promise<PickedFile | null> {
    if (this.showDialog() === 'canceled' || this.fileToPick === null) {
      return null;
    }
    const {name, text, sizeBytes} = this.fileToPick;
    this.temporaryFileCount += 1;
    return {
      name,
      sizeBytes: sizeBytes ?? webCrypto.encodeUtf8(text).length,
      readText: async () => text,
    };
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.temporaryFileCount = 0;
  }

  private deliverFile(
    file: OutgoingFile,
    destination: OutgoingFile[],
  ): FileDeliveryResult {
    this.temporaryFileCount += 1;
    const result = this.showDialog();
    if (result === 'completed') {
      destination.push(file);
    }
    return result;
  }

  private showDialog(): FileDeliveryResult {
    if (this.dialogOutcome === 'failed') {
      throw new Error('File operation failed: dialogOutcome is "failed"');
    }
    return this.dialogOutcome;
  }
}
