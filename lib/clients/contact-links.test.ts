import { createEmailUrl, createMapUrl, createPhoneUrl } from './contact-links';

test.each([
  ['(02) 5550 1234', 'tel:0255501234'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(+61) 491 570 006', 'tel:+61491570006'],
  ['Mobile 0491-570-006 after 5', 'tel:0491570006'],
  ['555 0100 / 555 0101', 'tel:5550100'],
  ['030/5550100', 'tel:0305550100'],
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
