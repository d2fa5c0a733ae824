import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Draft } from '../../../../domain/posting/draft';
import { Typography } from '../../../components/common/Typography';
import { TextField } from '../../../components/forms/TextField';
import { PhotoPicker } from '../components/PhotoPicker';
import { StepLayout } from '../components/StepLayout';
import { UnderstoodChips } from '../components/UnderstoodChips';
import { usePreparation } from '../store/draftPhotos';
import { openStep, updateDraft } from '../store/draftStore';

export const PhotosStep = ({ draft }: { draft: Draft }): ReactNode => {
  const { t } = useTranslation('posting');
  const { listingId, photos, sellerText } = draft;
  const deferredText = useDeferredValue(sellerText);
  const { pendingCount } = usePreparation(listingId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasPhoto = photos.length + pendingCount > 0;

  const submitStep = (): void =>
    hasPhoto ? openStep(listingId, 'details') : setIsSubmitted(true);

  return (
    <StepLayout
      step="photos"
      action={{ label: t('next'), onPress: submitStep }}
    >
      <PhotoPicker
        listingId={listingId}
        photos={photos}
        error={isSubmitted && !hasPhoto ? t('photos.required') : undefined}
      />
      {sellerText !== null && (
        <TextField
          label={t('sellerText.label')}
          placeholder={t('sellerText.placeholder')}
          hint={sellerText === '' ? t('sellerText.hint') : undefined}
          value={sellerText}
          onChangeText={text =>
            updateDraft(listingId, () => ({ sellerText: text }))
          }
          multiline
        />
      )}
      {deferredText ? <UnderstoodChips sellerText={deferredText} /> : null}
      {draft.kind === 'new' && (
        <Typography variant="note" color="textSecondary">
          {t('freeOfCharge')}
        </Typography>
      )}
    </StepLayout>
  );
};
