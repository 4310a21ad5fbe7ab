import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { darken, dim, lighten } from "../../kit/colour";
import { CastShadow, Gloss } from "../../kit/light";
import { along, lerp, type Point, pointAt, sample, scaled, times } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { linear, metalFill, radial, warmed } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { evenly } from "../../kit/shading";
import { pointOn, raised, rectangular } from "../../kit/surface";
import { POLYCARBONATE } from "../../kit/tin-colours";
import { type DrawnLayer, lastProgress } from "../layers";
import { ChocolateDome, SHELL_HALF_LENGTH } from "./chocolate-dome";
import { outerColour } from "./coats";

const PLATE = rectangular(410, 340);
const THICKNESS = 40;

type Mould = {
  /** Of one cavity, seen from above. */
  outline: readonly Point[];
  columns: number;
  rows: number;
};

/** A rounded hollow around the origin. The light falls on its far right wall. */
export function MouldCavity({
  outline,
  colour,
}: {
  outline: readonly Point[];
  colour: string;
}): VNode {
  const edge = projectAll(outline);
  const litWall = sample(5, (share) => scaled(along(edge, share * 0.2), 0.72));
  return (
    <g>
      <path
        d={polygon(edge)}
        fill={radial(evenly(warmed(colour, 0.26), colour, dim(colour, 0.5)), [0.62, 0.72], 0.72)}
        stroke={lighten(colour, 0.16)}
        stroke-width={7}
      />
      <Gloss along={litWall} width={3.5} opacity={0.6} />
    </g>
  );
}

/** A plate of cavities. A layer under way reaches them one by one. */
export function drawMould(
  { outline, columns, rows }: Mould,
  layers: readonly DrawnLayer[],
  drawContents: (layers: readonly DrawnLayer[], variant: number) => VNode,
): Figure {
  const top = raised(PLATE, THICKNESS);
  const across = (index: number, count: number): number => lerp(-0.94, 0.94, (index + 0.5) / count);
  const cavities = times(columns * rows, (index) =>
    pointOn(top, [across(index % columns, columns), across(Math.floor(index / columns), rows)]),
  );
  const progress = lastProgress(layers);
  const reached = Math.ceil(progress * cavities.length);
  const edge = rectangle(PLATE.halfWidth, PLATE.halfDepth, 22);
  const art = (
    <g>
      <CastShadow d={polygon(projectAll(edge))} />
      <path
        d={polygon([
          ...projectAll(edge.slice(0, edge.length / 2)),
          ...projectAll(edge.slice(edge.length / 2), THICKNESS),
        ])}
        fill={metalFill(POLYCARBONATE)}
      />
      <path
        d={polygon(projectAll(edge, THICKNESS))}
        fill={linear(evenly(lighten(POLYCARBONATE, 0.45), POLYCARBONATE), 40)}
        stroke={lighten(POLYCARBONATE, 0.7)}
        stroke-width={3}
      />
      {cavities.map((at, index) => {
        const contents = index < reached ? layers : layers.slice(0, -1);
        return (
          <At at={at}>
            <MouldCavity outline={outline} colour={POLYCARBONATE} />
            {contents.length > 0 && drawContents(contents, index)}
          </At>
        );
      })}
    </g>
  );
  const workPoint = pointAt(cavities, progress < 1 ? reached - 1 : Math.floor(cavities.length / 2));
  return { art, footprint: PLATE, height: THICKNESS, top, workPoint };
}

/** The same plate upside down, with a dome of chocolate showing through each cavity. */
export function drawUpturnedMould(mould: Mould, layers: readonly DrawnLayer[]): Figure {
  const halfLength = Math.max(...mould.outline.map(([x]) => x));
  return drawMould(mould, layers, () => (
    <ChocolateDome colour={outerColour(layers)} scale={halfLength / SHELL_HALF_LENGTH} moulded />
  ));
}

/** What fills a cavity to a level top. */
export function Brimful({ outline, colour }: { outline: readonly Point[]; colour: string }): VNode {
  const sheen = linear(
    [
      [0, warmed(colour, 0.1)],
      [0.28, warmed(colour, 0.34)],
      [0.46, colour],
      [1, darken(colour, 0.16)],
    ],
    35,
  );
  return <path d={polygon(projectAll(outline))} fill={sheen} />;
}
