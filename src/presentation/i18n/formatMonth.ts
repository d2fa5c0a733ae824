import { parseISO } from 'date-fns/parseISO';

import { formatByPattern } from './formatTime';

/** Formats "2027-01" as "Január 2027". */
export const formatMonth = (month: string): string => {
  const text = formatByPattern(parseISO(month).getTime(), 'LLLL yyyy');
  return text.charAt(0).toUpperCase() + text.slice(1);
};
