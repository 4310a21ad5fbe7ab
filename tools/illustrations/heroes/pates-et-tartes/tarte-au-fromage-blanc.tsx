import type { VNode } from "preact";
import { SugarVeil } from "../../forms/cakes/sugar-veil";
import { GoldenSkin } from "../../forms/tarts/skins";
import type { ShellSize } from "../../forms/tarts/tart-shell";
import { DEEP_TART } from "../../forms/tarts/tarte-haute";
import { At } from "../../kit/at";
import { browning, darken } from "../../kit/colour";
import { linear } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { Texture } from "../../kit/texture";
import type { HeroProps } from "../hero";
import { Helping, Opened } from "../parts/cutaway";
import { EnamelPlate } from "../parts/enamel-plate";
import { filledTart, fillingTop, throughFilling } from "./parts/filled-tart";

const SIZE: ShellSize = { ...DEEP_TART, height: 146 };
const CURD = "#fdf3d6";

const CHEESECAKE = filledTart({
  size: SIZE,
  crust: browning(0.36),
  filling: CURD,
  finish: <GoldenSkin radius={fillingTop(SIZE).halfWidth} />,
  cover: <SugarVeil rx={290} ry={140} thickness={0.4} />,
  inside: (
    <Texture of="crust">
      <rect
        y={fillingTop(SIZE).at[1]}
        width={SIZE.radius}
        height={SIZE.height}
        fill={linear(
          [
            [0.02, browning(0.45)],
            [0.07, browning(0.08)],
            [0.3, CURD],
            [1, darken(CURD, 0.03)],
          ],
          90,
        )}
      />
      <path
        d={throughFilling(SIZE, 60)
          .map((bubble, index) => dot(bubble, 1.4 + (index % 3), 1.5))
          .join("")}
        fill={darken(CURD, 0.14)}
      />
    </Texture>
  ),
});

export default function TarteAuFromageBlanc({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[660, 372]} scale={0.86}>
        <Plate radius={390} />
        <Opened pastry={CHEESECAKE} cuts={[42, 104]} />
      </At>
      <EnamelPlate at={[340, 596]} radius={265} colour={palette.enamel} />
      <At at={[160, 604]} scale={1.1}>
        <Helping pastry={CHEESECAKE} cuts={[-32, 18]} />
      </At>
    </g>
  );
}
