import type { VNode } from "preact";
import { At } from "../../kit/at";
import { Cord } from "../../kit/cord";
import { Shadow } from "../../kit/light";
import {
  backToFront,
  cos,
  distance,
  heading,
  lerp,
  ORIGIN,
  type Point,
  sample,
  sin,
  times,
} from "../../kit/maths";
import { line } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { type Band, heightOf } from "../../kit/prism";
import { onEllipse } from "../../kit/projection";
import { Rosette } from "../../kit/rosette";
import { arrangeOn, round } from "../../kit/surface";
import { Raspberry } from "../../toppings/fruit/raspberry";
import { COLOURS } from "../../vocabulary/colours";
import { LooseRaspberry } from "../parts/loose-fruit";
import { KEPT, LayerCake } from "./parts/layer-cake";

const RADIUS = 320;
const MERINGUE: Band = { colour: "#f8eedb", height: 28, texture: "crust" };
const BANDS: Band[] = [
  MERINGUE,
  { colour: "#d23659", height: 62, texture: "powder" },
  { colour: "#fae9b4", height: 62, texture: "powder" },
  MERINGUE,
  { colour: COLOURS.blanc, height: 10 },
];
const HEIGHT = heightOf(BANDS);
const TOP: Point = [0, -HEIGHT];
const BORDER = sample(17, (share) => ({
  at: onEllipse(RADIUS - 40, lerp(KEPT.from + 9, KEPT.to - 9, share), TOP),
  isBerry: false,
}));
const BERRIES = arrangeOn(round(186, { at: TOP }), 62)
  .filter(({ local }) => distance(ORIGIN, local) > 0 && cos(heading(ORIGIN, local) - 75) < cos(52))
  .map(({ at }) => ({ at, isBerry: true }));
/** Where the sticks of meringue stand, from back to front. */
const STICKS = [180, 4, 161, 26, 142, 123];

function Stick({ angle }: { angle: number }): VNode {
  return (
    <g>
      {times(7, (index) => (
        <Rosette
          at={onEllipse(RADIUS, angle + (angle > 90 ? 10 : -11), [0, -index * 26])}
          scale={0.5}
          colour={COLOURS.blanc}
        />
      ))}
      <At at={onEllipse(RADIUS + 6, angle)}>
        <Cord
          d={line([
            [0, -20],
            [0, 22 - HEIGHT],
          ])}
          width={lerp(36, 56, sin(angle))}
          colour={COLOURS.ivoire}
          shade={0.2}
        />
      </At>
    </g>
  );
}

export default function VacherinGlace(): VNode {
  return (
    <At at={[535, 515]}>
      <Plate radius={445} />
      <LayerCake radius={RADIUS} bands={BANDS} mask={COLOURS.blanc} />
      {STICKS.map((angle) => (
        <Stick angle={angle} />
      ))}
      {backToFront([...BORDER, ...BERRIES]).map(({ at, isBerry }, index) => (
        <At at={at}>
          {isBerry && <Shadow rx={28} />}
          {isBerry ? (
            <Raspberry at={[0, 6]} shape={index % 4} />
          ) : (
            <Rosette colour={COLOURS.blanc} />
          )}
        </At>
      ))}
      <LooseRaspberry at={[90, 146]} shape={2} open />
    </At>
  );
}
