import type { ComponentChildren, VNode } from "preact";
import { At } from "../../../kit/at";

/** What the right hand does, and its mirror image for the left. */
export function BothSides({ children }: { children: ComponentChildren }): VNode {
  return (
    <g>
      <At mirror>{children}</At>
      {children}
    </g>
  );
}
