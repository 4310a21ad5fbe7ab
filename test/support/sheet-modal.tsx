import { Portal, PortalProvider } from "@gorhom/portal";
import { useImperativeHandle, useState } from "react";

// The library's own mock is always open and draws in place, behind what a sheet hides.

export const BottomSheetModalProvider = PortalProvider;

export function BottomSheetModal({ ref, children }) {
  const [isOpen, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setOpen(true) }));
  return isOpen ? <Portal>{children}</Portal> : null;
}
