import type { ComponentChildren, VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { brightness, darken, LIGHT } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { add, backToFront, cos, lerp, sin, times } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { linear, lit } from "../../kit/paint";
import { dot, polygon, xy } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";

export const FINGER = { width: 80, height: 215 };

/** A sponge finger pearled with sugar, upright on the origin. */
const SpongeFinger = stamp(({ colour, shape }: { colour: string; shape: number }) => {
  const { width, height } = FINGER;
  const random = seeded(shape);
  const outline = polygon(rectangle(width / 2, height / 2, width / 2 - 1));
  const pearls = times(46, () =>
    dot([random.around(width * 0.34), random.around(height * 0.42)], random.between(1, 3)),
  ).join("");
  const shade = brightness(colour) > 0.9 ? 0.14 : 0.26;
  return (
    <At at={[0, -height / 2]}>
      <path
        d={outline}
        fill={linear([
          [0, darken(colour, shade * 0.45)],
          [0.3, lit(colour, 0.3)],
          [0.62, colour],
          [1, darken(colour, shade)],
        ])}
      />
      <path
        d={outline}
        fill={linear(
          [
            [0, LIGHT, 0.25],
            [0.14, LIGHT, 0],
            [0.75, darken(colour, shade), 0],
            [1, darken(colour, shade), 0.7],
          ],
          90,
        )}
      />
      <Glow at={[-6, random.around(20) - 10]} rx={width * 0.4} ry={height * 0.42} opacity={0.6} />
      <path
        d={pearls}
        transform="translate(1 1.3)"
        fill={darken(colour, shade)}
        fill-opacity={0.4}
      />
      <path d={pearls} fill={LIGHT} fill-opacity={0.9} />
    </At>
  );
});

type PalisadeProps = {
  radius: number;
  colour: string;
  count: number;
  children?: ComponentChildren;
};

/** A ring of upright fingers around its children. */
export function Palisade({ radius, colour, count, children }: PalisadeProps): VNode {
  const random = seeded(count);
  const fingers = backToFront(
    times(count, (index) => {
      const angle = 90 + ((index + 0.5) * 360) / count;
      const at = onEllipse(radius, angle);
      // Seen edge-on at the sides, a finger still has its thickness.
      const width = lerp(0.62, 1, Math.abs(sin(angle)));
      const art = (
        <g
          transform={`translate(${xy(add(at, [0, 12]))})scale(${width} ${random.between(0.98, 1.04)})`}
        >
          <SpongeFinger colour={colour} shape={index % 4} turn={cos(angle) * 2} />
        </g>
      );
      return { at, art };
    }),
  );
  return (
    <g>
      {fingers.map(({ at, art }) => at[1] < 0 && art)}
      {children}
      {fingers.map(({ at, art }) => at[1] >= 0 && art)}
    </g>
  );
}
