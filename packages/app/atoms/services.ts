import type { Services } from "@mitron/domain/services";
import { atom, createStore } from "jotai";

const handedInAtom = atom<Services | null>(null);

export const servicesAtom = atom((get): Services => {
  const services = get(handedInAtom);
  if (!services) throw new Error("The entry point must wrap the app in a ServicesProvider.");
  return services;
});

export const languageAtom = atom((get) => get(servicesAtom).system.language);

export type AppStore = ReturnType<typeof createStore>;

/** All state starts from the services, so a new store on the same ones is a restart. */
export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(handedInAtom, services);
  return store;
}
