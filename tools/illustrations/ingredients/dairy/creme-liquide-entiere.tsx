import { dim, lighten } from "../../kit/colour";
import { PORCELAIN } from "../../kit/plate";
import { profileOf } from "../../kit/profile";
import { STONEWARE } from "../containers/dishes";
import { Pool, Pot, Stripe } from "../containers/pot";
import { ingredient } from "../ingredient";

const JUG = profileOf({ 0: 44, 8: 56, 48: 72, 96: 52, 120: 47, 140: 54 });
const HANDLE = "M48-116C108-138 116-56 60-42";
const CREAM = "#fdf6e2";

export default ingredient({
  colour: CREAM,
  stature: "tall",
  falls: "liquid",
  Portion: ({ palette }) => (
    <g>
      <path d={HANDLE} fill="none" stroke={dim(palette.enamel, 0.22)} stroke-width={15} />
      <path
        d={HANDLE}
        transform="translate(-1 -3)"
        fill="none"
        stroke={lighten(palette.enamel, 0.15)}
        stroke-width={6}
      />
      <Pot
        profile={JUG}
        colour={palette.enamel}
        inside={STONEWARE}
        pattern={<Stripe profile={JUG} from={48} to={66} colour={PORCELAIN} />}
      >
        <Pool radius={54} colour={CREAM} />
      </Pot>
      <path d="M-80-142Q-58-122-49-96L-38-120Z" fill={lighten(palette.enamel, 0.12)} />
      <path
        d="M-46-154Q-62-146-80-144-60-128-40-122"
        fill={CREAM}
        stroke={lighten(STONEWARE, 0.35)}
        stroke-width={5}
      />
      <ellipse cx={-40} cy={-136} rx={18} ry={10} fill={CREAM} />
      <path d="M-80-145c-5 8-6 20-1 21s6-10 8-16Z" fill={CREAM} />
    </g>
  ),
});
