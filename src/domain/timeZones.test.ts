import { getZonedDate, getZonedEpochMs } from './timeZones';

test.each([
  ['Asia/Tokyo', '2027-07-20'],
  ['America/Los_Angeles', '2027-07-19'],
])(
  'getZonedDate at midnight in Tokyo returns for %s %s',
  (timeZone, expected) => {
    expect(getZonedDate(Date.parse('2027-07-19T15:00:00Z'), timeZone)).toBe(
      expected,
    );
  },
);

test.each([
  ['2027-03-27', 'Europe/Berlin', '2027-03-27T08:00:00Z'],
  ['2027-03-28', 'Europe/Berlin', '2027-03-28T07:00:00Z'],
  ['2027-03-14', 'America/Los_Angeles', '2027-03-14T16:00:00Z'],
  ['2027-01-09', 'Asia/Kathmandu', '2027-01-09T03:15:00Z'],
  ['2027-01-09', 'Pacific/Kiritimati', '2027-01-08T19:00:00Z'],
])(
  'getZonedEpochMs for 09:00 on %s in %s returns %s',
  (date, timeZone, expected) => {
    expect(getZonedEpochMs(date, 9, timeZone)).toBe(Date.parse(expected));
  },
);
