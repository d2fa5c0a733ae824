import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect, Text } from 'react-native-svg';

import { getDistanceKm } from '../../../src/domain/places/distance';
import { searchTowns } from '../../../src/domain/places/towns';
import type { AreaMapProps } from '../../../src/presentation/context/nativeViews';
import { FONTS } from '../../../src/presentation/theme/typography';
import { useColors } from '../../../src/presentation/theme/useTheme';

const KM_PER_LATITUDE_DEGREE = 111;
const KM_PER_LONGITUDE_DEGREE = 73;
const UNITS_PER_KM = 16;
const VISIBLE_RADIUS_KM = 10;
const MAX_TOWN_COUNT = 5;

/** Draws the area among the bundled towns, with no tile server. */
export const BrowserAreaMap = ({
  center,
  radiusMeters,
  strokeColor,
  fillColor,
  style,
}: AreaMapProps): ReactNode => {
  const colors = useColors();
  const nearbyTowns = searchTowns('', Infinity)
    .filter(town => getDistanceKm(center, town) < VISIBLE_RADIUS_KM)
    .slice(0, MAX_TOWN_COUNT);
  return (
    <View style={style} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="-180 -80 360 160"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect x={-400} y={-400} width={800} height={800} fill={colors.input} />
        <Circle
          r={(radiusMeters / 1000) * UNITS_PER_KM}
          fill={fillColor}
          stroke={strokeColor}
        />
        {nearbyTowns.map(town => {
          const x =
            (town.lng - center.lng) * KM_PER_LONGITUDE_DEGREE * UNITS_PER_KM;
          const y =
            (center.lat - town.lat) * KM_PER_LATITUDE_DEGREE * UNITS_PER_KM;
          return (
            <G key={town.name} transform={`translate(${x} ${y})`}>
              <Text
                y={4}
                textAnchor="middle"
                fontFamily={FONTS.semiBold}
                fontSize={11}
                fill={colors.textSecondary}
              >
                {town.name}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
};
