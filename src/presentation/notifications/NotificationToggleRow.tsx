import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '../components/forms/ToggleRow';
import { useServices } from '../context/ServicesContext';
import { showErrorToast } from '../store/toastStore';
import { useNotificationSettingsStore } from './notificationStores';

/** Shows "on" only when the setting and the system permission both allow notifications. */
export const NotificationToggleRow = (): ReactNode => {
  const { t } = useTranslation('notifications');
  const { permissions } = useServices();
  const isEnabled = useNotificationSettingsStore(state => state.isEnabled);
  const { data: permissionStatus, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => permissions.check('notifications'),
    networkMode: 'always',
    // Checked again on return from the system settings.
    staleTime: 0,
  });

  const changeSetting = async (isOn: boolean): Promise<void> => {
    useNotificationSettingsStore.setState({ isEnabled: isOn });
    if (isOn && permissionStatus === 'blocked') {
      await permissions.openSettings();
    } else if (isOn && permissionStatus === 'requestable') {
      await permissions.request('notifications');
      await refetch();
    }
  };

  return (
    <ToggleRow
      icon="bell-outline"
      title={t('toggle')}
      subtitle={
        permissionStatus === 'blocked' ? t('permissionBlocked') : undefined
      }
      isOn={isEnabled && permissionStatus === 'granted'}
      onChange={isOn => changeSetting(isOn).catch(showErrorToast)}
    />
  );
};
