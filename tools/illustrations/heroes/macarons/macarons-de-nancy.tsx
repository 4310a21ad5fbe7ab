import type { VNode } from "preact";
import { CrackedMacaron } from "../../forms/macarons/craqueles";
import { Wrapper } from "../../ingredients/containers/wrapper";
import { Disc } from "../../kit/cylinder";
import { Glow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { COLOURS } from "../../vocabulary/colours";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { LooseAlmonds } from "../parts/loose-nuts";

const MACARON = { colour: "#e2a858", scale: 1.36 };
const ON_THE_PAPER: Point[] = [
  [380, 304],
  [676, 304],
  [240, 460],
  [530, 460],
  [816, 460],
  [676, 618],
];
/** Where one has been peeled off. */
const TRACE: Point = [380, 612];

export default function MacaronsDeNancy(): VNode {
  return (
    <g>
      <Wrapper at={[530, 456]} halfWidth={450} halfDepth={490} facing={-3} />
      <Glow at={TRACE} rx={130} colour={COLOURS.blond} opacity={0.35} />
      <Disc at={TRACE} radius={118} stroke={COLOURS.blond} stroke-opacity={0.45} stroke-width={7} />
      <LooseCrumbs at={TRACE} colour={MACARON.colour} />
      {ON_THE_PAPER.map((at, shape) => (
        <CrackedMacaron {...MACARON} at={at} shape={shape} />
      ))}
      <LooseAlmonds at={[170, 664]} scale={1.1} />
    </g>
  );
}
