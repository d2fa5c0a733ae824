import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';
import { OriginPicker } from '../../../components/location/OriginPicker';
import { useServices } from '../../../context/ServicesContext';
import { useDeviceLocationStore } from '../../../store/locationStore';

/** Explains why the radius and the nearest sort order are disabled. */
export const DistanceNotice = (): ReactNode => {
  const { t } = useTranslation(['search', 'common']);
  const { permissions } = useServices();
  const permission = useDeviceLocationStore(state => state.permission);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const townAction = {
    label: t('distance.chooseTown'),
    onPress: () => setIsPickerOpen(true),
  };
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: permissions.openSettings,
  };

  return (
    <>
      <Notice
        tone="warning"
        icon="map-marker-off-outline"
        title={t('distance.title')}
        body={t(
          permission === 'granted' ? 'distance.notLocated' : 'distance.denied',
        )}
        actions={
          permission === 'blocked' ? [townAction, settingsAction] : [townAction]
        }
      />
      {isPickerOpen && <OriginPicker onClose={() => setIsPickerOpen(false)} />}
    </>
  );
};
