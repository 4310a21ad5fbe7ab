import type { VNode } from "preact";
import { GOLDEN, glazed } from "../../forms/viennoiseries/bake";
import { Mannele } from "../../forms/viennoiseries/bonshommes";
import { WholeCitrus } from "../../ingredients/fruit/whole-citrus";
import { At } from "../../kit/at";
import { radial } from "../../kit/paint";
import { Plate, PORCELAIN } from "../../kit/plate";
import { pathOf } from "../../kit/surface";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";

const BOWL = bowlOf({ radius: 135, height: 108, inside: PORCELAIN });

export default function ManneleDeLaSaintNicolas({ palette }: HeroProps): VNode {
  return (
    <g>
      <Plate at={[555, 460]} radius={475} />
      <At at={[170, 255]} scale={0.85}>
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
      <Mannele at={[395, 445]} scale={0.88} facing={4} bake={glazed(GOLDEN)} raisins />
      <Mannele at={[725, 470]} scale={0.88} facing={-12} bake={glazed(GOLDEN)} raisins />
      <WholeCitrus at={[90, 660]} fruit="orange" />
      <WholeCitrus at={[190, 706]} fruit="orange" />
    </g>
  );
}
