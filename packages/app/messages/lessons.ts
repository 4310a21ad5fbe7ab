import { bilingual } from "./bilingual";

export const lessonMessages = bilingual({
  fr: {
    method: "Le geste",
    success: "Le signe que c'est réussi",
    mistake: "L'erreur courante",
    practise: "Pour s'exercer",
    utensilGuide: "Guide des ustensiles",
    utensilGuideCaption: "À quoi ils servent, par quoi les remplacer",
    substitute: "À défaut",
  },
  en: {
    method: "The method",
    success: "The sign of success",
    mistake: "The usual mistake",
    practise: "Practise it in",
    utensilGuide: "Utensil guide",
    utensilGuideCaption: "What each is for, and what can stand in",
    substitute: "If you have none",
  },
});
