import type { VNode } from "preact";
import { lerp, type Point, towards } from "../../kit/maths";
import { arc, onEllipse } from "../../kit/projection";
import { maryse } from "../../utensils/stirrers";
import { Wielding } from "../../utensils/tool";
import { Cue } from "../doughs/cue";
import { type FrameProps, phase } from "../gesture";
import { Smear } from "./mass";
import { AtTheBowl } from "./station";
import { coated } from "./working";

/** Where a smear starts, at the edge of the mixture, and where it ends, under the rim. */
export function upTheWall(angle: number, reach: number): Point {
  return towards(onEllipse(120, angle, [0, 95]), onEllipse(335, angle, [0, 10]), reach);
}

type Smears = { angles: readonly number[]; width: number; colour: string };

/** `reach` says how far each has climbed the wall, from 0 to 1. */
export function WallSmears({
  angles,
  width,
  colour,
  reach,
}: Smears & { reach(angle: number, index: number): number }): VNode {
  return (
    <g>
      {angles.map((angle, index) => {
        const climbed = reach(angle, index);
        return (
          climbed > 0.1 && (
            <Smear
              from={upTheWall(angle, 0)}
              to={upTheWall(angle, climbed)}
              width={width}
              colour={colour}
            />
          )
        );
      })}
    </g>
  );
}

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
