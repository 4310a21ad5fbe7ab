# The utensil guide. A recipe names a utensil by its key, or by one of its `aliases`.

balance:
  description: À écrire.
  substitute: À écrire.
bol:
  description: À écrire.
  substitute: À écrire.
cul-de-poule:
  description: À écrire.
  substitute: À écrire.
casserole:
  description: À écrire.
  substitute: À écrire.
poêle:
  description: À écrire.
  substitute: À écrire.
faitout:
  description: À écrire.
  substitute: À écrire.
plat:
  description: À écrire.
  substitute: À écrire.
plat à gratin:
  description: À écrire.
  substitute: À écrire.
pichet:
  description: À écrire.
  substitute: À écrire.
bocal:
  description: À écrire.
  substitute: À écrire.
boîte hermétique:
  description: À écrire.
  substitute: À écrire.
fouet:
  description: À écrire.
  substitute: À écrire.
maryse:
  description: À écrire.
  substitute: À écrire.
spatule en bois:
  description: À écrire.
  substitute: À écrire.
spatule coudée:
  description: À écrire.
  substitute: À écrire.
palette:
  description: À écrire.
  substitute: À écrire.
corne:
  description: À écrire.
  substitute: À écrire.
batteur électrique:
  description: À écrire.
  substitute: À écrire.
robot pâtissier:
  description: À écrire.
  substitute: À écrire.
mixeur:
  description: À écrire.
  substitute: À écrire.
mixeur plongeant:
  description: À écrire.
  substitute: À écrire.
tamis:
  description: À écrire.
  substitute: À écrire.
passoire fine:
  description: À écrire.
  substitute: À écrire.
écumoire:
  description: À écrire.
  substitute: À écrire.
louche:
  description: À écrire.
  substitute: À écrire.
cuillère:
  description: À écrire.
  substitute: À écrire.
fourchette:
  description: À écrire.
  substitute: À écrire.
thermomètre:
  description: À écrire.
  substitute: À écrire.
couteau d'office:
  description: À écrire.
  substitute: À écrire.
couteau de chef:
  description: À écrire.
  substitute: À écrire.
couteau-scie:
  description: À écrire.
  substitute: À écrire.
ciseaux:
  description: À écrire.
  substitute: À écrire.
économe:
  description: À écrire.
  substitute: À écrire.
râpe fine:
  description: À écrire.
  substitute: À écrire.
presse-agrumes:
  description: À écrire.
  substitute: À écrire.
dénoyauteur:
  description: À écrire.
  substitute: À écrire.
planche à découper:
  description: À écrire.
  substitute: À écrire.
rouleau à pâtisserie:
  description: À écrire.
  substitute: À écrire.
règle:
  description: À écrire.
  substitute: À écrire.
roulette:
  description: À écrire.
  substitute: À écrire.
emporte-pièce:
  description: À écrire.
  substitute: À écrire.
pinceau:
  description: À écrire.
  substitute: À écrire.
poche à douille:
  description: À écrire.
  substitute: À écrire.
douille unie:
  description: À écrire.
  substitute: À écrire.
douille cannelée:
  description: À écrire.
  substitute: À écrire.
douille à saint-honoré:
  description: À écrire.
  substitute: À écrire.
douille à vermicelles:
  description: À écrire.
  substitute: À écrire.
douille à garnir:
  description: À écrire.
  substitute: À écrire.
cornet en papier:
  description: À écrire.
  substitute: À écrire.
plaque de cuisson:
  description: À écrire.
  substitute: À écrire.
papier cuisson:
  description: À écrire.
  substitute: À écrire.
tapis de cuisson:
  description: À écrire.
  substitute: À écrire.
grille:
  description: À écrire.
  substitute: À écrire.
film alimentaire:
  description: À écrire.
  substitute: À écrire.
papier absorbant:
  description: À écrire.
  substitute: À écrire.
papier d'aluminium:
  description: À écrire.
  substitute: À écrire.
torchon:
  description: À écrire.
  substitute: À écrire.
ruban d'acétate:
  description: À écrire.
  substitute: À écrire.
feuille guitare:
  description: À écrire.
  substitute: À écrire.
billes de cuisson:
  description: À écrire.
  substitute: À écrire.
cercle à tarte:
  description: À écrire.
  substitute: À écrire.
cercles à tartelettes:
  description: À écrire.
  substitute: À écrire.
cercle à entremets:
  description: À écrire.
  substitute: À écrire.
cadre à pâtisserie:
  description: À écrire.
  substitute: À écrire.
moule à tarte:
  description: À écrire.
  substitute: À écrire.
moule à manqué:
  description: À écrire.
  substitute: À écrire.
moule à cake:
  description: À écrire.
  substitute: À écrire.
moule à charlotte:
  description: À écrire.
  substitute: À écrire.
moule à savarin:
  description: À écrire.
  substitute: À écrire.
moule à kouglof:
  description: À écrire.
  substitute: À écrire.
moules à brioche:
  description: À écrire.
  substitute: À écrire.
moule à madeleines:
  description: À écrire.
  substitute: À écrire.
moule à financiers:
  description: À écrire.
  substitute: À écrire.
moules à cannelés:
  description: À écrire.
  substitute: À écrire.
moule à muffins:
  description: À écrire.
  substitute: À écrire.
moule à mini-muffins:
  description: À écrire.
  substitute: À écrire.
moule à chocolats:
  description: À écrire.
  substitute: À écrire.
moule à tablettes:
  description: À écrire.
  substitute: À écrire.
moule à œufs:
  description: À écrire.
  substitute: À écrire.
moule à springerle:
  description: À écrire.
  substitute: À écrire.
ramequins:
  description: À écrire.
  substitute: À écrire.
verrines:
  description: À écrire.
  substitute: À écrire.
plat de service:
  description: À écrire.
  substitute: À écrire.
chalumeau:
  description: À écrire.
  substitute: À écrire.
marbre:
  description: À écrire.
  substitute: À écrire.
triangle:
  description: À écrire.
  substitute: À écrire.
fourchette à tremper:
  description: À écrire.
  substitute: À écrire.
pique en bois:
  description: À écrire.
  substitute: À écrire.
cône de présentation:
  description: À écrire.
  substitute: À écrire.
gants épais:
  description: À écrire.
  substitute: À écrire.
