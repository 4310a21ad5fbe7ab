import { rectangular } from "../kit/surface";
import type { Support } from "./place";

export default {
  kind: "support",
  footprint: null,
  room: rectangular(480, 480),
  Under: () => null,
} satisfies Support;
