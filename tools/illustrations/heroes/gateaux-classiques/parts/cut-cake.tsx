import type { ComponentChildren, VNode } from "preact";
import { CrumbHoles } from "../../../forms/cakes/baked";
import {
  type CakeSize,
  RoundCake,
  type RoundCakeProps,
  SHOULDER,
} from "../../../forms/cakes/round-cake";
import { darken } from "../../../kit/colour";
import { CastShadow } from "../../../kit/light";
import { cos, ORIGIN, type Point, sample, sin } from "../../../kit/maths";
import { sector } from "../../../kit/outlines";
import { clip } from "../../../kit/paint";
import { line, polygon, wobble } from "../../../kit/paths";
import { arc, onEllipse, projectAll } from "../../../kit/projection";
import { Texture } from "../../../kit/texture";

type CutProps = RoundCakeProps & {
  crumb: string;
  /** Drawn upright on each cut face, with the cake's axis at the origin. */
  filling?: VNode;
  /** Drawn on the whole cake, and cut with it. */
  children?: ComponentChildren;
};

/** The angles of the two cuts, clockwise. */
type Cuts = readonly [from: number, to: number];

const FAR = 700;

/** The edge of a cut face, from the middle of the top, over the shoulder, to the foot. */
function profileOf({ radius, topRadius, height, dome }: CakeSize): Point[] {
  const top = sample(
    12,
    (share): Point => [(topRadius - SHOULDER / 2) * share, -height - dome * (1 - share ** 2)],
  );
  return [...top, [topRadius, SHOULDER / 2 - height], [radius, 0]];
}

function edgeAt(size: CakeSize, angle: number): Point[] {
  return profileOf(size).map(([x, y]) => onEllipse(x, angle, [0, y]));
}

function Face({ size, colour, crumb, filling, angle }: CutProps & { angle: number }): VNode {
  const profile = [...wobble(profileOf(size), 0.9), ORIGIN];
  const shape = polygon(profile);
  const isShaded = cos(angle) * sin(angle) < 0;
  return (
    <Texture of="crust">
      <g transform={`matrix(${onEllipse(1, angle).join(" ")} 0 1 0 0)`} clip-path={clip(shape)}>
        <path d={shape} fill={crumb} />
        <CrumbHoles width={size.topRadius} height={size.height + size.dome} colour={crumb} />
        <path
          d={line(profile)}
          fill="none"
          stroke={colour}
          stroke-width={22}
          stroke-opacity={0.25}
        />
        <path d={line(profile)} fill="none" stroke={colour} stroke-width={9} />
        {filling}
        {isShaded && <path d={shape} fill={darken(crumb, 0.55)} fill-opacity={0.24} />}
      </g>
    </Texture>
  );
}

/** A round cake on the origin, with its shadow, that lacks a wedge at the front. */
export function CutCake({ gap: [from, to], ...props }: CutProps & { gap: Cuts }): VNode {
  const { size } = props;
  const around: Point[] = [
    [FAR, FAR],
    [FAR, -FAR],
    [-FAR, -FAR],
    [-FAR, FAR],
  ];
  const kept = polygon([
    ...edgeAt(size, from + 0.5),
    ...around,
    ...edgeAt(size, to - 0.5).toReversed(),
  ]);
  return (
    <g>
      <CastShadow
        d={polygon(projectAll(sector(size.radius, to, from + 360)))}
        height={16}
        opacity={0.48}
      />
      <g clip-path={clip(kept)}>
        <RoundCake {...props} />
        {props.children}
      </g>
      <Face {...props} angle={to} />
      <Face {...props} angle={from} />
    </g>
  );
}

/** A wedge of the same cake, with its tip on the origin and its crust to the right. */
export function Wedge({ cuts: [from, to], ...props }: CutProps & { cuts: Cuts }): VNode {
  const { size } = props;
  const rim = arc(size.topRadius + 1, from, 0, [0, -size.height]);
  const kept = polygon([
    ...edgeAt(size, from).slice(0, -2),
    ...rim,
    ...arc(size.radius + 1, 0, to),
    ...edgeAt(size, to + 0.5).toReversed(),
  ]);
  return (
    <g>
      <CastShadow d={polygon(projectAll(sector(size.radius, from, to)))} height={9} opacity={0.5} />
      <g clip-path={clip(kept)}>
        <RoundCake {...props} />
        {props.children}
      </g>
      <Face {...props} angle={to} />
    </g>
  );
}
