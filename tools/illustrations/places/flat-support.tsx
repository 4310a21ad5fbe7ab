import type { VNode } from "preact";
import { inset, rectangular, type Surface } from "../kit/surface";
import type { Support } from "./place";

type Size = Pick<Surface, "halfWidth" | "halfDepth">;

type FlatSupport = Support & { footprint: Surface; Under(): VNode };

/** `margin` is the border that food keeps clear of. */
function flatSupportOf(
  Art: (size: Size) => VNode,
  footprint: Surface,
  margin: number,
): FlatSupport {
  return {
    kind: "support",
    footprint,
    room: inset(footprint, margin),
    Under: () => <Art halfWidth={footprint.halfWidth} halfDepth={footprint.halfDepth} />,
  };
}

/** A board, a rack or a sheet of paper. */
export function boardOf(Art: (size: Size) => VNode): FlatSupport {
  return flatSupportOf(Art, rectangular(440, 420), 36);
}

export function trayOf(Art: (size: Size) => VNode): FlatSupport {
  return flatSupportOf(Art, rectangular(470, 470), 52);
}
