import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useUserId } from '../store/sessionStore';
import type { LiveQuery } from './useLiveQuery';
import { useUser } from './useUser';

/** `data` is true once the member has the role and an ID token with its claim. */
export const useModeratorAccess = (): LiveQuery<boolean> => {
  const { auth } = useServices().repositories;
  const userId = useUserId();
  const user = useUser(userId);
  const hasRole = user.data?.role === 'moderator';
  // The server sets the claim before the role, so one refresh is enough.
  const tokenRefresh = useQuery({
    queryKey: ['moderatorToken', userId, hasRole],
    queryFn: () => auth.refreshToken().then(() => true),
    enabled: hasRole,
    staleTime: Infinity,
    // A promotion after a demotion must refresh the token again.
    gcTime: 0,
  });

  if (hasRole) {
    const { data, error, refetch } = tokenRefresh;
    return { data, error, retry: refetch };
  }
  const isUserLoading = userId !== null && user.data === undefined;
  return { ...user, data: isUserLoading ? undefined : false };
};

export const useIsModerator = (): boolean => useModeratorAccess().data === true;
