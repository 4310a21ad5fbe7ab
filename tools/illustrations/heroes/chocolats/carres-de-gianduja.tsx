import type { VNode } from "preact";
import { Block } from "../../forms/sweets/block";
import { SunkHazelnut } from "../../forms/sweets/set-nuts";
import { At } from "../../kit/at";
import { add, backToFront, rotated, times } from "../../kit/maths";
import { project } from "../../kit/projection";
import { LooseHazelnuts } from "../parts/loose-nuts";
import { Platter } from "../parts/platter";

const GIANDUJA = "#7f4d2e";
const HEIGHT = 66;
const FACING = 57;
const SPACING = 240;

export default function CarresDeGianduja(): VNode {
  const squares = times(6, (index) => ({
    at: add(
      [545, 470],
      project(
        rotated([(Math.floor(index / 3) - 0.5) * SPACING, ((index % 3) - 1) * SPACING], FACING),
      ),
    ),
  }));
  return (
    <g>
      <Platter at={[545, 470]} halfWidth={262} halfDepth={385} facing={FACING} colour="#dcbc72" />
      {backToFront(squares).map(({ at }, shape) => (
        <At at={at} scale={1.38}>
          <Block colour={GIANDUJA} finish="cut" height={HEIGHT} facing={FACING} />
          <SunkHazelnut at={[0, -HEIGHT]} shape={shape} scale={1.45} />
        </At>
      ))}
      <LooseHazelnuts at={[150, 660]} scale={1.4} />
    </g>
  );
}
