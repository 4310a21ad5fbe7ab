import type { Language } from "@mitron/domain/text";
import { useAtomValue } from "jotai";
import { languageAtom } from "../atoms/services";

// French strings hold no-break spaces: before : ? ! and », after «, and between a number and its unit.

type Bilingual<Messages> = Record<Language, Messages>;

/** The French messages set the shape, so a missing English one is a type error. */
export function bilingual<Messages>(messages: {
  fr: Messages;
  en: NoInfer<Messages>;
}): Bilingual<Messages> {
  return messages;
}

export function useLanguage(): Language {
  return useAtomValue(languageAtom);
}

export function useMessages<Messages>(messages: Bilingual<Messages>): Messages {
  return messages[useLanguage()];
}

export function frenchCount(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count >= 2 ? many : one}`;
}

export function englishCount(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
