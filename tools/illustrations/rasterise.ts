import { Resvg } from "@resvg/resvg-js";
import sharp, { type Sharp } from "sharp";
import { WIDTH } from "./kit/svg";

const WEBP_QUALITY = 70;

/** resvg measures a texture's slopes in output pixels, so a small render would look rougher. */
function scaleRelief(svg: string, zoom: number): string {
  return svg.replace(
    /surfaceScale="([\d.]+)"/g,
    (_, depth: string) => `surfaceScale="${Number(depth) * zoom}"`,
  );
}

export function renderPixels(svg: string, width: number): Sharp {
  const image = new Resvg(scaleRelief(svg, width / WIDTH), {
    fitTo: { mode: "width", value: width },
    font: { loadSystemFonts: false },
    background: "white",
  }).render();
  return sharp(image.pixels, {
    raw: { width: image.width, height: image.height, channels: 4 },
  }).removeAlpha();
}

export function rasterise(svg: string, width: number): Promise<Buffer> {
  return renderPixels(svg, width).webp({ quality: WEBP_QUALITY, smartSubsample: true }).toBuffer();
}
