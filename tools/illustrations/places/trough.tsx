import type { VNode } from "preact";
import { stamp } from "../kit/at";
import { dim, lighten, mix, SHADOW } from "../kit/colour";
import { CastShadow, Gloss } from "../kit/light";
import { lerp, type Point, sample } from "../kit/maths";
import { rectangle } from "../kit/outlines";
import { clip, linear } from "../kit/paint";
import type { Palette } from "../kit/palette";
import { line, polygon } from "../kit/paths";
import { project, projectAll } from "../kit/projection";
import { rectangular, type Surface } from "../kit/surface";
import type { PlaceProps, Vessel } from "./place";

/** The baking paper under a ring or a frame. */
export const LINING = "#f0e6d2";

type Trough = {
  halfWidth: number;
  halfDepth: number;
  height: number;
  /** The thickness of its wall, which also rounds its corners. */
  lip: number;
  inside: string;
  floor: string;
  wallFillOf(palette: Palette): string;
  hasEars: boolean;
};

function edgeAt({ halfWidth, halfDepth, lip }: Trough, height: number, margin = lip / 2): Point[] {
  return projectAll(rectangle(halfWidth + margin, halfDepth + margin, lip + margin), height);
}

function nearHalf(edge: readonly Point[]): Point[] {
  return edge.slice(0, edge.length / 2);
}

function Lip({ trough, d }: { trough: Trough; d: string }): VNode {
  return (
    <g fill="none" stroke-width={trough.lip}>
      <path d={d} transform="translate(1 4)" stroke={mix(trough.inside, SHADOW, 0.28)} />
      <path d={d} stroke={lighten(trough.inside, 0.7)} />
    </g>
  );
}

function Back({ trough }: { trough: Trough }): VNode {
  const { halfWidth, halfDepth, height, lip, inside, floor } = trough;
  const opening = polygon(edgeAt(trough, height));
  const ears = polygon(projectAll(rectangle(halfWidth + lip * 2.6, halfDepth * 0.4, 40), height));
  const shaded = (colour: string): string =>
    linear([
      [0, mix(colour, SHADOW, 0.28)],
      [0.1, mix(colour, SHADOW, 0.06)],
      [0.75, lighten(colour, 0.3)],
      [1, colour],
    ]);
  return (
    <g>
      <CastShadow d={polygon(edgeAt(trough, 0))} height={16} />
      {trough.hasEars && <Lip trough={trough} d={ears} />}
      <path d={opening} fill={shaded(dim(inside, 0.12))} />
      <path d={polygon(edgeAt(trough, 0, 0))} clip-path={clip(opening)} fill={shaded(floor)} />
      <Lip trough={trough} d={opening} />
    </g>
  );
}

function Front({ trough, palette }: { trough: Trough; palette: Palette }): VNode {
  const { halfWidth, halfDepth, height, lip } = trough;
  const wall = [
    ...nearHalf(edgeAt(trough, height, lip)),
    ...nearHalf(edgeAt(trough, -lip / 2, lip / 3)).toReversed(),
  ];
  const shine = sample(4, (share) =>
    project([lerp(-0.95, -0.2, share) * halfWidth, halfDepth], height * 0.5),
  );
  return (
    <g>
      <path d={polygon(wall)} fill={trough.wallFillOf(palette)} />
      <Gloss along={shine} width={5} opacity={0.35} />
      <Lip trough={trough} d={line(nearHalf(edgeAt(trough, height)))} />
    </g>
  );
}

/** A rectangular vessel. */
export function troughOf(trough: Trough): Vessel {
  const { halfWidth, halfDepth, height, lip } = trough;
  const surfaceAt = (level: number): Surface =>
    rectangular(halfWidth, halfDepth, { at: [0, -height * level] });
  return {
    kind: "vessel",
    footprint: rectangular(halfWidth + lip * 3, halfDepth + lip),
    rim: surfaceAt(1),
    surfaceAt,
    Back: stamp(() => <Back trough={trough} />),
    Front: stamp(({ palette }: PlaceProps) => <Front trough={trough} palette={palette} />),
  };
}
