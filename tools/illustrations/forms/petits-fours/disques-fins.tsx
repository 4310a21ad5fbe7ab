import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { browning, darken } from "../../kit/colour";
import { circle } from "../../kit/outlines";
import { lit, radial } from "../../kit/paint";
import { blob, taper, wobble } from "../../kit/paths";
import { arc, projectAll } from "../../kit/projection";
import { round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { ColourName } from "../../vocabulary/colours";
import { batchOf } from "../batch";
import { toppedPiece } from "../figures";
import { type DrawnLayer, splitBody } from "../layers";

const RADIUS = 100;
const DISC = blob(projectAll(wobble(circle(RADIUS, 14), 2.5)));
const SPOON_TRACKS = [78, 54, 30]
  .map((radius) => taper(arc(radius, radius * 4, radius * 4 + 250), 5))
  .join("");
/** How brown the rim is. Any other colour is still raw. */
const HEATS: Partial<Record<ColourName, number>> = { blond: 0.5, doré: 0.64 };

/** Pale in the middle and brown at the rim, 200 wide. */
export const Wafer = stamp(({ heat = 0.5 }: { heat?: number }) => (
  <Texture of="powder">
    <path d={DISC} transform="translate(0.5 2.5)" fill={browning(heat + 0.2)} />
    <path
      d={DISC}
      fill={radial([
        [0.55, browning(heat - 0.42)],
        [0.8, browning(heat - 0.27)],
        [1, browning(heat)],
      ])}
    />
  </Texture>
));

const Smear = stamp(({ colour }: { colour: string }) => (
  <g>
    <path d={DISC} transform="translate(0.5 2.5)" fill={darken(colour, 0.24)} />
    <path d={DISC} fill={darken(colour, 0.05)} />
    <path d={SPOON_TRACKS} transform="translate(0 2)" fill={darken(colour, 0.14)} />
    <path d={SPOON_TRACKS} fill={lit(colour, 0.35)} />
  </g>
));

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [{ name, colour }, ...above] = splitBody(layers, "pâte crue");
  const heat = HEATS[name];
  const body = heat ? <Wafer heat={heat} /> : <Smear colour={colour} />;
  const top = round(RADIUS - 14, { scale: 0.8 });
  return toppedPiece({ body, footprint: round(RADIUS), height: 3, top }, above, variant);
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
