import fc from 'fast-check';

import { getDistanceKm } from '../../places/distance';
import { getAxisDistanceKm, getCoordinates } from './geometry';
import { getRadiusRanges } from './ranges';

const OPTIONS = { seed: 20_270_108, numRuns: 1000 };

const buildDegreesArbitrary = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map(value => value / 1000);

const positionArbitrary = fc.record({
  lat: buildDegreesArbitrary(47, 51),
  lng: buildDegreesArbitrary(14, 23),
});

test('the ranges of a radius contain every point of its circle', () => {
  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (origin, point) => {
      const coordinates = getCoordinates(point);
      const ranges = getRadiusRanges(origin, getDistanceKm(origin, point));
      for (const { field, start, end } of ranges) {
        expect(coordinates[field]).toBeGreaterThanOrEqual(start);
        expect(coordinates[field]).toBeLessThan(end);
      }
    }),
    OPTIONS,
  );
});

test.each(['lat', 'lng'])('the %s axis distance is a lower bound', axis => {
  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (origin, point) => {
      expect(getAxisDistanceKm(origin, axis, point[axis])).toBeLessThan(
        getDistanceKm(origin, point) + 1e-9,
      );
    }),
    OPTIONS,
  );
});
