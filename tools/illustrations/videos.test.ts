import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import { PROJECT_PATHS } from "../catalogue/paths";
import { readTables } from "../catalogue/reading/tables";
import { drawFrame } from "./draw";
import { sample } from "./kit/maths";
import { load } from "./load";

/** Enough for a frame to fall inside the shortest shot. */
const FRAME_COUNT = 13;

const lessons = readTables(PROJECT_PATHS.content, assert.fail).techniques.rows;

for (const { id } of lessons) {
  describe(`the gesture of ${id}`, () => {
    let frames: string[] = [];

    before(async () => {
      frames = await Promise.all(sample(FRAME_COUNT, (time) => drawFrame(id, time)));
    });

    test("lasts from 3 to 6 seconds", async () => {
      const { seconds } = await load("videos", id);
      assert.ok(seconds >= 3 && seconds <= 6, `It lasts ${seconds} seconds`);
    });

    test("draws with finite numbers only", () => {
      const broken = frames.flatMap((frame) => frame.match(/(?:NaN|Infinity)[^>]{0,80}/) ?? []);
      assert.deepEqual(broken, []);
    });

    test("moves for most of its length", () => {
      const different = new Set(frames).size;
      assert.ok(
        different > FRAME_COUNT * 0.75,
        `Only ${different} of ${FRAME_COUNT} frames differ`,
      );
    });
  });
}
