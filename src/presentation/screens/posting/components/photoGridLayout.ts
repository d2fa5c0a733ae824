export interface Point {
  x: number;
  y: number;
}

export interface TileFrame extends Point {
  width: number;
  height: number;
}

export const TILE_GAP = 8;
const COLUMN_COUNT = 3;
const COVER_ASPECT_RATIO = 1.9;

export const getSquareSide = (gridWidth: number): number =>
  Math.floor((gridWidth - TILE_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT);

/** Index 0 is the wide cover. The others are squares in rows below it. */
export const getTileFrame = (gridWidth: number, index: number): TileFrame => {
  const coverHeight = Math.round(gridWidth / COVER_ASPECT_RATIO);
  if (index === 0) {
    return { x: 0, y: 0, width: gridWidth, height: coverHeight };
  }
  const side = getSquareSide(gridWidth);
  const columnIndex = (index - 1) % COLUMN_COUNT;
  const rowIndex = Math.floor((index - 1) / COLUMN_COUNT);
  return {
    x: columnIndex * (side + TILE_GAP),
    y: coverHeight + TILE_GAP + rowIndex * (side + TILE_GAP),
    width: side,
    height: side,
  };
};

const getDistanceToFrame = (point: Point, frame: TileFrame): number =>
  Math.hypot(
    Math.max(frame.x - point.x, 0, point.x - frame.x - frame.width),
    Math.max(frame.y - point.y, 0, point.y - frame.y - frame.height),
  );

export const findNearestTileIndex = (
  gridWidth: number,
  tileCount: number,
  point: Point,
): number => {
  const distances = Array.from({ length: tileCount }, (_, index) =>
    getDistanceToFrame(point, getTileFrame(gridWidth, index)),
  );
  return distances.indexOf(Math.min(...distances));
};
