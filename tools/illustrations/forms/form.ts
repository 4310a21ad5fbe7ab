import type { VNode } from "preact";
import type { Figure } from "../figure";
import type { Palette } from "../kit/palette";
import type { Surface } from "../kit/surface";
import type { FormName } from "../vocabulary/forms";
import type { Place } from "../vocabulary/places";
import type { DrawnLayer } from "./layers";

export type FormProps = {
  layers: readonly DrawnLayer[];
  place: Place;
  /** The space that the place offers. A figure that is too large for it is scaled down. */
  room: Surface;
  palette: Palette;
};

/** Something with a shape of its own, drawn standing on the origin with its shadow. */
export type SolidForm = {
  kind: "solid";
  usualPlace: Place;
  /** The places that it draws itself, such as the ring around a tart. */
  tins?: readonly Place[];
  draw(props: FormProps): Figure;
  /** For a batch of small things: a single one. */
  drawPiece?(layers: readonly DrawnLayer[], variant: number): Figure;
  /** For what sets in a mould: that mould, upside down. */
  drawUpturned?(layers: readonly DrawnLayer[]): Figure;
  /** What is drawn in its place in the oven, if baking changes its shape but not its colour. */
  inOven?: SolidForm;
};

export type MixtureProps = { layers: readonly DrawnLayer[]; surface: Surface };

/** Something that takes the shape of its vessel. */
export type MixtureForm = {
  kind: "mixture";
  usualPlace: Place;
  /** How full its vessel is, from 0 to 1. */
  level: number;
  /** Covers the surface, round or rectangular, and may rise above it. */
  Fill(props: MixtureProps): VNode;
  /** With no vessel: a heap or a pool on the origin. */
  drawLoose(layers: readonly DrawnLayer[]): Figure;
};

export type Form = SolidForm | MixtureForm;

export type DrawnSubject = { name: FormName; form: Form; layers: readonly DrawnLayer[] };
