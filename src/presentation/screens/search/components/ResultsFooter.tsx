import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { Typography } from '../../../components/common/Typography';
import {
  loadNextPage,
  NextPageFooter,
} from '../../../components/listings/NextPageFooter';
import { GUTTER } from '../../../theme/metrics';
import type { SearchResults } from '../hooks/useSearchResults';

interface Props {
  results: SearchResults;
}

export const ResultsFooter = ({
  results: { outcome, pagingStatus, pagesQuery },
}: Props): ReactNode => {
  const { t } = useTranslation('search');
  if (outcome === 'pending') {
    return null;
  }
  if (pagingStatus !== 'stoppedEarly' || pagesQuery.isFetchNextPageError) {
    return <NextPageFooter query={pagesQuery} />;
  }
  return (
    <View style={styles.footer}>
      <Typography color="textSecondary" isCentered>
        {t('results.stoppedEarly')}
      </Typography>
      <Button
        label={t('results.searchFurther')}
        variant="tinted"
        isLoading={pagesQuery.isFetchingNextPage}
        onPress={() => loadNextPage(pagesQuery)}
      />
    </View>
  );
};

const styles = StyleSheet.create({ footer: { gap: 12, padding: GUTTER } });
