import type { VNode } from "preact";
import type { Palette } from "./kit/palette";
import { loadHero, loadPlace, loadSubject } from "./load";
import type { HeroPicture } from "./picture";
import { stage } from "./scenes/stage";

/** A recipe's own drawing or, failing that, its subject served. */
export async function drawHero(
  picture: Omit<HeroPicture, "kind">,
  palette: Palette,
): Promise<VNode> {
  const Hero = await loadHero(picture.categoryId, picture.recipeId);
  if (Hero) return <Hero palette={palette} />;
  const subject = picture.subject && (await loadSubject(picture.subject));
  const place = await loadPlace(subject?.form.kind === "mixture" ? "bol" : "assiette");
  return stage({ subject, place, palette }).art;
}
