import { atom } from "jotai";
import { COLLECTIONS } from "../storage/collections";
import { storedAtom } from "../storage/stored-atom";
import { foregroundSinceAtom } from "./foreground";

export const plansAtom = storedAtom(COLLECTIONS.plans);

/** The soonest first. A served plan drops out the next time that the app is opened. */
export const comingPlansAtom = atom((get) => {
  const since = get(foregroundSinceAtom) ?? Date.now();
  return get(plansAtom)
    .filter((plan) => plan.serveAt > since)
    .sort((first, second) => first.serveAt - second.serveAt);
});
