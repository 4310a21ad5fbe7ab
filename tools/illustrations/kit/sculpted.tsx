import type { VNode } from "preact";
import { type Attitude, oriented, seen } from "./attitude";
import { darken, lighten } from "./colour";
import { filter } from "./light";
import { type Point, sample } from "./maths";
import { glintOn, lightOn, Mesh, type MeshSize, meshOf, towardsViewer } from "./mesh";
import { lit } from "./paint";
import type { Vertex } from "./space";

/** A surface, for `u` and `v` from 0 to 1: clockwise and upwards, or rightwards and forwards. */
export type Skin = (u: number, v: number) => { at: Vertex; colour: string };

/** The light under which a colour is neither lit nor shaded. */
const PLAIN_LIGHT = 0.68;
/** Just above 0, so that every machine leaves out the same facets. */
const EDGE_ON = 0.001;

/** Melts the facets together, then sharpens the outline again. */
const SMOOTHED = filter(
  0.06,
  <>
    <feGaussianBlur stdDeviation={1.1} />
    <feComponentTransfer>
      <feFuncA type="linear" slope={2.4} intercept={-0.7} />
    </feComponentTransfer>
  </>,
);

function shaded(colour: string, normal: Vertex, shine: number): string {
  const light = lightOn(normal) - PLAIN_LIGHT;
  const matt = light > 0 ? lit(colour, light * 0.7) : darken(colour, -light * 0.27);
  return lighten(matt, shine * glintOn(normal) ** 26);
}

type Props = {
  skin: Skin;
  facets: MeshSize;
  attitude?: Attitude;
  /** From matt at 0 to lacquered at 1. */
  shine?: number;
};

/** A ribbed, twisted or bent thing, lit facet by facet. It is long to write, so keep it in a `stamp`. */
export function Sculpted({ skin, facets, attitude = {}, shine = 0 }: Props): VNode {
  const inSight = meshOf((u, v) => oriented(skin(u, v).at, attitude), facets)
    .filter(({ normal }) => towardsViewer(normal) > EDGE_ON)
    .map(({ corners, normal, u, v }) => ({
      corners,
      colour: shaded(skin(u, v).colour, normal, shine),
    }));
  return <Mesh facets={inSight} filter={SMOOTHED} stroke-width={0.9} stroke-linejoin="bevel" />;
}

/** What a knife leaves of a round thing. */
export function farHalfOf(skin: Skin): Skin {
  return (u, v) => skin((1 + u) / 2, v);
}

/** The outline of the face that the same cut lays open. */
export function cutFaceOf(skin: Skin, attitude: Attitude): Point[] {
  const side = (u: number): Point[] => sample(24, (v) => seen(skin(u, v).at, attitude));
  return [...side(0.5), ...side(1).toReversed()];
}
