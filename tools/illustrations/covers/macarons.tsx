import type { VNode } from "preact";
import type { Flavour } from "../forms/macarons/macaron";
import { Resting } from "../forms/macarons/resting";
import { FLAVOURS } from "../heroes/macarons/parts/flavours";
import { add, type Point } from "../kit/maths";
import { Plate } from "../kit/plate";
import { leanOf } from "../kit/variants";

const { caramel, chocolate, lemon, pistachio, raspberry } = FLAVOURS;
const MACARON = { scale: 1.2, tilt: 0.38 };
const STOREY = 113;
const STACKS: { at: Point; flavours: Flavour[] }[] = [
  { at: [540, 490], flavours: [caramel, chocolate, raspberry] },
  { at: [288, 530], flavours: [raspberry, pistachio] },
  { at: [792, 530], flavours: [pistachio, caramel] },
];

export default function MacaronsCover(): VNode {
  return (
    <g>
      <Plate at={[540, 530]} radius={470} />
      {STACKS.map(({ at, flavours }) =>
        flavours.map((flavour, level) => (
          <Resting
            {...MACARON}
            at={add(at, [(level % 2) * 10, -level * STOREY])}
            flavour={flavour}
            lean={(level * leanOf(level)) / 12}
          />
        )),
      )}
      <Resting {...MACARON} at={[446, 654]} flavour={chocolate} />
      <Resting {...MACARON} at={[646, 660]} flavour={lemon} lean={52} />
    </g>
  );
}
