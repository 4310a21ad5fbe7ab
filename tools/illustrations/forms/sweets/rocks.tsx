import { stamp } from "../../kit/at";
import { brightness, browning, darken, lighten, mix } from "../../kit/colour";
import { Gloss, Glow, Shadow } from "../../kit/light";
import { add, backToFront, lerp, type Point, polar, sample, times } from "../../kit/maths";
import { circle, resized } from "../../kit/outlines";
import { coatFill, linear, warmed } from "../../kit/paint";
import { blob, dot, line, polygon, wobble } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { evenly, specks } from "../../kit/shading";
import { shapeOf } from "../../kit/variants";
import { BALL_CENTRE, RolledBall } from "./rolled-ball";

// Each of these stands on the origin with its shadow, about 170 wide.

type Props = { colour: string; shape: number };

/** A nib of almond under the coating: lit on one side, melting into the shell on the other. */
const Knob = stamp(({ colour, shape }: Props) => {
  const edge = wobble(circle(11, 5), 5, shape);
  return (
    <g>
      <Glow at={[5, 7]} rx={17} ry={14} colour={darken(colour, 0.65)} opacity={0.75} />
      <path
        d={polygon(edge)}
        stroke={colour}
        stroke-opacity={0.55}
        stroke-width={3}
        fill={linear(evenly(warmed(colour, 0.4), warmed(colour, 0.06), darken(colour, 0.3)), 50)}
      />
      <Gloss along={resized(edge.slice(2), 0.6)} width={1.5} opacity={0.55} />
    </g>
  );
});

const KNOBS = 38;

/** A ball that bristles with chopped nuts under its chocolate. */
export const NuttyRock = stamp(({ colour, shape }: Props) => {
  const random = seeded(shape);
  const knobs = times(KNOBS, (index) => {
    const [x, y] = add(
      polar(76 * Math.sqrt(1 - (index / KNOBS) ** 1.3), index * 137.5 + shape * 40),
      [random.around(7), random.around(7)],
    );
    const tone =
      x + y < -25 ? warmed(colour, 0.15) : x + y < 45 ? warmed(colour, 0.04) : darken(colour, 0.2);
    return (
      <Knob
        at={add(BALL_CENTRE, [x, y * 0.92])}
        colour={tone}
        shape={shapeOf(index)}
        scale={random.between(0.55, 1.35)}
        turn={random.around(25)}
      />
    );
  });
  return (
    <g>
      <RolledBall colour={colour} shape={shape} glossy={false} />
      {knobs}
    </g>
  );
});

export const Flake = stamp(({ colour, shape }: Props) => {
  const edge = wobble(
    circle(1, 17).map(([u, v]): Point => [u * 33, v * 21]),
    4.2,
    shape,
  );
  return (
    <g>
      <Glow at={[4, 13]} rx={42} ry={26} colour={darken(colour, 0.7)} opacity={0.8} />
      <path d={blob(edge)} transform="translate(0.5 2.6)" fill={darken(colour, 0.35)} />
      <path
        d={blob(edge)}
        fill={linear(evenly(warmed(colour, 0.36), colour, warmed(colour, 0.2)), 70)}
        stroke={warmed(colour, 0.42)}
        stroke-width={0.9}
      />
      <path
        d={specks({ rx: 24, ry: 14 }, 10, 2.2, shape)}
        transform="translate(0.8 1.2)"
        fill={darken(colour, 0.35)}
      />
      <path d={specks({ rx: 24, ry: 14 }, 10, 2.2, shape)} fill={warmed(colour, 0.26)} />
      <Gloss along={resized(edge.slice(8, 14), 0.8)} width={1.5} opacity={0.6} />
    </g>
  );
});

/** From the table up. */
const TIERS = [
  { radius: 64, height: 16, count: 11 },
  { radius: 54, height: 40, count: 10 },
  { radius: 30, height: 62, count: 6 },
  { radius: 10, height: 78, count: 2 },
];

/** Coated flakes, loosely heaped. */
export const FlakyRock = stamp(({ colour, shape }: Props) => {
  const random = seeded(shape);
  const flakes = TIERS.flatMap(({ radius, height, count }) =>
    backToFront(
      times(count, (index) => ({
        at: onEllipse(radius, (index * 360) / count + random.around(18), [
          0,
          random.around(5) - height,
        ]),
      })),
    ),
  );
  return (
    <g>
      <Shadow rx={84} />
      <path d={dot([0, -34], 62, 52)} fill={darken(colour, 0.5)} />
      {flakes.map(({ at }, index) => (
        <Flake
          at={at}
          colour={colour}
          shape={shapeOf(index)}
          turn={random.around(55) + (at[0] * at[1]) / 60}
          scale={random.between(0.72, 1)}
        />
      ))}
    </g>
  );
});

/** A shaggy cone of coconut. The oven catches its tip first. */
export const CoconutRock = stamp(({ colour, shape, height }: Props & { height: number }) => {
  const random = seeded(shape);
  const tip = brightness(colour) < 0.85 ? browning(0.68) : colour;
  const skyline: Point[] = [
    [-52, -height * 0.5],
    [-14, -height],
    [14, -height],
    [52, -height * 0.5],
  ];
  const outline = blob(
    wobble([...sample(6, (share) => onEllipse(76, share * 180)), ...skyline], 4, shape),
  );
  const shreds = (): string =>
    times(80, () => {
      const level = random.between(0, 1) ** 1.4;
      const at = onEllipse(lerp(78, 16, level ** 1.2), random.between(-10, 190), [
        0,
        -level * height,
      ]);
      return line([at, add(at, polar(8, random.around(180)))]);
    }).join("");
  return (
    <g>
      <Shadow rx={76} />
      <path d={outline} fill={coatFill(lighten(colour, 0.3))} />
      <path
        d={outline}
        fill={linear(
          [
            [0, tip],
            [0.55, tip, 0],
          ],
          90,
        )}
      />
      <path d={shreds()} stroke={darken(mix(colour, tip, 0.5), 0.16)} stroke-width={2.6} />
      <path d={shreds()} stroke={lighten(colour, 0.6)} stroke-width={2.8} />
    </g>
  );
});
