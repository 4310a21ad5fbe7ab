import { mkdir, writeFile } from "node:fs/promises";
import { SCORES } from "./scores";
import { renderWav } from "./synthesis";

/** A notification plays its sound once, and an iPhone refuses one of 30 s or more. */
const NOTIFICATION_REPEATS = 6;

const folder = new URL("../../apps/expo/assets/sounds/", import.meta.url);

await mkdir(folder, { recursive: true });
for (const [name, score] of Object.entries(SCORES)) {
  await writeFile(new URL(`${name}.wav`, folder), renderWav(score, 1));
  await writeFile(new URL(`${name}_long.wav`, folder), renderWav(score, NOTIFICATION_REPEATS));
  console.log(`Wrote ${name}.wav and ${name}_long.wav`);
}
