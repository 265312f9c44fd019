import {parseTypedAddress} from './typedAddress';

const EMPTY_FIELDS = {
  addressLine: '',
  unitNumber: '',
  city: '',
  postcode: '',
  customName: '',
};

it.each([
  ['', {}],
  ['12 Oak Ct', {addressLine: '12 Oak Ct'}],
  ['400 Pine St NE', {addressLine: '400 Pine St NE'}],
  ['100 Main St TX', {addressLine: '100 Main St'}],
  [
    '100 St Clair Ave Cleveland',
    {addressLine: '100 St Clair Ave', city: 'Cleveland'},
  ],
  [
    '1 S Sandusky St Delaware',
    {addressLine: '1 S Sandusky St', city: 'Delaware'},
  ],
  ['9 Depot Rd Xenia Ohio', {addressLine: '9 Depot Rd', city: 'Xenia'}],
  [
    '9 Depot Rd Elkins West Virginia',
    {addressLine: '9 Depot Rd', city: 'Elkins'},
  ],
  [
    '9 Broadway #4B Xenia',
    {addressLine: '9 Broadway', unitNumber: '#4B', city: 'Xenia'},
  ],
  [
    '9 Depot Rd, Suite 4, Xenia, OH 45385-1234, USA',
    {
      addressLine: '9 Depot Rd',
      unitNumber: 'Suite 4',
      city: 'Xenia',
      postcode: '45385',
    },
  ],
  ['7 County Road 12 Marfa', {addressLine: '7 County Road 12', city: 'Marfa'}],
  ['1 N Court St Athens', {addressLine: '1 N Court St', city: 'Athens'}],
  ['1 E St Clair Ave', {addressLine: '1 E St Clair Ave'}],
  ['1 Old Court Rd Xenia', {addressLine: '1 Old Court Rd', city: 'Xenia'}],
  ['1 Main St St Louis', {addressLine: '1 Main St', city: 'St Louis'}],
  [
    '1 Oak Ct Suite 12345',
    {addressLine: '1 Oak Ct', unitNumber: 'Suite 12345'},
  ],
  ['Apt 4, 1 Oak Ct', {addressLine: '1 Oak Ct', unitNumber: 'Apt 4'}],
  [
    'Acme, Inc, 9 Broadway',
    {addressLine: '9 Broadway', customName: 'Acme, Inc'},
  ],
  ['Acme 9 Depot Rd', {addressLine: '9 Depot Rd', customName: 'Acme'}],
  ['9 Depot Rd Xenia, OH', {addressLine: '9 Depot Rd', city: 'Xenia'}],
  [
    '9 Depot Rd Xenia gate code 4821',
    {addressLine: '9 Depot Rd', city: 'Xenia'},
  ],
  [
    '53 FM 1960 Rd W Houston TX',
    {addressLine: '53 FM 1960 Rd W', city: 'Houston'},
  ],
  ['28 State Route 45 Rome', {addressLine: '28 State Route 45', city: 'Rome'}],
  ['350 S 400 E Provo', {addressLine: '350 S 400 E', city: 'Provo'}],
  [
    '1 Oak Ct Bldg 2 Apt 4',
    {addressLine: '1 Oak Ct', unitNumber: 'Bldg 2 Apt 4'},
  ],
  ['1 Oak Ct, 2nd Floor', {addressLine: '1 Oak Ct', unitNumber: '2nd Floor'}],
  ['7-Eleven, 1 Oak Ct', {addressLine: '1 Oak Ct', customName: '7-Eleven'}],
  [
    'Acme #2774, 9 Depot Rd, Xenia, OH 45385, (937) 555-0142',
    {
      addressLine: '9 Depot Rd',
      city: 'Xenia',
      postcode: '45385',
      customName: 'Acme #2774',
    },
  ],
  ['Highway 61 North', {addressLine: 'Highway 61 North'}],
])('splits %j into form fields', (query, expected) => {
  expect(parseTypedAddress(query)).toEqual({...EMPTY_FIELDS, ...expected});
});
