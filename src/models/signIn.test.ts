import {extractSignInCode, signInFormSchema} from './signIn';

it.each([
  ['40', '4', '40'],
  ['4', '40', '4'],
  ['007215', '', '007215'],
  [' 407 215 ', '', '407215'],
  ['407-215', '', '407215'],
  ['Valid for 10 minutes: 407215.', '', '407215'],
  ['To pat8675309@example.com: 407215 is your code', '', '407215'],
  ['407215', '40', '407215'],
  ['99407215', '99', '407215'],
  ['99407 215', '99', '407215'],
  ['4072159', '407215', '407215'],
])(
  'reads %j after previousCode=%j as %j',
  (text, previousCode, expectedCode) => {
    expect(extractSignInCode(text, previousCode)).toBe(expectedCode);
  },
);

it('normalizes the case and surrounding spaces of an email address', () => {
  expect(signInFormSchema.parse({email: ' Pat+Van@Example.COM '})).toEqual({
    email: 'pat+van@example.com',
  });
});

it.each(['', 'pat', 'pat@example', 'pat smith@example.com', 'a@b@example.com'])(
  'rejects the email address %j',
  email => {
    expect(signInFormSchema.safeParse({email}).success).toBe(false);
  },
);
