import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { lerp, type Point, polar, sample, sin } from "../../kit/maths";
import { clip, lit, wallFill } from "../../kit/paint";
import { curve, dot, patch } from "../../kit/paths";
import { TILT } from "../../kit/projection";
import { rectangular } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, type DrawnLayer, splitBody, Toppings } from "../layers";

const HALF_LENGTH = 340;
/** How wide its round end looks, for a height of 1. */
const END_WIDTH = 0.62;
const SLANT = -10;

function endOf(radius: number, x: number, from: number): Point[] {
  return sample(9, (share): Point => {
    const [across, y] = polar(radius, from + share * 180);
    return [x + across * END_WIDTH, y];
  });
}

function CutEnd({ layers, radius }: { layers: readonly DrawnLayer[]; radius: number }): VNode {
  const [{ colour }, ...others] = splitBody(layers, "pâte crue");
  const [filling] = coloursOf(others);
  const spiral = curve(sample(40, (share) => polar(radius * lerp(0.06, 0.9, share), share * 1130)));
  return (
    <g transform={`translate(${-HALF_LENGTH})scale(${END_WIDTH} 1)`} fill="none">
      <circle r={radius} fill={lit(colour, 0.3)} stroke={lit(colour, 0.5)} stroke-width={3} />
      {filling && <path d={spiral} stroke={darken(filling.colour, 0.3)} stroke-width={12} />}
      {filling && <path d={spiral} stroke={darken(filling.colour, 0.1)} stroke-width={8} />}
    </g>
  );
}

function draw({ layers }: FormProps): Figure {
  const [{ colour }, ...others] = splitBody(layers, "pâte crue");
  const radius = coloursOf(others).length > 0 ? 92 : 68;
  const side = (sign: number): Point[] =>
    sample(
      9,
      (share): Point => [
        sign * lerp(HALF_LENGTH, -HALF_LENGTH, share),
        sign * radius + 2.5 * sin(share * 720),
      ],
    );
  const body = patch(
    side(-1),
    endOf(radius, HALF_LENGTH, -90),
    side(1),
    endOf(radius, -HALF_LENGTH, 90),
  );
  const footprint = rectangular(HALF_LENGTH + 50, radius * 1.4, { turn: SLANT / TILT });
  const art = (
    <At at={[0, -radius * 0.7]} turn={SLANT}>
      <CastShadow d={body} height={14} opacity={0.45} />
      <Texture of="dough">
        <path d={body} fill={wallFill(colour, 90)} />
        <CutEnd layers={layers} radius={radius} />
      </Texture>
      <g clip-path={clip(body + dot([-HALF_LENGTH, 0], radius * END_WIDTH, radius))}>
        <Toppings layers={others} surface={rectangular(HALF_LENGTH + radius, radius / TILT)} />
      </g>
    </At>
  );
  const top = {
    ...footprint,
    at: [0, -radius * 1.3] as const,
    halfWidth: HALF_LENGTH,
    halfDepth: radius,
  };
  return { art, footprint, height: radius * 1.4, top, workPoint: top.at };
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
