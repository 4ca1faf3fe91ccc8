import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DateTime } from 'luxon';
import { dayNumber, itemOfDay, millisToMidnight } from '../../corpus/daily.js';

const HOUR = 3_600_000;

test('days count from 1 January 2000', () => {
  assert.equal(dayNumber({ year: 2000, month: 1, day: 1 }), 0);
  assert.equal(dayNumber({ year: 2001, month: 1, day: 1 }), 366);
});

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
for (const zone of ['America/New_York', 'Europe/London', 'America/Santiago', 'Australia/Lord_Howe']) {
  test(`the day rises by one at each midnight of a leap year in ${zone}`, () => {
    let time = DateTime.fromISO('2024-01-01', { zone });
    while (time.year === 2024) {
      const midnight = time.plus(millisToMidnight(time));
      assert.equal(dayNumber(midnight.minus(1)), dayNumber(time), time.toISO());
      assert.equal(dayNumber(midnight), dayNumber(time) + 1, time.toISO());
      time = midnight;
    }
  });
}

test('the days on which clocks change last 23 and 25 hours', () => {
  const hoursOf = (date) => millisToMidnight(DateTime.fromISO(date, { zone: 'America/New_York' })) / HOUR;
  assert.deepEqual(['2024-03-10', '2024-11-03'].map(hoursOf), [23, 25]);
});

test('the pool repeats in order, also before the first day', () => {
  assert.equal([-1, 0, 1, 2, 3].map((day) => itemOfDay(['a', 'b', 'c'], day)).join(''), 'cabca');
});
