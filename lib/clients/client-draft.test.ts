import { validateClientDraft } from './client-draft';

const validateEmail = (email) => validateClientDraft({ name: 'Sample Client', phone: '', email });

test.each([
  ['mailto:client@example.com', 'client@example.com'],
  ['\u202aclient@example.com\u202c', 'client@example.com'],
  ['Sample Client <client@example.com>', 'client@example.com'],
  ["zoë.o'neil+site@example.com", "zoë.o'neil+site@example.com"],
])('the pasted email %j is stored as %j', (email, expected) => {
  expect(validateEmail(email).value?.email).toBe(expected);
});

test.each(['client@example,com', 'client@example', 'client@example.com.', 'a@example.com,b@example.com'])(
  'the email %j is refused',
  (email) => expect(validateEmail(email).error).toEqual({ email: 'Type it like name@example.com.' }),
);

test('an emoji counts as one character of a name', () => {
  expect(validateClientDraft({ name: '🔨'.repeat(81), phone: '', email: '' }).error).toEqual({
    name: 'Too long by 1 character. The limit is 80.',
  });
});
