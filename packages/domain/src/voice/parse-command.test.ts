import fc from "fast-check";
import { spokenDuration } from "../timers";
import { parseCommand, parseTimerAnswer } from "./parse-command";
import { RECOGNITION_HINTS } from "./phrases";

describe.each([
  ["next", ["suivant", "Suivant !", "ok, étape suivante", "passez à la suite s’il vous plaît"]],
  ["next", ["et ensuite ?", "on continue", "ça y est, qu'est-ce que je fais après"]],
  ["previous", ["précédent", "precedant", "reviens à l'étape d'avant", "retour en arrière"]],
  ["previous", ["oups, la précédente", "c'était quoi l'étape d'avant ?"]],
  ["repeat", ["répète", "répéter", "Répétez, merci", "est-ce que tu peux relire l'étape"]],
  ["repeat", ["j'ai pas compris, répète", "attends, redis-moi", "encore une fois"]],
  ["ingredients", ["ingrédients", "INGRÉDIENT", "répète les ingrédients de cette étape"]],
  ["tip", ["astuce", "donne-moi l'astuce"]],
  ["help", ["aide", "aide-moi", "qu'est-ce que je peux dire ?"]],
  ["pauseVideo", ["pause vidéo", "pose vidéo", "mettez la vidéo en pause", "arrête la vidéo"]],
  ["playVideo", ["lecture", "relance la vidéo"]],
  ["silence", ["stop", "coupe la sonnerie"]],
  ["startStepTimer", ["lance le minuteur", "démarrez le chrono"]],
  ["stopTimer", ["stop minuteur", "éteignez la minuterie", "annuler le compte à rebours"]],
  ["pauseTimer", ["pause minuteur", "suspendre le chrono", "mais la minuterie en pose"]],
  ["resumeTimer", ["reprenez le minuteur", "remets le chrono en route"]],
  ["timeLeft", ["encore combien de temps ?", "temps restant", "où en est le minuteur"]],
])("%s", (type, utterances) => {
  test.each(utterances)("is understood from “%s”", (utterance) => {
    expect(parseCommand(utterance)).toStrictEqual({ type });
  });
});

test.each([
  ["dix", 600],
  ["12 mn", 720],
  ["vingt-cinq minutes", 1500],
  ["vingt et une minutes", 1260],
  ["soixante et onze secondes", 71],
  ["quatre-vingt-dix secondes", 90],
  ["septante-cinq minutes", 4500],
  ["huitante secondes", 80],
  ["nonante minutes", 5400],
  ["cent vingt minutes", 7200],
  ["1h30", 5400],
  ["1:30", 5400],
  ["20 5 minutes", 1500],
  ["1 h 05", 3900],
  ["1,5 heure", 5400],
  ["une heure et demie", 5400],
  ["une heure trois quarts", 6300],
  ["deux heures moins le quart", 6300],
  ["d’une demi-heure", 1800],
  ["un quart d'heure", 900],
  ["3/4 d'heure", 2700],
  ["2 minutes 30", 150],
  ["2 minutes 30 s'il te plaît", 150],
  ["une dizaine de minutes", 600],
  ["euh cette minutes", 420],
  ["4 secondes", 4],
  ["24 heures", 86_400],
])("“minuteur %s” asks for %i seconds", (duration, seconds) => {
  expect(parseCommand(`minuteur ${duration}`)).toStrictEqual({ type: "startTimer", seconds });
});

test.each([
  "pourriez-vous lancer une minuterie de huit minutes",
  "veuillez régler le minuteur sur 8 minutes",
  "mets-moi un autre chrono de 8 min",
  "8 minutes de compte à rebours",
  "préviens-moi dans huit minutes",
])("“%s” starts a timer", (utterance) => {
  expect(parseCommand(utterance)).toStrictEqual({ type: "startTimer", seconds: 480 });
});

test.each([
  ["minuteur four 20 minutes", "four", 1200],
  ["minuteur pâte à choux vingt-cinq minutes", "pâte à choux", 1500],
  ["un minuteur pour la crème brûlée d'une heure", "crème brûlée", 3600],
  ["minuteur 9 minutes pour les œufs s'il te plaît", "œufs", 540],
  ["minuteur quatre-quarts quarante minutes", "quatre-quarts", 2400],
  ["minuteur une heure trente brioche", "brioche", 5400],
])("“%s” names its timer %s", (utterance, label, seconds) => {
  expect(parseCommand(utterance)).toStrictEqual({ type: "startTimer", seconds, label });
});

test.each([
  ["stop minuteur deux", "stopTimer", { by: "number", number: 2 }],
  ["arrêtez le troisième minuteur", "stopTimer", { by: "number", number: 3 }],
  ["coupe tous les chronos", "stopTimer", { by: "all" }],
  ["pause minuteur du four", "pauseTimer", { by: "name", name: "four" }],
  ["relance le minuteur de dix minutes", "resumeTimer", { by: "duration", seconds: 600 }],
  ["le four, il reste combien de temps", "timeLeft", { by: "name", name: "four" }],
  ["il reste combien pour la pâte", "timeLeft", { by: "name", name: "pâte" }],
])("“%s” points at a timer", (utterance, type, target) => {
  expect(parseCommand(utterance)).toStrictEqual({ type, target });
});

test.each([
  ["ajoute une minute", undefined],
  ["minuteur + 1 minute", undefined],
  ["prolongez le minuteur d'une minute", undefined],
  ["rajoute 60 secondes au four", { by: "name", name: "four" }],
  ["une minute de plus sur le minuteur 2", { by: "number", number: 2 }],
])("“%s” adds time", (utterance, target) => {
  expect(parseCommand(utterance)).toEqual({ type: "addTime", seconds: 60, target });
});

test.each([
  ["étape cinq", 5],
  ["allez à l'étape 12", 12],
  ["et tape 5", 5],
  ["neuvième étape", 9],
  ["retour à la 1re étape", 1],
])("“%s” goes to step %i", (utterance, step) => {
  expect(parseCommand(utterance)).toStrictEqual({ type: "goToStep", step });
});

test.each([
  ["combien de sucre ?", "sucre"],
  ["le sucre, c'est combien déjà", "sucre"],
  ["combien de grammes de beurre", "beurre"],
  ["combien faut-il de jaunes d'œufs", "jaunes d'œufs"],
  ["quelle quantité de crème liquide pour cette étape", "crème liquide"],
])("“%s” asks about %s", (utterance, ingredient) => {
  expect(parseCommand(utterance)).toStrictEqual({ type: "quantity", ingredient });
});

test("a command said twice in one breath counts once", () => {
  expect(parseCommand("stop minuteur, stop minuteur")).toStrictEqual({ type: "stopTimer" });
});

test("a rare ingredient is known from the open recipe", () => {
  const command = parseCommand("combien de tonka", { ingredientNames: ["fève tonka"] });
  expect(command).toStrictEqual({ type: "quantity", ingredient: "tonka" });
});

test.each([
  "",
  "ok merci",
  "le jour suivant",
  "bonne lecture",
  "répétez l'opération avec le reste de la pâte",
  "laissez reposer dix minutes",
  "ajoute le sucre",
  "prolongez de deux minutes",
  "encore deux minutes",
  "continuez",
  "combien de personnes",
  "le minuteur sonne dans 5 minutes",
  "j'ai mis un minuteur de 5 minutes",
  "n'arrête pas le minuteur",
  "mets un minuteur de",
  "arrête le minuteur de",
  "minuteur cinq ou six minutes",
  "minuteur deux fois dix minutes",
  "minuteur -5 minutes",
  "enlève 2 minutes au minuteur",
  "mets une alarme à 7 heures",
])("“%s” is not a command", (utterance) => {
  expect(parseCommand(utterance)).toBeNull();
});

test.each([
  ["le deux", { by: "number", number: 2 }],
  ["minuteur deux", { by: "number", number: 2 }],
  ["le premier", { by: "number", number: 1 }],
  ["celui du four", { by: "name", name: "four" }],
  ["celui de 5 minutes", { by: "duration", seconds: 300 }],
  ["les deux", { by: "all" }],
  ["suivant", null],
])("“%s” in answer to “Quel minuteur ?” gives %j", (utterance, target) => {
  expect(parseTimerAnswer(utterance)).toStrictEqual(target);
});

test("an utterance past 200 characters is refused", () => {
  expect(parseCommand("suivant".padEnd(201))).toBeNull();
});

test("any duration that the app speaks is understood back", () => {
  const property = fc.property(fc.integer({ min: 1, max: 86_399 }), (seconds) => {
    const command = parseCommand(`minuteur ${spokenDuration(seconds)}`);
    expect(command).toStrictEqual({ type: "startTimer", seconds });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("any jumble of words gives nothing, or a command whose seconds are whole", () => {
  const word = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom("de", "et", "moins", "demie", "h", "min", "cent") },
    fc.constantFrom(...RECOGNITION_HINTS, "constructor"),
    fc.nat(99).map(String),
    fc.double().map(String),
    fc.string({ unit: "binary" }),
  );
  const opening = fc.constantFrom("", "minuteur", "ajoute");
  const property = fc.property(opening, fc.array(word, { maxLength: 5 }), (first, words) => {
    const { seconds } = { seconds: 0, ...parseCommand([first, ...words].join(" ")) };
    expect(Number.isSafeInteger(seconds) && seconds >= 0).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
