import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import {
  add,
  backToFront,
  distance,
  ORIGIN,
  type Point,
  rotated,
  scaled,
  sin,
  times,
} from "../../kit/maths";
import { circle, rectangle, shifted } from "../../kit/outlines";
import { STEEL } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { extruded, softCornered } from "../../kit/silhouettes";
import { raised, round } from "../../kit/surface";
import { Filled } from "../../places/filled";
import { potOf } from "../../places/pot";
import type { FormProps, SolidForm } from "../form";
import { type BakeProps, bakeOf, shadeOf, toneOf } from "./bake";
import { Crust } from "./crust";
import { garnished } from "./garnished";
import { Lamination, slivers } from "./lamination";

export const KOUIGN_RADIUS = 330;
export const KOUIGN_HEIGHT = 62;
const CELL = 132;
const CELLS_ACROSS = 6;
const EDGE = wobble(circle(KOUIGN_RADIUS, 44), 3);

function withinRim(point: Point, margin: number): Point {
  return scaled(point, Math.min(1, (KOUIGN_RADIUS - margin) / distance(ORIGIN, point)));
}

/** From the square grid to the long diamonds that the knife scored and the oven warped. */
function scored(point: Point): Point {
  const [x, y] = rotated(point, 45);
  return rotated([x * 0.92 + 13 * sin(y * 1.3), y * 1.14 + 16 * sin(x * 1.1 + 40)], 8);
}

const DIAMONDS = backToFront(
  times(CELLS_ACROSS ** 2, (index) => {
    const middle = (CELLS_ACROSS - 1) / 2;
    const centre = scaled(
      [(index % CELLS_ACROSS) - middle, Math.floor(index / CELLS_ACROSS) - middle],
      CELL,
    );
    const swell = seeded(index).between(12, 24) - distance(ORIGIN, centre) / 40;
    const outline = (margin: number): Point[] =>
      softCornered(rectangle(CELL / 2 - margin, CELL / 2 - margin)).map((point) =>
        withinRim(scored(add(centre, point)), margin + 4),
      );
    return {
      at: scored(centre),
      foot: projectAll(outline(-3), KOUIGN_HEIGHT),
      crown: wobble(projectAll(outline(5), KOUIGN_HEIGHT + swell), 1, index),
    };
  }).filter(({ at }) => distance(ORIGIN, at) < KOUIGN_RADIUS + 50),
);

export const KouignAmann = stamp(({ bake }: BakeProps) => {
  const foot = projectAll(EDGE);
  const folds = times(5, (level) =>
    slivers(shifted(foot.slice(0, 23), [0, -12 - level * 10]), 4.5, level),
  );
  return (
    <g>
      <Crust
        d={extruded(foot, [0, -KOUIGN_HEIGHT], (share) => 0.97 + share * 0.15 - share ** 2 * 0.12)}
        bake={bake}
        depth={18}
        paleFoot={-0.5}
      />
      <path
        d={folds.join("")}
        transform="translate(0 2.5)"
        fill={toneOf(bake, 0.35)}
        fill-opacity={0.7}
      />
      <path d={folds.join("")} fill={shadeOf(bake)} fill-opacity={0.6} />
      {DIAMONDS.map(({ foot, crown }) => (
        <g>
          <Lamination
            from={foot}
            to={crown}
            leaves={3}
            bake={{ ...bake, heat: bake.heat * 1.45 }}
            gap={3}
          />
          <Crust d={blob(crown)} bake={bake} depth={13} paleFoot={0.9} />
        </g>
      ))}
    </g>
  );
});

const TIN = potOf({
  radius: KOUIGN_RADIUS + 16,
  footRadius: KOUIGN_RADIUS,
  height: 74,
  inside: STEEL,
  outside: STEEL,
});

function draw({ layers, place, palette }: FormProps): Figure {
  const cake = <KouignAmann bake={bakeOf(layers)} />;
  const art =
    place === "moule" ? (
      <Filled vessel={TIN} palette={palette}>
        {cake}
      </Filled>
    ) : (
      <g>
        <Shadow rx={KOUIGN_RADIUS * 0.92} />
        {cake}
      </g>
    );
  const top = raised(round(KOUIGN_RADIUS - 20), KOUIGN_HEIGHT + 14);
  return garnished(
    { art, footprint: round(KOUIGN_RADIUS + 16), height: KOUIGN_HEIGHT + 20, top },
    layers,
  );
}

export default { kind: "solid", usualPlace: "moule", tins: ["moule"], draw } satisfies SolidForm;
