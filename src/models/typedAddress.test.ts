import {parseTypedAddress} from './typedAddress';

const EMPTY_FIELDS = {addressLine: '', unitNumber: '', city: '', postcode: ''};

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
])('splits %j into form fields', (query, expected) => {
  expect(parseTypedAddress(query)).toEqual({...EMPTY_FIELDS, ...expected});
});
