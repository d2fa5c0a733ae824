import type { Caller } from '../../callables/caller';
import { getNetworkAddress } from './networkAddress';
import type { Counter } from './slidingWindowCounter';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

export interface RateLimitPolicy {
  name: string;
  memberCallsPerHour: number;
  /** Per device id. */
  guestCallsPerHour: number;
  /** Per member, or per network address for guests. Failed calls count, since they cost money too. */
  attemptsPerHour: number;
  /** For all guests together. */
  guestCallsPerDay: number;
}

export const ASSISTANT_POLICY: RateLimitPolicy = {
  name: 'assistant',
  memberCallsPerHour: 30,
  guestCallsPerHour: 10,
  attemptsPerHour: 100,
  guestCallsPerDay: 3000,
};

export const DESCRIPTION_POLICY: RateLimitPolicy = {
  name: 'description',
  memberCallsPerHour: 20,
  guestCallsPerHour: 5,
  attemptsPerHour: 40,
  guestCallsPerDay: 1000,
};

export const QUERY_POLICY: RateLimitPolicy = {
  name: 'query',
  memberCallsPerHour: 60,
  guestCallsPerHour: 30,
  attemptsPerHour: 120,
  guestCallsPerDay: 3000,
};

export interface RateLimitedCall {
  policy: RateLimitPolicy;
  caller: Caller;
  deviceId: string;
}

export interface PolicyCounter extends Counter {
  countsFailures: boolean;
}

const buildHourlyCounter = (
  name: string,
  subject: string,
  limit: number,
): PolicyCounter => ({
  name,
  subject,
  limit,
  windowMs: HOUR_MS,
  countsFailures: false,
});

const buildAttemptCounter = (
  policy: RateLimitPolicy,
  subject: string,
): PolicyCounter => ({
  ...buildHourlyCounter(
    `${policy.name}_attempts`,
    subject,
    policy.attemptsPerHour,
  ),
  countsFailures: true,
});

/** Lists the narrowest counter first, so that a refused caller does not write to the shared ones. */
export const listCounters = ({
  policy,
  caller: { userId, ipAddress },
  deviceId,
}: RateLimitedCall): PolicyCounter[] => {
  if (userId !== null) {
    return [
      buildHourlyCounter(
        `${policy.name}_member`,
        userId,
        policy.memberCallsPerHour,
      ),
      buildAttemptCounter(policy, userId),
    ];
  }
  return [
    buildHourlyCounter(
      `${policy.name}_device`,
      deviceId,
      policy.guestCallsPerHour,
    ),
    ...(ipAddress === null
      ? []
      : [buildAttemptCounter(policy, getNetworkAddress(ipAddress))]),
    {
      name: `${policy.name}_guests`,
      subject: 'all',
      limit: policy.guestCallsPerDay,
      windowMs: DAY_MS,
      countsFailures: false,
    },
  ];
};
