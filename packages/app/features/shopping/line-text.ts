import { formatAmount } from "@mitron/domain/quantities";
import { type AisleGroup, eggsToBuy, type ShoppingLine } from "@mitron/domain/shopping";
import type { Language } from "@mitron/domain/text";
import { shoppingMessages } from "../../messages/shopping";

export function amountText(line: ShoppingLine, language: Language): string {
  return line.kind === "free" ? (line.quantity ?? "") : formatAmount(line.amount, language);
}

/** "beurre 350 g". */
export function lineText(line: ShoppingLine, language: Language): string {
  return `${line.name} ${amountText(line, language)}`.trim();
}

export function shortfallText(line: ShoppingLine, language: Language): string | null {
  if (line.kind === "free" || !line.shortfall) return null;
  return shoppingMessages[language].shortfall(formatAmount(line.shortfall, language));
}

/** The whole list, for whoever is doing the shopping. */
export function listText(aisles: AisleGroup[], language: Language): string {
  const messages = shoppingMessages[language];
  const paragraphs = aisles.map(({ aisle, lines }) => {
    const eggs = eggsToBuy(lines);
    const rows = lines.map((line) => {
      const shortfall = shortfallText(line, language);
      return `${line.ticked ? "☑" : "☐"} ${lineText(line, language)}${shortfall ? ` (${shortfall})` : ""}`;
    });
    return [messages.aisles[aisle], ...rows, ...(eggs > 0 ? [messages.eggsToBuy(eggs)] : [])].join(
      "\n",
    );
  });
  return paragraphs.join("\n\n");
}
