import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../common/Button';
import { SectionCard } from '../common/SectionCard';
import { Typography } from '../common/Typography';
import { EditLink } from './EditLink';

interface Props {
  description: string;
  onEdit?(): void;
}

const COLLAPSED_LINE_COUNT = 8;
/** More characters than COLLAPSED_LINE_COUNT lines hold at any supported width. */
const COLLAPSIBLE_LENGTH = 600;

export const DescriptionCard = ({ description, onEdit }: Props): ReactNode => {
  const { t } = useTranslation('listing');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    description.length > COLLAPSIBLE_LENGTH ||
    description.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <SectionCard
      title={t('description')}
      trailing={onEdit && <EditLink section="description" onPress={onEdit} />}
    >
      <Typography
        color={description ? 'text' : 'textSecondary'}
        numberOfLines={
          isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
        }
      >
        {description || t('noDescription')}
      </Typography>
      {isCollapsible && (
        <Button
          label={t(isExpanded ? 'showLess' : 'showMore')}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginVertical: -8, paddingHorizontal: 0 },
});
