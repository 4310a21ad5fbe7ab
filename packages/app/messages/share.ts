import { bilingual } from "./bilingual";

export const shareMessages = bilingual({
  fr: {
    title: "Partager ma réalisation",
    camera: "Prendre une photo",
    library: "Choisir une photo",
    photo: "Votre photo",
    removePhoto: "Retirer la photo",
    photoProblems: {
      denied: "Accès refusé. Vous pouvez partager sans photo.",
      failed: "La photo n'a pas pu être ouverte. Vous pouvez partager sans photo.",
    },
    caption: "Légende",
    copy: "Copier la légende",
    copied: "Légende copiée",
    copyHint:
      "Facebook ne reprend pas la légende : copiez-la pour la coller dans votre publication.",
    send: "Partager…",
    failed: "Le partage n'a pas pu s'ouvrir. Réessayez.",
  },
  en: {
    title: "Share my bake",
    camera: "Take a photo",
    library: "Choose a photo",
    photo: "Your photo",
    removePhoto: "Remove the photo",
    photoProblems: {
      denied: "Access was denied. You can still share without a photo.",
      failed: "The photo could not be opened. You can still share without a photo.",
    },
    caption: "Caption",
    copy: "Copy caption",
    copied: "Caption copied",
    copyHint: "Facebook drops the caption: copy it, then paste it into your post.",
    send: "Share…",
    failed: "Sharing could not open. Try again.",
  },
});
