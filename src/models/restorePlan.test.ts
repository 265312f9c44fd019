import {compact} from 'es-toolkit';
import fc from 'fast-check';

import {
  flattenAggregates,
  groupRecordsByPlace,
  type PlaceRecords,
} from './backupPayload';
import {
  countChanges,
  pairPlaces,
  planPlace,
  type RestoreMode,
} from './restorePlan';
import {
  activeRecordsArbitrary,
  localRecordsArbitrary,
} from '../../dev/testing/backup/arbitraries';
import {
  buildPersonalEntrance,
  buildPrivateNote,
  buildSavedPlace,
} from '../../dev/testing/builders';

const EARLIER = '2026-02-01T00:00:00.000Z';
const LATER = '2026-03-01T00:00:00.000Z';
const PLACE = buildSavedPlace({id: 'shared'});
const DELETED_PLACE = {...PLACE, deletedAt: EARLIER};

function buildRecords(overrides: Partial<PlaceRecords> = {}): PlaceRecords {
  return {places: [PLACE], entrances: [], notes: [], ...overrides};
}

function planRestore(
  local: PlaceRecords,
  incoming: PlaceRecords,
  mode: RestoreMode,
) {
  const plans = pairPlaces(local, incoming).map(pair => planPlace(pair, mode));
  return {
    aggregatesToWrite: compact(plans.map(plan => plan.aggregateToWrite)),
    counts: countChanges(plans),
  };
}

function mergeRecords(
  local: PlaceRecords,
  incoming: PlaceRecords,
  mode: RestoreMode = 'merge',
) {
  const aggregatesById = groupRecordsByPlace(local);
  for (const written of planRestore(local, incoming, mode).aggregatesToWrite) {
    aggregatesById.set(written.place.id, written);
  }
  return flattenAggregates([...aggregatesById.values()]);
}

describe('merge', () => {
  it('keeps a newer local note when the incoming place was renamed', () => {
    const notes = [buildPrivateNote(PLACE, {text: 'New', updatedAt: EARLIER})];
    const places = [{...PLACE, customName: 'Renamed', updatedAt: LATER}];

    const merged = mergeRecords(
      buildRecords({notes}),
      buildRecords({places, notes: [buildPrivateNote(PLACE)]}),
    );

    expect(merged).toEqual(buildRecords({places, notes}));
  });

  it('keeps the local record on a tie', () => {
    const incoming = buildRecords({places: [{...PLACE, customName: 'Other'}]});

    expect(mergeRecords(buildRecords(), incoming)).toEqual(buildRecords());
  });

  it('does not restore a removed entrance or a cleared note from older records', () => {
    const local = buildRecords({
      entrances: [
        {
          placeId: PLACE.id,
          lat: null,
          lon: null,
          label: null,
          updatedAt: LATER,
        },
      ],
      notes: [{placeId: PLACE.id, text: '', updatedAt: LATER}],
    });
    const incoming = buildRecords({
      entrances: [buildPersonalEntrance(PLACE)],
      notes: [buildPrivateNote(PLACE)],
    });

    expect(mergeRecords(local, incoming)).toEqual(local);
  });

  it.each([
    [EARLIER, LATER],
    [LATER, EARLIER],
    [null, LATER],
    [LATER, null],
  ])(
    'keeps the later lastVisitedAt of %s and %s',
    (localVisit, incomingVisit) => {
      const merged = mergeRecords(
        buildRecords({places: [{...PLACE, lastVisitedAt: localVisit}]}),
        buildRecords({
          places: [{...PLACE, lastVisitedAt: incomingVisit, updatedAt: LATER}],
        }),
      );

      expect(merged.places[0]?.lastVisitedAt).toBe(LATER);
    },
  );

  it('does not count a later visit as an update', () => {
    const incoming = buildRecords({places: [{...PLACE, lastVisitedAt: LATER}]});

    expect(
      planRestore(buildRecords(), incoming, 'merge').counts.updatedCount,
    ).toBe(0);
  });

  it('leaves a place deleted when no incoming record is newer than its deletion', () => {
    const merged = mergeRecords(
      buildRecords({places: [DELETED_PLACE]}),
      buildRecords({places: [{...PLACE, updatedAt: EARLIER}]}),
    );

    expect(merged.places[0]?.deletedAt).toBe(EARLIER);
  });

  it.each([
    ['place', {places: [{...PLACE, updatedAt: LATER}]}],
    [
      'entrance',
      {entrances: [buildPersonalEntrance(PLACE, {updatedAt: LATER})]},
    ],
    ['note', {notes: [buildPrivateNote(PLACE, {updatedAt: LATER})]}],
  ])(
    'undeletes a place whose incoming %s is newer than its deletion',
    (_, overrides) => {
      const merged = mergeRecords(
        buildRecords({places: [DELETED_PLACE]}),
        buildRecords(overrides),
      );

      expect(merged.places[0]?.deletedAt).toBeNull();
    },
  );

  it('undeletes a place on request, with its local note', () => {
    const notes = [buildPrivateNote(PLACE)];
    const local = buildRecords({places: [DELETED_PLACE], notes});

    expect(mergeRecords(local, buildRecords(), 'mergeAndUndelete')).toEqual(
      buildRecords({notes}),
    );
  });
});

describe.each(['merge', 'mergeAndUndelete'] as const)(
  '%s of any records',
  mode => {
    function assertProperty(
      predicate: (local: PlaceRecords, incoming: PlaceRecords) => void,
    ) {
      fc.assert(
        fc.property(localRecordsArbitrary, activeRecordsArbitrary, predicate),
        {numRuns: 300},
      );
    }

    it('is idempotent', () => {
      assertProperty((local, incoming) => {
        const merged = mergeRecords(local, incoming, mode);

        expect(planRestore(merged, incoming, mode).aggregatesToWrite).toEqual(
          [],
        );
      });
    });

    it('keeps every active place and adds exactly addedCount', () => {
      const listActiveIds = ({places}: PlaceRecords) =>
        places.filter(place => !place.deletedAt).map(place => place.id);
      assertProperty((local, incoming) => {
        const {addedCount} = planRestore(local, incoming, mode).counts;

        const activeIds = listActiveIds(mergeRecords(local, incoming, mode));

        expect(activeIds).toEqual(expect.arrayContaining(listActiveIds(local)));
        expect(activeIds).toHaveLength(
          listActiveIds(local).length + addedCount,
        );
      });
    });

    it('leaves no record older than either input', () => {
      assertProperty((local, incoming) => {
        const mergedById = groupRecordsByPlace(
          mergeRecords(local, incoming, mode),
        );

        for (const [placeId, input] of [
          ...groupRecordsByPlace(local),
          ...groupRecordsByPlace(incoming),
        ]) {
          for (const name of ['place', 'entrance', 'note'] as const) {
            const mergedUpdatedAt =
              mergedById.get(placeId)?.[name]?.updatedAt ?? '';
            expect(mergedUpdatedAt >= (input[name]?.updatedAt ?? '')).toBe(
              true,
            );
          }
        }
      });
    });
  },
);

it('counts everything that a replace loses', () => {
  const local = buildRecords({
    places: [
      PLACE,
      buildSavedPlace({id: 'unchanged'}),
      buildSavedPlace({id: 'outdated'}),
      buildSavedPlace({id: 'local-only'}),
      buildSavedPlace({id: 'deleted', deletedAt: LATER}),
    ],
    notes: [buildPrivateNote(PLACE)],
  });
  const incoming = buildRecords({
    places: [
      PLACE,
      buildSavedPlace({id: 'unchanged'}),
      buildSavedPlace({id: 'outdated', updatedAt: LATER}),
      buildSavedPlace({id: 'new'}),
    ],
  });

  expect(planRestore(local, incoming, 'replace').counts).toEqual({
    addedCount: 1,
    updatedCount: 2,
    revertedCount: 1,
    removedCount: 1,
    erasedCount: 1,
  });
});
