import type { Language } from "@mitron/domain/text";
import type { TimerCommand } from "@mitron/domain/voice";
import { replyMessages } from "../../../messages/replies";

export type Reply = {
  /** Always French, like the voice that reads it. */
  spoken: string;
  /** Absent when the words are already on screen. */
  shown?: (language: Language) => string;
  /** Set when the reply asks which timer this command meant. */
  awaitsTimerFor?: TimerCommand;
};

export function reply(
  word: (messages: typeof replyMessages.fr, language: Language) => string,
): Reply {
  const shown = (language: Language): string => word(replyMessages[language], language);
  return { spoken: shown("fr"), shown };
}
