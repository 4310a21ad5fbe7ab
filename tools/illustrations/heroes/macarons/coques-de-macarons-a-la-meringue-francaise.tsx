import type { VNode } from "preact";
import { RisenShell, UpturnedShell } from "../../forms/macarons/coques";
import { MacaronShell } from "../../forms/macarons/shell";
import { CrackedShell } from "../../ingredients/dairy/egg";
import { At } from "../../kit/at";
import { Tray } from "../../kit/boards";
import { Shadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { FLAVOURS } from "./parts/flavours";

const { shell } = FLAVOURS.vanilla;
const SCALE = 1.38;
const IN_ROWS: Point[] = [
  [380, 318],
  [690, 318],
  [250, 470],
  [540, 450],
];

export default function CoquesALaMeringueFrancaise(): VNode {
  return (
    <g>
      <Tray at={[525, 450]} halfWidth={440} halfDepth={480} lined={false} />
      {IN_ROWS.map((at) => (
        <At at={at} scale={SCALE}>
          <RisenShell colour={shell} />
        </At>
      ))}
      <At at={[790, 590]} scale={SCALE}>
        <UpturnedShell colour={shell} />
      </At>
      <Shadow at={[560, 622]} rx={120} ry={46} />
      <MacaronShell at={[556, 590]} scale={SCALE} colour={shell} pose={{ tilt: 0.3, lean: -22 }} />
      <CrackedShell at={[96, 690]} scale={1.4} yolk />
      <CrackedShell at={[206, 730]} scale={1.3} />
    </g>
  );
}
