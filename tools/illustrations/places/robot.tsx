import { At } from "../kit/at";
import type { Point } from "../kit/maths";
import { movedSurface, round } from "../kit/surface";
import { MIXER_BOWL, MixerHead, MixerStand } from "../utensils/stand-mixer";
import type { Vessel } from "./place";

/** Off centre, which leaves room for the column and the head. */
const BOWL_AT: Point = [90, 70];

// The head is raised, so that a hand can reach the bowl. `Churning` shows the machine at work.
export default {
  kind: "vessel",
  footprint: round(460, { halfDepth: 160 }),
  rim: movedSurface(MIXER_BOWL.rim, BOWL_AT, 1),
  surfaceAt: (level) => movedSurface(MIXER_BOWL.surfaceAt(level), BOWL_AT, 1),
  Back: ({ palette }) => (
    <At at={BOWL_AT}>
      <MixerStand enamel={palette.enamel} />
      <MixerHead enamel={palette.enamel} isRaised />
      <MIXER_BOWL.Back palette={palette} />
    </At>
  ),
  Front: ({ palette }) => (
    <At at={BOWL_AT}>
      <MIXER_BOWL.Front palette={palette} />
    </At>
  ),
} satisfies Vessel;
