import type { VNode } from "preact";
import { RoundCake } from "../../forms/cakes/round-cake";
import { At } from "../../kit/at";
import { Rack } from "../../kit/boards";
import { mix } from "../../kit/colour";
import { Cylinder } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { dot } from "../../kit/paths";
import { TILT } from "../../kit/projection";
import { Texture } from "../../kit/texture";
import { LooseCrumbs } from "./parts/loose-crumbs";

const RADIUS = 290;
const CRUST = "#e3ab58";
const CRUMB = "#fde6a0";
const TIER = 54;

function CutTier(): VNode {
  const face = dot([0, -TIER], RADIUS - 7, (RADIUS - 7) * TILT);
  return (
    <g>
      <Texture of="crust">
        <Cylinder radius={RADIUS} height={TIER} colour={mix(CRUST, CRUMB, 0.2)} />
      </Texture>
      <Texture of="sponge">
        <path d={face} fill={CRUMB} />
      </Texture>
    </g>
  );
}

/** Sliced in three, and fanned out to show its crumb. */
export default function Genoise(): VNode {
  return (
    <g>
      <Rack at={[540, 480]} halfWidth={480} halfDepth={400} />
      <At at={[410, 512]}>
        <Shadow rx={RADIUS} opacity={0.5} />
        <Shadow at={[230, -10]} rx={RADIUS * 0.9} opacity={0.35} />
        <CutTier />
      </At>
      <At at={[530, 432]}>
        <Shadow at={[-40, -4]} rx={RADIUS * 0.86} opacity={0.3} />
        <CutTier />
      </At>
      <At at={[650, 350]}>
        <Shadow at={[-40, -4]} rx={RADIUS * 0.86} opacity={0.3} />
        <RoundCake
          size={{ radius: RADIUS, topRadius: RADIUS, height: TIER + 8, dome: 14 }}
          colour={CRUST}
          texture="crust"
        />
      </At>
      <LooseCrumbs at={[200, 700]} colour={CRUMB} />
    </g>
  );
}
