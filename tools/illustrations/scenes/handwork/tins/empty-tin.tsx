import type { VNode } from "preact";
import type { Figure } from "../../../figure";
import { At, stamp } from "../../../kit/at";
import { dim, lighten, mix, SHADOW } from "../../../kit/colour";
import { Disc, roundWall } from "../../../kit/cylinder";
import { CastShadow } from "../../../kit/light";
import { distance, lerp, ORIGIN, pointAt, polar, sample, scaled } from "../../../kit/maths";
import { rectangle } from "../../../kit/outlines";
import { clip, linear, metalFill, wallFill } from "../../../kit/paint";
import { dot, polygon, taper } from "../../../kit/paths";
import { Prism } from "../../../kit/prism";
import { project, projectAll } from "../../../kit/projection";
import { seeded } from "../../../kit/random";
import type { Surface } from "../../../kit/surface";
import { inset, pathOf, pointOn, rectangular, round, scatterOn } from "../../../kit/surface";
import { MetalWall } from "../../../utensils/metal-wall";
import type { TinShape } from "../../../utensils/tin-shapes";
import { WITHIN_REACH } from "../bench";

/** What a tin is being lined with, by colour. */
type Coats = { fat?: string; dust?: string; floor?: string; walls?: string };

const PLATE = rectangle(410, 385, 34);

const PAPER_OVERHANG = 36;
const PLATE_THICKNESS = 18;

/** Brushed fat, and the grains that have stuck to it. */
export function Greased({ surface, fat, dust }: Coats & { surface: Surface }): VNode {
  const random = seeded("grease");
  const strokes = sample(Math.round(surface.halfWidth / 7), (share) => {
    const start = random.between(0, 360);
    const sweep = sample(8, (step) =>
      pointOn(surface, polar(lerp(0.12, 1, share), start + step * 130)),
    );
    return taper(sweep, random.between(2, 7));
  }).join("");
  const grains = scatterOn(surface, Math.round(surface.halfWidth * 2.4));
  return (
    <g>
      {fat && <path d={pathOf(inset(surface, -surface.halfWidth))} fill={fat} fill-opacity={0.3} />}
      {fat && <path d={strokes} fill={lighten(fat, 0.3)} fill-opacity={0.32} />}
      {dust && (
        <path
          d={grains.map(({ at }, index) => dot(at, 1 + (index % 3) * 0.6)).join("")}
          fill={dust}
          fill-opacity={0.85}
        />
      )}
    </g>
  );
}

function halfWidthOf({ outline }: TinShape): number {
  return Math.max(...outline.map(([x]) => x));
}

/** Paper that lines the sides and stands above the rim. */
function PaperWalls({ outline, depth, floor, colour }: TinShape): VNode {
  const rim = projectAll(outline, PAPER_OVERHANG);
  const bottom = projectAll(
    outline.map((point) => scaled(point, floor)),
    PAPER_OVERHANG - depth * 0.8,
  );
  return (
    <At at={[0, -depth]}>
      <Prism outline={outline} bands={[{ colour, height: PAPER_OVERHANG }]} />
      <g clip-path={clip(polygon(rim))}>
        <path d={polygon(rim)} fill={wallFill(dim(colour, 0.08), 180)} />
        <path d={polygon(bottom)} fill={colour} stroke={dim(colour, 0.3)} stroke-width={3} />
      </g>
      <path d={polygon(rim)} fill="none" stroke={lighten(colour, 0.7)} stroke-width={4} />
    </At>
  );
}

const Hollow = stamp(({ shape, coats }: { shape: TinShape; coats: Coats }) => {
  const { outline, depth, floor, colour, chimney, isPlate, ribs } = shape;
  const opening = clip(polygon(projectAll(outline, depth)));
  const grease = (
    <Greased surface={round(halfWidthOf(shape), { at: [0, -depth * 0.7] })} {...coats} />
  );
  const bottom = polygon(projectAll(outline.map((point) => scaled(point, floor))));
  return (
    <g clip-path={isPlate ? opening : undefined}>
      {!isPlate && <CastShadow d={bottom} height={halfWidthOf(shape) * 0.05} opacity={0.5} />}
      <MetalWall outline={outline} height={depth} foot={floor} colour={colour}>
        <g clip-path={opening}>
          {coats.floor && grease}
          <path
            d={bottom}
            fill={linear(
              [
                [0, dim(coats.floor ?? colour, 0.16)],
                [0.7, lighten(coats.floor ?? colour, 0.2)],
              ],
              30,
            )}
            stroke={SHADOW}
            stroke-opacity={0.25}
            stroke-width={3}
          />
          {!coats.floor && grease}
          {ribs && <path d={ribs} fill="none" stroke={dim(colour, 0.35)} stroke-width={2.5} />}
          {chimney && (
            <path
              d={roundWall(chimney * 1.4, depth, chimney)}
              fill={metalFill(mix(colour, coats.fat ?? colour, 0.3))}
            />
          )}
          {chimney && (
            <Disc
              at={[0, -depth]}
              radius={chimney}
              fill={metalFill(dim(colour, 0.4), 180)}
              stroke={lighten(colour, 0.6)}
              stroke-width={5}
            />
          )}
        </g>
      </MetalWall>
      {coats.walls && <PaperWalls {...shape} colour={coats.walls} />}
    </g>
  );
});

/** A tin, or a set of them, being lined. Its work point is on the inside. */
export function drawEmptyTin(shape: TinShape, coats: Coats): Figure {
  const { depth, colour, isPlate, chimney, spots = [ORIGIN] } = shape;
  const height = isPlate ? PLATE_THICKNESS : depth;
  const gaps = spots.map((spot) => distance(spot, WITHIN_REACH));
  const inHand = gaps.indexOf(Math.min(...gaps));
  const top = round(halfWidthOf(shape), { at: project(pointAt(spots, inHand), height) });
  const art = (
    <g>
      {isPlate && <CastShadow d={polygon(projectAll(PLATE))} height={14} />}
      {isPlate && <Prism outline={PLATE} bands={[{ colour: lighten(colour, 0.1), height }]} />}
      {spots.map((spot, index) => (
        <Hollow
          at={project(spot, height - depth)}
          shape={shape}
          coats={index <= inHand ? coats : { floor: coats.floor }}
        />
      ))}
    </g>
  );
  return {
    art,
    footprint: rectangular(410, 385),
    height: height * 0.6,
    top,
    workPoint: pointOn(top, chimney || coats.floor ? [0.42, -0.3] : [0.1, 0.2]),
  };
}
