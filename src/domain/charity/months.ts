/** Rounds follow the calendar in Slovakia. A month is written as YYYY-MM. */
export const CHARITY_TIME_ZONE = 'Europe/Bratislava';

const getUtcMonthStart = (month: string): Date =>
  new Date(`${month}-01T00:00:00Z`);

export const getMonth = (time: number): string => {
  const [monthNumber, year] = new Date(time)
    .toLocaleDateString('en-US', {
      timeZone: CHARITY_TIME_ZONE,
      month: '2-digit',
      year: 'numeric',
    })
    .split('/');
  return `${year}-${monthNumber}`;
};

export const shiftMonth = (month: string, monthOffset: number): string => {
  const date = getUtcMonthStart(month);
  date.setUTCMonth(date.getUTCMonth() + monthOffset);
  return date.toISOString().slice(0, 7);
};

/** Returns the first instant of the following month, in epoch ms. */
export const getMonthEnd = (month: string): number => {
  const date = getUtcMonthStart(shiftMonth(month, 1));
  // At midnight UTC, the local hour equals the zone's offset.
  const offsetHours = Number(
    date.toLocaleString('en-GB', {
      timeZone: CHARITY_TIME_ZONE,
      hour: 'numeric',
    }),
  );
  return date.setUTCHours(-offsetHours);
};
