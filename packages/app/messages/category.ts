import { bilingual } from "./bilingual";

export const categoryMessages = bilingual({
  fr: {
    sortBy: { title: "Par titre", time: "Par durée" },
    empty: { title: "Aucune recette ici", body: "Cette catégorie est vide pour le moment." },
  },
  en: {
    sortBy: { title: "By title", time: "By time" },
    empty: { title: "No recipes here", body: "This category is empty for now." },
  },
});
