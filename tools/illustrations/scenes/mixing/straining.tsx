import type { VNode } from "preact";
import type { Box } from "../../figure";
import { At } from "../../kit/at";
import type { Point } from "../../kit/maths";
import { STRAINER } from "../../utensils/strainer";
import type { Setting } from "../scene";
import { setOut } from "../stage";

/** For what catches the fall. */
export const UNDER_THE_STRAINER: Box = { centre: [470, 578], width: 760, height: 420 };

/** The subject held up in the strainer, whose basket ends at `at`. */
export function InStrainer({
  at,
  scale,
  ...setting
}: Setting & { at: Point; scale: number }): VNode {
  return (
    <At at={at} scale={scale}>
      {setOut({ ...setting, place: { name: "bol", ...STRAINER } }).art}
    </At>
  );
}
