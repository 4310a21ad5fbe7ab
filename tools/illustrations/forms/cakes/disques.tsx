import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { lerp, type Point } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { Prism } from "../../kit/prism";
import { TILT } from "../../kit/projection";
import { pointOn, raised, rectangular, round, type Surface } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { FormProps, SolidForm } from "../form";
import { type ColourLayer, splitBody } from "../layers";
import { LayersOn } from "../spread";
import { SpiralDisc } from "./spiral-disc";

const RADIUS = 225;
const HEIGHT = 34;
const FIRST: Point = [-228, -36];
const SECOND: Point = [228, 36];

function OneDisc({ body }: { body: ColourLayer }): VNode {
  const { name, colour, progress } = body;
  if (name === "biscuit") {
    return (
      <g>
        <Shadow rx={RADIUS * 0.92} />
        <Prism
          outline={circle(RADIUS - 8)}
          bands={[{ colour, height: HEIGHT, texture: "sponge" }]}
        />
      </g>
    );
  }
  return (
    <Texture of={name === "blond" ? "crust" : undefined}>
      <SpiralDisc radius={RADIUS * lerp(0.3, 1, progress)} colour={colour} />
    </Texture>
  );
}

function draw({ layers }: FormProps): Figure {
  const [body, ...above] = splitBody(layers, "blond");
  const topAt = (at: Point): Surface => raised(round(RADIUS - 24, { at }), HEIGHT - 8);
  const art = (
    <g>
      <At at={FIRST}>
        <OneDisc body={{ ...body, progress: 1 }} />
      </At>
      <At at={SECOND}>
        <OneDisc body={body} />
      </At>
      {[FIRST, SECOND].map((at, variant) => (
        <LayersOn layers={above} surface={topAt(at)} variant={variant} />
      ))}
    </g>
  );
  const top = topAt(SECOND);
  const workPoint = pointOn(top, [body.progress < 1 ? body.progress : 0, 0]);
  return {
    art,
    footprint: rectangular(SECOND[0] + RADIUS, RADIUS + SECOND[1] / TILT),
    height: HEIGHT,
    top,
    workPoint,
  };
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
