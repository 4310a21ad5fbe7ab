import type { VNode } from "preact";
import { Crescent } from "../../forms/biscuits/shaped/lunes";
import { At } from "../../kit/at";
import { browning, darken } from "../../kit/colour";
import { TILT } from "../../kit/projection";
import { inset, pathOf, scatterOn } from "../../kit/surface";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import { VanillaFlower, VanillaPod } from "../../toppings/vanilla";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { HOLLY_RED } from "./parts/festive-colours";

const BOWL = bowlOf({ radius: 370, height: 190, inside: HOLLY_RED });
const BED = BOWL.surfaceAt(0.72);
const CRESCENT = { colour: COLOURS.blond, sugared: true, tilt: 0.68, scale: 1.25 };
const HEAP = [
  { at: [-190, -160], facing: -50 },
  { at: [190, -150], facing: 40 },
  { at: [-115, -275], facing: -14 },
  { at: [125, -270], facing: 24 },
  { at: [-95, -75], facing: 160 },
  { at: [105, -60], facing: -20 },
  { at: [0, -190], facing: 6 },
] as const;

export default function CroissantsDeLuneALaVanille({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[585, 520]}>
        <Filled vessel={BOWL} palette={{ ...palette, enamel: HOLLY_RED }}>
          <path d={pathOf(BED)} fill={darken(HOLLY_RED, 0.6)} />
          {scatterOn(inset(BED, 70), 11, "crescents", 0).map(({ at }, index) => (
            <Crescent {...CRESCENT} at={at} tilt={TILT} facing={(index % 3) * 115} />
          ))}
          <path d={pathOf(BOWL.rim)} fill={browning(0.62)} fill-opacity={0.3} />
          {HEAP.map((pose) => (
            <Crescent {...CRESCENT} {...pose} />
          ))}
        </Filled>
      </At>
      <VanillaPod at={[560, 690]} turn={-6} />
      <VanillaFlower at={[700, 655]} scale={0.8} />
      <Crescent {...CRESCENT} at={[170, 545]} facing={-28} />
      <Crescent {...CRESCENT} at={[350, 640]} facing={14} />
    </g>
  );
}
