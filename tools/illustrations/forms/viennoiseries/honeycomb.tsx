import type { VNode } from "preact";
import { along, ORIGIN, type Point, pointAt, polar, times, towards } from "../../kit/maths";
import { radial } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { type Oval, oval } from "../../kit/silhouettes";
import { type Bake, toneOf } from "./bake";
import { Lamination } from "./lamination";

const WALLS = "#fdf0cc";
const HOLLOW = radial(
  [
    [0, "#f8e0a4"],
    [0.5, "#ebc173"],
    [0.85, "#c88a3c"],
    [1, "#a96828"],
  ],
  [0.68, 0.78],
  0.85,
);
const TURNS = 4.9;
const CRUMB_REACH = 0.9;

/** Cells that follow the spiral of the roll, as [turns from the middle, radius from 0 to 1]. */
function spiralOfCells(): Point[][] {
  const random = seeded("cells");
  const cells: Point[][] = [];
  let turn = 0.3;
  while (turn < TURNS) {
    const length = random.between(0.13, 0.42) / (turn + 0.35);
    const middle = turn + length / 2;
    const radius = (middle + random.around(0.1)) / TURNS;
    const halfWidth = random.between(0.5, 0.68) / TURNS;
    cells.push(
      times(8, (corner): Point => {
        const [u, v] = polar(random.between(0.88, 1.1), corner * 45);
        return [middle + (u + v * 0.35) * length * 0.56, Math.min(0.98, radius + v * halfWidth)];
      }),
    );
    turn += length;
  }
  return cells;
}

const CELLS = spiralOfCells();

/** The open crumb of a laminated pastry, cut across. */
export function Honeycomb({ face, bake }: { face: Oval; bake: Bake }): VNode {
  const edge = oval(face);
  const loop = [...edge, pointAt(edge, 0)];
  const inwards = (point: Point, reach: number): Point => towards(face.at ?? ORIGIN, point, reach);
  const ring = (reach: number): Point[] => edge.map((point) => inwards(point, reach));
  return (
    <g>
      <path d={blob(wobble(edge, 2))} fill={toneOf(bake, 0.78)} />
      <Lamination from={ring(0.97)} to={ring(CRUMB_REACH)} leaves={2} bake={bake} />
      <path d={blob(wobble(ring(CRUMB_REACH), 1.5))} fill={WALLS} />
      {CELLS.map((cell) => (
        <path
          d={blob(
            cell.map(([turn, radius]) => inwards(along(loop, turn % 1), radius * CRUMB_REACH)),
          )}
          fill={HOLLOW}
          stroke={WALLS}
          stroke-width={3.2}
        />
      ))}
    </g>
  );
}
