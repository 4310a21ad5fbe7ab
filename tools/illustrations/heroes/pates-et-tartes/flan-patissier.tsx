import type { VNode } from "preact";
import { BlisteredSkin } from "../../forms/tarts/skins";
import { DEEP_TART } from "../../forms/tarts/tarte-haute";
import { At } from "../../kit/at";
import { browning, SHADOW } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { linear } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { Opened } from "../parts/cutaway";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { filledTart, fillingTop, throughFilling } from "./parts/filled-tart";
import { RoundBoard } from "./parts/round-board";

const VANILLA_CUSTARD = "#f9dc80";
const { halfWidth, at: level } = fillingTop(DEEP_TART);

const FLAN = filledTart({
  size: DEEP_TART,
  filling: VANILLA_CUSTARD,
  finish: <BlisteredSkin radius={halfWidth} />,
  inside: (
    <g>
      <Glow at={[130, -74]} rx={140} ry={40} opacity={0.4} />
      <path
        d={throughFilling(DEEP_TART, 80)
          .map((seed, index) => dot(seed, 0.7 + (index % 3) * 0.3))
          .join("")}
        fill={SHADOW}
        fill-opacity={0.7}
      />
      <rect
        y={level[1]}
        width={halfWidth}
        height={16}
        fill={linear(
          [
            [0.15, browning(0.85)],
            [0.35, browning(0.45), 0.7],
            [1, browning(0.3), 0],
          ],
          90,
        )}
      />
      <Gloss
        along={[
          [30, -96],
          [100, -100],
          [190, -95],
        ]}
        width={3}
        opacity={0.45}
      />
    </g>
  ),
});

export default function FlanPatissier(): VNode {
  return (
    <At at={[535, 500]} scale={1.14}>
      <RoundBoard radius={385} />
      <Opened pastry={FLAN} cuts={[32, 122]} />
      <LooseCrumbs at={[70, 125]} colour={browning(0.25)} />
    </At>
  );
}
