import { credentialsSchema, validateCredentials } from './credentials';

const VALID = { email: 'name@example.com', password: 'eight ch' };

test('an email is trimmed and lower-cased, and a password is left as typed', () => {
  const parsed = credentialsSchema.parse({ email: ' Name@Example.COM\u00a0', password: ' Eight ch ' });
  expect(parsed).toEqual({ email: 'name@example.com', password: ' Eight ch ' });
});

test.each(["o'brien+site@example.co.uk", 'jörg@müller.example'])('%s is a valid email', (email) => {
  expect(validateCredentials({ ...VALID, email }).email).toBeUndefined();
});

test.each([
  'name',
  'name@example',
  'name@example,com',
  'na me@example.com',
  'a@b@example.com',
  'name@example..com',
])('%s is refused with an example', (email) => {
  expect(validateCredentials({ ...VALID, email }).email).toBe('Enter an email like name@example.com.');
});

test('empty fields are asked for', () => {
  expect(validateCredentials({ email: ' ', password: '' })).toEqual({
    email: 'Enter your email.',
    password: 'Enter a password.',
  });
});

test('the minimum password length counts code points', () => {
  expect(validateCredentials({ ...VALID, password: '🔨'.repeat(7) }).password).toMatch('at least 8');
  expect(validateCredentials({ ...VALID, password: '🔨'.repeat(8) }).password).toBeUndefined();
});

test('the maximum password length counts bytes', () => {
  expect(validateCredentials({ ...VALID, password: 'é'.repeat(36) }).password).toBeUndefined();
  expect(validateCredentials({ ...VALID, password: 'é'.repeat(37) }).password).toMatch('too long');
});
