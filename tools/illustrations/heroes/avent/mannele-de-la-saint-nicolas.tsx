import type { VNode } from "preact";
import { GOLDEN, glazed } from "../../forms/viennoiseries/bake";
import { Mannele } from "../../forms/viennoiseries/bonshommes";
import { WholeCitrus } from "../../ingredients/fruit/whole-citrus";
import { At } from "../../kit/at";
import { radial } from "../../kit/paint";
import { PORCELAIN } from "../../kit/plate";
import { pathOf } from "../../kit/surface";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { Platter } from "../viennoiseries/platter";

const BOWL = bowlOf({ radius: 135, height: 108, inside: PORCELAIN });

export default function ManneleDeLaSaintNicolas({ palette }: HeroProps): VNode {
  return (
    <g>
      <Platter
        at={[605, 425]}
        halfWidth={350}
        halfDepth={500}
        facing={14}
        colour={palette.enamel}
      />
      <At at={[160, 275]} scale={0.9}>
        <Filled vessel={BOWL} palette={palette}>
          <path
            d={pathOf(BOWL.surfaceAt(0.85))}
            fill={radial([
              [0.6, COLOURS.cacao],
              [1, COLOURS.café],
            ])}
          />
        </Filled>
      </At>
      <Mannele at={[465, 372]} scale={0.88} facing={6} bake={glazed(GOLDEN)} raisins />
      <Mannele at={[760, 475]} scale={0.88} facing={-2} bake={glazed(GOLDEN)} raisins />
      <WholeCitrus at={[85, 560]} fruit="orange" />
      <WholeCitrus at={[110, 690]} fruit="orange" />
    </g>
  );
}
