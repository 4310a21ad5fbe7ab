import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { backToFront, type Point, pointAt, rotated, scaled, times } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { lit, topFill } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { project, projectAll } from "../../kit/projection";
import { Wrapper } from "../containers/wrapper";
import { type Ingredient, ingredient } from "../ingredient";

const SQUARE = 46;
const THICKNESS = 9;

type Props = { colour: string; columns: number; rows: number; facing: number };

/** One moulded square: four bevels, lit from the upper left, around a flat top. */
const Square = stamp(({ colour, facing }: Pick<Props, "colour" | "facing">) => {
  const foot = projectAll(turned(rectangle(SQUARE / 2 - 2, SQUARE / 2 - 2), facing));
  const top = projectAll(turned(rectangle(SQUARE / 2 - 7, SQUARE / 2 - 7), facing), 7);
  const bevels = [darken(colour, 0.2), lit(colour, 0.3), lit(colour, 0.2), darken(colour, 0.34)];
  return (
    <g>
      {bevels.map((tone, side) => {
        const next = (side + 1) % bevels.length;
        return (
          <path
            d={polygon([
              pointAt(foot, side),
              pointAt(foot, next),
              pointAt(top, next),
              pointAt(top, side),
            ])}
            fill={tone}
          />
        );
      })}
      <path d={polygon(top)} fill={topFill(colour)} stroke={lit(colour, 0.45)} stroke-width={0.9} />
    </g>
  );
});

/** Part of a bar, lying on the origin with no shadow. Each square is 46 wide. */
export const ChocolateBar = stamp(({ colour, columns, rows, facing }: Props) => {
  const squares = times(columns * rows, (index) => {
    const cell: Point = [
      (index % columns) - (columns - 1) / 2,
      Math.floor(index / columns) - (rows - 1) / 2,
    ];
    return { at: project(rotated(scaled(cell, SQUARE), facing), THICKNESS) };
  });
  return (
    <g>
      <Prism
        outline={turned(rectangle((columns * SQUARE) / 2, (rows * SQUARE) / 2), facing)}
        bands={[{ colour: darken(colour, 0.12), height: THICKNESS }]}
      />
      {backToFront(squares).map(({ at }) => (
        <Square at={at} colour={colour} facing={facing} />
      ))}
    </g>
  );
});

/** A bar on its opened foil, with a few squares broken off. */
export function barOf(colour: string, foil: string): Ingredient {
  return ingredient({
    colour,
    stature: "low",
    falls: "pieces",
    Piece: ({ variant }) => (
      <ChocolateBar
        colour={colour}
        columns={1}
        rows={1}
        facing={(variant % 4) * 20 - 35}
        scale={1.25}
      />
    ),
    Portion: () => (
      <g>
        <Wrapper at={[0, -8]} halfWidth={104} halfDepth={84} facing={-20} colour={foil} />
        <ChocolateBar
          at={[-2, -12]}
          colour={colour}
          columns={4}
          rows={3}
          facing={-20}
          scale={0.94}
        />
        <Shadow at={[6, -32]} rx={48} ry={20} />
        <ChocolateBar at={[2, -38]} colour={colour} columns={2} rows={1} facing={24} />
        <Shadow at={[72, 40]} rx={28} />
        <ChocolateBar at={[72, 38]} colour={colour} columns={1} rows={1} facing={30} />
      </g>
    ),
  });
}
