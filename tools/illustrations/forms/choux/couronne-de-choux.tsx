import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { add, backToFront } from "../../kit/maths";
import { pointOn, round } from "../../kit/surface";
import { ringOn } from "../../toppings/laying";
import type { FormProps, SolidForm } from "../form";
import { type ColourLayer, coloursOf, splitBody, Toppings } from "../layers";
import { CARAMEL } from "./cap";
import { isRaw } from "./chou";
import { ChouxRing } from "./cord";
import { NougatineBase } from "./nougatine-base";
import { Puff } from "./puff";
import {
  backOf,
  creamAt,
  LID_LEVEL,
  LID_THICKNESS,
  PralineThread,
  Volutes,
  WHEEL_RADIUS,
  WHEEL_THICKNESS,
  WheelBase,
  WheelShadow,
} from "./wheel";

const RAW_CORD = 56;
const RAW_BACK = round(WHEEL_RADIUS + 44, { at: [0, -44], hole: 0.7 });

/** Raw, it is two cords side by side and a third astride them. */
function Whole({ layer }: { layer: ColourLayer }): VNode {
  const { colour } = layer;
  if (!isRaw(layer))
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

/** The first row of a croquembouche, tried out on its base. */
function drawFirstRow({ layers }: FormProps): Figure {
  const [{ colour }] = splitBody(layers, "doré");
  const top = round(200);
  const art = (
    <NougatineBase>
      {backToFront(ringOn(top, 1, 12)).map(({ at }, variant) => (
        <Puff at={at} scale={0.5} variant={variant} colour={colour} icing={CARAMEL} />
      ))}
    </NougatineBase>
  );
  return { art, footprint: top, height: 0, top: round(270), workPoint: pointOn(top, [1, 0]) };
}

function drawWheel({ layers }: FormProps): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const [cream, lid] = coloursOf(above);
  const top = isRaw(body) ? RAW_BACK : backOf(lid ? LID_LEVEL : 0);
  const isThread = cream?.name === "praliné";
  const Cream = isThread ? PralineThread : Volutes;
  const art = (
    <g>
      <WheelShadow />
      {cream ? <WheelBase colour={body.colour} /> : <Whole layer={body} />}
      {cream && <Cream colour={cream.colour} progress={cream.progress} />}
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
        ? add(creamAt(cream.progress), [0, isThread ? 0 : -60])
        : pointOn(top, [0.7, 0.45]),
  };
}

/** A Paris-Brest never reaches its plate bare. */
function draw(props: FormProps): Figure {
  const isFirstRow = props.place === "assiette" && props.layers.length === 1;
  return isFirstRow ? drawFirstRow(props) : drawWheel(props);
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
