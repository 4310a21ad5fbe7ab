import type { Preparation } from "@mitron/domain/catalogue";
import { attempt, type Report, within } from "../faults";
import { parseDuration, wholeMinutes } from "./durations";
import { typesetSentence } from "./typography";

/** Reads "Cuire (5 min)". */
export function readHeading(heading: string, report: Report): Preparation {
  const reportHere = within(`heading "${heading}"`, report);
  const [, title = heading, time] = heading.match(/^(.+?)\s*\(([^()]*)\)$/) ?? [];
  if (!time) reportHere('give its hands-on time, as in "= Cuire (5 min)"');
  const seconds = time ? attempt(reportHere, () => parseDuration(time)) : null;
  return { title: typesetSentence(title), handsOnMinutes: wholeMinutes(seconds ?? 0), base: null };
}
