import type { VNode } from "preact";
import { PuffPastry } from "../../forms/tarts/puff-pastry";
import { CrossedIcing, ICING_DOME, TARTLET } from "../../forms/tarts/tartlet-tops";
import { GOLDEN } from "../../forms/viennoiseries/bake";
import { Flakes } from "../../forms/viennoiseries/flakes";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { type Point, sample } from "../../kit/maths";
import { circle, resized } from "../../kit/outlines";
import { line } from "../../kit/paths";
import { pointOn, round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { Opened, type Sliceable } from "../parts/cutaway";
import { EnamelPlate } from "../parts/enamel-plate";
import { AlmondSection } from "./parts/almond-section";

const { radius, height } = TARTLET;
const ICING = round(radius - 5, { at: [0, -height], dome: ICING_DOME });
const CRUST_LINE = sample(8, (share) => pointOn(ICING, [share, 0]));
const PROFILE: Point[] = [...CRUST_LINE, [radius, -height], [radius, 0]];
const BEHIND: Point[] = [
  [330, 412],
  [742, 420],
];

const CONVERSATION: Sliceable = {
  whole: (
    <g>
      <PuffPastry outline={circle(radius * 2, 36)} height={height * 2} bake={GOLDEN} scale={0.5} />
      <Texture of="powder">
        <CrossedIcing at={ICING.at} baked />
      </Texture>
    </g>
  ),
  profile: PROFILE,
  section: (
    <g>
      <At scale={0.5}>
        <AlmondSection profile={resized(PROFILE, 2)} pastry={30} />
      </At>
      <path d={line(CRUST_LINE)} fill="none" stroke={COLOURS.lait} stroke-width={9} />
    </g>
  ),
};

export default function Conversations({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[535, 488]} radius={480} colour={palette.enamel} />
      {BEHIND.map((at) => (
        <At at={at} scale={1.68}>
          <Shadow rx={radius} opacity={0.5} />
          {CONVERSATION.whole}
        </At>
      ))}
      <At at={[520, 590]} scale={1.9}>
        <Opened pastry={CONVERSATION} cuts={[24, 132]} />
      </At>
      <Flakes at={[560, 668]} radius={70} />
    </g>
  );
}
