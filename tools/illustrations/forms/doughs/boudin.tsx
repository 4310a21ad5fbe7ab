import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { darken, mix } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import {
  add,
  distance,
  heading,
  lerp,
  ORIGIN,
  type Point,
  polar,
  sample,
  sin,
} from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { clip, lit, wallFill } from "../../kit/paint";
import { curve, dot, patch, polygon, wobble } from "../../kit/paths";
import { TILT } from "../../kit/projection";
import type { Surface } from "../../kit/surface";
import { rectangular, round, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { SolidForm } from "../form";
import { coloursOf, type DrawnLayer, splitBody, Toppings, toppingsOf } from "../layers";

/** How a log is seen. `endWidth` is how wide its round end looks, for a height of 1. */
type View = { halfLength: number; endWidth: number; slant: number };

const FROM_THE_SIDE: View = { halfLength: 340, endWidth: 0.62, slant: -10 };
/** Pointing at the viewer's right, so that a knife can cross it. */
export const END_ON: View = { halfLength: 190, endWidth: 0.86, slant: 36 };

function endOf(radius: number, endWidth: number, x: number): Point[] {
  return sample(9, (share): Point => {
    const [across, y] = polar(radius, (x > 0 ? -90 : 90) + share * 180);
    return [x + across * endWidth, y];
  });
}

/** Pieces of biscuit set flush in the log, as in a chocolate salami. */
function Mosaic({
  surface,
  count,
  colour,
}: {
  surface: Surface;
  count: number;
  colour: string;
}): VNode {
  const pieces = scatterOn(surface, count).map(({ at }, index) =>
    polygon(wobble(circle(6 + (index % 4) * 2.5, 5), 4, index).map((corner) => add(at, corner))),
  );
  return <path d={pieces.join("")} fill={colour} />;
}

function CutEnd({ layers, radius }: { layers: readonly DrawnLayer[]; radius: number }): VNode {
  const [{ colour }, ...others] = splitBody(layers, "pâte crue");
  const [filling] = coloursOf(others);
  const [fruit] = toppingsOf(others);
  const onSpiral = (share: number): Point => polar(radius * lerp(0.06, 0.9, share), share * 1130);
  const spiral = curve(sample(40, onSpiral));
  const pieces = sample(12, (share) => dot(onSpiral(Math.sqrt(share)), 7));
  return (
    <g fill="none">
      <circle r={radius} fill={lit(colour, 0.3)} stroke={lit(colour, 0.5)} stroke-width={3} />
      {filling && <path d={spiral} stroke={darken(filling.colour, 0.3)} stroke-width={12} />}
      {filling && <path d={spiral} stroke={darken(filling.colour, 0.1)} stroke-width={8} />}
      {filling && fruit && <path d={pieces.join("")} fill={fruit.colour} />}
    </g>
  );
}

export function drawLog(
  layers: readonly DrawnLayer[],
  { halfLength, endWidth, slant }: View,
): Figure {
  const [{ colour }, ...others] = splitBody(layers, "pâte crue");
  const biscuit = others.find(({ name }) => name === "miettes");
  const isRolledUp = coloursOf(others).length > 0;
  const radius = isRolledUp ? 92 : 68;
  const side = (sign: number): Point[] =>
    sample(
      9,
      (share): Point => [
        sign * lerp(halfLength, -halfLength, share),
        sign * radius + 2.5 * sin(share * 720),
      ],
    );
  const body = patch(
    side(-1),
    endOf(radius, endWidth, halfLength),
    side(1),
    endOf(radius, endWidth, -halfLength),
  );
  const [across, down] = polar(halfLength + radius * endWidth, slant);
  const end: Point = [across, down / TILT];
  const footprint = rectangular(distance(ORIGIN, end), radius * 1.4, {
    turn: heading(ORIGIN, end),
  });
  const art = (
    <At at={[0, -radius * 0.7]} turn={slant} mirror={slant > 0}>
      <CastShadow d={body} height={14} opacity={0.45} />
      <Texture of="dough">
        <path d={body} fill={wallFill(colour, 90)} />
        {biscuit && (
          <Mosaic
            surface={rectangular(halfLength, (radius - 14) / TILT)}
            count={46}
            colour={mix(biscuit.colour, colour, 0.55)}
          />
        )}
        <g transform={`translate(${-halfLength})scale(${endWidth} 1)`}>
          <CutEnd layers={layers} radius={radius} />
          {biscuit && (
            <Mosaic
              surface={round(radius - 10, { halfDepth: (radius - 10) / TILT })}
              count={20}
              colour={biscuit.colour}
            />
          )}
        </g>
      </Texture>
      <g clip-path={clip(body + dot([-halfLength, 0], radius * endWidth, radius))}>
        <Toppings
          layers={isRolledUp ? [] : others.filter((layer) => layer !== biscuit)}
          surface={rectangular(halfLength + radius, radius / TILT)}
        />
      </g>
    </At>
  );
  const top = {
    ...footprint,
    at: [0, -radius * 1.3] as const,
    halfWidth: halfLength,
    halfDepth: radius,
  };
  return { art, footprint, height: radius * 1.4, top, workPoint: top.at };
}

export default {
  kind: "solid",
  usualPlace: "plan de travail",
  draw: ({ layers }) => drawLog(layers, FROM_THE_SIDE),
} satisfies SolidForm;
