import { bilingual } from "./bilingual";

export const voiceMessages = bilingual({
  fr: {
    control: "Commande vocale",
    controlCaption: "Mitron n'écoute que pendant une recette, à l'écran.",
    states: {
      off: "Coupé",
      stopped: "Coupé",
      starting: "Un instant",
      speaking: "Je parle",
      listening: "J'écoute",
    },
    stopCauses: {
      "not-asked": "Commande vocale désactivée — autorisez le micro",
      "microphone-denied": "Commande vocale désactivée — activez le micro dans les Réglages",
      "speech-denied":
        "Commande vocale désactivée — activez la reconnaissance vocale dans les Réglages",
      unavailable: "La reconnaissance vocale de ce téléphone est absente ou désactivée",
      "no-french": "Ce téléphone ne reconnaît pas encore le français",
      failing: "La reconnaissance vocale ne répond pas",
    },
    modes: {
      "on-device":
        "Ce téléphone a le français hors ligne. En cas de panne, il peut envoyer votre voix à son service de reconnaissance.",
      network: "Ce téléphone envoie votre voix par le réseau à son service de reconnaissance.",
      unknown:
        "Mitron demande une reconnaissance sur le téléphone, mais celui-ci peut envoyer votre voix par le réseau.",
    },
    beeps: "Ce téléphone émet un bip chaque fois que l'écoute reprend.",
    downloadFrench: "Télécharger le français hors ligne",
    downloadFailed:
      "Le français n'a pas pu être téléchargé. Essayez depuis les réglages de saisie vocale du téléphone.",
    readAloud: "Lire chaque étape à voix haute",
    help: "Commandes vocales",
    helpGroups: { steps: "Avancer", questions: "Demander", timers: "Minuteurs", video: "Vidéo" },
    notUnderstood: "Pas compris",
  },
  en: {
    control: "Voice control",
    controlCaption: "In French. Mitron listens only in Cooking mode, on screen.",
    states: {
      off: "Off",
      stopped: "Off",
      starting: "Starting",
      speaking: "Speaking",
      listening: "Listening",
    },
    stopCauses: {
      "not-asked": "Voice control off — allow the microphone",
      "microphone-denied": "Voice control off — enable the microphone in Settings",
      "speech-denied": "Voice control off — enable speech recognition in Settings",
      unavailable: "This phone's speech recognition is missing or turned off",
      "no-french": "This phone does not recognise French yet",
      failing: "Speech recognition is not answering",
    },
    modes: {
      "on-device":
        "This phone has offline French. If that fails, it may send your voice to its recognition service.",
      network: "This phone sends your voice over the network to its recognition service.",
      unknown:
        "Mitron asks for recognition on the phone, but the phone may send your voice over the network.",
    },
    beeps: "This phone beeps each time listening restarts.",
    downloadFrench: "Download offline French",
    downloadFailed: "French could not be downloaded. Try from the phone's voice typing settings.",
    readAloud: "Read each step aloud",
    help: "Voice commands",
    helpGroups: { steps: "Move", questions: "Ask", timers: "Timers", video: "Video" },
    notUnderstood: "not understood",
  },
});
