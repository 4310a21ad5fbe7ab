import type { VNode } from "preact";
import type { Figure } from "../../../figure";
import { At, stamp } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { roundWall } from "../../../kit/cylinder";
import { CastShadow, Shadow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { rectangle } from "../../../kit/outlines";
import { dot, polygon } from "../../../kit/paths";
import { round } from "../../../kit/surface";
import { GLASS_EDGE, GLASS_FILL, GlassRod } from "../../../places/glassware";
import { levelFigure } from "../../figures";
import { type DrawnLayer, hasLayer, splitBody } from "../../layers";
import { GABLE, WALL } from "./house-panels";
import {
  EAVES_HEIGHT,
  gablePlane,
  inHouse,
  RIDGE_HEIGHT,
  Seam,
  StandingPanel,
  wallPlane,
} from "./standing-panel";

const THICKNESS = 16;
const GABLE_DEPTH = inHouse([0, -THICKNESS]);
/** How far the house rises above the back of its plate. */
const HEADROOM = RIDGE_HEIGHT - 130;

type Look = { colour: string; piped: boolean };

export function houseLookOf(layers: readonly DrawnLayer[]): Look {
  const [{ colour }, ...above] = splitBody(layers, "brun doré");
  return { colour, piped: hasLayer(above, "filets blancs") };
}

/** The house at any stage, so that it keeps its size and place from step to step. */
export function houseFigure(art: VNode, workPoint: Point): Figure {
  return { ...levelFigure(art, round(310), EAVES_HEIGHT), height: HEADROOM, workPoint };
}

export function FrontGable(look: Look): VNode {
  return <StandingPanel {...look} panel="gable" plane={gablePlane(1)} depth={GABLE_DEPTH} />;
}

/** The tumbler that holds the first gable up. */
export const PropGlass = stamp(() => (
  <At at={inHouse([96, WALL.halfWidth - 110])}>
    <Shadow rx={76} opacity={0.25} />
    <path d={roundWall(74, 270, 90)} fill="#dfeaee" fill-opacity={0.55} />
    <path d={roundWall(74, 270, 90)} fill={GLASS_FILL} stroke={GLASS_EDGE} stroke-width={3} />
    <GlassRod d={dot([0, -270], 90, 45) + dot([0, -10], 70, 35)} width={7} />
  </At>
));

type WallsProps = Look & { stage: "open" | "closed" | "roofed"; propped?: boolean };

/** The walls glued together around the origin. While "open", they lack the back gable. */
export const HouseWalls = stamp(({ colour, piped, stage, propped }: WallsProps) => {
  const [x, y] = [GABLE.halfWidth, WALL.halfWidth];
  const wall = { panel: "wall", depth: inHouse([-THICKNESS, 0]) } as const;
  const inside = [
    inHouse([-x, y]),
    inHouse([x, y]),
    inHouse([x, -y]),
    inHouse([x, -y], EAVES_HEIGHT),
    inHouse([-x, y], EAVES_HEIGHT),
  ];
  const nearCorners: Point[] = [
    [-x, y],
    [x, -y],
    [x, y],
  ];
  return (
    <g>
      <CastShadow
        d={polygon(rectangle(x, y).map((corner) => inHouse(corner)))}
        height={22}
        opacity={0.55}
      />
      {stage !== "open" && (
        <StandingPanel
          panel="back"
          plane={gablePlane(-1)}
          depth={GABLE_DEPTH}
          colour={darken(colour, 0.18)}
        />
      )}
      <StandingPanel {...wall} plane={wallPlane(-1)} colour={darken(colour, 0.38)} />
      <Seam from={inHouse([-x, -y])} to={inHouse([-x, -y], EAVES_HEIGHT)} />
      {propped && <PropGlass />}
      {stage === "roofed" && <path d={polygon(inside)} fill={darken(colour, 0.85)} />}
      <StandingPanel {...wall} plane={wallPlane(1)} colour={darken(colour, 0.22)} piped={piped} />
      <FrontGable colour={colour} piped={piped} />
      {nearCorners.map((corner) => (
        <g>
          <Seam from={inHouse(corner, EAVES_HEIGHT)} to={inHouse(corner)} radius={10} />
          <Seam from={inHouse(corner)} to={inHouse([x, y])} />
        </g>
      ))}
    </g>
  );
});
