import { At, stamp } from "../../kit/at";
import { darken, dim, lighten } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { ballFill } from "../../kit/paint";
import { PORCELAIN } from "../../kit/plate";
import { mouthOf, profileOf } from "../../kit/profile";
import { arc } from "../../kit/projection";
import { pathOf, round } from "../../kit/surface";
import { Pot, Stripe } from "./pot";

const JUG = profileOf({ 0: 52, 8: 64, 52: 82, 100: 64, 124: 58, 142: 65 });
const HANDLE = "M56-122C112-146 128-70 70-42";
/** Drawn from the mouth of the jug. */
const SPOUT = {
  wall: "M-96 2Q-72 22-62 52L-40 26Z",
  opening: "M-60-13Q-76-2-96 1-74 18-46 23",
  channel: "M-48-4Q-72 4-95 2-72 17-44 21Z",
  drip: "M-95 0C-101 4-97 14-100 22A4.6 5 0 1 0-92 22C-94 14-90 10-88 5Z",
};

type Props = { colour: string; sauce: string };

/** A full jug, 220 wide and 175 high, with a drop hanging from its spout. */
export const Jug = stamp(({ colour, sauce }: Props) => {
  const { radius, height } = mouthOf(JUG);
  const level = round(radius - 5, { at: [0, 7] });
  const stripes = (
    <>
      <Stripe profile={JUG} from={70} to={79} colour={PORCELAIN} />
      <Stripe profile={JUG} from={62} to={65} colour={PORCELAIN} />
    </>
  );
  return (
    <g>
      <path d={HANDLE} fill="none" stroke={dim(colour, 0.22)} stroke-width={15} />
      <path
        d={HANDLE}
        transform="translate(-1 -2)"
        fill="none"
        stroke={lighten(colour, 0.1)}
        stroke-width={6}
      />
      <Pot profile={JUG} colour={colour} inside={PORCELAIN} pattern={stripes}>
        <path d={pathOf(level)} fill={sauce} />
      </Pot>
      <At at={[0, -height]}>
        <path d={SPOUT.wall} fill={lighten(colour, 0.08)} />
        <path d={SPOUT.opening} fill={PORCELAIN} stroke={PORCELAIN} stroke-width={5} />
        <path d={SPOUT.channel} fill={sauce} />
        <path d={SPOUT.drip} fill={ballFill(sauce)} />
        <Glow at={[24, 10]} rx={34} ry={16} colour={darken(sauce, 0.15)} />
        <Gloss along={arc(44, 190, 265, level.at)} width={2.4} />
      </At>
    </g>
  );
});
