import {searchSavedPlaces} from './placeSearchQueries';
import {createTestContext} from '../../dev/testing/createTestContext';

const PLACES = [
  {customName: 'Café Olé', addressLine: '100 E Main St'},
  {customName: 'Depot', addressLine: '1000 E Main St'},
  {customName: 'Joe’s Garage', addressLine: '100 N 5th Ave'},
  {customName: 'Lee', addressLine: '7 Oak Ct', unitNumber: 'Apt 4'},
  {customName: 'Kim', addressLine: '7 Oak Ct', unitNumber: 'Apt 9'},
  {customName: 'Texas shop', addressLine: '100 Main St', stateCode: 'TX'},
  {customName: 'Closed shop', deletedAt: '2027-01-01T00:00:00.000Z'},
];

async function searchNames(query, places = PLACES) {
  const {context} = await createTestContext({places});
  const matches = await searchSavedPlaces(context.database, {
    stateCode: 'OH',
    query,
    limit: 10,
  });
  return matches.map(place => place.customName);
}

it.each([
  '100 East Main Street, Suite 4',
  '100 Main St TX',
  '100 Main St Columbus Ohio 43',
  'Attn Receiving 100 East Main Street, Suite 4 Columbus, OH 43215',
  '7-Eleven, 100 E Main St, Columbus, OH 43215, (614) 555-0142',
  '100 Main St Bldg 2 Apt 4',
  '100 Main St Tex',
  '100 Main St West Virginia',
  '100 Main Stre',
  '100 Main St Sui',
  '100 e. main st, columbus, oh 43215-1234, USA',
  '100 Ma',
  'cafe OLE',
])('finds 100 E Main St by %j', async query => {
  expect(await searchNames(query)).toEqual(['Café Olé']);
});

it.each(['j', "joe's", 'joes', '100 North Fifth Avenue', '100 05th'])(
  'finds Joe’s Garage by %j',
  async query => {
    expect(await searchNames(query)).toEqual(['Joe’s Garage']);
  },
);

it.each([
  'Texas shop',
  'Closed shop',
  '100 N Virginia',
  '100 Broad St',
  '%',
  "' OR 1=1 --",
])('finds nothing by %j', async query => {
  expect(await searchNames(query)).toEqual([]);
});

it('lists only the typed unit when it is saved', async () => {
  expect(await searchNames('7 Oak Ct Apt 9')).toEqual(['Kim']);
});

it('lists the most recent visit first for an empty query', async () => {
  const places = [
    {customName: 'Older', lastVisitedAt: '2027-01-01T00:00:00.000Z'},
    {customName: 'Newer', lastVisitedAt: '2027-01-02T00:00:00.000Z'},
  ];

  expect(await searchNames('', places)).toEqual(['Newer', 'Older']);
});
