import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { needsAiReview } from '../../../../domain/posting/aiReview';
import { type Draft, getPhotoKey } from '../../../../domain/posting/draft';
import { getFormValues } from '../../../../domain/posting/draftValues';
import { listingFormSchema } from '../../../../domain/posting/listingForm';
import { Notice } from '../../../components/common/Notice';
import { DescriptionCard } from '../../../components/listingDetail/DescriptionCard';
import { DetailSections } from '../../../components/listingDetail/DetailSections';
import { HeaderCard } from '../../../components/listingDetail/HeaderCard';
import { PhotoCarousel } from '../../../components/listingDetail/PhotoCarousel';
import { useServices } from '../../../context/ServicesContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUserId } from '../../../store/sessionStore';
import { GUTTER } from '../../../theme/metrics';
import { AiReviewCheckbox } from '../components/AiReviewCheckbox';
import { DraftPhotoImage } from '../components/DraftPhotoImage';
import { PhotoNotices } from '../components/PhotoNotices';
import { StepLayout } from '../components/StepLayout';
import { useFailedUploads } from '../hooks/useFailedUploads';
import { usePauseMessage } from '../hooks/usePauseMessage';
import { usePublishDraft } from '../hooks/usePublishDraft';
import { usePreparation } from '../store/draftPhotos';
import { openStep, useDraftStore } from '../store/draftStore';

export const PreviewStep = ({ draft }: { draft: Draft }): ReactNode => {
  const { t } = useTranslation('posting');
  const { listingId, photos } = draft;
  const scrollViewRef = useRef<ScrollView>(null);
  const { mediaStore } = useServices();
  const isOnline = useIsOnline();
  const isGuest = useUserId() === null;
  const pauseMessage = usePauseMessage();
  const isPaused = draft.kind === 'new' && pauseMessage !== null;
  const isPreparing = usePreparation(listingId).pendingCount > 0;
  const hasFailedUpload = useFailedUploads(photos).length > 0;
  const publishDraft = usePublishDraft(listingId);
  const lastLocation = useDraftStore(state => state.lastLocation);
  const { success: areFieldsValid, data: fields } = listingFormSchema.safeParse(
    getFormValues(draft, lastLocation),
  );
  const hasPhoto = photos.length > 0 || isPreparing;

  // The only photo can fail here, and a later release may read a saved draft differently.
  useEffect(() => {
    if (!hasPhoto || !areFieldsValid) {
      openStep(listingId, hasPhoto ? 'details' : 'photos');
    }
  }, [listingId, hasPhoto, areFieldsValid]);
  if (!hasPhoto || !fields) {
    return null;
  }

  const openDetailsStep = (): void => openStep(listingId, 'details');
  const showDescriptionAction = {
    label: t('ai.showText'),
    onPress: () => scrollViewRef.current?.scrollToEnd(),
  };
  return (
    <StepLayout
      step="preview"
      scrollViewRef={scrollViewRef}
      action={{
        label: t(draft.kind === 'new' ? 'publish' : 'saveChanges'),
        onPress: () => publishDraft(fields),
        disabled:
          needsAiReview(draft) ||
          isPaused ||
          isPreparing ||
          hasFailedUpload ||
          !mediaStore,
      }}
    >
      {needsAiReview(draft) && (
        <Notice
          tone="warning"
          body={t('ai.reviewRequired')}
          actions={[showDescriptionAction]}
        />
      )}
      {isPaused && <Notice tone="warning" body={pauseMessage} />}
      {isPreparing && <Notice tone="tip" body={t('photos.preparing')} />}
      <PhotoNotices listingId={listingId} photos={photos} />
      <View style={styles.listing}>
        <PhotoCarousel
          photos={photos.map(photo => (
            <DraftPhotoImage key={getPhotoKey(photo)} photo={photo} />
          ))}
          onEdit={() => openStep(listingId, 'photos')}
        />
        <DetailSections>
          <HeaderCard content={fields} onEdit={openDetailsStep} />
          <DescriptionCard
            description={fields.description}
            onEdit={openDetailsStep}
          />
          <AiReviewCheckbox draft={draft} />
          {(isGuest || !isOnline) && (
            <Notice
              tone="tip"
              body={t(isGuest ? 'signInHint' : 'offlineHint')}
            />
          )}
        </DetailSections>
      </View>
    </StepLayout>
  );
};

const styles = StyleSheet.create({
  listing: { marginHorizontal: -GUTTER, marginBottom: -GUTTER },
});
