import { render } from '@testing-library/react-native';
import MapView, { Circle } from 'react-native-maps';

import { AreaMap } from './AreaMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Circle: jest.fn(() => null),
}));

beforeEach(() => {
  render(<AreaMap center={{ lat: 49.22, lng: 18.74 }} radiusMeters={1000} />);
});

it('draws a circle around the position', () => {
  expect(Circle.mock.lastCall[0]).toMatchObject({
    center: { latitude: 49.22, longitude: 18.74 },
    radius: 1000,
  });
});

it('shows 3 km of latitude around a circle with a 1 km radius', () => {
  expect(MapView.mock.lastCall[0].region.latitudeDelta).toBeCloseTo(0.027, 3);
});
