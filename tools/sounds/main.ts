import { mkdir, writeFile } from "node:fs/promises";
import { SCORES } from "./scores";
import { renderWav } from "./synthesis";

const folder = new URL("../../apps/expo/assets/sounds/", import.meta.url);

await mkdir(folder, { recursive: true });
for (const [name, score] of Object.entries(SCORES)) {
  await writeFile(new URL(`${name}.wav`, folder), renderWav(score));
  console.log(`Wrote ${name}.wav`);
}
