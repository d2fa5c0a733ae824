import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { type Failure, getFailure } from '../../domain/models/errors';
import { formatDateTime } from './formatTime';
import { i18n } from './i18n';

/** Rounds up, so that a retry at the displayed minute succeeds. */
export const formatRetryTime = (retryAt: number): string =>
  formatDateTime(
    roundToNearestMinutes(retryAt, { roundingMethod: 'ceil' }).getTime(),
  );

export const formatFailure = ({ code, retryAt }: Failure): string =>
  i18n.t(code, {
    ns: 'errors',
    retryTime: retryAt === null ? '' : formatRetryTime(retryAt),
  });

export const formatError = (error: unknown): string =>
  formatFailure(getFailure(error));

/** Form schemas give a translation key, such as `auth:validation.emailInvalid`, as their message. */
export const formatFieldError = (
  error: { message?: string } | undefined,
): string | undefined =>
  error?.message &&
  i18n.t(error.message, { defaultValue: i18n.t('errors:invalidInput') });
