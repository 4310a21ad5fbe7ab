/** How many shapes a piece comes in. Each one that a picture uses adds to its markup. */
const SHAPES = 6;
const FACING_STEP = 15;

export function shapeOf(variant: number): number {
  return variant % SHAPES;
}

/** How far a piece that lies on its side is turned in the picture. */
export function leanOf(variant: number): number {
  return ((variant * 47 + 20) % 76) - 38;
}

/** The nearest of a few directions, so that pieces which lie alike share a stamp. */
export function nearestFacing(degrees: number): number {
  return (Math.round(degrees / FACING_STEP + 0.001) * FACING_STEP + 360) % 360;
}

/** One of several kinds in turn. */
export function inTurn<T>(kinds: readonly [T, ...T[]], variant: number): T {
  return kinds[variant % kinds.length] ?? kinds[0];
}
