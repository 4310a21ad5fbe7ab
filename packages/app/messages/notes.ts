import { bilingual, englishCount, frenchCount } from "./bilingual";

export const noteMessages = bilingual({
  fr: {
    placeholder: "Moins de sucre, cinq minutes de plus dans mon four…",
    tooLong: (excess: number) => `${frenchCount(excess, "caractère")} de trop`,
    save: "Enregistrer",
    delete: "Supprimer",
    empty: "Votre carnet est vide",
    emptyBody: "Les notes que vous ajoutez aux recettes se retrouvent ici.",
    discardQuestion: {
      title: "Quitter sans enregistrer ?",
      body: "Vos modifications seront perdues.",
      confirm: "Abandonner",
      cancel: "Continuer à écrire",
    },
    deleteQuestion: {
      title: "Supprimer cette note ?",
      body: "Elle ne pourra pas être récupérée.",
      confirm: "Supprimer la note",
      cancel: "Annuler",
    },
  },
  en: {
    placeholder: "Less sugar, five more minutes in my oven…",
    tooLong: (excess) => `${englishCount(excess, "character")} too many`,
    save: "Save",
    delete: "Delete",
    empty: "Your notebook is empty",
    emptyBody: "The notes that you add to recipes gather here.",
    discardQuestion: {
      title: "Leave without saving?",
      body: "Your changes will be lost.",
      confirm: "Discard",
      cancel: "Keep writing",
    },
    deleteQuestion: {
      title: "Delete this note?",
      body: "It cannot be brought back.",
      confirm: "Delete the note",
      cancel: "Cancel",
    },
  },
});
