import type { VNode } from "preact";
import { browning, mix } from "../../../kit/colour";
import { Mottle } from "../../../kit/mottle";
import { radial } from "../../../kit/paint";
import { pathOf, round } from "../../../kit/surface";
import { Texture } from "../../../kit/texture";

type Props = {
  radius: number;
  colour: string;
  /** How much of it has browned, from 0 to 1. */
  cover: number;
};

/** The top of an almond cream that has risen in the oven, centred on the origin. */
export function BakedCream({ radius, colour, cover }: Props): VNode {
  const top = pathOf(round(radius));
  return (
    <Texture of="crust">
      <path
        d={top}
        fill={radial([
          [0.88, colour],
          [1, mix(colour, browning(0.65), 0.7)],
        ])}
      />
      <Mottle d={top} colour={browning(0.62)} size={70} cover={cover} opacity={0.85} />
    </Texture>
  );
}
