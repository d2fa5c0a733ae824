import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/common/Chip';
import { GUTTER } from '../../theme/metrics';
import { HiddenSection } from './components/HiddenSection';
import { ReportsSection } from './components/ReportsSection';
import { RestrictedScreen } from './components/RestrictedScreen';
import { RoundsSection } from './components/RoundsSection';
import { TeamSection } from './components/TeamSection';

const SECTIONS = [
  { name: 'reports', Content: ReportsSection },
  { name: 'hidden', Content: HiddenSection },
  { name: 'rounds', Content: RoundsSection },
  { name: 'team', Content: TeamSection },
] as const;

export const ModerationScreen = (): ReactNode => {
  const { t } = useTranslation('moderation');
  const [selectedSection, setSelectedSection] = useState<
    (typeof SECTIONS)[number]
  >(SECTIONS[0]);
  return (
    <RestrictedScreen title={t('title')}>
      <View role="radiogroup" aria-label={t('title')}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {SECTIONS.map(section => (
            <Chip
              key={section.name}
              role="radio"
              label={t(`sections.${section.name}`)}
              isSelected={section === selectedSection}
              onPress={() => setSelectedSection(section)}
            />
          ))}
        </ScrollView>
      </View>
      <selectedSection.Content />
    </RestrictedScreen>
  );
};

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: GUTTER, paddingBottom: 4 },
});
