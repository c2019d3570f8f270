// Written by tools/places. Data: ISTAT (CC BY 3.0 IT), GeoNames (CC BY 4.0), OurAirports.
export const KINDS = [
"municipality",
"locality",
"airport",
"station",
"port",
"foreign"
];
export const OWN_IDS = {
"2": `airport-fco`,
"6": `airport-mxp`,
"10": `airport-bgy`,
"11": `station-roma-termini`,
"12": `airport-nap`,
"13": `station-milano-centrale`,
"16": `airport-cta`,
"19": `airport-vce`,
"20": `station-firenze-santa-maria-novella`,
"21": `station-napoli-centrale`,
"26": `airport-blq`,
"27": `station-venezia-santa-lucia`,
"41": `airport-lin`,
"42": `port-civitavecchia`,
"43": `station-bologna-centrale`,
"58": `airport-pmo`,
"59": `station-torino-porta-nuova`,
"74": `airport-bri`,
"75": `port-napoli`,
"76": `station-roma-tiburtina`,
"105": `airport-cag`,
"106": `airport-cia`,
"107": `airport-psa`,
"108": `airport-trn`,
"109": `ch-lugano`,
"110": `mc-monte-carlo`,
"111": `port-genova`,
"112": `port-napoli-molo-beverello`,
"113": `station-milano-porta-garibaldi`,
"114": `station-torino-porta-susa`,
"115": `station-verona-porta-nuova`,
"116": `va-vatican-city`,
"141": `airport-flr`,
"142": `airport-olb`,
"143": `airport-vrn`,
"144": `ch-st-moritz`,
"145": `fr-nice`,
"146": `mc-monaco`,
"147": `port-livorno`,
"148": `port-venezia`,
"149": `station-bari-centrale`,
"150": `station-genova-piazza-principe`,
"151": `station-venezia-mestre`,
"205": `airport-bds`,
"206": `airport-suf`,
"207": `airport-tsf`,
"208": `sm-san-marino`,
"209": `station-pisa-centrale`,
"210": `station-salerno`,
"279": `airport-nce`,
"280": `ch-zurich`,
"281": `fr-cannes`,
"282": `port-la-spezia`,
"283": `port-savona`,
"284": `station-genova-brignole`,
"285": `station-la-spezia-centrale`,
"286": `station-milano-cadorna`,
"287": `station-napoli-afragola`,
"288": `station-padova`,
"289": `station-palermo-centrale`,
"379": `airport-aho`,
"380": `airport-goa`,
"381": `airport-trs`,
"382": `ch-geneva`,
"383": `de-munich`,
"384": `fr-saint-tropez`,
"385": `port-bari`,
"386": `port-palermo`,
"387": `port-salerno`,
"388": `station-catania-centrale`,
"389": `station-como-san-giovanni`,
"390": `station-milano-rogoredo`,
"391": `station-trieste-centrale`,
"499": `airport-gva`,
"500": `airport-tps`,
"501": `airport-zrh`,
"502": `at-innsbruck`,
"503": `ch-zermatt`,
"504": `fr-chamonix`,
"505": `port-ancona`,
"506": `port-messina`,
"507": `port-olbia`,
"508": `port-ravenna-porto-corsini`,
"509": `port-sorrento`,
"510": `port-trieste`,
"511": `si-ljubljana`,
"512": `station-reggio-emilia-av-mediopadana`,
"657": `airport-aoi`,
"658": `airport-muc`,
"659": `airport-peg`,
"660": `airport-psr`,
"661": `airport-reg`,
"662": `ch-locarno`,
"663": `port-cagliari`,
"664": `port-catania`,
"665": `port-milazzo`,
"666": `port-piombino`,
"667": `station-bolzano`,
"668": `station-brescia`,
"669": `station-lecce`,
"670": `station-rimini`,
"671": `station-roma-ostiense`,
"837": `at-salzburg`,
"838": `at-vienna`,
"839": `ch-ascona`,
"840": `ch-lucerne`,
"841": `fr-antibes`,
"842": `fr-menton`,
"843": `port-brindisi`,
"844": `port-capri`,
"845": `station-bergamo`,
"846": `station-civitavecchia`,
"847": `station-firenze-campo-di-marte`,
"848": `station-livorno-centrale`,
"849": `station-milano-lambrate`,
"850": `station-modena`,
"851": `station-parma`,
"852": `station-pescara-centrale`,
"853": `station-reggio-calabria-centrale`,
"854": `station-trento`,
"855": `station-vicenza`,
"1098": `airport-inn`,
"1099": `airport-lju`,
"1100": `airport-qsr`,
"1101": `airport-rmi`,
"1102": `ch-basel`,
"1103": `ch-bellinzona`,
"1104": `ch-bern`,
"1105": `ch-chiasso`,
"1106": `ch-davos`,
"1107": `ch-interlaken`,
"1108": `ch-lausanne`,
"1109": `fr-lyon`,
"1110": `fr-marseille`,
"1111": `hr-rovinj`,
"1112": `port-ischia`,
"1113": `port-napoli-calata-porta-di-massa`,
"1114": `si-bled`,
"1115": `station-ancona`,
"1116": `station-brindisi`,
"1117": `station-caserta`,
"1118": `station-lucca`,
"1119": `station-messina-centrale`,
"1120": `station-napoli-mergellina`,
"1121": `station-reggio-emilia`,
"1122": `station-roma-trastevere`,
"1123": `station-siena`,
"1124": `station-taormina-giardini`,
"1125": `station-torino-lingotto`,
"1126": `station-treviso-centrale`,
"1428": `ch-mendrisio`,
"1429": `fr-courchevel`,
"1430": `port-amalfi`,
"1431": `port-pozzuoli`,
"1432": `port-trapani`,
"1433": `si-koper`,
"1434": `si-portoroz`,
"1435": `station-arezzo`,
"1436": `station-cagliari`,
"1437": `station-chiusi-chianciano-terme`,
"1438": `station-desenzano-del-garda-sirmione`,
"1439": `station-ferrara`,
"1440": `station-firenze-rifredi`,
"1441": `station-foggia`,
"1442": `station-lamezia-terme-centrale`,
"1443": `station-perugia`,
"1444": `station-piacenza`,
"1445": `station-santa-margherita-ligure-portofino`,
"1446": `station-udine`,
"1777": `airport-bzo`,
"1778": `airport-ciy`,
"1779": `airport-crv`,
"1780": `airport-cuf`,
"1781": `airport-frl`,
"1782": `airport-lmp`,
"1783": `airport-lys`,
"1784": `airport-mrs`,
"1785": `airport-pmf`,
"1786": `ch-crans-montana`,
"1787": `ch-gstaad`,
"1788": `ch-montreux`,
"1789": `ch-verbier`,
"1790": `fr-megeve`,
"1791": `fr-paris`,
"1792": `fr-saint-jean-cap-ferrat`,
"1793": `fr-val-d-isere`,
"1794": `hr-porec`,
"1795": `hr-pula`,
"1796": `hr-zagreb`,
"1797": `port-porto-torres`,
"1798": `port-villa-san-giovanni`,
"1799": `station-prato-centrale`,
"1800": `station-ravenna`,
"1801": `station-roma-san-pietro`,
"1802": `station-siracusa`,
"1803": `station-taranto`,
"1804": `station-varenna-esino`,
"2218": `airport-bsl`,
"2219": `airport-fog`,
"2220": `airport-lug`,
"2221": `airport-pnl`,
"2222": `airport-szg`,
"2223": `airport-vbs`,
"2224": `airport-vie`,
"2225": `at-kitzbuhel`,
"2226": `at-klagenfurt`,
"2227": `at-villach`,
"2228": `ch-andermatt`,
"2229": `ch-grindelwald`,
"2230": `ch-pontresina`,
"2231": `fr-aix-en-provence`,
"2232": `fr-eze`,
"2233": `fr-montgenevre`,
"2234": `fr-villefranche-sur-mer`,
"2235": `hr-rijeka`,
"2236": `port-napoli-mergellina`,
"2237": `port-portoferraio`,
"2238": `port-positano`,
"2239": `port-pozzallo`,
"2240": `port-venezia-fusina`,
"2241": `si-nova-gorica`,
"2242": `si-piran`,
"2243": `station-como-lago`,
"2244": `station-formia-gaeta`,
"2245": `station-napoli-campi-flegrei`,
"2246": `station-pesaro`,
"2705": `at-graz`,
"2706": `at-st-anton-am-arlberg`,
"2707": `ch-chur`,
"2708": `ch-tasch`,
"2709": `fr-annecy`,
"2710": `fr-avignon`,
"2711": `fr-briancon`,
"2712": `fr-chambery`,
"2713": `fr-grenoble`,
"2714": `fr-meribel`,
"2715": `hr-opatija`,
"2716": `hr-umag`,
"2717": `port-golfo-aranci`,
"2718": `port-palau`,
"2719": `port-reggio-calabria`,
"2720": `port-siracusa`,
"2721": `port-taranto`,
"2722": `station-milano-porta-genova`,
"2723": `station-monterosso`,
"2724": `station-roma-tuscolana`,
"2725": `station-terontola-cortona`,
"3219": `airport-eba`,
"3220": `airport-zag`,
"3221": `at-ischgl`,
"3222": `at-solden`,
"3223": `ch-brig`,
"3224": `ch-klosters`,
"3225": `ch-lauterbrunnen`,
"3226": `ch-martigny`,
"3227": `ch-saas-fee`,
"3228": `ch-sion`,
"3229": `ch-st-gallen`,
"3230": `ch-zug`,
"3231": `de-garmisch-partenkirchen`,
"3232": `fr-beaulieu-sur-mer`,
"3233": `fr-grasse`,
"3234": `fr-roquebrune-cap-martin`,
"3235": `fr-saint-paul-de-vence`,
"3236": `fr-tignes`,
"3237": `fr-toulon`,
"3238": `fr-val-thorens`,
"3239": `hr-split`,
"3240": `li-vaduz`,
"3241": `port-castellammare-di-stabia`,
"3242": `port-formia`,
"3243": `si-kranjska-gora`,
"3244": `si-postojna`,
"3245": `station-agrigento-centrale`,
"3246": `station-agropoli-castellabate`,
"3247": `station-alessandria`,
"3248": `station-aosta`,
"3249": `station-assisi`,
"3250": `station-asti`,
"3251": `station-barletta`,
"3252": `station-benevento`,
"3253": `station-bressanone`,
"3254": `station-camucia-cortona`,
"3255": `station-cefalu`,
"3256": `station-cesena`,
"3257": `station-cosenza`,
"3258": `station-cremona`,
"3259": `station-cuneo`,
"3260": `station-domodossola`,
"3261": `station-fasano`,
"3262": `station-foligno`,
"3263": `station-forli`,
"3264": `station-grosseto`,
"3265": `station-latina`,
"3266": `station-lecco`,
"3267": `station-mantova`,
"3268": `station-merano`,
"3269": `station-monopoli`,
"3270": `station-monza`,
"3271": `station-novara`,
"3272": `station-olbia`,
"3273": `station-orte`,
"3274": `station-orvieto`,
"3275": `station-ostuni`,
"3276": `station-paola`,
"3277": `station-pavia`,
"3278": `station-peschiera-del-garda`,
"3279": `station-pisa-san-rossore`,
"3280": `station-pompei`,
"3281": `station-pordenone`,
"3282": `station-potenza-centrale`,
"3283": `station-rapallo`,
"3284": `station-riccione`,
"3285": `station-rovereto`,
"3286": `station-rovigo`,
"3287": `station-sanremo`,
"3288": `station-sapri`,
"3289": `station-sassari`,
"3290": `station-savona`,
"3291": `station-stresa`,
"3292": `station-termoli`,
"3293": `station-terni`,
"3294": `station-tirano`,
"3295": `station-varese`,
"3296": `station-ventimiglia`,
"3297": `station-viareggio`,
"3298": `station-villa-san-giovanni`,
"3839": `airport-ceq`,
"3840": `airport-klu`,
"3841": `airport-puy`,
"3842": `at-hallstatt`,
"3843": `at-lech`,
"3844": `at-lienz`,
"3845": `at-seefeld-in-tirol`,
"3846": `ch-arosa`,
"3847": `ch-bad-ragaz`,
"3848": `ch-celerina`,
"3849": `ch-samedan`,
"3850": `ch-sils-maria`,
"3851": `ch-silvaplana`,
"3852": `cz-prague`,
"3853": `de-frankfurt`,
"3854": `de-stuttgart`,
"3855": `es-barcelona`,
"3856": `fr-evian-les-bains`,
"3857": `fr-lourdes`,
"3858": `fr-saint-raphael`,
"3859": `hr-dubrovnik`,
"3860": `hr-zadar`,
"3861": `hu-budapest`,
"3862": `port-anzio`,
"3863": `port-casamicciola`,
"3864": `port-lipari`,
"3865": `port-porto-santo-stefano`,
"3866": `port-procida`,
"3867": `port-santa-teresa-gallura`,
"3868": `port-termoli`,
"3869": `station-gorizia-centrale`,
"3870": `station-orbetello-monte-argentario`,
"3871": `station-verbania-pallanza`,
"4441": `airport-all`,
"4442": `airport-aot`,
"4443": `airport-brn`,
"4444": `airport-cmf`,
"4445": `airport-grs`,
"4446": `airport-rjk`,
"4447": `airport-smv`,
"4448": `airport-tar`,
"4449": `at-velden-am-worther-see`,
"4450": `ba-medjugorje`,
"4451": `ch-engelberg`,
"4452": `ch-morcote`,
"4453": `ch-poschiavo`,
"4454": `ch-vevey`,
"4455": `fr-cap-d-ail`,
"4456": `fr-modane`,
"4457": `fr-mougins`,
"4458": `fr-serre-chevalier`,
"4459": `hr-novigrad`,
"4460": `port-marina-di-carrara`,
"4461": `port-porto-empedocle`,
"4462": `si-izola`,
"4463": `si-maribor`,
"4464": `station-alassio`,
"4465": `station-albenga`,
"4466": `station-arona`,
"4467": `station-aversa`,
"4468": `station-bardonecchia`,
"4469": `station-battipaglia`,
"4470": `station-belluno`,
"4471": `station-brunico`,
"4472": `station-busto-arsizio`,
"4473": `station-calalzo-pieve-di-cadore-cortina`,
"4474": `station-cassino`,
"4475": `station-cecina`,
"4476": `station-chiavari`,
"4477": `station-conegliano`,
"4478": `station-empoli`,
"4479": `station-faenza`,
"4480": `station-fano`,
"4481": `station-fidenza`,
"4482": `station-follonica`,
"4483": `station-frosinone`,
"4484": `station-gallarate`,
"4485": `station-imola`,
"4486": `station-imperia`,
"4487": `station-levanto`,
"4488": `station-maratea`,
"4489": `station-milazzo`,
"4490": `station-monfalcone`,
"4491": `station-oulx`,
"4492": `station-pistoia`,
"4493": `station-polignano-a-mare`,
"4494": `station-riomaggiore`,
"4495": `station-san-benedetto-del-tronto`,
"4496": `station-sarzana`,
"4497": `station-senigallia`,
"4498": `station-sestri-levante`,
"4499": `station-sondrio`,
"4500": `station-spoleto`,
"4501": `station-trani`,
"4502": `station-tropea`,
"4503": `station-vercelli`,
"4504": `station-vibo-valentia-pizzo`,
"5081": `at-linz`,
"5082": `ch-laax`,
"5083": `ch-paradiso`,
"5084": `ch-scuol`,
"5085": `ch-thun`,
"5086": `de-nuremberg`,
"5087": `fr-bonifacio`,
"5088": `fr-cagnes-sur-mer`,
"5089": `fr-montpellier`,
"5090": `fr-ramatuelle`,
"5091": `fr-sainte-maxime`,
"5092": `fr-strasbourg`,
"5093": `hr-plitvice`,
"5094": `port-arbatax`,
"5095": `port-forio`,
"5096": `port-la-maddalena`,
"5097": `port-terracina`,
"5098": `si-bovec`,
"5711": `airport-ttb`,
"5712": `at-bregenz`,
"5713": `ch-maloja`,
"5714": `fr-alpe-d-huez`,
"5715": `fr-les-deux-alpes`,
"5716": `port-favignana`,
"5717": `port-monfalcone`,
"5718": `port-otranto`,
"5719": `port-ponza`,
"5720": `port-portovesme`,
"5721": `port-vibo-marina`,
"6332": `si-kobarid`,
"6333": `si-lipica`,
"7435": `at-nauders`,
"7436": `at-sillian`,
"7437": `ch-brissago`,
"7438": `ch-caslano`,
"7439": `ch-stabio`,
"7440": `fr-la-rosiere`,
"7441": `fr-tende`,
"7442": `si-sezana`,
"7443": `sm-serravalle`,
"8450": `at-arnoldstein`,
"8451": `at-gries-am-brenner`,
"8452": `at-kotschach`,
"8453": `ch-brusio`,
"8454": `ch-mustair`,
"8455": `ch-simplon`,
"8456": `ch-vicosoprano`,
"8457": `fr-breil-sur-roya`,
"8458": `fr-sospel`
};
export const NAMES = `Roma
Milano
Roma Fiumicino Airport
Venezia
Firenze
Napoli
Milano Malpensa Airport
Torino
Genova
Palermo
Bergamo Orio al Serio Airport
Roma Termini
Napoli Capodichino Airport
Milano Centrale
Verona
Bologna
Catania Fontanarossa Airport
Bari
Catania
Venezia Marco Polo Airport
Firenze Santa Maria Novella
Napoli Centrale
Como
Pisa
Sorrento
Messina
Bologna Marconi Airport
Venezia Santa Lucia
Brescia
Cortina d'Ampezzo
Padova
Trieste
Modena
Lucca
Siena
Amalfi
Positano
Taranto
Reggio di Calabria
Taormina
Prato
Milano Linate Airport
Civitavecchia Port
Bologna Centrale
Portofino
Bellagio
Bolzano
Parma
Reggio nell'Emilia
Ravenna
Livorno
Perugia
Civitavecchia
Capri
Pompei
Foggia
Siracusa
Cagliari
Palermo Punta Raisi Airport
Torino Porta Nuova
Cinque Terre
Lago di Como
Bergamo
Trento
Ferrara
Forlì
Forte dei Marmi
Latina
Salerno
Pescara
Matera
Sassari
Rimini
Monza
Bari Palese Airport
Napoli Port
Roma Tiburtina
Novara
Alessandria
Courmayeur
Sanremo
La Spezia
Sirmione
Lago di Garda
Vicenza
Mestre
Udine
Piacenza
Cesena
Pesaro
Ancona
Arezzo
San Gimignano
Assisi
Terni
Giugliano in Campania
Ischia
Costiera Amalfitana
Ravello
Lecce
Catanzaro
Porto Cervo
Olbia
Andria
Barletta
Cagliari Elmas Airport
Roma Ciampino Airport
Pisa Airport
Torino Caselle Airport
Lugano
Monte-Carlo
Genova Port
Napoli Molo Beverello
Milano Porta Garibaldi
Torino Porta Susa
Verona Porta Nuova
Vatican City
Asti
Santa Margherita Ligure
Busto Arsizio
Varese
Cinisello Balsamo
Sesto San Giovanni
Treviso
Viareggio
Pistoia
Montepulciano
Grosseto
Guidonia Montecelio
Tivoli
Caserta
Casoria
Pozzuoli
Torre del Greco
Alberobello
Brindisi
Corigliano-Rossano
Marsala
Cefalù
Gela
Stresa
Firenze Peretola Airport
Olbia Costa Smeralda Airport
Verona Villafranca Airport
St. Moritz
Nice
Monaco
Livorno Port
Venezia Port
Bari Centrale
Genova Piazza Principe
Venezia Mestre Station
Breuil-Cervinia
Savona
Rapallo
Cernobbio
Livigno
Legnano
Pavia
Vigevano
Cremona
Merano
Madonna di Campiglio
Jesolo
Piazzale Roma
Carpi
Imola
Faenza
Fano
Carrara
Massa
Orvieto
Viterbo
Pomezia
Fiumicino
Aprilia
Benevento
Acerra
Afragola
Castellammare di Stabia
Marano di Napoli
Ercolano
L'Aquila
Cerignola
Manfredonia
Altamura
Bitonto
Molfetta
Monopoli
Polignano a Mare
Ostuni
Potenza
Cosenza
Lamezia Terme
Trapani
Agrigento
Caltanissetta
Ragusa
Vittoria
Alghero
Quartu Sant'Elena
Riccione
Crotone
Tropea
Lago Maggiore
Brindisi Airport
Lamezia Terme Airport
Treviso Airport
San Marino
Pisa Centrale
Salerno Station
Collegno
Moncalieri
Nichelino
Rivoli
Settimo Torinese
Vercelli
Alba
Cuneo
Monterosso al Mare
Gallarate
Tremezzo
Cologno Monzese
Paderno Dugnano
Rho
Desenzano del Garda
Mantova
Ortisei
Riva del Garda
Peschiera del Garda
Chioggia
Lido di Jesolo
Rovigo
Ascoli Piceno
San Benedetto del Tronto
Capannori
Empoli
Scandicci
Sesto Fiorentino
Cortona
Montalcino
Foligno
Rieti
Anzio
Nettuno
Lido di Ostia
Velletri
Frosinone
Aversa
Casalnuovo di Napoli
Portici
San Giorgio a Cremano
Avellino
Battipaglia
Cava de' Tirreni
Nocera Inferiore
Scafati
Teramo
Montesilvano
Chieti
Campobasso
San Severo
Corato
Martina Franca
Gallipoli
Alcamo
Mazara del Vallo
Bagheria
Acireale
Misterbianco
Paternò
Modica
Noto
Costa Smeralda
Pordenone
Lecco
Varenna
Bisceglie
Trani
Nice Côte d'Azur Airport
Zürich
Cannes
La Spezia Port
Savona Port
Genova Brignole
La Spezia Centrale
Milano Cadorna
Napoli Afragola
Padova Station
Palermo Centrale
Chieri
Grugliasco
Sestriere
Imperia
Ventimiglia
Alassio
Sestri Levante
Saronno
Cantù
Menaggio
Bormio
Bollate
Rozzano
San Giuliano Milanese
Voghera
Selva di Val Gardena
Rovereto
Bassano del Grappa
Schio
Belluno
Mira
San Donà di Piave
Bibione
Lignano Sabbiadoro
Maranello
Sassuolo
Milano Marittima
Urbino
Jesi
Senigallia
Civitanova Marche
Macerata
Montecatini-Terme
Campi Bisenzio
Isola d'Elba
Cascina
Pienza
Città di Castello
Spoleto
Albano Laziale
Frascati
Marino
Monterotondo
Ladispoli
Ardea
Ciampino
Cisterna di Latina
Fondi
Formia
Terracina
Maddaloni
Marcianise
Anacapri
Caivano
Melito di Napoli
Pomigliano d'Arco
Quarto
Torre Annunziata
Paestum
Eboli
Avezzano
Lanciano
Vasto
San Giovanni Rotondo
Vieste
Gravina in Puglia
Modugno
Fasano
Francavilla Fontana
Otranto
Carini
Monreale
Barcellona Pozzo di Gotto
Licata
Sciacca
Adrano
Caltagirone
Augusta
Ortigia
Porto Rotondo
Nuoro
Biella
Lodi
Cesano Maderno
Desio
Lissone
Seregno
Fermo
Villasimius
Alghero Fertilia Airport
Genova Airport
Trieste Airport
Geneva
Munich
Saint-Tropez
Bari Port
Palermo Port
Salerno Port
Catania Centrale
Como San Giovanni
Milano Rogoredo
Trieste Centrale
Carmagnola
Pinerolo
Venaria Reale
Bra
Casale Monferrato
Aosta
Camogli
Portovenere
Riomaggiore
Manarola
Vernazza
Abbiategrasso
Cernusco sul Naviglio
Corsico
Pioltello
San Donato Milanese
Segrate
Treviglio
Crema
Corvara in Badia
Val Gardena
Canazei
Bardolino
Lazise
Malcesine
Villafranca di Verona
Castelfranco Veneto
Conegliano
Montebelluna
Vittorio Veneto
Lido di Venezia
Abano Terme
Gorizia
Castelfranco Emilia
Formigine
Casalecchio di Reno
San Lazzaro di Savena
Valsamoggia
Cento
Cervia
Lugo
Fabriano
Osimo
Camaiore
Pietrasanta
Greve in Chianti
Piombino
Rosignano Marittimo
San Giuliano Terme
Volterra
Poggibonsi
Castiglione della Pescaia
Porto Ercole
Gubbio
Cerveteri
Acilia-Castel Fusano-Ostia Antica
Fonte Nuova
Alatri
Cassino
Santa Maria Capua Vetere
Arzano
Frattamaggiore
Gragnano
Marigliano
Massa Lubrense
Mugnano di Napoli
Nola
Procida
Sant'Antimo
Somma Vesuviana
Vico Equense
Villaricca
Angri
Pagani
Praiano
Sarno
Termoli
Lucera
Grottaglie
Manduria
Massafra
Savelletri
Nardò
Rende
Castelvetrano
Erice
San Vito Lo Capo
Partinico
Giardini-Naxos
Lipari
Milazzo
Canicattì
Favara
Aci Catena
Mascalucia
Etna
Comiso
Avola
San Teodoro
Selargius
Oristano
Vibo Valentia
Verbania
Brugherio
Limbiate
Canosa di Puglia
Carbonia
Geneva Airport
Trapani Birgi Airport
Zürich Airport
Innsbruck
Zermatt
Chamonix
Ancona Port
Messina Port
Olbia Port
Ravenna Porto Corsini
Sorrento Port
Trieste Port
Ljubljana
Reggio Emilia AV Mediopadana
Chivasso
Ivrea
Orbassano
Barolo
Fossano
Novi Ligure
Tortona
Albenga
Chiavari
Lerici
Mariano Comense
Bresso
Buccinasco
Cesano Boscone
Garbagnate Milanese
Lainate
Magenta
Parabiago
Fiera Milano Rho
Dalmine
Seriate
Gardone Riviera
Limone sul Garda
Lumezzane
Montichiari
Salò
Gardaland
Garda
Legnago
San Giovanni Lupatoto
Arzignano
Montecchio Maggiore
Thiene
Valdagno
Mogliano Veneto
Caorle
Mirano
Portogruaro
Spinea
Albignasego
Monfalcone
Fidenza
Correggio
Scandiano
Mirandola
Vignola
San Giovanni in Persiceto
Comacchio
Cesenatico
Falconara Marittima
Quarrata
Bagno a Ripoli
Fiesole
Fucecchio
Chianti
Figline e Incisa Valdarno
Cecina
Portoferraio
Pontedera
San Miniato
Montevarchi
Punta Ala
Monte Argentario
Porto Santo Stefano
Todi
Castel Gandolfo
Genzano di Roma
Colosseo
Trastevere
Sabaudia
Sezze
Ceccano
Sora
Castel Volturno
Mondragone
Orta di Atella
Bacoli
Boscoreale
Ottaviano
Qualiano
Vesuvio
San Giuseppe Vesuviano
Sant'Agnello
Sant'Anastasia
Volla
Ariano Irpino
Maiori
Nocera Superiore
Pontecagnano Faiano
Vietri sul Mare
Sulmona
Giulianova
Roseto degli Abruzzi
Francavilla al Mare
Ortona
Conversano
Gioia del Colle
Locorotondo
Mola di Bari
Noicattaro
Putignano
Ruvo di Puglia
Santeramo in Colle
Terlizzi
Triggiano
Ginosa
Mesagne
Santa Maria di Leuca
Copertino
Galatina
Maratea
Castrovillari
Misilmeri
Mondello
Termini Imerese
Palma di Montechiaro
Niscemi
San Cataldo
Enna
Belpasso
Biancavilla
Giarre
Gravina di Catania
Scicli
Floridia
Lentini
Arzachena
Baja Sardinia
La Maddalena
Palau
Porto Torres
Santa Teresa Gallura
Assemini
Capoterra
Pula
Baveno
Giussano
Meda
Muggiò
Seveso
Vimercate
Porto Sant'Elpidio
Chia
Iglesias
Ancona Falconara Airport
Munich Airport
Perugia Airport
Pescara Airport
Reggio Calabria Airport
Locarno
Cagliari Port
Catania Port
Milazzo Port
Piombino Port
Bolzano Station
Brescia Station
Lecce Station
Rimini Station
Roma Ostiense
Bardonecchia
Beinasco
Ciriè
Piossasco
Rivalta di Torino
San Mauro Torinese
Borgomanero
Orta San Giulio
Trecate
Mondovì
Savigliano
Acqui Terme
Valenza
Champoluc
Bordighera
Levanto
Sarzana
Cassano Magnago
Sondrio
Tirano
Arese
Cassano d'Adda
Cormano
Cornaredo
Cusano Milanino
Gorgonzola
Melzo
Novate Milanese
Peschiera Borromeo
Senago
Settimo Milanese
Trezzano sul Naviglio
Albino
Romano di Lombardia
Chiari
Ghedi
Palazzolo sull'Oglio
Castiglione delle Stiviere
Suzzara
Viadana
San Cassiano
Bressanone
Alpe di Siusi
Alta Badia
Pergine Valsugana
San Martino di Castrozza
Bussolengo
San Bonifacio
Dolomiti
Feltre
Oderzo
Paese
Villorba
Martellago
Scorzè
Murano
Cittadella
Piove di Sacco
Selvazzano Dentro
Vigonza
Adria
Grado
Salsomaggiore Terme
Casalgrande
Budrio
Castel San Pietro Terme
Zola Predosa
Argenta
Castelfidardo
Recanati
Tolentino
Lido di Camaiore
Massarosa
Marina di Pietrasanta
Monsummano Terme
Pescia
Borgo San Lorenzo
Lastra a Signa
Pontassieve
Colle di Val d'Elsa
Monteriggioni
Follonica
Saturnia
Bastia Umbra
Corciano
Marsciano
Narni
Anguillara Sabazia
Ariccia
Bracciano
Colleferro
Grottaferrata
Mentana
Palestrina
Ostia Antica
Gaeta
Minturno
San Felice Circeo
Sperlonga
Anagni
Ferentino
Veroli
Capua
Casal di Principe
San Nicola la Strada
Sessa Aurunca
Trentola Ducenta
Cardito
Casavatore
Cercola
Grumo Nevano
Fuorigrotta
Poggiomarino
Sant'Antonio Abate
Montoro
Agropoli
Capaccio Paestum
Palinuro
Mercato San Severino
Spoltore
San Salvo
Acquaviva delle Fonti
Casamassima
Castellana Grotte
Giovinazzo
Noci
Palo del Colle
Rutigliano
Valenzano
Ceglie Messapica
San Vito dei Normanni
Casarano
Porto Cesareo
Acri
Montalto Uffugo
San Giovanni in Fiore
Gioia Tauro
Palmi
Villabate
Valle dei Templi
Ribera
Piazza Armerina
Aci Castello
Bronte
San Giovanni la Punta
Tremestieri Etneo
Pozzallo
Ragusa Ibla
Carlentini
Pachino
Marzamemi
Rosolini
Stintino
Santa Margherita di Pula
Sestu
Monserrato
Cordenons
Sacile
Isernia
Bellaria-Igea Marina
Santarcangelo di Romagna
Montemurlo
Domodossola
Nova Milanese
Costa Rei
Salzburg
Vienna
Ascona
Lucerne
Antibes
Menton
Brindisi Port
Capri Port
Bergamo Station
Civitavecchia Station
Firenze Campo di Marte
Livorno Centrale
Milano Lambrate
Modena Station
Parma Station
Pescara Centrale
Reggio Calabria Centrale
Trento Station
Vicenza Station
Alpignano
Giaveno
Leini
Pianezza
Sauze d'Oulx
Volpiano
Arona
Galliate
Saluzzo
Serravalle Designer Outlet
La Thuile
Corniglia
Cardano al Campo
Caronno Pertusella
Castellanza
Luino
Malnate
Samarate
Somma Lombardo
Tradate
Erba
Tremezzina
Lenno
Bareggio
Carugate
Cerro Maggiore
Corbetta
Melegnano
Nerviano
Pieve Emanuele
Vimodrone
Caravaggio
Concesio
Darfo Boario Terme
Gussago
Iseo
Leno
Lonato del Garda
Rovato
Mortara
Casalmaggiore
Curtatone
Porto Mantovano
Borgo Virgilio
Lago di Braies
Brunico
Castelrotto
Laives
San Candido
Arco
Moena
Torbole
Bovolone
Cerea
Negrar di Valpolicella
Pescantina
San Martino Buon Albergo
Sommacampagna
Sona
Valeggio sul Mincio
Zevio
Cassola
Lonigo
Malo
Romano d'Ezzelino
Arabba
Asolo
Preganziol
Valdobbiadene
Vedelago
Cavarzere
Sottomarina
Dolo
Marcon
Noale
Santa Maria di Sala
Burano
Cadoneghe
Campodarsego
Este
Monselice
Rubano
Porto Viro
Codroipo
Tavagnacco
Fiorenzuola d'Arda
Castellarano
Guastalla
Rubiera
Finale Emilia
Fiorano Modenese
Nonantola
Pavullo nel Frignano
Soliera
Castel Maggiore
Castenaso
Medicina
Molinella
Pianoro
Sasso Marconi
Bondeno
Copparo
Bagnacavallo
Savignano sul Rubicone
Vallefoglia
Chiaravalle
Corridonia
Potenza Picena
Grottammare
Marina di Massa
Altopascio
Agliana
Calenzano
Castelfiorentino
Certaldo
Impruneta
Reggello
San Casciano in Val di Pesa
Signa
Vinci
Bolgheri
Collesalvetti
Castiglioncello
Ponsacco
San Giovanni Valdarno
Sansepolcro
Castellina in Chianti
Radda in Chianti
Orbetello
Castiglione del Lago
Gualdo Tadino
Magione
Spello
Umbertide
Civita Castellana
Tarquinia
Rocca di Papa
Santa Marinella
Valmontone
Zagarolo
Fregene
Lusciano
San Felice a Cancello
Santa Maria a Vico
Brusciano
Forio
Frattaminore
Nerano
Sant'Agata sui Due Golfi
Arenella
Pianura
San Carlo All'Arena
Palma Campania
Saviano
Terzigno
Baronissi
Campagna
Castellabate
Minori
Roccaraso
Pineto
Silvi
Martinsicuro
Città Sant'Angelo
Orta Nova
Peschici
San Marco in Lamis
San Nicandro Garganico
Torremaggiore
Adelfia
Capurso
Cassano delle Murge
Castellaneta
Laterza
Mottola
Palagiano
San Giorgio Ionico
Sava
Statte
Carovigno
Borgo Egnazia
Latiano
Oria
Galatone
Maglie
Squinzano
Surbo
Trepuzzi
Tricase
Veglie
Melfi
Pisticci
Policoro
Cassano all'Ionio
Paola
Rosarno
Siderno
Taurianova
Castellammare del Golfo
Scopello
Favignana
Pantelleria
Lampedusa e Linosa
Porto Empedocle
Nicosia
Aci Trezza
Aci Sant'Antonio
Palagonia
Riposto
Scordia
Ispica
Marina di Ragusa
Cannigione
Castelsardo
Sorso
Golfo Aranci
Cala Gonone
Forte Village
Sinnai
Azzano Decimo
Porcia
San Vito al Tagliamento
Cossato
Merate
Casalpusterlengo
Codogno
Cattolica
Cirò Marina
Isola di Capo Rizzuto
Capo Vaticano
Omegna
Agrate Brianza
Arcore
Besana in Brianza
Bovisio-Masciago
Carate Brianza
Concorezzo
Lentate sul Seveso
Porto San Giorgio
Sant'Elpidio a Mare
Trinitapoli
Villacidro
Innsbruck Airport
Ljubljana Airport
Salerno Costa d'Amalfi Airport
Rimini Airport
Basel
Bellinzona
Bern
Chiasso
Davos
Interlaken
Lausanne
Lyon
Marseille
Rovinj
Ischia Port
Napoli Calata Porta di Massa
Bled
Ancona Station
Brindisi Station
Caserta Station
Lucca Station
Messina Centrale
Napoli Mergellina
Reggio Emilia Station
Roma Trastevere
Siena Station
Taormina-Giardini
Torino Lingotto
Treviso Centrale
Avigliana
Borgaro Torinese
Caselle Torinese
Rivarolo Canavese
Vinovo
Borgosesia
Oleggio
Lago d'Orta
Borgo San Dalmazzo
Ovada
Cogne
Saint-Vincent
Taggia
Cairo Montenotte
Finale Ligure
Loano
Varazze
Arenzano
Lavagna
Fagnano Olona
Lonate Pozzolo
Olgiate Olona
Cadenabbia
Moltrasio
Olgiate Comasco
Morbegno
Arluno
Busto Garolfo
Canegrate
Cassina de' Pecchi
Cesate
Mediglia
Stadio San Siro
Opera
Rescaldina
Sedriano
Solaro
Trezzo sull'Adda
Alzano Lombardo
Nembro
Osio Sotto
Ponte San Pietro
Stezzano
Bagnolo Mella
Bedizzole
Calcinato
Carpenedolo
Gardone Val Trompia
Gargnano
Gavardo
Lago d'Iseo
Manerbio
Mazzano
Orzinuovi
Ospitaletto
Ponte di Legno
Rezzato
Sarezzo
Travagliato
Stradella
Castel Goffredo
San Giorgio Bigarello
Appiano sulla strada del vino
Dobbiaco
Lana
San Vigilio di Marebbe
Santa Cristina Valgardena
Andalo
Cavalese
Pinzolo
Passo del Tonale
Castel d'Azzano
Castelnuovo del Garda
Isola della Scala
San Pietro in Cariano
Sant'Ambrogio di Valpolicella
Altavilla Vicentina
Caldogno
Chiampo
Cornedo Vicentino
Dueville
Marostica
Rosà
Tezze sul Brenta
Torri di Quartesolo
Borgo Valbelluna
Casale sul Sile
Pieve di Soligo
Ponzano Veneto
Roncade
San Biagio di Callalta
Spresiano
Susegana
Camponogara
Eraclea
Musile di Piave
Pianiga
Salzano
San Michele al Tagliamento
San Stino di Livenza
Marghera
Cavallino-Treporti
Camposampiero
Ponte San Nicolò
San Martino di Lupari
Trebaseleghe
Vigodarzere
Lendinara
Occhiobello
Cervignano del Friuli
Cividale del Friuli
Latisana
Ronchi dei Legionari
Muggia
Castel San Giovanni
Rottofreno
Collecchio
Noceto
Sorbolo Mezzani
Novellara
Quattro Castella
Castelnuovo Rangone
Spilamberto
Anzola dell'Emilia
Calderara di Reno
Crevalcore
Ozzano dell'Emilia
San Pietro in Casale
Codigoro
Portomaggiore
Alfonsine
Russi
Forlimpopoli
Mondolfo
Colli al Metauro
Loreto
Porto Recanati
San Severino Marche
Monteprandone
Aulla
Marina di Carrara
Versilia
Seravezza
Serravalle Pistoiese
Montelupo Fiorentino
Montespertoli
Scarperia e San Piero
Barberino Tavarnelle
Campiglia Marittima
Calcinaia
Castelfranco di Sotto
Santa Croce sull'Arno
Santa Maria a Monte
Vecchiano
Casciana Terme Lari
Bibbiena
Castiglion Fiorentino
Terranuova Bracciolini
Gaiole in Chianti
San Quirico d'Orcia
Val d'Orcia
Sinalunga
Capalbio
San Giustino
Amelia
Civita di Bagnoregio
Montefiascone
Vetralla
Fara in Sabina
Artena
Fiano Romano
Formello
Lanuvio
Monte Compatri
Palombara Sabina
EUR
Lariano
San Cesareo
Pontinia
Ponza
Priverno
Isola del Liri
Monte San Giovanni Campano
Pontecorvo
Casagiove
Reggia di Caserta
Piedimonte Matese
San Cipriano d'Aversa
San Marcellino
San Prisco
Sant'Arpino
Teano
Teverola
Montesarchio
Sant'Agata de' Goti
Calvizzano
Casandrino
Cicciano
Crispano
Monte di Procida
Ponticelli
San Lorenzo
Soccavo
Vomero
Piano di Sorrento
Pollena Trocchia
Santa Maria la Carità
Mercogliano
Solofra
Marina di Camerota
Castel San Giorgio
Fisciano
Giffoni Valle Piana
Montecorvino Rovella
Sala Consilina
Bellizzi
Alba Adriatica
Penne
San Giovanni Teatino
Apricena
Monte Sant'Angelo
Bitetto
Grumo Appula
Turi
Crispiano
Cisternino
San Pietro Vernotico
Carmiano
Cavallino
Leverano
Lizzanello
Matino
Torre dell'Orso
Monteroni di Lecce
Taurisano
Taviano
Ugento
Castro
Avigliano
Lauria
Lavello
Rionero in Vulture
Venosa
Bernalda
Amantea
Locri
Villa San Giovanni
Campobello di Mazara
Selinunte
Paceco
Valderice
Cinisi
Corleone
Ficarazzi
Terrasini
Capo d'Orlando
Panarea
Vulcano
Patti
Sant'Agata di Militello
Menfi
Raffadali
Ravanusa
Mazzarino
Riesi
Barrafranca
Leonforte
Grammichele
Mascali
Motta Sant'Anastasia
Pedara
San Gregorio di Catania
Francofonte
Melilli
Priolo Gargallo
Monte Rosello
Tempio Pausania
Siniscola
Arbatax
Quartucciu
Fiume Veneto
Fontanafredda
Maniago
Spilimbergo
Venafro
Valdilana
Calolziocorte
Casatenovo
Valmadrera
Sant'Angelo Lodigiano
Misano Adriatico
Carmignano
Cannobio
Biassono
Varedo
Villasanta
Montegranaro
Margherita di Savoia
San Ferdinando di Puglia
Guspini
Sant'Antioco
Mendrisio
Courchevel
Amalfi Port
Pozzuoli Port
Trapani Port
Koper
Portorož
Arezzo Station
Cagliari Station
Chiusi-Chianciano Terme
Desenzano del Garda-Sirmione
Ferrara Station
Firenze Rifredi
Foggia Station
Lamezia Terme Centrale
Perugia Station
Piacenza Station
Santa Margherita Ligure-Portofino
Udine Station
Carignano
Castellamonte
Cuorgnè
Gassino Torinese
Poirino
San Maurizio Canavese
Santena
Trofarello
Bellinzago Novarese
Cameri
Castelletto sopra Ticino
Langhe
Boves
Busca
Limone Piemonte
Racconigi
Canelli
Nizza Monferrato
Valtournenche
Albisola Superiore
Cogoleto
Nervi
Recco
Arcola
Arcisate
Besozzo
Cislago
Gavirate
Gerenzano
Induno Olona
Sesto Calende
Uboldo
Vergiate
Campione d'Italia
Cermenate
Fino Mornasco
Inverigo
Lomazzo
Lurate Caccivio
Turate
Castano Primo
Gaggiano
Inzago
Locate di Triulzi
Magnago
Paullo
Pero
Pessano con Bornago
Vanzago
Vignate
Vittuone
Baranzate
Bonate Sopra
Castelli Calepio
Cologno al Serio
Costa Volpino
Martinengo
Scanzorosciate
Sorisole
Trescore Balneario
Treviolo
Urgnano
Zogno
Borgosatollo
Botticino
Capriolo
Castel Mella
Castenedolo
Cazzago San Martino
Nave
Roncadelle
Villa Carcina
Broni
Gambolò
Garlasco
Castelleone
Soresina
Asola
Goito
Gonzaga
Plan de Corones
Colfosco
Mori
Pozza di Fassa
Grezzana
Oppeano
Vigasio
Camisano Vicentino
Creazzo
Isola Vicentina
Marano Vicentino
Monticello Conte Otto
Sedico
Carbonera
Casier
Farra di Soligo
Istrana
Loria
Mareno di Piave
Maserada sul Piave
Motta di Livenza
Quinto di Treviso
Resana
Riese Pio X
Santa Lucia di Piave
San Vendemiano
Silea
Trevignano
Volpago del Montello
Zero Branco
Campolongo Maggiore
Concordia Sagittaria
Tronchetto
Vigonovo
Punta Sabbioni
Conselve
Maserà di Padova
Mestrino
Montagnana
Montegrotto Terme
Noventa Padovana
Arcella
Piazzola sul Brenta
Piombino Dese
San Giorgio delle Pertiche
Saonara
Villafranca Padovana
Due Carrare
Badia Polesine
Porto Tolle
Gemona del Friuli
Pasian di Prato
Tarcento
Tolmezzo
Podenzano
Colorno
Langhirano
Medesano
Montechiarugolo
Traversetolo
Bagnolo in Piano
Bibbiano
Cadelbosco di Sopra
Castelnovo ne' Monti
Cavriago
Luzzara
Montecchio Emilia
Reggiolo
Sant'Ilario d'Enza
Bomporto
Castelvetro di Modena
Concordia sulla Secchia
Novi di Modena
San Felice sul Panaro
Savignano sul Panaro
Argelato
Granarolo dell'Emilia
Monte San Pietro
Poggio Renatico
Fiscaglia
Terre del Reno
Castel Bolognese
Conselice
Massa Lombarda
Marina di Ravenna
Bertinoro
Gambettola
Meldola
San Mauro Pascoli
Cagli
Fossombrone
Filottrano
Montemarciano
Cingoli
Matelica
Morrovalle
Treia
Folignano
Montignoso
Barga
Montale
Pieve a Nievole
Barberino di Mugello
Cerreto Guidi
Montopoli in Val d'Arno
Tirrenia
Bucine
Cavriglia
Civitella in Val di Chiana
Foiano della Chiana
Castelfranco Piandiscò
Sovicille
Pitigliano
Roccastrada
Santa Maria degli Angeli
Deruta
Montefalco
Nepi
Campagnano di Roma
Capena
Cave
Riano
Rignano Flaminio
Rocca Priora
Segni
Subiaco
Cori
Itri
Sermoneta
Fiuggi
Capodrise
Casaluce
Gricignano di Aversa
Macerata Campania
Parete
Villa Literno
San Giorgio del Sannio
Barano d'Ischia
Boscotrecase
Barra
Scampia
Secondigliano
San Gennaro Vesuviano
San Sebastiano al Vesuvio
Trecase
Atripalda
Cervinara
Monteforte Irpino
Atrani
Santa Maria di Castellabate
Cetara
Montecorvino Pugliano
Pellezzano
Roccapiemonte
San Marzano sul Sarno
San Valentino Torio
Siano
Celano
Atri
Mosciano Sant'Angelo
Sant'Egidio alla Vibrata
Tortoreto
Cepagatti
Atessa
Guardiagrele
Bitritto
Sannicandro di Bari
Lizzano
Pulsano
San Marzano di San Giuseppe
Torre Canne
San Pancrazio Salentino
Torre Santa Susanna
Villa Castelli
Aradeo
Campi Salentina
Cutrofiano
Martano
Melendugno
Parabita
Racale
Ruffano
Presicce-Acquarica
Ferrandina
Montescaglioso
Belvedere Marittimo
Bisignano
Castrolibero
Cetraro
Crosia
Luzzi
Mendicino
Scalea
Casali del Manco
Nicastro
Bagnara Calabra
Cittanova
Melito di Porto Salvo
Polistena
Scilla
Partanna
Salemi
Altofonte
Belmonte Mezzagno
Capaci
Castelbuono
Casteldaccia
Santa Flavia
Trabia
Santa Teresa di Riva
Aragona
Campobello di Licata
Mussomeli
Troina
Fiumefreddo di Sicilia
Ramacca
Randazzo
Sant'Agata li Battiati
Trecastagni
Zafferana Etnea
Acate
Santa Croce Camerina
Palazzolo Acreide
Cala di Volpe
Ozieri
Macomer
Tortolì
Elmas
Aviano
Brugnera
Cabras
Terralba
Mandello del Lario
Coriano
San Giovanni in Marignano
Verucchio
Poggio a Caiano
Vaiano
Cutro
Petilia Policastro
Intra
Pallanza
Bernareggio
Autodromo di Monza
Usmate Velate
Verano Brianza
Cornate d'Adda
Minervino Murge
Dolianova
Serramanna
Bolzano Airport
Comiso Airport
Crotone Airport
Cuneo Levaldigi Airport
Forlì Airport
Lampedusa Airport
Lyon Saint-Exupéry Airport
Marseille Provence Airport
Parma Airport
Crans-Montana
Gstaad
Montreux
Verbier
Megève
Paris
Saint-Jean-Cap-Ferrat
Val-d'Isère
Poreč
Pula
Zagreb
Porto Torres Port
Villa San Giovanni Port
Prato Centrale
Ravenna Station
Roma San Pietro
Siracusa Station
Taranto Station
Varenna-Esino
Brandizzo
Bruino
Caluso
Cumiana
Druento
La Loggia
Luserna San Giovanni
None
Pino Torinese
Volvera
Crescentino
Gattinara
Santhià
Trino
Varallo
Barbaresco
Barge
Cherasco
Dronero
La Morra
San Damiano d'Asti
Pila
Andora
Pietra Ligure
Quiliano
Vado Ligure
Campomorone
Serra Riccò
Bolano
Castelnuovo Magra
Luni
Santo Stefano di Magra
Vezzano Ligure
Cairate
Castiglione Olona
Gorla Minore
Laveno-Mombello
Marnate
Origgio
Vedano Olona
Venegono Superiore
Appiano Gentile
Blevio
Cabiate
Cadorago
Villa d'Este
Mozzate
Rovellasca
San Fermo della Battaglia
Torno
Villa Guardia
Chiavenna
Madesimo
Assago
Basiglio
Binasco
Bussero
Cuggiono
Gessate
Inveruno
Lacchiarella
Motta Visconti
Pogliano Milanese
Pozzuolo Martesana
San Colombano al Lambro
San Vittore Olona
Settala
Turbigo
Vaprio d'Adda
Albano Sant'Alessandro
Azzano San Paolo
Brembate
Brembate di Sopra
Calusco d'Adda
Capriate San Gervasio
Clusone
Curno
Fara Gera d'Adda
Grumello del Monte
Mozzo
Terno d'Isola
Torre Boldone
Verdellino
Verdello
Villongo
Zanica
Adro
Bovezzo
Calvisano
Castegnato
Castrezzato
Coccaglio
Cologne
Erbusco
Franciacorta
Flero
Passirano
Pisogne
Pontevico
Provaglio d'Iseo
Rodengo Saiano
Toscolano-Maderno
Verolanuova
Vobarno
Casorate Primo
Pandino
Rivolta d'Adda
Soncino
Marmirolo
Pegognaga
Roncoferraro
Roverbella
San Benedetto Po
Sermide e Felonica
Volta Mantovana
La Villa
Caldaro sulla strada del vino
Siusi allo Sciliar
Renon
Ala
Lavis
Levico Terme
Molveno
Folgarida
Vigo di Fassa
Caldiero
Caprino Veronese
Cologna Veneta
Colognola ai Colli
Lavagno
Monteforte d'Alpone
Nogara
Arcugnano
Breganze
Costabissara
Mussolente
Noventa Vicentina
Piovene Rocchette
Rossano Veneto
Sandrigo
Trissino
Sovizzo
Misurina
Ponte nelle Alpi
Alpago
Breda di Piave
Caerano di San Marco
Cordignano
Pederobba
Ponte di Piave
San Zenone degli Ezzelini
Fiesso d'Artico
Quarto d'Altino
Stra
Borgoricco
Carmignano di Brenta
Curtarolo
Fontaniva
Legnaro
Limena
Loreggia
Santa Giustina in Colle
Sant'Angelo di Piove di Sacco
Solesino
Teolo
Tombolo
Taglio di Po
Campoformido
San Daniele del Friuli
San Giorgio di Nogaro
Tricesimo
Cormons
Staranzano
Duino Aurisina
Borgonovo Val Tidone
Carpaneto Piacentino
Borgo Val di Taro
Felino
Torrile
Sissa Trecasali
Albinea
Castelnovo di Sotto
San Martino in Rio
Campogalliano
Cavezzo
Serramazzoni
Malalbergo
Minerbio
Sala Bolognese
San Giorgio di Piano
Sant'Agata Bolognese
Vergato
Mesola
Vigarano Mainarda
Riva del Po
Tresignana
Brisighella
Cotignola
Fusignano
Gatteo
Cartoceto
Fermignano
Tavullia
Camerano
Sassoferrato
Trecastelli
Montecassiano
Monte San Giusto
Castel di Lama
Spinetoli
Fivizzano
Pontremoli
Borgo a Mozzano
Porcari
Torre del Lago Puccini
Buggiano
Lamporecchio
Massa e Cozzile
Ponte Buggianese
San Marcello Piteglio
Capraia e Limite
Panzano in Chianti
Pelago
The Mall Firenze
Rignano sull'Arno
Rufina
Vicchio
Castagneto Carducci
Bientina
Marina di Pisa
Vicopisano
Monte San Savino
Asciano
Castelnuovo Berardenga
Chiusi
Monteroni d'Arbia
Bagno Vignoni
Torrita di Siena
Gavorrano
Manciano
Massa Marittima
Città della Pieve
Trevi
Bagnoregio
Fabrica di Roma
Montalto di Castro
Orte
Ronciglione
Soriano nel Cimino
Tuscania
Castel Madama
Castelnuovo di Porto
Manziana
Monte Porzio Catone
Morlupo
Casal Palocco
Villa Adriana
Sonnino
Arpino
Boville Ernica
Montecassino
Ceprano
Cervaro
Paliano
Roccasecca
Alife
Carinola
Casapulla
Cesa
Curti
Frignano
Grazzanise
Portico di Caserta
Recale
Sparanise
Succivo
Cellole
Airola
Agerola
Casamicciola Terme
Castello di Cisterna
Cimitile
Mariglianella
Meta
Avvocata
Stella
Monterusciello
Roccarainola
Sant'Angelo d'Ischia
Striano
Avella
Grottaminarda
Mirabella Eclano
Montella
Serino
Acciaroli
Roccadaspide
Sant'Egidio del Monte Albino
Teggiano
Vallo della Lucania
Pratola Peligna
Bellante
Campli
Castellalto
Montorio al Vomano
Loreto Aprutino
Pianella
Bojano
Larino
Cagnano Varano
Troia
Vico del Gargano
San Paolo
Toritto
Castellaneta Marina
Leporano
Palagianello
Erchie
Calimera
Lequile
Melissano
Novoli
Salice Salentino
San Cesario di Lecce
Vernole
Senise
Tito
Metaponto
Montalbano Jonico
Scanzano Jonico
Cariati
Fuscaldo
Roggiano Gravina
San Marco Argentano
Spezzano Albanese
Trebisacce
Borgia
Catanzaro Lido
Soverato
Bovalino
Rizziconi
Segesta
Petrosino
Misiliscemi
Altavilla Milicia
Caccamo
Isola delle Femmine
San Giuseppe Jato
Gioiosa Marea
Torregrotta
Villafranca Tirrena
Terme Vigliatore
Casteltermini
Naro
Racalmuto
San Giovanni Gemini
Sommatino
Agira
Pietraperzia
Regalbuto
Valguarnera Caropepe
Militello in Val di Catania
Nicolosi
San Pietro Clarenza
Santa Maria di Licodia
Santa Venerina
Valverde
Viagrande
Chiaramonte Gulfi
Canicattini Bagni
Solarino
Sortino
Poltu Quatu
Ittiri
Sennori
Isola Rossa
Porto San Paolo
Dorgali
Oliena
Decimomannu
Maracalagonis
Uta
Casarsa della Delizia
Pasiano di Pordenone
Prata di Pordenone
Zoppola
Bosa
Candelo
Vigliano Biellese
Colico
Galbiate
Missaglia
Oggiono
Olginate
Lodi Vecchio
Novafeltria
Pizzo
Gravellona Toce
Pallanza-Intra-Suna
Bellusco
Carnate
Cogliate
Lazzate
Lesmo
Macherio
Sovico
Triuggio
Vedano al Lambro
Monte Urano
Castel del Monte
San Gavino Monreale
San Sperate
Sanluri
Basel Mulhouse Airport
Foggia Airport
Lugano Airport
Pantelleria Airport
Salzburg Airport
Brescia Montichiari Airport
Vienna Airport
Kitzbühel
Klagenfurt
Villach
Andermatt
Grindelwald
Pontresina
Aix-en-Provence
Èze
Montgenèvre
Villefranche-sur-Mer
Rijeka
Napoli Mergellina Port
Portoferraio Port
Positano Port
Pozzallo Port
Venezia Fusina Port
Nova Gorica
Piran
Como Lago
Formia-Gaeta
Napoli Campi Flegrei
Pesaro Station
Almese
Bussoleno
Buttigliera Alta
Cambiano
Castiglione Torinese
Nole
Strambino
Susa
Mappano
Alagna Valsesia
Cerano
Bagnolo Piemonte
Canale
Caraglio
Centallo
Ceva
Sommariva del Bosco
Verzuolo
Villanova Mondovì
Costigliole d'Asti
Villanova d'Asti
Arquata Scrivia
Serravalle Scrivia
Diano Marina
Vallecrosia
Ceriale
Busalla
Casarza Ligure
Cogorno
Paraggi
Sant'Olcese
Follo
Carnago
Casorate Sempione
Cavaria con Premezzo
Ferno
Sumirago
Venegono Inferiore
Albavilla
Argegno
Bregnano
Carugo
Guanzate
Laglio
Lipomo
Rovello Porro
Tavernerio
Uggiate con Ronago
Santa Caterina Valfurva
Arconate
Romano Banco
Cambiago
Dairago
Marcallo con Casone
Brera
Navigli
Pantigliate
Pozzo d'Adda
Pregnana Milanese
Robecco sul Naviglio
San Giorgio su Legnano
Truccazzano
Zibido San Giacomo
Villa Cortese
Almè
Almenno San Bartolomeo
Almenno San Salvatore
Bolgare
Boltiere
Bonate Sotto
Brignano Gera d'Adda
Calcinate
Chiuduno
Cisano Bergamasco
Ciserano
Ghisalba
Gorle
Grassobbio
Mapello
Palosco
Pedrengo
Ponteranica
Ranica
Sarnico
Spirano
Villa d'Almè
Villa di Serio
Castelcovati
Corte Franca
San Sebastiano
Pontoglio
Prevalle
Quinzano d'Oglio
Rudiano
Torbole Casaglia
Villanuova sul Clisi
Belgioioso
Cassolnovo
Casteggio
Cava Manara
Cilavegna
Landriano
Mede
Robbio
San Martino Siccomario
Sannazzaro de' Burgondi
Siziano
Vidigulfo
Castelverde
Offanengo
Pizzighettone
Spino d'Adda
Bagnolo San Vito
Guidizzolo
Marcaria
Moglia
Ostiglia
Poggio Rusco
Quistello
Sarentino
Silandro
Valle Aurina
Vipiteno
Borgo Valsugana
Cles
Marilleva
Mezzolombardo
Predaia
San Giovanni di Fassa
Val di Fassa
Arcole
Buttapietra
Casaleone
Mozzecane
Povegliano Veronese
Ronco all'Adige
Soave
Villa Bartolomea
Asiago
Bolzano Vicentino
Brendola
Castelgomberto
Longare
Montebello Vicentino
Quinto Vicentino
Recoaro Terme
Santorso
Sarego
Torrebelvicino
Villaverla
Zanè
Zugliano
Barbarano Mossano
Colceresa
Santa Giustina
Setteville
Altivole
Borso del Grappa
Castello di Godego
Cornuda
Crocetta del Montello
Fontanelle
Fonte
Gaiarine
Godega di Sant'Urbano
Nervesa della Battaglia
Salgareda
San Fior
Sernaglia della Battaglia
Vazzola
Pieve del Grappa
Campagna Lupia
Ceggia
Fossalta di Portogruaro
Fossò
Meolo
Noventa di Piave
Piazza San Marco
Brugine
Campo San Martino
Cervarese Santa Croce
Codevigo
Galliera Veneta
Massanzago
Ospedaletto Euganeo
San Giorgio in Bosco
Torreglia
Villanova di Camposampiero
Borgo Veneto
Rosolina
Buja
Fagagna
Lignano Pineta
Majano
Manzano
Martignacco
Pavia di Udine
Pozzuolo del Friuli
Remanzacco
San Giovanni al Natisone
Rivignano Teor
Fiumicello Villa Vicentina
Gradisca d'Isonzo
San Canzian d'Isonzo
San Dorligo della Valle
Cadeo
Pontenure
Rivergaro
San Giorgio Piacentino
Busseto
Fontanellato
Fornovo di Taro
Fabbrico
Gattatico
Gualtieri
Poviglio
Rio Saliceto
San Polo d'Enza
Medolla
Ravarino
San Cesario sul Panaro
San Prospero
Baricella
Castello d'Argile
Castiglione dei Pepoli
Dozza
Marzabotto
Monterenzio
Monzuno
Pieve di Cento
Alto Reno Terme
Ostellato
Riolo Terme
Bagno di Romagna
Castrocaro Terme e Terra del Sole
Longiano
Mercato Saraceno
Predappio
Gabicce Mare
Montelabbate
Pergola
Urbania
Terre Roveresche
Maiolati Spontini
Monte San Vito
Ostra
Camerino
Montecosaro
Pollenza
Bagni di Lucca
Castelnuovo di Garfagnana
Larciano
Uzzano
Dicomano
Uffizi
Marina di Campo
San Vincenzo
Buti
Calci
Capannoli
Pomarance
San Miniato Basso
Anghiari
Loro Ciuffenna
Poppi
Subbiano
Pratovecchio Stia
Laterina Pergine Valdarno
Abbadia San Salvatore
Chianciano Terme
San Casciano dei Bagni
Gualdo Cattaneo
Nocera Umbra
Panicale
Lago Trasimeno
Torgiano
Acquapendente
Capranica
Sutri
Cittaducale
Poggio Mirteto
Gallicano nel Lazio
Genazzano
Labico
Marcellina
Olevano Romano
Casal de' Pazzi
Fontana di Trevi
Parioli
Piazza di Spagna
Piazza Navona
Sacrofano
Monte San Biagio
Santi Cosma e Damiano
Arce
Piedimonte San Germano
Sant'Elia Fiumerapido
Bellona
Caiazzo
Calvi Risorta
Carinaro
Pignataro Maggiore
Vairano Patenora
Villa di Briano
Vitulazio
Casapesenna
San Marco Evangelista
Apice
Telese Terme
Lettere
Bagnoli
Chiaiano
Miano
Montecalvario
Piscinola
Poggioreale
Posillipo
San Giovanni a Teduccio
Pimonte
San Vitaliano
Scisciano
Lioni
Albanella
Altavilla Silentina
Camerota
Conca dei Marini
Furore
Montesano sulla Marcellana
Olevano sul Tusciano
San Cipriano Picentino
Sapri
Castel di Sangro
Luco dei Marsi
Tagliacozzo
Trasacco
Notaresco
Silvi Marina
Collecorvino
Manoppello
Casalbordino
Casoli
Fossacesia
Campomarino
Montenero di Bisaccia
Ascoli Satriano
Carapelle
Lesina
Mattinata
San Paolo di Civitate
Sammichele di Bari
Avetrana
Carosino
Cellino San Marco
San Donaci
San Michele Salentino
Alessano
Alliste
Collepasso
Corigliano d'Otranto
Corsano
Guagnano
Salento
Poggiardo
Pescoluse
San Donato di Lecce
Sannicola
Scorrano
Torre Lapillo
Genzano di Lucania
Lagonegro
Picerno
Pignola
Sant'Arcangelo
Nova Siri
Tricarico
Sibari
Praia a Mare
Quattromiglia
Rogliano
San Lucido
Tortora
Rossano Stazione
Chiaravalle Centrale
Curinga
Girifalco
Sellia Marina
Caulonia
Cinquefrondi
Gioiosa Ionica
Marina di Gioiosa Ionica
Montebello Jonico
Motta San Giovanni
Roccella Ionica
Calatafimi-Segesta
Casa Santa
Balestrate
Borgetto
Campofelice di Roccella
Gangi
Lercara Friddi
Marineo
Montelepre
Piana degli Albanesi
Brolo
Castelmola
Pace del Mela
Rometta
San Filippo del Mela
Mazzarò
Tortorici
Acquedolci
Cammarata
Grotte
Scala dei Turchi
Sambuca di Sicilia
Santa Margherita di Belice
Santa Caterina Villarmosa
Serradifalco
Vizzini
Ossi
Costa Paradiso
Puntaldia
Orosei
Settimo San Pietro
Caneva
Roveredo in Piano
Sesto al Reghena
Olgiate Molgora
Robbiate
Verderio
Mulazzano
Tavazzano con Villavesco
Zelo Buon Persico
Morciano di Romagna
Montescudo-Monte Colombo
Vernio
Le Castella
Mesoraca
Strongoli
Filadelfia
Mileto
Nicotera
Serra San Bruno
Villadossola
Albiate
Barlassina
Briosco
Cavenago di Brianza
Ceriano Laghetto
Busnago
Montegiorgio
Spinazzola
Arbus
Carloforte
Domusnovas
Gonnosfanadiga
San Giovanni Suergiu
Villasor
Graz
St. Anton am Arlberg
Chur
Täsch
Annecy
Avignon
Briançon
Chambéry
Grenoble
Méribel
Opatija
Umag
Golfo Aranci Port
Palau Port
Reggio Calabria Port
Siracusa Port
Taranto Port
Milano Porta Genova
Monterosso Station
Roma Tuscolana
Terontola-Cortona
Bricherasio
Candiolo
Cavour
Sansicario
Condove
Favria
Lanzo Torinese
Montanaro
Rosta
San Benigno Canavese
San Francesco al Campo
Sant'Ambrogio di Torino
Torre Pellice
Verolengo
Vigone
Villafranca Piemonte
Villastellone
Cigliano
Serravalle Sesia
Borgo Ticino
Gozzano
Grignasco
Romentino
Varallo Pombia
Gattico-Veruno
Cavallermaggiore
Cervasca
Dogliani
Prato Nevoso
Montà
Peveragno
Castellazzo Bormida
Castelnuovo Scrivia
Gavi
Pozzolo Formigaro
Châtillon
Sarre
Camporosso
Albissola Marina
Borghetto Santo Spirito
Carcare
Celle Ligure
Varigotti
Bogliasco
Ronco Scrivia
Ameglia
Tellaro
Albizzate
Angera
Arsago Seprio
Azzate
Besnate
Cantello
Caronno Varesino
Castronno
Cocquio-Trevisago
Gazzada Schianno
Gorla Maggiore
Ispra
Jerago con Orago
Lavena Ponte Tresa
Lonate Ceppino
Mornago
Solbiate Olona
Viggiù
Alzate Brianza
Arosio
Binago
Canzo
Capiago Intimiano
Casnate con Bernate
Figino Serenza
Lurago d'Erba
Montano Lucino
Porlezza
Colverde
Solbiate con Cagno
Passo dello Stelvio
Cosio Valtellino
Grosio
Talamona
Teglio
Albairate
Buscate
Casorezzo
Cerro al Lambro
Robecchetto con Induno
Rodano
Rosate
Santo Stefano Ticino
Trezzano Rosa
Vanzaghello
Vermezzo con Zelo
Arcene
Bottanuco
Brusaporto
Calcio
Carobbio degli Angeli
Carvico
Cividate al Piano
Gandino
Gazzaniga
Gorlago
Leffe
Lovere
Mozzanica
Osio Sopra
Pontirolo Nuovo
Pradalunga
Presezzo
San Giovanni Bianco
San Paolo d'Argon
San Pellegrino Terme
Sovere
Telgate
Vertova
Villa d'Adda
Val Brembilla
Borgo San Giacomo
Breno
Capriano del Colle
Cellatica
Collebeato
Dello
Edolo
Esine
Gambara
Gottolengo
Manerba del Garda
Montirone
Nuvolera
San Paolo
Poncarale
Roccafranca
San Zeno Naviglio
Trenzano
Piancogno
Certosa di Pavia
Dorno
Giussago
Gropello Cairoli
Rivanazzano Terme
Bagnolo Cremasco
Canneto sull'Oglio
Castel d'Ario
Castellucchio
Monzambano
Rodigo
Borgo Mantovano
Campo Tures
Chiusa
Egna
Laces
Lagundo
Malles Venosta
Naturno
Obereggen
Solda
Baselga di Pinè
Val di Fiemme
Dro
Mezzocorona
Predazzo
Storo
Ledro
Altopiano della Vigolana
Primiero San Martino di Castrozza
Vallelaghi
Ville d'Anaunia
Albaredo d'Adige
Cavaion Veronese
Gazzo Veronese
Illasi
Minerbe
San Giovanni Ilarione
Valpolicella
Tregnago
Veronella
Zimella
Montecchio Precalcino
Nove
Sarcedo
Valbrenta
Lusiana Conco
Limana
Longarone
Cappella Maggiore
Codognè
Colle Umberto
Giavera del Montello
Mansuè
Maser
Povegliano
San Pietro di Feletto
San Polo di Piave
Tarzo
Pramaggiore
Torre di Mosto
Rialto
Anguillara Veneta
Arzergrande
Cartura
Casale di Scodosia
Casalserugo
Correzzola
Grantorto
Rovolon
Saccolongo
San Pietro in Gu
Veggiano
Villa del Conte
Ariano nel Polesine
Albarella
Villadose
Basiliano
Gonars
Mortegliano
Pagnacco
Palmanova
Povoletto
Reana del Rojale
Tarvisio
Sistiana
Alseno
Caorso
Castell'Arquato
Castelvetro Piacentino
Gossolengo
Monticelli d'Ongina
Ponte dell'Olio
Fidenza Village
Fontevivo
Lesignano de' Bagni
Sala Baganza
San Secondo Parmense
Soragna
Boretto
Brescello
Campagnola Emilia
Campegine
Casina
Marano sul Panaro
Zocca
Bentivoglio
Gaggio Montano
Galliera
Mordano
Lido degli Estensi
Lagosanto
Mirabilandia
Solarolo
Modigliana
Acqualagna
Gradara
San Costanzo
Sassocorvaro Auditore
Agugliano
Portonovo
Arcevia
Castelbellino
Corinaldo
Cupramontana
Castelraimondo
Mogliano
Cupra Marittima
Monsampolo del Tronto
Offida
Fosdinovo
Licciana Nardi
Villafranca in Lunigiana
Coreglia Antelminelli
Chiesina Uzzanese
Ponte Vecchio
Firenzuola
Gambassi Terme
Castelfalfi
Vaglia
Marina di Bibbona
Campo nell'Elba
Marina di Cecina
Rosignano Solvay-Castiglioncello
Palaia
Peccioli
Terricciola
Crespina Lorenzana
Capolona
Rapolano Terme
Sarteano
Castiglion del Bosco
Castel del Piano
Ansedonia
Talamone
Scansano
Bevagna
Norcia
Passignano sul Trasimeno
Acquasparta
Montecastrilli
San Gemini
Stroncone
Bassano Romano
Canino
Caprarola
Vignanello
Vitorchiano
Borgorose
Carpineto Romano
Guidonia
Montelibretti
Fiera di Roma
Giardinetti-Tor Vergata
Sant'Angelo Romano
Tolfa
Trevignano Romano
Marina di Ardea-Tor San Lorenzo
Tor Lupara
Roccagorga
Aquino
Castro dei Volsci
Piglio
Ripi
Supino
Torrice
Alvignano
Arienzo
Cancello ed Arnone
Cervino
Francolise
Pietramelara
San Tammaro
Baia Domizia
Guardia Sanframondi
Morcone
San Bartolomeo in Galdo
Camposano
Arpino
Ischia Porto
Lacco Ameno
San Ferdinando
Visciano
Massa di Somma
Baiano
Calitri
Forino
Montemiletto
Mugnano del Cardinale
San Martino Valle Caudina
Cilento
Ascea
Bracigliano
Buccino
Casal Velino
Centola
Giffoni Sei Casali
Padula
Polla
Sassano
Capistrello
Carsoli
Civitella del Tronto
Corropoli
Isola del Gran Sasso d'Italia
Nereto
Sant'Omero
Popoli Terme
Bucchianico
Cupello
Miglianico
San Vito Chietino
Guglionesi
Riccia
San Martino in Pensilis
Santa Croce di Magliano
Trivento
Stornara
Stornarella
Gargano
Cellamare
Valle d'Itria
Fragagnano
Maruggio
Monteiasi
Torchiarolo
Alezio
Andrano
Castrignano del Capo
Gagliano del Capo
Muro Leccese
Santa Maria al Bagno
Neviano
Salve
Soleto
Specchia
Supersano
Tuglie
Uggiano la Chiesa
Bella
Latronico
Marsicovetere
Muro Lucano
Palazzo San Gervasio
Grassano
Irsina
Stigliano
Tursi
Diamante
Morano Calabro
Santa Maria del Cedro
Spezzano della Sila
Terranova da Sibari
Torano Castello
Villapiana
Botricello
Davoli
Gizzeria
Guardavalle
Montepaone
Nocera Terinese
Sersale
Simeri Crichi
Sambiase
Ardore
Condofuri
Laureana di Borrello
Melicucco
Oppido Mamertina
Custonaci
Santa Ninfa
Bisacquino
Cerda
Prizzi
San Cipirello
Capri Leone
Mistretta
Santa Lucia del Mela
Santo Stefano di Camastra
Spadafora
Realmonte
Santo Stefano Quisquina
Siculiana
Butera
Aidone
Assoro
Calascibetta
Catenanuova
Centuripe
Villarosa
Calatabiano
Camporotondo Etneo
Castel di Iudica
Linguaglossa
Mineo
Mirabella Imbaccari
Fontane Bianche
Romazzino
Ploaghe
Budoni
Lanusei
Poetto
Sarroch
Chions
Montereale Valcellina
San Giorgio della Richinvelda
Agnone
Ghilarza
Marrubiu
Santa Giusta
Barzanò
Brivio
Calco
Costa Masnaga
Lomagna
Osnago
La Valletta Brianza
Castiglione d'Adda
San Clemente
Poggio Torriana
Cotronei
Rocca di Neto
Ricadi
Rombiolo
Crevoladossola
Misinto
Ornago
Caponago
Gonnesa
Monastir
Muravera
Portoscuso
Samassi
Senorbì
Serrenti
Villaputzu
Elba Airport
Zagreb Airport
Ischgl
Sölden
Brig
Klosters
Lauterbrunnen
Martigny
Saas-Fee
Sion
St. Gallen
Zug
Garmisch-Partenkirchen
Beaulieu-sur-Mer
Grasse
Roquebrune-Cap-Martin
Saint-Paul-de-Vence
Tignes
Toulon
Val Thorens
Split
Vaduz
Castellammare di Stabia Port
Formia Port
Kranjska Gora
Postojna
Agrigento Centrale
Agropoli-Castellabate
Alessandria Station
Aosta Station
Assisi Station
Asti Station
Barletta Station
Benevento Station
Bressanone Station
Camucia-Cortona
Cefalù Station
Cesena Station
Cosenza Station
Cremona Station
Cuneo Station
Domodossola Station
Fasano Station
Foligno Station
Forlì Station
Grosseto Station
Latina Station
Lecco Station
Mantova Station
Merano Station
Monopoli Station
Monza Station
Novara Station
Olbia Station
Orte Station
Orvieto Station
Ostuni Station
Paola Station
Pavia Station
Peschiera del Garda Station
Pisa San Rossore
Pompei Station
Pordenone Station
Potenza Centrale
Rapallo Station
Riccione Station
Rovereto Station
Rovigo Station
Sanremo Station
Sapri Station
Sassari Station
Savona Station
Stresa Station
Termoli Station
Terni Station
Tirano Station
Varese Station
Ventimiglia Station
Viareggio Station
Villa San Giovanni Station
Airasca
Baldissero Torinese
Borgofranco d'Ivrea
Forno Canavese
Givoletto
Mathi
Mazzè
Pavone Canavese
Pecetto Torinese
Piobesi Torinese
Pont Canavese
Riva presso Chieri
San Carlo Canavese
Sangano
San Secondo di Pinerolo
Sant'Antonino di Susa
Trana
Val della Torre
Villar Perosa
Livorno Ferraris
Quarona
Saluggia
Tronzano Vercellese
Ghemme
Invorio
Romagnano Sesia
Bene Vagienna
Bernezzo
Carrù
Chiusa di Pesio
Manta
Breo
Moretta
Revello
Santo Stefano Belbo
Castagnole delle Lanze
Pontecurone
Sale
San Salvatore Monferrato
Pont-Saint-Martin
Quart
Porto Maurizio
Cengio
Spotorno
Carasco
Ceranesi
Masone
Mignanego
Sori
Bisuschio
Casciago
Cittiglio
Cuasso al Monte
Germignaga
Leggiuno
Morazzone
Oggiona con Santo Stefano
Solbiate Arno
Taino
Travedona-Monate
Bardello con Malgesso e Bregano
Albese con Cassano
Asso
Bulgarograsso
Carimate
Faloppio
Limido Comasco
Locate Varesino
Merone
Ponte Lambro
Vertemate con Minoprio
Gravedona ed Uniti
Berbenno di Valtellina
Dubino
Sondalo
Valdidentro
Basiano
Bellinzago Lombardo
Boffalora sopra Ticino
Carpiano
Casarile
Cisliano
Cusago
Liscate
Mesero
CityLife
Teatro alla Scala
Noviglio
Ossona
San Zenone al Lambro
Vizzolo Predabissi
Ardesio
Bagnatica
Bariano
Calvenzano
Canonica d'Adda
Casazza
Casirate d'Adda
Cene
Comun Nuovo
Covo
Fontanella
Lallio
Levate
Madone
Paladina
Palazzago
Rogno
Rovetta
Sotto il Monte Giovanni XXIII
Suisio
Valbrembo
Sant'Omobono Terme
Artogne
Bagolino
Bienno
Comezzano-Cizzago
Isorella
Lograto
Marcheno
Monticelli Brusati
Nuvolento
Offlaga
Padenghe sul Garda
Paderno Franciacorta
Paratico
Pian Camuno
Pompiano
Roè Volciano
Sabbio Chiese
Urago d'Oglio
Verolavecchia
Vestone
Chignolo Po
Cura Carpignano
Miradolo Terme
San Genesio ed Uniti
Travacò Siccomario
Tromello
Agnadello
Casalbuttano ed Uniti
Dovera
Palazzo Pignano
Sergnano
Vaiano Cremasco
Vailate
Vescovato
Piadena Drizzona
Bozzolo
Cavriana
Medole
Sabbioneta
Val Pusteria
Lasa
Nova Ponente
Ora
Racines
San Lorenzo di Sebato
Terlano
Varna
Avio
Brentonico
Civezzano
Val di Sole
Tione di Trento
Villa Lagarina
Novella
Castagnaro
Costermano sul Garda
Fumane
Montecchia di Crosara
Roncà
Salizzole
Sanguinetto
Brogliano
Carrè
Cartigliano
Fara Vicentino
Grisignano di Zocco
Grumolo delle Abbadesse
Lugo di Vicenza
Pojana Maggiore
Roana
San Vito di Leguzzano
Sossano
Agordo
Cesiomaggiore
Pedavena
Pieve di Cadore
Arcade
Cessalto
Chiarano
Follina
Gorgo al Monticano
Monastier di Treviso
Morgano
Ormelle
Orsago
Vidor
Annone Veneto
Porto Santa Margherita
Eraclea Mare
Fossalta di Piave
Giudecca
Bagnoli di Sopra
Battaglia Terme
Galzignano Terme
Gazzo
Pernumia
Pontelongo
Pozzonovo
Stanghella
Tribano
Castelmassa
Ceregnano
Fiesso Umbertiano
Loreo
Lusia
Polesella
Rosolina Mare
San Martino di Venezze
Taglio
Bagnaria Arsa
Buttrio
Castions di Strada
Lestizza
Premariacco
Sedegliano
Talmassons
Romans d'Isonzo
Bobbio
Cortemaggiore
Gragnano Trebbiense
Lugagnano Val d'Arda
Vigolzone
Bedonia
Neviano degli Arduini
Carpineti
Canossa
Rolo
Toano
Vezzano sul Crostolo
Villa Minozzo
Ventasso
Bastiglia
Guiglia
Prignano sulla Secchia
San Possidonio
Castel Guelfo di Bologna
Grizzana Morandi
Loiano
Monghidoro
San Benedetto Val di Sambro
Voghiera
Goro
Civitella di Romagna
Santa Sofia
Sarsina
Mondavio
Sant'Angelo in Vado
Cerreto d'Esi
Grotte di Frasassi
Numana
Polverigi
Santa Maria Nuova
Serra de' Conti
Sirolo
Appignano
Montefano
Montelupone
San Ginesio
Acquaviva Picena
Colli del Tronto
Ripatransone
Porto d'Ascoli
Gallicano
Montecarlo
Pescaglia
Montaione
Autodromo del Mugello
Capoliveri
Baratti
Porto Azzurro
Fauglia
Piazza dei Miracoli
Lucignano
Casole d'Elsa
Piancastagnaio
Arcidosso
Maremma
Magliano in Toscana
Scarlino
Sorano
Bettona
Cannara
Collazzone
Giano dell'Umbria
Massa Martana
Piegaro
Tuoro sul Trasimeno
Bolsena
Corchiano
Monterosi
Oriolo Romano
Vasanello
Contigliano
Magliano Sabina
Montopoli di Sabina
Allumiere
Canale Monterano
Colonna
Villanova
Torvaianica
Casal Bertone
Castel Romano Designer Outlet
Cinecittà
Pantheon
Prati
Stadio Olimpico
Testaccio
Villa Borghese
Sant'Oreste
Vicovaro
Castelforte
Lenola
Norma
Amaseno
Atina
Castrocielo
Esperia
Pofi
Castel Morrone
Gioia Sannitica
Roccamonfina
Falciano del Massico
Cerreto Sannita
Cusano Mutri
Faicchio
Limatola
Moiano
Paduli
San Nicola Manfredi
San Salvatore Telesino
Sant'Angelo a Cupolo
Solopaca
Casola di Napoli
Chiaia
Pendino
San Pietro a Patierno
Vicaria
Tufino
Aiello del Sabato
Altavilla Irpina
Bisaccia
Frigento
Gesualdo
Lauro
Montecalvo Irpino
Nusco
Pratola Serra
Rotondi
Sant'Angelo dei Lombardi
Sperone
Marina di Ascea
Colliano
Oliveto Citra
Palomonte
San Giovanni a Piro
San Gregorio Magno
Serre
Tramonti
Balsorano
Magliano de' Marsi
Pescina
Pizzoli
San Benedetto dei Marsi
Colonnella
Morro d'Oro
Alanno
Cappelle sul Tavo
Rosciano
Scafa
Castel Frentano
Orsogna
Paglieta
Ripa Teatina
Tollo
Torrevecchia Teatina
Cercemaggiore
Petacciato
Bovino
Carpino
Deliceto
Ischitella
Rodi Garganico
Serracapriola
Pugnochiuso
Capitolo
Montemesola
Paolo VI
Torricella
Selva di Fasano
Rosa Marina
Arnesano
Carpignano Salentino
Castrignano de' Greci
Cursi
San Foca
Miggiano
Minervino di Lecce
San Pietro in Lama
Sogliano Cavour
Spongano
Atella
Brienza
Francavilla in Sinni
Marsico Nuovo
Moliterno
Oppido Lucano
Pietragalla
Rapolla
Pomarico
Altomonte
Dipignano
Fagnano Castello
Lattarico
Rose
San Demetrio Corone
San Pietro in Guarano
Saracena
Corigliano Scalo
Cropani
Falerna
Maida
San Pietro a Maida
Tiriolo
Bianco
Bova Marina
Brancaleone
Campo Calabro
Platì
San Luca
Sant'Eufemia d'Aspromonte
San Ferdinando
Gibellina
Alia
Bolognetta
Caltavuturo
Castellana Sicula
Ciminna
Collesano
Montemaggiore Belsito
Polizzi Generosa
Torretta
Valledolmo
Francavilla di Sicilia
Furnari
Portorosa
Naso
Nizza di Sicilia
Piraino
Roccalumera
San Fratello
Saponara
Venetico
Torrenova
Bivona
Caltabellotta
Cattolica Eraclea
Delia
Vallelunga Pratameno
Gagliano Castelferrato
Maletto
Piedimonte Etneo
Mazzarrone
Maniace
Ragalna
Punta Secca
Portopalo di Capo Passero
Bono
Bonorva
Buddusò
Calangianus
Pittulongu
Portisco
Olmedo
Porto Rafael
Usini
Valledoria
Porto Ottiolu
Bari Sardo
Baunei
Fonni
Orgosolo
Tertenia
San Quirino
Valvasone Arzene
Arborea
Mogoro
Bosa Marina
Cavaglià
Gaglianico
Mongrando
Occhieppo Inferiore
Ponderano
Ballabio
Bellano
Cassago Brianza
Cernusco Lombardone
Civate
Malgrate
Molteno
Monticello Brianza
Nibionno
Paderno d'Adda
Borghetto Lodigiano
Massalengo
San Martino in Strada
Somaglia
Viserba
Fornacelle
Briatico
Jonadi
San Calogero
Burago di Molgora
Mezzago
Renate
Sulbiate
Veduggio con Colzano
Roncello
Amandola
Decimoputzu
San Vito
Santadi
Porto Pino
Sardara
Siliqua
Teulada
Ussana
Villamassargia
Cannes Mandelieu Airport
Klagenfurt Airport
Pula Airport
Hallstatt
Lech
Lienz
Seefeld in Tirol
Arosa
Bad Ragaz
Celerina
Samedan
Sils Maria
Silvaplana
Prague
Frankfurt
Stuttgart
Barcelona
Évian-les-Bains
Lourdes
Saint-Raphaël
Dubrovnik
Zadar
Budapest
Anzio Port
Casamicciola Port
Lipari Port
Porto Santo Stefano Port
Procida Port
Santa Teresa Gallura Port
Termoli Port
Gorizia Centrale
Orbetello-Monte Argentario
Verbania-Pallanza
Balangero
Banchette
Bibiana
Bosconero
Cafasse
Caselette
Coazze
Corio
Frossasco
Montalto Dora
Oulx
Perosa Argentina
Pinasca
Piscina
Robassomero
Romano Canavese
San Gillio
San Giusto Canavese
San Raffaele Cimena
Scalenghe
Juventus Stadium
Valperga
Villarbasse
Villar Dora
Briga Novarese
San Maurizio d'Opaglio
Beinette
Caramagna Piemonte
Costigliole Saluzzo
Diano d'Alba
Garessio
Guarene
Marene
Narzole
Neive
Paesana
Piasco
Pocapaglia
Roccavione
Sanfrè
Sommariva Perno
Vicoforte
Villafalletto
Castelnuovo Don Bosco
Moncalvo
Villafranca d'Asti
Cassine
Viguzzolo
Entrèves
Gressan
Nus
Saint-Christophe
Saint-Pierre
Ospedaletti
Riva Ligure
San Bartolomeo al Mare
Millesimo
Stella
San Fruttuoso
Campo Ligure
Casella
Boccadasse
Pegli
Moneglia
Rossiglione
Savignone
Riccò del Golfo di Spezia
Biandronno
Brebbia
Buguggiate
Cugliate-Fabiasco
Cunardo
Cuveglio
Daverio
Gemonio
Marchirolo
Porto Ceresio
Saltrio
Carbonate
Carlazzo
Cassina Rizzardi
Cucciago
Dongo
Fenegrò
Grandate
Maslianico
Novedrate
Senna Comasco
Veniano
Alta Valle Intelvi
Centro Valle Intelvi
Albosaggia
Ardenno
Delebio
Montagna in Valtellina
Prata Camportaccio
Samolaco
Valdisotto
Villa di Tirano
Milanofiori
Bernate Ticino
Dresano
Grezzago
Masate
Bicocca
Castello Sforzesco
Bettola-Zeloforomagno
Tribiano
Vernate
Antegnate
Caprino Bergamasco
Casnigo
Castel Rozzone
Castione della Presolana
Cenate Sotto
Chignolo d'Isola
Costa di Mezzate
Credaro
Endine Gaiano
Filago
Fiorano al Serio
Foresto Sparso
Fornovo San Giovanni
Misano di Gera d'Adda
Montello
Mornico al Serio
Pontida
Azzano Mella
Calvagese della Riviera
Piazza
Mairano
Malonno
Marone
Ome
Pavone del Mella
Pozzolengo
Pralboino
Puegnago del Garda
Remedello
Sale Marasino
San Felice del Benaco
Serle
Albuzzano
Bressana Bottarone
Godiasco Salice Terme
Torrevecchia Pia
Solaro
Varzi
Vellezzo Bellini
Villanterio
Zinasco
Gussola
Madignano
Ostiano
Persico Dosimo
Ripalta Cremasca
Romanengo
Sesto ed Uniti
Sospiro
Trescore Cremasco
Acquanegra sul Chiese
Castelbelforte
Dosolo
Gazoldo degli Ippoliti
Sant'Antonio
Badia
Cornedo all'Isarco
Fiè allo Sciliar
Val di Funes
Gais
Marebbe
Naz-Sciaves
Carezza
Parcines
Prato allo Stelvio
Rasun-Anterselva
Rio di Pusteria
Salorno sulla strada del vino
San Genesio Atesino
San Leonardo in Passiria
San Martino in Passiria
Scena
Termeno sulla strada del vino
Ultimo
Valdaora
Vandoies
Aldeno
Caldonazzo
Cavedine
Folgaria
San Michele all'Adige
Tesero
Volano
Comano Terme
Castel Ivano
Sella Giudicarie
Terre d'Adige
Belfiore
Bosco Chiesanuova
Isola Rizza
Marano di Valpolicella
Nogarole Rocca
Pastrengo
San Pietro di Morubio
Sorgà
Arsiero
Bressanvido
Castegnero
Cogollo del Cengio
Gambellara
Monte di Malo
Montegalda
Montorso Vicentino
Nanto
Orgiano
Pove del Grappa
Valli del Pasubio
Val Liona
Auronzo di Cadore
Fonzaso
Lamon
Sospirolo
Val di Zoldo
Cavaso del Tomba
Cimadolmo
Fregona
Meduna di Livenza
Miane
Sarmede
Cinto Caomaggiore
Cona
Noventa di Piave Designer Outlet
Agna
Baone
Bovolenta
Mejaniga
Lozzo Atestino
Merlara
Polverara
San Pietro Viminario
Vo'
Canaro
Castelnovo Bariano
Stienta
Trecenta
Aquileia
Artegna
Cassacco
Corno di Rosazzo
Faedis
Lignano Riviera
Osoppo
Palazzolo dello Stella
Pradamano
Ragogna
Ruda
Terzo d'Aquileia
Torviscosa
Varmo
Fogliano Redipuglia
Bettola
Sarmato
Alta Val Tidone
Roccabianca
Polesine Zibello
Baiso
Viano
Camposanto
Fanano
Lama Mocogno
Montese
Borgo Tossignano
Casalfiumanese
Castel di Casio
Progresso
Jolanda di Savoia
Sant'Agata sul Santerno
Roncofreddo
Sogliano al Rubicone
San Lorenzo in Campo
Castelplanio
Monsano
Monte Roberto
Ostra Vetere
Serra San Quirico
Conero
Sarnano
Acquasanta Terme
Castignano
Comunanza
Stazzema
Marliana
Barberino Designer Outlet
Fortezza da Basso
Oltrarno
Piazzale Michelangelo
Marradi
Bibbona
Marina di Castagneto Carducci
Procchio
Populonia
Suvereto
Rio
Castel Focognano
Marciano della Chiana
Pieve Santo Stefano
Buonconvento
Bagni San Filippo
Cetona
Civitella Paganico
Cascia
Castel Ritaldi
Citerna
Valfabbrica
Arrone
Castel Viscardo
Fabro
Cascata delle Marmore
Blera
Canepina
Gallese
Marta
Valentano
Forano
Terminillo
Scandriglia
Bellegra
Mazzano Romano
Tor Tre Teste
San Polo dei Cavalieri
San Vito Romano
Maenza
Spigno Saturnia
Alvito
Casalvieri
Castelliri
Fontana Liri
Morolo
Patrica
Pico
San Giorgio a Liri
San Giovanni Incarico
Serrone
Mignano Monte Lungo
Pastorano
Pietravairano
Rocca d'Evandro
Amorosi
Ceppaloni
Foglianise
Pietrelcina
San Giorgio La Molara
San Leucio del Sannio
San Marco dei Cavoti
Torrecuso
Vitulano
Grotta Azzurra
Casamarciano
Ischia Ponte
San Paolo Bel Sito
Serrara Fontana
Bagnoli Irpino
Caposele
Contrada
Flumeri
Fontanarosa
Manocalzati
Montefalcione
Montemarano
Prata di Principato Ultra
Sirignano
Sturno
Vallata
Volturara Irpina
Acerno
Contursi Terme
Santa Marina
Sicignano degli Alburni
Vibonati
Civitella Roveto
Scoppito
Tornimparte
Lettomanoppello
Moscufo
Torre de' Passeri
Altino
Casalincontrada
Crecchio
Gissi
Scerni
Torino di Sangro
Ferrazzano
Ripalimosani
Vinchiaturo
Biccari
Orsara di Puglia
Poggio Imperiale
Zapponeta
Torre a Mare
Faggiano
Campomarino di Maruggio
Marina di Pulsano
Botrugno
Castri di Lecce
Diso
Baia Verde
Morciano di Leuca
Santa Cesarea Terme
Tiggiano
Punta Prosciutto
Barile
Filiano
Rivello
Rotonda
Ruoti
San Fele
Tolve
Tramutola
Vietri di Potenza
Viggianello
Viggiano
Paterno
Salandra
Amendolara
Aprigliano
Bonifati
Carolei
Castiglione Cosentino
Celico
Cerisano
Fiumefreddo Bruzio
Francavilla Marittima
Longobucco
Mandatoriccio
Marano Marchesato
Marano Principato
Mormanno
Rocca Imperiale
Rovito
San Lorenzo del Vallo
Verbicaro
Badolato
Decollatura
Gimigliano
Satriano
Serrastretta
Settingiano
Soveria Mannelli
Squillace
Africo
Delianuova
Grotteria
Mammola
Monasterace
Pellaro
San Giorgio Morgeto
Seminara
Buseto Palizzolo
Camporeale
Castronovo di Sicilia
Chiusa Sclafani
Lascari
Mezzojuso
Petralia Soprana
Petralia Sottana
Pollina
Trappeto
Vicari
Villafrati
Capizzi
Caronia
Castell'Umberto
Falcone
Furci Siculo
Gaggi
Monforte San Giorgio
San Pier Niceto
San Piero Patti
Sant'Angelo di Brolo
Tusa
San Leone Mosè
Alessandria della Rocca
Castrofilippo
Cianciana
Montevago
San Biagio Platani
Campofranco
Milena
Nissoria
Aci Bonaccorsi
Castiglione di Sicilia
Licodia Eubea
Raddusa
San Michele di Ganzaria
Giarratana
Monterosso Almo
Liscia di Vacca
Berchidda
Nulvi
Oschiri
Osilo
Porto Pollo
Pattada
Capo Testa
Thiesi
Uri
Loiri Porto San Paolo
Capo Coda Cavallo
Bitti
Bolotana
Jerzu
Orani
Torpè
Villagrande Strisaili
Torre delle Stelle
Piancavallo
Morsano al Tagliamento
Polcenigo
Pravisdomini
Rosa
Frosolone
Abbasanta
Samugheo
Uras
Andorno Micca
Cerrione
Occhieppo Superiore
Lessona
Abbadia Lariana
Airuno
Bosisio Parini
Bulciago
Rogeno
Sirtori
Valgreghentino
Vercurago
Casalmaiocco
Caselle Lurani
Cornegliano Laudense
Maleo
San Rocco al Porto
Sordio
Rivazzurra
Saludecio
Pennabilli
San Leo
Cantagallo
Casabona
Cirò
Crucoli
Melissa
Roccabernarda
Scandale
Cessaniti
Limbadi
Sant'Onofrio
Casale Corte Cerro
Ornavasso
Ronco Briantino
Altidona
Falerone
Grottazzolina
Burcei
Calasetta
Fluminimaggiore
Isili
Narcao
Pabillonis
Villamar
Albenga Riviera Airport
Aosta Airport
Bern Airport
Chambéry Airport
Grosseto Airport
Rijeka Airport
St. Moritz Samedan Airport
Taranto Grottaglie Airport
Velden am Wörther See
Medjugorje
Engelberg
Morcote
Poschiavo
Vevey
Cap-d'Ail
Modane
Mougins
Serre Chevalier
Novigrad
Marina di Carrara Port
Porto Empedocle Port
Izola
Maribor
Alassio Station
Albenga Station
Arona Station
Aversa Station
Bardonecchia Station
Battipaglia Station
Belluno Station
Brunico Station
Busto Arsizio Station
Calalzo-Pieve di Cadore-Cortina
Cassino Station
Cecina Station
Chiavari Station
Conegliano Station
Empoli Station
Faenza Station
Fano Station
Fidenza Station
Follonica Station
Frosinone Station
Gallarate Station
Imola Station
Imperia Station
Levanto Station
Maratea Station
Milazzo Station
Monfalcone Station
Oulx Station
Pistoia Station
Polignano a Mare Station
Riomaggiore Station
San Benedetto del Tronto Station
Sarzana Station
Senigallia Station
Sestri Levante Station
Sondrio Station
Spoleto Station
Trani Station
Tropea Station
Vercelli Station
Vibo Valentia-Pizzo
Agliè
Borgone Susa
Cantalupa
Cavagnolo
Feletto
Fiano
Foglizzo
Rivara
Rubiana
San Giorgio Canavese
Sacra di San Michele
Mirafiori
Torrazza Piemonte
Alice Castello
Borgo d'Ale
Borgo Vercelli
Roasio
Caltignaga
Carpignano Sesia
Cureggio
Dormelletto
Fontaneto d'Agogna
Meina
Momo
Suno
Cortemilia
Genola
Robilante
Sanfront
Sant'Albano Stura
Santa Vittoria d'Alba
Vignolo
Buttigliera d'Asti
Castell'Alfero
Incisa Scapaccino
Mombercelli
Montegrosso d'Asti
Valfenera
Bosco Marengo
Felizzano
Molare
Stazzano
Vignole Borbera
Charvensod
Donnas
Verrès
Diano Castello
Pontedassio
Santo Stefano al Mare
Boissano
Borgio Verezzi
Noli
Toirano
Tovo San Giacomo
Villanova d'Albenga
Avegno
Bargagli
Cicagna
Sampierdarena
Sestri Ponente
Voltri
Cavi di Lavagna
Leivi
Mele
Moconesi
Ne
Pieve Ligure
San Colombano Certenoli
Torriglia
Uscio
Zoagli
Beverino
Besano
Caravate
Casale Litta
Comerio
Golasecca
Porto Valtravaglia
Ternate
Varano Borghi
Maccagno con Pino e Veddasca
Cadrezzate con Osmate
Albiolo
Beregazzo con Figliaro
Eupilio
Lambrugo
Luisago
Lurago Marinone
Montorfano
Oltrona di San Mamette
Orsenigo
Valbrona
Valmorea
Chiesa in Valmalenco
Chiuro
Piateda
Ponte in Valtellina
Traona
Valfurva
Ambivere
Arzago d'Adda
Berbenno
Cavernago
Cenate Sopra
Lurano
Morengo
Parre
Sedrina
Torre de' Roveri
Zandobbio
Medolago
Alfianello
Angolo Terme
Barbariga
Berlingo
Berzo Inferiore
Borno
Bovegno
Capo di Ponte
Cividate Camuno
Moniga del Garda
Muscoline
Orzivecchi
Polaveno
Polpenazze del Garda
San Gervasio Bresciano
Bereguardo
Borgarello
Bornasco
Casei Gerola
Gravellona Lomellina
Linarolo
Lomello
Lungavilla
Marcignago
Pieve Porto Morone
Santa Maria della Versa
Torre d'Isola
Corteolona e Genzone
Capralba
Chieve
Monte Cremasco
Montodine
Pianengo
Robecco d'Oglio
Torre de' Picenardi
Casaloldo
Ceresara
Gazzuolo
Motteggiana
Ponti sul Mincio
Rivarolo Mantovano
Solferino
Sustinente
Bronzolo
Campo di Trens
Castelbello-Ciardes
Chienes
Curon Venosta
Falzes
Funes
Laion
Marlengo
Monguelfo-Tesido
Maso Corto
Tirolo
Val di Vizze
Valle di Casies
Velturno
Besenello
Passo Pordoi
Castello-Molina di Fiemme
Giovo
Grigno
Isera
Nago-Torbole
Campo Carlo Magno
Pomarolo
Roncegno Terme
Cembra Lisignago
Madruzzo
Borgo d'Anaunia
Ville di Fiemme
Affi
Badia Calavena
Brenzone sul Garda
Beccacivetta-Azzano
Cerro Veronese
Dolcè
Mezzane di Sotto
Pressana
Roverchiara
Sant'Anna d'Alfaedo
Terrazzo
Torri del Benaco
Trevenzuolo
Vestenanova
Altissimo
Caltrano
San Zeno-San Giuseppe
Chiuppano
Gallio
Monteviale
Pozzoleone
Schiavon
Velo d'Astico
Arsiè
Comelico Superiore
Domegge di Cadore
Malga Ciapela
Santo Stefano di Cadore
Seren del Grappa
Cison di Valmarino
Moriago della Battaglia
Revine Lago
Duna Verde
Gruaro
Teglio Veneto
Boara Pisani
Campodoro
Candiana
Ponso
Sant'Elena
Terrassa Padovana
Villa Estense
Santa Caterina d'Este
Arquà Polesine
Bergantino
Corbola
Costa di Rovigo
Ficarolo
Fratta Polesine
Aiello del Friuli
Arta Terme
Bertiolo
Carlino
Sella Nevea
Coseano
Dignano
Magnano in Riviera
Mereto di Tomba
Moruzzo
Muzzana del Turgnano
Nimis
Paluzza
Paularo
Pocenia
Porpetto
Rive d'Arcano
Santa Maria la Longa
Trasaghis
Turriaco
Calendasco
Gropparello
Pianello Val Tidone
Vernasca
Ziano Piacentino
Bardi
Varano de' Melegari
Montefiorino
Palagano
Pievepelago
Sestola
Lizzano in Belvedere
Lido delle Nazioni
Lido di Spina
Masi Torello
Bagnara di Romagna
Casola Valsenio
Borghi
Galeata
Cantiano
Montecalvo in Foglia
Montefelcino
Monte Porzio
Petriano
Belvedere Ostrense
Camerata Picena
Staffolo
Apiro
Loro Piceno
Urbisaglia
Castorano
Maltignano
Montalto delle Marche
Filattiera
Mulazzo
Camporgiano
Piazza al Serchio
Pieve Fosciana
Ripa-Pozzi-Querceta-Ponterosso
Abetone Cutigliano
Venturina
Castelnuovo di Val di Cecina
Castel San Niccolò
Borgo San Felice
Castiglione d'Orcia
Murlo
Monticchiello
Campagnatico
Cinigiano
Principina a Mare
Santa Fiora
Sovana
Campello sul Clitunno
Chiugiana-La Commenda
Fossato di Vico
Sigillo
Baschi
San Venanzo
Avigliano Umbro
Castel Sant'Elia
Castiglione in Teverina
Graffignano
Grotte di Castro
Ischia di Castro
Vallerano
Vejano
Amatrice
Antrodoco
Cantalice
Leonessa
Poggio Moiano
Poggio Nativo
Stimigliano
Cecchina
Lavinio
Moricone
Poli
La Massimina-Casal Lumbroso
Bagni di Tivoli
Arnara
Ausonia
Broccostella
Giuliano di Roma
Pignataro Interamna
San Vittore del Lazio
Sgurgola
Strangolagalli
Vallecorsa
Vico nel Lazio
Villa Santa Lucia
Baia e Latina
Galluccio
Marzano Appio
Piana di Monte Verna
Riardo
Santa Maria la Fossa
Sant'Angelo d'Alife
Valle di Maddaloni
Apollosa
Baselice
Calvi
Castelvenere
Circello
Colle Sannita
Dugenta
Durazzano
Frasso Telesino
Pago Veiano
Ponte
Pontelandolfo
San Lorenzello
Bomerano
Carbonara di Nola
Mercato
Bonito
Calabritto
Capriglia Irpina
Trescine
Cesinali
Chiusano di San Domenico
Lacedonia
Montefredane
Paternopoli
Pietradefusi
Roccabascerana
San Michele di Serino
Taurasi
Venticano
Atena Lucana
Auletta
Buonabitacolo
Caggiano
Castelnuovo Cilento
Castel San Lorenzo
Ceraso
Corbara
Montecorice
Novi Velia
Ogliastro Cilento
Pisciotta
Pollica
San Mango Piemonte
Sant'Arsenio
Sanza
Montereale
Raiano
Campo Felice
San Vincenzo Valle Roveto
Scurcola Marsicana
Basciano
Castiglione Messer Raimondo
Cellino Attanasio
Controguerra
Torricella Sicura
Bussi sul Tirino
Tocco da Casauria
Archi
Monteodorisio
Mozzagrogna
Pollutri
Rocca San Giovanni
Sambuceto
Sant'Eusanio del Sangro
Villamagna
Baranello
Campodipietra
Portocannone
Campitello Matese
Ururi
Accadia
Candela
Pietramontecorvino
Ordona
Monteparano
Caprarica di Lecce
Montesano Salentino
Torre Vado
Nociglia
Ortelle
Alimini
Sternatia
Acerenza
Baragiano
Corleto Perticara
Satriano di Lucania
Trecchina
Grottole
Miglionico
Rotondella
Buonvicino
Cerchiara di Calabria
Frascineto
Grisolia
Lago
Longobardi
Lungro
Oriolo
Parenti
San Fili
Santa Sofia d'Epiro
Zumpano
Cardinale
Marcellinara
Petronà
Pianopoli
Stalettì
Copanello
Taverna
Anoia
Benestare
Careri
Gerace
Molochio
Palizzi
San Lorenzo
Stilo
Giardinello
Roccapalumba
Sciara
Alì Terme
Castroreale
Cesarò
Galati Mamertino
Letojanni
Filicudi
Merì
Montalbano Elicona
Gole dell'Alcantara
Scaletta Zanclea
Sinagra
San Leone
Burgio
Montallegro
Santa Elisabetta
Villa Romana del Casale
San Cono
Ferla
Vendicari
Pevero
Luras
Monti
Golfo di Marinella
Porto Istana
Perfugas
Pozzomaggiore
Li Punti-San Giovanni
Platamona
Tissi
Villanova Monteleone
Arzana
Desulo
Galtellì
Gavoi
Irgoli
Mamoiada
Orune
Ottana
Posada
Is Molas
Budoia
Cordovado
Montaquila
Monteroduni
Pozzilli
Sesto Campano
Cuglieri
Paulilatino
San Nicolò d'Arcidano
Santu Lussurgiu
San Vero Milis
Simaxis
Solarussa
Pralungo
Pray
Sandigliano
Tollegno
Valdengo
Annone di Brianza
Barzago
Castello di Brianza
Cesana Brianza
Dervio
Dolzago
Garbagnate Monastero
Garlate
Imbersago
Montevecchia
Premana
Sirone
Brembio
Casaletto Lodigiano
Castiraga Vidardo
Cavenago d'Adda
Fombio
Graffignana
Guardamiglio
Livraga
Salerano sul Lambro
Sant'Agata Feltria
Artimino
Belvedere di Spinello
Santa Severina
Acquaro
Dinami
Fabrizia
Gerocarne
San Gregorio d'Ippona
Soriano Calabro
Stefanaconi
Ghiffa
Pieve Vergonte
Correzzana
Monterubbiano
Monte San Pietrangeli
Pedaso
Petritoli
Servigliano
Escalaplano
Guasila
Nuraminis
Orroli
Sant'Anna Arresi
Serdiana
Villaspeciosa
Linz
Laax
Paradiso
Scuol
Thun
Nuremberg
Bonifacio
Cagnes-sur-Mer
Montpellier
Ramatuelle
Sainte-Maxime
Strasbourg
Plitvice
Arbatax Port
Forio Port
La Maddalena Port
Terracina Port
Bovec
Albiano d'Ivrea
Andezeno
Bollengo
Caprie
Casalborgone
Castagneto Po
Castagnole Piemonte
Cercenasco
Chiaverano
La Cassa
Lessolo
Pancalieri
Pralormo
Roletto
Rondissone
Salassa
San Germano Chisone
San Sebastiano da Po
Superga
Villar Focchiardo
Bianzè
Valduggia
Armeno
Borgolavezzaro
Fara Novarese
Gargallo
Lesa
Nebbiuno
Oleggio Castello
Paruzzaro
Pombia
Prato Sesia
San Pietro Mosezzo
Vespolate
Castagnito
Ceresole Alba
Cervere
Corneliano d'Alba
Demonte
Envie
Govone
Grinzane Cavour
Magliano Alfieri
Magliano Alpi
Monforte d'Alba
Monticello d'Alba
Morozzo
Pianfei
Priocca
Roccaforte Mondovì
San Michele Mondovì
Scarnafigi
Tarantasca
Trinità
Vezza d'Alba
Calamandrana
Castello di Annone
Isola d'Asti
Portacomaro
Basaluzzo
Bistagno
Borghetto di Borbera
Capriata d'Orba
Castelletto d'Orba
Frugarolo
Predosa
Silvano d'Orba
Strevi
Villanova Monferrato
Cassano Spinola
Alluvioni Piovera
Aymavilles
La Salle
Montjovet
Morgex
Dolceacqua
Altare
Cisano sul Neva
Dego
Laigueglia
Sassello
Borzonasca
Davagna
Montoggio
Varese Ligure
Bodio Lomnago
Brenta
Cadegliano-Viconago
Castelveccana
Clivio
Gornate Olona
Mercallo
Monvalle
Brenna
Cirimido
Lezzeno
Longone al Segrino
Monguzzo
Buglio in Monte
Gordona
Novate Mezzola
Piuro
Poggiridenti
Tresivio
Besate
Bubbiano
Cassinetta di Lugagnano
Colturano
Bovisa
Niguarda
Adrara San Martino
Barzana
Cortenuova
Entratico
Pagazzano
Peia
Ponte Nossa
Predore
Selvino
Serina
Tavernola Bergamasca
Torre de' Busi
Villa d'Ogna
Solza
Agnosine
Bassano Bresciano
Piazza
Caino
Casto
Ceto
Collio
Corteno Golgi
Fiesse
Gianico
Idro
Malegno
Molinetto
Milzano
Monte Isola
Niardo
Odolo
Paitone
Ponte Cingoli
Soiano del Lago
Sulzano
Tremosine sul Garda
Visano
Ceranova
Copiano
Palestro
Parona
Pieve del Cairo
Santa Cristina e Bissone
Trivolzio
Valle Lomellina
Annicco
Capergnanica
Casale Cremasco-Vidolasco
Gadesco-Pieve Delmona
Grumello Cremonese ed Uniti
Izano
Martignana di Po
Rivarolo del Re ed Uniti
San Bassano
San Giovanni in Croce
Casalmoro
San Giacomo delle Segnate
Mottella
San Martino dall'Argine
Villimpenta
Cerese
Borgocarbonara
Brennero
Riscone
Cortaccia sulla strada del vino
Resia
Moso in Passiria
Nalles
Nova Levante
Collalbo
Soprabolzano
Passo Gardena
Passo Sella
Sesto
Sluderno
Tesimo
Villandro
Malé
Nogaredo
Peio
Telve
Tenno
Monte Bondone
Vermiglio
Dimaro Folgarida
Borgo Chiese
Angiari
Bevilacqua
Bonavigo
Erbè
Rivoli Veronese
Roverè Veronese
Lugagnano
Albettone
Campiglia dei Berici
Enego
Montegaldella
Pianezze
Solagna
Villaga
Calalzo di Cadore
Passo Giau
Passo Falzarego
Falcade
San Vito di Cadore
Taibon Agordino
Valle di Cadore
Castelcucco
Col San Martino
Possagno
Refrontolo
Segusino
Zenson di Piave
Fiesso
Maerne
Arquà Petrarca
Arre
Cinto Euganeo
Granze
Masi
Megliadino San Vitale
Sarmeola
Sant'Urbano
Urbana
Carrara San Giorgio
Ceneselli
Crespino
Giacciano con Baruchella
Melara
Santa Maria Maddalena
Pontecchio Polesine
Villanova del Ghebbo
Attimis
Bicinicco
Colloredo di Monte Albano
Marano Lagunare
Moggio Udinese
Ovaro
Ronchis
San Pietro al Natisone
Torreano
Venzone
Villa Santina
Forgaria nel Friuli
Sagrado
San Pier d'Isonzo
Sgonico
Villa Opicina
Agazzano
Gazzola
San Nicolò
Travo
Villanova sull'Arda
Albareto
Berceto
Calestano
Corniglio
Solignano
Tizzano Val Parma
Vetto
Frassinoro
Borgo Panigale
Camugnano
Castel d'Aiano
Fontanelice
Marina Romea
Rocca San Casciano
Verghereto
Apecchio
Macerata Feltria
Mombaroccio
Piandimeleto
Piobbico
Genga
Montecarotto
Morro d'Alba
Offagna
Rosora
San Marcello
Belforte del Chienti
Caldarola
Esanatoglia
Petriolo
Porto Potenza Picena
Appignano del Tronto
Piattoni-Villa Sant'Antonio
Montefiore dell'Aso
Centobuchi
Roccafluvione
Venarotta
Bagnone
Capanne-Prato-Cinquale
Podenzana
Tresana
Castiglione di Garfagnana
Minucciano
Ponte a Ema
Careggi
Londa
Spicchio-Sovigliana
Tavarnelle Val di Pesa
Marciana
Marciana Marina
Biodola
Castellina Marittima
Montecatini Val di Cecina
Montescudaio
Castiglion Fibocchi
Chiusi della Verna
La Verna
Monterchi
Chiusdino
San Galgano
Fratta Todina
Pietralunga
Allerona
Attigliano
Calvi dell'Umbria
Castel Giorgio
Ferentillo
Giove
Guardea
Otricoli
Porano
Bomarzo
Carbognano
Faleria
Monte Romano
Piansano
San Lorenzo Nuovo
Pescorocchiano
Poggio Bustone
Marina di Cerveteri
Gavignano
Villalba
Montelanico
Montorio Romano
Nemi
Nerola
Garbatella
Monteverde
Acuto
Colfelice
Fumone
San Donato Val di Comino
Sant'Apollinare
Trevi nel Lazio
Caianello
Camigliano
Dragoni
Ruviano
San Potito Sannitico
Arpaia
Bucciano
Buonalbergo
Cautano
Fragneto Monforte
Melizzano
Pannarano
Paolisi
Pesco Sannita
San Lorenzo Maggiore
Pianillo
Comiziano
Marina di Puolo
Andretta
Aquilonia
Casalbore
Castelfranci
Domicella
Grottolella
Guardia Lombardi
Melito Irpino
Ospedaletto d'Alpinolo
Pago del Vallo di Lauro
Quadrelle
Quindici
Santo Stefano del Sole
Torella dei Lombardi
Montoro Superiore
Marina di Casal Velino
Caselle in Pittari
Castelcivita
Celle di Bulgheria
Mercato
Moio della Civitella
Montano Antilia
Nocelle
Postiglione
Marina di Praia
Salento
Torchiara
Torre Orsaia
Barisciano
Gioia dei Marsi
Introdacqua
Ortucchio
Pescasseroli
San Demetrio ne' Vestini
Scanno
Ancarano
Bisenti
Canzano
Cermignano
Colledara
Caramanico Terme
Civitella Casanova
Nocciano
San Valentino in Abruzzo Citeriore
Castiglione Messer Marino
Fara Filiorum Petri
Frisa
Roccamontepiano
Santa Maria Imbaro
Tornareccio
Casacalenda
Colletorto
Jelsi
Mirabello Sannitico
Sant'Elia a Pianisi
Sepino
Casalvecchio di Puglia
Castelluccio dei Sauri
Rignano Garganico
Rocchetta Sant'Antonio
Sant'Agata di Puglia
Volturino
Binetto
Roccaforzata
Torre Guaceto
Bagnolo del Salento
Giurdignano
Melpignano
Torre Pali
Seclì
Lido Marini
Zollino
San Cassiano
Balvano
Calvello
Castelluccio Inferiore
Chiaromonte
Forenza
Laurenzana
Pescopagano
Vaglio Basilicata
Accettura
Marconia
Acquappesa
Aiello Calabro
Belmonte Calabro
Campana
Mirto
Firmo
Guardia Piemontese
Laino Borgo
Malvito
Mangone
Montegiordano
Roseto Capo Spulico
San Sosti
Sant'Agata di Esaro
San Vincenzo La Costa
Tarsia
Marina di Schiavonea
Amaroni
Caraffa di Catanzaro
Cortale
Feroleto Antico
Gasperina
Pentone
Platania
Santa Caterina dello Ionio
Sant'Andrea Apostolo dello Ionio
San Vito sullo Ionio
Vallefiorita
Bovalino Superiore
Cardeto
Giffone
Riace
San Roberto
Sinopoli
Varapodio
Levanzo
Vita
Alimena
Baucina
Contessa Entellina
Geraci Siculo
Giuliana
Palazzo Adriano
Sferracavallo
San Mauro Castelverde
Ventimiglia di Sicilia
Alcara li Fusi
Gualtieri Sicaminò
Alicudi
Oliveri
Tindari
Rodì Milici
San Marco d'Alunzio
Camastra
Linosa
Lucca Sicula
Marianopoli
Resuttano
Cerami
Canalicchio
Buccheri
Alà dei Sardi
Porto Conte
Capriccioli
Benetutti
Luogosanto
Mores
Trinità d'Agultu e Vignola
Telti
Badesi
Padru
Borore
Ilbono
Lodè
Lotzorai
Meana Sardo
Orotelli
Perdasdefogu
Silanus
Sindia
Tonara
Cardedu
La Maddalena
Nora
Villa San Pietro
Vigonovo-Fontanafredda
Sequals
Travesio
Fornelli
Macchiagodena
Tharros
Narbolia
Nurachi
Riola Sardo
Sedilo
Seneghe
Laconi
Oropa
Brusnengo
Coggiola
Masserano
Pollone
Salussola
Quaregna Cerreto
Introbio
Lierna
Monte Marenzo
Pasturo
Pescate
Primaluna
Santa Maria Hoè
Viganò
Borgo San Giovanni
Cervignano d'Adda
Comazzo
Crespiatica
Montanaso Lombardo
Orio Litta
Ospedaletto Lodigiano
San Fiorano
Santo Stefano Lodigiano
Secugnago
Senna Lodigiana
Montefiore Conca
San Mauro Marchesato
Verzino
Drapia
Filandari
Francavilla Angitola
Joppolo
Maierato
Monterosso Calabro
San Costantino Calabro
Zambrone
Zungri
Arizzano
Mergozzo
Premosello-Chiovenda
Varzo
Aicurzio
Camparada
Campofilone
Rapagnano
Torre San Patrizio
Cala Sinzias
Donori
Giba
Lunamatrona
Mandas
Nurri
Sant'Andrea Frius
Siurgus Donigala
Soleminis
Vallermosa
Tortolì Airport
Bregenz
Maloja
Alpe d'Huez
Les Deux Alpes
Favignana Port
Monfalcone Port
Otranto Port
Ponza Port
Portovesme Port
Vibo Marina Port
Barbania
Brusasco
Bruzolo
Busano
Cascinette d'Ivrea
Chianocco
Chiusa di San Michele
Coassolo Torinese
Front
Lauriano
Locana
Lombardore
Oglianico
Reano
Gerbole
Rivarossa
Rocca Canavese
Samone
San Pietro Val Lemina
Sciolze
Settimo Vittone
Vaie
Vauda Canavese
Verrua Savoia
Moncrivello
San Germano Vercellese
Villata
Agrate Conturbia
Casalino
Cressa
Divignano
Granozzo con Monticello
Maggiora
Marano Ticino
Pogno
Sizzano
Casalgrasso
Farigliano
Frabosa Sottana
Margarita
Monteu Roero
Ormea
Roccabruna
Rocca de' Baldi
Roddi
Venasca
Villar San Costanzo
Agliano Terme
Cocconato
Ferrere
Refrancore
Rocchetta Tanaro
Tigliole
Montiglio Monferrato
Spinetta Marengo
Balzola
Bassignana
Borgo San Martino
Castelletto Monferrato
Cerrina Monferrato
Frassineto Po
Fubine Monferrato
Masio
Morano sul Po
Murisengo
Ozzano Monferrato
Pontestura
Quattordio
Rivalta Bormida
Rocca Grimalda
Rosignano Monferrato
Solero
Tagliolo Monferrato
Ticineto
Lu e Cuccaro Monferrato
Antagnod
Fénis
Gignod
Pollein
Dolcedo
Calice Ligure
Calizzano
Ortovero
Castiglione Chiavarese
Isola del Cantone
Lumarzo
Mezzanego
Pedemonte
Ceparana-Carpena
Colombiera-Molicciara
Deiva Marina
Fiascherino
Casano-Dogana-Isola
Sesta Godano
Barasso
Cuvio
Dumenza
Mesenzana
Montegrino Valtravaglia
Valganna
Sangiano
Vill'Albese
Anzano del Parco
Bizzarone
Brunate
Cadorago-Caslino al Piano
Caslino d'Erba
Domaso
Valsolda
San Siro
Aprica
Caspoggio
Castione Andevenno
Colorina
Grosotto
Mese
Gudo Visconti
Ozzero
Cazzano Sant'Andrea
Cerete
Colzate
Gandosso
Gorno
Orio al Serio
Pianico
Pognano
Pumenengo
Solto Collina
Vilminore di Scalve
Acquafredda
Berzo Demo
Bione
Brandico
Cigole
Lodrino
Maclodio
Ossimo
Pezzaze
Preseglie
Sellero
Seniga
Vezza d'Oglio
Villachiara
Arena Po
Bascapè
Candia Lomellina
Canneto Pavese
Carbonara al Ticino
Confienza
Magherno
Marzano
Mezzanino
Montebello della Battaglia
Montù Beccaria
Pinarolo Po
Portalbera
Retorbido
Santa Giuletta
Sartirana Lomellina
Torrazza Coste
Valle Salimbene
Vistarino
Zeccone
Zerbolò
Bonemerse
Casaletto Vaprio
Casalmorano
Corte de' Frati
Credera Rubbiano
Cremosano
Grontardo
Malagnino
Paderno Ponchielli
Pescarolo ed Uniti
Pieve San Giacomo
Pozzaglio ed Uniti
Ricengo
San Daniele Po
Scandolara Ravara
Spinadesco
Stagno Lombardo
Trigolo
Casalromano
Magnacavallo
Piubega
Pomponesco
Serravalle a Po
Aldino
San Michele
Barbiano
Gargazzone
Luson
Meltina
Montagna sulla strada del vino
Perca
Postal
San Martino in Badia
San Pancrazio
Selva dei Molini
Terento
Villabassa
Albiano
Bedollo
Bleggio Superiore
Calliano
Campodenno
Canal San Bovo
Mezzano
Roverè della Luna
Segonzano
Pampeago
Ziano di Fiemme
San Lorenzo Dorsino
Pieve di Bono-Prezzo
Altavalle
Porte di Rendena
Passo Rolle
Boschi Sant'Anna
Cazzano di Tramigna
Roveredo di Guà
Dossobuono
Agugliaro
Alonte
Crespadoro
San Pietro Mussolino
Belvedere
Lozzo di Cadore
San Gregorio nelle Alpi
San Pietro di Cadore
Sovramonte
Tambre
Vigo di Cadore
Dosson
Monfumo
Frescada
San Vendemiano-Fossamerlo
Priula-Colfosco
Ca' Savio
Mandriola-Sant'Agostino
Castelbaldo
Villatora
Caselle
Tencarola
Vescovana
Bosaro
Castelguglielmo
Frassinelle Polesine
Gavello
Papozze
Pettorazza Grimani
Buia
Camino al Tagliamento
Moimacco
Pontebba
Precenicco
San Vito di Fagagna
Treppo Grande
Trivignano Udinese
Capriva del Friuli
Doberdò del Lago
Farra d'Isonzo
Mariano del Friuli
Mossa
San Lorenzo Isontino
Savogna d'Isonzo
Villesse
Farini
Ferriere
Veggia-Villalunga
Polinago
Granarolo dell'Emilia e Viadagola
Bazzano
Lido Adriano
Dovadola
Montiano
Carpegna
Lucrezia
Ponte Sasso
Lunano
Mercatello sul Metauro
Marotta
Sant'Ippolito
Le Grazie di Ancona
Castelleone di Suasa
Fiuminata
Pieve Torina
Sant'Angelo in Pontano
Force
Massignano
San Romano in Garfagnana
Villa Basilica
Margine Coperta-Traversagna
Sambuca Pistoiese
Cantagrillo-Casalguidi
San Donnino
Cavoli
Fornacette
Chianni
Riparbella
Pontasserchio
Santa Luce
Vecchiano-Nodica
Caprese Michelangelo
Camucia-Monsigliolo
Sestino
Monticiano
Montefollonico
Castell'Azzara
Isola del Giglio
Monterotondo Marittimo
Monte Castello di Vibio
Montone
Scheggia e Pascelupo
Valtopina
Alviano
Ficulle
Lugnano in Teverina
Montecchio
Monteleone d'Orvieto
Capodimonte
Civitella d'Agliano
Farnese
Gradoli
Cantalupo in Sabina
Collevecchio
Fiamignano
Greccio
Tarano
Affile
Agosta
Arsoli
Civitella San Paolo
Marco Simone
Magliano Romano
Cesano
Corcolle
Selcetta
Vitinia
San Gregorio da Sassola
Ara Nova
Santa Lucia
Bassiano
Latina Scalo
Campoli Appennino
Coreno Ausonio
Guarcino
Pastena
Pescosolido
Sant'Andrea del Garigliano
Trivigliano
Vallerotonda
Villa Santo Stefano
Zuni
Capriati a Volturno
Castel Campagnano
Castello del Matese
Formicola
Pontelatone
Prata Sannita
Pratella
Presenzano
Bonea
Campoli del Monte Taburno
Casalduni
Castelpagano
Foiano di Val Fortore
Molinara
Montefalcone di Val Fortore
Paupisi
Tocco Caudio
Maronti
Liveri
Carife
Castelvetere sul Calore
Conza della Campania
Lapio
Marzano di Nola
Moschiano
Pietrastornina
San Potito Ultra
San Sossio Baronia
Santa Lucia di Serino
Sant'Andrea di Conza
Sala
Summonte
Taurano
Teora
Vallesaccarda
Villanova del Battista
Aquara
Calvanico
Quadrivio
Casaletto Spartano
Lanzara
Lancusi-Penta-Bolano
Laurino
Laviano
Piazza del Galdo-Sant'Angelo
Monte San Giacomo
Omignano
Perdifumo
Piaggine
Roccagloriosa
Rofrano
San Pietro al Tanagro
San Rufo
Scala
Trentinara
Valva
Aielli
Cerchio
Lecce nei Marsi
Massa d'Albe
Morino
Rocca di Mezzo
Castilenti
Crognaleto
Penna Sant'Andrea
Torano Nuovo
Tortoreto Lido
Tossicia
Catignano
Cugnoli
Elice
Farindola
Canosa Sannita
Fara San Martino
Gessopalena
Perano
Roccaspinalveti
Treglio
Vacri
Villa Santa Maria
Bonefro
Castelmauro
Fossalto
Gambatesa
Montecilfone
Montefalcone nel Sannio
Oratino
Palata
Pietracatella
Toro
Anzano di Puglia
Casalnuovo Monterotaro
Castelnuovo della Daunia
Celenza Valfortore
Chieuti
Baia delle Zagare
Poggiorsini
Specchiolla
Cannole
Martignano
Porto Badisco
Palmariggi
Patù
Sanarica
Surano
Abriola
Albano di Lucania
Anzi
Castelsaraceno
Episcopia
Grumento Nova
Maschito
Montemilone
Nemoli
Ripacandida
Roccanova
San Chirico Nuovo
San Severino Lucano
Sant'Angelo Le Fratte
Spinoso
San Mauro Forte
Valsinni
Albidona
Bocchigliero
Andreotta
Grimaldi
Mongrassano
Piane Crati
San Benedetto Ullano
San Donato di Ninea
San Giorgio Albanese
San Nicola Arcella
Santo Stefano di Rogliano
Carlopoli
Conflenti
Isca sullo Ionio
Montauro
San Mango d'Aquino
San Pietro Apostolo
Soveria Simeri
Zagarise
Feroleto della Chiesa
Galatro
Maropati
Poggioreale
Salaparuta
Bompietro
Isnello
Ciaculli
Roccamena
Ficarra
Fiumedinisi
Graniti
Itala
Librizzi
Longi
Mazzarrà Sant'Andrea
Montagnareale
Novara di Sicilia
Pettineo
Sant'Alessio Siculo
San Teodoro
Savoca
Villaseta
Eraclea Minoa
Sant'Angelo Muxaro
Villafranca Sicula
Montedoro
Sutera
Villalba
Sant'Alfio
Belvedere
Aggius
Chiaramonti
Florinas
Nule
Tula
Viddalba
Sant'Antonio di Gallura
Santa Maria Coghinas
Lu Impostu
Bortigali
Gairo
Lula
Ovodda
Sarule
Sorgono
Ulassai
Cavasso Nuovo
Fanna
Meduno
Pinzano al Tagliamento
San Martino al Tagliamento
Vajont
Carovilli
Castelpetroso
Pesche
Ales
Bonarcado
Milis
Palmas Arborea
Scano di Montiferro
Villaurbana
Crevacuore
Graglia
Mottalciata
Pettinengo
Ronco Biellese
Sagliano Micca
Viverone
Carenno
Colle Brianza
Cremella
Cremeno
Suello
Boffalora d'Adda
Caselle Landi
Castelnuovo Bocca d'Adda
Corte Palasio
Marudo
Merlino
Pieve Fissiraga
Turano Lodigiano
Valera Fratta
Villanova del Sillaro
Castelgerundo
Mondaino
Villa Verucchio
Sassofeltrio
Seano
Caccuri
Arena
Filogaso
Francica
San Nicola da Crissa
Spilinga
Beura-Cardezza
Cambiasca
Crodo
Malesco
Masera
Piedimulera
Trontano
Vogogna
Magliano di Tenna
Montappone
Ponzano di Fermo
Santa Vittoria in Matenano
Castiadas
Domus de Maria
Furtei
Musei
Nuxis
Perdaxius
Samatzai
Selegas
Villanovafranca
Kobarid
Lipica
Azeglio
Buriasco
Burolo
Campiglione Fenile
Candia Canavese
Germagnano
Loranzè
Airali
Macello
Marentino
Mercenasco
Osasco
Ozegna
Piverone
Prarostino
Rivalba
Villanova Canavese
Virle Piemonte
Vische
Val di Chy
Asigliano Vercellese
Caresanablot
Fontanetto Po
Palazzolo Vercellese
Pezzana
Stroppiana
Biandrate
Boca
Bogogno
Bolzano Novarese
Briona
Cavaglio d'Agogna
Cavallirio
Comignago
Garbagna Novarese
Mezzomerico
Pettenasco
Cardè
Castelletto Stura
Lagnasco
Mango
Monastero di Vasco
Monasterolo di Savigliano
Piobesi d'Alba
Polonghera
Saliceto
Santo Stefano Roero
Vernante
Calliano Monferrato
Calosso
Castagnole Monferrato
Cisterna d'Asti
Mombaruzzo
Montechiaro d'Asti
Montemagno Monferrato
San Paolo Solbrito
Bosio
Casal Cermelli
Gabiano
Melazzo
Mirabello Monferrato
Occimiano
Oviglio
Pasturana
Pecetto di Valenza
Quargnento
San Giorgio Monferrato
Sarezzano
Sezzadio
Spigno Monferrato
Visone
Volpedo
Arnad
Ayas
Hône
Issogne
Saint-Marcel
Verrayes
Villeneuve
Badalucco
Castellaro
Ceriana
Cervo
Cipressa
Pieve di Teco
San Biagio della Cima
San Lorenzo al Mare
Vallebona
Marina di Andora
Bergeggi
Garlenda
Mallare
Vado Centro
Santo Stefano d'Aveto
Brugnato
Calice al Cornoviglio
Brezzo di Bedero
Brissago-Valtravaglia
Brusimpiano
Casalzuigno
Castelseprio
Comabbio
Grantola
Lozza
Luvinate
Ranco
Alserio
Capiago-Intimiano-Olmeda
Carate Urio
Castelmarte
Faggeto Lario
Grandola ed Uniti
Nesso
Pusiano
Rodero
Sorico
Bianzone
Regoledo
Lanzada
Piantedo
Calvignasco
Morimondo
Civesio
Novegro-Tregarezzo-San Felice
Berzo San Fermo
Capizzone
Castro
Colere
Fara Olivana con Sola
Fino del Monte
Gromo
Monasterolo del Castello
Piazza Brembana
Premolo
Ranzanico
Schilpario
Ubiale Clanezzo
Vigano San Martino
Barghe
Cedegolo
Corzano
Fontane-Zurane-Gresine
Sonico
Tavernole sul Mella
Tignale
Vallio Terme
Borgo Priolo
Campospinoso Albaredo
Cervesina
Cigognola
Frascarolo
Gerenzago
Inverno e Monteleone
Lardirago
Ottobiano
Roncaro
San Giorgio di Lomellina
Sommo
Verrua Po
Colli Verdi
Acquanegra Cremonese
Calvatone
Camisano
Casaletto Ceredano
Cingia de' Botti
Corte de' Cortesi con Cignone
Fiesco
Genivolta
Gerre de' Caprioli
Isola Dovarese
Pieranica
Pieve d'Olmi
Salvirola
Commessaggio
Eremo
Quingentole
Redondesco
San Giovanni del Dosso
Schivenoglia
Cermes
Magrè sulla strada del vino
Rifiano
Rodengo
Senales
Stelvio
La Valle
Calceranica al Lago
Castello Tesino
Denno
Fornace
Imer
Nomi
Rabbi
Romeno
Scurelle
Spiazzo
Spormaggiore
Stenico
Ton
Trambileno
Mattarello
Povo
Vallarsa
Valdaone
Contà
Tre Ville
Brentino Belluno
Strà-Montanara-Pieve
Arbizzano-Santa Maria
Palù
San Zeno di Montagna
Caselle
Montorio
Calvene
Nogarole Vicentino
Valdastico
Zermeghedo
Alleghe
Cencenighe Agordino
Chies d'Alpago
Canale d'Agordo
La Valle Agordina
Livinallongo del Col di Lana
Ponte nelle Alpi-Polpet
Rocca Pietore
Peseggia-Gardigiano
Zelarino
Piacenza d'Adige
Bagnolo di Po
Guarda Veneta
Pincara
Salara
San Bellino
Villamarzana
Enemonzo
Flaibano
San Leonardo
San Vito al Torre
Sutrio
Campolongo Tapogliano
Sappada
Roveleto
Palanzano
Terenzo
Varsi
Fiumalbo
Castel del Rio
Altedo
Rastignano-Carteria di Sesto
Decima
Porto Garibaldi
Porotto-Cassama
Pinarella
Tredozio
Frontone
Monte Grimano Terme
Calcinelli
Barbara
Moie
Marina di Montemarciano
Montignano-Marzocca
Colmurano
Penna San Giovanni
Pioraco
Visso
Arquata del Tronto
Villa Pigna
Pagliare
Zeri
Molazzana
Villa Collemandina
Sillano Giuncugnano
Limite
Palazzuolo sul Senio
San Godenzo
Incisa in Val d'Arno
Donoratico
Guardistallo
Lajatico
Talla
Radicofani
Trequanda
Giannutri
Montieri
Semproniano
Costacciaro
Monte Santa Maria Tiberina
Ponte Felcino
Selci-Lama
Sellano
Montefranco
Montegabbione
Narni Scalo
Ciconia
Bassano in Teverina
Celleno
Cellere
Villa San Giovanni in Tuscia
Casperia
Castel Sant'Angelo
Monteleone Sabino
Petrella Salto
Poggio Catino
Rivodutri
Torricella in Sabina
Torri in Sabina
Arcinazzo Romano
Pavona
Cerreto Laziale
Ciciliano
Gerano
Colle Verde
Setteville
Monteflavio
Nazzano
Ponzano Romano
Roviano
Prossedi
Roccasecca dei Volsci
Tecchiena
Fontechiari
Gallinaro
Picinisco
Posta Fibreno
Santopadre
Torre Cajetani
Villa Latina
Ailano
Castel di Sasso
Conca della Campania
Liberi
Raviscanina
Castelpoto
Castelvetere in Val Fortore
Forchia
Puglianello
Reino
San Martino Sannita
Porto
San Giuseppe
Piazzola
Candida
Castel Baronia
Luogosano
Montefusco
Morra De Sanctis
San Mango sul Calore
Santa Paolina
Savignano Irpino
Scampitella
Torre Le Nocelle
Zungoli
Piano
Casalbuono
Castiglione del Genovesi
Cicerale
Felitto
Futani
Gioi
Giungano
Laureana Cilento
Orria
Petina
Ricigliano
Sessa Cilento
Torraca
Ateleta
Cagnano Amiterno
Collelongo
Oricola
Ovindoli
Pacentro
Pescocostanzo
Pettorano sul Gizio
Sante Marie
Castelli
San Nicolò a Tordino
Bolognano
San Martino Bassa
Civitaquana
Picciano
Villa Raspa
Ari
Arielli
Casacanditella
Giuliano Teatino
Lama dei Peligni
Palena
Pizzoferrato
Rapino
Roccascalegna
Torricella Peligna
Busso
Mafalda
Montagano
Petrella Tifernina
Rotello
San Giacomo degli Schiavoni
Spinete
Castelluccio Valmaggiore
Roseto Valfortore
Marina di Ginosa
Leporano Marina
Pezze di Greco
Giuggianello
Merine
Acquarica del Capo
Banzi
Cancellara
Castronuovo di Sant'Andrea
Montemurro
San Chirico Raparo
Sarconi
Savoia di Lucania
Terranova di Pollino
Colobraro
Garaguso
Nova Siri Scalo
San Giorgio Lucano
Acquaformosa
Bianchi
Calopezzati
Caloveto
Cerzeto
Cleto
Colosimi
Falconara Albanese
Maierà
Mottafollone
Orsomarso
Paludi
Paterno Calabro
Pietrafitta
Pietrapaola
Rota Greca
Sangineto
San Martino di Finita
Santa Caterina Albanese
Santa Domenica Talao
Scala Coeli
Scigliano
Tortora Marina
Vaccarizzo Albanese
Corigliano Calabro
Rossano
Belcastro
Cerva
Magisano
Martirano Lombardo
Palermiti
Petrizzi
San Sostene
Torre di Ruggiero
Antonimina
Bivongi
Bruzzano Zeffirio
Placanica
Portigliola
Roghudi
San Pietro di Caridà
Sant'Ilario dello Ionio
Santo Stefano in Aspromonte
Stignano
Aliminusa
Campofiorito
Godrano
Portella di Mare
Ustica
Castel di Lucio
Militello Rosmarino
Pagliara
Raccuja
Roccavaldina
Rometta Marea
San Salvatore di Fitalia
Valdina
Calamonaci
Joppolo Giancaxio
Santa Maria la Stella
Buscemi
Cassibile
Codrongianos
Aglientu
Baia Santa Reparata
Sedini
Aritzo
Atzara
Girasole
Loceri
Ollolai
Ortueri
Triei
Urzulei
Arba
Aviano-Castello
Vivaro
Carpinone
Cerro al Volturno
Colli a Volturno
Rionero Sannitico
Sant'Agapito
Baratili San Pietro
Busachi
Masullas
Norbello
Ollastra
Tresnuraghes
Zeddiani
Zerfaliu
Suni
Benna
Camburzano
Portula
Sordevolo
Strona
Verrone
Zubiena
Zumaglia
Barzio
Cortenova
Ello
Canova-San Zeno
Oliveto Lario
Bertonico
Corno Giovine
Galgagnano
Mairago
Ossago Lodigiano
Gemmano
Montecopiolo
Cerenzia
Pallagorio
Savelli
Dasà
Nardodipace
Parghelia
Pizzoni
Sorianello
Montecrestese
Pallanzeno
San Bernardino Verbano
Santa Maria Maggiore
Valstrona
Vignone
Santa Margherita
Lapedona
Montefortino
Barrali
Barumini
Gergei
Gesturi
Masainas
Nurallao
Pimentel
San Basilio
Segariu
Seui
Silius
Suelli
Villanova Tulo
Villasalto
Arignano
Caravino
Ceres
Cesana Torinese
Chiomonte
Cuceglio
Grosso
Lombriasco
Montalenghe
Monteu da Po
Osasio
Pavarolo
Pomaretto
Porte
Quincinetto
San Giorio di Susa
Sparone
Falchera
Vallette
Valgioie
Venaus
Villareggia
Villar Pellice
Garino
Viù
Valchiusa
Arborio
Buronzo
Caresana
Desana
Ghislarengo
Rovasenda
Cellio con Breia
Casalbeltrame
Casaleggio Novara
Massino Visconti
Pella
Recetto
Sozzago
Vaprio d'Agogna
Bagnasco
Baldissero d'Alba
Brossasco
Castellinaldo d'Alba
Clavesana
Cossano Belbo
Murello
Niella Tanaro
Novello
Piozzo
Rifreddo
Rodello
Rossana
Sampeyre
Valdieri
Antignano
Baldichieri d'Asti
Bubbio
Cantarana
Castelnuovo Belbo
Dusino San Michele
Monale
Monastero Bormida
Mongardino
Montafia
Rocca d'Arazzo
San Marzano Oliveto
Tonco
Viarigi
Carbonara Scrivia
Carpeneto
Casalnoceto
Cassinelle
Conzano
Cremolino
Mombello Monferrato
Pietra Marazzi
Ponzone
Terruggia
Terzo
Valmacca
Vignale Monferrato
Villalvernia
Arvier
Brissogne
Chambave
Pré-Saint-Didier
Roisan
Diano San Pietro
Perinaldo
Pigna
Soldano
Cosseria
Giustenice
Magliolo
Orco Feglino
Pallare
San Salvatore
Bolzaneto
Molassana
Pontedecimo
Neirone
Rezzoaglio
Bonassola
Borghetto di Vara
Brunello
Bolladello-Peveranza
Galliate Lombardo
Inarzo
Rancio Valcuvia
Gera Lario
Musso
Pianello del Lario
Proserpio
San Bartolomeo Val Cavargna
Gravedona-San Gregorio
Uggiate Trevano
Caiolo
Campodolcino
Civo
Mazzo di Valtellina
Mello
Val Masino
Verceia
Villa di Chiavenna
Affori
Baggio
Barona
Crescenzago
Gallaratese
Gratosoglio
Quarto Oggiaro
San Bovio-San Felice
Vighignolo
Borgo di Terzo
Bossico
Carobbio
Corna Imagna
Dossena
Gandellino
Grone
Oltre il Colle
Piario
Rota d'Imagna
Spinone al Lago
Strozza
Torre Pallavicina
Valbondione
Viadanica
Costa Serina
Cevo
Colombaro-Timoline
Solarolo
Ono San Pietro
Provaglio Val Sabbia
Roè
Saviore dell'Adamello
Temù
Zone
Bastida Pancarana
Borgo San Siro
Casatisma
Castelletto di Branduzzo
Castello d'Agogna
Codevilla
Corvino San Quirico
Ferrera Erbognone
Mezzana Bigli
Montalto Pavese
Pietra de' Giorgi
Pieve Albignola
Redavalle
Rovescala
Scaldasole
Torre d'Arese
Trovo
Zavattarello
Zeme
Cornale e Bastida
Cicognolo
Formigara
Gabbioneta-Binanuova
Motta Baluffi
Olmeneta
Quintano
Ripalta Arpina
Solarolo Rainerio
Lunetta-Frassino
Andriano
Fortezza
Tires
Trodena nel parco naturale
Tubre
Vadena
Verano
Caldes
Carisolo
Castelnuovo
Cavareno
Commezzadura
Fai della Paganella
Fiavè
Lavarone
Novaledo
Ronzo-Chienis
Sant'Orsola Terme
Sanzeno
Tenna
Concamarise
Vago
Raldon
Selva di Progno
Salcedo
Voltago Agordino
Onè
San Floriano-Olmi
Crespano del Grappa
Bojon-Lova
Campolongo Maggiore Liettoli
Cazzago-Ex Polo
Campalto
Canda
Gaiba
Ca' Tiepolo
Villanova Marchesana
Ampezzo
Basaldella
Cavazzo Carnico
Forni di Sopra
Malborghetto Valbruna
Zugliano-Terenzano-Cargnacco
Prato Carnico
Pulfero
Resia
Socchieve
Reana del Roiale
Verzegnis
Fiumicello
Medea
Besenzone
Coli
Morfasso
San Pietro in Cerro
Compiano
Monchio delle Corti
Monticelli Terme
Pellegrino Parmense
Tornolo
San Polo
Salvaterra
Montecavolo
Arceto
Fossoli
Piumazzo
Montale
Massa Finalese
Montecreto
Corticella
Osteria Grande
Toscanella
Calderino
Borgonuovo
Crespellano
Porretta Terme
Renazzo
Massa Fiscaglia
Tresigallo-Final di Rero
Budrio
Bellocchi
Fratte Rosa
Mercatino Conca
Serra Sant'Abbondio
Tavoleto
Pietra la Croce
Mergo
San Paolo di Jesi
Borgo Stazione
Trodica
Muccia
Serrapetrona
Serravalle di Chienti
Valfornace
Carassai
Cossignano
Rotella
Casola in Lunigiana
Vagli Sotto
San Rocco
Santa Lucia
Novoli
Tavarnuzze
Casale Marittimo
Pitigliano
Badia Tedalda
Soci
Chitignano
Chiusi Scalo
Radicondoli
Roccalbegna
Seggiano
Cerreto di Spoleto
Paciano
Penna in Teverina
Barbarano Romano
Calcata
Latera
Lubriano
Onano
Borgo Velino
Castelnuovo di Farfa
Montebuono
Selci
Toffia
Anticoli Corrado
Valcanneto
Colleverde II
Laghetto
Licenza
Mandela
Rocca Santo Stefano
Parco Leonardo
Ponte Galeria-La Pisana
Sambuci
Torrita Tiberina
Valle Martella
Passoscuro
Campo di Carne
Fossignano
Genio Civile
Rocca Massima
Grunuovo-Campomaggiore San Luca
Castelnuovo Parano
Collepardo
Rocca d'Arce
Sant'Ambrogio sul Garigliano
Vallemaio
Annunziata
Sant'Andrea-Pizzone-Ciamprisco
San Gregorio Matese
San Pietro Infine
Tora e Piccilli
Valle Agricola
Campolattaro
Castelfranco in Miscano
Fragneto l'Abate
San Nazzaro
Santa Croce del Sannio
Piazza Roma
Torre Caracciolo
Piazza-Tralia-Pendolo
Torretta-Scalzapecora
Cassano Irpino
Torelli-Torrette
Senerchia
Trevico
Tufo
Villamaina
Alfano
Cannalonga
Capaccio Scalo
Santa Maria
Ispani
Lustra
Monticelli
Perito
Faiano
Sant'Antonio
Prignano Cilento
San Mauro Cilento
Stio
Bugnara
Canistro
Capestrano
Castellafiume
Castelvecchio Subequo
Civita d'Antino
Collarmele
Corfinio
Paganica-Tempera
Lucoli
Ocre
Poggio Picenze
Prezza
Villavallelonga
Vittorito
Castelnuovo Vomano
Montefino
Valle Castellana
Villa Rosa
Manoppello Scalo
Montebello di Bertona
Roccamorice
Santa Teresa
Casalanguida
Celenza sul Trigno
Filetto
Fresagrandinaria
Furci
Montazzoli
Palmoli
Palombaro
Poggiofiorito
Pretoro
San Buono
San Martino sulla Marrucina
Schiavi di Abruzzo
Torrebruna
Villalfonsina
Campolieto
Castropignano
Guardialfiera
Matrice
San Giuliano del Sannio
San Giuliano di Puglia
Tufara
Alberona
Carlantino
Monteleone di Puglia
San Marco la Catola
Loseto
Parco Scizzo-Parchitello
Castromediano
Brindisi Montagna
Castelgrande
Gallicchio
Villa d'Agri
Noepoli
Pietrapertosa
Rapone
Ruvo del Monte
San Brancato
Aliano
Gorgoglione
Belsito
Cetraro Marina
Civita
Cropalati
Domanico
Figline Vegliaturo
Lappano
Marzi
Tivolille Pasquali-Merenzata
San Basile
Terravecchia
Albi
Cicala
Martirano
Ardore Marina
Bagaladi
Weather Station
Calanna
San Carlo-Condofuri Marina
Cosoleto
Fiumara
Melicuccà
Santa Cristina d'Aspromonte
Scido
Serrata
Cefalà Diana
Gratteri
Santa Cristina Gela
Blufi
Antillo
Rocca di Capri Leone
Casalvecchio Siculo
Fondachelli-Fantina
Limina
Malfa
Mirto
Santa Domenica Vittoria
Santa Marina Salina
Chianchitta-Trappitello
Tripi
Ucria
Comitini
Acquaviva Platani
Milo
Scoglitti
Bonnanaro
Bultei
Burgos
Cossoine
Illorai
Laerru
Siligo
Torralba
Olzai
Oniferi
Talana
Su Planu
Castelnovo del Friuli
Claut
Castions
Capracotta
Civitanova del Sannio
Macchia d'Isernia
Miranda
Roccamandolfi
Rocchetta a Volturno
Ardauli
Fordongianus
Gonnostramatza
Siamaggiore
Tramatza
Bioglio
Netro
Roppolo
Tavigliano
Valle San Nicolao
Trivero-Prativero-Ponzone
Rogoredo-Valaperta-Rimoldo
Perledo
Massalengo-Motta Vigana
Terranova dei Passerini
Montegridolfo
Talamello
Mercatale-San Quirico
Castelsilano
San Nicola dell'Alto
Umbriatico
Capistrano
Polia
Simbario
Vazzano
Baceno
Cannero Riviera
Druogno
Gignese
Francavilla d'Ete
Massa Fermana
Montottone
Buggerru
Guamaggiore
Nuragus
Ortacesus
Sadali
Seulo
Tratalias
Tuili
Villaperuccio
Nauders
Sillian
Brissago
Caslano
Stabio
La Rosière
Tende
Sežana
Serravalle
Angrogna
Bairo
Borgomasino
Ferriera
Carema
Fiorano Canavese
Gravere
Inverso Pinasca
Meana di Susa
Mezzenile
Montaldo Torinese
Moriondo Torinese
Orio Canavese
Palazzo Canavese
Perrero
Pertusio
Pragelato
Prascorsano
Roure
Rueglio
San Martino Canavese
Scarmagno
Tavagnasco
Vallo Torinese
Varisella
Vestignè
Carisio
Costanzana
Lenta
Lozzolo
Motta de' Conti
Olcenengo
Tricerro
Ameno
Barengo
Casalvolone
Miasino
Nibbiola
Pernate
Pisano
Soriso
Tornaco
Vicolungo
Castiglione Falletto
Castiglione Tinella
Entracque
Frabosa Soprana
Lequio Tanaro
Lesegno
Martiniana Po
Monesiglio
Montaldo Roero
Montanera
Murazzano
Piobesi Torinese
Priola
Roccasparvera
Torre San Giorgio
Treiso
Valgrana
Villanova Solaro
Castelnuovo Calcea
Cellarengo
Frinco
Moncucco Torinese
Montaldo Scarampi
Revigliasco d'Asti
San Martino Alfieri
Vigliano d'Asti
Alfiano Natta
Alice Bel Colle
Bergamasco
Camino
Cartosio
Fresonara
Gamalero
Giarole
Isola Sant'Antonio
Lerma
Montaldo Bormida
Mornese
Morsasco
Parodi Ligure
Voltaggio
Brusson
Challand-Saint-Anselme
Gressoney-Saint-Jean
Jovençan
Pontey
Chef-Lieu
Borgomaro
Costarainera
Pompeiana
Casanova Lerrone
Bormida-Genepro
Murialdo
Piana Crixia
Pontinvrea
Valleggia
Roccavignale
Stellanello
Urbe
Vezzi Portio
Valbrevenna
Rocchetta di Vara
Stazione-Fornola
Azzio
Brinzio
Cazzago Brabbia
Cremenaga
Orino
Castelnuovo Bozzente
Corrido
Cremia
Garzeno
Plesio
Pognana Lario
Cavallasca
Schignano
Vercana
Cercino
Forcola
Mantello
Torre di Santa Maria
Mombretto
Vigliano-Bettolino
Mezzate
Fizzonasco
Caleppio
Adrara San Rocco
Bedulita
Bracca
Branzi
Chiesa
Gaverina Terme
Locatello
Luzzana
Onore
Riva di Solto
Roncola
Piazza Caduti
Scano al Brembo
Algua
Sant'Eufemia della Fonte
Bornato
Cizzago-Comezzano
San Vigilio
Parmezzana Calzana
Mura
Vione
Alagna
Barbianello
Breme
Castana
Cergnago
Torre del Mangano
Corana
Filighera
Monticelli Pavese
Mornico Losana
Olevano di Lomellina
Pizzale
Ponte Nizza
Romagnese
San Damiano al Colle
Sant'Alessio con Vialone
Sant'Angelo Lomellina
Torricella Verzate
Villanova d'Ardenghi
Azzanello
Moscazzano
Levata
Mariana Mantovana
Avelengo
Glorenza
San Giacomo
Martello
Senale-San Felice
Campitello di Fassa
Giustino
Livo
Lona-Lases
Mezzana
Ospedaletto
Ossana
Panchià
Pellizzano
Rumo
Sarnonico
Soraga di Fassa
Sover
Sporminore
Terragnolo
Ravina
Erbezzo
Stallavena-Lugo
Vallese
Pedemonte
Velo Veronese
Parona
Santo Stefano-Bonaldo
Asigliano Veneto
Foza
Castelnovo
Pedemonte
Zovencedo
Borca di Cadore
Gosaldo
Vodo Cadore
Crocetta-Nogarè
Fornaci
Castagnole
Portobuffolè
Falzè-Signoressa
Sant'Anna
Sambruson
Caltana
Caselle
Veternigo
Cavallino
Barbona
Pieve
Massanzago-Ca' Baglioni-San Dono
Calto
Amaro
Bordano
Lauco
Prepotto
Visco
San Valentino
Treppo Ligosullo
Moraro
Pieris
San Floriano del Collio
Sistiana-Visogliano
Monrupino
Bore
Corcagnano
Roteglia
Sorbara
Magreta
Pozza
San Damaso
Rovereto
Riolunato
Limidi
Ponticella
Riale
Mirabello
Sant'Agostino
Lavezzola
Porto Fuori
Punta Marina
San Piero in Bagno
Portico e San Benedetto
Premilcuore
Belforte all'Isauro
Cuccurano
Peglio
Borgo Santa Maria
Pinocchio di Ancona
Borghetto
Poggio San Marcello
Santa Maria Apparente
Gualdo
Monte San Martino
Ripe San Ginesio
Stella
Comano
Piano di Coreglia-Ghivizzano
Stiava
Fabbriche di Vergemoli
Antella
Mantignano-Ugnano
San Francesco
Sieci
San Mauro
San Piero a Sieve
S.P. in Palazzi
Vicarello
Vada
Cascine-La Croce
Monteverdi Marittimo
Montecalvoli
Le Casine-Perignano-Spinelli
Pratantico-Indicatore
Ortignano Raggiolo
Albinia
Petrignano
Tavernelle
Colombella
Preci
Arlena di Castro
Orte Scalo
Casaprota
Monte San Giovanni in Sabina
Rocca Sinibalda
Lido dei Pini
Casape
Castel San Pietro Romano
Le Rughe
Gorga
Montecelio
Marano Equo
Laghetto
Pisoniano
Riofreddo
Roiate
Campo Limpido-Favale
Focene
Maranola-Trivio
Sezze Scalo
Borgo Hermada
Belmonte Castello
San Bartolomeo
Colle San Magno
Roccasecca Stazione
Settefrati
Vicalvi
Fontegreca
Letino
Roccaromana
Marzanello
Arpaise
San Lupo
Pascarola
Starza Vecchia
Greci
Monteverde
Rocca San Felice
Salza Irpina
San Nicola Baronia
Sant'Angelo all'Esca
Sant'Angelo a Scala
San Pietro
Antessano
Bellosguardo
Controne
Laurito
Magliano Vetere
Pratole
Capezzano-Cologna
Roscigno
Rutino
Sant'Angelo a Fasanella
Stella Cilento
Prato Perillo
Alfedena
Barrea
Campo di Giove
Coppito
Pereto
Roccacasale
Rocca di Botte
Arsita
Bellante Stazione
Cologna Spiaggia
Castiglione a Casauria
Turrivalignani
Villa Celiera
Bomba
Civitella Messer Raimondo
Lentella
Liscia
Montenerodomo
Quadri
Colle d'Anchise
Gildone
Guardiaregia
Limosano
Lucito
Roccavivara
San Massimo
Tavenna
Torella del Sannio
Motta Montecorvino
Panni
Tuturano
Noha
Giorgilorio
Campomaggiore
Castelluccio Superiore
Castelmezzano
Cersosimo
San Costantino Albanese
San Martino d'Agri
Sasso di Castalda
Trivigno
Ginestra
Calciano
Craco
Aieta
Altilia
Campora San Giovanni
Canna
Cervicati
Marina di Fuscaldo
Laino Castello
Malito
Taverna
Papasidero
Pedivigliano
Plataci
San Lorenzo Bellizzi
Amato
Andali
Cava-Cuculera Nobile
Marina di Davoli
Miglierina
Motta Santa Lucia
Sorbo San Basile
Santa Eufemia Lamezia
Africo Nuovo
Africo Vecchio
Brancaleone-Marina
Camini
Canolo
Casignana
Ferruzzano
Lazzaro
Samo
Alì
Forza d'Agrò
Frazzanò
Malvagna
Moio Alcantara
Motta Camastra
Motta d'Affermo
Reitano
Roccella Valdemone
Venetico Marina
Sperlinga
Carrubazza-Motta
Cerza
Donnalucata
Cassaro
Villasmundo
Ardara
Bortigiadas
Bottidda
Muros
Nughedu San Nicolò
Putifigari
Codaruina
Erula
Austis
Gadoni
Onifai
Osini
Vito d'Asio
Bagnoli del Trigno
Belmonte del Sannio
Cantalupo nel Sannio
Forlì del Sannio
Pescolanciano
Pietrabbondante
Poggio Sannita
Scapoli
Sessano del Molise
Vastogirardi
Baressa
Gonnosnò
Morgongiori
Neoneli
Ruinas
Siamanna
Usellus
Borriana
Castelletto Cervo
Donato
Ceresane-Curanuova
Sostegno
Casargo
Erve
Esino Lario
Monticello
Maiolo
Carfizzi
Mongiana
Spadola
Zaccanopoli
Bee
Brovello-Carpugnino
Craveggia
Nonio
Oggebbio
Premeno
Re
Toceno
Lido di Fermo
Monte Giberto
Montelparo
Monte Vidon Corrado
Ortezzano
Casette d'Ete
Ballao
Collinas
Esterzili
Genoni
Gesico
Piscinas
San Nicolò Gerrei
Barone Canavese
Fornaci
Bobbio Pellice
Colleretto Giacosa
Giaglione
Gerbido
Mattie
Mompantero
Revigliasco
Pessinetto
Salbertrand
San Didero
Torre Canavese
Gerbole-Zucche
Lignana
Postua
Prarolo
Ronsecco
Landiona
San Nazzaro Sesia
Sillavengo
Vinzaglio
Mussotto
Bastia Mondovì
Bossolasco
Camerana
Cavallerleone
Gaiola
Mombasiglio
Montaldo di Mondovì
Pagno
Salmour
Verduno
Vinadio
Aramengo
Casorzo Monferrato
Cassinasco
Castel Boglione
Cerro Tanaro
Cortazzone
Cortiglione
Fontanile
Grana Monferrato
Grazzano Badoglio
Piea
Piovà Massaia
Scurzolengo
Settime
Vesime
Vinchio
Borgoratto Alessandrino
Castelnuovo Bormida
Fabbrica Curone
Garbagna
Molino dei Torti
Monleale
Montechiaro d'Acqui
Ottiglio
Pareto
Ponti
Ricaldone
San Cristoforo
San Sebastiano Curone
Serralunga di Crea
Tassarolo
Trisobbio
Villaromagnano
Antey-Saint-André
Challand-Saint-Victor
Champdepraz
Introd
Montan-Angelin-Arensod
Valpelline
Apricale
Chiusanico
Chiusavecchia
Civezza
Diano Arentino
Isolabona
Molini di Triora
Pornassio
Arnasco
Balestrino
Bardineto
Plodio
Rialto
Orero
Rovegno
Manesseno
Tiglieto
Tribogna
Romito Magra
Carro
Framura
Maissana
Pignone
Bedero Valcuvia
Cassano Valcuvia
Crosio della Valle
Ferrera di Varese
Vizzola Ticino
Barni
Dizzasco
Gaggino
Griante
Magreglio
Lucino
Sala Comacina
Sormano
Stazzona
Osigo
Torchione-Moia
Castello dell'Acqua
Fusine
Lovero
Postalesio
Rogolo
Tovo di Sant'Agata
San Nicolò
Riozzo
Cantalupo
Nosate
Trecella
Passirana
Poasco-Sorigherio
Albignano
Barbata
Bianzano
Camerata Cornello
Costa Valle Imagna
Fonteno
Isso
Lenna
Oneta
Santa Brigida
Songavazzo
Taleggio
Valgoglio
Vigolo
Selino Basso
Braone
Brione
Ponte San Marco
Cerveno
Villa Pedergnano
Lavenone
Longhena
Losine
Marmentino
Monno
Vighizzolo
Paspardo
Pertica Alta
Pertica Bassa
Remedello di Sopra
Treviso Bresciano
Albonese
Bagnaria
Battuda
Bosnasco
Brallo di Pregola
Castelnovetto
Gallo-Tre Re-Mezzana Corti
Robecco Pavese
Rognano
Rosasco
San Zenone al Po
Silvano Pietra
Spessa
Suardi
Torre Beretti e Castellaro
Val di Nizza
Bordolano
Campagnola Cremasca
Cappella Cantone
Casteldidone
Crotta d'Adda
Gombito
Scannabue-Cascine Capri
Pessina Cremonese
Scandolara Ripa d'Oglio
Spineda
Torricella del Pizzo
Volongo
Braies
Cortina sulla strada del vino
Sinigo
Plaus
Predoi
Bolognano-Vignole
Bondone
Caderzone Terme
Capriana
Cimone
Croviana
Pieve Tesino
Marco
Telve di Sopra
Terzolas
Torcegno
Borgo Lares
Tuenno
Brenzone
Magugnano
Cavalcaselle
San Pietro
Brognoligo-Costalunga
San Gregorio
Casoni
Poiana Maggiore
Posina
Rotzo
Meledo
Tonezza del Cimone
Castion
Lorenzago di Cadore
Rivamonte Agordino
San Tomaso Agordino
Trichiana
Caselle
Mignagola
Ospedaletto
Varago
Padernello
Postioma
Covolo-Levada
Castelminio
Vallà
Biancade
Talponada
Cosniga-Zoppè
Crepaldo
San Liberale
Pramaggiore Blessaglia
Robegano
La Salute di Livenza
Pellestrina
Galta
Campagnola
Santa Maria di Non
Pionca
Taggì
Grignano Polesine
Cercivento
Chiopris-Viscone
Chiusaforte
Forni Avoltri
Forni di Sotto
Lusevera
Passons
Taipana
Colugna
Zuglio
Corte Brugnatella
Ottone
Piozzano
Ponte Taro
Felegara
Basilicanova
Valmozzola
Barco
Ciano d'Enza
Praticello
Fogliano
Massenzatico
Baggiovara
Longara
Trebbo
Villanova
Osteria Nuova
Padulle
Calcara
Dodici Morelli
San Giuseppe
San Martino
Migliarino
Voltana
Mezzano
Piangipane
Borgo Pace
Isola del Piano
Monte Cerignone
Pietrarubbia
Cappone
Posatora
Camporotondo di Fiastrone
Civitanova Alta
Fiastra
Gagliole
Piediripa
Passo di Treia
Montegallo
Montemonaco
Fornaci di Barga
Careggine
Fosciandora
Piano di Mommio
Strettoia
Cintolese
Campo Tizzoro
Caldine
Orciano Pisano
Asciano
Migliarino
Battifolle-Ruscello-Poggiola
Montemignaio
Ponte a Poppi
Pian di Scò
Stia
Castellina Scalo
Staggia
Taverne D'Arbia
Bettolle
Rosia
Ribolla
Padule-San Marco
Semonte-Casamorcia
Lisciano Niccone
Monteleone di Spoleto
San Martino in Campo
Orvieto Scalo
Parrano
Proceno
Grotte Santo Stefano
San Martino al Cimino
Accumoli
Belmonte in Sabina
Borbona
Santa Rufina
Configni
Frasso Sabino
Longone Sabino
Poggio San Lorenzo
Posta
Roccantica
Cineto Romano
Albuccione
Carchitti
Torvaianica Alta
Monte Migliore La Selvotta
Campodimele
Giulianello
Ventotene
Casalattico
Falvaterra
Collefontana-Fontana Liri Inferiore
Sant'Angelo in Formis
Nocelleto
Gallo Matese
Giano Vetusto
Montedecoro
Pietraroja
Sassinoro
Sant'Arcangelo Trimonte
Casarea
Arola-Preazzano
Moiano
Passo di Mirabella-Pianopantano
Parolise
Sorbo Serpico
Torrioni
Torchiati
Licinella-Torre di Paestum
Castelnuovo di Conza
Corleto Monforte
Cuccaro Vetere
Monteforte Cilento
Morigerati
Ottati
Coperchia
Pertosa
Casali-San Potito
Salvitelle
Pezzano-Filetta
San Mauro la Bruca
Tortorella
Barete
Campotosto
Capitignano
Fossa
Goriano Sicoli
Ortona dei Marsi
Rivisondoli
San Pio delle Camere
Scontrone
Villalago
Villetta Barrea
Cortino
Borgo Santa Maria Immacolata
Rocca Santa Maria
Carpineto della Nora
Serramonacesca
Carpineto Sinello
Carunchio
Marina di Vasto
Acquaviva Collecroce
Campochiaro
Casalciprano
Castellino del Biferno
Cercepiccola
Macchia Valfortore
Morrone del Sannio
Salcito
San Felice del Molise
San Giovanni in Galdo
Faeto
Palombaio
Lamie di Olimpie-Selva
Montalbano
Magliano
Armento
Carbone
Fardella
Guardia Perticara
Zona 179
Teana
Settimo
San Cosmo Albanese
Casole Bruzio
Badolato Marina
Siano
Cenadi
Fossato Serralta
Guardavalle Marina
Jacurso
Montepaone Lido
Olivadi
San Floro
Agnana Calabra
Caulonia Marina
Ciminà
Monasterace Marina
Saline Ioniche
Pazzano
Sant'Agata del Bianco
Rilievo
Piano dei Geli
Pioppo
Scillato
Basicò
Chianchitta-Pallio
Leni
Mandanici
Faro Superiore
Larderia
Mongiuffi Melia
Giammoro
Bompensiere
Linera
Maugeri
Anela
Banari
Cargeghe
Giave
Ittireddu
Mara
Padria
Romana
Tergu
Belvì
Dualchi
Lei
Teti
Ussassai
Poggio dei Pini
Frisanco
Rauscedo-Domanins
Filignano
Longano
Santa Maria del Molise
Bauladu
Ulà Tirso
Magomadas
Miagliano
Muzzano
Sala Biellese
Veglio
Verderio Inferiore
Verderio Superiore
Valvarrone
Vidardo
Muzza di Cornegliano Laudense
Sant'Andrea in Casale
Comeana
Papanice
Torretta
Brognaturo
Paravati
Vallelonga
Calasca-Castiglione
Cesara
Cossogno
Macugnaga
Premia
Capriano
Belmonte Piceno
Monsampietro Morico
Moresco
Cortoghiana
Escolca
Pauli Arbarei
Serri
Siddi
Villanovaforru
Arnoldstein
Gries am Brenner
Kötschach
Brusio
Müstair
Simplon
Vicosoprano
Breil-sur-Roya
Sospel
Ala di Stura
Andrate
Drubiaglio-Grangia
Baldissero Canavese
Borgo Melano
Borgiallo
Brosso
Brozolo
Cantoira
Pomaretto
Savonera
Cossano Canavese
Fenestrelle
Garzigliana
Lusernetta
Lusigliè
Maglione
Tonengo-Casale
Tagliaferro
Novalesa
Parella
Perosa Canavese
Pinasca-Dubbione
Pratiglione
Pasta
Salerano Canavese
Piana San Raffaele
Settimo Rottaro
Traves
Montelera
Vidracco
Baratte
Vistrorio
Formigliana
Lamporo
Rive
Villarboit
Colazza
Torrion Quartara
Terdobbiate
Benevello
Bandito
Castino
Cerretto Langhe
Roreto
Faule
Lequio Berria
Monchiero
Montelupo Albese
Monterosso Grana
Neive-Borgonovo
Priero
Prunetto
Roburent
Sale delle Langhe
Serralunga d'Alba
Sinio
Torre Mondovì
Vottignasco
Albugnano
Camerano Casasco
Celle Enomondo
Cinaglio
Cossombrato
Cunico
Moasca
Penango
Robella
Roccaverano
Litta Parodi-Cascinagrossa
Altavilla Monferrato
Belforte Monferrato
Brignano-Frascata
Cabella Ligure
Camagna Monferrato
Cantalupo Ligure
Carrosio
Castelletto Merli
Cella Monte
Cereseto
Coniolo
Francavilla Bisio
Frassinello Monferrato
Grondona
Odalengo Grande
Prasco
Sardigliano
Villadeati
Doues
Etroubles
Fontainemore
Gaby
Lillianes
Perloz
Villair-Amerique
Saint Maurice
Torgnon
Airole
Borghetto d'Arroscia
Pietrabruna
Prelà
Ranzo
Montalto Carpasio
Giusvalla
Mioglia
Osiglia
Crocefieschi
Favale di Malvaro
Lorsica
Vobbia
Carrodano
Zignago
Brenno Useria
Bodio
Castello Cabiaglio
Castello
Crugnola
Cerano d'Intelvi
Claino con Osteno
Colonno
Corneno-Galliano-Carella Mariaga
Laino
Lasnigo
Nobile-Monguzzo
Montano
Cagno
Andalo Valtellino
Cedrasco
Faedo Valtellino
Sernio
Sant'Agata Martesana
Millepini
Aviatico
Casco
Olmo al Brembo
Geromina
Brembilla
Anfo
Buffalora-Bettole
Cimbergo
Clusane
Casanova Lonati
Mezzana Rabattone
Montecalvo Versiggia
San Cipriano Po
Santa Margherita di Staffora
Zenevredo
Casaletto di Sopra
Castel Gabbiano
Cella Dati
Cumignano sul Naviglio
Ripalta Guerina
San Martino del Lago
Ticengo
Torlino Vimercati
Tornata
Montanara
Campitello
Malavicina
Revere
Carzano
Cavedago
Drena
Fierozzo
Mazzin
Samone
Strembo
Meano
Valfloriana
Vigolo Vattaro
Amblar-Don
Transacqua
Sandrà
Roncanova
San Mauro di Saline
San Floriano
Poiano
Alpo
Campagnola
Motta
Preara-Moraro-Levà Nord
Marola
Ponte di Barbarano
Danta di Cadore
Selva di Cadore
Vallada Agordina
Farra d'Alpago
Quero
Salvatronda
Badoere
Onigo
Barbisano
Camalò
Falzè di Piave
Paderno del Grappa
Arino
Moniego
San Giorgio al Tagliamento-Pozzi
Fornase
Trivignano
Montemerlo
Bertipaglia
Bastia
San Biagio
Treponti
Codiverno
Megliadino San Fidenzio
Bottrighe
Basiliano-Vissandone
Comeglians
Pertegada
Montenars
San Giacomo
Ravascletto
Raveo
Rigolato
Savogna
Domio
Prosecco-Contovello
San Giovanni-San Bernardino
San Michele Tiorre
Baganzola
Sissa
Trecasali
Lentigione-Sorbolo a Mane
Santa Vittoria
Cadè-Gaida
Calerno
Ventoso
Albareto
Formica
Mulino
San Vincenzo
Cà Dè Fabbri
Pizzano
Vado
Ponte Ronca
Castelletto
Consandolo
Santa Maria Codifiume
Francolino
San Bartolomeo In Bosco
Bosco Mesola
Vigarano Pieve
San Carlo
Berra
Formignana
Villanova
Classe
Sant'Alberto
Santo Stefano-Carraie
Savarna-Conventello
San Pancrazio
Santa Maria Nuova
Borello
Sala
Gatteo a Mare
Centinarola
Villa Ceccolini
Gallo
Padiglione
Bottega
Tavernelle
Macine-Borgo Loreto
Villa Musone
Pianello Vallesina
Cessapalombo
Sforzacosta
Villa Potenza
Villa San Giuseppe
Montedinove
Albiano Magra
Borghetto-Melara
Piano di Conca
Valenzatico
Compiobbi
San Pierino
Strada in Chianti
Mercatale
Sassetta
Forcoli
Gello
Metato
San Donato
Cenaia
Rassina
San Cipriano-S.Barbara-Centinale
Castelfranco di Sopra
Faella
Bagno Roselle
Marina di Grosseto
Palazzo
Cerbara
Trestina
Mantignana
Bastardo
Pila
Ponte Pattoli
Sant'Anatolia di Narco
Scheggino
San Giacomo
Sferracavallo
Cittareale
Colli sul Velino
Cottanello
Mompeo
Orvinio
Salisano
Camerata Nuova
Cervara di Roma
Filacciano
Colli di Enea
Penitro
Borgo Sabotino-Foce Verde
Borgo San Michele
Carrara-Pontenuovo
Colle Campano-Scrima
Filettino
Anitrella-Chiaiamari
Terelle
Sant'Angelo in Villa-Giglio
Rocchetta e Croce
Ginestra degli Schiavoni
Amodio-Massariola
Bisaccia Nuova
Chianche
Montaguto
Banzano
Matinella
Campora
Bivio Santa Cecilia
Macchia
Capezzano Inferiore
Sacco
Santomenna
Balsorano Nuovo
Cappadocia
Castel del Monte
Preturo
Navelli
Ofena
Prata d'Ansidonia
Rocca di Cambio
Castel Castagna
Scerne
Pescosansonesco
Pietranico
Colledimezzo
Pennapiedimonte
Tufillo
Civitacampomarano
Lupara
Monacilioni
Montemitro
Montorio nei Frentani
Ripabottoni
San Polo Matese
Isole Tremiti
Volturara Appula
Materdomini
Marittima
Collemeto
Borgagne
Missanello
La Martella
Oliveto Lucano
Alessandria del Carretto
Cellara
Laurignano
Arcavacata
Santo Stefano
Rocca Imperiale Marina
San Pietro in Amantea
Marcellina
Serra d'Aiello
Villapiana Lido
Pedace-Perito
Spezzano Piccolo
Fabrizio
Argusto
Roccelletta
Cropani Marina
Acconia
Gagliato
Nocera Scalo
Sellia
Crichi
Bova
Caraffa del Bianco
Martone
Mosorrofa
Roccaforte del Greco
San Giovanni di Gerace
San Procopio
Terranova Sappo Minulio
San Ciro-Ulmi-Filci
Piano Maglio-Blandino
Campofelice di Fitalia
Villa Ciambra
Finale
Sclafani Bagni
Condrò
Floresta
San Giorgio
Canneto
Castanea delle Furie
Villaggio del Pino-Le Ginestre
San Giovanni
Pedalino
Pedagaggi
Città Giardino
Bulzi
Cheremule
Martis
Ottava
Birori
Elini
Loculi
Tiana
Tamai
Puia-Villanova
Bagnarola
Orcenico Inferiore
Acquaviva d'Isernia
Castel San Vincenzo
Montenero Val Cocchiara
Pettoranello del Molise
Roccasicura
San Pietro Avellana
Aidomaggiore
Gonnoscodina
Mogorella
Nughedu Santa Vittoria
Silì
Senis
Sini
Flussio
Montresta
Casapinta
Curino
Dorzano
Massazza
Mezzana Mortigliengo
Piatto
Campiglia Cervo
Mosso
Valle Mosso
Cassina Valsassina
Sala al Barro
Moggio
Quattro Strade
Taceno
Rovagnate
Mairano
Meleti
Santa Monica-Cella
Santa Giustina
Torre Melissa
Piscopio
Antrona Schieranco
Anzola d'Ossola
Bannio Anzino
Belgirate
Gabbio-Cereda-Ramate
Valle Cannobina
Villa Raverio
Zoccorino-Vergo
Canonica
Tregasio
Marina di Altidona
San Tommaso Tre Archi
Monte Vidon Combatte
Armungia
Goni
Ussaramanna
Castelnuovo Nigra
Chialamberto
Ciconio
Cinzano
Lesna
Isolabella
Issiglio
Levone
Mombello di Torino
Monastero di Lanzo
Riva
Quassolo
San Colombano Belmonte
Crova
Greggio
Quinto Vercellese
Scopa
Scopello
Cavaglietto
Lumellogno
Belvedere Langhe
Borgomale
Castelletto Uzzone
Cravanzana
Gambasca
Piazza
Neviglie
Niella Belbo
Nucetto
Roddino
San Damiano Macra
Cinzano
Somano
Viola
Azzano d'Asti
Berzano di San Pietro
Castel Rocchero
Cessole
Maretto
Passerano Marmorito
Roatto
Villa San Secondo
Moransengo-Tonengo
Castelceriolo
Mandrogne
Alzano Scrivia
Carezzano
Casaleggio Boiro
Castellar Guidobono
Castelspina
Costa Vescovato
Frascaro
Morbello
Orsara Bormida
Pomaro Monferrato
Ponzano Monferrato
Pozzol Groppo
Rivarone
Sala Monferrato
Sant'Agata Fossili
Champorcher
Issime
Saint-Denis
Saint-Rhémy-en-Bosses
Rezzo
Triora
Vasia
Villa Faraldi
San Fedele-Lusignano
Bormida
Vendone
Sciarborasca
Le Grazie
Agra
Cuasso al Piano
Baraggia
Figliaro
Brienno
Caglio
Montesolaro
Camnago-Boscone
Gironico al Piano
Parè
San Fedele Intelvi
San Fedele Superiore
Solbiate
Cino
Dazio
San Vittore
San Giacomo Filippo
Cepina
Sant'Antonio
Figino
Noverasco-Sporting Mirasole
Premenugo
Mantegazza
Moncucco
Zelo Surrigone
Abbazia
Vall'Alta
Azzone
Ghiaie
Grignano
Carona
Piangaiano
Gromlongo
Parzanica
Piazzatorre
Roncobello
Gavarno-Tribulina
Negrone
Ponte Caffaro
Folzano
Capovalle
San Martino della Battaglia
Magno
Ronco
Crone
Incudine
Castelletto
Lozio
Gratacasolo
Raffa
Lodetto
Badia Pavese
Borgoratto Mormorolo
Cozzo
Fortunago
Salice Terme
Langosco
Menconico
Montescano
Nicorvo
Rea
Verretto
Zerbo
Cappella de' Picenardi
Costa Sant'Abramo
Battaglione-Bagnara
Boschetto
Sesto Cremonese
Voltido
San Biagio
Buscoldo
Cerlongo
Cappelletta
Villa Poma
Anterivo
Cornaiano
San Paolo
Caines
Pineta
Rablà
Ried
Bieno
Bocenago
Cinte Tesino
Dambel
Garniga Terme
Pelugo
Rabbi Fonti
Ronchi Valsugana
Ronzone
Ruffrè-Mendola
Lodrone-Darzo
Romagnano
Fraviano
Coredo
Condino
Tassullo
Zambana
Gazzolo-Volpino
Marchesino-Bovo
Asparetto
Maccacari
Settimo
Locara
Bonavicina
Corrubbio
Bassone
Quaderni
Tezze
Cereda-Cozza Cornedo
Mason Vicentino
Cibiana di Cadore
Colle Santa Lucia
Perarolo di Cadore
San Nicolò di Comelico
Soverzene
Puos d'Alpago
Forno di Zoldo
Lentiai
Mel
Alano di Piave
San Vito
Villa d'Asolo
Caniezza
Ciano
Francenigo
Bibano
Gorgo della Chiesa
San Martino
Ca' Rainati
Musano
Bigolino
Fanzolo
Fossalunga
Selva del Montello
Venegazzù
Sant'Alberto
Gruaro-Bagnara
Marano
Ballò
Summaga
Cesarolo
Stigliano
Oltre Brenta
Bosco
Villaguattera
Cavino
Saletto
Saletto
Papozze
Scardovari
Villanova del Ghebbo Canton
Grimacco
Percoto
Sauris
Stregna
Dolegna del Collio
Farra d'lsonzo
Niviano
Ramiola
Vicofertile
Cadelbosco di Sotto
Felina
Taneto
Puianello
Bagno
Roncocesi
Pratissolo
Sam Marino
Cavazzona
Manzolino
Solignano Nuovo
Gorzano
San Michele dei Mucchietti
San Gabriele-Mondonuovo
Mezzolara
Venezzano
San Venanzio
Quarto Inferiore
Sesto Imolese
Villa Fontana
San Pietro Capofiume
Bubano
Pulce
Ponte della Venturina
San Biagio
Scortichino
Corpo Reno
Mezzogoro
La Saletta-Tamara
Pontegradella
Gallo
Migliaro
Dosso
Ro
Serravalle
Madonna Dell'Albero
Porto Corsini
San Pietro In Vincoli
Savio
Godo
Fratta Terme
Bagnarola
Fiumana
Rosciano
Rio Salso-Case Bernardi
Villanova
Orciano di Pesaro
Marcelli
Campocavallo
San Biagio
Passo Ripe
Strada
Casette Verdini
Sefro
Ussita
Corsanico-Bargecchia
Catena
Vignole-Olmi
San Marcello Pistoiese
Cavallina
Stabbia
Pozzale-Case Nuove
San Jacopo al Girone
Ginestra Fiorentina
Molino del Piano
Cerbaia
Capraia Isola
Vignale Riotorto
San Pietro Belvedere
Orentano
La Rotta
Madonna dell'Acqua
Chiassa-Tregozzano
Giovi-Ponte alla Chiassa
Pieve al Toppo
Terontola
San Giustino Valdarno
Ponticino
Arbia
Montepulciano Stazione
Bellavista
Serre di Rapolano
Istia D'Ombrone-Le Stiacciole
Orbetello Scalo
Scarlino Scalo
Rivotorto
Pistrino
Osteria del Gatto
Via Lippia
San Martino in Trignano
Pantalla
Ponterio-Pian di Porto
Vallo di Nera
Fabro Scalo
Zepponami
Corvaro
Collalto Sabino
Colle di Tora
Montasola
Morro Reatino
Pozzaglia Sabina
Ponton dell'Elce
Macere
Canterano
Bivio di Capanelle
Girardi-Bellavista-Terrazze
San Bartolomeo
La Botte
Jenne
Castel Chiodato
Costaroni
Rocca di Cave
Colle di Fuori
Castel Fusano
Tor Vergata
Tragliatella Campitello
Valle Santa
Monte Caminetto
Marina San Nicola
Casalazzara
Borgo Podgora
Prato di Coppola
Atina Inferiore
Caira
Piedimonte San Germano Alta
San Biagio Saracinisco
La Forma
Case Campoli-Panetta
San Giuseppe le Prata-Cotropagno
Viticuso
Casanova
Casola
Ciorlano
San Giorgio
Carano
Lauro
Piedimonte
Beltiglio-San Giovanni
Country Park
Musci
Campanarello
Licusati
Laura
Rettifilo-Vannullo
Piazza di Pandola
Capitignano
Carifi-Torello-Priscoli
Pagliarone
Santa Tecla-Castelpagano
Ariano
Salitto-Valle
Romagnano al Monte
Piegolelle-San Bartolomeo
Policastro Bussentino
Dragonea
Anversa degli Abruzzi
Fagnano Alto
Fontecchio
Progetto Case Bazzano
Sassa
Molina Aterno
Opi
Sant'Eusanio Forconese
Secinaro
Villa Sant'Angelo
Colleranesco
Pagliare
Pianura Vomano
Abbateggio
Villanova
Fonte Umano-San Martino Alta
Vicoli
Selva
Borrello
Castelguidone
Dogliola
Fraine
Guilmi
Lettopalena
San Salvo Marina
Taranta Peligna
Duronia
Montelongo
Mariotto
Cozzana
Lamie
Uggiano Montefusco
Monti d'Arena-Bosco Caggione
Felline
Cerfignano
Depressa
Lucugnano
Gemini
Strudà
Calvera
Cirigliano
Scarcelli
Cavoni-Ginestreto
Stazione Montalto-Coretto
Nocara
Surdo
Sartano
Centrache
Falerna Scalo
Marcedusa
Soverato Superiore
Ceramida-Pellegrina
Candidoni
Laganadi
Palizzi Marina
San Martino
Sasi
Marinella
Ciavolo
Torre Colonna-Sperone
Agliandroni-Paternella
Gallodoro
Saponara Marittima
Guidomandri Marina
Vambolieri
Palazzolo
Nunziata
Belvedere-Piano Tavola
Campanella-Gianforma
Cava d'Aliga
Bessude
Lu Bagnu
Esporlatu
San Nicola
Santa Maria Navarrese
Onanì
Lodine
Cimolais
Clauzetto
Erto e Casso
Tramonti di Sopra
Tramonti di Sotto
Castel del Giudice
Sant'Angelo del Pesco
Allai
Assolo
Asuni
Villa Sant'Antonio
Simala
Sorradile
Siapiccia
Camandona
Vergnasco
Magnano
Villa del Bosco
Zimone
Arlate
Cologna-Caraverio
Margno
Maresso
Tabiago-Cibrone
Pagnona
Zorlesco
Casteldelci
Poggetto
Tronca
Santa Domenica
Pernocari-Presinaci
Formazza
Madonna del Sasso
Miazzina
Montescheno
Quarna Sotto
Trarego Viggiona
Vanzone con San Carlo
Villanova
Villaggio del Sole
Velasca
Piane
Montefalcone Appennino
Piane di Montegiorgio
Monteleone di Fermo
Monte Rinaldo
Smerillo
Bacu Abis
Turri
Milanere
Canischio
Pessione
Colleretto Castelnuovo
Nomaglio
Marocchi
Quagliuzzo
Tetti Neirotti
Ronco Canavese
Traversella
Albano Vercellese
San Giacomo Vercellese
Guardabosone
Pertengo
Castellazzo Novarese
San Rocco
Briaglia
Brondello
Castellino Tanaro
Ricca
Feisoglio
Frassino
Gorzegno
Sant'Antonio
Melle
Borgo
Pamparato
Perletto
Pezzolo Valle Uzzone
Ruffia
Serravalle Langhe
Villa
Trezzo Tinella
Belveglio
Bruno
Capriglio
Castellero
Coazzolo
Cortandone
Cortanze
Ghiare-Madonna
Piano-Molini d'Isola
Loazzolo
Maranzana
Montabone
Rocchetta Palafea
Sessame
Vaglio Serra
Albera Ligure
San Giuliano Vecchio
Valle San Bartolomeo
Valmadonna
Avolasca
Bozzole
Carentino
Cavatore
Cerreto Grue
Fraconalto
Gremiasco
Grognardo
Guazzora
Montacuto
Montaldeo
Montecastello
Montegioco
Montemarzino
Spineto Scrivia
Villamiroglio
Avise
Gressoney-La-Trinité
Saint-Nicolas
Aurigo
Bajardo
Caravonica
Castel Vittorio
Cesio
Seborga
Vessalico
Campochiesa
Castelbianco
Villafranca
Valle di Vado
Zuccarello
Borgo Fornari-Pieve
Piana Battolla
San Terenzo
Marzio
Masciago Primo
Monte
Corgeno
Bene Lario
Blessagno
Manera
Rezzago
San Nazzaro Val Cavargna
Consiglio di Rumo
Lanzo d'Intelvi
Ronago
Albaredo per San Marco
Villapinta
Poggiridenti Piano
Prata Centro
San Cassiano
Rasura
Isolaccia
Casate
Cerello-Battuello
Furato
Villaggio Residenziale
Casone
Triginto
Badile
Gavarno Rinnovata
San Lorenzo di Rovetta
Valtorta
Cornalba
Carzago Riviera
Viadana
Costa-Barco
Fantasina
Nigoline-Bonomelli
Sacca
Villa
Pievedizio
Novagli
Provezze
Castello
Ludriano
Cunettone-Villa
Lambrinia
Costa de' Nobili
Guinzano
Montesegale
Pancarana
Torre de' Negri
Rotta
Giovenzano
Sairano
Vicomoscano
Castelvisconti
San Felice
Derovere
Bosco Ex Parmigiano
Roggione
Bondeno
Soave
Mühlen in Taufers
Laghetti
Lauregno
Sabbionara
Cis
Frassilongo
Sfruz
Cadine
Taio
Dimaro
Strigno
Tonadico
Roncone
Vezzano
Fondo
San Vito al Mantico
Caldierino-Rota
Volargne
Cellore
Monticelli-Fontana
Valgatara
Bagnolo
Pradelle
Ca' degli Oppi
Terrossa
San Giorgio in Salici
Bonferraro
Salionze
Spinimbecco
Rosegaferro
Campese
Lisiera
Poianella
Crispi Cavour
Vigardolo
Ponte di Nanto
Canove di Roana
Monticello di Fara
San Quirico
Novoledo
Centrale
Barbarano Vicentino
Tavernelle
Pie' Falcade
Ospitale di Cadore
Soccher-Paiane-Casan-Arsie
Saletto-San Bartolomeo
Lughignano
Sant'Andrea
Scomigo
Mosnigo
Piavon
Porcellengo
Levada
Sambughe
Santa Cristina
Musestre
Corbanese
Albaredo
Casacorba
Carpesica
San Giorgio di Livenza
Boscochiaro
Valli
Pegolotte
Scaltenigo
Lugugnana
Sant'Angelo
Dese
San Pietro in Volta
Tessera
Tombelle
Vallonga
Loreggiola
Tremignon
Abbazia Pisani
Santa Margherita d'Adige
Lama Pezzoli
Mardimago
Sant'Apollinare
Sevegliano
Bressa
Moggio di Sotto
Ialmicco
Colloredo di Prato
Resiutta
Rodeano
Teor
Granvilla
Villa Vicentina
Duino
Santa Croce
San Polo
Ozzano Taro
Riccò
Vigatto
Mezzano Inferiore
Borzano
Argine
Caprara
Prato
Codisotto
Villarotta
Forche
Codemondo-Quaresimo
Solara
Migliarina
Gaggio
Fossa
Colombaro
Villanova
Sant'Antonio
Berzantina
San Martino in Argine
Monte San Giovanni
Savigno
Longastrino
Lido di Pomposa-Lido degli Scacchi
Coccanile-Cesta
Glorie
Fognano
Pisignano
Barbiano
Granarolo
Fornace Zarattini
Fosso Ghiaia
Panighina
Roncofreddo-Santa Paola
San Mauro a Mare
Fenile
Frontino
Fanano
San Michele
Borgo Massano
Casinina
Mercatale
Loreto Stazione
Casine
Osteria
Ripe
Castelsantangelo sul Nera
Poggio San Vicino
Piane di Morro
Monti
Terrarossa
San Vito-Cerreto
Valdottavo
San Martino in Freddana-Monsagrati
Uggia-Pazzera-Bizzarrino
Anchione
Barba
Stazione Masotti
Luco Mugello
Ronta
Carraia
Marcignana
Pian di Mugnone
Malmantile
Quattro Strade
Montebonello
Barberino Val d'Elsa
Sambuca
Guasticce
Rio Marina
Quattro Strade
Gabella
Chiesino-Collodi
Marti
Val di Cava
Il Romito
Campo
Ponte A Elsa
San Romano
Selvatelle
Avane
Filettole
Uliveto Terme
Saline
Quarata
Ambra
Castelnuovo dei Sabbioni
Badia al Pino
Tegoleto
Cesa
Acquaviva
Sant'Albino
Belverde
Ponte A Tressa
Torrenieri
Costano
Ospedalicchio
Bruna
San Secondo
Collepepe
San Terenziano
Casa del Diavolo
Lacugnano
Oscano
Monte Grimano
Fornole
Regolelli
Tessennano
Castel di Tora
Concerviano
Labro
Montenero Sabino
Colubro
Capranica Prenestina
Aurelia
Colle Mainello
Armetta
Campo Jemini
Montelarco
Osteria Nuova
Bivio San Polo
Vallepietra
Vallinfreda
Mantiglia di Ardea
Campoleone
Le Forna
Acquafondata
Monte San Marino
Cartiera-Stazione
Castelmassimo
Casale
Luzzano
Masseria Vecchia Ovest
Franche
Piazzolla
Spartimento
Sant'Angelo
Cairano
Petruro Irpino
Borgo
San Marco
Malche-Santa Croce-Serroni
Capriglia
Fuorni
Scario
Serramezzana
Pietre
Acciano
Cansano
Castel di Ieri
Civitella Alfedena
Monticchio
Pianola
Progetto Case Coppito 3
Progetto Case Sassa Nsi
Tione degli Abruzzi
Fano Adriano
Pietracamela
Nepezzano
Brittoli
Barberi
Cerratina
Salle
Sant'Eufemia a Maiella
Civitaluparella
Gamberale
Villa Caldari
Pennadomo
Marina di San Vito
Castelbottaccio
Mimosa-Poggio Verde-Nuova Comunità
Sant'Angelo Limosano
La Rosa
Montesardo
Castiglione
Serrano
Vignacastrisi
Torre San Giovanni
Scalo di Baragiano
San Paolo Albanese
Lido
Marina
Cittadella del Capo
Vadue
Carpanzano
Doria
Castroregio
Donnici Inferiore
Marina
Panettieri
Amica
Cantinella
Sant'Elia
Isca Marina
Santa Caterina dello Ionio Marina
Martelli-Laganosa
Squillace Lido
Natile Nuovo
Messignadi
Riace Marina
Sant'Alessio in Aspromonte
Tre Fontane
Triscina
Mazara II
Kamma
Marausa
Cannizzaro-Favara
Giacalone
Sfaranda
Tonnarella
Sparta'
Gliaca
Pennisi
Lavinaio-Monterosso
Petrosino
Carrozziere
Borutta
Bancali
Trinità d'Agultu
Noragugume
La Caletta
Andreis
Marsure
Villotta
Cecchini
San Giovanni
Cavolano-Schiavoi
Ramuscello
Arzene
Taverna Ravindola
Pescopennataro
Pizzone
Nureci
Donigala Fenugheddu
Nuraxinieddu
Pau
Villanova Truschedu
Villa Verde
Curcuris
Ailoche
Ternengo
Campofiorenzo-California
Dorio
Brongio
Garbagnate
Perego
Abbadia Cerreto
Quartiano
Cerasolo
Corpolò
Montalbano
San Martino dei Mulini
Secchiano
Sant'Andrea
Foresta
Pagliarelle
Pannaconi
Ceppo Morelli
Quarna Sopra
Borgomezzavalle
Calò
Costa Lambro
Campiglione
Capodarco
Genuri
Alpette
Monasterolo
Novaretto
San Michele e Grato
Cintano
Exilles
Frassinetto
Favari-Avatanei
Prali
Pramollo
Rorà
San Ponso
Strambinello
Vauda Canavese Superiore
Vialfrè
Balocco
Campertogno
Casanova Elvo
Civiasco
Cravagliana
Oldenico
San Maurizio
Salasco
Agrate
Cameriano
Mandello Vitta
Veruno
Aisone
Albaretto della Torre
Battifollo
San Defendente
Bricco Favole
Roata Rossi
Vaccheria
Levice
Marsaglia
Moiola
Mombarcaro
Sant'Anna Avagnina
Montezemolo
Paroldo
Pradleves
Tettorosso
Agliano
Chiusano d'Asti
Boglietto
Viale
Cantalupo
Casalbagliano
San Michele
Moncestino
Odalengo Piccolo
Paderna
Treville
Allein
Bionaz
Plan Felinaz-Felinaz
Emarèse
La Place
Oyace
Paquier
Cosio d'Arroscia
Lucinasco
Olivetta San Michele
Rocchetta Nervina
Terzorio
Bastia
Erli
Onzo
Santuario
Sant'Ermete
Isoverde
Coreglia Ligure
Fontanigorda
Pitelli
Luni Mare
Piano di Valeriano-Bottagna
Rovate
Villadosia
Cascina Elisa
Lisanza
Tronzano Lago Maggiore
Calcinate del Pesce
Cimbro
Beregazzo
Puginate
Bulgorello
Cavargna
Cusino
Dosso del Liro
Andrate-Molinetto
Codogna-Cardano
Montemezzo
Calozzo
Pigra
Ponna
Navedano
Trezzone
Veleso
Drezzo
Azzano
Mezzegra
Ossuccio
Pellio Intelvi
Prosto
San Pietro
San Giacomo
Bettola
Torrazza dei Mandelli
Cascine San Pietro
Ronco
Robbiano
Chiaravalle
Santa Corinna
Linate
Quartiere Sarmazzano
Masano
Vidalengo
Cerete Basso
Cusio
Badalasco
Villassio
Roncola
Basella
Laxolo
Capodimonte
Badetto
Corticelle Pieve
San Giacomo
Porzano
Brozzo
Sant'Antonio
Chiesa
Monterotondo
Stravignino
Duomo
Sant'Andrea
Case Nuove
Cadignano
Carpeneda
Gualdrasco
Cecima
Torriano
Gambarana
Rocca Susella
Semiana
Vigonzone
Valeggio
Casalbellotto
Maristella
Ardole San Marino
Nosadello
Pozzaglio
Casanova del Morbasco
Gallignano
Castelnuovo
Belforte
Palidano
Pozzolo
Correggioli
Barbasso
Stradella
Felonica
Borgoforte
Pieve di Coriano
Carbonara di Po
Castelbello
Casteldarne
Collepietra
Uttenheim
Tesido
Proves
Villa-Campolasta
Leone-Santa Elisabetta
Colle Isarco
Miola di Pinè
Bresimo
Castel Condino
Molina
Cavizzana
Pietramurata
Luserna
Canale-San Cristoforo
Madrano-Canzolino
Sardagna
Vela
Molina di Ledro
Tiarno di Sopra
San Lorenzo in Banale
Nave San Rocco
Revò
Calmasino
Via Pastrengo
Sega
Colà
San Zeno
Fane
Ospedaletto
San Zeno
Santa Maria In Stelle
Forette
Carpi
Perzacco
Molino-Mozzi-Bittarelli
Vo
Villaganzerla
Lastebasse
Lumignano
Levà
Provinciale Gasparona
Villaggio Montegrappa
Longa
Giavenale
Grumolo Pedemonte
Valstagna
Padola
Villabruna-Umin
Arten
Campolongo
Roe Alte
Zoppè di Cadore
Zoldo Alto
Villapiana-Ronchena
Colmirano
Pero
Vacil
Pezzan
Conscio
San Michele di Piave
Mescolino-Minelle
San Martino
Valmareno
Lutrano
Fonte Alto
Pezzan
Ramon
Crespignaga
Candelù
Santandrà
Vigonovo di Sopra
Liedolo
Montaner
Cendon
Barcon
Visnadello
Scandolara
Rottanova
Stretti
Sandon
Calnova-Fiorentina
Passarella
Corbolone
Cappella
Brigo-Paluello
Ca' Ballarin
Rustega
Arlesega
Lissaro
Torreselle
Arzerello
Corte
Feriole
Tavo
San Vito
Ronchi di Campanile
Mezzavia
Terradura
Baruchella
Braglia
Donzella
Buso
Castions delle Mura
Variano
Rivolto-Lonca
Carpacco
Gorgo
Santa Maria
Nogaredo di Prato
Lavariano
Sottoselva
Lauzacco
Cargnacco
Orsaria
Preone
Villanova
Papariano
Begliano
Quarto
Trevozzo
Gaiano
Pilastro
Santa Maria del Piano
Sant'Andrea Bagni
Basilicagoiano
Alberi
Carignano
Gaione
Porporano
San Prospero
Zibello
Casale
Brugneto
San Bartolomeo
Ca' de' Caroli
Fellegara
Santa Croce Scuole
Ca' di Sola
Quarantoli
Portile
Garofano
San Vito
San Vitale Grande
Villa Salina
Cadriano
Sasso Morelli
Lama di Reno
Pian di Venola
Reno Centese
Pontelangorino
Ambrogio
Boara
Cona
Gaibanella-Sant'Edigio
Quartesana
Ariano Ferrarese
San Zaccaria
Santerno
Capocolle
Cusercoli
Carpena
Roncadello
San Lorenzo in Noceto
Bora Bassa
Monte Castello
Case Badioli
Ca' Gallo
Case Bruciate
Canavaccio
Le Cozze
Padiglione
Pianello
Sant'Angelo
Troviggiano
San Claudio
Villa San Filippo
Paggese-Santa Maria
Mozzano
Caselle
Marsia
Pallerone
Gragnana
Barbarasco
Spianate
Fognano
Tobbiana
Ponzano
Caserana
Santonuovo
Ponte di Serravalle
Galliano
Lazzeretto
Badia a Cerreto
San Polo in Chianti
Santa Brigida
Tosi
La California
Quercianella
Gabbro
Treggiaia
Orzignano
Lari
Strada in Casentino
Vacchereccia
Viciomaggio
Santa Fiora
Montalto
Campiglia
Casciano
Badia A Elmi
Isola D'Arbia
Guazzino
Paganico
Caldana
Braccagni
Fonteblanda
Tordandrea
Passaggio
Pozzuolo
Po' Bandino
San Niccolò di Celle
Sant'Angelo di Celle
Branca
Cipolleto
Stazione di Padule
Agello
San Feliciano
Sant'Arcangelo
Soccorso
Fontignano
Oliveto
Sant'Egidio
Capitan Loreto
Brufa
Pierantonio
Stazione di Allerona
Casteltodino
Polino
Sassacci
Pescia Romana
Pallone
Paparano
Ascrea
Borgo Quinzio
Nespolo
Piani Poggio Fidoni
Turania
Vacone
Cancelliera-Massimetta-Pantanelle
Poggio Ellera
Colle Spina
San Martino-Sant'Anzino
Cretone
Percile
Roccagiovine
Borgo Lotti
Colle del Pino
Colle Monfortani
Fosso di San Giuliano
Maccarese
Stazione di Pavona-Palazzo Margana
Santa Severa
Andreuzza
Arci-Empolitana
Centro Tre Denari
Palidoro
Camilleri-Vallelata
Forme di Suio-San Cataldo
Borgo Carso
Borgo Grappa
Borgo Montello
Tufo
Bella Farnia
Molella
San Donato
Spigno Saturnia Inferiore
Arillette
Pastenelle-Pacitti-Sprumaro
Cerquotti-Madonna del Piano
San Giovanni-Patoni
Case Cibba-Sciascia-Crocifisso-Tondarella-Virano
Brezza
Grottola
Cascano
San Castrese
Iannassi-Bosco Perrotta
Maccoli-Perrillo
Grotta dell'Olmo I
Ponte di Ferro
Priora
Bellizzi Irpino
Petruro
Cerrelli
Lentiscosa
Cafasso-Borgo Nuovo
Salicuneta
Velina
Faraldo-Nocelleto
Gaiano
Prepezzano
Pugliano
Campigliano
San Lorenzo
Varco Notar Ercole
Copersito
Valle dell'Angelo
Villammare
Raito
Antrosano
Bisegna
Caporciano
Cocullo
Collepietro
Gagliano Aterno
Arischia
Cominio
Poggio di Roio
Roccavivi
Cappelle
Casoli
Sant'Onofrio-Floriano
Petriccione
Villa Lempa
Val Vomano
Tordinia-Villa Ripa
Salino
Corvara
Colledimacine
Rosello
S.Antonio dei Lazzari
Pietracupa
Santo Spirito
Casalini
Madonna Pozzo Guacito
Riesci
Villa Baldassarri
Cocumola
Barbarano del Capo
Galugnano
Vitigliano
Casamassella
Pisignano
San Cataldo
Magnano
Ortomatera
Rosario
Salerni
Marina
Borgata Marina
Camigliatello Silano
Serra Pedace
Trenta
Piragineti
San Nico
Barone
Mortilla
Sant'Andrea Ionio Marina
Martelletto
Anoia Superiore
Bosco-Belloro
Bosco Sant'Ippolito
Fossato Ionico-Fossatello-San Luca Marcelluzzo
Pavigliana
Bosco-Strisce
Amato
Staiti
Amato
Scauri
Castelluzzo
Fulgatore-Torretta
Guarrato
Locogrande
Salinagrande
Tonnara di Bonagia
Grisì
Fasanò-Ss.Trinità-Pianello
Marina di Caronia
Pianoconte
Curcuraci
Giampilieri
Salice
San Filippo Superiore
Cresta
Case Nuove Russo
Roccafiorita
Archi
Vigliatore 2
Giardina Gallotti
Pergusa
Pasteria-Lapide
Giumarra
Carruba
Fondaco-Margherito
Brucoli
Carlentini Nord
Fertilia
Osidda
Giais
Barcis
Musil
Campagna
Ghirano
Savorgnano
Lestans
Chiauci
Sant'Elena Sannita
Albagiara
Solanas
Pompu
Siris
Tinnura
Livera
Torrazzo
Vallanzengo
Crocemosso
Mosso Santa Maria
Nava
Crandola Valsassina
Vergano-Villa
Cornovecchio
Retegno
Cassino d'Alberi
Bargano
Ospedaletto
Belvedere
Villaggio Argentina
Pietracuta
San Savino
Trarivi
Fratte
Capo Rizzuto
San Nicolò
Arola
Bognanco
Gurro
Loreglia
Villette
Cascina Nuova
Porto d'Adda
Molini di Tenna
Bivio Strada Vecchia
Cascinare
Capirro
Nebida
Las Plassas
Rodallo
Chiesanuova
Claviere
Pontepietra
Groscavallo
Lemie
San Pietro
Sauze di Cesana
Olimpia
Cerone
San Bernardino
Usseaux
Usseglio
Boccioleto
Fobello
Piode
Rossa
Sant'Antonino
Alto Sermenza
Baraggione
Arguello
Bosia
Pollenzo
San Chiaffredo
Cartignano
Baraccone
San Giuseppe
Casteldelfino
Cigliè
Passatore
Castelrotto
Lisio
Montemale di Cuneo
Pontechianale
Rocchetta Belbo
Sale San Giovanni
San Benedetto Belbo
Villa-Borgo
Scagnello
Torre Bormida
Castelletto Molina
Cerreto d'Asti
Corsione
Mombaldone
Pino d'Asti
Quaranti
Denice
Dernice
Merana
Momperone
Rocchetta Ligure
Solonghello
Piovera
Pontboset
Rhêmes-Saint-Georges
Saint-Oyen
Valgrisenche
Valsavarenche
Poggi Inferiore Poggi Superiore
Mendatica
Latte
Ferrania
Rocchetta Cairo
Nasino
Testico
Testana
Rivarola
Montebruno
Conscenti
Fiumaretta di Ameglia
Fezzano
Gaggiolo
Cascine Maggio
Massina
Caldana
Curiglia con Monteviasco
San Macario
Poppino
Montonate
Maddalena
Ghirla
Osmate
Bregano
Malgesso
Fabbrica Durini
Cantù Asnago
Penzano
Cascina Restelli
Livo
Peglio
Occagno
Val Rezzo
Zelbio
Castiglione d'Intelvi
Concagno
Castione
Gerola Alta
Santa Maria
Boffetto
Era
Ponchiera
Tartano
Tresenda
Semogo
Vervio
Villa
Rogorotto
Castellazzo
Monzoro
San Vito
Vigano
Ronchetto Delle Rane
Mairano
Castellazzo de' Barzi
Casterno
Cavaione
Averara
Foppolo
Fuipiano Valle Imagna
Celatica-Tolari
Isola di Fondra
Botta
Mezzoldo
Moio de' Calvi
Calchera-Frontale
Botta
Favirano
Ubiale
Valnegra
Vedeseta
Ambria-Spino
Campagnola
Berlinghetto
Demo
San Gallo
Mezzane
San Colombano
Quinzanello
Zerbino
Pilzone
Esenta
Fontana
Coniolo
Ossimo Inferiore
Paisco Loveno
Sottocastello
Remedello di Sotto
Valvestino
Collio
Ceretto Lomellina
Galliavola
Remondò
Golferenzo
Pairana
Bivio Cava Manara
Dosimo
Gozzolina
Villastrada
Bondanello
Polesine
Breda Cisoni
Moglia
Libiola
Cizzolo
Pietole
Teodone
Ciardes
Coldrano
Zona Laurin
Oris
Burgusio
Ponte Gardena
Vandoies di Sotto
Santa Valburga
Valdaora di Sotto
Lutago
San Giovanni
Vallarga
Santa Margherita
Alba-Penia
Vigo
Ceniga
Verla
Tezze
Cogolo
Susà
Marter
Sagron Mis
Cologna-Gavazzo Nuova
Tavernaro
Vigo Meano
Villamontagna
Pedersano
Ponte Arche
Concei
Monclassico
Creto
Faver
Bosentino-Migazzone
Vattaro
Villa-Agnedo
Calavino
Siror
Padergnone
Terlago
Carano
Varena
Corbiolo
Pesine Bisse
Menà
Capitello
Albarè Stazione
Ferrara di Monte Baldo
Pellegrina
Tarmassia
Grezzano
Montericco
Albaro
Villabella
Marcellise
Custoza
Mizzole
San Felice
San Pancrazio
Isolalta
Pizzoletta
Rodeghieri-Rigoni-Podestà-Costa
Bevadoro
Cagnano
Lanzè
Valproto
Rozzampia
Velo
Pederiva
San Nazario
Conco
Levego
Foen
Meano
Mas
Laggio di Cadore
Villa di Villa
Sant'Eulalia
Vascon
Alberone
Fossalta Maggiore
Villa di Villa
Campocroce
Zerman
Bidasio
Roncadelle
Negrisia
Spineda
Cavrie
San Fior di Sotto
Bagnolo
Saccon
Sant'Elena
Guia
Paderno
Lughetto
Torre di Fine
Villanova Santa Margherita
Losson della Battaglia
Vetrego
Croce
Cappelletta
Pradipozzo
Rio San Martino
Alberoni
Bagaron
Marocco
San Martino Destra
Cagnola
Ca' Onorai
Santa Croce Bigolina
Conche
Deserto
Valsanzibio
Zeminiana
Vaccarino
Levada
Roncajette
Sant'Ambrogio
Cornegliana
Carceri
Valliera
Rivà
Villa d'Adige
Concadirame
Blessano
Biauzzo
Colloredo di Monte Albano-Lauzzana
Cisterna
Dogna
Madrisio
Nespoledo-Villacaccia
Brazzacco
Lumignacco
Torsa
Savorgnano del Torre
Sammardenchia
Perteole
Villanova
Gradisca
Camporosso in Valcanale
Alesso
Campolongo al Torre-Cavenzano
Redipuglia
Grado-Pineta
Padriciano
San Nazzaro
Pittolo
Botteghino
Rivarolo
Coltaro
Mezzano Superiore
Cadiroggio
Budrio
Canolo
Fosdondo
Pieve Saliceto
Cavola
La Vecchia
Budrione
Levizzano Rangone
Lesignana
Via Larga
Sant'Anna
Rivara
San Pietro
Sozzigalli
San Marino
Santa Maria in Duno
Silla
Pioppe di Salvaro
Ponticelli
Vidiciatico
Pegola
Ganzanigo
Marmorta
Rioveggio
Trappolone
Riola
Stiore
San Nicolò
Pilastri
Fossanova San Marco
Marrara
Montalbano
Monticelli
Dogato
San Giovanni
Coronella
Gambulaga
Cologna
Villa Inferno
San Patrizio
Reda
Campiano
Casalborsetti
Romea Vecchia
Villanova
Selbagnone
Bellaria-Pole-Petriccio
Tombaccia
Castelvecchio
Candelara
Gadana
Trasanni
Saltara
San Giorgio di Pesaro
Candia
Piane
Villaggio Taunus
San Sabino
Angeli
Piano di Frassineta
Passo del Bidollo
Sant'Egidio
Chiesanuova
Campolungo-Villa Sant'Antonio
San Silvestro
Palmiano
Bedizzano
Codena
Forno
Arpiola-Pianfurcano
Marginone
Diecimo
San Salvatore
Pozzarello
Cireglio
Casini
Forone
Gavinana
Fornace-Torribina
I filipponi
Sandetole
San Quirico in Collina
Donnini
Pietrapiana
San Clemente
Troghi
Chiesanuova
Romola
Bivigliano
Pratolino
Vitolini
Sant'Agata
San Donato
Nugola
Castelnuovo Misericordia
Rio nell'Elba
Latignano
Castel del Bosco
Fabbrica
Montecerboli
La Borra
Santa Lucia
Badia Agnano
Torre
Montecchio
Pozzo della Chiana
Marciano
Montagnano
Badia Prataglia
Ponte A Bozzone
Vescovado
Sant'Andrea A Montecchio
Rispescia
Roccatederighi
Sassofortino
Castelnuovo
Macchie
Panicarola
San Fatucchio
Moiano
San Pietro
Maceratola
Cerqueto
Palazzo Mancinelli-Vaccara
Casanova di Torre
San Savino
Mugnano
Osteria di Ramazzano
Pianello
Piccione
Sant'Enea
Stazione di Parlesca e Solfagnano
Pietrafitta
Cortaccione
Colvalenza
Fornaci
Cannaiola
Pianlungo
Marmore
Torano
Talocci
Gavignano Sabino
Limiti di Greccio
Poggio Mirteto Scalo
Casali
Varco Sabino
Spadellata
Montevirginio
Tre Pontoni
Via Latina Iv Km
Colli di Cicerone
Pichini
Acquaviva
Sedici Pini-La Macchiozza
Rocca Canterano
Saracinesco
Collenocello
Campoverde
Borgo Bainsizza
Borgo Piave
Chiesuola
Crocefisso
Monticchio
La Fiora
Fontana Scurano
Intignano
Carnello
Antica Colle Piscioso
Brecciaro
Casavitola
Madonna del Piano
Farneta
Fresine
Tofe
San Clemente
Sant'Agata
Scalo Ferroviario
Giardoni
Termini
Pollastri
Fornillo
Calvanese
Alvanite
Sant'Elena Irpina
Borgo Carillia
Puglietta
Bivio Acquavella-Ponte
Poderia
Soccorso
Villa
San Giovanni-Santa Caterina
Gauro
Fasana
Ponte San Michele
Campinola
Molina
Canistro Inferiore
La Grancia
Venere
Badia
Villagrande
Fontanelle
Castelnuovo
Santa Croce
Cerchiara
Zona P.E.E.P.
Montepagano
San Giovanni
Pianacce
Silvi Paese
Cannelli
Colleatterrato Alto
Putignano
Valle San Giovanni
Ticchione
Congiunti
Castellana
Caprara d'Abruzzo
Monte Marcone
Piazzano-Piana la Fara
Sant'Amato-Nasuti
San Giovanni Lipioni
Parco
Sant'Apollinare
Monteverde
Lido Campomarino
San Biase
Coreggia
Superga
Alcanterini
Gorgofreddo
Sant'Antonio d'Ascula
San Pietro Piturno
San Pietro Specchiarica
Complesso Agave
Masseria Seminario
Torre Suda
Aria Sana
Chiesanuova
Acquarica
Lagopesole
San Giorgio
Pedali
San Filippo-Battendieri
Cirella
Scalo Ferroviario
Camigliano
Redipiano
Marina di Santa Maria del Cedro
Villapiana Scalo
Apollinara
Vena di Maida
Piano D'Agazio
Uria
Simeri Mare
Fronti
San Nicola
Terreti
Drosi
Spina
Barritteri
Napola
Pizzolungo
Rigaletta
Palma
Crocevie
Sant'Andrea Bonagia
Piano Pantaleo
San Martino delle Scale
C.da Ponticello
Ficarazzelli-Bagni Italia
La Gala
San Paolo-Cannistrà
San Basilio
Itala Marina
Quattropani
Rodia-S.saba
Monforte Marina
Calarco
Scarcelli
Castel di Tusa
Fondachello
Vaccarizzo-Delfino
Monterosso
Marina di Modica
Lido di Noto
La Muddizza
Tanaunella
Villanova Strisaili
Villa D'Arco
Cinque Strade-Cimpello
Nave
San Leonardo
Pozzo
Barco
Frattina
San Giovanni di Livenza
Conca Casale
Sennariolo
Tadasuni
Sagama
Caprile
Piedicavallo
Villanova Biellese
Capovilla-Castello
Soprana
Maggio
Cortenuova
Monticello-Mondonico
Madonnina e Cologno
Terraverde-Corte Palasio
Cavacurta
Sant'Andrea in Besanigo
Misano Monte
Falda
Case del Molino
Gaiofana
Santa Maria del Monte
San Michele
Santo Marino
Serra
Schignano
Farina IV
San Leonardo di Cutro
Contrada Sant'Anna Iv
San Costantino
Monsoreto
Brattirò
Contrada Difesa II
Longobardi
Feriolo
Germagno
Pontetto-Roldo
Trasquera
Croppo
Agliate
Dal Pozzo
Marina Palmense
Salvano
Valdaso
Capparuccia
Bivio Cascinare
Castellano
Are
Cavalleri-Fumeri
Tuninetti
Ceresole Reale
Grangia
Benne
Noasca
Malanghero
Miradolo
Viotto
Colle Sestriere
Borgo Revel
Corbiglia
Roccapietra
Vocca
Sologno
Nibbia
Baraggia
Revislate
Acceglio
Roata Chiusani
San Biagio
Crissolo
Gottasecca
Canove
Borgo San Martino
Prazzo
Rocca Cigliè
Crava
Callianetto
Motta
Serole
Soglio
Cabanette
Lobbi
San Giuliano Nuovo
Berzano di Tortona
Torreratti-Persi
Castelletto d'Erro
Mongiardino Ligure
Roccaforte Ligure
San Giorgio
Volpeglino
Porossan
Neyran-Etabloz
Villefranche
Pont Suaz-Ampaillant
Berriat
Ollomont
Lassolaz
Aquila d'Arroscia
Borgo Sant'Agata
Molino Nuovo
Pian Rosso-Costa
Castelvecchio di Rocca Barbena
Feglino
Pero
Avegno Chiesa
Poggio Favaro-San Bernardo
Ferriera-Pontasso
Gattorna
Propata
Isorelle
Ferrada
Bedero
Gornate Superiore
Duno
Tornavento
Coarezza
Ganna
Capolago
Cascina Valle-Stazione di Carimate
Civenna
Castionetto
Sant'Anna
Campovico
Borgonuovo
Somaggia
Cataeggio
Balbiano
Bustighera
Cascinazza
Pasturago
Moirago
San Pietro
Camoneone
Sant'Antonio
Marne
Masserini
Valtrighe
Oltressenda Alta
Ornica
Bondione
Vilminore
Poscante
Torbiato
Briale
Segabiello
Plemo
Irma
Barcuzzi
Magasa
Crist
Cignano
Ossimo Superiore
Scarpizzolo
Gardola
Castelletto Po
Vallescuropasso-Località Stefano
Fumo
Calignano
Turago Bordone
Inverno
Monteleone
Camporinaldo
Oliva Gessi
Casottole
Zibido al Lambro
Zinasco Nuovo
Roncadello
Cignone
Santo Stefano in Vairano
Regona
Bolzone
Grole
Grazie
Formigosa
Villa Saviola
Castiglione Mantovano
Ponteterra
Villa Pasquali
Gazzo
Tabellano
San Matteo
Cereta
Romanore
San Cataldo
Albes
Sant'Andrea in Monte
San Sigismondo
Lazfons
San Valentino alla Muta
San Pietro
Morter
Tarres
Casateia
Mareta
Rasun di Sopra
Auna di Sotto
San Martino
San Giuseppe
Settequerce
Vilpiano
Pilcante
Serravalle
San Giorgio
Olle
Crosano
Seregnano
Barco
Palù del Fersina
Canezza
Vigo di Ton
Gazzadina
Vignola-Falesina
Castellano
Bezzecca
Tiarno di Sotto
Segno
Tres
Cunevo
Lasino
Bondo
Cloz
Romallo
Daiano
Villafontana
Pesina Spezie
San Vittore
San Briccio
Caselle
Tombazosana
Roverchiaretta
San Rocco
Bure
Cogollo
Roncolevà
Madonna di Dossobuono
Caluri
Nogarazza
Maragnole
Mirabella
Ponte di Castegnero
Poiana di Granfion
Secula
Bagnolo
Friola
Cesuna
Sacro Cuore
Santo
Seghe
Campolongo sul Brenta
Cismon del Grappa
Mure
Villa di Molvena
Visome
Caviola
Anzù
Pozzale
Mis
Venas
Castello Lavazzo
Cornei
Pagnano
San Giacomo di Musestrelle
Villarazzo
Santa Maria di Campagna
Tovena
Osigo
Albina
Sala
Ramon-Campagna
Muliparte
Bonisiolo
Borgo Verde
Poggiana
Campo di Pietra
Bocca Callalta
Moro
Cavasagra
Lova
Villaggio Busonera
Ca' Lino
Sindacale
Cavin-Botti
Belfiore
Chiesanuova
Fossa
Case Dosa
San Martino Sinistrac
Rivadolmo
Civé
Villa del Bosco
San Giorgio in Brenta
Grossa
Presina
Ronchi
Bresega
Carbonara
Carmignano
Pisana
Fossalta
San Marco
Terraglione
Mussolini
San Fidenzio
Vighizzolo d'Este
Baricetta
Ramodipalo Rasa
Sabbioni-Zampine
Villaorba
Casale della Madonna
Strassoldo
Caporiacco
Campeglio
Galleriano
Plasencis
Risano
Ravosa-Magredis
Muris
Qualso
Cerneglons
Orzano
Ziracco
Medeuzza
Silvella
San Lorenzo
Brazzano
Polazzo
Poggio Terzarmata
Repen
Basovizza
Lusurasco
Fontana Pradosa
Cerignale
Mortizza
Madregolo
Cervara
Pannocchia
Pilastrello
Fontanelle
Bagni di Tabiano
Mamiano
Vignale
Ronco Campo Canneto
Pieveottoville
Polesine Parmense
Meletole
Mandrio
Roncolo
Corticella
Barcaccia
Bosco
Cervarezza
Vallalta
Torre Maina
San Martino Spino
Prignano
San Biagio
Monteombraro
Vedrana
Baragazza
Lagaro
Palata Pepoli
Marano
San Prospero
Sant'Antonio
Savazza
Mercatale
Ponte Rizzoli
Stiatico
Budrie
Martiri di Pizzocalvo
Maccaretolo
Fontana
Ospital Monacale
Pontemaodino
Baura
Ripapersico
Gorino
Alberone
Masiera
Cannuzzo
San Potito
Villa San Martino
Alfonsine
Camerlona
Lido di Savio
Roncalceci
San Bartolo
San Michele
Villanova
Carpinello
San Colombano
Gualdo
Capanni
Alfero
Villagrande
Colombarone
Piagge
Varano
Pianello
Scorcelletti
San Rocchetto
Marischio
Abbadia
Vallone
Bolognola
Grottaccia
Massa
Monte Cavallo
Pintura
Stazione Morrovalle
Piagge
Venagrande
Torano
Gragnola
Masero
Casette
Stallone-Talavorno
Castelvecchio Pascoli
Filecchio
Ponte All'Ania
Corsagna
Gorfigliano
Balatro
Rimaggio
Panicaglia
Il Rosi
Cambiano
Bassa
Monterappoli
Pian di San Bartolo-Trespiano
Le Botteghe
Baccaiano
Diacceto
Ciliegi
Rosano
San Martino alla Palma
San Vincenzo a Torri
San Piero in Campo
San Giovanni
Nibbiaia
Cavo
Villa Campanile
Ponte d'Oro
Ripafratta-Farneta
Isola
Cerretti
San Donato
Lavaiano
Quattro Strade
Palazzo del Pero
Meleto
Neri
Ciggiano
Alberoro
Madrigale
Pergine Valdarno
Monteaperti
Pianella
Piazze
Gracciano
Tre Berte
Batignano
Giglio Porto
Prata
Sticciano Scalo
Bagnolo
Case Nuove
San Vitale
Torchiagina
Pucciarelli
Fighille
Ponticelli
Lerchi
Piosina
Promano
Comparati
Ponte Nuovo
Ripabianca
Purello
Grutti
Marcellano
Ponte d'Assi
Cerqueto
San Biagio della Valle
Spina
Santa Maria in Valle
Verna
Casacastalda
Monterubiaglio
Santa Maria
Ponte San Lorenzo
San Liberato
Canale Nuovo
Cesi
Faleri
Sipicciano
Belvedere Lidia
Colle Farnese
Colle Diana
Lido di Tarquinia
Grotti
Collegiove
Canneto
Corese Terra
Ferruti
Paganico Sabino
Borgo San Pietro
Colle del Fagiano
Landi-Pedica
Bellavista
Borgo Santa Maria
Santa Palomba-Roma II
Castel di Leva
Forno Casale
Maccarese-Stazione
Spregamore
Prato del Mare
Cruci
Vivaro Romano
Caronti
Borgo Santa Maria
Farneto
Valle Bernardo
Santa Maria Infante
Borgo Vodice
Campodimele
Borgo Faiti
Scalo
Basciano
Collelavena
Mole Bisleti
Madonna delle Grazie Iacp
Tufano
Rotabile
Cappella Morrone
Colli
Valvori
Latina
Santa Lucia
Pozzillo
Pescopagano
Bivio Mortola
Avezzano-Sorbello
San Carlo
San Marco
Santa Colomba II
Cirignano
San Giacomo
Bagnoli
Pastene
Via Fausto Coppi
Pezzalunga
Capo Mazzo
Corigliano
San Pietro
Festinese
Parco Mazzola
Vico
Montechiaro
Patierno
Ticciano
Sabina
Materdomini
Piani
Capriglia
Pagliara
Molinelle
Montaperto
Labso
Caprecano
Santa Venere
Acquavella
Alano
Sant'Anna I
Casaburi
Le Selve
Sieti
Capitello
Acquarola
Ciorani
Spiano
Magorno
Montesano Scalo
Tardiano
Tempa la Mandra
Corvinia
Magazzeno
Montepertuso
Acquavena
Casa Rocco d'Amato
Silla
Aielli Stazione
Cese
Castelvecchio Calvisio
Roio Piano
Marana
Rocca Pia
San Giovanni
Mutignano
Santa Maria a Valle
Cologna Paese
Santa Lucia
Colle Santa Maria-Varano
Piano d'Accio
Sant'Atto
Tre Croci
Montesilvano Colle
Villa Oliveti
Piane d'Archi-Quadroni
Santa Lucia
Sant'Egidio
Quadroni-Fontolfi-Impicciaturo-Maligni
Fallo
Molise
Iontapede
Colle della Torre
Celle di San Vito
Pantano
San Pietro
Parco Principi
Triggianello
Antonelli
Impalata
Santa Lucia
Auricarro
Lido Azzurro
Stazione di Fasano
Marina di Mancaversa
Possidente
Massa
Cappelluccia
Madonna del Pantano
Serra
Craco Peschiera
Chimento
Foresta
Pertina
San Giacomo
Corica
Marina
Laise
San Giacomo-Marinella
Capitano
Fontanesi-Santa Lucia
Serra Miceli
San Giacomo
Sant'Ippolito
Cucco-Riviere
San Biase
Contessa
Pianetti
Santa Maria di Settimo
Casello dei Morti
Arente
Amendola
Sangineto Lido
Scalo Ferroviario
Padula
Morelli Catena Sottana
Germaneto
Cavora-Lenticchia
San Sostene Marina
Pratora
Magolà
Marinella
Canalello
Caredia-Lacco
Prunella
Sambatello
Colelli
Solano Superiore
Marettimo
Nubia
Calcarelli
Bellolampo
Bafia
Protonotaro
Colla Maffone
Stromboli
Rocchenere
Mongiove
San Pier Marina
Rina
Mazzeo
Sant'Anna
Secca Grande
San Giorgio
Villadoro
Villapriolo
Carrubbo
Cinquegrana
Solicchiata
Roccazzo
Villaggio Gulfi
Sampieri
Borgo Europa
Gallina
Arenella
San Pantaleo
Semestene
Coop. Cento
Cortexandra
San Martino Di Campagna
Fagnigola
Visinale
Valeriano
Palse
Gleris
Casette
Barbeano
Indiprete
Castelpizzuto
San Pietro in Valle
Sant'Eusanio
Rocchetta Nuova
Campopino
Selvotta
Ceppagna
Bidonì
Boroneddu
Tanca Marchese
Modolo
Callabiana
Cerreto Castello
Giardino-Botto
Camisasca
Cassina Fra Martino
Case Manzoni-Pascolo-Coroldo
Sueglio
Calvenzano
Lavagna
Cadilana
Basiasco
San Martino Pizzolano
Fornaci
Camairago
Perticara
Croce
Taverna
Carmignanello
Il Fabbro
Montepiano
Trafinello I
Caria
Calimera
Caprezzo
Agrano
Fondotoce
Fornaci
Cimnago
Vagli
Rubbianello
Cretarola
La Luce
Riomurtas
Paringianu
Is Urigus
Setzu
Santa Maria
Vallo
Boschetto
Casabianca
Pila
Rimella
Sant'Eusebio
Sali Vercellese
Dagnente
Ghevio
Fornaci
Alto
Bellino
Rivoira
Caprauna
Castelnuovo di Ceva
Borgo
Perlo
San Lorenzo
Rittana
Roaschia
Levaldigi
Valloriate
San Giorgio Scarampi
Casasco
Valle Cerrina
Olivola
Arpuilles
Bard
Variney Chez Roncoz
Chantignan
Rhêmes-Notre-Dame
Armo
Montegrosso Pian Latte
Ellera
Gorra
Massimino
Voze
Valzemola
San Martino
Gaiazza
Lerca
Prati
Prelo
San Benedetto
Piano
Cavagnano
Colmegna
Osteno
Osteno-Claino
Vignola
San Mamete
Bema
Piussogno
Mossini
Pradelle
Cassiglio
Orezzo
Cortenuova di Sopra
Monasterolo
Colla-Muggiasca
Pratolongo
Villanuova
Valleve
San Faustino
Farfengo
Motella
Bettole
Borgonato
Bargnano
San Biagio
Cremignane
Sedena
Pieve Vecchia
Dosso-Ville
Siviano
Patuzza
Gazzane
Valle
Vigalfo
Calvignano
Cascine Calderari
Lirio
Fossarmato
Madonna
Volpara
Fengo
Bottaiano
Zappello
San Michele in Bosco
Foiana
Laudes
Sciaves
Anterselva di Mezzo
Maranza
Villa
Cadipietra
Fundres
Vandoies di Sopra
Novacella
Chizzola
Rizzolaga-Campolongo
Masi di Cavalese
Palù
Gionghi-Cappella
Pressano
Lases
Massimeno
Smarano
Spera
Flavon
Sarche
Vigo Rendena
Fiera di Primiero
Breguzzo
Nanno
Pera
Castelfondo
Brez
Coriano
Michellorie
Rivalta
Ceredello
Gallese
Santa Lucia
Bionde
Pianezze del Lago
Tormeno
San Michele
Valrovina
Rampazzo
Valle
Sarmego
Laghi
Treschè Conca
Ancignano
San Pietro Valdastico
Villaraspa
Lusiana
Velo
Bolzano Bellunese
Caleipo-Sossai
Facen-Travagola
Libano
Voltago
Codissago
Fortogna
Igne
Vas
Roverbasso
San Rocco
Busta
Faè
Lago
Campobernardo
Fagarè
Rovarè
Santa Maria
Carpenedo
Nove-San Floriano
Stiago
Giai
Dogaletto
Ca' Corner
Cintello
Ca' Sabbioni
Camazzole
Cambroso
Villalta
Ponterotto-Giustizia
Canton Madonna
Sant'Anna Morosina
Arzercavalli
Prisco-Sandrin Piccolo
Beverare
Pozzecco
Felettis
Mels
Drenchia
Sclaunicco
Bueriis
Casanova
Pantianicco
Primulacco
Carpeneto
Ipplis
Dolegnano
Caneva di Tolmezzo
Vendoglio-Carvacco
Romans
Rivarotta
Treppo Carnico
Trebiciano
Castelnuovo Fogliani
Vigolo Marchese
San Giuliano
Settima
Olza-Fogarole
Marzolara
Salita-Riola
Mulazzano Ponte
Eia
Ghiardo
Case Cocconi
Lemizzone
Castello di Pratofontana
Gavasseto
Fontana
San Faustino
Gorghetto
Gargallo
Villa Motta
Rocca Malatina
San Venanzio
San Donnino
La Grande
Querciagrossa
San Giacomo del Martignone
Boschi
Castagnolo Minore
Lovoleto
Montepastore
Maggio
Piano del Voglio
Tolè
Aguscello
Casaglia
Monestirolo
San Bernardino
Lido di Classe
San Pietro in Trento
Ghetto di Trebbiantico
Monteciccardo
Solfanuccio
Ponte Armellina Zona Residenziale
Borgaccio
Barchi
Aspio
Montoro
Angeli di Mergo
Ponte dell'Aspio
Angeli Stazione
Monterado
Monte Vidon Combatte
Musone
Cesolo
Pievebovigliana
Ripaberarda
Monzone
Montale
Nocchi
Matraia
San Baronto
Osteria Nuova
Rabatta
Castelnuovo d'Elsa
Dogana
Galleno
Case Nuove
Chiocchio
Cancelli
Fiorino
La Serra
Caprona
Partina
Castelluccio
Fratta-Santa Caterina
Montecchio
Penna
Ville
Cavi-Casalone
Vivo d'Orcia
Badesse
Ulignano
Capalbio Scalo
Filare-Boschetto-Miniera
Giglio Castello
Montiano
Portiglioni
Il Rigo
Fiamenga
Castiglione della Valle
Fratticiola Selvatica
La Cinella
Resina I
Poggiodomo
Corciano-Pigge
Castel dell'Aquila
Testaccio
Scalo Teverina
Santa Croce
Micigliano
Casette
Prato Lauro
Pratolungo
Santa Severa Nord
Apriliana
Borgo Flora
Scopeto Madonna Gulia
Cerri Aprano
Ventosa
Osteria della Fontana
Pantano Cosa
Coldragone
Villa Felice
Monticelli
Girate
La Lucca
Porrino
Quattro Strade
Colleberardi
La Vittoria
Santa Francesca
Pitocco
Montano
San Giovanni e Paolo
Casi
Cesine
Via S. Giovanni
Gallo
Castello Monteleone
Cassano
Misciano
Mattine
Santa Lucia-Santa Maria la Nova
Ponte Barizzo
Centro Urbano
Corpo di Cava
Foria
Santa Barbara
Pizzolano
San Michele
Curti
Cardile
Villa Littorio
Agnone
Arenabianca
Cessuta
Prato Comune
Omignano Scalo
Fontana Vaglio
Ridotti
Calascio
Camarda
Collebrincioni
San Cipriano
San Benedetto in Perillis
San Vincenzo Valle Roveto Superiore
Marane
San Nicola
Villa Santa Lucia degli Abruzzi
Villa Zaccheo
Villa Vomano
Vallemare
Monteferrante
Villa Grande
Villa San Leonardo
Castelferrato
Pietraferrazzana
Largo Zullo-Sterparo
Provvidenti
Borgo Celano
Borgo Fra' Diavolo
Parco di Guerra
Betlemme
Speziale
Giuliano
Ruggiano
Scalera
S.Maria Fiumicello
Pisticci Scalo
Macchia
Donnici Superiore
Torremezzo di Falconara
Scaro-Reggio-Scornavacca-Vardano
Destro
Bucita
Santa Maria le Grotte
Vallegianno
Calvisi
Castagna
Calalunga-Pietragrande
Cancello
Solano Inferiore
Vasì
Mandorleto
Tritanti
Masella
Castellace
Trunca
Chorio
Marina di San Lorenzo
San Pantaleone
Marina di Sant'Ilario dello Ionio
Favaco
Chiesanuova
Piana Calzata
Acquaficara
Evangelisti-Rubino
Gesso
Mili San Pietro
Fiumara
Crociate
Sant'Anna
Santa Venera-Portosalvo
Santa Maria del Focallo
Caucana-Finaiti-Casuzze-Finaiti N.
Fanusa
Monteleone Rocca Doria
Berchiddeddu
Murta Maria
Buddittogliu Straulas
Ceolini
Provesano
San Foca
Sedrano
Usago
Castelverrino
Castelromano
Soddì
Gifflenga
Vigellio
Crebbio
Lomaniga
Gaggio
Parlasco
Mirabello
Mignete
Ca' Acquabuona
Sant'Ansovino
Santa Maria in Pietrafitta
Ca' Fusino
Torriana
Villagrande
Terrigoli
Melicuccà
Arzona-Pizzinni
Massiola
Gonte
Bieno
Ponte Ete-Caldarette
San Marco
Barbusi
Nuraxi Figus
Matzaccara
Balme
Ingria
Massello
San Giuseppe
Moncenisio
Ribordone
Salza di Pinerolo
La Villa
Valprato Soana
Vico Canavese
Balmuccia
Carcoforo
Cervatto
Collobiano
Mollia
Rassa
Argentera
Bergolo
Bonvicino
Briga Alta
Canosio
Castelmagno
Celle di Macra
Cissone
Elva
Igliano
Isasca
Macra
Marmora
Monasterolo Casotto
Oncino
Ostana
Pietraporzio
Roascio
Sambuco
Stroppo
Torresina
Olmo Gentile
Carrega Ligure
Cassinelle-Concentrico
Castellania Coppi
Malvicino
Chamois
Plan d'Introd
La Magdeleine
San Lorenzo
Piano
Rossi
Fascia
Gorreto
Rondanina
Casasco Intelvi
Sirta
Pedesina
Spriana
Blello
Brumano
Piazzolo
San Zenone
Canneto
Mornico
Rocca de' Giorgi
Velezzo Lomellina
Villa Biscossi
Genzone
Corte de' Cortesi
Drizzona
Borgofranco sul Po
Cardano
San Genesio
Covelo
Pieve di Ledro
Vervò
Cimego
Lisignago
Villa Rendena
Preore
Ragoli
Malosco
San Germano dei Berici
Sachet
Merso di Sopra
Marsaglia
Zerba
Nibbiano
Collagna
Sant'Angelo in Lizzola
Cutigliano
Marcetelli
Carapelle Calvisio
Santo Stefano di Sessanio
Montebello sul Sangro
Montelapiano
Roio del Sangro
Melia
Baradili
Rosazza
Fontanella-Ozino
Morterone
Maccastorna
Antronapiana
Aurano
Intragna
Coassolo
Fleccia-Chianavasso
Alice Superiore
Camerano
Coniolo Bricco
Cuccaro Monferrato
San Giovanni
Chiesa Nuova
Piccarello
Veddasca
Lemna
Ramponio Verna
Villa d'Oneta
Pieve
Trebbio
Santa Maria dei Sabbioni
Stanghe
San Martino
San Bernardo
Sant'Orsola
Piazza
Moscheri
Dorsino
Bersone
Praso
Grumes
Bolbeno
Zuclo
Terres
Cagnò
Mossano
Gambugliano
Pieve d'Alpago
Santa Maria
Pieria-Prato Carnico
Ramiseto
Grizzana
Portico di Romagna
Mercato Vecchio
Colbordolo
San Romano
Lorenzana
San Giovanni d'Asso
Gallo
Polvica
Nerito
Quasano
Lanvario
Santino
Cavaglio-Spoccia
Olia Speciosa
Valentino
Lugnacco
Roapiana
Villa
Quincod
Villa-Nabian
Montalto Ligure
Molino-Pera
Santa Marta
Bocco
Casavecchia
Pino sulla Sponda del Lago Maggiore
Gerosa
Cedessano
San Rocco
Pometo
Meiern
Certosa
San Felice
Don
Montagne
Lamosano
Bortolot
Fusine
Fontanafredda
Busana
Ligonchio
Montemaggiore al Metauro
Fontana delle Monache
Ariola
San Panfilo d'Ocre
Paludea
Anduins
Maglione-Crosa
Vestreno
Staffa
Pecco
Mongnod
Borgo di Ranzo
Chiesa
San Pietro d'Olba
Padivarma
Ponna Superiore
Aurogna
Albaredo Arnaboldi
Casa Ponte
Bastida de' Dossi
Ca' d'Andrea
Fontana Nuova-Bevia
Garniga Nuova
Faedo
Prezzo
Valda
Amblar
Piazza
Longhi
Don
Servo
Isola
Chiaulis
Caminata
Serrungarina
Auditore
Patigno
Fabbriche di Vallico
Piteglio
La Pieve-Molino
Casali
Borgo
Brovello
Falmenta
Riva Valdobbia
Carezzano Maggiore
San Leonardo
Mombelli
Centa San Nicolò
Brione
Lardaro
Pontestazzemese
Abetone
Tremenico
Poggio Berni
Seppiana
Barquedo
Molini
Carpasio
Osteria dei Cacciatori-Stella
Centrale
Grauno
Mediis
Ligosullo
Pecorara
Molino del Pallone
Balzo
Meggiano
Imposte
Vendrogno
Introzzo
Meugliano
Trausella
Sabbia
Rima
Rimasco
Breia
Bersezio
Pleyne
Valmala
Chiesa di Macra
Prazzo Superiore
Castellar
Camo
Tonengo
Garadassi
Gavazzana
Montariolo
Petit Fenis
Pont-Bozet
Saint-Rhémy
Ville Sur Sarre
Prelà Castello
San Teodoro
Ferriere
Molino Vecchio-Scapitola-Baio
Serone
Menarola
Pianazzo
Campo dei Fiori
Tagliuno
Cizzago
Darfo
Villa Fornace
Caseo
Ruino
Cimoneri
Grancona
Celat-San Tomaso Agordino
Falze
Ca' Morosini
Santo Stefano
Cras
Vico
Clodig
Feletto Umberto
Aurisina Cave
Stazione Valmozzola
Casale di Mezzani
Praticello di Gattatico
Castrocaro Terme
Pie' del Colle
Pie' del Sasso
Fluminata
Valle e Castello
Giuncugnano
Vallecupa
Prata di Sotto
Frazione Chiesa
Selve Marcone
Monte Colombo
San Lorenzo
Viganella
Cursolo`;
export const COLUMNS = {
"kind": {
"width": 1,
"cells": `0020002000232300200233000023000000000000024300000000000000231100000000000024300000010100000000000100010002222554433350000000000000000000000002225554433310000000001010000000000000000000000000000000000000001222533000000000010000000001000000000000010000000000000000000000000001000002554433333300000000000000000000001000100000001000000000000000000000001000000000000000000011000000000222555444333300000000010000000000100000000010000000000000000000001001000000000000000000000000010000000000000100000000000222555444444530000000000000000001000000010000000000000000000000000001000000101000110000000000010000000000000000000000000010000010000000000000100000000000000102222254444333330000000000000100000000000000000000000000101101001000000100000000000000010100000000100000000000100000000000000001000001000000000000000000000100000001001001000000000015555554433333333333000000000101000000000010000000000000000000001000000100000000000001000001000010000000000000000000000000000000010000000000101000000000000000001000000111110000000000000000000000000000100000000000000000010000010000011000110000000000010000000000002222555555555544533333333333300000001000000000000001000000000100000000000000000100000000000000100001000000000000000000000000000001000000000000000000000000000000000000000110000000000000000001000010000000001000000000100000000000000111100000100000000000000000000001000000000000000100000001100000000000000000100100000000000000000000005544455333333333333000000000001000000000100000000000000000000000000000000000000000000000000000000001101000000000000000000000000000010100000010000000000000000000000000000000000000000001000000000000000000001000000001000000000000000000000000111000000010000000000000000000010000000000000000000000010000000000000000000000000000100000000000000001101000000222222222555555555554433333300000000000000000000010000000000000000000000010000000000000000000000000000000000000000000000001000000000000000000001010000011000000000000000001000000000000000000000000000000000000000000000000000000000000000000000001000000101000001000000100000000000000000011000100000000000000000000000111010000001000000000000000010100000000000010000000001000100000000000000000000000000000010011000000000000000000000100000000001000222222255555555555444445533330000000000000000000000000000010000000000000000001010001100000000000000000000000000000000010000000000000000000000000000000000010001000000000000000000000000000000000000000000000001000000000000001000000000000000000000000000000000000000000000000000000000000011000001000000000000100000000000111110000000000000000000111111110000000000000000001000000000000000000000000101000100000001010001000000000000100000000000001000010000001100000000000000100000000000000000000055555555555544444333300010000000000000000000000001000000000000010001000000000000000000000000000000100000000000000000000000000000000000000000000000000000000000000000000000000000011010000000000000001000000000000000000000010000000000000100000000010000000100000000000000001010000000100000000000000100101011000000010110000000000000001011000110000000000000010000110100000000100000000000000000000000000001010000000001000000000000000000000000000000010000000000000000000000000000000011000100000000000000000000000000000000002255555555555555555555445533333333333333333333333333333333333333333333333333333300000000000000000000000000000001000000000100000000000000000000000000000000000000000001100000000000000000000000000000000000000000000000000000000000000000100000000001000000000000000000000000000000000000110100000000000000010100000000000000000000000000000000000000010000000000001000010100100001000000000000000000000111111111100000000000000000000000001111000000000000010000000000000000000000000000000011010110000100000000000000000000001000000000000000000000000001000000000000000000010000011010010000000001000000000000000000011000000000000010000022255555555555555555555444444433300000000000000000000100000000000000000000000000010000000001001100000000000000000000000000000000000010000111000000000000000000000010000000000000000100000000000000000100010001000000000000000000000000000000000000000000000000000000000010001000000000000001000000000000000000000001000000000010000001111001110000001000000000100000010001000000000000000000000000000101000000000000000000000000000000000000000101100010001000000000000000000000000000000000000000000001000000000000000000000000010000000000000001000010100010000001100010000000000000000000000100000000000000000000000000222222225555555555544553333333333333333333333333333333333333333300000000001100000000000000000000000000000000000000000000001111000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000100000100000100000000010000000000001000000000100000100000000000000000000100000000000000000000000000011000000000000000000000000101001001001010100000000000000000001100110000000000000000000000000000000010100010000000000000000000000000000100000000000000100000100000000100100000000000000000000000000100000000000000000100100100010011001100110000000000010000000000000000000000000000000000000000100000000000000000000000055555555555554444500000000000000000010000000000000000000000000000000000000000000000000000000000000000000000000000000000000000011000000000000000010000000001000001000000000000000000000000100100101000111100000000010000000001000000001100000100001100000010010000100000000000000000100100000000001000100000000000000000101010001000011011001000001001000000000000000000010100001100000000000000000000010100000000000000110001001010000000000000000000000000000000000000001000101000000000001000010000000000010000000000010000001000000010000101000100001001100000000000000000011010000100000010000000000000000000000000000000000000000000000100000000025555444444000000000000001000000000000000000000000000000000000000100000000000000000000100000000000111011000000001000100000000000000000000000000000000000000000000000000000000000000000000000000000000001000000000000000000000100000100010000100000010111110111000000010000000000000000010111000110010100000000101111001010100100000000000000000000000001011110110100000000010000000000000000010000000000001000000010110010000000000000000000001000000000000000000000000000010100100000000000000000000000100000000000000000000000100000000000000110000001000000001000000000000000000000000000000000000000000000010100000000000000000000000000055000000010000000000000000000000000000000000000000000000000000000000000000000000000000000010001000000000000001000000000100001100000000000000000100000000000000000000000000000000100000000000000000000000001100000110011000000000010110000000000000010000011111100010111000001100001001100000100001100011000000000000010001100000010000000000000000001110000000000010000000000000000000000010100100000000000000000001110110000000000100000000000000000000000101100000000000000000000010000001000010100100000000001000000000000000000000000001000000000000000000000010000000000000000000000000000000001100001000000000000000000000000000000000000000000000000000000000000000000000000011110000010000000011000000001111111110010000000000000011001000000000000000000000000000000010000000000000000000001100011111110010010001000010100000001001111111101111111111110000100110000000001111010101000000000000000001110001100111110100000110000000001111010000001100101100000000000100000010011001000000000000000000000000001110001000010001000000100000101010000000000010000000100000100000000000100100000000000000001101000100000000000000000000000555555555000100000000000000000000000000000000001000000000000000100000000000000000000000000000000001000010001000000100000000000100000011111000010000001101111100000001000000000000000100010000000000000000010111011001000001110111111101100000010010100111111101111111110001011101000101101111111111011101111001000100101010001111101010000010011000000011000011000010001000011000000000000000000001110000000000000100100100000011000111100001000000000010111010000001000000000000000000000000001000010000000000000100001000000001000100100001000000001000000000000000000000000000000000000000000000000100000000000000001001000000000001001000110000001110111100000000000001001010000010001000000010000000000000001000000010010000001000011111111100101000111111111111111111111111100000010100001110111111111111111111100001101001100100111110111011111111111001100110001000000011110100011100100011110001100000010101000000000000001000001000000000001111000010101110010100010110011100100110101100000000000000101000000000011011111101000000100010000055555555500101000011000000110001010100101000000100100100000100000000000000000010000000000000000000000001100000000000000001101100010011100001101011010100000000000000011110000000101011101111111100011111111111111111111111010100001111111111111111111111111111111111111111111111111011101111111101111111111111111110011000000000111111010100110011011100100100000100000000000000111101000111101011110111010100010000110110001111111100010000111100000000001000000000001101010110111100001011111100000000100000100000000100000100000100000000000110000000000000000000000010011011100111111100101111111111011011000111101111010111000010000000011110111110110111000000100011111111111111111111000001111111111111111111111111111111111110100011111111111111111111111111111111111111111111111111111111100111111111110111111111111111111111111101110000011011110110111111111111101110110111111111111111111011100011000001110110100000010001111111111100111011010110011111110111111110101100000000000000000100011011010111100000001111010001010100101000000010001000101000001000000001100000001110000000000000000000000000010110111001100100111011110111111111100111111111111110100011110101111110100011111111111111111111111111111111111110111111111111111111111111111111111111111101111111111111111111111111111111111111111111101111111110011111111111111111111111111111111111111111111111111111111111000001011111110011101111111111001111110100001111000101100001010101111111011110101101111111111011111111111111101101011111111000110000001011101111111111000111100111000100000100000001011010001111000010001101011100000010101000001001110011111110111110001101001001111111111111111111101111111111111111111110100010111111111111111111111110111100101011111111111111111111111101111111111111011111111111111111111111111111111111111111111111111111111111111011111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111011110101001111100111111111111111111111111111111111111111111111111110111000001111111111110001011111111111111111111111111111111110111111111111111111011111111111010111110001000100111010111111111111000001111111010010010111000000101001101100110000001000000000000001000001011100110111111101111111111110010011101111011011111111111000101001111001111111111111101101001011111111111111111101111111111111110111111111111111111111111011111111111111111111111111111111111111111111111111111111111111111111111111111111101111111111111111111111111111111111111111111111111111111111111111111111111111111111111111011111111111111111111111111111111111111111111111111111111111111111111111111111110111111110011111111111111111111111111111111111111111111111111111111111111111011110111111111111111111111111111111111111111111111111111111111111111111111100000001111111111111111111111111110101111111111110110111111101111011001100111001110100010111110101110111111011110111111111111111111111110011111110101111111111111011111111111111111111111111111111111111111111011101111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111101111111111111111111111111111111111111111111111111111111111111111111111110110111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111011101111111111110111111111111111111111111111111111111111111111111111111111111111111111111110110111111111111111001101111111111111111111111111111111111111111111111111111111111111111111111111111111111011111111111011111100100111110111111111111111101111111111101111001011100100101001000101011000110111111111111111011101111110111111111111111101011011111111111111111111101111111111111111111111111011111111111111111111111111111111111111111111011111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111110111110111111111111111111111111111111111111111111111111110111011101110111010111111111111111111111111111111111111111111111110111111110100111101111111111101111111000100010100000000000000000000000000000100010111000110000011100011111111111111111110111100000010010010011111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111`
},
"within": {
"width": 6,
"cells": `058091015146058120027042048017063049012068001272010025082053016150058091063049015146023091037006087015072006087015027042048017063049013075050026063080083048037006027042017029025016028060032006036023046017052032065006065100073027080063083097100005015171058032037006010044013250021008034027035033039014049009054039058032063014063058071024089017092009082031001272011019013075016024022205038008040012046013059011065116068028077014090064099014108033072006063049058091003106006003007022008055011015017179017179024116027042030129033032040007041044042002051002052028054001055032063034063037065006065104075035079023090006090047110001110002092108058118050026001063    CH    MC010025063049015146001272023091    VA005005010054012026012133015077015209026086046033047014052015053011058047058104061022063023063060063084072003074001078157081011082027085007103064048017090047023096    CH    FR    MC049009027042072006010025027042007071009056010046013065014037015118018110018177019036021051022143027019027042036005037032039010041013045003045010055023056059058079058120059001062008063001063002063024063041063064066049071020071029072004072011072029072030072035074012076063078045079160081021084001085004088009088012090003092051099013101010102044103064074001079160026086    SM050026065116001090001156001164001219001265002158004003004078011019012070013252015081015166015182017067020030021061022153023059027008027019029041044007044066046007048014048041048043051017052037054018057059058007058072058091058111060038061005063017063059063067064008065014065037065078065137067041068024069022070006071051072020073013075031081001081012082006087004087029087033088006089013090006093033097042097084110003110009    FR    CH    FR011015009056010025011015015146063002028060082053001078001120001263008031008065009001010059012119013041013145014009015027015189015195018182021089022161024012024100025006027023027033027034030049036019036040039007041067042021042045043013043023047011048006049014050008052021054013054051058003058039058057058065058116058117058118059005059007059008059032061048061049063004063011063045063057063063063083065025065050066006069046069099071046071060072023072027074007074008075057082021082049083005084021084041087006087011089001089017090047091051096004098031108019108023108028108039109006111105090003010025031016    CH    DE    FR072006082053065116087015013075015146032006001059001191001292004029006039007003010007011022011024011024011030015002015070015093015175015192015205016219019035021026021061022039023006023043023045023096026012026021026046026092027042028001031007036006036015037011037054037061038004039007039012042017042034046005046024048021049012049017050031050039052022053006053016054024058029058091058122060003060019061083063005063032063035063043063044063048063050063061063073063079063086063087065007065088065102065135070078071028073008073012073015074007075052078102081006081008081020082054083032083041083049084011084017087003087024087031088003089002090092092068095038102047103072108012108027110004111009    CH081025    CH    AT    CH    FR042002083048090047039014063080032006    SI035033001082001125001171004013004089006114006174009002010015011016013143015032015036015074015105015116015130015168015182016091016198017074017089017096017113017170023022023036023044023071024008024061024105024111026043027005027024027029027038028003031012034014035020035040036022036046037053038006040008042018047017048001048015048019048021048052049007049014050029050032051026053006053016053016054052058022058043058091058091059024059028060024060074061027061052061053063006063008063051063062063064063068063071063072063089064005065066065079065099065157066098067025067037069035069058072019072021072025072028072032072036072038072041072043072046073007074010075019075022075029076044078033082048082053082070084027085013085016086009087007087008087017087019088011089009089011090006090006090035090054090058090063092003092011092050103008108024108030108034108040108050109034111015111035042018    DE054039068028080063    CH092009087015083049049012021008017029075035099014058091001022001024001086001194001214001249003024003112003149004130004215006001006177007007008008011017011027012040014061014066015009015059015086015087015098015108015142015157015171015206015211015220016004016183017052017078017133020017020065020066021006021011021019021026022139022245023015023069025016025021026051026055026091027021027037027042028032028065028086028100029001031009034032035012037008037020037060038001042010043044043053046005046018046024047009047012048004048024048033052012052016053009053014054002054015054027055022058005058009058013058034058046058059058074058091059009059014059025059030060006060033060085061015061019061078061088061094063016063021063026063036063049063055063074064121065002065025065039065067068041069083072001072015072017072022072031072033072037072048074003074017075016075097078003078081078119080038080057082079084001084033086014087002087009087041087051088008088009089006089014089014089016090089092050092074092109093017093037094023099001099018100003103028108035111042    AT    AT    CH    CH    FR    FR074001063014016024058032048017049009015146036023034027068028080063022205024116001008001115001130001189001259001314003008003068004203006160007041011030012032012034012042012092012096012118012123012127013095013252013252015012015051015072015085015140015154015173015242016053017061017065017081017085017088017092017166018102019021020021020045020071021009021013021019021040021077022006022118022124023012023025023052023058023073023082023083023089023097024026024052024055024086025030026003026063026087026089027006027008027012027020027026027035027042028016028017028037028055028072029052030027030118033021035014035024035036036012036013036027036030036044037019037021037037037039037047037057038003038007039002040045041068042014043015043043044023045010046001047002048005048010048012048022048035048038048044048050049006049008049017050028051033051034052005052023053018054009054023054026054050054056056021056050058086058097058110058114058120061046061075061082063010063031063033063044063044063049063049063049063052063076063082065013065022065031065068066084067035067040067047068012071036071038071047071049071056072002072014072016073003073009073019073021073024073026073029074002074007074009074011075030075039075079075083075087075088075092076048077020077021078029078091080069080088080093081005081005081009081014084020084028086012087002087005087032087039087049088005088009090006090023090069090083091017092050092080093005093032093041096020097048098010098019099002101008101013102030103050108001108004108008108010108015108021108054109033109037110010111096    AT    SI065099099014    CH    CH    CH    CH    CH    CH    CH    FR    FR    HR063037063049    SI042002074001061022046017083048063049035033058091052032083097001272026086001013001028001063001217001309002016003108003112004025006121007021007065008059009015009029009034009065010001010028012067012090012108013113013152013165014045015010015041015046015060015076015139015146015159015181015204015213015221016008016144016153016170016207017009017014017032017039017075017076017077017085017103017107017125017127017148017161017174017188018153020015020057021004021028021041021047021085022005022050022143022213023021023022023040023076023077024004024018024029024034024038024057024087024104024108025074026009026057026059026069026071026082026083027004027013027025027028027032027034027036027042027044028019028069028077028093028099029029029033030023030026030046031016032003033013033039034009034025034051035028035030036007036045037001037009037024037046037055038005038019039001039016040013041029041069042022043042043047044045045001045003046013046028047020048028048030048053048054049002050004050009050033050035050037050040051004051012051039052013052030052030052033053003054044055004056003056036056057057027058011058036058038058050058060058075058091058115058119059017059018059019060043060044060056061018061022061057061074061077061081061087061091061092062043062070063012063020063027063030063047063049063049063049063049063053063056063090064049064101065021065034065052065056065073065114065158067001068027069081071004071033072010072024072047073004074005074016075014075020075037075038075042075043075048075084075085075090075096076007076042076043076066076095077003078010080043080096081004081006081013081022082031082034082035082071083009083041083041083066083084084023084030084031085009085015086004086011087018087023087030087034087042089010089012089021090064090070091085091095092105093021093022093025093044094052096088097013097016097083098050099005100002103017108009108045108049109018110005110007111034111071    CH    FR065006063060081021    SI    SI051002092009052011017067038008048017071024079160054039033032010054030129001058001066001098001112001197001248001257001280003016003032003043004003004028004034004110004179005017005080007071009004010017010025010047011002012004012013012050012072012075012083012120012130012138013040013064013102013118013133013138013227015062015103015114015125015131015169015170015172015229015237015243015250016030016062016079016086016133016194016202016218016220016222016246017021017023017038017042017043017046017117017165017199018024018068018069019025019098020002020026020027021013021026022123022250023038023055023094024021024036024048024056024067025053026008026010026026026035026036026038026040026049026064026066026068026075026076026081026085026093026095027003027011027042027043027044028034028048028054028056028057028058028060028063028064028075028085028103028106029004029039030043030072030116030121033035034010034018034020034023034042035002035004035008035016035017035026035027035032035039036002036008036010036028036037036041037002037030037042038018038027038028039006039008039013039014040003040015040019040041041007041015042019042027043012043024043033043054044020045011046003047010047013048002048011050022050026051005051013051016051018051040052034053019053021054001054017054030056039058015058018058026058081058082058088058102058103059006059010059027060035061013061020061043061047061054061099062058063007063009063049063049063049063066063070063091064006064025064054065011065031065041065072065090065108065122065132065142066032067004067030067038067044068011069005069043072012072040073011073022073025074007074015074019074020075006075011075026075040075043075059075063075064075098077008077017078015078017078031078040078047078070078079078138078156079160080007080028080050080061080085081015081018082005082009082020082022082023082067082073083089084003084010085012086018087016087037087038087045087050087055088001088010089015090006090052091044091095092108093004093007095018095065097046099003099017099020100004100006101012101017103072103072108007108033108044108048108053110006111014111077021008088003101013004215040012084020    FR    FR034027    CH    CH    CH    CH    FR    FR    FR    FR    HR    HR    HR090058080096100005039014058091089017073027097067001034001038001047001097001099001127001139001168001192001315002049002061002133002148002156004011004012004067004082004105005097007031009006009049009052009064010009010058011004011011011020011026011031012029012046012079012087012098012109012134012137013010013026013035013036013065013159013201013206013223013245014018014035015011015015015024015040015096015106015113015115015151015176015178015191015201015210015226015230016003016016016037016038016046016051016077016089016096016120016143016213016214016232016233016242016245017002017025017034017040017045017056017059017069017069017072017136017143017149017156017163017187017195017204018034019067019084019097020033020039020052020053020055020061020070021006021015021019021072022001022103022104022120022233022250023017023018023027023028023042023050023053024006024014024035024070024074024078024088024091024110024128025005025040025072026005026006026022026056026058026077027014027031027039028013028023028036028038028044028045028046028080028082028087028089028091029046030016030099030100030127031002031023032001033006033011034006034013034041034049035001035015035037036003036009036042037035037038037050037052037056037059038014038022038029038030039004039009039011040016041010041014041065042006042044042050043026043031044011044071045007045014046004046026046033047003047005047008047016047024048008048021048032048035048036048037048049049006050001050026050038051025052002052006052011052017052030052035053010053014053015054012054054056003056024056035056042056045056048056052058023058024058054058064058068058091058104059029060010060014060019060025060026060046060060061002061017061021061029061032061037061042061062061067061089061090061102062001063003063019063025063028063042063046063049063049063060063065063078063081064007064038064050064057064099065098065106065130065146065154066075067006067008067011067028068021068030070003070031071008071058071059072006072044073003073010073020074006075010075036075044075055075065075068075093076085076089077003077016077031078025078058078104078123078142078150079011079023079137080012080065081003081024081025082004082014082043082064083033083098083105083106084012084026084029084036085019086001086015086016086019087025087031087044087047087048087052087053088002089005089018089019090006090033090067090074090084091017091055092015092037092090093010093029093034093051095079096012096077097023097036097049097057097059098032099023102027103035103072108006108016108020108025108026108029108041108043108046109024110001111062111065111067    FR071024    CH081014    AT017113    AT    AT    AT    AT    CH    CH    CH    FR    FR    FR    FR    HR063049049014065100088008027042    SI    SI013075059008063049041044001006001044001045001048001068001166001269001270001316002002003049004009004037004040004061004066004222004240004245005050005118006009006160008027008063009024010006010011010018010054010055011013012033012039012048012068012124012136013003013011013028013048013114013119013129013202013222013256014073015007015036015044015099015134015146015146015167015177015179015184015194015224015247015248016005016006016007016028016029016031016040016043016073016074016075016113016115016117016132016157016160016169016178016193016206016239016240017041017062017096017150017155017159017167017186017201018013018035018037018041018050018078018088018123018137018138018150018176019026019062019076019102020003020028020031020035020038020042020047021086021093021108021115022022022062022114022117022230022250022250023004023016023019023051023060023064023081023095024009024013024015024028024051024060024083024084024095024098024107024118024119024122024124024126025048025075026001026004026013026023026025026028026029026031026033026050026070026072026080026088026096027002027007027016027017027022027027027042028015028020028030028033028039028050028059028076028092028104028107029040030013030037030049030053030055030057030074030079030091030101030188030190031008031018032004033007033037033038033040034007034015034017035021035022035023035029035034035038036021036034036036036039037003037017037022037025037036037041037044037048037062038017039015040001040005040018040020040032041019041036041043041066041070042023042030042035043007043028043041046002046009047006047021048013048017049003049018050002050003050005050027050032051001051020051031051037051041051042052001052009052027054022054034054037054038054053056001056014056049057016057053058040058042058049058056058073058091058091058091058091058091058093059015059026060008060052060068061007061009061010061016061060061095061098061100061103061104062003062074063039063049063049063049063049063049063049063049063049063054063075063077064044065003065005065021065044065053065076065082065118065134066028066051066099066102067032067040068015068022069015069017069033070010070046071005071010071027071031071050072039073001073002074004074013074014075002075004075021075023075024075034075035075061075066075069075070075073075097076036076039076059076062076080077018077028078029078101078102078105078122078149078157079029079039079059079127080025080027080039080045080053080054080067081003081008082007082013082017082036082045082046082050082057083007083015083064083076083077083097083099083107084009084018084032084034084038085017085018087054090051090074090092091063092075093009093036093043097058097071097091098041098056098061099011099029100007101013101015101025102011102021102025102037103075108003108005108011108017108018108051109017110008111001111010111016111031111063111106    AT    AT    CH    CH    FR    FR    FR    FR    FR    FR    HR    HR090083090054080063089017073027015146011019058091051017001035001051001070001074001093001101001128001161001228001236001240001255001275001293001299001300001308002042002137003025003076003079003131003154003166004059004064004081004091004133004163006047006053006081006138007020007066008011009003009012009018009022009029010004010049011001011016012002012003012005012006012012012030012035012047012053012073012078012084012085012086012089012106012122012139013007013012013023013042013043013053013101013136013154013189013251013255014009014024014033014063014065015005015038015058015071015183015185015188015200015219015249015251016011016034016042016044016055016057016076016108016111016114016124016128016142016152016172016173016176016188016189016190016204016212016234016238016253017020017028017037017048017057017066017068017070017073017080017102017114017120017138017147017162017173017190017206018046018061018072018076018122019005020008020014020016020036020051020072021017021022021029021037021038021046021056021059021095022009022050022079022116022147022183022229022236022245022248022249023002023023023037023039023048023070023076023087023092023098024062024073024097024125024127025029025071026007026019026020026032026037026039026062026073026074026084027030027041027042028004028007028026028027028028028035028042028071028073028078028096028101029002029040029048030009030044030062030068030070030078030090030117032001033002033010033012033014033023033027033036034014034016034019034031034033034036035005035006035009035010035013036020036047037005037027037028037045038006038011039014039018040022041001041020041051041071042001042002042003042008042015042016043009043025044017044031044054045008045009045016046011047022048017048018048020048027048046049001049003049007049017050024050025050036050041051006052026052031052037053004053018053018053023054004054035054038055001055017055029055031056005056012056015056058056060057007058020058047058063058091058091058098058105058107058117058122059021060007060023060053060058060076060079061003061004061012061028061036061058061085061088062037062044062057063013063023063037063038063049063088063092064010064015064034064059064065064083065002065009065016065017065028065039065055065087065097065136066020066025067017067021067026067031067039068033069008069028069050069086070029070057070069070072070081071054071055071060072018072025073006073014073016074018075003075005075019075028075051075052075053075066075076075077075081075089075091076012076040076046076053076057077011077013077027077029078048078083078132078143078146078148078154079012079042079060079061079081079087079130079133079160080005080029080042080049080055081007081019082010082028082060082063083010083052083086083091083096084032084040084042085003086002086003086005086006086007086020087010087012087013087021087027087028089017090006090057090091091037092009092066093013093027093038094002095021095025095047097006097010097012097026097044097061097092098014099016099028101009101019102030102031103025108032108036108052111030111041111042111057111059111075111078111103049003    HR    AT    AT    CH    CH    CH    CH    CH    CH    CH    CH    DE    FR    FR    FR    FR    FR    FR    FR    HR    LI063024059008    SI    SI084001065002006003007003054001005005110002062008021011051017082027040007078045019036004078103028074007054018040012053011059011097042020030021051072030108033003106090047056042055023074012078091018110023059050026063058093033076063010046099013022161029041008055065134090064009056103064070078055032014066012133008065046033080096001002001018001030001107001116001146001148001181001183001193001199001215001237001241001254001256001276001284001307002071002107002128002150003073003082003130004019004022004043004068004116004130004143004180004213005022006132006151006154007052007054008031009023009057010010010014010032010035010060012015012038012051012058012076012088012105012107012121012125012128012144013004013013013034013046013099013128013131013147013188013242013249014007014027014060014071015014015016015026015050015055015078015097015122015144015146015146015158015164015202015244016012016018016020016047016049016058016059016070016081016087016101016123016126016131016155016156016182016187016203016209016224016252017007017010017018017060017086017091017104017112017119017122017129017130017134017142017146017164017168017192017196017197018048018060018093018135018162018164019002019016019041019066019094019111019112019113019116020007020018020034020054021013021042021059021060021070021081021097021111022007022025022061022110022199022222022253023020023030023035023049023063023068023072024017024024024025024040024046024047024053024079024085024096024102025001025011025036025039026002026015026016026027026034026044026047026052026053026090027001027005027013027015027042028008028011028040028041028061028068028070028088028094029012029015029022029030029031029037029040029044029052030008030014030020030048030083030109030114031015033005033018033024033026033045034003034024035011035018035035035041035043035045035046036001036017036033036038037016037031037034037040037051038023038025040009040043040044041028041057042013042020042032042038042043042046042048043003043029043030043046044002044014044063044066046015046021046022048027048053049004049012049013050014050026051021052004052020053001053011053013053024053026054003054006054014054021054028054040054055056008056023056038056041056055057025057035057044058004058016058035058047058079058091058091058091058091058091058091058091058091058099058112059004059012059016060005060011060022060031060055061026061041061070061101062023062026062029062038062040062045062067062068062071062073063022063049063049063049063049063085064001064002064011064035064036064043064052064066064075064080064092064103065009065043065083065089065119065120065140065151066007066053066069066072066085067019067029068002068006068035068039069018069057069059069072069090069094070017070051071007071012071022071025071043071053071060072030073017073027073028074007074012075007075015075018075025075043075046075047075071075075075078076006076013076034076045076050076056076060076064077022078009078049078051078066078106078114078127078136078157079036079047079069079114079147080009080013080014080018080060080074080081080097081010082001082011082015082024082030082032082051082058082072082076083025083028083028083060083061083068083072083078083092083104083108084004084007084014085006085021086010087022087035087056087057087058088010089020090012090013090017090021090047090047090048090054090077090079090091091005091006091024091062091089093040093053095006095029095079096016096026096035096040096047097004097008097017097020097022097045097051097054097056097062098004098037098048098054099014100003102003102017102032108013108031108037108042108047108055109002111013111066111068111070111072111084111089111093111098    FR    AT    HR    AT    AT    AT    AT    CH    CH    CH    CH    CH    CH    CZ    DE    DE    ES    FR    FR    FR    HR    HR    HU058007063019083041053016063061090063070078031007053018103072001016001020001025001033001046001062001089001094001110001160001175001184001190001195001220001223001243001246001252001260001272001287001302001303003026003133004016004041004075004080004095004101004117004147004148004157004166004170004192004208004223004242004244005031005069005117006043006181007022007031007045007058007063008039008050008052009038009058010007010008010012010025010025010037010051010057011023012014012017012025012059012060012062012064012074012097012113012117013045013047013055013084013090013100013110013144013163013212013238013253013254014002014005014026014044014054014057014072014078015011015019015101015110015136015146015146015171015222015236016010016052016060016063016064016069016072016084016088016093016098016100016104016105016135016139016141016171017008017033017081017099017101017106017123017137017151017152017158017160017169017171017178018004018023018073018160018166018171018173018180018190019052019055019064019068019081019086019095019099019109020001020013020022020024020045021006021023021031021033021034021047021057021058021062021067021071021074021076021079021080021083021087021098021104021106021110022003022034022053022087022167022196022224022228022240022246022251023007023011023041023046023054023057023075023084024007024016024027024032024043024063024064024068024071024075024081024113024123025005025022025026025056025073026014026017026030026041026042026078027009027010027027028002028009028014028016028047028053028066028079028105029009029013029045029047030004030006030019030030030036030049030066030069030080030087030098030120030123030130031006033004033042033049034030034050035003035044036004036011036018036026037007037012037015037019038010039017040037040046041054042012042025042029042036042047042048043049044001044012044015046030047007048002048017048017048017048026049001049006049010049012049020049021051008051022051030052003052007052008053008054007054008054011054057055005055010055011055032056007056011056027056034056053057029057059057064058012058058058091058096058100059013059031060004060018060020060036060045060048060051060063060064060071061051061055061059061069062002062022062030062052062059062060062064062076062077063004063018063037063069063078064009064017064029064032064033064046064053064058064074064100064104064114064119065001065046065127065143065156066036066095066101068020068025068043069001069016069027069041069087069091070023070059070084071006071035071040071064072006073005073014073022075009075017075027075031075050075072075086075097076011076032076068076070076071076076076090076091076096076097076098076100077024078011078012078019078026078030078034078037078055078056078068078074078076078077078084078103078110078121078153079008079043079058079123079129079131079138079142080001080031080040080044080052080063080071080086081002082019082025082029082044082047082055082056082059082074082078082080083008083011083014083019083027083029083054083080083081083088083101084001084002084013084015084025084035085005085010086013087001087014087020087036087043088004088007090006090009090046090049090050090054090055090063090071090076090084090092091009091010091035091061091094091101092037093004093028093031093035093041094022095001095045095069096002096018096041096085097001097002097009097011097072097076097082097086098009098012098021098035098049098055099014099015099024099025100001101004101007101011101014101018101024102006102019102036103019103051108038109001109005109008111007111008111021111036111044111052111097009068007058    CH    FR053011    HR    CH073008    AT    BA    CH    CH    CH    CH    FR    FR    FR    FR    HR045003084028    SI    SI009001009002003008061005001022065014025006021013012026025008060019049007010015026021048014039010041013034014053009060038012070037032008031011017076044083049031012001175047014072035011024044066011027042045010059014061054051110009102044002158102047001001001032001053001069001102001104001106001216001229001244001255001272001273002004002015002017002116003030003036003058003062003066003095003100003143004073004096004185004209004211004212004243005012005025005058005066005076005112006021006068006095006167006180007019007023007073008026008045008056009011009013009042009061009062009068010002010003010016010025010025010025010028010029010033010036010040010043010053010062010064010067011003012011012031012036012055012077012114012126012132012142012143013005013022013097013121013135013137013157013169013170013229013232014019014020014049014052014069014073016009016013016023016066016068016129016140016158016196016216016244016250017004017006017011017015017017017022017024017035017055017109017116017126017144017145017172018014018015018019018033018075018081018083018084018086018114018143018159018192019015019029019058019059019072019085019107020011020019020025020037020044020050020063020064021012021016021018021021021027021030021033021039021048021052021091021101021107021109021116022013022039022047022092022095022098022124022143022144022156022241022243022252022254023001023005023014023021023026023031023047023061023065023078023085023086023088023093024005024019024026024030024042024066024082024099024115025004025015025018025044025050025055026018026048026067027005027018027040028012028018028021028067028083028090028102028108029003029006029017029018029021029024030001030005030010030018030025030031030032030052030058030063030064030065030071030073030075030077030095030104030124031024033008033025033033033044033048034002034045036025036029036031036043037033038006038006038012039003039005040004040014041008041030041034041038041045042005042007042049043002043022043055044013044027044032045006045012046006046023046025046028047023049002050011051010052006052007052019052021053002053007053011053022053026054005054015054019054049055007055030055033056017056018056029056030056031056054056056057002057003057009057033057054057055057066058003058007058067058078058091058104060009060012060015060041060054060070060073060075060082060087060089061006061039061050061056061068061084061086061097062004062007062012062019062024062025062027062028062035062046062053062054062061063003063015063049064012064014064018064025064026064028064041064055064070064072064078064084064107064116065010065012065018065019065032065035065040065047065071065080065081065096065098065121065129065133066056066077066081066092066096067005067013067015067020067043068005068042069002069055069056069068069074069081069085069101070002070008070055070070070083071001071009071039071063073018075013075049075050075054075056075057075080076002076010076029076083076092077012077015077023078020078036078057078060078062078067078069078087078093078116078133078155079018079072079095079096079143079143079146080003080008080023080036080051080056080073080092082038082062082068083003083016083017083030083038083041083047083057083058083094083095084001084005084024084037086014087040089008089013090006090037090041090047090047090056090059090064090069090072090078091002091016091027091028091033091046091067091070091073092050093008093018094028094030094038094050095019095041095046095049095050095059095062096049096050096059096068096071097003097005097019097021097030097031097037097038097039097053097069097075098006098008098015098017098026098028098029098030098046099026100002101001101022102001102008102010102016102034102040102043103033103054108022109022109023109030109031109038111018111033111047111050111070111076111107    AT    CH    CH    CH    CH    DE    FR    FR    FR    FR    FR    FR    HR091095063031090035059032    SI001004001009001027001055001060001064001065001071001077001126001132001178001203001222001225001231001242001253001272001305002011002152003006003023003065003070003084003103003109003114003121003122003135003158004046004062004065004072004079004085004099004100004113004114004132004142004144004165004176004190004210004217004225004232004241005013005028005059005087006012006017006018006029006049006075006140006162006168006185006191006192007008007040007043007044008029009005009025009027009033009055010005010021010039011029012016012019012027012045012052012080012101012104013029013068013126013134013153014010014032014046014050014051014070015022015035015061015082015146015146016001016021016083016094016154016161016168016174016197016199016211016215016241016251017003017013017014017031017044017050017058017063017071017079017082017100017107017108017111017118017121017132017163017180017182017189017203018043018053018107018109018113018139018163018168019003019012019017019046019051019054019057019083019088019090020010020056020057020059020068020071020073021010021013021024021027021054021055021058021072021072021089021089021092021094021099021114022110022127022136022188022191022205022213022233022238023003023008023009023032023062023067023083024002024022024039024065024077024101024117025008025014025016025019025051025059025063026011026026026061026065026079026094027014027021028005028006028031028043028049028052028072028084028095028106029014029019029027029032029033029038029050030007030011030028030056030059030067030097030103030122030131030133030137031017031021032005032006033001033022033039033043033046034001034004034008034012034035034039035042036016037006037010037013037026039014040036040050041002041023041027041047041049042020042026042031042033042040042041043004043006043016043036043043044005044011044036044045044064044073045002045011045013045015046010046019048001048017048025048050048054049010049011049014050010050019050020051011051015051015051024052010052010054020054041055002055006055008055009055012055014055015055024055028056009056016056025056037056043056047057049057051058029058041058047058062058066058070058071058091058091060002060027060039060062060067060080061008061011061033061073061080062005062010062011062021062034062039062047062048062050062062063003063029063044064003064004064020064023064031064039064040064048064067064068064076064077064095064109064121065028065029065030065038065056065069065070065100065101065102065115065147065149066009066046066048066064066068066087066093067002067007067009067016067018068007068014068026068038069020069030069037069073069084069092070011070021070030070038070074070075071014071015071041071042071052071062072008073023074002075008075033075045075066075074075090075094075095076008076015076022076028076033076041076058076094077001077020078002078004078013078023078047078054078061078063078073078075078082078107078128078131078135078145078157079003079017079034079048079056079092079099079117079118079122079151080012080022080037080064080077080089080095081009081023082002082008082033082037082039082052082053082065082077083001083035083041083063083066083075083079084008084020084022085008085014086008087051089003090002090003090006090008090036090042090074090080090081090090091011091032091041091042091047091064091072091083091084091093091103092011092050092099093022093042093047094021094026095018095031095035095043095052095053095082096004096007096019096032096046096058096087097040097043097052097065097068097070097074097090098005098018098020098025098040098042098043098047098051098052098053099008101020101027102009102012102014102018102020102023102033102049102050103003103044103057103071108002108014109004109035109040111011111017111028111038111039111048111069111086111087111095091095    AT    CH    FR    FR081009031012075057059018111057102047001021001039001040001043001061001076001081001088001109001129001134001135001170001211001214001218001221001235001250001262001266001283001290001294002079002131002164003001003040003055003060003077003088003091003120003139004045004086004091004118004140004155004187004189004194004237004247005001005042005053005089005096005108005121006003006011006013006020006051006059006073006076006091006109006113006123006133006142006144006147006149006163006169006173006193007007007027007030007049008030009016009017009045010013010027010031010034010058011004011011011012011016011020011028012008012063012065012102012103012131012141013003013009013024013032013036013052013089013234013248014004014013014015014023014034014043015112015165016067016071016080016109016116016150016162016167016177016200016243017001017016017019017026017053017090017097017128017141017153017176017177017198017200018005018009018027018029018030018052018085018087018092018095018100018115018118018121018140018146018155018169018181018185018189019006019020019022019033019034019037019050019056019065019069019075019077019079019089019092019100019103019110020012020029020041020043020062021001021004021007021035021044021050021053021063021066021082021084021088021096021113022002022011022017022035022037022038022115022160022172022196022226022231022234022235022244022245023010023024023066023096024001024003024037024094024104025033025045025047025058025060025065026010026045026063026076026083027044028003028029028085028086028086028097029007029011029023029026029034029035030013030015030060030076030082030106030126030128031001031003031005031010031014031020031022031025033019033020035012036032037030037061039014040011040028041009041010041013041022041025041029041058042002042011043019043038043048044021044029046027046034047008047018047020048006049003050004050012050030050031050034050037051007051017051035052018052035053005053012053027054029054033054046054059055003055013055016055018055021056013056022056026056028057010057021057028057031057067058001058002058010058033058047058052058091058091058091058091058095058120058122059002059011060016060030060042060047060049060066060081060084060090061010061014061023061025061035061061061063061064061065062009062014062015062017062031062041062042062049062075063007063040064019064024064030064042064047064064064073064086064087064088064089064099064105064106064108064115064118065008065020065022065027065034065052065061065063065067065075065084065091065095065107065109065125065126065138065152065155066002066033066050066054066057066082067014067023067033067042067044067045068010068017068018068019069010069031069040069065069076069096069098069102070004070015070024070025070042070043070049070050070053070080071003071013071017071018071021071031072034074002075012075041075057075058075060075067075082076001076003076004076025076030076037076047076051076054076067076069076073076078076079076086077026077030078006078018078031078059078080078097078112078115078118078125078134079020079033079063079080079110079115079139079157080032080035080046081016081017082012082042082053082061083020083021083034083036083039083042083046083056083062083067083085083090083093084001084014084039084043085011085020085022087046089017090001090025090029090045090075090082090085090087090092091012091026091043091071091077091086091098093012093020093026093030093039093052094007094010094031095004095015095027095039095051095072096021096028096037096042096053096056096080097014097024097028097029097078098003098011098013098024098036098039098045098058098059098060098062099006099020099031100002101002102002102013102015102035102042103011103015103026103041103042103053103068103077109010109013109032109036111011111015111022111043111049111054111060111074111101    SI    SI001014001041001042001049001050001113001137001139001142001144001150001173001176001196001205001213001301001310001311001317002007002031002058002090002093002142003018003019003021003022003027003045003047003052003069003097003116004042004049004104004115004126004128004168004171004201004214004239005014005015005023005040005065005075005077005101006022006037006077006092006094006115006122006127006128006141006153006158006161006165006187006188007004007007007034007037007060007072007074008006008014008016008017008021008042008053008054008062009006009010009030009036009064010056011007011008012020012022012024012037012044012054012081012091012093012116013006013043013044013058013098013111013161013193013197013216014008014024014036014048015042015150015195015205016025016050016065016078016097016099016118016137016164016175016179016195016221016236017012017047017064017156017181017183017185017193018016018026018047018049018065018071018077018080018106018129018136018151018175018193019001019009019010019018019031019032019043019047019048019053019073019074019087020020020021020046020048020058020060021020021045021073021075021091021095021117022032022048022074022089022097022128022150022155022171022179022180022182022200022203022205022205022210022232022242022247023013023028023052023056023079023082023091024020024072024112024120025003025010025012025023025027025030025040025044027037027042028062029005029028029036029042029043029049030035030039030102030105030112030138030189033007034026034038034046036014037014037035037047037053038006038008039007040049041018041035041069042004042023042027042045043014043035043039043057044006044020044071045017046020046035046037048014048031048039048052049006050015050016051038052024052036053012053017053028054016054032054039054044054048055019055020055022055023056006056019056020056046057012057015057041057050057052057060057069057070058008058022058027058030058044058047058047058061058069058080058092059020059023060003060037060040060050060057060069060078060088061001061024061031061045061066062018062020062032062055062056062065063049063049063050064016064022064045064056064063064082064093064096064097064110064120064121065026065036065042065051065054065057065058065060065085065094065105065141065148066005066013066039066062066065066066066070066071066089067012067041068003068012068013068031068041069003069004069013069042069045069060069066069071069075069095070005070036070041070052070061070065070076071016071044073007073010074007075032075038075098076009076018076026076052076074076081076084076088077006077009077018077025078001078016078021078022078039078042078043078052078071078085078088078089078094078098078099078109078117078124078129078130078137078139078149078152078157078157079009079027079068079074079089079094079116079148080004080010080015080059080062080068080075080082080083080091082003082018082040082048082075083013083050083065083069083073083076083082083103084006084019087005089004089017090026090062090063090065091001091003091031091039091056091066091097091099093002093004093050094008094014094017094039094044095011095017095026095033095037095067095074095075095087096003096010096048096063096065096076096082096083097007097025097033097058097060098002098022098027098034098044099004099030101006101016101023102007102024102026102028102039103046103052103061103062103069103074108028109009109015111004111005111025111027111040111046111055111061111073111081111085111088111099111104001012001056001072001074001080001096001119001136001159001162001174001180001198001200001210001245001267001272001272001285001291001304001306001309001313001318002006002021002030002054002062002122002171003037003039003093003115003129003141003153004008004010004033004051004071004074004146004151004152004169004181004196004197004205004233005003005007005011005018005029005052005067005068005071005073005093005100005109005115006030006033006040006044006061006063006097006129006136006171006172006178006179006183007005007011007015007053007057008028008040008043008058009026009031009035009044009047010018010025010025010025010041010048011005011006012023012029012071012082012115013107013160013183013192013204013249013256014011014012014022014040014041014074014075014077015146015146015146015146015146015146015146015171015211016032016033016055016082016092016107016119016146016163016186016205016208016217016223016235016247017051017062017102017124017157017164017175017184017205018011018018018032018038018039018051018057018062018090018094018111018112018120018131018147018157018165018184018186018191019030019044019045019061019063019078019080019096020030021002021032021100021102021103021105021112022033022042022049022051022064022081022083022102022129022135022168022169022190023029023042023071023080024090025067026029026071026096027003027003027028027042029010029025029039029051030003030016030021030041030054030079030081030086030092030110030127030132030190031011033003033016033028033041034011034022034023034028034040034041035012035030035040036005036006036007036012036024037006037020037025037042037057037061037062038004038027038030040018041013041016041026041061041064042002042024042042043028043033043034043051043052043058044010044016044065045004046031047006047021048017048022050006051002051003051004051014052011052025053020053025054010054036055026056004056010056032056033056040057008057014057040057065057068058006058029058047058047058051058053058089058091058091058094058106058114058120059001059001059001059022059026060021060028060059060065060083061026061036061076061079061093061096062013062016062033062066062069063039063041063054063087064021064049064098064112064113064117065004065024065025065031065059065064065082065092065099065099065103065123065145066012066017066019066029066031066034066038066041066049066052066059066073066076066106066108067011067027067046067047068022068023068034068041069014069021069032069036069038069051069061069062069067069069069079069082069088069093069100070009070016070027070037070067070068070082071002071011071032071048072006072032075020076014076021076035076046076055076061076065076072076080077002077010078014078040078041078046078050078053078065078078078079078111078147079002079030079073080005080006080014080016080029080030080034080048080078080084080087082026082041082066082082083004083010083012083023083040083043083051083083083087083097083100083102084016085001087026088012090011090018090020090027090031090034090068090073091057091060091088092068093011093015093051094006094016094025094027094040094042095007095020095024095056095066096005096039096054096066096074096088097016097067098037098057099009099027100007101005101021101026102005102029102038102046103006103016103029103034109007109011109027111006111032111045111051111058111082111090111091111102    AT    AT    CH    CH    CH    FR    FR    SI    SM001011001015001031001045001057001105001117001122001149001152001158001163001172001177001186001187001201001206001227001230001247001261001271001286001289001295002032002047002068002072002082002088002147003002003012003041003098003104003106003119003140003146003159004055004056004084004090004107004108004121004131004135004136004145004146004177004191004228004230004234004246005030005033005055005070005074005090005099005116006004006005006015006027006036006074006078006082006087006088006104006111006112006126006190007012007013007033007038007051007058008010008024008044009019009023009040009048009051009052009054009059009063009067010065011025011031012007012021012049012056012110013059013077013083013106013185013186013206013211013239014017014029014039014067015139015139015171015173015210016002016022016035016036016104016110016127016130016149016180016185016203016224016248017029017046017060017061017112017115017202018001018008018022018036018045018046018054018063018099018101018104018116018117018128018134018141018144018161018179019004019060020021020032021005021036021040021049021118022036022093022106022108022114022130022131022134022137022163022170022176022177022181022193022205023033023038023055023076023090023091023098024010024041024048024076024121025007025025025066026025026044026055026060026085027008027012027035027035027035027044028010028036028050029008030002030012030047030085030135030190030191031013031018031019032001032002034005034027035014036002036015036019036023036028036035036044037054037060038028038028039008039014039014040001040031040033041005041013041041041044042002042030042037043013043021043032043045044031045005046011046018046036048001048017048032048033048044048053049007049008049017050002050021050035050040051002051027053018054001054037054039054043056002056042057011057043057062058007058021058025058038058045058047058055058060058077058083058090058104058120059008059028059032060013060019060029060060060072060086061034061044061071061095062006062063063011063072064037064060064079064081064085064090064091064121065013065015065045065062065065065072065090065111065112065128065144065146066003066010066015066049066067066079066080067003067006067037068009068044068046069006069024069047069049069054069070070020070026070028070032070033070060070070070077070079071034071037074001075029075083076017076023076024076027076075076077076082076093076099077004077007078005078008078010078024078038078058078064078072078081078092078096078100078120079004079005079023079042079077079083079134079160080001080001080014080017080020080024080033080054080070083002083024083026083044083053083058083059083070083074083104086017087042087042088011089007089012090005090014090016090043090044090060090079090088091004091025091059091069093049094003094004094005094020094032094035094037094048094049094051095012095023095030095032095044095057095070096006096015096024096035096064097015097034097035097054099022101003102022102041102048103009103013103024103048103049103055103060103065109006109016109020109026109029109037111003111012111020111023111026111056111064001023001024001026001092001114001120001147001154001156001188001232001239001274001315002070002102002104002118003083003134003138003164004003004014004027004035004058004093004125004134004158004202004238004248005004005020005021005024005036005047005048005054005056005057005084005086005103005106005113005120006019006052006067006079006096006101006106006120006125006134006143006152006155006159006170006176006186007002007014007017007035007066007069008002008019008020008022008025008032008035008046009007009008009009009050009053010042010052010055010061010063011002011009011014011018011021012010012041012057012069012140013015013087013099013113013139013154013203013217013218013229014002014014014030014038014053014056014068014073015071015072015155015178015182015192015224016019016026016048016085016102016122016125016148016191016201016210016225016237016252017027017030017032017049017069017087017093017094017105017110017113017135017139017140017160017191018003018007018012018020018021018040018041018124018127018130018145018149018152018154018156018166019007019011019013019023019038019049019066019070019093019101019108019114021009021025021051021064021068022006022021022029022040022058022068022142022161022189022195022202022239022249023014023014023022023042023050023092024070024079024080024089024098024106025006025032025043025049025074026001026008026035026040026055026055026056026066026068026069026070026076027013027020027030027032027036027042027043028015028036028100028103029041030022030024030025030040030042030051030072030113030118030136033017033030033034034016034020034023034044035004035018035022035033035033036023037009037019037021037050037050037061038004038006038008038027039012039014039014041006041021041031041048041068042002043008043013043017043020043023043054044038044044046003046008046014046018046024047009047024048015050023050031050037051002051023051031051040051041052016052022052032052033052034053021054024054024054025054031054039055023055025056044056059056059057001057005057006057016057024057030057034057056057057057061058031058047058074058079058091059003059006059033060017060032060036061015061017061038061040061048062051062072062078063017063086063086064050064069064102064111064121065025065033065048065049065074065077065086065090065093065108065117065118065124065150066008066016066021066044066047066063066078066088066094066103066107067022067035067036068008068040069011069012069099070001070007070012070014070018070035070048070062070064070066071023072011074007074007075014076005076019076031076038076048076087078081078113078156079008079023079024079052079061079065079081079088079108080002080025080026080052080053080058080079081021082049082049082081083006083032083037083045083048083048083055083064085002087048087052090004090007090022090030090032090038090053090061090086091007091018091038091090091100092011093024093038094019094024094045095013095068095083096034096038096057096075097091097091097093098015098021099016100002101010101011102004102021102045103014103022103023103039103056108011109003109012109028111009111019111053111079111083111100    AT    AT    AT    CH    CH    CH    CH    FR    FR001003001010001013001017001024001029001036001037001054001069001090001095001103001111001140001141001143001148001156001169001179001185001190001207001214001233001252001264001279001284001298001305001312002059002067002115002163003051003106003144004020004029004057004063004067004087004106004129004137004139004148004175004178004186004199004218004220004227004250005002005016005034005039005049005051005063005083005092005094006003006007006014006024006025006026006028006035006050006056006057006060006070006072006085006116006139006157006182007024007026007028007029007042007048007054007066007067008001008009008041008047008048008068009032009039009046010020010023010030010066011010011032012004012016012043012045012106013063013071013074013097013120013123013153013154013255014003014016014028014059015060015185016015016068016145016219016253017005017029017054017085018031018091018096018133018142018187019019019024019028019039019082019091019104019105019106020021020031020053020072022043022052022078022085022113022165022184022205022209022236022237022245023022023037023074023076023091023096023097024035024062024108024124025017025054025062025072025075026012026047026056026057026062026080026096027012027026027034027038027042028030028048028071028089028089028100028107029001030009030029030046030061030087030088030089030094030108032004032006033004034013034027034049034049035006035023035033035039035040036023036041036041037028037038037041037044037060037061038001038001038008038008038014038022038028038029038030039002039014039014039014039014039016040003040007040008040016041013041044041045041065041068041069042012042022042029043011043023043023044014044034045001045008046018047017048015048019048021048038049019050024050031050031050032050041051008051013051040051040053011053011054001054013054013054015054021054039054039054045054047054051055023057017057022057026057038057047057063058014058028058037058079059008059011059011059027060014060034060044060077060085061072062036063034064011064027064051064121065003065023065050065073065090065113065131066007066023066026066049066058066060066074066081067010067035068029068032069026069064069097070019070034070040070045070047070058070071071026071061074001075027075029075043076049077014077019078007078035078049078102078102078103078126078132078140078154078156078156078157079007079011079036079039079055079087079126079133080011080021080047080063080066080072080076080094081018082005082016082049082059082069083018083022083033083041083048087007087017088003089006089012090019090024090039090064091008091019091040091091093007093034093043093051094001094012094029094034094041094043095002095022095028095034095038095054095060095080095085096014096023096025096031096033096043096086096088096088097018097036097050097053097079097092098008098038099005099014101014102047103001103002103007103010103019103079108008108008108043108043109001109006109025111002111029111094001067001075001083001085001120001123001124001133001153001155001191001209001238002052002065002108002134002135003044003106004018004024004050004076004094004130004149004150004153004195004207004212004221004249005006005009005032005037005062005082005091005119005122006003006003006008006032006038006046006054006062006071006110006119006131006135006137006145006150006156007018007036007059007064008049008061008064008067009002009014009066010017011022012001012058012139013022013030013037013046013099013251013251013254013254013255014021014025014032014058014072014073015146015159015210015229015236015251016004016004016017016030016037016056016093016156016159016165016184016194016194017010017029017036017067017075017081017082017083017088017095017143017158017166018006018017018059018064018073018079018089018097018103018119018174018188019014019026019036019036019095019115020003020021020026020071020072021003021004021004021014021040021062021107022015022018022059022071022091022138022150022157022159022162022183022205022213022230022238022249022251023004023016023025023037023058023069023075023076023091023096024008024034024126025013025014025037025046025057025072025073025074025074025075026001026003026014026025026031026033026034026072026077026085026087026089026089026093026093026095027018027023027024027029027034027035028058028072028072028075028099028107029002029039029050030045030074030107030111031004031005033038034020034027035008035016035022035030035033035033035040036005036006036006036008036019036040037003037008037017037028037030037032037037037039037045037054037062038001038003038004038005038007038008038018038027038028038029038029039014039014039014039014039016040003040008040032041013041065041069041070042032042034042034042050043012043041043050043056046018047017047017047024048002048011048014048015048024048033048038049005049012050005050009050029050031051002051002051016051017051020051042052002052015052022052026053011053018053024054001054011054019054039054051054052054052054058055011056036057007057018057019057039057045057058058005058011058017058018058024058026058047058048058059058081058085058088058091058091058091058091058093058116059001059011059011060011060019060052060061060071060085060085060091061017061022061030061033061088061088061088062022063034063056064116065021065025065025065052065055065067065072065072065082065082065110065116065127065157066004066042066043066049066049066055066061066090066097066105067025067029067032068001068011068012068045069001069007069019069029069034069044069048069083069089070022070044072011072030072048073012073022075004075072075088075088075090075093076016077005078058078070078081078086078102078148079025079047079071079137080007080019080041080056080093081003081006081011082004082071083031083092083094087002087007087023087030088006088011090010090023090028090052091006091058091104093014093016093019093045093046094009094046095005095008095009095048095058095063095076096009096018096030096078096081097012097019097047097049097056097063098010099021100004101025102030102031103031103040103045103047103059103066103070108007108027108050109005109014109017109019109021109039111009111092001006001052001078001091001167001197001208001219001224001278002003002035002066002091003042004022004030004032004052004080004088004092004097004113004122004142004159004161004164004198004219004223004231005008005010005019005026005041005045005046005058005059005060005061005072005095005105005111006002006003006003006003006010006023006031006055006058006069006083006084006086006102006103006105006107006108006166006184007006007032007061008005008007008012008015008018008057008066009002009020009030009064009069010049011013011016012099012100012121012138013021013025013133013195013207013249013253013256014001014010014051014054014054014055014071015019015085015113015114015134015139015247016144016187016229016249017033017034017046017048017062017070017090017099017113017156017158017162017170018048018058018072018098018108018158018162018173018190019021019027019036019040019048019076020027020045021017021029021043022007022060022090022173022205022230022233022240022245022246022248022252023015023017023031023039023042023046023054023054023055023063023083023084023089023095023096024012024013024016024035024067024071024085024098024111024118024122024124024128025019025035025040026005026009026012026021026048026051026055026058026063026064026069026084026089026089026092027005027006027008027010027024027029027035027042027042027042027043028007028046028063028101028107029015029041029041030008030016030059030070030072030093030095030188030189030190032001032006033035034009034017034027034051035001035008035010035020035026035026035030035033036002036005036006036010036015036023036030037015037039037042037061038001038006038007039002039004039007039009039010039014039014040003040037040041041013041017041020041028041030041071041071042022042035042046042050043010043040044020045009045009045011046004046022047009047016047017047020048004048004048005048014048015048024048024048033048054048054049008049021050001050003050004050022050028050029050031050032050032050036050037050037050038050039051002051005051013051016051016051022052015052015052016052017052037054002054002054008054013054014054022054039054039054039054041055004056024056051057013057023057032057042058011058019058032058040058064058079058082058091058104058108058109058117059001059018060001060003060033060085061017062040063034063054063076063077063078064013064071064121065031065055065090065116065119065139065151066001066018066027066035066049066049066049066049066100067024067034067041068004068015068030068036068037069023069039069058069063069086070013070023070073074001075002075005075015075056075090076010076020077021078011078019078026078027078029078032078045078061078090078157078157079023079063079117079123079142080023080055080064080080081004081006081012081014081021082049082049083014083028083048083068087004087005087057089017090015090064090074091050091085093001093004093013093029093031093037093043093053094028094033094036095036095038095038095040095071095073095077096001096067097016097032097037097037097092098001098041099003099014099017099018099023099028101017101017102006103021103058103078108008108015109006109006111024001007001046001055001059001084001100001108001197001202001204001226001251001268001290001296002009002025002033002043002048002089002116002126003001003040003090003166004002004004004015004064004067004078004101004109004120004123004124004130004141004160004173004187005001005038005050005114006003006003006003006099006117006124006175007001007010007019007025007037007047007071008023008033008038008051008060009002009028009043009056009064010009010019010024011015011020011031012033012036012118012120012129012133012138013022013028013036013062013085013092013102013111013155013183013184013187013212013226013236013251013252013252013252013253014050014057014065015042015044015059015070015139015146015158015171015244016053016053016071016090016096016116016220016222016253017043017050017066017077017088017104017113017116017136017141017166017166017193017195017204018019018042018046018067018126018148018160018167019021019036019046019067019077019095019097020002020025020027020033020038020052020057020061020071020072020073021018021021021023021034021052021069021086021111021115022009022026022045022047022054022079022109022139022139022205022205022229022229022231022251022253023006023015023023023043023051023052023058023079023091023094023095023097024005024015024027024050024051024062024077024083024099024100024122024125025015025021025022025050025053025069025073025074025075026005026005026008026009026017026020026020026027026028026029026035026036026039026040026062026070026077026078026081026089026091026095027006027013027017027033027033027036027037027039027044028019028054028054028064028065028065028089028099028100028103028106028106029027029034029039029041030008030009030027030032030046030048030057030062030070030074030079030083030084030099030190031018033023033049034009034018034019034020034023034027034027034027034027034027034050034051035032035033035040035040036005036008036022036023036041036045037009037019037030037032037036037036038004038005038007038008038008038008038008038014039014039014040003040009040012040012040012040020040020041019041030041044041067042030042034042035042045043012043015043031044001044007044027044064045001045003045015046001047010047010047014047017047017047020048002048011048020048021048033048035049001049009049017050029050031050040051010051013051016051034051042052012052019052028052032052033053008053010053011053018054001054003054009054012054017054017054024054024054024054026054026054026054026054039054039054039054050054053054056055002055017055027056021056035056060056060057004057027057046057059057071057072058003058015058049058065058075058076058087058091058091058091058091058091058091058097058098058104058120058120059001059004059011059011059011059014059024059024059024059031060003060026060045060081060085061042061050061088061088062067062071063034063072063080064008064034065005065021065025065032065032065052065052065055065072065118065130065136065147065153065156065157066006066011066022066037066040066045066049066049066049066092066096067004067008067011067017067033067041067044068016069025069078070006070054072006074005074007075007075034075047075050075069075072075091075093076012076040078031078079078081078082078107078143078156078156078157078157079023079060079118079131080003080008080012080053080063080069080071080090080093081014081020081021081021081021081021081022082049082055083011083041083048083048083048083048083060083066083071083077083106084001086009087010087013087017087057089001089006090003091068093004093006093017093025093034093041093042094015094047095003095018095042095061095088096042096069096072096088096088097024097027097036098023098026098041098060099003099005099005099025099029099029099031101013102030103004103012103036103038103076108032108053109006109034109037110009111035111037001047001079001087001115001118001131001183001258001265001269001276001281001282002014002057002097002121002128002170003055004007004026004029004034004044004046004046004047004069004078004101004111004138004172004193004200004206004212004216004226005027005035005044005064005085005088006065006066006093006098006148006164006192007050007056007062007068007070008031008034008065009015009015009041009060010002010010010038010040011001011022012030012047012050012053012061012068012092012106012123012131012143012144012144013007013041013097013128013130013178013211013233013246013254013255014015014031014037014049014057014061014064014065014071014076014077015010015085015097015103015103015146015158015184015184015224016014016103016106016109016121016127016134016136016186016196016215016221016227016230016246017014017015017016017023017034017058017066017072017085017092017112017125017128017131017153017160017194017204018044018066018068018074018078018137019046020017020022020035020039020054020061020062020066020071021013021018021037021038021042021046021065021075021104021106021108021108021110022001022039022053022079022092022095022136022139022156022164022191022205022205022205022222022228022229022233022234022235022236022236022240022243022245022248022248022254022254023011023018023020023029023030023034023040023040023051023052023064023069023073023082023091023091023091023094023096024009024021024079024083024083024105024115024123024125024127025006025021025048025053025065025074026004026008026013026016026022026043026043026050026052026058026068026071026072026073026076026081026087026096027002027013027016027022027024027025027026027029027037027042027042027042027042028026028032028032028033028037028040028050028063028064028069028093028106028108029001029002029004029041030009030027030028030031030033030037030048030063030074030075030078030079030098030101030109030117030124030138031006031009032006033027033032034027034041034049034051035014035020035020035020035023035041035043036005036008036023036027036036036037036039036044037005037005037027037031037032037033037035037037037039037044037054037059037061038001038003038008038008038008038014038017038017038018038019038029039007039008039010039014039014039014040012040013041001041013041038041044041067041067041069041070042002042007042032042034042040042044043015043026043054044007044013044056045003045003045010045012046001046004046021047009047014047017047021047024048011048013048013048030048035048035048035048036048038048038048046048046048050048053048054049008049017049021050008050022050025050027050029050029051005051005051012051018051022051025051031052006052019052032053011053021053021054001054009054009054009054012054015054018054023054023054024054026054039054039054039054039054039054039054040054051054052054053054054055010055032057007057027057029057031057053057055057073058007058016058024058034058043058047058071058079058084058101058104059001059011059011059011059011059027059032060003060003060010060014060014060014060023060024060033060033061039061088061091062038063044063050063055063058064006064072065005065022065028065038065052065052065056065073065115065135065151065157066017066057066069066098066101067004067008067017067026067035067037067037067040067040067041067041067041067041068002068015068030068041069005069005069046069080069081069086070003070010070063072003072014072017072030072030072036073012075035075035075063075068075070075093076007076060076097078040078048078055078099078127078132078154078157079069079127079127079133079160080034080063080065080065080086081008081008081008081021081022081022082048082049082070082079083005083005083030083036083041083048083054083084083092083101083103087015087053088006089013090079090091091101093017093021093022093027093029093035093035093037094018095055095064095086096013096044096079096085096088097029097054097058098009098024098062099003099005099008099013099014099015099018099028100002100006101010101012101013102003102008102009102027102047103008103032103046103067103068108015108018109006109006109030109032109037109037001047001059001059001073001076001094001165001248001254001260001263001293001302002156002166003030003135003143003166004001004061004061004077004098004099004170004174004188004189005025005050005104005107006003006003006003006016006018006048006100006146006153006189007003007011007011007019007043007046007051008003008031009006009006009021009044009065010002010004010014010036010045010057010063012020012046012066012090012123012131012133013046013250014020014037014045014050014057014074015082015139015184015236015247015247016050016052016098016111016132016147016151016223016243016246017002017044017046017070017084017092017098017118017122017128017138017185018038018049018057018060018072018077018077018093018105018159018160018190019021019032019035019076019081020017020021020030020037020053020054020054020057020065020066020070020071020071021011021011021021021022021027021033021037021037021070021070021071021072021081021092021097021097022001022001022006022022022025022061022104022133022139022200022205022216022222022229022229022230022230022242022243022246022253022253022254023012023018023028023042023061023064023065023067023076023087023088023091023096024006024014024014024027024046024051024052024082024085024086024105024115024125024125024126024126025006025019025021025039025056025063025071025072026003026008026012026015026018026030026031026035026036026039026043026063026068026070026071026073026089027002027006027008027011027024027030027033027038027042027042028009028035028035028038028041028063028064028067028071028084028088028093028096028099028104028107028108029001029029029045030009030018030023030028030036030048030058030074030078030087030090030091030091030091030101030106030109031002031006031017032002032006033002033013033015033032034009034027034027034027034030034032034042034042034049034050034050035015035020035030035033035038035040035046036010036019036022036033036037036047037008037022037022037024037027037032037037037041037046037046037052037053037054037055037057038001038005038008038019038025038029039002039007039012039012039014039014039014039014039014039014039014040012040019040037040045040050041027041044041070042002042008042008042010042017042034042045043005043012043019043027043033043033044007044007045003045007045009045010045012046003046003046003046004046019048001048001048004048006048010048011048014048015048019048030048032048035048036048041048041049003049014049017049021050009050031050031050032050035050035050040050040051002051013051013051016051025051039051042052006052006052008052015052015053011053012053015053021053022054001054001054001054009054011054012054013054013054013054015054017054017054019054022054022054024054027054027054027054054054056054057055010055021055022055022055023055032056024056029056039056039056049056050057016057020057027057027057044057048057051058018058043058050058063058079058091058091058091058091058097058110058113058117059011059011059012059014059024059024059028059029060003060003060003060006060006060014060019060044060084061006061008061040061052061069061088061088061091062008062043062065062070062071062074063001063002063012063012063034063034063052063086063086063086064001064017064017064018064035064054064059064121065013065025065028065031065037065039065052065055065059065067065067065067065076065076065076065076065099065099065100065107065116065136066002066006066030066049066056066083067019067035067035067037067037067041067041067041068011068024068035069002069058069059069065069104070039070059070078071019071024072014072015072019072030072030072030072033073027074007075085076007076044076060076062076089077007078003078003078003078003078010078013078015078021078030078031078031078039078045078048078055078066078081078081078104078106078116078117078123078127078156079023079058079116079147079160079160080033080050080050080063080077080085081009081013082024082053083016083016083039083041083065083066083080083093083097084007084033086003086012086020087013087013087014088002088002088011088012089002089017090047090066092011092074093004093005093029093030093032093041093043093044094010094011094022094030094042094050094050094052095014095016095065095084096008096087096088097026097048097051097077098012098020098024098034098054098057098062099023099029099029100001100001100007101010102009102032103018103050103072108011108054109018109022109037109037111044111057111063111080111103001047001082001293002096002113002116002127003008003095003108004005004017004028004039004054004151004162004163004182004183004215004235005098006041006059006118007003007009007030007054007055008004008037009004009029009037009042009054009058010014010017010034010058011023012022012058012092013071013071013083013234014006014017014061014071016061016111016133016137016191016203016217016226017019017020017020017043017062017064017077017085017092017102017105017111017120017153017175018004018025018046018082018110018137018183019001019079019081020031021041021046021057021071021074021075021108021110021110021111022001022009022050022092022102022103022108022112022230022240022242022243022244022245022246022249022250022252022253023002023002023013023018023044023058023068024006024006024012024012024021024028024047024049024085024091024112024126024127024127025006025006025036025053025067025071025071025071025075026019026032026046026051026067026070026071026071026073026089026092027016027018027023027031027040027042028023028033028041028045028073028076028090028099029044030010030011030028030034030048030052030057030058030078030079030083030101030121030126030130030188030191032006033002033012033014033023033027034008034017034019034027035004035010035020035033035033035036035036036002036005036009036017036019036023036027036030037001037003037005037030037042037046037051037059038008038008038008039012039014039014041044041044041051041067041069041070042002042019042024042034042040042050043032043044043047043058044012045007045013046005046007047005048001048004048010048010048019048020048021048035050020050032050038051004051006051017051017051039051039051042052007052016052028053003053010053012053013053024054015054018054027054039054039054039054042054054055017055022056027057009057037057059058091058091058105059001059005059011059026059026060006060024060027060027060031060044060044060044060048060085060085060085060087061008061009061091062058062074063029063041064078064121065002065022065025065033065037065039065040065052065053065056065057065061065071065076065076065076065084065126066007066014066049066049066049066086066092066098066101066104067011067041068011069052069058069058069094069103070002070056071047072016073015074001074007075019075066076032076042077020078003078045078052078055078068078116078124078134078139079020079080079129080007080025080043080046080053080055080063080073080073080073080082080091081022082017083005083023083048083048083068086012087023087023088005088010089017090040090047090047090092093022093038093040093040093047094013094023095078096027096058097001097049097056097064098053098061099014099015099017099027099028099030100007102008102012103043103049103061109006109006111009111030111063001019001121001145001154001157001212001234001279001288001318002008002029002041002045002078002110004006004021004023004031004038004053004060004070004083004102004103004112004119004127004154004156004167004184004204004224004229005081006034006044006045006090007016007035007039009031009040009059010022010026010050013254014029014047014062016027016041016166017030018029018101018125018172018178018192019032019116020073021023021117022058022229022230022238022241022244022247022247022252024123025062030102033017033047033049035046041068047023057036066024066091069009069053069077083055095010096055096065097055098033103001103005103037001088001122001317005016006060006193009058010053010055012142013098013253016148017189017191019013021070021109022150022168022193022203022231022232022232022235022239022239022242022253024124024128025072026067030081035046037031040031041048041068046027050041052037061038065151067023072044096088103061103079111011001294001317004126004142007013007014008068009048010014010029010061012142016253017157018057018193021049021091021118022237022247025012025069025073028031035046035046041069046031065110066059093011093049096072097093103039001317007067008048009007009063011003013187013226018026018166018191019107022026022091022167022234022235022237023025024076025025025058030061030132033049041069041071045017046036047024051023060021096075103013103079002002006032007064018193022236022238022246046030047023097093099028103078003082008047008068009058022011022235030110030191033049037062044038054058067036097008097093001318001318002156002170002170002171004006004017004034004060004174004203004213005122006067006191006192007027007050007064007066008047010025010031010065014022014032014035015077016062017060017065018125018193018193022058024123025049026085028084030013030034030041030045030118032001034044034051035022040005043017043027043056043058046037066042093034096013096042099029103012103078103079`
},
"lat": {
"origin": 35000,
"width": 3,
"cells": `5bg82o59181x6rv4ik87f7rq7992el88a  04ja  081q7bq1wj4q11x883t  0  08c86px4cb2gq7cq  084o8wh81487u7g06to6f24cj4cc47s2ee27a6up82l5h4  076f8h88v77k77he79h6lc69c5h14a74fm4ze1ln39j2gi  07218cf8948jg7la7466x04zm4dn5r64de4f26zm85w4qe4i7  08277n98bx6sx70v83l83g84z83g8jh7r871v6vh6mq6j36je6835u34ko4fe4ci4cx44r2zu4ql4kj4t34ve3a658v6pm7v48hu6qs79h4i5  0  0  05br7n277b86r8cl85a84l88b6ub6w36905zn5ea5dc4op4k44ic4gt4go4cg3jo25r2cf1lm8ea6si4jv80y8vf6pr6qp6ln81x  0  0  08fq76l77q8d78wg86e7v47yi7th9048nv84l81y7jq77z7626tl7076yz5yf5q35595835374qb4l54kj4ee4jt4hc5o74u15474hv4pq4s84l94mg4f54cq3bf3232bu1s71x61hi1i84ag39h6xz35d2u28ed4d630h87z6w9  0  07rz7pr7ps7rr7tn7yq7hg78v7238848h484i85l84k82v7u88xk8ee81z7vv83v7rq6266516tm6q66r66tc6dv67q64z5pp4z94ze57055q54g4lx4k64hk4i14kb4bt4ec4fl4g05wt5sn5o452755q4qw4eg3wg2aq21r2dj20h1xy1zb1fn1gk4qb8gd8dk8hv4tf4ud6om9jj6lj70y76m  0  0  0  0  0  07q37rl7on6ux6s66y475l8758ad8i58uj84y80e80q7pk8wz8ei8b389l8lj81v87a87g88k7cr7d375m6qe6kp6q46ep6ei6uq6t56126p068f6j65z156v5955825fw5d353j58x5334wm4ts4us4no4nj4a84li4kf4k64ja4ft46m4c15f95kr5hk56a5b64hl4p04i449n3z02f02dl2fg1mf1xn2201q61q91l94nf43s85f7ye87986y86s87u6ar3754cg79h8cl8n6a4x6do4qf2ew4dm  0  0  0  07lm7ml7ta7he7th8aa77p6zf70s70z71r80u84d81r83p81683g8497zv8wu8xj8us84t83t8ax7zm88f8eg8bb8h08177zq8fx7ei7dx7b87b37by7ib75a79p6fn6jp6wf6ww6mh6466hj6rg6hf6jb5zt5pm6fy5e757v5ee5705064oy4k64l14e14kl4bt4k54km4fw4l24j54d84kg4fe4fi4bw4hb5eg50q49t45z4b64j73zw3cc22h2ce2g62cn26k2ob2hg1ti1se20e1zj2301i51h04ge3aa3s82u48fd85586g4ss37p8o628v9lv9gn8i48fg6ng2gp4kk7bs4ce87t8iz  07v382r7px7ez7db7j67my6ze76u70489584q81382285q85o82p85c84787t88t8748cf87s81986n82f85v7v680e84883s89h87p85886d83j8bh83f7zf8c57m37jb7em7ml7bg7fq7hb73k6nm6ts6r36sl6ql6mf6ng6eq6106ol6p46kt60t5qj5qm60357h56b5be5bd4v050k52k56m4nl4pu4lo4h14gd4ik4kf4hw4i44cd4j04j64r44cw4fi4cs4di5ft5ze5x45q65o74ls4h44fx4oc4nm4ij4py4gw4q94oh4ax4af3pb42c3zq3uv3ps2c82gw2au1ov1nm1x01za20021g23o1z51dq1lv1ri4os4qj4sm4rn4i24tb3b737z33b8f089888586587r86v6d930f3bp6ncaay68w5qg2db8mb38z1xe2hd64b  0  0  0  0  07rv7qh7wb7pg7qp7so8978bx81u7907g07gs7q48cw6rx72u71488g8m98nj85284e85183p85484j83m84j81r85s83281i8b084984q80y86d80m7pk7o08xf91f8wl8wu8jc8ou82t80s8wi8i58bh88i89l84w85q82j87p7y180k81v7ra88m7ko7e97cx7937bm7f26iz6hg6c16v96ua6w06ub6uv6wr6rm6rr6hx6h26485wx68069s6415sw5gn56p5hb56v58j5ff59t57r4sm4tz4t94tv57c55v55y4pl4my4o44tc4lz4l64jv4is4kw4i14h54ey4hp44l46o3vx4gp5r35fo4jt4lh4ji4rt4gy4o84my4nw4cu4d43v74263gw3eb3a62n52lb2di1rn1xe1u81z025h1zl1z91c21hi1rd1bn1ce1el4lc31l3be3a88h48ga53871z6zr6vz8kt8653a59vja6w8lv9aq6md6rs4ct4ac  0  0  0  0  0  0  0  0  0  0  07sd7r07uv7so7qj7vb8av8337fz7if89m71c87t86e86r8hm8bu87488q89g8c98gt8gt83385286a82r7zq8557zj84383k86l8ek86088380182l85f7wp7pi7tj7v87t290z93r8xb8tf91w8fa8s18dy7x17v184h83981h81181t7zl8048a680i8838bf8vd8bp86h8ep88v7tj7vp81l85g84y83v83982383m7vz7wf81l7qj8gl8km7no7ce7nc7g47l67cz7gu77a7ie7e17ca7bb7f678t7957mp7mt79i70i6t76mx6d36ge65q6y46sw6va6ty6n66lg6p96p46ok6sa6rx6cq6mn6hi6nj6m06m56j46jp5qq69p6cl6a66606en5ml5li57y5fe5855a25ab4lu4n54ne4ki4fe4lg4b64bq4ip4ir4ix4iy4k14h84fo4df42q4cy5a95vd5tq62w5sp4vt5cx56g59y55t4mr4ny4jn4cc4cd4cn4ay47m46249l4ei4j94a748s3yz3y946z45u4653sy4474mk45q40t3ot3d72ov2iu2l72c32da29e1es dx1rl24b1z820d1sq23w1rr1dm1dm4pu4k94h34mu42p3193bj8f18gj8f985m88x7ur7ua6wy3dd31y2sm8e885q87789a86q88k86588k6b66cm4wl3ft9gk8ns4c46yk9ou8mx97w8cw93w90k8vw8ak6eh7s34fk4ib8rt  0  0  0  0  0  0  0  0  0  0  0  07s07tz7un7yw7ob89s86d8by77e7fp86n8an6tq79272q71k78479976i88e86887h8h98do8bk8ld83r85085k84486c80r83280687083f86u86l8a98ag86w89e87u81o83y82h7zu88z88u8658847zm84880y8548or84088584c7ru7xy7uc8u791t8yk90z8x78m68pm8m08os80681z7x984684984186o84z86w87g8ah89a88y8478jt86c8eq89n87288s8bf8dk80c85u87182h84a8b089y82x82e85g7zz87v86982i7s37nm8cl8k28b58cr86k7rg7rb7iw7ki7li7lh7fn7d97ct7d27dn7i07ac7hh7l37he7c478g73b6qx6r56ic6i96cm64173q6z26wu6xv6ve6qi6o36xu6lu67w6p86ps6q56pw6rz6kv6pn6fr6lj6j767u67u6c75r16lf5ts5vw5tj5na5k85795ir5g655d5955gd59s56m59h4y34jr4zq55r54j4zf4on4op4wf4mn4me4p24lh4tn4mk4oe4p54k44ko4lo4ld4h24im4ip4ie4ib4cc4ij4es4ki4i13v04gm4gc4eu4e44614c461k5r35q658i5694nt4mz4kd4bo4fj48h44g43i42x43d3vr42h43r3tp3ue3sv3v34f93w74o04kj4ln46d36n2hz2hg2171zs2as2cg2ft2652dw2fe2fb2t12mv2ff2d820c1uq1qz1ry1rd1u321e1ph24m1xs20w1zc1pt1oi1nv4fb4jx4at3t23a58fl8h98m68kp5038848bv8938da7wb6xd6sq8ja87986e86m6cn4x04v33i43528dy81b4ch4hr2bp84z842  0  0  0  0  0  0  0  0  0  0  0  07n680f80p7td7nk7vt7oa7pa85l83q89s7hf7767cc73l7ja7i17ji8e477f78u78n78271a8dk8dd8838d187k8da89y86v89u8go89a8af8aa8958b388185481184s7zp85v81e83y85184e83n83c84f88q86t85s8cs85o89j8a389288i86f8bu83184i87d83n82y86086184f87d7rk7x27v77y07xs7vw7wr7og9308wy8dg8tg84b7y77ym84a84k87989486e8ki89087m8ex88l8a28da8ao8bc87o87f8a18dq8ef87y8a98be86g7ys8ax82280j8277w87ym8217w87yz81a81i84q86q84t7zx83g7xw7sf7oe8p68iv8nh8so7oj7nq7f77j27h97fu7j87gf7ja7a47hb7on7hf7ni7j37ie7c07nd7mq7l97bc7fs7dd7aq7ja7je7kv76w7c87af7bi72571971k7116lg6pe6ic6ny6go6de6f26et6196yo7016w76up6xz6rb6oy6nn6jh6ko6ht6d96o26e05w466h67t65t6375l65i85ie59d5h15k657y55t5ce54k4uq51x58u4nv4mm4m44of4lj4mx4ok4er4gd4ib4jz4jw4iu4ib4g94kf4n84jy4ck42v4cw4dr4f14g04gi4gv4h65gp5ug5z761560s5ol5ge5ju4nv4mo45t45h47j4i646i47w4b33yh45x3ye40i42h3wb3tt3ue3s548t4a63kb3h73bq3hh3iw3fk3af3pi3b032b2jc2l629a2ml2ic23r26e2cj2cn2g32992cr2e82bg29u1un1qq1zp25c25j1ua27x1z120n22f1k71es1lb4p74b64263su3al8jj8er3sx3n58fe6x56wc6xi6su6x43433698ft8ff87s87087s88x8784oz3dm3ev8uc1jf3317d773f du89y6if7kx8q78uo8tl8kc8dlaot6pc82b7w27m48ce4i82hg  0  0  0  0  0  07up7q77y97p47th7oj7kf7o07qw7oj7vb86t8007v78ce7i37i87fv7ax7fq7l588q6wr72576475h7c67c773870s70472571x88w8ap87l8f187986d8bc8ao8a78d688i89z8d988j88b8c98dk8bb8qh8tg8157zr7yz84m83v8508427yr7xs84q8427uv86282e84j85s88w88286l89p88w86t8ef88x85987f89788t89p86h86k88d87l8718667zd85d83z85g85v86f86e83786d8c87xd87f86g87k7yw87m7yf81282u80w7vv7pn7tm7x77r27pv7yq8xu8t18wl8wm8ax8lh8hw8li8pz8t781a86l7yc81u81z81g7ut83k89d85z8bf7xy8as89b88585c84f8xq8ml8kx89v8bi8g58e489r8bg81h85v81784n87684c87f7za82t86d85r7yl7ur7zz87j7pu8i48lx8cr8m18gb8c28am7q67ne7bl7hf7np7o17fh7kl7ie7h57l779v7hz7f67f27fz7gc75u7ni7ld7p57ko74678q7az7146ri6ph6v66kw6i76ot6gd6cs62g63674m78f6xf6tm6t96uj6sn6vh6tq6zk6qx6lc6rp6pn6q96t46w66ap6pw6or6ph6fg6co6ft66m6cm6706b06455ut67k65362u5vw5nq5o65r95mh5q25q35dq5hv5i259c5im57g5d74y954n54j50a51u50358c51z4vq4rw4ot4ln4os4mm4p64o84o94rw4ls4sb4ob4cm4fn4kc4l24kq4cp4im4is4j14lx4e94hj4lk4om4nx4ic4in3zx46n4ff45f4185h55z45yn5x95ul5qf5pj50559059o4ws5bl4q54mm47w45i4bt47041t43e3u545d45l43a42w3yy4b445742u41v3gw3em3ka3il3lp3rb2ya2y62ud2fm2mq29p23d29l2ce29i2gn2al2g62gz2i02f41yj1ro1ut2101sv21s1v721o1xb1r820t1zd20p22r1zl20i1kf1kg1md1nz4qg4bc4gs4n04j743042k3bq3b23b88g78de8em8gm43784t85f8l88cg89f8br8br7y86v32w98fl8fu87087s87q88g87t87k87q88586p6bi4p13ie3d23iq9pq4yp8ho1eh9vd81pa469lq8yx8yi8z88yw8vc6kw6qg7nv6ps7yv4hv6104cb1bo81i8gc84g  0  0  0  07t37to7ro7oz7t37wi80c7tl7tw8dg8157j47k379l7by78p7jh7eh77o7jt7o77h47i36vj6s370j7dv75k76x76o7bg72k89u88f89086v8a98a88c08fy89689g8a08e98bt87w8c18cn8t184t81j85w85i83782w82a81v85p84481x85q8397zs85j8ab8ab8am87c86h88c84v87087v8ae86486a89988189l8658948a489v88f85x8ak89v83q87a87w85l8537yi83e84186f7u77zt7q67to7yf7yg7sh7xt7ub7sm7yk7xw7v080b7uz80x7s97yp7t67o07rq7ov7q08zd8z099896d8iz8rn8pw8nc8r98tg8tg7zt7z97ug7yc7zf7z481g7u38e486i83285z83182j85r89c8a681489o87t89u8a281589r8jt8fd8aq8ca8918cw8d18cx8bk8e98fl8cc89d8fe8dz8cz8cs7zm88v8bt80i87088481u7y185181k7x688c8587vu8657z483d7vt7rx8ng8kj88c8ms8h88k58hf8h58jx8gr8e48bq8el8by86h7or7pq7nf7og7p77mi7hb7m87kc7mx7le7kj7ff7lj7i57do7jy7g07gu71z78277j77275q7ht72j7iq75o6tf7377026wz70v6x16tr6ln6os6pd6jg6mx6nc6a36f06dm6y57156te6v56v16rk5z368r6qh6qe6ml6eg6ph6l96mk6q96ma6s36k662x67e62m63s69e6706bc6705z35lm5la5p75lw5ao59o58p5f45aj5ch5bp5cf5bu5bn5hd4wi4v152q50i51h4r54rs4so4m74ry4w14mo4r74mg4np4q04sq4eh4hh4jd4jk4ic4jp4ix4hh4i64dm4kk4k34jd48749m3vt4c24c542k4d54ew3wz58g5db5gd5d95wp5tp5r85ln5iq5hm5l65d95dg4sc4ws5al56f5774jj44n47t47z47d4cg3ry3tg3wv3zb3rt46144p3wd3qe42b3xg3xe42r4ie3yg4co4au41t3z04bz3nv3ry3cp3823bq3t93jr2u72yc2ya2zy2ly2mw2kf2jq2av2bm2k928y2c12cr2cn2b525o24b2a02du2b62fo27e2gc2g22g227b2c62cx2161ur1rn21p22t1zy1w61o24dn4o24hh45e3b78gr8hs8dd8a288w88a8047yw8186vm6vq6zc30m35b3ai2x52s82ql2rb8jj87z88089i85z87986w69u4lo3hq3713c43gu3663dp9b79cw9568jg8f16wk7n085i7ur80t7z581r4mi4rp2et1lb487  0  0  0  07kv7on7k17oj7t07yz7xh7w97ro7w27w37sg7kt7v27le7jw7nm7yc88t88x8af88o82n88c89f7hm78l7ct7537kn76x7lg7p77h27k78am89q6st77771477v77l73278l7f26zz6zq89z8bc88w8be8978cm8a88ak8dr8bg8888cf89d8gn89h8ah87u8dz8b689r8bi8dd8b58as89i8an8bk8il8cb8cb8w88lb8pw8le8mc81g84w84b7yy84g8307zi83a85y85w80s85t87j88f83w88989a8578cb8bt88i8by8ce83187985l8ai8908e188w8cy8cc8788ca89m8cm7zg8gf82z85y85x81f8mi8fh7wu7xx85282684k80482l82o83h8318fc7wu7u27xo7up7nt7zt7u07v07ty80h7vb7r896s8zc8qe8yo90h90o8zk8s78w58l98pm8gh8ng8q78dd8eg8hp8me8jr8qo7yn84s7tr82r7w88478488427ys7z088a89u8998df8c08kc8oy8gs8do8fy8bu8cl8c78av8f68bq8gx8cf88u81y7tq7xd7x87v47yj7wb86j80i80y86p8278617oa7rv7rs8hy8ep8g28kr8ex8ks8lj8vm8b67my7r57lr7sm7pu7s97m47mo7lv7fv7hw7nm7nr7n27mv7lb7jp7c67ar77m7fp73g7iu7917gi7j777e77z72g6nm6wb6rj6rz6lc6lv6k66jr6o16iq6c16bg66r63d64f71p75d76a6zr6tj6rk71c6l46lg6vj6cz5z86ei6h16n26li6kt6m56lz6ef66068k6385pw5tv5xk64h60f6bi5xl5wj5vi5so5km5re5nf5oz5re5jr53h5e85i85925ad5fg5im5iw5225ee51950e50s59q53q53x54a4tg4nf4op4ns4rt4u74os4sb4ts4w74y84lc4jl4ff4fp4i14kk4ie4lb4km4iq4n04l24ng44m3yt4hn4cl4063wu4ev44b49644c5do5h75zx61f5sf61360e5j55mw5gd5oe5mi5c95035b256g5824un4ts5b64n84fv46u43t48s48b3wm3uh3q93qj3xr3yi3xv3r14043t73vd3wx3xp4g13xd45c4fu4ks4cj4fq46241r3m13qh3nu3bg3lb3h43qm3162td32k2pd2ve34333e31t3272go2bg2p02nd2jh2dj24y23428q23l2a92dr29c2fc2bp2hj1s420y1sv1ov1v320u1zy1zd20v1zw26c1za1xb26y1qx1sn1im4p24dj4eh3rj38t34y8d98lr8iw5963y93nz3rl8a58a989w8b688a88j8a97vt6w56xl37j3872sp2rv8lp88586g85i3ah3ds3es38v3gi3hx3gt3fd5zk8af99p98f8qd95p8y18ke8kk8nv9l49e49n06pv6oi6rg6po83k69o7y26kd9da4e94tq8u98ba  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  07nh7ro8447zb7ua7wv7y48227qa7nx81h7pb7wl7qh7m27ss7qv7u37ni7xn8aw7wd7za86f8at87d7d378p7bc7727f47937j57g77hq7iu7on7p77pn86b8ad6uk78o74a77q7c27by7cn78d8dz8cw8eo8f78hb8e48b089c89s8ay8c48d08bv8dp8aj89f8ca88x88y8bn8cp89x8lm8m68m78qq8v585y84u82r7z87yl82482a83783q83282r7zr83v7yv7zo8fs88584183k85s8al83j8bh87383n82t88787587u8a38ap8dl8ek89e88189r8c88di8cp8fr82t7yd83989e87f84y80h83w8638838d681r86s8808447yx89g7tw7vo7uj7wa7tx7vl8257ws7zw80m81o80382m7um7td7sn7zg7yu7pq93o8yq8t28r796293d8wc9238a68cj8k38rc8ik8fa8sg7t286284u8368347wg7uy8658al89l8ag83b8458ai7xu8e588t7zq8pe8jz8io8td8bk89m8a28ga8br88287e8be8fm8dv8bq86585187p81l7uz7xp7yc85y7wz7wm7v87tj7vl7qa7r47op7ri7si7ot7tk7t97qe8ec8hv8f48gd8j98hy8fk8eg7jc7pk7q47kv7ne7c07e77ao7eo7ml78g7eq78577n7i779s7a67ma7a075675g74773y7j07lo6y86wj6vs6oz6op6f16hd6kf6kx6jw6la6kq6gb6hm6fr69864k62t66863u6zm6tw6x16lj6xy5z66625zs6m36qb6dt6fp62362o5zl5v263o5xd66j66363h61m5zx65a6bz5wb5o15jx5iz5pz5pv5om5la5iu5i859v5dg53x5bm56k5ac5bn5bx5cm5b15c25kx5ez4uu4xx52y4zn53w51b4xa52d4q14v04un4r74uj4w04ue4qk4ow4rc4or4t74ol4s34ea4i14if4ji4iu4lg4jk4mu4mx4mz4mu4jc4s44jk4mb4nl4kp4ld3yv4ez4e24db3wc4d84b34e45965h05f45qk5eo62o5wv5mo5rp5ne5lu5jz5kn5ix5om5o15p34zh5eo4tl5a54sv5bs5cf59558h4k14ao49e44r4hr4h144940b3zp3z043a3tu3xe43f3z03ve4jb4863x546o41o4g24fm4lz49k3mj39r3j03fn3e73iy3cm3or3kj3273372z72yv31h2dw29j2ab2hc2hh2ff2in2os25z2572aj26c25f28i2922742642ey24b28m2e82et2eq2b32ft2ao2bs2go2gp2dw20q1zj1vt1ti22i23a26l25z1m02832171do1aq46e46i4ax4kg4l84nk4d04s24dc4kp4fe3qh3vr3y740l3mf8ii8hd3ol3m442w81284p84g85284q8eo8is8aa88z8cs8dd8be89h8ai88n7vp7x57xf7tx70g6vw2vf2su2ra86c87989w87k8a686i65m3cf3fd35q3273k73bh3273e23ar6la8zf7mu9oy9f494l9ii93699i8vs8we8th8uabn4bnwamu4xh8sp68v6hz5w97189n64z14fq2oe5ql4g64ta5ej  0  0  07xa82e7k77x67wp7su7r87yg7nm83e7qs7on7o77nj7va80v7tp7yj7tv7mq7su8027r17sz8a18b97847jq7dp7g573r7ik7gd7ei7hs7gz7dl7hv76q7iw7iq7847d67qx7r77nf7iw7n68ce89t8ac8aq89k6si6tj6vv78778y76s7cx7cv78u79t74n7do7do72a8cd8cu8bi8g28fq8ey8be8e78g48f58e188t8iq8ao8ab8l689a8b38d78968az89o8gz8go8ln8m78lc8mi8q38oa8tm8n880y83380586785j84682u81r8197yk83a8al8cd8548f789788c8878858bq87i8c088z83l82t88g8678a382f84r8638288ky8a98777y58117x785j7xi89e85z85d7uz7ry7mw7xm7mg7kv7x97vu7tc7q47zd7vz7uy7z080a7uo7ss80z7uc7vo7oh7vc7v88yg8v68vx8ze94t90z92x8sy90k8yr93793p8o98wf94593c90q8r28ws92o9478gy8he8hf8f78mu8po8f98ij8jf8h38ls80e8717xw8587xu83k7wi7vp8c487r8228bk82k88482683f81k7z28by8ac81j8x38i08iv8lh8ra8dp8bl8hs8ch8fz8gw8cs7v488f7uj7wi7x982i7xy7uf7yd7wl7yw7ny7qj7o47ql8b48o78md8hb8lp87z8on8by8ii8md8d48c08cn8ee8du7jm7rd7n57q07qa7bt7d57jy73w76j75i75u76972j7dt7mj7ac6z66y56mx6jy6lu6jl6mz6im6kr6775zv64j6516xx6w66xl6ry6rj6rf7026do6b760b65x68d6126o76ep6ov69x64865b6625ye61a6k36am5un5ze62p5ts5m15p35ou5t95u45mq5r05ix5b65k65b65eq5b45184ve55u54955i53o54e5334z64xy50k5a24xy4rp4vp4xo4sb4nx4r54s74ud4oq4v94ru4ri4ah4ks4f84ka4er4hz4hk4j04os4n64l24lm4ka4ma4la4na4ns4jf4fe4cy3xt4af3xn5c15op5mi5l75qb5l75h85mp5mq5ey5hc5jr51e53n50d4xp4ui59l4zd4p446g43744j3wo42i3v53vv3qn3vw3s74324l34he3x23tk4et4hk4e643r4bk3u444e45b49j3tk39u3je3a73cx3bq3at39o3ps3fk3g33bt3be3rx3xy3bm3ln3o92r534e32d2tu33h30n35a2x12cr2hw2lh2lf2nx2bt2m82ko2bf28622f22d2bd27l25t2612b52d926g28q2742c02dq2el2aa27g2fp2ft2cs2ej2aw1qx1zc1ta1xz2321xp1xs1wn21q2042821nx1wr1rc1kv1m14qk4gp4go4ew4fj4rs4b14td49g4cm4ib4i848843w3p541w4cc3tr37a8kj8do8im8ck8fn53c3yg3th3mi86r82t85g8638er8aq8c18an8bi8a98bf8c97zk7xk7xp7ue7s27za6z66uj6sx6v46ym3a23dr3ez3bq36t36j2ts2qv2uq8f78go88a69869469j3co3633fb3no37s3jk3kb6zf8aa96x87i5zk7vt8we49a8yl6bi94d8fh8qk8uf6q97vc6mx7oa7yl6yx1ri84p8wz  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  08007t77oa7u07y77vs7xe7yy7tk7z47si7qe7vr8017zi7zp86l84984l88j8a887n8br85q87b7e47ef7657fz7c47hf7847qe7pd7kg7kq7kt7n27kw7mz7f67i77ho89s86j88b6vw6wa6tj71s72f73q71j72w6zb78n7ag79b79g79t79w76477t7ae79p77l78f78a7ce79g77d73i8eh8e78b48d68968gh8bn8ba8is8bz8c68bh8ch8av8az89d8bm8as8be8e58cf8oz8m78m08mf8ln8uf89s8358cf87589l85i84j8e38bh89588u88f7x78ek81183r8fm8g38br8ie8fx84f85e81h8858537yc7wx7wh7x77q07yw7ua7t47qy7wt7su7pg7vu7u68247z88047xo80y7wz7tr7wu7x27ri7qp8187rt8047rr8sr95u8z093z9409468zf8yg8zp92m92k90r96k92w9038g08v48pe8lw8i08eg8e48ob8fk8ix8mf8iu8tr8po85585h89980685q86h8367xn7x88777ul86q7xa85q86u8b98at8az8ed85b87u8958bo8h28xx8u98tg8x28hg8gn8du8hj85e8cz8cg7ss83d7vy7uu7uz7wk7un7v77q27rh7pv7r87oi7qk8e18uw8g18c38sd8k88jw8ns8iz8kw8ci8nb8wc8wb8d08dl8l38fq8pe8cl7s77l67ob7k77ps7fj7h477u76y73p74e72h7il7g17k378t7486yw6xw6jb6sr6qn6pf6rv6mb6ma6i96h56as6bl63e61k65y77676s72f73571n6xe70t6716c36qw6h066d6ap68462z6375xo61j5wp61f68y6eg6ff5x562l5wl5lf5wj5uf5x85tk5p35kj5vv5pz5rd5u95k45ki5mt56650o5hp5bd5ax5d252x4wm56451n4yv4zi55953c4z058a50w4v44wg4vi4rb4ty4p84wp4ov4p84xl4oo4t64wj4ws4qf4of4r14te4so4us4uc4ce4j64id4pf4gn4lk4nb4jt4kt4o24lk4lx4nv4n64j84mz4nz47j4ah42d4ai40y46k40a4ez41e41344n3xx4074ec47z41o5sz5ha5kl5a55g75v05t85uq6265wr5kd5kc5gz5gt5kd5ia5la5q65j55nm51b5255c24zj59b4r24qg51q4vf4774253u73q83vy3vu40l4104gy4ds45i49z3vm4bn4ao3zn3m93r03qa3n937v38z3nm3wd37l3ck3ia3br2ti31234c31s2wk2wn33q2ng2gh2g92iv2jw2af2bn2ok2dr26028z2bh2e32712c82812qx2fy2c02802co2dm1qu2091uf1vk1tp1rm1mw1e34px4kw4hb4mr4jr4i045y4g34ho4dq48v3sl3vb45l3zd46a40v46841e4cg3318it8d852d51650v4yc4043x93m43yt3va3sy3tn86688j84a86785j8c28ar8av8ch8jp8b38b98cc89e89d8j08b97vo7xx7wx7xn7tp7vi7sr7v47y16u76ry38v3782qt2q32oy2ro2t92s02u68g98hx88b68m6bi68y68468g3ki3io3ff3mc33a3dj3bra9m93x8h993p92fb5i4xf6oo6n76c86etahc7mh3t74fg4sk4uk8qy81u7qq82w7t37te7u77my7ly83n7us8327l57lw7no7wm7zu7n27ug7s07sw7yc89z8cl7yn8568a18cl8c88al8ak88087v82f7zi7iz7k87fm7ig76s7gy7kc7g57jd7aq7e77hz79r78c7ju76t78g7gv7bp7c37j77ii7mf7l57ol7jd7gd7i97i87h17lb7iu7h27hg7ut7ja7om8998ah89g8at6tu77c70e7ad6xc7bc79o7ay7cd78h8bp8em8gf8g48dr8ae8ak8dm8af8988g08ce8bg8mn8po8nn8qq8mf8mg7yh7yv81i80e83r84389a8a584r89g84m8bz8du88p8bl8dz89g8ba8ex88n87u7yw83x86p8938hn8cb8m67w88du8a88g783i7xe89n8gw87q85486e84g88v8b97yl7x07va7y77xm7r57u67wy7tz7wj7z781s7u67v67zo7q37qn7wk7ru7x17p27uc7sh7tp7t27qr97m9358qa94k94o8wn8th8wk8w98wu8vp9129018x98z38re8f58rd8ji8fb8io8pt8qs8ea7vz7w87wy7wi85o86981t7zq7z38fy81x8ad8ck80z8ty8uz8vz8rf8uf8pu8t68cu8es8dc8ff8f988o81g84b7x97vt7xw7u47st7v881k7sx7v57xx7q67pd7rn7rk7n27qc7rf8mu8fo8m58b08sz8v08c88kq8l48qq8t28no8e28d98a888w7ob7oo7rd7lz7qi7af7c57eq7b67f17cf7bg7677cb72r75q7577cb6zn6sb6lr6sj6sb6qb6mk6i66kw6mw6ku6jn6m76as6a76d86cd6g663e62i67p63b62c62z76r6xx73q75272872q6qs6sl6u76qi6lu60h60r60q6hp6h46fa6kv6pl6pv6jr6aj6ad6296ic6105sr5po5y35vo5sm5vs5q55xd5rv5nm5kq5lv5t05xi5k65sf5dw5635d654r5i956q5iw5am5az58n52357356b4xu5an4v54rp4uc4sj4w14np4ou4su4qu4ti4r64mz4np4t54tl4ci4lc4ca4kx4mb4t64kr4jc4lv4lc4pj4kz4jt4l94ix4jq4kx4hl3zt3zp48m3xj4es41r3zf4cd4af4by41t43u3yl5nh5d95eq5d758z5mi5bs61q5t55we5uv5tf5is5ok5nq5kx5as5l65lu5l75kk5fi57655251151053w4y05374v555j4pj4qv4zx4nb4714es3z13yc3z83qg3y73qq40m3wg4cy4833uy3yb4is47n4i34de48j4503gw36e37o3em3jt3n63g23tm3jt38s3w33ui3lf3ke3d93kf3l62xe2zu2yo3222vw32q33a2q52sm2uz2ww2g12do2nk2my2h72in2k42az27p22t29923u27f22922h2gw28z2982bx2fv2q72et2fa2ec2dd1qm nv1zm20622f2621yl1n14cy4bf4ow47l4nz4a34m84j84lp4g640w3rx4bb3u13td43f3m042v4333vl3p937432p3448h98m48n153j5273rd3w83u73uq3zp3x53qt87786688u86b85w82785x8gu8ge8b88g88cx8h48ag89x7xi8068227zj7z37ua7uh7tm7t37w77ty6ux3623bt2tu2sf2x02rj2v32v92sx2ur2tl8gd8gi8ho8nb87k87z68h6ao6bb38d3f43543l53lb3mv3gf3js3cs3d83sn9nb8sr7sc7q129h8bl3z14jr38j2v97xv7u37tp7yz8347tx7so7y27xj7u881a7wc7za7r87pt7wq7yd8297n77sf8517sm7xj7u57z07zj80j88j7zq87s8867zs88x8788au85t7kq7c876e7977jp7257b779s7gw7dl7bh7jy7s67mc7o07lv7mm7rl7mm7uw7pt7sd7p97t57th7or7m67ue7s27sq7tq7mz7hq7gn7s17ni7fq7sg7pu8cf8a78bg8a06vf73p74k6zi75n7g07ab78n7bz72n70g7436zs7047668d48eo8i58g88gu8eu8e38bx8b68cy8cl89z8d38lt8i98je8ls8ow8md8lu8pe8q08068008cb8dv8ch8838dq88j8ca8628348bi8hi7yb8k588h82e7yc89s8328g28bc88c8iz7wl8o77zm7se7ya7up7r67uc7yz7w07wo7t97ps7qs7rq7si7oe7qq7sy7p67uk7vn7wy7vj7sy8147xs7vu7y780r7vd7tj7we7v67tg7vc8127rn7r97tx7rv7yy7va7py7w37nv7rm8rq8u78yb8xt92a8xv8qq93l8yh90i8xu96a94m9228ll8m18i98fp8oq8lx8lu8oi8mu8r28pi8jp8fy8ml8jb8pt7vu82x7xd80p7yt7zy87086088y8v28kg8xg8j78l28vf87g8cv8798ek8ck82e8017t680k81780r7ti7pr7qh7pn7qh7pe7tk8ng8fk8k38vl8bx8k38n48g28fx8d88f08f78ft8fm8f18dt7ht7fw7dl77l7dd7by79l71e70a6rx6rp6sf6qk6o76rg6p46mx6n46bg67f68y65567n72p6vy6uo70w6ud6sb5yy6ou6jm6gc6rw6jb6rz6o06df6py6a469s5zx5oe6aa61s6g96hg67t5uv61k5ug5wu6425to5v75tp5wd5mz5nq5lt5r15oc5b85dx5fm5jz5d75iu5gi5bs57x58n5c75cl5dy52051g5734wb58v4zo57h4wx58851z5114sp4zo4rq4wv4sj4s34yp4xy4x64op4qb4tx4xu4wh4ux4vo4s54q64ed4k04nf4kq4ir4m74jx4j54mj4ko4on4j24id4in4l94jg4il4of4pz4784gg4c93z34gf4g144b4gq4ge44g41t42b44h3xu40t47j46z4d54604ff5gp5g85cm5hf5ao5k45t95us5uy61b60o5tl5o35mz5sz5qr5mo5h05fz5hd5cu5lq5mq5d356959o55d50t5bq5ar52y5bc52t52l4q253v52t5285a557g4ka4fg3zi41i3x53yj3qh3xd3vo48z4b64993ze3wz42r4k54nf3ws4k940t4dq3vg4a142d48b3zn3sr3er3bo3713hq39n3ez3mw3ja3qj38g34m3542s12w534s33831q3342oa2o52nm24s24l24829r2df26u2ec2c228a2cr2e12c22du2f02br2ag2992742a11rv1uh1ww1zw1w61y521r2481m04kq4fo4cx47r4f84k94mf4k04hu42r3qq47y3xj4183vm3pm8my8mp8nj8mm8i18ll56h52853i3og3xm3wa3rh40v3rp88t85a83o86t85u87681n8c28ay8ab8fr8ch7zr7sn7sv7yk7wt81t7x37wo7wx7we7v26u26y56v06ta39e2qy2ub2sh2ts2ss8js8gi8nl8l48lf8i88ky8hu6a26a069466s39p31l3ir3bi37f37k3gj3iw3l08og88b81j7m88357kb7yv7x38237kp7ln7ra7zs7ll7zg8267m27t17wk7m07z482l7x17zp7v67uy7x27w682d88n8878az84u86t88689n80l8708ch7io7ac7fd7h477g7h27ie7ka79h7jw74s7q07ik7on7kx7jf7pz7pb7of7g27l77u57fw7qr7rg7lx7iv7ph7oa7sr7m57jt7d37ge7mp87r8cf86u87z8a38az89a6vp6u86up6vy6tw6zb6sy6ty6ss6wq74w6yx76175h7d774l74r8gy8g58g18ex89m8ba8g58bc8d48bx8bf8b58e08cw8dn8i98f48cf8co8md8mr8l98p18ld7yu7zm80s82s89r8bl8c48gv83j8el8gi8az8g48dy8bo8ht8bk89y88m8jm82487d8m68ai8ae86q7ou7se7rh7qp7r37vi7va7wc7u27w47un7th7sr7ns7uh7tb8257ym7s57xd7z57z17sa7ul81m7sa7zo7qu7tf7qu7ue7ou7pn8z58pk9139389168y68zu8hp8jb8p68ku8lp8fl8sp8sj8jd8kg8nn8iz8ox8dx8ht8jf8bj8g38pi8j288181k83j7yt87h81982i8b285c8ef8308sv8rc8md8rh8pe8uy8ms8tm85e8437tb7q77pa7pt7pe7ql7q78sw8j68kv8eo8vs8ds8xb7or7a47ey7gf72z73x7gn7a47hq7gx7lm74q7086kj6uc6r66mc6k86ob6oz6at67s6b964e5zw61l62l77u70072f7476qx7156vx6of6ax6ey6jf6my63c6bf5li69v5yp6g76id69u6kl6335v26405tc5yu5rc5u05sm5m75nv5pe5kx5mm5mm5st5lr5o75b456u5cv5dc5cn5dt5cw5hh5ku5ll5f65114zz55s55854v54m55w53e58j53r4xi4s04vw4sy4wz4ql4yz4nj4su4us4oh4ic4id4j54l14o04ma4np4kp4lj4na4sz4p94nb4q84hp40u4f044g45a3z442y45v43943849o4dg4233xz5ae5r55bb5ft5ia5fu5bb5dp5hc5rx5xs5ki5su5ni5rn5r35mi5lo5la5n45fm5e05ca5k95g65f45225cv54l55v57g5de51s4w74x346s45f4he3xi4463se4it4f740543640841s4ap3ua4044a53yk3xz3n735x3ip3h73h835m36f3ar3n13l53pb3ht39g3ad3gn3g33jy3gq3je3pv3fk36n3sr3jd3jo3j433m33s33h3572w52uu2t12th2ix2or2bp2mr2hn2992pw2hf2g12mx27k24i28n2dd2v22872cm2ax2cw2gf2ht2d82gq1y61ub20v1ly1iz4d44ov4t44il3tr3uo3tk3qy3zk3vv3vv3xh8lm8jg8jp53254u53c56g51s3uo3vu3mk3yn3tj41w3ul3tt42p84384w88j85p87083w83h86a8fz8hk8bm89t8fm7w97ti7zq7ws7wi6vc6tl39y3bo3bt2r12oi2ua2sn2ru8m48iq8gc8ld8f08gh87e69964o3gb3mm3mj3ng34i3p13gn3i23is3qf3hh3ir3os3gs7qw80w7yh7oh7t37zr7ww7ld7z57ty7m77rn7ok7mn85e7tc81a7t97sk7rk7u57yd7kh7p17we83h83k8347vx7x984h84r8ar81y83c8co8bx82k80u86j76g7j67ds7jj7bf7gl7iw79a7ed7ca7g37fh7d57e275q7lh7n67gf7n27k97nq7o27g17ll7ph7m87iy7qf7p97ll7gu7nd7eq7qc7fp7th7o77ec7s27gm7sl7q27km89a89y8ag8b08bk6w26ub6w46ta78872t73d7447747777aq7ao7bu7an7cm7337488b188u8bl8bm8f88ma8kp8kf8cs8jv8lm8cn8lq8sr8lw8op8lv8nj8n38qr84582l81w83t83l81884482n83j89t8cs8888cv8e88hb89z8eh8eo8cv8b18b98268ij88t8cx8jt87o8528i188x8768js8oi8az7s67wb7r27rp7wb7os7q37sz7rg7p67qd7sx7qu7pz7t97wj7xn7m47v97qz7ug7vz7vs7rc7wb81g7y67s17u88vy93i8uk8qi8zg8t28yd8rr8m98j28sw8qi8mi8hp8ft8i78ei8kl8rq8i07vk81g7zh86r8au8p38bk88h8cs7z87z78228357qs7oa7od7pk8t38i98rs8t88vn8hs8w08me8ry8sr8ld8sd8bs8fa7pf7iq7i37qd7bs79g7i97ia7bh7mq7en7fl7f67ku7d67dt7lo74u7d879w78m7aq7a47c872j7j97ki7ko70r6sc6nt6ue6jw6to6my6je6iv6e56dv68i6b568867z67565s64y73k7166t36ur6s96py6eh6iq6px6qg6om6646dg60a64961a66v5s55ld5kk5vx5w45xn5pp5kw5oo5mv5kd5eo5d35dr5dj5gi5f85bz58w5a65e15l25b25bq52153451w55j4u84x757w52z4xm4wu4q14qu4xe4z24w44yh4un4v14ts4o44xg4eg4j84dm4k64j24k44fh4o04n14lv3zt41p47j4363xb42w4cy4374db4ck44541643i5f45ct5lw5e55i15ba5g45ht5od5mj5me5nd5g25av5hz5vx5tm5yw6235n05q15kd5qc5fi5aw5kt5dv5en5d15cr5hv5li5kj5dx5ko5995ar5iw54953u59053v4ze55s5024yo5364rb5194nu4or4404bu4gq43044q3xb4994if4ii42243m45v3813hh3q43hh39539d3c037v3aw3pm3g233t33q35d2fz2c22a92gh29h2iz2h92jr2if2i42pl2902ae2ax24g2ar2eb2a72ax29p2rd2do2902qx26m2cn2cm1uv1zg23p1gm49p47l45r46v44p4hl4av4953zy42g3w23a78n48p18gs59t55852954k50g5423x83uq3m33ti3uz86v84s81h87286n88488l8hz7x57vr6u26ve6z83al3b73cx2uj2w72sc2sx8ot8i68la8ds6bg6ab67y3e63iw3oq3i33pr3ra35z3mz36896992h8kw8gu8dc87770g89h6x57lg80i7zu7s486082s7t97oa7t67xz7rl7qv7yx82k7o27zo7q67zz7pu82s80r80h84w7w07vk80j8167wd85986z7v67zv7wc8bp85s80w8c280482k8bw8ac7zp82z7fb7i574o7637dk7957ff7ay7jc7au7b57jb74t77i7ig7h679g7ia7jv7m07pw7rn7l27lu7kq7l67r57i67kz7u57ee7jr7kh7rh7qm7fo7gz7fr7gh7gm7f98av89n8b989n8ab8an6xb6tz6tx6yw78v76t7bh7aa75t7816y07bj74d7dg74z71m8ed8eh8bw8h98e98b18iw8jy8la8iv8e88ca8fm8lz8ly8lz8ls8o281k81t82480481u89o8br8cn8hm88y8as8cz89n8ek8ba8b589d89r8cq84986a82t86o87e89l8og7uh7rw7tc7qj7va7ws7rj7un7sv7q27vp7qv7lo7ld7qj7vy7wn7qc7ui7yh7xy7t97v58zi9078u88wz8vr8us8lr8st8lk8qd8ir8q38pi8q68tt8t78sj8nq8o58e68in87k85f7yw83r86n8337zz7y98ep86w8f081p8tn8np8t78cr87w88x8dl8am7ue81683783a84682z7sn84r8587pj8ry8qb8tc8it8ek8bq8wd8fm8cc8h18b889p7hz7i17bg7is7eo7cm7ep7l674f7j87am7bf7kv7k07dl79a7ab6u26yq6xh6q56s96pk6uk6mm6mu6kf6eh6826746a66337656yx6v56xy6qg6ry6rr6s46sa6wz6fc6n86g16qh6b66pa6mw6jl6p45sf69366b6ah62x5re5qj5lg5nj5m051l5bv5a65gd54v5f15eb5ag5bw5g35ax5dj59a4ul50h4v652p50351y51h55a55i4zd4z94ua4ve4ni4tx4m04jm4to4mn4la4kf4oa4mv4lz4hs4f946m4923zl44j4ca4er46043947l41c45x57357n5eq5on5g25hu5fb5sf5y35yi5l05lr5p25fd5gx5ec5d75dt5cc50u50t4yq55g57059t50d5bx54f50r4st4a13z545n4am3v649k3w73vx41j48d4b04kr4b845g3sw36q3503xj3i63ew3t437i3f23rc3663s43rt31i33h3062ts31r35n33n30w2cr2d72af2nc2k32e62cd2al2de2c328z2dc29228l28e2at2ak29h2hf24v1yx1yn1cx1mi1qj4c54jo45s4dr4ad4ah4ko4gw3wv3si4673pz8o156659k51656055k57d58b53q54f5873mx3o93nu3wp3sa3sn3pk83w84984e84c87x8io8cm8he89k6uh3bo2pn2s42tt8gj8d68lh8da8hb8gy8l78ll6by68r66q69l6726da3id3kx3os3p63k83563gy7yu7qk7kh81t7tn7r07t27tv7q87xr7ru7tj80o7pe7xq89m7xl7wt83l81y8497yr7hy7aa7co79r7ik77c78776y7f07e07gi76k7sl7qe7h67i27m97p77ku7ix7pq7qw7qj7rb7ot7oq7fn7kj7l87im7iy7jo7qg7mk7ei7ra7cc7fg7ic7h97ju7sl7i87gd7lm8c688y88t8918a08cp6uo6x96x36uo6wm6up6xp6zz70671g73a77u74b79c7e17ba7cj79l70q75k73t77d72y8f38fo8aw8fp8768f38g08c88hf8fd8bk8gk8e68lf8e38lv8ll8lp8nz8me8ld8od8uf7ze85u85384385080z83p82z8b98es8c38av8318fz8dz8h58e78el8gv89o8ca8ha87m8318hm8618ab81y8h38ar8ng81v8ig8ae8ap7xj89l7xx7kz7xf7rk7iv7wu7ta7r47xs7wq7st7qv7sy7qo7rg7me7xw80u7wn7rr7u77x280p7ux7vy7rh7qc7vo91k8p18z78zs9ag8f48c68l58ov8gz8r58jg8d78jj8rl8jm8ih8qo89889981x8228297zb8av7xu8br8dq81y8dn8kx8uw8ok8s58jt8am88x8868a988q89q8dc87p89f87t89c8eg86b8508c584v87y7xh80n7xj84182q82l7r08w78fj8sv8xu8si8p78jh8oh8k38ua7hs7fb7np7l17i27he7e37h47eo7kc7g07if7es7dv7dg7bw7e97fh7d77k07i27jm7je7d17ay79q6oi6qq6tk6sk6tb6mv69w6f06796cu6dy6e661u63f6zd71c7176vi6xq6tq6z46t86jy6r46ri6iq6qs6qk6o26sf6hh6hy6ef6bz6d265f6fd6gg6d35wi6785yh62i5zh5st5oq5xr5n75sl5pt5q95kt5m15lg5t25nd5fu5d458j54856p4xg55q4gy53y50o53o4px4rf4zl4sb4ng4wc4x34rd4jk4ch4d04o74kq4kd4nm4hm4674hp4723zg4513yt47r4ew49z4g44bb4ea3ya3yu5qy5tz5sw5ml5go5ee5au5mc57f5cn5885vq5vg5xi5nq5lc5eq5c65h25aq4z452s5664zg53756f57e5be5334vp4om4hl4gi44943f3yu3y244y4mr3ye3e03jc3b02rc30r2vb3302oo2yu2vm2vi2ym2jq2kz2i62nf29o2ok2dw2902e32cq27e2d126d2qr2bg2is2f928n2h01wo2201zu4764ar4dh47g4a046a45w48c4iz3tu41943e3xl3pm3778ng8ip51u5165213vh3w642786t85d83x87l88a88c8jv7wx7xp6w56s93533fq2s12rq2tb8i58cy8gk8gp8p089v68s68468n3903mj3li3mm3lt3ko8wq9ae90b8os8yy8n08rb6wa6um7yj84e7sg8167q881e83g7t17z87u07sy80k7qs7l97kb7ym7zf7xq7p77v381q80t7o77zl7q382i7u18147x87u281r7sw82181p7w77vq81y8bt81e8087fi7i37f67dz7gl7ke7eu7dv7fa79c7i478g7bl76i78z7ey7eo77t7do7ry7pk7lt7p37pi7qx7j87qp7sm7eg7m97pm7fd7kn7gr7qa7hy7ga7ru7ru7s77tw7if7qp7hc7st7fr7iw7rs8cj8cl87r89l87986u8ak89q8c66uf6zl6ux6vy6zo6w17ag7bo75t7e57ak7a27ep74q75q8dp8bq8em8g68a28g08hr8ge8ch8h48ea8bg8bu8cb8lc8lp8lt8ns84a82u8by89j8gq84o8cm8b283l8i88867se7sf7p07st7jg7ra81f82s7sf7zn7ya7rs80181d7so7tj7s87y37r88jj8mp8gp8kn8u98ju8kw8l18oi8hp8sd8me82l7tr85h84682u8097zq86b88o84s80o8xb8u28ro8kx8fd88i87e8dl8ea8ap8dw8ct81z85d8bw83084k80c7yk80i8077zz8307vt7qi8i78vw89u8oj8md8w58tm8wy8ly86q89g7k17h17lr7on7o17m37lr7ij7it7ea7h67b07bp7ij7f877v76t7by7a87g87gg7mx7ib7mc7lx7kc7p57le7ag78k7cy76r7c377y73k6zm72c72r6tb6u96s26tw6tp6qk6jq6im6js6986dd6f562l65h72w70r6v26ub6s16q26oj6nx69t6n06r66rq6pr6n26o76m16ni6nn60z5yf68x6k36ge6ao62n67p6b65yt5y960i5ym5vk5sa5ps5lc5i25ln5ey5e45li54w4u94y94yu51o5405bf54e5205524t94ug4jl4my4ny4tl4ib48u43d49e4d24ed45d4hb5955eo5ol5oy5l15nh5m65l25tj5wg5lj5m45e25is5c558c57t53n5bc57r55u4zf5ht50g4d43us40p41l42r4db49s3tr3963av3d23cr3xo36x3oe35m3po3as3b63kv2u92xv3102yk2u433k32m31t2b72dx2l62dz2co2lh2j62ka26p2cy26j2d12bv26e2g62b02g02p32im1zr23z1k71ow1mg4if48x4gi4gp42a3s44673wr8fg8dq8dv8g655b54v56l52l56158l3zn3mk3r43xp3sm3pz3o242945a86w87781m83g87786688787u87b8fo8cl8fo8948i78a97ye7t46wu6zw3bq2ts8j88h98h48d58f28jj89089588088m6966ck67l3hm3j73md81y7zv7yy7sf7ra7n68267yl7r27y67mt84b80e7yz82b80b8bt8ba86i8147bq7f87br7dy7fi78q7h87c977g7dy7bk7h97cv7637m97se7hy7g17o97rc7og7px7sz7nh7lz7qa7kf7fm7n57ke7ko7ky7et7h67ri7s57me7p57rv7jt87488t8ap8co6yl6xt6w56x46za75q7057966zv8il8en8dj8bg8f48dz89t8c58c18cb8go8gn8bq8ly8m18q48qy8to8ud83h80r82s83x7ye80k8ak8ax8gz88q86y8i58bp8a18ab8hd8gc89p89i8cl83k8ap81y89f86c8a98no7z08h68ct85m8537t57nt7v47nm7nf7vr7k57qo7xq7sx7qw7su7u77uf7t07ue7uo7sw7sj7se7xj7sp7pu8pa8uf8uo9108ts90697e8ju8kv8j58st8hn8k18sn8jg8tc8t38cu8i28pt8r98ea8r38ls8077zz7vw7tr8338187wk83b82b7yx84m86i89r8sd8u18si8xr8n78li8ra8it8jc8ez8ar8b88dh8co8f08f08bn8f08au89y8dv89k8908bo8bf86t8d682n82g8ba89r84c81882382484582y7w57pb7my7rf8lw8gv8ui8l38if8f17o47hh7ju7k97an7jg7fe7g77ii7es7kf7dx7ek7cn7cc7c47gj7ed7gz7ip7cr7as7br7g279h7ah71m7eb7mj7j07n37mi7la7ib7k77jc7ob7ot78l7bq76d76n78w71y72i71z6sw6te6qr6pd6jw6j16kk6og6hf6d76ab64o6vg6tn6ub6zk6xk6rz6pk6rm6px6sr6p967n65o6m26rv6oj6qv6kh6ku6hk6c26ll6jk6ed69z6ii6dd6065qx64k67g6ke6e568m5z162p60w5zf62s5t15k55i75k85p55sy5iv5f357h5cv5hs5hb59a5dy5bd5g05gm5a658x57f5a75et5cx5gb5cj53z50z4ya54351h50o53p59u55d55i5194s14pb4z64u74sd4u04rx4oe4je4jb4nz3we46w47f4hb4ev4gv4ce4dm4d54dm4bu4dy3wz4dr5eb5li5ku5ns5o85il58a5mi5in5ly5yh5wc5vy5ko5p35sx5nx5hm5c559j5cu5bu5ed5ej5ge5f154y5754o24kg4nm45m44r3t53wl3tr3t33sf43s3z145u3e83fo3ef3xn3c83hc2vl32d33v2ui2jl2pd2g62942le28m2032572c62f128m2hr2cl1zi1z624n1ya1hi1c24aa4jy45l4bv3um48d3z18pl8nx8p88q68ph5af5b63tp3pl3rb3qz3n53xu3sw87o83c82n86x82989w8as8if88w8as8j87vc6s76t839y2tq2sc8s18bs8gw8jf8dx8ii8gy87k86u87c68x65y69g67k67066d39v3mp7so8077ot81i84o7o681n7r983p83x81m83m89a7wc8417917907ep79w7gd7d47dw7c87j37dm7hp75p7en7cz7hm7dk7iq7gt7l27k17pw7np7i87on7q67kg7l47gl7j47hf7hn7gn7k47hi7mp7oe7p27kb7rp7l17fj7lf7ef7k47fi7q67ja7gj7od7le7lk7l97tj89h8cu89p6xj6vc6xt6w06y86t76za6zz7166yx75a7127ed73d70d8fu8fa89n8ai8id8gf88h8dv8k18lj8gz8cw8kf8mf8ma8q48p98kd8v583g82784384g83m80y7zj89x8e88gx8dd84c80485z85p8798es89q82l80j87b85m8288647u67tg7wx7n77rv7ty7ua7xd7tl7p37y97tr7su7sr7uw7o07v796j8p78u68ae8sm8k28r08k28qh8qm8jf8ml8h38jr8tr82w81c84p83a81q84n7xc7xn7y082n81n7uw8117ts7zc8c685u87a85y86m81k8ds81p88l87q89z8158438rh8qo8ml89y87587r8fz8dr8b089e8a686a87o8658g288b8838g987x7tl7vz7v482v8a584884i7yj83q80u7xc86p84986t7vo7r07sr7qx8ef8ii8sv8f58iz8si8kn8di8xc8ce8b98a77p77hq7hh7i07nd7es7jj7jj7hw7pb7np7fo7h77jg7ki7fn7nn7dc7h578672e7ed79o78w7ec7hn7nh7b273p74m78u77z79l77v72s6z772k6tl6rh6wf6om6t56sx6rz6io6ns6li6ot63a6gn61b74x74i6yn6we6vh6te6t66ur6vi6y06y36v36q66sy6qz6qt6ta6l86m56mu6126px6qc6p46of6ny6o96pw6pd6pd6lv6s66st6pk6ga6k36hr6l96hg6h76f069g6876fw6d868m67g68e6196hh63v62j6bg68v6an6j75ti5ml5rq5ke5ne5t25m95735an5ib5au5995435iz5fh5dq5ce5gt55h54m4kl51r56g54w5544ss4ok4jm4dk4jm4jn4ea4js4nk4i842b4el4f84cp3wm41p4ec5jd5ek5hm57x5nc5nf5oq5om5k45ts5sz5xm5n75qp5pa5je5hy5cx5bt5mo5ek5mx57l51n55x4br3rg3uf4003vc3ru4e73vw4073t73in3ax3783ne3uo3a23fz34s3jt3ll31y2s32pz2u72wy2gi2jo2m82g41ze1zv22h1dx29q2d22c92cy2et2ji2fv21l21d2841km49e4fb4ma4144bu8n58k68dr8du8i58fp8e98hk5175b255d3pz3t33t63p43uk3p83nu89686588c8kc8b18b68aa7yg7zq6xo6yj6wv6yw6vw6yx35v3702ul8gr8e18j688n88t6b46bi3nr8157wb7t27lu81o7si81y7nc7mp7n87k07zj81j7xj80d82g8bz80w8c88dc80z86j7yu88j80t83k88x76q7ek76w78v7g77ac7i77cy7al76x7b079978h7a079m7b57k07pf7j57ps7m37mx7ns7u37rs7kt7sh8c78e289z89x87y8df8e77056x26un6uy6tw6zm71t6zy77l7547cp78s7d570n6zn72889i8am86k8ab8k18cg8a88b689j89w8k38jn8m48ag8ic8mj8kd8gd8ha8ar8mc8f18cf8h18h28gq8h08qp8oq8m07z085i83u84f81e81d7z88277zy84284a8do8hb84u8dr88h86u8c982r8hh81k86a80x89s81085g86p8bb84k84v86q7zt87s7xk7ln7x27ql7nd7tl7xe7tz7or7tz7u480z7vc7ub81y7wn7s17p07y77rm7t57uk7p77r87qq7qr8z193r8v195l92x8ut90291w97n8l38t08f68p48rr8i48ff8iq8jw8jc8ju8dz8ej8jp8m88sg84983084882y7yn85v83t87e83h7za7tk7zw86t82g81w8f782k88a8a884y88p89889w8df8yb8j58hs8x98la8sa8rz8ih8ey89e89i89686x8bx8gb8gd8gn8ce8c289189m8bu8a78ak89o8bs8hi87i89u8av86v7ts87h7zw87h86a8am85l81782s85l82l82l87a7xe7yc80783p81f82i7yq7yr7rm7pc7nu7rl8db8ib8g28kv8aj8gq8jo8gc8f38h18ho8in8si8l88c68ck7pp7oe7i47gz7g77i37hl7is7i77j27ix7jk7qa7nh7nm7gq7ec7ez7j77cq7nk7e57ar7di7d87de7da79k7877797l07lx7nc7m07ke7jb7kd7o675j7a572l6z973575f72h6za6wl6wq6sg6v46pi6ms6j96nm6p06gr6dv6dg60261i61u62c73p70s74q6sr6wo6x06x16u86u96v46yh6rz6le6ow6tv6r16dp6j06jm6nj6rq6ly6qx6lt6i86ls6k36hq6as6l76df6c564f63a62p5u567866u69m66a66p6666dt6f86es68769i68l6a366w69o69266p67t6dl60a5wz5uo5nf5pk5qt5r35jy5iz5it5pd5i75p15675hm58e5go5gf5h35fv57w57a5bi5bw5b156n5f45er5d05c45ch53a4uv51j4xu50v4u34ww4tw4xj4vb55750754i58456c4pr4vh4t44tv4p74p44jq4jh4c24jm4iz49l3vi47240g40i4gk4fv4f44dr4dv4fu44j43n44g3x14dh5g85c95le5fd5kl5hy5q25n45no5985gb5vl5zm5xu60h5vc5w160a5m35ek5bp52p55n4rb4fe4hc44i46g3wq3r34203w03y243d4fi3wf3c53b73dw3vu3u33cl3av3b13k23lp2z031i2sk3042nb2fa2f32bn2eb2o72lz2bc2lq1cx2e529y29h29a2a82d32a12542cb2oi2ik2d82ia2fx2f02f929f2gr2eq1tb1y42621wt22r27k1re1rp4be49g8ku8mv8gp8lm8d98eo8ly55i52n3oz3sy3n93mw42d86s83n86j87o87u8ay8i78bu7tl7tx80o7wg6xk6x36x96wq6wb6w96v030g2sy8c98l38jx8ez8l887x8866av6d66dk4tq3bu3m07xl81d7o37qz8007w57px7o57ta80v7qs7r57w98cu8ei8b78cx7ws8do87s7e77eq7h37bc7ba7iq7iv7ee7a57a07i876j7a57f97fo7937bm7hf7797dn7iv7r87pt7du7rd7iv7en7jb7cf7la7hn7td7om86n87w8co87a8686ue7056sa77z79x7166y679077j7cm77l6zh7098d28av87p8dz8j986p8hy8aj8868fh8bp8cq8cs8an89p8ca88p8m88m08fl8jl8ex8ge8bz8md8j88wu8m18oc8ml8ki8m18v18ol8qr83u82y82j81d80e80x7zq82381q8338h88ir8di8898gz8cw8hx8g88cy8b48bi8bk8g58ej8c983983z8jz85f7zg8cd81f83i88i81d87380f8fz8jr88b7x08ax87i7wl7si7wg7op7yo7tq7ux7zr7p47on7pe7q27q67rj7q27sy93v8zb8yv90e8z291b8y59488wu92w97x98s94z8by8ua8gy8g78ly8hc8rd8iz8ig8mz8f58jv8la8jz8fc8ij8ey8qu8fx8ml8hm8he8j28iu8ms8j88k98po8q286g86f7s97vk85o88i7w57xb7yl83g7zl80z82l80983382k81l7z57yw8ei83z7yj86285a88n8bq81j8d48c08lx8ip8kg8ls8vc8iq8ch89u88y8a68gm86185u8cc8au8a68am89c8ev8f38e28768f28cs80j85i8b387d82h87c85m8bg8687zg83984n83a7xm88g88a7we7vd7xy84l83w8747zd86m7y77v77rh7nv7st7se8io8g98lz8jy8u08kv8h38kx8hi8e28m58h58dg8gb8hl8vq8qc8dr8da88p8827rw7q67io7n47ou7nw7d97iv7k47ji7mx7947dq7ko7bh7h17gp7en7ld7jh7it7es7fh73376m76x72q7h77bb7f675m7ag74e7b67ho7ob7jy7i37ix7nf7it7i77ka7io7ox74f7bo76e76b7dc78t74v72u6na6t26pn6u16r16r66r56qa6ly6md6k56je6jc6ir6d56fv6fm62262j63f70770670b76z6ti6x06tw6u16xs6u26u96zi6rc6ua6ua6oa6qk6pk6q76q36ps6po6v46u66rv6yh6l56ma6ii6106of6or6kc6d46o36o46ic6jj6ex6ed6er6fs6sa6fx6ay6e35y367066y67167w68568d66n69j64u6co6df6ed69867r6az6a66b966i6cb65z5zo5z766q62h6065to5ip5jq5m15r15li5k65l45195ik5hc57354x5ei5j054q5d95ej5do51n50450250o4zm51o4vy57356v55n55254754s51152a55855p4w44sz4t54pz4b94jx4h34fb4k44np49p4cy40i3xi4h14gr4fh4eq41u4hx4eg4dv5ct5al5e75gy5mn5vm5yq60m5sg5vb5x95wm5tw5u35xi5xc5xf5vq5mk5rk5pj5qg5hv5i05l35a45px5mp50j5da56j4hb4oa4j64ji4je4iz43h44m45l3to4413xc43e4h74gb3ur3h53my39y3ia3cx3o23p23ml2zz30r30p2zd32l2h82ep2n62my2ki2b32d12bp2a22cc2d52cj2dv2al2dq2em2f12bt2cd2p82ix2h22cz2h12bl2hc1tx21f1bo1fn4k64dw3ts8hk8f98gz8ka8df8cj8c78fc50f40s3xy42689288y83686b87j8fi89o8a87zw7yk7v26xj6wy6vb6xs6y56v06z46ye6sj6x134931s3342ux2pn2ta2xh2uw8fm8el8ls8nh8kf88t87b6ab6ao68w69u6dy6dj7xp7l47ls81s7tq7xu82d7vd7ma7n37ol7v57r58bt8cx84p83b86z8917b77au7be7hg7as7jl7hg7bf7ad79y7ot7kj7de7po7mj7nu7n67md7id7fe7fm7gu7ss7mt8as8a48ad89z89f8de8ab70e6vc6xi6xs71m74278s78s78n7c879z7dp7dr79o8gy8aq8f685z88p8eu8bu8938fw8mg8w78lm8qp8om8ni80e80w81d7yv80280d8bl8at8748c38948f78h98ij8hi8bk86s89c84v8f78b783b8bh8gu8048g280a8ae7rp7r87qf7vp7xx7vb7v67uc7py7w47xj7t67oc7x980a7vh7z28077u27t97qm7x47pn7pr7us7q97q97y97rn7rr90d90z94490692s8zd8yf8yf96396c93i8vs93590q8vr8x38b78ca8eu8ip8ck8k38ho8l68jq8ox8l58is8fg8ep8em8q28qi8pi8i88hk8t48sl8py7xx86i81q82f7xf7yj7wy85484e84y7wr81680c83x88v88u81x83a8357zq88m8d28am88i8bz8cr8fc8a689z8kr8ro8ht8to8lu8sy8ph8lh8c989e88o89a8gx8hw8eb89b89i8cg85y86g89r89c89d8ey8867yw7tv7u989c83n8bk86e83i83o8397wp7vk7vs86t85b85d86a7vk7zx7tz7uj85s81883883y7vs7uo7re7s07og8hu8bd8dl8lm8l68gj8jg8gu8ls8ms8mh8j08jf8ko8fx8jz8hj8gw8dl8eg89v87m7mp7ri7gu7rx7k07m07gt7ic7oy7kg7gq7fp7n57q57q97ll7k17fm7fn7gf7fb78t7o77bv7nx7a67lx78n7dh71k7427k074b7857dr76e78w7ax7f77ef7ai7hy78o7gj7l57lo7h47kv7ot7au74j7a079k7ao7af76r77o78179978l74n70q6yn72d6tr6sm6wk6qm6m26ju6k96jp6fn6js6p46616fu6bg6626ep6e161q63770k73e74b70376t70b6zf6z66xd7226q86r96xl6u16nt6qb6p36te6qw6op6s06oq6rm6r16pp5zc60h6j462f6s76rd6sx6q16qc6p06np6n16hx6m16l26gd6gf6m16ja6fb6g263o69w68y62j5og68j64661s66y67i69k68r6kn64c6jg6jt6gg6ao66c64k6f162162q6eu64w66t65t6396g26bp5zr6395tc5rt5xj5vf5my5tk5kh5ko5lo5kn5oc5jb5jm5j65ln5jq5s75hh54h53x5iq5675895cy5b15745fs58i5h954l4zi4zh4xh4uq4w34xb4zn4yp56757o55l57156z55150953g52c4uq4v44sb4o84xo4sp4vb4sv4pp4ow4oe4oz4oy4si4m44kk4k94k64jq4kw4j54d24d64ct4jx4hm4hn4lk4ml4jz4mu4ib4fh46b40p43e4f93w04ge4fj3x14g94h94g242k42p41y4314c84bv4cg3x84ds44x5g85f55n35nk5s95cm6335us5ux5xq5wf5y15xg5y35oe5s35nu5hb5no5jc5hh5cq54753a5em4vq4ys4oc4m44kl4js4j34ie4nu4994if3tz4gm3ug4fp4an4bo44v3io3is3hg3hp35h37o3kl3j23d13bh3bm3h03aj3ml39c3fc3f23dk3jp3dr3cn3jf3jz3cj3ax2zx31s2te30o32h3122bu2a429p2gb2h82ic2ag2aq25l2f42de2ep2dy2xn2am2fg2gw29r27s1z31vn21c22s2121xb1wp27k1l01km1bu1hj1hr1jn4ny45y36y3b78jl8di8eo8m78g38eo8di8jz51u51553g51e5404yo4yc4zj3y13y13no42j87b85g87y8b389q8bp8jy7x982m7yy7x57uc7vb7vh6ve6vw6vk6y06xg70j34m2tb2qr8h28da8g289y88x6dg67w6co6c238437y36v3n73fa7x77wa7vx8b68f08697ye8bi8bi86b7117e576w71877u79977877p77r75i7dh77e7ez7kz7sz7qt8aq86p8b58al85m70g6zu78573376c73y78478v7c179878n7c471q8gk8ex8ib8hr8ho8k08i98kk8ls8mj8v28gn8c584w8az8h389h8228ic88a8007zd83e87181r86487u83b85i8ap89n8418828jh7v87pb7w77pm7v67u07oi7uw81c7z17sw8y090f92x95f9479389989699479278cc8lp8pe8ly8ft8ls8lm8lh8r38ji8pu8iw8js8mg8hr8qb8tt8u88tk7xg7xq8818687w183p7vc83483s8bd8bn84q86283o8cp8d38868ef89q8bk8ba8m38l08id8ls8p58p88ny8ox8fu8e28b88ai8ay8h688y89f88n8ep88j8ip8bc8ce81b85b8ci82h87r7xr85t82d81j86j7wk83b7th8ge8f88mg8me8gw8nh8jo8i78lk8hg8ir8h48sy8mj8er8cl8wd88g7mc7mg7rp7p17sq7fl7gr7eq7l67gi7jy7id7ik7g67gu7gx7je7in7kx78t7bv7e77hy76o7eo7h87ew7eb7887a472o7767kf7n27if7cb77576t6uk6t46r76rx6qv6ox6l26iv6j56kx6jl6pl6756ik6dh67z64072k73q6vt6vl6th6qj6wg6nv6nc6rr6mc6nx6pc6f66o56px6r16kr6dw6cq6lz6ly6jk64c6gv6ka5pu6465ol5wd62w69464y66s6bi6de6bv5y86225w45s95ov5rf5r05p35di5d85f353y51y4yg4uq4tu56x5345235234y254b53z55d53555q55c56m5874v74rk4tv4p14sl4l24jx4nj4hj45m4ce48l4ho4dv3xh3zv4gn4c44fr42e45240w43441y42l41u46g58j5ni5pf5pi5nq5jk59t5g85mu5np5xt5vh5o85d65nl5n35ox5dl51356m5684ji4ax4dl4gv3qp3ra4ir3vs46l3h63a03al39g3gp3cs3gd38n36n34n2vv31h2ih2kp2ha2nt2ae2k52cm2ay2952b12gu2ld2bt2bg2ex2aw2hv2eu2fl24j2492571bm1dp1k74804hq4jm4fj8hb8jf8j78j18mo57z53v3yi83h82l8f589b8ah8i27ty80q6yp6ur6w06vb6xl6tl6yr2q92sp8f48hf8g86a36c338q39b36s7y682r7on7tv7vg81t7o47x784a83h8cj8f18eb80t8ch8b478k7d87c070b7ao79d7bf7dn7d07ab7ec7bw7aq7747gt7h977k79l77b7c37a27ea7f77eq7k67dj8d38908ca72t76t6y07e77et7dn8g08ly8ju8no8d28dj8h087m7r77q37p07ub7sb7us7xd7tq7r38v98zu8gz8eg8q68f48m18jb8iv8j28to80y8ru8l07hs7gi7n577n6t770t5kr5mr5nz5e35df5c028o3n688k8708e37tv8j98hk8hf7y27ob82l7pj7tw7pm78y78a7bg8jj8dm8hh8dz8b989l7wk9629438sp8kl8e58dx8jl8g08g68np8ih8ii8q68si81g8648m78hb8w079h7566yr6sk6t072q6l36ah4zl4e75to4lr87k8gc8jj3au7u482577h7hz89n88y6w17bk7c077r7co8kd8de88x7q17ns8x99158va8sd8j78md8sa8s07xw78976s6qp7164cc5me8n48o186j8jv8gp82c8c56zo7067bk73g8ha8mb7sr7me7qw7t48t08hn8mw8fr8nb8sj7vs8ez8np8j68oo8sd7na6qz6t177t6xy6ys6qp4x687j8d68jl8cv7kf8co7m58gp8en8gp6xx7228jo6yq8j68af6vy6ww79y8m18ny8sr8wk7mc70s61u5zf5xi8ii8jt83e83e8dl8ed8do8b178k7e57d47bf7bf7f97hb7t27iy7jk7po8an86n8d08a56wc79j7ab7dg8lw8pv8tg85387n82v8e67p07o87nb8h481i8s58ag7sx8nd8me8tc8lw8kf8aq7e37nf7kd72w67266264o67973v5li8ej8928706vs8l38j08kb`
},
"lng": {
"width": 3,
"cells": `9nj73a9gc9il8oeb0c6q65xj6wgab87hf  0b0r  08h48qzbmid0mbmm9is  0  070b810b3ec018pp  07vr9d7966amp8fh83s8qrb9mb6cdb3c31bsp8k975r93e  073t75a8r07yu87b9ex7yu9k593paznb6pc00bsn71ba40  07g070a7gj8kx8yt9ah7un9ygbexayjct96lo9p175kcxpb02  06nh6n65dl6017kw86l86o8ws9g5a7p7h99g39ysaf39618ie9ql9r7ayiarhb9nb9we0sct57ct7buckqcka6zo9pq80w5wb6ww5qb6vpazz  0  0  09ly6c073w6tt6t573z74a9g27wq8fg93f8kl9te9vmb24b11avjb34dasdu8cqv9lhatjazk6l68n67ce8ez7lf5lu5q57y79hw  0  0  05w06jh74c7007th6vn72f6ty7qd8m08cq9r99i68e691d95za1l7si7tn9cg9ca9n99fx9ribeib37b1hb6fay4b2mac8c9kca7crqcvnct3dchdaddk9c74cjhcl19o8ah5aumbd0b7k6f474y9rld7sc9j6l7dujcj69f09lq  0  05u75xe5wl5sr5zu6hw6775to7g76s874075q72l6z484o8by9088d588u9h29rb93iah2aph85p8g48ms8n398x8v59sv9x59qm9rs9h19uyaalaynb2eb29b2ebevbk6bckbatb7takjawxaxhbbfbv9cnvddmdvra059pqafcbpabkxbhzbe0bmm7cv9rp79175xcqdcnu5k86li5et7l46js  0  0  0  0  0  06195uk5b267b5vd6av7916yz71n74n80271d72c7636yc92o8ip91r8rh9fc9cx9p4a24a4d8dx8bl9j49r0a7wa6xal5adp8b88l67yr85790d9fy9tv9rn9s79rn9qk9bf9oe9q29wcaczai1a7wb3ib17aysb1eazbb3jawwb5hbktbm9acyb3qbcic4wch7co3cy7de8dkhe9ja67a95bqnar8a3gbg1b78bqtbsu7d277267u7bx72873m74o73pal77ce6eb6tiaem4qq8xj54gd0iab8bds  0  0  0  05yg5nn5vz6236it5n972b7l67ij7i97gz6vp77971377775g76a7ef7gy95t90892x8a58ab8c98d997c9hq9ap9hp9ji93faie8iy8db8p78sx8jz8pj9j096v9yfaei7y27w48qd84e82w81z8dq8lo8e58n99p99bv9ij9qiaalao4azxb09b0kb7cb5kb38ayqb7katbazfb53b4yay9b8rb9yb7hba6bkibu3dgddlxd7gdfldwwchg9vc9po9tsa4ebs3bjebrcaooajibombm2bknb9rboj7gl72j6mpcf96lk76b71hcec6kp4pp9mw6lv8sj5z95ataf7c077ci9h9b3cambb6x  063662s5te64n5yf6s36u86ca76y7nb73273971070m7036yr6ut6wh7097eu7i585j8bt7x580u84989m89q8py8it8qu8t08uw8pv9g39xo9cc9wp9dn95oafx7rg8bj8948jh8hv8mo9ee9kfac88gz8qj8pr8bx8qd8uo8457yh87b8de8xg8aj8kw8kr9ks9re9sh9n09mea1wa2uaa9ai6arcapwb0dauxb69b66ax6b4rb6xb40b42b2dbnmbapbbmbh8bd3aquarzatbb0qb43d7dd23dd8d6qd3yd7mcpwcxjcrld25cxhdqoe5ydxie0qc4jci2adkaa5akhameb3uashb0ibk4bgzbpqbmfbcfboxbkl78v7ba79c78m6hh7396xz6x86y26k473t72974c71z788am86ul6l5ab693e9nlaxxc2s6sg712bnabre84y  0  0  0  0  05635uq5v55r85sw5zs6j26hq6qo6165wp6j96o45yn5wx7f57oq6t77m77ub7057cb72g6yr73479979o71w76l71i6zk6zr7k77iy7nr7xh7mn83a8ag84797g8zs8yq95t8o693u8di8p69d596k9n29dw9gh9dw9cg9j993d9ad93k98n9awacb7pe8a88we8xt8nm94rageagia917vy7zd7v98cd88w8sa8kp8tj8l38nr8b18vk9oi9hb9j39o09h89s09dya199rz9r89xu9hpagzalua3qad5a5fa88acpaytawib25aqyaxrb18b0lb2tb04aygb7xb7wbe0bkfbmwbsobduawsbd9czvd21d8tcv3d7rcvzd4ed11dildnwe0idt7cn6cgrcvtc9mc8cadfahha8jb35bopbg2bnabmvbgfbdjbkybn6bnxbjb6cc6wh70k7209ss9nbaze9mg9lr8il6ed73i7dxa2ccms6rp6eq5hx5sgduxazk  0  0  0  0  0  0  0  0  0  0  05t05o35ya5tq5al5zz6lp6pm5s56ti5d37hp6rl6za6v46qx6up6s16pw6vg74a73b73b6xy77g6wq6vr7706xf73n7607fu7vt7v17u57r67vt8317pu6ql81h89r8bu8bp9bp97i8x58qy9h38ef8zv8e48ku8nl8fv8dw8k88d88d48a88l593r8s88t492v95v9719fx98u99v9bp9hh9bo9hn9b49ac9kx97b97690092e93j9fea0ka7b7nd8a98868bf8pq8cc8im8cz8fe8rl8uk8za9038r38ok8t394f98q9kf9vlaa5af7aieap87sr88l8hp8m68go8in8om8wa8mp8kg8fg86x82z8198778wa9d78pm8ry8np9ag9uz9f89ru9ip9kp92l9su95a9yv9vz9etay6b6fb5tb4oap0b0gb2ob3aaz3axpb07b88b6xb6lbeebnmbjhbabav2auqaw6aqhaumc4eccwc2ec0dbsud0od22cxpd2dcynd56d5adesdjld9tdmidf8do7dm3dxxe4adx5dzrdy4e5uduyc2wcrzcvacljcdhcbwckocct9xu9w29ii97u9qaafpb3sbp5bo3bdlbqebg9bi1b8b7a56q36m87f37fi6w473n9rs9qg9x76bd79p7g07hi9tsd7pd6sc7t6hj77o77176772974l77a71aan6ak8cex6qt8r4b5mbi79qc5ud6yh5qv6yv7l962i5493qn45hairarab06aw2  0  0  0  0  0  0  0  0  0  0  0  05pg5wn5wb5yh5w16dv6o26hi5s56o25oe5wg6246dy6fs6dd6ms6p777u6u46r46up74k70q6x47dy6we6ur6vz78070477871g73v6wl6x870b7ca7i67j57ed7ef7g47uy81j81581r7uy8838237r47tm7zm7nn7rw83y7yl7v97s076e82x8d88ou9fi8lx97f91w8ho8ub8b08628gh8aw8hs8ee8d08ul8vj8pf8qs8wv8zy92p9178yx9d99if9e39f09js9jt9gg9gh9bq9s19oe99k9c6a0z9si9fm9m197j97795g9ak9668yb8xpaajad1a1aaf4amg7a67da7vr7up82489z82y8fq8i18n98p38lo8us8st9cf9409ad9a99cxa3y9ybai4ajia64aof7p77qx7uh7w38cx8hu8jl8re8mc86v86x8ai8b889080g86y9479748xp8tm8yd8ye9298ta9e79l19ci9a89bd9tm9yj9pv9ka9sm9tu9un9me9wd9voa2b9zza63ahpafbajmb1kb1zb34awkaxsb0lazvaurayobapb6pay2azrb7rb0yauab22b09ay9azbb4hb3fb72bdlbg5buvbcdbezbj2bk3c13bj7aquaqway3bx0cbdcx8cw4d4sdapdg2dvydx6e1mdvxe27dzse7tdyke1zdyae0ee7uc4oc7yc6lc3bc79cvlcejcjoc2d9u59wm9ou9qfa3xa9iae0a3fbd9bmsbjkbjobaka09afwas0ayqav7ayjb3ybahbq5bjqbm9bnrbh7boabpq6m070x7hd7hm72y9tu9oj9sy9y4au86b27a676p77y79b9sq8hz6pk75j72j76kaimcgpcee6nv6is6xi54ab9law59nhaldahk  0  0  0  0  0  0  0  0  0  0  0  05x55y55wi61h61x5vz5zx5z76o36om6nu6775tn5rp5uj5xb6ed6g65vs6ke6o76z47207nc6uc6op6x96qe6y16tl6nu6y46pj6x870c6ze7426yy6xz6y46rs6yz7bf7496si79470f78l6xr78h6wn7197dk7ml7hp7sl7jc7if7fp7le7f07hb7gc7wg7yf7nw7tu7xv7qf7xj7u27v87586u26vv7j57lv8188858cj97q95b8h190n8i18mk8g09188uu8ty8tk8xg9bx9h79hh9cs9c595l9ip9i69q49dx9839729hi9j49hl9b79cn9dw9ak9w89ht99i9l595v95l92n8uh93e97z96893c99696e98x93m94g8va9ida4ia6ca73a1p7gz8067x77tm81h80c88i82y86f80z84e88y82c8ca8278il8g38h88es8le8ij8r48tv8n38v397h8u993r94k94d9h59d59ip9b39l09rg9vwaava9oa6wa1cahna9qaip7ul8328i18c08o58ea8am7xw8ym8v391n9488wp8nw90b8m89pb9ky9rc9iw9jq9oh9zh9nn9mp9uma1na3l9ynafua0pa7cb1eaydazbb0maxeav0bglaqtb5qb1qazhb0bb7gb30b52bfvb9ybdkb9tbj8bcdbj5bdxbc3b90b9nbc5afhaslaptal6aqhauyb5eayzczfcyldgmde4di8dh7dredordhfdzmdwle1ne4ee5edzjdyke2ye3bcp1cuxc8mck9chvcaucxvckfchvc6sclocl5c72cenc5icehc4m9y19vpa9aac0a7ravbafuafxaiqbuvaicaqmam0b9gbqhbc4bjabmwbmubnkb6lb7hbi27d06y36rj7g86ze9pv9oe6l06nv76w9q19t49l38j08l0d3vcy66m56lj79975t7827497b6cen72x6vu8qmb9rd6g5vr9ba9qi3x54117y05rt5mf5bz5kr53u1t95nq5drahnaoocbu6hbc29  0  0  0  0  0  061o5rq6375oy5uf5x15la5tg6015sn68m6gd6ay6eg6de68i5nf62a5oi64b6805n36a56e26hq6ia6ut6wa7mv7q97qq7nm7mn6uc6uh6vb6ng6vh6yg6uw6v56xh70x72u6z27086ws6zd6zb7196yn79277k71i72f70m78c6sw7a66tu71u6xt6xu7ao7bm6wd78r6qp7ck7jb7gp7df7e37b37cq7oa7ex7cx7mb7ex7cr7ho7ew7fh7nv7h27oq7wi7zb7sy7p97p07o67p07p07up7rq7su7sc7r17sr86o7rz83n6yh7dc7c97m48as8do8fy8b68fq8pp88396p8oe8x38u98hp8kl8q08gj8dv90a8mh8bv8s48mo8la8pg8j88ws8x58v193y8ws8tl93w8xx8s18ty9ge9h79jb9ij99b9kw97y9m694t9a59jp99q97p91694t92i98d95297w96k99l92a91994g9faa5ia1ba6za74ae3af2ajt7ab7jv7jd7we7ys7xd86q85j8bl8db8id8br8wc8up8op8ry8l98km9fr8va98p96f93297n9849k79xv9ri9u7agh9x5a42adcahlal3amd7tb7mf84x86w7xt8a78e58ag8ak8bu8h38qa8vh8uj8u48v38uc86r8717x786091r8xb8vg97w8ta8yq93c8ez8vy8el99j9u59bu9hn8yg9k29fb9fu95o9xg9ni9ct9t69nb9iz9usa7yai4ae9anqaffaq6a39ajnb26aseb0xazbb0oaxvavnb0ob1bavkb00aotb8fb7vaqgb4bb7ib51b4gaznazwav7b7zapxb8vb9lbmbbkobl6bh4blfbpzb9fbzobs2apfaneak7anxaitasdau8b5zbiec64bthcb9cyhcvbd2hddid3mdooe3sdzwdzddxcduxe0he4eckhc3gcyzcsacvud2zcd8cgycfxcl1cracqkctgcrqch8cbc9wh9n89ofagdajoa7za6dbhvbuebwvbp1aj2an5aleaj0astb7cawpbanb3qbexblgblbbhpbojbo4bnebcfbmgbo0bli7bs6m26mp6uj7ff7eb7966x674d6wo9wr9qr9po9uo6k269769578h78j77b77o79n79m9hdchn6i86m379n78i70770c76j75m75b75f75gajicjz6s76y86v85t5bzj6vj98ha187yzcsa9k8b1daow6mq6787n147e5oi56q5n3b56az37yqb6ebfy9gfaj4agz  0  0  0  05pl5ig5qh5zy60v5ua6365g25y464i6s05n66625qh5us6706065ru5zs6bc64h6uv6u068g5w76cl6wh7af78b73u6x27ly6te6qx6sj6r96s06v373571i6zn73h6yk71t71c6z371x6ww83i6tt70z7a36u76ug73872s77s7bz6y76uu6vm7b27136uv7f47e57el7km7e27dj7fw7k67ll7b37ep7j27hu7i67de7l87if7g47ht7oq7gl7f57if7oa7pg7wx7lp81i7q07mm7t182d76p6ss71h7106qx7586qp6mp71x6ve73o74j7pp7im7jw7bj8e585u84l8f78lb8kg8h48re8b498s8ti8ua8ih8cc8k88k290n90n8pk8hj8my8cg8e98o58oe8re8vs8yu8tr8se8yf8s78z08nq8sc8sq8qf8v88u18w48wn8yf9ae97g98493296099i9aa9ma95u9mp9kd9eu9mw9jd9d19kp94q9c19r69ym9am9lw9o59iq99494k90o9c494e99j8yb93z92098n8vw9fqa4da3qa45a2uabla50a9ka6laa4acaa2aackaf2ae2aoz7lq7jz7es7ii7qz7uo7sm8c982x87984r8c481n8jg8k88ij8i68wi8pt8m08z78na8ss8oz8q58gu97r91r9889899ii9es98w9uc9v89wk9nta0ca4ga8ka5ia30aiuaas8558118ei89c8w28on7wa84u86184688h8e08d59ay8z192u95r91o91h90894495x9ot9v99c49d59lk95o9e59fd9zv9sg9wja0c9xj9voa249p29mr9my9mq9mh9lsaawansahealyap3azdb2vawjaz0axmawjaxdaytawob2cbirb7jb81axkayoazxazqazeb0xaygb1eb72b63b63bprbnvbocbuyb8tb85c48blbbh4c28avvae9a87afxapzaw7atcaukb9jb0yb6bblnbelc0ec3ybuhcdvbrxd2tdoldfbdv0dtvdlte58dyie0ie34e67dule0se6ie33e13dxwe4cdrlcdbc5uc2ic6fcjycrgcgfcp3c6gcj2cl9cdxc71cu3cntcl5cobcx9cnucesckwclnc5qc4hcnh9xc9oka1ba51apgaykahwacqa5za91bfwbsdbt6bw6bs9bt0bfqb96aijakjae9a4ba1katwapkbdx6mp6wk7h47h87369lx9qj9vx7977a57a17927997a09rf9od8lrd4ucycd5qckkceccaocli6dn74y71l74p79h7087awag3cez6mw6eo6o96om6ko6wfbx67x47ct6024q63pl54i4kh4er52eb1gafo7fb78pc2rbsmdaf  0  0  0  05mv5v25ou59b5n15xk5ru6275rd6085wn5om5kh65f5sa5sk5z466v6et6n06id6fs6q66np6ko5xj5rj64p60764z5vn6mb6uq6sn6s05vl5lj5vw6ke6cx6ea6lf6h76zx6wm7ou7ns6sj6mb6qn6sa6rj6v46tc6su6pc6td6v36n96sc6u16un6r26uq6vh73273s6vu75j71k70171n7426z671l6y96vp82d7dc7xg7f17rk6w96st6va77f6rn77t6yh6vo7bi6ry6xf7f37c57j47ll7l17bi7l27my7l27kv7mk7rq7h47e97dt7jq7du7g67ka7gk7qq7ll7ll7au7el7ow7ya7tg7us7vm7rw7z17wr7xy7x98547w58017qg7us7nd7vu7q37w171p6wn71w6xu6ye7f180f8gu87t8918758l79888xa8p58dl8l284z8hl8w58668oe8uc8f48kz8y885w8a38n294p8hh8i78pa8b68kf8mm8rc8o58ef8m48qm8s18x890e8wa9028yi9ei9ho9jb9kt9iu9dz9o798n9f59gb9k99fp9tv9ss9io9659ao95d8uq96w9b791w8zo92d90a91d95f9cs9ix96ja32a7wa5xa68a9qa98a7zahfaiu7os7mb7m97pi7f67ny7fw7sa7ul7y47w27w67t48538418b184g83o8gp8hd8t58fr8si9409ga9d89go95393l9s49uqa359n7abuahn9zla55a2sa49a2naerap2an5aki7qa7qt7oh84c89s8ol8s68g88dl8pc84j7w983k81w8b689p88o85g95k8yb95l8ta8wj8pm8l98qq9qfa3s9d39of9mw9oh9rc9ek92h9fy9h29e4a7la3g9tb9tv9ie9qj9t597g9fy9od9qia5fakpacea4tacwa7naccb29b6qatnb4oauhay3azban7b9jbbhbl5b7mb1sarjaprazsb92b3bba1bvwbd9bhwbakbbcbkebpubckbv9bnrbtcbi1c2wbyhc0eac4a3lajwaobajdanwan1ao6ay0bbjb10b57bicbg0bl6bkbb82c62c4ychcd27ddadhgdk3devdxfdxle6me5re6ae5ddvxdz7e47e1qe4ae2qdyre8hbzpccpc7mby8cbxck6cj2ciucpjc7icgac7wclvclwcgxcp3d0acq0ci7cqjcqach3cwqcuackbch3c8icesce1cc09se9xpa8danrad6a61bd6b2ubshb2nbvaae0aeqacwaxyb59b4ib0gbc3bdgaxnbr3bkrbavboibc6b5abqh7dm6r27hk7d072l6y99t49rc9xhb3b6tg6ny6n576q7aa79h75o78h78w78b7h99qr9k1cy1d4gc8rcci6eh70979p78g6ja6z87dz6gt6vd71o6xd7e07wfced7xw8hk65r7mh63p5gh6475oc78f6kl8k85nn5cd5ru5hp5cd4ko52scon7cib64ai0amqayv  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  05rv61162b5uu5s85ti64d6255zb5ve5v462p5va5qy5mq5m15q55qt5lc68e6dn66n6b26hw6jr6gz61f5qk62o5x65rz6175tc5pa6cp6ae6w56sq6ly60j5pz66n6bq6hs77m6v16q76vm70x6uc6rz6oq6un6qc6nh6t86sx6su6nd6ov6pl72k75f6y67106x06xg6w274s74970176d7ir79y7yv7xy7av7ae6tb75m70w6xn6z179e6tz72c73a6zg6v177w77o7nu7jp7hk7eo7d27n67dt7kz7ge7jf7ka7fh7fc7da7eu7cu7tg7pa7bz7by7ex7cw7ue82m7xw7om7yr7rd7vq7sk80k7t18477s07om7tq7ph83d81i7m67rb80s7be7547ac73072g6uf7de7oq7d47du7hh7ec7er7ud80383486c84283c97k8968td8pt8s296s8of8z98fv8gb8mp8f489z8ih8j68sx8ab8ed8om8pp8k78lk8rp8ua90w8wp9189088w98vj8u58sd8vo9ac98x9639jg9fg9qd9p89co9om9ky9bp9l49l79al9se9x69ui9nh9ih96493c91v91793f9a293k92l94s8qb95o8ye9ek90192d9ia95q9f7a92aaea66a52ac3a0ha4iade78o7ns7dv7l07gl7fn7yk8468168do85f84x82p7xe8hj8gh8908h190c8lt8qo8qj8o492g9hl97s96t9dba069kya0sa05aidabraa4a24ai7aasad9agzaa1anyalvamaapz82288b8198f68rw80a83y80t84280s92a8iw90q8wg8kp8po8df91j9mv9pi9lg9pe9ny9bo9bf98x9j99hw9d79j09us9mt9sk96o9c79ub9uc9m69o69lp9pa9ml9m79lz9mk9n09nn9ycao7adva0baafanbakgak5acnb2rb58asbargb8hb72b65b3ub80bhjbfsb6qbf8b84b7maz7b07b0yb0hb8mbfpbelbv5bngbmpbaeblmbn8bgjb9fbpjb9pbp7bsqbr5bssbx2bvrbpubatagoab8aj7a9faigapaaqpas3avvau6astb2sb0pb6vazob1waytbd0bgsbu3c8hbvcc9nc96bp5chmddwddldbudi2ddbdjndyje5ee48e4se78e4ne7pdzke1he66c2sc25ci4c53c8pcc4c8yc3ccr3cg2cjgce7cfzckmcmhcl5cgvcqqcy4ch8cmjclxcqmcgoca5cf8c2zcdpceac8hca79xiakyadsapwatzagoar5amaasza7nao4boibo4bnsberbw2bgtbvmb9ibwqbv9bbradba74ac1aqxao8b7rbgwbpjb8hbf2bj7b6mboe6yw6rk75673d7du7cj6gs7826l76t37hp7fy7gg75177u7e39s69xf6md6rt6jj68s68e66f66t67s79r76j76579377j78g76g76s75h7ad7bv7bm7cm7fl9o78ijcd7ce5ccz78m7ad75s79w75i7anaaz6vm7d16q16mu6t16sm6rn7036o15d5b2aaqqaj57tq9up8ms7gs7bz7lu7m97j87k3b4l6p872x1nz530-1a586dz1bqxeow9qwaqbbjh8kyatn73fbkp  0  0  05sv6285mg5zq5sv5ry5mt5ta5or62f59u5js5kt5q95u862l5t960y6215s65w95wt5rg5p46iw6h85wd5yz5rx66z66q6775yu62k69y5m45qs62z5rq60r63h62f5th6586dj66z6kx6vs5dc5ml5rf5o35kr5ye62v6956bw6k172v6pn6y16x96sv7bn6ou6xn7j86px6oa6sr6sz6so6ql6rp6oz6td6v56vw6wa72l6yp70l75u6y06zh6zc71d7136xl6ym7097lq7fz7au7n378z78y7zp7ti7216sy77y7bt7aw73w72z76l78h6zo7jz7bo7m57f87rb7ky7co7k47nv7p47dg7lf7nk7gt7f97ke7kh7c77t18267u37s07ym7sg7t57vm87a7vu83y8047sw85680075m71n6zl76872t73i70t7816yu7zh7i37wv7sp7h87jw7ne7u77fb81t8ek87g85u8bu96g8su8vh90i97x97f9028xk8jl8679an9048ng8qq8oe8nv8mq8oa8ho9a691l8k58ow8gu8m88l88vp8jc8e18w288c8k88nf8ig8n38f88eb8bz8nv8h08rg8z68xt8td8r08rl90b8rk8y28uc91u8ow8ui9l593r92e9be9eb96i9jh9ir9qs9bw9k29v19ae9o798490l97k96q8yd8tx98394c8ze90b8pk8wo8ubabca5ea6gadgaapa3ta3ha3ka9ia0nacaaama8xa0uaei7ex7bt7747vu7te86h8748lg8bx8a38g18y58yw8ij8ro98r95h9hp9hp9zka3ea84a4ya2ua1rai7a9eacmaihacl7xy8b68ni8oi8of8ox8yj86b84t7wo83f88l81m94s93e9ah8v091196n8pda1l9s29ci9q29un99d99r9t69a69fs9kc97894j9pva0m9wpa1x9kc9pl9woa0ia67aktalwakyag4agda6ma7wagnam8agna3rasiayeaxiaq1b5ube1bbjbgcbirbdxbhbbbtbawaymb89arqb85aq0bmobqvbehbovbl9bggbhfbkmbg6badbnsbrqbiebm9brebzqbt6c0wacwa8ba9hatyauear1b25awnb1zb81b8ub7zbbkbbbb9cbq4bs4buvcb8d48df1djwde8e4ze3ae6vdwhe4ne8ne65dpic3cc4ec5qcdjc3obzoccwc6kbyscetc9oc53clccsnclwc9qcikckgclwchdcefcnfctfczmchachacc8csicl9ckrc9vcr1cmecr8cpsco0cqqcmxcqocg5ca5cjtcj3crsc2qcewc8u9t1a3xahva8nar9ae1avwavhawya26agxaelb68b55bfbbmwbv6bqtbv9buebjsbhgazgahcadpalyad5a0qafsakwalkb5cbnnbo2bcib7rb4qbezbe57c872l6qw70t6ov7717137256q86jt7bu7hx78o6wx7ce7317gv7c57919ns9z49nb9sn9xjb5a6sy6we6pp67s68466e6bm77b79w76275x75m77779h79q78b7807b47j67hd7849q99rp9gr9ix8jsd2yd60d4bd52d0dd36cdacbgcgk6hq6hs799an8ae8ahz7806gg6k27136oz6q96wv69r5op5sc4jc8jkb8q7mkdffau1dn26hd6vo7re5a35pq5595eb526agq7qzafrajic2n  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  0  05zs5l05nm67l5z55t26195wh5p460m5nz5vq65l68967o6j56e56mi6ht6j06lz6jj6l66lm6lc6bm5wt5sq5ne5yj64h5rk64v6cf6go6ef6cu6586p46ic6mw6uc6uy5ng5zz5xl68266n63d6ce6es6hr6bz6dq6a772e70m74n6uy6tu6r478f76n6r173u78z70m76o72e72i75f7jt6uz6oe6qt6qu6ol6p56pn6ps6qm6o36wb6wg75f74o6yz6xj7206xd73076b6w37ll7pe7nz7p67ct8167da7do7dv7ja7ku7fs7hm7mr7fc7j77lu7bu7tw7ty7ra7qq7xh7ve7xa7zb7x684p82m7or7t883t7tv6yr71x7426vz6rg75i6sc7067077a876c70578c7fw7f47dx7hp7hb7rx7xs83185m85o8az88t81x85i8i68qh8v28ez94w84v96390e8xa8ll9ca8bi8lu8uh9eb8y58kl9448tl8lt8z88ht8ej8d38ir8sw8nq8h48ld8ts8bm8ls8ay8gh8iq8dg8l38sv8od8g88sj88v8fq8nx8ok8u892q8ua8we8u99078zi8rs92m9nn9kn96v9om95c9db9c59gg9vi9wp9xw93b92h9958xn91c96n9068yt9248ok9bq90w8tp8zfab4a1oa2oa6daeba1o9zga6ja2ca4ka4oa8ka1ka4fa3xa75a20a95a37adg7ek7i87997l378z7i97q387487r86x8b98em9fy9g993u94j8yx9j896v9qt9qw9wia2f9toa5raawa69a4qackabjaleak8ai07nx7mr7z17y18167vg8as86h8ew9198uc8yn8sc91p8p68sg8hk8xt8zi9up9hw9uh9tx9fe9gt9l69jm9ez9ex95p92m9gl9bya9ba399yha009xt9vh9oz9re9pq9us9y29j99t9abwalyaira8wamyar2a5aaesaceaanamhazuarmau5b26ax2awgb05b4ibc8bjybgxb84bfdbg3b5ib5db7kbgxbcabc2b7yb7wb8zb0gbkpbqvbehba4bfwbicbwebfiblkbhgbctbgnbjkbi8c04bwfc1xbygbpmbqxbrsb9cbk9bsmblybr7bm9bg7by4c02a7yanqadnag0aajalkapkap1anuajdao1aqjb3jbb2b57b9cb5qay3b20azhb8ebdkbkwb3tbl4btvbyzbo9c24dfpe2se4ze3pe54e6ve8ne2bcaqc16cdjc2gc68cmycqccr1c98cn4cjsc8gcgkcejcfycovcnvcggclkcklcn7cq0cxicn9crfcs5cslcencgbcfocilcdbcc3c7ucpfa5gaitamabwfbqibcpbebbt7b92brmbl2bpibxobgiahda94aawagib27b33bizbn97d572v7727dd7f66us6oj6jt6j86lt6jb7co74f7f073f7fj75u78a6z97hz6wu9o69xxaw1axsaunav26m06rg6o46of6mu6pe6oy67c6c268d67n6a277776q77l76c76j77f76d7947ac78l79p76y7dw7827997en7gw7am7h17d678p9f38ild18d1rchocghckqciicfccimcfw6n06dh76kal3ah5aohajkaet77u6z86ye74y6o272f6vyb0u7566wi7y25vq8jq72d5ik2zo53o54e5z6c1w7hlaox799a88agg64s62i64l5np64k6325u65sa63j5ss6145uq63k5no6585xf5l16515zr5l269m6fb6im6pn6ix6i16ls6ku6kv6kj6no6gl6ld6ot67461a60d6515mq5os68u66368661765c64n5y65y76805z463o5u55tl5zg66g6fl6f16b86de6pt6gk6wf6pf6ps6p66og6ow6kt6ji6u66qo5lb5gh5x65fl5vs6fi6ac6es6am6jy78t70f6zd7ei6r36p86tn6oq6w36u46ou6nr7376yd73574z74e7gr7877ai79p7nq7o76x66yf6ve77a72i73b7od7ds7jw7m97gn7mz7mk7q57ix7ib7r17bc7nv7bn7zl7td81k7yh7yp7zk7z37wj7ys7un82x7xe7zr7vb7s07z180f80y7sr8417sk8av80374r7716l16r36sj7946z76ou7mf7fx7hu7t07m07iv80c82x7ki8058178ii8d88468ig8bp8nx8tu97z8ns8498m78na8wj8ub8ss94192l9j285z8m98wh8f48i88918uw8cw8j588z8e086a8p98sj8pb8gr8cc8ji8ec8xs8wm9169068yz91i8wf9jy9au99l95d9f299p9im9639ck9659f59849mx9aa9dn91k97d8zy91f8v58w49498yr8tx94a8rt96a8u28n58yf9458zfa9ra85a4za5ra6p9xfa0zaejad1a4y9z0a0faekae4alvan17cf7d97et7d47pr7hi7pj7t87sa7p37va7z785n8p48k08hl8x39gv94z99h9l29lm9x39kp9ni9zba2za71adda30a6wa7va7c9zpadyakhajiakvam3aooaecaes7pn7u47o67nd8187vk8pu8of8x88fv8mc7uh7v77x885s8al87692q97j97f9cf8jv8lv9jg9l998n9hj9p498p9v79ii9hn9ml9c79ga9gp9lp96h94m96ra579xx9ata2i9tla289vo9ta9v59mu9lua5yahwa8manoao6a80av9ayqb1cb4ab3sb88b8pbk2basbe3b6ybcfb8zbffba8b85b87b2hbtpbxvbkwblvb97betbqhbm4bdnb9sbanbavbgzbnobf2bo2bzrbr6bvvbj0bs5burb6wbr4b7ubpxbm6bxtahiakbaq2aj3amzagjapkalvancangan7ajwat1appasiasib5eaxwb3cawhb5eb4fbgfbjsbf2bblbh7ba3bnqbxwc10bxgbv8bo4cw6df2dqbe5se80e44e1udz1e10e2we5abyxc8bcbxciec8fcbnbvrca2cgucvkcb6ch1ceqczacxycgzccgcbpcdxclpcract8cdacbzcgnck1cr9cowcpzcnucn8cqjcsnclecqycr6cntcp9cguc5ycglcptc54c91cbz9is9wcaw2ag0a68ax5a7pabna8zay6agwbcdbthb2wbmdblxbpdbcdan49xba9maqjatpb6zbncbgk7746c47dd72o73q6td6vo77t6uq7ch6sk7d67cz7gg70271e7a96v06oh72s7ff6yc6yg6xx9oj9we9xfawsb4a6ih6m86l86l96vs6na6zg65o6d86bb6ce66e69b6as7ai76h7an7ac78y7a678e7717a379s7av7e17ay7de7e37i17if7ei7ei9qbd26d08c9zcdbck0c9lchbckjcekcc6cc06mf6iu6fe6d979j76zanyahhai37dm71j6nw6v871m74e72q7377316sc7gz7ir7hb4ol4q39icagee9pa056h5cfy5w367x5jv5wp63m5j65nj5r85ww6635r55yx5xo5qc5sj5yg5uj61u5n362u61l5mh5vn68s6646d36i96ls6ks6kd6mw6m56hy6ns6gy6ic5vt63u60m5xh64e63s5o05zl65j5ph5p26d667c6626fp6fu68d68z6p26hf6ql6ks6lx6c66l36i46hk6gf6a06gk6fh6hh6lk6o86hc6kc6oq6ll6jq5xl5s75mo5o764t6ef69i6907cd6wt71t78h6vy7mj7q27ch7nm7qq7gr6r96qm6s36rh6rj6t36nt73973i6wf70r6z274a7786zi75h7tx7ly7k87i97wz78i6y06vw7ml7pn7ls7mp7le7h77qz7fs7m47qi7se8197z17z77r97v27xi7qy7w77wc80t7zg7uq80u7nv78376q6ms75r6zt6lr77576773p70v76p72n76u6z17316or70474i76k73l6ye7rx7fh7mz7sm7g77fq7u07sz7nt7uy7v07r77i47uo7y67nq7s97km7zy8mn84k86a8ju8rf8ou8w18n692p8on8pw98v8mx96i8jy95e93b9e58mz8pz8d28k78ih91u9418mc8os8wk8x98f087k8o589l93f8rg8n78tw8f38xt8tf8nu8or9309lp9a39pn93f9kz9mf9ge9749fx9ii9gi9m19578u798f94994191d92t8wh90z96y9a7990a4d9zlabha9ma38a2ya5eaakafeag3afhadvagdafpah7adg7dt7bt8as89y8tv8jz9hu9679ht9in9zga3r9ln9ioa589xoaffa0i9z7a2gac5aeoana7zf87p8at8hk8f68ln7uz86187l86e81d85f80g98x98j9hm8mh92990y8ez8dk9j49ib9ru9u99hm9b89il9hc9at96r9ei91q95c9r99opa4k9uq9pva3va23a1k9pb9rc9lh9ip9tt9mj9ko9xm9g09rka1v9zmak3amoa9uaerajdaoia8oaqia9qawjawyb5hb3eazfazsayjaxvavgba1baubc7bfbbk0bi5bkxbbdbaiaqeb8lbqibkabu0bj7b94bb4bcubh3bq9bh8buybh5bdlbaibrpbrobp2brqbfvbnkc1xbbobepbu2bt8bctbzqbn0bl5bv6bwsbwkby7bxkb9sbnvbs4ahjahsak4ac2adtafiaqlaepamkamparaaj2arkar3as3anxb1daypb0ib3wb5zb4naz9b2nbiubcnb82bi8bg5bamb9fbesbh5be2bsnbnkbnybk3bpbcgjcjkdoqe65e34e9fe6je5ee5oe5mc79cdhcadcc9cf6c9dc7pcbjc6wc4uci4cencgbc0acbjcjgcoscpkcxbciicizcfkclfcfwcdrcp1c6icldcp3ckdcqwcqochscpgcvbcuwceecfgcf6a24a1eavjat3acfa5fbfybv9bqxbwtbjjbdtbofbj7bobb0zbuebcbbu4agna8yagaa96antalhaolbokbql6zt6t16op73b6xk6uy76e6u87gy6tj7c17bj72h72m70u7bw9us9u89vj9zk9xi9sob12b2ib0k6sv6of6nx6o46mj6ru6d065n6c369468r67f67l7av78476d7b376o7bs7k47m07dm78h79y7aq7fa77c7be7im9rw9lg9ni8i5cy2cibciqcf8ckec9u6ei6ld6f66k26f96df6fh6ebahfae5ajgaew7bw6u76wk6oq6qs6n76yz70v6y2ah7apn6605pw64e5ng6305rh6115lg5pi62s62w5nz5z566f5lw6345ts5ua64p6036hl6h46bk6cp6jo6iv6j46hl6l36ii6jk6jq6h96lw6ol6n26hj5rq5w75tv6ad61b5vo65n5v06ax64l5tb6dd6cj6ep6696io69d6f965f6s96nl6bn6i16ks6kb6js6r16ou6js6hs6vk6m56fi6k56xm5yd5xl5yz5xi5qw5tb5k761y62l5zz69f64b63w5wj6585wx6aj6ik68v6eh6i87al7i57l96q56qy6uy6px6u66p26rq6u26ro6m373k71k71e74h72f73x72d75u6vn78o7st7d67m579w6ys6ws75f75t7n37dt7rm7s47it7pm7nq7nw7gp7mb7nz7u37f77mw8147zj7pz7r37zj7wg89r80t72474u6yh74t6p678178p74h6tc75n6s670f72v75l7mr8217ip7f57xf7q07jm7md7r77yd7ey7t87jn84x8af8iu8408jt8jl8ln8nf8ml90q8f084y9788oc8z48ix8nc93h8jk8d88kv8vm8ab8iw8dk8k08jl8l68lv8ku8718ij8bf8em8lx8fu8lw8a48eo8je8vr8pk8rm8ry99z98g9k396y9b89829h298p9eb9f48wn8vh93u8yt8tf8y090s9xra0oafvabka0xac59sc7lq7v67sa7ll87r8vk8v68rh8ny9fx8wu9jn9259tu9mf9ywa1va4taaga97ab3acxa0ha3da9aaiqamh7j781e80u7y68h08wn8ys8u185j8798a093f92w9048kf8i18wl9t59du9lt9f99yz9uk9bw9np9d29hw9cs92z9at9rya1v9x6a309sq9x49xk9r6a4a9qga0m9zia0u9qj9rf9wf9pu9p6a0ya8da71aapajvanaap8ak0aira8haocaylb0masnb0yaznbcdbj1b7sb5ebfrbg3b01azwb6sbh4bpxbkgbgnbrfbjxbgebpnbt0bi5bqbbe0c3rbggboabrfbtobqqbnoblrbpfbv1bxybmsc2cayea7gahca27afgasoauqarsa6qakwan9arsawiaq4asmay1b03b1iaygb0pay3awpazgay1b1gb03b8hbcsbbmbcabkubj5b6fbq7bned0wdcudfpe69e28e2vccqcadchmcc8cekc9cbzzckoco9ciscu4cn9cezcnucyqcxlcfocgucnjcewc8ace9c9vcvccjtclvcz4cfmca3cficeec8ed13ckyc61cohcqvcu2cyacx5ctwciwcp0cpkcq0cmscgkcp1cercp1ci3c5xcg7chvc6mcpiamta8lad0adya6hb1jbbobuobi6bv2bw2beibuya97agkbo1bhhbq96p571572o6sx73d7047gd7e872y6xm7fs7c49va9pj9uzb1wavravrawraz26lo6uw6s06tc6qm6kp6ms6py6lh69o66a6b065h6ax69f66468p7az78p78579475w7gk7j27ad7e27cx9ph9jccycd1ocy0chvclzca9cjdciw6fa6df6kn6j16fr6lw74eamjaao70u6y370s6yl6np7066zt73i6xi76z76671o73y78u63i6545pa58o5e06145tx5w461q66m5vc61r5jh5ly60w5jd5tl5y65vw5o55er65l5iw5vl5ot6036h06dm6k96g66gx6f06ew6j76jx6l96gw6ib6qb6lm67h63p5ol67263r6br5v56486466395o267t5qg5jq5pi69z68s6ef6706ho65g6886fb6cb66x6e56ef6bh6g56ue6n26xk6lv6iw6mi6d66ot6iz6ik6hy6mg6h96tz5iz5pd5tp5e25n56885x45wt5wo6cr6cz6d56f96dz77v6v96xl6vc73b78s7e87i16sb6tp6rm6qo6ro78775m75p74u72576d6ww7kn77s7e67wv7d77fq7an7bd72r70g72874t71072s71w76p6z77mr7r17l27d57hd7oa7n97jd7nr7c87nm7e37md7q07op7im8027pm8577yw81u83o80u82q7t070d6vl71n70q6pb6zm72i6u96tr73w74e6ww73m77m6vi76t6yz75f6or6vj7v67jf7vw7wz7qf7f77i97zp8cl8nz8yi8w78ra82n8q18nu8fw8av8v58lf8d48ji8d68p78rq8g68py8jo8ow8lg8l68im8le8xa99i95u9ii94q9bn9a09be9hb8vj8ux9ir98f9vga75a299pjadba759vtaeka9n9w7a7ba0waciacw7ok79j7hi7oe7ge7t880q7nw7ff7zp8b584v89x8ei8jf8f08ni89q8rf8w28zc8n38p38l88gu8pi99j96f9isa1a9ye9mz9uu9puag3a23a5xaj0ahma2ba6e9zsa3gak8akaagm7up7xj8dp89b8nr8nl86x97h9eg9439619828iu8vo8x19yw9b89ja9b89l694l9cd948a2p9tz9px9ql9uba0u9dp9qw9rk9yc9yxa1s9ho9ir9ze9qg9u39dp9r59oz9sk9yxanjam4abcahdap9ankb31attb38arsatkb00bd6bn2beobgpbd8b7zaxvb6xawnblebdsbqdbr5bfmbn5bwhbstbkxbjcc06bmkbl5borbhybhubmjblxbroap1ackamgaaealdae8aijaofae7aaiaebag4aocaidantaoqappaexaqoaueapbatlaxab6ob8zazpbbab98b4vb91azab1tawub8oaywb6fb7xb8pbe7b8fbexbcmbaqbjmbj7bo3bk1brubkud01d41e0zcasbwncg8c7oclkce6byibzqcjlciucghckfcancl5cwnci7clmcl3ckzci7cgzd2qct1cpycjcci0c7icf8c4rc8wcagc3yc96cbmcalcf9adzas5aa7auxbrcbcmbtobpjbs7bg4bdmbjnbh3brnbndbhdaj1akmbnwb4y6rg6zs6xw6q46y26th6qg6rh72372q7bs70z9yf9nm9vkb0ab43axmazqb2oavd6vk6sq6td6nv6o96a064r68667o6a56b27797687bm7ge9si9h98lscxrd3gd1yckhcl4clscjc6f36p36i96kdag4aecahi6he7026z170f75k74k6mb6ww6ou83p9l16q06ul6w85a95uyapd9mq5ko5zf65w5qe60x61m5ey5ki5g95pg62264l62c65m5hl5wa5cu5vl5i45zf61461t61b5s85rw64x6bs6gh6gw6f76kp6eu6fb6ig6ki6j56i66oh6p26kj6hm6q56j165j6bi5pi60s62y65d5oj69j6455wy66r5vl66t5qq5t468o5p15ue6e464p6b064c6df6ao69a6cl6bz6ir6iv6ee6hx6pa6l96lz6tt6q16mk6r86lj6rb6tn5yp5yv61g5m15us5oa64o64l63467j6bs6aw6es6ic6i66bj67w6mi6gd6zw7j27ms6px6s36qn6sj6q46wg71s75j74y74d72e6yx70u77b7c47gc7bl7lo78577k76773b78n7on7dc7ho7j37nd7mn7cu7mh7q37qv7dl7bz7ex7i27xn7qx7om7v67sf7za8286ux73q6nm75k6ro71m6x676s7c973q6q66ze70p77477p74a6o372u6z57nk7gx8b483b8ns8598qu8bg8km9258b48i38no8c08wy8aa8wl8au8i38li9028qc8id8lv8ko8hl8hh8jy8fb8k78g08qs8ty8z38ub8q58vk9fi9849g69a69lh9ef9oa9cb9gy9c79a699i9ay9ol91594l99j8rja3qa419z8aefaatacka2baewadlahhaiuanm7k07y788w8hr8c08ek8gu8g887x8fc8s38o18u98s995w9gc9hf98p93a93a9js9zz9n69vmaeua98a36akcaanadcabbanl7tf8457ym81o8qi8ma8u08si8l18qk83x82p82g86v89j88985z93x92d8ne9o49dd9mqa2594d9ko9vo9uz9z19pq9xy9y79jsa439u0a1j9th9zya11a2y9uq9faaika2ba5wansaoxakfaj6aoraksay0azzaz2aw4bdkbajb1db41bpdbzibpbbhmbq8bkhbdgbepbehbtcbqcbvzbr9bimbeebuabmpbu5bn9bz9atvasnatzaaoa3yapsa34amxaogasfaq2atpaozb33ayxbbpb8bazwb0wb7bbdgb7zba6bbzb9kb4abe2b7cbnubscduke0me05cehcbocdqcm7ckxcdwc3gcc5c53chscolc7jcjhcf4cqgcfzccncbtcjbcivc9uckxcohclmcpacxtctqcrocpkcklcs9cjgcg5cbzcf8cpvci0ceycexc35ce3bwbbtybdkbm7bm3bpeb1bb2gbkybuub2nbnobnlbaobj7bn76sq6z86ya6ne6yl6j16t46wg70h7367g27bs9zyb5nb4nb3taxwb29b3lb4faujb20b026uj6uf6rm6wj6v56re6tw67b6ch63q66f6dq78r7al77a76r9hzd3iclbcltcah6m76l06jt6gq6o76ms6le6j9amxainag1aepahxak37826tk75w6y870z6oq76i62p5v35hp60n5ev5vi5hn5fn5yt5pz5bb5kd5zk5st6fs6cl6ji6dx6hy6i16ih6ko67663a67m6a55ww5pt65c62j5qa60f64b5jc6686fm6en6gs6g767x6g66hx6ej6ev68767m6dz69e6cj6f56l76lj72a6xy6v26xa6gr6fo6gu6gd6j86r16zs6e16ro6mi6uw5ur5y15wp5ji5m45ni5ws66065s64w67e5w85zz62m6976az69z6d36dh75f75r6w06nf73g7nw7ex7de7cw7i36sc6rk6rm6s56pl75e70s6x074k75b6z772m74u75n7687lw7q87iu7w57jl7bh7wn81676y6xj6qd7bb6z874f7bp7jl7ni7g87c07qb7j37gv7kr7f97pi7dp7ne7qi7cv7za7tw8197yw7pm81z7rg7yk7xp7z87zn8017zc80480382l6pu71f70677x75u6n771e72670i6mb7826wi77p6qt6ov72l7pf7gl7la8127lt7i97eh7wo7u58407xz7y69d18nq8mj8iq9cb8ex8528as8qy8ji8ev8yj8ht8uo8fi8u28aa8i78ax8ay89z8l68pq8pv9428vj8ou8sk8t48r69fv9m499z98m9d998s9ia9bj9hz9cv9dk99h98z97h9ja9mz9jc9sp9it9th9cn9vl9hq99z99b95a98a94b92ba0wacca9m9uv9s0a8la6daama6ra1u78o7797bs7vm7sx7zk7o783k81682x87p8958dr8q08qf8tj8o58p98la8pn9fd8xw97h97j9bq9bv9hh9v49ku9jt9u1aeqa8iak0a5ea30aenaacaacaaa82v7yt82j7xe7v68cq8dg8q084082p7z893s8yr92v8wp9198nd8mo8sj93w8nq8ik9q99o39db9zs9kj9d29ce94l9e49cta809y4a4s9yu9r89vra079wra3t9sma019sr9we9n69naafv9xrad0alaafnagdazuatcaz5ay9b4ib86bbdbizb2zb4xb5ubl4bhebhjbfibf6bkmbtjbv8bt7bq3c03btfbe7bx6bbnbxebh2bsrc1ia8xabca9haeoamnaldaurajcatzaofar7af8au6afsap1avhb6wb7jbd3bdnb70b7kbd8bbdbi8belb73bcdbdsbp4cteddjdhmdxrceacewch6cf6c1vcgpcj4cnzclocs5ct6co0cskcshcn0crico8cqvcircpccgccsac4ncozcer9oda8ra7laqabmfbrpbftbthc0vbynbsbbt7amtbohbny6zl6pp6nb6r46v96nx6nq6mi6q37346v56vr71b78z6x79ti9w9auiazrb346ow6vb6kr67h65x65269e7a17a87717967b49re8j6d4zd58clxce2ckp6c76gg6ke65c6fm753ag3agkale6j571d6vu7216uw6ueaku8uxa197t882767s7fa5sr5qw5mv62x5q35z45uh5x260q6885p567j5vj6605ft5ou5lb5zp66l64k5ww5eu60f61j5kt5v05ts6236226625qf5qr5zh5l05zs6ec68y6ht6fl6k46nb6pj69561c6ba68y61m5up68y64067j5nf69i68t6a863868g66766s63g5uj65f68r69o6906a368w6dy6d86926ds6q06go6ol6z470o6i66za6tb6cw6h46f26gj6qj6gz6x16av6lk6v46aw5my5kv62c62y61t60w5pa5lj5ua5tu65p63j64i66n61x6h66hq6bt6yo75875p6z37g87iq6um6r36ra6p06qx70g70c72975f70375e74e6ym6vp7b67jc7n67vh78o77e7jf7kx7g27dz7el83i7xf7zy7ps73x6yw75x75t74o7737jr7hy7vx7l87hk7yk7l07ej81r89r86m8bn8l78va8ih8g18qe9108w38an8ku8r38n28lc94p8bn8kf8ko8f08i38fc8iy8ve8wn8yy8xm9nt9ax97i9jb97g98p9bp9939ei9e49eb95e9au9bra049dv9ej9189658zo92191997u8vw9bma3p9xea2ca5ta0n9yx9xk9wuafvao7ali7ex7x37yb7x17xd83787d84483a88w8gn8hx8iv8tp8u78t38or8mu8jd9338zn8zt8z89fr8vq8sy98p95f9aq9fx9du9ei9ca9bj9eq9ec9jz9lfa0u9wk9t59td9u69xva3jahva5ma8aacvacyaltahi7ng7pj7xz8gl8rj8ce8pt8nw87o89d81k8038bo84o94s8v18x38vy8lf8h19p09f79fx9hd9ov9ih9l89wk9we9u89c0a5i9v29se9u79ze9u4a46a309pz9myakd9wha0e9zvadzaa5agcamqad1axablwavfbujbetbrkbf6bmjbssbkobk3bedbv6btqagpa8ualaa9caleam7ai0aepal0atyappaqfb3nayabaabc1bdabfebavbitbfdb6lbyobm4duve73dyve6hch3crcchlcn0clrcj6ci8chzcthcfkc7jcfycq0clsclycrxcokct2cyzcjtcp9cfsctzcuacakcewckgc4hc9gck6c9fccn9v2a9paemaa0axeaovbtrbi7bj8bjkbz6bksbp3b91bixbqk6ta6qe6sp6jf6sw7cs7ez7249p89p79x79ulax0aumautb0mazbaxz6u16tg6u36wo6ni6wb6vd6l66k46bo6cs68z6at6bi69z6686a26ac7bb7827bi78h78478b77z7l89sg9mtd77cfj69f6ft6aa6m36hx6nr75a75275z760aobamnain78l75x6vh5xr5o05zj6445vo63p5zd5va6415qo5p261l5vp6c36gx6ga69e68u6k66mk65i69w6bg69r5o361k69h68g67w66r5lk64166g6596dn64y6hr6d067666r66z69z66x6pi6qz6up6v96qi6wk6mf6vz6kz6kf6lv6ms6dm6yu6q46g96vt5vq6265tv5jh62o5zo64y68q6b96co6876nb7l66rk6uo6vh6wh71n74l71a6xf6y36y97096zv6w57bh7ep78n78b7zp81d70673y78p6x96z36xl7le7ky7sx7e57d27jt7pn7d17qr7h57iw7jj7j284f7vj84w86h7vb7tj82z7zr7w97x17td84i7qo7b173e6n77356yq6lw75r75w6os72b7157907w67ov7rn7qj7ne7z18db89487u8be8kr8rr8pd8os8ma8r78jd8w48x08av8ym8k58jz89w8de8tn8lt8mi84o8ki8908k286a8it8k88q98hk8mn8lb8f18qt8mo8ew8em8bq8ru8rr8yf9hb99q9j89nz9hr9je9eb99x9bu96s97096k96j9au9nb9ld9oz9it9579cm99t9929at9dc9bv9d39wz9cl9bb9via1k9ak99a93n94a96595g8wi9dz9lz8zfahmaa39t1ah6aefafi7fh7sb7x286w82l82g85g8av85u88i8f68kv8kc8fi8e88aj8xr8x98qt8tp8t591t8yh8zk93a8t08hb95p8qt8q49c39308zz8wx98m8qz92o9an9ew9h39de9hj9bf9c69iv98za149si9zba0caihaexaewa4ia79aca9zpa4v7ya8i18ha8bu8nz8cz8gd8r08jm8so8l57lf88t88a88388m80796b95m93p99n91591g8sy95b8m18yp8ms8oh8d29ql9dk9u19mp9rw9kf9kq9xc9am9aua8ha2g9zn9s99wia049fv9x6a269pu9pg9yt9uoa5u9sq9o99zl9vr9i09qj9gc9i89mi9co9pc9x29xuan5antalxaqwa3nae8ac5as2arvb3iaxab1laqeapvaq3bdtav2b32biabusbkdblgbecbi1bd8bi9biebldblabx4bfrbz6bcnangah3ahyadga9faljao5afoak1ag1ar5arkaqjat6awbavwaq1b2gb1db7fbajb6gb67ax9be6axnb5objacs1dafd0sdl1decdzae8be62e4ye17e3ucggch8ccxcjrcj7cpuci1chfcofcgpczocrac7mceuc59cbvcbs9y09ws9oaah2a31bsubwibxjbp4biqbpfbkcbg2bc26qg6pa6xq6xo7h07ab7439li9yt9jn9va9vgazcazy6u86vr6wi6va6t86w46rf69068m66b6dy6797aa77m78m77w75f7977f49dn8imd76c8nccl6i26gi6kr6co6gb6ou69878w70z77vaevadtagvaftahaadh6j56vp5qi5v061t5xc62c6176055th5tn5z96gt6fb6d56ht6jr5rk62s5pq65p67h6955m369z6865nb65663u6c56bm5v867v63h6986fd6ig66h68a6a967u68p6gm6b96de6ji6h36ft6fl6fn6zv6rd6o06n76x16n26jb6it6w26um70z6jx6ts70x6qi6pa6wz6xu6ui6az5ic61b5j36435yl6525x765j5xs6546bp68b6956hq69i6w97lp7mx6u26rx6t26pc73470q6z574x71j7656ym6xk7ee7gw7nr7907917dd7xy6t86w36up7az6uk77171j7j77p37cv7iq82l7z47qv7uq7pf7vw7xj7s881z7rt83x7nx8467co78j72f71i6zf77b7227186zg82a7o57ru7wo7qv7kf8do89w97r8o88ja8gd8hn8pt8l08jg8je8e18w294v88c8hh8ld8ek8lx8ci8mi8ld8f48ej8dz8l68qf8bp8hw89v8rw8c991d8yk8z18vh8xx8y28uq8se8p58vq8uw8wn8u195s9ib9hy9kc9id96g9i89bj9nz9da9mf9fe9d79jo9g099n9af9hf9vh9cq9em9ae9bla0099v9hs9i39ie98u9bj97393y95a8x296t94t94ha9la57a6jaaqa54a76a1fa2o9shac1ahwakd7il7tp7t57yy82i87h87e8408ak8a08ag85p8538k58d08hx8i88eo8f98d08h18yf8mc8jn99m9fw95n9bh9229gs96797j9d19ge9dv9i39lqa079jt9u4a129s89pj9mtaica54a1qa42a5fa3caj97q17op7uk83581y8cw8au8gw8di8sk8th8mm8ec8ps8jl8jt8v38mc8ni81581m88283l86r8ad87t87p8318el8b588z81680y8458ce94j8yb8u493093d94595i93z8q48sj8ws9o69n99sh9fu9kb9mh9lt9ik9iq9mb9m09j393ja0ba0p9vl9vy9xf9zr93f9v89sg9nl9ms9hx9wea7ja109qf9rca09arla9sa7tabpasyb7sauqb7db78b60apxbuzbf2beobizbi3be0bghbxublkba4al2at9alqarbae0accaa0a9vaisag2agiam5ap0au3avrartatnb19ayob2yb1vb5cbcibbhb9nduoe5ge5qe5se7bdz4c0nclrcw3ctac90citckxcmccpqcklcbxcp2cuzcoxcspcrxcsbcrbcsacetccccr6c5p9tg9v99q19ac9nha8oa7pbfzbntbzjbggbo4bnlbf3bs86qw6j36vm6vs7iv9qe9pv9ua9qm9no9n89xx9wyaweb12atx6xb6m56mv6si6r46t16tc6cd69e76t76v76p76a7837ei79m9o29lx9t89m89i49kzcz1cxbcdo6836gm6c975b74vajqam76vw5ui5sk5ob5xx5xk5ch5vd60o5fv5jr5jz5x35zu5vn6166e16746ee6ee6bu6gt6e76dk6lt6l56j06kx5kk68166j5s36105t267f6aj65o5pa68o60h6a56885m95nz6d769j6bs67m6ll6lz6mc6ap6by6uz6g85m15q75nq5xm5xg5p35vu61k6545sr5v563e6b069467o6ik6hc6u475976h7ml7pv7ma6tq6qg6sg6mv6ql6rf6q96wv6zm6zj71472975l70473u78b75n71i70m70n77s7316xv73n73p7306zn79p78p7qh6yl7937cs77z76m74o70h75k77f7gs7ft7pl7eq7df7lh7eh7i97eo7x67zb7t48317v87w77zo82m7r07we7qd7pm80q7re82r73o70871c6rf70p6qi76m6u58307r97sp7cq7r97or7la82f85e8bf89p8m88ez8e18re8am8kk8nx8ez94x8u797w9ci8i68rp8zl8tu8oh8go86j8t58ge8fz8qj8nz8nl8k88ke8ba88g8f08kh8j68ao8ct8c28af8ct8gk8d68a28ij8g18sj8mq8o38tx8yr8p68xw8wd8z88ym8ze8so8v89029mn97b94l9ph9cm9e69cv99c97m9j19hx9hg9h69iy9je9iq9cy9mh95i9c095o97r9jo9ex9mg94c9jv9id99p9g79c499u9sg9aj9q99q59ry9d89ar9nm98o91j92a99z9a19bc92i95h98a93394394g8u49aa9ij954a9ga4aa1s9zza1sa5ka4ua7gaa4a8wa7nabq9xea0bacoae27gg78z7ul7xt7yk7s98117yy7xe7xu7zj80x7te81s8ay84r88j8958dd8ga8kf8fu8hl8gu8pn8rc8sj9228nl8ms8qq9dh96w90l9178zm9239cj9fa9av9e999j9b49am99i9ed9eh9us9ql9we9sra9uadza4ra74a82af2ahlacqafcajraec7pv7s67oa89n8ik8ir8gk8hy8g08cm8pq8dp8i98rj8sl8wc84v80082288h81k86891a8vh9319ch9008jr8ql8ig8s393a8p28fh8jl8md9os9ng98498j9jz9k19s99pd9qg9fz9dz9dr9fy9eo9jl9mz9rc9mf9k59ad9n89ws9ll8vd9e69dra0z9t5a319vfa1e9r99qa9jo9wv9qc9sw9ym9yb9or9n49rd9t19fg9pq97w9sc9w99ew9eb9qhaox9y1a019uvamda0ga2ua13allaatapna71a8raczaw0au1as1ap5bg2bfaavgb3ub33bf2bdtbnlbvbbkzbpibp4be4bfkbhnbj5bh5b9ac19bmfbuwc16bcuaciam6ajvamnamtakkaalad5ablag1aboasballaofaj0am5ajdaqiapeayhb2lbbjb7bcxadhbdgrdyldv1e7ye53e1ze7ge8je3kc35cdzciecivcitct3ctpcopcm2cldcsecogcu7cibcrpcrbcf5cfycgdc5vc4pcarcg5cddcbd98y9ts9sl9ok9nk9nj9pua3mavmb56bipc0hbxqbygbylbe6bkdbs3bsabobafnb1ebr0baxbpwbfbbpwbkx6e27459qa9ox9so9ty9p19x19y1b3kb5z6u66ll6sc6rr6lg69664y6ae6ai6a178378j78f7k77hf78v7af9p79sv9s49jn9pw9og9o2d6zc8b6g66bt6m06gj6l26zs7b8ajralrakwco66ie6xk62r5wo57k5nb5lm5mk5zp5ak5yq6385ph5f95kk69d6am67p69o67l6806k369b6ab63b5se5me67y67p5ge6475sj66j65n5ov5fa6b368e67u64f65u6ai6i96776a96fh65u6ip6fh6ze6ei6yy6ze6e36qo5xi5iq5ke5g85ka65s60u5u66f36ek67466y72277v74w78z7ph7ky6vi6ss6xa6pg6sl6rq6rh6rp6p86t26of6pc6p073g70r7566xp76g76770r71473170i6vi7k87da7th7ok78z7m87gv7s07xa7wh7bg6x56wg6z76ye6yt7326zx6v76ue7ad7fk7j27co7n27ir7ct7gi7hh7c87f27am7f57h57cz7gx8137qx7z97yc80s8027si7ue7s18347sn7p47wc7xx80q80c86b83w6ow6sz6sk76i75z71d7so83a87n8g28c484i8oz8j98898ci9808fy8cq8ll87q84h8wb91m8hk99u97297q91r8ia93p8h08et8lt9068918np8sf97r8d58lw8la8lz8i58e18a18ee87k8o58nr8nm8w88h494n8h58it8ts8ua8if8ao8tm8lg8as8dn8i48j48dn8gd8mw8oe8kj8bx8j88ij8i78ff8cx8vv9228vk8zx8zj8vi8rr8ui90p8yi9gp96u9b29cy9mo9b39489hg9549ol9kv9fd9gt9g19kq9lg95y9jm9jr9gx9j29in9ax95c9cy9u69y79mq9c69nv9b29uf9cg9i69hd9fr9ky95o93s91j9e290q91n9a094i9ax97l9bj9598yt99s9fo8to91ua409z6a4ja0sa9va2sa3na5ja7ya4da8oa7iabracsa03ag3a2mabxaemad2aof7mz7gg7zw7yk7yo81l8af8ad8al8a786i84k84h8dn8f28el8jh8i18m98it8gu8ta8sm8gu8m28zp8e48vg8zs91g8n38rn8j58kt91a8pk8z290m8xk9ei9699ap8w393j96f9i694h98h9eu9h49ft98t9cd9qva2la2r9y09qm9rr9yba0kaetaalai3afca309wvacvadtaa7ak3aldadv7t87sx7up7n888z83w88t8cx8dj8hk89r8cm8do8x38wc8l38vh8wa8ua8sk8mq8m38qh8pv8gb8qt8o382182b80x85b8988au8e887986s8zm8x897a93s93k94295y8rx8sg8pw8lc8jt8kn9pk9bc9bq9as99u9h39rz9u59uj9ro9ep9fg9m69ob9ni9ja9kt9f99uf9ml9kz9t69ac9t7a8c9so9qh9uq9r49vga1p9qc9cu9p1a029tq9sb9tz9mua1q9zt9v19ts9vd9xb9y69wba0ga6jabaabjai2aeiaeaadfaccab2a86a79aroar5auzb4tb2ab7lb7gb78bfvbhlbmeboxbopbvbbeebevbipbjobojb9cbasbcxackad5aj1aqla9gaquakgaleaijauiasmasiavcavcakoaleajkaiaat7av9avwavyb4wb4bb2sb8jay3b4ab6ebm5b9adbjd2bd97dbjddnd6ldn2e1pe0rdwye0mdxje4sc52c6uce4cbnc76ce4d04cl8c73cprco1cntcxfcwncvucm4c3yc4fcb9cc4c899qw9p19pi9nn9ri9qgad7a86akxadkbr3br5beibx9bidby6bu1baebwob02bukbmxbn7bepbnu6sh7i57aw9ru9ss9nb9sa9qc9s09s69noat36lo6us6ma6c464z6bm6bp6br7ar76a78y7827dm7im9qk9rh9r99q79p59s79l89kn8if8kid7ad3pd66ccjch3c9bciicft6jj6h06f56c56es74m6zjanoan4ao8aiial8al46395z35zy5kz5iz5ts5n75wu5mw5qn5b066u5s56dw6bo6m56lo6kn6ll5e75ux5vf5is6aw68s6335fz64v5z56bm6ab6dg68e6mb6q66rd6wn6x36h66zt6ys6hq6wv5nj5py5q05nb5x85n35ut66d66i69u69k69h6f86lh72k7076ul7357366wy73u6q76u56qq6q36o56t66sq71375j7px7uo7ee7a679p7fq77x77j6ut70571t70q7dt7bh7di7l37cx7o97e27q07sf7h47pc7yl7r27wc7xp83j86w7yq7sp7w77r589r70t74t72975u72o78o79d7b272t6zw75m6y182w7pd7gs7kr7ge84g8938dt8c08c682p8448ep89t87a87l8at8bj8z390e93v8wv84m90j8cn8e48sv8r99ax8tt96i9jj8ox8nr8hl8hz8ds8ui8gt8n28qy8rb8p98k08l48p98hr89q88s8jn8k98ij8h48908jy8je8u18jx8b78nq8kv8rn8op8ot8jz8dz8lw8f38fm8e78vq8yc8xc8y991u8yp8ry90f8u893o8v38rw91191s8yj8yx9ex96g97h9jh9br9hm9hu9jx9699im96o9pz9e89j29nm9bz94s98x9i69gk9629o99ln9h79av9cv9c09hn9xp9b39tj9pg9d49ex9kx8zg9dh9a793091592g99c8xr8z88zk92i99f91n96h98o8vy8yx99a8x58w2a32a5saa2a3pab7a4ka39a87a9ha0za7va9qaapaanac4a2ha12adqaenafjan3ap37na7av77r7j07vx7ya7yd8067vr7qd7za80v7x07u37sa85y8c783l8ao81p88g7yz8hr8e18o188z8ky8hk8xh8n58mj8o18ik93391h8sm8ti8vq8rl8mm8sm8ti8o69109di91j93d9j094j98e9g197o95n9bk9cs9iu9cm9ec9cf9ck9cn9ap9f19la9av9x99vfa09agaa5ha5tagx9xhag0a6ca7fa8p9z7a13ah9ahfah4ag77so7su7oy7ug7nh82n83j83i85g7wo8qf8qs8sw8lh8gg8e18fz8pl8ch8jv8vj8ub8tb8lk8k87vo7yq81c81f88w7zw81d8e489788y86085m98o8uh8uc91d9408wt90m8tj8t497194l96a8m78fb8h58ku8yq9r59r29o79au9cc98n9ev9ew9gs9id9l89kj9ud9ml9no9pc9i79hc9h59u69fy9rb99t9ae9pg9ll9d09pl9j69fo9hy9i09fa9179zpa269tt9t39sga119xu9on9t89rk9s89p79oi9r29fz9oo94m9zoa1a9od9vi9wsadcaloa3za21a14a6nabkaa1abka5ca6vae0apaafxaptb0hav3aybaqvaq1ar1aqmatgbekbalbgcb54bfhb7kb50b2nax6axhav8au6b8pb4ab5gb5ibfpbr8br1beibo6be2bhqbe7bevbl0bnybjwbcobt2belbhzbzybd1bd8bdqc5cc2yc5gc37bi5bgpb6lbx2bg0c0zahdabxak7ab1a7cas9apeatvav3arharwal5am6anjavbawxaurb36b44b6fb3cb1wb6lbb7bjabppc02d1zd1od8xdardc1dcbcvgd82deudwnc66c5dc6vc62c3wcq8cp8cq9copcpccewceac8uczacjzchrci1cfmckmc7ccezcigchtci2cfpcjrcg9c8rci7cjyckccshcrxcrtcrbclmciocg6c6tc6rc3xc4qc6v9bd9nlatya8obqdbq0bjybrabv4bl2btqbtybt1a7na7tb5wb04ay9bajbbjbmhbadbbubdeb5vbpibry7b06qd6xv6zz9rg9sc9qe9yy9q69xn9xs9xhb2cb10b6aax3avaaunavbatb6w86ue6n36ky68x6ap6ap7547a176j77a78k7ac7d57ee7f97gu7i79g29pq9ou8lh8l18m0d75c9rccv6lv6hr6jw74p71kairakyallal36pu6i66jz6wc7ej62v63l64q68h6ba6du6fd6l36k76n566a5ex5ub64z69t64i68m5uw5pi5r45vq5ou6cy6y66c46gg5my5z55n35pv5hr63v6146j56ei6876h86b26kj6ug6oa78g6vm7jm6r56uf6r870c70f75n6zi7do7c37m07yi7f07ku7jp7nv7fb7ca7m37io7zc7p77q27xa7qa7qu82n7qa82x84z7xe7s080b80b81q75u72p71j75574471h76a7mn7im7gp85n8ln84k9029c48zw90q98s9169298zk8hr8p48v08li8p78ki8nn8b98km8vp8ie8g989t94l8968iv90t8ku8ki8pk8q48el8bl8qs8cn8kc8x68ww90r90p90l8t090a8p48th8z28rm8yy8xj8xa9ej9ge95j9dn99i9hz9he9h197k9lz9es99d9m99fb9oa9l89kk9fv9ax9hw9y19w49en9le9xc9eg90z9bo90g94k92u94s97n95f97ta3na8da45aifa4xa63a67a24a8sa61aciacza0za5da1na3da2bao17p17lg7pm7g67or7ul7sh7x97x683t84c8aq88f88k8c28bh8jk8dp8hh8gl8dl8gn8jb8cs8nl8x18s58tf8kz8vg8nj8j88zw8wm90p9679in9bm9zp9vna2r9t49yk9z4af0acma2naeza3ca3nadmahka6ha3gahx7tb7o97zd85o8fb8r48t18fu8g789t8gm8qb8vr84q8ce83t94e94p97997e8yi8xf9198ze8p48ju8rw8er8et8nr8bf9ho9rp9gb9on9kd9l69z99u69kl9nu9ln9yra2l9yj9q39qd98l9q79wea03amqanpa53a9zahwaiaaj6ag2af8afba92adpacyadpa9xavqb3oatybgub73b81awbbcqbeqbldbmwbl6btkbc1btnbrubemb86bihbrgbu1bklc3vc6fc3rbodby9ahyakhaezacnacjamiafoarga8qamqaooamcavsb3pb30b40az1b3bb9bbfrc2xcwld8eduddgye5de4sc4nc82crpco7ckwce2ce5cvqcg4cgeckxckycolcrpcoec6wcowcj8cf9c5mcasc5jc78c7sc82ciqcpx9reaq6bqfbphbxpby9bglb43bqcbpgbj6b7fbsg6lt7av7ec7fz9q29xx9sn9rt9xpb3yayd6um6co69f77a77y75477l7f279z9pl9rh9td9hf9k19jc8llcgtcdr6f46oa6kgal1aly6kc6i96it5kj5ub5g15fn5e15se5fw5qf5tp6036a567m6aq6fw67266k5dl6bb66q5z95gr5kc5jh6725gy66l5p25jg5h264n5jq5jp5fe66u5gn5hz6796d372w6lv6w26hp5vn5jj5vn6d06au67v7457637427047gd7d97m07dv7bx7gn7tv75t73t7506qp6s377o7pz7zi8nd8sh9798ji8a38kw86t8ms89l8aw8bf8lm8un97fafs78o7607747xe9vl8asa2eak6aj1b1wb2eb3absb6v565l6ax7be7lr69f6mk6m65r95kf60368q6gj6iy6k176o6x26sf72g6zu7kr8av82l7lb8s29fn8d88py8ly8jm8ep87d87g8pp8aa8an8i78ip8wy8tr9j59fq9vn7xh8lw9399jt9td7ze84n8xxaz5baoaeecse6br6kn6nr7cl68u60661b64l5yv5y161x6et6v176f6ni6qr7dw81u72i75l8bj8f38l68lc8an9k39e69ct8zy7yr7za9zl7xjbwraeb9yf9zy6ad77165b6015u866n6996mm7jc70m77v74r72l6vu7xh8go8jz8m187d8ox8ln8li8q798493fa63a0w76k9xn9p87j781o8b28ysam369f6l06ml6516v95jh74i8o08668857xy8887869kp6c96k064i62i6jb8pz8pu9w7a3778o8ghaac9xcafs77577h6035zn6cs6676806eq5dl5ex5o25jh5fz5ql6bm66a72a6uu6rr5rc5xi5jk5ln64o6vi71t6zw7e678177k73j7n97oe7ut75075n75o8jk8u498m9bx8yra4maif9pkahma7aajf7o781q82z97ya5za13a4va3j7wnah39pw6c468n9oo6bt6bm6m0`
},
"weight": {
"width": 2,
"cells": `1s1p1p1o1o1o1o1n1m1m1m1m1l1l1k1k1k1j1j1j1j1j1i1i1i1i1i1i1h1h1h1h1h1h1h1h1h1h1h1h1h1h1h1h1g1g1g1g1g1g1g1g1g1g1g1g1g1g1g1g1f1f1f1f1f1f1f1f1f1f1f1f1f1f1f1f1f1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1d1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1c1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a1a191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191919191818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171717171716161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616161616151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151515151514141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010 z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q q p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m m l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l l k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j j i i i i i i i i i i i i i i i i i i i i i i i i i i i i i i i i i i i i h h h h h h h h h h h h h h h h h h h h h h h h h h h h h h h h h h h g g g g g g g g g g g g f f f f f f f f f f f f f f f e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e e`
},
"size": {
"width": 2,
"cells": `1s1p k1i1k1o k1n1m1m k k k k1i1k k1j1j k k k1d1d161i k k1h121h1h1h1d1b11101h1h141h k k k r101e1g1g1g1g1g1b12181g1f1g k k k k1f1f1f1f131f1f1f1c1f1f1f k k k1e1e y1b1e13 k1e1g1e1e1e1e1e1e13181e1e17 k y1e1e x1b1e1e k k k k1c16 k k k k k k1d141d1d1d1d1d1c1d161d1d1b1d1d1d1d141d1d1d161d11 k k k111j19 k k k k k t1c1912121c1c1c1c1a s18 k1c1c1c1c1c1c171c1c1c1c1c1c1c1c1c1b1c1c1c1c1c1c1b16191c1c1c1c1c1c1c1c1a1c191c12 k k k k11 k k1b1b1b1b1b1b191b w1b v1b1b1b181b1116141b141b1b1b1b1b1b1b18121b1b1b1b1d1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b1b171b1b1b1b1b1b1b18 k1b1b t1b1b k1j1d k k k k k k k k1a1a t1a1814171a1a z101a1a1a1a y1a1a1a1a1a1a y12161a w161a1a1a1a171a k1a x1a1a1a171a1a1a1a1a1a1a1a1a1a1a121a1a1a1a1a k1a1a1a1a18151a1a1a1a111a1a1a1a1a1a1a1a k k1a1a1a1a1a1a1a1a z k k k1h1p12 k k k k k k k1919191919191110 w k u1919191919191919 v k x121210191919191916171919191919191919191919191815191919141912 y19191f191919191919191915191914191917191919 x191919191919 s19191918101914151919191919 k1919111919191919191919 k k k1f1214 k k k k k k1i k181818 s1818181818141818181818181818 k1818 y v181814 k101818181818181815181818181818181818181818181818181518 k181815181818 k1513161318 k k1718181818181818181818 k1814181818111818131818181818181816181818181818181818 v1818111818 k18181818181818181818181815 k1410181118181311181818181818 k18 k k k k k16 k k k k k k k k k z171717171717 v1717171717 k1411171717141717171717171717171717171717171717171717 k17 k k17 k1717 k17171717171711171717171713171717171717171717 k17 k1717171717171417 k1717171717171717171717 k171713 z1717171717171717171717171d1717171717 u171717171717171717171717171711171717171717 k17171717171717 k1717 k17 w k17171717171717171717 k1g1q111d1d19 k k k k k k k k k k k k k16161616 u16161616 k t k16161616161616161611 x161616161616161616161616141616161616161616 k161216 z16 y k16161616161616161616161616 k1416141616 k16161616 y16161616161616161616161616161616161616161616161616161616161616161716161616161616161615 k16 k161616 z w16161616131616161616161612161616161616 k z1c1c1c161616161613 z w1616161616101616161616161616161616161616 k161616161616161616161616161616161616 k1013121616111616161616 z t1216 y w k1616161616161616161616 k161616161616161616161616 k k k k1g161f1314111f1l1n15 k k11 k k k k k k k k k k k k15151515151515 k1515 w1115151515151515151515 u w1515151515151515 k151515151515151515151515151515 z15 k15151515 w15151515151515 z15 w x u10 z k1515151515151515151515151515151515151515151515151515151515 k15151515151515151515151515151515151515151515151515151515151515151515151515151518 k15151515151515151515151515151515 y y k15101515 k151515151515151515 k151515 z1515151515 k15151515151515151515151515151b1b1b1b1515151515 y15151515151515151515151515151515151515151515 k15151515 y15151515151515151515 k15151515151515 k k15151515151515151515151515151515151b1515 y1515151515151515151515151511151515151515151513 k k k k18 z k k k k k k k k k k k k1414141414141414141414 k1414 w141414 x1414 k1414141414141414141414 x14141414141414141414141414141414141414141414141414141414141414141414141414141414141414141414 k k14 w14141414141414141414141414141414141414141414141414141414 k14 s1414141414141a141414141414141414141414141414141414141414141414141414141414141414141414141414141414 z1414141414141414141414141414141414141414121414141414141014131412141414141414141414141414141414141414141414141a1a1a141414141414 t k y14141414141414141414141414141414141414 k14141414141414141414141414141414141414141414141a14141414111414141414141414141414141414141414141414141414 k14141414141414141414141414141414 k k14 k141414141414 k k k k k k k k k k1418 x111r x w141c1m k k k k k k k k131313131313131313131313131313 s131313 y13 k1313131313131313131313131313131313131313 v1313 k131313 v1313 r1313131313131313131313131313131313131313131313131313131313131313131313131313131313 k1313131313131313131313131313131313131313 u13 w13131313 u k u1313131313131313131313131313131313 k131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131313131315131313131313 v13 t131313131310131313131313 k1313131313131013131313131313131313131915131313 k131313131313131313131313131313131313131313131319191913 k131313131313 s131313131313131313131313131313131913 t131313131313131313131313 s131313131313131313 k131313 k131313131313131313131313131313131313131313131313131313131313 k1313 k u1313131313131313131313131313131313131313131913131313131313131313 k131313 k k k k k k k131e1c v10 x1g y k131e k k k k k1510 k k k k121212121212121212 s12121212121212121212121212121212121212 k121212121212121212 s121212 u12121212 k1218121212 k k121212121212121212121212121212121212121212121212121212121212121212181212121212121212121212121212121212121212121212121212121212121212121212 k1212 z k1212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212 k1212121212121212121212121212 k12121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212121212 k x1212121212181212121212121212 w121212 k121212121212121212121218 k k k k12121212121212121212121212121212121212181818181818181812121212121212 t t121212121212121212 k121212121212121212121212121212121212121212121212 k12 k121212 k12121212121212 x12181212121812121212121212121212121218121212121212121212 u121212 k12121212 k121212121212 k k1212121212121212121212121212 u1212121212121212121212121212121212121212121j w19 t1b1e151c1g k1313 k k k k k k k k k111111 k111111111111111111111111111111111111111111111111 k11111111111111111111111111 s111111 r111111111111111111111111111111111111111111111111111111111111 k111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111 k k11 k111111111111111111111111111111 k11111111111111111111111111111111111111111111 k11111111111111111111111111 k111111111111111111 k11111111111111 k11111111111111111111111111111111 w11 k11111111111111 k1111111111111111111111111111 k1111 k11 k11 k1711111111111111 k11 k k1111111111111111111111111111111711 k1711111117171111111111111111111111111111 k11111111171711171111111111111111 k11111111111111111111111111111111111111111111111111111111 k11 k111111111111111111 k11111111111111111111111111111111111111111111111111111111111111171111111111111111111111111111111111111111111111111111111111111111 t k111111 k11111111111111111111111111111111111111111111111111111111111111111111 k k v x11 k y k w181c1818101b15 z y1g k1g11 k k w14 k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k1010101010101010101010101010101010101010101010101010101010101016101010101010101010 k10101010101010101010101010101010101010101010101010101010101010101010101010101010101010 k k1010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010101010 k10101010101010101010 k101010101010101010101010101010101010101010101010101010101010101010101010 t k1012101010101010101010101010101010 k1016101010101010101010101010101010101010101010101010101010101010101010101010101010 k101010101010101010101010 k10101010 k10 k1010 k10101010 k101010101010101010101010101010101010101010161616 k k k k k k k101010101010101010101010101010101010101010101010101a16161610101010101010101010101010 k1010101010101010101010101010101010101010101010101010101010101010 k k101610 k k10101010 k10101010101010101010101010101010101010101010161010101010101010101010101010101010101010101010101010 k10101010101010101010101010101010101010 k1010101010 s k10 k1010 k101010101010101010 k10101010101010101010101010101010101010 k1610101010101010101010101010 k1010101010 k k k t w15 z y11 k y k u1p1m1m1q131619191d1q k k k k k k k k k k z z z z z z z z z z z z z z z z z z z z k z z z z z z z z z z z z z z z z z z z z z z z z z z z k z z z z z z z z z k z z k k z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z k z z z z k k15 z z z z z z z z z z z z z z z z z z z z z z15 z z z z z z z z z z z z z z z z15 z z z z z z z z z z z z z z z z z15 z z z k z z z k z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z k z z z15 z z z z z z z z z z z z z z k z z z z z z z z z z z z z z z z z z z z z z z15 z z z z z z z z z z k z z z z z z k k k k z z k k k z z z z z z k z z z z z z z z z k z z z z z z k z z z15 z z z z z z z z z z z z z z z z z z z z z z z z z z z k z k z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z k z k k z z z k z z z k z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z z15 z z z z z z z z z z z z z z z z z z z z z z z z z15 z z z z z z z z z z z z z z z k z z z z k z k z z z k z z z z z z k k z z z15 z z z z z z z z z z z z z z z z z z z z z z15 z z z z z z z z z z z z z z z z z z z z z z z z z z k k k k k k k k y k10 s z16111017 k k k k151e k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k y y y y y y y y y y k k y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y k k k k y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y k y y y y y k y y y y y k y y y y y y y y y14 y y y y y y y y y y y y14 y y y y y y y y y k y y y y y k y y y y y y y y y y y y y y y y y y y y k y y y y y y y y y y y y y y y y y y y y y y y y y y y u s y y y y y y y y y y y y y y y y y y y y y y y y14 y14 y y k y y k y y k y k y14 y y y y y y y y y y y y y y y y y y y1414 y y1414 y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y k y14 y y y14 y y y y y y y y y y y y y y y y y y y y y y y y y y y y k y y y y y y y y y y y y y y14 y y y y y k y y y y y y y y k y y k y y y y y y y y y y y y y y y y y y y y y y y y y y k y y y y y y y y y y y y y y y y y k y y k y y k y y y k y y k k y y k k y y14 k y y y y y y y y y y y k y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y y k y y y y y y y y y y y y y y y y y y y y y y y y1h v k x1a1l y1b1i y151i k k k k k w x x x x x x x x x x x x x x x x x x k x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x k k x x x x x x x x x x x x x x x x13 x x x x x x x x x13 x x x x x13 x x x x x x x x x x x x x x x x x x x x x x x x13 x x13 x x w x s x x x w u k k x x x x x x x x x k x x x x x x x x x13 x x x x x x x x k k x x x x x13 x x x x1313 x x x x x x13 x x13 x x x x13 x x x x x x x x x x x x x x x x x13 x x13 x x x x x x x x x x k x x x v x x x x x x x x x x x x x x x x x13 x13 x13 x x x13 x x x x13 k x1313 x x k x x x x x k x x k x x x x x x x x x x x x x x x x x x x13 x13 x x x x k k x x x x x x x x x x x x x x x x x x x x x13 x k x x x x x x x x x x x x x x13 v x x x13 x x k x k x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x k x x x k x k x x x x x x x x x x x13 x x x x13 x x x x x x x x x x x13 x x x x x x x x x x x13 x x x x x x k x x x x x x x13 x x x x k x k x x x k x x x x13 x x k k x x x x x x x x x x x x x x x x x x13 k x13 x x x x k x x x x x x k x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x k x x x x x x x x x k19 k k k k k k k k k w w w w w w w w w w w w w w12 w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w12 w w w w w w w w w w w w w w w w w w w w o w w w w w w w w w w w121212 w k12 w w w w w w w w12 w w w12 w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w12 w w w w w w w w w w w w w w w w w w w w w k w w w w w k w w w12 w w w w12 w w w w w w12 w1212121212 w121212 w w w w w w w12 w w w w w w w w w w w w w w w w w12 w121212 w w w1212 w w12 w12 w w w w w w w w12 w1212 k12 w w12 w12 w12 w w k w w w w w w w w w w w w w w w w w w w w w w w w w12 w12121212 w1212 w12 w w w w w w w w w12 w w w w w w w w w w w w w w w w w k w w w w w w w w w w w w12 w w w w w w w12 w1212 w w12 w w w w w w w w w w w w w w w w w w w w w12 w w w w w w w w w w w w w w w w w w w w w w w w w w w w k w k w w k w w w w w w w w w w w w w w w w w w w w w w w12 w w w w w w w w w w w w w w w w w w w w w w w12 w w w w w w w w w w w w w w12 k w w w w w w12 w w w w w w w w k w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w12 w12 w w w w w w w w w w w w w w w w w w w w w w w w w w w u k v v v v v v v11 v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v11 v v v11 v v v v v v v v v v v v v v11 v v v v v v v v v11 v v v v1111 v v v v v v v v v v v v v v v v v11 v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v11 v v v v v v v v v v v v v v v v v v v v v v v v v1111 v v v v v1111 v v1111 v v v v v v v v v v11 v1111 v v v v v v v v v v v v v v11 v v v v v111111111111 v v v11 v111111 v v v v v1111 v v v v11 v v1111 v v v v v k v v v v1111 v v v1111 v v v v v v v v v v v v v11 v v v1111 v v v v v v11 v v v v v v v v v v v v v v v v v v111111 v v v v v v v v v v v11 v v v v v v v v v v v v v v v v v v v v v v v11 v11 v v11 v v v v v v v v v v v v v v v v v v v111111 v1111 v v v v v v v v v v11 v v v v v v v v v v v v v v v v v v v v v v v11 v1111 v v v v v v v v v v v v v v v v v v v v v11 v v v v v v11 v v v v11 v11 v v k v v v v v v v v v v11 v v v v v v v v v v v v v v v v v v v v v v v v v v11 v v v v v v v v v v v v v v v v v v v v v v11 v v v v v v v v v v v v v v v v u u u u u u u u u u u u u u u u u k k u u u u10 u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u10 k k k u u u u u10 u u u u u u u u1010 u u u u u u u u k k k k k k k1010 u u10 u u u u u u u u u u u u u u1010 u u10 u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u10 u u u u u u u u u u u u u u u u u u u u u1010 u u u10101010101010 u u10 u u10 u u u10 u u u u10 u10 u u u u u u u10 u u1010101010101010 u k1010101010101010101010 u u u u10 u u1010 u u u u u u u u u1010 k10 u10 u10 u10 u u u u u u u u u u u u u u u u u101010 u u u1010 u u1010101010 u10 u u u u u1010 u u u u u u u u u10101010 u10 u u u u u u1010 u u10 u1010 u u u u u u u u u u u10 u u u u u u10 u u1010 u u10 u u u u u u u u u u u u u u u u u u u u u u u u u u101010 u u u10 u u u u10 u u u10 u u u u u u10 u u u u u10 u10 u10 u u u u u u u u u u u10 u u u u u u u10 u u u u u10 u u u u u u u u u u u10 u u10 u u u u u u u u u u u u u u u u1010 u10 u u u10 u u u u u u u u u u u u u u u u u u u u u u u w w x1010 k x1214 t t t z t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t z t t t t t t t t t t t t t t t z t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t z t t t t z t t t z t t t t t t z t t t t t t t t t t t z t t t t t t z z z z z t t t t z t t t t t t z z t z z z z z t t t t t t t z t t t t t t t t t t t t t t t z t t t z t t t t t t t t t t t t t t t t t z t z z z t z z t t z t t t t t z z z t z z z z z z z t z z t t t t t t z t t z t z t t z z z z z z z t z z z z z z z z z t t t z t z z z t z t t t z t z z t z z z z z z z z z z t z z z t z z z z t t z t t t z t t z t z t z t t t z z z z z t z t z t t t t t z t t z z t t t t t t t z z t t t t z z t t t t z t t t z t t t t z z t t t t t t t t t t t t t t t t t t t t z z z t t t t t t t t t t t t t z t t z t t z t t t t t t z z t t t z z z z t t t t z t t t t t t t t t t z t z z z t z t t t t t t z t t t t t t t t t t t t t t t t t t t t t t t t t t z t t t t z t t t t t t t t t t t t t z t t t t z t t t t t t t s y s s s y s s y s s s s y s s s s s s s s y s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s y s s s s s s s s s s s s s s s s y s s y s s s s s s s s s s s y s s y s s s y y s s s s s s y y y s y y y y s s s s s s s s s s s s s y s s y s y s s s s s y s s s y s s s s s s s y s s s s s s s s s s s s s s s y s s s s s s s y s s y s s s s s s y s s s s y y y y y y y y y s s y s y s s s y y y y y y y y y y y y y y y y y y y y y y y y y s s s s s s y s y s s s s y y y s y y y y y y y y y y y y y y y y y y y s s s s y y s y s s y y s s y s s y y y y y s y y y s y y y y y y y y y y y s s y y s s y y s s s y s s s s s s s y y y y s y s s s y y y s s y s s s y y y y s s s y y s s s s s s y s y s y s s s s s s s s s s s s s s y s s s s s y s s s s s s s s s s s y y y y s s s s y s y s y y y s s y s y s s s y s y y s s y y y s s y s s y y s y s y y s s s s s s s s s s s s s s y s y s s s s s s s s s s y y s y y y y y y s y s s s s s s y s s s y s s s s s x v k v k k k x z r r x r x r r r r x x r r r r r r x x r r r x r x r x r r x r x r r r r r r x r r x r r x r r r r r x r r r r r r r r r r r r r r r r r r x r r r r r r r r r r r r r r r r r r r r r r r r x x r r r r r r r r r r r r r r r r x x r x x r r r x r r x x x r r r r x x r x r x x r x r x r r r r r r r r r r r r r r r x x x x r r r r r r r x r x r x x x r x x x x x x x x r r r x x x x x x x x x x x x x x x x x x x x x x x r x r x r r r r x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x x r x x x r x x x x x x x x r x x x x x x x x x x x x x x x x x x r r x x r r r r r r r r r x x x x x x r x r x r r x x r r x x r x x x r r x r r x r r r r r x r r r r r r r r r r r r r r x x x x r x r r r x x x x r x r x x x x r x x x r x r x r r r x r r r r x x r x x r r r x x x x x x x x r r r x r r r r x x x x r r r r r r r r r r x r r r r r r r r r r r x x r x r x r x x r x x x x r r r r x r x x x x x x r r r r q q q q w q q q q q w q q q q q q q q w q q q q q w q q q q q w q q q q q q q q q q q w w q q q q q q q q q q q q q q q q q q q q q q q w q q w w q w w w q q w w w w w w w q q w q w w w w w w w w w w q w w q w w q q q w w w w q w w w w q w q w w w q q q q w q q q q q q q q w w w w q w w w w w q w w q w w w q q q q q q w q q q w w w w w w w w w w w w w w w w w w w w q q q q q w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w q w q q q w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w w q q w w w w w w w w w w w q w w w w w w w w w w w w w w w w w w w w w w w w w q w w w q q q q q w w q w w w w q w w q w w w w w w w w w w w w w q w w w q w w q w w w w w w w w w w w w w w w w w w q w w w q q q w w q q q q q w w w q w w q w q q q q q q w q q q w w w w w w w w w w w q q w w w q w w q w q w w q q w w w w w w w q w w w w w w w w q w q w w q q q q q q q q q q q q q q q q q w q q q w w q w w q w q w w w w q q q q q q q w w w w q w q q q w q v p v p p v p v p p p p p p p v p p p v p p p v p v p p p p p v p p p p p p p p v v p p p p p p p v v v p p p p p p p p p p p p p p p p p p p p p p p p p p v p v v p v v v p p v v p p v p p v v v p v v v v p v v v v v v v v v v p p v v v v v v v v v v v v v v p v p p p v v v v p v p v v v v v v p v p p p v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v p v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v p v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v p v v v v v v v v v p p v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v v p p p p p v p v v v v v v v p p v v v p v v v v v v v v v v p p v v v v v v p v p p p p v v v v p p p v p v v p p p p v p v p v p v v v v v v v p v v v v p v p v v p v v v v v v v v v v p v v v v v v v v v v v v v v v p v v p v p v v v v v v v v p p p v v p p p p p p v p v v v p v v v v v v v v v v p p p v v v v p o u u u o o o u o o o o o u o o o o o o o u o u u o u o o o u u u u o o o o u o o o u u o u o u u u o o o o o o u o u o u o o o o o u o o u u u o o u u u u u u u o u u u u u o o o u u o u o o u o o u u u u u u u u u u u u u u u u u u u u o u u u u u u u u u u u u u u u u u u u u u o u o o o u o u u u u u u u u u u u u u u u u u u u u u u u o u u u u o o u o u o u u u u u u u u u u u u u u u u u u u u u u u u o u u u u u u u u u u u u u o u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u o u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u o u u u u o u o u o o u u u u u o o u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u o u u u o o o o o u u u u u u u u u u u u o o o u o u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u u o u u u u u u u u u u u u u u u u u u o u u u u u u u u u u u o u o u u u u u o o o u o o o u o o u u u o u o u u u u u u u u u u u u o o o o o u u u u u u u o t n n t n n t n t t t n n n n n n t n t n n t t n t t n n t t n n n n n n t n n n n n n n n n n n n n n t n n n n n t n t t t n n t t n t t t t t t t n t t t t t t t t t t t t n n t n n t t t n t t t t n t t n t t t t t t t t t t t n n n t n t n n t t t t n n t t t t t t t t t t t t t t n t t n t n n t n t t t t t t t t t t t t t t t t t t n t t t t t t t t t t t t t t t n t t t t t t t t t t t t t t t t t t t t t t t t n t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t n t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t n t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t n t t t t t t t t n n t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t n t t t t n t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t t n n n n n n n t t t t t t t t t t t t t t t t t t t t t t t t t t t n t n t t t t t t t t t s s s m s s m s s s s s s s m s s s s m s s m m s s m m s s s m m s s s m s m m m s m s s s s s m s m s s s m s s s s s s m s s s s m s s s s s s s s s s s s s s s s s s s s s s s m m s s s s s s s m s m s s s s s s s s s s s s s m s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s m s s s m s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s m s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s m s s m s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s m s s s m s s s s s s s s s s s s m s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s m s s m s s s s s s s s s s s s s s s m m s s m s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s s m s s s s s s s s s s s m s s s s s s m m s m m s s s s s m s s s s s s s s s s s s s s s s m s s s s s s s s s s s m s r r r l l r l r r r l l r l l r l r l l r l l l r l r l r r l l l r r l r r r r r r r r r r r r r r r l r r r l r r r r r r l r r r r r r r r r r r r r r r r l r l r r l r r r r r r r r r r r r r r r r r r r r r l r r r r r r r r r r r r r r r r r r r r r r r r r l r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r l r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r l r r r r r l r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r l r r r l r r r l r r r l r r r l r l r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r r l r r r r r r r r l r l l r r r r l r r r r r r r r r r r l r r r r r r r k k k q k k k q k q k k k k k k k k k k k k k k k k k k k k k k k k k k k k k q k k k q k q q q k k k q q k k k k k q q q k k k q q q q q q q q q q q q q q q q q q q k q q q q k k k k k k q k k q k k q k k p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p p o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o o n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n n m m m m m m m m m m m m l l l l l l l l l l l l l l l k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k k`
}
};
