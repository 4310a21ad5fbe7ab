import type { VNode } from "preact";
import { Aside } from "../../ingredients/aside";
import { Arrow } from "../../kit/arrow";
import { Hand } from "../../kit/hand";
import { add, cos, polar } from "../../kit/maths";
import { arc } from "../../kit/projection";
import { pointOn } from "../../kit/surface";
import { Table } from "../../kit/table";
import { WHISK_REACH, Whisk } from "../../utensils/whisk";
import { Dipped } from "../dipped";
import type { Scene, Setting } from "../scene";
import { stage, WORK_BOX } from "../stage";

const HAND_SCALE = 0.88;
const SUNK = 74;

/** `angle` is how far round the bowl the whisk has got. */
export function Whisking({ angle, ...setting }: Setting & { angle: number }): VNode {
  const { art, top } = stage(setting, WORK_BOX);
  const tip = pointOn(top, add(polar(0.26, angle), [0, -0.14]));
  const slant = -33 - 5 * cos(angle);
  const colour = setting.subject?.layers[0]?.colour;
  const hand = (
    <Hand
      pose="grip"
      at={add(tip, polar(WHISK_REACH * HAND_SCALE - SUNK, slant))}
      turn={slant}
      scale={HAND_SCALE}
    >
      <Whisk />
    </Hand>
  );
  return (
    <g>
      {art}
      {colour ? (
        <Dipped at={tip} radius={84} colour={colour}>
          {hand}
        </Dipped>
      ) : (
        hand
      )}
      <Arrow along={arc(top.halfWidth * 0.72, 120, 245, add(top.at, [0, -18]))} />
    </g>
  );
}

export default {
  usualPlaces: { none: "cul-de-poule" },
  draw: (props) => (
    <g>
      <Table palette={props.palette} />
      <Whisking {...props} angle={20} />
      <Aside ingredients={props.ingredients} palette={props.palette} />
    </g>
  ),
} satisfies Scene;
