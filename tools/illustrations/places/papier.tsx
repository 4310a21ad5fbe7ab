import { Paper } from "../kit/boards";
import { inset, rectangular } from "../kit/surface";
import type { Support } from "./place";

const footprint = rectangular(440, 420);

export default {
  kind: "support",
  footprint,
  room: inset(footprint, 36),
  Under: () => <Paper halfWidth={footprint.halfWidth} halfDepth={footprint.halfDepth} />,
} satisfies Support;
