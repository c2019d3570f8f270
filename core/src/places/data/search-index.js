// Written by tools/places. Data: ISTAT (CC BY 3.0 IT), GeoNames (CC BY 4.0).
export const PLACE_INDEX = {
"keys": `179
2
3
abano terme
abanoterme
abate
abate
abbadesse
abbadia
abbadia cerreto
abbadia lariana
abbadia san salvatore
abbadiacerreto
abbadialariana
abbadiasansalvatore
abbasanta
abbateggio
abbazia
abbazia
abbazia pisani
abbiategrasso
abbondio
abetone
abetone cutigliano
abetonecutigliano
abis
abramo
abriola
abruzzi
abruzzi
abruzzi
abruzzi
abruzzo
abruzzo
abruzzo
abruzzo citeriore
abtei
acate
accadia
acceglio
accettura
acciano
acciaroli
accio
acconia
accumoli
acerenza
acerno
acerra
aci bonaccorsi
aci castello
aci catena
aci san antonio
aci trezza
acibonaccorsi
acicastello
acicatena
acilia castel fusano ostia antica
acireale
acisantantonio
acitrezza
acqua
acqua
acquabuona
acquaficara
acquafondata
acquaformosa
acquafredda
acqualagna
acquanegra chiese
acquanegra cremonese
acquanegracremonese
acquanegrasulchiese
acquapendente
acquappesa
acquarica
acquarica
acquarica capo
acquaro
acquarola
acquasanta terme
acquasantaterme
acquasparta
acquavella
acquavella ponte
acquavena
acquaviva
acquaviva
acquaviva collecroce
acquaviva fonti
acquaviva isernia
acquaviva picena
acquaviva platani
acquavivacollecroce
acquavivadellefonti
acquavivadisernia
acquavivapicena
acquavivaplatani
acquedolci
acqui
acqui terme
acquiterme
acreide
acri
acuto
adamello
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adda
adelfia
adige
adige
adige
adige
adige
adige
adige
adrano
adrara san martino
adrara san rocco
adrarasanmartino
adrarasanrocco
adria
adriana
adriano
adriano
adriano
adriatica
adriatico
adro
aeolian islands
aeolian islands
aeolianislands
affermo
affi
affile
affori
afragola
afragola
afragola av
afragolaav
africo
africo nuovo
africo vecchio
agapito
agata
agata
agata
agata
agata battiati
agata bianco
agata bolognese
agata due golfi
agata esaro
agata feltria
agata fossili
agata goti
agata martesana
agata militello
agata puglia
agata santerno
agave
agazio
agazzano
agello
agerola
aggius
agira
agliana
agliandroni paternella
agliano
agliano
agliano terme
aglianoterme
agliate
aglie
aglientu
agna
agnadello
agnana calabra
agnanacalabra
agnano
agnedo
agnello
agno
agnone
agnone
agnosine
agogna
agogna
agogna
agogna
agordina
agordina
agordino
agordino
agordino
agordino
agordino
agordino
agordo
agordo
agosta
agostino
agostino
agra
agrano
agrate
agrate brianza
agrate conturbia
agratebrianza
agrateconturbia
agri
agri
agricola
agrigent
agrigent centrale
agrigentcentrale
agrigente
agrigente centrale
agrigentecentrale
agrigento
agrigento centrale
agrigentocentrale
agro
agropoli
agropoli castellabate
agropolicastellabate
agugliano
agugliaro
agultu
agultu vignola
aguscello
aho
ahrntal
aiano
aicurzio
aidomaggiore
aidone
aielli
aielli stazione
aiello
aiello calabro
aiello friuli
aiello sabato
aiellocalabro
aiellodelfriuli
aiellodelsabato
aieta
ail
ailano
ailoche
airali
airasca
airola
airole
airuno
aisone
aix provence
aixenprovence
ala
ala
ala sardi
ala stura
aladeisardi
aladistura
alagna
alagna valsesia
alagnavalsesia
alanno
alano
alano piave
alassio
alassio
alatri
alba
alba
alba
alba
alba
alba
alba
alba
alba
alba
alba
alba
alba
alba adriatica
alba penia
albaadriatica
albagiara
albairate
albanella
albanese
albanese
albanese
albanese
albanese
albanese
albanese
albanese
albanesi
albano
albano lauzzana
albano laziale
albano lucania
albano san alessandro
albano stura
albano vercellese
albanodilucania
albanolaziale
albanosantalessandro
albanovercellese
albare stazione
albaredo
albaredo
albaredo adige
albaredo arnaboldi
albaredo per san marco
albaredodadige
albaredopersanmarco
albarella
albareto
albareto
albaretto torre
albarettodellatorre
albaro
albavilla
albe
albenga
albenga
albenga
albenga riviera
albengariviera
albera ligure
alberaligure
albergo
alberi
alberi
albero
alberobello
alberona
alberone
alberone
alberoni
alberoro
alberto
alberto
albes
albese
albese
albese cassano
albeseconcassano
albettone
albi
albiano
albiano ivrea
albiano magra
albianodivrea
albiate
albidona
albignano
albignasego
albignola
albina
albinea
albinia
albino
albino
albino
albiolo
albisola superiore
albisolasuperiore
albissola marina
albissolamarina
albizzate
albonese
albosaggia
albuccione
albugnano
alburni
albuzzano
alcamo
alcantara
alcantara
alcanterini
alcara fusi
alcaralifusi
aldein
aldeno
aldino
ale
ales
alessandria
alessandria
alessandria carretto
alessandria rocca
alessandriadelcarretto
alessandriadellarocca
alessandrino
alessandro
alessano
alessio aspromonte
alessio siculo
alessio vialone
alesso
alexandrie
alexandrie
alezio
alfaedo
alfano
alfedena
alfedena
alfero
alfero
alfianello
alfiano natta
alfianonatta
alfieri
alfieri
alfio
alfonsine
alfonsine
alghero
alghero fertilia
algherofertilia
algua
algund
ali
ali terme
alia
aliano
alice bel colle
alice castello
alice superiore
alicebelcolle
alicecastello
alicudi
alife
alife
aliga
alimena
alimini
aliminusa
aliterme
all
allai
alleghe
allein
allerona
allerona
allianz stadium
allianzstadium
alliste
allumiere
alluvioni piovera
alluvionipiovera
alm
alme
alme
almenno san bartolomeo
almenno san salvatore
almennosanbartolomeo
almennosansalvatore
almese
almo
alonte
alpago
alpago
alpago
alpago
alpago
alpe huez
alpe siusi
alpedhuez
alpedisiusi
alpes
alpette
alpi
alpi
alpi
alpi polpet
alpignano
alpinolo
alpo
alpone
alseno
alserio
alta
alta
alta
alta
alta
alta
alta
alta
alta
alta
alta badia
alta val tidone
alta valle intelvi
altabadia
altamura
altare
altavalle
altavalleintelvi
altavaltidone
altavilla irpina
altavilla milicia
altavilla monferrato
altavilla silentina
altavilla vicentina
altavillairpina
altavillamilicia
altavillamonferrato
altavillasilentina
altavillavicentina
alte
altedo
altidona
altidona
altilia
altino
altino
altissimo
altivole
alto
alto
alto
alto
alto
alto
alto reno terme
alto sermenza
altofonte
altomonte
altopascio
altopiano vigolana
altopianodellavigolana
altorenoterme
altosermenza
altrei
alunzio
alvanite
alviano
alvignano
alvito
alzano lombardo
alzano scrivia
alzanolombardo
alzanoscrivia
alzate brianza
alzatebrianza
amalfi
amalfi
amalfi
amalfi
amalfi coast
amalficoast
amalfikueste
amalfikuste
amalfitaine
amalfitana
amandola
amantea
amantea
amaro
amaroni
amaseno
amato
amato
amato
amato
amato nasuti
amatrice
ambivere
amblar
amblar don
amblardon
ambra
ambria spino
ambrogio
ambrogio
ambrogio garigliano
ambrogio torino
ambrogio valpolicella
ameglia
ameglia
amelia
amendola
amendolara
ameno
ameno
amerigo vespucci
amerigovespucci
amerique
amica
amiterno
amodio massariola
amorosi
ampaillant
ampezzo
ampezzo
anacapri
anagni
anastasia
anastasia
anatolia narco
anaunia
anaunia
ancarano
anchione
anchise
ancignano
ancona
ancona
ancona
ancona
ancona
ancona falconara
ancona marche
anconafalconara
anconamarche
ancone
ancone
ancone
ancone falconara
ancone marche
anconefalconara
anconemarche
andali
andalo
andalo valtellino
andalovaltellino
andermatt
andevenno
andezeno
andora
andora
andorno micca
andornomicca
andrano
andrate
andrate molinetto
andre
andrea
andrea
andrea
andrea
andrea
andrea
andrea
andrea
andrea apostolo ionio
andrea bagni
andrea besanigo
andrea bonagia
andrea casale
andrea conza
andrea frius
andrea garigliano
andrea ionio marina
andrea monte
andrea montecchio
andrea pizzone ciamprisco
andreis
andreotta
andretta
andreuzza
andria
andrian
andriano
anduins
anela
anfo
angeli
angeli
angeli
angeli mergo
angeli stazione
angelin arensod
angelo
angelo
angelo
angelo
angelo
angelo
angelo
angelo
angelo
angelo
angelo
angelo alife
angelo brolo
angelo celle
angelo cupolo
angelo esca
angelo fasanella
angelo formis
angelo fratte
angelo ischia
angelo limosano
angelo lizzola
angelo lodigiano
angelo lombardi
angelo lomellina
angelo muxaro
angelo pesco
angelo piove sacco
angelo pontano
angelo romano
angelo scala
angelo vado
angelo villa giglio
angera
anghiari
angiari
angioino
angitola
angolo terme
angoloterme
angri
angrogna
anguillara sabazia
anguillara veneta
anguillarasabazia
anguillaraveneta
ania
anitrella chiaiamari
anna
anna
anna
anna
anna
anna
anna
anna
anna alfaedo
anna arresi
anna avagnina
anna iv
anna morosina
annecy
annicco
annone
annone brianza
annone veneto
annonedibrianza
annoneveneto
annunziata
annunziata
annunzio
anoia
anoia superiore
ansedonia
anselme
ansidonia
ansovino
antagnod
antegnate
antella
antelminelli
anterivo
anterselva
anterselva mezzo
antessano
antey san andre
anteysaintandre
antholz
antibes
antica
antica
antica colle piscioso
antico
anticoli corrado
anticolicorrado
antignano
antilia
antillo
antimo
antino
antioco
anton arlberg
antonelli
antonimina
antonino
antonino susa
antonio
antonio
antonio
antonio
antonio
antonio
antonio
antonio
antonio
antonio
antonio
antonio
antonio
antonio
antonio abate
antonio ascula
antonio canova
antonio gallura
antonio lazzari
antoniocanova
antrodoco
antrona schieranco
antronapiana
antronaschieranco
antrosano
anversa abruzzi
anversadegliabruzzi
anzano parco
anzano puglia
anzanodelparco
anzanodipuglia
anzi
anzino
anzino
anzio
anzio
anzola emilia
anzola ossola
anzoladellemilia
anzoladossola
anzu
aoi
aosta
aosta
aosta
aoste
aoste
aoste
aot
apecchio
apice
apiro
apollinara
apollinare
apollinare
apollinare
apollosa
apostolo
apostolo ionio
apparente
appennino
appennino
appiano gentile
appiano strada vino
appianogentile
appianosullastradadelvino
appignano
appignano tronto
appignanodeltronto
appio
appula
appula
aprano
aprica
apricale
apricena
aprigliano
aprilia
apriliana
aprutino
aquara
aquila
aquila
aquila arroscia
aquiladarroscia
aquilee
aquileia
aquileia
aquilonia
aquino
aquino
ara nova
arabba
aradeo
aragona
aramengo
aranci
aranci
arazzo
arba
arbarei
arbatax
arbatax
arbia
arbia
arbia
arbia
arbizzano san maria
arborea
arborea
arborio
arbus
arcade
arcangelo
arcangelo
arcangelo trimonte
arcano
arcavacata
arce
arce
arcella
arcella
arcene
arceto
arcevia
arche
archi
archi
archi
archi quadroni
arci empolitana
arcidano
arcidosso
arcinazzo romano
arcinazzoromano
arcisate
arco
arco
arco
arcola
arcole
arconate
arcore
arcugnano
arda
arda
arda
ardara
ardauli
ardea
ardea
ardea tor san lorenzo
ardenghi
ardenno
ardesio
ardole san marino
ardore
ardore marina
arduini
are
arena
arena
arena bosco caggione
arena po
arenabianca
arenapo
arenella
arenella
arensod
arente
arentino
arenzano
arese
arese
arezzo
arezzo
argegno
argelato
argenta
argentano
argentario
argentario
argentera
argentina
argentina
argile
argine
argine
argine
argon
arguello
argusto
ari
aria sana
ariano
ariano ferrarese
ariano irpino
ariano polesine
arianoirpino
arianonelpolesine
ariccia
arielli
arienzo
arignano
arillette
arino
ario
ariola
arischia
aritzo
arizzano
arlate
arlberg
arlena castro
arlenadicastro
arlesega
arluno
armellina zona residenziale
armeno
armento
armerina
armetta
armo
armungia
arnaboldi
arnad
arnara
arnasco
arnesano
arno
arno
arno
arno
arno
arnoldstein
arnone
arola
arola preazzano
arona
arona
arosa
arosio
arpaia
arpaise
arpina
arpino
arpino
arpino
arpiola pianfurcano
arpuilles
arqua petrarca
arqua polesine
arquapetrarca
arquapolesine
arquata scrivia
arquata tronto
arquatadeltronto
arquatascrivia
arquato
arre
arresi
arrone
arroscia
arroscia
arroscia
arsa
arsago seprio
arsagoseprio
arsenio
arsie
arsie
arsiero
arsita
arsizio
arsizio
arsoli
arta terme
artaterme
artegna
arten
artena
artico
artimino
artogne
arvier
arzachena
arzago adda
arzagodadda
arzana
arzano
arzene
arzene
arzercavalli
arzerello
arzergrande
arzignano
arzona pizzinni
ascea
ascea
ascea marina
asceamarina
asciano
asciano
ascoli
ascoli piceno
ascoli satriano
ascolipiceno
ascolisatriano
ascona
ascrea
ascula
asiago
asigliano veneto
asigliano vercellese
asiglianoveneto
asiglianovercellese
asio
asis
asis
asnago
aso
asola
asolo
asolo
asparetto
aspio
aspio
aspromonte
aspromonte
aspromonte
aspromonte
assago
assago
assemini
assi
assise
assise
assisi
assisi
assisi
asso
asso
assolo
assoro
asti
asti
asti
asti
asti
asti
asti
asti
asti
asti
asti
asti
asti
asti
asti
asti
asti
asti
astico
asuni
ateleta
atella
atella
atena lucana
atenalucana
aterno
aterno
atesino
atessa
atestino
atina
atina inferiore
atrani
atri
atripalda
attanasio
attigliano
attimis
atto
atzara
auditore
auditore
auer
augusta
auletta
aulla
auna sotto
aurano
aurelia
auricarro
aurigo
aurina
aurisina
aurisina cave
aurogna
auronzo cadore
auronzodicadore
aurunca
ausonia
ausonio
austis
autodromo monza
autodromo mugello
autodromodelmugello
autodromodimonza
av
av
av
av mediopadana
avagnina
avane
avatanei
avegno
avegno chiesa
avelengo
avella
avellana
avellino
averara
aversa
aversa
aversa
aversa
aveto
avetrana
avezzano
avezzano sorbello
aviano
aviano castello
aviatico
avigliana
avigliano
avigliano umbro
aviglianoumbro
avignon
avignone
avio
avise
avola
avolasca
avoltri
avvocata
ayas
aymavilles
azeglio
azur
azzanello
azzano
azzano
azzano
azzano asti
azzano decimo
azzano mella
azzano san paolo
azzanodasti
azzanodecimo
azzanomella
azzanosanpaolo
azzara
azzate
azzio
azzone
azzurra
azzurro
azzurro
b pastine
baccaiano
baceno
bacoli
bacu abis
bad ragaz
badalasco
badalucco
badesi
badesse
badetto
badia
badia
badia
badia
badia
badia agnano
badia calavena
badia cerreto
badia elmi
badia pavese
badia pino
badia polesine
badia prataglia
badia tedalda
badiacalavena
badiapavese
badiapolesine
badiatedalda
badile
badioli
badisco
badoere
badoglio
badolato
badolato marina
badragaz
bafia
bagaladi
baganza
baganzola
bagaron
baggio
baggiovara
bagheria
baglioni san dono
bagnacavallo
bagnara
bagnara
bagnara calabra
bagnara romagna
bagnaracalabra
bagnaradiromagna
bagnaria
bagnaria arsa
bagnariaarsa
bagnarola
bagnarola
bagnasco
bagnatica
bagni
bagni
bagni
bagni
bagni
bagni italia
bagni lucca
bagni san filippo
bagni tabiano
bagni tivoli
bagnidilucca
bagnisanfilippo
bagno
bagno
bagno
bagno ripoli
bagno romagna
bagno roselle
bagno vignoni
bagnoaripoli
bagnodiromagna
bagnoli
bagnoli
bagnoli irpino
bagnoli sopra
bagnoli trigno
bagnolideltrigno
bagnolidisopra
bagnoliirpino
bagnolo
bagnolo
bagnolo
bagnolo
bagnolo cremasco
bagnolo mella
bagnolo piano
bagnolo piemonte
bagnolo po
bagnolo salento
bagnolo san vito
bagnolocremasco
bagnolodelsalento
bagnolodipo
bagnoloinpiano
bagnolomella
bagnolopiemonte
bagnolosanvito
bagnone
bagnoregio
bagnoregio
bagnovignoni
bagnu
bagolino
baia domizia
baia latina
baia san reparata
baia sardinia
baia verde
baia zagare
baiadellezagare
baiadomizia
baiaelatina
baiano
baiasantareparata
baiasardinia
baiaverde
bains
bainsizza
baio
bairo
baiso
baja sardinia
bajardo
bajasardinia
balangero
balatro
balbianello
balbiano
baldassarri
baldi
baldichieri asti
baldichieridasti
baldissero alba
baldissero canavese
baldissero torinese
baldisserocanavese
baldisserodalba
baldisserotorinese
baldo
bale
bale mulhouse
balemulhouse
balestrate
balestrino
ballabio
ballao
ballarin
ballo
balme
balmuccia
balneario
balocco
balsamo
balsorano
balsorano nuovo
baluffi
balvano
balzo
balzola
banale
banari
bancali
banchette
banco
bandino
bandito
bannio anzino
bannioanzino
banzano
banzi
baone
baraccone
baradili
baragazza
baraggia
baraggia
baraggione
baragiano
baragiano
baranello
barano ischia
baranodischia
baranzate
barasso
baratili san pietro
baratilisanpietro
baratte
baratti
barba
barbania
barbara
barbara
barbara centinale
barbarano
barbarano capo
barbarano mossano
barbarano romano
barbarano vicentino
barbaranomossano
barbaranoromano
barbarasco
barbaresco
barbariga
barbasso
barbata
barbeano
barbena
barberi
barberino designer outlet
barberino mugello
barberino tavarnelle
barberino val elsa
barberinodesigneroutlet
barberinodimugello
barberinotavarnelle
barbian
barbianello
barbiano
barbiano
barbisano
barbona
barbusi
barcaccia
barcellona pozzo gotto
barcellonapozzodigotto
barcelona
barchi
barcis
barco
barco
barco
barco
barcon
barcuzzi
bard
bardello malgesso bregano
bardelloconmalgessoebregano
bardi
bardineto
bardolino
bardonecchia
bardonecchia
bareggio
barengo
baressa
barete
barga
barga
bargagli
bargano
barge
bargecchia
barghe
bargnano
bari
bari
bari
bari
bari
bari centrale
bari karol wojtyla
bari palese
bari sardo
bariano
bariano
baricella
baricentrale
baricetta
barikarolwojtyla
barile
baripalese
barisardo
barisciano
barizzo
barlassina
barletta
barletta
barni
barolo
barona
barone
barone canavese
baronecanavese
baronia
baronia
baronia
baronissi
baronto
barquedo
barra
barrafranca
barrali
barrea
barrea
barritteri
barro
bartolo
bartolo trespiano
bartolomea
bartolomeo
bartolomeo
bartolomeo
bartolomeo
bartolomeo
bartolomeo
bartolomeo
bartolomeo bosco
bartolomeo galdo
bartolomeo mare
bartolomeo val cavargna
baruchella
baruchella
barumini
barzago
barzana
barzano
barzi
barzio
basaldella
basaluzzo
bascape
baschi
basciano
basciano
basel
basel mulhouse
baselga pine
baselgadipine
baselice
basella
baselmulhouse
basiano
basiasco
basico
basiglio
basile
basile
basilea
basilea mulhouse
basileamulhouse
basiliano
basiliano vissandone
basilica
basilica
basilica san pietro
basilicadisanpietro
basilicagoiano
basilicanova
basilicata
basilio
basilio
basovizza
bassa
bassa
bassa
bassa
bassano
bassano bresciano
bassano grappa
bassano romano
bassano teverina
bassanobresciano
bassanodelgrappa
bassanointeverina
bassanoromano
bassiano
bassignana
basso
basso
basso
basso
bassone
bastardo
bastia
bastia
bastia mondovi
bastia umbra
bastiamondovi
bastiaumbra
bastida
bastida dossi
bastida pancarana
bastidapancarana
bastiglia
batignano
battaglia
battaglia
battaglia
battaglia
battaglia
battaglia
battaglia
battaglia terme
battagliaterme
battaglione bagnara
battendieri
battiati
battifolle ruscello poggiola
battifollo
battipaglia
battipaglia
battista
battista pastine
battolla
battuda
battuello
baucina
bauladu
baunei
baura
baveno
baviera
baviera
bazzano
bazzano
bds
beaulieu mer
beaulieusurmer
beccacivetta azzano
beccaria
bedero
bedero
bedero valcuvia
bederovalcuvia
bedizzano
bedizzole
bedollo
bedonia
bedulita
bee
begliano
beinasco
beinette
bel colle
bel sito
belbo
belbo
belbo
belbo
belbo
belbo
belcastro
belfiore
belfiore
belforte
belforte chienti
belforte isauro
belforte monferrato
belforteallisauro
belfortedelchienti
belfortemonferrato
belgioioso
belgirate
belice
bella
bella farnia
bellagio
bellano
bellante
bellante stazione
bellaria igea marina
bellaria pole petriccio
bellariaigeamarina
bellavista
bellavista
bellavista terrazze
bellegra
bellini
bellini
bellino
bellino
bellinzago lombardo
bellinzago novarese
bellinzagolombardo
bellinzagonovarese
bellinzona
bellizzi
bellizzi
bellizzi irpino
bellocchi
bellolampo
bellona
belloro
bellosguardo
bellunese
belluno
belluno
belluno
bellusco
belmonte
belmonte calabro
belmonte castello
belmonte mezzagno
belmonte piceno
belmonte sabina
belmonte sannio
belmontecalabro
belmontecastello
belmontedelsannio
belmonteinsabina
belmontemezzagno
belmontepiceno
belpasso
belsito
belsito
beltiglio san giovanni
belvedere
belvedere
belvedere
belvedere
belvedere
belvedere langhe
belvedere lidia
belvedere marittimo
belvedere ostrense
belvedere piano tavola
belvedere spinello
belvederedispinello
belvederelanghe
belvederemarittimo
belvedereostrense
belveglio
belverde
belvi
bema
benaco
benaco
benatky
benatky
benatky fusina
benatky marco polo
benatky marittima
benatky mestre
benatky san lucia
benatky sl
benatky stazione marittima
benatky tessera
benatky treviso
benatkyfusina
benatkymarcopolo
benatkymarittima
benatkymestre
benatkysantalucia
benatkysl
benatkystazionemarittima
benatkytessera
benatkytreviso
bene lario
bene vagienna
benedetto
benedetto
benedetto belbo
benedetto marsi
benedetto perillis
benedetto po
benedetto tronto
benedetto tronto
benedetto ullano
benedetto val sambro
benelario
benestare
benetutti
benevagienna
benevello
benevent
benevent
benevento
benevento
benigno canavese
benna
benne
bentivoglio
berardenga
berbenno
berbenno valtellina
berbennodivaltellina
berceto
berchidda
berchiddeddu
beregazzo
beregazzo figliaro
beregazzoconfigliaro
bereguardo
beretti castellaro
bergamasca
bergamasco
bergamasco
bergamasco
bergame
bergame
bergame orio serio
bergameorioalserio
bergamo
bergamo
bergamo
bergamo orio serio
bergamoorioalserio
bergantino
bergeggi
bergolo
berici
berici
berlinghetto
berlingo
berlusconi
bern
bern
berna
berna
bernalda
bernardi
bernardino
bernardino
bernardino
bernardino verbano
bernardo
bernardo
bernardo
bernareggio
bernate
bernate ticino
bernateticino
berne
berne
bernezzo
berni
berra
berria
berriat
bersezio
bersone
berte
bertinoro
bertiolo
bertipaglia
bertona
bertone
bertonico
berzano san pietro
berzano tortona
berzanodisanpietro
berzanoditortona
berzantina
berzo demo
berzo inferiore
berzo san fermo
berzodemo
berzoinferiore
berzosanfermo
besana brianza
besanainbrianza
besanigo
besano
besate
besenello
besenzone
besnate
besozzo
bessude
betlemme
bettola
bettola
bettola zeloforomagno
bettole
bettole
bettolino
bettolle
bettona
beura cardezza
beuracardezza
bevadoro
bevagna
beverare
beverello
beverino
bevia
bevilacqua
bezzecca
bgy
biagio
biagio
biagio
biagio
biagio
biagio
biagio
biagio
biagio callalta
biagio cima
biagio platani
biagio saracinisco
biagio valle
bianca
biancade
biancavilla
bianche
bianchi
bianco
bianco
bianco
bianco
bianco
biandrate
biandronno
bianzano
bianze
bianzone
biase
biase
biassono
biauzzo
bibano
bibbiano
bibbiena
bibbona
bibbona
bibiana
bibione
biccari
bicinicco
bicocca
bidasio
bidollo
bidoni
biella
biellese
biellese
biellese
biellese
bienno
bieno
bieno
bientina
biferno
bigarello
bigli
bigolina
bigolino
binago
binanuova
binasco
binetto
biodola
bioglio
bionaz
bionde
bione
birgi
birori
bisaccia
bisaccia
bisaccia nuova
bisacquino
bisceglie
biscossi
bisegna
bisenti
bisenzio
bisignano
bisio
bisleti
bisse
bissone
bistagno
bisuschio
bitetto
bitonto
bitritto
bittarelli
bitti
bivigliano
bivio acquavella ponte
bivio capanelle
bivio cascinare
bivio cava manara
bivio mortola
bivio san cecilia
bivio san polo
bivio strada vecchia
bivona
bivongi
bizzarone
bizzarrino
blanc
blandino
bled
bleggio superiore
bleggiosuperiore
blello
blera
blessaglia
blessagno
blessano
blevio
blq
blue grotto
bluegrotto
blufi
boara
boara pisani
boarapisani
boario terme
bobbio
bobbio pellice
bobbiopellice
boca
bocca adda
bocca callalta
boccadasse
bocchigliero
boccioleto
bocco
bocenago
bodio
bodio lomnago
bodiolomnago
boffalora adda
boffalora sopra ticino
boffaloradadda
boffalorasopraticino
boffetto
bogliasco
boglietto
boglione
bognanco
bogogno
boiro
boissano
bojano
bojon lova
bolano
bolano
bolbeno
boldone
bolgare
bolgheri
bolladello peveranza
bollate
bollengo
bologna
bologna
bologna av
bologna borgo panigale
bologna centrale
bologna centrale av
bologna guglielmo marconi
bologna marconi
bolognaav
bolognaborgopanigale
bolognacentrale
bolognacentraleav
bolognaguglielmomarconi
bolognamarconi
bolognano
bolognano vignole
bologne
bologne av
bologne borgo panigale
bologne centrale
bologne centrale av
bologne guglielmo marconi
bologne marconi
bologneav
bologneborgopanigale
bolognecentrale
bolognecentraleav
bologneguglielmomarconi
bolognemarconi
bolognese
bolognese
bolognese
bolognetta
bolognola
bolonha
bolonha av
bolonha borgo panigale
bolonha centrale
bolonha centrale av
bolonha guglielmo marconi
bolonha marconi
bolonhaav
bolonhaborgopanigale
bolonhacentrale
bolonhacentraleav
bolonhaguglielmomarconi
bolonhamarconi
bolonia
bolonia av
bolonia borgo panigale
bolonia centrale
bolonia centrale av
bolonia guglielmo marconi
bolonia marconi
boloniaav
boloniaborgopanigale
boloniacentrale
boloniacentraleav
boloniaguglielmomarconi
boloniamarconi
bolotana
bolsena
boltiere
bolzaneto
bolzano
bolzano
bolzano
bolzano bellunese
bolzano bozen
bolzano dolomiti
bolzano novarese
bolzano vicentino
bolzanobozen
bolzanodolomiti
bolzanonovarese
bolzanovicentino
bolzone
bomarzo
bomba
bomerano
bompensiere
bompietro
bomporto
bonaccorsi
bonagia
bonagia
bonaldo
bonarcado
bonassola
bonate sopra
bonate sotto
bonatesopra
bonatesotto
bonavicina
bonavigo
bondanello
bondeno
bondeno
bondione
bondo
bondone
bondone
bonea
bonefro
bonemerse
bonferraro
bonifacio
bonifacio
bonifati
bonisiolo
bonito
bonnanaro
bono
bono prezzo
bonomelli
bonorva
bonvicino
bora bassa
borbera
borbera
borbona
borca cadore
borcadicadore
bordano
bordighera
bordolano
bordone
bore
borello
boretto
borgaccio
borgagne
borgarello
borgaro torinese
borgarotorinese
borgata marina
borgetto
borghese
borghetto
borghetto arroscia
borghetto borbera
borghetto lodigiano
borghetto melara
borghetto san spirito
borghetto vara
borghettodarroscia
borghettodiborbera
borghettodivara
borghettolodigiano
borghettosantospirito
borghi
borghi
borgia
borgiallo
borgio verezzi
borgioverezzi
borgo
borgo
borgo
borgo
borgo
borgo
borgo ale
borgo anaunia
borgo bainsizza
borgo carillia
borgo carso
borgo celano
borgo chiese
borgo egnazia
borgo europa
borgo faiti
borgo flora
borgo fornari pieve
borgo fra diavolo
borgo grappa
borgo hermada
borgo lares
borgo loreto
borgo lotti
borgo mantovano
borgo massano
borgo melano
borgo montello
borgo mozzano
borgo nuovo
borgo pace
borgo panigale
borgo panigale
borgo piave
borgo podgora
borgo priolo
borgo quinzio
borgo ranzo
borgo revel
borgo sabotino foce verde
borgo san agata
borgo san dalmazzo
borgo san felice
borgo san giacomo
borgo san giovanni
borgo san lorenzo
borgo san maria
borgo san maria
borgo san maria
borgo san maria immacolata
borgo san martino
borgo san martino
borgo san michele
borgo san pietro
borgo san siro
borgo stazione
borgo terzo
borgo ticino
borgo tossignano
borgo val taro
borgo valbelluna
borgo valsugana
borgo velino
borgo veneto
borgo vercelli
borgo verde
borgo virgilio
borgo vodice
borgoamozzano
borgocarbonara
borgochiese
borgodale
borgodanaunia
borgoditerzo
borgoegnazia
borgoforte
borgofranco ivrea
borgofranco po
borgofrancodivrea
borgolares
borgolavezzaro
borgomale
borgomanero
borgomantovano
borgomaro
borgomasino
borgomezzavalle
borgonato
borgone susa
borgonesusa
borgonovo
borgonovo val tidone
borgonovovaltidone
borgonuovo
borgonuovo
borgopace
borgopanigale
borgopriolo
borgoratto alessandrino
borgoratto mormorolo
borgorattoalessandrino
borgorattomormorolo
borgoricco
borgorose
borgosandalmazzo
borgosanfelice
borgosangiacomo
borgosangiovanni
borgosanlorenzo
borgosanmartino
borgosansiro
borgosatollo
borgosesia
borgoticino
borgotossignano
borgovalbelluna
borgovalditaro
borgovalsugana
borgovelino
borgoveneto
borgovercelli
borgovirgilio
bormida
bormida
bormida
bormida
bormida
bormida
bormida
bormida
bormida genepro
bormio
bornago
bornasco
bornato
borno
boroneddu
borore
borra
borrello
borrello
borriana
borromean islands
borromeanislands
borromee
borromeo
borsellino
borso grappa
borsodelgrappa
bortigali
bortigiadas
bortolot
borutta
borzano
borzonasca
bosa
bosa marina
bosamarina
bosaro
boschetto
boschetto
boschetto miniera
boschi
boschi san anna
boschisantanna
bosco
bosco
bosco
bosco
bosco
bosco
bosco
bosco
bosco
bosco
bosco
bosco belloro
bosco caggione
bosco chiesanuova
bosco ex parmigiano
bosco marengo
bosco mesola
bosco perrotta
bosco san ippolito
bosco strisce
boscochiaro
boscochiesanuova
boscomarengo
boscone
boscone
bosconero
boscoreale
boscotrecase
bosentino migazzone
bosia
bosio
bosisio parini
bosisioparini
bosnasco
bosses
bossico
bossolasco
botricello
botrugno
botta
botta
bottagna
bottaiano
bottanuco
bottarone
botte
botte
bottega
botteghe
botteghino
botti
botti
botticino
bottidda
botto
bottrighe
bova
bova marina
bovalino
bovalino superiore
bovamarina
bovec
bovegno
boves
bovezzo
boville ernica
bovilleernica
bovino
bovio san felice
bovisa
bovisio masciago
bovisiomasciago
bovo
bovo
bovolenta
bovolone
bozen
bozen
bozen
bozen bozen
bozen dolomiti
bozenbozen
bozendolomiti
bozet
bozzente
bozzole
bozzolo
bozzone
bra
brabbia
bracca
braccagni
bracciano
bracciolini
bracigliano
braglia
braies
braies
brallo pregola
brallodipregola
branca
brancaleone
brancaleone marina
brancato
branco
brandico
brandizzo
branduzzo
branzi
branzoll
braone
brattiro
brazzacco
brazzano
brebbia
brecciaro
breda cisoni
breda piave
bredadipiave
bregano
bregano
breganze
bregenz
bregnano
breguzzo
breia
breia
breil roya
breilsurroya
brembana
brembate
brembate sopra
brembatedisopra
brembilla
brembilla
brembio
brembo
brembo
breme
brendola
brenna
brenner
brenner
brennero
brenno useria
breno
brenta
brenta
brenta
brenta
brenta
brenta
brenta
brentino belluno
brentinobelluno
brentonico
brenzone
brenzone garda
brenzonesulgarda
breo
brera
brescello
brescia
brescia
brescia gabriele annunzio
brescia montichiari
bresciagabrieledannunzio
bresciamontichiari
bresciano
bresciano
bresciano
bresega
bresimo
bressa
bressana bottarone
bressanabottarone
bressanone
bressanone
bressanone brixen
bressanonebrixen
bressanvido
bresso
breuil cervinia
breuilcervinia
brez
brezza
brezzo bedero
brezzodibedero
bri
briaglia
briale
briancon
briano
briantino
brianza
brianza
brianza
brianza
brianza
brianza
brianza
brianza
brianza
brianza
brianza
brianza
brianza
briatico
briccio
bricco
bricco favole
bricherasio
bridge
brienno
brienza
brig
briga
briga alta
briga novarese
brigaalta
briganovarese
brigida
brigida
brignano frascata
brignano gera adda
brignanofrascata
brignanogeradadda
brignole
brigo paluello
brindisi
brindisi
brindisi
brindisi
brindisi montagna
brindisi papola casale
brindisi salento
brindisimontagna
brindisipapolacasale
brindisisalento
brinzio
briona
brione
brione
briosco
brisighella
brissago
brissago valtravaglia
brissagovaltravaglia
brissogne
brittoli
brivio
brixen
brixen
brixen brixen
brixenbrixen
brn
brnik
broccostella
brogliano
brognaturo
brognoligo costalunga
brolo
brolo
brondello
brongio
broni
bronte
bronzolo
brossasco
brosso
brovello
brovello carpugnino
brovellocarpugnino
brozolo
brozzo
bruca
bruciate
brucoli
brufa
brugherio
brugine
brugnatella
brugnato
brugnera
brugneto
bruino
brumano
bruna
brunate
bruneck
bruneck
bruneck bruneck
bruneckbruneck
brunello
brunico
brunico
brunico bruneck
brunicobruneck
bruno
bruno
brusaporto
brusasco
brusati
brusciano
brusimpiano
brusio
brusnengo
brusson
bruzio
bruzio
bruzolo
bruzzano zeffirio
bruzzanozeffirio
bsl
bubano
bubbiano
bubbio
buccheri
bucchianico
bucciano
buccinasco
buccino
bucine
bucita
budapest
buddittogliu straulas
budduso
budoia
budoni
budrie
budrio
budrio
budrio
budrione
bueriis
buffalora bettole
buggerru
buggianese
buggiano
buglio monte
buglioinmonte
bugnara
buguggiate
buia
buja
bulciago
bulgarograsso
bulgheria
bulgorello
bultei
bulzi
buon albergo
buon persico
buonabitacolo
buonalbergo
buonconvento
buono
buonvicino
burago molgora
buragodimolgora
burano
burcei
bure
burgio
burgondi
burgos
burgstall
burgusio
buriasco
burolo
buronzo
busachi
busalla
busana
busano
busca
buscate
buscemi
buscoldo
buseto palizzolo
busetopalizzolo
busi
busnago
buso
busonera
bussentino
bussero
busseto
bussi tirino
bussisultirino
busso
bussolengo
bussoleno
busta
bustighera
busto arsizio
busto arsizio
busto garolfo
bustoarsizio
bustogarolfo
bustone
butera
buti
buttapietra
buttigliera alta
buttigliera asti
buttiglieraalta
buttiglieradasti
buttrio
bzo
c.da ponticello
ca acquabuona
ca andrea
ca baglioni san dono
ca ballarin
ca caroli
ca corner
ca fabbri
ca fusino
ca gallo
ca lino
ca morosini
ca onorai
ca oppi
ca rainati
ca sabbioni
ca savio
ca sola
ca tiepolo
cabanette
cabella ligure
cabellaligure
cabiaglio
cabiate
cabras
caccamo
cacciatori stella
caccivio
caccuri
cade gaida
cadegliano viconago
cadeglianoviconago
cadelbosco sopra
cadelbosco sotto
cadelboscodisopra
cadenabbia
cadeo
caderzone terme
caderzoneterme
cadignano
cadilana
cadine
cadipietra
cadiroggio
cadoneghe
cadorago
cadorago caslino piano
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore
cadore cortina
cadorna
cadrezzate osmate
cadrezzateconosmate
cadriano
caduti
caerano san marco
caeranodisanmarco
cafasse
cafasso borgo nuovo
caffaro
cag
caggiano
caggione
cagli
cagliari
cagliari
cagliari
cagliari elmas
cagliarielmas
caglio
cagnano
cagnano amiterno
cagnano varano
cagnanoamiterno
cagnanovarano
cagnes mer
cagnessurmer
cagno
cagno
cagno
cagnola
caianello
caiano
caiazzo
caines
caino
caiolo
caira
cairano
cairate
cairo
cairo
cairo montenotte
cairoli
cairomontenotte
caivano
cajetani
cala gonone
cala sinzias
cala volpe
calabra
calabra
calabre
calabre centrale
calabria
calabria
calabria
calabria
calabria centrale
calabria stretto
calabritto
calabro
calabro
calabro
calabro
calabro
calabro
calabro
calabro
calabro
caladivolpe
calagonone
calalunga pietragrande
calalzo cadore
calalzo pieve cadore cortina
calalzodicadore
calalzopievedicadorecortina
calamandrana
calamonaci
calangianus
calanna
calarco
calasca castiglione
calascacastiglione
calascibetta
calascio
calasetta
calasinzias
calata porta massa
calatabiano
calatafimi segesta
calatafimisegesta
calavena
calavino
calcara
calcarelli
calcata
calcea
calceranica lago
calceranicaallago
calchera frontale
calci
calciano
calcinaia
calcinate
calcinate pesce
calcinato
calcinelli
calcio
calco
caldana
caldana
caldarette
caldari
caldaro strada vino
caldarola
caldarosullastradadelvino
calderara reno
calderaradireno
calderari
calderino
caldes
caldierino rota
caldiero
caldine
caldogno
caldonazzo
caleipo sossai
calendasco
calende
calenzano
calepio
caleppio
calerno
calestano
caletta
calice cornoviglio
calice ligure
calicealcornoviglio
caliceligure
california
california
calignano
calimera
calimera
calitri
calizzano
callabiana
callalta
callalta
callianetto
calliano
calliano monferrato
callianomonferrato
calmasino
calnova fiorentina
calo
calogero
calolziocorte
calopezzati
calore
calore
calosso
caloveto
calozzo
caltabellotta
caltagirone
caltana
caltanissetta
caltavuturo
caltignaga
calto
caltrano
caluri
calusco adda
caluscodadda
caluso
calvagese riviera
calvagesedellariviera
calvanese
calvanico
calvatone
calvello
calvene
calvenzano
calvenzano
calvera
calvi
calvi
calvi risorta
calvi umbria
calvidellumbria
calvignano
calvignasco
calvirisorta
calvisano
calvisi
calvisio
calvisio
calvizzano
calzana
calzata
camagna monferrato
camagnamonferrato
camaiore
camaiore
camairago
camalo
camandona
camarda
camastra
camastra
camastra
camazzole
cambiago
cambiano
cambiano
cambiasca
cambio
cambroso
camburzano
camerana
camerano
camerano
camerano casasco
cameranocasasco
camerata cornello
camerata nuova
camerata picena
cameratacornello
cameratanuova
cameratapicena
camere
cameri
cameriano
camerina
camerino
camerlona
camerota
camerota
camigliano
camigliano
camigliatello silano
camilleri vallelata
caminata
caminetto
camini
camino
camino tagliamento
caminoaltagliamento
camisano
camisano vicentino
camisanovicentino
camisasca
cammarata
camnago boscone
camo
camogli
camoneone
campagna
campagna
campagna
campagna
campagna
campagna lupia
campagnalupia
campagnano
campagnano roma
campagnanodiroma
campagnatico
campagnola
campagnola
campagnola
campagnola cremasca
campagnola emilia
campagnolacremasca
campagnolaemilia
campalto
campana
campanarello
campanella gianforma
campania
campania
campania
campania
campania
campanile
campanile
campano
campano
campano scrima
camparada
campegine
campeglio
campello clitunno
campellosulclitunno
campertogno
campese
campi bisenzio
campi flegrei
campi salentina
campiano
campibisenzio
campiglia
campiglia berici
campiglia cervo
campiglia marittima
campigliacervo
campigliadeiberici
campigliamarittima
campigliano
campiglio
campiglione
campiglione fenile
campiglionefenile
campinola
campione italia
campioneditalia
campisalentina
campitello
campitello
campitello fassa
campitello matese
campitellodifassa
campitellomatese
campli
campo
campo
campo
campo
campo
campo
campo
campo
campo calabro
campo canneto
campo carlo magno
campo carne
campo elba
campo felice
campo fiori
campo giove
campo jemini
campo ligure
campo limpido favale
campo marte
campo pietra
campo san martino
campo tizzoro
campo trens
campo tures
campobasso
campobello licata
campobello mazara
campobellodilicata
campobellodimazara
campobernardo
campocalabro
campocarlomagno
campocavallo
campochiaro
campochiesa
campocroce
campodarsego
campodenno
campodigiove
campodimarte
campodimele
campodimele
campodipietra
campoditrens
campodolcino
campodoro
campofelice
campofelice fitalia
campofelice roccella
campofelicedifitalia
campofelicediroccella
campofilone
campofiorenzo california
campofiorito
campoformido
campofranco
campogalliano
campolasta
campolattaro
campoleone
campoli appennino
campoli monte taburno
campoli panetta
campoliappennino
campolidelmontetaburno
campolieto
campoligure
campolongo
campolongo
campolongo brenta
campolongo maggiore
campolongo maggiore liettoli
campolongo tapogliano
campolongo torre cavenzano
campolongomaggiore
campolongotapogliano
campolungo villa san antonio
campomaggiore
campomaggiore san luca
campomarino
campomarino
campomarino maruggio
campomarinodimaruggio
campomorone
camponellelba
camponogara
campopino
campora
campora san giovanni
camporeale
camporgiano
camporinaldo
camporosso
camporosso valcanale
camporotondo etneo
camporotondo fiastrone
camporotondodifiastrone
camporotondoetneo
camportaccio
camposampiero
camposampiero
camposanmartino
camposano
camposanto
campospinoso albaredo
campospinosoalbaredo
campotosto
campotures
campoverde
campovico
camucia cortona
camucia monsigliolo
camuciacortona
camugnano
camuno
camuno
canal san bovo
canale
canale agordo
canale monterano
canale nuovo
canale san cristoforo
canaledagordo
canalello
canalemonterano
canalicchio
canalsanbovo
canaro
canavaccio
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese
canavese superiore
canazei
cancellara
cancelli
cancelliera massimetta pantanelle
cancello
cancello
cancello arnone
cancelloedarnone
canda
candela
candelara
candelo
candelu
candia
candia canavese
candia lomellina
candiacanavese
candialomellina
candiana
candida
candido
candidoni
candiolo
canegrate
canelli
canepina
caneva
caneva tolmezzo
canezza
canicatti
canicattini bagni
canicattinibagni
caniezza
canino
canischio
canistro
canistro inferiore
canna
cannaiola
cannalonga
cannara
canne
cannelli
cannero riviera
canneroriviera
cannes
cannes mandelieu
cannesmandelieu
canneto
canneto
canneto
canneto
canneto oglio
canneto pavese
cannetopavese
cannetosulloglio
cannigione
cannistra
cannizzaro favara
cannobina
cannobio
cannole
cannuzzo
canolo
canolo
canonica
canonica adda
canonicadadda
canosa puglia
canosa sannita
canosadipuglia
canosasannita
canosio
canossa
canova
canova san zeno
canove
canove roana
cansano
cantagallo
cantagrillo casalguidi
cantalice
cantalupa
cantalupo
cantalupo
cantalupo ligure
cantalupo sabina
cantalupo sannio
cantalupoinsabina
cantalupoligure
cantaluponelsannio
cantarana
cantello
canterano
canterano
cantiano
cantinella
cantoira
canton
canton madonna
cantone
cantone
cantone
cantu
cantu asnago
canzano
canzian isonzo
canzo
canzolino
caomaggiore
caorle
caorso
cap ail
cap antibes
cap ferrat
cap martin
capaccio paestum
capaccio scalo
capacciopaestum
capaci
capalbio
capalbio scalo
capanelle
capanne prato cinquale
capanni
capannoli
capannori
capdail
capdantibes
capena
capergnanica
capestrano
capezzano cologna
capezzano inferiore
capferrat
capiago intimiano
capiago intimiano olmeda
capiagointimiano
capirro
capistrano
capistrello
capitan loreto
capitano
capitello
capitello
capitignano
capitignano
capitolo
capizzi
capizzone
capo
capo
capo
capo
capo
capo
capo coda cavallo
capo mazzo
capo orlando
capo passero
capo ponte
capo rizzuto
capo rizzuto
capo spulico
capo testa
capo vaticano
capocodacavallo
capocolle
capodarco
capodichino
capodimonte
capodimonte
capodiponte
capodistria
capodorlando
capodrise
capofiume
capolago
capoliveri
capolona
caponago
caporciano
caporetto
caporiacco
caposele
capoterra
capotesta
capoue
capovalle
capovaticano
capovilla castello
cappadocia
capparuccia
cappella
cappella
cappella cantone
cappella maggiore
cappella morrone
cappella picenardi
cappellacantone
cappelladepicenardi
cappellamaggiore
cappelle
cappelle tavo
cappellesultavo
cappelletta
cappelletta
cappelluccia
cappone
capracotta
capraia isola
capraia limite
capraiaelimite
capraiaisola
capralba
capranica
capranica prenestina
capranicaprenestina
caprara
caprara abruzzo
caprarica lecce
capraricadilecce
caprarola
caprauna
caprecano
caprese michelangelo
capresemichelangelo
caprezzo
capri
capri
capri
capri leone
capri leone
capri marina grande
capriana
capriano
capriano colle
caprianodelcolle
capriata orba
capriatadorba
capriate san gervasio
capriatesangervasio
capriati volturno
capriatiavolturno
capriccioli
caprie
capriglia
capriglia
capriglia irpina
caprigliairpina
capriglio
caprile
caprileone
caprimarinagrande
caprino bergamasco
caprino veronese
caprinobergamasco
caprinoveronese
caprioli
capriolo
capriva friuli
caprivadelfriuli
caprona
capua
capua vetere
capurso
caracciolo
caraffa bianco
caraffa catanzaro
caraffadelbianco
caraffadicatanzaro
caraglio
caramagna piemonte
caramagnapiemonte
caramanico terme
caramanicoterme
carano
carano
carapelle
carapelle calvisio
carapellecalvisio
carasco
carassai
carate brianza
carate urio
caratebrianza
carateurio
caravaggio
caravaggio
caravate
caraverio
caravino
caravonica
carbognano
carbonara
carbonara nola
carbonara po
carbonara scrivia
carbonara ticino
carbonaraalticino
carbonaradinola
carbonarascrivia
carbonate
carbone
carbonera
carbonia
carcare
carceri
carchitti
carcina
carcoforo
cardano
cardano
cardano campo
cardanoalcampo
carde
cardedu
cardeto
cardezza
cardile
cardinale
cardinale
cardito
carducci
carducci
caredia lacco
careggi
careggine
carella mariaga
carema
carenno
carentino
careri
caresana
caresanablot
carezza
carezzano
carezzano maggiore
carfizzi
cargeghe
cargnacco
cargnacco
caria
cariano
cariati
carida
carife
carifi torello priscoli
carignano
carignano
carillia
carimate
carimate
carinaro
carini
carinola
carisio
carisolo
carita
carlantino
carlazzo
carlentini
carlentini nord
carlino
carlo
carlo
carlo
carlo
carlo arena
carlo canavese
carlo condofuri marina
carlo magno
carloforte
carlopoli
carlotta
carmagnola
carmiano
carmignanello
carmignano
carmignano
carmignano brenta
carmignanodibrenta
carnago
carnate
carne
carnello
carnico
carnico
carnico
carnico
carobbio
carobbio angeli
carobbiodegliangeli
carolei
caroli
carona
caronia
caronia
caronno pertusella
caronno varesino
caronnopertusella
caronnovaresino
caronti
caropepe
carosino
carovigno
carovilli
carpacco
carpaneto piacentino
carpanetopiacentino
carpanzano
carpasio
carpasio
carpegna
carpena
carpena
carpeneda
carpenedo
carpenedolo
carpeneto
carpeneto
carpesica
carpi
carpi
carpiano
carpignano
carpignano salentino
carpignano sesia
carpignanosalentino
carpignanosesia
carpinello
carpineti
carpineto nora
carpineto romano
carpineto sinello
carpinetodellanora
carpinetoromano
carpinetosinello
carpino
carpinone
carpugnino
carraia
carraie
carrara
carrara
carrara
carrara pontenuovo
carrara san giorgio
carrare
carre
carrega ligure
carregaligure
carretto
carro
carrodano
carrosio
carrozziere
carru
carruba
carrubazza motta
carrubbo
carso
carsoli
carteria sesto
cartiera stazione
cartigliano
cartignano
cartoceto
cartosio
cartura
carugate
carugo
carunchio
carvacco
carvico
carzago riviera
carzano
casa diavolo
casa ponte
casa rocco amato
casa san
casabianca
casabona
casaburi
casacalenda
casacanditella
casacastalda
casacorba
casagiove
casaglia
casaglia
casal bertone
casal cermelli
casal lumbroso
casal palocco
casal pazzi
casal principe
casal velino
casal velino
casalanguida
casalattico
casalazzara
casalbagliano
casalbellotto
casalbeltrame
casalbordino
casalbore
casalborgone
casalborsetti
casalbuono
casalbuttano uniti
casalbuttanoeduniti
casalcermelli
casalciprano
casaldiprincipe
casalduni
casale
casale
casale
casale
casale
casale
casale
casale
casale
casale corte cerro
casale cremasco vidolasco
casale litta
casale madonna
casale marittimo
casale mezzani
casale monferrato
casale scodosia
casale sile
casalecchio reno
casalecchiodireno
casalecortecerro
casalecremascovidolasco
casalediscodosia
casaleggio boiro
casaleggio novara
casaleggioboiro
casaleggionovara
casalelitta
casalemarittimo
casalemonferrato
casaleone
casalesulsile
casaletto ceredano
casaletto lodigiano
casaletto sopra
casaletto spartano
casaletto vaprio
casalettoceredano
casalettodisopra
casalettolodigiano
casalettospartano
casalettovaprio
casalfiumanese
casalgrande
casalgrasso
casalguidi
casali
casali
casali
casali manco
casali san potito
casalidelmanco
casalincontrada
casalini
casalino
casalmaggiore
casalmaiocco
casalmorano
casalmoro
casalnoceto
casalnuovo monterotaro
casalnuovo napoli
casalnuovodinapoli
casalnuovomonterotaro
casaloldo
casalone
casalpusterlengo
casalromano
casalserugo
casaluce
casalvecchio puglia
casalvecchio siculo
casalvecchiodipuglia
casalvecchiosiculo
casalvelino
casalvieri
casalvolone
casalzuigno
casamarciano
casamassella
casamassima
casamicciola
casamicciola terme
casamicciolaterme
casamorcia
casan arsie
casandrino
casano dogana isola
casanova
casanova
casanova
casanova elvo
casanova lerrone
casanova lonati
casanova morbasco
casanova torre
casanovaelvo
casanovalerrone
casanovalonati
casape
casapesenna
casapinta
casaprota
casapulla
casarano
casarea
casargo
casarile
casarsa delizia
casarsadelladelizia
casarza ligure
casarzaligure
casasco
casasco
casasco intelvi
casate
casateia
casatenovo
casatisma
casauria
casauria
casavatore
casavecchia
casavitola
casazza
cascano
cascata marmore
cascatadellemarmore
cascia
casciago
casciana terme lari
cascianatermelari
casciano
casciano
casciano bagni
casciano val pesa
cascina
cascina elisa
cascina nuova
cascina restelli
cascina valle stazione carimate
cascinagrossa
cascinare
cascinare
cascinazza
cascine calderari
cascine capri
cascine croce
cascine maggio
cascine san pietro
cascinette ivrea
cascinettedivrea
casco
case badioli
case bazzano
case bernardi
case bruciate
case campoli panetta
case cibba sciascia crocifisso tondarella virano
case cocconi
case coppito 3
case dosa
case manzoni pascolo coroldo
case molino
case nuove
case nuove
case nuove
case nuove
case nuove russo
case sassa nsi
casei gerola
caseigerola
caselette
casella
caselle
caselle
caselle
caselle
caselle
caselle
caselle
caselle landi
caselle lurani
caselle pittari
caselle torinese
caselleinpittari
casellelandi
casellelurani
caselletorinese
casello morti
casentino
caseo
caserana
caserta
caserta
caserta
caserta
caserte
caserte
casette
casette
casette
casette ete
casette verdini
casi
casier
casies
casignana
casina
casine
casine perignano spinelli
casini
casinina
casio
casirate adda
casiratedadda
caslano
caslino erba
caslino piano
caslinoderba
casnate bernate
casnateconbernate
casnigo
casola
casola lunigiana
casola napoli
casola valsenio
casoladinapoli
casolainlunigiana
casolavalsenio
casole bruzio
casole elsa
casoledelsa
casoli
casoli
casone
casone
casoni
casorate primo
casorate sempione
casorateprimo
casoratesempione
casorezzo
casoria
casorzo monferrato
casorzomonferrato
casotto
casottole
casperia
caspoggio
cassa
cassacco
cassago brianza
cassagobrianza
cassama
cassano
cassano
cassano adda
cassano ionio
cassano irpino
cassano magnago
cassano murge
cassano spinola
cassano valcuvia
cassanoallionio
cassanodadda
cassanodellemurge
cassanoirpino
cassanomagnago
cassanospinola
cassanovalcuvia
cassaro
cassiano
cassiano
cassiano
cassibile
cassiglio
cassina fra martino
cassina pecchi
cassina rizzardi
cassina valsassina
cassinadepecchi
cassinarizzardi
cassinasco
cassinavalsassina
cassine
cassinelle
cassinelle concentrico
cassinetta lugagnano
cassinettadilugagnano
cassino
cassino
cassino alberi
casso
cassola
cassolnovo
castagna
castagna
castagnaro
castagneto carducci
castagneto carducci
castagneto po
castagnetocarducci
castagnetopo
castagnito
castagnole
castagnole lanze
castagnole monferrato
castagnole piemonte
castagnoledellelanze
castagnolemonferrato
castagnolepiemonte
castagnolo minore
castalda
castana
castanea furie
castano primo
castanoprimo
casteggio
castegnato
castegnero
castegnero
castel aiano
castel aquila
castel ario
castel azzano
castel baronia
castel boglione
castel bolognese
castel bosco
castel campagnano
castel casio
castel castagna
castel chiodato
castel condino
castel focognano
castel frentano
castel fusano
castel fusano ostia antica
castel gabbiano
castel gandolfo
castel giorgio
castel giudice
castel goffredo
castel guelfo bologna
castel ieri
castel iudica
castel ivano
castel lama
castel leva
castel lucio
castel madama
castel maggiore
castel mella
castel monte
castel monte
castel morrone
castel piano
castel rio
castel ritaldi
castel rocchero
castel romano designer outlet
castel rozzone
castel san angelo
castel san elia
castel san giorgio
castel san giovanni
castel san lorenzo
castel san niccolo
castel san pietro romano
castel san pietro terme
castel san vincenzo
castel sangro
castel sasso
castel tora
castel tusa
castel viscardo
castel vittorio
castel volturno
castelbaldo
castelbaronia
castelbelforte
castelbellino
castelbello
castelbello ciardes
castelbellociardes
castelbianco
castelboglione
castelbolognese
castelbottaccio
castelbuono
castelcampagnano
castelcastagna
castelceriolo
castelcivita
castelcondino
castelcovati
castelcucco
casteldaccia
casteldaiano
casteldario
casteldarne
casteldazzano
casteldelci
casteldelfino
casteldelgiudice
casteldelmonte
casteldelmonte
casteldelpiano
casteldelrio
casteldicasio
casteldidone
casteldiieri
casteldiiudica
casteldilama
casteldilucio
casteldisangro
casteldisasso
castelditora
castelfalfi
castelferrato
castelferrato
castelfidardo
castelfiorentino
castelfocognano
castelfondo
castelforte
castelfranci
castelfranco emilia
castelfranco miscano
castelfranco piandisco
castelfranco sopra
castelfranco sotto
castelfranco veneto
castelfrancodisotto
castelfrancoemilia
castelfrancoinmiscano
castelfrancopiandisco
castelfrancoveneto
castelfrentano
castelgabbiano
castelgandolfo
castelgerundo
castelgiorgio
castelgoffredo
castelgomberto
castelgrande
castelguelfodibologna
castelguglielmo
castelguidone
castelivano
castell alfero
castell arquato
castell azzara
castell umberto
castella
castella
castellabate
castellabate
castellabate
castellace
castellafiume
castellalfero
castellalto
castellammare golfo
castellammare stabia
castellammare stabia
castellammaredelgolfo
castellammaredistabia
castellamonte
castellana
castellana
castellana
castellana grotte
castellana sicula
castellanagrotte
castellanasicula
castellaneta
castellaneta marina
castellanetamarina
castellania coppi
castellaniacoppi
castellano
castellano
castellanza
castellar
castellar guidobono
castellarano
castellarguidobono
castellaro
castellaro
castellarquato
castellazzara
castellazzo
castellazzo barzi
castellazzo bormida
castellazzo novarese
castellazzobormida
castellazzonovarese
castelleone
castelleone suasa
castelleonedisuasa
castellero
castelletto
castelletto
castelletto branduzzo
castelletto cervo
castelletto erro
castelletto merli
castelletto molina
castelletto monferrato
castelletto orba
castelletto po
castelletto sopra ticino
castelletto stura
castelletto uzzone
castellettocervo
castellettoderro
castellettodibranduzzo
castellettodorba
castellettomerli
castellettomolina
castellettomonferrato
castellettosopraticino
castellettostura
castellettouzzone
castelli
castelli
castelli calepio
castellicalepio
castellina chianti
castellina marittima
castellina scalo
castellinainchianti
castellinaldo alba
castellinaldodalba
castellinamarittima
castellino biferno
castellino tanaro
castellinodelbiferno
castellinotanaro
castelliri
castello
castello
castello
castello
castello
castello
castello
castello
castello
castello
castello
castello
castello
castello
castello
castello
castello
castello
castello
castello acqua
castello agogna
castello annone
castello argile
castello brianza
castello cabiaglio
castello cisterna
castello godego
castello lavazzo
castello matese
castello molina fiemme
castello monteleone
castello pratofontana
castello sforzesco
castello tesino
castello vibio
castellocabiaglio
castellodagogna
castellodargile
castellodellacqua
castellodelmatese
castellodiannone
castellodibrianza
castellodicisterna
castellodigodego
castellomolinadifiemme
castellosforzesco
castellotesino
castellucchio
castelluccio
castelluccio inferiore
castelluccio sauri
castelluccio superiore
castelluccio valmaggiore
castellucciodeisauri
castelluccioinferiore
castellucciosuperiore
castellucciovalmaggiore
castellumberto
castelluzzo
castelmadama
castelmaggiore
castelmagno
castelmarte
castelmassa
castelmassimo
castelmauro
castelmella
castelmezzano
castelminio
castelmola
castelmorrone
castelnovetto
castelnovo
castelnovo bariano
castelnovo friuli
castelnovo ne monti
castelnovo sotto
castelnovobariano
castelnovodelfriuli
castelnovodisotto
castelnovonemonti
castelnuovo
castelnuovo
castelnuovo
castelnuovo
castelnuovo
castelnuovo belbo
castelnuovo berardenga
castelnuovo bocca adda
castelnuovo bormida
castelnuovo bozzente
castelnuovo calcea
castelnuovo ceva
castelnuovo cilento
castelnuovo conza
castelnuovo daunia
castelnuovo don bosco
castelnuovo elsa
castelnuovo farfa
castelnuovo fogliani
castelnuovo garda
castelnuovo garfagnana
castelnuovo magra
castelnuovo misericordia
castelnuovo nigra
castelnuovo parano
castelnuovo porto
castelnuovo rangone
castelnuovo sabbioni
castelnuovo scrivia
castelnuovo val cecina
castelnuovo vomano
castelnuovobelbo
castelnuovoberardenga
castelnuovoboccadadda
castelnuovobormida
castelnuovobozzente
castelnuovocalcea
castelnuovocilento
castelnuovodelgarda
castelnuovodelladaunia
castelnuovodiceva
castelnuovodiconza
castelnuovodifarfa
castelnuovodigarfagnana
castelnuovodiporto
castelnuovodivaldicecina
castelnuovodonbosco
castelnuovomagra
castelnuovonigra
castelnuovoparano
castelnuovorangone
castelnuovoscrivia
castelpagano
castelpagano
castelpetroso
castelpizzuto
castelplanio
castelpoto
castelraimondo
castelritaldi
castelrocchero
castelromano
castelromanodesigneroutlet
castelrotto
castelrotto
castelrozzone
castelsangiorgio
castelsangiovanni
castelsanlorenzo
castelsanniccolo
castelsanpietroromano
castelsanpietroterme
castelsantangelo
castelsantangelo nera
castelsantangelosulnera
castelsantelia
castelsanvincenzo
castelsaraceno
castelsardo
castelseprio
castelsilano
castelspina
casteltermini
casteltodino
castelveccana
castelvecchio
castelvecchio calvisio
castelvecchio pascoli
castelvecchio rocca barbena
castelvecchio subequo
castelvecchiocalvisio
castelvecchiodiroccabarbena
castelvecchiosubequo
castelvenere
castelverde
castelverde
castelverrino
castelvetere calore
castelvetere val fortore
castelvetereinvalfortore
castelveteresulcalore
castelvetrano
castelvetro modena
castelvetro piacentino
castelvetrodimodena
castelvetropiacentino
castelviscardo
castelvisconti
castelvittorio
castelvolturno
castenaso
castenedolo
casterno
castiadas
castiglion bosco
castiglion fibocchi
castiglion fiorentino
castiglioncello
castiglioncello
castigliondelbosco
castiglione
castiglione
castiglione adda
castiglione casauria
castiglione chiavarese
castiglione cosentino
castiglione falletto
castiglione garfagnana
castiglione genovesi
castiglione intelvi
castiglione lago
castiglione mantovano
castiglione messer marino
castiglione messer raimondo
castiglione olona
castiglione orcia
castiglione pepoli
castiglione pescaia
castiglione sicilia
castiglione stiviere
castiglione teverina
castiglione tinella
castiglione torinese
castiglione valle
castiglioneacasauria
castiglionechiavarese
castiglionecosentino
castiglionedadda
castiglionedeipepoli
castiglionedelgenovesi
castiglionedellago
castiglionedellapescaia
castiglionedellestiviere
castiglionedigarfagnana
castiglionedisicilia
castiglionedorcia
castiglionefalletto
castiglioneinteverina
castiglionemessermarino
castiglionemesserraimondo
castiglioneolona
castiglionetinella
castiglionetorinese
castiglionfibocchi
castiglionfiorentino
castignano
castilenti
castino
castion
castione
castione andevenno
castione presolana
castioneandevenno
castionedellapresolana
castionetto
castions
castions mura
castions strada
castionsdistrada
castiraga vidardo
castiragavidardo
casto
castorano
castrese
castrezzato
castri lecce
castridilecce
castrignano capo
castrignano greci
castrignanodegreci
castrignanodelcapo
castro
castro
castro
castro
castro
castro
castro volsci
castrocaro terme
castrocaro terme terra sole
castrocarotermeeterradelsole
castrocielo
castrodeivolsci
castrofilippo
castrolibero
castromediano
castronno
castronovo sicilia
castronovodisicilia
castronuovo san andrea
castronuovodisantandrea
castropignano
castroreale
castroregio
castrovillari
castrozza
castrozza
casuzze finaiti n
cataeggio
cataldo
cataldo
cataldo
cataldo
catane
catane
catane centrale
catane fontanarossa
catane vincenzo bellini
catanecentrale
catanefontanarossa
catanevincenzobellini
catania
catania
catania
catania
catania
catania centrale
catania fontanarossa
catania vincenzo bellini
cataniacentrale
cataniafontanarossa
cataniavincenzobellini
catanzaro
catanzaro
catanzaro lido
catanzarolido
catena
catena
catena sottana
catenanuova
caterina
caterina
caterina albanese
caterina este
caterina ionio
caterina ionio marina
caterina valfurva
caterina villarmosa
catignano
catino
catola
catone
cattaneo
cattolica
cattolica eraclea
cattolicaeraclea
catullo
caucana finaiti casuzze finaiti n
caudina
caudio
caulonia
caulonia marina
cautano
cava
cava
cava aliga
cava cuculera nobile
cava manara
cava manara
cava tirreni
cavacurta
cavadetirreni
cavaglia
cavaglietto
cavaglio agogna
cavaglio spoccia
cavagliodagogna
cavagnano
cavagnolo
cavaion veronese
cavaione
cavaionveronese
cavalcaselle
cavalese
cavalese
cavalieri
cavallasca
cavalleri fumeri
cavallerleone
cavallermaggiore
cavallina
cavallino
cavallino
cavallino treporti
cavallinotreporti
cavallirio
cavallo
cavallo
cavamanara
cavareno
cavargna
cavargna
cavargna
cavaria premezzo
cavariaconpremezzo
cavarzere
cavasagra
cavaso tomba
cavasodeltomba
cavasso nuovo
cavassonuovo
cavatore
cavazzo carnico
cavazzocarnico
cavazzona
cave
cave
cave
cavedago
cavedine
cavenago adda
cavenago brianza
cavenagodadda
cavenagodibrianza
cavenzano
cavernago
caves
cavezzo
cavi casalone
cavi lavagna
cavidilavagna
cavin botti
cavino
caviola
cavizzana
cavo
cavola
cavolano schiavoi
cavoli
cavoni ginestreto
cavora lenticchia
cavoti
cavour
cavour
cavour
cavour
cavriago
cavriana
cavrie
cavriglia
cazzago brabbia
cazzago ex polo
cazzago san martino
cazzagobrabbia
cazzagosanmartino
cazzano san andrea
cazzano tramigna
cazzanoditramigna
cazzanosantandrea
ceccano
cecchina
cecchini
ceccolini
cecilia
cecima
cecina
cecina
cecina
cecina
cecina
cecina mare
cecinamare
cedegolo
cedessano
cedrasco
cedro
cedro
cefala diana
cefaladiana
cefalu
cefalu
ceggia
ceglie messapica
cegliemessapica
celano
celano
celat san tomaso agordino
celatica tolari
celenza trigno
celenza valfortore
celenzasultrigno
celenzavalfortore
celerina
celico
celiera
cella
cella dati
cella monte
celladati
cellamare
cellamonte
cellara
cellarengo
cellatica
celle
celle
celle bulgheria
celle enomondo
celle ligure
celle macra
celle san vito
celledibulgheria
celledimacra
celledisanvito
celleenomondo
celleligure
celleno
cellere
cellino attanasio
cellino san marco
cellinoattanasio
cellinosanmarco
cellio breia
cellioconbreia
cellole
cellore
cembra lisignago
cembralisignago
cenadi
cenaia
cenate sopra
cenate sotto
cenatesopra
cenatesotto
cencenighe agordino
cencenigheagordino
cendon
cene
ceneselli
cengio
cengio
ceniga
centa san nicolo
centallo
centese
centinale
centinarola
cento
cento
cento
centobuchi
centola
centrache
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale
centrale av
centro
centro
centro tre denari
centro urbano
centro valle intelvi
centrovalleintelvi
centuripe
ceolini
cepagatti
ceparana carpena
cepina
ceppagna
ceppaloni
ceppino
ceppo morelli
ceppomorelli
ceprano
ceq
cerami
ceramida pellegrina
ceranesi
cerano
cerano intelvi
ceranodintelvi
ceranova
ceraso
cerasolo
cerbaia
cerbara
cercemaggiore
cercenasco
cercepiccola
cerchiara
cerchiara calabria
cerchiaradicalabria
cerchio
cercino
cercivento
cercola
cerda
cerea
cereda cozza cornedo
cereda ramate
ceredano
ceredello
ceregnano
cerello battuello
cerenzia
ceres
ceresane curanuova
ceresara
cerese
cereseto
ceresio
ceresole alba
ceresole reale
ceresolealba
ceresolereale
cereta
cerete
cerete basso
ceretto lomellina
cerettolomellina
cerfignano
cergnago
ceriale
ceriana
ceriano laghetto
cerianolaghetto
cerignale
cerignola
cerignone
cerisano
cerlongo
cermelli
cermenate
cermes
cermignano
cerneglons
cernobbio
cernusco lombardone
cernusco naviglio
cernuscolombardone
cernuscosulnaviglio
cerone
cerqueto
cerqueto
cerquotti madonna piano
cerratina
cerrelli
cerreto
cerreto
cerreto
cerreto
cerreto asti
cerreto castello
cerreto esi
cerreto grue
cerreto guidi
cerreto laziale
cerreto sannita
cerreto spoleto
cerretodasti
cerretodesi
cerretodispoleto
cerretogrue
cerretoguidi
cerretolaziale
cerretosannita
cerretti
cerretto langhe
cerrettolanghe
cerri aprano
cerrina
cerrina monferrato
cerrinamonferrato
cerrione
cerro
cerro
cerro lambro
cerro maggiore
cerro tanaro
cerro veronese
cerro volturno
cerroallambro
cerroalvolturno
cerromaggiore
cerrotanaro
cerroveronese
cersosimo
certaldo
certenoli
certosa
certosa pavia
certosadipavia
cerva
cervara
cervara roma
cervaradiroma
cervarese san croce
cervaresesantacroce
cervarezza
cervaro
cervasca
cervatto
cerveno
cervere
cervesina
cerveteri
cerveteri
cervia
cervicati
cervignano adda
cervignano friuli
cervignanodadda
cervignanodelfriuli
cervinara
cervinia
cervino
cervo
cervo
cervo
cervo
cerza
cerzeto
cesa
cesa
cesana
cesana brianza
cesana claviere sestrieres
cesana torinese
cesanabrianza
cesanatorinese
cesano
cesano boscone
cesano maderno
cesanoboscone
cesanomaderno
cesara
cesarea terme
cesareo
cesareo
cesario lecce
cesario panaro
cesaro
cesarolo
cesate
cese
cesena
cesena
cesenatico
cesi
cesinali
cesine
cesio
cesiomaggiore
cesolo
cessalto
cessaniti
cessapalombo
cessole
cessuta
cesta
cesuna
cetara
ceto
cetona
cetraro
cetraro marina
ceva
ceva
cevo
challand san anselme
challand san victor
challandsaintanselme
challandsaintvictor
chambave
chambery
chambery
chamois
chamonix
chamonix mont blanc
chamonixmontblanc
champdepraz
champoluc
champorcher
chantignan
charvensod
chatillon
chef lieu
cherasco
cheremule
chevalier
chez roncoz
chia
chiaffredo
chiaia
chiaiamari
chiaiano
chialamberto
chiampo
chiana
chiana
chiana
chiana
chianavasso
chianche
chianchitta pallio
chianchitta trappitello
chianciano terme
chianciano terme
chiancianoterme
chianni
chianocco
chianti
chianti
chianti
chianti
chianti
chianti
chianti
chianti
chiaramonte gulfi
chiaramontegulfi
chiaramonti
chiarano
chiaravalle
chiaravalle
chiaravalle centrale
chiaravallecentrale
chiari
chiaromonte
chiassa
chiassa tregozzano
chiasso
chiauci
chiaulis
chiavarese
chiavari
chiavari
chiavenna
chiavenna
chiaverano
chienes
chienis
chienti
chienti
chieri
chieri
chies alpago
chiesa
chiesa
chiesa
chiesa
chiesa
chiesa
chiesa
chiesa
chiesa macra
chiesa nuova
chiesa valmalenco
chiesainvalmalenco
chiesanuova
chiesanuova
chiesanuova
chiesanuova
chiesanuova
chiesanuova
chiesanuova
chiesdalpago
chiese
chiese
chiese
chiesina uzzanese
chiesinauzzanese
chiesino collodi
chiesuola
chieti
chietino
chieuti
chieve
chignolo isola
chignolo po
chignolodisola
chignolopo
chimento
chiocchio
chiodato
chioggia
chiomonte
chions
chiopris viscone
chioprisviscone
chiovenda
chirico nuovo
chirico raparo
chisone
chitignano
chiuduno
chiugiana commenda
chiuppano
chiuro
chiusa
chiusa pesio
chiusa san michele
chiusa sclafani
chiusadipesio
chiusadisanmichele
chiusaforte
chiusani
chiusanico
chiusano asti
chiusano san domenico
chiusanodasti
chiusanodisandomenico
chiusasclafani
chiusavecchia
chiusdino
chiusi
chiusi
chiusi chianciano terme
chiusi scalo
chiusi verna
chiusichiancianoterme
chiusidellaverna
chivasso
chizzola
chorio
christina groden
christina groeden
christophe
chur
chy
cia
ciaculli
ciambra
ciampino
ciampino
ciamprisco
cianciana
ciano
ciano enza
ciapela
ciardes
ciardes
ciavolo
cibba sciascia crocifisso tondarella virano
cibiana cadore
cibianadicadore
cibrone
cicagna
cicala
cicciano
cicerale
cicerone
ciciliano
cicognolo
ciconia
ciconio
ciggiano
cigliano
ciglie
ciglie
cignano
cignone
cignone
cigognola
cigole
cilavegna
cilento
cilento
cilento
cilento
cilento
cilento
cilento
cilento
cilento
ciliegi
cima
cimadolmo
cimbergo
cimbro
cime lavaredo
cimego
cimena
cimina
ciminna
cimino
cimino
cimitile
cimnago
cimolais
cimone
cimone
cimoneri
cimpello
cinaglio
cinecitta
cinella
cineto romano
cinetoromano
cingia botti
cingiadebotti
cingoli
cingoli
cinigiano
cinisello balsamo
cinisellobalsamo
cinisi
cino
cinquale
cinque strade cimpello
cinque terre
cinquefrondi
cinquegrana
cinqueterre
cintano
cinte tesino
cintello
cintetesino
cinto caomaggiore
cinto euganeo
cintocaomaggiore
cintoeuganeo
cintolese
cinzano
cinzano
ciorani
ciorlano
cipirello
cipolleto
cipressa
cipriano
cipriano aversa
cipriano picentino
cipriano po
cipriano san barbara centinale
circello
circeo
circuit
circuit
cireglio
cirella
cirie
cirigliano
cirignano
cirimido
ciro
ciro marina
ciro ulmi filci
ciromarina
cis
cisano bergamasco
cisano neva
cisanobergamasco
cisanosulneva
ciserano
cislago
cisliano
cismon grappa
cison valmarino
cisondivalmarino
cisoni
cissone
cisterna
cisterna
cisterna asti
cisterna latina
cisternadasti
cisternadilatina
cisternino
cite vatican
citeduvatican
citeriore
citerna
citra
citta castello
citta giardino
citta pieve
citta san angelo
citta san marino
citta vaticano
cittadella
cittadella capo
cittadellapieve
cittadelvaticano
cittadicastello
cittadisanmarino
cittaducale
cittanova
cittanova istria
cittanovadistria
cittareale
cittasantangelo
cittiglio
city
citylife
ciuffenna
civate
cive
civenna
civesio
civezza
civezzano
civiasco
cividale friuli
cividaledelfriuli
cividate camuno
cividate piano
cividatealpiano
cividatecamuno
civile
civita
civita antino
civita bagnoregio
civita castellana
civitacampomarano
civitacastellana
civitadantino
civitadibagnoregio
civitaluparella
civitanova alta
civitanova marche
civitanova sannio
civitanovadelsannio
civitanovamarche
civitaquana
civitate
civitavecchia
civitavecchia
civitavecchia
civitella
civitella agliano
civitella alfedena
civitella casanova
civitella messer raimondo
civitella paganico
civitella romagna
civitella roveto
civitella san paolo
civitella tronto
civitella val chiana
civitellaalfedena
civitellacasanova
civitelladagliano
civitelladeltronto
civitelladiromagna
civitellainvaldichiana
civitellamesserraimondo
civitellapaganico
civitellaroveto
civitellasanpaolo
civo
ciy
cizzago
cizzago
cizzago comezzano
cizzolo
claino
claino osteno
clainoconosteno
clanezzo
clarenza
classe
classe
claudio
claut
clauzetto
clavesana
claviere
claviere sestrieres
clemente
clemente
clemente
cles
cleto
clisi
clitunno
clivio
clodig
cloz
clusane
clusone
cmf
coarezza
coassolo
coassolo torinese
coassolotorinese
coast
coast
coazze
coazzolo
coccaglio
coccanile cesta
cocchiara
cocconato
cocconi
cocquio trevisago
cocquiotrevisago
cocullo
cocumola
coda cavallo
codaruina
codemondo quaresimo
codena
codevigo
codevilla
codifiume
codigoro
codisotto
codissago
codiverno
codogna cardano
codogne
codogno
codroipo
codrongianos
coeli
coggiola
coghinas
cogliate
cogne
cogoleto
cogollo
cogollo cengio
cogollodelcengio
cogolo
cogorno
cointrin
coira
coire
col lana
col san martino
cola
colazza
colbordolo
colceresa
coldragone
coldrano
colelli
colere
colfelice
colfosco
colfosco
coli
colico
colisee
coliseum
colla maffone
colla muggiasca
collagna
collalbo
collalto sabino
collaltosabino
collarmele
collazzone
colle
colle
colle
colle
colle
colle
colle
colle
colle
colle
colle anchise
colle brianza
colle campano scrima
colle diana
colle fagiano
colle farnese
colle fuori
colle isarco
colle mainello
colle monfortani
colle pino
colle piscioso
colle san lucia
colle san magno
colle san maria varano
colle sannita
colle sestriere
colle spina
colle tora
colle torre
colle umberto
colle val elsa
colle verde
colleatterrato alto
collebeato
colleberardi
collebrianza
collebrincioni
collecchio
collecorvino
collecroce
colledanchise
colledara
colledimacine
colledimezzo
colleditora
colledivaldelsa
colleferro
collefontana fontana liri inferiore
collegiove
collegno
collelavena
collelongo
collemandina
collemeto
collenocello
collepardo
collepasso
collepepe
collepietra
collepietro
colleranesco
colleretto castelnuovo
colleretto giacosa
collerettocastelnuovo
collerettogiacosa
collesalvetti
collesanmagno
collesannita
collesano
collesantalucia
colletorto
colleumberto
collevecchio
colleverde ii
colli
colli
colli cicerone
colli enea
colli metauro
colli tronto
colli velino
colli verdi
colli volturno
collialmetauro
colliano
colliavolturno
collideltronto
collina
collina
collinas
collio
collio
collio
collio
collisulvelino
colliverdi
collobiano
collodi
colloredo monte albano
colloredo monte albano lauzzana
colloredo prato
colloredodimontealbano
colmegna
colmirano
colmurano
colobraro
cologna
cologna
cologna caraverio
cologna gavazzo nuova
cologna paese
cologna spiaggia
cologna veneta
colognaveneta
cologne
cologno
cologno monzese
cologno serio
colognoalserio
colognola colli
colognolaaicolli
colognomonzese
colomba ii
colombano
colombano
colombano belmonte
colombano certenoli
colombano lambro
colombaro
colombaro timoline
colombarone
colombella
colombiera molicciara
colombo
colombo
colombo
colonna
colonna sperone
colonnella
colonno
colorina
colorno
colosimi
colosseo
colosseum
coltaro
colturano
colubro
colugna
colvalenza
colverde
colzano
colzate
comabbio
comacchio
comacina
comano
comano terme
comanoterme
comasco
comasco
comasco
comazzo
combatte
combatte
come
come
come lago
come nord lago
come san giovanni
comeana
comeglians
comelago
comelico
comelico superiore
comelicosuperiore
comenordlago
comense
comer see
comerio
comersee
comesangiovanni
comezzano
comezzano cizzago
comezzanocizzago
comignago
cominio
comino
comiso
comiso
comitini
comiziano
commenda
commessaggio
commezzadura
como
como
como lago
como lake
como nord lago
como san giovanni
comolago
comolake
comonordlago
comosangiovanni
comparati
compatri
compiano
compiobbi
complesso agave
comun nuovo
comunanza
comune
comunita
comunnuovo
cona
cona
conca
conca
conca
conca
conca campania
conca casale
conca marini
concacasale
concadeimarini
concadellacampania
concadirame
concagno
concamarise
concei
concentrico
concerviano
concesio
conche
conco
conco
concordia sagittaria
concordia secchia
concordiasagittaria
concordiasullasecchia
concorezzo
condino
condino
condofuri
condofuri marina
condove
condro
conegliano
conegliano
conero
confienza
configni
conflenti
congiunti
coni
coni
coni levaldigi
conilevaldigi
coniolo
coniolo
coniolo bricco
cono
consandolo
conscenti
conscio
conselice
conselve
consiglio rumo
consilina
conta
conte
conte
conte otto
contessa
contessa entellina
contessaentellina
conti
conti
contigliano
contovello
contrada
contrada difesa ii
contrada san anna iv
controguerra
controne
conturbia
contursi terme
contursiterme
conventello
conversano
conza
conza
conza campania
conzadellacampania
conzano
coop cento
copanello
coperchia
copersito
coperta traversagna
copertino
copiano
copparo
coppi
coppi
coppito
coppito 3
coppola
corallo
corana
corato
corbanese
corbara
corbetta
corbiglia
corbiolo
corbola
corbolone
corcagnano
corchiano
corciano
corciano pigge
corcolle
cordenons
cordignano
cordovado
coredo
coreggia
coreglia antelminelli
coreglia ghivizzano
coreglia ligure
coregliaantelminelli
coreglialigure
coreno ausonio
corenoausonio
corese terra
coretto
corfinio
corgeno
cori
coriano
coriano
coriano
corica
corigliano
corigliano calabro
corigliano otranto
corigliano rossano
corigliano scalo
coriglianodotranto
coriglianorossano
corinaldo
corinna
corio
corleone
corleto monforte
corleto perticara
corletomonforte
corletoperticara
cormano
cormons
corna imagna
cornaiano
cornaimagna
cornalba
cornale bastida
cornaleebastida
cornaredo
cornate adda
cornatedadda
cornedo
cornedo isarco
cornedo vicentino
cornedoallisarco
cornedovicentino
cornegliana
cornegliano laudense
cornegliano laudense
corneglianolaudense
cornei
corneliano alba
cornelianodalba
cornello
corneno galliano carella mariaga
corner
corniglia
corniglio
corno giovine
corno rosazzo
cornodirosazzo
cornogiovine
cornovecchio
cornoviglio
cornuda
coroldo
corone
coronella
corones
corpo cava
corpo reno
corpolo
corrado
corrado
corrado gex
corradogex
correggio
correggioli
correzzana
correzzola
corrido
corridonia
corropoli
corrubbio
corsagna
corsanico bargecchia
corsano
corsico
corsini
corsini
corsione
cortaccia strada vino
cortacciasullastradadelvino
cortaccione
cortale
cortandone
cortanze
cortazzone
corte
corte brugnatella
corte cerro
corte cortesi
corte cortesi cignone
corte franca
corte frati
corte palasio
corte palasio
cortebrugnatella
cortedecortesiconcignone
cortedefrati
cortefranca
cortemaggiore
cortemilia
corteno golgi
cortenogolgi
cortenova
cortenuova
cortenuova
cortenuova sopra
corteolona genzone
corteolonaegenzone
cortepalasio
cortese
cortesi
cortesi cignone
cortexandra
corti
corti
corticella
corticella
corticelle pieve
cortiglione
cortina
cortina ampezzo
cortina strada vino
cortinadampezzo
cortinasullastradadelvino
cortino
corto
cortoghiana
cortona
cortona
cortona
corvara
corvara
corvara badia
corvarainbadia
corvaro
corvinia
corvino san quirico
corvinosanquirico
corzano
cosa
coseano
cosentino
cosenza
cosenza
cosio arroscia
cosio valtellino
cosiodarroscia
cosiovaltellino
cosma damiano
cosmo albanese
cosniga zoppe
cosoleto
cossano belbo
cossano canavese
cossanobelbo
cossanocanavese
cossato
cosseria
cossignano
cossogno
cossoine
cossombrato
costa
costa
costa
costa amalfi
costa amalfi
costa barco
costa lambro
costa masnaga
costa mezzate
costa nobili
costa paradiso
costa rei
costa rovigo
costa san abramo
costa serina
costa smeralda
costa smeralda
costa valle imagna
costa vescovato
costa volpino
costabissara
costacciaro
costadamalfi
costadenobili
costadimezzate
costadirovigo
costalunga
costamasnaga
costano
costantino
costantino albanese
costantino calabro
costanzana
costanzo
costanzo
costaparadiso
costarainera
costarei
costaroni
costaserina
costasmeralda
costavalleimagna
costavescovato
costavolpino
coste
costermano garda
costermanosulgarda
costiera amalfitana
costieraamalfitana
costigliole asti
costigliole saluzzo
costiglioledasti
costigliolesaluzzo
cote amalfitaine
cote azur
coteamalfitaine
cotignola
cotronei
cotropagno
cottanello
country park
courchevel
courmayeur
covelo
covo
covolo levada
cozza cornedo
cozzana
cozze
cozzile
cozzo
craco
craco peschiera
crandola valsassina
crandolavalsassina
crans montana
cransmontana
cras
crati
crava
cravagliana
cravanzana
craveggia
crea
creazzo
crebbio
crecchio
credaro
credera rubbiano
crederarubbiano
crema
cremano
cremasca
cremasca
cremasco
cremasco
cremasco
cremasco
cremasco vidolasco
cremella
cremenaga
cremeno
cremia
cremignane
cremolino
cremona
cremona
cremone
cremone
cremonese
cremonese
cremonese
cremonese uniti
cremosano
crepaldo
crescentino
crescenzago
crespadoro
crespano grappa
crespellano
crespiatica
crespignaga
crespina lorenzana
crespinalorenzana
crespino
cressa
cresta
cretarola
creto
cretone
crevacuore
crevalcore
crevoladossola
crichi
crichi
crispano
crispi cavour
crispiano
crissa
crissolo
crist
cristina
cristina aspromonte
cristina bissone
cristina gela
cristina val gardena
cristina valgardena
cristoforo
cristoforo
cristoforo colombo
cristoforocolombo
crixia
croce
croce
croce
croce
croce
croce
croce
croce
croce
croce
croce arno
croce bigolina
croce camerina
croce magliano
croce sannio
croce scuole
croce serroni
crocefieschi
crocefisso
crocemosso
crocetta montello
crocetta nogare
crocettadelmontello
crocevie
croci
crociate
crocifisso tondarella virano
crodo
crognaleto
crone
cropalati
cropani
cropani marina
croppo
crosa
crosano
crosara
crosia
crosio valle
crosiodellavalle
crostolo
crotone
crotone
crotone pitagora
crotone san anna
crotonepitagora
crotonesantanna
crotta adda
crottadadda
crova
croviana
cruci
crucoli
crugnola
crv
cta
cuasso monte
cuasso piano
cuassoalmonte
cuccaro monferrato
cuccaro monferrato
cuccaro vetere
cuccarovetere
cucciago
cucco riviere
cuccurano
cuceglio
cuculera nobile
cuf
cuggiono
cugliate fabiasco
cugliatefabiasco
cuglieri
cugnoli
cumiana
cumignano naviglio
cumignanosulnaviglio
cunardo
cuneo
cuneo
cuneo
cuneo levaldigi
cuneolevaldigi
cunettone villa
cunevo
cunico
cuore
cuorgne
cupello
cupolo
cupra marittima
cupramarittima
cupramontana
cura carpignano
curacarpignano
curanuova
curcuraci
curcuris
cureggio
curiglia monteviasco
curigliaconmonteviasco
curinga
curino
curno
curon venosta
curone
curone
curonvenosta
cursi
cursolo
curtarolo
curtatone
curti
curti
cusago
cusano milanino
cusano mutri
cusanomilanino
cusanomutri
cusercoli
cusino
cusio
custonaci
custoza
cutigliano
cutigliano
cutro
cutro
cutrofiano
cuveglio
cuvio
dagnente
daiano
dairago
dall argine
dalmazzo
dalmine
damaso
dambel
dame
damiano
damiano asti
damiano colle
damiano macra
daniele friuli
daniele po
danta cadore
dantadicadore
darfo
darfo boario terme
darfoboarioterme
darzo
dasa
dati
daunia
davagna
daverio
davoli
davoli
davos
dazio
decima
decimo
decimomannu
decimoputzu
decollatura
defendente
dego
deiva marina
deivamarina
delebio
delfino
delia
delianuova
deliceto
delizia
dello
delmona
demetrio corone
demetrio ne vestini
demo
demo
demonte
denari
denice
denis
denno
dentro
depressa
dernice
derovere
deruta
dervio
desana
dese
dese
desenzano garda
desenzano garda sirmione
desenzanodelgarda
desenzanodelgardasirmione
deserto
designer outlet
designer outlet
designer outlet
designer outlet
desio
destra
destro
desulo
deutschnofen
deux alpes
devin nabrezina
devinnabrezina
diacceto
diamante
diana
diana
diano alba
diano arentino
diano castello
diano marina
diano san pietro
dianoarentino
dianocastello
dianodalba
dianomarina
dianosanpietro
diavolo
diavolo
dicomano
didero
didier
diecimo
difesa ii
dignano
dimaro
dimaro folgarida
dimarofolgarida
dinami
dipignano
diso
divignano
dizzasco
dobbiaco
doberdo lago
doberdob
doberdodellago
dodici morelli
dogaletto
dogana
dogana
dogana isola
dogato
dogliani
dogliola
dogna
dolce
dolceacqua
dolcedo
dolegna collio
dolegnadelcollio
dolegnano
dolianova
dolina
dolo
dolomiten
dolomites
dolomiti
dolomiti
dolzago
domanico
domanins
domaso
domegge cadore
domeggedicadore
domenica
domenica talao
domenica vittoria
domenico
domicella
domio
domizia
domodossola
domodossola
domus maria
domusdemaria
domusnovas
don
don
don
don bosco
dona piave
donaci
donato
donato
donato
donato
donato
donato lecce
donato milanese
donato ninea
donato val comino
dongo
donigala
donigala fenugheddu
donnalucata
donnas
donnici inferiore
donnici superiore
donnini
donnino
donnino
dono
donoratico
donori
donzella
dora
dora
dorgali
doria
doria
dorio
dorligo valle
dormelletto
dorno
dorsino
dorsino
dorzano
dosa
dosimo
dosimo
dosolo
dossena
dossi
dosso
dosso
dosso liro
dosso ville
dossobuono
dossobuono
dossodelliro
dosson
doues
dovadola
dovarese
dovera
dozza
dragonea
dragoni
drapia
drei zinnen
dreizinnen
drena
drenchia
dresano
drezzo
drizzona
drizzona
dro
dronero
drosi
drubiaglio grangia
druento
druogno
dualchi
dubbione
dubino
dubrovnik
ducenta
due carrare
due golfi
duecarrare
dueville
dugenta
dugnano
duino
duino aurisina
duinoaurisina
dumenza
duna verde
dunaverde
duno
duno
duomo
durazzano
durini
duronia
dusino san michele
dusinosanmichele
eba
eboli
eclano
edigio
edolo
egidio
egidio
egidio
egidio
egidio monte albino
egidio vibrata
egna
egnazia
eia
elba
elba
elba
elba
elba island
elba marina campo
elbaisland
elbamarinadicampo
elce
elena
elena
elena
elena irpina
elena sannita
elia
elia
elia fiumerapido
elia pianisi
elice
elicona
elini
elisa
elisabetta
elisabetta
ellera
ellera
ello
elmas
elmas
elmi
elpidio
elpidio mare
elsa
elsa
elsa
elsa
elsa
elva
elvo
ema
emanuele
emarese
emerald coast
emeraldcoast
emilia
emilia
emilia
emilia
emilia
emilia
emilia
emilia
emilia
emilia av
emilia av mediopadana
emilia mediopadana
emilia viadagola
emilie
empedocle
empedocle
empoli
empoli
empolitana
endine gaiano
endinegaiano
enea
enea
enego
enemonzo
engadin
engadin
engelberg
enna
enneberg
enneberg
enomondo
enrico forlanini
enricoforlanini
entellina
entracque
entratico
entreves
envie
enza
enza
enza
eolie
eolie
epiro
episcopia
eppan weinstrasse
eppananderweinstrasse
equense
equo
era
eraclea
eraclea
eraclea mare
eraclea minoa
eracleamare
eracleaminoa
erba
erba
erba
erbe
erbezzo
erbognone
erbusco
erchie
ercolano
ercole
ercole
eremo
erice
erli
ermete
ernica
erro
erto casso
ertoecasso
erula
erve
esanatoglia
esaro
esca
escalaplano
escolca
esenta
esi
esine
esino
esino lario
esinolario
esperia
esporlatu
este
este
este
este
estense
estensi
esterzili
etabloz
ete
ete
ete caldarette
etna
etnea
etneo
etneo
etneo
etroubles
eubea
eufemia
eufemia aspromonte
eufemia fonte
eufemia lamezia
eufemia maiella
euganeo
euganeo
eulalia
eupilio
eur
euroairport
europa
eusanio
eusanio forconese
eusanio sangro
eusebio
evandro
evangelista
evangelisti rubino
evian bains
evianlesbains
ex parmigiano
ex polo
exilles
exupery
eze
ezzelini
ezzelino
fabbri
fabbrica
fabbrica curone
fabbrica durini
fabbricacurone
fabbriche vallico
fabbriche vergemoli
fabbrichedivergemoli
fabbrico
fabbro
fabiasco
fabriano
fabrica roma
fabricadiroma
fabrizia
fabrizio
fabro
fabro scalo
facen travagola
fae
faedis
faedo
faedo valtellino
faedovaltellino
faella
faenza
faenza
faeto
fagagna
fagagna
fagare
faggeto lario
faggetolario
faggiano
fagiano
fagnano alto
fagnano castello
fagnano olona
fagnanoalto
fagnanocastello
fagnanoolona
fagnigola
fai paganella
faiano
faiano
faicchio
faidellapaganella
fair
faiti
falcade
falcade
falchera
falciano massico
falcianodelmassico
falconara
falconara
falconara albanese
falconara marittima
falconaraalbanese
falconaramarittima
falcone
falcone borsellino
falconeborsellino
falda
faleri
faleria
falerna
falerna scalo
falerone
falesina
falletto
fallo
falls
falmenta
faloppio
falvaterra
falzarego
falze
falze piave
falze signoressa
falzes
fanano
fanano
fane
fanna
fano
fano
fano adriano
fanoadriano
fantasina
fantina
fanusa
fanzolo
fara
fara
fara filiorum petri
fara gera adda
fara novarese
fara olivana sola
fara sabina
fara san martino
fara vicentino
farafiliorumpetri
farageradadda
farainsabina
faraldi
faraldo nocelleto
faranovarese
faraolivanaconsola
farasanmartino
faravicentino
fardella
farfa
farfengo
farigliano
farina iv
farindola
farini
farnese
farnese
farneta
farneta
farneto
farnia
faro superiore
farra alpago
farra isonzo
farra lsonzo
farra soligo
farradisoligo
farradisonzo
fasana
fasanella
fasano
fasano
fasano
fasano
fasano
fasano san trinita pianello
fascia
fassa
fassa
fassa
fassa
fassa
fassa
fassatal
fatucchio
fauglia
faule
faustino
faustino
fausto coppi
favaco
favale
favale malvaro
favaledimalvaro
favara
favara
favari avatanei
favaro san bernardo
faver
favignana
favignana
favirano
favole
favria
fco
fedele intelvi
fedele lusignano
fedele superiore
federico fellini
federicofellini
fee
feglino
feglino
feisoglio
felcino
feldthurns
fele
felegara
felettis
feletto
feletto
feletto umberto
felice
felice
felice
felice
felice
felice
felice
felice
felice
felice
felice benaco
felice cancello
felice circeo
felice molise
felice panaro
feliciano
felina
felinaz
felinaz felinaz
felino
felitto
felix
felizzano
fellegara
felline
fellini
felonica
felonica
feltre
feltria
feltria
femmine
fenegro
fenestrelle
fengo
fenile
fenile
fenis
fenis
fenugheddu
ferdinando
ferdinando
ferdinando puglia
ferentillo
ferentino
feriole
feriolo
ferla
fermana
fermignano
fermo
fermo
fermo
fermo
fermo
fermo battaglia
ferno
feroleto antico
feroleto chiesa
feroletoantico
feroletodellachiesa
ferrada
ferrandina
ferrania
ferrara
ferrara
ferrara monte baldo
ferraradimontebaldo
ferrare
ferrare
ferrarese
ferraris
ferrat
ferrazzano
ferrera erbognone
ferrera varese
ferreradivarese
ferreraerbognone
ferrere
ferriera
ferriera pontasso
ferriere
ferriere
ferro
ferroviario
ferroviario
ferroviario
ferruti
ferruzzano
fersina
fertilia
fertilia
festinese
fezzano
fiamenga
fiamignano
fiano
fiano romano
fianoromano
fiascherino
fiastra
fiastrone
fiave
fibocchi
fibreno
ficarazzelli bagni italia
ficarazzi
ficarolo
ficarra
ficulle
fidenza
fidenza
fidenza village
fidenzavillage
fidenzio
fidenzio
fidoni
fie sciliar
fieallosciliar
fiemme
fiemme
fiemme
fiemme
fiera
fiera milano rho
fiera primiero
fiera roma
fieradiroma
fieramilanorho
fierozzo
fiesco
fiesole
fiesse
fiesso
fiesso artico
fiesso umbertiano
fiessodartico
fiessoumbertiano
fighille
figino
figino serenza
figinoserenza
figliaro
figliaro
figline incisa valdarno
figline vegliaturo
figlineeincisavaldarno
figlinevegliaturo
figus
filacciano
filadelfia
filago
filandari
filare boschetto miniera
filattiera
filci
filecchio
filetta
filettino
filetto
filettole
fili
filiano
filicudi
filighera
filignano
filiorum petri
filippo
filippo
filippo
filippo battendieri
filippo mela
filippo superiore
filipponi
filogaso
filottrano
finaiti casuzze finaiti n
finaiti n
final rero
finale
finale emilia
finale ligure
finaleemilia
finaleligure
finalese
fine
finita
fino monte
fino mornasco
finodelmonte
finomornasco
fior
fior sotto
fiora
fiora
fiora
fiorano
fiorano canavese
fiorano modenese
fiorano serio
fioranoalserio
fioranocanavese
fioranomodenese
fiore
fiorentina
fiorentina
fiorentino
fiorentino
fiorentino
fiorenzuola arda
fiorenzuoladarda
fiori
fiorino
firenze
firenze
firenze amerigo vespucci
firenze campo marte
firenze peretola
firenze rifredi
firenze san m novella
firenze san maria novella
firenze smn
firenzeamerigovespucci
firenzecampodimarte
firenzeperetola
firenzerifredi
firenzesantamarianovella
firenzesmn
firenzesmnovella
firenzuola
firmo
fiscaglia
fiscaglia
fisciano
fissiraga
fitalia
fitalia
fiuggi
fiumalbo
fiumana
fiumara
fiumara
fiumaretta ameglia
fiume
fiume
fiume veneto
fiumedinisi
fiumefreddo bruzio
fiumefreddo sicilia
fiumefreddobruzio
fiumefreddodisicilia
fiumerapido
fiumeveneto
fiumicello
fiumicello
fiumicello villa vicentina
fiumicellovillavicentina
fiumicino
fiumicino
fiuminata
fivizzano
fizzonasco
flaibano
flaminio
flavia
flavon
fleccia chianavasso
flegrei
flero
flora
florenca
florenca amerigo vespucci
florenca campo marte
florenca peretola
florenca rifredi
florenca san m novella
florenca san maria novella
florenca smn
florencaamerigovespucci
florencacampodimarte
florencaperetola
florencarifredi
florencasantamarianovella
florencasmn
florencasmnovella
florence
florence amerigo vespucci
florence campo marte
florence peretola
florence rifredi
florence san m novella
florence san maria novella
florence smn
florenceamerigovespucci
florencecampodimarte
florenceperetola
florencerifredi
florencesantamarianovella
florencesmn
florencesmnovella
florencia
florencia amerigo vespucci
florencia campo marte
florencia peretola
florencia rifredi
florencia san m novella
florencia san maria novella
florencia smn
florenciaamerigovespucci
florenciacampodimarte
florenciaperetola
florenciarifredi
florenciasantamarianovella
florenciasmn
florenciasmnovella
florencja
florencja amerigo vespucci
florencja campo marte
florencja peretola
florencja rifredi
florencja san m novella
florencja san maria novella
florencja smn
florencjaamerigovespucci
florencjacampodimarte
florencjaperetola
florencjarifredi
florencjasantamarianovella
florencjasmn
florencjasmnovella
florenz
florenz amerigo vespucci
florenz campo marte
florenz peretola
florenz rifredi
florenz san m novella
florenz san maria novella
florenz smn
florenzamerigovespucci
florenzcampodimarte
florenzperetola
florenzrifredi
florenzsantamarianovella
florenzsmn
florenzsmnovella
floresta
floriano
floriano
floriano
floriano collio
floriano olmi
floridia
florinas
florio
floro
flr
flumeri
fluminata
fluminimaggiore
flussio
fobello
foca
foca
focallo
focchiardo
foce verde
focene
focognano
foen
fog
fogarole
foggia
foggia
foggia
foglia
fogliani
foglianise
fogliano
fogliano redipuglia
foglianoredipuglia
foglizzo
fognano
fognano
foiana
foiano chiana
foiano val fortore
foianodellachiana
foianodivalfortore
folgaria
folgarida
folgarida
folignano
foligno
foligno
follina
follo
follonica
follonica
folzano
fombio
fondachelli fantina
fondachellifantina
fondachello
fondaco margherito
fondi
fondo
fondotoce
fondra
fonni
fontainemore
fontana
fontana
fontana
fontana
fontana
fontana
fontana
fontana
fontana liri
fontana liri inferiore
fontana monache
fontana nuova bevia
fontana pradosa
fontana scurano
fontana trevi
fontana vaglio
fontanaditrevi
fontanafredda
fontanafredda
fontanafredda
fontanaliri
fontanarosa
fontanarossa
fontane
fontane bianche
fontane zurane gresine
fontanebianche
fontanelice
fontanella
fontanella ozino
fontanellato
fontanelle
fontanelle
fontanelle
fontanesi san lucia
fontaneto agogna
fontanetodagogna
fontanetto po
fontanettopo
fontanigorda
fontanile
fontaniva
fonte
fonte
fonte alto
fonte nuova
fonte umano san martino alta
fonteblanda
fontecchio
fontechiari
fontegreca
fonteno
fontenuova
fontevivo
fonti
fonti
fontignano
fontolfi impicciaturo maligni
fonzaso
foppolo
forano
force
forche
forchia
forcola
forcoli
forconese
fordongianus
forenza
foresta
foresta
foresto sparso
forestosparso
forette
forgaria friuli
forgarianelfriuli
fori imperiali
foria
foriimperiali
forino
forio
forio
forlanini
forli
forli
forli
forli sannio
forlidelsannio
forlimpopoli
forma
formazza
forme suio san cataldo
formello
formia
formia
formia
formia gaeta
formiagaeta
formica
formicola
formigara
formigaro
formigine
formigliana
formignana
formigosa
formis
forna
fornace
fornace
fornace torribina
fornace zarattini
fornacelle
fornacette
fornaci
fornaci
fornaci
fornaci
fornaci
fornaci
fornaci barga
fornari pieve
fornase
fornelli
forni avoltri
forni sopra
forni sotto
forniavoltri
fornidisopra
fornidisotto
fornillo
forno
forno canavese
forno casale
forno zoldo
fornocanavese
fornola
fornole
fornovo san giovanni
fornovo taro
fornovoditaro
fornovosangiovanni
foro italico
foro romano
foroitalico
forone
fororomano
forte
forte marmi
forte village
fortedeimarmi
fortevillage
fortezza
fortezza basso
fortezzadabasso
fortogna
fortore
fortore
fortore
fortunago
forum
forum assago
forumdiassago
forza agro
forzadagro
fosciana
fosciandora
fosdinovo
fosdondo
fossa
fossa
fossa
fossa
fossacesia
fossalta
fossalta maggiore
fossalta piave
fossalta portogruaro
fossaltadipiave
fossaltadiportogruaro
fossalto
fossalunga
fossamerlo
fossano
fossanova san marco
fossarmato
fossatello san luca marcelluzzo
fossato ionico fossatello san luca marcelluzzo
fossato serralta
fossato vico
fossatodivico
fossatoserralta
fossignano
fossili
fosso
fosso ghiaia
fosso san giuliano
fossoli
fossombrone
fountain
foxtown
foza
fra diavolo
fra martino
frabosa soprana
frabosa sottana
frabosasoprana
frabosasottana
fraconalto
fragagnano
fragneto abate
fragneto monforte
fragnetolabate
fragnetomonforte
fraine
framura
franca
franca
francavilla angitola
francavilla bisio
francavilla ete
francavilla fontana
francavilla mare
francavilla marittima
francavilla sicilia
francavilla sinni
francavillaalmare
francavillaangitola
francavillabisio
francavilladete
francavilladisicilia
francavillafontana
francavillainsinni
francavillamarittima
francenigo
francesca
francesco
francesco assisi
francesco campo
franche
franciacorta
franciacorta
francica
francofonte
francoforte
francolino
francolise
frankfurt
frankfurt main
frankfurtammain
franz josef strauss
franzensfeste
franzjosefstrauss
frasassi
frasassi caves
frasassicaves
frascaro
frascarolo
frascata
frascati
frascineto
frassilongo
frassinelle polesine
frassinellepolesine
frassinello monferrato
frassinellomonferrato
frassineta
frassineto po
frassinetopo
frassinetto
frassino
frassino
frassinoro
frasso sabino
frasso telesino
frassosabino
frassotelesino
fratello
frati
fratta
fratta polesine
fratta san caterina
fratta terme
fratta todina
frattamaggiore
frattaminore
frattapolesine
frattatodina
fratte
fratte
fratte rosa
fratterosa
fratticiola selvatica
frattina
frau walde san felix
fraviano
frazione chiesa
frazzano
freddana monsagrati
fregene
fregona
freienfeld
frentani
frentano
fresagrandinaria
frescada
fresine
fresonara
friddi
frigento
frignano
frignano
frinco
friola
frisa
frisanco
friuli
friuli
friuli
friuli
friuli
friuli
friuli
friuli
friuli
friuli
friuli venezia giulia
frius
frl
front
frontale
fronti
frontino
frontone
frosinone
frosinone
frosolone
frossasco
frugarolo
fruttuoso
fubine monferrato
fubinemonferrato
fucecchio
fuipiano valle imagna
fuipianovalleimagna
fulgatore torretta
fumane
fumeri
fumo
fumone
fundres
funes
funes
fuori
fuori
fuorigrotta
fuorni
furato
furci
furci siculo
furcisiculo
furie
furnari
furore
furtei
fusano
fusano ostia antica
fuscaldo
fuscaldo
fusi
fusignano
fusina
fusine
fusine
fusino
futani
g b pastine
gabbiano
gabbio cereda ramate
gabbioneta binanuova
gabbionetabinanuova
gabbro
gabella
gabiano
gabicce mare
gabiccemare
gabriele annunzio
gabriele mondonuovo
gaby
gadana
gadesco pieve delmona
gadescopievedelmona
gadoni
gaeta
gaeta
gaete
gaggi
gaggiano
gaggino
gaggio
gaggio
gaggio montano
gaggiolo
gaggiomontano
gaglianico
gagliano aterno
gagliano capo
gagliano castelferrato
gaglianoaterno
gaglianocastelferrato
gaglianodelcapo
gagliato
gagliole
gaiano
gaiano
gaiano
gaiarine
gaiazza
gaiba
gaibanella san edigio
gaida
gaiofana
gaiola
gaiole chianti
gaioleinchianti
gaione
gairo
gais
gala
galati mamertino
galatimamertino
galatina
galatone
galatro
galbiate
galdo
galdo
galdo san angelo
galeata
galeria pisana
galgagnano
galgano
galilei
galileo galilei
galileogalilei
gallarate
gallarate
gallaratese
gallen
galleno
galleria borghese
galleria uffizi
galleriaborghese
galleriadegliuffizi
galleriano
gallery
gallese
gallese
galliano
galliano carella mariaga
galliate
galliate lombardo
galliatelombardo
galliavola
gallicano
gallicano lazio
gallicanonellazio
gallicchio
galliera
galliera veneta
gallieraveneta
gallignano
gallina
gallinaro
gallio
gallipoli
gallo
gallo
gallo
gallo
gallo
gallo
gallo
gallo matese
gallo tre re mezzana corti
gallodoro
gallomatese
gallotti
galluccio
gallura
gallura
gallura
galta
galtelli
galugnano
galzignano terme
galzignanoterme
gamalero
gambara
gambarana
gambasca
gambassi terme
gambassiterme
gambatesa
gambellara
gamberale
gambettola
gambolo
gambugliano
gambulaga
gandellino
gandino
gandolfo
gandosso
gangi
ganna
ganzanigo
ganzaria
garadassi
garaguso
garbagna
garbagna novarese
garbagnanovarese
garbagnate
garbagnate milanese
garbagnate monastero
garbagnatemilanese
garbagnatemonastero
garbatella
garda
garda
garda
garda
garda
garda
garda
garda
garda
garda
garda
garda
garda
garda
garda
garda
garda
garda
garda lake
garda sirmione
gardalake
gardaland
gardasee
garde
gardena
gardena
gardena
gardena
gardena
gardigiano
gardola
gardone riviera
gardone val trompia
gardoneriviera
gardonevaltrompia
garessio
garfagnana
garfagnana
garfagnana
gargallo
gargallo
gargallo
garganico
garganico
garganico
gargano
gargano
gargazon
gargazzone
gargnano
garibaldi
garibaldi
garibaldi
garigliano
garigliano
garino
garlasco
garlate
garlenda
garmisch partenkirchen
garmischpartenkirchen
garniga nuova
garniga terme
garnigaterme
garofano
garolfo
garzeno
garzigliana
gasparona
gasperina
gassino torinese
gassinotorinese
gattatico
gattatico
gatteo
gatteo mare
gattico veruno
gatticoveruno
gattinara
gatto
gattorna
gauro
gavardo
gavarno rinnovata
gavarno tribulina
gavasseto
gavazzana
gavazzo nuova
gavello
gaverina terme
gaverinaterme
gavi
gavignano
gavignano sabino
gavinana
gavino monreale
gavirate
gavoi
gavorrano
gazoldo ippoliti
gazoldodegliippoliti
gazzada schianno
gazzadaschianno
gazzadina
gazzane
gazzaniga
gazzo
gazzo
gazzo veronese
gazzola
gazzolo volpino
gazzoveronese
gazzuolo
gbpastine
gela
gela
geli
gello
gemini
gemini
gemini
gemmano
gemona friuli
gemonadelfriuli
gemonio
genazzano
genepro
generosa
genes
genes
genes
genes brignole
genes cristoforo colombo
genes p principe
genes piazza principe
genes principe
genes sestri
genes sestri ponente
genes stazione marittima
genesbrignole
genescristoforocolombo
genesio
genesio atesino
genesio uniti
genespiazzaprincipe
genespprincipe
genesprincipe
genessestri
genessestriponente
genesstazionemarittima
geneva
geneva
geneva cointrin
genevacointrin
geneve
geneve
geneve cointrin
genevecointrin
genf
genf
genf cointrin
genfcointrin
genga
genio civile
genivolta
gennaro vesuviano
genoa
genoa
genoa
genoa brignole
genoa cristoforo colombo
genoa p principe
genoa piazza principe
genoa principe
genoa sestri
genoa sestri ponente
genoa stazione marittima
genoabrignole
genoacristoforocolombo
genoapiazzaprincipe
genoapprincipe
genoaprincipe
genoasestri
genoasestriponente
genoastazionemarittima
genola
genoni
genova
genova
genova
genova
genova brignole
genova cristoforo colombo
genova nervi
genova p principe
genova piazza principe
genova principe
genova sestri
genova sestri ponente
genova stazione marittima
genovabrignole
genovacristoforocolombo
genovanervi
genovapiazzaprincipe
genovapprincipe
genovaprincipe
genovasestri
genovasestriponente
genovastazionemarittima
genovesi
gentile
gentile
genua
genua
genua
genua brignole
genua cristoforo colombo
genua p principe
genua piazza principe
genua principe
genua sestri
genua sestri ponente
genua stazione marittima
genuabrignole
genuacristoforocolombo
genuapiazzaprincipe
genuapprincipe
genuaprincipe
genuasestri
genuasestriponente
genuastazionemarittima
genuri
genzano lucania
genzano roma
genzanodilucania
genzanodiroma
genzone
genzone
georges
gera adda
gera adda
gera adda
gera lario
gerace
gerace
geraci siculo
geracisiculo
geralario
gerano
gerbido
gerbole
gerbole zucche
gerenzago
gerenzano
gergei
germagnano
germagno
germaneto
germano
germano alta
germano berici
germano chisone
germano vercellese
germignaga
gerocarne
gerola
gerola alta
gerolaalta
geromina
gerosa
gerre caprioli
gerredecaprioli
gerrei
gervasio
gervasio
gervasio bresciano
gesico
gessate
gessi
gesso
gessopalena
gesturi
gesualdo
gex
ghebbo
ghebbo canton
ghedi
ghemme
ghetto trebbiantico
ghevio
ghiaia
ghiaie
ghiardo
ghiare madonna
ghiffa
ghilarza
ghirano
ghirla
ghisalba
ghislarengo
ghivizzano
giacalone
giacciano baruchella
giaccianoconbaruchella
giacomo
giacomo
giacomo
giacomo
giacomo
giacomo
giacomo
giacomo
giacomo
giacomo
giacomo
giacomo
giacomo
giacomo filippo
giacomo marinella
giacomo martignone
giacomo musestrelle
giacomo schiavoni
giacomo segnate
giacomo vercellese
giacosa
giaglione
giai
giais
giammoro
giampilieri
giancaxio
gianforma
gianico
giannutri
giano umbria
giano vetusto
gianodellumbria
gianovetusto
giardina gallotti
giardinello
giardinetti tor vergata
giardini
giardini naxos
giardininaxos
giardino
giardino botto
giardoni
giarole
giarratana
giarre
giau
giave
giavenale
giaveno
giavera montello
giaveradelmontello
giba
gibellina
giberto
gifflenga
giffone
giffoni sei casali
giffoni valle piana
giffoniseicasali
giffonivallepiana
giglio
giglio
giglio castello
giglio porto
gignese
gignod
gildone
gillio
gimigliano
gimignano
ginesio
ginesio
ginestra
ginestra fiorentina
ginestra schiavoni
ginestradeglischiavoni
ginestre
ginestreto
ginevra
ginevra
ginevra cointrin
ginevracointrin
gino lisa
ginolisa
ginosa
ginosa
gioi
gioia colle
gioia marsi
gioia sannitica
gioia tauro
gioiadeimarsi
gioiadelcolle
gioiasannitica
gioiatauro
gioiosa ionica
gioiosa ionica
gioiosa marea
gioiosaionica
gioiosamarea
gionghi cappella
giorgi
giorgi
giorgilorio
giorgio
giorgio
giorgio
giorgio
giorgio
giorgio
giorgio
giorgio
giorgio
giorgio
giorgio
giorgio
giorgio albanese
giorgio bigarello
giorgio bosco
giorgio brenta
giorgio canavese
giorgio cremano
giorgio ionico
giorgio legnano
giorgio liri
giorgio livenza
giorgio lomellina
giorgio lucano
giorgio molara
giorgio monferrato
giorgio morgeto
giorgio nogaro
giorgio pertiche
giorgio pesaro
giorgio piacentino
giorgio piano
giorgio richinvelda
giorgio salici
giorgio sannio
giorgio scarampi
giorgio tagliamento pozzi
giorio susa
giovan battista pastine
giovanbattistapastine
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni
giovanni asso
giovanni bianco
giovanni campano
giovanni croce
giovanni dosso
giovanni fassa
giovanni fiore
giovanni galdo
giovanni gemini
giovanni gerace
giovanni ilarione
giovanni incarico
giovanni lipioni
giovanni livenza
giovanni lupatoto
giovanni marignano
giovanni natisone
giovanni paolo
giovanni patoni
giovanni persiceto
giovanni piro
giovanni punta
giovanni rotondo
giovanni sabina
giovanni san bernardino
giovanni san caterina
giovanni suergiu
giovanni teatino
giovanni teduccio
giovanni tuscia
giovanni valdarno
giovanni xxiii
giove
giove
giovenzano
giovi ponte chiassa
giovinazzo
giovine
giovo
girardi bellavista terrazze
girasole
girate
girifalco
girone
gironico piano
gissi
giudecca
giudicarie
giudice
giuggianello
giugliano campania
giuglianoincampania
giuletta
giulia
giuliana
giulianello
giuliano
giuliano
giuliano
giuliano milanese
giuliano nuovo
giuliano puglia
giuliano roma
giuliano sannio
giuliano teatino
giuliano terme
giuliano vecchio
giulianodiroma
giulianoteatino
giulianova
giulio
giumarra
giuncugnano
giuncugnano
giungano
giurdignano
giuseppe
giuseppe
giuseppe
giuseppe
giuseppe
giuseppe
giuseppe
giuseppe
giuseppe jato
giuseppe prata cotropagno
giuseppe verdi
giuseppe vesuviano
giussago
giussano
giusta
giustenice
giustina
giustina
giustina colle
giustino
giustino
giustino valdarno
giustizia
giusto
giusto
giusto canavese
giusvalla
givoletto
gizio
gizzeria
gleris
gliaca
glorenza
glorie
glurns
goa
godano
godega san urbano
godegadisanturbano
godego
godenzo
godiasco salice terme
godiascosaliceterme
godo
godrano
goerz
goerz centrale
goerzcentrale
goffredo
goito
golasecca
gole alcantara
goledellalcantara
golferenzo
golfi
golfo
golfo aranci
golfo aranci
golfo marinella
golfo spezia
golfoaranci
golfodimarinella
golgi
gombito
gonars
goni
gonnesa
gonnoscodina
gonnosfanadiga
gonnosno
gonnostramatza
gonone
gonte
gonzaga
gora
gordona
gorfigliano
gorga
gorghetto
gorgo
gorgo chiesa
gorgo monticano
gorgoalmonticano
gorgofreddo
gorgoglione
gorgonzola
goriano sicoli
gorianosicoli
gorica
gorica
gorica centrale
goricacentrale
gorino
gorizia
gorizia centrale
goriziacentrale
gorla maggiore
gorla minore
gorlago
gorlamaggiore
gorlaminore
gorle
gornate olona
gornate superiore
gornateolona
gorno
goro
gorra
gorreto
gorz
gorz centrale
gorzano
gorzcentrale
gorzegno
gosaldo
gossolengo
goti
gottasecca
gotto
gottolengo
govone
gozzano
gozzolina
gracciano
gradara
gradisca
gradisca isonzo
gradiscadisonzo
grado
grado pineta
gradoli
graffignana
graffignano
graglia
gragnana
gragnano
gragnano trebbiense
gragnanotrebbiense
gragnola
grammichele
gran sasso italia
grana
grana monferrato
granamonferrato
granarolo
granarolo emilia
granarolo emilia viadagola
granarolodellemilia
grancia
grancona
grandate
grande
grande
grande
grande
grande
grande
grande
grande
grandola uniti
grandolaeduniti
granfion
grangia
grangia
graniti
granozzo monticello
granozzoconmonticello
grantola
grantorto
granvilla
granze
grappa
grappa
grappa
grappa
grappa
grappa
grappa
grappa
grappa
grassano
grasse
grassobbio
gratacasolo
grato
gratosoglio
gratteri
graun vinschgau
graunimvinschgau
grauno
gravedona san gregorio
gravedona uniti
gravedonaeduniti
gravellona lomellina
gravellona toce
gravellonalomellina
gravellonatoce
gravere
gravina
gravina catania
gravina puglia
gravinadicatania
gravinainpuglia
graz
grazie
grazie
grazie ancona
grazie iacp
grazzanise
grazzano badoglio
grazzanobadoglio
greca
greccio
greccio
greci
greci
greco
greco
greco
greggio
gregorio
gregorio
gregorio alpi
gregorio catania
gregorio ippona
gregorio magno
gregorio matese
gregorio sassola
gremiasco
grenoble
gresine
gressan
gressoney san jean
gressoney trinite
gressoneylatrinite
gressoneysaintjean
greve chianti
greveinchianti
grezzago
grezzana
grezzano
griante
gricignano aversa
gricignanodiaversa
gries brenner
griesambrenner
grignano
grignano polesine
grignasco
grigno
grimacco
grimalda
grimaldi
grimani
grimano
grimano terme
grindelwald
grinzane cavour
grinzanecavour
grisi
grisignano zocco
grisignanodizocco
grisolia
grizzana
grizzana morandi
grizzanamorandi
groden
groden
groden
groden
grodner joch
grodnerjoch
groeden
groeden
groeden
groeden
groedner joch
groednerjoch
grognardo
grole
gromlongo
gromo
grondona
grone
grontardo
gropello cairoli
gropellocairoli
gropparello
groppo
groscavallo
grosio
grosotto
grossa
grosseto
grosseto
grosseto
grosseto
grosso
grotta azzurra
grotta olmo
grottaazzurra
grottaccia
grottaferrata
grottaglie
grottaglie
grottaminarda
grottammare
grottazzolina
grotte
grotte
grotte
grotte castro
grotte frasassi
grotte san stefano
grottedicastro
grottedifrasassi
grotteria
grotti
grotto
grottola
grottole
grottolella
grs
gruaro
gruaro bagnara
grue
grugliasco
grumello cremonese uniti
grumello monte
grumellocremoneseeduniti
grumellodelmonte
grumento nova
grumentonova
grumes
grumo appula
grumo nevano
grumoappula
grumolo abbadesse
grumolo pedemonte
grumolodelleabbadesse
grumonevano
grunuovo campomaggiore san luca
grutti
gsies
gstaad
gu
gua
guaceto
guacito
guagnano
gualdo
gualdo
gualdo cattaneo
gualdo tadino
gualdocattaneo
gualdotadino
gualdrasco
gualtieri
gualtieri sicamino
gualtierisicamino
guamaggiore
guanzate
guarano
guarcino
guarda veneta
guardabosone
guardamiglio
guardavalle
guardavalle marina
guardaveneta
guardea
guardia
guardia lombardi
guardia perticara
guardia piemontese
guardia sanframondi
guardiagrele
guardialfiera
guardialombardi
guardiaperticara
guardiapiemontese
guardiaregia
guardiasanframondi
guardistallo
guarene
guarrato
guasila
guastalla
guasticce
guazzino
guazzora
gubbio
gudo visconti
gudovisconti
guelfo bologna
guerina
guerra
guglielmo marconi
guglielmomarconi
guglionesi
guia
guidi
guidizzolo
guidobono
guidomandri marina
guidonia
guidonia montecelio
guidoniamontecelio
guiglia
guilmi
guinzano
gulfi
gulfi
gulia
gurro
guspini
gussago
gussola
gva
hadrian san villa
hadriansvilla
hafling
hallstatt
herculaneum
herculanum
hermada
hoe
hone
huez
iacp
ialmicco
iannassi bosco perrotta
ibla
idro
ieri
iesolo
igea marina
iglesias
igliano
igne
ii
ii
ii
ii
ii
ilario enza
ilario ionio
ilario ionio
ilarione
ilbono
illasi
illorai
imagna
imagna
imagna
imagna
imbaccari
imbaro
imbersago
imer
imerese
immacolata
imola
imola
imolese
impalata
imperia
imperia
imperiale
imperiale
imperiale marina
imperiali
impicciaturo maligni
imposte
impostu
impruneta
inarzo
incarico
incisa scapaccino
incisa val arno
incisa valdarno
incisascapaccino
incudine
indicatore
indiprete
induno
induno olona
indunoolona
infante
inferiore
inferiore
inferiore
inferiore
inferiore
inferiore
inferiore
inferiore
inferiore
inferiore
inferiore
inferiore
inferiore
inferiore
inferiore
inferiore
inferiore
inferiore poggi superiore
inferno
infine
ingria
inn
innichen
innsbruck
innsbruck
intelvi
intelvi
intelvi
intelvi
intelvi
intelvi
intelvi
intelvi
interamna
interlaken
intignano
intimiano
intimiano olmeda
intra
intra suna
intragna
introbio
introd
introd
introdacqua
introzzo
inverigo
inverno
inverno monteleone
invernoemonteleone
inverso pinasca
inversopinasca
inveruno
invorio
inzago
ionadi
ionica
ionica
ionica
ioniche
ionico
ionico fossatello san luca marcelluzzo
ionio
ionio
ionio
ionio
ionio
ionio
ionio
ionio marina
ionio marina
iontapede
ipplis
ippoliti
ippolito
ippolito
ippolito
ippona
irgoli
irma
irpina
irpina
irpina
irpina
irpina
irpino
irpino
irpino
irpino
irpino
irpino
irpino
irpino
irpino
irsina
is molas
is urigus
isarco
isarco
isasca
isauro
isca ionio
isca marina
iscasulloionio
ischgl
ischia
ischia
ischia
ischia
ischia castro
ischia ponte
ischia porto
ischiadicastro
ischiaponte
ischitella
iseo
iseo
iseo
iseosee
isera
isere
isernia
isernia
isernia
isili
island
islands
islands
islands
ismolas
isnello
isola
isola
isola
isola
isola
isola
isola
isola
isola
isola arbia
isola asti
isola bianca
isola cantone
isola capo rizzuto
isola capri
isola capri
isola capri marina grande
isola dovarese
isola elba
isola femmine
isola fondra
isola giglio
isola gran sasso italia
isola ischia
isola ischia
isola istria
isola liri
isola pescatori
isola piano
isola rizza
isola rossa
isola san antonio
isola scala
isola vicentina
isolabella
isolabona
isolaccia
isoladasti
isoladeipescatori
isoladelba
isoladelcantone
isoladelgiglio
isoladelgransassoditalia
isoladellascala
isoladellefemmine
isoladelliri
isoladelpiano
isoladicaporizzuto
isoladicapri
isoladicaprimarinagrande
isoladifondra
isoladischia
isoladistria
isoladovarese
isolalta
isolarizza
isolarossa
isolasantantonio
isolavicentina
isole borromee
isole eolie
isole eolie
isole tremiti
isoleborromee
isoleeolie
isoletremiti
isontino
isonzo
isonzo
isonzo
isonzo
isonzo
isonzo
isorella
isorelle
isoverde
ispani
ispica
ispra
issiglio
issime
isso
issogne
istana
istia ombrone stiacciole
istrana
istria
istria
itala
itala marina
italia
italia
italia
italico
itri
itria
ittireddu
ittiri
iudica
iv
iv
iv km
ivano
ivrea
ivrea
ivrea
ivrea
ivree
izano
izola
jacopo girone
jacurso
jan
jato
jean
jean cap ferrat
jelsi
jemini
jenesien
jenne
jerago orago
jeragoconorago
jerzu
jesi
jesi
jesolo
jesolo
jesolo lido
jesololido
joch
joch
jolanda savoia
jolandadisavoia
jonadi
jonico
jonico
jonico
joppolo
joppolo giancaxio
joppologiancaxio
josef strauss
jovencan
juan pins
juanlespins
juventus stadium
juventusstadium
kaltern weinstrasse
kalternanderweinstrasse
kamma
karersee
karneid
karol wojtyla
karolwojtyla
kassian
kastelbell tschars
kastelbelltschars
kastelruth
kiens
kitzbuehel
kitzbuhel
klagenfurt
klagenfurt
klagenfurt woerthersee
klagenfurt woerthersee
klagenfurt worthersee
klagenfurt worthersee
klagenfurtamwoerthersee
klagenfurtamworthersee
klausen
klobenstein
klosters
kloten
klu
km
kobarid
koetschach
kolfuschg
kolosseum
koper
kotschach
kranjska gora
kranjskagora
kronplatz
kuens
kurfar
kurtatsch weinstrasse
kurtatschanderweinstrasse
kurtinig weinstrasse
kurtiniganderweinstrasse
kurzras
laas
laax
labico
labro
labso
lac come
lac garde
lac iseo
lac majeur
lac orta
lacassa
lacchiarella
lacco
lacco ameno
laccoameno
lacdecome
lacdegarde
lacdiseo
lacdorta
lacedonia
laces
lacmajeur
laconi
lacugnano
ladispoli
laerru
laganadi
laganosa
lagarina
lagaro
laggio cadore
laghetti
laghetto
laghetto
laghetto
laghi
laghi plitvice
laghidiplitvice
laglio
lagnasco
lago
lago
lago
lago
lago
lago
lago
lago
lago
lago
lago
lago
lago bled
lago braies
lago carezza
lago como
lago garda
lago iseo
lago maggiore
lago maggiore
lago maggiore
lago orta
lago puccini
lago trasimeno
lagodibled
lagodibraies
lagodicarezza
lagodicomo
lagodigarda
lagodiseo
lagodorta
lagomaggiore
lagonegro
lagopesole
lagosanto
lagotrasimeno
lagunare
lagundo
laibach
laibach
laibach brnik
laibachbrnik
laigueglia
lainate
laino
laino borgo
laino castello
lainoborgo
lainocastello
laion
laise
laives
lajatico
lajen
lake
lake
lake bled
lake braies
lake como
lake garda
lake iseo
lake maggiore
lake orta
lake trasimeno
lakebled
lakebraies
lakecomo
lakegarda
lakeiseo
lakemaggiore
lakeorta
lakes
laketrasimeno
lallio
laloggia
lama
lama
lama
lama mocogno
lama peligni
lama pezzoli
lama reno
lamaddalena
lamadeipeligni
lamagdeleine
lamamocogno
lambrate
lambrinia
lambro
lambro
lambro
lambro
lambro
lambro
lambro
lambro
lambrugo
lamezia
lamezia san eufemia
lamezia terme
lamezia terme
lamezia terme centrale
lameziasanteufemia
lameziaterme
lameziatermecentrale
lamie
lamie olimpie selva
lamis
lamon
lamorra
lamosano
lampedusa
lampedusa
lampedusa linosa
lampedusaelinosa
lamporecchio
lamporo
lana
lana
lanciano
lancusi penta bolano
landi
landi pedica
landiona
landriano
langensee
langhe
langhe
langhe
langhe
langhe
langhirano
langosco
lanusei
lanuvio
lanvario
lanzada
lanzara
lanze
lanze
lanzo
lanzo intelvi
lanzo torinese
lanzotorinese
lapedona
lapide
lapillo
lapio
lappano
laquila
larciano
lardaro
larderia
lardirago
lares
larga
largo zullo sterparo
lari
lari
lariana
lariano
larino
lario
lario
lario
lario
lario
lario
lario
lario
larosiere
las plassas
lasa
lasalle
lascari
lases
lases
lasino
lasnigo
laspezia
laspeziacentrale
lasplassas
lassolaz
lastebasse
lastra signa
lastraasigna
latera
laterina pergine valdarno
laterinaperginevaldarno
laterza
lathuile
latiano
latignano
latina
latina
latina
latina
latina
latina
latina iv km
latina scalo
latisana
latronico
latsch
lattarico
latte
latte
lauco
laudense
laudense
laudes
laura
laureana borrello
laureana cilento
laureanacilento
laureanadiborrello
lauregno
laurein
laurenzana
lauria
lauriano
laurignano
laurin
laurino
laurito
lauro
lauro
lauro
lauro
lausanne
lauterbrunnen
lauzacco
lauzzana
lavagna
lavagna
lavagna
lavagno
lavaiano
lavalle
lavalleagordina
lavallettabrianza
lavaredo
lavariano
lavarone
lavazzo
lavello
lavena ponte tresa
lavenapontetresa
laveno mombello
lavenomombello
lavenone
laverna
lavezzola
laviano
lavilla
lavinaio monterosso
lavinio
lavis
laxolo
lazfons
laziale
laziale
lazio
lazio
lazio
lazio
lazise
lazzari
lazzaro
lazzaro savena
lazzate
lazzeretto
leaning tower
leaningtower
lecastella
lecce
lecce
lecce
lecce
lecce
lecce
lecce
lecce
lecce nei marsi
lecceneimarsi
leccese
leccio
lecco
lecco
lech
ledro
ledro
ledro
leffe
leggiuno
leghorn
leghorn
leghorn centrale
leghorncentrale
legionari
legionari
legnago
legnano
legnano
legnaro
legno
leguzzano
lei
leifers
leini
leivi
lemie
lemina
lemizzone
lemna
lempa
lendinara
leni
lenna
lenno
leno
lenola
lenta
lentate seveso
lentatesulseveso
lentella
lentiai
lenticchia
lentigione sorbolo mane
lentini
lentiscosa
leo
leonardo
leonardo
leonardo
leonardo
leonardo
leonardo cutro
leonardo passiria
leonardo vinci
leonardodavinci
leone
leone
leone
leone mose
leone san elisabetta
leonessa
leonforte
leonhard passeier
leporano
leporano marina
lequile
lequio berria
lequio tanaro
lequioberria
lequiotanaro
lerca
lercara friddi
lercarafriddi
lerchi
lerici
lerma
lerrone
lesa
lesdeuxalpes
lesegno
lesignana
lesignano bagni
lesignanodebagni
lesina
lesmo
lesna
lessolo
lessona
lestans
lestizza
letino
letojanni
lettere
lettomanoppello
lettopalena
leuca
leuca
leucio sannio
leva
leva
leva nord
levada
levada
levada
levaldigi
levaldigi
levante
levante
levante
levanto
levanto
levanzo
levata
levate
levego
leverano
levice
levico terme
levicoterme
levizzano rangone
levone
lezzeno
libano
liberale
liberato
liberi
liberi
libiola
librizzi
licata
licata
licciana nardi
licciananardi
licenza
licinella torre paestum
licodia
licodia eubea
licodiaeubea
licusati
lidia
lido
lido
lido
lido
lido
lido
lido
lido
lido
lido
lido adriano
lido azzurro
lido camaiore
lido campomarino
lido classe
lido estensi
lido fermo
lido jesolo
lido marini
lido nazioni
lido noto
lido ostia
lido pini
lido pomposa lido scacchi
lido savio
lido scacchi
lido spina
lido tarquinia
lido venezia
lidodegliestensi
lidodellenazioni
lidodicamaiore
lidodijesolo
lidodiostia
lidodispina
lidodivenezia
lidomarini
liebe frau walde san felix
liedolo
lienz
lierna
liettoli
lieu
lignana
lignano pineta
lignano riviera
lignano sabbiadoro
lignanopineta
lignanoriviera
lignanosabbiadoro
ligonchio
ligosullo
ligosullo
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure
ligure portofino
lillianes
limana
limatola
limbadi
limbiate
limena
limidi
limido comasco
limidocomasco
limina
limite
limite
limiti greccio
limone garda
limone piemonte
limonepiemonte
limonesulgarda
limosano
limosano
limpido favale
lin
linarolo
linate
linate
linera
lingotto
linguaglossa
lino
linosa
linosa
linz
liona
lione
lione san exupery
lionesaintexupery
lioni
lipari
lipari
lipica
lipioni
lipomo
lippia
liri
liri
liri
liri inferiore
lirio
liro
lisa
lisanza
liscate
liscia
liscia vacca
lisciadivacca
lisciano niccone
liscianoniccone
lisiera
lisignago
lisignago
lisio
lissaro
lissone
literno
litta
litta
litta parodi cascinagrossa
littorio
livenza
livenza
livenza
livenza
livenza
livenza
livera
liveri
livigno
livinallongo col lana
livinallongodelcoldilana
livo
livo
livorno
livorno
livorno centrale
livorno ferraris
livornocentrale
livornoferraris
livourne
livourne
livourne centrale
livournecentrale
livraga
lizzanello
lizzano
lizzano belvedere
lizzanoinbelvedere
lizzola
lju
ljubljana
ljubljana
ljubljana brnik
ljubljanabrnik
lmp
loano
loazzolo
lobbi
localita stefano
locana
locara
locarno
locate triulzi
locate varesino
locateditriulzi
locatello
locatevaresino
loceri
locogrande
locorotondo
locri
loculi
lode
lodetto
lodi
lodi vecchio
lodigiana
lodigiano
lodigiano
lodigiano
lodigiano
lodigiano
lodigiano
lodigiano
lodine
lodivecchio
lodrino
lodrone darzo
loggia
lograto
loiano
loiri porto san paolo
loiriportosanpaolo
lomagna
lomaniga
lomazzo
lombarda
lombardi
lombardi
lombardi
lombardia
lombardo
lombardo
lombardo
lombardo
lombardo
lombardo
lombardo
lombardone
lombardore
lombriasco
lomellina
lomellina
lomellina
lomellina
lomellina
lomellina
lomellina
lomellina
lomellina
lomello
lomnago
lona lases
lonalases
lonate ceppino
lonate pozzolo
lonateceppino
lonatepozzolo
lonati
lonato garda
lonatodelgarda
lonca
londa
longa
longa
longano
longara
longare
longarone
longastrino
longhena
longhi
longi
longiano
longobardi
longobardi
longobucco
longone sabino
longone segrino
longonealsegrino
longonesabino
lonigo
loranze
loreggia
loreggiola
loreglia
lorenzago cadore
lorenzagodicadore
lorenzana
lorenzana
lorenzello
lorenzen
lorenzo
lorenzo
lorenzo
lorenzo
lorenzo
lorenzo
lorenzo
lorenzo
lorenzo
lorenzo
lorenzo
lorenzo
lorenzo
lorenzo banale
lorenzo bellizzi
lorenzo campo
lorenzo dorsino
lorenzo isontino
lorenzo maggiore
lorenzo mare
lorenzo noceto
lorenzo nuovo
lorenzo rovetta
lorenzo sebato
lorenzo vallo
loreo
loreto
loreto
loreto
loreto aprutino
loreto stazione
loretoaprutino
lorette
loria
loro ciuffenna
loro piceno
lorociuffenna
loropiceno
lorsica
losana
losanna
loseto
losine
losson battaglia
lotti
lotzorai
lourdes
lova
lova
loveno
lovere
lovero
lovoleto
lozio
lozza
lozzo atestino
lozzo cadore
lozzoatestino
lozzodicadore
lozzolo
lsonzo
lu bagnu
lu cuccaro monferrato
lu impostu
lubiana
lubiana
lubiana brnik
lubianabrnik
lubrense
lubriano
luca
luca
luca marcelluzzo
lucana
lucania
lucania
lucania
lucania
lucania
lucano
lucano
lucano
lucano
lucano
lucca
lucca
lucca
lucca
lucca sicula
luccasicula
luce
luce
lucera
lucerna
lucerne
lucia
lucia
lucia
lucia
lucia
lucia
lucia
lucia
lucia
lucia
lucia
lucia
lucia
lucia abruzzi
lucia mela
lucia piave
lucia san maria nova
lucia serino
lucido
lucignano
lucinasco
lucino
lucino
lucio
lucito
luco marsi
luco mugello
lucodeimarsi
lucoli
lucques
lucques
lucrezia
lucugnano
ludriano
luecuccaromonferrato
luesen
lug
lugagnano
lugagnano
lugagnano val arda
lugagnanovaldarda
lugano
lugano
lugano agno
lugano paradiso
luganoagno
luganoparadiso
lughetto
lughignano
lugnacco
lugnano teverina
lugnanointeverina
lugo
lugo
lugo vicenza
lugodivicenza
lugugnana
luigi ridolfi
luigiridolfi
luimpostu
luino
luisago
lula
lumarzo
lumbroso
lumellogno
lumezzane
lumignacco
lumignano
luna
lunamatrona
lunano
lunetta frassino
lungavilla
lungo
lungro
luni
luni mare
lunigiana
lunigiana
luogosano
luogosanto
lupara
lupara
lupari
lupatoto
lupia
lupo
lurago erba
lurago marinone
luragoderba
luragomarinone
lurani
lurano
luras
lurate caccivio
luratecaccivio
lusciano
lusen
luserna
luserna san giovanni
lusernasangiovanni
lusernetta
lusevera
lusia
lusiana
lusiana conco
lusianaconco
lusiglie
lusignano
luson
lussurgiu
lustra
lusurasco
lutago
lutrano
luvinate
luzern
luzzana
luzzano
luzzara
luzzi
lyon
lyon san exupery
lyons
lyons san exupery
lyonsaintexupery
lyonssaintexupery
lys
m novella
macario
maccacari
maccagno pino veddasca
maccagnoconpinoeveddasca
maccarese
maccarese stazione
maccaretolo
maccastorna
macchia
macchia
macchia isernia
macchia valfortore
macchiadisernia
macchiagodena
macchiavalfortore
macchie
macchiozza
maccoli perrillo
macello
macerata
macerata campania
macerata feltria
maceratacampania
maceratafeltria
maceratola
macere
macherio
macine borgo loreto
maclodio
macomer
macra
macra
macra
macra
macugnaga
madama
maddalena
maddalena
maddalena
maddalena
maddalena
maddaloni
maddaloni
maderno
maderno
madesimo
madignano
madone
madonna
madonna
madonna
madonna
madonna acqua
madonna albero
madonna campiglio
madonna dossobuono
madonna grazie iacp
madonna gulia
madonna pantano
madonna piano
madonna piano
madonna pozzo guacito
madonna sasso
madonnadelsasso
madonnadicampiglio
madonnina cologno
madrano canzolino
madregolo
madrigale
madrisio
madruzzo
maenza
maerne
mafalda
maffone
magasa
magazzeno
magdeleine
magenta
maggio
maggio
maggio
maggiora
maggiore
maggiore
maggiore
maggiore
maggiore
maggiore
maggiore
maggiore
maggiore
maggiore
maggiore
maggiore
maggiore
maggiore
maggiore
maggiore
maggiore liettoli
magherno
magione
magisano
magliano
magliano
magliano alfieri
magliano alpi
magliano marsi
magliano romano
magliano sabina
magliano tenna
magliano toscana
magliano vetere
maglianoalfieri
maglianoalpi
maglianodemarsi
maglianoditenna
maglianointoscana
maglianoromano
maglianosabina
maglianovetere
maglie
maglio blandino
magliolo
maglione
maglione crosa
magnacavallo
magnago
magnago
magnano
magnano
magnano riviera
magnanoinriviera
magno
magno
magno
magno
magola
magomadas
magorno
magra
magra
magra
magra
magre strada vino
magredis
magreglio
magresullastradadelvino
magreta
magugnano
maida
maida
maida
maiella
maiera
maierato
mailand
mailand bergamo
mailand cadorna
mailand centrale
mailand garibaldi
mailand lambrate
mailand linate
mailand malpensa
mailand nord cadorna
mailand orio serio
mailand porta garibaldi
mailand porta genova
mailand rogoredo
mailandbergamo
mailandcadorna
mailandcentrale
mailandgaribaldi
mailandlambrate
mailandlinate
mailandmalpensa
mailandnordcadorna
mailandorioalserio
mailandportagaribaldi
mailandportagenova
mailandrogoredo
main
maina
mainarda
mainello
maiolati spontini
maiolatispontini
maiolo
maiori
mairago
mairano
mairano
mairano
maissana
majano
majeur
malagnino
malalbergo
malanghero
malatina
malavicina
malborghetto valbruna
malborghettovalbruna
malcesine
malche san croce serroni
male
malegno
maleo
malesco
maletto
malfa
malga ciapela
malgaciapela
malgesso
malgesso bregano
malgrate
maligni
malito
mall firenze
mall outlet
mallare
malles venosta
mallesvenosta
malmantile
malnate
malo
malo
maloja
malonno
malosco
malpensa
mals
maltignano
malvagna
malvaro
malvicino
malvito
mameli
mamertina
mamertino
mamete
mamette
mamiano
mammola
mamoiada
manara
manara
manarola
mancaversa
manciano
mancinelli vaccara
manco
mandanici
mandas
mandatoriccio
mandela
mandelieu
mandelli
mandello lario
mandello vitta
mandellodellario
mandellovitta
mandorleto
mandra
mandrio
mandriola san agostino
mandrogne
manduria
mane
manera
manerba garda
manerbadelgarda
manerbio
manesseno
manfredi
manfredi
manfredonia
mangano
mango
mango aquino
mango calore
mango piemonte
mangone
maniace
maniago
mannelli
manocalzati
manoppello
manoppello scalo
mansue
manta
mantegazza
mantello
mantico
mantiglia ardea
mantignana
mantignano ugnano
mantoue
mantoue
mantova
mantova
mantovana
mantovana
mantovano
mantovano
mantovano
mantovano
mantua
mantua
manzano
manziana
manzolino
manzoni pascolo coroldo
mapello
mappano
mara
maracalagonis
maragnole
marana
marane
maranello
marano
marano
marano equo
marano lagunare
marano marchesato
marano napoli
marano panaro
marano principato
marano ticino
marano valpolicella
marano vicentino
maranodinapoli
maranodivalpolicella
maranoequo
maranola trivio
maranolagunare
maranomarchesato
maranoprincipato
maranosulpanaro
maranoticino
maranovicentino
maranza
maranzana
marasino
maratea
maratea
marausa
marazzi
marcallo casone
marcalloconcasone
marcaria
marcedusa
marcel
marcellana
marcellano
marcelli
marcellina
marcellina
marcellinara
marcellino
marcellise
marcello
marcello
marcello pistoiese
marcello piteglio
marcelluzzo
marcetelli
marche
marche
marche
marche
marcheno
marchesana
marchesato
marchesato
marchese
marchese
marchesino bovo
marchirolo
marciana
marciana marina
marcianamarina
marcianise
marciano
marciano chiana
marcianodellachiana
marcignago
marcignana
marco
marco
marco
marco
marco
marco
marco
marco
marco
marco
marco
marco
marco alunzio
marco argentano
marco catola
marco cavoti
marco evangelista
marco lamis
marco polo
marco simone
marcon
marcone
marcone
marconi
marconi
marconia
marcopolo
mardimago
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
mare
marea
marea
marebbe
marebbe
maremma
marene
marengo
marengo
mareno piave
marenodipiave
marentino
marenzo
maresso
mareta
marettimo
maretto
margana
margarita
marghera
margherita
margherita
margherita
margherita
margherita adige
margherita belice
margherita ligure
margherita ligure portofino
margherita pula
margherita savoia
margherita staffora
margheritadisavoia
margherito
margine coperta traversagna
marginone
margno
margreid weinstrasse
margreidanderweinstrasse
maria
maria
maria
maria
maria
maria
maria
maria
maria
maria
maria
maria
maria
maria
maria
maria
maria
maria
maria
maria angeli
maria apparente
maria bagno
maria campagna
maria capua vetere
maria carita
maria castellabate
maria cedro
maria cedro
maria codifiume
maria coghinas
maria duno
maria fiumicello
maria focallo
maria fossa
maria grotte
maria hoe
maria imbaro
maria immacolata
maria infante
maria leuca
maria licodia
maria longa
maria maddalena
maria maggiore
maria molise
maria monte
maria monte
maria navarrese
maria non
maria nova
maria novella
maria nuova
maria nuova
maria piano
maria pietrafitta
maria sabbioni
maria sala
maria settimo
maria stella
maria stelle
maria tiberina
maria valle
maria valle
maria varano
maria versa
maria vico
mariaga
mariana mantovana
marianamantovana
mariano comense
mariano friuli
marianocomense
marianodelfriuli
marianopoli
maribor
marie
mariglianella
marigliano
marignano
marilleva
marin
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina
marina altidona
marina andora
marina ardea tor san lorenzo
marina ascea
marina bibbona
marina camerota
marina campo
marina campo
marina cantone
marina caronia
marina carrara
marina carrara
marina casal velino
marina castagneto carducci
marina cecina
marina cerveteri
marina davoli
marina fuscaldo
marina ginosa
marina gioiosa ionica
marina grande
marina grosseto
marina mancaversa
marina massa
marina modica
marina montemarciano
marina palmense
marina piccola
marina pietrasanta
marina pisa
marina praia
marina pulsano
marina puolo
marina ragusa
marina ravenna
marina romea
marina salina
marina san ilario ionio
marina san lorenzo
marina san maria cedro
marina san nicola
marina san vito
marina schiavonea
marina vasto
marinadelcantone
marinadiascea
marinadibibbona
marinadicamerota
marinadicampo
marinadicarrara
marinadicasalvelino
marinadicastagnetocarducci
marinadicecina
marinadigioiosaionica
marinadimassa
marinadipietrasanta
marinadipisa
marinadipraia
marinadipulsano
marinadipuolo
marinadiragusa
marinadiravenna
marinaromea
marinella
marinella
marinella
marinella
marinella
marinella selinunte
marinelladiselinunte
marineo
marini
marini
marino
marino
marino
marino
marino
marino
marino
marino
marinone
mario mameli
mariomameli
mariotto
marischio
maristella
marittima
marittima
marittima
marittima
marittima
marittima
marittima
marittima
marittima
marittima
marittima
marittima
marittima
marittima
marittimo
marittimo
marittimo
marittimo
marittimo
mark san square
markusplatz
marlengo
marliana
marling
marmentino
marmi
marmirolo
marmolada
marmora
marmore
marmore
marmore falls
marmorefalls
marmorito
marmorta
marnate
marne
marocchi
marocco
marola
marone
maronti
maropati
marostica
marotta
marradi
marrara
marrubiu
marrucina
marsaglia
marsaglia
marsala
marsala
marsciano
marseille
marseille provence
marseilleprovence
marseilles
marseilles provence
marseillesprovence
marsi
marsi
marsi
marsi
marsi
marsi
marsia
marsicana
marsico nuovo
marsiconuovo
marsicovetere
marsiglia
marsiglia provence
marsigliaprovence
marsure
marta
marta
martana
martano
marte
martell
martella
martella
martellago
martelletto
martelli laganosa
martello
marter
martesana
martesana
marti
martignacco
martignana po
martignanadipo
martignano
martignone
martigny
martin
martin
martin passeier
martin thurn
martina franca
martinafranca
martinengo
martiniana po
martinianapo
martino
martino
martino
martino
martino
martino
martino
martino
martino
martino
martino
martino
martino
martino
martino
martino
martino
martino
martino
martino agri
martino alfieri
martino alta
martino argine
martino badia
martino bassa
martino battaglia
martino buon albergo
martino campagna
martino campo
martino canavese
martino castrozza
martino castrozza
martino cimino
martino dall argine
martino destra
martino finita
martino freddana monsagrati
martino lago
martino lupari
martino marrucina
martino mulini
martino palma
martino passiria
martino pensilis
martino pizzolano
martino rio
martino san anzino
martino sannita
martino scale
martino siccomario
martino sinistrac
martino spino
martino strada
martino tagliamento
martino trignano
martino valle caudina
martino venezze
martinsicuro
martirano
martirano lombardo
martiranolombardo
martiri pizzocalvo
martis
martone
marudo
maruggio
maruggio
marzabotto
marzamemi
marzanello
marzano
marzano appio
marzano nola
marzano oliveto
marzano san giuseppe
marzano sarno
marzanoappio
marzanodinola
marzi
marzio
marzocca
marzolara
mas
masainas
masano
masate
mascali
mascalucia
maschito
masciago
masciago primo
masciagoprimo
masella
maser
masera
masera padova
maserada piave
maseradasulpiave
maseradipadova
masero
masi
masi cavalese
masi torello
masiera
masino
masio
masitorello
maslianico
masnaga
maso corto
masocorto
mason vicentino
masone
masotti
massa
massa
massa
massa
massa
massa albe
massa cozzile
massa fermana
massa finalese
massa fiscaglia
massa lombarda
massa lubrense
massa marittima
massa martana
massa somma
massadalbe
massadisomma
massaecozzile
massafermana
massafra
massaia
massalengo
massalengo motta vigana
massalombarda
massalubrense
massamarittima
massamartana
massano
massanzago
massanzago ca baglioni san dono
massariola
massarosa
massazza
massello
massenzatico
masserano
masseria seminario
masseria vecchia ovest
masserini
massico
massignano
massima
massimeno
massimetta pantanelle
massimina casal lumbroso
massimino
massimo
massina
massino visconti
massinovisconti
massiola
masullas
matelica
matenano
matera
materdomini
materdomini
matese
matese
matese
matese
matese
matese
mathi
matinella
matino
matraia
matrice
mattarello
matteo
mattie
mattinata
mattine
matzaccara
maugeri
maurice
maurizio
maurizio
maurizio canavese
maurizio opaglio
mauro
mauro bruca
mauro castelverde
mauro cilento
mauro forte
mauro marchesato
mauro mare
mauro pascoli
mauro saline
mauro torinese
maxime
mazara
mazara ii
mazara vallo
mazaradelvallo
mazzano
mazzano romano
mazzanoromano
mazzarino
mazzaro
mazzarra san andrea
mazzarrasantandrea
mazzarrone
mazze
mazzeo
mazzin
mazzo
mazzo valtellina
mazzodivaltellina
mazzola
meana sardo
meana susa
meanadisusa
meanasardo
meano
meano
meano
meazza
meda
mede
medea
medesano
medeuzza
medicina
mediglia
mediis
mediolan
mediolan bergamo
mediolan cadorna
mediolan centrale
mediolan garibaldi
mediolan lambrate
mediolan linate
mediolan malpensa
mediolan nord cadorna
mediolan orio serio
mediolan porta garibaldi
mediolan porta genova
mediolan rogoredo
mediolanbergamo
mediolancadorna
mediolancentrale
mediolangaribaldi
mediolanlambrate
mediolanlinate
mediolanmalpensa
mediolannordcadorna
mediolanorioalserio
mediolanportagaribaldi
mediolanportagenova
mediolanrogoredo
mediopadana
medjugorje
medolago
medole
medolla
meduna livenza
medunadilivenza
meduno
megeve
meggiano
megliadino san fidenzio
megliadino san vitale
megliadinosanvitale
meiern
meina
mejaniga
mel
mela
mela
mela
melano
melara
melara
melazzo
meldola
mele
meledo
melegari
melegnano
melendugno
meleti
meleto
meletole
melfi
melia
melia
melicucca
melicucca
melicucco
melilli
melissa
melissa
melissano
melito irpino
melito napoli
melito porto salvo
melitodinapoli
melitodiportosalvo
melitoirpino
melizzano
mella
mella
mella
mella
mella
melle
mello
melpignano
mels
meltina
melzo
mena
menaggio
menarola
menconico
mendatica
mendicino
mendola
mendrisio
menfi
mentana
menton
mentone
meolo
mer
mer
mer
meran
meran
meran meran
merana
meranmeran
merano
merano
merano meran
meranomeran
merate
mercallo
mercatale
mercatale
mercatale
mercatale san quirico
mercatello metauro
mercatellosulmetauro
mercatino conca
mercatinoconca
mercato
mercato
mercato san severino
mercato saraceno
mercato vecchio
mercatosanseverino
mercatosaraceno
mercenasco
mercogliano
merenzata
mereto tomba
meretoditomba
mergellina
mergellina
mergo
mergo
mergozzo
meri
meribel
merine
merlara
merli
merlino
merone
merso sopra
mesagne
mescolino minelle
mese
mesenzana
mesero
mesola
mesola
mesoraca
messapica
messer marino
messer raimondo
messer raimondo
messignadi
messina
messina
messina centrale
messinacentrale
messine
messine
messine centrale
messinecentrale
mestre
mestre
mestrino
meta
metaponto
metato
metauro
metauro
metauro
meugliano
mezzagno
mezzago
mezzana
mezzana bigli
mezzana corti
mezzana mortigliengo
mezzana rabattone
mezzanabigli
mezzanamortigliengo
mezzanarabattone
mezzane
mezzane sotto
mezzanedisotto
mezzanego
mezzani
mezzani
mezzanino
mezzano
mezzano
mezzano inferiore
mezzano superiore
mezzate
mezzate
mezzavia
mezzegra
mezzenile
mezzo
mezzo
mezzocorona
mezzogoro
mezzojuso
mezzola
mezzolara
mezzoldo
mezzolombardo
mezzomerico
miagliano
miane
miano
miasino
miazzina
micca
micca
miceli
michelangelo
michelangelo
michele
michele
michele
michele
michele
michele
michele
michele
michele
michele
michele
michele
michele
michele adige
michele bosco
michele ganzaria
michele grato
michele mondovi
michele mucchietti
michele piave
michele salentino
michele serino
michele tagliamento
michele tiorre
michellorie
micigliano
mico
migazzone
miggiano
miglianico
migliarina
migliarino
migliarino
migliaro
miglierina
miglionico
migliore selvotta
mignagola
mignanego
mignano monte lungo
mignanomontelungo
mignete
milaan
milaan bergamo
milaan cadorna
milaan centrale
milaan garibaldi
milaan lambrate
milaan linate
milaan malpensa
milaan nord cadorna
milaan orio serio
milaan porta garibaldi
milaan porta genova
milaan rogoredo
milaanbergamo
milaancadorna
milaancentrale
milaangaribaldi
milaanlambrate
milaanlinate
milaanmalpensa
milaannordcadorna
milaanorioalserio
milaanportagaribaldi
milaanportagenova
milaanrogoredo
milan
milan bergamo
milan cadorna
milan centrale
milan fair
milan garibaldi
milan lambrate
milan linate
milan malpensa
milan nord cadorna
milan orio serio
milan porta garibaldi
milan porta genova
milan rogoredo
milanbergamo
milancadorna
milancentrale
milanere
milanese
milanese
milanese
milanese
milanese
milanese
milanese
milanese
milanfair
milangaribaldi
milanino
milanlambrate
milanlinate
milanmalpensa
milannordcadorna
milano
milano bergamo
milano cadorna
milano centrale
milano fiera
milano garibaldi
milano lambrate
milano linate
milano malpensa
milano marittima
milano nord cadorna
milano orio serio
milano porta garibaldi
milano porta genova
milano rho
milano rogoredo
milanobergamo
milanocadorna
milanocentrale
milanofiera
milanofiori
milanogaribaldi
milanolambrate
milanolinate
milanomalpensa
milanomarittima
milanonordcadorna
milanoorioalserio
milanoportagaribaldi
milanoportagenova
milanorioalserio
milanorogoredo
milanportagaribaldi
milanportagenova
milanrogoredo
milao
milao bergamo
milao cadorna
milao centrale
milao garibaldi
milao lambrate
milao linate
milao malpensa
milao nord cadorna
milao orio serio
milao porta garibaldi
milao porta genova
milao rogoredo
milaobergamo
milaocadorna
milaocentrale
milaogaribaldi
milaolambrate
milaolinate
milaomalpensa
milaonordcadorna
milaoorioalserio
milaoportagaribaldi
milaoportagenova
milaorogoredo
milazzo
milazzo
milazzo
milena
mileto
mili san pietro
milici
milicia
milis
milis
militello
militello rosmarino
militello val catania
militelloinvaldicatania
militellorosmarino
mille
millepini
millesimo
milo
milzano
mimosa poggio verde nuova comunita
mincio
mincio
minelle
mineo
minerbe
minerbio
minervino lecce
minervino murge
minervinodilecce
minervinomurge
miniato
miniato basso
miniera
minniti
minoa
minoprio
minore
minore
minori
minozzo
minturno
minucciano
minulio
mioglia
miola pine
mira
mirabella
mirabella eclano
mirabella imbaccari
mirabella pianopantano
mirabellaeclano
mirabellaimbaccari
mirabello
mirabello
mirabello monferrato
mirabello sannitico
mirabellomonferrato
mirabellosannitico
mirabilandia
miracoli
miradolo
miradolo terme
miradoloterme
mirafiori
miramare
miranda
mirandola
mirano
mirasole
mirteto
mirteto scalo
mirto
mirto
mis
mis
misano adriatico
misano gera adda
misano monte
misanoadriatico
misanodigeradadda
miscano
misciano
misericordia
misiliscemi
misilmeri
misinto
missaglia
missanello
misterbianco
mistretta
misurina
mizzole
moasca
mocogno
moconesi
modane
modena
modena
modena
modena
modene
modene
modenese
modica
modica
modigliana
modolo
modugno
moelten
moena
moggio
moggio sotto
moggio udinese
moggioudinese
moglia
moglia
mogliano
mogliano veneto
moglianoveneto
mogorella
mogoro
moia
moiano
moiano
moiano
moiano
moie
moimacco
moio alcantara
moio calvi
moio civitella
moioalcantara
moiodecalvi
moiodellacivitella
moiola
moirago
mola bari
moladibari
molara
molare
molas
molassana
molazzana
mole bisleti
molella
molfetta
molgora
molgora
molicciara
molina
molina
molina
molina aterno
molina fiemme
molina ledro
molinaaterno
molinara
molinella
molinelle
molinetto
molinetto
molini
molini
molini isola
molini tenna
molini triora
moliniditriora
molino
molino
molino mozzi bittarelli
molino nuovo
molino pallone
molino pera
molino piano
molino torti
molino vecchio scapitola baio
molinodeitorti
molise
molise
molise
molise
molise
moliterno
mollia
molo angioino
molo beverello
molo manfredi
moloangioino
molobeverello
molochio
molomanfredi
molten
molteno
moltrasio
molvena
molveno
mombaldone
mombarcaro
mombaroccio
mombaruzzo
mombasiglio
mombelli
mombello
mombello monferrato
mombello torino
mombelloditorino
mombellomonferrato
mombercelli
mombretto
mommio
momo
mompantero
mompeo
momperone
monacale
monache
monacilioni
monaco
monaco baviera
monaco baviera
monacodibaviera
monale
monasterace
monasterace marina
monastero
monastero bormida
monastero lanzo
monastero vasco
monasterobormida
monasterodilanzo
monasterodivasco
monasterolo
monasterolo
monasterolo casotto
monasterolo castello
monasterolo savigliano
monasterolocasotto
monasterolodelcastello
monasterolodisavigliano
monastier treviso
monastierditreviso
monastir
monate
moncalieri
moncalvo
moncenisio
moncestino
monchiero
monchio corti
monchiodellecorti
monclassico
moncrivello
moncucco
moncucco torinese
moncuccotorinese
mondaino
mondavio
mondello
mondolfo
mondonico
mondonuovo
mondovi
mondovi
mondovi
mondovi
mondovi
mondovi
mondovi
mondragone
moneglia
monesiglio
monestirolo
monfalcone
monfalcone
monfalcone
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monferrato
monfortani
monforte
monforte
monforte alba
monforte marina
monforte san giorgio
monfortedalba
monfortesangiorgio
monfumo
mongardino
monghidoro
mongiana
mongiardino ligure
mongiardinoligure
monginevro
mongiove
mongiuffi melia
mongiuffimelia
mongnod
mongrando
mongrassano
monguelfo tesido
monguelfotesido
monguzzo
monguzzo
monica cella
moniego
moniga garda
monigadelgarda
monleale
monno
monopoli
monopoli
monreale
monreale
monrupino
monsagrati
monsampietro morico
monsampietromorico
monsampolo tronto
monsampolodeltronto
monsano
monselice
monserrato
monsigliolo
monsoreto
monsummano terme
monsummanoterme
mont blanc
monta
montabone
montacuto
montafia
montagano
montagna
montagna
montagna strada vino
montagna valtellina
montagnainvaltellina
montagnana
montagnano
montagnareale
montagnasullastradadelvino
montagne
montaguto
montaione
montalbano
montalbano
montalbano
montalbano elicona
montalbano jonico
montalbanoelicona
montalbanojonico
montalcino
montaldeo
montaldo bormida
montaldo mondovi
montaldo roero
montaldo scarampi
montaldo torinese
montaldobormida
montaldodimondovi
montaldoroero
montaldoscarampi
montaldotorinese
montale
montale
montale
montalenghe
montallegro
montalto
montalto carpasio
montalto castro
montalto coretto
montalto dora
montalto ligure
montalto marche
montalto pavese
montalto uffugo
montaltocarpasio
montaltodellemarche
montaltodicastro
montaltodora
montaltopavese
montaltouffugo
montan angelin arensod
montan weinstrasse
montana
montananderweinstrasse
montanara
montanara pieve
montanaro
montanaso lombardo
montanasolombardo
montaner
montanera
montano
montano
montano
montano antilia
montano lucino
montanoantilia
montanolucino
montaperto
montappone
montaquila
montariolo
montasola
montauro
montazzoli
monte
monte
monte
monte
monte
monte
monte
monte
monte
monte
monte
monte
monte
monte
monte albano
monte albano lauzzana
monte albino
monte argentario
monte argentario
monte baldo
monte bianco
monte bondone
monte caminetto
monte carlo
monte castello
monte castello vibio
monte cavallo
monte cerignone
monte colombo
monte colombo
monte compatri
monte cremasco
monte etna
monte giberto
monte giovanni xxiii
monte grimano
monte grimano terme
monte isola
monte lungo
monte malo
monte marcone
monte marenzo
monte migliore selvotta
monte porzio
monte porzio catone
monte procida
monte rinaldo
monte roberto
monte romano
monte rosello
monte san angelo
monte san biagio
monte san giacomo
monte san giovanni
monte san giovanni campano
monte san giovanni sabina
monte san giusto
monte san maria tiberina
monte san marino
monte san martino
monte san pietrangeli
monte san pietro
monte san savino
monte san vito
monte taburno
monte urano
monte verna
monte vidon combatte
monte vidon combatte
monte vidon corrado
monteaperti
monteargentario
montebello battaglia
montebello bertona
montebello jonico
montebello sangro
montebello vicentino
montebellodellabattaglia
montebellodibertona
montebellojonico
montebellosulsangro
montebellovicentino
montebelluna
montebondone
montebonello
montebruno
montebuono
montecalvario
montecalvo foglia
montecalvo irpino
montecalvo versiggia
montecalvoinfoglia
montecalvoirpino
montecalvoli
montecalvoversiggia
montecarlo
montecarlo
montecarotto
montecassiano
montecassino
montecastello
montecastellodivibio
montecastrilli
montecatini terme
montecatini val cecina
montecatiniterme
montecatinivaldicecina
montecavallo
montecavolo
montecchia crosara
montecchiadicrosara
montecchio
montecchio
montecchio
montecchio
montecchio emilia
montecchio maggiore
montecchio precalcino
montecchioemilia
montecchiomaggiore
montecchioprecalcino
montecelio
montecelio
montecerboli
montecerignone
montechiaro
montechiaro
montechiaro acqui
montechiaro asti
montechiarodacqui
montechiarodasti
montechiarugolo
monteciccardo
montecilfone
montecompatri
montecopiolo
montecorice
montecorvino
montecorvino pugliano
montecorvino rovella
montecorvinopugliano
montecorvinorovella
montecosaro
montecremasco
montecrestese
montecreto
montedecoro
montedimalo
montedinove
montediprocida
montedoro
monteetna
montefalcione
montefalco
montefalcone appennino
montefalcone sannio
montefalcone val fortore
montefalconeappennino
montefalconedivalfortore
montefalconenelsannio
montefano
montefelcino
monteferrante
montefiascone
montefino
montefiore aso
montefiore conca
montefioreconca
montefioredellaso
montefiorino
monteflavio
montefollonico
monteforte alpone
monteforte cilento
monteforte irpino
montefortecilento
montefortedalpone
monteforteirpino
montefortino
montefranco
montefredane
montefusco
montefusco
montegabbione
montegalda
montegaldella
montegallo
montegiberto
montegioco
montegiordano
montegiorgio
montegiorgio
montegranaro
montegrappa
montegridolfo
montegrimanoterme
montegrino valtravaglia
montegrinovaltravaglia
montegrosso asti
montegrosso pian latte
montegrossodasti
montegrossopianlatte
montegrotto terme
montegrottoterme
monteiasi
monteisola
montelabbate
montelanico
montelapiano
montelarco
monteleone
monteleone
monteleone
monteleone
monteleone fermo
monteleone orvieto
monteleone puglia
monteleone rocca doria
monteleone sabino
monteleone spoleto
monteleonedifermo
monteleonedipuglia
monteleonedispoleto
monteleonedorvieto
monteleoneroccadoria
monteleonesabino
montelepre
montelera
montelibretti
montella
montello
montello
montello
montello
montello
montello
montelongo
montelparo
montelupo albese
montelupo fiorentino
montelupoalbese
montelupofiorentino
montelupone
montemaggiore belsito
montemaggiore metauro
montemaggiorebelsito
montemagno monferrato
montemagnomonferrato
montemale cuneo
montemaledicuneo
montemarano
montemarciano
montemarciano
montemarenzo
montemarzino
montemerlo
montemesola
montemezzo
montemignaio
montemiletto
montemilone
montemitro
montemonaco
montemurlo
montemurro
montenars
montenero bisaccia
montenero sabino
montenero val cocchiara
montenerodibisaccia
montenerodomo
montenerosabino
montenerovalcocchiara
montenotte
monteodorisio
monteombraro
montepagano
montepaone
montepaone lido
monteparano
montepastore
montepertuso
montepiano
monteporzio
monteporziocatone
monteprandone
montepulciano
montepulciano stazione
monterado
monterano
monterappoli
monterchi
montereale
montereale valcellina
monterealevalcellina
monterenzio
montericco
monteriggioni
monterinaldo
monteroberto
monteroduni
monteromano
monteroni arbia
monteroni lecce
monteronidarbia
monteronidilecce
monterosi
monterosso
monterosso
monterosso
monterosso almo
monterosso calabro
monterosso grana
monterosso mare
monterossoalmare
monterossoalmo
monterossocalabro
monterossograna
monterotaro
monterotondo
monterotondo
monterotondo marittimo
monterotondomarittimo
monterubbiano
monterubiaglio
monterusciello
montesanbiagio
montesangiacomo
montesangiovannicampano
montesangiovanniinsabina
montesangiusto
montesanmartino
montesano marcellana
montesano salentino
montesano scalo
montesanosalentino
montesanosullamarcellana
montesanpietrangeli
montesanpietro
montesansavino
montesantamariatiberina
montesantangelo
montesanvito
montesarchio
montesardo
montescaglioso
montescano
montescheno
montescudaio
montescudo monte colombo
montescudomontecolombo
montese
montesegale
montesilvano
montesilvano colle
montesolaro
montespertoli
monteu po
monteu roero
monteudapo
monteurano
monteuroero
montevago
montevarchi
montevecchia
monteverde
monteverde
monteverde
monteverdi marittimo
monteverdimarittimo
monteviale
monteviasco
montevidoncombatte
montevidoncorrado
montevirginio
montezemolo
montgenevre
monti
monti
monti
monti arena bosco caggione
montiano
montiano
monticano
monticchiello
monticchio
monticchio
monticelli
monticelli
monticelli
monticelli brusati
monticelli fontana
monticelli ongina
monticelli pavese
monticelli terme
monticellibrusati
monticellidongina
monticellipavese
monticello
monticello
monticello alba
monticello brianza
monticello conte otto
monticello fara
monticello mondonico
monticellobrianza
monticelloconteotto
monticellodalba
montichiari
montichiari
monticiano
montieri
montiferro
montiglio monferrato
montigliomonferrato
montignano marzocca
montignoso
montirone
montjovet
montodine
montoggio
montonate
montone
montopoli sabina
montopoli val arno
montopolidisabina
montopoliinvaldarno
montorfano
montorio
montorio nei frentani
montorio romano
montorio vomano
montorioalvomano
montorioneifrentani
montorioromano
montoro
montoro
montoro superiore
montorso vicentino
montorsovicentino
montottone
montpellier
montresta
montreux
montu beccaria
montubeccaria
monvalle
monza
monza
monza
monza circuit
monzacircuit
monzambano
monzese
monzone
monzoro
monzuno
moos passeier
moosinpasseier
morandi
morano calabro
morano po
moranocalabro
moranosulpo
moransengo tonengo
moransengotonengo
moraro
moraro leva nord
morazzone
morbasco
morbegno
morbello
morciano leuca
morciano romagna
morcianodileuca
morcianodiromagna
morcone
morcote
mordano
morelli
morelli
morelli
morelli catena sottana
morengo
mores
moresco
moretta
morfasso
morgano
morgeto
morgex
morgongiori
mori
moriago battaglia
moriagodellabattaglia
morico
moricone
morigerati
morimondo
morino
moriondo torinese
moriondotorinese
moritz
moritz samedan
morlupo
mormanno
mormorolo
mornago
mornasco
mornese
mornico
mornico losana
mornico serio
mornicoalserio
mornicolosana
moro
morolo
morone
morosina
morosini
morozzo
morra
morra sanctis
morradesanctis
morro
morro alba
morro oro
morro reatino
morrodalba
morrodoro
morrone
morrone
morrone sannio
morronedelsannio
morroreatino
morrovalle
morrovalle
morsano tagliamento
morsanoaltagliamento
morsasco
mortara
mortegliano
morter
morterone
morti
mortigliengo
mortilla
mortizza
mortola
morubio
moruzzo
moscazzano
moscheri
moschiano
mosciano san angelo
moscianosantangelo
moscufo
mose
mosezzo
mosnigo
moso passiria
mosoinpassiria
mosorrofa
mossa
mossano
mossano
mossini
mosso
mosso
mosso san maria
mosto
motella
motta
motta
motta
motta
motta affermo
motta baluffi
motta camastra
motta conti
motta livenza
motta montecorvino
motta san anastasia
motta san giovanni
motta san lucia
motta vigana
motta visconti
mottabaluffi
mottacamastra
mottadaffermo
mottadeconti
mottadilivenza
mottafollone
mottalciata
mottamontecorvino
mottasangiovanni
mottasantalucia
mottasantanastasia
mottavisconti
motteggiana
mottella
mottola
mougins
mount etna
mount vesuvius
mountetna
mountvesuvius
mozzagrogna
mozzanica
mozzano
mozzano
mozzate
mozzecane
mozzi bittarelli
mozzo
mrs
muc
mucchietti
muccia
muddizza
muehlbach
muehlen taufers
muehlwald
muenchen
muenchen
muenstertal
muestair
mugello
mugello
mugello
mugello circuit
mugellocircuit
muggia
muggiasca
muggio
mugnano
mugnano cardinale
mugnano napoli
mugnanodelcardinale
mugnanodinapoli
mugnone
muhlbach
muhlen taufers
muhlwald
mulazzano
mulazzano ponte
mulazzo
mulhouse
mulini
mulino
muliparte
munchen
munchen
munich
munich
munstertal
mura
mura
murano
muravera
murazzano
mure
murello
murge
murge
murialdo
muris
murisengo
murlo
muro leccese
muro lucano
muroleccese
murolucano
muros
murta maria
musano
musci
muscoline
musei
musei vaticani
museivaticani
musestre
musestrelle
museums
musil
musile piave
musiledipiave
musone
musone
musso
mussolente
mussolini
mussolino
mussomeli
mussotto
mustair
muta
mutignano
mutri
muxaro
muzza cornegliano laudense
muzzana turgnano
muzzanadelturgnano
muzzano
mxp
n
nabian
nabrezina
nago torbole
nagotorbole
nalles
nals
nanno
nanto
nanto
nap
napels
napels
napels afragola
napels afragola av
napels beverello
napels calata porta massa
napels campi flegrei
napels capodichino
napels centrale
napels garibaldi
napels mergellina
napels mergellina
napels molo beverello
napels piazza garibaldi
napels stazione marittima
napelsafragola
napelsafragolaav
napelsbeverello
napelscalataportadimassa
napelscampiflegrei
napelscapodichino
napelscentrale
napelsgaribaldi
napelsmergellina
napelsmergellina
napelsmolobeverello
napelspiazzagaribaldi
napelsstazionemarittima
naples
naples
naples afragola
naples afragola av
naples beverello
naples calata porta massa
naples campi flegrei
naples capodichino
naples centrale
naples garibaldi
naples mergellina
naples mergellina
naples molo beverello
naples piazza garibaldi
naples stazione marittima
naplesafragola
naplesafragolaav
naplesbeverello
naplescalataportadimassa
naplescampiflegrei
naplescapodichino
naplescentrale
naplesgaribaldi
naplesmergellina
naplesmergellina
naplesmolobeverello
naplespiazzagaribaldi
naplesstazionemarittima
napola
napoles
napoles
napoles afragola
napoles afragola av
napoles beverello
napoles calata porta massa
napoles campi flegrei
napoles capodichino
napoles centrale
napoles garibaldi
napoles mergellina
napoles mergellina
napoles molo beverello
napoles piazza garibaldi
napoles stazione marittima
napolesafragola
napolesafragolaav
napolesbeverello
napolescalataportadimassa
napolescampiflegrei
napolescapodichino
napolescentrale
napolesgaribaldi
napolesmergellina
napolesmergellina
napolesmolobeverello
napolespiazzagaribaldi
napolesstazionemarittima
napoli
napoli
napoli
napoli
napoli
napoli
napoli
napoli afragola
napoli afragola av
napoli beverello
napoli calata porta massa
napoli campi flegrei
napoli capodichino
napoli centrale
napoli garibaldi
napoli mergellina
napoli mergellina
napoli molo beverello
napoli piazza garibaldi
napoli stazione marittima
napoliafragola
napoliafragolaav
napolibeverello
napolicalataportadimassa
napolicampiflegrei
napolicapodichino
napolicentrale
napoligaribaldi
napolimergellina
napolimergellina
napolimolobeverello
napolipiazzagaribaldi
napolistazionemarittima
narbolia
narcao
narco
nardi
nardo
nardodipace
narni
narni scalo
naro
narzole
nasino
naso
nasuti
natile nuovo
natisone
natisone
nativo
natta
naturale
naturno
naturns
naturpark
natz schabs
natzschabs
nauders
nava
navarrese
nave
nave
nave san rocco
navedano
navelli
navigli
naviglio
naviglio
naviglio
naviglio
naviglio
navona
naxos
naz sciaves
nazario
nazioni
nazsciaves
nazzano
nazzaro
nazzaro
nazzaro sesia
nazzaro val cavargna
nce
ne
ne monti
ne vestini
neapel
neapel
neapel afragola
neapel afragola av
neapel beverello
neapel calata porta massa
neapel campi flegrei
neapel capodichino
neapel centrale
neapel garibaldi
neapel mergellina
neapel mergellina
neapel molo beverello
neapel piazza garibaldi
neapel stazione marittima
neapelafragola
neapelafragolaav
neapelbeverello
neapelcalataportadimassa
neapelcampiflegrei
neapelcapodichino
neapelcentrale
neapelgaribaldi
neapelmergellina
neapelmergellina
neapelmolobeverello
neapelpiazzagaribaldi
neapelstazionemarittima
neapol
neapol
neapol afragola
neapol afragola av
neapol beverello
neapol calata porta massa
neapol campi flegrei
neapol capodichino
neapol centrale
neapol garibaldi
neapol mergellina
neapol mergellina
neapol molo beverello
neapol piazza garibaldi
neapol stazione marittima
neapolafragola
neapolafragolaav
neapolbeverello
neapolcalataportadimassa
neapolcampiflegrei
neapolcapodichino
neapolcentrale
neapolgaribaldi
neapolmergellina
neapolmergellina
neapolmolobeverello
neapolpiazzagaribaldi
neapolstazionemarittima
nebbiuno
nebida
negrar valpolicella
negrardivalpolicella
negri
negrisia
negrone
nei frentani
nei marsi
neirone
neirotti
neive
neive borgonovo
nembro
nemi
nemoli
neoneli
nepezzano
nepi
nera
nera
nerano
nereto
neri
nerito
nerola
nervesa battaglia
nervesadellabattaglia
nervi
nerviano
nervina
nespoledo villacaccia
nespolo
nesso
neto
netro
nettuno
neumarkt
neva
nevano
nevea
neviano
neviano arduini
nevianodegliarduini
neviglie
nevoso
neyran etabloz
niardo
nibbia
nibbiaia
nibbiano
nibbiola
nibionno
nicandro garganico
nicastro
niccolo
niccolo celle
niccone
nice
nice cote azur
nicecotedazur
niceto
nichelino
nico
nicola
nicola
nicola
nicola
nicola alto
nicola arcella
nicola baronia
nicola crissa
nicola manfredi
nicola strada
nicolao
nicolas
nicolo
nicolo
nicolo
nicolo
nicolo
nicolo
nicolo
nicolo arcidano
nicolo comelico
nicolo gerrei
nicolo tordino
nicolosi
nicorvo
nicosia
nicotera
niederdorf
niella belbo
niella tanaro
niellabelbo
niellatanaro
nievole
nigoline bonomelli
nigra
niguarda
nimis
ninea
ninfa
niscemi
nissoria
niutta
niviano
niza
niza cote azur
nizacotedazur
nizza
nizza
nizza
nizza cote azur
nizza monferrato
nizza sicilia
nizzacotedazur
nizzadisicilia
nizzamonferrato
noale
noasca
nobile
nobile monguzzo
nobili
nocara
nocchi
nocciano
nocelle
nocelle
nocelleto
nocelleto
nocera inferiore
nocera scalo
nocera superiore
nocera terinese
nocera umbra
nocerainferiore
nocerasuperiore
noceraterinese
noceraumbra
noceto
noceto
noci
nociglia
nodica
noepoli
nogara
nogarazza
nogare
nogaredo
nogaredo prato
nogaro
nogarole rocca
nogarole vicentino
nogarolerocca
nogarolevicentino
noha
noicattaro
nola
nola
nola
nole
noli
nomaglio
nomi
non
nonantola
none
nonio
nora
nora
noragugume
norbello
norcia
nord
nord
nord
nord cadorna
nord lago
norimberga
norma
normanni
nosadello
nosate
nossa
notar ercole
notaresco
noto
noto
notre dame
nova
nova
nova
nova
nova gorica
nova levante
nova milanese
nova ponente
nova siri
nova siri scalo
novacella
novafeltria
novagli
novagorica
novaledo
novalesa
novalevante
novamilanese
novaponente
novara
novara
novara
novara sicilia
novaradisicilia
novare
novare
novarese
novarese
novarese
novarese
novarese
novarese
novaretto
novasiri
novate mezzola
novate milanese
novatemezzola
novatemilanese
nove
nove san floriano
novedrate
novegro tregarezzo san felice
novella
novella
novellara
novello
noventa padovana
noventa piave
noventa piave designer outlet
noventa vicentina
noventadipiave
noventadipiavedesigneroutlet
noventapadovana
noventavicentina
noverasco sporting mirasole
novi ligure
novi modena
novi velia
novidimodena
noviglio
novigrad
noviligure
novivelia
novoledo
novoli
novoli
nsi
nubia
nucetto
nuernberg
nughedu san nicolo
nughedu san vittoria
nughedusannicolo
nughedusantavittoria
nugola
nule
nulvi
numana
nunziata
nuoro
nuova
nuova
nuova
nuova
nuova
nuova
nuova
nuova
nuova
nuova
nuova
nuova
nuova
nuova
nuova
nuova bevia
nuova comunita
nuove
nuove
nuove
nuove
nuove russo
nuovo
nuovo
nuovo
nuovo
nuovo
nuovo
nuovo
nuovo
nuovo
nuovo
nuovo
nuovo
nuovo
nuovo
nuovo
nuovo
nuovo
nurachi
nuragus
nurallao
nuraminis
nuraxi figus
nuraxinieddu
nureci
nuremberg
nurnberg
nurri
nus
nusco
nuvolento
nuvolera
nuxis
ob soci
oberbozen
obereggen
occagno
occhieppo inferiore
occhieppo superiore
occhieppoinferiore
occhiepposuperiore
occhiobello
occimiano
ocre
ocre
odalengo grande
odalengo piccolo
odalengogrande
odalengopiccolo
oderzo
odolo
ofena
offagna
offanengo
offida
offlaga
oggebbio
oggiaro
oggiona san stefano
oggionaconsantostefano
oggiono
oglianico
ogliastro cilento
ogliastrocilento
oglio
oglio
oglio
oglio
oglio
oglio
oglio
ogna
olang
olb
olba
olbia
olbia
olbia
olbia costa smeralda
olbia isola bianca
olbiacostasmeralda
olbiaisolabianca
olcenengo
olcese
oldenico
oleggio
oleggio castello
oleggiocastello
olevano lomellina
olevano romano
olevano tusciano
olevanodilomellina
olevanoromano
olevanosultusciano
olgiate comasco
olgiate molgora
olgiate olona
olgiatecomasco
olgiatemolgora
olgiateolona
olginate
olia speciosa
oliena
olimpia
olimpico
olimpie selva
olio
oliva gessi
olivadi
olivagessi
olivana sola
oliveri
oliveti
oliveto
oliveto
oliveto citra
oliveto lario
oliveto lucano
olivetocitra
olivetolario
olivetolucano
olivetta san michele
olivettasanmichele
olivola
ollastra
olle
ollolai
ollomont
olmeda
olmedo
olmeneta
olmi
olmi
olmi
olmo
olmo brembo
olmo gentile
olmoalbrembo
olmogentile
olona
olona
olona
olona
olona
olona
olona
olona
oltrarno
oltre brenta
oltre colle
oltreilcolle
oltressenda alta
oltressendaalta
oltrona san mamette
oltronadisanmamette
olza fogarole
olzai
ombrone stiacciole
ome
omegna
omero
omignano
omignano scalo
omobono terme
onani
onano
oncino
one
oneta
oneta
ongina
onifai
oniferi
onigo
ono san pietro
onofrio
onofrio floriano
onorai
onore
onosanpietro
onzo
opaglio
opatija
opera
opi
opicina
oppeano
oppi
oppido lucano
oppido mamertina
oppidolucano
oppidomamertina
ora
orago
orani
oratino
orba
orba
orba
orbassano
orbetello
orbetello monte argentario
orbetello scalo
orbetellomonteargentario
orcenico inferiore
orcia
orcia
orcia
orcia
orciano pesaro
orciano pisano
orcianopisano
orco feglino
orcofeglino
ordona
orentano
orero
oreste
orezzo
orgiano
orgosolo
oria
oricola
origgio
orino
orio canavese
orio litta
orio serio
orio serio
orioalserio
orioalserio
oriocanavese
oriolitta
oriolo
oriolo romano
orioloromano
oris
oristano
orlando
ormea
ormelle
ornago
ornavasso
ornica
oro
oro
oropa
orosei
orotelli
orria
orroli
orsago
orsaia
orsara bormida
orsara puglia
orsarabormida
orsaradipuglia
orsaria
orsenigo
orso
orsogna
orsola
orsola terme
orsomarso
orta
orta atella
orta nova
orta san giulio
ortacesus
ortadiatella
ortanova
ortasangiulio
ortasee
orte
orte
orte scalo
ortelle
ortezzano
ortigia
ortignano raggiolo
ortignanoraggiolo
ortisei
ortomatera
ortona
ortona marsi
ortonadeimarsi
ortovero
ortucchio
ortueri
ortygia
orune
orvieto
orvieto
orvieto
orvieto scalo
orvinio
orzano
orzignano
orzinuovi
orzivecchi
osasco
osasio
oscano
oschiri
osidda
osiglia
osigo
osigo
osilo
osimo
osini
osio sopra
osio sotto
osiosopra
osiosotto
osmate
osmate
osnago
osoppo
ospedaletti
ospedaletto
ospedaletto
ospedaletto
ospedaletto
ospedaletto alpinolo
ospedaletto euganeo
ospedaletto lodigiano
ospedalettodalpinolo
ospedalettoeuganeo
ospedalettolodigiano
ospedalicchio
ospital monacale
ospitale cadore
ospitaledicadore
ospitaletto
ossago lodigiano
ossagolodigiano
ossana
ossi
ossimo
ossimo inferiore
ossimo superiore
ossola
ossona
ossuccio
ostana
ostellato
osteno
osteno
osteno claino
osteria
osteria cacciatori stella
osteria fontana
osteria gatto
osteria grande
osteria nuova
osteria nuova
osteria nuova
osteria ramazzano
ostia
ostia antica
ostia antica
ostia lido
ostiaantica
ostialido
ostiano
ostie
ostiense
ostiglia
ostra
ostra vetere
ostravetere
ostrense
ostuni
ostuni
otrante
otrante
otranto
otranto
otranto
otricoli
ottana
ottati
ottava
ottaviano
ottiglio
ottiolu
otto
ottobiano
ottone
oulx
oulx
oulx
oulx cesana claviere sestrieres
oulxcesanaclavieresestrieres
outlet
outlet
outlet
outlet
outlet
outlet serravalle
outletserravalle
ovada
ovaro
ovest
oviglio
ovindoli
ovodda
oyace
oyen
ozegna
ozieri
ozino
ozzano emilia
ozzano monferrato
ozzano taro
ozzanodellemilia
ozzanomonferrato
ozzero
p
p p
p palazzi
p principe
pabillonis
pace
pace mela
paceco
pacedelmela
pacentro
pachino
paciano
pacitti sprumaro
padenghe garda
padenghesulgarda
padergnone
paderna
padernello
paderno
paderno adda
paderno dugnano
paderno franciacorta
paderno grappa
paderno ponchielli
padernodadda
padernodugnano
padernofranciacorta
padernoponchielli
padiglione
padiglione
padivarma
padola
padoue
padoue
padova
padova
padova
padovana
padovana
padovana
padria
padriciano
padru
padua
padua
padula
padula
padule
padule san marco
paduli
padulle
padwa
padwa
paesana
paese
paese
paese
paestum
paestum
paestum
paganella
pagani
paganica tempera
paganico
paganico
paganico sabino
paganicosabino
pagazzano
paggese san maria
pagliara
pagliara
pagliare
pagliare
pagliarelle
pagliarone
paglieta
pagnacco
pagnano
pagno
pagnona
pago vallo lauro
pago veiano
pagodelvallodilauro
pagoveiano
paiane casan arsie
pairana
paisco loveno
paiscoloveno
paitone
palace caserta
palacrociere
paladina
palafea
palagano
palagianello
palagiano
palagonia
palaia
palanzano
palasio
palasio
palata
palata pepoli
palau
palau
palazzago
palazzi
palazzo
palazzo adriano
palazzo canavese
palazzo mancinelli vaccara
palazzo margana
palazzo pero
palazzo pignano
palazzo san gervasio
palazzoadriano
palazzocanavese
palazzolo
palazzolo acreide
palazzolo oglio
palazzolo stella
palazzolo vercellese
palazzoloacreide
palazzolodellostella
palazzolosulloglio
palazzolovercellese
palazzopignano
palazzosangervasio
palazzuolo senio
palazzuolosulsenio
palena
palerme
palerme
palerme centrale
palerme falcone borsellino
palerme punta raisi
palermecentrale
palermefalconeborsellino
palermepuntaraisi
palermiti
palermo
palermo
palermo centrale
palermo falcone borsellino
palermo punta raisi
palermocentrale
palermofalconeborsellino
palermopuntaraisi
palese
palestrina
palestro
pali
paliano
palidano
palidoro
palinuro
palizzi
palizzi marina
palizzolo
pallagorio
pallanza
pallanza
pallanza intra suna
pallanzeno
pallare
pallavicina
pallerone
pallio
pallone
pallone
palma
palma
palma campania
palma montechiaro
palmacampania
palmadimontechiaro
palmanova
palmariggi
palmas arborea
palmasarborea
palmense
palmi
palmiano
palmoli
palo colle
palocco
palodelcolle
palomba roma ii
palombaio
palombara sabina
palombarasabina
palombaro
palomonte
palosco
palse
palu
palu
palu fersina
paludea
paludelfersina
paludi
paluello
paluzza
pamparato
pampeago
panarea
panaro
panaro
panaro
panaro
pancalieri
pancarana
pancarana
panchia
pancrazio
pancrazio
pancrazio
pancrazio salentino
pandino
pandola
panetta
panettieri
panfilo ocre
panicaglia
panicale
panicarola
panigale
panigale
panighina
pankraz
pannaconi
pannarano
panni
pannocchia
pantaleo
pantaleo
pantaleone
pantalla
pantanelle
pantano
pantano
pantano cosa
pantelleria
pantelleria
pantheon
pantianicco
pantigliate
panzano
panzano chianti
panzanoinchianti
paola
paola
paola
paolina
paolisi
paolo
paolo
paolo
paolo
paolo
paolo
paolo
paolo
paolo albanese
paolo argon
paolo bel sito
paolo cannistra
paolo civitate
paolo jesi
paolo solbrito
paolo vi
papa
papanice
paparano
papariano
papasidero
papola casale
papozze
papozze
paquier
parabiago
parabita
paradiso
paradiso
paraggi
parano
paratico
paravati
parchitello
parcines
parco
parco
parco guerra
parco leonardo
parco mazzola
parco naturale
parco principi
parco scizzo parchitello
pare
parella
parenti
parenzo
parete
pareto
parghelia
parigi
paringianu
parini
parioli
paris
park
parlasco
parlesca solfagnano
parma
parma
parma
parma
parma giuseppe verdi
parmagiuseppeverdi
parme
parme
parme
parme giuseppe verdi
parmegiuseppeverdi
parmense
parmense
parmense
parmezzana calzana
parmigiano
parodi cascinagrossa
parodi ligure
parodiligure
paroldo
parolise
parona
parona
parrano
parre
partanna
partenkirchen
partina
partinico
partschins
paruzzaro
parzanica
pascarola
pascelupo
pascoli
pascoli
pascolo coroldo
pasian prato
pasiandiprato
pasiano pordenone
pasianodipordenone
paspardo
pasquale liberi
pasqualeliberi
pasquali
pasquali merenzata
pass
passaggio
passarella
passatore
passeier
passeier
passeier
passerano marmorito
passeranomarmorito
passeri
passerini
passero
passignano trasimeno
passignanosultrasimeno
passirana
passirano
passiria
passiria
passiria
passo bidollo
passo falzarego
passo gardena
passo giau
passo mirabella pianopantano
passo pordoi
passo ripe
passo rolle
passo sella
passo stelvio
passo tonale
passo treia
passodellostelvio
passodeltonale
passofalzarego
passogardena
passogiau
passons
passopordoi
passorolle
passoscuro
passosella
pasta
pastena
pastene
pastenelle pacitti sprumaro
pasteria lapide
pastine
pastorano
pastrengo
pastrengo
pasturago
pasturana
pasturo
pasubio
patenora
paternella
paterno
paterno
paterno calabro
paternocalabro
paternopoli
patierno
patierno
patigno
patoni
patrica
patrizio
patrizio
pattada
patti
patti
pattoli
patu
patuzza
pau
paul vence
paularo
pauli arbarei
pauliarbarei
paulilatino
paullo
paupisi
pausania
pavarolo
pavese
pavese
pavese
pavese
pavese
pavia
pavia
pavia
pavia udine
paviadiudine
pavie
pavie
pavigliana
pavona
pavona palazzo margana
pavone canavese
pavone mella
pavonecanavese
pavonedelmella
pavullo frignano
pavullonelfrignano
pazzano
pazzera bizzarrino
pazzi
pecchi
peccioli
pecco
pecetto torinese
pecetto valenza
pecettodivalenza
pecettotorinese
pecorara
pedace
pedace perito
pedagaggi
pedali
pedalino
pedara
pedaso
pedavena
pedemonte
pedemonte
pedemonte
pedemonte
pedergnano
pederiva
pederobba
pedersano
pedesina
pedica
pedivigliano
pedrengo
peg
pegli
peglio
peglio
pegognaga
pegola
pegolotte
peia
peio
pelago
peligna
peligna
peligna
peligni
pella
pellaro
pellegrina
pellegrina
pellegrino parmense
pellegrino terme
pellegrinoparmense
pellestrina
pellezzano
pellice
pellice
pellice
pellio intelvi
pellizzano
pelugo
penango
pendente
pendino
pendolo
penia
penitro
penna
penna san andrea
penna san giovanni
penna teverina
pennabilli
pennadomo
pennainteverina
pennapiedimonte
pennasangiovanni
pennasantandrea
penne
pennisi
pensilis
penta bolano
pentone
penzano
pepoli
pepoli
per san marco
pera
pera
perano
perarolo cadore
perarolodicadore
perca
percha
percile
percoto
perdasdefogu
perdaxius
perdifumo
perego
pereto
peretola
perfugas
pergine valdarno
pergine valdarno
pergine valsugana
perginevalsugana
pergola
pergusa
perignano spinelli
perillis
perillo
perinaldo
perito
perito
perledo
perletto
perlo
perloz
pernate
perno
pernocari presinaci
pernumia
pero
pero
pero
pero
perosa
perosa argentina
perosa canavese
perosaargentina
perosacanavese
perouse
perouse
perouse
perouse san egidio
perouse san francesco assisi
perouse umbria
perousesanfrancescodassisi
perousesantegidio
perouseumbria
perrero
perrillo
perrotta
persi
persiceto
persico
persico dosimo
persicodosimo
pertegada
pertengo
perteole
pertica alta
pertica bassa
perticaalta
perticabassa
perticara
perticara
perticara
pertiche
pertina
pertini
pertosa
pertusella
pertusio
perugia
perugia
perugia
perugia san egidio
perugia san francesco assisi
perugia umbria
perugiasanfrancescodassisi
perugiasantegidio
perugiaumbria
perzacco
pesa
pesa
pesaro
pesaro
pesaro
pesaro
pescaglia
pescaia
pescantina
pescara
pescara
pescara abruzzo
pescara centrale
pescaraabruzzo
pescaracentrale
pescarolo uniti
pescaroloeduniti
pescasseroli
pescate
pescatori
pesce
pesche
peschici
peschiera
peschiera borromeo
peschiera garda
peschiera garda
peschieraborromeo
peschieradelgarda
pescia
pescia romana
pescina
pesco
pesco sannita
pescocostanzo
pescolanciano
pescoluse
pescopagano
pescopagano
pescopennataro
pescorocchiano
pescosannita
pescosansonesco
pescosolido
peseggia gardigiano
pesina spezie
pesine bisse
pesio
pessano bornago
pessanoconbornago
pessina cremonese
pessinacremonese
pessinetto
pessione
petacciato
peter san basilica
petilia policastro
petiliapolicastro
petina
petit fenis
petralia soprana
petralia sottana
petraliasoprana
petraliasottana
petrarca
petrella salto
petrella tifernina
petrellasalto
petrellatifernina
petri
petriano
petriccio
petriccione
petrignano
petriolo
petritoli
petrizzi
petrona
petrosino
petrosino
petruro
petruro irpino
petruroirpino
pettenasco
pettinengo
pettineo
pettoranello molise
pettoranellodelmolise
pettorano gizio
pettoranosulgizio
pettorazza grimani
pettorazzagrimani
peveragno
peveranza
pevero
pezzalunga
pezzan
pezzan
pezzana
pezzano filetta
pezzaze
pezze greco
pezzoli
pezzolo valle uzzone
pezzolovalleuzzone
pfalzen
pfatten
pfitsch
pia
pia
piacentino
piacentino
piacentino
piacentino
piacenza
piacenza
piacenza adige
piacenzadadige
piadena drizzona
piadenadrizzona
piagge
piagge
piaggine
pian camuno
pian latte
pian mugnone
pian porto
pian rosso costa
pian san bartolo trespiano
pian sco
pian venola
piana
piana albanesi
piana battolla
piana calzata
piana crixia
piana fara
piana monte verna
piana san raffaele
pianacce
pianacrixia
pianadeglialbanesi
pianadimonteverna
pianazzo
piancamuno
piancastagnaio
piancavallo
piancogno
piandimeleto
piandisco
piane
piane
piane archi quadroni
piane crati
piane montegiorgio
piane morro
pianecrati
pianella
pianella
pianello
pianello
pianello
pianello
pianello lario
pianello val tidone
pianello vallesina
pianellodellario
pianellovaltidone
pianengo
pianetti
pianezza
pianezze
pianezze lago
pianfei
pianfurcano
piangaiano
piangipane
piani
piani poggio fidoni
pianico
pianiga
pianillo
pianisi
pianlungo
piano
piano
piano
piano
piano
piano
piano
piano
piano
piano
piano
piano
piano
piano
piano
piano
piano
piano
piano accio
piano agazio
piano conca
piano coreglia ghivizzano
piano frassineta
piano geli
piano maglio blandino
piano molini isola
piano mommio
piano pantaleo
piano sorrento
piano tavola
piano valeriano bottagna
piano voglio
pianoconte
pianodisorrento
pianola
pianopantano
pianopoli
pianoro
piansano
piantedo
pianura
pianura vomano
piario
piasco
piateda
piatto
piattoni villa san antonio
piave
piave
piave
piave
piave
piave
piave
piave
piave
piave
piave
piave
piave
piave
piave
piave designer outlet
piavon
piazza
piazza
piazza
piazza
piazza
piazza armerina
piazza brembana
piazza caduti
piazza galdo san angelo
piazza garibaldi
piazza miracoli
piazza navona
piazza pandola
piazza principe
piazza roma
piazza san marco
piazza serchio
piazza spagna
piazza tralia pendolo
piazzaalserchio
piazzaarmerina
piazzabrembana
piazzadeimiracoli
piazzadispagna
piazzale michelangelo
piazzale roma
piazzalemichelangelo
piazzaleroma
piazzanavona
piazzano piana fara
piazzasanmarco
piazzatorre
piazze
piazzola
piazzola brenta
piazzolasulbrenta
piazzolla
piazzolo
piccarello
picciano
piccilli
piccione
piccola
piccolo
piccolo
piccolo
picena
picena
picena
picena
picenardi
picenardi
piceno
piceno
piceno
picentino
picenze
picerno
pichini
picinisco
pico
pie colle
pie falcade
pie sasso
piea
piedicavallo
piedimonte
piedimonte etneo
piedimonte matese
piedimonte san germano
piedimonte san germano alta
piedimonteetneo
piedimontematese
piedimontesangermano
piedimulera
piediripa
piegaro
piegolelle san bartolomeo
piemonte
piemonte
piemonte
piemonte
piemonte
piemonte
piemonte
piemonte
piemontese
pienza
pier isonzo
pier marina
pier niceto
pieranica
pierantonio
pieria prato carnico
pierino
pieris
piero
piero bagno
piero campo
piero patti
piero sieve
pierre
pietole
pietore
pietra
pietra
pietra croce
pietra giorgi
pietra ligure
pietra marazzi
pietrabbondante
pietrabruna
pietracamela
pietracatella
pietracupa
pietracuta
pietradefusi
pietradegiorgi
pietraferrazzana
pietrafitta
pietrafitta
pietrafitta
pietragalla
pietragrande
pietraligure
pietralunga
pietramarazzi
pietramelara
pietramontecorvino
pietramurata
pietrangeli
pietranico
pietrapaola
pietrapertosa
pietraperzia
pietrapiana
pietraporzio
pietraroja
pietrarubbia
pietrasanta
pietrasanta
pietrastornina
pietravairano
pietre
pietrelcina
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro
pietro amantea
pietro apostolo
pietro avellana
pietro belvedere
pietro cadore
pietro capofiume
pietro cariano
pietro carida
pietro casale
pietro cerro
pietro clarenza
pietro feletto
pietro gu
pietro guarano
pietro infine
pietro lama
pietro maida
pietro morubio
pietro mosezzo
pietro mussolino
pietro natisone
pietro olba
pietro patierno
pietro piturno
pietro romano
pietro specchiarica
pietro tanagro
pietro terme
pietro trento
pietro val lemina
pietro valdastico
pietro valle
pietro vernotico
pietro viminario
pietro vincoli
pietro volta
pieve
pieve
pieve
pieve
pieve
pieve
pieve
pieve albignola
pieve alpago
pieve bono prezzo
pieve cadore
pieve cadore cortina
pieve cairo
pieve cento
pieve coriano
pieve delmona
pieve emanuele
pieve fissiraga
pieve fosciana
pieve grappa
pieve ledro
pieve ligure
pieve molino
pieve nievole
pieve olmi
pieve porto morone
pieve saliceto
pieve san giacomo
pieve san stefano
pieve soligo
pieve teco
pieve tesino
pieve toppo
pieve torina
pieve vecchia
pieve vergonte
pievealbignola
pieveanievole
pievebovigliana
pievedelcairo
pievedelgrappa
pievedibonoprezzo
pievedicadore
pievedicento
pievedisoligo
pievediteco
pievedizio
pievedolmi
pieveemanuele
pievefissiraga
pievefosciana
pieveligure
pieveottoville
pievepelago
pieveportomorone
pievesangiacomo
pievesantostefano
pievetesino
pievetorina
pievevergonte
pigge
piglio
pigna
pigna
pignano
pignataro interamna
pignataro maggiore
pignatarointeramna
pignataromaggiore
pignerol
pignola
pignone
pigra
pila
pila
pila
pilastrello
pilastri
pilastro
pilcante
pilzone
pimentel
pimonte
pinarella
pinarolo po
pinarolopo
pinasca
pinasca
pinasca dubbione
pincara
pine
pine
pinerolo
pinerolo
pinerolo
pineta
pineta
pineta
pineto
pini
pini
pini macchiozza
pino
pino
pino
pino asti
pino ginestre
pino sponda lago maggiore
pino torinese
pino veddasca
pinocchio ancona
pinodasti
pinotorinese
pins
pintura
pinzano tagliamento
pinzanoaltagliamento
pinzolo
pio camere
pio torre
pio x
piobbico
piobesi alba
piobesi torinese
piobesi torinese
piobesidalba
piobesitorinese
piode
piolatorre
pioltello
piombino
piombino
piombino dese
piombino marittima
piombinodese
piombinomarittima
pionca
pioppe salvaro
pioppo
pioraco
piosina
piossasco
piova massaia
piovamassaia
piove sacco
piove sacco
piovedisacco
piovene rocchette
piovenerocchette
piovera
piovera
piozzano
piozzo
piragineti
piraino
piran
pirano
piro
pisa
pisa
pisa
pisa centrale
pisa galileo galilei
pisa san giusto
pisa san rossore
pisacentrale
pisagalileogalilei
pisana
pisana
pisani
pisani
pisano
pisano
pisasangiusto
pisasanrossore
piscina
piscinas
piscinola
piscioso
pisciotta
piscopio
pise
pise
pise centrale
pise galileo galilei
pise san giusto
pise san rossore
pisecentrale
pisegalileogalilei
pisesangiusto
pisesanrossore
pisignano
pisignano
pisogne
pisoniano
pisticci
pisticci scalo
pistoia
pistoia
pistoiese
pistoiese
pistoiese
pistrino
pitagora
piteglio
piteglio
pitelli
pitigliano
pitigliano
pitocco
pittari
pittolo
pittulongu
piturno
piubega
piumazzo
piuro
piussogno
piverone
piza
piza
piza centrale
piza galileo galilei
piza san giusto
piza san rossore
pizacentrale
pizagalileogalilei
pizasangiusto
pizasanrossore
pizzale
pizzano
pizzighettone
pizzinni
pizzo
pizzo
pizzo
pizzocalvo
pizzoferrato
pizzolano
pizzolano
pizzoletta
pizzoli
pizzolungo
pizzone
pizzone ciamprisco
pizzoni
placanica
place
plaisance
plaisance
plan corones
plan felinaz felinaz
plan introd
plandecorones
planu
plasencis
plassas
plataci
platamona
platani
platani
platania
plati
plaus
plemo
plesio
pleyne
plitvice
plitvice lakes
plitvicelakes
ploaghe
plodio
pmf
pmo
pn
pn
pnl
po
po
po
po
po
po
po
po
po
po
po
po
po
po
po
po
po
po
po
po
po
po
po
po bandino
poasco sorigherio
pocapaglia
pocenia
podenzana
podenzano
poderia
podesta costa
podgora
poetto
pofi
poggetto
poggi inferiore poggi superiore
poggi superiore
poggiana
poggiardo
poggibonsi
poggio berni
poggio bustone
poggio caiano
poggio catino
poggio ellera
poggio favaro san bernardo
poggio fidoni
poggio imperiale
poggio mirteto
poggio mirteto scalo
poggio moiano
poggio nativo
poggio picenze
poggio pini
poggio renatico
poggio roio
poggio rusco
poggio san lorenzo
poggio san marcello
poggio san vicino
poggio sannita
poggio terzarmata
poggio torriana
poggio verde nuova comunita
poggioacaiano
poggiobustone
poggiocatino
poggiodomo
poggiofiorito
poggioimperiale
poggiola
poggiomarino
poggiomirteto
poggiomoiano
poggionativo
poggiopicenze
poggioreale
poggioreale
poggiorenatico
poggiorsini
poggiorusco
poggiosanlorenzo
poggiosanmarcello
poggiosannita
poggiosanvicino
poggiotorriana
poggiridenti
poggiridenti piano
pogliano milanese
poglianomilanese
pognana lario
pognanalario
pognano
pogno
poiana granfion
poiana maggiore
poianella
poiano
poirino
pojana maggiore
pojanamaggiore
pola
pola
polaveno
polazzo
polcenigo
pole petriccio
polesella
polesine
polesine
polesine
polesine
polesine
polesine
polesine
polesine
polesine parmense
polesine zibello
polesinezibello
poli
polia
policastro
policastro bussentino
policoro
polignano mare
polignano mare
polignanoamare
polinago
polino
polistena
polizzi generosa
polizzigenerosa
polla
pollastri
pollein
pollena trocchia
pollenatrocchia
pollenza
pollenzo
pollica
pollina
pollino
pollo
pollone
pollutri
polo
polo
polo
polo
polo
polo cavalieri
polo chianti
polo enza
polo matese
polo piave
polonghera
polpenazze garda
polpenazzedelgarda
polpet
poltu quatu
poltuquatu
polverara
polverigi
polvica
poma
pomarance
pomaretto
pomaretto
pomarico
pomaro monferrato
pomarolo
pomaromonferrato
pombia
pombia
pometo
pomezia
pomigliano arco
pomiglianodarco
pompei
pompei
pompei scavi
pompei scavi
pompeiana
pompeii
pompeii
pompeii ruins
pompeii ruins
pompeiiruins
pompeiscavi
pompeje
pompeje
pompeji
pompeji
pompeya
pompeya
pompiano
pomponesco
pomposa lido scacchi
pompu
poncarale
ponchielli
ponchiera
ponderano
ponente
ponente
ponente
ponna
ponna superiore
ponsacco
ponso
ponso
pont bozet
pont canavese
pont san martin
pont suaz ampaillant
pontano
pontasserchio
pontassieve
pontasso
pontboset
pontcanavese
ponte
ponte
ponte
ponte
ponte
ponte
ponte alpi
ponte alpi polpet
ponte ania
ponte arche
ponte armellina zona residenziale
ponte aspio
ponte assi
ponte barbarano
ponte barizzo
ponte bozzone
ponte buggianese
ponte caffaro
ponte castegnero
ponte chiassa
ponte cingoli
ponte elsa
ponte ema
ponte ete caldarette
ponte felcino
ponte ferro
ponte galeria pisana
ponte gardena
ponte lambro
ponte legno
ponte mille
ponte nanto
ponte nizza
ponte nossa
ponte nuovo
ponte olio
ponte oro
ponte pattoli
ponte piave
ponte poppi
ponte rialto
ponte rizzoli
ponte ronca
ponte san lorenzo
ponte san marco
ponte san michele
ponte san nicolo
ponte san pietro
ponte sasso
ponte serravalle
ponte taro
ponte tresa
ponte tressa
ponte valtellina
ponte vecchio
ponte venturina
pontebba
pontebuggianese
pontecagnano
pontecagnano faiano
pontecagnanofaiano
pontecchio polesine
pontecchiopolesine
pontechianale
pontecorvo
pontecurone
pontedassio
pontedecimo
pontedeimille
pontedellolio
pontedera
pontedilegno
pontedipiave
pontedirialto
pontegardena
pontegradella
ponteinvaltellina
pontelambro
pontelandolfo
pontelangorino
pontelatone
pontelongo
pontemaodino
pontenellealpi
pontenizza
pontenossa
pontenuovo
pontenure
pontepietra
ponteranica
ponterio pian porto
ponterosso
ponterotto giustizia
pontesannicolo
pontesanpietro
pontestazzemese
pontestura
ponteterra
pontetto roldo
pontevecchio
pontevico
pontey
ponti
ponti mincio
ponticella
ponticelli
ponticelli
ponticelli
ponticello
ponticino
pontida
pontinia
pontinvrea
pontirolo nuovo
pontirolonuovo
pontisulmincio
pontoglio
ponton elce
pontoni
pontremoli
pontresina
pontsaintmartin
ponza
ponza
ponzano
ponzano fermo
ponzano monferrato
ponzano romano
ponzano veneto
ponzanodifermo
ponzanomonferrato
ponzanoromano
ponzanoveneto
ponzone
ponzone
popoli terme
popoliterme
poppi
poppi
poppino
populonia
porano
porcari
porcellengo
porcia
pordenone
pordenone
pordenone
pordenone
pordoi
porec
porlezza
pornassio
porossan
porotto cassama
porpetto
porporano
porretta terme
porrino
porro
porta garibaldi
porta genova
porta massa
porta nuova
porta nuova
porta susa
portacomaro
portadimassa
portagaribaldi
portalbera
portasusa
porte
porte rendena
portedirendena
portella mare
portici
portico caserta
portico romagna
portico san benedetto
porticodicaserta
porticoesanbenedetto
portigliola
portiglioni
portile
portio
portisco
porto
porto
porto
porto
porto
porto
porto adda
porto ascoli
porto azzurro
porto badisco
porto ceresio
porto cervo
porto cesareo
porto conte
porto corsini
porto corsini
porto empedocle
porto empedocle
porto ercole
porto fuori
porto garibaldi
porto istana
porto mantovano
porto marghera
porto maurizio
porto morone
porto ottiolu
porto pino
porto pollo
porto potenza picena
porto rafael
porto recanati
porto rotondo
porto salvo
porto san elpidio
porto san giorgio
porto san margherita
porto san paolo
porto san paolo
porto san stefano
porto san stefano
porto tolle
porto torres
porto torres
porto valtravaglia
porto viro
portoazzurro
portobadisco
portobuffole
portocannone
portoceresio
portocervo
portocesareo
portoconte
portodascoli
portoempedocle
portoercole
portoferraio
portoferraio
portofino
portofino
portogruaro
portogruaro
portoistana
portomaggiore
portomantovano
portomarghera
portomaurizio
portonovo
portoottiolu
portopalo capo passero
portopalodicapopassero
portopiccolo
portopino
portopollo
portorafael
portorecanati
portorosa
portorose
portorotondo
portoroz
portosalvo
portosangiorgio
portosanpaolo
portosantamargherita
portosantelpidio
portosantostefano
portoscuso
portotolle
portotorres
portovaltravaglia
portovenere
portovesme
portoviro
portula
porzano
porzio
porzio catone
posada
posatora
poscante
poschiavo
posillipo
posina
positano
positano
possagno
possidente
possidonio
posta
posta fibreno
postafibreno
postal
postalesio
postiglione
postioma
postojna
postua
postumia
potenza
potenza
potenza
potenza centrale
potenza picena
potenza picena
potenzacentrale
potenzapicena
potito
potito
potito sannitico
potito ultra
pove grappa
povedelgrappa
povegliano
povegliano veronese
poveglianoveronese
poviglio
povo
povoletto
pozza
pozza fassa
pozzadifassa
pozzaglia sabina
pozzagliasabina
pozzaglio
pozzaglio uniti
pozzaglioeduniti
pozzale
pozzale case nuove
pozzallo
pozzallo
pozzarello
pozzecco
pozzi
pozzi querceta ponterosso
pozzilli
pozzillo
pozzo
pozzo
pozzo adda
pozzo chiana
pozzo gotto
pozzo guacito
pozzodadda
pozzol groppo
pozzolengo
pozzoleone
pozzolgroppo
pozzolo
pozzolo
pozzolo formigaro
pozzoloformigaro
pozzomaggiore
pozzonovo
pozzuoli
pozzuoli
pozzuolo
pozzuolo friuli
pozzuolo martesana
pozzuolodelfriuli
pozzuolomartesana
prad stilfserjoch
pradalunga
pradamano
pradamstilfserjoch
pradelle
pradelle
pradipozzo
pradleves
pradosa
prag
praga
pragelato
prags
pragser wildsee
pragserwildsee
prague
praha
praia
praia mare
praiaamare
praiano
pralboino
prali
pralormo
pralungo
pramaggiore
pramaggiore blessaglia
pramollo
prarolo
prarostino
prasco
prascorsano
praso
prata
prata ansidonia
prata camportaccio
prata centro
prata cotropagno
prata pordenone
prata principato ultra
prata sannita
prata sotto
pratacamportaccio
pratadansidonia
pratadipordenone
pratadiprincipatoultra
prataglia
pratameno
pratantico indicatore
pratasannita
pratella
prati
prati
praticello
praticello gattatico
pratiglione
pratissolo
prativero ponzone
prato
prato
prato
prato
prato
prato carnico
prato carnico
prato centrale
prato cinquale
prato comune
prato coppola
prato lauro
prato mare
prato nevoso
prato perillo
prato sesia
prato stelvio
pratoallostelvio
pratocarnico
pratocentrale
pratofontana
pratola peligna
pratola serra
pratolapeligna
pratolaserra
pratole
pratolino
pratolongo
pratolungo
pratonevoso
pratora
pratosesia
pratovecchio stia
pratovecchiostia
pravisdomini
pray
prazzo
prazzo superiore
pre san didier
preara moraro leva nord
preazzano
precalcino
precenicco
preci
predabissi
predaia
predappio
predazzo
predoi
predore
predosa
predosa
preganziol
pregnana milanese
pregnanamilanese
pregola
prela
prela castello
prelo
premana
premariacco
premeno
premenugo
premezzo
premia
premilcuore
premolo
premosello chiovenda
premosellochiovenda
prenestina
preone
preore
prepezzano
prepotto
presaintdidier
preseglie
presenzano
presezzo
presicce acquarica
presicceacquarica
presina
presinaci
presolana
pressana
pressano
pretoro
prettau
preturo
prevalle
prezza
prezzo
prezzo
priero
prignano
prignano cilento
prignano secchia
prignanocilento
prignanosullasecchia
primaluna
primiero
primiero san martino castrozza
primierosanmartinodicastrozza
primo
primo
primo
primulacco
principato
principato monaco
principato ultra
principatodimonaco
principe
principe
principi
principina mare
principinaamare
priocca
priola
priolo
priolo gargallo
priologargallo
priora
priora
prisco
prisco sandrin piccolo
priscoli
priula colfosco
priverno
prizzi
procchio
proceno
procida
procida
procida
procopio
progetto case bazzano
progetto case coppito 3
progetto case sassa nsi
progno
progresso
promano
propata
prosciutto
prosecco contovello
proserpio
prospero
prospero
prospero
prossedi
prosto
protonotaro
provaglio iseo
provaglio val sabbia
provagliodiseo
provagliovalsabbia
proveis
provence
provence
proves
provesano
provezze
provinciale gasparona
provvidenti
prunella
prunetto
ps
psa
psr
pucciarelli
puccini
puegnago garda
puegnagodelgarda
puginate
puglia
puglia
puglia
puglia
puglia
puglia
puglia
puglia
puglia
puglia
puglianello
pugliano
pugliano
puglietta
pugnochiuso
puia villanova
puianello
pula
pula
pula
pula
pulce
pulfero
pulsano
pulsano
pumenengo
punta
punta ala
punta marina
punta prosciutto
punta raisi
punta sabbioni
punta secca
puntaala
puntaldia
puntaprosciutto
puntaraisi
puntasabbioni
puntasecca
punti san giovanni
puolo
puos alpago
purello
pusiano
pusteria
pusteria
pustertal
putifigari
putignano
putignano
puy
qsr
quaderni
quadrelle
quadri
quadrivio
quadroni
quadroni fontolfi impicciaturo maligni
quagliuzzo
qualiano
qualso
quaranti
quarantoli
quarata
quaregna cerreto
quaregnacerreto
quaresimo
quargnento
quarna sopra
quarna sotto
quarnasopra
quarnasotto
quarona
quarrata
quart
quartara
quartesana
quartesolo
quartiano
quartiere sarmazzano
quarto
quarto
quarto altino
quarto inferiore
quarto oggiaro
quartodaltino
quartooggiaro
quartu san elena
quartucciu
quartusantelena
quasano
quassolo
quattordio
quattro castella
quattro strade
quattro strade
quattro strade
quattro strade
quattro strade
quattrocastella
quattromiglia
quattropani
quatu
querceta ponterosso
querciagrossa
quercianella
quero
quiliano
quincinetto
quincod
quindici
quingentole
quintano
quinto treviso
quinto vercellese
quinto vicentino
quintoditreviso
quintovercellese
quintovicentino
quinzanello
quinzano oglio
quinzanodoglio
quinzio
quirico
quirico
quirico
quirico
quirico collina
quirico orcia
quirino
quisquina
quistello
rabatta
rabattone
rabbi
rabbi fonti
rabla
racale
racalmuto
racconigi
raccuja
racines
radda chianti
raddainchianti
raddusa
radicofani
radicondoli
rafael
raffa
raffadali
raffaele
raffaele cimena
raffaello sanzio
raffaellosanzio
ragalna
ragaz
raggiolo
ragogna
ragoli
ragusa
ragusa
ragusa comiso
ragusa ibla
ragusacomiso
ragusaibla
raguse
raguse comiso
ragusecomiso
raiano
raimondo
raimondo
rainati
rainerio
raisi
raito
raldon
ramacca
ramate
ramatuelle
ramazzano
ramiola
ramiseto
ramodipalo rasa
ramon
ramon campagna
rampazzo
ramponio verna
ramuscello
rancio valcuvia
ranciovalcuvia
ranco
randazzo
rane
rangone
rangone
ranica
ranzanico
ranzo
ranzo
rapagnano
rapallo
rapallo
raparo
raphael
rapino
rapolano
rapolano terme
rapolanoterme
rapolla
rapone
rasa
rasen antholz
rasenantholz
raspa
rassa
rassina
rastignano carteria sesto
rasun anterselva
rasun sopra
rasunanterselva
rasura
ratschings
rauscedo domanins
ravanusa
ravara
ravarino
ravascletto
ravello
ravenna
ravenna
ravenna
ravenna
ravenna porto corsini
ravennaportocorsini
ravenne
ravenne
ravenne
ravenne porto corsini
ravenneportocorsini
raveo
raverio
ravina
ravindola
raviscanina
ravosa magredis
re
re mezzana corti
re uniti
rea
reale
reale
realmonte
reana roiale
reana rojale
reanadelrojale
reano
reatino
recale
recanati
recanati
recco
recetto
recoaro terme
recoaroterme
reda
redavalle
redipiano
redipuglia
redipuglia
redondesco
refrancore
refrontolo
reg
regalbuto
reggello
reggia caserta
reggiadicaserta
reggio calabre
reggio calabre centrale
reggio calabria
reggio calabria
reggio calabria
reggio calabria centrale
reggio calabria stretto
reggio emilia
reggio emilia
reggio emilia av
reggio emilia av mediopadana
reggio emilia mediopadana
reggio emilie
reggio scornavacca vardano
reggiocalabria
reggiocalabria
reggiocalabriacentrale
reggiocalabriastretto
reggiodecalabre
reggiodecalabrecentrale
reggiodemilie
reggiodicalabria
reggiodicalabriacentrale
reggioemilia
reggioemiliaav
reggioemiliaavmediopadana
reggioemiliamediopadana
reggiolo
reggionellemilia
reghena
regoledo
regolelli
regona
rei
reino
reischach
reitano
remanzacco
remedello
remedello sopra
remedello sotto
remondo
renate
renatico
renazzo
rende
rendena
rendena
rendena
reno
reno
reno
reno
reno
reno centese
reno terme
renon
reparata
repen
repentabor
rero
resana
rescaldina
reschen
reschenpass
resia
resia
residenziale
residenziale
resina
resiutta
restelli
resuttano
retegno
retorbido
rettifilo vannullo
revel
revello
revere
revigliasco
revigliasco asti
revigliascodasti
revine lago
revinelago
revislate
revo
rezzago
rezzato
rezzo
rezzo
rezzoaglio
rhemes notre dame
rhemes san georges
rhemesnotredame
rhemessaintgeorges
rhemy
rhemy bosses
rho
rho
rho fiera
rhofiera
riace
riace marina
riale
rialto
rialto
rialto bridge
rialtobridge
riano
riardo
ribera
ribolla
ribordone
ricadi
ricaldone
ricca
riccia
riccione
riccione
ricco
ricco
ricco golfo spezia
riccodelgolfodispezia
ricengo
richinvelda
ricigliano
ridolfi
ridotti
ried
riesci
riese pio x
riesepiox
riesi
rieti
riffian
rifiano
rifreddo
rifredi
rifugio sapienza
rifugiosapienza
rigaletta
rignano arno
rignano flaminio
rignano garganico
rignanoflaminio
rignanogarganico
rignanosullarno
rigo
rigolato
rigoni podesta costa
rijeka
rijeka
rilievo
rim
rim ciampino
rim civitavecchia
rim fiumicino
rim leonardo vinci
rim ostiense
rim san pietro
rim termini
rim tiburtina
rim trastevere
rim tuscolana
rima
rimaggio
rimasco
rimciampino
rimcivitavecchia
rimella
rimfiumicino
rimini
rimini
rimini
rimini federico fellini
rimini miramare
riminifedericofellini
riminimiramare
rimleonardodavinci
rimoldo
rimostiense
rimsanpietro
rimtermini
rimtiburtina
rimtrastevere
rimtuscolana
rina
rinaldo
rinnovata
rio
rio
rio
rio elba
rio marina
rio pusteria
rio saliceto
rio salso case bernardi
rio san martino
riodipusteria
riofreddo
riola
riola
riola sardo
riolasardo
riolo terme
rioloterme
riolunato
riomaggiore
riomaggiore
riomurtas
rionero sannitico
rionero vulture
rioneroinvulture
rionerosannitico
riosaliceto
riotorto
rioveggio
riozzo
ripa
ripa oglio
ripa pozzi querceta ponterosso
ripa teatina
ripaberarda
ripabianca
ripabottoni
ripacandida
ripafratta farneta
ripalimosani
ripalta arpina
ripalta cremasca
ripalta guerina
ripaltaarpina
ripaltacremasca
ripaltaguerina
ripapersico
riparbella
ripateatina
ripatransone
ripe
ripe
ripe san ginesio
ripesanginesio
ripi
ripoli
riposto
risano
riscone
risorta
rispescia
ritaldi
rittana
ritten
riva
riva
riva
riva chieri
riva garda
riva ligure
riva po
riva solto
riva valdobbia
rivadelgarda
rivadelpo
rivadisolto
rivadolmo
rivalba
rivaligure
rivalta
rivalta bormida
rivalta torino
rivaltabormida
rivaltaditorino
rivamonte agordino
rivamonteagordino
rivanazzano terme
rivanazzanoterme
rivapressochieri
rivara
rivara
rivarola
rivarolo
rivarolo canavese
rivarolo mantovano
rivarolo re uniti
rivarolocanavese
rivarolodelreeduniti
rivarolomantovano
rivarone
rivarossa
rivarotta
rivazzurra
rive
rive arcano
rivedarcano
rivello
rivergaro
riviera
riviera
riviera
riviera
riviera
riviera
riviera
riviera corallo
rivieradelcorallo
riviere
rivignano teor
rivignanoteor
rivisondoli
rivodutri
rivoira
rivoli
rivoli veronese
rivoliveronese
rivolta adda
rivoltadadda
rivolto lonca
rivotorto
rizza
rizzardi
rizziconi
rizzolaga campolongo
rizzoli
rizzuto
rizzuto
rjk
rmi
ro
roana
roana
roapiana
roaschia
roascio
roasio
roata chiusani
roata rossi
roatto
robassomero
robbiano
robbiate
robbio
robecchetto induno
robecchettoconinduno
robecco naviglio
robecco oglio
robecco pavese
robeccodoglio
robeccopavese
robeccosulnaviglio
robegano
robella
roberto
roberto
robilante
roburent
rocca
rocca
rocca arazzo
rocca arce
rocca baldi
rocca barbena
rocca botte
rocca cambio
rocca canavese
rocca canterano
rocca capri leone
rocca cave
rocca ciglie
rocca doria
rocca evandro
rocca giorgi
rocca grimalda
rocca imperiale
rocca imperiale marina
rocca malatina
rocca massima
rocca mezzo
rocca neto
rocca papa
rocca pia
rocca pietore
rocca priora
rocca san casciano
rocca san felice
rocca san giovanni
rocca san maria
rocca san stefano
rocca sinibalda
rocca susella
roccabascerana
roccabernarda
roccabianca
roccabruna
roccacanavese
roccacanterano
roccacasale
roccaciglie
roccadarazzo
roccadarce
roccadaspide
roccadebaldi
roccadegiorgi
roccadevandro
roccadibotte
roccadicambio
roccadicave
roccadimezzo
roccadineto
roccadipapa
roccafiorita
roccafluvione
roccaforte greco
roccaforte ligure
roccaforte mondovi
roccafortedelgreco
roccaforteligure
roccafortemondovi
roccaforzata
roccafranca
roccagiovine
roccagloriosa
roccagorga
roccagrimalda
roccaimperiale
roccalbegna
roccalumera
roccamandolfi
roccamassima
roccamena
roccamonfina
roccamontepiano
roccamorice
roccanova
roccantica
roccapalumba
roccapia
roccapiemonte
roccapietore
roccapietra
roccapriora
roccarainola
roccaraso
roccaromana
roccasancasciano
roccasanfelice
roccasangiovanni
roccasantamaria
roccasantostefano
roccascalegna
roccasecca
roccasecca stazione
roccasecca volsci
roccaseccadeivolsci
roccasicura
roccasinibalda
roccasparvera
roccaspinalveti
roccastrada
roccasusella
roccatederighi
roccavaldina
roccaverano
roccavignale
roccavione
roccavivara
roccavivi
roccazzo
roccella
roccella ionica
roccella valdemone
roccellaionica
roccellavaldemone
roccelletta
rocchenere
rocchero
rocchetta belbo
rocchetta cairo
rocchetta croce
rocchetta ligure
rocchetta nervina
rocchetta nuova
rocchetta palafea
rocchetta san antonio
rocchetta tanaro
rocchetta vara
rocchetta volturno
rocchettaavolturno
rocchettabelbo
rocchettadivara
rocchettaecroce
rocchettaligure
rocchettanervina
rocchettapalafea
rocchettasantantonio
rocchettatanaro
rocchette
rocchetto
rocco
rocco
rocco
rocco
rocco
rocco
rocco
rocco amato
rocco porto
rodallo
rodano
roddi
roddino
rodeano
rodeghieri rigoni podesta costa
rodello
rodeneck
rodengo
rodengo saiano
rodengosaiano
rodero
rodi garganico
rodi milici
rodia san saba
rodigarganico
rodigo
rodimilici
roe
roe alte
roe volciano
roero
roero
roero
roevolciano
rofrano
rogeno
roggiano gravina
roggianogravina
roggione
roghudi
rogliano
rogliano
rognano
rogno
rogolo
rogoredo
rogoredo valaperta rimoldo
rogorotto
roiale
roiate
roio
roio piano
roio sangro
roiodelsangro
roisan
rojale
roldo
roletto
rolle
rolo
rom
rom ciampino
rom civitavecchia
rom fiumicino
rom leonardo vinci
rom ostiense
rom san pietro
rom termini
rom tiburtina
rom trastevere
rom tuscolana
roma
roma
roma
roma
roma
roma
roma
roma
roma
roma ciampino
roma civitavecchia
roma eur
roma fiumicino
roma ii
roma leonardo vinci
roma ostiense
roma san pietro
roma termini
roma tiburtina
roma trastevere
roma tuscolana
romaciampino
romacivitavecchia
romaeur
romafiumicino
romagna
romagna
romagna
romagna
romagna
romagna
romagnano
romagnano monte
romagnano sesia
romagnanoalmonte
romagnanosesia
romagnese
romaleonardodavinci
romallo
roman forum
romana
romana
romana casale
romanengo
romanforum
romano
romano
romano
romano
romano
romano
romano
romano
romano
romano
romano
romano
romano
romano
romano
romano
romano
romano
romano
romano
romano
romano banco
romano canavese
romano designer outlet
romano ezzelino
romano garfagnana
romano lombardia
romanocanavese
romanodezzelino
romanodilombardia
romanore
romans
romans isonzo
romansdisonzo
romaostiense
romasanpietro
romatermini
romatiburtina
romatrastevere
romatuscolana
romazzino
rombiolo
romciampino
romcivitavecchia
rome
rome ciampino
rome civitavecchia
rome fiumicino
rome leonardo vinci
rome ostiense
rome san pietro
rome termini
rome tiburtina
rome trastevere
rome tuscolana
romea
romea vecchia
romeciampino
romecivitavecchia
romefiumicino
romeleonardodavinci
romeno
romentino
romeostiense
romesanpietro
rometermini
rometiburtina
rometrastevere
rometta
rometta marea
rometuscolana
romfiumicino
romito
romito magra
romleonardodavinci
romola
romostiense
romsanpietro
romtermini
romtiburtina
romtrastevere
romtuscolana
ronago
ronago
ronca
ronca
roncade
roncadelle
roncadelle
roncadello
roncadello
roncajette
roncalceci
roncanova
roncaro
roncegno terme
roncegnoterme
roncello
ronchena
ronchetto rane
ronchi
ronchi campanile
ronchi legionari
ronchi legionari
ronchi valsugana
ronchideilegionari
ronchis
ronchivalsugana
ronciglione
ronco
ronco
ronco adige
ronco biellese
ronco briantino
ronco campo canneto
ronco canavese
ronco scrivia
roncoalladige
roncobello
roncobiellese
roncobriantino
roncocanavese
roncocesi
roncoferraro
roncofreddo
roncofreddo san paola
roncola
roncola
roncoleva
roncolo
roncone
roncoscrivia
roncoz
rondanina
rondissone
ronsecco
ronta
ronzo chienis
ronzochienis
ronzone
roppolo
roquebrune cap martin
roquebrunecapmartin
rora
roreto
rosa
rosa
rosa
rosa
rosa
rosa
rosa marina
rosamarina
rosano
rosario
rosarno
rosasco
rosate
rosazza
rosazzo
rosciano
rosciano
roscigno
rose
rosegaferro
roselle
rosello
rosello
roseto abruzzi
roseto capo spulico
roseto valfortore
rosetocapospulico
rosetodegliabruzzi
rosetovalfortore
rosi
rosia
rosiere
rosignano marittimo
rosignano monferrato
rosignano solvay castiglioncello
rosignanomarittimo
rosignanomonferrato
rosmarino
rosolina
rosolina mare
rosolinamare
rosolini
rosora
rossa
rossa
rossana
rossano
rossano
rossano stazione
rossano veneto
rossanoveneto
rossi
rossi
rossiglione
rosso costa
rossore
rosta
rota
rota greca
rota imagna
rotabile
rotadimagna
rotagreca
roteglia
rotella
rotello
rotonda
rotondella
rotondi
rotondo
rotondo
rotta
rotta
rottanova
rottaro
rottofreno
rotzo
roure
rovagnate
rovare
rovasenda
rovate
rovato
rovegno
roveleto
rovella
rovellasca
rovello porro
rovelloporro
roverbasso
roverbella
roverchiara
roverchiaretta
rovere luna
rovere veronese
roveredellaluna
roveredo gua
roveredo piano
roveredodigua
roveredoinpiano
roveresche
rovereto
rovereto
rovereto
rovereveronese
roveri
rovescala
roveto
roveto
roveto superiore
rovetta
rovetta
roviano
rovigno
rovigo
rovigo
rovigo
rovinj
rovito
rovolon
roya
royal palace caserta
royalpalaceofcaserta
rozzampia
rozzano
rozzone
rubano
rubbianello
rubbiano
rubiana
rubicone
rubicone
rubiera
rubino
ruda
rudiano
rueglio
ruffano
ruffia
ruffre mendola
ruffremendola
rufina
rufina
rufo
ruggiano
ruggiero
rughe
ruinas
ruino
ruins
ruins
rumo
rumo
ruoti
ruscello poggiola
rusco
russi
russo
rustega
rutigliano
rutino
ruviano
ruvo monte
ruvo puglia
ruvodelmonte
ruvodipuglia
rzym
rzym ciampino
rzym civitavecchia
rzym fiumicino
rzym leonardo vinci
rzym ostiense
rzym san pietro
rzym termini
rzym tiburtina
rzym trastevere
rzym tuscolana
rzymciampino
rzymcivitavecchia
rzymfiumicino
rzymleonardodavinci
rzymostiense
rzymsanpietro
rzymtermini
rzymtiburtina
rzymtrastevere
rzymtuscolana
saas fee
saasfee
saba
sabato
sabaudia
sabazia
sabbia
sabbia
sabbiadoro
sabbio chiese
sabbiochiese
sabbionara
sabbioneta
sabbioni
sabbioni
sabbioni
sabbioni
sabbioni zampine
sabina
sabina
sabina
sabina
sabina
sabina
sabina
sabina
sabina
sabina
sabina
sabino
sabino
sabino
sabino
sabino
sabino
sabino
sabino
sabino
sabotino foce verde
sacca
sacco
sacco
sacco
saccolongo
saccon
sachet
sacile
sacra san michele
sacradisanmichele
sacro cuore
sacrofano
sadali
sagama
sagittaria
sagliano micca
saglianomicca
sagrado
sagron mis
sagronmis
saiano
saintchristophe
saintdenis
saintemaxime
saintjeancapferrat
saintmarcel
saintmarin
saintmoritz
saintmoritzsamedan
saintnicolas
saintoyen
saintpauldevence
saintpierre
saintraphael
saintrhemyenbosses
sainttropez
saintvincent
sairano
sala
sala
sala
sala
sala baganza
sala barro
sala biellese
sala bolognese
sala comacina
sala consilina
sala monferrato
salabaganza
salabiellese
salabolognese
salacomacina
salaconsilina
salamonferrato
salandra
salaparuta
salara
salasco
salassa
salbertrand
salcedo
salcito
sale
sale langhe
sale marasino
sale san giovanni
saledellelanghe
salemarasino
salemi
salentina
salentino
salentino
salentino
salentino
salentino
salento
salento
salento
salento
salerano canavese
salerano lambro
saleranocanavese
saleranosullambro
salerne
salerne
salerne
salerne costa amalfi
salerne pontecagnano
salernecostadamalfi
salernepontecagnano
salerni
salerno
salerno
salerno
salerno costa amalfi
salerno pontecagnano
salernocostadamalfi
salernopontecagnano
salesangiovanni
saletta tamara
saletto
saletto
saletto san bartolomeo
salgareda
sali vercellese
salice
salice salentino
salice terme
salice terme
salicesalentino
saliceto
saliceto
saliceto
salici
salicuneta
salimbene
salina
salina
salinagrande
saline
saline
saline ioniche
salino
salionze
salisano
salisburgo
salisburgo
salita riola
salitto valle
salivercellese
salizzole
salle
salle
salmour
salo
salorno strada vino
salornosullastradadelvino
salso case bernardi
salsomaggiore terme
salsomaggioreterme
saltara
salto
saltrio
saluces
saludecio
saluggia
salurn weinstrasse
salurnanderweinstrasse
salussola
salute livenza
saluzzo
saluzzo
salvano
salvaro
salvaterra
salvatore
salvatore
salvatore
salvatore
salvatore fitalia
salvatore monferrato
salvatore telesino
salvatronda
salve
salvirola
salvitelle
salvo
salvo
salvo marina
salza irpina
salza pinerolo
salzadipinerolo
salzairpina
salzano
salzbourg
salzbourg
salzburg
salzburg
sam marino
samarate
samassi
samatzai
sambatello
sambiase
sambro
sambruson
sambuca
sambuca pistoiese
sambuca sicilia
sambucadisicilia
sambucapistoiese
sambuceto
sambuci
sambuco
sambughe
samedan
samedan
sammardenchia
sammichele bari
sammicheledibari
samo
samolaco
samone
samone
sampeyre
sampierdarena
sampieri
samugheo
san
san
san
san abbondio
san abramo
san agapito
san agata
san agata
san agata
san agata
san agata battiati
san agata bianco
san agata bolognese
san agata due golfi
san agata esaro
san agata feltria
san agata fossili
san agata goti
san agata martesana
san agata militello
san agata puglia
san agata santerno
san agnello
san agostino
san agostino
san albano stura
san alberto
san alberto
san albino
san alessandro
san alessio aspromonte
san alessio siculo
san alessio vialone
san alfio
san amato nasuti
san ambrogio
san ambrogio garigliano
san ambrogio torino
san ambrogio valpolicella
san anastasia
san anastasia
san anatolia narco
san andre
san andrea
san andrea
san andrea
san andrea
san andrea
san andrea
san andrea
san andrea apostolo ionio
san andrea bagni
san andrea besanigo
san andrea bonagia
san andrea casale
san andrea conza
san andrea frius
san andrea garigliano
san andrea ionio marina
san andrea monte
san andrea montecchio
san andrea pizzone ciamprisco
san angelo
san angelo
san angelo
san angelo
san angelo
san angelo
san angelo
san angelo
san angelo
san angelo
san angelo alife
san angelo brolo
san angelo celle
san angelo cupolo
san angelo esca
san angelo fasanella
san angelo formis
san angelo fratte
san angelo ischia
san angelo limosano
san angelo lizzola
san angelo lodigiano
san angelo lombardi
san angelo lomellina
san angelo muxaro
san angelo pesco
san angelo piove sacco
san angelo pontano
san angelo romano
san angelo scala
san angelo vado
san angelo villa giglio
san anna
san anna
san anna
san anna
san anna
san anna
san anna
san anna
san anna alfaedo
san anna arresi
san anna avagnina
san anna iv
san anna morosina
san anselme
san ansovino
san antimo
san antioco
san anton arlberg
san antonino
san antonino susa
san antonio
san antonio
san antonio
san antonio
san antonio
san antonio
san antonio
san antonio
san antonio
san antonio
san antonio
san antonio
san antonio
san antonio
san antonio abate
san antonio ascula
san antonio gallura
san antonio lazzari
san anzino
san apollinare
san apollinare
san apollinare
san arcangelo
san arcangelo
san arcangelo trimonte
san arpino
san arsenio
san atto
san barbara
san barbara centinale
san baronto
san bartolo
san bartolo trespiano
san bartolomeo
san bartolomeo
san bartolomeo
san bartolomeo
san bartolomeo
san bartolomeo
san bartolomeo
san bartolomeo bosco
san bartolomeo galdo
san bartolomeo mare
san bartolomeo val cavargna
san basile
san basile
san basilica
san basilio
san basilio
san bassano
san bellino
san benedetto
san benedetto
san benedetto belbo
san benedetto marsi
san benedetto perillis
san benedetto po
san benedetto tronto
san benedetto tronto
san benedetto ullano
san benedetto val sambro
san benigno canavese
san bernardino
san bernardino
san bernardino
san bernardino verbano
san bernardo
san bernardo
san biagio
san biagio
san biagio
san biagio
san biagio
san biagio
san biagio
san biagio
san biagio callalta
san biagio cima
san biagio platani
san biagio saracinisco
san biagio valle
san biase
san biase
san bonifacio
san bovio san felice
san bovo
san brancato
san briccio
san brigida
san brigida
san bruno
san buono
san calogero
san candido
san canzian isonzo
san carlo
san carlo
san carlo
san carlo arena
san carlo canavese
san carlo condofuri marina
san casciano
san casciano bagni
san casciano val pesa
san cassiano
san cassiano
san cassiano
san castrese
san cataldo
san cataldo
san cataldo
san cataldo
san caterina
san caterina
san caterina albanese
san caterina este
san caterina ionio
san caterina ionio marina
san caterina valfurva
san caterina villarmosa
san cecilia
san cesarea terme
san cesareo
san cesario lecce
san cesario panaro
san chiaffredo
san chirico nuovo
san chirico raparo
san christina groden
san christina groeden
san christophe
san cipirello
san cipriano
san cipriano aversa
san cipriano picentino
san cipriano po
san cipriano san barbara centinale
san ciro ulmi filci
san claudio
san clemente
san clemente
san clemente
san colomba ii
san colombano
san colombano
san colombano belmonte
san colombano certenoli
san colombano lambro
san cono
san corinna
san cosma damiano
san cosmo albanese
san costantino
san costantino albanese
san costantino calabro
san costanzo
san costanzo
san cristina
san cristina aspromonte
san cristina bissone
san cristina gela
san cristina val gardena
san cristina valgardena
san cristoforo
san cristoforo
san croce
san croce
san croce
san croce
san croce arno
san croce bigolina
san croce camerina
san croce magliano
san croce sannio
san croce scuole
san croce serroni
san dalmazzo
san damaso
san damiano asti
san damiano colle
san damiano macra
san daniele friuli
san daniele po
san defendente
san demetrio corone
san demetrio ne vestini
san denis
san didero
san didier
san domenica
san domenica talao
san domenica vittoria
san domenico
san dona piave
san donaci
san donato
san donato
san donato
san donato
san donato lecce
san donato milanese
san donato ninea
san donato val comino
san donnino
san donnino
san dono
san dorligo valle
san edigio
san egidio
san egidio
san egidio
san egidio
san egidio monte albino
san egidio vibrata
san elena
san elena
san elena
san elena irpina
san elena sannita
san elia
san elia
san elia fiumerapido
san elia pianisi
san elisabetta
san elisabetta
san elpidio
san elpidio mare
san enea
san ermete
san eufemia
san eufemia aspromonte
san eufemia fonte
san eufemia lamezia
san eufemia maiella
san eulalia
san eusanio
san eusanio forconese
san eusanio sangro
san eusebio
san exupery
san fatucchio
san faustino
san faustino
san fedele intelvi
san fedele lusignano
san fedele superiore
san fele
san felice
san felice
san felice
san felice
san felice
san felice
san felice
san felice
san felice benaco
san felice cancello
san felice circeo
san felice molise
san felice panaro
san feliciano
san felix
san ferdinando
san ferdinando
san ferdinando puglia
san fermo
san fermo battaglia
san fidenzio
san fidenzio
san fili
san filippo
san filippo
san filippo battendieri
san filippo mela
san filippo superiore
san fior
san fior sotto
san fiora
san fiora
san fiorano
san flavia
san floriano
san floriano
san floriano collio
san floriano olmi
san floro
san foca
san foca
san francesca
san francesco
san francesco assisi
san francesco campo
san fratello
san fruttuoso
san gabriele mondonuovo
san galgano
san gallen
san gallo
san gallo
san gavino monreale
san gemini
san genesio
san genesio atesino
san genesio uniti
san gennaro vesuviano
san georges
san germano
san germano alta
san germano berici
san germano chisone
san germano vercellese
san gervasio
san gervasio
san gervasio bresciano
san giacomo
san giacomo
san giacomo
san giacomo
san giacomo
san giacomo
san giacomo
san giacomo
san giacomo
san giacomo
san giacomo
san giacomo
san giacomo
san giacomo filippo
san giacomo marinella
san giacomo martignone
san giacomo musestrelle
san giacomo schiavoni
san giacomo segnate
san giacomo vercellese
san gillio
san gimignano
san ginesio
san ginesio
san giorgio
san giorgio
san giorgio
san giorgio
san giorgio
san giorgio
san giorgio
san giorgio
san giorgio
san giorgio
san giorgio
san giorgio albanese
san giorgio bigarello
san giorgio bosco
san giorgio brenta
san giorgio canavese
san giorgio cremano
san giorgio ionico
san giorgio legnano
san giorgio liri
san giorgio livenza
san giorgio lomellina
san giorgio lucano
san giorgio molara
san giorgio monferrato
san giorgio morgeto
san giorgio nogaro
san giorgio pertiche
san giorgio pesaro
san giorgio piacentino
san giorgio piano
san giorgio richinvelda
san giorgio salici
san giorgio sannio
san giorgio scarampi
san giorgio tagliamento pozzi
san giorio susa
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni
san giovanni asso
san giovanni bianco
san giovanni campano
san giovanni croce
san giovanni dosso
san giovanni fassa
san giovanni fiore
san giovanni galdo
san giovanni gemini
san giovanni gerace
san giovanni ilarione
san giovanni incarico
san giovanni lipioni
san giovanni livenza
san giovanni lupatoto
san giovanni marignano
san giovanni natisone
san giovanni paolo
san giovanni patoni
san giovanni persiceto
san giovanni piro
san giovanni punta
san giovanni rotondo
san giovanni sabina
san giovanni san bernardino
san giovanni san caterina
san giovanni suergiu
san giovanni teatino
san giovanni teduccio
san giovanni tuscia
san giovanni valdarno
san giuletta
san giuliano
san giuliano
san giuliano milanese
san giuliano nuovo
san giuliano puglia
san giuliano sannio
san giuliano terme
san giuliano vecchio
san giulio
san giuseppe
san giuseppe
san giuseppe
san giuseppe
san giuseppe
san giuseppe
san giuseppe
san giuseppe
san giuseppe jato
san giuseppe prata cotropagno
san giuseppe vesuviano
san giusta
san giustina
san giustina
san giustina colle
san giustino
san giustino valdarno
san giusto
san giusto
san giusto canavese
san godenzo
san gregorio
san gregorio
san gregorio alpi
san gregorio catania
san gregorio ippona
san gregorio magno
san gregorio matese
san gregorio sassola
san ilario enza
san ilario ionio
san ilario ionio
san ippolito
san ippolito
san ippolito
san jacopo girone
san jean
san jean cap ferrat
san kassian
san lazzaro savena
san leo
san leonardo
san leonardo
san leonardo
san leonardo
san leonardo cutro
san leonardo passiria
san leone
san leone mose
san leonhard passeier
san leucio sannio
san liberale
san liberato
san lorenzello
san lorenzen
san lorenzo
san lorenzo
san lorenzo
san lorenzo
san lorenzo
san lorenzo
san lorenzo
san lorenzo
san lorenzo
san lorenzo
san lorenzo
san lorenzo
san lorenzo
san lorenzo banale
san lorenzo bellizzi
san lorenzo campo
san lorenzo dorsino
san lorenzo isontino
san lorenzo maggiore
san lorenzo mare
san lorenzo noceto
san lorenzo nuovo
san lorenzo rovetta
san lorenzo sebato
san lorenzo vallo
san luca
san luca
san luca marcelluzzo
san luce
san lucia
san lucia
san lucia
san lucia
san lucia
san lucia
san lucia
san lucia
san lucia
san lucia
san lucia
san lucia
san lucia
san lucia abruzzi
san lucia mela
san lucia piave
san lucia san maria nova
san lucia serino
san lucido
san lupo
san m novella
san macario
san magno
san mamete
san mamette
san mango aquino
san mango calore
san mango piemonte
san marcel
san marcellino
san marcello
san marcello
san marcello pistoiese
san marcello piteglio
san marco
san marco
san marco
san marco
san marco
san marco
san marco
san marco
san marco
san marco
san marco
san marco alunzio
san marco argentano
san marco catola
san marco cavoti
san marco evangelista
san marco lamis
san margherita
san margherita
san margherita
san margherita
san margherita adige
san margherita belice
san margherita ligure
san margherita ligure portofino
san margherita pula
san margherita staffora
san maria
san maria
san maria
san maria
san maria
san maria
san maria
san maria
san maria
san maria
san maria
san maria
san maria
san maria
san maria
san maria
san maria angeli
san maria apparente
san maria bagno
san maria campagna
san maria capua vetere
san maria carita
san maria castellabate
san maria cedro
san maria cedro
san maria codifiume
san maria coghinas
san maria duno
san maria fiumicello
san maria focallo
san maria fossa
san maria grotte
san maria hoe
san maria imbaro
san maria immacolata
san maria infante
san maria leuca
san maria licodia
san maria longa
san maria maddalena
san maria maggiore
san maria molise
san maria monte
san maria monte
san maria navarrese
san maria non
san maria nova
san maria novella
san maria nuova
san maria nuova
san maria piano
san maria pietrafitta
san maria sabbioni
san maria sala
san maria settimo
san maria stella
san maria stelle
san maria tiberina
san maria valle
san maria valle
san maria varano
san maria versa
san maria vico
san marin
san marina
san marina salina
san marinella
san marino
san marino
san marino
san marino
san marino
san mark san square
san marta
san martin
san martin passeier
san martin thurn
san martino
san martino
san martino
san martino
san martino
san martino
san martino
san martino
san martino
san martino
san martino
san martino
san martino
san martino
san martino
san martino
san martino
san martino
san martino agri
san martino alfieri
san martino alta
san martino argine
san martino badia
san martino bassa
san martino battaglia
san martino buon albergo
san martino campagna
san martino campo
san martino canavese
san martino castrozza
san martino castrozza
san martino cimino
san martino dall argine
san martino destra
san martino finita
san martino freddana monsagrati
san martino lago
san martino lupari
san martino marrucina
san martino mulini
san martino palma
san martino passiria
san martino pensilis
san martino pizzolano
san martino rio
san martino san anzino
san martino sannita
san martino scale
san martino siccomario
san martino sinistrac
san martino spino
san martino strada
san martino tagliamento
san martino trignano
san martino valle caudina
san martino venezze
san marzano oliveto
san marzano san giuseppe
san marzano sarno
san massimo
san matteo
san maurice
san maurizio
san maurizio canavese
san maurizio opaglio
san mauro
san mauro bruca
san mauro castelverde
san mauro cilento
san mauro forte
san mauro marchesato
san mauro mare
san mauro pascoli
san mauro saline
san mauro torinese
san maxime
san michele
san michele
san michele
san michele
san michele
san michele
san michele
san michele
san michele
san michele
san michele
san michele
san michele
san michele adige
san michele bosco
san michele ganzaria
san michele grato
san michele mondovi
san michele mucchietti
san michele piave
san michele salentino
san michele serino
san michele tagliamento
san michele tiorre
san miniato
san miniato basso
san monica cella
san moritz
san moritz samedan
san nazario
san nazzaro
san nazzaro
san nazzaro sesia
san nazzaro val cavargna
san nicandro garganico
san niccolo
san niccolo celle
san nico
san nicola
san nicola
san nicola
san nicola
san nicola alto
san nicola arcella
san nicola baronia
san nicola crissa
san nicola manfredi
san nicola strada
san nicolao
san nicolas
san nicolo
san nicolo
san nicolo
san nicolo
san nicolo
san nicolo
san nicolo
san nicolo arcidano
san nicolo comelico
san nicolo gerrei
san nicolo tordino
san ninfa
san olcese
san omero
san omobono terme
san onofrio
san onofrio floriano
san oreste
san orsola
san orsola terme
san oyen
san p palazzi
san palomba roma ii
san pancrazio
san pancrazio
san pancrazio
san pancrazio salentino
san panfilo ocre
san pankraz
san pantaleo
san pantaleone
san paola
san paolina
san paolo
san paolo
san paolo
san paolo
san paolo
san paolo
san paolo
san paolo albanese
san paolo argon
san paolo bel sito
san paolo cannistra
san paolo civitate
san paolo jesi
san paolo solbrito
san patrizio
san patrizio
san paul vence
san pellegrino terme
san peter san basilica
san pier isonzo
san pier marina
san pier niceto
san pierino
san piero
san piero bagno
san piero campo
san piero patti
san piero sieve
san pierre
san pietrangeli
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro
san pietro amantea
san pietro apostolo
san pietro avellana
san pietro belvedere
san pietro cadore
san pietro capofiume
san pietro cariano
san pietro carida
san pietro casale
san pietro cerro
san pietro clarenza
san pietro feletto
san pietro gu
san pietro guarano
san pietro infine
san pietro lama
san pietro maida
san pietro morubio
san pietro mosezzo
san pietro mussolino
san pietro natisone
san pietro olba
san pietro patierno
san pietro piturno
san pietro romano
san pietro specchiarica
san pietro tanagro
san pietro terme
san pietro trento
san pietro val lemina
san pietro valdastico
san pietro valle
san pietro vernotico
san pietro viminario
san pietro vincoli
san pietro volta
san pio camere
san polo
san polo
san polo
san polo cavalieri
san polo chianti
san polo enza
san polo matese
san polo piave
san ponso
san possidonio
san potito
san potito
san potito sannitico
san potito ultra
san prisco
san procopio
san prospero
san prospero
san prospero
san quirico
san quirico
san quirico
san quirico
san quirico collina
san quirico orcia
san quirino
san raffaele
san raffaele cimena
san raphael
san reparata
san rhemy
san rhemy bosses
san roberto
san rocchetto
san rocco
san rocco
san rocco
san rocco
san rocco
san rocco
san rocco
san rocco porto
san romano
san romano
san romano garfagnana
san rossore
san rufina
san rufo
san saba
san sabino
san salvatore
san salvatore
san salvatore
san salvatore
san salvatore fitalia
san salvatore monferrato
san salvatore telesino
san salvo
san salvo marina
san savino
san savino
san savino
san sebastiano
san sebastiano curone
san sebastiano po
san sebastiano vesuvio
san secondo
san secondo
san secondo parmense
san secondo pinerolo
san severa
san severa nord
san severina
san severino
san severino lucano
san severino marche
san severo
san sigismondo
san silvestro
san siro
san siro
san siro
san siro stadium
san sofia
san sofia epiro
san sossio baronia
san sostene
san sostene marina
san sosti
san sperate
san spirito
san spirito
san square
san stefano
san stefano
san stefano
san stefano
san stefano
san stefano
san stefano
san stefano
san stefano
san stefano aspromonte
san stefano aveto
san stefano belbo
san stefano bonaldo
san stefano cadore
san stefano camastra
san stefano carraie
san stefano lodigiano
san stefano magra
san stefano mare
san stefano quisquina
san stefano roero
san stefano rogliano
san stefano sessanio
san stefano sole
san stefano ticino
san stefano vairano
san stino livenza
san susanna
san tammaro
san tecla castelpagano
san teodoro
san teodoro
san teodoro
san terenziano
san terenzo
san teresa
san teresa gallura
san teresa gallura
san teresa riva
san tomaso agordino
san tomaso agordino
san tommaso tre archi
san trinita pianello
san tropez
san ulrich
san ulrich groden
san ulrich groeden
san urbano
san urbano
san valburga
san valentino
san valentino abruzzo citeriore
san valentino muta
san valentino torio
san venanzio
san venanzio
san venanzo
san vendemiano
san vendemiano fossamerlo
san venera portosalvo
san venere
san venerina
san vero milis
san vicino
san victor
san vigil enneberg
san vigilio
san vigilio
san vigilio marebbe
san villa
san vincent
san vincenzo
san vincenzo
san vincenzo
san vincenzo costa
san vincenzo torri
san vincenzo valle roveto
san vincenzo valle roveto superiore
san vitale
san vitale
san vitale grande
san vitaliano
san vito
san vito
san vito
san vito
san vito
san vito
san vito
san vito
san vito
san vito cadore
san vito capo
san vito cerreto
san vito chietino
san vito fagagna
san vito ionio
san vito leguzzano
san vito mantico
san vito normanni
san vito romano
san vito tagliamento
san vito torre
san vittore
san vittore
san vittore lazio
san vittore olona
san vittoria
san vittoria
san vittoria alba
san vittoria matenano
san zaccaria
san zeno
san zeno
san zeno
san zeno montagna
san zeno naviglio
san zeno san giuseppe
san zenone
san zenone ezzelini
san zenone lambro
san zenone po
sana
sanarica
sanbartolomeoalmare
sanbartolomeoingaldo
sanbartolomeovalcavargna
sanbasile
sanbasilio
sanbassano
sanbellino
sanbenedettobelbo
sanbenedettodeimarsi
sanbenedettodeltronto
sanbenedettoinperillis
sanbenedettopo
sanbenedettoullano
sanbenedettovaldisambro
sanbenignocanavese
sanbernardinoverbano
sanbiagiodellacima
sanbiagiodicallalta
sanbiagioplatani
sanbiagiosaracinisco
sanbiase
sanbonifacio
sanbuono
sancalogero
sancandido
sancanziandisonzo
sancarlocanavese
sancascianodeibagni
sancascianoinvaldipesa
sancassiano
sancassiano
sancataldo
sancesareo
sancesariodilecce
sancesariosulpanaro
sanchiriconuovo
sanchiricoraparo
sancipirello
sanciprianodaversa
sanciprianopicentino
sanciprianopo
sanclemente
sancolombanoallambro
sancolombanobelmonte
sancolombanocertenoli
sancono
sancosmoalbanese
sancostantinoalbanese
sancostantinocalabro
sancostanzo
sancristoforo
sanctis
sand taufers
sandamianoalcolle
sandamianodasti
sandamianomacra
sandanieledelfriuli
sandanielepo
sandemetriocorone
sandemetrionevestini
sandetole
sandidero
sandigliano
sandintaufers
sandon
sandonaci
sandonadipiave
sandonatodilecce
sandonatodininea
sandonatomilanese
sandonatovaldicomino
sandorligodellavalle
sandra
sandrigo
sandrin piccolo
sandro pertini
sandropertini
sanfele
sanfeliceacancello
sanfelicecirceo
sanfelicedelbenaco
sanfelicedelmolise
sanfelicesulpanaro
sanferdinando
sanferdinandodipuglia
sanfermodellabattaglia
sanfili
sanfilippodelmela
sanfior
sanfiorano
sanflorianodelcollio
sanfloro
sanfoca
sanframondi
sanfrancescoalcampo
sanfratello
sanfre
sanfront
sanfruttuoso
sangalgano
sangallo
sangano
sangavinomonreale
sangemini
sangenesioatesino
sangenesioeduniti
sangennarovesuviano
sangermanochisone
sangermanovercellese
sangervasiobresciano
sangiacomodeglischiavoni
sangiacomodellesegnate
sangiacomofilippo
sangiacomovercellese
sangiano
sangillio
sangimignano
sanginesio
sangineto
sangineto lido
sangiorgioacremano
sangiorgioalbanese
sangiorgioaliri
sangiorgiobigarello
sangiorgiocanavese
sangiorgiodellarichinvelda
sangiorgiodellepertiche
sangiorgiodelsannio
sangiorgiodilomellina
sangiorgiodinogaro
sangiorgiodipiano
sangiorgioinbosco
sangiorgioionico
sangiorgiolamolara
sangiorgiolucano
sangiorgiomonferrato
sangiorgiomorgeto
sangiorgiopiacentino
sangiorgioscarampi
sangiorgiosulegnano
sangioriodisusa
sangiovannialnatisone
sangiovanniapiro
sangiovannibianco
sangiovannideldosso
sangiovannidifassa
sangiovannidigerace
sangiovannigemini
sangiovanniilarione
sangiovanniincarico
sangiovanniincroce
sangiovanniinfiore
sangiovanniingaldo
sangiovanniinmarignano
sangiovanniinpersiceto
sangiovannilapunta
sangiovannilipioni
sangiovannilupatoto
sangiovannirotondo
sangiovannisuergiu
sangiovanniteatino
sangiovannivaldarno
sangiulianodelsannio
sangiulianodipuglia
sangiulianomilanese
sangiulianoterme
sangiuseppejato
sangiuseppevesuviano
sangiustino
sangiustocanavese
sangodenzo
sangregoriodasassola
sangregoriodicatania
sangregoriodippona
sangregoriomagno
sangregoriomatese
sangregorionellealpi
sangro
sangro
sangro
sangro
sangro
sanguinetto
sanktmoritz
sanktmoritzsamedan
sanlazzarodisavena
sanleo
sanleonardo
sanleonardoinpassiria
sanleone
sanleuciodelsannio
sanlorenzello
sanlorenzo
sanlorenzoalmare
sanlorenzobellizzi
sanlorenzodelvallo
sanlorenzodisebato
sanlorenzodorsino
sanlorenzoincampo
sanlorenzoisontino
sanlorenzomaggiore
sanlorenzonuovo
sanluca
sanlucido
sanlupo
sanluri
sanmangodaquino
sanmangopiemonte
sanmangosulcalore
sanmarcellino
sanmarcello
sanmarcellopiteglio
sanmarcoargentano
sanmarcodalunzio
sanmarcodeicavoti
sanmarcoevangelista
sanmarcoinlamis
sanmarcolacatola
sanmarino
sanmartinoalfieri
sanmartinoaltagliamento
sanmartinobuonalbergo
sanmartinocanavese
sanmartinodagri
sanmartinodallargine
sanmartinodellago
sanmartinodicastrozza
sanmartinodifinita
sanmartinodilupari
sanmartinodivenezze
sanmartinoinbadia
sanmartinoinpassiria
sanmartinoinpensilis
sanmartinoinrio
sanmartinoinstrada
sanmartinosannita
sanmartinosiccomario
sanmartinosullamarrucina
sanmartinovallecaudina
sanmarzanodisangiuseppe
sanmarzanooliveto
sanmarzanosulsarno
sanmassimo
sanmauriziocanavese
sanmauriziodopaglio
sanmaurocastelverde
sanmaurocilento
sanmaurodisaline
sanmauroforte
sanmaurolabruca
sanmauromarchesato
sanmauropascoli
sanmaurotorinese
sanmichelealladige
sanmichelealtagliamento
sanmichelediganzaria
sanmichelediserino
sanmichelemondovi
sanmichelesalentino
sanminiato
sannazzaro
sannazzaro burgondi
sannazzarodeburgondi
sannazzarosesia
sannazzarovalcavargna
sannicandro bari
sannicandrodibari
sannicandrogarganico
sannicola
sannicolaarcella
sannicolabaronia
sannicoladacrissa
sannicoladellalto
sannicolalastrada
sannicolamanfredi
sannicolodarcidano
sannicolodicomelico
sannicologerrei
sannio
sannio
sannio
sannio
sannio
sannio
sannio
sannio
sannio
sannio
sannio
sannita
sannita
sannita
sannita
sannita
sannita
sannita
sannita
sannitica
sannitico
sannitico
sannitico
sanpancrazio
sanpancraziosalentino
sanpaolo
sanpaoloalbanese
sanpaolobelsito
sanpaolodargon
sanpaolodicivitate
sanpaolodijesi
sanpaolosolbrito
sanpellegrinoterme
sanpierdisonzo
sanpierniceto
sanpieropatti
sanpietroalnatisone
sanpietroaltanagro
sanpietroamaida
sanpietroapostolo
sanpietroavellana
sanpietroclarenza
sanpietrodicadore
sanpietrodicarida
sanpietrodifeletto
sanpietrodimorubio
sanpietroinamantea
sanpietroincariano
sanpietroincasale
sanpietroincerro
sanpietroinfine
sanpietroingu
sanpietroinguarano
sanpietroinlama
sanpietromosezzo
sanpietromussolino
sanpietrovallemina
sanpietrovernotico
sanpietroviminario
sanpiodellecamere
sanpolodeicavalieri
sanpolodenza
sanpolodipiave
sanpolomatese
sanponso
sanpossidonio
sanpotitosannitico
sanpotitoultra
sanprisco
sanprocopio
sanprospero
sanquiricodorcia
sanquirino
sanraffaelecimena
sanremo
sanremo
sanroberto
sanroccoalporto
sanromanoingarfagnana
sanrufo
sansalvatoredifitalia
sansalvatoremonferrato
sansalvatoretelesino
sansalvo
sansebastianoalvesuvio
sansebastianocurone
sansebastianodapo
sansecondodipinerolo
sansecondoparmense
sansepolcro
sanseverinolucano
sanseverinomarche
sansevero
sansicario
sansiro
sansiro
sansirostadium
sansossiobaronia
sansostene
sansosti
sansperate
sanstinodilivenza
santabrigida
santacaterinaalbanese
santacaterinadelloionio
santacaterinadeste
santacaterinavalfurva
santacaterinavillarmosa
santacesareaterme
santacristinadaspromonte
santacristinaebissone
santacristinagela
santacristinavalgardena
santacrocecamerina
santacrocedelsannio
santacrocedimagliano
santacrocesullarno
santadi
santadomenicatalao
santadomenicavittoria
santaelisabetta
santafiora
santaflavia
santagapito
santagatabolognese
santagatadegoti
santagatadelbianco
santagatadiesaro
santagatadimilitello
santagatadipuglia
santagatafeltria
santagatafossili
santagatalibattiati
santagatasuiduegolfi
santagatasulsanterno
santagiuletta
santagiusta
santagiustina
santagiustinaincolle
santagnello
santalbanostura
santalessioconvialone
santalessioinaspromonte
santalessiosiculo
santalfio
santaluce
santaluciadelmela
santaluciadipiave
santaluciadiserino
santamargheritadibelice
santamargheritadipula
santamargheritadistaffora
santamargheritaligure
santamargheritaligureportofino
santamariaalbagno
santamariaamonte
santamariaavico
santamariacapuavetere
santamariacoghinas
santamariadegliangeli
santamariadelcedro
santamariadellaversa
santamariadelmolise
santamariadicastellabate
santamariadileuca
santamariadilicodia
santamariadisala
santamariahoe
santamariaimbaro
santamarialacarita
santamarialafossa
santamarialalonga
santamariamaggiore
santamarianovella
santamarianuova
santamarina
santamarinasalina
santamarinella
santambrogioditorino
santambrogiodivalpolicella
santambrogiosulgarigliano
santammaro
santanastasia
santanatoliadinarco
santandra
santandreaapostolodelloionio
santandreadelgarigliano
santandreadiconza
santandreafrius
santangeloacupolo
santangeloafasanella
santangeloallesca
santangeloascala
santangelodalife
santangelodeilombardi
santangelodelpesco
santangelodibrolo
santangelodipiovedisacco
santangelodischia
santangeloinpontano
santangeloinvado
santangelolefratte
santangelolimosano
santangelolodigiano
santangelolomellina
santangelomuxaro
santangeloromano
santaninfa
santannaarresi
santannadalfaedo
santantimo
santantioco
santantoninodisusa
santantonioabate
santantoniodigallura
santapaolina
santapollinare
santarcangelo
santarcangelo romagna
santarcangelodiromagna
santarcangelotrimonte
santarpino
santarsenio
santaseverina
santasofia
santasofiadepiro
santateresadiriva
santateresagallura
santavenerina
santavittoriadalba
santavittoriainmatenano
sante marie
santegidioallavibrata
santegidiodelmontealbino
santelena
santelenasannita
santeliaapianisi
santeliafiumerapido
santelpidioamare
santemarie
santena
santeodoro
santeodoro
santeramo colle
santeramoincolle
santerno
santerno
santeufemiaamaiella
santeufemiadaspromonte
santeusaniodelsangro
santeusanioforconese
santhia
santicosmaedamiano
santilariodelloionio
santilariodenza
santina
santino
santippolito
santolcese
santomasoagordino
santomenna
santomero
santomobonoterme
santonofrio
santonuovo
santopadre
santoreste
santorso
santorsolaterme
santostefanoalmare
santostefanobelbo
santostefanodaveto
santostefanodelsole
santostefanodicadore
santostefanodicamastra
santostefanodimagra
santostefanodirogliano
santostefanodisessanio
santostefanoinaspromonte
santostefanolodigiano
santostefanoquisquina
santostefanoroero
santostefanoticino
santu lussurgiu
santuario
santulussurgiu
santurbano
sanvalentinoinabruzzociteriore
sanvalentinotorio
sanvenanzo
sanvendemiano
sanveromilis
sanvigilio
sanvigiliodimarebbe
sanvincenzo
sanvincenzolacosta
sanvincenzovalleroveto
sanvitaliano
sanvito
sanvitoaltagliamento
sanvitoaltorre
sanvitochietino
sanvitodeinormanni
sanvitodicadore
sanvitodifagagna
sanvitodileguzzano
sanvitolocapo
sanvitoromano
sanvitosulloionio
sanvittoredellazio
sanvittoreolona
sanza
sanzeno
sanzenodimontagna
sanzenonaviglio
sanzenoneallambro
sanzenonealpo
sanzenonedegliezzelini
sanzio
saonara
sapienza
saponara
saponara marittima
sappada
sappo minulio
sapri
sapri
saracena
saraceno
saracinesco
saracinisco
sarcedo
sarche
sarconi
sardagna
sardara
sardi
sardigliano
sardinia
sardo
sardo
sardo
sarego
sarentino
sarezzano
sarezzo
sarmato
sarmazzano
sarmede
sarmego
sarmeola
sarnano
sarnico
sarno
sarno
sarnonico
sarntal
saronno
sarre
sarre
sarroch
sarsina
sartano
sarteano
sartirana lomellina
sartiranalomellina
sarule
sarzana
sarzana
sasi
sassa
sassa nsi
sassacci
sassano
sassari
sassari
sassello
sassetta
sassinoro
sasso
sasso
sasso
sasso
sasso castalda
sasso italia
sasso marconi
sasso morelli
sassocorvaro auditore
sassocorvaroauditore
sassodicastalda
sassofeltrio
sassoferrato
sassofortino
sassola
sassomarconi
sassuolo
satriano
satriano
satriano lucania
satrianodilucania
saturnia
saturnia
saturnia inferiore
sauri
sauris
sauze cesana
sauze oulx
sauzedicesana
sauzedoulx
sava
savarna conventello
savazza
savelletri
savelletri fasano
savelletridifasano
savelli
savena
saviano
savigliano
savigliano
savignano irpino
savignano panaro
savignano rubicone
savignanoirpino
savignanosulpanaro
savignanosulrubicone
savigno
savignone
savino
savino
savino
savio
savio
savio
saviola
saviore adamello
savioredelladamello
savoca
savogna
savogna isonzo
savognadisonzo
savoia
savoia
savoia
savoia lucania
savoiadilucania
savona
savona
savona
savone
savone
savone
savonera
savorgnano
savorgnano torre
scacchi
scafa
scafati
scagnello
scala
scala
scala
scala
scala coeli
scala turchi
scalacoeli
scaladeiturchi
scaldasole
scale
scalea
scalenghe
scalera
scaletta zanclea
scalettazanclea
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo
scalo baragiano
scalo ferroviario
scalo ferroviario
scalo ferroviario
scalo teverina
scaltenigo
scalve
scalzapecora
scampia
scampitella
scandale
scandiano
scandicci
scandolara
scandolara ravara
scandolara ripa oglio
scandolararavara
scandolararipadoglio
scandriglia
scannabue cascine capri
scanno
scano brembo
scano montiferro
scanodimontiferro
scansano
scanzano jonico
scanzanojonico
scanzorosciate
scapaccino
scapitola baio
scapoli
scarampi
scarampi
scarcelli
scarcelli
scardovari
scario
scarlino
scarlino scalo
scarmagno
scarnafigi
scaro reggio scornavacca vardano
scarperia san piero
scarperiaesanpiero
scarpizzolo
scauri
scavi
scavi
scavi pompei
scavi pompei
scavidipompei
scena
scerne
scerni
schabs
scheggia pascelupo
scheggiaepascelupo
scheggino
schenna
schianno
schiavi abruzzo
schiavidiabruzzo
schiavoi
schiavon
schiavonea
schiavoni
schiavoni
schieranco
schignano
schignano
schilpario
schio
schivenoglia
schlanders
schlern
schlern
schluderns
schnals
schwechat
sciacca
sciara
sciarborasca
sciascia crocifisso tondarella virano
sciaves
sciaves
scicli
scido
scigliano
sciliar
sciliar
scilla
scillato
sciolze
scisciano
scizzo parchitello
sclafani
sclafani bagni
sclafanibagni
sclaunicco
sco
scodosia
scoglitti
scomigo
scontrone
scopa
scopello
scopello
scopeto madonna gulia
scoppito
scorcelletti
scordia
scornavacca vardano
scorrano
scortichino
scorze
scrima
scrivia
scrivia
scrivia
scrivia
scrivia
scrivia
scrivia
scuol
scuole
scurano
scurcola marsicana
scurcolamarsicana
scurelle
scurzolengo
seano
sebastiano
sebastiano curone
sebastiano po
sebastiano vesuvio
sebato
seborga
secca
secca grande
secchia
secchia
secchiano
secinaro
secli
secondigliano
secondo
secondo
secondo parmense
secondo pinerolo
secugnago
secula
sedegliano
sedena
sedici pini macchiozza
sedico
sedilo
sedini
sedrano
sedriano
sedrina
see
see
seefeld tirol
seefeldintirol
sefro
sega
segabiello
segariu
segesta
segesta
seggiano
seghe
segnate
segni
segno
segonzano
segrate
segrino
segusino
sei casali
seis
seis schlern
seisamschlern
seiser alm
seiseralm
selargius
selbagnone
selcetta
selci
selci lama
selegas
selino basso
selinunte
sella
sella giudicarie
sella nevea
sellagiudicarie
sellajoch
sellanevea
sellano
sellero
sellia
sellia marina
selliamarina
selva
selva
selva cadore
selva fasano
selva gardena
selva molini
selva montello
selva progno
selva val gardena
selvadeimolini
selvadicadore
selvadifasano
selvadiprogno
selvadivalgardena
selvagardena
selvatelle
selvatica
selvazzano dentro
selvazzanodentro
selve
selve marcone
selvino
selvotta
selvotta
semestene
semiana
seminara
seminario
semogo
semonte casamorcia
sempione
semproniano
sen jan
senago
senale san felice
senales
senales
senalesanfelice
seneghe
senerchia
seniga
senigallia
senigallia
senio
senis
senise
senjan
senna comasco
senna lodigiana
sennacomasco
sennalodigiana
sennariolo
sennori
senorbi
sepino
seppiana
seprio
sequals
seravezza
serchio
serdiana
seregnano
seregno
seren grappa
serendelgrappa
serenza
sergnano
seriate
serina
serina
serino
serino
serino
serio
serio
serio
serio
serio
serio
serle
sermenza
sermide felonica
sermideefelonica
sermoneta
sernaglia battaglia
sernagliadellabattaglia
sernio
serole
serone
serpico
serra
serra
serra
serra
serra
serra aiello
serra conti
serra miceli
serra pedace
serra ricco
serra san abbondio
serra san bruno
serra san quirico
serracapriola
serradaiello
serradeconti
serradifalco
serralta
serralunga alba
serralunga crea
serralungadalba
serralungadicrea
serramanna
serramazzoni
serramezzana
serramonacesca
serrano
serrapetrona
serrara fontana
serrarafontana
serraricco
serrasanbruno
serrasanquirico
serrasantabbondio
serrastretta
serrata
serravalle
serravalle
serravalle
serravalle
serravalle
serravalle chienti
serravalle designer outlet
serravalle langhe
serravalle pistoiese
serravalle po
serravalle scrivia
serravalle sesia
serravalleapo
serravalledesigneroutlet
serravalledichienti
serravallelanghe
serravallepistoiese
serravallescrivia
serravallesesia
serre
serre chevalier
serre rapolano
serrechevalier
serrenti
serri
serrone
serroni
serrungarina
sersale
servigliano
servo
sesana
sesia
sesia
sesia
sesia
sesia
sessa aurunca
sessa cilento
sessaaurunca
sessacilento
sessame
sessanio
sessano molise
sessanodelmolise
sesta godano
sestagodano
sestino
sesto
sesto
sesto calende
sesto campano
sesto cremonese
sesto fiorentino
sesto imolese
sesto reghena
sesto san giovanni
sesto uniti
sestoalreghena
sestocalende
sestocampano
sestoeduniti
sestofiorentino
sestola
sestosangiovanni
sestri
sestri levante
sestri levante
sestri ponente
sestri ponente
sestriere
sestriere
sestrieres
sestrieres
sestrilevante
sestriponente
sestu
settala
settefrati
settequerce
setteville
setteville
settima
settime
settimo
settimo
settimo
settimo milanese
settimo rottaro
settimo san pietro
settimo torinese
settimo vittone
settimomilanese
settimorottaro
settimosanpietro
settimotorinese
settimovittone
settingiano
setzu
seui
seulo
sevegliano
severa
severa nord
severina
severino
severino lucano
severino marche
severo
seveso
seveso
sexten
sezana
sezzadio
sezze
sezze scalo
sfaranda
sferracavallo
sferracavallo
sforzacosta
sforzesco
sfruz
sgonico
sgurgola
siamaggiore
siamanna
siano
siano
siapiccia
sibari
sibari
sicamino
siccomario
siccomario
sicignano alburni
sicignanodeglialburni
sicilia
sicilia
sicilia
sicilia
sicilia
sicilia
sicilia
sicilia
sicoli
sicula
sicula
sicula
siculiana
siculo
siculo
siculo
siculo
sicura
siddi
siderno
sieci
siena
siena
siena
sienna
sienna
sienne
sienne
sieti
sieve
sigillo
sigismondo
signa
signa
signoressa
sila
silandro
silano
silanus
sile
silea
silentina
sili
siligo
siliqua
silius
silla
silla
sillano giuncugnano
sillanogiuncugnano
sillaro
sillavengo
sillian
sils engadin
sils maria
silsimengadin
silsmaria
silvano orba
silvano pietra
silvanodorba
silvanopietra
silvaplana
silvella
silvestro
silvi
silvi marina
silvi paese
silvimarina
silvio berlusconi
silvioberlusconi
simala
simaxis
simbario
simeri
simeri crichi
simeri mare
simericrichi
simone
simplon
sinagra
sinalunga
sindacale
sindia
sinello
sini
sinibalda
sinigo
sinio
siniscola
sinistrac
sinnai
sinni
sinopoli
sinzias
sion
sipicciano
siracusa
siracusa
siracusa
siri
siri scalo
sirignano
siris
sirmione
sirmione
siro
siro
siro
siro stadium
sirolo
sirone
siror
sirta
sirtori
sissa
sissa trecasali
sissatrecasali
sistiana
sistiana visogliano
sito
sitten
siurgus donigala
siurgusdonigala
siusi
siusi
siusi sciliar
siusiallosciliar
siviano
siziano
sizzano
skyway monte bianco
skywaymontebianco
sl
sluderno
smarano
smargheritaligureportofino
smeralda
smeralda
smerillo
smn
smv
soana
soave
soave
soccavo
soccher paiane casan arsie
socchieve
soccorso
soccorso
soci
soci
soddi
soelden
sofia
sofia epiro
sogliano cavour
sogliano rubicone
soglianoalrubicone
soglianocavour
soglio
soiano lago
soianodellago
sola
sola
solagna
solanas
solano inferiore
solano superiore
solara
solarino
solaro
solaro
solaro
solarolo
solarolo
solarolo rainerio
solarolorainerio
solarussa
solbiate
solbiate arno
solbiate cagno
solbiate olona
solbiatearno
solbiateconcagno
solbiateolona
solbrito
solda
soldano
solden
sole
sole
sole
sole
soleminis
solero
solesino
soleto
solfagnano
solfanuccio
solferino
solicchiata
soliera
solignano
solignano nuovo
soligo
soligo
solofra
sologno
solonghello
solopaca
solto
solto collina
soltocollina
solvay castiglioncello
solza
somaggia
somaglia
somano
somma
somma lombardo
somma vesuviana
sommacampagna
sommalombardo
sommariva bosco
sommariva perno
sommarivadelbosco
sommarivaperno
sommatino
sommavesuviana
sommo
sona
soncino
sondalo
sondrio
sondrio
songavazzo
sonico
sonnino
sopra
sopra
sopra
sopra
sopra
sopra
sopra
sopra
sopra
sopra
sopra
sopra
sopra
sopra
sopra
sopra
sopra
sopra
sopra
sopra ticino
sopra ticino
soprabolzano
soprana
soprana
soprana
sora
soraga fassa
soragadifassa
soragna
sorano
sorbara
sorbello
sorbo san basile
sorbo serpico
sorbolo mane
sorbolo mezzani
sorbolomezzani
sorbosanbasile
sorboserpico
sordevolo
sordio
soresina
sorga
sorgono
sori
sorianello
soriano calabro
soriano cimino
sorianocalabro
sorianonelcimino
sorico
sorigherio
soriso
sorisole
sormano
sorradile
sorrent
sorrent
sorrent marina piccola
sorrente
sorrente
sorrente marina piccola
sorrentemarinapiccola
sorrentmarinapiccola
sorrento
sorrento
sorrento
sorrento marina piccola
sorrentomarinapiccola
sorso
sortino
sospel
sospiro
sospirolo
sossai
sossano
sossio baronia
sostegno
sostene
sostene marina
sosti
sottana
sottana
sottana
sotto
sotto
sotto
sotto
sotto
sotto
sotto
sotto
sotto
sotto
sotto
sotto
sotto
sotto
sotto
sotto
sotto
sotto
sotto
sotto monte giovanni xxiii
sottocastello
sottoilmontegiovannixxiii
sottomarina
sottoselva
sovana
sover
soverato
soverato superiore
sovere
soveria mannelli
soveria simeri
soveriamannelli
soveriasimeri
soverzene
sovicille
sovico
sovigliana
sovizzo
sovodnje ob soci
sovodnjeobsoci
sovramonte
sozzago
sozzigalli
spadafora
spadellata
spadola
spagna
spalato
spanish steps
spanishsteps
sparanise
sparone
sparso
sparta
spartano
spartimento
specchia
specchiarica
specchiolla
speciosa
spello
spera
sperate
sperlinga
sperlonga
sperone
sperone
spessa
spezia
spezia
spezia
spezia centrale
speziale
spezie
spezzano albanese
spezzano piccolo
spezzano sila
spezzanoalbanese
spezzanodellasila
spiaggia
spianate
spiano
spiazzo
spicchio sovigliana
spigno monferrato
spigno saturnia
spigno saturnia inferiore
spignomonferrato
spignosaturnia
spilamberto
spilimbergo
spilinga
spina
spina
spina
spina
spinadesco
spinazzola
spinea
spineda
spineda
spinelli
spinello
spinete
spineto scrivia
spinetoli
spinetoscrivia
spinetta marengo
spinimbecco
spino
spino
spino adda
spinodadda
spinola
spinone lago
spinoneallago
spinoso
spirano
spirito
spirito
split
spoccia
spolete
spolete
spoleto
spoleto
spoleto
spoleto
spoltore
sponda lago maggiore
spongano
spontini
spormaggiore
sporminore
sporting mirasole
spotorno
spregamore
spresiano
spriana
sprumaro
spulico
square
squillace
squillace lido
squinzano
stabbia
stabia
stabia
stabio
stadio meazza
stadio olimpico
stadio san siro
stadiomeazza
stadioolimpico
stadiosansiro
stadium
stadium
staffa
staffolo
staffora
staggia
stagno lombardo
stagnolombardo
staiti
staletti
stallavena lugo
stallone talavorno
stanghe
stanghella
stantonamarlberg
staranzano
starza vecchia
station
statte
stazione
stazione
stazione
stazione
stazione
stazione
stazione
stazione
stazione
stazione
stazione
stazione allerona
stazione carimate
stazione fasano
stazione fornola
stazione marittima
stazione marittima
stazione marittima
stazione marittima
stazione masotti
stazione montalto coretto
stazione morrovalle
stazione padule
stazione parlesca solfagnano
stazione pavona palazzo margana
stazione valmozzola
stazzano
stazzema
stazzona
stchristinaingroden
stchristinaingroeden
stefanaconi
stefano
stefano
stefano
stefano
stefano
stefano
stefano
stefano
stefano
stefano
stefano aspromonte
stefano aveto
stefano belbo
stefano bonaldo
stefano cadore
stefano camastra
stefano carraie
stefano lodigiano
stefano magra
stefano mare
stefano quisquina
stefano roero
stefano rogliano
stefano sessanio
stefano sole
stefano ticino
stefano vairano
stella
stella
stella
stella
stella
stella
stella cilento
stellacilento
stellanello
stelle
stelle
stelvio
stelvio
stelvio
stelvio pass
stelviopass
stenico
steps
stern
sternatia
sterparo
sterzing
steverjan
stezzano
stgallen
stia
stia
stiacciole
stiago
stiatico
stiava
sticciano scalo
stienta
stigliano
stigliano
stignano
stilfs
stilfser joch
stilfserjoch
stilfserjoch
stilo
stimigliano
stino livenza
stintino
stio
stiore
stiviere
stkassian
stleonhardinpasseier
stlorenzen
stmarkssquare
stmartininpasseier
stmartininthurn
stmoritz
stmoritzsamedan
stoccarda
stornara
stornarella
storo
stpankraz
stpetersbasilica
stra
stra montanara pieve
strada
strada
strada
strada
strada casentino
strada chianti
strada vecchia
strada vino
strada vino
strada vino
strada vino
strada vino
strada vino
strada vino
strada vino
strade
strade
strade
strade
strade
strade cimpello
stradella
stradella
strambinello
strambino
strangolagalli
strasbourg
strasburgo
strassoldo
straulas
strauss
stravignino
stregna
strembo
stresa
stresa
stretti
stretto
strettoia
strevi
striano
strigno
strisaili
strisaili
strisce
stromboli
strona
stroncone
strongoli
stroppiana
stroppo
strozza
struda
stulrich
stulrichingroden
stulrichingroeden
stura
stura
stura
sturno
stuttgart
stvigilinenneberg
suardi
suasa
suaz ampaillant
subbiano
subequo
subiaco
succivo
suda
sueglio
suelli
suello
suergiu
suf
suio san cataldo
suisio
sulbiate
sulden
sulmona
sulzano
sumirago
summaga
summonte
suna
suni
suno
superga
superga
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
superiore
supersano
supino
surano
surbo
surdo
surrigone
susa
susa
susa
susa
susa
susa
susa
susanna
suse
susegana
susella
sustinente
sutera
sutri
sutrio
suvereto
suzzara
syracuse
syracuse
syracuse
syrakus
syrakus
syrakus
syrakuzy
syrakuzy
syrakuzy
szg
tabellano
tabiago cibrone
tabiano
taburno
taceno
tadasuni
tadino
taesch
taggi
taggia
tagliacozzo
tagliaferro
tagliamento
tagliamento
tagliamento
tagliamento
tagliamento
tagliamento
tagliamento pozzi
taglio
taglio po
tagliodipo
tagliolo monferrato
tagliolomonferrato
tagliuno
taibon agordino
taibonagordino
taino
taio
taipana
taisten
talamello
talamona
talamone
talana
talao
talavorno
taleggio
talla
talmassons
talocci
talponada
tamai
tamara
tambre
tammaro
tanagro
tanaro
tanaro
tanaro
tanaro
tanaro
tanaunella
tanca marchese
taneto
taormina
taormina giardini
taormina mare
taorminagiardini
taorminamare
taormine
tapogliano
tar
tarano
taranta peligna
tarantapeligna
tarantasca
taranto
taranto
taranto
taranto grottaglie
tarantogrottaglie
tarcento
tardiano
tarent
tarent
tarent
tarent grottaglie
tarente
tarente
tarente
tarente grottaglie
tarentegrottaglie
tarentgrottaglie
tarmassia
taro
taro
taro
taro
tarquinia
tarquinia
tarres
tarsia
tartano
tarvis
tarvisio
tarzo
tasch
tassarolo
tassullo
taufers
taufers
taufers muenstertal
taufers munstertal
taufersimmuenstertal
taufersimmunstertal
taunus
taurano
taurasi
taurianova
taurisano
tauro
tavagnacco
tavagnasco
tavarnelle
tavarnelle val pesa
tavarnuzze
tavazzano villavesco
tavazzanoconvillavesco
tavenna
taverna
taverna
taverna
taverna ravindola
tavernaro
taverne arbia
tavernelle
tavernelle
tavernelle
tavernerio
tavernola bergamasca
tavernolabergamasca
tavernole mella
tavernolesulmella
taviano
tavigliano
tavo
tavo
tavola
tavoleto
tavullia
teana
teano
teatina
teatina
teatino
teatino
teatro scala
teatroallascala
tecchiena
tecla castelpagano
teco
tedalda
teduccio
teggiano
teglio
teglio veneto
teglioveneto
tegoleto
telese terme
teleseterme
telesino
telesino
telgate
tellaro
telti
telve
telve sopra
telvedisopra
tempa mandra
tempera
tempio pausania
tempiopausania
temples
templi
temu
tencarola
tenda
tende
tenna
tenna
tenna
tenno
teodone
teodoro
teodoro
teodoro
teolo
teor
teor
teora
teramo
terdobbiate
terelle
terenten
terento
terenzano cargnacco
terenziano
terenzo
terenzo
teresa
teresa gallura
teresa gallura
teresa riva
tergu
terinese
terlago
terlan
terlano
terlizzi
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme
terme centrale
terme lari
terme saturnia
terme terra sole
terme vigliatore
termedisaturnia
termeno strada vino
termenosullastradadelvino
termevigliatore
termini
termini
termini imerese
terminiimerese
terminillo
termoli
termoli
termoli
ternate
ternengo
terni
terni
terno isola
ternodisola
terontola
terontola cortona
terontolacortona
terra
terra sole
terracina
terracina
terradura
terraglione
terragnolo
terralba
terranova passerini
terranova pollino
terranova sappo minulio
terranova sibari
terranovadasibari
terranovadeipasserini
terranovadipollino
terranovasappominulio
terranuova bracciolini
terranuovabracciolini
terrarossa
terrasini
terrassa padovana
terrassapadovana
terravecchia
terraverde corte palasio
terrazze
terrazzo
terre
terre adige
terre reno
terre roveresche
terredadige
terredelreno
terreroveresche
terres
terreti
terricciola
terrigoli
terrossa
terruggia
tertenia
terzarmata
terzigno
terzo
terzo
terzo aquileia
terzodaquileia
terzolas
terzorio
tesero
tesido
tesido
tesimo
tesino
tesino
tesino
tessennano
tessera
tessera
testa
testaccio
testaccio
testana
teste
testico
teti
tetti neirotti
tettorosso
teulada
teverina
teverina
teverina
teverina
teverina
teverola
tezze
tezze
tezze brenta
tezzesulbrenta
tharros
themallfirenze
themalloutlet
thiene
thiesi
thorens
thuile
thun
thurn
tiana
tiarno sopra
tiarno sotto
tiberina
tiberina
tiburtina
ticchione
ticciano
ticengo
ticineto
ticino
ticino
ticino
ticino
ticino
ticino
ticino
ticino
tidone
tidone
tidone
tiepolo
tiers
tifernina
tiggiano
tiglieto
tigliole
tignale
tignes
timoline
tindari
tinella
tinella
tinnura
tione abruzzi
tione trento
tionedegliabruzzi
tioneditrento
tiorre
tirano
tirano
tirano
tires
tirino
tiriolo
tirol
tirol
tirolo
tirrena
tirreni
tirrenia
tirso
tisens
tissi
tito
tito minniti
titominniti
tivoli
tivoli
tivolille pasquali merenzata
tizzano val parma
tizzanovalparma
tizzoro
toano
tobbiana
toblach
tocco casauria
tocco caudio
toccocaudio
toccodacasauria
toce
toceno
todi
todina
tofe
toffia
toirano
tolari
tole
tolentino
tolfa
tolle
tollegno
tollo
tolmezzo
tolmezzo
tolone
tolve
tomaso agordino
tomaso agordino
tomba
tomba
tombaccia
tombazosana
tombelle
tombolo
tommaso tre archi
ton
ton
tonadico
tonale
tonara
tonco
tondarella virano
tonengo
tonengo
tonengo casale
tonezza cimone
tonezzadelcimone
tonnara bonagia
tonnarella
toppo
tor lupara
tor san lorenzo
tor tre teste
tor vergata
tor vergata
tora
tora
tora piccilli
toraepiccilli
torano
torano
torano castello
torano nuovo
toranocastello
toranonuovo
torbiato
torbole
torbole
torbole casaglia
torbole garda
torbolecasaglia
torbolesulgarda
torcegno
torchiagina
torchiara
torchiarolo
torchiati
torchione moia
tordandrea
tordinia villa ripa
tordino
torella lombardi
torella sannio
torelladeilombardi
torelladelsannio
torelli torrette
torello
torello priscoli
torgiano
torgnon
torina
torinese
torinese
torinese
torinese
torinese
torinese
torinese
torinese
torinese
torinese
torinese
torinese
torinese
torinese
torinese
torinese
torinese
torinese
torino
torino
torino
torino
torino caselle
torino lingotto
torino pn
torino porta nuova
torino porta susa
torino ps
torino sangro
torinocaselle
torinodisangro
torinolingotto
torinopn
torinoportanuova
torinoportasusa
torinops
torio
toritto
torlino vimercati
torlinovimercati
tormeno
tornaco
tornareccio
tornata
tornavento
tornimparte
torno
tornolo
toro
torpe
torraca
torralba
torrazza coste
torrazza mandelli
torrazza piemonte
torrazzacoste
torrazzapiemonte
torrazzo
torre
torre
torre
torre
torre
torre
torre
torre
torre annunziata
torre arese
torre beretti castellaro
torre boldone
torre bormida
torre busi
torre cajetani
torre canavese
torre canne
torre caracciolo
torre cavenzano
torre colonna sperone
torre fine
torre greco
torre guaceto
torre isola
torre lago
torre lago puccini
torre lapillo
torre maina
torre mangano
torre mare
torre melissa
torre mondovi
torre mosto
torre negri
torre nocelle
torre orsaia
torre orso
torre paestum
torre pali
torre pallavicina
torre passeri
torre pellice
torre pendente
torre picenardi
torre roveri
torre ruggiero
torre san giorgio
torre san giovanni
torre san maria
torre san patrizio
torre san susanna
torre stelle
torre suda
torre vado
torreamare
torreannunziata
torreano
torrebelvicino
torreberettiecastellaro
torreboldone
torrebormida
torrebruna
torrecajetani
torrecanavese
torrecanne
torrecuso
torredarese
torredebusi
torredelgreco
torredellago
torredellagopuccini
torredellestelle
torredellorso
torredenegri
torredepasseri
torredepicenardi
torrederoveri
torredimosto
torrediruggiero
torredisantamaria
torredisola
torreglia
torregrotta
torreguaceto
torrelapillo
torrelenocelle
torremaggiore
torremezzo falconara
torremondovi
torrenieri
torrenova
torreorsaia
torrepali
torrepallavicina
torrepellice
torrependente
torreratti persi
torres
torres
torresangiorgio
torresanpatrizio
torresantasusanna
torreselle
torresina
torretta
torretta
torretta
torretta scalzapecora
torrette
torrevado
torrevecchia pia
torrevecchia teatina
torrevecchiapia
torrevecchiateatina
torri
torri benaco
torri quartesolo
torri sabina
torriana
torriana
torriano
torribina
torrice
torricella
torricella peligna
torricella pizzo
torricella sabina
torricella sicura
torricella verzate
torricelladelpizzo
torricellainsabina
torricellapeligna
torricellasicura
torricellaverzate
torridelbenaco
torridiquartesolo
torriglia
torriinsabina
torrile
torrion quartara
torrioni
torrita siena
torrita tiberina
torritadisiena
torritatiberina
torsa
torti
tortoli
tortoli
tortona
tortona
tortora
tortora marina
tortorella
tortoreto
tortoreto lido
tortorici
torvaianica
torvaianica alta
torviscosa
toscana
toscanella
toscolano maderno
toscolanomaderno
tosi
tossicia
tossignano
toulon
tovena
tovo san agata
tovo san giacomo
tovodisantagata
tovosangiacomo
tower
tps
trabia
tradate
trafinello
tragliatella campitello
tralia pendolo
tramatza
trambileno
tramigna
tramin weinstrasse
traminanderweinstrasse
tramonti
tramonti sopra
tramonti sotto
tramontidisopra
tramontidisotto
tramutola
trana
trani
trani
transacqua
traona
trapani
trapani
trapani birgi
trapani marsala
trapanibirgi
trapanimarsala
trappeto
trappitello
trappolone
trarego viggiona
traregoviggiona
trarivi
trasacco
trasaghis
trasanni
trasimeno
trasimeno
trasimeno
trasquera
trastevere
trastevere
tratalias
trausella
travaco siccomario
travacosiccomario
travagliato
travagola
travedona monate
travedonamonate
traversagna
traversella
traversetolo
traves
travesio
travo
tre archi
tre berte
tre cime lavaredo
tre croci
tre denari
tre fontane
tre pontoni
tre re mezzana corti
tre teste
tre ville
trebaseleghe
trebbiantico
trebbiense
trebbio
trebbo
trebiciano
trebisacce
trecasali
trecasali
trecase
trecastagni
trecastelli
trecate
trecchina
trecella
trecenta
trecimedilavaredo
tredozio
tregarezzo san felice
tregasio
treggiaia
treglio
tregnago
tregozzano
treia
treia
treiso
tremenico
tremestieri etneo
tremestierietneo
tremezzina
tremezzo
tremignon
tremiti
tremosine garda
tremosinesulgarda
trens
trent
trent
trenta
trente
trente
trentinara
trento
trento
trento
trento
trentola ducenta
trentoladucenta
trenzano
treponti
treporti
treppo carnico
treppo grande
treppo ligosullo
treppogrande
treppoligosullo
trepuzzi
trequanda
tres
tresa
tresana
tresche conca
trescine
trescore balneario
trescore cremasco
trescorebalneario
trescorecremasco
tresenda
tresigallo final rero
tresignana
tresivio
tresnuraghes
trespiano
tressa
trestina
trevano
trevenzuolo
trevi
trevi
trevi fountain
trevi lazio
trevico
trevifountain
treviglio
trevignano
trevignano romano
trevignanoromano
treville
treville
trevinellazio
treviolo
trevisago
trevise
trevise
trevise antonio canova
trevise centrale
trevise san angelo
treviseantoniocanova
trevisecentrale
trevisesantangelo
treviso
treviso
treviso
treviso
treviso antonio canova
treviso bresciano
treviso centrale
treviso san angelo
trevisoantoniocanova
trevisobresciano
trevisocentrale
trevisosantangelo
trevozzo
trezza
trezzano naviglio
trezzano rosa
trezzanorosa
trezzanosulnaviglio
trezzo adda
trezzo tinella
trezzone
trezzosulladda
trezzotinella
tribano
tribiano
tribogna
tribulina
tricarico
tricase
tricerro
tricesimo
trichiana
triei
trient
trient
triest
triest
triest
triest centrale
triest friuli venezia giulia
triest ronchi legionari
triest stazione marittima
triestcentrale
trieste
trieste
trieste
trieste centrale
trieste friuli venezia giulia
trieste ronchi legionari
trieste stazione marittima
triestecentrale
triestefriuliveneziagiulia
triesteronchideilegionari
triestestazionemarittima
triestfriuliveneziagiulia
triestronchideilegionari
trieststazionemarittima
triggianello
triggiano
triginto
trignano
trigno
trigno
trigolo
trimonte
trinita
trinita agultu
trinita agultu vignola
trinita pianello
trinitadagultuevignola
trinitapoli
trinite
trino
triora
triora
tripi
triscina
trisobbio
trissino
tritanti
triuggio
triulzi
trivento
trivero prativero ponzone
trivigliano
trivignano
trivignano udinese
trivignanoudinese
trivigno
trivio
trivolzio
trn
trocchia
trodena parco naturale
trodenanelparconaturale
trodica
trofarello
troghi
troia
troina
tromello
trompia
tronca
tronchetto
trontano
tronto
tronto
tronto
tronto
tronto
tronto
tronto
tronzano lago maggiore
tronzano vercellese
tronzanolagomaggiore
tronzanovercellese
tropea
tropea
tropez
troviggiano
trovo
trs
trst
trst
trst
trst centrale
trst friuli venezia giulia
trst ronchi legionari
trst stazione marittima
trstcentrale
trstfriuliveneziagiulia
trstronchideilegionari
trststazionemarittima
truccazzano
truden naturpark
trudenimnaturpark
trunca
truschedu
tschars
tscherms
tsf
ttb
tubre
tuenno
tufano
tufara
tufillo
tufino
tufo
tufo
tuglie
tuili
tula
tulo
tuninetti
tuoro trasimeno
tuorosultrasimeno
turago bordone
turania
turano lodigiano
turanolodigiano
turate
turbigo
turchi
tures
turgnano
turi
turijn
turijn caselle
turijn lingotto
turijn pn
turijn porta nuova
turijn porta susa
turijn ps
turijncaselle
turijnlingotto
turijnpn
turijnportanuova
turijnportasusa
turijnps
turim
turim caselle
turim lingotto
turim pn
turim porta nuova
turim porta susa
turim ps
turimcaselle
turimlingotto
turimpn
turimportanuova
turimportasusa
turimps
turin
turin caselle
turin lingotto
turin pn
turin porta nuova
turin porta susa
turin ps
turincaselle
turinlingotto
turinpn
turinportanuova
turinportasusa
turinps
turri
turriaco
turrivalignani
tursi
turyn
turyn caselle
turyn lingotto
turyn pn
turyn porta nuova
turyn porta susa
turyn ps
turyncaselle
turynlingotto
turynpn
turynportanuova
turynportasusa
turynps
tusa
tusa
tuscania
tuscia
tusciano
tuscolana
tuturano
ubiale
ubiale clanezzo
ubialeclanezzo
uboldo
ucria
udin
udin
udine
udine
udine
udinese
udinese
uffizi
uffizi gallery
uffizigallery
uffugo
ugento
uggia pazzera bizzarrino
uggiano chiesa
uggiano montefusco
uggianolachiesa
uggiate ronago
uggiate trevano
uggiateconronago
ugnano
ugo niutta
ugoniutta
ula tirso
ulassai
ulatirso
ulignano
uliveto terme
ullano
ulmi filci
ulrich
ulrich groden
ulrich groeden
ulten
ultimo
ultra
ultra
umag
umago
umano san martino alta
umbertiano
umbertide
umberto
umberto
umberto
umbra
umbra
umbria
umbria
umbria
umbriatico
umbro
umin
uniti
uniti
uniti
uniti
uniti
uniti
uniti
uniti
uniti
unsere liebe frau walde san felix
unsereliebefrauimwaldestfelix
urago oglio
uragodoglio
urano
uras
urbana
urbania
urbano
urbano
urbano
urbe
urbin
urbino
urbisaglia
urgnano
uri
uria
urigus
urio
urtijei
ururi
urzulei
usago
uscio
usellus
useria
usini
usmate velate
usmatevelate
ussana
ussaramanna
ussassai
usseaux
usseglio
ussita
ustica
uta
uttenheim
uzzanese
uzzano
uzzone
uzzone
vacca
vaccara
vaccarino
vaccarizzo albanese
vaccarizzo delfino
vaccarizzoalbanese
vacchereccia
vaccheria
vacil
vacone
vacri
vada
vadena
vado
vado
vado
vado
vado centro
vado ligure
vadoligure
vadue
vaduz
vagienna
vagli
vagli sotto
vaglia
vaglio
vaglio basilicata
vaglio serra
vagliobasilicata
vaglioserra
vaglisotto
vago
vahrn
vaiano
vaiano cremasco
vaianocremasco
vaie
vailate
vairano
vairano patenora
vairanopatenora
vajont
val arda
val arno
val arno
val brembilla
val catania
val cava
val cavargna
val cavargna
val cecina
val cecina
val chiana
val chy
val cocchiara
val comino
val elsa
val elsa
val fassa
val fiemme
val fortore
val fortore
val fortore
val funes
val gardena
val gardena
val gardena
val isere
val lemina
val liona
val masino
val nizza
val orcia
val parma
val pesa
val pesa
val pusteria
val rezzo
val sabbia
val sambro
val senales
val sole
val taro
val thorens
val tidone
val tidone
val tidone
val torre
val trompia
val vizze
val vomano
val zoldo
valaperta rimoldo
valbelluna
valbondione
valbrembilla
valbrembo
valbrenta
valbrevenna
valbrona
valbruna
valburga
valcanale
valcanneto
valcellina
valchiusa
valcuvia
valcuvia
valcuvia
valda
valdagno
valdaone
valdaora
valdaora sotto
valdarno
valdarno
valdarno
valdarno
valdarno
valdaso
valdastico
valdastico
valdellatorre
valdemone
valdengo
valderice
valdichy
valdidentro
valdieri
valdifassa
valdifiemme
valdifunes
valdilana
valdina
valdinizza
valdisere
valdisole
valdisotto
valdivizze
valdizoldo
valdobbia
valdobbiadene
valdorcia
valdottavo
valduggia
valeggio
valeggio mincio
valeggiosulmincio
valentano
valentia
valentia pizzo
valentino
valentino
valentino abruzzo citeriore
valentino muta
valentino torio
valenza
valenza
valenzano
valenzatico
valera fratta
valerafratta
valeriano
valeriano bottagna
valerio catullo
valeriocatullo
valfabbrica
valfenera
valfloriana
valfornace
valfortore
valfortore
valfortore
valfurva
valfurva
valganna
valgardena
valgardena
valgatara
valgioie
valgoglio
valgrana
valgreghentino
valgrisenche
valguarnera caropepe
valguarneracaropepe
vall alta
valla
vallada agordina
valladaagordina
vallalta
vallanzengo
vallarga
vallarsa
vallata
valle
valle
valle
valle
valle
valle
valle
valle
valle
valle
valle
valle agordina
valle agricola
valle angelo
valle aurina
valle bernardo
valle cadore
valle cannobina
valle casies
valle castellana
valle castello
valle caudina
valle cerrina
valle imagna
valle imagna
valle intelvi
valle intelvi
valle itria
valle lomellina
valle maddaloni
valle martella
valle mosso
valle piana
valle roveto
valle roveto superiore
valle salimbene
valle san
valle san bartolomeo
valle san giovanni
valle san nicolao
valle stazione carimate
valle templi
valle uzzone
valle vado
valleagricola
valleaurina
vallebona
vallecannobina
vallecastellana
vallecorsa
vallecrosia
vallecupa
valledeitempli
valledellangelo
valledicadore
valledicasies
valledimaddaloni
valleditria
valledolmo
valledoria
vallefiorita
vallefoglia
valleggia
vallegianno
vallelaghi
vallelata
vallelomellina
vallelonga
vallelunga pratameno
vallelungapratameno
vallemaio
vallemare
vallepietra
vallerano
vallermosa
vallerotonda
vallesaccarda
vallesalimbene
vallesannicolao
vallescuropasso localita stefano
vallese
vallesina
valletta brianza
vallette
valleve
valley temples
valleyofthetemples
valli
valli pasubio
vallico
vallidelpasubio
valliera
vallinfreda
vallio terme
valliona
vallioterme
vallo
vallo
vallo
vallo lauro
vallo lucania
vallo nera
vallo torinese
vallodellalucania
vallodinera
vallone
vallonga
valloriate
vallotorinese
valmacca
valmadonna
valmadrera
valmaggiore
valmala
valmalenco
valmareno
valmarino
valmasino
valmontone
valmorea
valmozzola
valmozzola
valnegra
valpelline
valperga
valpolicella
valpolicella
valpolicella
valpolicella
valprato soana
valpratosoana
valproto
valpusteria
valrezzo
valrovina
valsamoggia
valsanzibio
valsassina
valsassina
valsavarenche
valsenales
valsenio
valsesia
valsinni
valsolda
valstagna
valstrona
valsugana
valsugana
valsugana
valtellina
valtellina
valtellina
valtellina
valtellino
valtellino
valtellino
valthorens
valtopina
valtorta
valtournenche
valtravaglia
valtravaglia
valtravaglia
valtrighe
valva
valvarrone
valvasone arzene
valvasonearzene
valverde
valvestino
valvori
valzemola
vambolieri
vandoies
vandoies sopra
vandoies sotto
vannullo
vanzaghello
vanzago
vanzone san carlo
vanzoneconsancarlo
vaprio
vaprio adda
vaprio agogna
vapriodadda
vapriodagogna
vara
vara
varago
varallo
varallo pombia
varallopombia
varano
varano
varano
varano borghi
varano melegari
varanoborghi
varanodemelegari
varapodio
varazze
varco notar ercole
varco sabino
varcosabino
vardano
varedo
varena
varenna
varenna
varenna esino
varennaesino
varese
varese
varese
varese ligure
vareseligure
varesino
varesino
variano
varigotti
variney chez roncoz
varisella
varmo
varna
varsi
varzi
varzo
vas
vasanello
vasco
vascon
vasi
vasia
vasto
vasto
vastogirardi
vatican
vatican city
vatican museums
vaticancity
vaticani
vaticanmuseums
vaticano
vaticano
vatikan
vatikanstadt
vattaro
vattaro
vauda canavese
vauda canavese superiore
vaudacanavese
vazzano
vazzola
vbs
vce
vecchia
vecchia
vecchia
vecchia
vecchia
vecchia ovest
vecchiano
vecchiano nodica
vecchio
vecchio
vecchio
vecchio
vecchio
vecchio scapitola baio
vedano lambro
vedano olona
vedanoallambro
vedanoolona
veddasca
veddasca
vedelago
vedeseta
vedrana
veduggio colzano
veduggioconcolzano
veggia villalunga
veggiano
vegliaturo
veglie
veglio
veiano
vejano
vela
velasca
velate
velden woerther see
velden worther see
veldenamwoerthersee
veldenamworthersee
veleso
velezzo lomellina
velezzolomellina
velia
velina
velino
velino
velino
velino
velletri
vellezzo bellini
vellezzobellini
velo
velo
velo astico
velo veronese
velodastico
veloveronese
velturno
vena maida
venafro
venagrande
venanzio
venanzio
venanzo
venaria reale
venariareale
venarotta
venas
venasca
venaus
vence
vendemiano
vendemiano fossamerlo
vendicari
vendoglio carvacco
vendone
vendrogno
venecia
venecia
venecia fusina
venecia marco polo
venecia marittima
venecia mestre
venecia san lucia
venecia sl
venecia stazione marittima
venecia tessera
venecia treviso
veneciafusina
veneciamarcopolo
veneciamarittima
veneciamestre
veneciasantalucia
veneciasl
veneciastazionemarittima
veneciatessera
veneciatreviso
venedig
venedig
venedig fusina
venedig marco polo
venedig marittima
venedig mestre
venedig san lucia
venedig sl
venedig stazione marittima
venedig tessera
venedig treviso
venedigfusina
venedigmarcopolo
venedigmarittima
venedigmestre
venedigsantalucia
venedigsl
venedigstazionemarittima
venedigtessera
venedigtreviso
venegazzu
venegono inferiore
venegono superiore
venegonoinferiore
venegonosuperiore
venera portosalvo
venere
venere
venerina
veneta
veneta
veneta
veneta
venetico
venetico marina
venetie
venetie
venetie fusina
venetie marco polo
venetie marittima
venetie mestre
venetie san lucia
venetie sl
venetie stazione marittima
venetie tessera
venetie treviso
venetiefusina
venetiemarcopolo
venetiemarittima
venetiemestre
venetiesantalucia
venetiesl
venetiestazionemarittima
venetietessera
venetietreviso
veneto
veneto
veneto
veneto
veneto
veneto
veneto
veneto
veneto
veneto
veneza
veneza
veneza fusina
veneza marco polo
veneza marittima
veneza mestre
veneza san lucia
veneza sl
veneza stazione marittima
veneza tessera
veneza treviso
venezafusina
venezamarcopolo
venezamarittima
venezamestre
venezasantalucia
venezasl
venezastazionemarittima
venezatessera
venezatreviso
venezia
venezia
venezia
venezia fusina
venezia giulia
venezia lido
venezia marco polo
venezia marittima
venezia mestre
venezia mestre
venezia piazzale roma
venezia san lucia
venezia sl
venezia stazione marittima
venezia tessera
venezia treviso
veneziafusina
venezialido
veneziamarcopolo
veneziamarittima
veneziamestre
veneziapiazzaleroma
veneziasantalucia
veneziasl
veneziastazionemarittima
veneziatessera
veneziatreviso
venezzano
venezze
veniano
venice
venice
venice fusina
venice lido
venice marco polo
venice marittima
venice mestre
venice piazzale roma
venice san lucia
venice sl
venice stazione marittima
venice tessera
venice treviso
venicefusina
venicelido
venicemarcopolo
venicemarittima
venicemestre
venicepiazzaleroma
venicesantalucia
venicesl
venicestazionemarittima
venicetessera
venicetreviso
venise
venise
venise fusina
venise marco polo
venise marittima
venise mestre
venise san lucia
venise sl
venise stazione marittima
venise tessera
venise treviso
venisefusina
venisemarcopolo
venisemarittima
venisemestre
venisesantalucia
venisesl
venisestazionemarittima
venisetessera
venisetreviso
venola
venosa
venosta
venosta
ventasso
venticano
ventimiglia
ventimiglia
ventimiglia sicilia
ventimigliadisicilia
ventosa
ventoso
ventotene
venturina
venturina
venzone
verano
verano brianza
veranobrianza
verbania
verbania pallanza
verbaniapallanza
verbano
verbicaro
verbier
vercana
verceia
verceil
verceil
vercellese
vercellese
vercellese
vercellese
vercellese
vercellese
vercellese
vercellese
vercelli
vercelli
vercelli
vercurago
verde
verde
verde
verde
verde
verde
verde nuova comunita
verdellino
verdello
verderio
verderio inferiore
verderio superiore
verdi
verdi
verdini
verduno
verezzi
vergano villa
vergata
vergata
vergato
vergemoli
verghereto
vergiate
vergnasco
vergo
vergonte
verla
vermezzo zelo
vermezzoconzelo
vermiglio
verna
verna
verna
verna
verna
vernante
vernasca
vernate
vernazza
vernio
vernole
vernotico
vero milis
verolanuova
verolavecchia
verolengo
veroli
verona
verona
verona pn
verona porta nuova
verona valerio catullo
verona villafranca
veronapn
veronaportanuova
veronavaleriocatullo
veronavillafranca
verone
verone pn
verone porta nuova
verone valerio catullo
verone villafranca
veronella
veronepn
veroneportanuova
veronese
veronese
veronese
veronese
veronese
veronese
veronese
veronese
veronevaleriocatullo
veronevillafranca
verrayes
verres
verretto
verrone
verrua po
verrua savoia
verruapo
verruasavoia
versa
versiggia
versilia
vertemate minoprio
vertemateconminoprio
vertova
verucchio
verucchio
veruno
veruno
vervio
vervo
verzate
verzegnis
verzino
verzuolo
vescovado
vescovana
vescovato
vescovato
vesime
vespolate
vespucci
vessalico
vestenanova
vestigne
vestini
vestone
vestreno
vesuv
vesuve
vesuviana
vesuviano
vesuviano
vesuvio
vesuvio
vesuvius
vetere
vetere
vetere
vetere
veternigo
vetralla
vetrego
vetto
vetusto
vevey
vezza alba
vezza oglio
vezzadalba
vezzadoglio
vezzano
vezzano crostolo
vezzano ligure
vezzanoligure
vezzanosulcrostolo
vezzi portio
vezziportio
vi
via fausto coppi
via larga
via latina iv km
via lippia
via pastrengo
via san giovanni
viadagola
viadana
viadana
viadanica
viagrande
viale
vialfre
vialone
viano
viareggio
viareggio
viarigi
vibio
vibo marina
vibo valentia
vibo valentia pizzo
vibomarina
vibonati
vibovalentia
vibovalentiapizzo
vibrata
vicalvi
vicarello
vicari
vicaria
vicchio
vicence
vicence
vicentina
vicentina
vicentina
vicentina
vicentina
vicentino
vicentino
vicentino
vicentino
vicentino
vicentino
vicentino
vicentino
vicentino
vicentino
vicentino
vicenza
vicenza
vicenza
vicino
viciomaggio
vico
vico
vico
vico
vico canavese
vico equense
vico gargano
vico lazio
vicodelgargano
vicoequense
vicofertile
vicoforte
vicoli
vicolungo
vicomoscano
viconago
viconellazio
vicopisano
vicosoprano
vicovaro
victor
vidalengo
vidardo
vidardo
viddalba
vidiciatico
vidigulfo
vidolasco
vidon combatte
vidon combatte
vidon corrado
vidor
vidracco
vie
vienna
vienna
vienna schwechat
viennaschwechat
vienne
vienne
vienne schwechat
vienneschwechat
vieste
vietri mare
vietri potenza
vietridipotenza
vietrisulmare
vigalfo
vigana
viganella
vigano
vigano
vigano san martino
viganosanmartino
vigarano mainarda
vigarano pieve
vigaranomainarda
vigardolo
vigasio
vigatto
vigellio
vigevano
viggianello
viggiano
viggiona
viggiu
vighignolo
vighizzolo
vighizzolo este
vigil enneberg
vigilio
vigilio
vigilio marebbe
vigliano asti
vigliano bettolino
vigliano biellese
viglianobiellese
viglianodasti
vigliatore
vigliatore 2
vignacastrisi
vignale
vignale monferrato
vignale riotorto
vignalemonferrato
vignanello
vignate
vignola
vignola
vignola
vignola falesina
vignolafalesina
vignole
vignole borbera
vignole olmi
vignoleborbera
vignolo
vignone
vignoni
vigo
vigo cadore
vigo fassa
vigo meano
vigo rendena
vigo ton
vigodarzere
vigodicadore
vigodifassa
vigolana
vigolo
vigolo marchese
vigolo vattaro
vigolzone
vigone
vigonovo
vigonovo fontanafredda
vigonovo sopra
vigonza
vigonzone
viguzzolo
vill albese
villa
villa
villa
villa
villa
villa
villa
villa
villa
villa
villa
villa
villa
villa adda
villa adige
villa adriana
villa agnedo
villa agri
villa alme
villa arco
villa asolo
villa balbianello
villa baldassarri
villa bartolomea
villa basilica
villa biscossi
villa borghese
villa borgo
villa bosco
villa bosco
villa briano
villa caldari
villa campanile
villa campolasta
villa carcina
villa carlotta
villa castelli
villa ceccolini
villa celiera
villa chiavenna
villa ciambra
villa collemandina
villa conte
villa cortese
villa este
villa estense
villa faraldi
villa felice
villa fontana
villa fornace
villa giglio
villa grande
villa guardia
villa inferno
villa lagarina
villa latina
villa lempa
villa literno
villa littorio
villa minozzo
villa molvena
villa motta
villa musone
villa nabian
villa ogna
villa oliveti
villa oneta
villa opicina
villa pasquali
villa pedergnano
villa pigna
villa poma
villa potenza
villa raspa
villa raverio
villa rendena
villa ripa
villa romana casale
villa rosa
villa salina
villa san angelo
villa san antonio
villa san antonio
villa san antonio
villa san filippo
villa san giovanni
villa san giovanni
villa san giovanni
villa san giovanni tuscia
villa san giuseppe
villa san leonardo
villa san lucia
villa san lucia abruzzi
villa san maria
villa san martino
villa san pietro
villa san secondo
villa san stefano
villa santina
villa saviola
villa serio
villa tirano
villa verde
villa verucchio
villa vicentina
villa vicentina
villa villa
villa villa
villa vomano
villa zaccheo
villaadriana
villabartolomea
villabasilica
villabassa
villabate
villabella
villabiscossi
villaborghese
villabruna umin
villacaccia
villacarcina
villacarlotta
villacastelli
villaceliera
villach
villachiara
villacidro
villaco
villacollemandina
villacortese
villadadda
villadalme
villadeati
villadelbalbianello
villadelbosco
villadelconte
villadeste
villadibriano
villadichiavenna
villadiserio
villaditirano
villadogna
villadoro
villadose
villadosia
villadossola
villaestense
villafalletto
villafaraldi
villafontana
villafranca
villafranca
villafranca asti
villafranca lunigiana
villafranca padovana
villafranca piemonte
villafranca sicula
villafranca tirrena
villafranca verona
villafrancadasti
villafrancadiverona
villafrancainlunigiana
villafrancapadovana
villafrancapiemonte
villafrancasicula
villafrancatirrena
villafrati
villaga
villaganzerla
village
village
villaggio argentina
villaggio busonera
villaggio gulfi
villaggio montegrappa
villaggio pino ginestre
villaggio residenziale
villaggio sole
villaggio taunus
villagrande
villagrande
villagrande
villagrande strisaili
villagrandestrisaili
villaguardia
villaguattera
villair amerique
villalagarina
villalago
villalatina
villalba
villalba
villalfonsina
villaliterno
villalta
villalunga
villalvernia
villamagna
villamaina
villamar
villamarzana
villamassargia
villaminozzo
villamiroglio
villammare
villamontagna
villanders
villandro
villanova
villanova
villanova
villanova
villanova
villanova
villanova
villanova
villanova
villanova
villanova
villanova
villanova albenga
villanova arda
villanova ardenghi
villanova asti
villanova battista
villanova biellese
villanova camposampiero
villanova canavese
villanova ghebbo
villanova ghebbo canton
villanova marchesana
villanova mondovi
villanova monferrato
villanova monteleone
villanova san margherita
villanova sillaro
villanova solaro
villanova strisaili
villanova truschedu
villanova tulo
villanovabiellese
villanovacanavese
villanovadalbenga
villanovadardenghi
villanovadasti
villanovadelbattista
villanovadelghebbo
villanovadelsillaro
villanovadicamposampiero
villanovaforru
villanovafranca
villanovamarchesana
villanovamondovi
villanovamonferrato
villanovamonteleone
villanovasolaro
villanovasullarda
villanovatruschedu
villanovatulo
villanterio
villanuova
villanuova clisi
villanuovasulclisi
villaorba
villaperuccio
villapiana
villapiana lido
villapiana ronchena
villapiana scalo
villapinta
villapriolo
villaputzu
villar dora
villar focchiardo
villar pellice
villar perosa
villar san costanzo
villaraspa
villarazzo
villarbasse
villarboit
villardora
villareggia
villarfocchiardo
villaricca
villarmosa
villaromagnano
villaromanadelcasale
villarosa
villarotta
villarpellice
villarperosa
villarsancostanzo
villasalto
villasangiovanni
villasangiovanniintuscia
villasanpietro
villasansecondo
villasanta
villasantalucia
villasantaluciadegliabruzzi
villasantamaria
villasantangelo
villasantantonio
villasantina
villasantostefano
villaseta
villasimius
villasmundo
villasor
villaspeciosa
villassio
villastellone
villastrada
villata
villatora
villaurbana
villavallelonga
villaverde
villaverla
villavesco
ville
ville
ville
ville anaunia
ville fiemme
ville sarre
villedanaunia
villedifiemme
villefranche
villefranche mer
villefranchesurmer
villeneuve
villesse
villetta barrea
villettabarrea
villette
villimpenta
villnoess
villnoss
villongo
villorba
villotta
vilminore
vilminore scalve
vilminorediscalve
vilpiano
vimercate
vimercati
viminario
vimodrone
vinadio
vincent
vincenzo
vincenzo
vincenzo
vincenzo bellini
vincenzo costa
vincenzo florio
vincenzo torri
vincenzo valle roveto
vincenzo valle roveto superiore
vincenzoflorio
vinchiaturo
vinchio
vinci
vinci
vincoli
vino
vino
vino
vino
vino
vino
vino
vino
vinovo
vinschgau
vintimille
vintimille
vintl
vinzaglio
viola
vione
viotto
vipiteno
virano
virgilio
virle piemonte
virlepiemonte
viro
visano
viscardo
vische
visciano
visco
viscone
visconti
visconti
visconti
viserba
visinale
visnadello
visogliano
visome
visone
vissandone
visso
vistarino
vistrorio
vita
vitale
vitale
vitale grande
vitaliano
viterbe
viterbo
viticuso
vitigliano
vitinia
vito
vito
vito
vito
vito
vito
vito
vito
vito
vito asio
vito cadore
vito capo
vito cerreto
vito chietino
vito fagagna
vito ionio
vito leguzzano
vito mantico
vito normanni
vito romano
vito tagliamento
vito torre
vitodasio
vitolini
vitorchiano
vitta
vittone
vittore
vittore
vittore lazio
vittore olona
vittoria
vittoria
vittoria
vittoria
vittoria
vittoria alba
vittoria matenano
vittorio
vittorio veneto
vittorioveneto
vittorito
vittuone
vitulano
vitulazio
viu
vivaro
vivaro romano
vivaroromano
viverone
vivo orcia
vizze
vizzini
vizzola ticino
vizzolaticino
vizzolo predabissi
vizzolopredabissi
vo
vo
vobarno
vobbia
vocca
vodice
vodo cadore
vodocadore
voels schlern
voelsamschlern
voeran
voghera
voghiera
voglio
vogogna
volano
volargne
volciano
volla
volongo
volpago montello
volpagodelmontello
volpara
volpe
volpedo
volpeglino
volpiano
volpino
volpino
vols schlern
volsamschlern
volsci
volsci
volta
volta mantovana
voltaggio
voltago
voltago agordino
voltagoagordino
voltamantovana
voltana
volterra
voltido
voltri
volturara appula
volturara irpina
volturaraappula
volturarairpina
volturino
volturno
volturno
volturno
volturno
volturno
volvera
vomano
vomano
vomano
vomano
vomano
vomero
voran
vottignasco
voze
vrn
vulcano
vulture
waidbruck
walde san felix
weather station
weinstrasse
weinstrasse
weinstrasse
weinstrasse
weinstrasse
weinstrasse
weinstrasse
weinstrasse
welsberg taisten
welsbergtaisten
welschnofen
wenecja
wenecja
wenecja fusina
wenecja marco polo
wenecja marittima
wenecja mestre
wenecja san lucia
wenecja sl
wenecja stazione marittima
wenecja tessera
wenecja treviso
wenecjafusina
wenecjamarcopolo
wenecjamarittima
wenecjamestre
wenecjasantalucia
wenecjasl
wenecjastazionemarittima
wenecjatessera
wenecjatreviso
wengen
werona
werona pn
werona porta nuova
werona valerio catullo
werona villafranca
weronapn
weronaportanuova
weronavaleriocatullo
weronavillafranca
wien
wien
wien schwechat
wienschwechat
wildsee
woerther see
woerthersee
woerthersee
wojtyla
wolkenstein
wolkenstein groden
wolkenstein groeden
wolkensteiningroden
wolkensteiningroeden
worther see
worthersee
worthersee
x
xxiii
zaccanopoli
zaccaria
zaccheo
zadar
zafferana etnea
zafferanaetnea
zag
zagabria
zagabria
zagare
zagarise
zagarolo
zagreb
zagreb
zambana
zambrone
zampine
zanclea
zandobbio
zane
zanica
zappello
zapponeta
zara
zarattini
zavattarello
zeccone
zeddiani
zeffirio
zelarino
zelbio
zelo
zelo buon persico
zelo surrigone
zelobuonpersico
zeloforomagno
zeme
zeminiana
zenevredo
zeno
zeno
zeno
zeno montagna
zeno naviglio
zeno san giuseppe
zenone
zenone ezzelini
zenone lambro
zenone po
zenson piave
zensondipiave
zepponami
zerba
zerbino
zerbo
zerbolo
zerfaliu
zeri
zerman
zermatt
zermeghedo
zero branco
zerobranco
zevio
zgonik
ziano fiemme
ziano piacentino
zianodifiemme
zianopiacentino
zibello
zibello
zibido lambro
zibido san giacomo
zibidosangiacomo
zignago
zimella
zimone
zinasco
zinasco nuovo
zinnen
ziracco
zoagli
zocca
zocco
zoccorino vergo
zogno
zola predosa
zolapredosa
zoldo
zoldo
zoldo alto
zollino
zona 179
zona laurin
zona p p
zona residenziale
zone
zoppe
zoppe cadore
zoppedicadore
zoppola
zorlesco
zovencedo
zrh
zubiena
zuccarello
zucche
zuclo
zuerich
zuerich
zuerich kloten
zuerichkloten
zug
zugliano
zugliano terenzano cargnacco
zuglio
zugo
zullo sterparo
zumaglia
zumpano
zungoli
zungri
zuni
zurane gresine
zurich
zurich
zurich kloten
zurichkloten
zurigo
zurigo
zurigo kloten
zurigokloten`,
"postings": `[41803,52548,49213,2115,2115,3928,36198,17393,57922,49675,22000,12575,49675,22000,12575,21965,46680,13576,45162,48352,2015,35833,63092,23980,23980,47238,45358,30900,3028,46618,49223,61453,3303,36503,55518,27588,20186,8735,24630,56240,27775,49180,10500,58928,44207,41355,24690,21230,885,21805,4070,2425,5310,5305,21805,4070,2425,2237,1340,5310,5305,40293,46198,61843,61687,49075,33765,29255,14890,20160,32470,32470,20160,12615,27785,8548,55627,33702,25295,58802,20795,20795,15110,58767,55363,58852,48897,55192,41705,3965,44410,17850,36850,41705,3965,44410,17850,36850,13285,40013,3415,3415,8748,4025,27250,35258,3468,5823,8868,9368,9393,9413,9558,11523,11588,11793,14213,16003,16973,16983,19068,19978,23028,25248,28353,31453,31463,40613,52808,5125,11913,14478,20313,20343,32808,48358,54283,1825,26045,37865,26045,37865,3660,10308,27998,29973,49228,6718,7088,9455,2406,19322,2406,39358,23440,30250,35100,890,1438,1436,1436,21605,39282,39287,34173,40318,54888,55308,56403,8723,41903,9978,5023,27853,25278,44968,6608,42948,6933,27673,20743,55603,55693,26785,51742,10415,31235,10810,4835,46917,30213,49987,28845,28845,56107,22525,34080,20520,17190,41870,41870,54943,53843,2978,11103,15945,61377,26115,22633,31828,34673,35293,32778,43223,26573,32763,35543,40813,40818,63373,17420,32773,30255,29803,38468,45035,59642,49887,5435,28745,5435,28745,36603,39148,36183,976,16225,16225,976,16225,16225,975,16225,16225,39333,3935,16230,16230,14910,29715,49538,28123,60827,1899,11841,26863,28480,44440,15835,30655,58867,44168,27790,23685,18250,27790,23685,18250,39175,22278,33305,49640,31707,16495,10410,42780,22005,49905,11155,11155,2873,9620,28090,42295,28090,42295,37970,11280,11280,18385,58772,45637,1475,22322,2245,1085,19508,22678,25673,25683,25718,25723,25768,26923,31888,34683,34693,42573,6715,53737,6715,52645,14040,12845,10698,31028,33803,33858,33883,39143,41818,49343,13248,26718,54303,1645,30905,9370,22673,47295,30905,1645,9370,47295,53897,32408,48267,14475,62917,47735,14475,47735,14690,26810,43442,49910,49910,53927,11425,30673,2600,22327,22798,22205,22205,47485,47485,4563,51242,52723,46018,670,36550,54062,57797,54187,58177,43543,45718,56832,29118,42538,16800,16800,26510,36695,29615,25495,43652,25495,13455,30985,40357,2760,35328,57242,9925,38657,3520,10513,48903,22935,7330,7330,13820,13820,13865,40510,19815,41412,42590,21248,20070,1325,24923,39348,55577,28015,28015,29546,20290,29545,22598,31360,390,16237,44125,21765,44125,21765,39983,9373,13010,49448,31178,38048,54372,391,16237,15545,23488,36260,38955,49198,22693,57877,23080,37565,37565,25708,37558,31228,6285,57822,995,1895,1895,37930,14396,39325,24880,18720,36630,37570,22590,62452,37570,22590,28025,10350,24268,46963,27970,24680,33985,24880,22209,47035,32755,50040,27120,51793,19461,19461,13015,18035,25845,25845,3573,11555,11663,11560,11565,11560,11565,11235,21838,29720,9745,32768,43228,45618,62603,28570,3570,28570,3570,28578,49770,9743,25713,29748,32788,4280,27413,43182,9678,14745,32200,11248,40493,41163,41423,45168,46463,46693,53323,56598,62023,3575,20670,19805,3575,925,25875,29680,19805,20670,18255,10745,42645,12850,6015,18255,10745,42645,12850,6015,50868,32907,22155,44643,39180,9788,21285,23510,12015,37068,46623,50878,50938,55488,59755,12385,52930,8645,18605,4830,14455,14455,12385,52930,45406,28048,55342,30180,15245,21025,5825,44895,5825,44895,13955,13955,175,488,5503,7152,486,486,486,486,488,488,19145,6855,44158,38340,27870,18125,39240,52437,52447,58858,55533,24115,23020,62962,43145,43145,48872,53492,51367,54258,36148,13688,6013,13855,53188,6455,59182,21475,15318,37385,706,706,42768,49397,33508,43912,21095,56378,148,35600,1710,3855,2983,6983,43788,14473,23433,27545,48722,39053,60377,450,2527,5577,30023,38523,3285,3286,3285,3286,451,2527,5577,3285,3286,3285,3286,39245,5970,42925,42925,11140,29173,25500,9135,32113,21980,21980,15550,42300,50222,40068,29203,30698,31158,33718,48218,49713,50453,62933,27913,51233,55993,55763,42143,30523,28538,30353,52398,56838,54988,36163,49550,30997,27370,51927,515,35416,35415,62857,41980,42980,8208,14118,54722,60897,60907,40088,1038,5098,6738,8433,30598,33168,46663,48313,49128,51478,52143,24268,21753,51723,18213,38883,38943,41463,30968,10468,49303,62358,7083,18303,38053,31203,47033,9838,30043,15188,38888,17793,43898,13870,12545,26475,378,28428,23085,23085,2320,37220,3795,14625,3795,14625,58008,43887,8898,29698,38293,54483,56518,58778,59333,61718,23488,25393,49963,56053,60558,13545,26270,25778,25170,17490,25170,17490,1738,36157,11118,24825,52407,15080,37648,44003,61848,28985,19905,38582,14983,45405,20238,60167,38897,40065,40065,20238,4205,2238,3833,55267,27888,36040,36040,34750,27478,36785,2303,36353,7138,13533,59017,33935,52928,16573,5313,20183,26973,27668,36308,37608,45128,47053,47363,48533,50428,54748,56578,57728,3928,55588,1036,31268,52263,1036,24120,44590,62427,44590,52157,46615,46615,29120,30825,29120,30825,30910,44603,51873,1215,19312,6250,44595,6250,44595,57182,3289,1985,16242,22212,1986,16242,22212,22214,26885,12770,23920,55682,27273,48373,55548,24275,31068,27913,38538,30328,47213,9230,5945,9230,5945,17830,26965,26965,24248,6748,44088,61198,29160,40095,6730,21480,875,61182,10553,30555,910,61138,56395,56395,20586,20585,20643,27375,15215,31063,30307,4605,8505,8685,39900,5358,13588,34803,34135,42233,7025,25472,10203,41288,46232,51668,32712,18980,31378,34605,13495,17440,13098,51753,41498,23768,44142,12705,36143,7842,31033,14095,35732,14920,53808,24565,44648,52542,58953,51932,25123,17935,33200,33200,7355,1728,4525,55878,7350,11885,11480,5440,9685,4708,17663,26808,39405,36970,1670,49063,15203,38063,19820,16950,50522,15735,36712,17678,56147,5038,31530,46778,29325,61382,29325,5027,59397,40088,59177,40118,5720,3460,35348,455,7177,11430,8010,3695,10693,2876,19353,62005,19418,52743,12353,26338,48467,48543,14188,52940,44190,33580,55617,46587,51392,2990,14685,2990,14685,3800,33585,15250,34475,51997,43272,14353,62842,52187,34095,28460,47097,13533,38680,38680,51052,5765,60873,25605,41780,4068,49027,59860,44655,62918,32030,24180,40135,18510,6393,8158,10148,16783,33048,42250,15258,52775,41507,4310,22332,19230,13960,27305,38835,35403,6588,10315,15307,54777,59837,26620,23655,26620,23655,11340,32995,32995,11340,14758,26625,25393,20930,42788,50078,56398,17608,13875,13875,24498,23555,48203,20385,38990,598,22363,30260,23690,23690,20590,50857,6480,9783,25280,17060,34890,3195,23025,23025,25030,2260,18978,49587,60562,51067,14630,2715,61882,15370,18313,18311,18311,10185,41242,17868,1165,12955,1165,12955,4195,51825,55588,11925,38225,31770,38225,31770,39468,466,16247,53268,26978,7620,4610,45648,45537,60887,60903,18708,33978,36753,49448,9290,19858,3225,58318,466,16247,465,3298,16247,16805,62653,47040,15840,585,9128,11333,11338,16252,19588,22688,22708,25783,31928,31938,34758,37553,37563,44843,49993,53048,53063,23553,47045,33500,2943,18560,24425,24425,46643,52183,20253,8450,20543,18130,46452,8375,8425,8360,24543,27125,26705,58933,34100,14908,63007,17271,1835,24430,6330,56887,62430,49017,59032,47600,11843,9893,63412,62912,20450,20450,3888,24185,30333,39445,8850,17890,17890,8850,218,1438,2563,2563,49963,48847,49808,22800,56432,38085,10475,44438,1260,53420,1240,6573,8298,22337,32138,12985,1750,58622,8775,34142,42955,5635,6825,24075,24075,13550,13551,17295,47585,2445,47505,40963,10447,32035,25850,31670,1398,38065,5993,23458,50272,44840,5375,19995,9375,44840,5375,19995,9375,30148,13880,37750,45170,21143,17908,59038,533,58067,37095,2945,47237,19235,50372,32065,28130,61062,50402,2058,3578,20185,29593,55427,54942,23445,51577,51662,45290,48882,7875,54972,35940,23445,45290,7875,35940,47802,51443,30878,43242,39948,21565,41827,19235,59287,36715,14798,43402,54192,35105,41057,1335,38333,4790,45363,45723,8610,23860,8610,23860,40515,17605,17605,44402,46047,34675,16955,10873,12588,14793,44298,51233,55783,12480,20895,57602,24177,12480,20895,15573,38488,45862,2820,12400,43742,10205,2820,12400,12787,58652,21165,17515,39470,39470,17515,21165,48082,54117,57122,58237,14340,5850,7935,11290,32810,27695,11795,14340,27695,32810,7935,5850,11290,11795,26995,6463,10240,10205,46973,17065,15280,24235,34085,3201,21385,30850,30850,15280,24235,15335,34085,3201,21385,19283,55223,63308,37225,20685,3200,47605,3200,19360,58022,4393,56542,52293,28828,34755,34755,34680,42310,16500,42310,34680,16500,53903,5511,11090,11090,13210,40140,19020,39695,51043,45732,61925,61975,7533,49845,608,18350,43972,35388,27735,63162,28885,50713,41985,49532,19365,11488,51713,42502,44600,44600,43932,33705,20525,52967,62400,57702,45047,56232,52937,24695,49338,24605,8320,8320,7490,29080,34175,34175,42452,17900,48727,28610,32955,61348,43728,43208,52302,11995,35990,48182,11995,35990,51527,9100,23090,50572,40360,59457,56418,49247,20820,8145,6370,48777,20820,8145,6370,29556,37975,29555,48587,43252,38320,61912,57652,1810,1810,19275,60882,52605,41032,47838,55902,56942,50987,56647,59840,16795,16795,23810,40145,2070,3360,22342,4395,37390,39520,41610,8130,41198,22805,52727,9105,46118,32360,60047,85,1927,3058,8468,12983,745,371,370,18945,16960,20573,12345,745,57432,371,21410,370,18945,27510,61328,13460,520,16257,40235,2580,35110,52387,39730,39730,30513,33383,38878,5055,60963,63112,8332,6960,34405,38960,41663,55732,44538,57843,58058,11923,11563,38793,46373,46603,47498,48208,51283,43503,15298,19638,35048,26683,51107,34410,25175,26050,15965,53408,34260,35607,25790,29330,24065,24530,58552,5510,11090,14420,14420,24280,50387,11090,16875,59572,41925,9295,36688,39273,5511,11090,11090,14700,43337,583,30063,581,581,51237,41022,27773,34443,55798,57552,33563,40498,51433,58047,26313,26120,1535,15130,33140,26120,1535,33140,15130,30315,28890,12543,20828,40428,50363,45567,43772,43307,50102,39845,3775,39845,3775,35368,62927,35270,35270,17715,58217,9268,12063,12078,23593,29373,45243,54158,17520,17520,45362,55648,8723,41252,49915,1265,22347,30553,533,47668,40520,47778,27975,42080,18950,57782,3240,1918,3293,29967,46633,1029,16160,16160,23457,29378,32153,56467,40210,40210,54762,5855,29620,17670,37870,39625,51202,3365,19490,37573,21158,16668,34703,34773,44808,53013,53023,33895,20345,57322,50552,26940,38500,42650,38500,26940,42650,11715,44605,13313,15610,51977,225,19025,10530,38997,4155,54662,4155,46242,58457,46368,20990,83,20103,32833,59760,16880,7275,16880,7275,5515,6710,39238,52067,35817,59282,12720,52413,38900,60403,1545,22352,32703,11020,44733,27795,38785,8650,42205,41360,39475,27795,38785,39475,41360,8650,42205,3160,18753,36640,46527,23843,29737,31232,46183,52737,44770,58392,8560,23905,46952,25285,25285,44770,8560,23905,47410,48907,42025,59960,20063,23498,16,742,11200,95,741,755,135,136,741,96,1036,11200,95,741,755,135,136,741,96,1036,47695,16625,38493,59923,53023,18373,61433,9588,1173,22478,31018,17758,47695,24830,28105,16625,42495,881,16262,880,16262,13678,34220,56172,14845,10193,23030,16855,16855,26815,21845,61747,50192,22940,22940,23155,40583,26098,11603,19913,37575,311,4227,50,50,53,310,4227,50,50,23660,32115,62010,26518,62323,53502,23095,33,5520,22217,5521,22217,6850,46063,43393,52893,60843,34373,56438,58523,62533,8845,13983,19860,19860,5521,22217,16630,63103,43522,42528,56382,63217,62557,58213,8060,23695,43302,36428,18063,34285,44845,56325,44845,56325,48537,29260,23100,32290,29260,23100,32290,5445,5445,55993,22885,26015,23370,35670,13885,7360,46965,61522,20660,50307,19892,42988,60037,37848,41292,17960,31555,31555,53977,15095,60572,561,22880,62938,26480,56977,54,12698,43313,45383,45963,46088,56253,57688,60053,6088,32098,21788,46468,58328,2538,40872,3165,15898,33770,14183,18675,19603,41903,44238,31800,19695,40365,25595,32250,55563,59153,7100,54297,45667,7940,6410,15018,20845,19370,1560,21330,26710,19880,54087,54733,59500,1855,10968,31413,42108,55948,17070,45440,61897,10165,41723,5943,35313,54218,45692,13965,35383,9300,27680,27060,36995,50045,60327,29265,2501,44370,12953,18260,43917,15770,1385,62243,52160,27550,1618,8565,42703,58563,53883,26258,25795,16740,6740,930,8460,50788,21900,54872,55362,46362,56137,53612,58617,43947,49047,52817,18825,33940,29125,48718,2523,44278,5570,29625,29625,62200,20950,40898,47700,54292,9235,134,21141,21141,36780,51372,23615,23615,4448,17645,39740,39740,31805,31463,57282,19665,30990,52905,62742,45445,42862,25920,25920,31450,16885,31450,16885,53332,13845,49997,39918,52780,31810,44908,22770,10560,35562,9165,30583,62572,9433,11570,4880,35007,1505,25505,75,17738,216,131,215,216,131,130,216,131,215,216,131,130,33555,40677,76,216,131,215,216,131,130,216,131,215,216,131,130,8043,9968,9978,18725,57930,76,216,131,215,216,131,130,216,131,215,216,131,130,76,216,131,215,216,131,130,216,131,215,216,131,130,21905,17995,11575,34965,230,3337,8887,60402,3336,8886,31815,11930,3336,8886,31815,11930,56762,27165,39020,24340,41965,31105,7980,21808,52483,55763,38223,31365,34990,7495,11580,7495,11580,45557,26485,53632,4780,47967,56607,57007,26458,40680,30415,30775,29430,48107,3598,25435,21485,57262,24355,36865,18890,29678,47848,18895,62015,51432,22738,25803,41365,38250,38250,38345,3430,40590,56703,38400,43567,14810,60877,44107,23160,5640,5640,52357,13215,18098,38527,42785,25800,19070,43657,13825,34995,42785,25800,34995,19070,13825,22923,23870,10705,42320,22775,22775,27823,47372,49142,53028,59782,63037,22595,23430,55222,55352,51957,61507,26470,5180,59387,58542,61187,47662,61512,51962,38782,40730,43613,51892,14370,48642,42317,51967,10085,52088,41125,133,26850,55227,46442,32400,51832,62887,56202,43862,56402,5675,24000,14220,28345,3740,38517,58462,58512,41672,28895,56272,43867,58442,35275,35857,35145,13725,20715,9905,6060,11850,36015,12175,22600,57267,4495,58532,10085,26350,26470,22595,23430,35145,5180,50587,16505,62262,16505,40730,25610,44775,3390,14370,37670,37230,49740,60042,22530,22530,42548,9895,9895,35782,56527,41125,26850,32400,39980,45295,39980,45295,9795,15155,5675,24000,14220,28345,3740,28895,35275,7550,5660,13725,20715,6060,9905,11850,36015,12175,22600,4495,13788,28953,34788,37618,39988,44938,45015,53038,37692,1500,7473,23165,37942,23105,59505,28140,54932,15748,46705,39555,1021,1021,1023,3503,293,12020,12020,31280,39410,62807,49525,48462,25900,10955,18990,18990,29830,45367,59712,61078,60792,29695,29695,11318,12163,15073,19578,43503,45757,47088,54918,57358,57657,60148,52412,46778,20350,47957,22715,43507,52043,52417,52432,48287,20350,22715,2633,45073,19375,2950,8325,53832,52945,31950,22010,22010,40525,44988,35150,39850,15690,21370,53447,53467,50153,60137,14100,20078,38988,46377,43602,58062,54407,32493,57318,7555,39415,59533,43332,44230,18680,10720,27927,18680,25490,23110,7295,9460,10320,10320,18445,35138,26035,5450,5450,29643,45533,20530,4540,231,3337,8887,3336,8886,3336,8886,63278,37778,47510,17235,54978,1975,37763,37875,51687,3805,6423,15375,51112,4503,40650,40530,40530,51727,18685,39292,36628,7783,29270,9025,35288,37880,23296,40430,56067,54327,57532,19700,55272,53642,9750,9750,16798,53252,9690,28560,11435,60272,34638,63212,42285,42285,32333,9380,9385,9385,14218,42977,25230,37928,42968,37980,11935,25960,26356,42258,26355,42857,14225,6053,7848,9803,25925,45753,57153,57363,32700,32700,17300,40742,23450,23450,16652,11505,14815,140,3342,11116,11115,11116,11115,23153,26123,40508,57382,50650,48382,20075,20075,3565,16267,16266,16266,20390,2620,760,760,60292,52022,32150,32150,374,47325,56627,13555,12753,22153,5438,5448,5458,8863,13473,13958,15998,19033,19058,25173,25183,25188,31433,19100,57043,62463,49927,13630,14623,45055,18565,16115,16116,62020,19480,62020,19480,40403,51588,42655,11585,42655,11585,1421,51037,675,1027,4217,5582,36585,1026,1026,36585,1026,1026,37755,31820,40435,63077,13465,10005,37185,32155,32155,34895,49240,15970,3566,16267,16266,16266,22219,5498,24190,17365,42160,40762,13250,21753,47330,49662,7595,4075,23295,34685,42325,63042,39630,39630,42330,50422,41603,51453,52582,51782,2475,12125,40998,32140,8780,51277,9030,62205,48932,29130,4506,22357,22356,22356,35000,4505,22357,22356,22356,13448,47415,14105,28615,17098,5000,32160,42265,28275,37640,21513,41823,28620,33945,33945,11094,45947,26020,34760,28085,15455,27310,2625,15380,8165,61582,19305,61757,18900,25080,15910,57752,3680,35812,54432,54462,60602,42987,37130,10118,10100,25985,25985,36325,19705,29862,12185,22015,16810,27463,50202,36870,44350,4563,13398,24435,27315,20890,36493,24730,19115,19115,4660,22170,57067,24940,11763,36875,29586,53692,31675,31680,34610,34180,11365,62822,28625,7300,14045,34065,45387,21645,21645,26103,13480,51122,57303,46608,9305,12280,24555,24555,33630,3590,11240,60457,56547,595,22362,5770,595,5770,27203,15830,12520,11890,11245,22685,11245,22685,17610,8889,55777,61842,62932,38333,51042,51287,60517,43462,61857,51447,57307,63382,54212,48092,45682,60527,29797,51302,35592,56312,42660,42660,42868,9240,8785,10750,63128,7428,31525,43427,25930,25930,7945,45842,7945,5745,12260,40685,40685,50462,59567,48012,60182,54427,4665,9245,29137,17438,20453,23568,23578,26548,26568,26578,29743,29753,29768,38253,38263,40808,43213,43218,45593,45603,48198,50873,54043,22368,1431,22930,22930,51337,37923,9755,9755,19380,52087,45228,529,24440,46778,8080,285,3317,7182,525,525,45060,53982,33505,10570,33505,10570,25440,25440,14013,42922,62587,54207,27280,8818,12725,45420,26130,35060,46457,49130,9190,26253,53153,5700,14333,5700,1715,33298,5360,28505,8750,8613,41873,193,4268,193,3308,13598,24738,4268,3308,24360,15663,18693,25323,27793,27798,28443,28448,33828,33888,8750,5360,61607,26545,22365,26545,22365,25770,34050,18905,36725,55822,42175,42175,15845,61410,22175,28505,5568,15865,13200,13200,23448,53847,41087,59277,35995,37528,32600,32600,53462,12525,39165,6380,11590,50182,5860,32952,14110,15975,51682,53212,61903,49278,9605,26945,9605,6255,6255,60108,35777,35450,48057,9650,41232,6020,20295,60407,23785,7388,4840,7503,37862,43432,26820,49547,32145,29010,32145,29010,49653,51597,56697,10615,59632,15340,29015,59520,6088,57283,56292,29630,31910,31910,50727,51017,49747,19113,7065,33775,30478,33403,31915,33780,50237,18830,1830,38302,980,18730,22610,38335,23515,57087,9390,9390,9035,20000,20000,55337,30560,32475,27740,32735,16965,59557,46810,24285,53458,12730,27130,27130,60100,32270,12730,9465,61597,58878,62373,6610,37958,61683,42665,42665,2175,3718,59587,43257,47070,61417,15808,28050,39353,60532,11490,11250,58042,31560,44008,60537,34225,39855,10040,62457,42595,42595,40370,43835,23910,40370,43835,23910,41648,7280,49892,8743,12465,57827,6683,12855,27285,55662,52362,51947,62997,46428,39295,37580,29865,29865,32480,7670,7670,59537,13290,45072,63247,1990,56572,5060,52617,57228,57253,59423,12090,12090,30383,8225,8225,24020,40922,43187,53497,40595,14820,40595,14820,35577,27800,46542,46957,478,5043,8303,30483,33318,51093,58118,6548,25108,43878,28485,14825,57467,24045,24045,49850,48127,1615,11228,8510,54637,1615,51652,26515,44515,6375,44515,26515,6375,52122,811,49757,31685,31685,55402,7400,7400,8510,43082,46418,38110,24620,38110,24620,10535,4343,12513,13683,16098,20758,41328,48827,58098,18690,57618,23405,36107,15020,24515,63327,38965,49032,19655,38762,4236,57277,12130,41227,23300,14375,1300,8690,6870,8690,6870,60472,18690,23405,46082,41710,47637,54077,4670,29635,38965,4236,41430,58537,24610,23300,35065,23620,24515,44280,13220,44280,13220,28490,49652,33990,9860,21790,9940,50633,36185,49067,30325,30420,46478,30325,30420,36515,19655,50862,60208,57152,7785,35567,32865,54377,7785,32865,54747,39120,36128,12945,55558,21360,21360,9155,15020,6100,59487,43940,39187,21650,23960,56717,13815,54367,15870,41155,41155,15870,19838,6145,12173,12130,15300,20695,32405,32405,41615,14375,55217,56522,16270,30127,16270,26855,17128,23123,29640,11295,32770,18040,58372,50682,32770,59237,18040,28082,29640,20565,51457,5653,7263,13678,16513,16533,16548,16558,19438,19448,22573,28693,28723,31693,31753,37248,37283,37288,37323,39733,39793,42313,42353,42403,42423,47288,61973,49838,2065,33710,61002,51857,4993,61612,15255,15255,35580,24635,54677,10960,50957,54702,31690,29335,31690,29335,23625,33375,4523,46875,13635,5775,7315,20955,13355,60637,56952,2415,10870,10870,45652,15135,47250,36330,55412,39190,55112,36265,17965,8488,55482,37100,37100,1405,19195,19195,44317,57618,58422,62222,14345,29340,29340,14345,5340,55793,49477,44618,7095,30865,57807,39300,54437,44632,16970,16970,2485,30735,2485,30735,62025,17685,1038,34277,56267,48157,49185,22090,30077,24125,22535,40332,50007,42670,30225,39480,30225,42670,39480,34765,13890,46355,55203,23880,49402,42335,45793,60552,5018,29033,40603,1490,53267,27555,12253,13970,50688,20508,2740,14750,22275,4206,8961,16173,3940,36272,3940,8655,6445,61072,46363,27002,57872,12530,1175,22275,4206,8230,26275,36335,38927,43957,8961,13975,32207,13975,52827,37075,15415,51777,59122,53892,58797,41620,46567,18480,21705,32295,2393,15558,15563,33703,49358,52303,21895,58672,6910,18888,23115,5423,52767,27843,21875,5425,21895,51407,49762,61,30205,50397,23115,7166,6910,8285,45943,56497,17895,15055,16050,52165,31661,57462,21170,3230,21875,3871,45235,5425,55952,43975,56132,51032,60223,40600,14560,58582,45350,40600,45350,14560,52207,18390,18390,45397,54172,59062,41147,36940,46170,10125,10125,46170,23220,12620,49010,49010,48472,55517,24655,24655,15140,59770,58757,30120,30120,59635,265,4222,40623,15790,36793,4221,40690,42202,14230,14230,25805,25805,9395,9395,30375,30375,28100,25510,49157,58732,24365,24365,47420,55935,15790,4221,19910,9655,19910,9655,32513,7560,29900,29900,61017,3870,2258,5130,36218,44235,27875,44235,27875,11300,19495,19495,27570,27570,46512,53867,12960,62370,62370,16715,35885,5455,32210,5455,32210,52,4435,22890,47103,34480,47610,27170,57387,24345,50597,34820,29345,29345,24345,34820,19750,41785,7700,2490,13830,54267,41417,7593,61980,50228,62267,4340,4340,31855,28190,27930,31558,61367,15358,24790,3895,10163,20853,59242,27030,41200,42898,37240,31425,47515,24835,34615,31775,20220,44900,63057,39605,41990,35628,51177,59627,6008,10675,33968,30470,46572,7235,51247,55353,16815,56503,12735,1800,10355,37350,35455,6668,36555,19755,4100,52587,23700,553,43518,47188,58628,5038,16558,36733,23408,13500,31040,1108,1960,6770,59607,7090,57392,9800,9800,11395,11025,36108,55262,35613,35633,60658,62613,35157,14115,14115,21490,51288,45185,21710,52498,4345,13895,4345,13895,58507,10828,12990,5175,31345,51142,9900,9900,49365,42808,63122,29985,29053,51417,50467,60492,5865,34825,60622,48277,825,50777,16890,17168,18515,22615,18515,22615,57857,17680,41680,15160,41690,41680,15160,41690,18450,34150,39633,48747,43548,845,6338,22303,43872,26667,7873,17370,62115,62115,44128,40190,42845,42675,49522,16635,52572,39382,59357,51958,15420,32913,49087,17375,52960,10025,37585,14635,4400,11440,41695,60643,14120,47827,43095,48952,62922,58857,13207,59717,22095,58782,27620,33590,58347,48272,6555,11708,60832,18062,31955,24173,10302,12667,3875,15385,27448,36440,41445,46437,50012,50512,34640,12930,27380,25515,54642,33435,17195,17195,31955,41715,3875,30425,1028,6273,24958,42143,42383,49097,51272,55918,58478,22140,26280,22895,57452,35930,63422,1980,14640,6065,2135,2135,22140,26280,14640,44905,34645,44905,34645,22895,35930,1980,11895,6065,32485,25235,43030,30570,29435,32485,43030,25235,30570,29435,20720,3675,28790,30078,15398,55152,63032,8600,41587,8600,21290,52277,28750,4480,22040,29440,26320,34830,30830,1245,1245,30830,23255,61053,5400,29520,14645,8290,27650,36795,27650,36795,15385,21030,37395,32165,21145,52317,3970,19317,10420,10420,41313,48203,6615,29072,27578,46492,60607,49855,37685,43000,50537,55052,49855,37685,43000,38710,12760,44485,38690,10360,4015,41502,39580,16895,10935,10935,11370,11370,42598,59820,62182,47772,56872,7070,35280,24563,39008,3900,62747,55277,16975,52032,20945,20945,20910,16745,6405,6405,26878,51657,12588,4868,1625,50167,52802,53277,56502,42643,52822,56138,56552,60107,40623,38627,53202,50317,28630,28630,42962,51442,46633,46063,51452,46477,52017,60717,49213,57337,59547,56007,46148,50457,58242,60992,52532,49218,23170,23170,19385,19660,541,29817,32727,38307,40827,51507,57047,31455,22045,27450,5645,27450,31455,22045,5645,59172,51628,63352,51552,650,5587,6563,10388,651,5587,57987,59452,61162,39692,46102,61282,7705,23363,39305,14830,48662,38642,54807,48647,20728,16980,16980,37190,29140,29138,29140,13980,13980,19915,46497,35900,18220,23865,18220,35900,23865,41822,17925,17925,12935,52212,11503,47792,40772,9545,11400,9545,11400,14050,655,39905,39905,62073,56727,33160,29165,25540,20595,19030,19030,32928,16803,61307,3465,5245,36230,3445,5135,25840,40215,5245,3465,5135,36230,3445,25840,40215,39395,3563,27733,47758,34072,59980,59542,5780,19760,44530,5780,19760,39910,44530,19590,34835,62122,26025,26025,2250,22372,52722,47013,4585,11720,44013,61602,17330,10160,20853,25520,10160,25520,25665,38277,16670,31920,25525,16670,31920,25525,60797,39153,37985,44322,7435,7435,11725,9470,20395,57108,26860,61137,14350,5990,33380,39915,8040,54917,30380,20725,44010,46387,50655,20875,18405,46407,2238,43035,2890,27135,47025,5935,17735,49190,15875,20330,10065,58472,34010,10275,4750,7565,11070,43980,18150,15075,32900,20915,44850,18065,19920,33165,24080,6685,6205,24450,23995,38715,3685,44415,12890,33310,48985,55832,20935,47615,2930,29805,33380,20165,14925,50602,23305,23305,47640,39915,8040,49290,8660,30380,44010,44887,27455,50655,11670,26580,8665,26860,14350,50607,5990,47130,52975,47025,11070,43980,15075,32900,20725,40605,49190,15875,10065,34010,12890,33310,48985,15005,18853,61487,3700,4845,20875,60287,18110,27385,2125,36190,8185,43732,6385,2090,6385,2125,36190,8185,2090,18405,43035,2890,31500,27135,5935,11940,36590,17735,29835,46710,20330,22690,14755,30145,21715,6238,13415,5065,8383,16233,61642,36340,22690,10540,5270,895,16207,5270,895,7240,4953,36413,55512,3975,18735,3975,18735,5140,10595,10595,62125,62125,56142,56972,4350,63242,44910,4710,44910,32070,40583,14755,30145,53377,53407,13785,47315,13785,47315,7610,30025,30025,47425,43482,45267,35285,39560,56335,42680,53040,28900,25810,56682,7285,31860,44780,39560,56335,35285,25810,42680,53040,28900,7285,31860,44780,8503,33545,7500,7500,4910,27065,41277,4910,34690,34690,27065,41720,47335,41720,47335,21035,1638,4073,15683,18618,22593,22758,25638,32328,34143,38788,39208,42872,47877,51438,55953,59528,61083,63293,63453,40290,35290,25775,12350,25180,42865,10425,12025,57202,30385,23380,61302,60727,19885,32605,30163,42865,35290,12350,40290,30385,25775,25180,10425,12025,23380,19885,32605,14355,61027,27745,27655,39125,33665,27655,27745,39125,33665,21715,52457,10275,4750,62030,32215,17560,49092,30780,7565,39130,40862,13255,18150,40535,38237,20570,36925,7950,9930,20570,36925,9930,7950,35460,47263,50547,55007,55442,34770,10190,31460,39985,37775,37525,59775,24445,41545,30835,19575,60977,36020,60667,5995,12485,9170,54902,44670,36130,10280,6240,48877,13790,23990,36402,34770,10190,31460,39985,37775,37525,24445,5995,30835,59775,41545,36020,12485,10280,23990,19575,9170,44670,36130,6240,13790,30430,46583,31350,59465,20760,33330,14940,20915,44850,61792,18065,4510,52992,19920,6685,6205,24450,23995,38715,3685,33165,48675,48675,24080,44415,30915,5345,32170,37060,44915,10785,51797,25935,54672,58875,57997,56415,36345,58875,56415,36345,24290,11775,28008,61785,30475,33335,33335,30475,2380,7985,14760,7985,14760,20935,47940,47615,2930,4755,7570,53412,31615,15070,27080,6415,4890,15033,15070,42178,49317,16000,39005,29025,21495,37435,27015,33440,53307,4925,56787,27590,24535,9195,24005,12355,2215,21810,3545,24085,37440,11255,61107,39005,29025,21495,16000,12355,33440,4925,2215,3545,27015,21810,24005,37435,24085,27590,24535,9195,37440,11255,27080,6415,20800,30685,42505,40802,53317,29170,19925,29170,19925,56512,36937,51127,17615,17615,25240,25240,26135,23935,52038,9475,21375,21375,15555,18520,18520,15555,6820,10253,24098,24103,32300,38683,15220,63432,12405,12405,18135,15220,21770,8570,36582,13900,21655,21655,33715,33715,36520,24885,49375,3120,3588,14463,61733,56537,3153,51953,52328,56828,91,3322,1940,80,81,1940,80,81,90,3178,3322,6993,10833,1940,80,81,1940,80,81,500,27878,10710,10710,2428,46122,59203,15850,55383,61033,33858,23653,27908,49418,11478,13318,30715,33183,36568,10293,12593,5410,18835,18835,716,61732,15363,30458,13165,41877,27320,48818,61338,46962,39252,11730,53613,1270,55987,1270,18995,44760,31825,62687,31825,59932,22540,14480,53417,14480,40752,5975,60213,21008,37807,56152,39860,13755,46137,6775,38317,6140,6140,31830,21898,57948,11730,35465,35048,47718,50205,11405,11405,4630,57292,20475,20475,31315,31315,47520,35610,35610,45882,8235,46398,63413,43100,20300,25245,13470,25245,13470,54378,23035,17803,9945,61052,22830,22830,57317,45767,57177,50665,58112,54452,49577,30085,46827,59212,21128,13640,18553,25703,48143,7955,17240,54107,8170,37760,35572,7575,37760,7575,29200,29700,29700,29200,2920,24152,49567,43588,43948,50475,2845,15028,22377,23993,27073,15026,15026,32365,62762,42930,15668,55673,36765,36765,690,16277,12095,4005,4005,8420,61508,63372,53437,36445,30840,36445,30840,19240,21500,39018,44573,43040,42685,43040,15515,42685,44130,37530,14235,51718,51723,27460,42600,13835,62035,58990,27460,62035,58990,42600,13835,33145,33150,24540,12995,24540,12995,34635,34635,10405,48067,23420,23420,41835,43717,23040,19930,23040,19930,32760,32760,50982,16985,26670,16705,20403,53747,63072,11305,51358,43728,43582,2150,12383,59413,26982,15390,46850,68,108,218,748,1048,1428,1448,1943,1958,4243,4263,4268,5598,5633,7213,8998,13148,16228,16413,19348,48177,63132,218,32133,47753,51937,61332,19810,19810,15855,61762,8445,29052,45122,59497,21100,13938,49730,49730,10330,19199,28075,46872,16720,11285,42880,42880,26230,24455,49687,46167,43757,18435,25530,41725,55452,24735,24735,30660,37820,40945,3905,15775,4545,45582,44613,32488,60312,17565,47777,34320,34485,39572,23260,26347,42690,19743,25670,56160,25670,56160,56817,29205,50362,53585,53585,46787,37990,11360,32075,13475,13475,57565,915,41138,21505,45392,31958,7405,32565,27560,57502,775,19035,2020,19035,2020,52887,55042,58322,52007,49252,52077,28303,48703,49678,51578,53045,59527,17795,47525,8150,33210,18170,35975,53045,17795,35975,47525,8150,33210,18170,58137,42510,42510,61197,59828,28905,28905,21985,22143,35688,14055,4405,39920,23460,34155,14055,34155,4405,39920,23460,39135,4850,22863,62782,14315,14315,33900,57582,43840,43840,12135,12135,57662,10335,13760,61985,40445,25675,32410,2230,27208,2155,39195,28350,6180,28350,6180,8365,761,15260,508,32080,39563,44518,39387,33785,10365,48892,52878,25185,22458,34490,25185,34490,30282,2630,1865,2630,1865,42180,21398,4023,6523,10643,12338,24890,45742,5785,58872,440,16282,2805,58377,24375,61287,47620,17425,60927,17445,22125,43625,44855,61387,48568,57132,8385,26140,20900,8575,36647,11310,59778,35225,37645,40070,37645,40070,34900,13560,22222,62135,2520,2521,2521,40075,3425,44970,59852,22740,13805,37667,9110,44355,22293,59848,3275,52958,18225,43888,12792,44675,6025,8178,8183,20883,54958,62448,43920,41932,36832,7188,12580,12580,30095,28635,2188,2835,4913,4918,6428,10133,43683,51583,10865,10865,31240,17450,4805,50332,13145,13145,3530,27750,46208,46202,5525,52635,62992,29028,2605,22382,9280,35098,25535,23310,35498,26943,35878,1450,16553,32765,15608,31083,37887,45673,50432,56433,62892,63473,63232,62477,22990,22990,20353,52845,54742,54862,55622,57327,61677,32765,17143,20163,26473,14985,14985,48807,55232,1295,15473,30845,23225,19935,17160,19935,17160,59082,60997,46388,1150,34495,15930,40950,40950,28473,30958,33728,25578,35950,11595,24052,23525,22995,14380,16640,28640,21660,16640,28640,40955,56248,40100,49990,24380,49990,24380,21660,40105,27100,7187,10195,7185,35957,27085,7185,27085,2565,60202,61652,5968,5968,19618,13535,31768,534,31117,44288,531,1675,36163,21775,45657,41037,23573,23308,53672,46907,52018,45590,45590,47118,22810,36700,6620,33445,55183,33215,35370,33137,44680,58172,13715,52980,56283,56662,32498,56747,32415,29275,11735,15365,24448,24478,33473,33493,36313,36318,38948,41563,58077,32098,20480,42990,50187,9738,62292,19453,41880,18740,10268,41353,10430,59657,47000,40695,40798,63362,55883,42605,18070,61117,41405,41405,32490,32490,8100,26208,24025,605,605,6890,45100,27003,55882,300,13170,59362,300,49790,45450,60522,45450,20505,26630,20505,26630,41222,44685,44827,58807,46500,15788,51732,32085,61428,6573,12883,43018,43728,24295,3848,8853,17893,54802,55652,3370,46815,58642,25965,22100,5415,44273,5415,47995,11600,25880,11600,25880,11605,7365,16900,57157,23585,23585,53643,62040,10428,54307,31925,1680,31925,1680,6760,581,581,27588,20920,18323,1635,44347,10230,5095,1041,581,3640,49357,10230,581,1635,1041,12630,8615,22296,22296,43805,5095,16750,583,16920,12553,19040,57352,56507,32282,40110,17305,49860,6185,6185,23120,14125,14125,23120,36118,36650,36350,6460,4950,44045,4950,36350,6460,49265,41162,1600,36945,36945,1600,33565,12978,212,260,4232,27473,30210,49195,27575,39025,20905,17770,21255,30265,15425,8175,49195,27575,30210,15425,17770,8175,39025,20905,21255,30265,35070,8894,17078,63337,37947,53657,59948,42885,42885,32353,10843,43537,60848,51488,36930,47005,34695,52850,22458,16008,54853,55303,11855,33790,11713,24048,25940,63402,57012,42997,9400,22224,56487,62442,28645,28645,488,1368,19390,47430,9480,48567,44423,28850,60718,13905,13905,52170,52297,21898,39437,48497,54767,12140,35295,43493,6275,48482,60427,43322,50227,14565,5405,4695,34075,33868,28280,31273,11030,5685,7335,57072,20400,20400,53762,11375,2498,13536,13536,32783,26587,50742,42480,62637,12000,61217,53677,59257,32305,27255,7640,29793,35675,10970,2901,2901,59297,60002,62352,26390,46320,46320,36355,17970,3048,3078,3993,9833,14233,35183,37573,38043,58943,63438,39050,31430,43877,58402,58447,58397,46402,50642,49022,51902,51897,55268,45595,38795,58922,24300,56197,51867,46325,58987,14570,3755,33227,55487,14240,61252,31430,61422,6215,12920,41708,39050,27565,52250,44030,46325,3755,3810,41457,58415,1055,58557,33510,33023,44102,55212,36135,13020,48942,50612,52175,46667,47260,39745,47260,39745,4885,38795,24300,18745,45595,27625,14570,30230,36052,9668,58587,55182,43852,6305,17855,43810,32465,34160,6305,18315,34160,17855,29248,54838,39700,26145,38388,45818,53582,43810,32465,61990,48808,26715,54302,48397,26715,59937,50887,32975,33745,38928,54617,47102,53782,58912,39002,9660,9660,9485,55978,1110,7505,7505,9665,9665,1110,58638,53523,57863,44733,22863,9348,48522,35232,57887,38672,29057,1903,13408,63483,18045,46913,18375,42890,29175,7910,33795,2900,2901,54417,26030,49007,40987,55102,14005,19138,29210,32175,2800,40268,38560,20325,20325,5758,16828,19798,28355,44653,60918,111,308,11215,11216,1945,42147,43340,11215,45608,23560,23560,11216,2618,306,22900,306,1945,37948,17075,17075,31835,52192,27268,2440,8892,36845,27360,24053,32535,35470,110,308,11215,306,11216,1945,11215,306,11216,1945,58287,6503,35690,43672,55602,16990,20805,61393,49298,16990,20510,51377,28403,35828,43663,60373,33315,55915,12860,55915,12860,33315,54287,53312,35515,53812,62123,48990,4440,54222,14548,54017,7790,7990,7790,7990,5460,45512,50658,15740,36733,13650,44300,2095,22387,20785,29350,41375,31045,55507,1091,16297,8900,8900,42695,53552,62462,24963,43487,53182,50907,8045,7810,47722,6708,32690,14683,28098,7693,59157,27980,27980,17823,37373,18020,43388,21175,56072,56052,24545,38905,28748,21235,21235,43553,3040,30523,41548,30480,30480,34840,59412,24815,41577,52137,30068,3105,26235,4785,58663,62128,38972,49213,46448,1898,38000,1310,48262,24460,4410,56207,53877,23665,51027,38407,18000,3780,61132,30287,4140,9760,25085,45507,55567,14980,38568,50130,14980,50130,30330,30330,58427,46833,36360,47692,8265,8800,50593,60297,59102,58677,33887,13025,680,18647,13025,680,14930,50338,19395,6895,41550,24700,41550,24700,3470,9880,35160,45412,35160,47820,35365,35365,3475,8865,8865,45583,20190,6030,20190,6030,54262,22050,42138,22050,57207,25680,25680,40373,42897,60518,4335,26825,34290,20600,20600,34290,52710,32148,12030,59548,18633,54607,7638,61337,45972,49692,36043,39683,22211,22211,2775,50567,25340,14650,37780,4810,15430,45562,58012,46117,13030,2025,2543,46023,53050,26365,26365,55097,27880,47435,47440,39925,51072,40995,22143,62252,32495,11675,29445,31465,55983,40995,32495,29445,11675,17650,22650,26150,26150,34265,26055,55967,59992,23215,23215,31465,11553,62253,32498,59417,35698,40543,35760,57647,50407,39930,22368,145,40655,145,40655,41665,23348,42222,1195,13628,16273,2056,52245,2055,2055,46317,58837,35300,35300,32370,61213,23710,21498,960,16287,50075,14020,50075,14020,12703,41818,40882,36735,34700,42350,34700,42350,5390,34935,35890,42185,36880,42610,27858,53973,56413,486,5503,47837,49752,15980,19940,47895,13335,4180,23670,45357,35220,713,1365,40375,44920,7510,9695,33095,486,47895,19940,23670,40763,15980,48922,56058,39143,28448,37355,14903,28843,13335,37675,4180,46392,35220,1365,40375,44920,7510,29408,17335,17335,485,485,11330,19500,11330,19500,486,1398,486,10010,16015,46483,43815,46532,7145,395,62277,16995,40857,45583,46762,51462,10113,45300,39170,59077,52700,52700,8930,8930,63392,31013,56287,49865,44785,39635,40048,7675,61812,21295,19945,29450,29450,2050,1258,20138,40598,14343,17218,20158,23233,26283,31435,37765,31440,37785,60057,34845,800,16292,801,16292,32473,40628,45373,26293,29455,40887,9075,35115,29725,35557,35787,28360,50952,15050,15050,26675,28755,52527,59672,53822,51877,31390,6260,16035,15728,44227,6625,48142,6755,31548,56255,56657,48253,36753,26258,36778,5968,5968,40038,50683,1901,1901,37703,12138,26318,35843,38628,43903,48433,54167,55448,59597,61153,6393,54218,8743,15493,36208,51298,49153,42825,55237,52687,12035,38267,12035,55757,58938,61712,52018,31565,30690,45257,36655,18650,44202,56102,62863,56932,17348,8580,40220,40220,17703,1010,8897,8896,8896,8896,8896,40610,40610,44735,40700,58497,22105,42877,8899,84,16755,45042,16755,28983,62467,41555,41555,19765,59147,38507,34500,39253,8904,9310,19710,19710,25110,30720,9040,43045,43045,19715,1090,16297,53003,8900,8900,47887,56997,42615,57138,7245,15460,18213,14950,14950,14935,17165,17165,39573,52507,49635,22620,53215,53215,13150,44490,9405,23315,39993,40043,23315,18525,63497,9805,4485,10370,61362,16905,3480,18175,3480,18175,51412,50210,50365,15760,53942,23983,62362,8825,56048,8515,19720,29085,59742,57022,11495,26338,5678,2660,38433,45455,59858,12703,9128,38043,44823,9868,29498,43210,43210,63342,4445,4445,45493,34335,43043,30838,25905,19725,15695,39258,5530,45105,32917,5378,10920,19150,21570,49923,25885,29060,29060,19825,55843,18840,21610,18455,10938,14245,26288,18633,27538,29263,53507,25685,51938,53070,44983,32610,3653,46792,53075,47950,8210,25190,34620,7853,48317,1125,7190,1125,7190,54227,4328,18068,20518,20823,1870,54203,61577,25035,17266,28575,9891,9891,58072,15655,36768,58403,19505,40115,22755,11350,34915,40115,22755,19505,11350,34915,48953,61513,12500,39788,34908,54787,56073,23715,48022,26465,26465,25300,18610,21380,28760,40240,5950,29905,29906,29905,41092,60512,37216,60982,29073,54597,13765,46715,54310,23465,25870,29005,45815,45815,60632,8875,12256,4640,3601,3601,3600,8888,25195,36660,42063,29145,23565,23565,47148,33863,36823,24383,27390,43382,15283,4170,16302,31620,31620,13505,43148,62792,62977,19578,1558,13003,39565,43713,51988,54893,58143,13058,2038,31023,27268,19770,28543,49612,39392,22745,49382,61562,54842,30083,60773,38333,33052,28510,51117,19408,19478,10910,49372,61743,49655,12258,22625,14320,29673,62552,44495,57338,20133,53617,20170,35165,62928,32558,46002,50215,60072,29712,57083,50215,29772,42735,29975,32518,17200,12360,46612,27290,28415,9736,9736,43105,60590,19865,50267,17233,62257,14430,9115,55722,42307,9045,37105,42030,42408,16860,19295,3893,7870,5023,7870,6035,24305,1118,48427,9890,9890,29090,23600,23600,54508,56475,50447,24310,53263,46745,34775,34775,16099,1745,10488,51383,14250,3298,51773,54738,58963,10513,8438,14385,5183,60707,1621,15023,16097,54908,1621,16096,1621,16096,46348,1003,23638,54128,55348,52643,24083,49408,12718,27643,30725,24918,44375,50168,24953,50638,51863,59872,34270,528,8770,51663,3273,5478,3758,17928,48778,48833,60978,62045,49858,27028,4428,50055,1366,1366,243,2128,4728,5608,6253,6268,7968,8018,14823,2563,2563,2563,29963,243,5298,22308,1180,22392,51933,19950,19950,43853,55083,26520,32840,19253,22236,22255,3155,5963,20211,42603,206,206,27983,37445,26060,19600,25690,7978,12323,41038,2408,19323,24783,30920,5946,5946,2313,38738,53337,6105,18838,17500,31195,17500,31195,4380,13993,29143,26490,38190,35308,9490,10610,905,2223,52133,32542,2385,50105,50123,10323,56338,47010,47010,39440,39585,26950,27853,38883,25370,42225,53542,17798,14255,9023,39590,39590,18140,46975,4675,9253,23653,57428,23648,14868,39705,56368,37118,39693,61903,2435,8733,4088,15873,18863,42740,21818,1033,18708,37938,39278,49263,12158,26633,54053,22945,6510,11091,59388,59478,46653,24598,59733,21093,12768,61692,19280,19280,47958,35573,49795,8918,11160,9778,4603,43463,54922,39990,53262,39990,63017,38575,38575,12295,59612,19713,2165,10245,10245,25305,44187,20940,46307,60412,60462,20605,62947,42935,42935,43737,835,22397,41755,12190,29888,60477,32220,32220,21355,58448,46620,18615,5730,46620,18615,5730,59427,35475,3008,36302,18180,35475,2658,58543,26560,48193,34560,18165,18165,3288,61568,33800,2810,33800,2810,21720,291,291,56002,58382,27175,18655,46857,22160,56968,37438,58970,20948,63047,16820,41450,26558,63377,43262,38287,23320,20700,48632,50752,31320,840,22402,49225,49225,47842,36803,61737,45697,48163,55528,27595,9410,25615,32310,6475,30740,17380,27595,9410,6475,45008,52102,25615,32310,30740,17380,41790,36023,60027,28795,56042,30730,29940,30215,58398,55287,58128,58517,51978,41947,43227,29910,45822,7710,7710,29910,55392,38943,1785,2368,16307,18503,59043,52492,62165,7653,9648,11878,11883,38113,38168,11881,55023,17910,42520,60023,60743,58663,61672,38763,42830,42830,2420,49478,49807,56438,53827,5280,28582,53472,49928,13655,14,45088,45013,45093,5506,5506,16138,34953,56422,47345,33108,23366,21438,41017,60582,14598,22545,63407,24003,24518,32288,35138,38108,38868,47948,53953,61223,62788,20063,4993,3848,41748,8003,51748,45847,50053,50053,9910,33450,38108,22720,51292,46782,5508,9593,50582,3605,25278,26893,10758,19775,42355,60132,31688,48622,28990,63273,49613,15323,18713,7128,27140,3860,51077,56082,24965,37123,10030,1885,31608,32293,39668,47223,9268,11410,27885,31080,27885,31080,56462,8550,53147,320,7197,53900,53900,321,7197,51393,16593,8963,21315,35305,40225,40225,35305,28855,37237,56442,29945,63302,52058,55313,55658,59193,58432,39310,56948,1898,52592,58687,53192,61102,30235,22550,6485,6485,29065,41165,41158,35480,27083,33288,55782,6900,23675,31125,30185,2770,22407,14780,14780,43328,57423,51843,20195,20195,14428,23383,23438,29668,2658,2655,60267,15175,15175,2655,43110,32500,2825,26155,26612,9780,17570,9780,17570,58262,45132,13985,13985,22943,45052,2840,36665,2840,36665,61918,43845,13430,19955,28420,61077,23950,44273,58002,41598,43880,36450,48852,24778,21415,24905,38005,42065,27598,20898,45118,51493,55648,13273,52523,54827,31535,8090,61733,61733,35808,44292,4725,5705,4725,5705,35753,54148,33853,32315,7410,32315,7410,12073,54113,24038,51643,55247,28383,37245,4730,19960,19960,37245,4730,4038,46158,51018,1193,6358,6418,4705,4705,63328,61007,20,10143,706,4235,705,7200,101,100,101,706,4235,705,7200,100,101,101,14995,27810,8030,35803,6690,31483,34043,44283,8280,32895,46052,36740,61707,53187,11176,22232,7035,31130,21510,8705,21510,8705,12718,7035,35662,61548,12240,12240,11,870,30030,10075,37857,32845,8248,8673,60252,62447,11228,9500,61188,21,706,4235,705,7200,101,100,101,706,4235,705,7200,100,101,101,21,706,4235,705,7200,101,100,101,706,4235,705,7200,100,101,101,21,706,4235,705,7200,101,100,101,706,4235,705,7200,100,101,101,21,706,4235,705,7200,101,100,101,706,4235,705,7200,100,101,101,21,706,4235,705,7200,101,100,101,706,4235,705,7200,100,101,101,44305,43173,52218,60498,38388,35553,3185,31245,2503,41868,709,21180,63447,22180,44475,52910,18533,61773,61728,25593,43863,38767,20878,54027,11099,60688,275,7207,11097,23888,60668,21105,41047,20655,20655,22555,48577,51537,60152,8180,30435,8180,30435,20305,9640,26468,8120,1205,16312,17455,11390,3765,22412,45232,25250,36800,36800,55837,52577,1685,48047,59647,53443,18955,42745,1793,21163,45938,48073,53547,57767,60737,61208,21040,41458,62837,62937,57562,55252,12670,61402,12670,7040,28213,62817,21040,21185,81,49453,15895,32377,15895,26865,17000,62412,12285,12040,55437,57597,59127,22630,22630,31780,31780,50135,39935,9810,12045,37938,50937,2240,46692,51692,46625,33270,38815,40380,2240,14785,3968,45473,51762,58968,20455,53425,20975,30045,48492,33340,37825,43697,46653,36975,27755,49717,59087,19965,19965,50772,26760,26760,2901,61342,2901,15345,5005,25477,208,325,8907,16317,39485,39485,6295,46472,47155,51952,6490,1690,11222,16212,11220,11220,43447,30390,35375,13803,2130,42460,43527,56777,41463,49072,32615,63348,54822,48597,19097,30092,38272,39737,55107,59582,59652,59752,41197,47663,43287,28225,40960,35615,40965,40960,35615,40965,55332,54772,16510,58477,45622,16510,37748,48972,19970,12290,12290,19970,18086,2901,18086,54812,2901,30978,330,5365,330,5365,35420,20825,20825,60432,30438,30448,33338,45305,2903,19856,19856,39330,39330,23973,41205,14965,54442,24263,41625,48517,57332,12940,57402,54067,17505,12100,17505,12100,30785,45702,29788,2585,54577,60117,52423,52422,41840,24055,24055,41840,36112,44968,12105,48602,51907,35737,8085,12673,7141,38230,61513,59543,37450,28800,37450,28800,47530,15525,36195,27325,36195,27325,46720,40195,1318,11678,28425,42700,37115,1790,3030,21515,18770,18570,3030,28425,42700,37115,18770,1790,18570,21515,45662,61263,38593,3298,13683,49112,9495,17118,31540,6995,19266,43497,15265,19265,19266,19266,3291,35421,3291,17803,17801,17801,44925,32420,42658,1650,24740,48000,29840,29840,42705,42705,54728,28910,28910,49800,35413,47350,26845,41380,24315,41380,24315,18808,29448,31493,23680,61032,46042,27110,2265,5010,23680,27110,30968,52762,35820,35820,61112,55907,38108,45502,63472,39335,48713,4980,20485,23301,44068,18408,36455,29782,55292,37590,13233,18265,4743,10375,37535,57127,27600,42055,6183,6188,7888,9868,12223,23688,26763,29903,29918,36928,1908,28538,8909,28650,53463,55707,48625,32940,1235,22417,21960,19400,25815,19653,28915,28915,2830,53430,53430,52462,17340,56153,56692,27260,60187,20203,23325,38478,46403,3917,49162,47782,36460,21725,21725,44323,18775,12865,31625,46408,2238,10680,39203,28018,10015,11203,40295,62812,61858,33455,531,43038,44612,35380,35380,51607,48802,31960,12425,12425,11118,45908,42750,54682,26285,26285,39450,3835,11223,3836,21730,7440,40247,48512,61822,14850,53197,14850,19000,52180,15560,18850,52180,18850,15560,44210,41170,19953,51217,52107,12050,59902,35585,51382,43428,56012,39865,6425,6425,51252,31285,20205,55787,24895,24895,3110,5195,31085,10975,15298,41753,30598,23875,36083,34295,27108,538,536,536,1100,22422,35120,16148,60987,18096,12506,18096,12506,57472,12508,20960,60317,51567,42898,4315,35010,35010,53590,17870,12640,12640,36595,14855,12145,12145,50542,59392,33275,23530,1320,16148,43592,45992,51448,53513,61297,62657,41470,40542,46920,41470,52553,24240,3223,19338,31268,40917,25040,52307,17525,17525,37595,14260,50485,44790,15000,15000,30790,20405,49270,8065,7600,62597,54612,35170,14130,2893,29215,13225,56492,54537,21828,63257,33750,39995,31840,31840,49667,2635,25200,2635,25200,27240,418,1128,1143,1148,2678,2700,4468,4538,5998,14273,16393,17113,17338,20048,23128,23148,23453,26223,416,7193,416,2695,416,418,1528,2063,5968,26403,53698,32798,56677,2670,5870,2670,5870,19510,12488,27018,30058,7008,25620,60752,5118,18468,27663,10583,15510,29561,29560,5875,108,568,32923,30353,36148,34592,7605,25205,32120,16155,16155,62942,45460,45460,51317,5773,37790,42360,50818,27890,7250,7250,12300,63428,10020,43577,13750,13750,9080,46278,56447,55387,5880,47807,45217,60732,63262,53783,29845,37890,37890,13795,27210,55137,54817,11078,7370,25045,10215,20175,20175,13910,13910,56962,60087,14135,17530,56802,14485,26790,45527,14485,23265,531,695,36778,41913,43702,10803,15123,46802,34310,7885,7885,19730,12645,37693,18758,41,557,1902,1420,1901,751,750,751,1901,1901,556,1420,1901,62273,20253,17178,750,751,751,1901,1901,556,1910,2497,2496,2496,1911,2497,2496,2496,1911,2497,2496,2496,26910,36117,32505,8348,41,557,1902,1420,1901,751,750,751,1901,1901,556,1420,1901,750,751,751,1901,1901,556,22655,39710,40,557,1902,13613,1420,1901,7341,751,750,751,1901,1901,556,1420,1901,7341,750,751,751,1901,1901,556,33443,9233,62113,41,557,1902,1420,1901,751,750,751,1901,1901,556,1420,1901,750,751,751,1901,1901,556,49765,13075,2895,13075,2895,23218,62247,53113,9413,11588,19978,35025,24840,44258,27985,27985,35025,33220,39757,28682,39797,32425,7375,34415,31695,56085,59207,12713,46463,62323,25578,28738,16760,25310,23173,53320,53320,42972,62757,32510,32510,39728,9398,15633,23153,39715,9315,56723,61697,30745,34420,18270,22213,26703,45793,3535,16610,60857,59747,48603,45177,60712,47447,25330,15950,52622,53242,11610,34625,38568,49482,26680,26680,11548,14223,22793,29483,30603,38098,43358,43798,50303,50413,58648,59098,59138,45118,59118,60788,57218,33658,26328,47303,39748,39750,60507,52602,41962,52512,34058,46958,26160,33080,17975,41475,17975,41475,52552,24865,15182,5623,2400,2400,44348,59532,55317,37600,21830,3170,26553,41995,50832,4285,14575,14575,28515,18715,39673,61800,27935,15395,6695,15395,6695,30153,43898,61082,58222,37110,28995,39055,19443,21575,463,17848,38553,39160,46157,43905,43905,44328,46828,1911,2497,2496,2496,11096,11096,3090,33678,33460,3045,27515,18155,4040,27515,3045,18155,4040,13175,13183,10765,13175,10765,60222,35323,62233,39117,5473,6688,21738,26668,27138,37508,44313,46508,55638,56353,56923,59343,31028,5943,12163,57363,22573,1258,5163,11538,21063,48283,32453,33763,21118,32003,21638,9873,7858,54698,12278,9973,15943,48103,8318,59818,43283,34553,531,531,613,1948,6208,6868,8993,9058,13193,16493,19973,24588,25013,28348,32983,39188,44333,46528,48548,49333,49573,53018,53723,54603,55468,55498,58103,58898,61293,62473,62653,14183,6548,26318,32558,11878,4038,41753,10803,44258,14503,21068,55538,55913,2713,8808,12233,61278,52013,2798,18333,4083,1768,38698,43393,55383,13518,6728,12823,33158,4903,17043,27145,38968,47927,46207,3980,34293,23385,46367,34105,61232,13155,46153,45077,21300,17510,20338,47028,33690,475,475,29398,1908,27990,41437,51908,60678,61532,1518,56323,36543,24195,36538,33595,2203,47493,24195,33595,3020,3398,52567,33028,63457,33465,27700,8483,23523,33368,41098,43643,52973,56898,61943,10763,46483,8928,2973,14325,3245,15963,34940,12008,44578,9833,6453,38115,46223,60548,538,10063,19448,42810,16515,33538,15700,59447,49502,38090,48572,38091,1904,29078,12055,12055,12028,33043,20080,20080,46037,33995,2121,19345,19345,5938,7625,22905,24920,24920,53600,5023,5273,5355,13587,24990,19693,5355,24990,26153,40615,14705,44660,16055,44445,13510,39525,36980,5363,61892,7630,16218,25990,58017,38725,60747,51147,45672,17460,17460,55582,36635,3485,41630,41630,2121,11208,19345,19345,57792,2120,19345,19345,13915,9200,14140,13915,9200,11615,25945,56472,25945,29220,17765,59877,62170,2121,19345,45897,19345,47355,38255,14765,6608,56260,1813,14265,25695,13730,53622,58207,14895,54362,12245,12245,3665,54387,30220,25255,24090,31395,51522,2270,17655,17655,57977,6970,15438,42543,39940,39940,48592,8015,29962,8015,55417,63367,19780,4223,29893,35768,42718,51328,59338,60777,61478,32225,32225,57113,42308,56167,31135,28765,28765,32180,14655,48417,26635,1538,12023,12088,20438,23583,35558,43268,51963,57158,15635,16165,11620,45277,49788,35125,36770,23316,23316,63137,35052,16850,16850,23175,11010,23175,11010,37250,10688,3175,1775,3175,1775,13525,45032,56772,30022,58568,10380,39945,39945,33843,30240,55143,18523,38855,668,33688,44253,44740,35053,40768,29748,6993,25318,18338,36168,30303,47535,13565,32378,19605,37650,47590,47590,37650,2185,2185,19870,7655,53917,40250,8295,8295,42255,42255,45182,40942,13735,23390,45795,28958,31000,29858,48968,32948,11145,25700,25700,52487,17385,17385,24745,62622,17740,17740,1138,1528,2061,5968,26401,26401,1138,1528,2061,5968,26401,26401,47540,56767,45197,32320,42710,35175,29460,14330,14330,23790,44953,52860,14025,29180,57367,635,16322,22227,43748,34505,21140,52052,21140,57937,3815,2350,22243,10480,4820,22165,3978,13295,61588,24095,17800,41347,24095,17800,21615,58412,21143,52027,24715,27395,22229,23605,45722,47528,1455,26290,9415,26290,9415,30925,30925,62567,6745,3910,6745,17390,50837,17390,3910,36127,58307,23361,8935,14673,29708,27693,52283,13035,38540,57867,12590,4930,12590,4930,50472,12305,28020,28020,37135,11445,18638,30335,32815,47305,25260,15705,41847,32815,27150,9278,27400,41795,27815,15285,8455,36525,27400,41795,27815,39060,15285,33055,19515,52467,25375,4715,48787,51672,47545,2225,29190,29190,17738,43053,61518,131,131,15475,54132,8153,11800,44913,46932,15167,640,640,17720,46725,47902,10868,59378,61193,52785,7130,4450,20115,2499,10306,10306,38086,19210,906,906,38783,28338,32040,28573,58568,48392,52042,4098,26165,49193,816,4158,3280,62050,60437,36053,49463,56073,58468,58638,7978,33973,61668,14503,28145,14490,36885,35163,35193,40378,53433,15893,27613,25210,32620,3138,41673,830,22427,45933,59022,1465,22432,21343,21548,44153,2903,58968,63172,31278,4855,35015,21068,22695,33047,2843,22695,45260,38648,59462,14063,7380,7380,58528,1278,11423,19013,23103,27748,41458,42118,43958,44408,45928,46453,48458,49383,51993,53558,55413,61618,53133,54623,36173,61930,5494,4521,2510,5492,19808,19813,42883,45088,47728,50288,53308,62183,24203,5535,55257,13978,32208,8835,11018,62435,28305,40080,62143,27520,63182,7415,56707,32430,32430,37255,37255,9320,16615,7445,19106,13178,13183,13198,41893,5163,52423,5248,27908,27913,27918,31053,33973,61668,49418,52398,58982,60627,20178,30018,52418,59143,25318,25050,56640,18258,21228,24368,38873,55348,2993,8373,18283,21168,27408,33413,36233,49138,52068,15640,25075,59692,20193,50643,62055,38503,31050,49412,31050,16105,480,5562,8323,10468,24100,21150,15312,24100,21150,18460,4455,5888,9523,5886,23395,8968,4150,36953,44413,22185,1623,1023,2408,19323,25075,31110,9428,19938,23213,26188,29073,46173,47453,58132,62987,51667,25780,2538,29030,5420,266,4222,4221,32515,1620,10755,53440,30150,15435,481,5562,22311,6540,1021,41130,20355,10900,37605,6000,7680,44695,40120,47767,25780,1021,1620,29030,30150,15435,6000,10755,6540,41130,5420,266,4221,53440,481,22311,32515,53962,20355,10900,37605,7680,1021,2406,19322,44080,1021,2406,44080,29928,12248,12253,17643,26773,29913,29933,17080,56457,50127,36280,5330,13920,44700,44975,40385,32045,24998,46252,7715,22298,22313,31140,55802,7403,15438,55783,18088,8270,15523,42000,10890,15878,56043,56053,55178,20333,2570,16508,25498,28633,2571,26295,22310,46153,41850,11878,10763,37653,8963,27630,49033,20251,46380,13925,13925,21910,1590,35853,815,1158,1156,1156,14018,26403,20735,20735,19105,10668,10673,13188,28430,34055,34055,3293,37655,4206,4206,19460,19460,9606,9606,49467,20221,20191,371,371,3563,23306,23306,4511,23311,11125,11125,11130,19202,11131,19202,11131,19202,11131,11131,14381,26391,16120,2508,19204,55178,31660,42260,7641,2901,7165,42260,16215,16215,7636,45421,2056,26366,26366,40656,40656,23346,17261,25410,12650,48995,58752,306,416,5886,1021,5671,25540,9325,59243,15315,15315,306,416,5886,5671,24385,14390,1021,28265,48957,1665,36890,46880,49423,17323,57707,54042,47982,13478,36057,38742,60365,25466,25466,11450,31865,4928,10098,11218,23598,24750,26213,29908,32603,35198,43058,60333,60467,5571,4500,20221,305,415,5885,1020,50178,62753,5670,10098,12605,5571,4500,20221,305,415,5885,5670,1020,13080,55632,14870,12605,26723,14395,2556,5497,5496,5496,25890,2640,42900,27820,39205,27820,39205,23330,59112,4515,33060,23331,308,418,5571,4501,306,416,5886,1021,5671,12606,5571,4501,306,416,5886,1021,5671,25468,12606,17005,9050,10068,18548,33113,20705,33600,48362,51347,3205,33600,62145,20705,4246,47892,9348,11063,14058,16843,16943,25273,49753,56733,22950,39278,1031,965,1032,7210,1031,965,7210,46767,41767,5113,20460,9120,62802,5291,8912,5290,5290,10105,42465,5955,32783,1755,30582,31458,58452,39820,11740,1021,7290,42513,42568,44773,47398,7915,45315,15915,6495,62677,32260,30577,16673,53987,44718,47727,13660,13660,34395,52563,13073,30485,36670,910,12490,63082,41952,32435,40733,54478,61497,6408,51622,22003,6515,10565,8798,32223,34283,35028,35038,37803,39593,47698,37200,52835,17260,25855,21665,38128,60232,57002,42905,405,1425,52835,56392,50800,3745,3745,36000,12570,12570,5145,4330,5185,54912,335,1683,16327,24238,33303,58597,55178,30322,6190,15615,14391,18620,53142,59868,38350,22053,42138,60157,46552,15745,33470,33470,15745,47985,47986,27760,6830,28655,44137,53683,30585,38910,18275,27418,46517,61168,5540,16125,51172,54303,5725,22833,59562,9670,58147,32595,32775,15995,9738,51162,35485,57203,6835,13930,13930,9205,9205,40455,27090,38472,30590,9600,49512,24157,9625,50392,56847,1648,33213,12643,24208,24228,27278,2075,52263,39317,2143,11035,51572,17916,17916,13415,495,3347,6803,10643,13058,18543,21378,24658,30665,30665,15568,10141,1375,16332,19215,14450,50703,62283,14145,16765,251,737,4240,4240,1908,6198,2705,785,11538,9815,5913,17413,42035,4516,4290,22835,52865,28703,60722,62492,52228,6170,41935,40390,4390,4460,18115,37360,5465,5465,39030,45627,59213,43417,3190,52082,22088,32853,36078,55893,61483,63063,56048,20258,11,11,15793,24938,36793,21763,50637,24130,6965,20258,10600,33682,10620,42525,37455,42525,37455,59907,13230,13230,58272,2610,37610,37688,25625,28575,37460,54472,14790,14790,12965,11040,44692,25545,21995,52632,17620,38820,24900,12780,21270,46730,3101,21393,21123,50812,58473,43198,40858,48242,54247,8901,59807,1483,22493,26388,3435,22437,27960,38077,17010,54022,6780,49940,9630,9630,54467,44705,25970,60417,40893,58368,3303,33320,53652,31145,1815,8693,14970,14970,36060,41542,10848,21815,21815,46547,58393,1158,1228,2111,10713,30708,41858,44173,49347,49428,59188,29972,59037,3715,55557,60847,14865,39667,1155,27720,23845,55857,1225,38707,48562,57832,48563,23850,58407,2110,14865,23845,3715,1155,1225,23850,2110,27720,38108,50972,19220,28310,35568,37668,39800,12195,20610,1565,12195,20610,1565,62827,38373,63147,593,2593,5708,9143,9153,9188,11373,13838,19633,19658,22858,25918,29013,37633,42663,42673,47488,50133,53093,56343,56348,62118,62728,7228,42755,14550,18185,22130,2480,9820,38447,16825,16825,36805,10128,33032,55142,2675,7305,7305,2675,39065,49303,38763,209,23180,206,50342,41972,5626,15880,57308,5293,28055,25405,20448,5546,8915,8915,12840,2405,19322,31665,55538,11455,46283,6543,21043,21063,41458,60110,50218,11098,50172,16910,39035,21840,21840,41315,41315,48132,23423,62297,52995,51057,1875,8313,22898,28373,42642,61373,6133,7738,20493,40908,48283,55913,52672,30465,780,32780,32780,38120,53280,250,737,4240,16590,4240,16590,251,737,4240,4240,25265,6785,8470,23840,23840,62358,5499,2555,5497,5496,5496,8914,5710,47455,56317,56688,28660,45552,3310,7450,16830,7450,37895,16830,34110,52472,3050,6860,44380,28150,45287,1860,10995,28398,7083,19073,25238,28378,28388,31488,34308,46995,10995,29280,45492,9050,17085,17745,21890,21890,15985,61817,7420,8053,18303,27403,27438,3528,4373,5828,16883,28368,29513,33913,35013,19038,28665,34510,23178,26268,29338,29403,32453,38023,38053,53588,62238,23185,25923,38125,38125,13935,5735,13935,5735,43003,4465,4465,51138,27035,23773,50827,42070,41062,11945,14555,48557,40460,62972,31150,12410,24755,56077,21520,41385,25975,25975,41385,4590,31700,9825,48342,52790,40805,40805,15053,62647,24338,17283,3743,6643,15203,24453,24858,41393,52128,57528,58363,59793,61658,62153,63488,50713,39238,20758,29673,29928,27353,32103,51428,27193,47813,17283,21558,17575,6310,43613,51778,10550,48657,10550,6311,7720,12550,23925,12550,23925,42835,38018,5541,36572,40465,54157,51893,28155,19285,35563,57297,53563,14150,40300,60802,45270,32185,20540,29740,20540,29740,37365,45823,46972,28980,31275,2556,5497,5496,5496,2283,36005,18703,36128,52423,24428,10523,13078,24708,30908,33738,15628,18588,30963,33763,44123,165,5592,12483,61237,28060,28060,30113,59677,2345,4201,4200,138,24233,30313,35918,39268,45598,54938,58603,58918,58958,59028,59128,60323,61453,15803,7758,61323,30518,13133,17920,50080,13998,40262,34013,39070,12895,48737,12895,36370,166,5592,29992,46797,47882,28980,29566,11104,26028,26507,17660,17660,545,11102,11101,25416,11101,25416,54142,48212,62702,30190,30190,2160,38198,17395,17395,48307,8906,8906,31275,4355,22955,31290,29035,24173,44767,2680,54332,50807,29653,28520,30000,35412,23190,21078,24760,9175,50147,14978,35903,33385,28110,15208,44050,6158,2713,12093,38843,13990,22960,13990,22960,22048,23045,24980,7425,7425,4985,29566,50675,9055,9055,42365,40970,17580,60392,14545,14545,42370,45013,29565,25128,36285,57557,53717,50932,32190,4201,37900,49102,7960,8585,5545,8915,5546,8915,8915,8915,8919,103,53223,45542,22925,22925,51912,58482,57762,62420,43952,61557,36950,41730,36950,28230,41730,55012,55198,52047,31710,1605,8300,26890,8300,26890,55037,46352,11045,43612,29285,8760,44823,62038,62060,63233,42190,10278,3205,25482,26693,28197,53237,1700,24273,1868,9533,9285,20120,17015,47448,57453,60122,60553,46197,46017,810,57082,58567,61193,59067,52008,55282,52282,47160,47160,810,55977,50687,57577,58182,54317,23425,21015,26617,33635,59298,56650,58842,62145,2645,53203,55962,60812,28770,1023,2723,4408,4753,7788,12743,13918,14563,17403,27353,34378,40778,50178,54068,62753,63058,35568,29355,4935,33905,15493,41777,25705,25710,18355,30275,18025,31595,17945,38915,25705,25710,18355,31595,17945,30275,18025,38915,5200,44278,34945,42375,62862,29525,3448,7455,47080,52332,23720,23720,18338,23408,38798,45247,59227,42090,58817,9173,9183,40188,43653,32570,57488,40255,32570,38422,40747,18660,18668,55688,49263,33805,28435,6,51,1430,65,566,4245,205,30,1431,51,565,13610,1950,51,1430,65,566,4245,205,30,1431,51,565,13610,1950,19268,57673,9993,49023,12450,12450,39600,2995,34300,20010,44562,53402,40200,12200,1023,29465,9955,56182,60763,43087,35620,35620,2080,49152,26430,26170,22055,31570,18855,36810,23570,23570,53257,16798,19045,58968,39210,10140,10141,32125,14400,14400,48762,4360,4595,20413,28565,20015,62317,31,14401,23940,39340,42833,62130,27825,528,15758,24898,59958,22973,57607,21620,25055,11733,53613,2005,59048,10220,55048,8603,41940,28525,21525,36065,19198,50313,8795,49895,8795,49895,61627,58833,57637,29802,44892,2355,43418,47707,14270,14270,5890,40172,1938,18203,920,37998,31870,31063,33403,24493,27830,18870,7045,21598,21190,12925,36422,14580,16645,45147,37830,48053,49062,43767,38587,1131,16337,1130,16337,9598,38083,4493,14373,23283,56788,1131,16337,12205,10285,45887,59548,11625,11275,42005,10925,57097,58887,61442,1570,45727,57717,38735,26720,21530,900,14835,21535,28775,20360,7685,900,20360,38735,38772,26720,21530,21535,14835,28775,7685,60172,47460,20058,3115,22442,49472,34858,11500,11500,11805,46860,32053,12873,58312,46077,12655,44162,24795,6578,53937,26938,38533,46133,10123,52423,62365,1603,3288,6323,23948,17090,35598,21533,28408,59513,60673,45532,19735,27050,27055,27055,1705,54962,20880,20880,23195,48752,9758,12123,12998,40443,40712,41308,47738,49148,54578,57408,58633,61908,28048,10693,36568,21128,12768,5113,96,30272,4645,55523,63478,133,4778,27782,96,48367,948,1098,3013,3033,5478,12428,13118,13278,15028,17503,17593,19638,21353,22468,22768,24033,32103,34003,43578,48618,50148,55703,58493,10768,34038,5963,20210,17940,19520,22718,28883,7725,7725,31715,28318,47112,56877,59267,44860,51918,28805,6135,17498,34393,53733,54153,48358,13313,593,7228,4128,7120,43023,7120,52578,30067,54782,47105,32571,32571,19253,30773,31623,32713,36278,37838,38518,41678,51153,51498,52693,53328,58358,58463,58513,59703,60488,61753,62608,8208,38538,15573,57228,2258,6668,8383,15668,55673,43493,31273,54508,61548,61728,24263,61588,28338,27613,41673,58528,3103,10848,23773,26693,34378,42078,6398,56018,46988,40928,61323,103,17818,43563,51228,61853,62518,4658,59168,34063,50768,33103,58338,58908,58923,23208,4998,42898,38080,38080,2615,29915,2615,29915,28065,22315,33543,10435,2275,8808,11860,1043,4158,5418,10598,11353,12918,13163,13823,18313,18508,18683,18993,21243,27058,28608,29063,33683,33878,36648,36713,36733,38483,39293,39373,41828,41848,41878,41888,44153,44203,46738,46888,46933,48793,49352,49387,49413,49418,49443,52352,52358,52398,55803,55818,59107,59218,59318,44642,32112,15202,18310,15015,6680,12510,16098,5016,52497,6335,22302,27445,20850,15025,27207,39257,39202,33677,13180,4223,43747,59047,4825,55852,32967,56117,2548,3725,10170,27490,21365,27365,5335,8055,26870,36828,61667,61657,55672,46432,49287,27867,41702,5016,18310,15015,6680,12510,6335,27445,20850,15025,13180,4825,3725,10170,27490,21365,27365,5335,8055,26870,4968,24993,46902,59118,59232,6876,6876,13235,12863,27723,1043,1655,27593,45878,49083,50523,54503,56028,22963,526,526,46757,57917,50517,378,558,743,1583,2553,2813,3333,6378,10228,14953,21518,27068,44097,46928,2198,8563,30158,35933,38633,12123,12121,23335,20815,23336,40470,333,9565,23571,62065,20948,55122,20946,20946,44868,54542,9210,56582,47272,54197,43202,20020,30460,31090,6040,30012,20840,54582,15955,36498,49945,62337,685,2503,3785,5550,8920,8920,5551,8920,8920,12898,18358,18373,27518,30668,41638,51512,24528,18575,18575,15620,5551,8920,8920,49557,20965,62738,17983,8520,4238,38101,36098,44117,3625,52402,49422,38100,53772,9343,42948,48812,12210,26300,26300,30870,60788,16130,16173,16693,20263,29593,1315,1315,7515,37465,37465,7578,12133,26048,26588,28898,30743,32358,38548,41103,45678,46893,50923,54183,56273,56893,57818,59543,59898,62528,39148,37558,46693,48543,29593,33563,45243,4563,59423,41328,37323,3588,14463,41353,26338,54203,33853,48713,43058,6158,36498,49703,58088,20263,15488,59578,9938,51873,33358,55773,11758,57343,57678,19083,31338,46288,15363,17598,5090,36705,33910,33910,57757,44360,44240,31470,15530,21363,12365,4110,38832,29360,24245,30490,34808,8483,8408,24245,30490,36675,47675,32973,60692,54037,34425,50352,19875,6975,2430,30930,5453,47680,47680,61637,14585,31575,7815,7730,7730,7815,57982,26640,60212,23855,57802,35088,28920,23855,19785,15983,23345,23345,45587,16725,48733,850,4828,5568,57942,59057,30670,10110,37120,35752,35802,8050,2280,10225,17980,15330,30670,15330,10110,37120,2360,39958,19075,37037,8050,2280,10225,17980,48643,12150,38332,43913,3720,44500,61935,41052,28285,55607,49107,56587,18168,30050,36123,60235,51858,24172,59880,39083,53207,34650,34650,61885,34185,8105,31613,350,44092,58722,6568,24623,30388,36168,41473,44078,16520,43937,6790,60957,36530,32672,56813,39760,12970,61317,61922,41977,42773,16703,49878,7263,19488,38603,41603,28008,36318,30978,28408,48618,8078,43168,3388,25458,6873,49462,1330,1330,5895,20995,20995,6950,13275,31155,31155,18865,16525,59327,43115,58673,35075,35075,58693,28160,37260,37260,28160,43132,53793,54032,5798,3250,11745,35665,7920,57517,4760,5790,63142,6,51,1430,65,566,4245,205,30,1431,51,565,13610,1950,51,1430,65,566,4245,205,30,1431,51,565,13610,1950,2561,22250,23075,17245,12325,20490,20490,31325,8950,63167,43327,26645,26645,62777,22635,20537,45632,13263,13273,15803,42318,26685,43658,31965,8070,22840,40792,23818,4415,8525,44565,58162,57632,5230,41958,62397,36745,61877,15750,7000,22110,44583,10625,27405,1720,8620,1720,8620,27405,27330,5853,7568,19998,20033,32388,47365,35080,27705,60587,29570,3490,53887,1495,63317,45320,53135,8590,45488,7140,6935,3820,4210,4211,12110,11173,16163,25443,806,16342,16341,53080,16341,805,16342,16341,16341,5395,25950,43687,48652,57737,37057,30005,30005,35825,35825,24352,27467,3950,12415,62632,3950,12415,31720,6670,36683,23725,23725,5601,11183,35845,60898,28465,24910,13570,33697,20545,42683,31475,16835,62332,3095,50917,29185,29095,16915,9985,43508,13420,4008,27593,24538,39028,49437,125,2532,5595,5595,126,2532,5595,5595,425,757,7820,10440,10660,43707,6308,30008,62833,63187,8653,19120,38130,35310,40543,44505,43005,35310,44505,43005,53517,23470,23470,29040,6228,63423,29365,29645,41117,48457,54422,19943,37852,51097,50277,37265,30683,60168,14435,45977,21670,25998,45912,53450,11865,31845,42095,20495,12797,37400,47165,21983,31418,59133,20838,30123,22578,28643,29553,34778,43868,48638,50018,50088,55398,56023,57848,60343,61358,20313,60148,21828,49788,25748,45903,50913,13008,24413,6128,43398,60302,61155,16921,53833,18535,15465,48507,41107,41247,45997,39260,24720,41428,40832,16730,21075,21075,61837,6,51,1430,65,566,4245,205,30,1431,51,565,13610,1950,51,1430,65,566,4245,205,30,1431,51,565,13610,1950,6,51,1430,65,2656,566,4245,205,30,1431,51,565,13610,1950,51,1430,65,47247,1518,2038,2638,3498,3513,4178,9338,11528,2656,566,3483,4245,205,30,1431,5,51,1430,65,2656,566,4245,205,30,1580,1431,51,565,13610,2658,1950,51,1430,65,2656,19855,566,4245,205,30,1580,1431,51,565,13610,51,1950,565,13610,1950,6,51,1430,65,566,4245,205,30,1431,51,565,13610,1950,51,1430,65,566,4245,205,30,1431,51,565,13610,1950,2410,3327,22447,21795,13435,61702,28043,10748,25133,31370,6933,34015,10830,10830,34015,558,42952,19640,36855,26180,49297,4578,23278,50918,15885,14495,9960,18540,8870,18540,8870,2863,12543,61078,3308,31198,16848,9203,60798,5070,17708,3840,27020,44268,42815,50647,1550,57102,10485,15890,41518,10485,15890,38462,61832,31970,27635,31970,27635,14875,17918,56187,17170,17170,22580,5508,36955,2785,2745,45138,12638,55148,27807,36815,53778,57192,7085,19975,55997,7085,19975,36193,61312,54903,10740,3125,16040,10980,44110,1345,15795,9735,53947,42620,20708,22845,22280,160,4252,7988,7998,161,4252,4733,1355,55853,14885,59515,1780,29571,4530,44540,48387,26725,26725,11810,53647,14945,2735,2735,44450,18985,40288,18190,24138,41512,55027,32962,29870,39345,53455,27470,39345,53455,27470,49950,56562,3055,3055,21118,22725,25078,34970,33015,58562,51982,935,13373,19118,29058,50662,53043,55407,46640,23383,50702,46640,30440,4765,58742,26177,50223,29603,63117,47453,52812,40125,40125,56008,63028,50787,56407,63157,62732,46162,40000,63307,40000,39513,41748,42078,44428,58975,18580,61995,376,561,1936,376,561,24845,1936,29571,19050,5750,57168,9635,53055,49955,26895,31930,39870,63067,9208,34850,44710,44710,34850,22700,37842,41213,22640,39765,43820,53085,57773,62838,44055,730,1916,3292,1916,34780,21625,41887,25203,34785,44715,31875,34785,44715,31875,49777,59997,62070,32325,31880,62070,32325,31880,17465,17465,16060,16793,1060,19580,61945,50020,42530,35695,35695,53817,28730,45152,37540,37540,31505,17785,3130,6300,55973,45908,3405,11328,25743,25748,39848,39878,42583,2935,19675,37470,60837,2765,22452,28587,1983,7323,16688,25838,28878,28903,28908,28918,28938,28963,28973,28983,31913,31923,31943,31973,32003,32018,34853,34883,39908,39943,42648,42653,42668,42708,44943,44948,44963,62468,51903,27328,41553,25715,55817,21735,25715,21735,29775,34790,17750,39610,56340,56340,11166,59312,41955,41955,62882,19005,31005,23340,23340,25980,42913,44573,43277,23125,23125,40005,40475,940,16347,1805,11078,38395,48713,42210,42210,14955,14955,20765,4680,4135,30128,56062,3730,3730,2523,13775,47465,47550,34795,33640,32723,36588,29575,19830,19830,7825,54967,31160,29575,62797,43925,17885,41772,49697,54587,24915,10665,24915,10665,1200,47555,37615,39875,37475,37545,37270,37615,39875,37475,37545,37270,8135,35747,60947,34515,24945,51647,42805,10250,46833,19405,62727,23945,35315,4030,42805,23945,10250,19405,35315,4030,40087,29576,8933,29576,43077,32708,13665,28365,28365,50977,37480,14853,42917,61272,27475,13995,27475,13995,58747,31600,25090,63267,46330,31055,36465,6398,9418,11073,16758,25988,32318,36623,42688,43983,46598,47687,55998,56018,56838,26718,54303,10513,2875,19353,53903,19603,26455,46427,550,51437,30160,57945,41135,13408,63482,6500,23230,2436,39670,17043,48967,32945,26185,21078,20410,55522,28315,41427,23895,10290,6630,47225,20770,27180,7012,6735,12695,30600,48547,6545,38695,10060,33100,49082,38545,25350,8020,10180,12455,30423,11065,24253,44650,60917,39680,58192,2875,29370,36425,13185,62380,11950,29370,36425,13185,62380,11950,2100,26455,48772,53175,36025,12802,23885,18280,43010,23885,18280,38637,43010,550,17875,26915,10055,10325,47560,30160,15115,1610,27070,1610,27070,57945,35727,17345,17345,30195,54952,54988,61037,7965,2720,14525,7965,2720,14525,643,38732,54927,41135,3143,58702,40010,31935,40010,31935,7925,60862,30795,6500,34315,24465,39098,8390,6700,8390,6700,12470,23230,34360,35755,41482,20410,43645,6630,31210,2436,21195,8215,47210,30800,30445,47210,30445,30800,17835,23890,61470,6465,36405,26975,28400,28400,26975,23820,33235,30140,9675,41560,8370,41560,9675,8370,34400,33120,24390,33390,46773,33125,20415,26525,41185,39670,47565,27835,13485,47218,7115,50823,37045,32945,29100,29100,22705,59865,22705,59865,7830,7830,15535,26185,12430,27220,62385,49037,25028,32433,56712,61303,47220,30200,36560,61740,33170,41320,47220,36560,41320,30200,61740,33170,13240,42442,15170,10490,7778,12038,14578,19980,45708,51968,46750,39675,42535,6355,42535,6355,17840,18750,62832,18750,31940,31940,53000,53000,21200,8095,32968,28315,47570,43297,18485,50230,41255,15350,30935,44060,41190,4165,33720,43350,12950,49000,44420,12950,39040,49000,44420,5703,24570,57692,55462,15710,41857,24650,60807,58847,59617,23895,10290,6325,630,46237,60912,18043,58052,27095,24505,15935,15935,12370,53922,3760,47225,20770,25095,27180,10200,6800,10200,6800,18005,13617,49513,55847,21835,28440,42540,1095,1095,21835,28440,42540,30833,1660,50437,30155,30155,25345,58352,10457,12695,30600,6545,38695,10060,38545,12870,24660,58822,24660,12870,25350,8020,10180,33100,6735,12455,6600,49312,8555,45325,47170,27075,13405,13405,20710,47905,1290,58942,45067,6360,34520,28810,34520,11065,28810,21780,2865,25215,27245,38860,55552,38630,38630,23535,53218,44650,39680,55167,49965,11165,7953,24985,48692,46777,29980,61087,17463,24015,49202,55242,36292,54592,61227,17095,48072,14770,38010,35702,17095,14770,38010,28768,39597,25720,19055,7690,48162,55972,19055,7690,25720,2685,11118,30135,33085,31383,28875,28875,32972,8125,14275,25860,23235,25910,53232,30165,18030,8155,18030,8155,22965,32732,44065,27225,10545,10545,44065,27225,3930,60892,27442,20420,20420,37125,25445,44480,8940,29375,29375,25955,365,8853,16352,8851,8851,14360,1113,60942,53382,12375,26376,26376,17743,15660,28925,15660,28925,44880,44880,38375,43198,16770,50538,5760,44930,21390,13400,21390,13400,15290,22260,14860,41093,49733,51343,59202,23050,28115,42215,16655,35680,17470,21638,25865,39530,7645,23590,23590,42213,24160,41565,32275,30675,37275,37275,723,22238,10295,21540,45298,13940,7413,37620,62227,38015,19985,19985,38015,57287,21045,23203,60558,63383,25725,9120,33395,33395,48688,26920,18380,46335,26920,18380,18153,58583,41735,41735,46335,8110,57958,21940,21940,37625,4475,14710,56862,62415,59173,44508,52392,57572,58618,20378,23730,38070,62547,30495,8430,8430,21275,21763,25658,48227,26375,26375,44247,29920,11998,62592,59972,44522,44528,52692,14618,60032,39383,43192,56297,60758,39355,35385,39350,37370,7735,39095,6980,13190,39265,37038,9330,35385,39350,39355,37370,7735,33810,31400,39095,13190,39265,6980,9330,23270,26332,5150,22285,2436,2966,2436,2966,24575,14155,10088,51502,9255,11900,50788,9420,8924,3294,45903,35865,55862,20241,47977,29601,1916,3292,35438,42270,8148,17893,48738,17891,17891,6200,60003,3255,55062,15355,2285,15355,2285,48758,20241,47977,29601,13385,60702,23955,11093,49703,43452,57257,1916,3292,1915,3292,35438,37960,51128,3635,16065,37485,57162,34705,5138,8873,37695,57492,28930,24010,15565,15625,15565,15625,39420,61752,45687,46537,23130,31630,581,581,48257,57218,583,52612,6110,6110,43618,60922,35030,9700,57417,29733,8695,39842,42270,56853,58902,18178,31203,42137,23735,23735,42100,34,61733,62723,9893,23400,23400,26380,26381,60277,20425,48153,64,26,377,1435,1436,561,5565,11225,60,105,106,5600,11180,560,106,376,1435,1436,561,5565,11225,60,105,106,5600,11180,560,106,376,26,377,1435,1436,561,5565,11225,60,105,106,5600,11180,560,106,376,1435,1436,561,5565,11225,60,105,106,5600,11180,560,106,376,55737,26,377,1435,1436,561,5565,11225,60,105,106,5600,11180,560,106,376,1435,1436,561,5565,11225,60,105,106,5600,11180,560,106,376,25,377,903,1248,1723,2288,18223,1435,1436,561,5565,11225,60,105,106,5600,11180,560,106,376,1435,1436,561,5565,11225,60,105,106,5600,11180,560,106,376,28240,22190,43788,14973,2370,34340,3790,33132,10790,19525,53155,18785,55533,49432,12233,26743,24143,37568,35433,14405,14406,35433,20216,20216,37175,52697,46988,7580,55887,50717,50252,43990,11510,2023,3518,11533,14303,43048,12688,2403,20215,54013,23848,20215,33240,36203,54398,39828,47718,1399,22850,7953,27538,26,377,1435,1436,561,5565,11225,60,105,106,5600,11180,560,106,376,1435,1436,561,5565,11225,60,105,106,5600,11180,560,106,376,26,377,1435,1436,561,5565,11225,60,105,106,5600,11180,560,106,376,1435,1436,561,5565,11225,60,105,106,5600,11180,560,106,376,25630,52832,4550,4550,47918,54097,45222,44068,30668,34980,47283,19530,42547,5830,27230,30940,39535,49237,8220,46303,48678,5015,15440,58167,62667,27235,12060,12060,7340,4420,50093,54322,51835,32230,16023,37000,1220,14386,25883,3913,23708,15575,17675,17675,44800,13773,56367,26190,56227,58107,62347,37405,19060,5118,8607,23998,51718,41318,725,1395,1395,21743,1065,52383,46433,46983,55713,61448,37068,31033,38878,31548,18203,3883,37018,47598,6153,26798,39428,40323,52773,54568,63073,25123,45608,39728,33553,10835,45330,5300,13440,29611,44805,34710,44805,34710,8143,47847,44673,26040,23740,31023,15768,3145,21800,63,45827,726,1395,1395,726,38033,40588,1395,7320,18790,1395,18790,7320,4650,56175,39253,42912,47898,46835,60952,27580,27480,33423,41467,52103,1275,44217,3000,15715,12595,1275,3000,15715,12595,6220,51428,3985,24670,30118,36605,9680,57092,38268,26435,51157,9873,20365,32740,20365,32740,39112,3060,2290,24348,30493,11260,22780,47265,32625,40928,4735,9060,39640,28200,41683,49540,34190,15100,43198,52588,61178,1433,11218,25431,18120,4013,50527,40335,26078,52133,12910,1360,55858,59858,5103,30308,30928,61323,11205,26385,4175,17265,13100,33757,60197,11000,47867,11205,35490,42390,26385,4175,17265,385,16357,34648,31165,31165,386,16357,7278,19483,25618,31818,31843,47318,49782,13100,25995,3495,25995,3495,14530,60497,19790,32287,103,17325,6230,34715,7835,12115,20515,9705,12115,20515,7835,9705,45137,2590,7995,24470,7995,16930,22295,2590,24470,48172,10630,35920,49218,59272,44810,25431,39425,44455,39425,44455,54897,31250,21850,17805,46947,1850,298,578,2243,17818,41078,43563,43838,43918,49043,52803,53783,59483,60968,62478,62943,62938,49298,46148,50458,58243,60993,52533,14168,16993,18578,27193,30703,30958,31318,39283,43973,45893,49433,52088,56323,56408,56738,58293,58373,28245,37140,34430,25380,61917,49617,49605,25430,25431,28530,19610,18285,17100,14280,31635,29933,26396,14410,53292,19010,21990,19010,21990,6175,31975,36375,62848,42715,50025,42715,50025,3610,26195,43995,26925,11780,14960,17105,39645,35133,16775,16775,10985,28670,24475,24475,3543,11698,14348,17148,23248,29318,40633,26108,20281,714,62898,510,2537,16362,710,2536,710,2536,37375,11388,49870,5665,25635,25635,38020,12660,12875,38020,12660,12875,5755,13370,5740,5755,13370,5740,10990,62692,10915,52882,18088,41768,14778,56720,41860,56720,32313,28030,58948,34808,51767,18320,34280,44120,18320,34280,44120,50085,50085,59830,34195,56927,34115,56385,32208,18920,35390,32528,35553,46128,52053,42965,62110,42965,62110,5733,5743,7383,9198,9223,9353,13948,25948,20830,45752,35180,35180,56595,56595,22970,22970,60687,36905,46253,20025,5430,15448,30605,61397,17058,46990,36010,62075,35547,40395,62503,14773,39455,36910,43247,35240,22138,52218,54213,37905,35240,50110,19488,13575,5800,46645,26783,7660,48093,18585,15755,18585,15755,17270,13928,21915,30805,25808,25813,25828,2575,4920,19350,46257,19350,44407,6433,6438,24008,61058,46072,41235,41235,34950,34950,24645,46187,40160,18103,59987,20430,18960,5190,33515,9215,37770,37280,28370,51,29225,51,29225,37280,28370,24765,18010,18010,53687,2460,6913,28815,17475,16045,22145,56600,18383,58123,28270,13345,28165,33475,25385,17480,27508,44935,21335,44935,21335,51182,22975,6798,18410,62538,35503,33815,5673,2940,5100,3395,37145,2940,5100,3395,5671,10255,16367,38687,24675,39685,1840,38650,38650,1135,52337,3035,41635,41635,29020,27525,34120,1841,25060,855,16372,30203,41332,43825,57507,51617,5900,23135,31725,34525,48962,21855,52595,42820,40282,57237,21860,2170,39460,14160,5835,14160,5835,22933,53247,15990,20615,19625,38135,40837,50757,52732,27410,12155,28375,27410,12155,28375,48927,57772,48195,48195,5905,34305,34305,38140,13330,29290,53557,56667,44598,16935,50282,62080,12390,42888,59942,59947,48667,63127,61207,46277,35767,41077,49042,60967,55067,1226,2238,3830,1226,3830,1226,20125,1226,3356,11815,12460,20775,20775,23908,950,16377,1796,28592,1795,13028,28592,27155,25065,41570,44367,2955,40015,18943,7693,32440,41000,4303,19410,22457,22456,22456,4328,10143,18068,20518,20823,4326,4326,5680,26730,49108,31980,33520,31295,50065,53118,31730,8755,62413,6265,28935,48442,6265,28935,29195,55458,55458,38613,753,22195,41128,13260,6880,13260,33525,4105,35980,52003,17110,17110,53857,50030,40847,54137,19065,1115,17115,43267,29470,19065,1115,17115,29470,43597,51467,62902,50847,151,1442,150,1442,7818,7838,7868,23643,42010,54392,28135,151,1442,15400,59197,51738,41307,18195,41082,151,1442,19535,3615,55478,58913,1740,3943,41543,35478,2325,36367,20908,51677,58435,58435,26065,51497,34020,58737,33007,46672,49722,46577,18415,14715,57212,39880,47120,27415,24320,27415,24320,48203,53607,53560,53560,26200,6563,1416,17020,47473,23825,10605,5155,5315,15035,32880,31468,55983,30810,57712,3210,13592,17025,38613,43752,27995,37285,55047,51918,58157,17205,15630,27995,37285,46942,8745,3540,20620,31785,8745,20620,3540,31785,17205,15630,33035,33035,33605,46,1932,1445,291,290,1445,291,290,33915,45,1932,1445,291,290,1445,291,290,373,3825,26240,27713,10340,50557,51942,3945,24850,46887,21648,34325,8840,19358,11017,34365,34955,35208,51517,41933,51817,63158,55752,58088,5040,3140,5040,3140,14720,30880,31375,31375,56118,4045,54755,36470,3990,10303,3990,58468,41762,6505,6505,36475,18325,11630,59442,32715,60217,56945,62852,56945,33820,51038,23745,47375,29660,6915,8003,8008,12338,14838,25550,35273,47910,38145,29598,43558,53958,8493,9550,46563,46478,49390,62848,58032,12600,55017,133,26853,48607,29598,49727,27335,39100,57587,55768,59403,61663,46292,51858,58997,59068,61212,5285,11107,18075,60612,11515,10131,10130,10130,5250,16382,48613,33408,27340,9378,10588,10908,14288,21893,30268,45418,61278,49343,14188,21158,55793,12978,35853,31948,18492,4963,42152,51822,51197,39220,1028,29850,45782,50072,2650,8530,13338,25415,11380,36133,17120,42167,36578,20225,29123,55542,61517,36077,58692,35433,59007,36577,45082,42395,24770,8971,8305,40020,34345,8956,59687,22013,12675,8955,46533,61825,55088,235,4257,8927,26838,8926,8926,236,4257,8927,8926,8926,14803,35708,57628,37957,47958,42643,37630,37630,49970,41520,26245,38217,41335,23055,8635,16158,61022,2395,20226,25640,45200,38847,30173,8078,57998,59548,7890,7890,10940,10940,40485,3301,3301,56798,36683,14018,51702,51022,52987,20258,20263,26378,44865,44865,21283,37043,18888,15105,15105,40347,9505,20258,20263,26378,54732,26555,26400,26550,41517,23375,46092,29690,26405,14015,5985,41182,14015,5985,26555,26400,26550,40977,23375,29690,36102,26405,42417,30340,58657,52002,52562,533,21080,20370,50733,56557,31985,28320,20443,12748,46918,1350,21465,33825,33825,24395,18238,58707,63012,52013,21050,28503,54628,21870,6925,21748,43783,30885,60082,49620,16178,23750,42230,42230,25115,7460,30450,7018,34530,29343,35318,38013,40548,45293,790,14318,16387,12215,12215,791,16387,52427,33207,51918,16530,20030,16530,20030,4740,4740,41895,48718,12668,5783,15040,62877,16535,31990,31990,16535,63152,52368,44177,44342,55642,44337,6985,25355,17430,29047,38207,38240,50838,40453,54007,9765,53802,62190,58453,39225,11635,3299,19670,38510,53285,9570,54532,48297,26070,26440,10135,10528,33628,46743,33603,34655,21632,46873,53907,35705,14193,35705,40912,8395,13693,34588,39743,50287,38150,45465,42625,17918,18232,36223,53738,43857,61042,30695,32980,35985,22080,49280,35985,44035,32980,30695,6720,49507,15488,30583,27895,53272,12358,57713,47738,60282,62733,30750,45600,45600,29580,29581,51880,45802,28170,31640,30610,49672,38975,706,25000,12573,58187,3580,3580,12435,52557,38643,61433,38953,34920,36295,44178,37030,47380,59785,42760,37412,19563,47152,17535,7465,50892,56427,58158,16588,19415,42400,19415,42400,256,3297,7217,3296,3296,3296,3296,3296,3296,37290,52048,52043,56333,2798,13398,20130,20130,43347,47310,54352,40490,40495,40490,40495,24703,41798,59592,7858,59092,543,41580,4348,37295,255,3297,7217,3296,3296,3296,3296,3296,3296,50782,4868,27048,445,11232,46073,54698,17880,2218,4555,345,3302,3301,4260,3301,4260,29475,29475,27530,28325,1023,50183,31355,5105,59078,3500,1145,16392,3500,1145,3735,51812,18360,47033,27345,33530,39490,13050,27765,58612,49595,27195,27345,44020,30345,32797,57032,53882,16643,7470,7470,40625,40625,39775,47257,18440,583,8830,8830,33480,63272,21675,21680,21675,21680,26623,33175,33645,33175,33645,27598,23900,54663,52222,38662,26955,25360,33920,24800,10735,49517,52072,49135,49135,31850,31405,31170,44425,44425,33535,33535,29855,29855,13780,35008,24975,58667,50902,50942,31790,41597,29295,33687,48363,47385,47385,23321,35441,23356,20088,58893,9903,12278,14763,23808,435,7222,32805,32805,17230,17230,57892,57962,30615,17125,59868,48757,46298,56412,58057,41267,51352,6698,13245,47667,61682,37700,55528,24250,42427,55472,37700,13245,24250,63322,17125,17930,21935,14310,26900,8188,47207,54707,58952,31010,47217,48687,31010,10555,58197,51472,52493,55072,57902,35035,23795,43622,35035,23795,23240,59162,4295,26530,60332,25730,54778,45192,41122,58727,51842,29230,6115,27357,27643,55117,7938,9973,13363,14128,15078,29138,33432,41133,45043,45078,46163,47748,51228,52008,55283,58883,59927,62157,58927,55692,43662,38567,54727,41912,44277,47452,41212,55767,6655,46953,50152,60817,52502,6655,49207,41518,24805,4770,27185,32265,5032,46677,35185,19540,23000,44510,26972,1558,6113,7728,7733,7758,9753,9773,12118,14603,17508,26608,43263,45638,50913,55228,20518,48232,20007,26127,44797,62542,62967,4065,32330,37922,30597,108,17915,12685,46562,753,36212,12120,23965,12680,36222,23965,4065,32330,17915,12680,20835,820,20835,820,12685,55527,12120,45205,58202,33372,7845,7845,49117,62210,62482,33570,36178,55077,2548,44183,50028,60568,4818,17853,23913,26963,23253,45353,1168,23928,42208,12883,36383,13085,55187,33280,21055,63437,48192,63442,39950,55940,46522,18860,6565,12710,46462,18860,6565,12710,31580,41177,17985,46602,7308,11293,13708,19498,22588,24493,25528,31758,27818,1630,26773,59318,21743,32520,51787,62612,43678,38382,6368,38488,58098,21748,38608,19623,53662,32793,40568,57278,35842,35320,9140,34855,39495,42790,49230,30815,52265,52747,24400,35320,61490,33830,55092,61853,18590,61608,9140,27115,34855,15270,24640,50672,25353,44025,33835,36610,10815,54847,62085,41485,41140,2180,3728,30500,21085,49177,21110,583,5843,8023,9008,13353,28208,34178,34918,35243,38893,40758,44848,50298,50318,52873,54493,55033,56568,56858,58443,58683,59003,61703,44158,31068,44438,46183,29753,45943,6008,33968,6273,35688,10843,14598,14673,18638,36173,18548,18668,20378,25658,29733,26743,62898,18238,55593,38718,55598,30633,3688,60853,28703,60383,59473,6768,20558,46028,48323,10233,32708,38327,43513,47663,50408,62507,35325,62602,29675,17435,22368,26250,12380,50592,26288,4425,31480,23970,12085,62282,22855,63027,8140,32525,23200,54447,29480,20885,6070,32090,40705,46212,30035,60067,25335,35325,8140,60932,26250,12085,29675,17435,12380,6070,32090,47862,32525,4425,31480,23970,22855,57622,23830,23200,29480,20885,40705,30035,25335,61133,15225,33003,34925,17208,24200,12740,24200,12740,1966,13090,40205,50240,9130,43777,59720,57592,54572,51222,56912,53537,34435,12825,32932,29380,29380,19420,37258,42407,32820,14423,50648,1965,16568,61958,12198,45427,54388,5080,38708,42053,55198,19168,48883,51898,53060,44328,62752,9065,22928,38522,53060,9065,4208,57952,31330,31330,5980,41648,8891,7753,26905,31885,16540,37492,31885,16540,52915,8891,2030,2190,3332,7850,3331,7850,3331,40932,54517,41917,32985,58277,3375,39955,39955,3645,9838,3645,9710,9710,25848,53102,41005,34720,52377,18795,11210,11211,18333,115,537,10173,1045,536,536,16395,1045,536,36083,57397,23618,48353,37415,41238,536,16395,19425,39720,12807,55268,24480,44587,116,537,1045,536,536,16395,1045,536,536,16395,48582,52322,9510,38745,5235,61552,625,22462,6353,30073,46133,46272,8898,10123,63022,50142,8195,35937,61267,27453,54402,18910,55593,29530,35742,26000,59967,31735,116,537,1045,536,536,16395,1045,536,536,16395,38025,43467,11785,61883,11005,22523,40643,57758,33610,59578,61352,53967,18365,55742,49600,36163,34350,33950,50062,436,7222,7635,50052,62142,7635,36922,57477,52838,39230,25015,21788,36853,27900,18695,40665,56637,37795,63222,25465,25466,25466,15905,40150,8929,294,298,578,11109,9588,9858,9998,17163,25523,25583,26303,28913,28928,29328,29383,29498,29543,31783,32463,32813,34523,37468,40563,43018,50598,56683,62263,51712,40352,19545,23755,27005,7905,55367,53973,46443,15920,18145,47137,53132,53133,57272,13045,2210,63102,27200,8815,33180,51862,56437,51843,21340,12635,55147,24135,24140,36380,42052,8025,52197,11820,41390,38530,48680,39500,57542,16010,49298,8815,27200,33180,61125,36480,21340,41253,3920,12635,24135,24140,36380,12812,31095,8025,30855,11820,41390,38530,39500,48680,16010,26005,47747,9335,9335,37800,37800,29235,28780,57112,40777,48137,43177,7255,17400,17400,8976,19207,23140,57537,21945,54663,17585,7878,14688,23658,23683,26698,29843,40943,53637,57627,20680,20680,24165,37080,8833,46607,5240,945,22467,945,29955,51800,8625,18755,18755,15405,55327,29000,6660,6660,12475,52952,24485,21685,33743,21868,28290,24580,98,35573,35718,48438,49048,21008,51583,12323,44078,14603,31890,23145,23145,32788,10885,10885,20550,17810,62662,45403,12535,34535,42342,18600,44940,23410,44940,13748,25645,62772,865,1725,1725,270,16402,271,16402,37680,271,16402,271,16402,271,271,271,16402,271,16402,271,16402,17130,29535,48563,52655,14290,29473,53342,19015,1903,17268,22823,50245,62907,4895,23630,49828,63277,16545,16690,56377,30043,30107,3750,56443,53105,16545,21153,23118,24325,55363,60703,62923,9740,32787,58007,53807,60872,60902,58317,43207,61327,54977,10115,45227,57107,46208,26207,48832,27027,61902,33107,52057,36082,53695,16840,5910,556,48152,38030,26075,58292,14775,58122,43782,9770,41262,14621,57742,43477,58362,40442,55397,6150,5840,29997,51562,41012,13933,48912,23005,14990,45957,29875,10115,5503,3005,3005,26695,26695,53005,6550,16675,22760,34975,556,14775,2855,5910,9770,14621,53695,45987,23005,16840,24330,51362,30395,17540,57777,9740,38030,26075,43873,12265,52857,11640,46297,23978,60547,6150,5840,63087,28940,56792,56092,14990,9515,37660,40025,23275,38452,6637,54522,58267,55778,46227,19990,6525,37705,14165,14165,23275,11685,46347,55173,10080,11150,16690,6530,28597,51547,31605,44945,33245,6075,31605,44945,33245,6075,34860,37023,15450,15450,12555,41263,53227,20860,27160,10090,48237,5380,1370,10943,10948,16407,23378,8970,14000,40130,56362,32927,23760,51257,35792,61242,11463,566,13613,5566,298,578,571,25785,5566,566,29385,571,34540,29685,29685,34002,1250,10385,62627,38490,10385,38490,33955,61092,51312,37733,18915,10283,15313,22063,33362,46298,58223,52807,17865,17905,30875,19740,505,4020,28095,2543,46022,5295,22307,2220,38477,32922,24995,4490,6136,16700,23203,18940,19165,21865,26962,18925,6315,1845,8623,3270,5470,17495,10905,21893,2880,19327,7880,3215,8987,22910,4690,17905,30875,38280,24615,19740,505,4020,28095,17865,5295,2220,2850,11187,220,7228,2750,12103,24995,6280,4490,6136,16700,14915,18940,18885,18885,14741,19165,21865,18925,6315,18780,7171,1845,7170,61723,5470,10905,17495,3270,2880,16070,7880,3215,22910,1995,28600,4690,34230,50417,23898,10293,25070,41152,56617,22265,12817,40780,180,11192,26590,59052,17733,41395,33285,33285,29585,40305,27485,40852,16220,39805,16221,955,21453,43638,16410,4815,26963,16410,4815,41588,57813,27303,30508,20435,20435,14590,11905,11905,12310,32677,14725,38427,7650,7650,46340,46340,50532,29485,29485,57187,46147,4090,11197,54797,60577,43283,23978,25100,58607,55897,56112,11520,54957,1813,52283,11520,44950,20035,23540,44950,5738,50562,13800,13800,25005,17545,660,7157,51707,12220,9340,12220,9340,20231,14170,20625,20231,48087,59977,54177,49975,57563,19261,19261,37300,40651,4501,4501,19260,19261,27493,13115,13115,2330,20040,49810,25555,25145,14610,40897,49815,39810,31740,42720,37305,62562,58227,44000,19835,47752,46483,10945,21205,30400,63467,19835,44000,10945,21205,54973,18848,38647,30400,30405,18080,59912,41042,63427,42410,45872,37023,200,7893,48398,48477,51158,35630,62613,8995,27003,61392,46447,61167,58492,13770,38952,25650,20230,20230,35630,8995,60728,10525,18290,10525,18290,38922,54877,60007,61172,13770,59222,25650,12565,12565,21950,25150,56275,63237,34905,43197,41508,14528,29880,38675,16948,11870,12420,14440,40670,26080,3693,25820,4615,11525,11525,40533,42795,63292,59917,25220,17625,39650,45142,11408,42195,38495,32335,28470,28470,49013,51185,62307,52112,38355,34905,29300,30410,14175,8545,8545,57372,47153,19928,23475,60227,36485,40671,43987,11690,36385,29678,62952,42550,57682,36310,17725,36310,17725,28330,60268,14460,14460,7438,9548,47683,60617,21538,731,21208,731,753,3878,59008,24030,24030,25735,37495,32403,7005,7005,8253,52062,6583,60567,46573,29792,6535,15780,20855,41340,2295,6633,19332,44263,46632,49212,49217,35533,20732,58282,56450,21408,43387,35040,12343,51263,57723,33255,50292,59292,9520,35245,9520,35245,50626,8923,11158,50625,61767,47872,50817,61500,59247,42555,573,539,3304,58257,10098,20045,20045,50197,1778,2488,3073,7128,21338,27653,27673,30828,36543,36563,33345,8393,52117,55357,18475,44397,45857,3235,4128,8975,19207,45952,35635,8475,21368,29240,4083,2870,38482,21405,291,7805,18880,2870,13340,21405,291,7805,18880,25012,27368,45617,58302,32235,17258,20243,17256,39430,3065,55492,19209,5504,45572,27420,39045,30567,58953,58967,47275,2960,57497,53065,51307,48867,28300,28300,48498,31995,49735,47175,49735,47175,16595,2815,16695,42488,51387,6058,49682,50347,1730,51207,9785,45927,35130,9785,35130,1000,7030,1000,62672,44725,28945,6235,44547,48767,48797,58152,61247,6235,13122,55807,10888,23978,60782,51602,43232,9145,34545,62717,27425,32545,35395,7740,44745,11955,7740,44745,11955,53527,11695,11695,51833,20783,35303,37058,48168,54838,6433,18973,15823,11825,60972,43008,32630,45472,45432,8535,10795,7310,34025,17275,4915,4915,21820,33070,35960,18928,45282,6940,42428,19453,3286,3286,18875,19238,38653,20630,62312,985,5338,8891,4095,8891,4095,986,8891,8891,24510,24538,39028,45683,35408,293,52152,35527,8710,44613,25450,55068,45832,62617,57437,50947,57252,60352,62497,49582,35020,35020,32195,8715,53398,6243,54468,11645,32340,42800,62888,28495,770,16417,33728,19293,33615,46248,15060,15060,18595,36615,57438,20236,20236,33578,62000,43722,32912,20235,56882,20235,47760,17276,42062,6945,29503,12330,43360,490,245,2542,8058,9002,2540,2540,246,2542,9002,2540,2540,43365,44623,38187,49593,33325,57487,39655,40543,26308,45335,1973,56163,15815,35652,14730,14730,28675,46338,10390,3705,6318,7345,34660,11960,11960,54632,35330,55667,20658,54382,32550,28860,26595,3309,10820,4860,6560,6560,191,4266,190,3305,13595,4265,3306,240,5605,2561,2560,2561,241,61573,3305,13595,4265,3306,191,4266,241,190,4266,5605,2561,2560,2561,7970,240,13368,32257,48977,56757,4183,33350,26361,39360,12225,20050,40502,53572,53597,19125,8028,35797,2375,29688,60263,62303,2138,6258,8038,45973,51348,51357,12388,9615,34088,57547,38396,35808,7745,5805,26371,26371,26370,35640,47788,60873,61122,48400,53278,28070,52717,29390,46557,56203,16660,43092,39772,37550,37550,23595,23595,56237,50722,47710,5915,44990,53298,34985,59855,53110,59855,53110,63283,44988,1120,2658,2656,2656,27940,49442,38457,14620,40155,14621,14621,8240,24255,4060,41302,61950,16025,40030,47342,15480,1005,16422,9163,48447,19690,19690,29490,15943,33485,8908,61407,45437,52287,7750,7750,6955,1210,32576,32575,34725,7203,2436,2436,55747,10145,8245,27660,8245,27660,10145,61097,43370,53973,11175,22232,41907,1,530,211,10,11,3355,9005,55,380,5610,13620,63202,58027,63207,530,211,59725,10,360,3352,5507,5506,5506,5506,5506,11,37028,3355,9005,55,380,5610,13620,59322,47228,47808,9938,20870,32903,54907,48792,20240,12315,46062,54182,20240,38750,54557,60698,28250,28250,12395,12395,38440,2000,22472,59682,34165,6840,6840,34165,12315,46178,54547,40327,52238,40633,23977,18420,60937,58297,44070,30945,58127,21320,35400,20135,43050,35400,20135,43050,57787,30100,18420,17860,46093,48672,38550,38550,15230,2823,5320,57482,26360,12733,54992,20918,59795,9616,8683,44722,54277,16550,1140,19630,9995,37910,63052,1140,9995,37910,57347,31745,19630,60307,28950,3380,28950,3380,40810,40810,14335,14335,16550,22560,54487,53172,54412,5650,23280,26305,5650,26305,23280,44955,28685,60652,22072,42470,23765,23765,21420,12270,2673,20003,20613,22208,23723,37103,47828,1896,1896,59148,12235,12235,41640,33185,59767,1070,26495,26495,9555,9555,51137,46267,20358,19763,10725,60207,57743,5423,52768,22234,5509,46007,17405,48158,62707,59800,62090,22605,56247,49932,44870,19430,50327,13375,11750,14060,14060,11530,23245,40545,23245,40545,11530,40902,42630,20773,27948,22660,42560,20368,21768,34800,36140,28825,56418,38985,44005,28690,55200,36792,46395,56280,61743,21090,62230,28955,21545,44152,60762,36120,30680,16020,4960,58890,32790,8250,26875,38865,24585,41675,36070,38700,50490,24405,22115,20675,28820,28690,55200,38980,56280,34800,36140,10505,28825,62230,21090,38985,44005,46395,30680,16020,4960,52535,26985,44250,56345,25740,44250,56345,25740,27685,14295,51885,30620,15210,28955,21545,35965,18800,36960,36120,31120,18160,27605,36430,30950,41400,24870,58890,8400,32790,56212,8250,10460,5075,38825,26875,38865,24585,41675,36070,33620,10345,38802,33260,33260,44430,38700,37500,30755,8200,50490,54997,34030,42635,37715,19550,39075,52202,59372,13223,13195,39365,13195,39365,44197,59307,44853,53010,53152,43900,53090,50090,59482,47470,27665,28865,37740,36965,36965,53010,37740,43900,53090,50090,47470,27665,28865,9713,57913,35913,37868,47323,50718,57063,60453,62768,58858,22063,52842,14065,28830,44815,48407,53972,34730,32581,32580,9525,9525,32240,18465,28040,55812,18465,14365,28040,35252,50867,17135,28813,31903,37478,17135,30625,22020,10685,10685,47962,33960,13125,31038,40550,17030,40310,1951,37027,53372,35653,38755,52198,58882,62390,62390,34910,14733,56093,25560,29693,17690,1,530,211,10,11,3355,9005,55,380,5610,13620,0,823,2898,8228,10248,15178,24198,36213,43843,530,211,6511,10,58468,11,3355,9005,55,380,5610,13620,530,211,6511,10,4163,12403,13403,17773,23863,62628,45497,46595,16620,46595,16620,38035,11,57017,2901,42015,51813,24958,20140,2901,2903,6488,12663,15133,15163,15188,15198,18013,20998,21013,27183,27228,30278,33203,33248,35993,38718,41408,48838,58503,62643,11487,19435,18068,4600,30058,3525,19435,4600,3525,56822,60647,17640,17640,3355,9005,55,380,5610,13620,15900,16030,530,211,1,530,211,10,11,3355,9005,55,380,5610,13620,26873,54647,530,211,10,11,32635,13740,3355,9005,55,380,5610,13265,34037,13620,10,48822,40187,11,54867,3355,9005,55,380,5610,13620,11473,47732,17350,43478,6080,7585,54092,51422,56742,54252,57837,43162,32445,23415,23415,19140,50883,53397,57377,51092,1907,6195,45475,6195,26735,45475,10260,45252,50322,11910,31410,22150,57617,47285,13850,11910,45210,31410,22150,47285,45867,9575,20745,48612,37915,50382,57077,57642,48037,13850,59848,62175,25565,39815,48742,35495,35495,45480,37005,16170,16170,49820,42517,6045,14083,21957,35823,36418,49307,18505,18505,58082,52342,5255,40555,14070,62405,20603,18395,46057,38930,18625,48122,43743,7013,52255,3025,27840,33670,27840,3025,33670,58037,41297,37200,2195,28960,15032,2195,28960,34018,12180,17590,17590,4115,26930,10903,52920,34735,683,33892,13142,9715,9715,49933,62162,19680,56413,16398,13670,48058,33840,35190,58577,35190,33840,38412,35895,33650,21425,24725,18295,1768,1848,46192,47922,51002,42433,6210,40785,37310,44557,60482,34630,50157,4470,40165,32877,6703,9260,11460,11460,60447,9580,23480,57057,29650,26500,29650,29705,13360,29705,13360,12448,1530,16427,38437,26500,23068,35335,21258,24523,61438,17035,47813,33250,5556,1160,16432,23673,5555,21550,14660,42288,6561,6561,53997,1510,19923,4685,59667,29453,22565,4798,20753,4720,61693,20635,11700,37315,8540,47390,45485,45485,10150,41373,30638,61537,33933,38722,39540,63357,273,16403,38155,47723,21430,41253,11823,6290,52533,51047,3995,38935,27295,36620,3070,36620,3070,1,530,211,10,11,3355,9005,55,380,5610,13620,530,211,10,11,3355,9005,55,380,5610,13620,16135,16135,55813,18253,2910,3798,35248,63197,1568,17140,17140,47992,17250,7808,48878,60528,62518,57442,6478,6508,18028,18033,30228,33193,33198,38698,41363,46343,58717,33173,41383,41388,46323,49003,54718,55138,55158,58438,43863,47852,3648,9838,43960,14665,54122,62327,4145,22575,22575,57137,12690,37150,55930,7793,31415,31415,26765,53775,53775,9528,19615,44980,25455,8960,32050,1041,721,22235,47595,53115,16175,19620,19290,44985,1920,5690,47932,4658,30527,43572,57247,14795,44537,42105,9965,40265,6705,44960,14795,42105,9965,40265,6705,44960,21470,31100,32825,49880,25570,39780,35535,41740,16680,42565,20055,53015,42565,20055,8640,8513,8493,10638,13008,18518,24663,1028,13040,27495,27698,42420,25270,42420,25270,341,1052,1937,5500,5501,5500,5501,52347,340,1052,1937,5500,5501,5500,5501,53015,45982,45772,45777,48207,12065,59735,52517,10635,20083,45312,10635,12318,31895,54448,48103,52092,29413,36828,51333,52477,43168,48862,41892,52242,48112,43830,4186,11112,60697,46592,59735,17355,25855,49255,39885,2690,20245,20245,46063,3670,3670,54692,33178,19745,4321,22075,16600,20246,20246,28295,40907,4320,19503,56122,54518,35722,11568,12578,34963,54793,34043,16688,18208,43237,15580,32530,41590,3963,8623,46738,38870,61955,61955,38870,6120,4186,11112,4185,11112,45877,4365,16075,31645,59252,15732,17758,38297,48782,30070,13305,13305,30070,24592,36085,62095,48247,19245,22238,54347,12980,12980,39320,19840,28695,43120,34740,22815,59382,21970,13208,46423,57142,35833,45358,34170,40318,54887,55307,56403,8720,41900,9975,5020,27850,25275,44965,6605,42947,6930,27670,20740,2975,29803,38467,22670,43542,45717,48902,9373,49445,31175,38045,31225,55532,54257,36145,13685,6010,2980,6983,43785,40068,29203,30698,31158,33718,48217,49712,50452,27910,51232,55992,55762,42142,30520,28535,30350,52397,56837,54987,36162,1038,5098,6738,8433,30598,33168,46663,48312,49127,51477,24265,21750,51722,18210,38880,38940,41462,30965,10465,49300,62357,7080,18300,38050,31200,47030,9835,30040,15185,38885,17790,43897,8898,29698,38292,54482,56517,58777,59332,61717,23485,25390,49962,56053,60557,37648,61847,2300,7135,13530,52927,16570,5313,20182,26973,27668,36307,37608,45127,47053,47362,48532,50427,54748,56577,57727,3925,55587,31265,52262,51873,27270,48372,55547,13095,51752,41495,6585,24495,58932,61347,43728,60962,57842,58058,11563,38792,46372,46603,47498,48208,51282,43502,15295,19635,35045,36685,39273,583,34440,55797,26310,32830,38493,59922,53020,18370,61430,9585,1170,22477,31015,17755,13675,43393,52892,60842,34370,56438,62532,12698,43312,45382,45962,46087,56252,57687,60052,6085,32095,21785,46465,58327,55560,59152,3595,35137,29643,36627,57042,40400,51587,13448,36490,19110,4520,12250,43517,47188,58627,5037,16555,36732,26878,12585,4865,3560,27730,47757,52037,3150,51953,52327,56827,55383,61033,33855,23650,27905,49417,11475,13315,43948,21395,6520,10640,12335,52957,30955,33725,5966,5966,19615,15785,61427,6570,12880,43015,43727,44272,51487,16005,54852,55302,58637,53522,57862,44730,22860,9345,24960,50337,12700,41815,56057,39140,28445,14900,28843,48252,36750,26255,36775,5966,5965,40035,50683,12138,48432,55447,61152,6390,54217,8740,15490,36205,51297,49153,5678,38432,9125,38040,44820,9865,29495,49922,18630,27535,44980,39785,34908,47147,33860,36820,24383,1555,13000,43712,51987,54892,58142,13055,2035,31020,27265,30082,60772,38333,12255,51383,3298,51772,54737,58962,10510,8435,1003,23635,54127,55347,52640,24083,49407,12715,27640,24950,50638,3273,5475,55082,50122,1033,18705,37937,39277,49260,54052,59477,46650,24595,59732,8918,55022,60022,60742,45087,45012,45092,21435,24003,32288,35138,38108,38868,47947,53952,62787,20060,4990,3845,41745,8000,51747,38108,15322,18710,7125,32293,9265,43328,57422,24775,20898,51493,55647,13270,52522,12070,54112,24035,51642,28380,8670,43172,60498,38385,35552,41865,18530,61772,61262,38592,3298,13680,18805,19650,45907,27105,16145,16146,53512,11075,15120,62272,20250,17175,8345,53113,12713,46463,62322,25575,28735,9398,15633,23150,11548,14223,22793,29483,30603,38097,43357,43797,50302,50412,58647,59097,59137,45115,59117,60787,57217,33655,26325,47300,19440,460,17845,38553,5473,6688,21738,26668,37508,44312,46507,55637,56352,56922,59342,31025,5940,12160,57362,22570,1255,5160,11535,21060,48282,32450,33760,21115,32000,21635,9870,7855,54697,12275,9970,15940,48102,8315,59815,43282,34550,613,1948,6208,6868,8993,9058,13193,16493,19973,24588,25013,28348,32983,39188,44332,46528,48548,49333,49572,53018,53722,54602,55467,55498,58102,58897,61293,62472,62652,14180,6548,26315,32555,11875,4035,41750,10800,44255,14500,21065,55535,55912,2710,8805,12230,61277,52012,2795,18330,4080,1765,38698,43392,55382,13515,6725,12822,33158,4900,29395,51908,60677,1515,56322,36540,36535,2200,47492,3398,8483,23523,33367,41097,43643,52972,56897,61942,10760,46482,2970,15960,12005,44577,9830,6450,46222,538,10063,19445,33040,35053,40767,29745,6990,25315,18335,36165,30300,7975,33970,61668,30015,52418,59142,46152,37653,8960,3561,2140,22085,32850,55892,61483,63062,56047,20255,24935,21762,20256,21120,40892,58367,24335,17281,3743,6642,15203,24453,24855,41393,52127,57527,58363,59792,61658,62152,63487,50712,39235,20755,29670,29925,27350,32100,51427,27190,47812,17280,21555,18700,36128,52423,30110,138,24233,30312,35917,39268,45598,54937,58602,58917,58957,59027,59128,60322,61453,15800,7755,61322,30515,13130,38840,103,53222,38798,59957,22973,31060,33400,24490,32050,6575,26935,38533,46132,10120,9758,12123,12998,40443,41308,47738,49147,54578,57407,58632,61907,28045,10690,36565,21125,12765,5110,17498,34392,53732,54153,48357,13310,590,7225,4125,43020,30773,32713,36277,37838,38518,41678,51152,51498,52693,53327,58357,58463,58513,59702,60487,62607,8205,38537,15570,57227,2255,6665,8380,15665,55673,43492,31270,54507,61547,61727,24260,61587,28335,27610,41673,58527,3100,10845,23770,26692,34375,42075,6395,56017,46987,40927,61323,101,17815,43562,51227,61852,62517,4655,59167,34062,50767,33103,58337,58907,58923,23205,4995,1041,21240,36825,4965,1040,49083,50523,54502,56027,12121,62737,16693,20261,29591,7578,12133,26048,26588,28898,30743,32358,38548,41102,45677,46892,50922,54183,56273,56892,57818,59897,62527,39145,37555,46693,48542,29590,33562,45242,4560,59422,41327,37320,3585,14463,41352,26335,54202,33850,48712,43055,6155,36495,49702,58087,20260,15485,59577,9935,51872,33355,55772,11755,57342,57677,19080,31335,46287,15360,17595,34805,8480,8405,39080,56812,42772,49877,7260,19485,38602,41600,28005,36315,30975,28405,48617,8075,43165,3385,25455,22578,28643,29552,34778,43868,48637,50017,50088,55398,56022,57847,60342,61357,20310,60147,21825,49787,25745,45902,50912,13005,24410,6125,43397,2860,12542,44572,720,22235,54012,36200,54397,39825,47715,5115,23998,51717,52382,46433,46982,55712,61447,37065,31030,38875,31545,18200,3880,37018,47595,6153,26797,39428,40322,52772,54567,63073,25120,45605,39725,33552,15765,11385,15445,17055,22135,52217,18100,62537,35500,53115,38612,58467,29595,43557,53957,8490,62847,29596,59402,61662,48613,33405,9378,10587,10908,14285,21893,30268,45417,49340,14185,21155,55792,12975,35850,31945,28503,54627,16175,14190,581,26770,59317,21740,43677,6368,38487,58097,21745,38607,19620,25353,583,5843,8023,9008,13353,28208,34178,34918,35243,38892,40757,44848,50297,50318,52872,54492,55032,56567,56857,58443,58682,59002,61703,44155,31065,44435,46182,29750,45942,6005,33965,6270,35685,10840,14595,14670,18635,36170,18545,18665,20375,25655,29730,26740,62897,18237,55592,38718,55597,30630,3688,60852,28700,60382,59472,6765,20555,46027,48322,41645,35717,48437,49048,21005,51582,12320,44075,14600,49825,17730,41588,57812,27300,30505,6580,44260,12340,51262,57722,20783,35303,37058,48167,54837,6430,18970,42428,19450,19290,34088,63282,44985,27945,57912,35912,37868,47322,50718,57062,60452,62767,22060,48837,62642,30055,16398,41372,30635,55813,54717,11568,12578,34962,54792,34040,16685,18205,3960,46737,10183,52752,55057,11682,40040,25580,8350,44878,48937,14800,16565,51922,61177,25290,3953,30960,6320,1305,56842,54752,5796,29155,35278,5796,17775,24780,30510,33925,59217,27845,11080,13828,52272,12123,2883,16778,19328,20888,30368,36073,41348,44147,63387,33975,32135,16665,38222,23575,15805,43547,28385,9180,22765,15820,31900,31035,62375,27430,14075,56752,6130,8498,15275,46582,2450,31180,63297,48947,47672,36437,3220,19337,8680,40815,63373,44647,52493,1920,1136,1136,1136,12058,26655,53707,38367,27585,56852,8410,45922,60767,24070,7760,29787,61722,58762,10850,25130,48683,40073,5961,5961,37952,5960,10308,5690,12515,43457,44418,27855,58092,24520,61437,26648,58247,51327,12830,11798,12458,19155,45642,49288,51087,51322,53387,58993,26565,2390,48702,15470,29885,27915,17410,48052,4010,21010,5385,32855,45112,57037,24205,9350,43422,44458,22675,31610,51397,34278,50747,50762,32720,14300,23522,62217,9775,16940,40560,55618,30890,19635,15295,35045,36685,34440,26310,32830,53020,18370,1170,61430,9585,31015,17755,13675,34370,32095,6085,21785,46465,55560,3595,36490,19110,4520,12250,16555,12585,4865,3560,27730,3150,6520,10640,12335,30955,33725,15785,6570,12880,43015,16005,9345,44730,22860,24960,41815,39140,28445,14900,40035,33398,14376,38040,9125,44820,9865,29495,18630,27535,54832,39785,25155,14376,51012,13000,1555,13055,31020,2035,27265,12255,43157,9720,60568,541,541,21435,4990,3845,20060,41745,8000,18710,7125,9265,24775,13270,12070,28380,38385,41865,18530,15288,13680,18805,19555,22665,19650,27105,16146,16560,11075,15120,20250,17175,8345,25575,28735,23150,33655,26325,45115,47300,29110,19440,460,17845,33845,59187,1255,31025,21060,5940,22570,15940,7855,8315,32450,9870,9970,12160,5160,21115,33760,32000,21635,12275,59815,11535,34550,12230,18330,14180,32555,11875,44255,10800,14500,21065,26315,4035,41750,8805,2795,4080,55535,2710,1765,13515,6725,4900,36535,36540,1515,2200,10760,2970,6450,19445,33040,30300,6990,25315,18335,36165,29745,12893,21313,24598,62383,62393,17360,721,22235,2140,22085,32850,20255,24935,21120,24335,24855,32100,39235,21555,17280,29670,20755,29925,27350,27190,18700,13130,38840,11085,31060,24490,33400,6575,26935,10120,10690,28045,21125,12765,5110,36565,1040,37555,31335,4560,37320,39145,26335,43055,3585,33850,6155,17595,29590,20260,15485,9935,19080,33355,11755,36495,15360,8480,34805,8405,39080,7260,19485,28005,36315,43165,30975,41600,28405,8075,3385,20310,6125,21825,24410,25745,13005,2860,36200,11760,11760,39825,47715,8465,8465,5115,13060,31030,38875,31545,37065,3880,18200,25120,45605,39725,8318,21123,30803,36208,36538,36948,39093,39478,39483,39488,41738,18173,24303,27348,30403,30738,33358,39503,52643,18158,27303,27638,34168,29595,8490,14285,49340,21155,14185,12975,35850,31945,14190,26770,21740,21745,26740,30630,18665,31065,44435,10840,29750,33965,14595,20375,44155,6005,6270,35685,36170,14670,18635,18545,25655,29730,28700,6765,20555,41645,21005,12320,14600,44075,49825,17730,27300,30505,6580,44260,12340,6430,18970,19450,400,16437,27945,22060,30055,30635,34040,16685,18205,3960,8350,40040,25580,16565,14800,4905,30960,6320,1305,13645,5796,29155,5796,30510,33925,27845,11080,6130,40400,33855,27905,23650,11475,13315,21395,36750,26255,36775,5965,8740,36205,15490,6390,19160,33860,36820,24950,24035,8670,34170,9975,6605,41900,27850,6930,27670,25275,44965,8720,5020,20740,29395,15960,12005,9830,2975,22670,38045,49445,31175,31225,30110,15800,7755,30515,13310,4125,43020,590,7225,15570,6395,4995,2255,31270,8205,15665,23205,42075,8380,3100,10845,4655,28335,27610,6665,24260,23770,34375,101,17815,21240,36825,4965,13685,6010,36145,15275,2980,43785,50962,27910,30350,30520,28535,18210,38940,38880,38885,24265,18300,47030,21750,9835,10465,30040,17790,30965,49300,7080,38050,31200,15185,15765,25390,23485,2300,7135,16570,3925,31265,33405,27270,13095,4160,4160,41495,6585,24495,25290,17775,24780,8680,3220,10850,22675,31610,33540,8435,10510,23635,52640,27640,12715,5475,33540,7265,2450,31180,3075,3075,20743,51402,49260,18705,24595,46650,9085,12700,33970,7975,26758,62682,30015,11385,40815,43965,15445,17055,22135,51557,33290,18100,11965,35500,22765,16665,32135,27430,23575,15805,9180,31035,62375,33975,28385,15820,31900,14075,25125,50117,25125,26655,27585,8410,24070,7760,25130,5961,5960,12515,27855,24520,12830,19155,5385,32855,15470,4010,26565,29885,17410,2390,21010,27915,24205,9350,24500,35505,32720,14300,16940,40560,9775,3288,7860,2438,18810,46927,32870,44268,12885,16442,18640,12418,55205,46468,14535,60257,33730,50692,19170,28093,42725,3203,18948,28163,28253,11970,11830,32005,5920,20665,50348,20500,60362,26652,20790,11650,2335,8408,38160,11831,1485,13810,63288,15925,17780,46847,15065,29400,29400,31300,3440,22482,46897,46637,49218,51807,15410,355,16447,25895,43690,41490,29998,33313,47163,63443,39150,15438,4775,51342,14905,14905,39150,31515,10045,55002,30303,4775,1575,12958,21580,24705,24705,3770,21023,51993,27658,45805,52875,4300,52875,4300,5165,43552,57732,2365,2366,2366,34330,2143,5045,3410,31883,33410,8005,4795,33410,8005,4795,48552,19685,10183,52753,55058,29798,46032,57833,56783,35255,35255,31185,43375,29930,29930,7123,20738,28728,33735,33735,765,1417,16452,766,1417,16452,42347,52627,54342,48563,18400,1280,53030,6003,16928,30640,38888,33865,13300,33865,13300,35340,55773,8595,19455,61542,24925,24925,18648,30323,33133,33758,35958,36273,36423,38688,38778,41278,41333,44218,46258,46263,46308,46858,55148,55678,58233,58547,58823,61073,61398,61553,49337,55312,55657,59192,61147,48302,29253,36228,8337,33415,22120,2780,1185,50997,29500,40630,29500,40630,20985,40622,27540,37927,31380,31380,15090,10670,10670,7520,22698,63308,39505,37548,59818,46822,55827,45787,49167,17950,46262,37325,25750,61572,6365,6365,56672,52452,273,16403,271,16402,271,20265,44017,21305,20218,30170,30170,43790,20266,13913,36500,36500,49578,23545,27868,33658,43908,44593,37810,56037,32345,1540,32560,11836,9613,20198,26416,32586,11123,1820,24875,45027,52018,20218,60162,3180,36755,33870,9613,20198,8630,41920,28705,12835,36578,21663,44295,44295,60597,41268,14643,36862,48222,41650,44750,5275,44755,61192,21260,57907,5325,61573,13065,45967,3630,43878,11343,11348,13793,13853,34823,44898,47578,25420,51298,55253,24525,24525,32640,39960,31522,11683,40043,25583,8353,17283,47625,18883,59337,7993,17728,49707,46655,27715,8342,44878,48938,14803,16568,28390,57117,17630,60062,55197,7695,28255,34090,61777,5810,23060,308,22248,19225,19225,46105,50737,56632,34445,10730,13203,35970,57147,26328,8255,56987,29655,2040,25978,26600,15398,9611,9611,9611,3571,3571,2455,54657,30292,36030,33112,31650,40427,6875,26408,20335,23705,20335,26406,23705,33115,29305,44220,13160,13160,41768,46702,43215,18500,1526,29600,45707,35530,1525,29600,43215,18500,35530,1525,1526,48842,61113,3650,3650,58787,63477,26085,41428,59492,59405,50495,21640,55608,53357,41312,11403,33090,11876,3505,38105,23348,32585,38105,28260,36240,29310,1595,22487,33038,44465,10650,11876,19795,28395,19795,28395,55920,10895,16080,27645,63107,13878,28215,6345,23968,25395,56937,1880,23580,23580,13988,17210,2665,26090,35223,10495,24413,30518,53,7508,11668,19963,19988,29228,20065,52933,9590,9590,8275,12075,12075,42940,56300,63312,41528,18293,47483,56032,59072,61012,44165,17820,59132,52367,9160,35830,13445,20780,18470,44165,17820,13320,41843,42570,40045,42570,40045,8880,9950,49170,41685,49322,35870,21160,21160,9160,13445,20780,35830,21585,36760,4328,37215,46012,51563,56917,35875,4325,47395,6350,29540,11345,13720,29540,4325,35875,47395,6350,11345,13720,18340,22290,46247,22290,16085,42235,21070,49153,63002,15720,25365,62982,37211,13723,16623,22618,25653,39828,3885,33490,3885,33490,47475,62378,39510,39510,29075,29075,30130,26410,32913,7385,25105,45372,1190,45932,13365,610,20145,13365,7385,25105,20145,1190,23835,610,1903,1480,22492,1903,22820,1460,56198,1461,22458,1480,22820,4130,9355,38805,56902,12010,33232,60682,39965,41812,45547,59168,3510,42430,13350,1075,28710,3510,42430,13350,1075,28710,21590,59695,34450,37155,48377,51923,61178,25293,3953,30963,6323,1308,3260,5468,26411,37210,32010,2915,38777,49487,28002,43802,43632,19888,48005,26775,24210,36985,39545,8415,41832,47065,13110,15678,28023,11758,17183,21245,21245,8708,13308,18773,18793,21658,21813,28013,31168,41633,18738,28063,31208,15825,21728,27988,31178,36798,24553,42240,5260,38597,170,5617,10213,171,5617,171,5617,58792,38608,24060,56843,3748,4870,38288,15673,11835,52363,28175,6068,7765,12853,44462,36895,19175,34455,54512,58862,33025,33025,31498,39830,37180,19251,19250,19251,19250,25825,40565,25825,40565,19255,57522,54753,5085,12915,55477,12915,31,31,47055,25135,37085,31073,15725,55702,15725,30273,42275,24930,6440,57312,28180,41693,44470,38703,40662,42575,7020,57343,5370,18573,27950,28508,16140,58387,280,9012,13602,13103,33758,21210,52660,410,7193,5798,29158,35278,5798,17825,25225,53852,62187,22025,43407,9920,9920,14740,38392,21158,16141,28540,28540,3573,9611,9610,9610,60077,11765,28785,19601,19601,138,26415,60242,7226,713,1368,47230,101,22239,61968,11915,47972,6647,48202,35645,51757,55372,29933,35947,61795,16110,17778,24783,18550,20750,20750,18550,56305,26210,26210,32313,51303,26535,52652,61617,59262,48502,10875,5815,20092,37523,14880,35237,35405,35405,25140,45097,16780,14010,13945,16780,14010,13945,31948,14415,34930,16110,12408,17313,27433,47198,28545,28965,9840,15585,55088,60867,23285,59367,4745,26830,45892,6073,7713,6675,56222,53095,18215,37913,29245,29245,15033,26110,56532,19085,44830,15333,4370,2305,4565,4370,11315,19560,11315,19560,10805,2305,32455,4570,9560,16865,3450,22497,40405,32380,10310,7498,7948,9388,14163,17518,23043,35618,40503,40718,43033,43733,47018,49738,50708,50968,56883,59993,60193,62333,7288,16888,26395,21678,37453,55957,2925,38165,38165,14805,17955,38417,58623,39270,41525,43418,6225,6225,39270,41525,34235,22065,7615,20380,31305,16735,34355,25320,10265,25320,10265,32245,40353,37420,7525,40270,47060,121,2547,2546,121,2547,2546,2546,2546,120,2547,6658,2546,2546,5350,10880,42290,20150,20465,60408,17415,30513,39575,33928,59218,27848,21683,28803,59203,5838,6388,9933,11583,19933,23473,35908,40968,45843,47023,47178,48388,53573,53703,53713,54113,56888,56983,63468,17040,53567,17040,4635,51167,24040,38170,10715,46867,14195,21595,31070,21595,31070,45610,8190,11050,27043,9730,29931,29931,29755,34665,54497,15810,55162,39615,12683,16196,12681,12681,10395,34555,19968,49497,30573,49122,15590,55598,30860,62693,4940,60247,11083,39375,3850,18305,46913,40570,405,1412,19693,1425,61527,57033,10695,44182,15670,10695,15670,39003,51532,58812,32645,27042,32015,21020,51992,32015,21020,6245,7050,31550,23853,51868,55727,58332,29505,13490,2755,40635,54102,38643,25288,33660,47575,10070,47575,28882,48117,53493,57678,11790,11790,25843,35195,35195,30970,11655,13828,52273,16195,62688,1641,22502,1640,22502,35978,41323,3955,62753,18555,12453,32650,38175,45138,16710,58487,6090,62195,52003,27843,12123,21600,49427,5205,46142,898,16208,37195,5796,18085,5795,5796,18085,5795,5798,19463,62872,23915,43023,41282,29510,29510,52440,24810,38197,57992,62522,17550,13530,9885,38852,36723,5170,13143,35858,38803,38998,46238,48658,49088,53898,58483,58868,60908,51792,56503,59042,37747,378,558,743,2553,48732,46832,57957,51737,55087,51917,63417,22730,20810,40275,5966,5966,25325,2883,16778,19328,20888,30368,36073,41348,44148,56688,63388,33978,32138,16668,38223,23578,15808,43548,28388,9183,22768,15823,31903,31038,62378,27433,14078,56753,10452,19645,20623,34063,38557,63128,38945,38945,37720,21933,50768,14018,20233,32590,14016,14016,32655,12683,9601,24685,61498,11846,38386,5845,16145,12568,41272,46253,60502,57747,38572,58232,20575,15645,45747,33980,32591,14016,14016,20233,24860,24145,6133,4120,36320,54562,3548,3561,20256,17281,12121,20261,29591,720,22235,19271,15500,15505,14445,29596,581,9790,32707,3883,17618,19083,46097,51627,43682,52818,5948,9608,20248,20273,26368,29578,32573,40658,44548,48768,48798,58153,61248,55883,5930,50577,49830,11265,24215,25460,25461,57457,61758,3293,50442,45810,43125,700,16457,51007,3308,41217,25830,10470,48027,21928,55873,52433,59302,34240,15125,13425,31795,62100,35200,46807,1136,1136,1136,22673,31863,42298,21215,19270,5961,40575,30028,56378,12560,36348,8260,10400,55613,59550,34460,31445,13518,1034,51953,17045,19130,14416,3015,26215,11415,45737,30530,11018,34215,22645,25585,55572,3003,7333,9228,21993,23563,27443,27928,29628,39128,41948,42123,45093,46868,49838,52408,52523,53133,54423,56473,56668,59263,61438,61563,62453,62908,63238,15595,15235,30895,5210,46842,45158,573,11270,16573,22533,34553,37263,53767,8498,11271,6095,50493,23290,31215,12625,32860,20865,3550,281,9012,13602,281,9012,13602,281,9012,13602,11114,56807,47117,57603,30423,44550,55925,4933,13540,40937,5695,12900,42387,5388,6128,21943,29868,31333,31338,43283,17602,9855,9855,28970,28970,63332,26570,26570,16785,48017,40980,23343,37050,14030,15085,36915,33863,57993,40410,33065,17635,55132,40877,44392,45983,29760,15278,30633,28868,34713,37458,39923,47338,55867,59512,45852,195,5620,13276,5620,13276,196,32868,22244,30245,46740,46740,25755,185,9017,13607,22240,22240,7895,58827,186,9017,13607,22240,186,9017,13607,22240,22240,22240,53912,9908,12293,41013,48443,4955,58408,56867,27860,53345,14736,14735,14605,13540,40050,45517,14378,47978,35436,35436,35436,35436,54713,30535,24415,5265,6805,4043,4700,37330,6373,27047,35927,13390,13390,39085,24820,39217,59602,49592,53787,41287,38667,43607,48187,11465,26095,26095,32385,32385,6810,37010,18393,51082,46953,35835,10035,41805,6590,18423,18433,6728,33598,16925,16925,33267,46583,32093,35943,12823,10515,14035,23610,23610,48887,12775,12775,18208,24318,14200,13860,28125,26445,40715,40715,58832,36368,7015,7015,4058,4058,35260,29822,37206,37205,31598,35510,52813,26450,53667,2453,31183,63298,9845,12238,48412,30540,1285,42490,43890,29606,29605,35628,48948,32885,47673,36438,3223,19338,8683,42020,15718,53862,17286,17285,3080,968,1033,1613,2118,2203,3418,3673,3688,3733,4448,7188,7833,9633,10423,11963,12388,12398,12583,12778,14193,14338,15003,15063,15453,17058,17173,17523,17528,20083,20328,20798,21238,21398,23088,23418,23693,24883,27573,28848,32398,32948,35503,35703,35793,37893,40688,45313,45463,46043,48858,63433,7213,6408,3771,12408,10780,3771,20270,20270,10780,56,55322,3135,3135,20980,2340,16462,19342,22915,49645,470,16467,9425,9425,46217,13625,13625,58428,12408,1695,25487,51102,57412,38180,8790,37040,33740,44265,15675,15675,37040,33740,44265,6420,6420,48697,6905,23640,23640,36690,55982,46368,23490,303,20340,8035,12445,20340,8035,12445,62582,55717,15045,61872,48097,34865,18965,57543,5050,34870,35148,20640,20640,40720,50095,20315,23343,50622,26420,32608,40708,45453,48980,98,48327,21878,18090,61142,53167,21003,53160,42040,47282,49982,19180,24088,30193,33143,35988,61148,6595,45577,53757,6050,6050,28235,10140,10141,2725,21880,16193,4330,25425,29593,44385,50707,56982,33103,36093,381,55502,58712,43060,28975,7288,13728,14078,16888,19863,28778,29348,40233,9898,20673,23798,35593,35426,33648,21400,40175,28870,32390,16180,35233,28035,37443,47408,52665,49220,17315,49220,17315,43398,3455,16472,19853,35425,24558,18670,19228,23351,23350,10778,1273,8160,42088,26421,25020,10655,3306,3306,645,24178,36682,26835,26835,41228,17695,51542,5951,24560,30455,30455,24560,11013,39660,2885,27113,55297,36035,22785,53438,60822,3710,15190,7883,25160,18425,7900,60638,16186,21440,40818,63373,20478,23728,54667,57052,48332,9850,44648,32660,56958,48032,5986,28185,34810,52018,44883,63252,42382,40795,40795,52482,49492,46213,15207,15203,21002,15183,46412,46328,48988,36175,36175,55127,57972,15680,30700,15680,30700,56622,4535,23403,11705,4536,11705,4536,40725,58252,27500,15540,41537,40287,51697,52237,33553,27435,39090,27435,39090,36237,23858,46573,12610,42775,30038,1078,3388,5643,5648,7253,9068,11258,13663,16503,16538,16543,28648,34493,37273,37278,37338,37493,37543,35,3383,13688,44713,540,5625,296,295,570,571,21310,540,21310,5625,296,295,570,571,8413,10590,43065,43065,60337,37425,27615,43070,56482,21265,9270,35710,30820,21920,33495,36900,29405,50312,22585,29405,22585,52675,8893,16583,32858,49913,54343,54947,55053,58988,1735,35345,40580,9430,53035,26100,33295,39790,8485,36217,54378,46912,54147,665,27690,23210,10096,10095,13070,57672,37997,21350,44582,42580,14615,47915,33420,27505,6795,41543,27710,35205,21280,13690,17916,23250,23065,33930,37505,49332,37835,28500,8495,21930,55612,24665,21350,1735,26745,11975,40580,9430,53035,36505,33295,39790,8485,21130,35345,26100,665,10096,10095,21930,6795,47915,21280,23250,23065,14615,33930,37835,23210,12165,10770,27690,13070,33420,5120,61567,42580,48917,18820,27505,27710,35205,13690,17916,56332,3218,8988,37505,28500,8495,51062,62105,18760,42157,52463,36227,36238,24665,20085,18430,20085,18430,58093,23495,6055,33195,16013,61862,50482,54823,15240,18495,33625,40640,33190,24550,38055,40640,33190,33625,24550,38055,23495,6055,22865,33195,9915,42487,41530,10210,36090,10210,36090,54337,40003,8765,28557,2595,56328,13135,33877,41605,8440,30707,13280,18057,41422,20645,17948,35772,9530,9530,51592,30710,20718,16185,57232,40315,22790,40315,22790,17918,2504,8675,4375,59622,46417,36223,36990,32665,29703,20271,20271,18345,47015,47020,47015,47020,21445,16575,1390,22507,43152,23010,970,7162,2500,2501,2500,2501,21690,36833,54552,47180,47180,52757,12905,23775,54687,12608,15108,17993,56095,2905,5613,37160,63192,17180,17180,5925,60413,16790,16790,30068,47290,7930,42435,28220,26800,44648,58212,9736,58937,51938,49452,55172,40543,21003,32695,6160,60858,17658,62512,41067,60662,10700,9923,43412,8355,8725,10050,3400,24710,40342,20580,9736,32935,32288,44637,51612,30760,14510,46203,8115,41183,37510,63097,4085,4085,4385,1105,48347,44083,26220,26220,23303,316,4272,52372,316,4272,30645,315,4272,17318,60853,3890,3890,14305,43317,6143,60657,29890,38370,29890,38370,5215,33075,56992,13933,27010,60372,24372,7530,20155,7530,20155,53352,35807,10000,26010,34200,58058,48913,43762,35058,23500,10235,12673,12671,27275,36245,12671,2045,7770,15195,15195,32695,50035,27275,7535,13908,616,1037,1036,5630,1036,1036,5630,1036,615,1037,7743,17468,1036,40505,5630,1036,1036,40505,5630,1036,51212,5308,3515,14080,14080,3515,5820,47405,50255,5820,47405,17555,19895,40180,45218,13105,5220,37380,9875,40822,34125,316,4272,156,1907,2552,1955,1906,1906,2551,1955,155,1907,2552,1955,1906,1906,2551,1955,1906,1906,2551,1906,1906,2551,59012,3085,47797,46288,36448,39473,29515,41498,25760,49537,28120,52493,28120,5480,47593,9090,40128,44995,36835,49457,40055,9725,61632,11055,7453,15495,37022,30355,43292,29895,29895,39155,38773,26260,544,6663,35430,35430,35862,7270,54857,10575,8700,17185,5873,47142,7795,31585,1173,14958,15428,17858,22478,26968,32998,50175,16605,50175,16605,1015,22512,1923,51482,35350,1909,156,1907,2552,1955,1906,1906,2551,1955,1906,1906,2551,11540,35431,35431,61647,49628,23308,32566,1039,28559,35435,40737,58572,36545,44040,18245,36250,51972,15600,37165,31255,34468,56157,17990,17990,56702,51845,31485,31485,7430,9360,13303,14378,23738,6750,36,540,5625,296,295,570,571,540,5625,296,295,570,571,36,540,5625,296,295,570,571,540,5625,296,295,570,571,36,540,5625,296,295,570,571,540,5625,296,295,570,571,47240,23780,39010,15650,36,540,5625,296,295,570,571,540,5625,296,295,570,571,21755,55833,10270,33158,12878,13623,39107,53477,32350,32350,7390,36840,431,7232,430,7232,12218,26728,29898,12505,12506,12506,4033,6815,48717,15605,46772,15605,11470,35057,11470,38588,61,61,42085,31310,42085,61067,48857,31018,44273,1138,1138,1138,20276,20275,21208,30508,13580,13581,46693,17573,4945,14573,21718,63408,3778,12598,3298,17978,27133,37070,24078,50853,16853,17178,17198,20148,26293,26308,29478,29488,32228,38106,38106,17145,17145,11068,21975,26660,12440,12058,26658,61333,37725,1586,1585,23930,7540,21885,55697,59693,32213,1136,24625,34130,61782,22870,39550,42858,18930,8855,8855,19185,44665,42045,52895,52900,46110,34005,10930,50617,14988,12495,44783,47388,21843,55048,54242,33880,55842,33880,51632,49937,50897,51850,30765,38622,35440,17793,24668,43472,47653,32132,9150,9150,49362,16200,16628,59662,35905,15010,61403,27770,47480,27770,47480,35905,35522,17291,8820,17215,17215,28715,17220,56753,12745,12745,31340,17663,8158,33048,14215,10833,48817,35048,47718,23993,27073,8178,31765,44423,27268,3758,48778,11880,14425,30438,30448,33338,20200,1528,2060,5968,8965,28703,20445,35085,40585,6435,26838,4868,27048,17255,53295,35248,17758,23346,17310,9908,16190,9898,20673,23798,16580,5873,23355,52232,20470,37028,6063,35210,14215,17050,14540,37735,22980,35623,53708,54368,36047,15938,34600,35023,40213,40218,62957,2730,32685,20280,53712,2843,4903,12573,46223,58188,56127,32745,60383,16580,39368,25165,6885,31765,16870,34745,11880,14425,20200,7060,34045,40585,8965,17310,19845,23355,20470,63053,4620,6435,48707,25600,50505,4575,4575,20970,2468,22523,38368,62697,27588,56853,8413,3420,31993,4000,43667,31490,31490,59437,50153,716,716,20925,22710,43135,35880,30843,33673,41733,11478,23015,29105,2060,5968,48077,34570,40415,37515,22030,53120,10825,10825,45167,40867,43220,43220,57667,52680,53727,32680,21220,12258,32595,40223,46593,58328,58338,58908,59473,60092,60357,61108,32775,36180,52140,11840,58522,26575,44615,23360,36410,63452,15363,59827,40378,53433,19808,19813,15520,26265,24270,36097,44527,6698,24523,61438,29410,46422,47497,55497,37015,56503,4055,47388,47652,36180,11840,32105,44615,36410,24220,11355,63462,4055,52140,26575,23360,24270,15520,18765,18935,27920,4800,37712,61592,14465,51948,26265,42170,18845,18845,36150,61467,49050,24105,28550,30360,30545,29410,37015,56687,38202,43623,15995,34565,60015,4056,4056,48292,20440,63018,20440,54272,49055,32395,20445,32395,1333,21558,59707,27418,10520,46300,37335,10520,46300,57927,48337,59810,37335,34875,47502,7075,33668,63227,22993,50927,23588,35085,4970,22985,41025,63418,53480,40090,19465,4553,6013,14505,20363,61965,61965,53992,17255,53295,60347,2145,54232,44533,52703,53125,23346,23868,11283,30980,29150,50842,34380,3583,11853,45478,16858,19833,23008,35078,14023,42928,42938,16190,30175,47815,7325,22913,29103,32158,56592,30650,42125,18975,18975,10855,53575,58592,59892,46937,20285,60192,53702,46558,14085,7475,47185,47185,29438,9365,34670,9365,34670,34998,37743,40842,9095,13745,13745,10573,57897,58923,22920,23815,22920,23815,27955,5715,52132,55155,55155,61573,7105,53872,1380,9022,9020,9020,600,16477,40228,25915,25915,13898,16833,51132,13840,59847,37340,20650,17290,32890,20095,28475,60442,18015,31878,54057,61622,45000,1760,41703,39515,581,580,581,580,583,581,581,5428,581,581,43143,53837,28720,49837,28720,37090,12080,11119,99,38853,52818,54457,54648,60068,49108,6400,30117,10998,14993,39288,47493,62633,63308,11060,9220,11060,9220,22928,62487,4625,53485,57697,19135,19135,29952,14675,36668,5225,42110,24323,24110,50697,47202,8858,22245,22245,22245,22245,50260,62235,62235,24473,52097,15388,27448,36018,43813,1230,20100,20100,54002,60397,23550,38210,23550,38210,23365,55687,7055,57967,45923,60768,24073,1970,1970,26990,57197,28835,34575,16178,7763,29788,24970,60642,45020,63177,16,742,11200,95,741,755,135,136,741,96,1036,11200,95,741,755,135,136,741,96,1036,16,742,11200,95,741,755,135,136,741,96,1036,11200,95,741,755,135,136,741,96,1036,45712,11420,9225,11420,9225,61723,55422,58763,10853,9663,12148,14628,32818,18815,39372,16,742,11200,95,741,755,135,136,741,96,1036,11200,95,741,755,135,136,741,96,1036,2093,2108,2738,6078,7038,9718,12178,17493,23613,38228,16,742,11200,95,741,755,135,136,741,96,1036,11200,95,741,755,135,136,741,96,1036,15,742,2113,11200,1908,2111,95,741,426,757,821,135,136,741,96,1036,11200,2111,95,741,426,821,135,136,741,96,1036,45917,17598,19800,16,742,11200,2111,95,741,755,821,135,136,741,96,1036,11200,2111,95,741,755,821,135,136,741,96,1036,16,742,11200,95,741,755,135,136,741,96,1036,11200,95,741,755,135,136,741,96,1036,51353,6845,14403,23318,17710,24420,1470,16482,28010,28010,61202,43437,41440,23987,45958,26750,35445,8860,8860,2470,19355,19355,34373,21560,8945,37815,35090,1081,22517,16608,28738,31773,31788,44748,47298,47303,59738,1080,22517,22603,22035,21388,23603,33228,43863,49633,57268,49298,9435,9440,13380,42117,42122,8928,32468,46103,39890,22778,52707,15183,46413,9980,38578,26880,7395,47077,44628,25338,53752,14090,14090,26460,24253,27088,27090,58342,62498,31905,23800,19900,2010,13410,10645,6768,25133,9535,17150,13695,3865,70,2088,576,575,716,715,576,575,716,715,71,576,575,716,715,14515,576,575,9658,11908,14483,14488,23463,26498,26503,38213,716,715,32055,22750,45340,34245,32460,28725,32460,28725,23208,43013,6340,16845,16845,14205,8810,31513,13753,49902,53360,62287,38058,35655,28410,11320,54982,29825,17225,44923,39970,25660,708,47630,23505,37345,27538,17155,62867,2966,2966,2308,2973,8348,2965,8353,2966,2258,20778,38918,41558,38312,6470,54162,26840,41478,22270,25765,29315,25765,29315,48042,17700,9185,9185,17700,37730,37730,18493,58662,54477,55177,46282,50732,61292,29963,3555,47832,35215,10860,50000,49840,38048,20690,620,16487,34815,30163,28605,2465,22520,28605,21250,2465,22520,8438,38810,38617,21695,18242,10155,421,4277,6018,7683,9708,12243,48423,6033,7673,7688,11933,11953,11958,17383,20423,32743,45588,48183,420,4277,17398,48683,51637,4998,24058,58697,63397,61972,2310,10580,24225,10580,2310,45837,19565,46695,37430,47937,25933,24225,10175,42280,18105,40073,50357,25243,42132,31260,54527,11770,26283,44653,60918,39683,17485,42445,11124,4190,11122,11121,11121,4191,11122,11121,11121,1770,3010,21450,21450,3010,60097,37038,63492,28340,53392,32355,32355,9990,43512,9990,48147,7665,48452,61807,795,21455,21460,47183,13950,35142,40482,57427,5963,5963,37953,5963,37560,37847,10965,10965,37560,10783,52547,49327,57612,34880,46177,34880,15145,7480,2790,28123,59952,56965,56965,40678,22735,46127,22735,22680,34385,10208,53742,29765,9645,53792,60262,56957,6165,29765,9645,14458,40420,60672,43142,17665,13700,7800,28212,50967,3655,50502,19595,29117,9600,10308,47402,47857,47888,52708,53367,54048,54073,55377,60177,61962,62712,14210,54282,10305,53842,36602,11660,55877,45647,4391,52292,11920,30060,62240,18095,53027,47085,57357,12750,49277,58117,50632,7590,1106,8500,43587,39015,35095,44287,33020,14680,11550,9250,23645,45005,61222,45937,63347,43898,61477,9275,54622,17320,33300,52227,8310,61372,17705,57167,60757,43617,62722,26105,58947,62502,26782,56797,40452,33002,45402,43637,33577,44622,62302,52238,24955,36417,51332,46660,26973,47050,54748,51492,6865,8992,16492,33155,43642,61482,24230,61450,30770,57817,28205,44875,30365,26755,56782,11665,19850,49630,31512,12243,48422,54047,54072,61462,61457,10305,11920,30060,29610,4050,53932,62240,18095,50852,54323,7590,1106,8500,39015,11135,29320,5485,11136,33020,11550,14210,11660,42730,4391,47085,14680,9250,12750,35095,11665,19850,26105,59347,14695,50162,13450,23645,19570,45005,57027,718,47647,19585,14975,7865,13705,31205,10775,2085,19585,2085,14975,7865,13705,31205,10775,21700,26540,50797,5368,14783,52742,57302,59377,50822,44327,47787,47197,54712,55432,57882,61867,21925,21925,9275,45762,42767,17320,41655,33300,27217,31220,36510,8310,60542,29953,34885,24600,36255,22200,32835,19190,17705,47580,52147,53797,26426,26425,18052,41072,43532,44398,46067,46687,47192,48527,51192,54357,54652,57852,22795,26805,38060,11335,30550,55945,12170,31750,26700,45792,35595,11325,25835,25025,54152,31495,37520,55872,49625,34465,55945,31750,22795,38060,11335,30550,26700,31495,12170,42245,31655,35595,11325,25835,25025,37520,26805,49625,34465,20105,60012,11710,11710,57447,37170,15685,44172,50882,55677,47742,59352,16090,19475,25590,34585,16585,28840,60387,57222,19470,42475,19475,34580,25590,2315,13318,40060,24955,15860,48487,34585,16585,28840,34470,6865,33155,28205,44875,7110,24230,61450,30770,46660,47050,26755,30365,31192,1890,39402,13520,25400,50377,13710,53627,28740,29812,31385,36390,49630,11980,13393,32698,60073,61047,14470,23435,63287,14470,23435,56372,11170,11170,32060,29935,41660,41660,52795,26340,23326,23326,9445,3620,49562,56612,29250,29250,56907,3265,43068,20558,4430,39895,5693,12518,43458,44418,83,27858,2501,58093,24523,61438,2501,21325,39975,13,4875,46028,5948,9608,20248,20273,26368,29578,32573,40658,5655,23318,1471,16482,20286,39835,44835,37965,56192,11845,52018,4498,31755,31755,4693,26225,20938,31760,15325,38360,40953,9333,29193,34653,19090,59432,50992,38393,57172,32020,43338,32990,29415,42455,27965,26648,58248,51328,12833,861,860,46485,52312,30297,11798,12458,19158,45643,49288,51088,51323,53388,58993,39465,26568,2393,48703,15473,29888,27918,17413,48053,4013,21013,5388,32858,39465,54882,15150,49898,28713,45113,57038,24208,9353,990,36823,43423,44458,61257,22678,31613,47618,2105,2105,36395,7485,21135,12755,34595,34145,58500,58500,31420,61057,23358,13325,40230,40230,16945,16945,20560,50792,9540,42840,56215,58533,38260,38260,20196,20196,35446,1520,17760,60818,31590,20320,48062,17138,2985,40645,7775,7775,60125,8753,32025,56355,4305,7513,45528,20196,20196,15223,33263,48323,9595,37635,60422,35540,35540,9595,41112,2205,45375,22825,44085,21225,44085,21225,27675,2933,30378,34158,34163,36968,9070,10548,36403,46678,52233,61463,6652,35446,42585,59887,719,6920,6843,53696,38108,36722,5948,9608,20248,20273,26368,29578,32573,40658,23341,23341,26386,16,742,11200,95,741,755,135,136,741,96,1036,11200,95,741,755,135,136,741,96,1036,32596,71,576,575,716,715,576,575,716,715,4191,11122,11121,11121,4503,22248,11133,19203,373,1526,1526,1526,1526,1526,22248,11133,19203,7753,17043,39620,51398,61458,19300,8730,8730,16104,8981,16102,30853,31075,4975,8980,16102,45522,28450,57443,24928,23070,11985,9450,60142,21345,19301,48598,35355,29420,34205,33948,32802,53300,14093,13395,45157,13395,19893,35360,54237,43025,34278,50748,50763,32723,14303,23523,62218,9778,16943,40563,26605,26605,46312,62340,53532,45345,29425,34210,33010,54082,2515,32750,7780,7780,4580,26776,29665,23805,29665,23805,20683,51267,56732,11545,11545,42850,14520,47090,20110,56737,9738,57512,22875,14840,17388,44627,7545,3690,3690,20473,45623,50877,27725,41802,53682,55457,60873,35265,40883,50870,50870,10950,47127,38245,2509,34250,47655,39798,62577,1400,2507,2506,2506,16150,11990,35627,40990,16151,61498,34255,24785,33425,28455,30372,32378,1400,2507,2506,2506,1401,2507,2506,2506]`,
"rowCount": 12700
};
export const AREA_INDEX = {
"keys": `abruzzen
abruzzes
abruzzi
abruzzo
adige
adige
ag
agrigent
agrigente
agrigento
al
alessandria
alexandrie
allemagne
alta badia
altabadia
alto adige
alto adige
altoadige
amalfi coast
amalficoast
amalfitana
an
ancona
ancone
and herzegovina
andria trani
ao
aosta
aosta
aosta valley
aosta valley
aostatal
aostavalley
aostavalley
aoste
aoste
ap
apulia
apulien
aq
aquila
ar
arezzo
argentario
ascoli piceno
ascolipiceno
asti
at
at
austria
autriche
av
avellino
azur
azzurra
ba
ba
badia
bari
barletta andria trani
barlettaandriatrani
basilicata
basilicate
basilikata
bat
bavaria
belluno
benatky
benevent
benevento
bergame
bergamo
bg
bi
biella
bl
bn
bo
bologna
bologne
bolonha
bolonia
bolzano
bosnia
bosnia and herzegovina
bosniaandherzegovina
bozen
br
brescia
brianza
brindisi
bs
bt
bz
ca
cadore
cagliari
calabre
calabria
calabria
caltanissetta
campania
campanie
campidano
campobasso
capri
carbonia iglesias
carboniaiglesias
carrara
caserta
caserte
catane
catania
catanzaro
cb
ce
ceca
cesena
ch
ch
chianti
chianti
chieti
cilento
cinque terre
cinqueterre
city
cl
cn
co
coast
come
comer see
comer see
comersee
comersee
como
como
coni
cosenza
costa azzurra
costa smeralda
costaazzurra
costasmeralda
costiera amalfitana
costieraamalfitana
cote azur
cotedazur
cr
cremona
cremone
croatia
croatie
croazia
crotone
cs
ct
cuneo
cusio ossola
cz
cz
czech republic
czechia
czechrepublic
de
deutschland
dolomites
dolomites
dolomites
dolomiti
dolomiti
dolomiti
elba
emilia
emilia romagna
emiliaromagna
emilie
emilie romagne
emilieromagne
en
engadin
engadina
enna
es
fassa
fc
fe
fermo
ferrara
ferrare
fg
fi
firenze
florenca
florence
florencia
florencja
florenz
fm
foggia
forli cesena
forlicesena
fr
fr
france
francia
franciacorta
frankreich
french riviera
frenchriviera
friaul
frioul
friuli venezia giulia
friuliveneziagiulia
frosinone
fvg
gallura
garda
garda
garda
gardasee
gardasee
gardasee
gardena
gargano
ge
genes
genoa
genova
genua
germania
germany
giulia
go
goerz
gorica
gorizia
gorz
gr
grosseto
haut adige
herzegovina
hr
hrvatska
hu
hungary
iglesias
im
imperia
is
ischia
iseo
iseo
isernia
istria
italian riviera
italianriviera
itria
itria
kalabrien
kampanien
kr
kroatien
lago como
lago como
lago garda
lago garda
lago garda
lago iseo
lago iseo
lago maggiore
lago maggiore
lago maggiore
lago orta
lagodicomo
lagodicomo
lagodigarda
lagodigarda
lagodigarda
lagodiseo
lagodiseo
lagodorta
lagomaggiore
lagomaggiore
lagomaggiore
lake como
lake como
lake garda
lake garda
lake garda
lake iseo
lake iseo
lake maggiore
lake maggiore
lake maggiore
lake orta
lakecomo
lakecomo
lakegarda
lakegarda
lakegarda
lakeiseo
lakeiseo
lakemaggiore
lakemaggiore
lakemaggiore
lakeorta
langhe
laquila
laspezia
latina
latium
lazio
lc
le
lecce
lecco
leghorn
li
li
liechtenstein
liguria
ligurie
ligurien
livorno
livourne
lo
lodi
lombardei
lombardia
lombardie
lombardy
lt
lu
lucania
lucca
lucques
macerata
maggiore
maggiore
maggiore
mailand
mantoue
mantova
mantua
marche
marches
maremma
marino
marken
massa carrara
massacarrara
matera
mb
mc
mc
me
medio campidano
mediocampidano
mediolan
messina
messine
mi
milaan
milan
milano
milao
mn
mo
modena
modene
molise
monaco
monza brianza
monzabrianza
monzaedellabrianza
ms
mt
na
napels
naples
napoles
napoli
neapel
neapol
no
novara
novare
nu
nuoro
og
ogliastra
olbia tempio
olbiatempio
ombrie
or
orcia
oristano
orta
ossola
osterreich
ot
pa
padoue
padova
padua
padwa
palerme
palermo
parma
parme
pavia
pavie
pc
pd
pe
penisola sorrentina
penisolasorrentina
perouse
perugia
pesaro urbino
pesaroeurbino
pescara
pg
pi
piacenza
piceno
piedmont
piemont
piemonte
pisa
pise
pistoia
piza
plaisance
pn
po
pordenone
potenza
pouilles
pr
prato
principality monaco
principalityofmonaco
principato monaco
principatodimonaco
ps
pt
pu
puglia
puglie
pv
pz
ra
ragusa
raguse
ravenna
ravenne
rc
re
reggio calabria
reggio emilia
reggio emilie
reggiocalabria
reggiodemilie
reggiodicalabria
reggionellemilia
repubblica ceca
repubblica san marino
repubblicaceca
repubblicadisanmarino
republic
rg
ri
rieti
rim
rimini
riviera
riviera
rm
rn
ro
rom
roma
romagna
romagne
rome
rovigo
rsm
rzym
sa
salento
salento
salerne
salerno
san marino
sanmarino
sardaigne
sardegna
sardegna
sardinia
sardinia
sardinien
sassari
savona
savone
schweiz
see
see
si
si
sicile
sicilia
sicily
siena
sienna
sienne
siracusa
sizilien
slovenia
slovenie
slovenija
slowenien
sm
smeralda
so
sondrio
sorrentina
south sardinia
south tyrol
south tyrol
southsardinia
southtyrol
sp
spagna
spain
spezia
sr
ss
su
sud sardegna
sudsardegna
sudtirol
sudtirol
suedtirol
suedtirol
suisse
sv
svizzera
switzerland
syracuse
syrakus
syrakuzy
ta
taranto
tarent
tarente
te
tempio
teramo
terni
terre
tessin
ticino
tn
to
torino
toscana
toscane
toskana
tp
tr
trani
trapani
trent
trente
trentin haut adige
trentinhautadige
trentino
trentino alto adige
trentino south tyrol
trentino sudtirol
trentino suedtirol
trentinoaltoadige
trentinosouthtyrol
trentinosudtirol
trentinosuedtirol
trento
trevise
treviso
trient
triest
trieste
trst
ts
turijn
turim
turin
turyn
tuscany
tv
tyrol
tyrol
ud
udin
udine
umbria
umbrien
ungheria
urbino
va
va
val aosta
val fassa
val gardena
val orcia
valdaosta
valdifassa
valdorcia
valentia
valgardena
valle aosta
valle aosta
valle itria
valle itria
valledaosta
valledaosta
valleditria
valleditria
vallee aoste
vallee aoste
valleedaoste
valleedaoste
valley
valley
valpolicella
valtellina
varese
vatican
vatican city
vaticancity
vaticano
vb
vc
vco
ve
venecia
venedig
venetia
venetie
venetie
venetien
veneto
veneza
venezia
venezia giulia
venice
venise
verbania
verbano cusio ossola
verbanocusioossola
verceil
vercelli
verona
verone
versilia
vi
vibo valentia
vibovalentia
vicence
vicenza
viterbe
viterbo
vr
vt
vv
wenecja
werona`,
"postings": `[1,1,1,0,83,173,104,101,101,100,109,105,106,656,171,171,83,171,171,511,511,513,114,110,111,643,143,594,93,591,91,591,91,91,591,93,593,124,61,61,309,305,119,115,291,120,120,125,129,639,635,636,134,130,668,668,139,644,173,135,140,140,5,6,6,141,656,145,601,151,150,156,155,159,164,160,149,154,169,165,166,166,166,170,641,640,640,171,184,175,383,180,179,144,174,189,146,185,11,10,483,190,15,16,543,195,386,541,541,358,200,201,206,205,210,199,204,653,273,219,649,261,526,215,511,311,311,703,194,244,224,513,221,221,326,221,326,220,328,241,225,666,516,666,516,511,511,666,666,234,230,231,670,671,671,235,229,209,240,608,214,654,651,650,651,659,656,146,171,571,146,171,571,331,488,20,20,488,21,21,249,646,646,245,664,573,274,259,250,255,256,269,264,260,261,261,261,261,261,254,265,270,270,279,669,665,666,176,666,666,666,26,26,25,25,275,26,516,178,573,618,176,571,616,173,266,284,281,281,280,281,656,655,28,289,286,286,285,286,294,290,83,643,674,671,679,675,543,299,295,304,386,158,178,300,671,36,36,138,183,11,16,239,671,221,326,176,571,616,156,176,391,596,606,391,221,326,176,571,616,156,176,391,391,596,606,221,326,176,571,616,156,176,391,596,606,391,221,326,176,571,616,156,176,391,596,606,391,241,305,310,315,31,30,329,324,320,325,331,334,684,680,35,36,36,330,331,339,335,41,40,41,41,319,344,6,340,341,345,393,598,608,371,351,350,351,45,46,291,698,46,355,355,360,384,349,689,369,541,541,371,365,366,374,371,371,370,371,354,379,375,376,50,685,380,381,380,359,364,389,386,386,386,385,386,386,394,390,391,399,395,396,396,516,516,86,404,528,400,393,608,636,516,414,406,405,406,406,411,410,415,416,420,421,444,409,439,386,386,426,425,430,430,435,429,449,440,123,56,56,55,445,446,450,446,441,459,469,455,460,61,419,465,686,686,686,686,431,454,434,60,61,424,464,479,470,471,475,476,484,489,480,485,486,480,486,481,485,651,696,651,696,653,474,494,490,501,495,38,668,504,499,509,501,500,23,23,501,505,696,501,514,181,321,511,510,695,695,66,65,543,66,543,66,515,520,521,646,223,328,529,694,71,70,71,525,526,526,530,71,690,691,691,691,699,518,539,535,388,541,83,171,541,171,314,661,660,310,534,519,544,540,540,81,171,81,171,646,524,646,645,531,531,531,549,545,546,546,554,518,550,555,313,646,646,574,564,560,75,76,76,569,559,143,565,571,571,81,81,571,80,81,81,81,80,81,81,81,570,576,575,571,581,580,581,584,561,561,561,561,76,579,83,173,589,586,585,85,86,676,433,599,704,91,571,171,526,91,571,526,623,171,90,590,136,181,90,590,136,181,91,591,91,591,93,593,616,536,595,701,700,700,701,609,614,606,604,601,601,96,96,601,96,95,601,600,28,601,601,606,605,605,611,610,615,616,341,629,620,620,626,625,631,630,619,634,624,601,616]`,
"rowCount": 141
};
