import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { browning, darken } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { backToFront, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { topFill } from "../../kit/paint";
import { type Band, heightOf, Prism } from "../../kit/prism";
import { onEllipse } from "../../kit/projection";
import { round } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { type ColourLayer, coloursOf, splitBody, Toppings } from "../layers";
import { ChiboustWaves } from "./chiboust-waves";
import { ChouxRing } from "./paste-cord";
import { Puff } from "./puff";

const RADIUS = 330;
const RING = 276;
const CHOUX = 13;
const LEAVES: Band[] = [
  ...[0.62, 0.3, 0.56, 0.24, 0.52, 0.28].map((share) => ({ colour: browning(share), height: 3.5 })),
  { colour: browning(0.42), height: 4, texture: "crust" },
];
const RING_TOP = heightOf(LEAVES) + 30;
export const CREAM_TOP = round(RING - 44, { at: [0, -RING_TOP - 8] });

type Props = { colour: string; caramel?: string; cream?: ColourLayer; bed?: ColourLayer };

export function SaintHonore({ colour, caramel, cream, bed = cream }: Props): VNode {
  const choux = backToFront(
    times(CHOUX, (variant) => ({
      variant,
      at: onEllipse(RING, 90 + (variant * 360) / CHOUX, [0, -RING_TOP]),
    })),
  ).map(({ at, variant }) => (
    <Puff at={at} scale={0.66} variant={variant} colour={colour} icing={caramel} />
  ));
  const behind = Math.ceil(CHOUX / 2) + 1;
  return (
    <g>
      <Shadow rx={RADIUS * 0.92} />
      <Prism outline={circle(RADIUS)} bands={LEAVES} waver={1.3} />
      <ChouxRing at={[0, -heightOf(LEAVES)]} colour={colour} radius={RING + 10} thickness={50} />
      {bed && (
        <Disc at={[0, -RING_TOP]} radius={RING - 12} fill={topFill(darken(bed.colour, 0.03))} />
      )}
      {choux.slice(0, behind)}
      {cream && <ChiboustWaves {...cream} at={CREAM_TOP.at} radius={CREAM_TOP.halfWidth - 18} />}
      {choux.slice(behind)}
    </g>
  );
}

function draw({ layers }: FormProps): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const [caramel, bed, cream] = coloursOf(above);
  const art = (
    <g>
      <SaintHonore colour={body.colour} caramel={caramel?.colour} bed={bed} cream={cream} />
      <Toppings layers={above} surface={CREAM_TOP} />
    </g>
  );
  const workPoint = onEllipse(bed ? 70 : RING, 10, [0, -RING_TOP - 40]);
  return { art, footprint: round(RADIUS), height: RING_TOP + 70, top: CREAM_TOP, workPoint };
}

export default { kind: "solid", usualPlace: "assiette", draw } satisfies SolidForm;
