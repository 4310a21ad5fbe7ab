import type { Figure } from "../../../figure";
import { stamp } from "../../../kit/at";
import { Cord } from "../../../kit/cord";
import { Gloss } from "../../../kit/light";
import { lerp, type Point, sample, sin } from "../../../kit/maths";
import { shifted } from "../../../kit/outlines";
import { curve } from "../../../kit/paths";
import { rectangular } from "../../../kit/surface";
import { batchOf } from "../../batch";
import { levelFigure } from "../../figures";
import { coloursOf, type DrawnLayer, splitBody } from "../../layers";
import { cutPiece, skewOf } from "../cut/cut-piece";
import { Underneath } from "../cut/cutout";

const FOOTPRINT = rectangular(120, 44, { scale: 0.6 });
const WIDTH = 30;

const RoundStick = stamp(({ colour, bend }: { colour: string; bend: number }) => {
  const spine = sample(7, (share): Point => [lerp(-106, 106, share), bend * sin(share * 180) - 10]);
  return (
    <g>
      <Underneath d={curve(spine)} width={WIDTH / 2} />
      <Cord d={curve(spine)} width={WIDTH} colour={colour} />
      <Gloss along={shifted(spine.slice(0, 5), [0, -7])} width={2.5} opacity={0.55} />
    </g>
  );
});

/** Round when piped or coated in chocolate, and square when cut with a knife. */
function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const { name, colour } = coloursOf(above).at(-1) ?? body;
  if (name === "pâte crue" || name === "chocolat noir") {
    return levelFigure(<RoundStick colour={colour} bend={skewOf(variant)} />, FOOTPRINT, WIDTH);
  }
  const piece = cutPiece({
    look: { shape: "stick", thickness: 20 },
    footprint: { ...FOOTPRINT, halfDepth: 26 },
    body,
    above,
    variant,
  });
  return { ...piece, footprint: FOOTPRINT };
}

export default batchOf({ drawPiece, columns: 3, rows: 5 });
