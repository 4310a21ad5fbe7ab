import type { Services } from "@mitron/domain/services";
import { Provider as StoreProvider, useAtomValue } from "jotai";
import { type ReactElement, type ReactNode, useState } from "react";
import { createAppStore, servicesAtom } from "../atoms/services";

type Props = { value: Services; children: ReactNode };

export function ServicesProvider({ value, children }: Props): ReactElement {
  const [store] = useState(() => createAppStore(value));
  return <StoreProvider store={store}>{children}</StoreProvider>;
}

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
