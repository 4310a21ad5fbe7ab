import { bilingual } from "./bilingual";

const megabytes = (bytes: number): number => Math.ceil(bytes / 1_000_000);

export const settingsMessages = bilingual({
  fr: {
    voice: "Voix",
    sound: "Sonnerie des minuteurs",
    iphoneSilence: "En mode silencieux, un iPhone ne sonne que si Mitron est à l'écran.",
    androidVolume:
      "À l'écran, la sonnerie suit le volume multimédia. Écran éteint, elle suit celui des alarmes.",
    sounds: { bell: "Cloche", chime: "Carillon", cuckoo: "Coucou" },
    units: "Unités",
    metric: "Métriques : g, ml, cm, °C",
    offline: "Hors ligne",
    catalogue: (version: number, recipes: string) =>
      `Catalogue n° ${version}, ${recipes}. Les textes et les vignettes n'ont pas besoin du réseau.`,
    download: "Télécharger tous les médias pour un usage hors ligne",
    toDownload: (bytes: number) => `Images et vidéos : ${megabytes(bytes)} Mo à télécharger`,
    downloading: (done: number, total: number) =>
      `Téléchargement : ${megabytes(done)} Mo sur ${megabytes(total)}`,
    downloaded: (bytes: number) => `Tous les médias sont sur ce téléphone (${megabytes(bytes)} Mo)`,
    cancel: "Annuler",
    failed: "Le téléchargement a échoué. Les fichiers déjà reçus sont conservés.",
    noSpace: "Il n'y a pas assez de place sur ce téléphone.",
    noServer: "Cette version de Mitron n'a pas de serveur de médias.",
    removeDownloads: "Supprimer les téléchargements",
    data: "Mes données",
    privacy:
      "Vos favoris, notes, courses, minuteurs, plannings et partages restent sur ce téléphone et dans ses sauvegardes. Mitron n'a ni compte ni mesure d'audience.",
    deleteAll: "Supprimer toutes mes données",
    deleted: "Vos données ont été supprimées",
    deleteQuestion: {
      title: "Supprimer toutes vos données ?",
      body: "Favoris, notes, courses, minuteurs, plannings et partages seront effacés pour de bon. Les recettes restent.",
      confirm: "Tout supprimer",
      cancel: "Annuler",
    },
    about:
      "Les recettes de Mitron sont rédigées par un modèle de langage et n'ont pas été testées en cuisine. Les images et les vidéos sont des dessins.",
  },
  en: {
    voice: "Voice",
    sound: "Timer sound",
    iphoneSilence: "In silent mode, an iPhone only rings while Mitron is on screen.",
    androidVolume:
      "On screen, the sound follows the media volume. Otherwise it follows the alarm volume.",
    sounds: { bell: "Bell", chime: "Chime", cuckoo: "Cuckoo" },
    units: "Units",
    metric: "Metric: g, ml, cm, °C",
    offline: "Offline",
    catalogue: (version, recipes) =>
      `Catalogue ${version}, ${recipes}. Text and thumbnails need no network.`,
    download: "Download all media for offline use",
    toDownload: (bytes) => `Pictures and videos: ${megabytes(bytes)} MB to download`,
    downloading: (done, total) => `Downloading: ${megabytes(done)} of ${megabytes(total)} MB`,
    downloaded: (bytes) => `All media are on this phone (${megabytes(bytes)} MB)`,
    cancel: "Cancel",
    failed: "The download failed. Files already fetched are kept.",
    noSpace: "There is not enough space on this phone.",
    noServer: "This build of Mitron has no media server.",
    removeDownloads: "Remove downloads",
    data: "My data",
    privacy:
      "Your favourites, notes, list, timers, plans and shares stay on this phone and in its backups. Mitron has no account and no analytics.",
    deleteAll: "Delete all my data",
    deleted: "Your data has been deleted",
    deleteQuestion: {
      title: "Delete all your data?",
      body: "Favourites, notes, the list, timers, plans and shares will be erased for good. The recipes stay.",
      confirm: "Delete everything",
      cancel: "Cancel",
    },
    about:
      "Mitron's recipes are written by a language model and have not been test-baked. Its pictures and videos are drawings.",
  },
});
