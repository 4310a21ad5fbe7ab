import type { VNode } from "preact";
import type { CakeSize } from "../../forms/cakes/round-cake";
import { MarzipanLeaf } from "../../forms/decorations/marzipan-leaf";
import { MarzipanRose } from "../../forms/decorations/marzipan-rose";
import { At, type Placement } from "../../kit/at";
import { darken, lighten } from "../../kit/colour";
import { Plate } from "../../kit/plate";
import { COLOURS } from "../../vocabulary/colours";
import { IcedCake } from "./parts/iced-cake";

const CAKE: CakeSize = { radius: 345, topRadius: 345, height: 105, dome: 0 };
const PINK = "#f0a6ae";
const LEAVES: Placement[] = [
  { at: [-170, -170], turn: 24, mirror: true },
  { at: [160, -180], turn: -26 },
  { at: [-170, -90], turn: -10, mirror: true },
  { at: [170, -80], turn: 8 },
  { at: [0, -90], turn: -62, mirror: true, scale: 0.9 },
];

export default function RosesEnPateDAmande(): VNode {
  return (
    <At at={[535, 520]}>
      <Plate radius={440} />
      <IcedCake size={CAKE} colour={COLOURS.ivoire} pearls={PINK} />
      {LEAVES.map((placement) => (
        <MarzipanLeaf {...placement} colour={COLOURS.vert} />
      ))}
      <MarzipanRose
        at={[10, -205]}
        colour={lighten(PINK, 0.25)}
        lean={12}
        facing={0}
        scale={1.45}
      />
      <MarzipanRose
        at={[115, -80]}
        colour={darken(PINK, 0.08)}
        lean={26}
        facing={-30}
        scale={1.3}
      />
      <MarzipanRose at={[-95, -70]} colour={PINK} lean={28} facing={22} scale={1.5} />
    </At>
  );
}
