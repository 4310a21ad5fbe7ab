# One entry per product, under its aisle. The id is the name without accents: jaune-d-oeuf.
#   plural     only for what can be counted; also used after a weight ("200 g d'amandes")
#   weight     grams of one piece, which lets pieces and grams merge and shows "≈ 4"
#   piece      what one piece and several are called, when that is not the name
#   allergens  gluten, eggs, milk, nuts, peanuts, soy, sesame, sulphites
#   aliases    other names that a recipe may use

dairy:
  beurre: { allergens: [milk], aliases: [beurre doux] }
  beurre demi-sel: { allergens: [milk] }
  beurre de tourage: { allergens: [milk] }
  lait entier: { allergens: [milk], aliases: [lait] }
  crème liquide entière: { allergens: [milk], aliases: [crème liquide] }
  crème fraîche épaisse: { allergens: [milk] }
  mascarpone: { allergens: [milk] }
  fromage blanc: { allergens: [milk] }
  yaourt nature: { weight: 125, piece: [pot, pots], allergens: [milk] }
  œuf: { plural: œufs, weight: 50, allergens: [eggs] }
  jaune d'œuf: { plural: jaunes d'œufs, weight: 20, piece: [jaune, jaunes], allergens: [eggs] }
  blanc d'œuf: { plural: blancs d'œufs, weight: 30, piece: [blanc, blancs], allergens: [eggs] }

flours_sugars:
  farine: { allergens: [gluten], aliases: [farine T55] }
  farine de gruau: { allergens: [gluten] }
  farine de seigle: { allergens: [gluten] }
  fécule de maïs: {}
  fécule de pomme de terre: {}
  semoule fine: { allergens: [gluten] }
  flocon d'avoine: { plural: flocons d'avoine, allergens: [gluten] }
  sucre: { aliases: [sucre en poudre, sucre semoule] }
  sucre glace: {}
  sucre cristal: {}
  sucre en grains: {}
  sucre vanillé: { weight: 7.5, piece: [sachet, sachets] }
  cassonade: {}
  vergeoise brune: {}
  vergeoise blonde: {}
  miel: {}
  sirop de glucose: {}
  levure chimique: { weight: 11, piece: [sachet, sachets], allergens: [gluten] }
  levure fraîche de boulanger: { aliases: [levure fraîche] }
  bicarbonate de soude: {}

fruit:
  pomme: { plural: pommes, weight: 150 }
  poire: { plural: poires, weight: 170 }
  citron: { plural: citrons, weight: 120 }
  citron vert: { plural: citrons verts, weight: 70 }
  orange: { plural: oranges, weight: 200 }
  jus de citron: {}
  jus d'orange: {}
  abricot: { plural: abricots, weight: 45 }
  figue: { plural: figues, weight: 50 }
  quetsche: { plural: quetsches }
  cerise: { plural: cerises }
  griotte: { plural: griottes }
  fraise: { plural: fraises, weight: 15 }
  framboise: { plural: framboises }
  myrtille: { plural: myrtilles }
  rhubarbe: {}
  mangue: { plural: mangues }
  kiwi: { plural: kiwis }
  fruit de la passion: { plural: fruits de la passion }
  purée de framboises: {}
  griotte au sirop: { plural: griottes au sirop }
  cerise à l'eau-de-vie: { plural: cerises à l'eau-de-vie }
  pruneau: { plural: pruneaux, weight: 8 }
  datte: { plural: dattes, weight: 8 }
  raisin sec: { plural: raisins secs, allergens: [sulphites] }
  raisin de Corinthe: { plural: raisins de Corinthe, allergens: [sulphites] }
  abricot sec: { plural: abricots secs, allergens: [sulphites] }
  figue sèche: { plural: figues sèches, allergens: [sulphites] }
  poire séchée: { plural: poires séchées, allergens: [sulphites] }
  fruit confit: { plural: fruits confits, allergens: [sulphites] }
  cerise confite: { plural: cerises confites, allergens: [sulphites] }
  écorce d'orange confite: { allergens: [sulphites] }
  écorce de citron confite: { allergens: [sulphites] }
  melon confit: { allergens: [sulphites] }
  amande: { plural: amandes, allergens: [nuts] }
  amande émondée: { plural: amandes émondées, allergens: [nuts] }
  amande effilée: { plural: amandes effilées, allergens: [nuts] }
  amande hachée: { plural: amandes hachées, allergens: [nuts] }
  poudre d'amandes: { allergens: [nuts] }
  noisette: { plural: noisettes, allergens: [nuts] }
  poudre de noisettes: { allergens: [nuts] }
  cerneau de noix: { plural: cerneaux de noix, allergens: [nuts] }
  pistache: { plural: pistaches, allergens: [nuts] }
  noix de coco râpée: { allergens: [sulphites] }

chocolate:
  chocolat noir: { allergens: [soy] }
  chocolat au lait: { allergens: [milk, soy] }
  chocolat blanc: { allergens: [milk, soy] }
  chocolat noir de couverture: { allergens: [soy] }
  pépite de chocolat: { plural: pépites de chocolat, allergens: [soy] }
  bâton de chocolat: { plural: bâtons de chocolat, allergens: [soy] }
  cacao en poudre: {}

other:
  eau: {}
  sel: { aliases: [sel fin] }
  fleur de sel: {}
  gousse de vanille: { plural: gousses de vanille, aliases: [vanille] }
  extrait de vanille: {}
  extrait de café: {}
  extrait d'amande amère: { allergens: [nuts] }
  eau de fleur d'oranger: {}
  café soluble: {}
  café fort: {}
  cannelle moulue: {}
  bâton de cannelle: { plural: bâtons de cannelle }
  mélange pour pain d'épices: {}
  gingembre moulu: {}
  girofle moulu: {}
  muscade râpée: {}
  anis vert: {}
  poivre moulu: {}
  gélatine: { weight: 2, piece: [feuille, feuilles] }
  pectine NH: {}
  pectine jaune: {}
  acide citrique: {}
  vinaigre blanc: {}
  huile de tournesol: {}
  huile d'olive: {}
  pâte d'amande: { allergens: [nuts] }
  pâte de pistache: { allergens: [nuts] }
  praline rose: { plural: pralines roses, allergens: [nuts] }
  crème de marrons: {}
  purée de marrons: {}
  confiture d'abricots: {}
  confiture de framboises: {}
  confiture de fraises: {}
  marmelade d'oranges: {}
  riz rond: {}
  pétale de maïs: { plural: pétales de maïs, allergens: [gluten] }
  crêpe dentelle: { plural: crêpes dentelle, allergens: [gluten, milk] }
  petit-beurre: { plural: petits-beurre, allergens: [gluten, milk, eggs] }
  croissant de la veille: { plural: croissants de la veille, allergens: [gluten, milk, eggs] }
  tranche de brioche: { plural: tranches de brioche, allergens: [gluten, milk, eggs] }
  feuille de pain azyme: { plural: feuilles de pain azyme, allergens: [gluten] }
  sorbet à la framboise: {}
  fleur comestible: { plural: fleurs comestibles }
  colorant rouge: {}
  colorant jaune: {}
  colorant vert: {}
  rhum ambré: { aliases: [rhum] }
  kirsch: {}
  armagnac: {}
  liqueur d'orange: {}
  vin blanc moelleux: { allergens: [sulphites] }
  fève: { plural: fèves }
