import { findNearestTileIndex } from './photoGridLayout';

// At this width the cover is 188 points tall and a square is 114 wide.
const GRID_WIDTH = 358;

it.each([
  ['the corner of the cover', { x: 5, y: 185 }, 0],
  ['above the grid', { x: 100, y: -40 }, 0],
  ['the third square', { x: 300, y: 250 }, 3],
  ['the second row', { x: 50, y: 370 }, 4],
  ['below the grid', { x: 50, y: 900 }, 4],
])('finds the tile for a drop at %s', (_name, point, expectedIndex) => {
  expect(findNearestTileIndex(GRID_WIDTH, 5, point)).toBe(expectedIndex);
});
