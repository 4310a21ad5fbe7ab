import type { Figure } from "../../../figure";
import { stamp } from "../../../kit/at";
import { add, backToFront, type Point, times } from "../../../kit/maths";
import { rectangle } from "../../../kit/outlines";
import { clip } from "../../../kit/paint";
import { polygon, wobble } from "../../../kit/paths";
import { rectangular } from "../../../kit/surface";
import { COLOURS } from "../../../vocabulary/colours";
import { batchOf } from "../../batch";
import { levelFigure } from "../../figures";
import { coloursOf, type DrawnLayer, splitBody } from "../../layers";
import { lieOf } from "./cut-biscuit";
import { matterOf, skewOf } from "./cut-piece";
import { Cutout, faceOf, type Lie, type Matter, onFace, Sides } from "./cutout";

export type Doughs = { light: string; dark: string };

export const CELL = 60;
export const HALF = CELL * 1.5;
const CELLS = times(
  9,
  (index): Point => [((index % 3) - 1) * CELL, (Math.floor(index / 3) - 1) * CELL],
);

type SliceProps = Doughs & Partial<Lie> & { matter: Matter; darkCorners: boolean };

export const Chequered = stamp(({ light, dark, matter, darkCorners, ...rest }: SliceProps) => {
  const lie = lieOf(rest);
  const edge = rectangle(HALF, HALF);
  const cells = CELLS.map((centre, index) => ({
    at: onFace(lie, centre),
    outline: wobble(rectangle(CELL / 2 + 0.6, CELL / 2 + 0.6), 0.8, index).map((point) =>
      add(point, centre),
    ),
    isDark: (index % 2 === 0) === darkCorners,
  }));
  const darkCells = cells.filter(({ isDark }) => isDark).map(({ outline }) => outline);
  const aroundFace = polygon(rectangle(2 * HALF, 2 * HALF).toReversed()) + faceOf(lie, [edge]);
  return (
    <Cutout contours={[edge]} lie={lie} colour={light} matter={matter}>
      <g clip-path={clip(aroundFace)}>
        {backToFront(cells).map(({ outline, isDark }) => (
          <Sides contours={[outline]} lie={lie} colour={isDark ? dark : light} />
        ))}
      </g>
      <path d={faceOf(lie, darkCells)} fill={dark} />
    </Cutout>
  );
});

export function doughsOf(layers: readonly DrawnLayer[]): Doughs {
  const [light, dark] = coloursOf(layers);
  return { light: light?.colour ?? COLOURS.biscuit, dark: dark?.colour ?? COLOURS.cacao };
}

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body] = splitBody(layers, "biscuit");
  const lie = lieOf({ facing: skewOf(variant) });
  const art = (
    <Chequered
      {...doughsOf(layers)}
      {...lie}
      matter={matterOf(body)}
      darkCorners={variant % 2 === 1}
    />
  );
  return levelFigure(art, rectangular(HALF, HALF), lie.thickness);
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
