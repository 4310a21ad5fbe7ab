# The lessons of the Gestes tab. A step names one by its key or its title: `> Geste : blanchir`.

beurre pommade:
  title: Travailler un beurre en pommade
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

beurre noisette:
  title: Faire un beurre noisette
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

zester:
  title: Zester et lever des suprêmes
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

chemiser:
  title: Chemiser un moule
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

sabler:
  title: Sabler
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

crémer:
  title: Crémer
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

fraser:
  title: Fraser
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

abaisser:
  title: Abaisser
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

foncer:
  title: Foncer un cercle
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

cuire à blanc:
  title: Cuire à blanc
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

enchâsser:
  title: Enchâsser le beurre
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

tourer:
  title: Donner un tour simple et un tour double
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

chiqueter:
  title: Chiqueter et rayer
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

dorer:
  title: Dorer
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

dessécher:
  title: Dessécher une panade
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

tenir une poche:
  title: Garnir et tenir une poche à douille
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

coucher:
  title: Coucher des choux et des éclairs
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

glacer au fondant:
  title: Glacer au fondant
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

pétrir:
  title: Pétrir jusqu'au voile
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

bouler:
  title: Rabattre et bouler
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

façonner un croissant:
  title: Façonner un croissant
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

contrôler l'apprêt:
  title: Contrôler l'apprêt
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

blanchir:
  title: Blanchir des jaunes
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

monter au ruban:
  title: Monter au ruban
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

monter des blancs:
  title: Monter et serrer des blancs
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

incorporer:
  title: Incorporer à la maryse
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

macaronner:
  title: Macaronner
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

cuire une crème pâtissière:
  title: Cuire une crème pâtissière
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

cuire à la nappe:
  title: Cuire à la nappe
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

monter une crème:
  title: Monter une crème fouettée
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

foisonner:
  title: Foisonner une mousseline
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

coller à la gélatine:
  title: Coller à la gélatine
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

cuire un sucre:
  title: Cuire un sucre au boulé
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

cuire un caramel:
  title: Cuire et décuire un caramel
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

émulsionner:
  title: Émulsionner une ganache
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

tempérer:
  title: Tempérer le chocolat
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

mouler et tremper:
  title: Mouler et tremper des chocolats
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

imbiber:
  title: Trancher et imbiber un biscuit
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

monter un entremets:
  title: Monter un entremets en cercle
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

glacer un entremets:
  title: Glacer un entremets
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

rouler un biscuit:
  title: Rouler un biscuit
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.

écrire au cornet:
  title: Écrire au cornet
  summary: À écrire.
  method: [À écrire.]
  success: À écrire.
  mistake: À écrire.
  rescue: À écrire.
