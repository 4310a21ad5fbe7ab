import { Disc } from "../../kit/cylinder";
import { topFill } from "../../kit/paint";
import { Texture } from "../../kit/texture";
import { doughTexture, splitBody } from "../layers";
import { drawTart, topped } from "./tart-shell";
import { RIM, tartletsOf } from "./tartelettes";
import { CreamMound, RaspberryDome, TARTLET } from "./tartlet-tops";

const DOME_RISE = 60;

export default tartletsOf((layers, inRing) => {
  const [dough, cream, berries] = splitBody(layers, "doré");
  const sable = topped(
    drawTart([dough, dough], TARTLET, inRing),
    <Texture of={doughTexture(dough)}>
      <Disc at={RIM} radius={TARTLET.radius - 4} fill={topFill(dough.colour)} />
    </Texture>,
  );
  if (!cream) return sable;
  const Dome = berries ? RaspberryDome : CreamMound;
  return topped(sable, <Dome at={RIM} cream={cream.colour} />, DOME_RISE);
});
