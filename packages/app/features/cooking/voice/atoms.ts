import type { ListenerStatus } from "@mitron/domain/voice";
import { atom } from "jotai";

// Atoms, so that the recogniser's frequent restarts render the mic switch and not the whole step.

export const listenerStatusAtom = atom<ListenerStatus>({ state: "off" });

export const shownReplyAtom = atom<{ text: string; durationMs: number } | null>(null);

export const isHelpOpenAtom = atom(false);
