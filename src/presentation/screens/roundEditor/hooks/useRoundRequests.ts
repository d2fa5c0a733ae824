import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { saveCharityCausesContract } from '../../../../domain/models/callables/saveCharityCauses';
import { setCharityAmountContract } from '../../../../domain/models/callables/setCharityAmount';
import type { Cause } from '../../../../domain/models/charity';
import { useServices } from '../../../context/ServicesContext';

export const useSaveCauses = (
  month: string,
): UseMutationResult<null, Error, Cause[]> => {
  const { callables } = useServices().repositories;
  return useMutation({
    mutationFn: causes =>
      callables.call(saveCharityCausesContract, { month, causes }),
  });
};

export const useSaveAmount = (
  month: string,
): UseMutationResult<null, Error, number | null> => {
  const { callables } = useServices().repositories;
  return useMutation({
    mutationFn: amountCents =>
      callables.call(setCharityAmountContract, { month, amountCents }),
  });
};
