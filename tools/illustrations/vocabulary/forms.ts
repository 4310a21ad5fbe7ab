// A form is a shape. Its layers go from the first made to the last applied; unless its line says
// otherwise, the first is its body and the others lie on top.

export const MIXTURE_FORMS = {
  liquide: "Thin and level: milk, beaten egg, melted butter",
  sirop: "Clear, glossy and bubbling when hot: syrup, caramel",
  appareil: "Pourable and smooth: batter, ganache, melted chocolate",
  crème: "Thick, holding the whisk's tracks",
  mousse: "Airy, falling in a ribbon",
  neige: "Stiff peaks: meringue, whipped cream",
  masse: "A thick paste pulling away from the side",
  sable: "Crumbs",
  poudre: "A heap of powder",
  morceaux: "Chopped pieces",
  compote: "Lumpy and wet",
} as const;

const DOUGH_FORMS = {
  boule: "One ball of dough",
  pâton: "A thick flat block",
  abaisse: "A thin round sheet",
  rectangle: "A thin rectangular sheet",
  bande: "A long strip",
  enveloppe: "The first layer folding over a slab of the second",
  "tour simple": "A strip folded in three",
  "tour double": "A strip folded in four",
  "bords rabattus": "A sheet with two edges folded in",
  bourrelets: "The same, folded again until its sides nearly meet",
  "double volute": "The same, closed like a book, ready to slice into palmiers",
  boudin: "A log; a second colour shows as a spiral at its end",
  brins: "Three ropes",
  voile: "A sheet stretched until it is translucent",
  triangles: "A strip cut into long triangles",
  bandelettes: "Narrow strips",
} as const;

const TART_FORMS = {
  tarte: "A shell, then what fills it",
  "tarte haute": "The same, deep: flan, fromage blanc",
  "tarte fine": "A flat disc with no wall",
  "tarte meringuée": "A tart under peaks of its last layer",
  croustade: "A tart under crumpled veils of its own dough",
  tatin: "Upside down in its tin: caramel, fruit, then pastry",
  tartelettes: "Small shells, then what fills them",
  galette: "Two closed discs, slightly domed",
} as const;

const DISH_FORMS = {
  gratin: "Layers in a baking dish: crumble, clafoutis",
  ramequins: "Layers in small dishes",
  verrines: "Layers seen through glasses",
  coupe: "Layers in a wide serving bowl",
  tasses: "A drink in cups",
} as const;

const DECORATION_FORMS = {
  flaque: "A thin spread pool: chocolate on marble, nougatine",
  éclats: "Broken shards",
  copeaux: "Curls",
  éventails: "Pleated fans",
  pétales: "Loose petals",
  "feuilles de rosier": "Veined leaves",
  cônes: "Upright cones: the hearts of roses, the stems of mushrooms",
  roses: "Modelled roses",
  violettes: "Small whole flowers",
  champignons: "Mushrooms",
  "chapeaux retournés": "Hollowed mushroom caps; a second colour glues a stem in each",
  cage: "A dome of threads",
  rouleau: "A bare rolling pin, raised to catch spun sugar",
  fils: "A nest of spun threads",
  vrac: "A loose layer of its toppings, with no body: nuts on a tray",
} as const;

const CAKE_FORMS = {
  gâteau: "One round baked cake or turned-out cream",
  entremets: "A round stack, each layer seen from the side",
  "entremets carré": "A square or rectangular stack",
  millefeuille: "A stack in which every other layer is puff pastry",
  disques: "Two or three large discs side by side",
  spirale: "One large disc piped from its centre",
  cartouchières: "Two rows of sponge fingers that touch",
  feuille: "A thin sheet of sponge filling a tray",
  roulé: "Sponge, filling in a spiral, then coating",
  cake: "A loaf",
  savarin: "A smooth ring",
  kouglof: "A tall fluted ring",
  charlotte: "A wall of sponge fingers, then what fills it",
  nid: "A large meringue nest, then what fills it",
  dômes: "Individual domes on a base of the first layer",
  "petits gâteaux": "Individual round cakes",
} as const;

const CHOUX_FORMS = {
  choux: "Round choux; a second colour is an iced cap",
  éclairs: "Éclairs; a second colour is their icing",
  religieuses: "Choux, icing, collar",
  "anneau de pâte à choux": "The first raw cord of a ring",
  "couronne de choux": "A ring, a cord of cream, a thread on it, loops of cream, then its lid",
  "fond de saint-honoré": "A disc, then the ring and loose spiral piped on it",
  "saint-honoré": "Base, caramel-capped choux, a bed of cream, piped cream",
  "premier rang de choux": "A ring of choux on a nougatine base, then their caramel",
  "deuxième rang de choux": "The same, two rows high",
  "cône de choux": "The same, up to the summit",
  "pièce montée": "The same, edged with nougatine teeth",
} as const;

const MACARON_FORMS = {
  coques: "Single shells; a second colour is a dot of filling",
  macarons: "Shell colour, then filling, closed",
  "grand macaron": "One large shell, then what it carries; the first colour again closes it",
  pyramide: "A cone of macarons in these colours",
  craquelés: "Rustic cracked rounds",
} as const;

const VIENNOISERIE_FORMS = {
  croissants: "Croissants",
  "pains au chocolat": "Rolled rectangles with two bars",
  escargots: "Spiral slices: dough, then filling",
  oranais: "Squares with two corners folded over the other layers",
  chaussons: "Half-moons",
  pliés: "Folded rectangles: dough, then filling",
  boules: "Buns",
  "brioches à tête": "Fluted buns with a head",
  nanterre: "Balls side by side as a loaf",
  tresse: "A plait",
  couronne: "A ring of dough",
  miche: "One low round loaf",
  pain: "An oval loaf",
  navettes: "Small pointed rolls",
  bonshommes: "Little men",
  "kouign-amann": "A round with its corners folded in, scored in diamonds",
  bugnes: "Slit and twisted diamonds",
  tranches: "Slices of a loaf",
} as const;

const BISCUIT_FORMS = {
  ronds: "Thin rounds",
  palets: "Thick rounds",
  lunettes: "Rounds with a hole; a second colour is the jam seen through it",
  étoiles: "Stars",
  cœurs: "Hearts",
  carrés: "Thin squares",
  rectangles: "Thin rectangles",
  losanges: "Diamonds",
  bâtonnets: "Sticks",
  langues: "Flat fingers with round ends",
  doigts: "Plump piped fingers",
  lunes: "Small crescents",
  anneaux: "Small rings",
  serpentins: "Ridged S shapes",
  damiers: "Chequered squares in two colours",
  rosaces: "Star-piped kisses",
  gouttes: "Smooth piped or spooned mounds",
  "disques fins": "Batter spread thin, which browns at the rim",
  tuiles: "Curved wafers",
  cigarettes: "Rolled wafers",
  palmiers: "Double scrolls",
  madeleines: "Shells with a hump",
  lingots: "Financiers",
  cannelés: "Small fluted cylinders",
  panneaux: "The flat walls and roof of a house",
  maison: "A gingerbread house",
} as const;

const SWEET_FORMS = {
  billes: "Small balls; a second colour coats them",
  rochers: "Rough heaps; a second colour coats them",
  cubes: "Cubes; a second colour coats them",
  bûchettes: "Short logs; a second colour coats them",
  bonbons: "Moulded domes: shell, filling, seal",
  dalle: "A slab set in a frame",
  tablettes: "Bars of chocolate",
  "demi-œufs": "Hollow egg halves",
  œufs: "Whole Easter eggs",
  calissons: "Pointed ovals",
  fruits: "Whole fruit named by a topping; a colour after it coats or stuffs them",
} as const;

export const FORMS = {
  ...MIXTURE_FORMS,
  ...DOUGH_FORMS,
  ...TART_FORMS,
  ...DISH_FORMS,
  ...DECORATION_FORMS,
  ...CAKE_FORMS,
  ...CHOUX_FORMS,
  ...MACARON_FORMS,
  ...VIENNOISERIE_FORMS,
  ...BISCUIT_FORMS,
  ...SWEET_FORMS,
} as const;

export type FormName = keyof typeof FORMS;
