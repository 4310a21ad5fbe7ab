import { Tray } from "../kit/boards";
import { inset, rectangular } from "../kit/surface";
import type { Support } from "./place";

const footprint = rectangular(470, 470);

export default {
  kind: "support",
  footprint,
  room: inset(footprint, 52),
  Under: () => <Tray halfWidth={footprint.halfWidth} halfDepth={footprint.halfDepth} />,
} satisfies Support;
