import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { add, type Point, pointAt } from "../../kit/maths";
import { lit, topFill } from "../../kit/paint";
import { line, polygon, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { inset, narrowerHalf, scatterOn } from "../../kit/surface";
import { type BodyProps, isLoose, Level, mixtureFormOf } from "./mixture";

const RISE = 0.26;
const SHAPES = 7;
/** Left, near, right and far. */
const CORNERS: Point[] = [
  [-32, -16],
  [0, 0],
  [32, -16],
  [0, -34],
];

const Chunk = stamp(({ colour, shape }: { colour: string; shape: number }) => {
  const top = wobble(CORNERS, 9, shape);
  const drop: Point = [0, 15 + (shape % 3) * 4];
  const side = (corner: number): string => {
    const [from, to] = [pointAt(top, corner), pointAt(top, corner + 1)];
    return polygon([from, to, add(to, drop), add(from, drop)]);
  };
  return (
    <g>
      <Shadow at={[2, 6]} rx={33} opacity={0.3} />
      <path d={side(0)} fill={darken(colour, 0.06)} />
      <path d={side(1)} fill={darken(colour, 0.3)} />
      <path d={polygon(top)} fill={topFill(lit(colour, 0.22))} />
      <path
        d={line(top.slice(0, 3))}
        fill="none"
        stroke={lit(colour, 0.65)}
        stroke-opacity={0.7}
        stroke-width={1.5}
      />
    </g>
  );
});

function Body({ layer: { colour }, surface }: BodyProps): VNode {
  const random = seeded("chunks");
  const pile = { ...inset(surface, 22), dome: narrowerHalf(surface) * RISE };
  return (
    <g>
      {!isLoose(surface) && <Level colour={darken(colour, 0.3)} surface={inset(surface, 26)} />}
      {scatterOn(surface, 70, "splinters").map(({ at }, index) => (
        <Chunk colour={colour} shape={index % SHAPES} at={at} scale={random.between(0.18, 0.5)} />
      ))}
      {scatterOn(pile, 84).map(({ at }, index) => (
        <Chunk
          colour={colour}
          shape={index % SHAPES}
          at={at}
          turn={random.around(28)}
          scale={random.between(0.65, 1.2)}
        />
      ))}
    </g>
  );
}

export default mixtureFormOf({
  usualPlace: "planche",
  level: 0.72,
  usualColour: "chocolat noir",
  rise: RISE,
  isDry: true,
  Body,
});
