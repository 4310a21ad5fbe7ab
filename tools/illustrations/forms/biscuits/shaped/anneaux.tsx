import type { Figure } from "../../../figure";
import { stamp } from "../../../kit/at";
import { Cord } from "../../../kit/cord";
import { circle } from "../../../kit/outlines";
import { blob, wobble } from "../../../kit/paths";
import { round } from "../../../kit/surface";
import { Texture, type TextureName } from "../../../kit/texture";
import { batchOf } from "../../batch";
import { levelFigure } from "../../figures";
import { type DrawnLayer, splitBody } from "../../layers";
import { matterOf } from "../cut/cut-piece";
import { onFace, Underneath } from "../cut/cutout";
import { Room } from "./room";

const RADIUS = 74;
const WIDTH = 46;
const LIE = { facing: 0, tilt: 0.56, thickness: 14 };

const SmallRing = stamp(
  ({ colour, texture, shape }: { colour: string; texture: TextureName; shape: number }) => {
    const ring = blob(wobble(circle(RADIUS, 10), 3, shape).map((point) => onFace(LIE, point)));
    return (
      <g>
        <Underneath d={ring} width={WIDTH - 12} />
        <Texture of={texture}>
          <Room />
          <Cord d={ring} width={WIDTH} colour={colour} />
        </Texture>
      </g>
    );
  },
);

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body] = splitBody(layers, "doré");
  const texture = matterOf(body) === "raw" ? "dough" : "crust";
  const figure = levelFigure(
    <SmallRing colour={body.colour} texture={texture} shape={variant % 3} />,
    round(RADIUS + WIDTH / 2),
    WIDTH,
  );
  return { ...figure, workPoint: onFace(LIE, [RADIUS, 0]) };
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
