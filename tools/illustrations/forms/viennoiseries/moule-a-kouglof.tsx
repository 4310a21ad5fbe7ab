import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { darken, mix } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Gloss, Glow, Volume } from "../../kit/light";
import { add, backToFront, heading, lerp, polar, sample } from "../../kit/maths";
import { bezier } from "../../kit/outlines";
import { project } from "../../kit/projection";
import { strand } from "../../kit/silhouettes";
import { pointOn, round } from "../../kit/surface";
import { spotsAround } from "../../toppings/laying";
import { Almond } from "../../toppings/nuts/almond";
import type { FormProps, SolidForm } from "../form";
import { progressOf, splitBody } from "../layers";
import { Chimney, EARTHENWARE, KouglofMould, MOULD } from "./kouglof-mould";

const FLUTES = 14;
/** Higher than life, or the near wall would hide it. */
const FLOOR_HEIGHT = 206;
const FLOOR = round(140, { at: [0, -FLOOR_HEIGHT] });

function Flute({ angle, colour }: { angle: number; colour: string }): VNode {
  const spine = [
    project(polar(84, angle), FLOOR_HEIGHT),
    project(polar(210, angle), FLOOR_HEIGHT - 34),
    project(polar(262, angle), FLOOR_HEIGHT + 36),
  ];
  return (
    <Volume depth={8} shade={darken(EARTHENWARE, 0.3)} shadeOpacity={0.8} lightOpacity={0.25}>
      <path d={strand(spine, (share) => lerp(14, 46, share))} fill={colour} />
      <Gloss
        along={sample(4, (share) => bezier(spine, lerp(0.3, 1, share)))}
        width={4}
        opacity={0.55}
      />
    </Volume>
  );
}

function draw({ layers }: FormProps): Figure {
  const [fat] = splitBody(layers, "beurre");
  const greased = mix(EARTHENWARE, fat.colour, 0.16);
  const flutes = backToFront(spotsAround(FLOOR, 1, FLUTES));
  const filled = flutes.filter(({ order }) => 1 - order <= progressOf(layers, "amandes"));
  const art = (
    <KouglofMould>
      <Disc at={add(FLOOR.at, [0, -44])} radius={280} fill={darken(greased, 0.25)} />
      {flutes.map(({ angle }) => (
        <Flute angle={angle} colour={greased} />
      ))}
      <Glow at={FLOOR.at} rx={290} colour={darken(EARTHENWARE, 0.6)} opacity={0.8} />
      {filled.map(({ at }, index) => (
        <Almond at={at} turn={heading(at, FLOOR.at)} shape={index % 3} scale={0.9} blanched />
      ))}
      <Chimney foot={FLOOR_HEIGHT} shade={darken(EARTHENWARE, 0.3)} />
    </KouglofMould>
  );
  return { ...MOULD, art, top: FLOOR, workPoint: pointOn(FLOOR, [0.95, -0.2]) };
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
