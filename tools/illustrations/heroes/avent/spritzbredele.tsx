import type { VNode } from "preact";
import { Spritz } from "../../forms/biscuits/shaped/serpentins";
import { browning } from "../../kit/colour";
import { PORCELAIN } from "../../kit/plate";
import { LooseHazelnuts } from "../parts/loose-nuts";
import { Platter } from "../parts/platter";

const POSES = [
  { at: [340, 345], facing: -8 },
  { at: [730, 350], facing: 10 },
  { at: [290, 545], facing: 6 },
  { at: [790, 540], facing: -14 },
  { at: [540, 460], facing: -24 },
] as const;

export default function Spritzbredele(): VNode {
  return (
    <g>
      <Platter at={[540, 440]} halfWidth={460} halfDepth={440} facing={0} colour={PORCELAIN} />
      {POSES.map((pose) => (
        <Spritz {...pose} scale={1.42} tilt={0.64} colour={browning(0.29)} dipped />
      ))}
      <LooseHazelnuts at={[135, 675]} />
    </g>
  );
}
