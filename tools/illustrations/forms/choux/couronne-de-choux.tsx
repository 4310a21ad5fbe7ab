import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { add } from "../../kit/maths";
import { pointOn, round } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { type ColourLayer, coloursOf, splitBody, Toppings } from "../layers";
import { isRawPaste } from "./chou";
import { ChouxRing } from "./paste-cord";
import {
  backOf,
  CreamCord,
  creamAt,
  LID_LEVEL,
  LID_THICKNESS,
  PralineThread,
  RAW_CORD,
  Volutes,
  WHEEL_RADIUS,
  WHEEL_THICKNESS,
  WheelBase,
  WheelShadow,
} from "./wheel";

const RAW_BACK = round(WHEEL_RADIUS + 44, { at: [0, -44], hole: 0.7 });

/** Raw, it is two cords side by side and a third astride them. */
function Whole({ layer }: { layer: ColourLayer }): VNode {
  const { colour } = layer;
  if (!isRawPaste(layer))
    return <ChouxRing colour={colour} radius={WHEEL_RADIUS} thickness={WHEEL_THICKNESS} />;
  const cord = { colour, thickness: RAW_CORD, raw: true };
  return (
    <g>
      <ChouxRing {...cord} radius={WHEEL_RADIUS - RAW_CORD / 2} />
      <ChouxRing {...cord} radius={WHEEL_RADIUS + RAW_CORD / 2} />
      <ChouxRing {...cord} radius={WHEEL_RADIUS} at={[0, -RAW_CORD / 2]} />
    </g>
  );
}

function draw({ layers }: FormProps): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const [cord, thread, volutes, lid] = coloursOf(above);
  const cream = volutes ?? thread ?? cord;
  const top = isRawPaste(body) ? RAW_BACK : backOf(lid ? LID_LEVEL : 0);
  const art = (
    <g>
      <WheelShadow />
      {cream ? <WheelBase colour={body.colour} /> : <Whole layer={body} />}
      {cord && <CreamCord {...cord} />}
      {thread && <PralineThread {...thread} />}
      {volutes && <Volutes {...volutes} />}
      {lid && (
        <ChouxRing
          at={[0, -LID_LEVEL]}
          colour={lid.colour}
          radius={WHEEL_RADIUS}
          thickness={LID_THICKNESS}
        />
      )}
      <Toppings layers={above} surface={top} />
    </g>
  );
  return {
    art,
    footprint: round(WHEEL_RADIUS + WHEEL_THICKNESS / 2),
    height: -top.at[1],
    top,
    workPoint:
      cream && !lid
        ? add(creamAt(cream.progress), [0, volutes ? -60 : 0])
        : pointOn(top, [0.7, 0.45]),
  };
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
