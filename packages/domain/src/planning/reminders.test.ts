import { blocksToRemind, type PlanBlock } from ".";

const MINUTE = 60_000;
const FIRST_START = 1000 * MINUTE;

/** Ten minutes of work, then ten more after each break. */
function remindedSteps(breaksInMinutes: number[], now = 0): number[] {
  let end = FIRST_START;
  const blocks = [0, ...breaksInMinutes].map((minutes, stepIndex): PlanBlock => {
    const start = end + minutes * MINUTE;
    end = start + 10 * MINUTE;
    return {
      title: "Tourer",
      preparationIndex: 0,
      stepIndex,
      start,
      end,
      wait: null,
      atNight: false,
    };
  });
  return blocksToRemind(blocks, now).map(({ stepIndex }) => stepIndex);
}

test("the first block and those after a real break get a reminder", () => {
  expect(remindedSteps([0, 29, 30, 480])).toEqual([0, 3, 4]);
});

test("a block that has started gets none", () => {
  expect(remindedSteps([60], FIRST_START)).toEqual([1]);
});

test("past twelve, the shortest breaks go without", () => {
  expect(remindedSteps([30, ...Array(11).fill(60)])).toEqual([
    0, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12,
  ]);
});
