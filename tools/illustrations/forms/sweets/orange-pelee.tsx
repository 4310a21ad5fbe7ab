import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { ballFill, topFill } from "../../kit/paint";
import { rectangular } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { COLOURS } from "../../vocabulary/colours";
import { levelFigure } from "../figures";
import type { SolidForm } from "../form";
import { LinedOrange, ORANGE_RADIUS, RIND } from "./orange-incisee";

const FLESH = "#f6b866";
const OUTSIDE = "M-140-64C-110 40 110 40 140-64Z";
const PITH = "M-140-64C-70-112 70-112 140-64 80-6-80-6-140-64Z";

/** A quarter of the peel on its back, pith upwards. */
const PeelQuarter = stamp(() => (
  <g>
    <Shadow rx={110} ry={30} />
    <Texture of="crust">
      <path d={OUTSIDE} fill={ballFill(RIND)} />
      <path d={PITH} fill={topFill(COLOURS.ivoire)} stroke={RIND} stroke-width={6} />
    </Texture>
  </g>
));

function draw(): Figure {
  const art = (
    <g>
      <LinedOrange at={[-220, -20]} scale={0.88} colour={FLESH} lines={[-66, -34, -2, 30, 62]} />
      <PeelQuarter at={[130, -80]} turn={-6} />
      <PeelQuarter at={[230, 40]} turn={8} />
      <PeelQuarter at={[-210, 160]} turn={5} />
      <PeelQuarter at={[80, 150]} turn={-8} />
    </g>
  );
  return levelFigure(art, rectangular(390, 340), ORANGE_RADIUS / 2);
}

export default { kind: "solid", usualPlace: "planche", draw } satisfies SolidForm;
