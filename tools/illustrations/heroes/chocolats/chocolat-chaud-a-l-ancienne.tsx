import type { VNode } from "preact";
import { BreakfastCup, DRINK } from "../../forms/dishes/tasses";
import { Bubbles } from "../../forms/mixtures/bubbles";
import { arcOn, Level } from "../../forms/mixtures/mixture";
import chocolatNoir from "../../ingredients/chocolate/chocolat-noir";
import { StandingShadow } from "../../ingredients/containers/pot";
import { CinnamonStick } from "../../ingredients/spices/cinnamon";
import { At } from "../../kit/at";
import { WOOD } from "../../kit/boards";
import { darken, lighten } from "../../kit/colour";
import { Cylinder, Disc } from "../../kit/cylinder";
import { Gloss, Soft } from "../../kit/light";
import { polar, sample } from "../../kit/maths";
import { metalFill } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { profileOf, silhouetteOf } from "../../kit/profile";
import { Steam } from "../../kit/steam";
import { inset, pathOf, pointOn, round } from "../../kit/surface";
import { Relief } from "../../kit/texture";
import { COPPER } from "../../utensils/pan-handle";
import { WoodenHandle } from "../../utensils/tool";
import type { HeroProps } from "../hero";

const CHOCOLATE = "#733f26";
const FROTH = "#9c6444";

const DRIP =
  "M-122-152Q-84-138-46-134C-50-118-72-122-74-102S-70-74-74-64-94-58-94-72-90-104-98-118-122-132-122-152Z";

const CHOCOLATE_POT = profileOf({ 0: 96, 10: 116, 80: 138, 180: 96, 250: 84, 262: 90 });
const POT_LID = profileOf({ 262: 94, 270: 94, 292: 64, 304: 20, 316: 16 });

/** A copper chocolatière, with its side handle and the stick of its frother through the lid. */
function ChocolatePot(): VNode {
  return (
    <g>
      <StandingShadow radius={120} height={300} />
      <path d="M80-250 150-268Q128-210 96-170Z" fill={metalFill(COPPER, 30)} />
      <At at={[-215, -175]} turn={14} mirror scale={0.85}>
        <WoodenHandle />
      </At>
      <path d={silhouetteOf(CHOCOLATE_POT)} fill={metalFill(COPPER)} />
      <Disc at={[0, -258]} radius={93} fill={darken(COPPER, 0.5)} />
      <path d={silhouetteOf(POT_LID)} fill={metalFill(lighten(COPPER, 0.1))} />
      <At at={[0, -312]}>
        <Cylinder radius={10} height={56} topRadius={13} colour={darken(WOOD, 0.25)} />
      </At>
    </g>
  );
}

function Cup(): VNode {
  const swirl = sample(26, (share) => pointOn(DRINK, polar(0.05 + share * 0.68, share * 720)));
  return (
    <g>
      <BreakfastCup>
        <Level colour={CHOCOLATE} surface={DRINK} />
        <Soft blur={3}>
          <path d={taper(swirl, 11)} fill={FROTH} fill-opacity={0.7} />
          <path d={pathOf(inset(DRINK, 10))} fill="none" stroke={FROTH} stroke-width={13} />
        </Soft>
        <Relief colour={CHOCOLATE} softness={6} shine={0.3}>
          <path d={taper(swirl, 18)} fill-opacity={0.7} />
        </Relief>
        <Bubbles surface={{ ...DRINK, hole: 0.86 }} colour={FROTH} count={110} largest={6} />
        <Gloss along={arcOn(DRINK, 0.72, 195, 255)} width={4} opacity={0.55} />
      </BreakfastCup>
      <path d={DRIP} fill={CHOCOLATE} />
      <Gloss
        along={[
          [-86, -112],
          [-85, -92],
          [-87, -70],
        ]}
        width={2.4}
        opacity={0.5}
      />
    </g>
  );
}

export default function ChocolatChaudALAncienne({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[290, 450]} scale={0.92}>
        <ChocolatePot />
      </At>
      <At at={[610, 575]}>
        <Cup />
      </At>
      <Steam over={round(170, { at: [620, 350] })} opacity={0.5} />
      <chocolatNoir.Portion at={[170, 630]} palette={palette} scale={1.2} />
      <CinnamonStick at={[450, 640]} turn={24} scale={1.1} />
    </g>
  );
}
