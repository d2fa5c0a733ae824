import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { LIMITS } from '../../../domain/models/limits';
import type { Town } from '../../../domain/models/place';
import { findNearestTown, searchTowns } from '../../../domain/places/towns';
import { useOrigin } from '../../store/locationStore';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../theme/metrics';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { useCloseOnBlur } from '../common/useCloseOnBlur';
import { TextField } from '../forms/TextField';
import { DevicePositionButton } from './DevicePositionButton';

interface Props {
  hint?: string;
  /** With source `device`, `town` has the exact device position and the nearest town's name. */
  onSelect(town: Town, source: 'list' | 'device'): void;
  onClose(): void;
}

const VISIBLE_TOWN_COUNT = 15;

/** A full-screen picker that is open while it is mounted. */
export const TownPicker = ({ hint, onSelect, onClose }: Props): ReactNode => {
  const { t } = useTranslation('location');
  const origin = useOrigin();
  const [typedName, setTypedName] = useState('');
  const towns = useMemo(
    () => searchTowns(typedName, VISIBLE_TOWN_COUNT),
    [typedName],
  );
  useCloseOnBlur(onClose);

  const selectTown: Props['onSelect'] = (town, source) => {
    onClose();
    onSelect(town, source);
  };
  const nearbyTownAction = origin
    ? {
        label: t('noMatch.nearbyTown', { town: origin.name }),
        onPress: () => selectTown(findNearestTown(origin), 'list'),
      }
    : undefined;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={t('title')}
      onRequestClose={onClose}
    >
      <View style={styles.column}>
        <Screen
          header={
            <ScreenHeader
              title={t('title')}
              leading="close"
              onLeadingPress={onClose}
            />
          }
        >
          <TextField
            label={t('townName')}
            hint={hint}
            value={typedName}
            onChangeText={setTypedName}
            maxLength={LIMITS.townNameMaxLength}
            autoFocus
            autoCorrect={false}
            containerStyle={styles.field}
          />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.list}
          >
            <DevicePositionButton
              onLocated={location => selectTown(location, 'device')}
            />
            {towns.map(town => (
              <ListRow
                key={`${town.name}/${town.district}`}
                icon="map-marker-outline"
                title={town.name}
                subtitle={t('district', { district: town.district })}
                trailing={null}
                onPress={() => selectTown(town, 'list')}
              />
            ))}
            {towns.length === 0 && (
              <EmptyState
                icon="map-search-outline"
                title={t('noMatch.title')}
                body={t('noMatch.body')}
                action={nearbyTownAction}
              />
            )}
          </ScrollView>
        </Screen>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  field: { paddingHorizontal: GUTTER },
  list: { padding: GUTTER },
});
