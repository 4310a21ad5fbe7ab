import type { ComponentChildren, VNode } from "preact";
import { At, type Placement } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { cos, lerp, sin } from "../../kit/maths";
import type { Pose } from "../posed";
import { type Flavour, halfHeightOf, Macaron } from "./macaron";
import { LOW_TILT, SHELL_RADIUS } from "./shell";

type Props = Partial<Pose> &
  Pick<Placement, "at" | "scale"> & {
    flavour: Flavour;
    /** Drawn around the crown of the upper shell. */
    children?: ComponentChildren;
  };

/** A macaron that lies, leans or stands on the origin, with its shadow: 200 wide. */
export function Resting({
  flavour,
  tilt = LOW_TILT,
  lean = 0,
  cut,
  children,
  ...placement
}: Props): VNode {
  const half = halfHeightOf(flavour) * Math.sqrt(1 - tilt ** 2);
  const steepness = Math.abs(sin(lean));
  const rise = (half - 8) * cos(lean) + SHELL_RADIUS * 0.8 * steepness ** 2;
  const isWhole = cut === undefined;
  const reach = lerp(94, 66, steepness);
  return (
    <At {...placement}>
      <Shadow
        at={[sin(lean * 2) * 16, isWhole ? 2 : -8]}
        rx={reach}
        ry={reach * (isWhole ? 0.44 : 0.24)}
        opacity={0.5}
      />
      <At at={[0, -rise]}>
        <Macaron flavour={flavour} pose={{ tilt, lean, cut }} />
        <At turn={lean}>
          <At at={[0, -half]}>{children}</At>
        </At>
      </At>
    </At>
  );
}
