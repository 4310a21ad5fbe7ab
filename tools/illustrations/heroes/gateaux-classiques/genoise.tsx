import type { VNode } from "preact";
import { type CakeSize, RoundCake } from "../../forms/cakes/round-cake";
import { At } from "../../kit/at";
import { Rack } from "../../kit/boards";
import { browning, mix } from "../../kit/colour";
import { Cylinder, Disc } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { curve, wobble } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { Texture } from "../../kit/texture";

const RADIUS = 285;
const CRUST = "#e3ab58";
const CRUMB = "#fde6a0";
const TIER = 56;
const LID: CakeSize = { radius: RADIUS, topRadius: RADIUS, height: TIER, dome: 14 };

/** Sliced in three, with its top slid off to show the crumb. */
export default function Genoise(): VNode {
  const cut = curve(wobble(arc(RADIUS - 1, 0, 180, [0, -TIER]), 1.5));
  return (
    <g>
      <Rack at={[540, 470]} halfWidth={480} halfDepth={430} />
      <At at={[405, 430]}>
        <Shadow rx={RADIUS} opacity={0.5} />
        <Texture of="crust">
          <Cylinder radius={RADIUS} height={TIER * 2} colour={mix(CRUST, CRUMB, 0.2)} />
        </Texture>
        <path d={cut} transform="translate(0 4)" fill="none" stroke={CRUMB} stroke-width={5} />
        <path d={cut} fill="none" stroke={browning(0.65)} stroke-width={3} />
        <Texture of="sponge">
          <Disc at={[0, -TIER * 2]} radius={RADIUS - 7} fill={CRUMB} />
        </Texture>
      </At>
      <Shadow at={[660, 520]} rx={RADIUS} ry={130} opacity={0.45} />
      <At at={[690, 492]} turn={13}>
        <RoundCake size={LID} colour={CRUST} texture="crust" />
      </At>
    </g>
  );
}
