import type { VNode } from "preact";
import { WOOD } from "../../kit/boards";
import { darken } from "../../kit/colour";
import { Cylinder } from "../../kit/cylinder";
import { add, type Point, sin } from "../../kit/maths";
import { line } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { LINING } from "../../places/trough";
import { COLOURS } from "../../vocabulary/colours";
import { type Perch, showpieceOf } from "../cone";
import type { SolidForm } from "../form";
import { FIRST_ROW, flavoursOf, PaperedCone, PERCHES, Pinned, SUMMIT } from "./pinned";

type Stage = {
  isPinned(perch: Perch): boolean;
  /** Whether a pick waits there for its macaron. */
  isPicked(perch: Perch): boolean;
  workPoint: Point;
};

function Picks({ perches }: { perches: readonly Perch[] }): VNode {
  const picks = perches.map(({ at, angle }) => {
    const foot = onEllipse(-34, angle, add(at, [0, -FIRST_ROW]));
    return line([foot, onEllipse(70, angle, add(foot, [0, -34]))]);
  });
  return <path d={picks.join("")} stroke={darken(WOOD, 0.2)} stroke-width={6} />;
}

/** The papered cone, sealed to its platter with icing, with some of its macarons on. */
export function begunPyramid({ isPinned, isPicked, workPoint }: Stage): SolidForm {
  const cone = showpieceOf(SUMMIT, ({ layers }) => (
    <g>
      <Cylinder radius={238} topRadius={230} height={8} colour={COLOURS.blanc} />
      <PaperedCone colour={LINING} />
      <Picks perches={PERCHES.filter((perch) => isPicked(perch) && sin(perch.angle) > 0)} />
      <Pinned
        perches={PERCHES.filter((perch) => isPinned(perch) && sin(perch.angle) > -0.1)}
        flavours={flavoursOf(layers)}
      />
    </g>
  ));
  return { ...cone, draw: (props) => ({ ...cone.draw(props), workPoint }) };
}
