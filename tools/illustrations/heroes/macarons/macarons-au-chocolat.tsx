import type { VNode } from "preact";
import { Resting } from "../../forms/macarons/resting";
import { ChocolateBar } from "../../ingredients/chocolate/bar";
import { Wrapper } from "../../ingredients/containers/wrapper";
import { At } from "../../kit/at";
import { Board } from "../../kit/boards";
import { Shadow } from "../../kit/light";
import { COLOURS } from "../../vocabulary/colours";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { FLAVOURS } from "./parts/flavours";

const MACARON = { flavour: FLAVOURS.chocolate, scale: 1.34 };
const BAR = COLOURS["chocolat noir"];

export default function MacaronsAuChocolat(): VNode {
  return (
    <g>
      <Board at={[530, 520]} halfWidth={440} halfDepth={320} />
      <Wrapper at={[560, 510]} halfWidth={345} halfDepth={235} facing={-10} />
      <Resting {...MACARON} at={[690, 462]} />
      <Resting {...MACARON} at={[410, 476]} />
      <Resting {...MACARON} at={[548, 338]} lean={-4} />
      <Resting {...MACARON} at={[670, 620]} cut={16} />
      <LooseCrumbs at={[490, 622]} colour={MACARON.flavour.shell} scale={0.8} />
      <At at={[244, 634]} scale={1.45}>
        <Shadow rx={80} ry={32} />
        <ChocolateBar colour={BAR} columns={3} rows={2} facing={14} />
        <Shadow at={[4, -14]} rx={54} ry={24} />
        <ChocolateBar at={[0, -18]} colour={BAR} columns={2} rows={2} facing={-24} />
      </At>
    </g>
  );
}
