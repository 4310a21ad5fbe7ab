import fc from "fast-check";
import { aRecipe, aStep } from "../../../../test/support/builders";
import type { Recipe, Step } from "../catalogue";
import { type Plan, planBake } from ".";

type Wait = Step["waits"][number];
type Part = [title: string, handsOnMinutes: number, waitsByStep: Wait[][]];

const MINUTE = 60_000;

const rest = (least: number, most = least): Wait => ({
  kind: "rest",
  minSec: least * 60,
  maxSec: most * 60,
});
const bake = (minutes: number): Wait => ({ ...rest(minutes), kind: "bake" });

function recipeOf(...parts: Part[]): Recipe {
  return aRecipe({
    preparations: parts.map(([title, handsOnMinutes]) => ({ title, handsOnMinutes, base: null })),
    steps: parts.flatMap(([, , waitsByStep], preparationIndex) =>
      waitsByStep.map((waits) => aStep({ preparationIndex, waits })),
    ),
  });
}

/** Tests run in Paris time. 10 January 2027 is a Sunday. */
const at = (dayAndTime: string) => new Date(`2027-${dayAndTime.replace(" ", "T")}`).getTime();
const clock = (moment: number) =>
  new Date(moment)
    .toLocaleString("en-GB", { weekday: "short", hour: "2-digit", minute: "2-digit" })
    .replace(",", "");
const timeline = ({ blocks }: Plan) => blocks.map(({ start, title }) => `${clock(start)} ${title}`);

const MONDAY = at("01-04 12:00");

const cake = recipeOf(["Mélanger", 20, [[], []]], ["Cuire", 5, [[bake(40)], [rest(55)]]]);
const croissants = recipeOf(
  ["Pétrir", 20, [[rest(120, 720)]]],
  ["Tourer", 30, [[rest(60, 120)], [rest(60, 720)]]],
  ["Façonner", 20, [[rest(120, 180)]]],
  ["Cuire", 5, [[bake(15), rest(10)]]],
);

describe("blocks", () => {
  test("run back from serving time, each with the wait that follows it", () => {
    expect(planBake(cake, at("01-10 16:00"), MONDAY).blocks).toMatchObject([
      { stepIndex: 0, start: at("01-10 14:00"), end: at("01-10 14:20"), wait: null },
      { stepIndex: 2, end: at("01-10 14:23"), wait: { kind: "bake", end: at("01-10 15:03") } },
      { stepIndex: 3, end: at("01-10 15:05"), wait: { kind: "rest", end: at("01-10 16:00") } },
    ]);
  });

  test("keep every rest at its shortest when the day is long enough", () => {
    expect(timeline(planBake(croissants, at("01-10 17:00"), MONDAY))[0]).toBe("Sun 09:20 Pétrir");
  });

  test("move to the evening before, no earlier than needed", () => {
    expect(timeline(planBake(croissants, at("01-10 09:00"), MONDAY))).toEqual([
      "Sat 18:10 Pétrir",
      "Sat 20:30 Tourer",
      "Sat 21:45 Tourer",
      "Sun 06:10 Façonner",
      "Sun 08:30 Cuire",
      "Sun 08:50 Cuire",
    ]);
  });

  test("leave no baking for after bedtime", () => {
    const flan = recipeOf(["Cuire", 10, [[bake(50), rest(180, 1440)]]]);
    expect(timeline(planBake(flan, at("01-10 08:00"), MONDAY))[0]).toBe("Sat 20:00 Cuire");
  });
});

test("a dessert served at 22:30 is not night work", () => {
  const souffle = recipeOf(["Cuire", 15, [[bake(12)]]]);
  expect(planBake(souffle, at("01-09 22:30"), MONDAY).status).toBe("fine");
});

describe("croissants for 7:00", () => {
  const plan = planBake(croissants, at("01-10 07:00"), MONDAY);

  test("take night work", () => {
    expect(plan.status).toBe("nightWork");
  });

  test("are offered for 9:00 instead", () => {
    expect(plan.earliestServeAt).toBe(at("01-10 09:00"));
  });

  test("still have their dough made the evening before", () => {
    const byDay = plan.blocks.filter(({ atNight }) => !atNight);
    expect(byDay.map(({ title }) => title)).toEqual([
      "Pétrir",
      "Tourer",
      "Tourer",
      "Cuire",
      "Cuire",
    ]);
  });

  test("wake the cook as late as they can", () => {
    expect(timeline(plan)).toContain("Sun 04:10 Façonner");
  });
});

describe("a late start", () => {
  test("is fine with exactly the time needed", () => {
    expect(planBake(cake, at("01-10 16:00"), at("01-10 14:00")).status).toBe("fine");
  });

  test("is too late a minute after, and a round time is offered", () => {
    expect(planBake(cake, at("01-10 16:00"), at("01-10 14:01"))).toEqual({
      status: "tooLate",
      blocks: [],
      earliestServeAt: at("01-10 16:15"),
    });
  });

  test("in the evening is offered the next morning", () => {
    expect(planBake(cake, at("01-09 22:00"), at("01-09 21:30")).earliestServeAt).toBe(
      at("01-10 08:00"),
    );
  });

  test("takes night work when the evening is already gone", () => {
    expect(planBake(croissants, at("01-10 09:00"), at("01-09 21:00")).status).toBe("nightWork");
  });
});

test("nothing is offered for a recipe that no day can hold", () => {
  const candied = recipeOf(["Confire", 10, [[bake(17 * 60)]]]);
  expect(planBake(candied, at("01-10 12:00"), MONDAY)).toMatchObject({
    status: "nightWork",
    earliestServeAt: null,
  });
});

describe("when the clocks change", () => {
  test.each(["03-28 09:00", "10-31 09:00"])("croissants for %s keep their hours", (serveAt) => {
    expect(timeline(planBake(croissants, at(serveAt), MONDAY))).toEqual(
      timeline(planBake(croissants, at("01-10 09:00"), MONDAY)),
    );
  });

  test.each([
    ["03-28 09:00", "Sat 19:50 Pétrir"],
    ["10-31 09:00", "Sat 21:50 Pétrir"],
  ])("a 12-hour rest before %s lasts 12 real hours", (serveAt, expected) => {
    const dough = recipeOf(["Pétrir", 10, [[rest(720)]]]);
    expect(timeline(planBake(dough, at(serveAt), MONDAY))).toEqual([expected]);
  });
});

describe("any recipe at any time", () => {
  const wait = fc.oneof(
    fc.integer({ min: 1, max: 90 }).map(bake),
    fc
      .tuple(fc.integer({ min: 1, max: 240 }), fc.constantFrom(0, 60, 600, 2880))
      .map(([least, slack]) => rest(least, least + slack)),
  );
  const steps = fc.array(fc.array(wait, { maxLength: 2 }), { minLength: 1, maxLength: 3 });
  const part = fc.tuple(fc.constant("Préparer"), fc.nat(45), steps);
  const request = fc.record({
    recipe: fc.array(part, { minLength: 1, maxLength: 4 }).map((parts) => recipeOf(...parts)),
    now: fc.constantFrom(MONDAY, at("03-26 21:17"), at("10-29 07:43")),
    minutesAhead: fc.noBias(fc.nat(4 * 24 * 60)),
  });

  function forAnyPlan(check: (plan: Plan, recipe: Recipe, serveAt: number, now: number) => void) {
    const property = fc.property(request, ({ recipe, now, minutesAhead }) => {
      const serveAt = now + minutesAhead * MINUTE;
      check(planBake(recipe, serveAt, now), recipe, serveAt, now);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  }

  test("runs without a gap and ends on time", () => {
    forAnyPlan(({ status, blocks }, _, serveAt) => {
      fc.pre(status !== "tooLate");
      const nextStarts = [...blocks.slice(1).map(({ start }) => start), serveAt];
      expect(blocks.map(({ wait, end }) => wait?.end ?? end)).toEqual(nextStarts);
    });
  });

  test("starts no earlier than now", () => {
    forAnyPlan(({ blocks }, _recipe, _serveAt, now) => {
      expect(blocks.filter(({ start }) => start < now)).toEqual([]);
    });
  });

  test("keeps every wait within its range", () => {
    forAnyPlan(({ status, blocks }, recipe) => {
      fc.pre(status !== "tooLate");
      const seconds = blocks.flatMap(({ wait, end }) => (wait ? [(wait.end - end) / 1000] : []));
      for (const [position, wait] of recipe.steps.flatMap(({ waits }) => waits).entries()) {
        expect(seconds[position]).toBeGreaterThanOrEqual(wait.minSec);
        expect(seconds[position]).toBeLessThanOrEqual(wait.maxSec);
      }
    });
  });

  test("is called fine only when all work and baking is by day", () => {
    forAnyPlan(({ status, blocks }, _, serveAt) => {
      fc.pre(status === "fine");
      for (const { start, end, wait } of blocks) {
        const bedtime = new Date(start).setHours(22, 0, 0, 0);
        const isServingDay = new Date(start).getDate() === new Date(serveAt).getDate();
        expect(new Date(start).getHours()).toBeGreaterThanOrEqual(6);
        expect(wait?.kind === "bake" ? wait.end : end).toBeLessThanOrEqual(
          isServingDay ? serveAt : bedtime,
        );
      }
    });
  });

  test("in place of night work is offered a later time that is fine", () => {
    forAnyPlan(({ status, earliestServeAt }, recipe, serveAt, now) => {
      fc.pre(status === "nightWork" && earliestServeAt !== null);
      expect(earliestServeAt).toBeGreaterThan(serveAt);
      expect(planBake(recipe, earliestServeAt, now).status).toBe("fine");
    });
  });

  test("when too late is offered a time that still works a minute after", () => {
    forAnyPlan(({ status, earliestServeAt }, recipe, serveAt, now) => {
      fc.pre(status === "tooLate");
      expect(planBake(recipe, earliestServeAt ?? serveAt, now + MINUTE).status).not.toBe("tooLate");
    });
  });
});
