import { EXAMPLES } from "@mitron/app/features/cooking/voice/examples";
import { parseCommand } from "@mitron/domain/voice";
import { screen } from "@testing-library/react-native";
import { videoPlayer } from "../fakes/expo-video";
import { storedData } from "../fakes/phone";
import { launch, press, say, wait } from "../support/app";
import { increaseYield } from "../support/errands";

let phone;

beforeEach(async () => {
  phone = await launch("/recipe/cake");
  await increaseYield(6);
  await press("Start cooking");
});

async function sayAll(...phrases) {
  for (const phrase of phrases) await say(phone, phrase);
}

const lastSpoken = () => phone.speech.say.mock.lastCall[0].replace(/\s/g, " ");
const timerLabels = () => storedData(phone, "timers").map(({ label }) => label);

describe("moving", () => {
  test("'précédent' on the first step stays there", async () => {
    await sayAll("précédent");
    expect(screen.getByText("Step 1/4")).toBeOnTheScreen();
  });

  test("'suivant' on the last step opens Finished", async () => {
    await sayAll("étape quatre", "suivant");
    expect(screen.getByText("Finished")).toBeOnTheScreen();
  });

  test("a step that does not exist is refused", async () => {
    await sayAll("étape neuf");
    expect(lastSpoken()).toBe("Cette recette a 4 étapes.");
  });
});

describe("asking", () => {
  test("'répète' reads the step", async () => {
    await sayAll("répète");
    expect(lastSpoken()).toBe("Mélangez la farine et les œufs.");
  });

  test("'ingrédients' reads the scaled amounts as words", async () => {
    await sayAll("ingrédients");
    expect(lastSpoken()).toBe("500 grammes de farine, 6 œufs");
  });

  test.each([
    ["étape deux", "100 grammes de sucre"],
    ["étape quatre", "300 grammes de sucre"],
  ])("'combien de sucre' after '%s' gives that step's share", async (step, answer) => {
    await sayAll(step, "combien de sucre");
    expect(lastSpoken()).toBe(answer);
  });

  test("an ingredient of another step is said to be so", async () => {
    await sayAll("combien de beurre");
    expect(lastSpoken()).toBe("Pas à cette étape. Dans la recette : 400 grammes de beurre.");
  });

  test("moving on cuts off what was being read", async () => {
    await sayAll("ingrédients");
    phone.speech.stop.mockClear();
    await press("Next");
    expect(phone.speech.stop).toHaveBeenCalled();
  });

  test("'astuce' reads the tip", async () => {
    await sayAll("suivant", "astuce");
    expect(lastSpoken()).toBe("Fouettez sans attendre.");
  });

  test("'aide' opens the help", async () => {
    await sayAll("aide");
    expect(screen.getByText("minuteur four 20 minutes")).toBeOnTheScreen();
  });

  test("every phrase of the help is a command", () => {
    const phrases = EXAMPLES.flatMap((group) => group.phrases);
    expect(phrases.filter((phrase) => !parseCommand(phrase))).toEqual([]);
  });

  test("other speech shows 'not understood' for two seconds", async () => {
    await sayAll("passe-moi le torchon");
    await wait(1.9);
    expect(screen.getByText("not understood")).toBeOnTheScreen();
    await wait(0.1);
    expect(screen.queryByText("not understood")).toBeNull();
  });
});

describe("the video", () => {
  test("plays muted", async () => {
    await sayAll("suivant");
    expect(videoPlayer).toMatchObject({ playing: true, muted: true });
  });

  test("stops at 'pause vidéo'", async () => {
    await sayAll("suivant", "pause vidéo");
    expect(videoPlayer.playing).toBe(false);
  });

  test("goes on at 'lecture'", async () => {
    await sayAll("suivant", "pause vidéo", "lecture");
    expect(videoPlayer.playing).toBe(true);
  });
});

describe("timers", () => {
  test("a timer is named after the recipe and step", async () => {
    await sayAll("minuteur 5 minutes");
    expect(screen.getByRole("button", { name: "1 · Cake, step 1 05:00" })).toBeOnTheScreen();
  });

  test("a fourth is refused aloud and on screen", async () => {
    await sayAll(
      "minuteur 5 minutes",
      "minuteur 6 minutes",
      "minuteur 7 minutes",
      "minuteur 8 minutes",
    );
    expect(lastSpoken()).toBe("Maximum 3 minuteurs");
    expect(screen.getByText("Maximum 3 timers")).toBeOnTheScreen();
  });

  test("'stop minuteur' cancels the only timer", async () => {
    await sayAll("minuteur four 20 minutes", "stop minuteur");
    expect(timerLabels()).toEqual([]);
  });

  test("'stop minuteur' silences what rings and spares the rest", async () => {
    await sayAll("minuteur four 20 minutes", "minuteur sirop 10 secondes");
    await wait(11);
    await sayAll("stop minuteur");
    expect(timerLabels()).toEqual(["four"]);
  });

  test.each(["le deux", "minuteur deux", "le sirop"])(
    "'stop minuteur' among two asks which, and takes '%s'",
    async (answer) => {
      await sayAll("minuteur four 20 minutes", "minuteur sirop 5 minutes", "stop minuteur", answer);
      expect(timerLabels()).toEqual(["four"]);
    },
  );

  test("a repeated 'stop minuteur' spares the timer that was not ringing", async () => {
    await sayAll("minuteur four 20 minutes", "minuteur sirop 10 secondes");
    await wait(11);
    await sayAll("stop minuteur", "stop minuteur");
    expect(timerLabels()).toEqual(["four"]);
  });

  test("another timer started on a step leaves the step's own to start", async () => {
    await sayAll("étape trois", "minuteur sirop 3 minutes", "lance le minuteur");
    expect(timerLabels()).toEqual(["sirop", "Cake, step 3"]);
  });

  test("another command still works after the question", async () => {
    await sayAll(
      "minuteur four 20 minutes",
      "minuteur sirop 5 minutes",
      "stop minuteur",
      "suivant",
    );
    expect(screen.getByText("Step 2/4")).toBeOnTheScreen();
  });

  test("time can be added by name", async () => {
    await sayAll("minuteur four 20 minutes", "ajoute 5 minutes au minuteur four");
    expect(lastSpoken()).toBe("Minuteur 1 : encore 25 minutes.");
  });

  test("a paused timer says where it stopped", async () => {
    await sayAll("minuteur four 20 minutes", "pause minuteur");
    await wait(30);
    await sayAll("il reste combien de temps");
    expect(lastSpoken()).toBe("Minuteur 1 en pause, à 20 minutes.");
  });
});
