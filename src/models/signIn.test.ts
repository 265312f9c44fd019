import {extractSignInCode, signInFormSchema} from './signIn';

it.each([
  ['40', '40'],
  ['007215', '007215'],
  [' 407 215 ', '407215'],
  ['407-215', '407215'],
  ['Valid for 10 minutes: 407215.', '407215'],
  ['99407215', '407215'],
])('extracts the code from %j', (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode);
});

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
