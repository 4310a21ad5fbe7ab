import type { VNode } from "preact";
import { drawHero } from "./draw-hero";
import { LaidOut } from "./ingredients/laid-out";
import { type Palette, paletteOf } from "./kit/palette";
import { toSvg } from "./kit/svg";
import { Table } from "./kit/table";
import { load, loadIngredients, loadPlace, loadSubject } from "./load";
import type { Picture, StepPicture } from "./picture";

async function drawStep(step: StepPicture, palette: Palette): Promise<VNode> {
  const scene = await load("scenes", step.scene);
  const subject = step.subject && (await loadSubject(step.subject));
  const usualPlace = scene.usualPlaces?.[subject?.form.kind ?? "none"] ?? subject?.form.usualPlace;
  const place = await loadPlace(step.place ?? usualPlace ?? "plan de travail");
  const ingredients = await loadIngredients(step.ingredientIds);
  return scene.draw({ step, subject, place, ingredients, palette });
}

async function drawStillLife(
  picture: Exclude<Picture, StepPicture>,
  palette: Palette,
): Promise<VNode> {
  if (picture.kind === "hero") return drawHero(picture, palette);
  if (picture.kind === "ingredients") {
    return <LaidOut ingredients={await loadIngredients(picture.ingredientIds)} palette={palette} />;
  }
  const Cover = await load("covers", picture.categoryId);
  return <Cover palette={palette} />;
}

/** SVG markup, the same on every machine. */
export async function drawPicture(picture: Picture): Promise<string> {
  const palette = paletteOf(picture.kind === "cover" ? picture.categoryId : picture.recipeId);
  if (picture.kind === "step") return toSvg(await drawStep(picture, palette));
  return toSvg(
    <g>
      <Table palette={palette} />
      {await drawStillLife(picture, palette)}
    </g>,
  );
}

/** SVG markup for one moment of a technique's video, from 0 to 1. */
export async function drawFrame(techniqueId: string, time: number): Promise<string> {
  const { Frame } = await load("videos", techniqueId);
  return toSvg(<Frame time={time} palette={paletteOf(techniqueId)} />);
}
