import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFailure } from '../../../../domain/models/errors';
import { needsAiReview } from '../../../../domain/posting/aiReview';
import type { Draft } from '../../../../domain/posting/draft';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Typography } from '../../../components/common/Typography';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatError } from '../../../i18n/formatFailure';
import { useDescriptionWriter } from '../hooks/useDescriptionWriter';
import type { ListingForm } from '../hooks/useListingForm';
import { AiReviewCheckbox } from './AiReviewCheckbox';

interface Props {
  draft: Draft;
  form: ListingForm;
  /** Called when a newly generated text and its checkbox have been laid out. */
  onAiTextLayout(): void;
}

export const DescriptionField = ({
  draft,
  form,
  onAiTextLayout,
}: Props): ReactNode => {
  const { t } = useTranslation('posting');
  const isOnline = useIsOnline();
  const { isWriting, error, writeDescription, restoreDescription } =
    useDescriptionWriter(draft, form);
  const isRateLimited = getFailure(error).code === 'rateLimited';
  const [initialAiReview] = useState(draft.aiReview);

  const handleLayout = (): void => {
    if (draft.aiReview !== initialAiReview && needsAiReview(draft)) {
      onAiTextLayout();
    }
  };

  return (
    <View onLayout={handleLayout} style={styles.section}>
      <FormTextField
        control={form.control}
        name="description"
        label={t('fields.description')}
        labelAccessory={
          <>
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
            <Typography
              variant="caption"
              color="textSecondary"
              style={styles.disclosure}
            >
              {t(isOnline ? 'ai.disclosure' : 'ai.offline')}
            </Typography>
          </>
        }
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
  disclosure: { width: '100%' },
  restoreButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
