import type { VNode } from "preact";
import { CreamedRice } from "../../forms/dishes/creamed-rice";
import { Crock } from "../../forms/dishes/crock";
import { Stripe } from "../../ingredients/containers/pot";
import { stamp } from "../../kit/at";
import { darken, lighten } from "../../kit/colour";
import { Volume } from "../../kit/light";
import { glazeFill } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { profileOf } from "../../kit/profile";
import { VanillaPod } from "../../toppings/vanilla";
import { COLOURS } from "../../vocabulary/colours";
import { LoadedSpoon } from "../parts/loaded-spoon";
import { VanillaSeeds } from "./parts/vanilla-seeds";

const EARTHENWARE = "#b0623a";
const PORRINGER = profileOf({ 0: 84, 6: 96, 40: 116, 74: 114 });
const EARS = dot([-300, -170], 58, 34) + dot([300, -170], 58, 34);

const Porringer = stamp(() => (
  <g>
    <path d={EARS} transform="translate(0 12)" fill={darken(EARTHENWARE, 0.3)} />
    <path d={EARS} fill={glazeFill(lighten(EARTHENWARE, 0.15))} />
    <Crock
      profile={PORRINGER}
      zoom={2.5}
      colour={EARTHENWARE}
      pattern={<Stripe profile={PORRINGER} from={52} to={56} colour={COLOURS.ivoire} />}
    >
      <CreamedRice at={[0, 14]} radius={222} scale={1.25} />
      <VanillaSeeds rx={250} ry={115} />
    </Crock>
  </g>
));

export default function RizAuLait(): VNode {
  return (
    <g>
      <Porringer at={[260, 290]} scale={0.56} />
      <Porringer at={[580, 575]} scale={1.08} />
      <VanillaPod at={[510, 330]} turn={-14} scale={0.7} />
      <LoadedSpoon at={[670, 400]} turn={-46} scale={1.1}>
        <Volume depth={9} shadeOpacity={0.3}>
          <CreamedRice at={[-2, -6]} turn={-32} radius={66} scale={1.1} />
        </Volume>
      </LoadedSpoon>
    </g>
  );
}
