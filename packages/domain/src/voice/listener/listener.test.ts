import { createFakeVoiceInput, TRANSCRIPT_SHAPES } from "../../../../../test/fakes/voice-input";
import { createListener, type ListenerStatus } from "./listener";

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

const SENTENCE_MS = 3000;
const wait = jest.advanceTimersByTimeAsync;

async function listen(script?: Parameters<typeof createFakeVoiceInput>[0]) {
  const phone = createFakeVoiceInput(script);
  const onUtterance = jest.fn();
  const statuses: ListenerStatus[] = [];
  const listener = createListener({
    voiceInput: phone,
    speech: { say: () => new Promise((resolve) => setTimeout(resolve, SENTENCE_MS)), stop() {} },
    onUtterance,
    onStatus: (status) => statuses.push(status),
  });
  await listener.start();
  return { phone, listener, onUtterance, status: () => statuses.at(-1) };
}

describe("hearing", () => {
  test.each(TRANSCRIPT_SHAPES)("each utterance is reported once on %s", async (shape) => {
    const { phone, onUtterance } = await listen({ shape });
    const phrases = ["suivant", "suivant", "minuteur 1 heure 30", "étape cinq", "suivant"];
    for (const phrase of phrases) {
      phone.say(phrase);
      await wait(2000);
    }
    expect(onUtterance.mock.calls.flat()).toEqual(phrases);
  });

  test("words still open when a run ends are not lost", async () => {
    const { phone, onUtterance } = await listen({ shape: "ios-17" });
    phone.say("suivant");
    phone.fail("passing");
    expect(onUtterance).toHaveBeenCalledWith("suivant");
  });

  test("a long run is renewed", async () => {
    const { phone } = await listen();
    await wait(51_000);
    expect(phone.runs).toHaveLength(2);
  });

  test("a run is not renewed in mid-sentence", async () => {
    const { phone } = await listen({ shape: "ios-17" });
    await wait(49_900);
    phone.say("minuteur");
    await wait(1500);
    expect(phone.runs).toHaveLength(1);
  });
});

describe("stopping", () => {
  test("closes the microphone for good", async () => {
    const { phone, listener } = await listen();
    listener.stop();
    await wait(60_000);
    expect(phone.isListening).toBe(false);
  });

  test("gives the audio back to playback", async () => {
    const { phone, listener } = await listen();
    listener.stop();
    expect(phone.releases).toBe(1);
  });

  test("drops words that were still open", async () => {
    const { phone, listener, onUtterance } = await listen({ shape: "ios-17" });
    phone.say("suivant");
    listener.stop();
    await wait(2000);
    expect(onUtterance).not.toHaveBeenCalled();
  });

  test("wins over a start that is still reading permissions", async () => {
    const { phone, listener } = await listen();
    listener.stop();
    const starting = listener.start();
    listener.stop();
    await starting;
    expect(phone.isListening).toBe(false);
  });
});

describe("speaking", () => {
  test("the app does not hear its own voice", async () => {
    const { phone, listener, onUtterance } = await listen();
    listener.say("Dites suivant");
    await wait(SENTENCE_MS);
    phone.say("suivant");
    expect(onUtterance).not.toHaveBeenCalled();
  });

  test("the app listens again after a reply", async () => {
    const { phone, listener, onUtterance } = await listen();
    listener.say("Étape 2");
    await wait(SENTENCE_MS + 300);
    phone.say("répète");
    expect(onUtterance).toHaveBeenCalledWith("répète");
  });

  test("the microphone waits for the last of two replies", async () => {
    const { listener, status } = await listen();
    listener.say("Un");
    await wait(2000);
    listener.say("Deux");
    await wait(2000);
    expect(status()).toEqual({ state: "speaking" });
  });

  test("a reply leaves a refusal showing", async () => {
    const { listener, status } = await listen({ access: "microphone-denied" });
    listener.say("Étape 2");
    await wait(10_000);
    expect(status()).toEqual({ state: "stopped", cause: "microphone-denied" });
  });
});

describe("recovering", () => {
  test("silence restarts listening however often it comes", async () => {
    const { phone, status } = await listen();
    for (let run = 0; run < 20; run += 1) {
      await wait(10_000);
      phone.fail("silence");
    }
    await wait(300);
    expect(status()).toEqual({ state: "listening", mode: "on-device" });
  });

  test("a repeated end restarts once", async () => {
    const { phone } = await listen();
    phone.emit({ type: "end" });
    phone.emit({ type: "end" });
    await wait(5000);
    expect(phone.runs).toHaveLength(2);
  });

  test("an error with no end still restarts", async () => {
    const { phone } = await listen();
    phone.emit({ type: "error", failure: "passing" });
    await wait(2000);
    expect(phone.runs).toHaveLength(2);
  });

  test("a start that never answers is tried again", async () => {
    const { phone } = await listen();
    jest.spyOn(phone, "start").mockImplementationOnce(() => {});
    phone.fail("silence");
    await wait(7000);
    expect(phone.isListening).toBe(true);
  });

  const offline = { frenchModel: "unsupported", startFailures: { network: "passing" } } as const;

  test("each failed run doubles the wait", async () => {
    const { phone } = await listen(offline);
    await wait(300 + 600 + 1200);
    expect(phone.runs).toHaveLength(4);
  });

  test("runs that keep failing stop", async () => {
    const { status } = await listen(offline);
    await wait(60_000);
    expect(status()).toEqual({ state: "stopped", cause: "failing" });
  });

  test("a retry listens again once the recogniser works", async () => {
    const { phone, listener, status } = await listen(offline);
    await wait(60_000);
    phone.startFailures = {};
    await listener.start();
    expect(status()).toEqual({ state: "listening", mode: "network" });
  });

  test("listening comes back by itself after a long call", async () => {
    const { phone, status } = await listen();
    phone.startFailures = { "on-device": "passing" };
    phone.fail("interrupted");
    await wait(300_000);
    phone.startFailures = {};
    await wait(5000);
    expect(status()).toEqual({ state: "listening", mode: "on-device" });
  });

  test("a permission taken away is named", async () => {
    const { phone, status } = await listen();
    phone.access = "speech-denied";
    phone.fail("not-allowed");
    await wait(1000);
    expect(status()).toEqual({ state: "stopped", cause: "speech-denied" });
  });
});

describe("choosing a mode", () => {
  test.each([
    ["installed", "on-device", "on-device"],
    ["unknown", "on-device", "unknown"],
    ["downloadable", "network", "network"],
  ] as const)("a model that is %s runs %s, reported as %s", async (frenchModel, run, mode) => {
    const { phone, status } = await listen({ frenchModel });
    expect([phone.runs, status()]).toEqual([[run], { state: "listening", mode }]);
  });

  const noFrench = { startFailures: { "on-device": "no-french", network: "no-french" } } as const;

  test("the network is tried once when the phone has no French", async () => {
    const { phone } = await listen(noFrench);
    await wait(60_000);
    expect(phone.runs).toEqual(["on-device", "network"]);
  });

  test("missing French is named when the network lacks it too", async () => {
    const { status } = await listen(noFrench);
    await wait(60_000);
    expect(status()).toEqual({ state: "stopped", cause: "no-french" });
  });

  test("starting never prompts for a permission", async () => {
    const { phone } = await listen({ access: "not-asked" });
    expect(phone).toMatchObject({ prompts: 0, runs: [] });
  });
});
