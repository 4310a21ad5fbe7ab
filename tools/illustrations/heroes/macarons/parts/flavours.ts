import type { Flavour } from "../../../forms/macarons/macaron";

export const FLAVOURS = {
  caramel: { shell: "#f1e0bc", filling: "#cb8535" },
  chocolate: { shell: "#7f4e34", filling: "#3f2014" },
  lemon: { shell: "#f6df78", filling: "#fdf4c8" },
  pistachio: { shell: "#b6c37e", filling: "#e3e3ac", seeds: "#6f8a3a" },
  raspberry: { shell: "#e98fa0", filling: "#b01f3e", seeds: "#f0b878" },
  vanilla: { shell: "#f3e3c3", filling: "#fcefc0", seeds: "#4a2c1a" },
} satisfies Record<string, Flavour>;
