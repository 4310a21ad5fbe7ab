import type { ComponentChildren, VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { polar, rotated } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { linear, topFill } from "../../kit/paint";
import { polygon, xy } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { project, projectAll } from "../../kit/projection";
import { evenly } from "../../kit/shading";
import { Spill } from "../powder-cone";
import { STONEWARE } from "./dishes";
import { LABEL_PAPER } from "./label";
import { StandingShadow } from "./pot";

const TURN = 24;
const HALF_DEPTH = 30;
const OUTLINE = turned(rectangle(58, HALF_DEPTH), TURN);

type Props = {
  card: string;
  ink: string;
  height: number;
  powder: string;
  /** Its emblem, centred on the origin. */
  children: ComponentChildren;
};

/** An open cardboard box, with a spoonful of what it holds. */
export function Carton({ card, ink, height, powder, children }: Props): VNode {
  const front = project(rotated([0, HALF_DEPTH], TURN), height / 2);
  const hinge = turned(
    [
      [-58, -HALF_DEPTH],
      [58, -HALF_DEPTH],
    ],
    TURN,
  );
  const flapEdge = turned(
    [
      [52, -HALF_DEPTH - 18],
      [-52, -HALF_DEPTH - 18],
    ],
    TURN,
  );
  const opening = polygon(projectAll(turned(rectangle(55, HALF_DEPTH - 4), TURN), height));
  return (
    <g>
      <At at={[-14, -14]}>
        <StandingShadow radius={64} height={height} />
        <path
          d={polygon([...projectAll(hinge, height), ...projectAll(flapEdge, height + 22)])}
          fill={topFill(darken(STONEWARE, 0.22))}
        />
        <Prism
          outline={OUTLINE}
          bands={[
            { colour: ink, height: 14 },
            { colour: card, height: height - 28 },
            { colour: ink, height: 14 },
          ]}
        />
        <path
          d={opening}
          fill={linear(evenly(darken(STONEWARE, 0.5), darken(powder, 0.1), powder), 100)}
        />
        <g transform={`matrix(${project(polar(1, TURN)).join(" ")} 0 1 ${xy(front)})`}>
          <ellipse rx={43} ry={height * 0.31} fill={LABEL_PAPER} stroke={ink} stroke-width={2.5} />
          {children}
        </g>
      </At>
      <Spill at={[62, 30]} colour={powder} radius={44} />
    </g>
  );
}
