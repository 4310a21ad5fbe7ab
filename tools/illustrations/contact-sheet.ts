import sharp, { type OverlayOptions, type Sharp } from "sharp";
import { HEIGHT, WIDTH } from "./kit/svg";
import { renderPixels } from "./rasterise";

export type Cell = { label: string; draw(): Promise<string> };

type Layout = { width: number; columns: number };

const GAP = 8;

function pangoText(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

function lettering(text: string, width: number): Sharp {
  return sharp({ text: { text: pangoText(text), width, font: "sans 13", rgba: true } }).png();
}

/** A drawing that fails shows its error, and leaves the rest of the sheet to look at. */
async function pictureOf(cell: Cell, width: number): Promise<Buffer> {
  try {
    return await renderPixels(await cell.draw(), width)
      .png({ compressionLevel: 1 })
      .toBuffer();
  } catch (error) {
    console.error(cell.label, error);
    process.exitCode = 1;
    return lettering(String(error).slice(0, 200), width).toBuffer();
  }
}

export async function contactSheet(
  cells: readonly Cell[],
  { width, columns }: Layout,
): Promise<Sharp> {
  const height = Math.round((width * HEIGHT) / WIDTH);
  const drawn = await Promise.all(
    cells.map(async (cell) => ({
      picture: await pictureOf(cell, width),
      label: await lettering(cell.label, width).toBuffer({ resolveWithObject: true }),
    })),
  );
  const rowHeight = height + Math.max(...drawn.map(({ label }) => label.info.height)) + 2 * GAP;
  const overlays = drawn.flatMap(({ picture, label }, index): OverlayOptions[] => {
    const left = GAP + (index % columns) * (width + GAP);
    const top = GAP + Math.floor(index / columns) * rowHeight;
    return [
      { input: picture, left, top },
      { input: label.data, left, top: top + height + GAP / 2 },
    ];
  });
  return sharp({
    create: {
      width: GAP + Math.min(columns, cells.length) * (width + GAP),
      height: GAP + Math.ceil(cells.length / columns) * rowHeight,
      channels: 3,
      background: "white",
    },
  }).composite(overlays);
}
