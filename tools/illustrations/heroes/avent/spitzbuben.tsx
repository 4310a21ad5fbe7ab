import type { VNode } from "preact";
import { JamSandwich } from "../../forms/biscuits/cut/lunettes";
import type { Point } from "../../kit/maths";
import { times } from "../../kit/maths";
import { COLOURS } from "../../vocabulary/colours";
import { EnamelPlate } from "../parts/enamel-plate";
import { LooseRaspberry } from "../parts/loose-fruit";
import { FIR_GREEN } from "./parts/festive-colours";

export const SPITZBUB = { colour: COLOURS.blond, jam: COLOURS.framboise, dusted: true };
const BERRY_SPOTS: Point[] = [
  [75, 660],
  [155, 705],
];
const SCALE = 1.55;

export default function Spitzbuben(): VNode {
  return (
    <g>
      <EnamelPlate at={[535, 480]} radius={470} colour={FIR_GREEN} />
      <JamSandwich {...SPITZBUB} at={[735, 415]} scale={SCALE} />
      {times(4, (storey) => (
        <JamSandwich
          {...SPITZBUB}
          at={[385 + (storey % 2) * 14, 410 - storey * 50]}
          scale={SCALE}
        />
      ))}
      <JamSandwich {...SPITZBUB} at={[315, 575]} scale={SCALE} />
      <JamSandwich {...SPITZBUB} at={[625, 545]} scale={SCALE * 1.06} tilt={0.8} turn={10} />
      {BERRY_SPOTS.map((at, shape) => (
        <LooseRaspberry at={at} shape={shape} scale={1.25} />
      ))}
    </g>
  );
}
