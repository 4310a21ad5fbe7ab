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
  ["next", "<toStep> [le | la | <aStep>] suivante"],
  ["next", "<toStep> (<aStep> d'après | [la] suite | [la] prochaine étape)"],
  ["next", "<go> à la prochaine | avance d'une étape | on continue | et (ensuite|après)"],
  ["next", "(qu'est-ce (que je fais | qu'on fait) | (je fais | on fait) quoi) (ensuite|après)"],

  ["previous", "<toStep> ([le | la | <aStep>] précédente | <aStep> d'avant)"],
  ["previous", "retour | [<goBack>] [en] arrière | (recule|<goBack>) d'une étape"],

  ["goToStep", "<toStep> ([l'] étape [numéro|n|no] {step} | [la] {nthStep} étape)"],

  ["repeat", "<repeat> [moi] [ça | un peu | encore [une fois]] | encore une fois"],
  ["repeat", "<tell> [<the>] (étape|consigne|instruction)"],

  ["ingredients", "[<tell>|<whatIs>] [les | [la] liste des] (ingrédients|quantités) [<here>]"],
  ["ingredients", "(quels ingrédients [<needed>] | qu'est-ce qu'il me faut) [<here>]"],
  ["ingredients", "(il me faut quoi | j'ai besoin de quoi | de quoi j'ai besoin) [<here>]"],

  ["tip", "[<tell>|<whatIs>|<isThere>] [le|l'|un|une] (astuce|conseil) [<here> | du chef]"],

  ["help", "aide [moi] | (<tell>|à|de) l'aide"],
  ["help", "[<tell>|<whatIs>] [les | [la] liste des] commandes [vocales]"],
  ["help", "(qu'est-ce que je peux | qu'est-ce qu'on peut | que puis-je) dire"],

  ["pauseVideo", "[<put> [en|sur]] <pause> | (<suspend>|<stop>) [de|à|sur] [la] (vidéo|lecture)"],
  ["pauseVideo", "[<put> la] vidéo [en|sur] <pause>"],

  ["playVideo", "(lecture|play) [[de] [la] vidéo] | vidéo (lecture|play)"],
  ["playVideo", "(<start>|<resume>|<tell>|joue|rejoue|voir|revoir) [la] (vidéo|lecture)"],

  ["silence", "stop [stop] [stop] | <stop> [<the>] (alarme|sonnerie) | arrête de sonner"],

  ["stopTimer", "<stop> [moi] [du|de] <someTimer> | <timer> [<which>] (stop|arrête|annule)"],

  ["pauseTimer", "<suspend> [du|de|sur|au] <someTimer> | [<put>] <someTimer> [en|sur] <pause>"],

  ["addTime", "<add> [moi] [encore] {duration} [de plus] [[<on>] <someTimer> | <on> {timerName}]"],
  // Without a timer, "encore deux minutes" and "prolongez de deux minutes" are said to a person.
  ["addTime", "(encore|plus|remets) {duration} [<on>] <someTimer> | plus {duration}"],
  ["addTime", "[<put>] {duration} (de|en) plus [<on>] <someTimer>"],
  ["addTime", "(mets|mettez) {duration} (de|en) plus"],
  ["addTime", "(prolonge|rallonge|allonge|augmente) <someTimer> (de|d') {duration}"],
  ["addTime", "<someTimer> ((plus|<add>) {duration} | {duration} (de|en) plus)"],
  ["addTime", "<add> (au | à | sur) <someTimer> {duration}"],

  ["resumeTimer", "<resume> [du|de] <someTimer> [en (route|marche)]"],
  ["resumeTimer", "<putAgain> en (route|marche) <someTimer> | <timer> [<which>] <resume>"],

  ["startTimer", "<newTimer> [<lasting>] {duration} [environ] [top | [<called>|au] {label}]"],
  ["startTimer", "<newTimer> [<called>] {label} [<lasting>] {duration} [environ]"],
  ["startTimer", "<newTimer> [de|sur|à] {minutes}"],
  ["startTimer", "(minuter | [<start> une] alarme (dans|de|d')) {duration}"],
  ["startTimer", "[<start>] {duration} [<on>] <timer> [<called> {label}]"],
  [
    "startTimer",
    "((préviens|prévenez|avertis|rappelle) moi | [fais|faites] sonne) dans {duration} [pour <the> {label}]",
  ],

  ["startStepTimer", "<start> [<the>|un|une] <timer> [<here> | en (route|marche)] | top chrono"],

  ["timeLeft", "<howLong> [[<on>] <someTimer> | (pour|sur) <the> {timerName} | au {timerName}]"],
  ["timeLeft", "combien [de temps] <on> <someTimer> | combien de temps pour <the> {timerName}"],
  [
    "timeLeft",
    "(où en (est|sont) | il en est où | état (du|des|de)) <someTimer> | <someTimer> en est où",
  ],
  ["timeLeft", "[pour] (<someTimer> | <the> {timerName}) <howLong>"],

  ["quantity", "[<needed>|<isThere>] <howMuch> (de|d') {ingredient} [<needed>] [<here>]"],
  ["quantity", "[pour] <the> {ingredient} (c'est | il en faut | j'en mets) combien [déjà]"],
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
