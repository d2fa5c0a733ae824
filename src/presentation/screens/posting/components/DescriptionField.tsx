import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFailure } from '../../../../domain/models/errors';
import type { Draft } from '../../../../domain/posting/draft';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatError } from '../../../i18n/formatFailure';
import { useDescriptionWriter } from '../hooks/useDescriptionWriter';
import type { ListingForm } from '../hooks/useListingForm';
import { AiReviewCheckbox } from './AiReviewCheckbox';

interface Props {
  draft: Draft;
  form: ListingForm;
}

export const DescriptionField = ({ draft, form }: Props): ReactNode => {
  const { t } = useTranslation('posting');
  const isOnline = useIsOnline();
  const { isWriting, error, writeDescription, restoreDescription } =
    useDescriptionWriter(draft, form);
  const isRateLimited = getFailure(error).code === 'rateLimited';

  return (
    <View style={styles.section}>
      <FormTextField
        control={form.control}
        name="description"
        label={t('fields.description')}
        labelAccessory={
          <Button
            label={t('ai.write')}
            icon="creation"
            variant="outlined"
            isCompact
            isLoading={isWriting}
            disabled={!isOnline}
            onPress={writeDescription}
            style={styles.writeButton}
          />
        }
        hint={t(isOnline ? 'ai.disclosure' : 'ai.offline')}
        multiline
      />
      {error && (
        <Notice
          tone="danger"
          body={isRateLimited ? formatError(error) : t('ai.unavailable')}
        />
      )}
      <AiReviewCheckbox draft={draft} />
      {draft.aiReview && (
        <Button
          label={t('ai.restore')}
          icon="undo"
          variant="plain"
          isCompact
          onPress={restoreDescription}
          style={styles.restoreButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 10 },
  writeButton: { flexShrink: 1, marginLeft: 'auto' },
  restoreButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
