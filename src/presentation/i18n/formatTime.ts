import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { enGB } from 'date-fns/locale/en-GB';
import { sk } from 'date-fns/locale/sk';

import { getLanguage, i18n } from './i18n';

const DATE_LOCALES = { sk, en: enGB };
const DATE_PATTERNS = { sk: 'd. M. yyyy', en: 'd MMM yyyy' };

export const formatByPattern = (time: number, pattern: string): string =>
  format(time, pattern, { locale: DATE_LOCALES[getLanguage()] });

export const formatDate = (time: number): string =>
  formatByPattern(time, DATE_PATTERNS[getLanguage()]);

export const formatClockTime = (time: number): string =>
  formatByPattern(time, 'H:mm');

/** Formats "dnes o 14:05" or "9. 1. 2027 o 14:05". */
export const formatDateTime = (time: number): string =>
  i18n.t(isToday(time) ? 'time.todayAt' : 'time.dateAt', {
    date: formatDate(time),
    time: formatClockTime(time),
  });

export const formatAge = (time: number, now: number = Date.now()): string => {
  const minuteCount = differenceInMinutes(now, time);
  const dayCount = differenceInCalendarDays(now, time);
  if (minuteCount < 1) {
    return i18n.t('time.now');
  }
  if (minuteCount < 60) {
    return i18n.t('time.minutesAgo', { count: minuteCount });
  }
  if (minuteCount < 24 * 60) {
    return i18n.t('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  }
  if (dayCount <= 1) {
    return i18n.t('time.yesterday');
  }
  return dayCount < 7
    ? i18n.t('time.daysAgo', { count: dayCount })
    : formatDate(time);
};
