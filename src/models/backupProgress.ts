export type BackupStage =
  | 'connecting'
  | 'reading'
  | 'uploading'
  | 'downloading'
  | 'encrypting'
  | 'decrypting'
  | 'validating'
  | 'comparing'
  | 'writing';

export interface BackupProgress {
  stage: BackupStage;
  /** The completed part of `stage`, from 0 to 1. Absent when it cannot be measured. */
  fraction?: number;
}

export type ProgressListener = (progress: BackupProgress) => void;
