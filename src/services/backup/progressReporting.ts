import {chunk, delay} from 'es-toolkit';

import type {BackupStage, ProgressListener} from '@/models/backupProgress';

const BATCH_SIZE = 500;

type ProgressCounter = (itemCount: number) => void;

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

/** Returns a function that adds to the completed count and reports the fraction. */
export function createProgressCounter(
  stage: BackupStage,
  totalCount: number,
  onProgress: ProgressListener | undefined,
): ProgressCounter {
  let completedCount = 0;
  return itemCount => {
    completedCount += itemCount;
    onProgress?.({stage, fraction: completedCount / totalCount});
  };
}

/** Returns one result for each batch. It yields between batches, so that the screen keeps rendering. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  advanceProgress: ProgressCounter,
  processBatch: (batch: Item[]) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(items, BATCH_SIZE)) {
    if (results.length > 0) {
      await delay(0);
    }
    results.push(await processBatch(batch));
    advanceProgress(batch.length);
  }
  return results;
}
