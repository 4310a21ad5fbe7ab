import type { VNode } from "preact";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { roundWall } from "../../kit/cylinder";
import { backToFront, lerp, times } from "../../kit/maths";
import { onEllipse } from "../../kit/projection";
import { round } from "../../kit/surface";
import { perchesOn } from "../cone";
import type { SolidForm } from "../form";
import { coloursOf, type DrawnLayer, splitBody } from "../layers";
import { NougatineBase } from "./nougatine-base";
import { Puff } from "./puff";

const CONE = {
  rows: [12, 11, 9, 8, 7, 5, 4],
  radius: 178,
  topRadius: 40,
  rowHeight: 62,
  elevation: 62,
};
const CHOU_SCALE = 0.5;
const SUMMIT = CONE.rows.length * CONE.rowHeight;
export const CONE_HEIGHT = SUMMIT + 76;

export type ChouxLook = { colour: string; icing?: string };

export function chouxLookOf(layers: readonly DrawnLayer[]): ChouxLook {
  const [body, ...above] = splitBody(layers, "doré");
  return { colour: body.colour, icing: coloursOf(above)[0]?.colour };
}

/** Every row, up to the chou that closes it. */
export function ClosedCone(look: ChouxLook): VNode {
  return (
    <g>
      <At at={[0, -20]}>
        <path d={roundWall(CONE.radius, SUMMIT - 20, 20)} fill={browning(0.88)} />
      </At>
      {perchesOn(CONE).map(({ at, pose, row, index }) => (
        <Puff {...look} scale={CHOU_SCALE} at={at} pose={pose} variant={row + index} />
      ))}
      <Puff {...look} scale={CHOU_SCALE} at={[0, 4 - SUMMIT]} variant={0} />
    </g>
  );
}

/** The first rows on their base, while the hollow and the far side can still be seen. */
export function openCone(rowCount: number): SolidForm {
  const spots = CONE.rows.slice(0, rowCount).flatMap((count, row) => {
    const reach = lerp(CONE.radius, CONE.topRadius, row / (CONE.rows.length - 1));
    return backToFront(
      times(count, (index) => ({
        at: onEllipse(reach, 90 + ((index + row / 2) * 360) / count, [
          0,
          -row * CONE.rowHeight * 0.8,
        ]),
      })),
    );
  });
  const height = rowCount * CONE.rowHeight;
  return {
    kind: "solid",
    usualPlace: "assiette",
    draw: ({ layers }) => ({
      art: (
        <NougatineBase>
          {spots.map(({ at }, variant) => (
            <Puff {...chouxLookOf(layers)} scale={CHOU_SCALE} at={at} variant={variant} />
          ))}
        </NougatineBase>
      ),
      footprint: round(CONE.radius),
      height,
      top: round(CONE.radius, { at: [0, -height] }),
      workPoint: [CONE.radius * 0.8, -height],
    }),
  };
}
