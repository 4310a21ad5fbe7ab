import { readNumber } from "../grammar/numbers";
import { stemSet, type Word, writtenText } from "../grammar/words";
import { groupWords, startsOver, usedPart, type WordGroup } from "./transcript";

const PAUSE_MS = 800;
const MID_SENTENCE_PAUSE_MS = 1600;

/** A cook who stops after one of these is thinking: "minuteur… une heure… trente". */
const OPEN_ENDINGS = stemSet("minuteur minuterie chrono etape heure h de d et pour a au le la");

export type Utterances = {
  hear(transcript: string, isFinal: boolean): void;
  isOpen(): boolean;
  /** Reports the open utterance, if any, without waiting for its pause. */
  close(): void;
  /** Forgets the open utterance. */
  drop(): void;
};

/**
 * Cuts one run's transcripts into utterances, each reported once. iOS 17 sends a single growing
 * transcript, so a pause closes an utterance; iOS 18 and Android also repeat it as a final.
 */
export function createUtterances(onUtterance: (utterance: string) => void): Utterances {
  let heard: WordGroup[] = [];
  let used: WordGroup[] = [];
  let open = "";
  let pause: ReturnType<typeof setTimeout> | undefined;

  function hear(transcript: string, isFinal: boolean): void {
    const groups = groupWords(transcript);
    // An empty result takes back nothing that was heard.
    if (groups.length > 0) revise(groups, isFinal);
    if (!isFinal) return;
    heard = [];
    close();
  }

  function revise(groups: WordGroup[], isFinal: boolean): void {
    // Some iOS 18 phones start a new transcript without a final for the last one.
    if (!isFinal && startsOver(groups, used)) used = [];
    heard = groups;
    used = usedPart(heard, used);
    const words = heard.slice(used.length).flatMap((group) => group.words);
    const text = writtenText(words);
    if (text === open) return;
    open = text;
    clearTimeout(pause);
    pause = setTimeout(close, endsMidSentence(words) ? MID_SENTENCE_PAUSE_MS : PAUSE_MS);
  }

  function close(): void {
    const utterance = open;
    drop();
    if (utterance) onUtterance(utterance);
  }

  function drop(): void {
    clearTimeout(pause);
    used = heard;
    open = "";
  }

  return { hear, close, drop, isOpen: () => open !== "" };
}

function endsMidSentence(words: Word[]): boolean {
  const last = words.at(-1);
  if (!last) return false;
  // "Stop minuteur" is whole, and an alarm may be ringing.
  if (words[0]?.stem === "stop") return false;
  return OPEN_ENDINGS.has(last.stem) || readNumber(last.folded) !== null;
}
