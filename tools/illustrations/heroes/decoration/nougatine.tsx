import type { VNode } from "preact";
import { NougatineSail, NougatineShard, NougatineSlab } from "../../forms/decorations/brittle";
import { At, type Placement } from "../../kit/at";
import { darken } from "../../kit/colour";
import { circle } from "../../kit/outlines";
import { LooseAlmonds } from "../parts/loose-nuts";
import { Platter, SLATE } from "../parts/platter";

const CARAMEL = "#d68c2c";
const BASE = 250;
const BASE_HEIGHT = 16;
const SAILS: Placement[] = [
  { at: [-130, -14], turn: -9, scale: 1.12 },
  { at: [130, -12], turn: 9, scale: 1.15 },
  { at: [0, 34], scale: 1.5 },
];

export default function Nougatine(): VNode {
  return (
    <g>
      <Platter at={[520, 510]} halfWidth={430} halfDepth={385} facing={-4} colour={SLATE} />
      <At at={[580, 440]}>
        <NougatineSlab outline={circle(BASE)} colour={darken(CARAMEL, 0.1)} />
        <At at={[0, -BASE_HEIGHT]}>
          {SAILS.map((placement) => (
            <NougatineSail {...placement} colour={CARAMEL} />
          ))}
        </At>
      </At>
      <NougatineShard at={[215, 540]} shape={1} colour={CARAMEL} scale={1.1} />
      <NougatineShard at={[400, 630]} shape={0} colour={CARAMEL} scale={1.2} />
      <NougatineShard at={[640, 640]} shape={3} colour={CARAMEL} />
      <LooseAlmonds at={[835, 600]} />
    </g>
  );
}
