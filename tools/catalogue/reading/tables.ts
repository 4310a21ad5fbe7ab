import { join } from "node:path";
import {
  AISLES,
  allergenSchema,
  type Ingredient,
  idSchema,
  type Technique,
  type Utensil,
} from "@mitron/domain/catalogue";
import { parseDocument } from "yaml";
import { z } from "zod";
import { Fault, type Report, within } from "../faults";
import { readText, shown } from "../files";
import { idOf, nameKey } from "./names";
import { typeset } from "./typography";

/** `find` takes any ordinary spelling of a row's names, and throws a fault for anything else. */
type Table<Row> = { rows: Row[]; find(name: string): Row };
type NamedRow<Row> = { row: Row; names: string[] };

export type Tables = {
  version: number;
  /** Names by id, in the order of the Home screen. */
  categories: Map<string, string>;
  ingredients: Table<Ingredient>;
  utensils: Table<Utensil>;
  techniques: Table<Omit<Technique, "video">>;
};

const prose = z.string().trim().min(1).transform(typeset);
const aliases = z.array(z.string()).default([]);

const catalogueFile = z.strictObject({
  version: z.int().positive(),
  categories: z.record(idSchema, prose),
});

const ingredientEntry = z.strictObject({
  plural: prose.optional(),
  weight: z.number().positive().optional(),
  piece: z.tuple([prose, prose]).optional(),
  allergens: z.array(allergenSchema).default([]),
  aliases,
});

const ingredientsFile = z
  .partialRecord(z.enum(AISLES), z.record(z.string(), ingredientEntry))
  .transform((file) =>
    AISLES.flatMap((aisle) =>
      Object.entries(file[aisle] ?? {}).map(([name, entry]) => ({
        names: [name, entry.plural ?? name, ...entry.aliases],
        row: {
          id: idOf(name),
          name: typeset(name),
          plural: entry.plural ?? null,
          aisle,
          pieceWeightG: entry.weight ?? null,
          piece: entry.piece ? { name: entry.piece[0], plural: entry.piece[1] } : null,
          allergens: entry.allergens,
        },
      })),
    ),
  );

const utensilsFile = z
  .record(z.string(), z.strictObject({ description: prose, substitute: prose, aliases }))
  .transform((file) =>
    Object.entries(file).map(([name, { aliases, ...guide }]) => ({
      names: [name, ...aliases],
      row: { id: idOf(name), name: typeset(name), ...guide },
    })),
  );

const techniqueEntry = z.strictObject({
  title: prose,
  summary: prose,
  method: z.array(prose).min(1),
  success: prose,
  mistake: prose,
  rescue: prose,
});

const techniquesFile = z.record(z.string(), techniqueEntry).transform((file) =>
  Object.entries(file).map(([key, lesson]) => ({
    names: [key, lesson.title],
    row: { id: idOf(key), ...lesson },
  })),
);

export function readTables(contentFolder: string, report: Report): Tables {
  function readTable<Row>(kind: string, schema: z.ZodType<NamedRow<Row>[]>): Table<Row> {
    const file = join(contentFolder, `${kind}s.yaml`);
    return toTable(kind, readYaml(file, schema), within(shown(file), report));
  }

  const { version, categories } = readYaml(join(contentFolder, "catalogue.yaml"), catalogueFile);
  return {
    version,
    categories: new Map(Object.entries(categories)),
    ingredients: readTable("ingredient", ingredientsFile),
    utensils: readTable("utensil", utensilsFile),
    techniques: readTable("technique", techniquesFile),
  };
}

function readYaml<T>(file: string, schema: z.ZodType<T>): T {
  const faultOf = (causes: string[]) =>
    new Fault(causes.map((cause) => `${shown(file)}: ${cause}`).join("\n"));

  const document = parseDocument(readText(file));
  if (document.errors.length > 0) throw faultOf(document.errors.map((error) => error.message));
  const { data, error } = schema.safeParse(document.toJS());
  if (error)
    throw faultOf(error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`));
  return data;
}

function toTable<Row>(kind: string, namedRows: NamedRow<Row>[], report: Report): Table<Row> {
  const byName = new Map<string, Row>();
  for (const { row, names } of namedRows) {
    for (const name of names) {
      const holder = byName.get(nameKey(name)) ?? row;
      if (holder !== row) report(`two entries are called "${name}"`);
      byName.set(nameKey(name), holder);
    }
  }
  return {
    rows: namedRows.map(({ row }) => row),
    find(name) {
      const row = byName.get(nameKey(name));
      if (!row) throw new Fault(`unknown ${kind} "${name}": see content/${kind}s.yaml`);
      return row;
    },
  };
}
