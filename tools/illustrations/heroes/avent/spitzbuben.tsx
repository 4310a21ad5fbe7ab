import type { VNode } from "preact";
import { JamSandwich } from "../../forms/biscuits/cut/lunettes";
import { times } from "../../kit/maths";
import { COLOURS } from "../../vocabulary/colours";
import { EnamelPlate } from "../macarons/parts/stoneware";
import { FIR_GREEN } from "./biscuit-props/festive-colours";
import { FirSprig } from "./biscuit-props/fir-sprig";

export const SPITZBUB = { colour: COLOURS.blond, jam: COLOURS.framboise, dusted: true };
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
      <FirSprig at={[130, 680]} turn={205} scale={0.85} />
    </g>
  );
}
