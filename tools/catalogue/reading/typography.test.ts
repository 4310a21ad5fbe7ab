import assert from "node:assert/strict";
import { test } from "node:test";
import { typesetSentence } from "./typography";

// "_" stands for a no-break space.
for (const [typed, set] of [
  [
    "étalée, elle refroidit; filmée : elle attend !",
    "Étalée, elle refroidit_; filmée_: elle attend_!",
  ],
  ["À 170°C, sur 3 mm, à 70%", "À 170_°C, sur 3_mm, à 70_%"],
  ["Comptez 1h30", "Comptez 1_h_30"],
  ["Pliez en 3 l'abaisse, en 2 gestes", "Pliez en 3 l'abaisse, en 2 gestes"],
  ["Le «bec d’oiseau»", "Le «_bec d'oiseau_»"],
] as const) {
  test(`"${typed}" is set as "${set}"`, () => {
    assert.equal(typesetSentence(typed), set.replaceAll("_", "\u00a0"));
  });
}
