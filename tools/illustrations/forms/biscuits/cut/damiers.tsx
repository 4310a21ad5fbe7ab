import type { Figure } from "../../../figure";
import { stamp } from "../../../kit/at";
import { add, backToFront, type Point, times } from "../../../kit/maths";
import { rectangle, turned } from "../../../kit/outlines";
import { clip } from "../../../kit/paint";
import { polygon, wobble } from "../../../kit/paths";
import { Prism } from "../../../kit/prism";
import { projectAll } from "../../../kit/projection";
import { rectangular } from "../../../kit/surface";
import { Texture } from "../../../kit/texture";
import { COLOURS } from "../../../vocabulary/colours";
import { batchOf } from "../../batch";
import type { SolidForm } from "../../form";
import { coloursOf, type DrawnLayer, splitBody } from "../../layers";
import { lieOf } from "./cut-biscuit";
import { facingOf, hasLayer, levelFigure, matterOf } from "./cut-piece";
import { Cutout, faceOf, type Lie, type Matter, onFace, Sides, Underneath } from "./cutout";

type Doughs = { light: string; dark: string };

const CELL = 60;
const HALF = CELL * 1.5;
const CELLS = times(
  9,
  (index): Point => [((index % 3) - 1) * CELL, (Math.floor(index / 3) - 1) * CELL],
);
const LOG = { halfLength: 240, facing: -40, storey: 52 };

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

/** The nine raw strips, stacked and not yet sliced. */
const ChequeredLog = stamp(({ light, dark }: Doughs) => (
  <g>
    <Underneath d={polygon(projectAll(turned(rectangle(HALF, LOG.halfLength), LOG.facing)))} />
    <Texture of="dough">
      {times(3, (column) => (
        <Prism
          outline={turned(
            rectangle(CELL / 2, LOG.halfLength).map((corner) =>
              add(corner, [(1 - column) * CELL, 0]),
            ),
            LOG.facing,
          )}
          bands={times(3, (storey) => ({
            colour: (column + storey) % 2 === 0 ? light : dark,
            height: LOG.storey,
          }))}
        />
      ))}
    </Texture>
  </g>
));

function doughsOf(layers: readonly DrawnLayer[]): Doughs {
  const [light, dark] = coloursOf(layers);
  return { light: light?.colour ?? COLOURS.biscuit, dark: dark?.colour ?? COLOURS.cacao };
}

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body] = splitBody(layers, "biscuit");
  const lie = lieOf({ facing: facingOf(variant) });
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

function drawLog(layers: readonly DrawnLayer[]): Figure {
  const footprint = rectangular(LOG.halfLength, HALF, { turn: LOG.facing - 90 });
  return levelFigure(<ChequeredLog {...doughsOf(layers)} />, footprint, 3 * LOG.storey);
}

const slices = batchOf({ drawPiece, columns: 3, rows: 2 });

export default {
  ...slices,
  draw: (props) =>
    hasLayer(props.layers, "pâte crue") ? drawLog(props.layers) : slices.draw(props),
} satisfies SolidForm;
