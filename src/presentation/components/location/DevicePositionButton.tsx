import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Town } from '../../../domain/models/place';
import { useServices } from '../../context/ServicesContext';
import { useLocateDevice } from '../../hooks/useLocateDevice';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface Props {
  onLocated(location: Town): void;
}

export const DevicePositionButton = ({ onLocated }: Props): ReactNode => {
  const { t } = useTranslation(['location', 'common']);
  const { permissions } = useServices();
  const locateDevice = useLocateDevice();
  const locating = useMutation({ mutationFn: () => locateDevice('request') });
  const problem = locating.data?.problem;
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: permissions.openSettings,
  };

  return (
    <View style={styles.container}>
      <Button
        label={t('useDevicePosition')}
        icon="crosshairs-gps"
        variant="tinted"
        isCompact
        isLoading={locating.isPending}
        onPress={() =>
          locating.mutate(undefined, {
            onSuccess: ({ location }) => location && onLocated(location),
          })
        }
      />
      {problem && (
        <Notice
          tone="warning"
          body={t(`problems.${problem}`)}
          actions={problem === 'denied' ? [settingsAction] : []}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ container: { gap: 8, marginBottom: 8 } });
