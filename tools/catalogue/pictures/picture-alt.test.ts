import assert from "node:assert/strict";
import { test } from "node:test";
import { PROJECT_PATHS } from "../paths";
import { readTables } from "../reading/tables";
import { cookFile, readTrial } from "../scratch-project";
import { pictureAltOf } from "./picture-alt";

const tables = readTables(PROJECT_PATHS.content, assert.fail);

function altOf(text: string, note: string): string {
  const [step] = readTrial(cookFile(`${text}\n> Image : ${note}\n\nAjoutez le @sel{1%g}.`)).steps;
  assert(step);
  return pictureAltOf(step.picture, tables).replaceAll(/\s/g, " ");
}

test("a mixture is described with its colour", () => {
  assert.equal(
    altOf("Fouettez.", "fouetter, crème ivoire, bol"),
    "Un fouet bat une crème couleur ivoire dans un bol.",
  );
});

test("the ingredients that go into a mixture are named", () => {
  assert.match(
    altOf("Ajoutez le @sucre{10%g} et la @farine{10%g}.", "ajouter, crème ivoire, bol"),
    /Ingrédients ajoutés : sucre.* et farine/,
  );
});

test("a pastry is described by its shape, without its colour", () => {
  assert.equal(
    altOf("Laissez refroidir.", "refroidir, croissants doré, grille"),
    "On laisse refroidir des croissants sur une grille.",
  );
});
