export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export type FileDeliveryResult = 'completed' | 'canceled';

/** Every method rejects on failure; a cancellation is a result. */
export interface FilesAdapter {
  saveFile(file: OutgoingFile): Promise<FileDeliveryResult>;
  shareFile(file: OutgoingFile): Promise<FileDeliveryResult>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that earlier saves, shares and picks left in the cache. */
  deleteTemporaryFiles(): Promise<void>;
}
