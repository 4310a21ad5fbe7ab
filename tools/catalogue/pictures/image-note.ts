import { foldText } from "@mitron/domain/text";
import type { Layer, StepPicture, Subject } from "../../illustrations/picture";
import { COLOURS } from "../../illustrations/vocabulary/colours";
import { FORMS } from "../../illustrations/vocabulary/forms";
import { NAMED_SUBJECTS } from "../../illustrations/vocabulary/named-subjects";
import { PLACES } from "../../illustrations/vocabulary/places";
import { SCENES } from "../../illustrations/vocabulary/scenes";
import { TOPPINGS } from "../../illustrations/vocabulary/toppings";
import { Fault } from "../faults";

export type ImageNote = Pick<StepPicture, "scene" | "subject" | "place">;

const findScene = finderOf(keysOf(SCENES));
const findForm = finderOf(keysOf(FORMS));
const findNamedSubject = finderOf(keysOf(NAMED_SUBJECTS));
const findColour = finderOf(keysOf(COLOURS));
const findTopping = finderOf(TOPPINGS);
const findPlace = finderOf(PLACES);

/** Reads "<scene>, <form> <layer> + <layer>…, <place>". Subject and place are each optional. */
export function parseImageNote(note: string): ImageNote {
  const [sceneName = "", ...parts] = split(note, ",");
  const scene = findScene(sceneName);
  if (!scene) throw unknown("scene", sceneName);
  if (parts.length > 2) throw new Fault(`"${note}" has too many commas: join layers with +`);

  const lastPart = parts.at(-1) ?? "";
  const place = findPlace(lastPart) ?? null;
  if (parts.length === 2 && !place) throw unknown("place", lastPart);
  const [subject] = place ? parts.slice(0, -1) : parts;
  return { scene, subject: subject ? parseSubject(subject) : null, place };
}

function parseSubject(text: string): Subject {
  const [opening = "", ...laterLayers] = split(text, "+");
  const words = opening.split(/\s+/);
  // The longest name first, so that "tarte fine" is not a "tarte" whose colour is "fine".
  for (let length = words.length; length > 0; length--) {
    const start = findSubject(words.slice(0, length).join(" "));
    if (!start) continue;
    const layers = [words.slice(length).join(" "), ...laterLayers].filter(Boolean).map(parseLayer);
    return { form: start.form, layers: [...start.layers, ...layers] };
  }
  throw unknown("subject", opening);
}

function findSubject(name: string): Subject | null {
  const meaning = NAMED_SUBJECTS[findNamedSubject(name) ?? ""];
  if (meaning) return parseSubject(meaning);
  const form = findForm(name);
  return form ? { form, layers: [] } : null;
}

function parseLayer(name: string): Layer {
  const colour = findColour(name);
  if (colour) return { kind: "colour", name: colour };
  const topping = findTopping(name);
  if (topping) return { kind: "topping", name: topping };
  throw unknown("colour or topping", name);
}

/** Plurals count here: "framboise" is a colour and "framboises" a topping. */
function finderOf<Name extends string>(names: readonly Name[]): (text: string) => Name | undefined {
  const byFolded = new Map(names.map((name) => [foldText(name), name]));
  return (text) => byFolded.get(foldText(text));
}

function keysOf<Name extends string>(table: Record<Name, string>): Name[] {
  return Object.keys(table) as Name[];
}

function split(text: string, separator: string): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

function unknown(kind: string, name: string): Fault {
  return new Fault(`unknown ${kind} "${name}": see tools/illustrations/vocabulary`);
}
