/** What each `<name>` of a phrase stands for, in the notation of `phrases.ts`. */
export const VOCABULARY: Record<string, string> = {
  please: "(s'il|s') (te|vous) plaît | stp | svp | merci [beaucoup] | mitron | maintenant",
  leadIn: `<please> | ok | okay | oui | ouais | non | d'accord | alors | donc | et | puis | bon
    | ben | bah | [très] bien | parfait | super | voilà | hop | hé | eh | hey | dis | allez | vas-y
    | ah | oh | oups | pardon | attends | du coup | ça y est | c'est (bon|fait)
    | j'ai (fini|terminé) | (j'ai | je n'ai) pas [bien] (compris|entendu)
    | veuillez | je (veux|voudrais) | j'aimerais | j'ai besoin d'
    | il [me] faut | tu me | on va
    | [est-ce que] (tu (peux|pourrais) | vous (pouvez|pourriez)) [me|m']
    | (peux-tu | pourrais-tu | pouvez-vous | pourriez-vous) [me|m']`,

  the: "le | la | l' | les | mon | ma | mes | ce | cette",
  of: "(de|d') [<the>] | du | des",
  on: "(à|sur|dans|pour|de) [<the>] | au | aux | du",
  go: "[on] (passe|va) | passons | aller | allons | avance",
  goBack: "retour | [on] (revient|retourne) | reviens | revenez | revenir | revenons",
  repeat: "répète | relis | relisez | relire | redis | redites | redire",
  tell: "(lis|lit|lisez|lire|dis|dites|dire|donne|montre|affiche|rappelle|<repeat>) [moi|nous]",
  whatIs: "(quel|quelle) (est|sont|était) | (c'est|c'était) quoi",
  isThere: "[est-ce qu'] [il] y a | y a-t-il | [est-ce que] (tu as | t'as | vous avez) | as-tu",
  aStep: "[l'|la] (étape|page)",
  toStep: "[<go>|<goBack>|<tell>|<whatIs>|remets] [directement] [à|au]",
  here: "(de|pour|à|dans) (cette|l') étape | ici",
  needed: `faut-il | il [me|nous] faut | [est-ce qu'] il faut | me faut-il
    | (dois-je | je dois | faut-il | il faut) (mettre|ajouter|peser)
    | [est-ce que] (je mets | j'ajoute) | [est-ce qu'] on (met|ajoute) | déjà`,
  howMuch: `[<tell>] ([c'est|c'était] combien | [<whatIs>] [la] quantité | quelle quantité | quel poids)
    [de (g|grammes|ml|millilitres|cl|litres|cuillères|pincées|sachets|feuilles|gousses)] [<needed>]`,
  howLong: `[<tell>] ([il] [me|nous] reste [encore] combien [de (temps|minutes)] [de (cuisson|repos)]
    | combien [de (temps|minutes)] (reste-t-il | [est-ce qu'] il [me|nous] reste | reste | restant)
    | combien de (temps|minutes) encore
    | (ça | <someTimer>) sonne (dans combien de temps | quand)
    | encore combien de (temps|minutes) | [quel est] [le] temps (restant | qu'il reste))`,

  // "Mais", "mes" and "pose" are what a recogniser may write for "mets" and "pause".
  put: "mets | mettez | mettre | mais | mes",
  putAgain: "remets | remettez | remettre | relance | redémarre",
  pause: "pause | pose",
  suspend: "[<put>|fais|faites] [en|sur] <pause> | suspends | suspendre | interromps | interrompre",
  resume: "reprends | reprenez | reprendre | reprise | continue | réactive | <putAgain>",
  stop: `stop | stoppe | arrête | annule | supprime | efface | enlève | retire | coupe | désactive
    | éteins | éteint | éteignez | éteindre | termine | ferme`,
  start: `[on] (<put> | lance | démarre | crée | créer | créez | programme | règle | active
    | déclenche | enclenche | commence | fais | faites | faire | <put> en (route|marche)) [moi|nous]`,
  add: "ajoute | rajoute",

  timer: `minuteur | minuterie | minutage | minute heure | chrono | chronomètre | timer | timeur
    | (compte|conte) à rebours | décompte`,
  another: "autre | nouveau | nouvelle | petit | second | deuxième | troisième",
  newTimer: `[<start> | <add> | <putAgain>] (un|une|1) [<another>] <timer>
    | [<start> [<the>] | nouveau | nouvelle] <timer>`,
  lasting: "de | d' | pour | sur | à | pendant | dans | d'une durée (de|d') | [d'] environ",
  called: "appelé | nommé | intitulé | qui s'appelle | pour [<the>] | <of>",
  which: "[numéro|n|no] {timerNumber} | [de|d'] {timerDuration} | [<called>] {timerName}",
  someTimer: "{all} <timer> | [<the>] (<timer> [<which> | en cours] | {nthTimer} <timer>)",
};
