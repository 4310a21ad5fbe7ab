import type { Figure } from "../../figure";
import { polar } from "../../kit/maths";
import { pointOn, round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { FormProps, SolidForm } from "../form";
import { splitBody } from "../layers";
import { isBatter } from "./baked";
import { SpiralDisc } from "./spiral-disc";

const RADIUS = 305;
const HEIGHT = 26;

function draw({ layers }: FormProps): Figure {
  const [body] = splitBody(layers, "blond");
  const radius = Math.round(RADIUS * Math.sqrt(body.progress));
  const top = round(radius, { at: [0, -HEIGHT] });
  const art = (
    <Texture of={isBatter(body) ? undefined : "crust"}>
      <SpiralDisc radius={radius} colour={body.colour} />
    </Texture>
  );
  return {
    art,
    footprint: round(RADIUS),
    height: HEIGHT,
    top,
    workPoint: pointOn(top, polar(0.95, 60)),
  };
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
