# Raise the version before publishing a change: phones only fetch a higher one.
version: 1

# By folder under recipes/, in the order of the Home screen.
categories:
  pates-et-tartes: Pâtes et tartes
  cremes: Crèmes
  decoration: Décoration
  gateaux-classiques: Gâteaux classiques
  chocolats: Chocolats et petites bouchées
  avent: Gâteaux de l'Avent
  macarons: Macarons
  viennoiseries: Brioches et viennoiseries
  mignardises: Mignardises
