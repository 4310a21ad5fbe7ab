import { bilingual, englishCount, frenchCount } from "./bilingual";

export const homeMessages = bilingual({
  fr: {
    tagline: "La pâtisserie, geste après geste",
    search: "Rechercher une recette",
    underWay: "En cours",
    resumeAt: (step: number) => `Reprendre à l'étape ${step}`,
    putAway: (title: string) => `Ranger la recette : ${title}`,
    wasPutAway: (title: string) => `Recette rangée : ${title}`,
    plans: "Au programme",
    favourites: "Favoris",
    notebook: "Mon carnet",
    noteCount: (count: number) => frenchCount(count, "note"),
    categories: "Catégories",
  },
  en: {
    tagline: "French pastry, one step at a time",
    search: "Search for a recipe",
    underWay: "In progress",
    resumeAt: (step) => `Resume at step ${step}`,
    putAway: (title) => `Put away: ${title}`,
    wasPutAway: (title) => `Recipe put away: ${title}`,
    plans: "Planned",
    favourites: "Favourites",
    notebook: "My notebook",
    noteCount: (count) => englishCount(count, "note"),
    categories: "Categories",
  },
});
