import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, daysBetween, mondayOf, weekdayOf } from '../../rules/days.js';

test('adding a day crosses the new year', () => {
  assert.equal(addDays('2026-12-31', 1), '2027-01-01');
});

test('going back a day finds 29 February in a leap year', () => {
  assert.equal(addDays('2028-03-01', -1), '2028-02-29');
});

test('the day that the clocks change counts as one day', () => {
  assert.equal(daysBetween('2027-03-27', '2027-03-29'), 2);
});

test('Sunday is the seventh day', () => {
  assert.equal(weekdayOf('2027-01-03'), 7);
});

test('a Sunday belongs to the Monday before it', () => {
  assert.equal(mondayOf('2027-01-03'), '2026-12-28');
});

for (const zone of ['Pacific/Tahiti', 'Pacific/Auckland']) {
  test(`a Monday stays a Monday in ${zone}`, (context) => {
    process.env.TZ = zone;
    context.after(() => delete process.env.TZ);

    assert.equal(mondayOf('2027-01-04'), '2027-01-04');
  });
}
