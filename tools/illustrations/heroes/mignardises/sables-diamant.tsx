import type { VNode } from "preact";
import {
  Biscuit,
  type BiscuitProps,
  type BiscuitShape,
  skinOf,
} from "../../forms/petits-fours/biscuit";
import { stamp } from "../../kit/at";
import { seen } from "../../kit/attitude";
import { browning, LIGHT } from "../../kit/colour";
import { add, times } from "../../kit/maths";
import { circle, turned } from "../../kit/outlines";
import { polygon, xy } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { Slate } from "../parts/platter";

const SABLE: BiscuitShape = {
  halfWidth: 72,
  halfDepth: 72,
  reaches: [0.98, 1, 0.99, 0.9, 0.55, 0],
  heights: [0, 16, 31, 38, 41, 42],
  heats: [0.54, 0.38, 0.36, 0.2, 0.12, 0.1],
};
const CRYSTALS = 620;

function SugarCollar({ variant = 0, ...attitude }: BiscuitProps): VNode {
  const random = seeded(variant);
  const skin = skinOf(SABLE, variant);
  const spots = times(CRYSTALS, (index) => {
    const isOnRim = index % 3 === 0;
    const { at } = isOnRim
      ? skin(random.between(0, 1), random.between(0.44, 0.56))
      : skin(random.between(0, 0.5), random.between(0.02, 0.45));
    return seen(at, attitude);
  });
  const crystals = spots
    .map((at) =>
      polygon(
        turned(circle(random.between(0.7, 1.9), 4), random.between(0, 90)).map((corner) =>
          add(at, corner),
        ),
      ),
    )
    .join("");
  const sparks = spots
    .slice(0, 3)
    .map((at) => `M${xy(at)}m-6 0q6 0 6-6q0 6 6 6q-6 0-6 6q0-6-6-6`)
    .join("");
  return (
    <g>
      <path d={crystals} transform="translate(0.6 0.8)" fill={browning(0.62)} fill-opacity={0.55} />
      <path d={crystals} fill={LIGHT} fill-opacity={0.8} />
      <path d={sparks} fill="#ffffff" />
    </g>
  );
}

const Diamond = stamp((props: BiscuitProps) => (
  <g>
    <Biscuit {...props} shape={SABLE} />
    <SugarCollar {...props} />
  </g>
));

export default function SablesDiamant(): VNode {
  return (
    <g>
      <Slate at={[540, 540]} facing={-8} scale={1.1} />
      <Diamond at={[790, 490]} scale={1.7} variant={1} />
      {times(4, (level) => (
        <Diamond at={[470 + (level % 2) * 14, 490 - level * 64]} scale={1.7} variant={level} />
      ))}
      <Diamond at={[250, 570]} scale={1.7} variant={2} />
      <Diamond at={[715, 570]} scale={1.7} tip={8} rise={18} />
      <Diamond at={[450, 640]} scale={1.7} variant={3} />
    </g>
  );
}
