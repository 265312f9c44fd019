import dayjs from 'dayjs';
import {range} from 'es-toolkit';

import {
  createBackupPayload,
  flattenAggregates,
  type BackupPayload,
} from '@/models/backupPayload';
import type {SnapshotSummary} from '@/models/backupSnapshot';
import type {Settings} from '@/models/settings';

import {
  buildPersonalEntrance,
  buildPrivateNote,
  buildSavedPlace,
} from '../builders';
import type {PlaceSeed} from '../seedDatabase';

export function buildNumberedPlaces(placeCount: number): PlaceSeed[] {
  return range(placeCount).map(index => ({
    id: `place-${index}`,
    customName: `Customer ${index}`,
    entrance: {label: `Dock ${index}`},
    note: `Ask for receiver ${index}`,
  }));
}

/** The payload of a phone that was seeded with `placeSeeds`. */
export function buildPayload(placeSeeds: PlaceSeed[]): BackupPayload {
  const aggregates = placeSeeds.map(({entrance, note, ...overrides}) => {
    const place = buildSavedPlace(overrides);
    return {
      place,
      entrance: entrance && buildPersonalEntrance(place, entrance),
      note: note
        ? buildPrivateNote(place, {text: note, updatedAt: place.updatedAt})
        : undefined,
    };
  });
  return createBackupPayload(flattenAggregates(aggregates));
}

export function buildSnapshotSummary(
  overrides: Partial<SnapshotSummary> = {},
): SnapshotSummary {
  return {
    id: 'other-snapshot',
    createdAt: '2026-03-04T15:00:00.123456Z',
    placeCount: 1,
    schemaVersion: 1,
    installationId: 'other-installation',
    ...overrides,
  };
}

/** The settings of a phone with no change since its last acknowledged backup. */
export function buildBackedUpSettings(ageHours = 1): Partial<Settings> {
  const acknowledgedAt = dayjs().subtract(ageHours, 'hour').toISOString();
  return {
    backupEnabled: true,
    installationId: 'own-installation',
    dataRevision: 1,
    lastConfirmedBackupAt: acknowledgedAt,
    lastBackup: {snapshotId: 'own-snapshot', dataRevision: 1, acknowledgedAt},
  };
}
