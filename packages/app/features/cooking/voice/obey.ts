import type { Command } from "@mitron/domain/voice";
import type { AppStore } from "../../../atoms/services";
import type { CookingSession } from "../use-session";
import { answerHowMuch, readAmounts, readStep, readTips } from "./answers";
import { isHelpOpenAtom } from "./atoms";
import { type Reply, reply } from "./reply";
import { controlTimers, silenceTimers, startByVoice, stopTimers } from "./timer-commands";

/** Carries a command out. There is no reply when the screen makes the result plain. */
export function obey(command: Command, session: CookingSession, store: AppStore): Reply | null {
  const { recipe, step, position, timerOrigin } = session;
  // Any other command closes the help, so that it needs no touch either.
  store.set(isHelpOpenAtom, command.type === "help");

  switch (command.type) {
    case "help":
      return null;
    case "next":
      session.goTo(position + 1);
      return null;
    case "previous":
      session.goTo(position - 1);
      return position === 0 ? reply((messages) => messages.firstStep) : null;
    case "goToStep":
      if (!recipe.steps[command.step - 1])
        return reply((messages) => messages.noSuchStep(recipe.steps.length));
      session.goTo(command.step - 1);
      return null;

    case "repeat":
      return readStep(session);
    case "tip":
      return readTips(session);
    case "ingredients":
      return readAmounts(session.stepLines);
    case "quantity":
      return answerHowMuch(command.ingredient, session);

    case "playVideo":
    case "pauseVideo":
      if (step?.mediaType !== "video") return reply((messages) => messages.noVideo);
      session.setVideoPlaying(command.type === "playVideo");
      return null;

    case "startTimer":
      return startByVoice(store, {
        ...timerOrigin,
        label: command.label ?? timerOrigin.label,
        durationSec: command.seconds,
        isSuggested: false,
      });
    case "startStepTimer":
      if (!step?.suggestedTimerSec) return reply((messages) => messages.noDuration);
      return startByVoice(store, {
        ...timerOrigin,
        durationSec: step.suggestedTimerSec,
        isSuggested: true,
      });
    case "stopTimer":
      return stopTimers(store, command);
    case "silence":
      silenceTimers(store);
      return null;
    default:
      return controlTimers(store, command);
  }
}
