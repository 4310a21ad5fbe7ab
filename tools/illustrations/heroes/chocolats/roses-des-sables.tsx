import type { VNode } from "preact";
import { Flake, FlakyRock } from "../../forms/sweets/rocks";
import { Wrapper } from "../../ingredients/containers/wrapper";
import type { Point } from "../../kit/maths";
import { warmed } from "../../kit/paint";
import { leanOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";

const CHOCOLATE = warmed(COLOURS["chocolat noir"], 0.08);
const CORN = "#e8a83e";
const ROSES: Point[] = [
  [455, 370],
  [790, 420],
  [265, 540],
  [600, 585],
];
const SPILT: Point[] = [
  [110, 650],
  [190, 690],
  [205, 648],
  [290, 700],
  [120, 705],
];

export default function RosesDesSables(): VNode {
  return (
    <g>
      <Wrapper at={[545, 470]} halfWidth={215} halfDepth={205} facing={-10} scale={2} />
      {ROSES.map((at, shape) => (
        <FlakyRock at={at} colour={CHOCOLATE} shape={shape} scale={1.45 + shape * 0.06} />
      ))}
      {SPILT.map((at, shape) => (
        <Flake at={at} colour={CORN} shape={shape} turn={leanOf(shape)} scale={1.2} />
      ))}
    </g>
  );
}
