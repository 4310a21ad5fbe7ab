import { stamp } from "../../kit/at";
import { darken, lighten } from "../../kit/colour";
import { Glow, Shadow } from "../../kit/light";
import { radial } from "../../kit/paint";
import { leanOf } from "../../kit/variants";
import { batchOf } from "../batch";
import { roundPiece } from "../figures";
import { splitBody } from "../layers";

const PETAL =
  "M0 52C-44 48-98 20-94-16-90-40-62-46-44-52-26-60-12-54 2-56 22-62 36-54 52-50 78-44 96-32 94-12 90 22 44 48 0 52Z";

/** Thick at its base, and thinned until the light comes through its far edge. */
const Petal = stamp(({ colour }: { colour: string }) => (
  <g>
    <Shadow at={[0, 8]} rx={84} ry={48} opacity={0.25} />
    <path d={PETAL} transform="translate(0 9)scale(0.97 1)" fill={darken(colour, 0.18)} />
    <path
      d={PETAL}
      fill={radial(
        [
          [0, darken(colour, 0.06)],
          [0.65, colour],
          [1, lighten(colour, 0.6)],
        ],
        [0.5, 0.9],
        0.9,
      )}
    />
    {[-48, 0, 48].map((x) => (
      <Glow at={[x, Math.abs(x) / 4 - 30]} rx={28} ry={20} colour={darken(colour, 0.14)} />
    ))}
    <Glow at={[-14, 22]} rx={40} opacity={0.4} />
  </g>
));

export default batchOf({
  columns: 3,
  rows: 3,
  drawPiece: (layers, variant) => {
    const [{ colour }] = splitBody(layers, "rose");
    return roundPiece(<Petal colour={colour} turn={leanOf(variant) / 3} />, 135, 10);
  },
});
