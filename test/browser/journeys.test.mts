import assert from "node:assert/strict";
import { after, test } from "node:test";
import { accessFaults } from "./audit.mts";
import { control, SMALL_PHONE, startPreview } from "./preview.mts";

const { open, stop } = await startPreview();
after(stop);

async function sees(page, text) {
  await assert.doesNotReject(page.getByText(text).filter({ visible: true }).first().waitFor());
}

async function say(page, phrase) {
  await page.getByLabel("Say a phrase").fill(phrase);
  await control(page, /J'écoute/, "switch").waitFor();
  await page.keyboard.press("Enter");
}

test("a recipe is chosen, scaled and cooked to the end by voice", async () => {
  const page = await open("/");
  await control(page, /^Crèmes/).click();
  await control(page, /^Crème anglaise/).click();
  await control(page, "Augmenter la quantité").click({ clickCount: 2 });
  await control(page, "Commencer la recette").click();
  await sees(page, "8 personnes");

  await control(page, "Dev panel").click();
  await say(page, "minuteur lait 5 secondes");
  await sees(page, "lait · Terminé");
  await say(page, "stop minuteur");
  const [, stepCount] = (await page.getByText(/^Étape\s1\//).textContent()).split("/");
  for (let step = 0; step < Number(stepCount); step += 1) await say(page, "suivant");
  await sees(page, "bonne dégustation");
});

test("a search leads to a ticked shopping list, which a reload keeps", async () => {
  const page = await open("/");
  await control(page, "Rechercher une recette").click();
  await page.getByRole("searchbox").fill("patisiere creme");
  await control(page, /^Crème pâtissière/).click();
  await control(page, "Ajouter aux courses").click();
  await control(page, "Retour").click();
  await control(page, "Retour").click();
  await control(page, "Courses", "tab").click();
  await control(page, /^lait entier 500\sml/, "checkbox").click();
  await page.reload();
  assert.ok(await control(page, /^lait entier/, "checkbox").isChecked());
});

test("a drag changes the step", async () => {
  const page = await open("/recipe/madeleines/cook");
  await page.getByText("Pesez les ingrédients").hover({ position: { x: 300, y: 10 } });
  await page.mouse.down();
  const { y } = await page.getByText("Pesez les ingrédients").boundingBox();
  await page.mouse.move(40, y + 10, { steps: 10 });
  await page.mouse.up();
  await sees(page, /^Étape\s2\//);
});

test("the development server draws a picture that is asked for", async () => {
  const page = await open("/recipe/madeleines/cook");
  const picture = page.getByAltText(/^Les ingrédients/);
  assert.equal(
    await picture.evaluate((image) => image.decode().then(() => image.naturalWidth)),
    1080,
  );
});

test("macarons follow 132 g of egg whites", async () => {
  const page = await open("/recipe/coques-de-macarons-a-la-meringue-francaise");
  await control(page, /g de blancs d'œufs/).click();
  await page.getByLabel("J'en ai").fill("132 g");
  await page.keyboard.press("Enter");
  await sees(page, "132 g de blancs d'œufs");
});

const SCREENS = [
  ["/", "Minuteurs"],
  ["/"],
  ["/category/avent"],
  ["/search"],
  ["/search", "Filtres"],
  ["/recipe/fraisier"],
  ["/recipe/fraisier", "Adapter à mon moule"],
  ["/recipe/fraisier", "Partager"],
  ["/recipe/fraisier/cook"],
  ["/recipe/fraisier/cook", "Commandes vocales"],
  ["/recipe/fraisier/note"],
  ["/recipe/croissants/plan"],
  ["/lessons"],
  ["/lesson/macaronner"],
  ["/utensils"],
  ["/shopping", "Ajouter un article"],
  ["/settings"],
];

for (const [path, sheet] of SCREENS) {
  test(`${path} is accessible on a small phone${sheet ? `, with ${sheet} open` : ""}`, async () => {
    const page = await open(path, SMALL_PHONE);
    await control(page, /./).waitFor();
    if (sheet) {
      await control(page, sheet).click();
      await page.getByRole("dialog").waitFor();
    }
    assert.deepEqual(await accessFaults(page), []);
    await page.close();
  });
}
