import type { VNode } from "preact";
import { BakedBatter, SunkenFruit } from "../../forms/dishes/batter";
import { Crock, Pleats } from "../../forms/dishes/crock";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Shadow, Volume } from "../../kit/light";
import { circle } from "../../kit/outlines";
import { blob, wobble } from "../../kit/paths";
import { PORCELAIN } from "../../kit/plate";
import { profileOf } from "../../kit/profile";
import { projectAll } from "../../kit/projection";
import { specks } from "../../kit/shading";
import { inset, round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import cerises from "../../toppings/fruit/cerises";
import { Cherry } from "../../toppings/fruit/cherry";
import { COLOURS } from "../../vocabulary/colours";

const FLUTED_DISH = profileOf({ 0: 150, 6: 157, 22: 163, 42: 168 });
const LEVEL = round(408, { at: [0, 14], scale: 1.25 });

/** The edge climbs the dish, and stays up when the middle sinks. */
function PuffedEdge(): VNode {
  const ring = blob(wobble(projectAll(circle(LEVEL.halfWidth - 20, 44), -4), 3.5));
  return (
    <Texture of="dough">
      <Volume depth={8} shade={browning(0.9)} lightOpacity={0.3}>
        <path d={ring} fill="none" stroke={browning(0.5)} stroke-width={30} />
      </Volume>
    </Texture>
  );
}

export default function ClafoutisAuxCerises(): VNode {
  return (
    <g>
      <At at={[550, 485]}>
        <Crock
          profile={FLUTED_DISH}
          zoom={2.5}
          colour={PORCELAIN}
          pattern={<Pleats profile={FLUTED_DISH} count={28} />}
        >
          <BakedBatter colour="#e6a648" surface={LEVEL} />
          <PuffedEdge />
          <SunkenFruit
            fruit={cerises}
            surface={inset(LEVEL, 56)}
            count={36}
            batter={COLOURS.blond}
          />
          <path
            d={specks({ at: LEVEL.at, rx: 360, ry: 175 }, 520, 1.3)}
            fill={browning(0.08)}
            fill-opacity={0.8}
          />
        </Crock>
      </At>
      <Shadow at={[125, 662]} rx={36} />
      <Cherry at={[125, 668]} stalk turn={16} scale={1.3} />
      <Shadow at={[212, 696]} rx={36} />
      <Cherry at={[212, 702]} stalk turn={-24} scale={1.3} />
    </g>
  );
}
