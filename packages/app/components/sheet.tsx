import { SheetFrame, type SheetFrameProps } from "@mitron/ui";
import { usePathname } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { useMessages } from "../messages/bilingual";
import { commonMessages } from "../messages/common";

/** Keep typed text in a child's state: from outside, it crosses a portal and the cursor jumps. */
export function Sheet(props: Omit<SheetFrameProps, "closeLabel">): ReactElement {
  const pathname = usePathname();
  const [openedOn] = useState(pathname);

  // A tapped notification can change the screen underneath.
  useEffect(() => {
    if (pathname !== openedOn) props.onClose();
  });

  return <SheetFrame closeLabel={useMessages(commonMessages).close} {...props} />;
}
