import { dim, lighten } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { STEEL } from "../../kit/paint";
import { profileOf } from "../../kit/profile";
import { COLOURS } from "../../vocabulary/colours";
import { Pot, Stripe } from "../containers/pot";
import { ingredient } from "../ingredient";
import { PowderCone, Spill } from "../powder-cone";

const SIFTER = profileOf({ 0: 58, 60: 60, 122: 62 });
const HANDLE = "M58-104H92Q104-104 104-90L100-40Q99-26 86-26H56";
const WHITE = "#fffdf9";

export default ingredient({
  colour: COLOURS.blanc,
  stature: "tall",
  falls: "powder",
  Portion: () => (
    <g>
      <Glow at={[-10, 18]} rx={125} ry={50} colour={WHITE} opacity={0.85} />
      <path d={HANDLE} fill="none" stroke={dim(STEEL, 0.3)} stroke-width={11} />
      <path
        d={`${HANDLE}M84-100 80-44`}
        transform="translate(-1 -2)"
        fill="none"
        stroke={lighten(STEEL, 0.5)}
        stroke-width={4}
      />
      <Pot
        profile={SIFTER}
        colour={STEEL}
        finish="metal"
        pattern={[18, 28, 92].map((height) => (
          <Stripe profile={SIFTER} from={height} to={height + 3} colour={dim(STEEL, 0.25)} />
        ))}
      >
        <PowderCone at={[0, 10]} colour={WHITE} radius={58} height={54} />
      </Pot>
      <Spill at={[-58, 30]} colour={WHITE} radius={44} />
    </g>
  ),
});
