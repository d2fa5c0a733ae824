import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  memberEmailSchema,
  setModeratorRoleContract,
  type SetModeratorRoleRequest,
} from '../../../../domain/models/callables/setModeratorRole';
import { type ErrorCode, getFailure } from '../../../../domain/models/errors';
import { useServices } from '../../../context/ServicesContext';
import { showErrorToast, showToast } from '../../../store/toastStore';

const EMAIL_ERROR_KEYS: Partial<Record<ErrorCode, string>> = {
  notFound: 'moderation:validation.unknownEmail',
  conflict: 'moderation:validation.ownRole',
};

interface RoleForm {
  control: Control<{ email: string }>;
  pendingRequest: SetModeratorRoleRequest | null;
  submitRole(isModerator: boolean): void;
}

export const useRoleForm = (): RoleForm => {
  const { t } = useTranslation('moderation');
  const { callables } = useServices().repositories;
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(memberEmailSchema),
    defaultValues: { email: '' },
  });
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (request: SetModeratorRoleRequest) =>
      callables.call(setModeratorRoleContract, request),
    onSuccess: (_response, { email, isModerator }) => {
      reset();
      showToast(t(isModerator ? 'team.promoted' : 'team.demoted', { email }));
    },
    onError: error => {
      const message = EMAIL_ERROR_KEYS[getFailure(error).code];
      if (message) {
        setError('email', { message });
      } else {
        showErrorToast(error);
      }
    },
  });
  return {
    control,
    pendingRequest: isPending ? variables : null,
    submitRole: isModerator =>
      handleSubmit(({ email }) => mutate({ email, isModerator }))(),
  };
};
