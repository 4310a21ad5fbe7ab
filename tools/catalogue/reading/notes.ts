import { attempt, type Report } from "../faults";
import { type ImageNote, parseImageNote } from "../pictures/image-note";
import { nameKey } from "./names";
import type { Tables } from "./tables";
import { typesetSentence } from "./typography";

export type Notes = {
  tip: string | null;
  rescue: string | null;
  techniqueId: string | null;
  image: ImageNote | null;
};

const LABELS = ["astuce", "rattrapage", "geste", "image"];

/** Reads the `> Label : text` lines under a step. */
export function readNotes(notes: string[], tables: Tables, report: Report): Notes {
  const byLabel = new Map<string, string>();
  for (const note of notes) {
    const [, written = "", text = ""] = note.match(/^(.+?):\s*(\S.*)$/s) ?? [];
    const label = nameKey(written);
    if (!LABELS.includes(label)) {
      report(`the note "${note}" must be Astuce, Rattrapage, Geste or Image, a colon and its text`);
    } else if (byLabel.has(label)) report(`a step takes one "${written.trim()}" note`);
    else byLabel.set(label, text);
  }

  function read<T>(label: string, parse: (text: string) => T): T | null {
    const text = byLabel.get(label);
    return text ? attempt(report, () => parse(text)) : null;
  }
  return {
    tip: read("astuce", typesetSentence),
    rescue: read("rattrapage", typesetSentence),
    techniqueId: read("geste", (name) => tables.techniques.find(name).id),
    image: read("image", parseImageNote),
  };
}
