import { type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import type { Draft } from '../../../../domain/posting/draft';
import { listUnderstoodFields } from '../../../../domain/posting/draftValues';
import type { FieldName } from '../../../../domain/posting/listingForm';
import { DescriptionField } from '../components/DescriptionField';
import {
  GiveawayField,
  PriceField,
  TitleField,
} from '../components/InlineFields';
import {
  CategoryField,
  ConditionField,
  LocationField,
} from '../components/PickerFields';
import { SimilarPrices } from '../components/SimilarPrices';
import { StepLayout } from '../components/StepLayout';
import {
  type ListingFieldProps,
  useListingForm,
} from '../hooks/useListingForm';
import { openStep } from '../store/draftStore';

export const DetailsStep = ({ draft }: { draft: Draft }): ReactNode => {
  const { t } = useTranslation('posting');
  const { listingId, sellerText, sellerValues } = draft;
  const form = useListingForm(draft);
  const scrollViewRef = useRef<ScrollView>(null);
  const understoodFields = useMemo(
    () => listUnderstoodFields(sellerText),
    [sellerText],
  );
  const getFieldProps = (name: FieldName): ListingFieldProps => ({
    control: form.control,
    isAutofilled: understoodFields.includes(name) && !(name in sellerValues),
  });

  return (
    <StepLayout
      step="details"
      scrollViewRef={scrollViewRef}
      action={{
        label: t('showPreview'),
        onPress: form.handleSubmit(() => openStep(listingId, 'preview')),
      }}
    >
      <TitleField {...getFieldProps('title')} />
      <View style={styles.row}>
        <View style={styles.column}>
          <PriceField {...getFieldProps('priceText')} />
        </View>
        <View style={styles.column}>
          <LocationField {...getFieldProps('location')} />
        </View>
      </View>
      <SimilarPrices control={form.control} listingId={listingId} />
      <View style={styles.row}>
        <View style={styles.column}>
          <CategoryField {...getFieldProps('category')} />
        </View>
        <View style={styles.column}>
          <ConditionField {...getFieldProps('condition')} />
        </View>
      </View>
      <View>
        <GiveawayField control={form.control} />
        <DescriptionField
          draft={draft}
          form={form}
          onAiTextLayout={() => scrollViewRef.current?.scrollToEnd()}
        />
      </View>
    </StepLayout>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
});
