import {findBackupHold, isAutomaticBackupDue} from './backupPolicy';
import {DEFAULT_SETTINGS} from './settings';
import {
  buildBackedUpSettings,
  buildSnapshotSummary,
} from '../../dev/testing/backup/backupBuilders';

describe('isAutomaticBackupDue', () => {
  it.each([
    {ageHours: 23.9, dataRevision: 2, expected: false},
    {ageHours: 24, dataRevision: 2, expected: true},
    {ageHours: 240, dataRevision: 1, expected: false},
    {ageHours: -1, dataRevision: 2, expected: false},
    {ageHours: -240, dataRevision: 2, expected: true},
  ])(
    'is $expected at dataRevision $dataRevision, $ageHours hours after a backup of revision 1',
    ({ageHours, dataRevision, expected}) => {
      const settings = {
        ...DEFAULT_SETTINGS,
        ...buildBackedUpSettings(ageHours),
        dataRevision,
      };

      expect(isAutomaticBackupDue(settings, 3)).toBe(expected);
    },
  );

  it.each([
    [false, 0],
    [true, 1],
  ])('is %s before the first backup with %i places', (expected, placeCount) => {
    expect(isAutomaticBackupDue(DEFAULT_SETTINGS, placeCount)).toBe(expected);
  });
});

describe('findBackupHold', () => {
  const settings = {
    ...DEFAULT_SETTINGS,
    ...buildBackedUpSettings(),
    restoredSnapshotIds: ['restored-snapshot'],
  };

  it.each([
    ['is from another installation', {}, 'otherInstallation'],
    [
      'is from this installation',
      {installationId: 'own-installation'},
      undefined,
    ],
    ['was renewed by another installation', {id: 'own-snapshot'}, undefined],
    ['was restored here', {id: 'restored-snapshot'}, undefined],
    ['has twice the places', {id: 'own-snapshot', placeCount: 10}, undefined],
    [
      'has over twice the places',
      {id: 'own-snapshot', placeCount: 11},
      'fewerPlaces',
    ],
  ])('classifies a newest snapshot that %s', (_, overrides, expectedReason) => {
    const hold = findBackupHold(settings, 5, buildSnapshotSummary(overrides));

    expect(hold?.reason).toBe(expectedReason);
  });
});
