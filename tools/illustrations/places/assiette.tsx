import { Plate } from "../kit/plate";
import { round } from "../kit/surface";
import type { Support } from "./place";

const RADIUS = 400;

export default {
  kind: "support",
  footprint: round(RADIUS),
  room: round(RADIUS * 0.84),
  Under: () => <Plate radius={RADIUS} />,
} satisfies Support;
