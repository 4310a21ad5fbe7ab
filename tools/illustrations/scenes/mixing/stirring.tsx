import type { ComponentChildren, VNode } from "preact";
import type { Box } from "../../figure";
import type { Point } from "../../kit/maths";
import { maryse, SKIMMER, TABLE_FORK, TABLESPOON, WOODEN_SPATULA } from "../../utensils/stirrers";
import type { Tool } from "../../utensils/tool";
import { WHISK_REACH, Whisk } from "../../utensils/whisk";
import { Dipped } from "../dipped";
import type { SceneProps, Setting } from "../scene";

/** Low in the frame, under whatever is held above it. */
export const LOW_BOX: Box = { centre: [480, 500], width: 820, height: 470 };

export const HAND_WHISK: Tool = { art: <Whisk />, tip: [80 - WHISK_REACH, 0] };

/** The first utensil of the step that stirs, or else the usual one. */
export function markedStirrer({ step, palette }: SceneProps, usualId = ""): Tool | undefined {
  const stirrers: Record<string, Tool> = {
    "spatule-en-bois": WOODEN_SPATULA,
    maryse: maryse(palette.enamel),
    fourchette: TABLE_FORK,
    cuillere: TABLESPOON,
    ecumoire: SKIMMER,
    fouet: HAND_WHISK,
  };
  return [...step.utensilIds, usualId].map((id) => stirrers[id]).find(Boolean);
}

type Props = Pick<Setting, "subject"> & { at: Point; radius?: number; children: ComponentChildren };

/** Sinks a tool in the subject. Loose pieces make no wave around it. */
export function Sunk({ subject, at, radius = 66, children }: Props): VNode {
  const body = subject?.layers[0];
  if (body?.kind !== "colour" || subject?.name === "morceaux") return <g>{children}</g>;
  return (
    <Dipped at={at} radius={radius} colour={body.colour}>
      {children}
    </Dipped>
  );
}
