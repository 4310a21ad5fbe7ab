import type { VNode } from "preact";
import type { Palette } from "../kit/palette";
import type { Surface } from "../kit/surface";
import type { Place } from "../vocabulary/places";

export type PlaceProps = { palette: Palette };

/** Something flat. What it carries stands on the origin. */
export type Support = {
  kind: "support";
  /** All of it, or null for a worktop, which leaves the frame to the food. */
  footprint: Surface | null;
  /** The part that food may cover. */
  room: Surface;
  Under(props: PlaceProps): VNode | null;
};

/** Something hollow that stands on the origin. It is painted back, contents, then front. */
export type Vessel = {
  kind: "vessel";
  /** What must stay in the frame: as wide as the vessel, and as deep as its foot. */
  footprint: Surface;
  /** The opening. Contents are hidden below its near edge. */
  rim: Surface;
  /** The top of the contents, from the floor at 0 to the rim at 1. */
  surfaceAt(level: number): Surface;
  /** Its shadow and its inside. */
  Back(props: PlaceProps): VNode;
  /** Its near wall and near lip. */
  Front(props: PlaceProps): VNode;
  /** Glass only: a mixture as it shows through the wall. */
  SeenThrough?(props: { colour: string; level: number }): VNode;
};

export type DrawnPlace = (Support | Vessel) & { name: Place };
