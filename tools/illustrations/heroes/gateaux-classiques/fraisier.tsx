import type { VNode } from "preact";
import { At } from "../../kit/at";
import { CastShadow, Shadow } from "../../kit/light";
import { backToFront, lerp, type Point, sample, times } from "../../kit/maths";
import { sector } from "../../kit/outlines";
import { polygon } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { type Band, heightOf, OnWall, Prism } from "../../kit/prism";
import { onEllipse, projectAll } from "../../kit/projection";
import { Rosette } from "../../kit/rosette";
import type { Wall } from "../../kit/walls";
import {
  LooseStrawberry,
  STRAWBERRY_SHAPES,
  Strawberry,
  StrawberryHalf,
} from "../../toppings/fruit/strawberry";
import { Mint } from "../../toppings/mint";
import { COLOURS } from "../../vocabulary/colours";

const RADIUS = 345;
const MOUSSELINE = "#fbeec6";
const GENOISE: Band = { colour: "#efc671", height: 34, texture: "sponge" };
const BANDS: Band[] = [
  GENOISE,
  { colour: MOUSSELINE, height: 112 },
  { ...GENOISE, height: 28 },
  { colour: MOUSSELINE, height: 10 },
  { colour: "#bcca88", height: 11, texture: "powder" },
];
const TOP: Point = [0, -heightOf(BANDS)];
const BORDER = sample(16, (share) => ({ at: onEllipse(RADIUS - 46, lerp(124, 388, share), TOP) }));
const BERRY_WIDTH = 88;

function berriesAlong(wall: Wall): VNode[] {
  const count = Math.round(wall.length / BERRY_WIDTH);
  return times(count, (index) => (
    <OnWall wall={wall} share={(index + 0.5) / count} height={GENOISE.height + 5}>
      <StrawberryHalf shape={index % STRAWBERRY_SHAPES} scale={0.95} />
    </OnWall>
  ));
}

export default function Fraisier(): VNode {
  const outline = sector(RADIUS, 112, 398);
  return (
    <g>
      <At at={[535, 512]}>
        <Plate radius={450} />
        <CastShadow d={polygon(projectAll(outline))} height={18} opacity={0.45} />
        <Prism outline={outline} bands={BANDS} waver={1.4} decorate={berriesAlong} />
        {backToFront(BORDER).map(({ at }) => (
          <Rosette at={at} scale={0.9} colour={COLOURS.lait} />
        ))}
        <At at={onEllipse(78, 262, TOP)}>
          <Shadow rx={112} ry={30} />
          <Strawberry at={[4, -14]} shape={0} scale={1.08} />
          <Strawberry at={[52, 4]} turn={30} shape={2} />
          <StrawberryHalf at={[-44, 6]} turn={-28} shape={1} />
          <Mint at={[8, 6]} scale={0.72} />
        </At>
      </At>
      <LooseStrawberry at={[650, 668]} shape={1} />
    </g>
  );
}
