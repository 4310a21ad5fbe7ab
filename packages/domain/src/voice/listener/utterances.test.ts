import { createUtterances } from "./utterances";

jest.useFakeTimers();

/** A string is an interim transcript, and a number is a wait in milliseconds. */
function replay(...script: (string | { final: string } | number)[]): string[] {
  const reported: string[] = [];
  const utterances = createUtterances((utterance) => reported.push(utterance));
  for (const step of script) {
    if (typeof step === "number") jest.advanceTimersByTime(step);
    else if (typeof step === "string") utterances.hear(step, false);
    else utterances.hear(step.final, true);
  }
  return reported;
}

test("800 ms of unchanged text closes an utterance", () => {
  expect(replay("suivant", 500, "suivant", 300)).toEqual(["suivant"]);
});

test("a duration that is still growing is reported once, whole", () => {
  const reported = replay("minuteur", 1200, "minuteur 1 heure", 1200, "minuteur 1 heure 30", 2000);
  expect(reported).toEqual(["minuteur 1 heure 30"]);
});

test("a late final does not repeat its utterance", () => {
  expect(replay("suivant", 2000, { final: "Suivant." }, 2000)).toEqual(["suivant"]);
});

test("a late final with one more word in front does not repeat it either", () => {
  expect(replay("suivant", 2000, { final: "ok suivant" }, 2000)).toEqual(["suivant"]);
});

test("words rewritten as digits neither repeat nor swallow the next utterance", () => {
  const said = "minuteur une heure et demie";
  const reported = replay(said, 2000, "minuteur 1h30", 2000, "minuteur 1h30 suivant", 2000);
  expect(reported).toEqual([said, "suivant"]);
});

test("a transcript that starts over without a final is a new utterance", () => {
  expect(replay("suivant", 2000, "répète", 2000)).toEqual(["suivant", "répète"]);
});

test("a transcript may start over with the same first word", () => {
  const reported = replay("étape suivante", 2000, "étape", "étape précédente", 2000);
  expect(reported).toEqual(["étape suivante", "étape précédente"]);
});

test("“et quart” rewritten as digits does not swallow the next number", () => {
  const said = "minuteur une heure et quart";
  expect(replay(said, 2000, "minuteur 1h15 étape 5", 2000)).toEqual([said, "étape 5"]);
});

test("a word taken back does not swallow a repeat", () => {
  const reported = replay("et suivant", 2000, "suivant", "suivant suivant", 2000);
  expect(reported).toEqual(["et suivant", "suivant"]);
});

test("a homophone corrected late is not reported again", () => {
  expect(replay("suis vent", 2000, "suivant", 2000)).toEqual(["suivant"]);
});

test("an empty final closes what was heard", () => {
  expect(replay("suivant", { final: "" })).toEqual(["suivant"]);
});

test("two finals with no interim both count", () => {
  expect(replay({ final: "suivant" }, { final: "suivant" })).toEqual(["suivant", "suivant"]);
});

test("empty results report nothing", () => {
  expect(replay("", { final: " " }, 2000)).toEqual([]);
});
