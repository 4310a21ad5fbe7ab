import type { VNode } from "preact";
import type { Figure } from "../../../figure";
import { movedFigure } from "../../../figure";
import painEnDamier from "../../../forms/biscuits/cut/pain-en-damier";
import { drawLog, END_ON } from "../../../forms/doughs/boudin";
import boule from "../../../forms/doughs/boule";
import { drawRolledOut } from "../../../forms/doughs/rolled-out";
import { At } from "../../../kit/at";
import { WOOD } from "../../../kit/boards";
import { SHADOW } from "../../../kit/colour";
import type { Point } from "../../../kit/maths";
import { ORIGIN, sample, towards } from "../../../kit/maths";
import { clip } from "../../../kit/paint";
import { polygon, taper } from "../../../kit/paths";
import { projectAll } from "../../../kit/projection";
import type { Surface } from "../../../kit/surface";
import { pointOn, rectangular } from "../../../kit/surface";
import { Cutter } from "../../../utensils/cutter";
import type { SceneProps } from "../../scene";
import { isForm, layersOf, pieceOf } from "../../step-facts";
import { sizedAt } from "../close-up";

// What is left to cut lies on the right of the bench, and the pieces already cut on the left.

export type Stock = "sheet" | "slab" | "log" | "ball";

const BENCH = rectangular(430, 400);
const CUT_PIECES: Point[] = [
  [-320, -250],
  [-135, -170],
  [-330, 10],
  [-140, 90],
  [-290, 280],
];
const PIECE_REACH = 84;
const SHEET = rectangular(215, 350, { at: [205, 0] });
const HOLES: Point[] = [
  [-0.48, -0.64],
  [0.46, -0.62],
  [-0.48, 0.62],
];

function stockOf(stock: Stock, props: SceneProps): Figure {
  const layers = layersOf(props);
  const whole = { layers, place: props.place.name, room: BENCH, palette: props.palette };
  if (stock === "ball") return movedFigure(boule.draw(whole), [205, 40], 0.88);
  if (isForm(props, "damiers"))
    return { ...movedFigure(painEnDamier.draw(whole), [205, 50], 0.85), workPoint: [235, -22] };
  if (stock === "log")
    return {
      ...movedFigure(drawLog(layers, END_ON), [110, 20], 0.82),
      workPoint: [190, 14],
    };
  const thickness = stock === "slab" ? 56 : 12;
  const sheet = movedFigure(drawRolledOut(layers, { ...SHEET, at: ORIGIN }, thickness), SHEET.at);
  return { ...sheet, workPoint: pointOn(sheet.top, [-0.35, 0.3]) };
}

/** The board, seen through the shapes that a cutter has taken out. */
function Holes({
  sheet,
  outline,
  floor,
}: {
  sheet: Surface;
  outline: Point[];
  floor: string;
}): VNode {
  const shape = polygon(projectAll(outline));
  return (
    <g>
      {HOLES.map((hole) => (
        <At at={pointOn(sheet, hole)}>
          <path d={shape} fill={SHADOW} fill-opacity={0.4} />
          <g clip-path={clip(shape)}>
            <path d={shape} transform="translate(3 10)" fill={floor} />
          </g>
        </At>
      ))}
    </g>
  );
}

/** The cuts already made across a sheet, and the one under way. */
function cutsOn(sheet: Surface): string {
  const cut = (from: Point, to: Point): string =>
    taper(
      sample(3, (share) => pointOn(sheet, towards(from, to, share))),
      4,
      2,
    );
  const lengthwise = [-0.38, 0.38].map((u) => cut([u, -1.08], [u, 1.08]));
  return lengthwise.join("") + cut([-1.16, 0.7], [1.16, 0.7]) + cut([-1.16, 0.3], [-0.35, 0.3]);
}

function floorOf({ place, palette }: SceneProps): string {
  if (place.name === "plan de travail") return palette.table;
  return place.name === "planche" ? WOOD : "#f0e8d8";
}

/** `cutter` is the outline of the cutter that stands on the sheet, if there is one. */
export function cutFrom(stock: Stock, props: SceneProps, cutter?: Point[]): Figure {
  const left = stockOf(stock, props);
  const workPoint = cutter ? pointOn(left.top, [0.3, 0.2]) : left.workPoint;
  const art = (
    <g>
      {left.art}
      {!cutter && (stock === "sheet" || stock === "slab") && (
        <path d={cutsOn(left.top)} fill={SHADOW} fill-opacity={0.35} />
      )}
      {cutter && <Holes sheet={left.top} outline={cutter} floor={floorOf(props)} />}
      {cutter && (
        <At at={workPoint}>
          <Cutter outline={cutter} height={52} />
        </At>
      )}
      {CUT_PIECES.map((spot, index) => {
        const piece = pieceOf(props, index);
        return (
          piece &&
          sizedAt(piece, spot, isForm(props, "palets", "cubes") && !cutter ? 64 : PIECE_REACH).art
        );
      })}
    </g>
  );
  return { art, footprint: BENCH, height: 40, top: left.top, workPoint };
}
