import { linear } from "./paint";

/** The sheen of cling film, acetate or a clear lid. */
export const CLEAR_PLASTIC = linear(
  [
    [0, "#ffffff", 0.34],
    [0.22, "#eaf4f8", 0.1],
    [0.34, "#ffffff", 0.36],
    [0.42, "#eaf4f8", 0.06],
    [0.7, "#eaf4f8", 0.08],
    [0.78, "#ffffff", 0.26],
    [1, "#dcebf0", 0.2],
  ],
  25,
);
