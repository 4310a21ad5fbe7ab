import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { PORCELAIN } from "../../kit/plate";
import { mouthOf, profileOf } from "../../kit/profile";
import { raised, round } from "../../kit/surface";
import type { DrawnLayer } from "../layers";
import { LayersOn } from "../spread";
import { BurntSugar } from "./burnt-sugar";
import { CreamedRice } from "./creamed-rice";
import { Crock, Pleats } from "./crock";
import { servingsOf } from "./servings";

const RAMEKIN = profileOf({ 0: 90, 6: 96, 30: 98, 60: 100 });
const ZOOM = 1.3;
/** From the mouth of the ramekin. */
const FILLING = round(124, { at: [0, 13] });
const RICE_SCALE = 0.62;

function Layer({ layer }: { layer: DrawnLayer }): VNode {
  const { at, halfWidth } = FILLING;
  if (layer.name === "caramel") return <BurntSugar at={at} radius={halfWidth} />;
  if (layer.name === "grains de riz")
    return <CreamedRice at={at} radius={halfWidth / RICE_SCALE} scale={RICE_SCALE} />;
  return <LayersOn layers={[layer]} surface={FILLING} />;
}

const RamekinPleats = stamp(() => <Pleats profile={RAMEKIN} count={22} />);

function drawRamekin(layers: readonly DrawnLayer[]): Figure {
  const { radius, height } = mouthOf(RAMEKIN);
  const top = raised(FILLING, height * ZOOM);
  const art = (
    <Crock profile={RAMEKIN} zoom={ZOOM} colour={PORCELAIN} pattern={<RamekinPleats />}>
      {layers.map((layer) => (
        <Layer layer={layer} />
      ))}
    </Crock>
  );
  return { art, footprint: round(radius * ZOOM), height: height * ZOOM, top, workPoint: top.at };
}

export default servingsOf(drawRamekin, { columns: 2, rows: 2 });
