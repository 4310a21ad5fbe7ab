import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import type { Attitude } from "../../kit/attitude";
import { darken } from "../../kit/colour";
import { polar, sin, through } from "../../kit/maths";
import { Sculpted, type Skin } from "../../kit/sculpted";
import { Shadowed } from "../../kit/shadowed";
import { round } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import { batchOf } from "../batch";
import { toppedPiece } from "../figures";
import { type DrawnLayer, splitBody } from "../layers";

const RIDGES = 9;
const TWIST = 85;
const RADII = [56, 80, 76, 57, 33, 14, 0];
const HEIGHTS = [0, 17, 42, 66, 87, 107, 132];

/** A meringue from a star nozzle, 160 wide, standing on the origin. */
export const MeringueKiss = stamp(
  ({ colour = COLOURS.blanc, ...attitude }: Attitude & { colour?: string }) => {
    const skin: Skin = (u, v) => {
      const groove = 1 - Math.abs(sin(u * 180 * RIDGES)) ** 1.3;
      const [x, y] = polar(through(RADII, v) * (1 - 0.27 * groove), u * 360 - TWIST * v);
      const curl = 15 * v ** 7;
      return { at: [x + curl, y, through(HEIGHTS, v)], colour: darken(colour, 0.11 * groove ** 2) };
    };
    return (
      <Shadowed>
        <Sculpted skin={skin} facets={[RIDGES * 12, 28]} attitude={attitude} shine={0.7} />
      </Shadowed>
    );
  },
);

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [{ colour }, ...above] = splitBody(layers, "blanc");
  const top = round(60, { at: [0, -50], dome: 66 });
  return toppedPiece(
    { body: <MeringueKiss colour={colour} />, footprint: round(86), height: 132, top },
    above,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 4, rows: 3 });
