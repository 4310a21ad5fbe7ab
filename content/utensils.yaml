# The utensil guide. A recipe names a utensil by its key, or by one of its `aliases`.

balance:
  description: Électronique et précise au gramme. Sa tare permet de peser plusieurs ingrédients dans le même récipient.
  substitute: Un verre doseur, pour les gâteaux simples seulement. Les macarons et la confiserie exigent la pesée.
bol:
  description: Il reçoit les petites pesées, la dorure ou la gélatine qui trempe. Prévoyez-en plusieurs.
  substitute: Une grande tasse.
  aliases: [bols]
cul-de-poule:
  description: Un récipient en inox à fond rond, où le fouet passe partout. Il chauffe vite au bain-marie et refroidit aussi vite.
  substitute: Un saladier qui supporte la chaleur, calé sur un torchon humide.
  aliases: [saladier]
casserole:
  description: Choisissez-la à fond épais, pour que les crèmes n'attachent pas, et en inox, pour bien voir la couleur d'un caramel.
  substitute: Une sauteuse à bord haut, sur feu plus doux.
poêle:
  description: Large et basse, elle dore les fruits ou le pain perdu en laissant l'humidité s'échapper.
  substitute: Une sauteuse, sans son couvercle.
faitout:
  description: Une grande marmite, assez profonde pour frire, pocher ou blanchir sans débordement.
  substitute: Une cocotte en fonte. Pour une friture, ne la remplissez qu'au tiers.
  aliases: [marmite]
plat:
  description: Large et peu profond, il sert à refroidir une crème en couche mince ou à rouler des bouchées dans le sucre.
  substitute: Une grande assiette creuse.
plat à gratin:
  description: En céramique ou en verre, il transmet une chaleur douce et passe du four à la table.
  substitute: Un moule à manqué étanche. Le métal cuit plus vite, surveillez la fin.
pichet:
  description: Haut et étroit, il permet de mixer un glaçage sans y faire entrer d'air, puis de le verser avec précision.
  substitute: Un grand verre doseur qui supporte la chaleur.
bocal:
  description: En verre et bien fermé, il garde pralinés, sauces et fruits macérés à l'abri de l'air.
  substitute: Un pot à confiture ébouillanté et séché.
boîte hermétique:
  description: Elle protège biscuits et meringues de l'humidité. Ne rangez pas ensemble le sec et le moelleux.
  substitute: Un grand bocal, ou un sac de congélation bien fermé.
  aliases: [boîte, boîte en fer]
fouet:
  description: Ses fils souples lissent une crème et font entrer l'air dans les œufs. Un modèle de 25 à 30 cm convient à presque tout.
  substitute: Un batteur à petite vitesse, ou deux fourchettes tenues ensemble pour une petite quantité.
maryse:
  description: Une spatule souple qui mélange les mousses sans les faire retomber et racle un récipient jusqu'à la dernière trace.
  substitute: Une corne, ou une grande cuillère en métal pour incorporer des blancs.
  aliases: [spatule souple]
spatule en bois:
  description: Rigide et isolante, elle travaille les pâtes épaisses sur le feu. Gardez-en une pour le sucré, car le bois retient les odeurs.
  substitute: Une spatule rigide en silicone, prévue pour les hautes températures.
  aliases: [cuillère en bois]
spatule coudée:
  description: Sa lame décalée étale un biscuit ou une crème bien à plat, même au fond d'un cadre, sans que les doigts y touchent.
  substitute: Le dos d'une cuillère à soupe, puis le côté droit d'une corne pour lisser.
  aliases: [palette coudée]
palette:
  description: Une longue lame droite, souple et sans tranchant, pour lisser un entremets, masquer ses côtés et le déplacer.
  substitute: Le dos d'un long couteau.
corne:
  description: Une plaquette souple, arrondie d'un côté et droite de l'autre. Elle racle la cuve, divise les pâtes et remplit les poches.
  substitute: Une maryse pour racler, un couteau à large lame pour diviser.
batteur électrique:
  description: Deux fouets à moteur, tenus à la main. Il monte les petites quantités de blancs ou de crème mieux qu'un robot.
  substitute: Un robot pâtissier, ou un grand fouet en comptant deux à trois fois plus de temps.
  aliases: [batteur]
robot pâtissier:
  description: Il pétrit au crochet, mélange à la feuille et monte au fouet, en vous laissant les mains libres.
  substitute: Un batteur électrique pour les mousses et les crèmes. Pétrissez à la main, environ deux fois plus longtemps.
  aliases: [robot]
mixeur:
  description: Un bol à lame rapide, qui réduit les fruits secs en poudre, puis en pâte, et les fruits frais en purée.
  substitute: Un mini-hachoir, en plusieurs fois et avec des pauses.
mixeur plongeant:
  description: Il parfait l'émulsion d'une ganache ou d'un glaçage. Gardez sa tête immergée pour ne pas faire de bulles.
  substitute: Un blender à petite vitesse, ou un mélange soigneux à la maryse suivi d'un passage à la passoire fine.
tamis:
  description: Sa toile fine défait les grumeaux de la farine, du cacao et du sucre glace.
  substitute: Une passoire fine bien sèche, tapotée du plat de la main.
passoire fine:
  description: Elle retient les pépins d'un coulis, les épices d'une infusion et les petits grains d'œuf cuit d'une crème.
  substitute: Une passoire ordinaire doublée d'une étamine ou d'un linge fin rincé.
  aliases: [passoire, chinois]
écumoire:
  description: Une large cuillère percée pour sortir beignets, fruits ou blancs pochés en les égouttant.
  substitute: Une spatule ajourée en métal.
louche:
  description: Elle répartit un appareil liquide et arrose un baba de sirop, sans avoir à soulever la casserole.
  substitute: Une tasse à anse.
cuillère:
  description: Elle dose, dépose des petits tas et forme des quenelles. Rase, une cuillère à café contient 5 ml, une cuillère à soupe 15 ml.
  substitute: Des cuillères doseuses pour mesurer, une poche sans douille pour déposer.
  aliases: [cuillères, cuillère à soupe, cuillère à café]
fourchette:
  description: Elle pique un fond de tarte, bat une dorure et aplatit ou raye les biscuits.
  substitute: La pointe d'un couteau pour piquer, un petit fouet pour battre.
thermomètre:
  description: Un modèle à sonde, gradué jusqu'à 200 °C au moins, suit le sucre, le chocolat et les crèmes. Sa pointe ne doit pas toucher le fond.
  substitute: Pour une crème, la trace nette sur la spatule ; pour un sirop, une goutte versée à la cuillère dans l'eau glacée. Rien ne le remplace pour tempérer.
  aliases: [thermomètre à sonde, sonde]
couteau d'office:
  description: Sa lame courte et pointue fend la vanille, pare les fruits, raye une galette et vérifie une cuisson.
  substitute: Tout petit couteau à lame lisse, bien aiguisé.
  aliases: [couteau]
couteau de chef:
  description: Sa grande lame rigide hache le chocolat et les fruits secs, et tranche une pâte d'un seul coup, sans l'étirer.
  substitute: Un couteau-scie pour le chocolat, une roulette pour les pâtes.
couteau-scie:
  description: Sa longue lame dentée coupe génoises, feuilletages et nougats. Sciez largement, sans appuyer.
  substitute: Un long couteau très affûté ou, pour une génoise, un fil de cuisine bien tendu.
  aliases: [couteau à pain]
ciseaux:
  description: Réservés à la cuisine, ils ouvrent une poche, taillent le papier et entaillent les pâtes levées.
  substitute: Un couteau d'office bien aiguisé.
économe:
  description: Il pèle finement les fruits, prélève des rubans de zeste et tire des copeaux d'une tablette.
  substitute: Un couteau d'office, tenu presque à plat.
  aliases: [éplucheur]
râpe fine:
  description: Ses petites dents prélèvent le zeste des agrumes sans entamer la peau blanche, qui est amère.
  substitute: Un économe, puis un couteau pour hacher les rubans très fin.
  aliases: [râpe, zesteur]
presse-agrumes:
  description: Il extrait le jus des citrons et des oranges en retenant les pépins.
  substitute: Une fourchette tournée dans le demi-fruit, au-dessus d'une passoire.
dénoyauteur:
  description: Cette pince chasse le noyau d'une cerise en laissant le fruit entier.
  substitute: Une baguette poussée à travers la cerise, posée sur le goulot d'une bouteille.
planche à découper:
  description: Stable et assez grande pour hacher à l'aise. Réservez-en une à la pâtisserie, loin de l'ail et de l'oignon.
  substitute: Un plateau en bois bien plat, posé sur un linge humide.
  aliases: [planche]
rouleau à pâtisserie:
  description: Un cylindre de 40 à 50 cm, de préférence sans poignées, pour mieux sentir l'épaisseur de la pâte sous les paumes.
  substitute: Une bouteille en verre à flancs droits, propre et sans étiquette.
  aliases: [rouleau]
règle:
  description: En inox ou en plastique lavable, elle mesure une abaisse et guide la lame pour des pièces égales.
  substitute: Un gabarit découpé dans du carton propre.
roulette:
  description: Lisse ou cannelée, elle découpe des bandes de pâte sans tirer dessus.
  substitute: Une roulette à pizza, ou un grand couteau abaissé d'un coup.
  aliases: [roulette cannelée]
emporte-pièce:
  description: Une forme à bord coupant, ronde, cannelée ou en étoile. Farinez-la et enfoncez-la bien droit, sans tourner.
  substitute: Un verre à bord fin, ou un gabarit en carton suivi de la pointe du couteau.
  aliases: [emporte-pièces, découpoir]
pinceau:
  description: Il beurre, dore, imbibe et nappe. Les poils souples déposent une couche plus fine que le silicone.
  substitute: Un tampon de papier absorbant pour beurrer ou dorer, une petite cuillère pour imbiber.
poche à douille:
  description: Un cône souple, de 35 à 40 cm, pour dresser des pièces régulières et garnir proprement.
  substitute: Un sac de congélation épais dont on coupe un coin.
  aliases: [poche]
douille unie:
  description: Un embout rond et lisse. Comptez 8 à 10 mm pour les macarons, 10 à 14 mm pour les choux et les biscuits.
  substitute: La pointe d'une poche jetable, coupée bien droit au diamètre voulu.
  aliases: [douille lisse]
douille cannelée:
  description: Son ouverture en étoile dessine les rosaces de crème, les stries des éclairs et le relief des sablés.
  substitute: Une douille unie, puis les dents d'une fourchette pour strier.
  aliases: [douille étoile]
douille à saint-honoré:
  description: Son échancrure en V dresse la crème en pétales bombés, à l'arête nette.
  substitute: Une poche jetable dont la pointe est coupée en biseau.
douille à vermicelles:
  description: Percée de plusieurs petits trous, elle fait tomber la crème de marrons en fils sur un mont-blanc.
  substitute: Un presse-purée à levier, ou une douille unie de 2 mm.
  aliases: [douille à mont-blanc]
douille à garnir:
  description: Son long bec étroit perce un chou ou un beignet et dépose la garniture au cœur.
  substitute: Une douille unie de 6 mm, après avoir percé la pièce de la pointe d'un couteau.
cornet en papier:
  description: Un triangle de papier cuisson roulé en pointe, pour écrire ou tracer des fils de chocolat et de glace royale.
  substitute: Un petit sac de congélation au coin à peine coupé.
  aliases: [cornet]
plaque de cuisson:
  description: Une tôle plane et épaisse, qui ne se voile pas à la chaleur. Laissez-la refroidir entre deux fournées.
  substitute: La lèchefrite du four, retournée et couverte de papier cuisson.
  aliases: [plaque, plaques]
papier cuisson:
  description: Il empêche d'attacher, chemise les moules et permet d'étaler une pâte fragile sans ajouter de farine.
  substitute: Un tapis de cuisson ou, pour les pâtes, une plaque beurrée et farinée.
  aliases: [papier sulfurisé]
tapis de cuisson:
  description: Une toile de silicone réutilisable, dont se décollent tuiles, nougatine et caramel. Ne coupez jamais dessus.
  substitute: Du papier cuisson, très légèrement huilé pour le sucre cuit.
  aliases: [tapis, tapis en silicone]
grille:
  description: L'air y circule sous les gâteaux, qui refroidissent sans ramollir. Elle laisse aussi s'écouler un glaçage.
  substitute: La grille du four, froide et posée sur quatre verres.
film alimentaire:
  description: Il empêche une pâte de sécher. Posé au contact d'une crème, il évite la peau et la condensation.
  substitute: Une boîte fermée pour une pâte, un morceau de papier cuisson appliqué sur une crème.
  aliases: [film]
papier absorbant:
  description: Il égoutte les fritures, sèche les fruits fragiles et étale un voile d'huile dans un moule.
  substitute: Un torchon propre pour les fruits, une grille pour les fritures.
  aliases: [essuie-tout]
papier d'aluminium:
  description: Posé sans serrer sur un gâteau, il l'empêche de brunir pendant que le cœur finit de cuire.
  substitute: Une plaque glissée au niveau supérieur du four.
  aliases: [aluminium]
torchon:
  description: En coton ou en lin, propre et sans parfum de lessive. Il couvre une pâte qui lève et garde souple un biscuit à rouler.
  substitute: Une grande serviette de table qui ne peluche pas.
  aliases: [linge]
ruban d'acétate:
  description: Une bande de plastique alimentaire qui double l'intérieur d'un cercle et laisse à l'entremets des côtés lisses.
  substitute: Une bande de papier cuisson. Le bord sera un peu moins net.
  aliases: [acétate]
feuille guitare:
  description: Une feuille de plastique alimentaire souple. Le chocolat tempéré qui durcit à son contact en garde le brillant.
  substitute: Un sac de congélation ouvert à plat, ou du papier cuisson, qui donne un fini mat.
billes de cuisson:
  description: En céramique, elles lestent un fond de tarte cuit à blanc et soutiennent ses bords.
  substitute: Des haricots secs ou du riz, gardés ensuite pour cet usage.
  aliases: [billes]
cercle à tarte:
  description: Un anneau sans fond, haut de 2 cm, posé sur la plaque. Il donne des bords droits et un dessous bien cuit.
  substitute: Un moule à tarte à fond amovible, de même diamètre.
cercles à tartelettes:
  description: De petits anneaux de 7 à 8 cm, pour des fonds individuels ou des sablés épais aux bords nets.
  substitute: Des moules à tartelettes, ou les empreintes d'un moule à muffins.
cercle à entremets:
  description: Un anneau en inox, haut de 4,5 à 6 cm, où l'on superpose biscuits et crèmes avant de le retirer par le haut.
  substitute: La ceinture d'un moule à charnière, sans son fond.
cadre à pâtisserie:
  description: Carré ou rectangulaire et sans fond, il donne des angles nets aux entremets, ganaches et confiseries.
  substitute: Un moule à bords droits de même taille, tapissé de papier cuisson qui dépasse.
  aliases: [cadre]
moule à tarte:
  description: En métal, il dore mieux la pâte que la porcelaine, et retient le jus des fruits.
  substitute: Un cercle à tarte sur une plaque à rebord, ou un moule à manqué foncé à mi-hauteur.
  aliases: [tourtière]
moule à manqué:
  description: Rond, à bord lisse de 4 à 5 cm, c'est le moule des génoises et de la plupart des gâteaux.
  substitute: Un moule à charnière de même diamètre, sauf pour un caramel, qui fuirait.
moule à cake:
  description: Long, étroit et profond, pour les cakes, pains d'épices et brioches. Remplissez-le aux deux tiers.
  substitute: Une terrine, ou un moule à manqué en raccourcissant la cuisson.
moule à charlotte:
  description: Haut et un peu évasé, il tient les biscuits debout pendant que la crème prend.
  substitute: Un moule à soufflé ou une petite casserole, tapissés de film alimentaire.
moule à savarin:
  description: Une couronne lisse. Grâce à son trou central, la pâte cuit vite et s'imbibe de tous côtés.
  substitute: Un moule à kouglof, ou un moule à manqué avec un ramequin beurré au centre.
moule à kouglof:
  description: Côtelé et percé d'une cheminée, en terre vernissée selon la tradition. Beurrez chaque cannelure.
  substitute: Un moule à savarin profond, ou un grand moule à brioche.
moules à brioche:
  description: De petits moules évasés à grosses côtes, qui poussent la pâte vers le haut et portent la tête.
  substitute: Un moule à muffins en métal.
  aliases: [moule à brioche]
moule à madeleines:
  description: Une plaque d'empreintes en coquille. Le métal saisit la pâte et donne une plus belle bosse que le silicone.
  substitute: Un moule à mini-muffins, qui gardera le goût sans la forme.
moule à financiers:
  description: Ses empreintes en lingot, peu profondes, donnent des bords croustillants et un cœur moelleux.
  substitute: Un moule à muffins garni sur 1,5 cm.
moules à cannelés:
  description: De petits moules hauts et striés. Le cuivre étamé donne la croûte la mieux caramélisée, l'aluminium s'en approche.
  substitute: Des moules à darioles ou à muffins en métal, bien beurrés.
  aliases: [moule à cannelés]
moule à muffins:
  description: Une plaque d'empreintes rondes d'environ 7 cm, pour les nonnettes et autres gâteaux individuels.
  substitute: Des ramequins beurrés, avec quelques minutes de cuisson en plus.
moule à mini-muffins:
  description: Ses empreintes d'environ 4 cm cuisent des petits fours d'une bouchée.
  substitute: Des caissettes en papier doublées, serrées sur une plaque.
moule à chocolats:
  description: Une plaque rigide en polycarbonate, qui donne son poli aux bonbons. Lavez-la sans rien d'abrasif.
  substitute: Un moule en silicone posé sur une planche. Les bonbons brilleront moins.
moule à tablettes:
  description: Ses empreintes plates et quadrillées reçoivent chacune environ 100 g de chocolat.
  substitute: Le fond lisse d'une boîte alimentaire en plastique, garni sur 8 mm.
moule à œufs:
  description: Des demi-coques en plastique rigide et transparent, à travers lesquelles on voit le chocolat se décoller.
  substitute: Des demi-sphères en silicone, pour des boules à garnir de la même façon.
moule à springerle:
  description: Une planchette de bois gravée en creux, qui imprime son motif dans la pâte. Elle se brosse et ne va pas au four.
  substitute: Un tampon à biscuits, ou le fond d'un verre ciselé.
ramequins:
  description: De petits pots de 10 à 15 cl qui vont au four et au bain-marie, pour les crèmes et les mi-cuits.
  substitute: Des tasses ou de petits bocaux, s'ils supportent le four.
  aliases: [ramequin]
verrines:
  description: De petits verres droits qui laissent voir les couches d'un dessert.
  substitute: Des pots à yaourt en verre, ou des verres à thé.
  aliases: [verrine]
plat de service:
  description: Bien plat et un peu plus large que le gâteau. Vérifiez qu'il entre dans le réfrigérateur avant d'y faire le montage.
  substitute: Un carton à gâteau, ou une planche couverte de papier cuisson.
chalumeau:
  description: Sa flamme caramélise le sucre et dore la meringue sans chauffer le dessous. Éloignez papier, torchon et alcool.
  substitute: Le gril du four, très chaud, une à deux minutes sans quitter le dessert des yeux. Pour chauffer une cuve, un sèche-cheveux.
marbre:
  description: Une dalle lisse qui reste fraîche, pour refroidir le chocolat ou le fondant et travailler les pâtes riches en beurre.
  substitute: Un plan de travail en granit ou en inox, ou le dos d'une plaque épaisse. Le sucre cuit abîme le stratifié et la résine.
triangle:
  description: Une large spatule rigide à bord droit, qui racle le marbre, arase les moules et lève des copeaux.
  substitute: Un coupe-pâte en métal, ou le dos d'un grand couteau.
fourchette à tremper:
  description: Ses dents longues et fines sortent un bonbon du chocolat sans le marquer et laissent couler l'excédent.
  substitute: Une fourchette de table à dents fines.
pique en bois:
  description: Elle sonde un gâteau, crève une bulle, dose un colorant ou fixe une pièce de décor.
  substitute: Une brochette fine, ou la pointe d'un couteau pour vérifier une cuisson.
  aliases: [piques en bois, cure-dent]
cône de présentation:
  description: Un support léger sur lequel on fixe des macarons ou des choux, rang après rang.
  substitute: Un cône de carton fort, roulé serré et couvert de papier cuisson. Percez-le d'une aiguille avant d'y planter les piques.
  aliases: [cône]
gants épais:
  description: Isolants et bien secs, ils protègent les mains et les poignets des plats brûlants et des éclaboussures de sucre cuit.
  substitute: Des maniques sèches et des manches longues. Jamais de linge humide, qui transmet la chaleur.
  aliases: [gants]
