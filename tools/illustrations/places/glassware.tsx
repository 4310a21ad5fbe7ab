import type { VNode } from "preact";
import { At, stamp } from "../kit/at";
import { Disc, roundWall } from "../kit/cylinder";
import { Gloss, Shadow } from "../kit/light";
import { lerp, type Point, sample } from "../kit/maths";
import { linear, wallFill } from "../kit/paint";
import { curve, taper } from "../kit/paths";
import { arc, onEllipse } from "../kit/projection";
import { round, type Surface } from "../kit/surface";
import type { PlaceProps, Vessel } from "./place";

type Glassware = {
  radius: number;
  footRadius: number;
  height: number;
  /** The height of the base that carries it. */
  lift?: number;
  /** Its handle or its base. */
  Behind?(props: PlaceProps): VNode;
  /** What is moulded or printed on its near wall. */
  markings: VNode;
};

export const GLASS_EDGE = "#7f9aa2";
const THICKNESS = 9;

export const GLASS_FILL = linear([
  [0, GLASS_EDGE, 0.4],
  [0.05, "#ffffff", 0.4],
  [0.3, "#ffffff", 0.04],
  [0.8, "#ffffff", 0.02],
  [0.94, "#ffffff", 0.26],
  [1, GLASS_EDGE, 0.5],
]);

/** A rim, a thread or a handle of solid glass. */
export function GlassRod({ d, width }: { d: string; width: number }): VNode {
  return (
    <g fill="none">
      <path d={d} stroke={GLASS_EDGE} stroke-opacity={0.55} stroke-width={width} />
      <path d={d} stroke="#eef5f5" stroke-opacity={0.7} stroke-width={width * 0.68} />
      <path
        d={d}
        transform={`translate(0 ${-width * 0.16})`}
        stroke="#ffffff"
        stroke-width={width * 0.18}
      />
    </g>
  );
}

function surfaceAt({ radius, footRadius, height, lift = 0 }: Glassware, level: number): Surface {
  return round(lerp(footRadius, radius, level) - THICKNESS, {
    at: [0, -lift - lerp(THICKNESS, height, level)],
  });
}

function Front({ glassware }: { glassware: Glassware }): VNode {
  const { radius, footRadius, height, lift = 0 } = glassware;
  const upright = (angle: number): Point[] =>
    sample(4, (share) =>
      onEllipse(lerp(footRadius, radius, share), angle, [0, -height * lerp(0.08, 0.92, share)]),
    );
  return (
    <At at={[0, -lift]}>
      <path
        d={roundWall(footRadius, height, radius)}
        fill={GLASS_FILL}
        stroke={GLASS_EDGE}
        stroke-opacity={0.5}
        stroke-width={2.5}
      />
      <path d={taper(arc(footRadius - 4, 15, 165, [0, -5]), 6)} fill="#ffffff" fill-opacity={0.7} />
      <Gloss along={upright(142)} width={13} opacity={0.6} />
      <Gloss along={upright(28)} width={5} opacity={0.4} />
      {glassware.markings}
      <GlassRod d={curve(arc(radius, 0, 180, [0, -height]))} width={11} />
    </At>
  );
}

export function glasswareOf(glassware: Glassware): Vessel {
  const { radius, footRadius, height, lift = 0, Behind } = glassware;
  const floor = surfaceAt(glassware, 0);
  return {
    kind: "vessel",
    footprint: round(radius),
    rim: surfaceAt(glassware, 1),
    surfaceAt: (level) => surfaceAt(glassware, level),
    Back: stamp(({ palette }: PlaceProps) => (
      <g>
        <Shadow rx={footRadius} opacity={0.3} />
        {Behind && <Behind palette={palette} />}
        <At at={[0, -lift]}>
          <path d={roundWall(footRadius, height, radius)} fill="#e9f1f1" fill-opacity={0.4} />
          <Disc radius={footRadius} fill="#e9f1f1" fill-opacity={0.45} />
          <Disc at={[0, -height]} radius={radius} fill="#e9f1f1" fill-opacity={0.4} />
          <GlassRod d={curve(arc(radius, 180, 360, [0, -height]))} width={10} />
        </At>
      </g>
    )),
    SeenThrough: ({ colour, level }) => {
      const top = surfaceAt(glassware, level);
      return (
        <At at={floor.at}>
          <path
            d={roundWall(floor.halfWidth, floor.at[1] - top.at[1], top.halfWidth)}
            fill={wallFill(colour)}
          />
          <Disc at={[0, top.at[1] - floor.at[1] + 1]} radius={top.halfWidth} fill={colour} />
        </At>
      );
    },
    Front: stamp(() => <Front glassware={glassware} />),
  };
}
