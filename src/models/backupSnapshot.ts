import {z} from 'zod';

export const snapshotSummarySchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime({offset: true}),
  placeCount: z.number(),
  schemaVersion: z.number(),
  installationId: z.string(),
});

export type SnapshotSummary = z.infer<typeof snapshotSummarySchema>;

/** Why an upload needs the user's consent: it would move `snapshot` toward eviction. */
export interface BackupHold {
  reason: 'otherInstallation' | 'fewerPlaces';
  snapshot: SnapshotSummary;
}
