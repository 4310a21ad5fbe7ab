# The lessons of the Gestes tab. A step names one by its key or its title: `> Geste : blanchir`.

beurre pommade:
  title: Travailler un beurre en pommade
  summary: Assouplir le beurre sans le fondre, pour qu'il se mêle sans grumeaux au sucre ou à une crème.
  method:
    - Coupez le beurre en petits dés et laissez-les une demi-heure dans la pièce, si vous en avez le temps.
    - Écrasez-les à la spatule contre la paroi du récipient, jusqu'à ne plus sentir de morceau dur.
    - Battez vivement, en ramenant au centre ce qui remonte sur les bords.
  success: Le beurre est mat, lisse et s'étale sans effort, vers 20 °C. Il forme une pointe molle au bout de la spatule.
  mistake: "Le passer trop longtemps au micro-ondes : le cœur fond, et un beurre fondu ne retient plus l'air."
  rescue: S'il commence seulement à luire, mettez-le dix minutes au frais et battez-le de nouveau. S'il est liquide, gardez-le pour des madeleines.

beurre noisette:
  title: Faire un beurre noisette
  summary: Cuire le beurre jusqu'à ce que son eau s'évapore et que ses dépôts de lait dorent, en prenant un parfum de fruit sec.
  method:
    - Placez près du feu un bol qui supporte la chaleur, et faites fondre le beurre à feu moyen dans une casserole à fond clair.
    - Laissez-le mousser et crépiter, en remuant de temps en temps.
    - Quand il se tait, écartez l'écume pour surveiller la couleur du fond.
    - Dès que les dépôts sont roux, versez-le dans le bol.
  success: Le beurre est ambré, semé de petits points bruns, et sent la noisette grillée.
  mistake: "Couper le feu en le laissant dans la casserole : le métal chaud le fait noircir en quelques secondes."
  rescue: Un peu trop brun, il se filtre à travers un papier absorbant. Noir et âcre, il est à refaire.

zester:
  title: Zester et lever des suprêmes
  summary: Prendre à un agrume son parfum, qui est dans la peau colorée, et sa chair, sans rien du blanc amer qui les sépare.
  method:
    - Lavez et séchez un fruit non traité.
    - Passez-le sur la râpe fine en le tournant, une seule fois au même endroit.
    - Pour les suprêmes, tranchez les deux bouts, posez le fruit debout et ôtez l'écorce de haut en bas, au ras de la chair.
    - "Au-dessus d'un bol, glissez la lame de chaque côté d'un quartier, le long des membranes : il se détache seul."
  success: Le zeste est léger et d'une couleur franche. Les suprêmes sont entiers, sans peau ni filament.
  mistake: Insister avec la râpe jusqu'à entamer la peau blanche, qui rend toute la préparation amère.
  rescue: Écartez les râpures blanches. Sur des zestes en ruban, grattez le blanc au couteau, puis ébouillantez-les une minute.

chemiser:
  title: Chemiser un moule
  summary: Tapisser un moule d'un voile de beurre et de farine, pour que le gâteau en sorte intact.
  method:
    - Étalez du beurre mou au pinceau sur le fond, puis sur les parois, de bas en haut, sans oublier les angles.
    - Mettez le moule cinq minutes au réfrigérateur.
    - Versez-y une cuillerée de farine, de sucre ou de cacao, selon la recette, et inclinez-le en tous sens.
    - Retournez-le et frappez-le d'un coup sec pour faire tomber le surplus.
  success: L'intérieur est uniformément mat, sans point brillant ni paquet de farine.
  mistake: Employer un beurre fondu et chaud, qui glisse au fond et laisse les parois nues.
  rescue: Essuyez le moule, refroidissez-le et recommencez. Si le gâteau cuit accroche, posez le moule cinq minutes sur un linge mouillé avant de réessayer.

sabler:
  title: Sabler
  summary: Enrober la farine de beurre froid avant de la mouiller, pour obtenir une pâte friable plutôt qu'élastique.
  method:
    - Roulez les dés de beurre bien froid dans la farine pour les séparer.
    - Écrasez-les entre le pouce et le bout des doigts.
    - Soulevez le mélange et frottez-le légèrement, en le laissant retomber en pluie.
    - Arrêtez dès qu'il ne reste plus de morceau plus gros qu'une lentille.
  success: Le mélange a jauni et file entre les doigts comme une chapelure.
  mistake: "Travailler à pleines paumes ou trop longtemps : le beurre tiédit et tout s'agglomère avant l'arrivée du liquide."
  rescue: Placez le récipient un quart d'heure au réfrigérateur, puis émiettez la masse à la fourchette.

crémer:
  title: Crémer
  summary: Travailler un beurre souple avec le sucre, puis y lier l'œuf, pour donner une base lisse aux sablés et aux cakes.
  method:
    - "Sortez le beurre et les œufs à l'avance : ils doivent être à la même température."
    - Battez le beurre pommade avec le sucre, brièvement pour une pâte à tarte, jusqu'à ce qu'il pâlisse pour un cake.
    - Raclez les parois du récipient.
    - Ajoutez l'œuf battu par petites quantités, en attendant que chacune soit absorbée.
  success: La crème est homogène et satinée, et ne glisse pas sur la paroi.
  mistake: "Verser d'un coup un œuf froid : le beurre fige en petits grains qui baignent dans le liquide."
  rescue: Tiédissez le fond du récipient quelques secondes et battez. S'il reste des grains, ajoutez une cuillerée de la farine prévue.

fraser:
  title: Fraser
  summary: Écraser la pâte sous la paume pour la rendre homogène sans lui donner de nerf.
  method:
    - Renversez la pâte à peine rassemblée sur le plan de travail.
    - Avec le talon de la main, poussez-en une portion devant vous, en l'écrasant sur la table.
    - Faites de même avec le reste, puis ramassez le tout à la corne.
    - Recommencez une seule fois s'il reste des traces de beurre.
  success: La pâte est d'une seule couleur et se rompt net quand on tire dessus.
  mistake: "La pétrir comme un pain : elle devient élastique, se rétracte au four et durcit."
  rescue: Aplatissez-la, filmez-la et laissez-la se détendre au réfrigérateur au moins deux heures, une nuit si possible.

abaisser:
  title: Abaisser
  summary: Amener une pâte au rouleau à une épaisseur égale, sans la réchauffer ni la laisser coller.
  method:
    - Farinez à peine la table et tapotez la pâte froide au rouleau pour l'assouplir.
    - Roulez du centre vers le bord, en vous arrêtant juste avant celui-ci.
    - Soulevez souvent la pâte et, pour un disque, tournez-la chaque fois d'un quart de tour.
    - Passez la main à plat pour repérer les bosses, puis brossez la farine en trop.
  success: L'abaisse glisse librement sur la table, aussi épaisse au bord qu'au milieu.
  mistake: "Laisser le rouleau tomber au bout de la pâte : les bords s'amincissent, collent, puis brûlent."
  rescue: Décollez-la à la palette et mettez-la dix minutes au froid. Reprenez en appuyant le rouleau sur deux baguettes de la bonne épaisseur.

foncer:
  title: Foncer un cercle
  summary: Appliquer une abaisse dans un cercle en marquant bien l'angle, pour un bord qui reste droit à la cuisson.
  method:
    - Beurrez le cercle et centrez dessus un disque de pâte plus large de 6 cm.
    - Relevez le bord de la pâte et faites-la descendre peu à peu, sans tirer.
    - Du pouce, logez-la dans l'angle, puis plaquez-la contre la paroi sur tout le tour.
    - Coupez ce qui dépasse, de l'intérieur vers l'extérieur, et mettez au froid.
  success: Vue de dessous, la pâte rejoint le cercle partout, à angle droit.
  mistake: "Étirer la pâte pour lui faire atteindre le fond : elle reprend sa taille au four et le bord s'affaisse."
  rescue: Avant cuisson, soulevez le bord et redonnez-lui du mou. Bouchez une déchirure avec une chute, puis laissez raffermir trente minutes au réfrigérateur.

cuire à blanc:
  title: Cuire à blanc
  summary: Cuire un fond de tarte vide, pour qu'il reste croustillant sous une garniture humide ou sans cuisson.
  method:
    - Piquez le fond, sauf s'il doit recevoir un appareil liquide, et laissez-le durcir au froid.
    - Pour une pâte brisée ou feuilletée, couvrez de papier cuisson et de billes jusqu'en haut.
    - Enfournez jusqu'à ce que le bord soit pris et blond.
    - Retirez le lest et poursuivez jusqu'à ce que le centre dore à son tour.
  success: Le fond est sec et doré jusqu'au milieu, dessous compris, et le cercle s'enlève sans résister.
  mistake: Se fier à la couleur du bord, alors que le centre est encore gris et mou.
  rescue: Remettez le fond au four par tranches de cinq minutes, même refroidi, en protégeant le bord d'une bande d'aluminium.

enchâsser:
  title: Enchâsser le beurre
  summary: Enfermer une plaque de beurre dans la détrempe, point de départ de tous les feuilletages.
  method:
    - Tapez le beurre froid au rouleau dans du papier cuisson, jusqu'à obtenir un carré qui plie sans casser.
    - Étalez la détrempe à la largeur du beurre et au double de sa longueur.
    - Posez le beurre au milieu et rabattez les deux pans bord à bord, en chassant l'air.
    - Pincez la jointure, puis pressez le pâton au rouleau, par petites touches, avant de l'allonger.
  success: Sous le doigt, beurre et pâte s'enfoncent de la même façon, le beurre étant vers 14 °C.
  mistake: Enfermer un beurre trop dur, qui se brise en plaques visibles sous la pâte.
  rescue: Posez le rouleau et laissez le pâton dix minutes dans la pièce. Reprenez par pressions douces, jusqu'à sentir le beurre s'allonger.

tourer:
  title: Donner un tour simple et un tour double
  summary: Allonger et plier le pâton plusieurs fois, pour multiplier les couches de beurre et de pâte.
  method:
    - Étalez le pâton devant vous en une bande trois fois plus longue que large, aux côtés bien droits, et brossez la farine.
    - Pour un tour simple, pliez-la en trois, comme une lettre.
    - Pour un tour double, allongez-la davantage, rabattez les deux bouts l'un contre l'autre, puis pliez le tout en deux.
    - Tournez le pâton d'un quart de tour avant de l'allonger de nouveau.
    - Marquez du doigt le nombre de tours donnés, filmez et laissez reposer au froid.
  success: Le pâton reste rectangulaire, frais et d'une teinte unie, sans beurre apparent.
  mistake: "Sauter un repos : la pâte résiste, le beurre ramollit et perce."
  rescue: Farinez la déchirure, pliez de façon à l'enfermer et remettez trente minutes au réfrigérateur.

chiqueter:
  title: Chiqueter et rayer
  summary: Entailler le bord d'un feuilletage pour qu'il monte droit, puis graver son décor dans la dorure.
  method:
    - Travaillez sur une pièce dorée et bien froide.
    - Deux doigts posés sur le bord, marquez la tranche en biais avec le dos d'un couteau, tous les centimètres.
    - Tenez la lame inclinée, près de sa pointe, et tracez le dessin du centre vers le bord, sur un millimètre de profondeur.
    - Percez quelques petits trous dans les traits, pour la vapeur.
  success: Au four, les traits s'ouvrent en lignes claires sur le fond brun, et rien ne s'échappe.
  mistake: "Appuyer jusqu'à traverser la pâte : la garniture sort par l'entaille."
  rescue: Rapprochez les lèvres de la coupure, collez dessus une fine chute de pâte avec un peu de dorure et remettez au froid.

dorer:
  title: Dorer
  summary: Passer un voile d'œuf battu sur une pâte, pour qu'elle sorte du four colorée et brillante.
  method:
    - Battez l'œuf jusqu'à ce qu'il soit parfaitement fluide.
    - Trempez le pinceau et essuyez-le sur le bord du bol.
    - Effleurez la pâte du centre vers le bord, dans le sens des feuillets s'il y en a.
    - Laissez sécher cette couche, puis passez-en une seconde, aussi fine, avant d'enfourner.
  success: La surface luit partout, sans flaque dans les creux ni coulure sur la plaque.
  mistake: "Trop charger le pinceau : l'œuf coule sur la tranche et colle les feuillets, qui ne lèvent plus."
  rescue: Épongez avec un coin de papier absorbant. Sur un feuilletage plat, recoupez un millimètre du bord touché.

dessécher:
  title: Dessécher une panade
  summary: Chasser sur le feu une partie de l'eau de la pâte à choux, pour qu'elle puisse boire les œufs qui la feront gonfler.
  method:
    - Dès que le liquide bout, retirez-le du feu, jetez-y toute la farine et mélangez jusqu'à ne plus voir de grumeau.
    - Remettez sur feu moyen et retournez la pâte à la spatule, une à deux minutes, jusqu'à ce qu'une pellicule couvre le fond.
    - Changez de récipient et laissez la vapeur s'échapper.
    - Ajoutez les œufs battus peu à peu, les dernières cuillerées une par une.
  success: La pâte est satinée, et un sillon tracé à la spatule se referme lentement.
  mistake: "Verser tout l'œuf sans vérifier : la pâte coule et les choux restent plats."
  rescue: N'ajoutez pas de farine crue. Préparez un peu de panade sans œuf, desséchez-la et mêlez-la à la pâte trop molle.

tenir une poche:
  title: Garnir et tenir une poche à douille
  summary: Remplir une poche proprement et en régler le débit d'une main, pendant que l'autre guide.
  method:
    - Placez la douille et enfoncez un peu de poche dedans, pour faire bouchon.
    - Retroussez le haut sur votre main ou sur un pichet, et remplissez à moitié.
    - Poussez la préparation vers la douille avec une corne, puis torsadez le haut.
    - Serrez la torsade au creux du pouce et pressez de cette main. Deux doigts de l'autre dirigent la douille.
    - Redonnez un tour à la poche chaque fois qu'elle se détend.
  success: Le cordon sort régulier, sans à-coup, et s'arrête dès que vous relâchez.
  mistake: "Presser au milieu d'une poche trop pleine : la préparation remonte et des bulles d'air coupent le cordon."
  rescue: Posez la poche à plat, retirez-en une partie, chassez l'air à la corne et torsadez de nouveau.

coucher:
  title: Coucher des choux et des éclairs
  summary: Dresser la pâte à choux en pièces identiques, qui seront toutes cuites au même moment.
  method:
    - Tracez des repères en quinconce au dos du papier, en laissant 3 cm entre les pièces.
    - Pour un chou, tenez la poche droite, à 1 cm de la plaque, et pressez sans bouger.
    - Pour un éclair, inclinez-la à 45° et reculez à vitesse constante, en laissant le boudin se poser.
    - Cessez de presser, puis coupez la pâte d'un petit coup de poignet.
    - Rabattez les pointes d'un doigt mouillé.
  success: Les choux ont le même diamètre, et les éclairs la même largeur d'un bout à l'autre.
  mistake: "Mêler les tailles sur une plaque : les petits brûlent avant que les gros soient secs."
  rescue: Ramassez les pièces ratées à la corne, remettez la pâte dans la poche et recommencez. Crue, elle n'en souffre pas.

glacer au fondant:
  title: Glacer au fondant
  summary: Coiffer un chou ou un éclair d'une couche mince de fondant, qui sèche en restant brillante.
  method:
    - Tiédissez le fondant vers 35 °C, en remuant.
    - Détendez-le de quelques gouttes de sirop ou d'eau, jusqu'à ce qu'il coule en ruban épais.
    - Trempez-y le dessus de la pièce, puis laissez-la s'égoutter, tête en bas.
    - Ôtez l'excédent avec l'index et faites le tour du glaçage pour en nettoyer le bord.
  success: Le glaçage ne coule pas, ne colle plus après quelques minutes et reflète la lumière.
  mistake: "Le chauffer au-delà de 37 °C pour le rendre fluide : il devient terne et craquelle en séchant."
  rescue: Mêlez-y du fondant neuf et un peu de sirop froid, ramenez-le à 35 °C et faites un essai sur une seule pièce.

pétrir:
  title: Pétrir jusqu'au voile
  summary: Travailler une pâte levée jusqu'à ce que son gluten forme un réseau capable de retenir le gaz.
  method:
    - Mélangez à petite vitesse jusqu'à ce qu'il ne reste plus de farine sèche.
    - Accélérez un peu et pétrissez jusqu'à ce que la pâte quitte les parois. À la main, étirez-la et repliez-la sans relâche.
    - Ajoutez alors seulement le beurre, en plusieurs fois, et pétrissez jusqu'à ce qu'elle se décolle de nouveau.
    - Prélevez une noix de pâte et étirez-la doucement entre vos doigts.
  success: Elle s'affine en un voile translucide sans se déchirer, et ne dépasse pas 25 °C.
  mistake: "Mettre le beurre trop tôt ou laisser la pâte chauffer : elle devient luisante et ne prend plus de corps."
  rescue: Placez la cuve et le crochet vingt minutes au réfrigérateur, puis reprenez, sans ajouter de farine.

bouler:
  title: Rabattre et bouler
  summary: Chasser le gaz d'une pâte levée, puis tendre sa surface pour qu'elle repousse bien ronde.
  method:
    - Aplatissez la pâte du plat de la main et repliez ses bords vers le centre.
    - Retournez-la, soudure dessous, sur une table à peine farinée.
    - Coiffez-la de votre main creusée, le bout des doigts touchant la table.
    - Décrivez de petits cercles rapides, en appuyant d'abord, puis de moins en moins.
  success: La boule est lisse et tendue, se tient haute, et ne montre dessous qu'un petit nombril.
  mistake: "Trop fariner : la pâte patine au lieu d'accrocher la table, et ne se serre pas."
  rescue: Raclez la farine et passez un linge à peine humide sur la table. Si la surface de la boule se déchire, attendez dix minutes avant de reprendre.

façonner un croissant:
  title: Façonner un croissant
  summary: Rouler un triangle de pâte sans écraser ses feuillets, en leur laissant la place de gonfler.
  method:
    - Prenez un triangle bien froid par la base et allongez-le doucement en le lissant vers la pointe.
    - Fendez le milieu de la base sur 1 cm et écartez les deux coins.
    - Roulez vers la pointe, du bout des doigts, sans appuyer ni toucher les tranches.
    - Posez le croissant sur la plaque, la pointe prise dessous.
  success: Le croissant est symétrique, ses étages sont distincts et les feuillets se lisent sur la coupe.
  mistake: "Rouler serré : les couches se soudent, le cœur reste dense et le dessus se déchire."
  rescue: Déroulez-le aussitôt, laissez-le dix minutes au réfrigérateur et roulez-le de nouveau, plus lâche.

contrôler l'apprêt:
  title: Contrôler l'apprêt
  summary: Reconnaître le moment où une pâte façonnée a assez levé pour entrer au four.
  method:
    - Laissez lever à l'abri de l'air, entre 24 et 27 °C.
    - "Regardez les pièces aux deux tiers du temps indiqué : elles doivent finir presque doublées."
    - Secouez doucement la plaque pour voir si elles tremblent.
    - Enfoncez à peine un doigt fariné sur le côté de l'une d'elles.
  success: L'empreinte remonte lentement et reste un peu visible. Si elle s'efface aussitôt, attendez encore.
  mistake: Obéir à l'horloge plutôt qu'à la pâte, ou vouloir la hâter près d'un radiateur, où le beurre fond.
  rescue: Si le beurre suinte, mettez la plaque un quart d'heure au froid. Si l'empreinte ne remonte plus, dorez sans appuyer et enfournez sans tarder.

blanchir:
  title: Blanchir des jaunes
  summary: Fouetter les jaunes avec le sucre, qui se dissout et les protège de la chaleur du lait.
  method:
    - Calez le cul-de-poule sur un linge humide et crevez les jaunes au fouet.
    - Versez le sucre en pluie, en fouettant déjà.
    - Battez vivement une à deux minutes, en passant sur toute la paroi.
  success: Le mélange est passé de l'orange au jaune paille et coule du fouet en un filet épais.
  mistake: "Laisser le sucre attendre sur les jaunes : il boit leur eau et forme des grains durs."
  rescue: Ces grains ne fondront pas. Poursuivez la recette et passez la crème à la passoire fine.

monter au ruban:
  title: Monter au ruban
  summary: Fouetter des œufs ou des jaunes avec du sucre, en une mousse assez solide pour faire lever un biscuit ou alléger un parfait.
  method:
    - Fouettez les œufs et le sucre sur un bain-marie doux, jusqu'à 45 °C environ pour une génoise.
    - Retirez du bain-marie et battez à grande vitesse, jusqu'à ce que le volume ait triplé.
    - Continuez à vitesse moyenne, pour affiner les bulles, jusqu'à ce que le récipient ne soit plus tiède.
    - Levez le fouet et dessinez un huit avec ce qui en tombe.
  success: La mousse se plie sur elle-même, et le huit reste visible plusieurs secondes.
  mistake: "S'arrêter quand la mousse est haute mais encore chaude : ses grosses bulles crèvent sous la farine."
  rescue: Tant que la farine n'y est pas, battez encore. Après, cuisez la pâte en couche mince, sur une plaque.

monter des blancs:
  title: Monter et serrer des blancs
  summary: Battre des blancs en une neige fine, puis la serrer au sucre pour qu'elle reste souple et stable.
  method:
    - Mettez les blancs, sans trace de jaune, dans un récipient propre et sans gras.
    - Battez à vitesse moyenne jusqu'à ce que la mousse soit opaque.
    - Ajoutez le sucre en trois fois, à mesure que le fouet laisse des traces.
    - Accélérez quelques secondes pour finir, et employez-les aussitôt.
  success: La neige est lisse et brillante, et forme au bout du fouet une pointe recourbée, le bec d'oiseau.
  mistake: "Battre trop vite et trop longtemps : les blancs grainent, se cassent en flocons et rendent de l'eau."
  rescue: Ajoutez une cuillerée de blanc cru et fouettez à la main, juste assez pour les lisser.

incorporer:
  title: Incorporer à la maryse
  summary: Réunir une mousse et une préparation plus lourde en perdant le moins d'air possible.
  method:
    - Détendez la préparation la plus dense avec un quart de la mousse, sans précaution.
    - Déposez le reste dessus et plongez la maryse au centre, par la tranche, jusqu'au fond.
    - Remontez le long de la paroi et retournez la masse sur elle-même.
    - De l'autre main, tournez le récipient d'un quart de tour, et recommencez jusqu'à la dernière traînée.
  success: La couleur est unie, le volume presque intact, et rien ne reste au fond.
  mistake: "Tourner en rond comme dans une sauce, ou continuer une fois le mélange fait : il se liquéfie."
  rescue: L'air perdu ne revient pas. Enfournez un biscuit sans attendre ; faites prendre une mousse en verrines, où elle sera seulement plus dense.

macaronner:
  title: Macaronner
  summary: Faire retomber juste assez la pâte à macarons pour que les coques se lissent sans s'étaler.
  method:
    - Mêlez d'abord les poudres et la meringue en soulevant la masse.
    - Étalez la pâte contre la paroi, du plat de la maryse.
    - Raclez le tour et le fond pour la ramener au centre.
    - Tous les deux ou trois passages, soulevez la maryse et regardez la pâte tomber.
  success: Elle brille et descend en un ruban continu, qui se fond dans la masse en une quinzaine de secondes.
  mistake: "Donner quelques tours de trop : la pâte file, et les coques sortent plates, sans collerette."
  rescue: Une pâte trop ferme se travaille encore, mais une pâte liquide ne se corrige pas. Pochez-la plus petit, bien espacée, et laissez croûter plus longtemps.

cuire une crème pâtissière:
  title: Cuire une crème pâtissière
  summary: Porter la crème à vraie ébullition, pour que l'amidon la lie et perde son goût de cru.
  method:
    - Délayez les jaunes, le sucre et la fécule avec une partie du lait chaud, puis reversez tout dans la casserole.
    - Fouettez sans arrêt sur feu moyen, en passant sur le fond et dans les angles.
    - À la première grosse bulle, comptez une à deux minutes, toujours en fouettant.
    - Étalez la crème dans un plat, filmez-la au contact et mettez-la vite au froid.
  success: D'abord très épaisse, la crème se détend un peu, brille et tombe du fouet en nappe lisse.
  mistake: "La retirer dès qu'elle épaissit : elle reste farineuse et se relâche en refroidissant."
  rescue: Encore chaude, remettez-la sur le feu jusqu'à franche ébullition. Un coup de mixeur plongeant efface les grumeaux.

cuire à la nappe:
  title: Cuire à la nappe
  summary: Épaissir une crème par la seule cuisson des jaunes, sans jamais la laisser frémir.
  method:
    - Préparez à côté du feu un récipient froid, coiffé d'une passoire fine.
    - Sur feu doux, remuez la crème à la spatule en dessinant des huit sur tout le fond.
    - Quand la mousse disparaît, surveillez le thermomètre et arrêtez entre 82 et 84 °C.
    - Filtrez aussitôt, puis refroidissez sur de l'eau glacée en remuant.
  success: La crème voile la spatule, et un trait tracé dans ce voile garde des bords nets.
  mistake: "La laisser frémir ou attendre dans la casserole chaude : les jaunes cuisent en petits grains."
  rescue: Transvasez-la tout de suite, ajoutez un trait de lait froid et mixez. Si elle a franchement bouilli et sent l'omelette, recommencez.

monter une crème:
  title: Monter une crème fouettée
  summary: Faire entrer de l'air dans une crème très froide, dont la matière grasse retient les bulles.
  method:
    - Prenez une crème à 30 % de matière grasse au moins, et refroidissez le récipient et les fouets.
    - Battez à vitesse moyenne jusqu'à ce qu'elle épaississe.
    - Pour une mousse, arrêtez quand elle forme des vagues molles.
    - Pour la pocher, continuez quelques secondes à la fois, jusqu'à ce qu'elle tienne au fouet.
  success: Elle a doublé de volume, reste lisse et garde le dessin des fils du fouet.
  mistake: Prendre une crème allégée, qui ne montera pas, ou battre jusqu'à ce qu'elle jaunisse et graine.
  rescue: "Si elle graine à peine, détendez-la à la maryse avec un peu de crème liquide froide. Si elle rend du liquide, battez encore : vous aurez du beurre."

foisonner:
  title: Foisonner une mousseline
  summary: Fouetter ensemble une crème pâtissière et du beurre, jusqu'à une émulsion légère qui se tient à la coupe.
  method:
    - Amenez la crème et le beurre à la même température, autour de 20 °C.
    - Lissez la crème au fouet, et battez à part le beurre en pommade.
    - Réunissez-les en plusieurs fois, en fouettant à vitesse moyenne.
    - Raclez la cuve, puis battez environ cinq minutes à grande vitesse.
  success: La mousseline a pâli et gonflé. Elle est satinée et forme des pointes qui tiennent.
  mistake: "Employer la crème au sortir du réfrigérateur : le beurre fige et le mélange semble caillé."
  rescue: Tiédissez la cuve quelques secondes au bain-marie et fouettez. Si la crème est au contraire coulante, mettez-la dix minutes au froid avant de reprendre.

coller à la gélatine:
  title: Coller à la gélatine
  summary: Hydrater la gélatine puis la dissoudre à chaud, pour qu'une crème ou une mousse prenne au froid.
  method:
    - Plongez les feuilles une à une dans beaucoup d'eau très froide, et laissez-les dix minutes.
    - Pressez-les dans la main pour les égoutter.
    - Faites-les fondre hors du feu dans la préparation chaude, idéalement entre 50 et 60 °C.
    - Laissez tiédir vers 25 à 30 °C avant d'ajouter une crème fouettée.
  success: Aucun fragment transparent ne reste sur la spatule, et la préparation prend uniformément en quelques heures.
  mistake: Ajouter la gélatine à un mélange froid, où elle fige aussitôt en fils.
  rescue: "Avant l'ajout de la crème fouettée, réchauffez doucement le tout vers 45 °C en remuant : les fils fondent."

cuire un sucre:
  title: Cuire un sucre au boulé
  summary: Concentrer un sirop, le plus souvent entre 118 et 121 °C, puis le verser sur des œufs battus pour obtenir une mousse stable.
  method:
    - Mettez l'eau, puis le sucre, dans une petite casserole profonde, et ne remuez plus dès l'ébullition.
    - Lavez les éclaboussures de la paroi avec un pinceau mouillé.
    - "Suivez la cuisson au thermomètre, jamais au doigt : ce sirop brûle gravement."
    - Au degré que donne la recette, retirez du feu, laissez les bulles se calmer et ralentissez le batteur.
    - Versez en mince filet contre la paroi de la cuve, puis accélérez.
  success: Le sirop reste incolore, à grosses bulles lentes. La mousse qui le reçoit gonfle et brille.
  mistake: Verser sur le fouet, qui projette le sirop brûlant et le fige en fils sur la cuve.
  rescue: Ne grattez pas le sucre figé, et versez le reste contre la paroi. En cas de brûlure, passez la peau vingt minutes sous l'eau fraîche et demandez un avis médical si elle cloque.

cuire un caramel:
  title: Cuire et décuire un caramel
  summary: Fondre le sucre jusqu'à la couleur voulue, puis arrêter sa cuisson avec un liquide chaud.
  method:
    - Dans une casserole haute, fondez une mince couche de sucre sur feu moyen, puis ajoutez le reste peu à peu. S'il est mouillé d'eau, mettez tout d'un coup.
    - Inclinez la casserole pour égaliser la couleur, sans fouetter.
    - Retirez-le du feu quand il est blond, vers 160 °C, pour coller des choux, ou ambré, entre 170 et 180 °C, pour son goût.
    - Pour le décuire, versez la crème chaude en plusieurs fois, la main gantée et le visage à l'écart de la vapeur.
    - Remuez sur feu doux jusqu'à ce que tout soit lisse.
  success: Le caramel est limpide, doré ou cuivré, sans fumée âcre. Décuit, il nappe la spatule sans morceau.
  mistake: "Verser une crème froide : elle jaillit et le caramel durcit en bloc."
  rescue: "Remettez sur feu doux et remuez patiemment : le bloc se dissout. Un caramel noir, lui, restera amer et doit être refait."

émulsionner:
  title: Émulsionner une ganache
  summary: Lier le gras du chocolat et l'eau de la crème, pour une ganache lisse qui fond en bouche.
  method:
    - Versez un tiers de la crème chaude sur le chocolat haché ou à demi fondu.
    - Tournez vivement à la maryse, en petits cercles au centre, même si le mélange paraît se séparer.
    - Ajoutez le deuxième tiers et tournez jusqu'à voir naître un noyau brillant.
    - Versez le reste et élargissez les cercles, en restant entre 35 et 45 °C.
  success: La ganache est élastique et luisante comme une mayonnaise, sans bulle ni liseré d'huile.
  mistake: "La fouetter ou la surchauffer : elle se charge d'air, ou son gras remonte."
  rescue: Ramenez-la vers 35 °C, ajoutez une cuillerée de lait chaud et mixez, la tête du mixeur bien immergée.

tempérer:
  title: Tempérer le chocolat
  summary: Guider la cristallisation du beurre de cacao, pour un chocolat brillant, cassant et facile à démouler.
  method:
    - Fondez le chocolat au bain-marie, entre 50 et 55 °C pour le noir, à 45 °C pour le lait et le blanc.
    - Refroidissez-le en remuant, jusqu'à 28 ou 29 °C pour le noir, 27 ou 28 °C pour le lait, 26 ou 27 °C pour le blanc.
    - Réchauffez-le par touches, jusqu'à 31 ou 32 °C pour le noir, 29 ou 30 °C pour le lait, 28 ou 29 °C pour le blanc. Si l'emballage donne d'autres chiffres, suivez-les.
    - Trempez-y une lame et laissez-la dans une pièce à 20 °C.
  success: L'essai fige en moins de cinq minutes, satiné, sans marbrure.
  mistake: Dépasser la température de travail, ou laisser tomber une goutte d'eau dans le chocolat.
  rescue: Trop chauffé, il se tempère de nouveau autant de fois qu'il le faut. Mouillé et épaissi, il ne peut plus servir qu'en ganache ou en sauce.

mouler et tremper:
  title: Mouler et tremper des chocolats
  summary: Habiller un bonbon d'une fine coque de chocolat tempéré, dans un moule ou au bout d'une fourchette.
  method:
    - Pour mouler, remplissez les empreintes et tapotez le moule afin de chasser les bulles.
    - Retournez-le au-dessus du récipient, laissez couler, puis raclez sa surface.
    - Pour tremper, immergez un intérieur à température ambiante et reprenez-le par-dessous, à la fourchette.
    - Touchez plusieurs fois la surface du bain, qui retient l'excédent, et essuyez la fourchette sur le bord.
    - Faites glisser le bonbon sur une feuille et laissez-le durcir entre 16 et 18 °C.
  success: La coque est mince, unie et sans trou, et le bonbon n'a pas de flaque à son pied.
  mistake: "Tremper des intérieurs sortis du réfrigérateur : le chocolat fige trop vite, ternit et se fend."
  rescue: Laissez les autres revenir vers 20 °C. Trempez une seconde fois les bonbons fendus, ou roulez-les dans le cacao.

imbiber:
  title: Trancher et imbiber un biscuit
  summary: Partager un biscuit en disques réguliers et les humecter de sirop, pour un gâteau moelleux qui se tient.
  method:
    - Attendez que le biscuit soit tout à fait froid, et marquez la hauteur de coupe sur son pourtour.
    - Une main à plat dessus, faites-le tourner contre le couteau-scie tenu à l'horizontale, en gagnant peu à peu le centre.
    - Posez les disques mie vers le haut.
    - Tamponnez le sirop au pinceau, du bord vers le milieu, en deux passages.
  success: La mie est humide partout et cède sous le doigt, sans que le sirop coule dessous.
  mistake: Trancher un biscuit tiède, qui s'arrache, ou n'arroser que le centre en laissant le tour sec.
  rescue: Placez un disque cassé au milieu du gâteau, où la crème le ressoudera. Épongez une zone détrempée et repassez le pinceau sur les bords seuls.

monter un entremets:
  title: Monter un entremets en cercle
  summary: Superposer biscuits, fruits et crème dans un cercle, pour obtenir au démoulage des côtés lisses et des couches droites.
  method:
    - Posez le cercle sur un support plat et doublez-le d'un ruban d'acétate.
    - Centrez le biscuit au fond et plaquez les fruits contre la paroi, s'il y en a.
    - Pochez la crème sur le pourtour et faites-la remonter contre le cercle à la spatule.
    - Ajoutez les couches suivantes en pressant légèrement chacune.
    - Lissez à ras, la palette en appui sur le cercle, et laissez prendre au froid.
  success: Une fois le ruban retiré, le tour est plein et net, et le dessus bien horizontal.
  mistake: "Remplir par le milieu sans pousser la crème vers le bord : des poches d'air apparaissent au démoulage."
  rescue: Gardez toujours une cuillerée de crème. Elle bouchera les trous du gâteau froid, lissée d'une lame tiède.

glacer un entremets:
  title: Glacer un entremets
  summary: Napper un gâteau congelé en une seule coulée, pour une surface fine et brillante.
  method:
    - Amenez le glaçage entre 30 et 35 °C et mixez-le sans faire de bulles.
    - Au dernier moment, sortez l'entremets du congélateur, posez-le sur une grille au-dessus d'un plat et essuyez son givre.
    - Versez largement, du centre vers le bord, jusqu'à couvrir tous les côtés.
    - Balayez le dessus d'un seul passage de spatule.
    - Laissez égoutter deux minutes, puis ôtez les gouttes de la base.
  success: Le glaçage fait miroir, sans bulle ni reprise, et l'arête du gâteau ne transparaît pas.
  mistake: "Glacer sur du givre : il fond sous la couche, qui glisse ou se ride."
  rescue: Percez aussitôt les bulles d'une pointe fine, mais ne repassez pas la spatule. Cachez un manque sous un décor ou une bordure de fruits secs.

rouler un biscuit:
  title: Rouler un biscuit
  summary: Enrouler une feuille de biscuit garnie en une spirale serrée, sans la fendre.
  method:
    - Posez le biscuit sur du papier cuisson et garnissez-le, en laissant 2 cm nus sur le bord le plus éloigné.
    - "Repliez le bord proche sur 1 cm et pressez-le : c'est le cœur de la spirale."
    - Soulevez le papier et poussez-le devant vous, pour que le biscuit roule de lui-même.
    - Rabattez le papier, calez une règle au pied du rouleau et tirez la feuille du dessous pour serrer.
    - Mettez au froid dans le papier, soudure dessous.
  success: Le rouleau est bien rond, et sa tranche ne montre aucun vide au centre.
  mistake: "Trop cuire le biscuit ou le laisser refroidir à découvert : il sèche et casse."
  rescue: Imbibez-le de sirop tiède et couvrez-le dix minutes d'un linge humide. Une fente se cache sous la crème ou le sucre glace.

écrire au cornet:
  title: Écrire au cornet
  summary: Tracer lettres et ornements en laissant tomber un fil de chocolat ou de glace royale.
  method:
    - Roulez un triangle de papier cuisson en un cône à la pointe bien fermée, et repliez le haut pour le bloquer.
    - Remplissez-le au tiers, fermez-le en plusieurs plis et coupez un millimètre de la pointe.
    - Essayez le trait sur une assiette.
    - Touchez le gâteau pour accrocher le fil, puis soulevez le cornet de 1 à 2 cm et guidez le fil qui tombe.
    - Cessez de presser et redescendez pour finir le trait.
  success: Le fil est rond, continu et de même grosseur dans les courbes que dans les lignes droites.
  mistake: Couper la pointe trop large, ou la traîner sur la surface comme un crayon.
  rescue: Passez la préparation dans un cornet neuf. Sur un fond ferme, laissez durcir le trait raté, puis soulevez-le de la pointe d'un couteau.
