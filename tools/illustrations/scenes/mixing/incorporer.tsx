import type { VNode } from "preact";
import { Aside } from "../../ingredients/aside";
import { Arrow } from "../../kit/arrow";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { add, cos, lerp, sample, sin } from "../../kit/maths";
import { linear, lit } from "../../kit/paint";
import { pointOn } from "../../kit/surface";
import { Table } from "../../kit/table";
import { maryse } from "../../utensils/stirrers";
import { Wielding } from "../../utensils/tool";
import type { Scene, SceneProps } from "../scene";
import { applying, offItsStand, stage, WORK_BOX } from "../stage";
import { layersOf } from "../step-facts";
import { Sunk } from "./stirring";

const WAVE = "M-150 44C-120 20-96-14-56-30-20-44 10-20 36 0 60 18 84 20 110 44 60 76-90 78-150 44Z";
const STREAKS =
  "M-124 40Q-70-34-14-16-70-14-124 40M-84 52Q-36-4 30 16-30 12-84 52M-20 54Q24 28 78 38 26 38-20 54";

/** The mixture that the blade lifts from the bottom, streaked with what is going in. */
function Fold({ colour, streak }: { colour: string; streak: string }): VNode {
  return (
    <g>
      <Glow at={[-20, -4]} rx={150} ry={52} colour={darken(colour, 0.28)} opacity={0.55} />
      <path
        d={WAVE}
        fill={linear(
          [
            [0, lit(colour, 0.45)],
            [0.4, colour],
            [0.72, darken(colour, 0.07)],
            [1, colour, 0],
          ],
          90,
        )}
      />
      <path d={STREAKS} fill={streak} />
      <Gloss
        along={[
          [-112, 14],
          [-76, -14],
          [-36, -28],
        ]}
        width={4}
        opacity={0.5}
      />
    </g>
  );
}

function draw(props: SceneProps): VNode {
  const { palette, subject } = props;
  const { art, top } = stage(applying(offItsStand(props), 0.75), WORK_BOX);
  const tip = pointOn(top, [0.4, 0.02]);
  const [body, ...added] = layersOf(props);
  const underAndOver = sample(12, (share) => {
    const angle = lerp(75, 320, share);
    return add(top.at, [-110 + 115 * cos(angle), -62 + 112 * sin(angle)]);
  });
  return (
    <g>
      <Table palette={palette} />
      {art}
      <Sunk subject={subject} at={tip}>
        <Wielding tool={maryse(palette.enamel)} on={tip} slant={-38} />
      </Sunk>
      {body && (
        <At at={add(tip, [0, 8])} scale={0.8}>
          <Fold colour={body.colour} streak={added.at(-1)?.colour ?? darken(body.colour, 0.12)} />
        </At>
      )}
      <Arrow along={underAndOver} />
      <Aside ingredients={props.ingredients} palette={palette} />
    </g>
  );
}

export default { usualPlaces: { none: "cul-de-poule" }, draw } satisfies Scene;
