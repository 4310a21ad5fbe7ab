import { mkdir, writeFile } from "node:fs/promises";
import { Resvg } from "@resvg/resvg-js";
import { PICTURES } from "./pictures";

const folder = new URL("../../apps/expo/assets/brand/", import.meta.url);

await mkdir(folder, { recursive: true });
for (const [name, { pixels, svg }] of Object.entries(PICTURES)) {
  const drawing = new Resvg(svg, {
    fitTo: { mode: "width", value: pixels },
    font: { loadSystemFonts: false },
  });
  await writeFile(new URL(`${name}.png`, folder), drawing.render().asPng());
  console.log(`Wrote ${name}.png`);
}
