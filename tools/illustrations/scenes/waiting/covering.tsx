import type { VNode } from "preact";
import { AIRTIGHT_BOX } from "../../places/airtight-box";
import type { SceneProps, Setting } from "../scene";
import type { Staged } from "../stage";
import { offItsStand } from "../stage";
import { uses } from "../step-facts";
import { Cloth } from "./cloth";
import { Film } from "./film";

/** Where the subject waits: in the airtight box, if the step marks one. */
export function putAway(props: SceneProps): Setting {
  if (!uses(props, "boite-hermetique")) return offItsStand(props);
  return { ...props, place: { name: "plat", ...AIRTIGHT_BOX } };
}

/** The film or cloth that the step marks, if any. */
export function Covering({ over, ...props }: SceneProps & { over: Staged }): VNode | null {
  if (uses(props, "film-alimentaire")) return <Film over={over} />;
  return uses(props, "torchon") ? <Cloth over={over} thread={props.palette.thread} /> : null;
}
