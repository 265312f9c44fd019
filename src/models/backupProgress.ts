import {sumBy} from 'es-toolkit';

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

/** The stages of each operation, in the order in which they are reported. */
export const OPERATION_STAGES = {
  backup: ['connecting', 'reading', 'uploading'],
  export: ['reading', 'encrypting', 'validating'],
  snapshotPreview: ['downloading', 'validating', 'reading', 'comparing'],
  importPreview: ['decrypting', 'validating', 'reading', 'comparing'],
  restore: ['reading', 'comparing', 'writing'],
} as const satisfies Record<string, BackupStage[]>;

export type BackupOperation = keyof typeof OPERATION_STAGES;

// Estimated relative durations.
const STAGE_WEIGHTS: Record<BackupStage, number> = {
  connecting: 1,
  reading: 2,
  uploading: 10,
  downloading: 10,
  encrypting: 2,
  decrypting: 2,
  validating: 4,
  comparing: 2,
  writing: 10,
};

/** The completed part of the whole operation, from 0 to 1. */
export function calculateOverallFraction(
  operation: BackupOperation,
  {stage, fraction = 0}: BackupProgress,
): number {
  const stages: readonly BackupStage[] = OPERATION_STAGES[operation];
  const getWeight = (name: BackupStage): number => STAGE_WEIGHTS[name];
  const completedStages = stages.slice(0, stages.indexOf(stage));
  const completedWeight =
    sumBy(completedStages, getWeight) + fraction * getWeight(stage);
  return completedWeight / sumBy(stages, getWeight);
}
