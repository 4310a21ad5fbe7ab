import type { VNode } from "preact";
import { AIRTIGHT_BOX } from "../../places/airtight-box";
import { offItsStand } from "../mixing/churning";
import type { SceneProps, Setting } from "../scene";
import type { Staged } from "../stage";
import { Cloth } from "./cloth";
import { Film } from "./film";

/** Where the subject waits: in the airtight box, if the step marks one. */
export function putAway(props: SceneProps): Setting {
  if (!props.step.utensilIds.includes("boite-hermetique")) return offItsStand(props);
  return { ...props, place: { name: "plat", ...AIRTIGHT_BOX } };
}

/** The film or cloth that the step marks, if any. */
export function Covering({ step, palette, over }: SceneProps & { over: Staged }): VNode | null {
  const marks = (id: string): boolean => step.utensilIds.includes(id);
  if (marks("film-alimentaire")) return <Film over={over} />;
  return marks("torchon") ? <Cloth over={over} thread={palette.thread} /> : null;
}
