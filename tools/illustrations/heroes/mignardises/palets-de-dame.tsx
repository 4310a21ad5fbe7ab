import type { VNode } from "preact";
import { Biscuit, type BiscuitProps, type BiscuitShape } from "../../forms/petits-fours/biscuit";
import { stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Glow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { CakeStand } from "../../kit/plate";
import { Raisin } from "../../toppings/fruit/dried-fruit";
import type { HeroProps } from "../hero";
import { BakedIn } from "./parts/baked-in";

const PALET: BiscuitShape = {
  halfWidth: 88,
  halfDepth: 88,
  reaches: [0.99, 1, 0.92, 0.76, 0.45, 0],
  heights: [0, 3, 7, 12, 15, 16],
  heats: [0.66, 0.62, 0.46, 0.2, 0.1, 0.08],
  lumps: 1.5,
};
const ON_THE_STAND: Point[] = [
  [430, 290],
  [660, 292],
  [290, 385],
  [795, 390],
  [425, 470],
  [665, 472],
  [540, 360],
];

const Palet = stamp((props: BiscuitProps) => (
  <Biscuit {...props} shape={PALET} texture="powder">
    <BakedIn
      count={5}
      radius={56}
      variant={props.variant}
      piece={(index) => (
        <g>
          <Glow rx={20} ry={16} colour={browning(0.5)} opacity={0.7} />
          <Raisin shape={index} scale={0.72} />
        </g>
      )}
    />
  </Biscuit>
));

export default function PaletsDeDame({ palette }: HeroProps): VNode {
  return (
    <g>
      <CakeStand at={[540, 390]} radius={420} colour={palette.enamel} />
      {ON_THE_STAND.map((at, variant) => (
        <Palet at={at} variant={variant} tip={6 + variant} scale={1.5} />
      ))}
    </g>
  );
}
