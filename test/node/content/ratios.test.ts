import { gramsOf, recipes } from "./real-catalogue";

const PRODUCTS = {
  flour: /^farine/,
  "flour and starch": /^(farine|fecule)/,
  starch: /^fecule/,
  butter: /^beurre/,
  sugar: /^(sucre(-glace)?|miel|cassonade)$/,
  egg: /oeuf$/,
  yolk: /^jaune/,
  whites: /^blanc/,
  almonds: /^poudre-d/,
  nuts: /^(amande|noisette)/,
  milk: /^lait/,
  cream: /^creme-liquide/,
  "milk and cream": /^(lait|creme-liquide)/,
  water: /^eau$/,
  "water and milk": /^(eau|lait-entier)$/,
  "egg and liquid": /^(eau|lait-entier)$|oeuf$/,
  yeast: /^levure-fraiche/,
  chocolate: /^chocolat/,
  juice: /^jus/,
};

/** The trade's working ranges, in grams for 100 g of the second column. */
const RANGES = [
  ["pate-sucree", "flour", { butter: [48, 60], sugar: [35, 45], egg: [18, 25] }],
  ["pate-sablee", "flour", { butter: [50, 65], sugar: [30, 50], egg: [8, 22] }],
  ["pate-brisee", "flour", { butter: [45, 60], "egg and liquid": [20, 32] }],
  ["pate-a-sable-breton", "flour", { butter: [70, 80], sugar: [60, 75], yolk: [28, 35] }],
  ["pate-feuilletee", "flour", { water: [48, 55], butter: [60, 100] }],
  ["pate-feuilletee-inversee", "flour", { water: [28, 35], butter: [75, 100] }],
  ["pate-a-choux", "water and milk", { butter: [40, 50], flour: [55, 65], egg: [90, 110] }],
  ["pate-a-brioche", "flour", { butter: [30, 70], "egg and liquid": [52, 70], yeast: [3, 5] }],
  ["pate-levee-feuilletee", "flour", { "water and milk": [46, 60], butter: [45, 76] }],
  ["genoise", "egg", { sugar: [55, 65], flour: [55, 65], butter: [0, 30] }],
  ["biscuits-a-la-cuillere", "egg", { "flour and starch": [40, 60] }],
  ["biscuit-joconde", "almonds", { sugar: [90, 120], whites: [70, 120], flour: [22, 32] }],
  ["biscuit-dacquoise", "whites", { almonds: [75, 100], sugar: [85, 140] }],
  ["financiers", "whites", { butter: [70, 110], sugar: [100, 170], almonds: [40, 85] }],
  ["madeleines", "flour", { egg: [90, 120], sugar: [80, 110], butter: [80, 105] }],
  ["canneles", "milk", { sugar: [40, 50], flour: [20, 28], egg: [20, 30] }],
  ["creme-patissiere", "milk", { yolk: [12, 24], sugar: [16, 25], starch: [7, 12] }],
  ["creme-anglaise", "milk and cream", { yolk: [16, 25], sugar: [12, 25] }],
  ["creme-mousseline", "milk", { sugar: [20, 30], starch: [8, 12], butter: [40, 60] }],
  ["creme-d-amande", "almonds", { butter: [80, 100], sugar: [80, 100], egg: [60, 100] }],
  ["creme-au-beurre", "butter", { sugar: [40, 100], egg: [30, 65] }],
  ["creme-chantilly", "cream", { sugar: [6, 12] }],
  ["creme-au-citron", "juice", { sugar: [80, 130], egg: [100, 130], butter: [60, 170] }],
  ["creme-renversee-au-caramel", "milk", { egg: [25, 40] }],
  ["ganache-au-chocolat-noir", "cream", { chocolate: [80, 200] }],
  ["petites-meringues", "whites", { sugar: [165, 215] }],
  ["champignons-en-meringue-suisse", "whites", { sugar: [170, 200] }],
  ["meringue-italienne", "whites", { sugar: [150, 210], water: [45, 70] }],
  [
    "coques-de-macarons-a-la-meringue-francaise",
    "whites",
    { almonds: [105, 135], sugar: [210, 270] },
  ],
  [
    "coques-de-macarons-a-la-meringue-italienne",
    "whites",
    { almonds: [130, 155], sugar: [250, 310] },
  ],
  ["glace-royale", "whites", { sugar: [500, 700] }],
  ["praline-aux-amandes-et-aux-noisettes", "nuts", { sugar: [60, 100] }],
  ["sauce-caramel-au-beurre-sale", "sugar", { cream: [50, 120], butter: [20, 50] }],
  ["caramels-mous-au-beurre-sale", "sugar", { cream: [60, 110], butter: [20, 65] }],
];

const cases = RANGES.flatMap(([id, base, ranges]) =>
  Object.entries(ranges).map(([product, range]) => [id, ...range, product, base]),
);

test.each(cases)("%s has %d to %d g of %s for 100 g of %s", (id, least, most, product, base) => {
  const { ingredientLines } = recipes.find((recipe) => recipe.id === id);
  const weigh = (name) =>
    gramsOf(ingredientLines.filter((line) => PRODUCTS[name].test(line.ingredientId)));
  const ratio = Math.round((100 * weigh(product)) / weigh(base));
  expect(ratio).toBeGreaterThanOrEqual(least);
  expect(ratio).toBeLessThanOrEqual(most);
});
