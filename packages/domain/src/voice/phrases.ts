import type { Command } from "./command";

/**
 * What can be said, and what it means. The first row to fit the whole utterance wins.
 *
 *   (a|b)  a or b       <name>  an entry of `grammar/vocabulary.ts`
 *   [a]    optional     {name}  a value, read by `grammar/slots.ts`
 *
 * Case, accents and endings do not count: "répète" also stands for "répéter" and "répétez".
 */
export const PHRASES: [Command["type"], string][] = [
  ["next", "[<go>] [à|au] [l'] ([étape] suivante | étape d'après)"],
  ["next", "le suivant | suivant suivant | suis vent | [<go> à] [la] (suite | prochaine étape)"],
  ["next", "(<tell> | quelle est | c'est quoi) (l'étape suivante | la prochaine étape | la suite)"],

  ["previous", "[<go>|<goBack>] [à|au] ([l'] [étape] précédente | [l'] étape d'avant)"],
  ["previous", "le précédent | retour | [<goBack>] [en] arrière | (recule|<goBack>) d'une étape"],

  [
    "goToStep",
    "[<go>|<goBack>|<tell>] [à] ([l'] étape [numéro|n|no] {step} | [la] {nthStep} étape)",
  ],

  ["repeat", "répète [moi] [ça | encore [une fois]] | relis | relisez | relire | redis"],
  ["repeat", "<tell> [<the>] (étape|consigne|instruction)"],

  ["ingredients", "[<tell> | quels sont | c'est quoi] [les | [la] liste des] ingrédients [<here>]"],
  ["ingredients", "[<tell> | quelles sont] [les] quantités [<here>]"],
  ["ingredients", "(quels ingrédients [<needed>] | qu'est-ce qu'il me faut) [<here>]"],

  ["tip", "[<tell> | quelle est | c'est quoi | tu as | as-tu] [l'|une] astuce [<here> | du chef]"],
  ["tip", "<tell> (le|un) conseil | [le] conseil du chef"],

  [
    "help",
    "aide | <tell> l'aide | [<tell> | quelles sont] [les | [la] liste des] commandes [vocales]",
  ],
  ["help", "(qu'est-ce que je peux | qu'est-ce qu'on peut | que puis-je) dire"],

  ["pauseVideo", "[<put> [en|sur]] <pause> | (<suspend>|<stop>) [de] [la] (vidéo|lecture)"],
  ["pauseVideo", "[<put> la] vidéo [en|sur] <pause>"],

  ["playVideo", "(lecture|play) [[de] [la] vidéo]"],
  ["playVideo", "(<start>|<resume>|<tell>|joue|rejoue|voir|revoir) [la] (vidéo|lecture)"],

  ["silence", "stop [stop] | <stop> [<the>] (alarme|sonnerie) | arrête de sonner"],

  ["stopTimer", "<stop> [du|de] <someTimer> | <timer> [<which>] (stop|arrête|annule)"],

  ["pauseTimer", "<suspend> [du|de|sur] <someTimer> | [<put>] <someTimer> [en|sur] <pause>"],

  ["addTime", "<add> [moi] [encore] {duration} [de plus] [[<on>] <someTimer> | <on> {timerName}]"],
  ["addTime", "(encore|plus|remets) {duration} [<on>] <someTimer>"],
  ["addTime", "[<put>] {duration} (de|en) plus [<on>] <someTimer>"],
  ["addTime", "(prolonge|rallonge|allonge|augmente) [<someTimer>] (de|d') {duration}"],
  ["addTime", "<someTimer> ((plus|<add>) {duration} | {duration} (de|en) plus)"],
  ["addTime", "<add> (au | à | sur) <someTimer> {duration}"],

  ["resumeTimer", "<resume> [du|de] <someTimer> [en (route|marche)]"],
  ["resumeTimer", "<putAgain> en (route|marche) <someTimer> | <timer> [<which>] <resume>"],

  ["startTimer", "<newTimer> [<lasting>] {duration} [environ] [[<called>] {label}]"],
  ["startTimer", "<newTimer> [<called>] {label} [<lasting>] {duration} [environ]"],
  ["startTimer", "<newTimer> [de|sur|à] {minutes}"],
  ["startTimer", "(minuter | [<start> une] alarme (dans|de|d')) {duration}"],
  ["startTimer", "[<start>] {duration} [<on>] <timer> [<called> {label}]"],
  [
    "startTimer",
    "((préviens|prévenez|avertis|rappelle) moi | sonne) dans {duration} [pour <the> {label}]",
  ],

  ["startStepTimer", "<start> [<the>|un|une] <timer> [<here> | en (route|marche)] | top chrono"],

  ["timeLeft", "<howLong> [[<on>] <someTimer> | (pour|sur) <the> {timerName} | au {timerName}]"],
  ["timeLeft", "combien [de temps] <on> <someTimer> | combien de temps pour <the> {timerName}"],
  ["timeLeft", "(où en (est|sont) | état (du|des|de)) <someTimer> | <someTimer> en est où"],

  ["quantity", "[<needed>] <howMuch> (de|d') {ingredient} [<needed>] [<here>]"],
];

/** The answer to "Quel minuteur ?". */
export const TIMER_ANSWER =
  "<someTimer> | [le|la] {nthTimer} | {all} | [<the>|celui|celle] <which>";

/** Handed to the recogniser, which may otherwise miss a short word said alone. */
export const RECOGNITION_HINTS = [
  "suivant",
  "précédent",
  "répète",
  "ingrédients",
  "minuteur",
  "stop minuteur",
  "pause minuteur",
  "reprends le minuteur",
  "il reste combien de temps",
  "pause vidéo",
  "lecture",
  "étape",
  "astuce",
  "aide",
  "Mitron",
];
