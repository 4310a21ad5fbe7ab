import type { VNode } from "preact";
import { along, cos, type Point, pointAt, sample, scaled, sin, times } from "../../kit/maths";
import { circle, rectangle } from "../../kit/outlines";
import { COLOURS } from "../../vocabulary/colours";
import { fittingScale } from "../laying";
import type { OverProps, Topping } from "../topping";
import { Threads, tracedSoFar } from "./lines";

const SCALLOP = 80;
const STEPS = 7;

/** Icing from a cone: a border of scallops, with a pearl inside each. */
function Over(props: OverProps): VNode {
  const { surface } = props;
  const scale = fittingScale(surface, 100);
  const corners = surface.shape === "round" ? circle(0.9) : rectangle(0.88, 0.88);
  const border = [...corners, pointAt(corners, 0)];
  const count =
    4 *
    Math.max(2, Math.round(((surface.halfWidth + surface.halfDepth) * 0.75) / (SCALLOP * scale)));
  const depth = Math.min(0.22, 2.4 / count);
  const inside = (position: number, by: number): Point =>
    scaled(along(border, position / count), 1 - by * depth);
  const scallops = times(count, (index) =>
    sample(STEPS, (share) => inside(index + (1 - cos(share * 180)) / 2, sin(share * 180))),
  );
  const pearls = times(count, (index) => [inside(index, 1.7), inside(index + 0.02, 1.7)]);
  return (
    <g>
      <Threads lines={tracedSoFar(props, scallops)} colour={COLOURS.blanc} width={6 * scale} />
      <Threads lines={tracedSoFar(props, pearls)} colour={COLOURS.blanc} width={10 * scale} />
    </g>
  );
}

export default { colour: COLOURS.blanc, height: 0, Over } satisfies Topping;
