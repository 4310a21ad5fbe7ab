import { formatCountdown, spokenDuration } from "@mitron/domain/timers";
import { bilingual } from "./bilingual";

/** Answers to voice commands. The French is spoken; the screen shows the interface's language. */
export const replyMessages = bilingual({
  fr: {
    firstStep: "C'est la première étape.",
    noSuchStep: (count: number) => `Cette recette a ${count} étapes.`,
    finished: "La recette est terminée.",
    noIngredients: "Aucun ingrédient à cette étape.",
    notInStep: (amounts: string) => `Pas à cette étape. Dans la recette : ${amounts}.`,
    notInRecipe: "Il n'y en a pas dans cette recette.",
    noTip: "Pas d'astuce pour cette étape.",
    noVideo: "Pas de vidéo pour cette étape.",
    noDuration: "Dites aussi la durée.",
    noTimer: "Je ne trouve pas ce minuteur.",
    whichTimer: (numbers: number[]) => `Quel minuteur ? Le ${numbers.join(" ou le ")} ?`,
    started: (number: number, seconds: number) =>
      `Minuteur ${number} lancé : ${spokenDuration(seconds)}.`,
    stopped: (number: number) => `Minuteur ${number} arrêté.`,
    timerStates: {
      running: (number: number, seconds: number) =>
        `Minuteur ${number} : encore ${spokenDuration(seconds)}.`,
      paused: (number: number, seconds: number) =>
        `Minuteur ${number} en pause, à ${spokenDuration(seconds)}.`,
      done: (number: number) => `Minuteur ${number} terminé.`,
    },
  },
  en: {
    firstStep: "This is the first step.",
    noSuchStep: (count) => `This recipe has ${count} steps.`,
    finished: "The recipe is finished.",
    noIngredients: "No ingredients in this step.",
    notInStep: (amounts) => `Not in this step. In the recipe: ${amounts}.`,
    notInRecipe: "There is none in this recipe.",
    noTip: "No tip for this step.",
    noVideo: "No video for this step.",
    noDuration: "Say the duration too.",
    noTimer: "There is no such timer.",
    whichTimer: (numbers) => `Which timer? ${numbers.join(" or ")}?`,
    started: (number, seconds) => `Timer ${number} started: ${formatCountdown(seconds)}.`,
    stopped: (number) => `Timer ${number} stopped.`,
    timerStates: {
      running: (number, seconds) => `Timer ${number}: ${formatCountdown(seconds)} left.`,
      paused: (number, seconds) => `Timer ${number} paused at ${formatCountdown(seconds)}.`,
      done: (number) => `Timer ${number} done.`,
    },
  },
});
