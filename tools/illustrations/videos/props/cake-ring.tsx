import type { ComponentChildren, VNode } from "preact";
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

type PlateProps = { palette: Palette; children?: ComponentChildren };

/** Everything is placed from the middle of the plate. */
export function OnPlate({ palette, children }: PlateProps): VNode {
  return (
    <Worktop palette={palette} at={[520, 550]}>
      <Plate radius={430} />
      <Shadow rx={RING.radius - 20} />
      {children}
    </Worktop>
  );
}

type RingProps = PlateProps & { contents: ComponentChildren };

/** A ring lined with acetate. The children are the hands and arrows above it. */
export function InRing({ palette, contents, children }: RingProps): VNode {
  const { radius, height } = RING;
  const farWall = (top: number): string =>
    patch(arc(radius, 180, 360), arc(radius, 360, 180, [0, -top]));
  return (
    <OnPlate palette={palette}>
      <path d={farWall(height)} fill={metalFill(dim(STEEL, 0.1), 180)} />
      <path
        d={farWall(ACETATE_HEIGHT)}
        fill="#e4f3f8"
        fill-opacity={0.35}
        stroke="#ffffff"
        stroke-width={3}
      />
      {contents}
      <path d={roundWall(radius + 2, height)} fill={metalFill()} />
      <path
        d={curve(arc(radius + 1, 0, 180, [0, -height]))}
        fill="none"
        stroke={lighten(STEEL, 0.8)}
        stroke-width={6}
      />
      {children}
    </OnPlate>
  );
}
