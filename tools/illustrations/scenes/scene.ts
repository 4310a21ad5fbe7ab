import type { VNode } from "preact";
import type { DrawnSubject, Form } from "../forms/form";
import type { DrawnIngredient } from "../ingredients/ingredient";
import type { Palette } from "../kit/palette";
import type { StepPicture } from "../picture";
import type { DrawnPlace } from "../places/place";
import type { Place } from "../vocabulary/places";

export type Setting = { subject: DrawnSubject | null; place: DrawnPlace; palette: Palette };

export type SceneProps = Setting & { step: StepPicture; ingredients: DrawnIngredient[] };

export type Scene = {
  /** For a note that names no place, by kind of subject. Otherwise the form's usual place is used. */
  usualPlaces?: Partial<Record<Form["kind"] | "none", Place>>;
  /** The whole picture, background included. */
  draw(props: SceneProps): VNode | Promise<VNode>;
};
