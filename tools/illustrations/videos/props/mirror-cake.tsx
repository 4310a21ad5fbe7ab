import type { VNode } from "preact";
import { RoundCake } from "../../forms/cakes/round-cake";
import { At } from "../../kit/at";
import { Gloss } from "../../kit/light";
import { add, clamp, lerp, type Point, sample, sin } from "../../kit/maths";
import { clip, linear, lit, topFill, wallFill } from "../../kit/paint";
import { patch } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { round } from "../../kit/surface";
import { Streaks } from "../shared/mixtures/marks";
import { puddle } from "../shared/mixtures/puddle";
import { route } from "../shared/motion/lines";
import { phase } from "../shared/motion/timing";

export const GLAZE = "#7a1c4a";
export const ENTREMETS = { radius: 280, topRadius: 280, height: 130, dome: 0 };
const FROZEN = "#f3e4dc";
const { radius, height } = ENTREMETS;
const TOP: Point = [0, 4 - height];

/** The glaze on the wall, which comes down in tongues. */
function Curtain({ fallen }: { fallen: number }): VNode {
  const hem = sample(121, (share) => {
    const lead =
      0.3 * Math.abs(sin(share * 1500)) - 0.16 + 0.14 * sin(share * 1130) + 0.5 * (0.5 - share);
    const drop = clamp(fallen * 1.7 + lead * Math.min(1, fallen * 4), 0, 1);
    return onEllipse(radius + 3, share * 180, add(TOP, [0, height * drop]));
  });
  return <path d={patch(hem, arc(radius + 3, 180, 360, TOP))} fill={wallFill(GLAZE)} />;
}

function Reflections({ opacity }: { opacity: number }): VNode {
  return (
    <At at={TOP}>
      <path
        d="M-130-96h84l-34 56h-96ZM-32-96h84l-22 56h-96ZM-184-30h98l-38 62h-110ZM-72-30h98l-24 62h-110Z"
        fill={linear(
          [
            [0, "#ffffff", 0.55],
            [1, "#ffffff", 0.06],
          ],
          70,
        )}
        fill-opacity={opacity}
      />
      <Gloss along={arc(radius - 8, 95, 172)} width={7} opacity={0.85 * opacity} />
      <Gloss along={arc(radius - 8, 20, 56)} width={4} opacity={0.5 * opacity} />
      <Gloss along={route([-190, 116], [-190, 220])} width={12} opacity={0.4 * opacity} />
    </At>
  );
}

type Props = {
  /** Each from 0 to 1: how much of the top is covered, then of the wall, then how much is swept. */
  spread: number;
  fallen: number;
  swept: number;
};

/** A frozen cake on the origin, under as much glaze as has been poured. */
export function MirrorCake({ spread, fallen, swept }: Props): VNode {
  const covered = round((radius + 2) * spread, { at: TOP });
  const edge = puddle({
    at: TOP,
    radius: covered.halfWidth,
    lobes: 16,
    unevenness: 16 * sin(spread * 180),
  });
  const sweptTo = lerp(-radius, radius, swept);
  return (
    <g>
      <RoundCake size={ENTREMETS} colour={FROZEN} />
      {fallen > 0 && <Curtain fallen={fallen} />}
      <path d={edge} fill={topFill(GLAZE)} />
      <g clip-path={clip(`M${sweptTo} -400h700v600h-700Z`)}>
        <Streaks
          surface={covered}
          colour={lit(GLAZE, 0.3)}
          swirl={200 * (spread + fallen)}
          amount={0.3 * spread}
        />
      </g>
      <Reflections opacity={phase(swept, 0.3, 1)} />
    </g>
  );
}
