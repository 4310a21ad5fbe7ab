import type { ComponentChildren, VNode } from "preact";
import { stamp } from "../../../kit/at";
import { darken, mix } from "../../../kit/colour";
import { Disc } from "../../../kit/cylinder";
import { Shadow } from "../../../kit/light";
import { cos, times } from "../../../kit/maths";
import { lit } from "../../../kit/paint";
import { polygon } from "../../../kit/paths";
import { onEllipse } from "../../../kit/projection";

export const GOLD_FOIL = "#cfa348";

const FOOT = 68;
const RIM = 96;
const HEIGHT = 34;
const PLEATS_A_SIDE = 17;

/** The far or the near half, by the angle at which it starts. */
const Pleats = stamp(({ colour, from }: { colour: string; from: 0 | 180 }) => {
  const step = 180 / PLEATS_A_SIDE;
  const facet = (valley: number, ridge: number): string =>
    polygon([
      onEllipse(FOOT, valley),
      onEllipse(RIM - 3, valley, [0, -HEIGHT]),
      onEllipse(RIM + 4, ridge, [0, -HEIGHT]),
      onEllipse(FOOT + 2, ridge),
    ]);
  return (
    <g>
      {times(PLEATS_A_SIDE, (index) => {
        const angle = from + index * step;
        const light = cos(index * step - 125);
        const tone = mix(darken(colour, 0.3), lit(colour, 0.45), Math.max(0, light) ** 2);
        return (
          <g>
            <path d={facet(angle - 0.5, angle + step / 2 + 0.5)} fill={darken(tone, 0.2)} />
            <path d={facet(angle + step, angle + step / 2)} fill={tone} />
          </g>
        );
      })}
    </g>
  );
});

/** A pleated case on the origin, with its shadow, around the sweet that sits in it. */
export function PaperCase({
  colour,
  children,
}: {
  colour: string;
  children: ComponentChildren;
}): VNode {
  return (
    <g>
      <Shadow rx={FOOT + 8} />
      <Disc radius={FOOT + 2} fill={darken(colour, 0.3)} />
      <Pleats colour={colour} from={180} />
      {children}
      <Pleats colour={colour} from={0} />
    </g>
  );
}
