import {chunk, delay} from 'es-toolkit';

import type {BackupStage, ProgressListener} from '@/models/backupProgress';

const BATCH_SIZE = 500;

/** Reports `stage`, then yields so that it renders before synchronous work begins. */
export async function beginStage(
  stage: BackupStage,
  onProgress: ProgressListener | undefined,
): Promise<void> {
  if (onProgress) {
    onProgress({stage});
    await delay(0);
  }
}

/** Yields to the event loop between batches, so that the screen keeps rendering. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  for (const [batchIndex, batch] of chunk(items, BATCH_SIZE).entries()) {
    if (batchIndex > 0) {
      await delay(0);
    }
    await processBatch(batch);
  }
}

/** Returns a function that adds to the completed count and reports the fraction. */
export function createProgressCounter(
  stage: BackupStage,
  totalCount: number,
  onProgress: ProgressListener | undefined,
): (itemCount: number) => void {
  let completedCount = 0;
  return itemCount => {
    completedCount += itemCount;
    onProgress?.({stage, fraction: completedCount / totalCount});
  };
}
