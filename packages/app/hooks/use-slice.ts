import { type Atom, useStore } from "jotai";
import { useCallback, useSyncExternalStore } from "react";

/** Part of an atom's value. The component renders again only when that part is another one. */
export function useSlice<Value, Slice>(
  source: Atom<Value>,
  select: (value: Value) => Slice,
): Slice {
  const store = useStore();
  const subscribe = useCallback(
    (onChange: () => void) => store.sub(source, onChange),
    [store, source],
  );
  return useSyncExternalStore(subscribe, () => select(store.get(source)));
}
