import type { Timer } from "@mitron/domain/timers";
import {
  type Command,
  parseCommand,
  parseTimerAnswer,
  pickTimers,
  type TimerCommand,
} from "@mitron/domain/voice";
import { useStore } from "jotai";
import { useEffect, useRef } from "react";
import { settingsAtom } from "../../../atoms/settings";
import { timersAtom } from "../../../atoms/timers";
import { useSlice } from "../../../hooks/use-slice";
import { useLanguage, useMessages } from "../../../messages/bilingual";
import { voiceMessages } from "../../../messages/voice";
import { useServices } from "../../../provider/services";
import type { CookingSession } from "../use-session";
import { readStep } from "./answers";
import { shownReplyAtom } from "./atoms";
import { obey } from "./obey";
import { useListener } from "./use-listener";

const NOT_UNDERSTOOD_MS = 2000;
const REPLY_MS = 6000;
/** After this long, a stray "deux" is no longer an answer to "Quel minuteur ?". */
const ANSWER_WINDOW_MS = 15_000;

type Question = { command: TimerCommand; askedAt: number };

/** Obeys what the cook says. Returns a function that tries to listen again after a failure. */
export function useVoiceControl(session: CookingSession): () => Promise<void> {
  const messages = useMessages(voiceMessages);
  const language = useLanguage();
  const store = useStore();
  const { voiceInput, speech } = useServices();
  const question = useRef<Question | null>(null);
  const { listener, isSettled } = useListener(hear);

  function hear(utterance: string): void {
    const ingredientNames = session.lines.map((line) => line.ingredient.name);
    // The answer comes first, since "minuteur deux" alone would start a two-minute timer.
    const command =
      answerTo(question.current, utterance, store.get(timersAtom)) ??
      parseCommand(utterance, { ingredientNames });
    if (!command) {
      store.set(shownReplyAtom, { text: messages.notUnderstood, durationMs: NOT_UNDERSTOOD_MS });
      return;
    }

    const reply = obey(command, session, store);
    question.current = reply?.awaitsTimerFor
      ? { command: reply.awaitsTimerFor, askedAt: Date.now() }
      : null;
    store.set(
      shownReplyAtom,
      reply?.shown ? { text: reply.shown(language), durationMs: REPLY_MS } : null,
    );
    if (reply) listener.say(reply.spoken);
  }

  const readsAloud = useSlice(settingsAtom, (settings) => settings.readsStepsAloud) && isSettled;
  const stepText = readStep(session).spoken;
  useEffect(() => {
    if (readsAloud) listener.say(stepText);
    // One step's amounts must not be read out over the next.
    return () => speech.stop();
  }, [listener, speech, readsAloud, stepText]);

  return async () => {
    await voiceInput.requestAccess();
    await listener.start();
  };
}

function answerTo(question: Question | null, utterance: string, timers: Timer[]): Command | null {
  if (!question || Date.now() - question.askedAt > ANSWER_WINDOW_MS) return null;
  const target = parseTimerAnswer(utterance);
  if (!target) return null;
  const command = { ...question.command, target };
  return pickTimers(command, timers).status === "none" ? null : command;
}
