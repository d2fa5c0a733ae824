import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { CardColumn } from '../../components/common/CardColumn';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { MenuCard } from '../../components/common/MenuCard';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionCard } from '../../components/common/SectionCard';
import { Typography } from '../../components/common/Typography';
import { Wordmark } from '../../components/common/Wordmark';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../../store/toastStore';

const LINK_NAMES = ['terms', 'privacy', 'contact'] as const;

export const AboutScreen = (): ReactNode => {
  const { t } = useTranslation('profile', { keyPrefix: 'about' });
  const { deviceInfo, links } = useServices();
  return (
    <Screen
      background="groupedPage"
      header={<ScreenHeader title={t('title')} />}
    >
      <CardColumn>
        <View style={styles.brand}>
          <Wordmark height={56} />
          <Typography isCentered>{t('tagline')}</Typography>
          <Typography variant="note" color="textSecondary">
            {t('version', { version: deviceInfo.appVersion })}
          </Typography>
        </View>
        <MenuCard>
          {LINK_NAMES.map(name => (
            <ListRow
              key={name}
              role="link"
              title={t(name)}
              trailing={
                <Icon name="open-in-new" size={20} color="textSecondary" />
              }
              onPress={() =>
                Linking.openURL(links[`${name}Url`]).catch(showErrorToast)
              }
            />
          ))}
        </MenuCard>
        <SectionCard title={t('credits')}>
          <Typography color="textSecondary">{t('townsCredit')}</Typography>
          <Typography color="textSecondary">{t('assetsCredit')}</Typography>
        </SectionCard>
      </CardColumn>
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 4, paddingVertical: 16 },
});
