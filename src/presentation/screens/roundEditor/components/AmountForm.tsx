import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { amountFormSchema } from '../../../../domain/charity/amountFormSchema';
import type { CharityRound } from '../../../../domain/models/charity';
import { SectionCard } from '../../../components/common/SectionCard';
import { FormTextField } from '../../../components/forms/FormTextField';
import { formatEuros } from '../../../i18n/formatListing';
import { ClosedRoundCard } from '../../charity/components/ClosedRoundCard';
import { useSaveAmount } from '../hooks/useRoundRequests';
import { EditorFrame } from './EditorFrame';

export const AmountForm = ({ round }: { round: CharityRound }): ReactNode => {
  const { t } = useTranslation('charity');
  const request = useSaveAmount(round.month);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(amountFormSchema),
    defaultValues: {
      amount: round.amountCents === null ? '' : formatEuros(round.amountCents),
    },
  });
  return (
    <EditorFrame
      request={request}
      isDirty={formState.isDirty}
      onSave={handleSubmit(({ amountCents }) => request.mutate(amountCents))}
    >
      <ClosedRoundCard round={round} />
      <SectionCard>
        <FormTextField
          control={control}
          name="amount"
          label={t('editor.amount')}
          hint={t('editor.amountHint')}
          inputMode="decimal"
        />
      </SectionCard>
    </EditorFrame>
  );
};
