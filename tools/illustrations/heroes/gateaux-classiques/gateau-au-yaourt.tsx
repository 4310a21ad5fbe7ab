import type { VNode } from "preact";
import { type CakeSize, cakeTop } from "../../forms/cakes/round-cake";
import { At } from "../../kit/at";
import { dim, LIGHT, lighten, mix } from "../../kit/colour";
import { Cylinder, Disc } from "../../kit/cylinder";
import { Gloss, Shadow } from "../../kit/light";
import { add, type Point } from "../../kit/maths";
import { metalFill, STEEL } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { LooseCitrusSlice } from "../parts/loose-fruit";
import { CrustCracks } from "./parts/crust-cracks";
import { CutCake } from "./parts/cut-cake";

const SIZE: CakeSize = { radius: 300, topRadius: 316, height: 125, dome: 44 };
const CRUMB = "#fdeaa8";
const GLASS = "#d5e0df";
const POT = { radius: 74, topRadius: 66, height: 128 };

/** The pot that measures everything, with its foil peeled back. */
function YoghurtPot({ colour }: { colour: string }): VNode {
  const mouth: Point = [0, -POT.height];
  return (
    <g>
      <Shadow rx={POT.radius} />
      <path
        d={dot(add(mouth, [-16, -66]), 62, 52)}
        fill={metalFill(STEEL, 30)}
        stroke={colour}
        stroke-width={5}
      />
      <Cylinder {...POT} colour={GLASS} />
      <At at={[0, -9]}>
        <Cylinder
          radius={POT.radius - 6}
          topRadius={POT.topRadius - 4}
          height={POT.height - 30}
          colour={COLOURS.blanc}
        />
      </At>
      {[10, 0].map((drop) => (
        <Disc
          at={add(mouth, [0, drop])}
          radius={POT.topRadius}
          stroke={drop ? dim(GLASS, 0.15) : lighten(GLASS, 0.6)}
          stroke-width={8}
        />
      ))}
      <path d={dot([4, -28], 36, 26)} fill={colour} />
      <path d={dot([4, -28], 28, 19)} fill="none" stroke={LIGHT} stroke-width={2} />
      <Gloss
        along={[
          [-50, -84],
          [-53, -40],
          [-54, 8],
        ]}
        width={6}
      />
    </g>
  );
}

export default function GateauAuYaourt({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[590, 462]}>
        <Plate radius={415} />
        <CutCake size={SIZE} colour={COLOURS.doré} texture="crust" crumb={CRUMB} gap={[38, 112]}>
          <CrustCracks
            top={cakeTop(SIZE)}
            reach={0.6}
            width={7}
            colour={mix(CRUMB, COLOURS.doré, 0.15)}
          />
        </CutCake>
        <LooseCrumbs at={[60, 118]} colour={COLOURS.biscuit} />
      </At>
      <At at={[140, 630]}>
        <YoghurtPot colour={palette.enamel} />
      </At>
      <LooseCitrusSlice at={[275, 682]} fruit="lemon" />
    </g>
  );
}
