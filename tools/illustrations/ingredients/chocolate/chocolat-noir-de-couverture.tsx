import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { lit, topFill } from "../../kit/paint";
import { ovalArc } from "../../kit/shading";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

const DARK = "#54301f";

const Pistole = stamp(() => (
  <g>
    <ellipse cy={-8} rx={26} ry={14} fill={darken(DARK, 0.4)} />
    <ellipse cy={-13} rx={25} ry={13} fill={topFill(lit(DARK, 0.12))} stroke={lit(DARK, 0.35)} />
    <Glow at={[2, -13]} rx={13} colour={darken(DARK, 0.4)} />
    <Gloss along={ovalArc({ at: [0, -12], rx: 19, ry: 9 }, 175, 270)} width={2} opacity={0.4} />
  </g>
));

export default dishOf({
  colour: COLOURS["chocolat noir"],
  dish: "bowl",
  count: 36,
  size: 0.84,
  Piece: () => <Pistole />,
});
