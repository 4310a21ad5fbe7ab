import type { VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { turned } from "../../kit/outlines";
import { Prism } from "../../kit/prism";
import { Chunk } from "../../toppings/chunk";
import type { PieceProps } from "../../toppings/topping";
import { Wrapper } from "../containers/wrapper";
import { ingredient } from "../ingredient";
import { Pile } from "../pile";

const YEAST = "#e0cbaa";
const BROKEN_CUBE = turned(
  [
    [44, -44],
    [46, -4],
    [32, 8],
    [30, 26],
    [12, 44],
    [-44, 44],
    [-44, -44],
  ],
  28,
);

function Piece({ variant }: PieceProps): VNode {
  return <Chunk colour={YEAST} shape={variant} rough />;
}

export default ingredient({
  colour: YEAST,
  stature: "low",
  falls: "pieces",
  Piece,
  Portion: () => (
    <g>
      <Wrapper halfWidth={88} halfDepth={78} facing={28} border="#c9a03c" />
      <At at={[-12, -8]}>
        <Shadow rx={52} />
        <Prism outline={BROKEN_CUBE} bands={[{ colour: YEAST, height: 58, texture: "dough" }]} />
        <path
          d="M14-44 2-54l4-8-14-6M14-44l-5 16 5 10-4 14"
          fill="none"
          stroke={darken(YEAST, 0.35)}
          stroke-width={1.6}
        />
      </At>
      <At at={[42, 26]}>
        <Pile Piece={Piece} count={7} radius={36} size={0.55} />
      </At>
    </g>
  ),
});
