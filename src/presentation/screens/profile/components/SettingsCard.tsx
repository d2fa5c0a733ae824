import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../../../domain/models/language';
import { ListRow } from '../../../components/common/ListRow';
import { MenuCard } from '../../../components/common/MenuCard';
import { OptionSheet } from '../../../components/common/OptionSheet';
import { OriginPicker } from '../../../components/location/OriginPicker';
import { useServices } from '../../../context/ServicesContext';
import { useLocateDevice } from '../../../hooks/useLocateDevice';
import { NotificationToggleRow } from '../../../notifications/NotificationToggleRow';
import {
  useChosenTownStore,
  useDeviceLocationStore,
} from '../../../store/locationStore';
import { useSettingsStore } from '../../../store/settingsStore';

interface Props {
  isMember: boolean;
}

export const SettingsCard = ({ isMember }: Props): ReactNode => {
  const { t } = useTranslation('profile');
  const { permissions } = useServices();
  const locateDevice = useLocateDevice();
  const permission = useDeviceLocationStore(state => state.permission);
  const chosenTown = useChosenTownStore(state => state.chosenTown);
  const language = useSettingsStore(state => state.language);
  const [openPicker, setOpenPicker] = useState<'town' | 'language' | null>(
    null,
  );
  const closePicker = (): void => setOpenPicker(null);

  return (
    <MenuCard>
      {isMember && <NotificationToggleRow />}
      <ListRow
        icon="crosshairs-gps"
        title={t('location.title')}
        subtitle={t(`location.${permission}`)}
        onPress={
          permission === 'requestable'
            ? () => locateDevice('request')
            : permissions.openSettings
        }
      />
      <ListRow
        icon="map-marker-outline"
        title={t('chosenTown')}
        subtitle={chosenTown?.name ?? t('noTown')}
        onPress={() => setOpenPicker('town')}
      />
      <ListRow
        icon="translate"
        title={t('language')}
        subtitle={t(`languages.${language}`)}
        onPress={() => setOpenPicker('language')}
      />
      {openPicker === 'town' && <OriginPicker onClose={closePicker} />}
      {openPicker === 'language' && (
        <OptionSheet
          title={t('language')}
          options={LANGUAGES.map(value => ({
            value,
            title: t(`languages.${value}`),
          }))}
          selectedValue={language}
          onSelect={value => useSettingsStore.setState({ language: value })}
          onClose={closePicker}
        />
      )}
    </MenuCard>
  );
};
