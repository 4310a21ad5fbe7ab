import type { VNode } from "preact";
import type { CakeSize } from "../../forms/cakes/round-cake";
import { At, Flat } from "../../kit/at";
import { dim } from "../../kit/colour";
import { Cylinder, Disc, roundWall } from "../../kit/cylinder";
import { Dollop } from "../../kit/dollop";
import { Shadow } from "../../kit/light";
import { add, type Point } from "../../kit/maths";
import { wallFill } from "../../kit/paint";
import { Plate, PORCELAIN } from "../../kit/plate";
import { CitrusSlice } from "../../toppings/fruit/citrus";
import { COLOURS } from "../../vocabulary/colours";
import { CutCake } from "./parts/cut-cake";
import { LooseCrumbs } from "./parts/loose-crumbs";

const SIZE: CakeSize = { radius: 300, topRadius: 316, height: 125, dome: 44 };
const CRUMB = "#fdeaa8";
const POT = { radius: 62, topRadius: 76, height: 150 };

/** The pot that measures everything. */
function YoghurtPot({ colour }: { colour: string }): VNode {
  const mouth: Point = [0, -POT.height];
  return (
    <g>
      <Shadow rx={POT.radius} />
      <Cylinder {...POT} colour={PORCELAIN} />
      <At at={[0, -38]}>
        <path d={roundWall(65.5, 66, 72)} fill={wallFill(colour)} />
      </At>
      <Disc at={add(mouth, [0, 6])} radius={POT.topRadius + 8} fill={dim(PORCELAIN, 0.14)} />
      <Disc at={mouth} radius={POT.topRadius + 8} fill="#ffffff" />
      <Disc at={mouth} radius={POT.topRadius - 4} fill={wallFill(COLOURS.lait, 180)} />
      <Dollop at={add(mouth, [0, 8])} scale={0.62} colour={COLOURS.blanc} />
    </g>
  );
}

export default function GateauAuYaourt({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[590, 462]}>
        <Plate radius={415} />
        <CutCake size={SIZE} colour={COLOURS.doré} texture="crust" crumb={CRUMB} gap={[38, 112]} />
        <LooseCrumbs at={[60, 118]} colour={COLOURS.biscuit} />
      </At>
      <At at={[140, 630]}>
        <YoghurtPot colour={palette.enamel} />
      </At>
      <At at={[275, 682]}>
        <Shadow rx={66} />
        <Cylinder radius={70} height={10} colour={COLOURS.citron} />
        <Flat at={[0, -10]}>
          <CitrusSlice fruit="lemon" />
        </Flat>
      </At>
    </g>
  );
}
