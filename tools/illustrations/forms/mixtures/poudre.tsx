import type { VNode } from "preact";
import { narrowerHalf, pointOn } from "../../kit/surface";
import { Bed } from "./bed";
import { type BodyProps, mixtureFormOf } from "./mixture";
import { HEAP_RADIUS, PowderHeap } from "./powder-heap";

function Body({ layer: { colour }, surface }: BodyProps): VNode {
  return (
    <g>
      <Bed colour={colour} surface={surface} texture="powder" />
      <PowderHeap
        colour={colour}
        at={pointOn(surface, [-0.03, 0])}
        scale={(narrowerHalf(surface) * 0.78) / HEAP_RADIUS}
      />
    </g>
  );
}

export default mixtureFormOf({
  usualPlace: "cul-de-poule",
  level: 0.68,
  usualColour: "farine",
  rise: 0.22,
  isDry: true,
  Body,
});
