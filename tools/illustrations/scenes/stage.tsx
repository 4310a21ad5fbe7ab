import { type Box, type Figure, framing, movedFigure, SAFE_BOX, scaleToFit } from "../figure";
import { underWay } from "../forms/layers";
import { TILT } from "../kit/projection";
import { movedSurface, pointOn, type Surface } from "../kit/surface";
import { Filled } from "../places/filled";
import type { Support, Vessel } from "../places/place";
import worktop from "../places/plan-de-travail";
import { MIXER_BOWL } from "../utensils/stand-mixer";
import type { Setting } from "./scene";

/** The subject in its place. `rim` is the opening of its vessel, if it is in one. */
export type Staged = Figure & { rim: Surface | null };

/** Low and to the left, which leaves room for a hand and its tool. */
export const WORK_BOX: Box = { centre: [480, 450], width: 860, height: 520 };

/** A solid is lifted off a vessel's floor, where the near wall would hide it. */
const SOLID_LEVEL = 0.55;

function foodIn(room: Surface, { subject, place, palette }: Setting): Figure {
  if (!subject) return { art: <g />, footprint: room, height: 0, top: room, workPoint: room.at };
  const { form, layers } = subject;
  const food =
    form.kind === "mixture"
      ? form.drawLoose(layers)
      : form.draw({ layers, place: place.name, room, palette });
  return movedFigure(food, room.at, Math.min(1, scaleToFit(food.footprint, room)));
}

function onSupport(support: Support, setting: Setting): Staged {
  const food = foodIn(support.room, setting);
  const art = (
    <g>
      <support.Under palette={setting.palette} />
      {food.art}
    </g>
  );
  return { ...food, art, footprint: support.footprint ?? food.footprint, rim: null };
}

function contentsOf(vessel: Vessel, setting: Setting): Figure {
  const { subject } = setting;
  if (subject?.form.kind !== "mixture") return foodIn(vessel.surfaceAt(SOLID_LEVEL), setting);
  const top = vessel.surfaceAt(subject.form.level);
  const [body] = subject.layers;
  const art = (
    <g>
      {vessel.SeenThrough && body && (
        <vessel.SeenThrough colour={body.colour} level={subject.form.level} />
      )}
      <subject.form.Fill layers={subject.layers} surface={top} />
    </g>
  );
  return { art, footprint: top, height: 0, top, workPoint: pointOn(top, [0.1, -0.05]) };
}

function inVessel(vessel: Vessel, setting: Setting): Staged {
  const contents = contentsOf(vessel, setting);
  const { footprint, rim } = vessel;
  const overhang = (rim.halfDepth - footprint.halfDepth) * TILT;
  const height = overhang - rim.at[1];
  const art = (
    <Filled vessel={vessel} palette={setting.palette}>
      {setting.subject && contents.art}
    </Filled>
  );
  return { ...contents, art, footprint, height, rim };
}

/** The subject in its place, standing on the origin at its natural size. */
export function setOut(setting: Setting): Staged {
  const { subject, place } = setting;
  const drawsItsOwnTin = subject?.form.kind === "solid" && subject.form.tins?.includes(place.name);
  if (drawsItsOwnTin) return onSupport(worktop, setting);
  return place.kind === "support" ? onSupport(place, setting) : inVessel(place, setting);
}

/** The subject in its place, filling a box, with its landmarks in the picture's coordinates. */
export function stage(setting: Setting, box: Box = SAFE_BOX, largestScale = Infinity): Staged {
  const staged = setOut(setting);
  const shrink = Math.min(1, largestScale / framing(staged, box).scale);
  const room = { ...box, width: box.width * shrink, height: box.height * shrink };
  const { at, scale } = framing(staged, room);
  return {
    ...movedFigure(staged, at, scale),
    rim: staged.rim && movedSurface(staged.rim, at, scale),
  };
}

/** The same setting while the last layer is going on: not there yet at 0, finished at 1. */
export function applying(setting: Setting, progress: number): Setting {
  const { subject } = setting;
  if (!subject) return setting;
  const layers = progress === 0 ? subject.layers.slice(0, -1) : underWay(subject.layers, progress);
  return {
    ...setting,
    subject: progress === 0 && layers.length === 0 ? null : { ...subject, layers },
  };
}

/** The same setting, with the stand mixer's bowl taken off its machine. */
export function offItsStand(setting: Setting): Setting {
  if (setting.place.name !== "robot") return setting;
  return { ...setting, place: { name: "robot", ...MIXER_BOWL } };
}
