import { seeded } from "./random";

/** The kitchen of one recipe, the same in its hero and all its steps. */
export type Palette = {
  table: string;
  /** The pattern of the linen. */
  thread: string;
  /** Bowls, handles and other coloured ware. */
  enamel: string;
  weave: "stripes" | "gingham" | "grid";
  linenSide: "left" | "right";
};

const COLOURWAYS = [
  { table: "#e2d2bc", thread: "#b0564a", enamel: "#5f8c98" },
  { table: "#e6c9c0", thread: "#a5605c", enamel: "#7d9a88" },
  { table: "#bfcdd0", thread: "#56728f", enamel: "#c47a5e" },
  { table: "#c9d0bd", thread: "#6f8565", enamel: "#b8655a" },
  { table: "#cdb69e", thread: "#5c7188", enamel: "#4f6f8c" },
  { table: "#d3cad2", thread: "#7f6888", enamel: "#68898a" },
  { table: "#d8d5cc", thread: "#4f6a86", enamel: "#557799" },
  { table: "#b4c6bf", thread: "#b98a4a", enamel: "#3f6a70" },
  { table: "#b9c1cd", thread: "#a86a58", enamel: "#66876f" },
] as const;

export function paletteOf(id: string): Palette {
  const random = seeded(id);
  return {
    ...random.pick<(typeof COLOURWAYS)[number]>(COLOURWAYS),
    weave: random.pick(["stripes", "stripes", "gingham", "grid"]),
    linenSide: random.pick(["left", "right"]),
  };
}
