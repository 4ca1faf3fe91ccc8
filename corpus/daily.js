import { DateTime } from 'luxon';

const FIRST_DAY = DateTime.utc(2000, 1, 1, { locale: 'en' });

export const now = () => DateTime.local({ locale: 'en' });

/** Days since 2000-01-01 by the local calendar. Dates are compared in UTC, where every day has 24 hours. */
export const dayNumber = ({ year, month, day }) =>
  FIRST_DAY.set({ year, month, day }).diff(FIRST_DAY, 'days').days;

export const millisToMidnight = (time) => time.endOf('day').toMillis() + 1 - time.toMillis();

export const itemOfDay = (pool, day) => pool.at(day % pool.length);
