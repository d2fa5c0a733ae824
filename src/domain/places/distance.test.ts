import { getDistanceKm, roundPosition } from './distance';

it('measures 313 km from Bratislava to Košice', () => {
  expect(
    getDistanceKm(
      { lat: 48.1486, lng: 17.1077 },
      { lat: 48.7164, lng: 21.2611 },
    ),
  ).toBeCloseTo(313, 0);
});

it('rounds a position to 0.01°', () => {
  expect(roundPosition({ lat: 49.22315, lng: 18.73941 })).toEqual({
    lat: 49.22,
    lng: 18.74,
  });
});
