import type { VNode } from "preact";
import { Arrow } from "../../../kit/arrow";
import { At } from "../../../kit/at";
import { Cylinder } from "../../../kit/cylinder";
import { Hand } from "../../../kit/hand";
import { Shadow } from "../../../kit/light";
import { wallFill } from "../../../kit/paint";
import { arc } from "../../../kit/projection";
import { LINING } from "../../../places/trough";

const RADIUS = 170;
const CONE_HEIGHT = 470;

/** The cone of a pyramid, with paper being pulled tight around it. */
export function WrappedCone(): VNode {
  return (
    <At at={[440, 610]}>
      <Shadow rx={RADIUS} />
      <path
        d={`M20 ${-CONE_HEIGHT}Q170-420 290-380L360-70Q260-30 ${RADIUS} 0Z`}
        fill={wallFill(LINING, 180)}
      />
      <Cylinder radius={RADIUS} topRadius={22} height={CONE_HEIGHT} colour={LINING} />
      <Hand pose="pinch" at={[312, -220]} turn={22} scale={0.9} />
      <Hand pose="fist" at={[-84, -200]} scale={0.9} mirror />
      <Arrow along={arc(RADIUS + 50, 20, 130)} />
    </At>
  );
}
