import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getVoteCount } from '../../../../domain/charity/rounds';
import {
  type Ballot,
  ballotSchema,
  type Cause,
  type CharityRound,
  MAX_CAUSE_COUNT,
  MIN_CAUSE_COUNT,
} from '../../../../domain/models/charity';
import { createId } from '../../../../domain/models/ids';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { SectionCard } from '../../../components/common/SectionCard';
import { Typography } from '../../../components/common/Typography';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useSaveCauses } from '../hooks/useRoundRequests';
import { EditorFrame } from './EditorFrame';

interface Props {
  month: string;
  /** Undefined for a new round. */
  round: CharityRound | undefined;
}

const createEmptyCause = (): Cause => ({
  id: createId(),
  name: '',
  description: '',
});

export const CausesForm = ({ month, round }: Props): ReactNode => {
  const { t } = useTranslation('charity');
  const request = useSaveCauses(month);
  const { control, formState, handleSubmit } = useForm<Ballot>({
    resolver: zodResolver(ballotSchema),
    defaultValues: {
      causes:
        round?.causes ??
        Array.from({ length: MIN_CAUSE_COUNT }, createEmptyCause),
    },
  });
  // The default `keyName` would shadow each cause's `id`.
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'causes',
    keyName: 'fieldKey',
  });

  return (
    <EditorFrame
      request={request}
      isDirty={formState.isDirty}
      onSave={handleSubmit(({ causes }) => request.mutate(causes))}
    >
      {fields.map(({ id, fieldKey }, index) => {
        const hasVotes = round !== undefined && getVoteCount(round, id) > 0;
        return (
          <SectionCard
            key={fieldKey}
            title={t('editor.cause', { number: index + 1 })}
            trailing={
              <IconButton
                icon="trash-can-outline"
                label={t('editor.removeCause', { number: index + 1 })}
                color="danger"
                background="dangerSurface"
                disabled={hasVotes || fields.length <= MIN_CAUSE_COUNT}
                onPress={() => remove(index)}
              />
            }
          >
            {hasVotes && (
              <Typography variant="note" color="textSecondary">
                {t('editor.hasVotes')}
              </Typography>
            )}
            <FormTextField
              control={control}
              name={`causes.${index}.name`}
              label={t('editor.name')}
            />
            <FormTextField
              control={control}
              name={`causes.${index}.description`}
              label={t('editor.description')}
              multiline
            />
          </SectionCard>
        );
      })}
      {fields.length < MAX_CAUSE_COUNT && (
        <Button
          label={t('editor.addCause')}
          icon="plus"
          variant="outlined"
          onPress={() => append(createEmptyCause())}
        />
      )}
    </EditorFrame>
  );
};
