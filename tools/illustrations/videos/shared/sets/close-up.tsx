import type { ComponentChildren, VNode } from "preact";
import { At } from "../../../kit/at";
import { dim, lighten } from "../../../kit/colour";
import { radial } from "../../../kit/paint";
import type { Palette } from "../../../kit/palette";
import { HEIGHT, WIDTH } from "../../../kit/svg";

/** A dark ground, against which something pale is examined. Its origin is the picture's middle. */
export function CloseUp({
  palette,
  children,
}: {
  palette: Palette;
  children: ComponentChildren;
}): VNode {
  const ground = radial(
    [
      [0, lighten(palette.enamel, 0.18)],
      [1, dim(palette.enamel, 0.4)],
    ],
    [0.4, 0.4],
    0.8,
  );
  return (
    <g>
      <rect width={WIDTH} height={HEIGHT} fill={ground} />
      <At at={[WIDTH / 2, HEIGHT / 2]}>{children}</At>
    </g>
  );
}
