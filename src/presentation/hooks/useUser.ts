import type { User } from '../../domain/models/user';
import { useServices } from '../context/ServicesContext';
import { type LiveQuery, useLiveQuery } from './useLiveQuery';

export const useUser = (userId: string | null): LiveQuery<User | null> => {
  const { users } = useServices().repositories;
  return useLiveQuery<User | null>(
    ['user', userId],
    userId === null ? null : observer => users.watchUser(userId, observer),
  );
};
