import type { VNode } from "preact";
import { lerp } from "../../../kit/maths";
import { arc } from "../../../kit/projection";
import { maryse } from "../../../utensils/stirrers";
import { Wielding } from "../../../utensils/tool";
import type { FrameProps } from "../../gesture";
import { type Smears, upTheWall, WallSmears } from "../mixtures/smears";
import { phase } from "../motion/timing";
import { AtTheBowl } from "../sets/at-the-bowl";
import { Cue } from "../signs/arrows";
import { coated } from "./loaded-tools";

/** The maryse goes round the wall and sends the smears back to the mixture, which is the child. */
export function Scraping({
  time,
  palette,
  children,
  ...smears
}: FrameProps & Smears & { children: VNode }): VNode {
  const swept = lerp(185, 350, phase(time, 0, 1));
  const contents = (
    <g>
      <WallSmears {...smears} reach={(angle) => 1 - phase(swept, angle - 14, angle + 18)} />
      {children}
    </g>
  );
  return (
    <AtTheBowl palette={palette} contents={contents}>
      <Wielding
        tool={coated(maryse(palette.enamel), smears.colour)}
        on={upTheWall(swept, 0.72)}
        slant={lerp(-26, -56, time)}
      />
      <Cue time={time} from={-0.15} to={1.1} path={arc(385, 205, 320, [0, -22])} />
    </AtTheBowl>
  );
}
