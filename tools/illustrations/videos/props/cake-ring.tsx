import type { ComponentChildren, VNode } from "preact";
import { At } from "../../kit/at";
import { dim, lighten } from "../../kit/colour";
import { roundWall } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { metalFill, STEEL } from "../../kit/paint";
import type { Palette } from "../../kit/palette";
import { curve, patch } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { arc } from "../../kit/projection";
import { Worktop } from "../shared/sets/worktop";

export const RING = { radius: 330, height: 140 };
const ACETATE_HEIGHT = RING.height + 10;

type Props = {
  palette: Palette;
  /** How far the ring has been slid up off the cake. */
  lift?: number;
  contents: ComponentChildren;
  /** The hands and arrows, above it all. */
  children: ComponentChildren;
};

/** A ring lined with acetate, on a plate. Everything is placed from the middle of its floor. */
export function InRing({ palette, lift = 0, contents, children }: Props): VNode {
  const { radius, height } = RING;
  const farWall = (top: number): string =>
    patch(arc(radius, 180, 360, [0, -lift]), arc(radius, 360, 180, [0, -lift - top]));
  return (
    <Worktop palette={palette} at={[520, 550]}>
      <Plate radius={430} />
      <Shadow rx={radius - 20} />
      <path d={farWall(height)} fill={metalFill(dim(STEEL, 0.1), 180)} />
      <path
        d={farWall(ACETATE_HEIGHT)}
        fill="#e4f3f8"
        fill-opacity={0.35}
        stroke="#ffffff"
        stroke-width={3}
      />
      {contents}
      <At at={[0, -lift]}>
        <path d={roundWall(radius + 2, height)} fill={metalFill()} />
        <path
          d={curve(arc(radius + 1, 0, 180, [0, -height]))}
          fill="none"
          stroke={lighten(STEEL, 0.8)}
          stroke-width={6}
        />
      </At>
      {children}
    </Worktop>
  );
}
