import type { VNode } from "preact";
import { GOLDEN } from "../../forms/viennoiseries/bake";
import { Mannele } from "../../forms/viennoiseries/bonshommes";
import { WholeCitrus } from "../../ingredients/fruit/whole-citrus";
import { At } from "../../kit/at";
import { Paper } from "../../kit/boards";
import { radial } from "../../kit/paint";
import { PORCELAIN } from "../../kit/plate";
import { pathOf } from "../../kit/surface";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";

const BOWL = bowlOf({ radius: 135, height: 108, inside: PORCELAIN });

export default function ManneleDeLaSaintNicolas({ palette }: HeroProps): VNode {
  return (
    <g>
      <Paper at={[555, 425]} turn={-7} halfWidth={335} halfDepth={530} />
      <At at={[175, 275]} scale={0.92}>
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
      <Mannele at={[420, 365]} scale={0.93} facing={6} bake={GOLDEN} raisins />
      <Mannele at={[740, 480]} scale={0.93} facing={-2} bake={GOLDEN} raisins />
      <WholeCitrus at={[110, 600]} fruit="orange" />
      <WholeCitrus at={[190, 690]} fruit="orange" />
    </g>
  );
}
