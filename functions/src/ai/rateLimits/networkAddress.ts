const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

const splitGroups = (text: string): string[] => (text ? text.split(':') : []);

/** Returns an IPv4 address unchanged, and the /64 prefix of an IPv6 address: one client owns all of it. */
export const getNetworkAddress = (ipAddress: string): string => {
  if (ipAddress.includes('.')) {
    return ipAddress;
  }
  const [headGroups = [], tailGroups = []] = ipAddress
    .split('::')
    .map(splitGroups);
  const omittedGroups = Array.from(
    { length: IPV6_GROUP_COUNT - headGroups.length - tailGroups.length },
    () => '0',
  );
  return [...headGroups, ...omittedGroups, ...tailGroups]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .join(':');
};
