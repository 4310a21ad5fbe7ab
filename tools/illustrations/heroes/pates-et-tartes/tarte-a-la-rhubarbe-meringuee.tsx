import type { VNode } from "preact";
import {
  MeringueBlanket,
  MeringuePeak,
  meringueProfile,
  peakSpots,
} from "../../forms/tarts/meringue-peaks";
import type { ShellSize } from "../../forms/tarts/tart-shell";
import { FLUTED_TART } from "../../forms/tarts/tarte";
import rhubarbe from "../../ingredients/fruit/rhubarbe";
import { At } from "../../kit/at";
import { browning, LIGHT } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { type Point, sample, times } from "../../kit/maths";
import { shifted } from "../../kit/outlines";
import { topFill } from "../../kit/paint";
import { line, polygon, wobble } from "../../kit/paths";
import { Texture } from "../../kit/texture";
import { inTurn, leanOf } from "../../kit/variants";
import type { HeroProps } from "../hero";
import { type Cuts, clearOf, Opened, type Sliceable } from "../parts/cutaway";
import { EnamelPlate } from "../parts/enamel-plate";
import { filledTart } from "./parts/filled-tart";

const SIZE: ShellSize = { ...FLUTED_TART, height: 88 };
const GAP: Cuts = [28, 124];
const MERINGUE_RADIUS = SIZE.radius - SIZE.thickness + 4;
const STALK_COLOURS = ["#dc5468", "#e98a8a", "#c93c58", "#c2bd6a"] as const;

const BASE = filledTart({
  size: SIZE,
  filling: "#f6d992",
  cover: <MeringueBlanket radius={MERINGUE_RADIUS} baked />,
  inside: (
    <g>
      {times(13, (index) => (
        <At at={[14 + index * 23, index % 2 === 0 ? -35 : -68]} turn={leanOf(index)}>
          <Glow rx={34} ry={26} colour={STALK_COLOURS[0]} />
          <rect
            x={-18}
            y={-12}
            width={36}
            height={24}
            rx={7}
            fill={topFill(inTurn(STALK_COLOURS, index + Math.floor(index / 4)))}
          />
          <path
            d="M-14-6h27M-15 0h30M-13 6h25"
            stroke={LIGHT}
            stroke-opacity={0.35}
            stroke-width={1.6}
          />
        </At>
      ))}
    </g>
  ),
});

const MERINGUE_EDGE = shifted(meringueProfile(MERINGUE_RADIUS), [0, -SIZE.height]);
const UNDERSIDE = wobble(
  sample(12, (share): Point => [MERINGUE_RADIUS * (1 - share * 1.02), 4 - SIZE.height]),
  2.5,
);

const RHUBARB_TART: Sliceable = {
  whole: BASE.whole,
  profile: [...MERINGUE_EDGE, ...BASE.profile.slice(-2)],
  section: (
    <g>
      {BASE.section}
      <Texture of="powder">
        <path d={polygon([...MERINGUE_EDGE, ...UNDERSIDE])} fill={LIGHT} />
      </Texture>
      <path d={line(MERINGUE_EDGE)} fill="none" stroke={browning(0.3)} stroke-width={7} />
    </g>
  ),
};

export default function TarteALaRhubarbeMeringuee({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[548, 484]} scale={1.1}>
        <EnamelPlate radius={410} colour={palette.enamel} />
        <Opened pastry={RHUBARB_TART} cuts={GAP} />
        <At at={[0, -SIZE.height]}>
          {clearOf(GAP, peakSpots(MERINGUE_RADIUS), 0.14).map(({ at }, index) => (
            <MeringuePeak
              at={at}
              turn={leanOf(index) / 3}
              scale={0.85 + (index % 3) * 0.12}
              baked
            />
          ))}
        </At>
      </At>
      <rhubarbe.Portion at={[165, 690]} palette={palette} scale={1.1} />
    </g>
  );
}
