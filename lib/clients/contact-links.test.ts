import { createEmailUrl, createMapUrl, createPhoneUrl } from './contact-links';

test.each([
  ['(02) 5550 1234', 'tel:0255501234'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(+61) 491 570 006', 'tel:+61491570006'],
  ['Mobile 0491-570-006 after 5', 'tel:0491570006'],
  ['555 0100 / 555 0101', 'tel:5550100'],
  ['030/5550100', 'tel:0305550100'],
  ['Unit 2: 555 0100', 'tel:5550100'],
  ['555 0100 (9-5)', 'tel:5550100'],
  ['555 0100 (2nd number)', 'tel:5550100'],
  ['555 0100 7am to 3pm', 'tel:5550100'],
  ['555 0100 x12', 'tel:5550100'],
  ['555 0100x12', 'tel:5550100'],
  ['+1 (202) 555-0100', 'tel:+12025550100'],
  ['+\u200e61\u00a0491\u202c 570 006', 'tel:+61491570006'],
  ['101', 'tel:101'],
  ['ask on site', null],
])('the phone number %j gives %j', (phone, expected) => expect(createPhoneUrl(phone)).toBe(expected));

test('an email address cannot add headers to the message', () => {
  expect(createEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});

test.each([
  ['ios', 'https://maps.apple.com/?q=Lot%203%20%26%204%2C%20Sample%20St'],
  ['android', 'geo:0,0?q=Lot%203%20%26%204%2C%20Sample%20St'],
])('an address opens the map app on %s', (platform, expected) => {
  expect(createMapUrl('Lot 3 & 4\nSample St', platform)).toBe(expected);
});
