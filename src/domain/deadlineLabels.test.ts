import { buildTask } from '../../test/builders';
import { TEST_DATE } from '../../test/fakes/clock';
import { getCountdownLabel, getDeadlineLabel } from './deadlineLabels';

test.each([
  ['2027-01-31', 'Departure in', '22 days'],
  ['2027-01-10', 'Departure', 'Tomorrow'],
  ['2027-01-09', 'Departure', 'Today'],
  ['2027-01-08', 'Departed', 'Yesterday'],
  ['2026-12-30', 'Departed', '10 days ago'],
])('labels departureDate %s as "%s %s"', (departureDate, label, value) => {
  expect(getCountdownLabel(departureDate, TEST_DATE)).toEqual({ label, value });
});

test.each([
  ['2027-01-08', '1 day overdue'],
  ['2027-01-09', 'Today'],
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-14', 'In 5 days'],
])('labels deadline %s as "%s"', (deadline, expected) => {
  expect(getDeadlineLabel(buildTask({ deadline }), TEST_DATE).text).toBe(
    expected,
  );
});
