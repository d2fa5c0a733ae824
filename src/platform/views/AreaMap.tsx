import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle } from 'react-native-maps';

import type { AreaMapProps } from '../../presentation/context/nativeViews';

const METERS_PER_LATITUDE_DEGREE = 111_320;
const VISIBLE_RADIUS_COUNT = 3;

/** Ignores touches, so that a drag over the map scrolls the screen. */
export const AreaMap = ({
  center,
  radiusMeters,
  strokeColor,
  fillColor,
  style,
}: AreaMapProps): ReactElement => {
  const coordinate = { latitude: center.lat, longitude: center.lng };
  const spanDegrees =
    (radiusMeters * VISIBLE_RADIUS_COUNT) / METERS_PER_LATITUDE_DEGREE;
  return (
    <View pointerEvents="none" style={style}>
      <MapView
        liteMode
        toolbarEnabled={false}
        region={{
          ...coordinate,
          latitudeDelta: spanDegrees,
          longitudeDelta: spanDegrees,
        }}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          center={coordinate}
          radius={radiusMeters}
          strokeColor={strokeColor}
          fillColor={fillColor}
        />
      </MapView>
    </View>
  );
};
