import { SheetFrame, type SheetFrameProps } from "@mitron/ui";
import type { ReactElement } from "react";
import { useMessages } from "../messages/bilingual";
import { commonMessages } from "../messages/common";

/** Keep typed text in a child's state: from outside, it crosses a portal and the cursor jumps. */
export function Sheet(props: Omit<SheetFrameProps, "closeLabel">): ReactElement {
  return <SheetFrame closeLabel={useMessages(commonMessages).close} {...props} />;
}
