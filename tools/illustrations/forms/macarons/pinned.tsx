import type { VNode } from "preact";
import { At } from "../../kit/at";
import { darken, SHADOW } from "../../kit/colour";
import { Cylinder } from "../../kit/cylinder";
import { Glow, Shadow } from "../../kit/light";
import { add } from "../../kit/maths";
import { inTurn } from "../../kit/variants";
import { type Perch, perchesOn } from "../cone";
import { type ColourLayer, coloursOf, type DrawnLayer, splitBody } from "../layers";
import { type Flavour, Macaron } from "./macaron";

const CONE = {
  rows: [16, 14, 12, 10, 8, 4],
  radius: 222,
  topRadius: 50,
  rowHeight: 72,
  elevation: 52,
};
export const MACARON_SCALE = 0.47;
export const FIRST_ROW = 38;
export const SUMMIT = FIRST_ROW + CONE.rows.length * CONE.rowHeight;

export const PERCHES = perchesOn(CONE);

export type Flavours = readonly [Flavour, ...Flavour[]];

function flavourOf({ colour }: ColourLayer): Flavour {
  return { shell: colour, filling: darken(colour, 0.45) };
}

export function flavoursOf(layers: readonly DrawnLayer[]): Flavours {
  const [first, ...others] = splitBody(layers, "rose");
  return [flavourOf(first), ...coloursOf(others).map(flavourOf)];
}

/** Each row shifts its colours by half a place, which winds them into a spiral. */
function stripeOf({ row, index }: Perch): number {
  const fromFront = index - Math.floor((CONE.rows[row] ?? 0) / 2);
  return fromFront + Math.ceil(row / 2) + Math.max(...CONE.rows);
}

export function PaperedCone({ colour }: { colour: string }): VNode {
  return (
    <g>
      <Shadow rx={CONE.radius + 20} opacity={0.5} />
      <Cylinder radius={CONE.radius} topRadius={14} height={SUMMIT - 30} colour={colour} />
    </g>
  );
}

/** Macarons flat against the cone, one on each perch. */
export function Pinned({
  perches,
  flavours,
}: {
  perches: readonly Perch[];
  flavours: Flavours;
}): VNode {
  return (
    <At at={[0, -FIRST_ROW]}>
      {perches.map((perch) => (
        <g>
          <Glow at={add(perch.at, [2, 8])} rx={50} ry={46} colour={SHADOW} opacity={0.8} />
          <Macaron
            at={perch.at}
            scale={MACARON_SCALE}
            flavour={inTurn(flavours, stripeOf(perch))}
            pose={{ ...perch.pose, tilt: perch.pose.tilt * 0.85 }}
          />
        </g>
      ))}
    </At>
  );
}
