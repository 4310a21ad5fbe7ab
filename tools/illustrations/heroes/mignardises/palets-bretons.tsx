import type { VNode } from "preact";
import { Biscuit, type BiscuitProps, type BiscuitShape } from "../../forms/petits-fours/biscuit";
import { At, type Placement, stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import type { HeroProps } from "../hero";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { BakedIn } from "./parts/baked-in";
import { KeepsakeTin } from "./parts/keepsake-tin";

const PALET: BiscuitShape = {
  halfWidth: 84,
  halfDepth: 84,
  reaches: [0.94, 0.97, 1, 0.95, 0.84, 0.5, 0],
  heights: [0, 22, 44, 49, 45, 46, 47],
  heats: [0.56, 0.36, 0.46, 0.52, 0.3, 0.3, 0.26],
  lumps: 1.2,
};
const SALT = "M-3-2 2-3 3 2-2 3Z";
const IN_THE_TIN: (BiscuitProps & Placement)[] = [
  { at: [-120, -10], tip: 12 },
  { at: [125, -10], tip: 14, rise: 6 },
  { at: [-180, 95], rise: -10 },
  { at: [185, 100], rise: 12 },
  { at: [0, 165] },
  { at: [5, 30], tip: 5 },
];

const Palet = stamp((props: BiscuitProps) => (
  <Biscuit {...props} shape={PALET}>
    <At at={[0, props.cut ? -34 : 0]}>
      <BakedIn
        count={26}
        radius={props.cut ? 32 : 66}
        variant={props.variant}
        piece={() => <ellipse rx={2} ry={1} fill={browning(0.55)} fill-opacity={0.6} />}
      />
      <BakedIn
        count={7}
        radius={36}
        variant={props.variant}
        piece={() => <path d={SALT} fill="#ffffff" stroke={browning(0.5)} stroke-width={0.4} />}
      />
    </At>
  </Biscuit>
));

export default function PaletsBretons({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[600, 450]}>
        <KeepsakeTin colour={palette.enamel}>
          {IN_THE_TIN.map((lying, variant) => (
            <Palet {...lying} variant={variant} scale={1.45} />
          ))}
        </KeepsakeTin>
      </At>
      <Palet at={[225, 620]} scale={1.55} />
      <Palet at={[235, 550]} scale={1.55} variant={2} />
      <LooseCrumbs at={[640, 680]} colour={browning(0.3)} />
      <Palet at={[490, 685]} scale={1.55} facing={-10} cut />
    </g>
  );
}
