import type {AxiosProgressEvent} from 'axios';

import {
  snapshotSummarySchema,
  type SnapshotSummary,
} from '@/models/backupSnapshot';

import {sendRequest, type ApiClient} from './apiClient';
import type {components} from './generated/schema';

type Schemas = components['schemas'];

interface TransferOptions {
  token: string;
  signal?: AbortSignal;
  /** Required, because it makes the timeout measure time without progress. */
  onProgress: (event: AxiosProgressEvent) => void;
}

export async function getSnapshotSummaries(
  apiClient: ApiClient,
  options: Omit<TransferOptions, 'onProgress'>,
): Promise<SnapshotSummary[]> {
  const summaries = await sendRequest<Schemas['SnapshotSummary'][]>(apiClient, {
    url: '/snapshots',
    ...options,
  });
  return snapshotSummarySchema.array().parse(summaries);
}

/** The response is validated, so that no other 2xx body counts as an acknowledgement. */
export async function postSnapshot(
  apiClient: ApiClient,
  upload: Schemas['SnapshotUpload'],
  options: TransferOptions,
): Promise<SnapshotSummary> {
  const summary = await sendRequest<Schemas['SnapshotSummary']>(apiClient, {
    method: 'POST',
    url: '/snapshots',
    data: upload,
    ...options,
  });
  return snapshotSummarySchema.parse(summary);
}

export function getSnapshot(
  apiClient: ApiClient,
  snapshotId: string,
  options: TransferOptions,
): Promise<Schemas['Snapshot']> {
  return sendRequest(apiClient, {
    url: `/snapshots/${encodeURIComponent(snapshotId)}`,
    ...options,
  });
}
