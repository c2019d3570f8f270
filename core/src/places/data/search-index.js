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
afragola
afragola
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
alife
alife
aliga
alimena
aliminusa
aliterme
all
allai
alleghe
allein
allerona
allerona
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
alpe siusi
alpedisiusi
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
arnone
arola
arola preazzano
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
autodromodimonza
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
baia sardinia
baia verde
baiadomizia
baiaelatina
baiano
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
bene lario
bene vagienna
benedetto
benedetto
benedetto belbo
benedetto marsi
benedetto perillis
benedetto po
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
bologna borgo panigale
bologna centrale
bologna guglielmo marconi
bologna marconi
bolognaborgopanigale
bolognacentrale
bolognaguglielmomarconi
bolognamarconi
bolognano
bolognano vignole
bologne
bologne borgo panigale
bologne centrale
bologne guglielmo marconi
bologne marconi
bologneborgopanigale
bolognecentrale
bologneguglielmomarconi
bolognemarconi
bolognese
bolognese
bolognese
bolognetta
bolognola
bolonia
bolonia borgo panigale
bolonia centrale
bolonia guglielmo marconi
bolonia marconi
boloniaborgopanigale
boloniacentrale
boloniaguglielmomarconi
boloniamarconi
bolotana
bolsena
boltiere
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
bonea
bonefro
bonemerse
bonferraro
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
bovegno
boves
bovezzo
boville ernica
bovilleernica
bovino
bovio san felice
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
bregnano
breguzzo
breia
breia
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
brunello
brunico
bruno
bruno
brusaporto
brusasco
brusati
brusciano
brusimpiano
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
careggine
carella mariaga
carema
carenno
carentino
careri
caresana
caresanablot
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
empolitana
endine gaiano
endinegaiano
enea
enea
enego
enemonzo
engadin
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
eracleamare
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
falmenta
faloppio
falvaterra
falze
falze piave
falze signoressa
falzes
fanano
fanano
fane
fanna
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
foria
forino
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
forone
forte
forte marmi
forte village
fortedeimarmi
fortevillage
fortezza
fortogna
fortore
fortore
fortore
fortunago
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
francica
francofonte
francolino
francolise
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
frius
frl
front
frontale
fronti
frontino
frontone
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
galilei
galileo galilei
galileogalilei
gallarate
gallen
galleno
galleriano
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
genoa stazione marittima
genoabrignole
genoacristoforocolombo
genoapiazzaprincipe
genoapprincipe
genoaprincipe
genoasestri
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
genova stazione marittima
genovabrignole
genovacristoforocolombo
genovanervi
genovapiazzaprincipe
genovapprincipe
genovaprincipe
genovasestri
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
genua stazione marittima
genuabrignole
genuacristoforocolombo
genuapiazzaprincipe
genuapprincipe
genuaprincipe
genuasestri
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
golferenzo
golfi
golfo
golfo aranci
golfo aranci
golfo spezia
golfoaranci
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
groeden
groeden
groeden
groeden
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
grotta olmo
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
imolese
impalata
imperia
imperiale
imperiale
imperiale marina
impicciaturo maligni
imposte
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
istia ombrone stiacciole
istrana
istria
istria
itala
itala marina
italia
italia
italia
itri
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
kaltern weinstrasse
kalternanderweinstrasse
kamma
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
klosters
kloten
klu
km
kolfuschg
kolosseum
koper
kranjska gora
kranjskagora
kronplatz
kuens
kurtatsch weinstrasse
kurtatschanderweinstrasse
kurtinig weinstrasse
kurtiniganderweinstrasse
kurzras
laas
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
levanto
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
lidodicamaiore
lidodijesolo
lidodiostia
lidodivenezia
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
liona
lione
lione san exupery
lionesaintexupery
lioni
lipari
lipari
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
luganoagno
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
marea
marea
marebbe
marebbe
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
marina pulsano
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
marinadicastagnetocarducci
marinadicecina
marinadigioiosaionica
marinadimassa
marinadipietrasanta
marinadipisa
marinadipulsano
marinadiragusa
marinadiravenna
marinella
marinella
marinella
marinella
marinella selinunte
marinelladiselinunte
marineo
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
marmorito
marmorta
marnate
marne
marocchi
marocco
marola
marone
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
mediopadana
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
miradolo
miradolo terme
miradoloterme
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
mugello
mugello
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
napels beverello
napels calata porta massa
napels campi flegrei
napels capodichino
napels centrale
napels garibaldi
napels mergellina
napels molo beverello
napels piazza garibaldi
napels stazione marittima
napelsafragola
napelsbeverello
napelscalataportadimassa
napelscampiflegrei
napelscapodichino
napelscentrale
napelsgaribaldi
napelsmergellina
napelsmolobeverello
napelspiazzagaribaldi
napelsstazionemarittima
naples
naples
naples afragola
naples beverello
naples calata porta massa
naples campi flegrei
naples capodichino
naples centrale
naples garibaldi
naples mergellina
naples molo beverello
naples piazza garibaldi
naples stazione marittima
naplesafragola
naplesbeverello
naplescalataportadimassa
naplescampiflegrei
naplescapodichino
naplescentrale
naplesgaribaldi
naplesmergellina
naplesmolobeverello
naplespiazzagaribaldi
naplesstazionemarittima
napola
napoles
napoles
napoles afragola
napoles beverello
napoles calata porta massa
napoles campi flegrei
napoles capodichino
napoles centrale
napoles garibaldi
napoles mergellina
napoles molo beverello
napoles piazza garibaldi
napoles stazione marittima
napolesafragola
napolesbeverello
napolescalataportadimassa
napolescampiflegrei
napolescapodichino
napolescentrale
napolesgaribaldi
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
napoli beverello
napoli calata porta massa
napoli campi flegrei
napoli capodichino
napoli centrale
napoli garibaldi
napoli mergellina
napoli molo beverello
napoli piazza garibaldi
napoli stazione marittima
napoliafragola
napolibeverello
napolicalataportadimassa
napolicampiflegrei
napolicapodichino
napolicentrale
napoligaribaldi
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
nava
navarrese
nave
nave
nave san rocco
navedano
navelli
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
neapel beverello
neapel calata porta massa
neapel campi flegrei
neapel capodichino
neapel centrale
neapel garibaldi
neapel mergellina
neapel molo beverello
neapel piazza garibaldi
neapel stazione marittima
neapelafragola
neapelbeverello
neapelcalataportadimassa
neapelcampiflegrei
neapelcapodichino
neapelcentrale
neapelgaribaldi
neapelmergellina
neapelmolobeverello
neapelpiazzagaribaldi
neapelstazionemarittima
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
noragugume
norbello
norcia
nord
nord
nord
nord cadorna
nord lago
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
nsi
nubia
nucetto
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
nurri
nus
nusco
nuvolento
nuvolera
nuxis
ob soci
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
passo mirabella pianopantano
passo ripe
passo stelvio
passo tonale
passo treia
passodellostelvio
passodeltonale
passons
passoscuro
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
piazzadispagna
piazzale roma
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
pontedeimille
pontedellolio
pontedera
pontedilegno
pontedipiave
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
porto ceresio
porto cervo
porto cesareo
porto corsini
porto corsini
porto empedocle
porto empedocle
porto ercole
porto fuori
porto garibaldi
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
porto tolle
porto torres
porto torres
porto valtravaglia
porto viro
portoazzurro
portobuffole
portocannone
portoceresio
portocervo
portocesareo
portodascoli
portoempedocle
portoercole
portoferraio
portoferraio
portofino
portofino
portogruaro
portogruaro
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
pragelato
prags
pragser wildsee
pragserwildsee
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
punta raisi
punta sabbioni
punta secca
puntaala
puntaldia
puntaraisi
puntasabbioni
puntasecca
punti san giovanni
puos alpago
purello
pusiano
pusteria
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
quartodaltino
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
repen
repentabor
rero
resana
rescaldina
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
rima
rimaggio
rimasco
rimella
rimini
rimini
rimini
rimini federico fellini
rimini miramare
riminifedericofellini
riminimiramare
rimoldo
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
romana
romana
romanengo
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
san francesca
san francesco
san francesco assisi
san francesco campo
san fratello
san fruttuoso
san gabriele mondonuovo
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
sanframondi
sanfrancescoalcampo
sanfratello
sanfre
sanfront
sanfruttuoso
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
sella giudicarie
sella nevea
sellagiudicarie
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
serre rapolano
serrenti
serri
serrone
serroni
serrungarina
sersale
servigliano
servo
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
sestriere
sestriere
sestrieres
sestrilevante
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
sezzadio
sezze
sezze scalo
sfaranda
sferracavallo
sferracavallo
sforzacosta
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
stadio meazza
stadio san siro
stadiomeazza
stadiosansiro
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
themallfirenze
themalloutlet
thiene
thiesi
thorens
thuile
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
torre pallavicina
torre passeri
torre pellice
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
torrelapillo
torrelenocelle
torremaggiore
torremezzo falconara
torremondovi
torrenieri
torrenova
torreorsaia
torrepallavicina
torrepellice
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
triest ronchi legionari
triest stazione marittima
triestcentrale
trieste
trieste
trieste
trieste centrale
trieste ronchi legionari
trieste stazione marittima
triestecentrale
triesteronchideilegionari
triestestazionemarittima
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
tronzano lago maggiore
tronzano vercellese
tronzanolagomaggiore
tronzanovercellese
tropea
tropez
troviggiano
trovo
trs
trst
trst
trst
trst centrale
trst ronchi legionari
trst stazione marittima
trstcentrale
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
val fortore
val fortore
val fortore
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
val rezzo
val sabbia
val sambro
val senales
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
valdilana
valdina
valdinizza
valdisere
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
valprato soana
valpratosoana
valproto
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
vibo valentia
vibo valentia pizzo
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
wengen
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
"postings": `[40693,51423,48078,2115,2115,3928,35133,17298,56807,48540,21720,12540,48540,21720,12540,21685,45535,13536,44007,47207,2015,34773,61982,23430,23430,46093,44203,29935,3028,45473,48088,60338,3303,35438,54393,26783,19951,8735,24075,55115,26955,48045,10490,57813,43052,40245,24130,20955,885,21525,4070,2425,5310,5305,21525,4070,2425,2237,1340,5310,5305,39183,45053,60728,60572,47935,32775,28325,14835,19925,31485,31485,19925,12580,26965,8548,54502,32712,24695,57687,20545,20545,15050,57652,54238,57737,47757,54067,40595,3965,43255,17750,35785,40595,3965,43255,17750,35785,13245,38903,3415,3415,8748,4025,26465,34203,3468,5823,8868,9363,9388,9408,9548,11498,11563,11768,14173,15928,16888,16898,18913,19743,22493,24648,27488,30478,30488,39503,51683,5125,11883,14433,20068,20098,31823,47213,53158,1825,25345,36755,25345,36755,3660,10298,27173,29038,48093,6718,7088,9450,2406,19117,2406,38248,22900,29305,890,1438,21325,38172,38177,33178,39208,53763,54183,55278,8723,40793,9968,5023,27033,24678,43813,6608,41793,6933,26868,20498,54478,54568,26040,50617,10405,30265,10800,4835,45772,29268,48852,27925,27925,54982,22010,33090,20275,17105,40760,40760,53818,52718,2978,11093,15870,60262,25415,22113,30843,33668,34238,31793,42068,25828,31778,34488,39703,39708,62263,17325,31788,29310,28868,37358,43880,58527,48752,5435,27825,5435,27825,35538,38038,35118,976,16150,16150,976,16150,16150,975,16150,16150,38223,3935,16155,16155,14855,28775,48403,27273,59712,1899,11816,26113,27615,43285,15760,29705,57752,43013,26970,23145,18100,26970,23145,18100,38065,32315,48505,30722,16420,10400,41625,21725,48770,11145,11145,2873,9610,27250,41140,27250,41140,36860,11265,11265,18235,57657,44492,1475,2245,1085,19293,22158,24983,24993,25028,25033,25078,26168,30903,33678,33688,41418,6715,52612,6715,51520,14000,12810,10688,30063,32813,32868,32893,38033,40708,48208,13208,25973,53178,1645,29940,9365,22153,46150,29940,1645,9365,46150,52772,31423,47122,14430,61807,46590,14430,46590,14635,26065,42287,48775,48775,52802,11410,29723,2600,22278,21925,21925,46340,46340,4563,50112,51598,44873,670,35485,52937,56682,53062,57062,42388,44573,55707,28188,41383,16725,16725,25775,35630,28685,24810,42497,24810,13415,30020,39247,2760,34273,56122,9915,37547,3520,10503,47763,22400,7325,7325,13780,13780,13825,39400,19595,40302,41435,20973,19835,1325,38238,54452,27190,27190,28616,20045,28615,22078,30385,390,16162,42970,21485,42970,21485,38873,9368,12975,48313,30213,36938,53247,391,16162,15470,22948,35195,37845,48063,22173,56762,22545,36455,36455,25018,36448,30258,6285,56707,995,1895,1895,36820,14356,38215,24320,18565,35565,36460,22070,61337,36460,22070,10340,23713,45818,27145,32995,24320,21929,45890,31770,48905,26345,50668,12980,17920,25155,25155,3573,11530,11638,11535,11540,11535,11540,11220,21558,28780,9735,31783,42073,44473,61488,3570,3570,48635,9733,25023,28808,31803,4280,26623,42027,9668,14690,31215,11233,39383,40053,40313,44013,45318,45548,52198,55473,60908,3575,20425,19585,3575,925,25185,28745,19585,20425,18105,10735,41490,12815,6015,18105,10735,41490,12815,6015,49738,31922,21875,43488,38070,9778,21010,22970,11985,36003,45478,49748,49808,54363,58640,12355,51805,8645,18450,4830,14410,14410,12355,51805,44251,27213,54217,29235,15185,20755,5825,43740,5825,43740,13915,13915,175,488,5503,7152,486,486,486,486,488,488,18990,6855,43003,37230,27050,17980,38130,51312,51322,57743,54408,23560,22485,61852,41990,41990,47732,52367,50242,53133,35083,13648,6013,13815,52063,6455,58067,21195,15258,36275,706,706,41613,48262,32518,42757,20825,55253,148,34545,1710,3855,2983,6983,42633,14428,22893,26740,47582,37943,59262,450,2527,5577,29088,37413,3285,3286,3285,3286,451,2527,5577,3285,3286,3285,3286,38135,5970,41770,41770,11130,28243,24815,9135,31128,21700,21700,15475,41145,49087,38958,28273,29748,30193,32728,47073,48578,49318,61823,27093,50103,54868,54638,41033,29573,27668,29408,51273,55713,53863,35098,48415,30032,26580,50802,515,34361,34360,61747,40870,41825,8203,14078,53597,59782,59792,38978,1038,5098,6738,8433,29648,32178,45518,47168,47988,50353,51018,23713,21473,50598,18068,37773,37833,40353,30003,10458,48168,61243,7083,18153,36943,30233,45888,9828,29108,15128,37778,17693,42743,13830,12510,25740,378,27563,22550,22550,2320,36110,3795,14570,3795,14570,56893,42732,8898,28758,37183,53358,55393,57663,58218,60603,22948,24793,48828,54928,59443,13505,25570,25088,24570,17395,24570,17395,1738,35092,11108,24265,51282,15020,36538,42848,60733,61602,19670,37472,14928,44250,19993,59052,37787,38955,38955,19993,4205,2238,3833,54142,27068,34975,34975,33745,26683,35720,2303,35288,7138,13493,57902,32945,51803,16498,5313,19948,26218,26863,35243,36498,43973,45908,46218,47388,49293,53623,55453,56608,3928,54463,1036,30298,51138,1036,23565,43435,61312,43435,51032,45470,45470,28190,29875,28190,29875,29945,43448,50748,1215,19112,6250,43440,6250,43440,56062,3289,1985,16167,21932,1986,16167,21932,21934,26130,12735,23370,54557,26488,47228,54423,23720,30103,27093,37428,29383,46068,9230,5945,9230,5945,17730,26210,26210,23693,6748,42933,60083,28230,38985,6730,21200,875,60067,10543,29605,910,60023,55270,55270,20341,20340,20398,26585,15155,30098,29362,4605,8505,8685,38790,5358,13548,33798,33140,41123,7025,24807,10193,40178,45087,50543,31727,18825,30403,33600,13455,17345,13058,50628,40388,23228,42987,12670,35078,7837,30068,14055,34677,14865,52683,24010,43493,51417,57838,50807,24523,17825,32210,32210,7350,1728,4525,54753,7345,11855,11465,5440,9675,4708,17563,26063,38295,35905,1670,47923,15143,36953,19600,16865,49387,15660,35647,17578,55022,5038,30555,45633,28395,60267,28395,5027,58282,38978,58062,39008,5720,3460,34293,455,7177,11415,8005,3695,10683,2876,19143,60890,19208,51618,12323,25638,47322,47398,14148,51815,43035,32590,54492,45442,50267,2990,14630,2990,14630,3800,32595,15190,33480,50872,42117,14313,61732,51062,33100,27595,45952,13493,37570,37570,49922,5765,59758,24915,40670,4068,47887,58745,43500,61808,31045,23625,39025,18360,6393,8153,10138,16708,32063,15198,51650,40397,4310,19075,13920,26520,37725,34348,6588,10305,15247,53652,58722,25875,23115,25875,23115,11325,32010,32010,11325,14703,25880,24793,20665,41633,48943,55273,17508,13835,13835,23943,23015,47058,20140,37880,598,29315,23150,23150,20345,49727,6480,9773,24680,16975,33885,3195,22490,22490,24430,2260,18823,48452,59447,49937,14575,2715,60767,15305,18163,18161,18161,10175,40132,17768,1165,12920,1165,12920,4195,50700,54463,11895,37115,30785,37115,30785,38358,466,16172,52143,26223,7615,4610,44503,44392,59772,59788,18553,32988,35688,48313,9285,3225,57203,466,16172,465,3298,16172,16730,61538,45895,15765,585,9128,11318,11323,16177,19373,22168,22188,25093,30943,30953,33753,36443,36453,43688,48858,51923,51938,23013,45900,32510,2943,18405,23870,23870,45498,51058,20008,8450,20298,17985,45307,8375,8425,8360,23988,26350,25960,57818,33105,14853,61897,17181,1835,23875,6330,55767,61315,47877,57917,46455,11818,9883,62302,61802,20205,20205,3888,23630,29388,38335,8850,8850,2563,2563,48828,47707,48673,22280,55307,36975,10465,43283,1260,52295,1240,6573,8293,31153,12950,1750,57507,8775,33147,41800,5635,6825,23520,23520,13510,13511,17205,46440,2445,46360,39853,10437,31050,25160,30685,1398,36955,5993,22918,49137,43685,5375,19760,9370,43685,5375,19760,9370,29203,13840,36640,44015,17803,57923,533,56952,36030,2945,46092,19080,49237,31080,27280,59947,49267,2058,3578,19950,28663,54302,53817,22905,50452,50537,44135,47742,7870,53847,34875,22905,44135,7870,34875,46657,50318,42087,38838,21285,40717,19080,58172,35650,14743,42247,53067,39947,1335,37223,4790,44208,44578,8610,23310,8610,23310,39405,17505,17505,43247,44902,33670,16870,10863,12553,14738,43143,50103,54658,12450,20630,56482,23622,12450,20630,15498,37378,44717,2820,12370,42587,10195,2820,12370,12752,57537,20890,17415,38360,38360,17415,20890,46937,52992,56002,57122,14300,5850,7930,11275,31825,26885,11770,14300,26885,31825,7930,5850,11275,11770,26240,6463,10230,10195,45828,16980,15220,23680,3201,21110,15220,23680,15275,3201,21110,19098,54098,62198,36115,20440,3200,46460,3200,19150,56907,4393,55417,51168,27908,33750,33750,33675,41155,16425,41155,33675,16425,52778,5511,11080,11080,13170,39030,18865,38585,49913,44587,60810,60860,7528,48710,608,18200,42817,34333,26915,62052,27965,49583,40875,48397,19155,11473,50588,41347,43445,43445,42777,32715,20280,51842,61285,56582,43892,55107,51812,24135,48203,24050,8315,8315,7485,28150,33180,33180,41297,17795,47587,27690,31970,60233,42573,42053,51177,11965,34925,47037,11965,34925,50402,9100,22555,49437,39250,58342,55293,48112,20570,8140,6370,47637,20570,8140,6370,28626,36865,28625,47442,42097,37210,60797,56532,1810,1810,59767,51480,39922,46693,54777,55822,49857,55522,58725,16720,16720,23270,39035,2070,3360,4395,36280,38410,40500,8125,40088,22285,51602,9105,44973,31375,58932,85,1927,3058,8468,12948,745,371,370,18790,16875,20328,12315,745,56312,371,21130,370,18790,26705,60213,13420,520,16182,39125,2580,51262,38620,38620,29563,32393,37768,5055,59848,62002,8327,6960,33410,37850,40553,54607,43383,56728,56943,11893,11538,37683,45228,45458,46353,47063,50153,42348,15238,19423,34028,25938,49977,33415,24575,25350,15890,52283,33265,34552,25100,28400,23510,23975,57437,5510,11080,14380,14380,23725,49252,11080,16800,58457,40815,9290,35623,38163,5511,11080,11080,14645,42182,583,29128,581,581,50107,39912,26953,33448,54673,56432,32573,39388,50308,56932,25613,25420,1535,15070,32150,25420,1535,32150,15070,29370,27970,12508,39318,49228,44422,42617,42152,48967,38735,3775,38735,3775,34313,61817,34215,34215,17615,57102,9263,12033,12048,23053,28443,44088,53033,17420,17420,44207,54523,8723,40142,48780,1265,29603,533,46523,39410,46633,27150,40970,18795,56667,3240,1918,3293,29032,45488,1029,16085,16085,22917,28448,31168,55342,39100,39100,53637,5855,28690,17570,36760,38515,50072,3365,19275,36463,20883,16593,33698,33768,43653,51888,51898,32905,20100,56202,49417,26185,37390,41495,37390,26185,41495,11690,43450,13273,15535,50852,225,18870,10520,37887,4155,53537,4155,45097,57342,45223,20720,83,19868,31848,58645,16805,7275,16805,7275,5515,6710,38128,50942,34757,58167,12685,51288,37790,59288,1545,31718,11010,43578,26975,37675,8650,41095,40250,38365,26975,37675,38365,40250,8650,41095,3160,18598,35575,45382,23303,28797,30262,45038,51612,43615,57277,8560,23355,45807,24685,24685,43615,8560,23355,46265,47767,40915,58845,19828,22958,46550,16550,37383,58808,51898,18223,60318,9578,1173,30053,17658,46550,24270,27255,16550,41340,881,16187,880,16187,13638,33225,55047,14790,10183,22495,16780,16780,26070,21565,60632,49057,22405,22405,22620,39473,25398,11578,19678,36465,311,4227,50,50,53,310,4227,50,50,23120,31130,60895,25783,61208,52377,22560,33,5520,21937,5521,21937,6850,44918,42238,51768,59728,33378,55313,57408,61418,8845,13943,19635,19635,5521,21937,16555,61993,42367,41373,55257,62107,61442,57098,8055,23155,42147,35363,17948,33290,43690,55200,43690,55200,47392,28330,22565,31305,28330,22565,31305,5445,5445,54868,22350,25325,22835,34615,13845,7355,45820,60407,20415,49172,19657,41833,58922,36738,40182,17845,30580,30580,52852,15035,59457,561,22345,61828,25745,55857,54,12663,42158,44228,44818,44943,55128,56568,58938,6088,31113,21508,45323,57213,2538,39762,3165,15823,32780,14143,18520,19388,40793,43083,30815,19475,39255,24905,31265,54438,58038,7100,53172,44522,7935,6410,14958,20580,19160,1560,21055,25965,52962,53608,58385,1855,10958,30438,40998,54823,16985,44295,60782,10155,40613,5943,34258,53093,44547,13925,34328,9295,26875,35930,48910,59212,28335,2501,43215,12918,18110,42762,15695,1385,61128,51035,26745,1618,8565,41548,57448,52758,25558,25105,16665,6740,930,8460,49658,21620,53747,54237,45217,55012,52487,57502,42792,47907,51692,18670,32950,28195,47578,2523,43123,5570,28695,28695,61085,20680,39788,46555,53167,9235,134,35715,50247,23075,23075,4448,17545,38630,38630,30820,30488,56162,19450,30025,51780,61632,44300,41707,25230,25230,30475,16810,30475,16810,52207,13805,48862,38808,51655,30825,43753,22250,10550,34507,9165,29633,61457,9428,11545,4880,33987,1505,24820,75,17638,131,215,131,130,131,215,131,130,32565,39567,76,131,215,131,130,131,215,131,130,8038,9958,9968,18570,56815,76,131,215,131,130,131,215,131,130,21625,17880,11550,230,3337,8887,59287,3336,8886,30830,11900,3336,8886,30830,11900,55637,26390,37910,23785,40855,30140,7975,21528,51358,54638,37113,30390,33970,7490,11555,7490,11555,44412,25750,52507,4780,46822,55482,55887,39570,29470,29825,28500,46962,3598,21205,56142,23800,35800,18735,28743,46703,18740,60900,50307,22218,25113,40255,37140,37140,37235,3430,39480,55578,37290,42412,14755,59762,42952,22625,5640,5640,51232,13175,37417,41630,25110,18915,42502,13785,33975,41630,25110,33975,18915,13785,22388,23320,10695,41165,22255,22255,27003,46227,48002,51903,58667,61927,22075,22890,54097,54227,50832,60392,25735,5180,58272,57427,60072,46517,60397,50837,37672,39620,42458,50767,14330,47502,41162,50842,10075,50963,40015,133,54102,45297,31415,50707,61777,55077,42707,55277,5675,23450,14180,27480,3740,37407,57347,57397,40562,27975,55147,42712,57327,34220,34797,34090,13685,20470,9895,6060,11825,34950,12145,22080,56147,4495,57417,10075,25650,25735,22075,22890,34090,5180,49452,16430,61147,16430,39620,24920,43620,3390,14330,36560,36120,48605,58927,22015,22015,41393,9885,9885,34722,55402,40015,31415,38870,44140,38870,44140,9785,15095,5675,23450,14180,27480,3740,27975,34220,7545,5660,13685,20470,6060,9895,11825,34950,12145,22080,4495,13748,28033,33783,36508,38878,43783,43860,51913,36582,1500,7468,22630,36832,22570,58390,27290,53807,15673,45560,38445,1021,1021,1023,3503,293,11990,11990,30305,38300,61697,48390,47317,25210,10945,18835,18835,28895,44212,58597,59963,59677,28755,28755,11303,12133,15013,19363,42348,44612,45943,53793,56238,56537,59033,51287,45633,20105,46812,22195,42352,50918,51292,51307,47142,20105,22195,2633,43918,19165,2950,8320,52707,51820,30965,21730,21730,39415,43833,34095,38740,15615,21095,52322,52342,49018,59022,14060,19843,37878,45232,42447,56947,53282,31508,56198,7550,38305,58418,42177,43075,18525,10710,27107,18525,22575,7290,9455,10310,10310,18295,34083,5450,5450,28713,44388,20285,4540,231,3337,8887,3336,8886,3336,8886,62168,36668,46365,17150,53853,1975,36653,36765,50562,3805,6423,15310,49982,4503,39540,39420,39420,50602,18530,38182,35563,7778,28340,9025,34233,36770,22761,39320,54942,53202,56412,19480,54147,52517,9740,9740,16723,52127,9680,11420,59157,33633,62102,31348,9375,9380,9380,14178,41822,24630,36818,41813,36870,11905,25270,25656,25655,41702,14185,6053,7843,9793,25235,44608,56033,56243,31715,31715,17210,39632,22910,22910,16577,14760,140,3342,11106,11105,11106,11105,22618,25423,39398,56262,49520,47237,19840,19840,3565,16192,16191,16191,20145,2620,760,760,59177,50897,31165,31165,374,46180,55502,13515,12718,21873,5438,5448,5458,8863,13433,13918,15923,18878,18903,24573,24583,24588,30458,18945,55923,61348,48792,13590,43900,18410,16040,16041,60905,19265,60905,19265,39293,50463,41500,11560,41500,11560,1421,49907,675,1027,4217,5582,35520,1026,1026,35520,1026,1026,36645,30835,39325,61967,13425,9995,31170,31170,33890,48105,15895,3566,16192,16191,16191,21939,5498,23635,17270,41050,39652,13210,21473,46185,48527,7590,4075,22760,33680,41170,61932,38520,38520,41175,49287,40493,50328,51457,50657,2475,12095,39888,31155,8780,50147,9030,61090,47792,28200,4506,33980,4505,13408,46270,14065,27695,17013,5000,31175,27410,36530,21233,40713,27700,32955,32955,11084,44802,25330,33755,27245,15390,26525,2625,15315,8160,60467,60642,18745,24480,15835,56632,3680,34752,53307,53337,59487,41832,36065,10108,10090,25295,25295,35260,19485,28927,12155,21735,16735,26668,49067,35805,43195,4563,13358,23880,26530,20625,35428,24170,18960,18960,4660,21890,55947,24365,11738,35810,28656,52567,30690,30695,33605,33185,11350,61712,27705,7295,14005,33075,44232,21365,21365,25403,13440,49992,56183,45463,9300,12250,24000,24000,32640,3590,11225,59342,55422,595,5770,595,5770,26428,15755,12485,11860,11230,22165,11230,22165,17510,8889,54652,60727,61822,37223,49912,50157,59402,42307,60742,50322,56187,62272,53087,46947,44537,59412,28862,50172,34537,55187,41505,41505,41713,9240,8785,10740,62018,7423,30550,42272,25240,25240,7940,44697,7940,5745,12230,39575,39575,49327,58452,46867,59067,53302,4665,9245,28207,17343,20208,23028,23038,25813,25823,25833,28803,28813,28828,37143,37153,39698,42058,42063,44448,44458,47053,49743,52918,22003,1431,22395,22395,50207,36813,9745,9745,19170,50962,44073,529,23885,45633,8075,285,3317,7182,525,525,43905,52857,32515,10560,32515,10560,13973,41767,61472,53082,26495,8818,12690,44270,25430,34040,45312,47990,9190,25553,52028,5700,14293,5700,1715,32308,5360,8750,8613,40763,193,4268,193,3308,13558,24178,4268,3308,23805,15588,18538,24723,26973,26978,27578,27583,32838,32898,8750,5360,60492,25810,22000,25810,22000,25080,33060,18750,35660,54697,41065,41065,15770,60295,21895,5568,15790,13160,13160,22908,52722,39977,58162,34930,36418,31615,31615,52337,12490,38055,6380,11565,49047,5860,31967,14070,15900,50557,52087,60788,48143,9595,26190,9595,6255,6255,58993,34717,34395,46912,9640,40122,6020,20050,59292,23245,7383,4840,7498,36752,42277,26075,48412,31160,28085,31160,28085,48518,50472,55572,10605,58517,15280,28090,58405,6088,56163,55167,28700,30925,30925,49597,49887,48612,18958,7065,32785,29528,32413,30930,32790,49102,18675,1830,37192,980,18575,22090,37225,22975,55967,9385,9385,9035,19765,19765,54212,29610,31490,26920,31750,16880,58442,45665,23730,52333,12695,26355,26355,58985,31285,12695,9460,60482,57763,61258,6610,36848,60568,41510,41510,2175,3718,58472,42102,45925,60302,15733,27215,38243,59417,11475,11235,56927,30585,42853,59422,33230,38745,10030,61342,41440,41440,39260,42680,23360,39260,42680,23360,40538,7280,48757,8743,12435,56712,6683,12820,26500,54537,51237,50822,61887,45283,38185,36470,28930,28930,31495,7665,7665,58422,13250,43917,62137,1990,55447,5060,51492,56108,56133,58308,12060,12060,29438,8220,8220,23470,39812,42032,52372,39485,14765,39485,14765,34522,26980,45397,45812,478,5043,8298,29533,32328,49963,57003,6548,24508,42723,27620,14770,56347,23490,23490,48715,46982,1615,11213,8510,53512,1615,50527,25780,43360,6375,43360,25780,6375,50997,811,48622,30700,30700,54277,7395,7395,8510,41927,45273,37000,24065,37000,24065,10525,4343,12478,13643,16023,20513,40218,47687,56983,18535,56498,22865,35042,14960,23960,62217,37855,47892,19440,37652,4236,56157,12100,40117,22765,14335,1300,8690,6870,8690,6870,59357,18535,22865,44937,40600,46492,52952,4670,28705,37855,4236,40320,57422,24055,22765,34045,23080,23960,43125,13180,43125,13180,27625,48517,33000,9850,21510,9930,49503,35120,47927,29380,29475,45333,29380,29475,35450,19440,49732,59093,56032,7780,34512,31880,53252,7780,31880,53622,38010,35063,12910,54433,21085,21085,9155,14960,6100,58372,42785,38077,21370,23410,55592,13775,53242,15795,40045,40045,15795,19618,6145,12143,12100,15240,20450,31420,31420,40505,14335,54092,55397,16195,29187,16195,26105,17043,22588,28710,11280,31785,17925,57257,49552,31785,58122,17925,27242,28710,20320,50332,5653,7263,13638,16438,16458,16473,16483,19228,19238,22058,27773,27803,30708,30768,36138,36173,36178,36213,38623,38683,41158,41198,41248,41268,46143,60858,48703,2065,32720,59887,50732,4993,60497,15195,15195,34525,24080,53552,10950,49827,53577,30705,28405,30705,28405,23085,32385,4523,45730,13595,5775,7310,20685,13315,59522,55832,2415,10860,10860,44507,15075,46105,35265,54287,38080,53987,35200,17850,8488,54357,36035,36035,1405,19040,19040,43162,56498,57307,61107,14305,28410,28410,14305,5340,54668,48342,43463,7095,29905,56692,38190,53312,43477,16885,16885,2485,29785,2485,29785,60910,17585,1038,33282,55142,47012,48050,21810,29142,23570,22020,39222,48872,41515,29280,38370,29280,41515,38370,33760,13850,45210,54078,23330,48267,41180,44648,59437,5018,28108,39493,1490,52142,26750,12223,13930,49558,20263,2740,14695,4206,8961,16098,3940,35207,3940,8655,6445,59957,45218,26247,56757,12495,1175,4206,8225,25575,35270,37817,42802,8961,13935,31222,13935,51702,36010,15350,50652,58007,52767,57682,40510,45422,18330,21425,31310,2393,15483,15488,32713,48223,51178,21615,57557,6910,18733,22580,5423,51642,27023,21595,5425,21615,50282,48627,61,29260,49262,22580,7166,6910,8280,44798,55372,17790,14995,15975,51040,56342,20895,3230,21595,3871,44080,5425,54827,42820,55007,49902,59108,39490,14510,57467,44195,39490,44195,14510,51082,18240,18240,44242,53047,57947,40037,35875,45025,10115,10115,45025,22685,12585,47870,47870,47327,54392,24100,24100,15080,58655,57642,29180,29180,58520,265,4222,39513,15715,35728,4221,39580,41092,14190,14190,25115,25115,9390,9390,29430,29430,24825,48022,57617,23810,23810,46275,54810,15715,4221,19675,9645,19675,9645,31528,7555,28965,28965,59902,3870,2258,5130,35153,43080,27055,43080,27055,11285,19280,19280,26765,26765,45367,52742,12925,61255,61255,16640,34825,5455,31225,5455,31225,52,4435,22355,45958,33485,46465,26395,56267,23790,49462,33815,28415,28415,23790,33815,19530,40675,7695,2490,13790,53142,40307,7588,60865,49093,61152,4340,4340,30870,27340,27110,30583,60252,15298,24230,3895,10153,20588,58127,40090,41743,36130,30450,46370,24275,33610,30790,43745,61947,38495,40880,34573,50047,58512,6008,10665,32978,29520,45427,7235,50117,54228,16740,55378,12700,1800,10345,36240,34400,6668,35490,19535,4100,51462,23160,553,42363,46043,57513,5038,16483,35668,22868,13460,30075,1108,1960,6770,58492,7090,56272,9790,9790,11380,11015,35043,54137,34558,34578,59543,61498,34102,14075,14075,21210,50158,44030,21430,51373,4345,13855,4345,13855,57392,10818,12955,5175,30370,50012,9890,9890,48230,41653,62012,29050,28128,50292,49332,59377,5865,33820,59507,47132,825,49647,16815,17083,18365,22095,18365,22095,56742,17580,40570,15100,40580,40570,15100,40580,18300,33155,38523,47607,42393,845,6338,42717,25922,7868,17275,61000,61000,42973,39080,41690,41520,48387,16560,51447,38272,58242,50833,15355,31928,47947,17280,51835,10015,36475,14580,4400,11425,40585,59528,14080,46682,41940,47812,61812,57742,13167,58602,21815,57667,26815,32600,57232,47127,6555,11683,59717,17947,30970,23618,10292,12632,3875,15320,48008,35375,40335,45292,48877,49377,33635,12895,26590,24830,53517,32445,17110,17110,30970,40605,3875,29480,1028,6273,41033,41228,47957,50142,54793,57363,21860,25580,22360,56332,34865,62312,1980,14585,6065,2135,2135,21860,25580,14585,43750,33640,43750,33640,22360,34865,1980,11865,6065,31500,24635,41875,29620,28505,31500,41875,24635,29620,28505,20475,3675,27870,29143,15333,54027,61922,8600,40477,8600,21015,51152,27830,4480,21760,28510,25620,33825,29880,1245,1245,29880,22720,59938,5400,28590,14590,8285,26845,35730,26845,35730,15320,20760,36285,31180,20870,51192,3970,10410,10410,40203,47058,6615,28142,26773,45347,59492,48720,36575,41845,49402,53927,48720,36575,41845,37600,12725,43330,37580,10350,4015,40392,38470,16820,10925,10925,11355,11355,41443,58705,61067,46627,55752,7070,34225,24008,37898,3900,61637,54152,16890,50907,20645,16670,6405,6405,26123,50532,12553,4868,1625,49032,51677,52152,55377,41488,51697,55013,55427,58992,39513,37517,52077,49182,27710,27710,41807,50317,45488,44918,50327,45332,50892,59602,48078,56217,58432,54882,45003,49322,57127,59877,51407,48083,22635,22635,19175,19445,541,28882,31742,37197,39717,50382,55927,30480,21765,26655,5645,26655,30480,21765,5645,58057,50503,62242,50427,650,5587,6563,10378,651,5587,56872,58337,60047,38582,44957,60167,7700,22828,38195,14775,47522,37532,53682,47507,20483,16895,16895,28210,28208,28210,13940,13940,19680,45352,34840,18075,23315,18075,34840,23315,40712,17815,17815,12900,51087,11488,46647,39662,9535,11385,9535,11385,14010,655,38795,38795,60958,55602,32170,28235,24855,20350,18875,18875,31943,16728,60192,3465,5245,35165,3445,5135,25150,39105,5245,3465,5135,35165,3445,25150,39105,38285,3563,26913,46613,33082,58865,58427,5780,19540,43375,5780,19540,38800,43375,19375,33830,61007,25335,25335,2250,51597,45868,4585,11695,42858,60487,17235,10150,20588,24835,10150,24835,24975,37167,16595,30935,24840,16595,30935,24840,59682,38043,36875,43167,7430,7430,11700,9465,20150,55988,26110,60022,14310,5990,32390,38805,8035,53792,29435,20480,42855,45242,49525,20610,18255,45262,2238,41880,2890,26360,45880,5935,17635,48055,15800,20085,10055,57357,33020,10265,4750,7560,11060,42825,18005,15015,31915,20650,43695,17950,19685,32175,23525,6685,6205,23895,23445,37605,3685,43260,12855,32320,47845,54707,20670,46470,2930,28870,32390,19930,14870,49467,22770,22770,46495,38805,8035,48155,8660,29435,42855,43732,26660,49525,11645,25835,8665,26110,14310,49472,5990,45985,51850,45880,11060,42825,15015,31915,20480,39495,48055,15800,10055,33020,12855,32320,47845,14945,18698,60372,3700,4845,20610,59172,17965,26595,2125,35125,8180,42577,6385,2090,6385,2125,35125,8180,2090,18255,41880,2890,30525,26360,5935,11910,35525,17635,28900,45565,20085,22170,14700,29200,21435,6238,13375,5065,8383,16158,60527,35275,22170,10530,5270,895,16132,5270,895,7240,4953,35348,54387,3975,18580,3975,18580,5140,10585,10585,61010,61010,55017,55852,4350,62132,43755,4710,43755,31085,39473,14700,29200,52252,52282,13745,46170,13745,46170,7605,29090,29090,46280,42327,44112,34230,38450,55210,41525,51915,27980,25120,55557,7285,30875,43625,38450,55210,34230,25120,41525,51915,27980,7285,30875,43625,8503,32555,7495,7495,4910,26300,40167,4910,33685,33685,26300,40610,46190,40610,46190,20765,1638,4073,15608,18463,22073,22238,24948,31343,33148,37678,38098,41717,46732,50313,54828,58413,59968,62183,62343,39180,34235,25085,12320,24580,41710,10415,11995,56082,29440,22840,60187,59612,31620,29218,41710,34235,12320,39180,29440,25085,24580,10415,11995,22840,31620,14315,59912,26925,26850,38015,32675,26850,26925,38015,32675,21435,51332,10265,4750,60915,31230,17460,47952,29830,7560,38020,39752,13215,18005,39425,37127,20325,35860,7945,9920,20325,35860,9920,7945,34405,46118,49412,53882,54317,33765,10180,30485,38875,36665,36415,58660,23890,40435,29885,19360,59862,34955,59552,5995,12455,9170,53777,43515,35065,10270,6240,47737,13750,23440,35337,33765,10180,30485,38875,36665,36415,23890,5995,29885,58660,40435,34955,12455,10270,23440,19360,9170,43515,35065,6240,13750,29485,45438,30375,58350,20515,32340,14885,20650,43695,60677,17950,4510,51867,19685,6685,6205,23895,23445,37605,3685,32175,47535,47535,23525,43260,29950,5345,31185,35995,43760,10775,50672,25245,53547,57760,56882,55290,35280,57760,55290,35280,23735,11750,27183,60670,29525,32345,32345,29525,2380,7980,14705,7980,14705,20670,46795,46470,2930,4755,7565,52287,30640,15010,26315,6415,4890,14973,15010,41068,48182,15925,37895,28100,21215,36325,26260,32450,52182,4925,55662,26785,23980,9195,23455,12325,2215,21530,3545,23530,36330,11240,59992,37895,28100,21215,15925,12325,32450,4925,2215,3545,26260,21530,23455,36325,23530,26785,23980,9195,36330,11240,26315,6415,20550,29735,41350,39692,52192,28240,19690,28240,19690,55387,35872,49997,17515,17515,24640,24640,25435,23385,50913,9470,21100,21100,15480,18370,18370,15480,6820,10243,23543,23548,31315,37573,15160,62322,12375,12375,17990,15160,21490,8570,35517,13860,21375,21375,32725,32725,35455,24325,48240,3120,3588,14418,60618,55412,3153,50828,51203,55703,91,3322,1940,80,81,1940,80,81,90,3178,3322,6993,10823,1940,80,81,1940,80,81,500,27058,10700,10700,2428,44977,58088,15775,54258,59918,32868,23113,27088,48283,11463,13278,29765,32193,35503,10283,12558,5410,18680,18680,716,60617,15303,29513,13125,40767,26535,47678,60223,45817,38142,11705,52488,1270,54862,1270,18840,43605,30840,61572,30840,58817,22025,14435,52292,14435,39642,5975,59098,20738,36697,55027,38750,13715,44992,6775,37207,6140,6140,30845,21618,56833,11705,34410,34028,46573,49070,11390,11390,4630,56172,20230,20230,30340,30340,46375,34555,34555,44737,8230,45253,62303,41945,20055,24645,13430,24645,13430,53253,22500,17703,9935,59937,22295,22295,56197,44622,56057,49535,56997,53327,48442,45682,58097,20858,13600,18398,25013,46998,7950,17155,52982,8165,36650,34517,7570,36650,7570,28270,28760,28760,28270,2920,23597,48432,42433,42793,49340,2845,14968,23443,26308,14966,14966,31380,61652,41775,15593,54548,35700,35700,690,16202,12065,4005,4005,8420,60393,62262,52312,35380,29890,35380,29890,21220,37908,43418,41885,41530,41885,15445,41530,42975,36420,14195,50593,50598,26665,41445,13795,60920,57875,26665,60920,57875,41445,13795,32155,32160,23985,12960,23985,12960,33630,33630,10395,46922,22880,22880,40725,42562,22505,19695,22505,19695,31775,31775,49852,16900,25925,16630,20158,52622,61962,11290,50228,42573,42427,2150,12353,58298,26227,15325,45705,68,108,218,748,1048,1428,1448,1943,1958,4243,4263,4268,5598,5633,7213,8998,13108,16153,16338,19138,47032,62022,31148,46608,50812,60217,19590,19590,15780,60647,8445,28127,43967,58382,20830,13898,48595,48595,10320,19044,27235,45727,16645,11270,41725,41725,25530,23900,48552,45022,42602,18285,24845,40615,54327,24175,24175,29710,36710,39835,3905,15700,4545,44437,43458,31503,59197,17465,46632,33325,33490,38462,22725,25647,41535,19523,24980,55035,24980,55035,55692,28275,49227,52460,52460,45642,36880,11345,31090,13435,13435,56445,915,40028,21225,44237,30973,7400,31580,26755,56382,775,18880,2020,18880,2020,51762,53917,57207,50882,48117,50952,27438,47563,48543,50453,51920,58412,17695,46380,8145,32220,18025,34910,51920,17695,34910,46380,8145,32220,18025,57022,41355,41355,60082,58713,27985,27985,21705,21863,34633,14015,4405,38810,22920,33160,14015,33160,4405,38810,22920,38025,4850,22328,61672,14275,14275,32910,56462,42685,42685,12105,12105,56542,10325,13720,60870,39335,24985,31425,2230,26433,2155,38085,27485,6180,27485,6180,8365,761,15200,508,31095,38453,43363,38277,32795,10355,47752,51753,24585,33495,24585,33495,29337,2630,1865,2630,1865,41070,21123,4023,6523,10633,12308,24330,44597,5785,57757,440,16207,2805,57262,23820,60172,46475,17330,59812,17350,21845,42470,43700,60272,47423,56012,8385,25440,20635,8575,35582,11295,58663,34170,36535,38960,36535,38960,33895,13520,21942,61020,2520,2521,2521,38965,3425,43815,58737,22220,13765,36557,9110,43200,58733,3275,51833,8332,42733,12757,43520,6025,8173,8178,20618,53833,61333,42765,40822,35767,7188,12545,12545,29155,27715,2188,2835,4913,4918,6428,10123,42528,50458,10855,10855,30270,17355,4805,49197,13105,13105,3530,26930,45063,45057,5525,51510,61882,28103,2605,9275,34078,24850,22775,34443,26188,34818,1450,16478,31780,15533,30118,36777,44528,49297,55308,61782,62363,62122,61362,22455,22455,20108,51720,53617,53737,54497,56207,60562,31780,17058,19928,25738,14930,14930,47667,54107,1295,15408,29895,22690,19700,17075,19700,17075,57967,59882,45243,1150,33500,15855,39840,39840,27608,29993,32738,24893,34885,11570,23497,22985,22460,14340,16565,27720,21380,16565,27720,39845,55123,38990,48855,23825,48855,23825,21380,38995,26330,7187,10185,7185,34892,26320,7185,26320,2565,59087,60537,5968,5968,19403,13495,30783,534,30152,43133,531,1675,35098,21495,44512,39927,23033,22773,52547,45762,50893,44445,44445,45973,22290,35635,6620,32455,54058,32225,34315,32147,43525,57057,13675,51855,55158,55537,31513,55622,31430,28345,11710,23893,23923,32483,32503,35248,35253,37838,40453,56962,31113,20235,41835,49052,9728,61177,19243,40770,18585,10258,40243,10420,58542,45855,39585,39688,62252,54758,41450,60002,40295,40295,31505,31505,8095,25508,23475,605,605,6890,43945,26248,54757,300,13130,58247,300,48655,44305,59407,44305,20260,25885,20260,25885,40112,43530,43672,57692,45355,15713,50607,31100,60313,6573,12848,41863,42573,23740,3848,8853,53677,54527,3370,45670,57527,25275,21820,5415,43118,5415,46850,11575,25190,11575,25190,11580,7360,16825,56037,23045,23045,52518,60925,10418,53182,30940,1680,30940,1680,6760,581,581,26783,20655,18173,1635,43192,10220,5095,1041,581,3640,48222,10220,581,1635,1041,12595,8615,21986,21986,42650,5095,16675,583,12518,18885,56232,55382,31297,39000,17215,48725,6185,6185,22585,14085,14085,22585,35053,35585,35285,6460,4950,42890,4950,35285,6460,48130,40052,1600,35880,35880,1600,32575,12943,212,260,4232,26678,29265,48060,26770,37915,20640,17670,20980,29320,15360,8170,48060,26770,29265,15360,17670,8170,37915,20640,20980,29320,34050,8894,16993,62227,36837,52532,58833,41730,41730,31368,10833,42382,59733,50363,35865,45860,33690,51725,15933,53728,54178,11830,32800,11688,23493,25250,62292,55892,41842,9395,21944,55362,61327,27725,27725,488,1368,19180,46285,9475,47422,43268,27930,59603,13865,13865,51045,51172,21618,38327,47352,53642,12110,34240,42338,6275,47337,59312,42167,49092,14515,5405,4695,33085,32878,27415,30303,11020,5685,7330,55952,20155,20155,52637,11360,2498,13496,13496,31798,25842,49612,41325,61522,11970,60102,52552,58142,31320,26470,7635,28853,34620,10960,2901,2901,58182,58887,61237,44287,45175,45175,35290,17855,3048,3078,3993,9823,14193,34128,36463,36933,57828,62328,37940,30455,42722,57287,57332,57282,45257,49512,47882,50777,50772,54143,44450,37685,57807,23745,55072,50742,45180,57872,14520,3755,32237,54362,14200,60137,30455,60307,6215,12885,40598,37940,26760,51125,42875,45180,3755,3810,40347,57300,1055,57442,32520,32038,42947,54087,35070,12985,47802,49477,51050,45522,46115,38635,46115,38635,4885,37685,23745,18590,44450,26820,14520,29285,34987,9658,57472,54057,42697,6305,17755,42655,31480,33165,6305,18165,33165,17755,28318,53713,38590,25445,37278,44673,52457,42655,31480,60875,47668,25970,53177,47252,25970,58822,49757,31990,32755,37818,53492,45957,52657,57797,37892,9650,9650,9480,54853,1110,7500,7500,9655,9655,1110,57523,52398,56748,43578,22328,9343,47377,34177,56772,37562,28132,1903,13368,62373,17930,45768,18225,41735,28245,7905,32805,2900,2901,53292,25340,47867,39877,53977,13965,18983,28280,31190,2800,39158,37450,20080,20080,5758,16753,19578,27490,43498,59803,111,308,11200,11201,1945,41037,42185,11200,44463,23020,23020,11201,2618,306,22365,306,1945,36838,16990,16990,30850,51067,26483,2440,8892,35780,26575,23498,31550,34415,110,308,11200,306,11201,1945,11200,306,11201,1945,57172,6503,34635,42517,54477,16905,20555,60278,48163,16905,20265,50252,27538,34768,42508,59258,32325,54790,12825,54790,12825,32325,53162,52187,34460,52687,61008,47850,4440,53097,14498,52892,7785,7985,7785,7985,5460,44367,49528,15665,35668,13610,43145,2095,28420,40265,30080,54382,1091,16222,8900,8900,41540,52427,61347,24383,42332,52057,49777,8040,7805,46577,6708,31705,14628,7688,58042,27155,27155,17723,36263,17905,42233,20900,54947,54927,23990,37795,27828,20960,20960,42398,3040,29573,40438,29530,29530,33835,58297,24255,40467,51012,29133,3105,25535,4785,57548,61013,37862,48078,45303,1898,36890,1310,47117,23905,4410,55082,52752,23125,49897,37297,17885,3780,60017,29342,4140,9750,24485,44362,54442,14925,37458,48995,14925,48995,29385,29385,57312,45688,35295,46547,8260,8800,49458,59182,57987,57562,32897,12990,680,18492,12990,680,14875,49203,19185,6895,40440,24140,40440,24140,3470,9870,34105,44257,34105,46675,34310,34310,3475,8865,8865,44438,19955,6030,19955,6030,53137,21770,41028,21770,56087,24990,24990,39263,41742,59403,4335,26080,33295,20355,20355,33295,51585,31163,12000,58433,18478,53482,7633,60222,44827,48557,34978,38573,21931,21931,2775,49432,24740,14595,36670,4810,15365,44417,56897,44972,12995,2025,2543,44878,51925,25660,25660,53972,27060,46290,46295,38815,49942,39885,21863,61137,31510,11650,28515,30490,54858,39885,31510,28515,11650,17550,22130,25450,25450,33270,25355,54842,58877,22680,22680,30490,11528,61138,31513,58302,34643,39433,56527,49272,38820,22003,145,39545,145,39545,40555,22813,41112,1195,13588,16198,2056,51120,2055,2055,45172,57722,34245,34245,31385,60098,23170,21218,960,16212,48940,13980,48940,13980,12668,40708,39772,35670,33695,41195,33695,41195,5390,33930,34830,41075,35815,41455,27038,52848,55288,486,5503,46692,48617,15905,19705,46750,13295,4180,23130,44202,34165,713,1365,39265,43765,7505,9685,32105,486,46750,19705,23130,39653,15905,47782,54933,38033,27583,36245,14848,27923,13295,36565,4180,45247,34165,1365,39265,43765,7505,28478,17240,17240,485,485,11315,19285,11315,19285,486,1398,486,10000,15940,45338,42660,45387,7145,395,61162,16910,39747,44438,45617,50337,10103,44145,38060,57962,51575,51575,8930,8930,62282,30048,55162,48730,43630,38525,38938,7670,60697,21020,19710,28520,28520,2050,1258,19903,39488,14303,17133,19923,22698,25583,30460,36655,30465,36675,58942,33840,800,16217,801,16217,31488,39518,44218,25593,28525,39777,9075,28785,34502,34727,27495,49822,14990,14990,25930,27835,51402,58557,52697,50752,30415,6260,15960,15653,43072,6625,46997,6755,30573,55130,55532,47108,35688,25558,35713,5968,5968,38928,49553,1901,1901,36593,12108,25618,34783,37518,42748,47288,53042,54323,58482,60038,6393,53093,8743,15428,35143,50168,48018,41670,54112,51562,12005,37157,12005,54632,57823,60597,50893,30590,29740,44102,35590,18495,43047,54977,61753,55812,17253,8580,39110,39110,17603,1010,8897,8896,8896,8896,8896,39500,39500,43580,39590,57382,21825,41722,8899,84,16680,43887,16680,28063,61352,40445,40445,19545,58032,37397,33505,38143,8904,9305,19490,19490,24510,29770,9040,41890,41890,19495,1090,16222,51878,8900,8900,46742,55877,41460,56018,7245,15395,18068,14895,14895,14880,17080,17080,38463,51382,48500,22100,52090,52090,13110,43335,9400,22780,38883,38933,22780,18375,62387,9795,4485,10360,60247,16830,3480,18030,3480,18030,50287,49075,49230,15685,52817,23433,61247,8825,54923,8515,19500,28155,58627,55902,11480,25638,5678,2660,37323,44310,58743,12668,9128,36933,43668,9858,28568,42055,42055,62232,4445,4445,44348,33340,41888,29888,25215,19505,15620,38148,5530,43950,31932,5378,10910,18995,21290,48788,25195,28135,28135,19605,54718,18685,21330,18305,10928,14205,25588,18478,26733,28333,52382,24995,50813,51945,43828,31625,3653,45647,51950,46805,8205,24590,33615,7848,47172,1125,7190,1125,7190,53102,4328,17953,20273,20573,1870,53078,60462,24435,17176,9881,9881,56957,15580,35703,57288,19290,39005,22235,11335,33910,39005,22235,19290,11335,33910,47813,60398,12470,38678,33903,53662,54948,23175,46877,25730,25730,24700,18455,21105,27840,39130,5950,28970,28971,28970,39982,59397,59867,28143,53472,13725,45570,53185,22925,25180,28080,44670,44670,59517,8875,12226,4640,3601,3601,3600,8888,24595,35595,40953,28215,23025,23025,46003,32873,35758,23828,26600,42227,15223,4170,16227,30645,30645,13465,41993,61682,61867,19363,1558,12968,38455,42558,50863,53768,57028,13018,2038,30058,26483,19550,27673,48477,38282,22225,48247,60447,53717,29148,59658,37223,32067,27640,49987,19198,19263,10900,48237,60628,48520,12228,22105,14280,28738,61437,43340,56218,19898,52492,19935,34110,61818,31573,44857,49080,58957,28772,55963,49080,28832,41580,29040,31533,17115,12330,45467,26505,27550,9726,9726,41950,59475,19640,49132,17148,61142,14385,9115,54597,41152,9045,36040,40920,41253,16785,3893,7865,5023,7865,6035,23750,1118,47282,9880,9880,28160,23060,23060,53383,55350,49312,23755,52138,45600,33770,33770,16024,1745,10478,50258,14210,3298,50648,53613,57848,10503,8438,14345,5183,59592,1621,14963,16022,53783,1621,16021,1621,16021,45203,1003,23098,53003,54223,51518,23528,48273,12683,26838,29775,24353,43220,49033,24378,49508,50738,58757,33275,528,8770,50538,3273,5478,3758,17818,47638,47693,59863,60930,48723,26273,4428,48920,1366,1366,243,2128,4728,5608,6253,6268,7963,8013,14768,2563,2563,2563,29028,243,5298,21993,1180,50808,19715,19715,42698,53958,25785,31855,21956,3155,5963,19971,41448,206,206,27158,36335,25360,19385,25000,7973,12293,39928,2408,19118,24223,29955,5946,5946,2313,37628,52212,6105,18683,17405,17405,4380,13953,28213,25755,37080,34253,9485,10600,905,2223,51008,31557,2385,48970,48988,10313,55213,45865,45865,38330,38475,26195,27033,37773,24770,41115,52417,17698,14215,9023,38480,38480,17995,45830,4675,23113,56308,23108,14813,38595,55243,36053,38583,60788,2435,8733,4088,15798,18708,41585,21538,1033,18553,36828,38168,48128,12128,25888,52928,22410,6510,11081,58273,58363,45508,24043,58618,20823,12733,60577,19095,19095,46813,34518,48660,8918,11150,9768,4603,42308,53797,38880,52137,38880,61907,37465,37465,12265,58497,19493,2165,10235,10235,24705,43032,20675,45162,59297,59347,20360,61837,41780,41780,42582,835,40645,12160,28953,59362,31235,31235,21080,57333,45475,18460,5730,45475,18460,5730,58312,34420,3008,35237,18035,34420,2658,57428,25815,47048,18020,18020,3288,60453,32810,2810,32810,2810,21440,291,291,54877,57267,26400,18500,45712,21880,55848,36328,57855,61937,16745,40340,62267,42107,37177,22785,20455,47492,49622,30345,840,48090,48090,46697,35738,60622,44552,47018,54403,26790,9405,24925,31325,6475,29790,17285,26790,9405,6475,43853,50977,24925,31325,29790,17285,40680,34958,58912,27875,54917,29780,29005,29270,57283,54162,57013,57402,50853,40837,42072,28975,44677,7705,7705,28975,54267,37833,1785,2368,16232,18353,57928,51367,61050,7648,9638,11853,37003,37058,53898,17805,41365,58908,59628,57548,60557,37653,41675,41675,2420,48343,48672,55313,52702,5280,52347,48793,13615,14,43933,43858,43938,5506,5506,16063,33948,55297,46200,32118,22831,21158,39907,59467,14548,22030,62297,23453,23963,31303,34083,36998,37758,46803,52828,60108,61678,19828,4993,3848,40638,7998,50623,44702,48918,48918,9900,32460,36998,22200,50162,45637,5508,9583,49447,3605,24678,26138,10748,19555,41200,59017,30703,47482,28065,62163,48478,15263,18558,7128,26365,3860,49947,54957,24385,36058,10020,1885,30633,31308,38558,46078,9263,11395,27065,30115,27065,30115,55337,8550,52022,320,7197,52775,52775,321,7197,50268,16518,8963,21040,34250,39115,39115,34250,27935,36127,55317,29010,62192,50933,54188,54533,58078,57317,38200,55828,1898,51467,57572,52067,59987,29290,22035,6485,6485,40055,40048,34425,26318,32298,54657,6900,23135,30160,29240,2770,14725,14725,42173,56303,50718,19960,19960,22843,22898,28733,2658,2655,59152,15115,15115,2655,41955,31515,2825,25455,25867,9770,17470,9770,17470,57147,43977,13945,13945,22408,43897,2840,35600,2840,35600,60803,42690,13390,19720,27555,59962,23400,43118,56887,40488,42725,35385,47712,24218,21135,36895,40955,26793,20633,43963,50368,54523,13233,51398,53702,30560,8085,60618,60618,34748,43137,4725,5705,4725,5705,34698,53023,32863,31330,7405,31330,7405,12043,52988,23488,50518,54122,27518,36135,4730,19725,19725,36135,4730,4038,45013,49888,1193,6358,6418,4705,4705,62218,59892,20,10133,706,4235,705,7200,101,100,101,706,4235,705,7200,100,101,101,14935,26990,8025,34743,6690,30508,33053,43128,8275,31910,44907,35675,60592,52062,11166,21952,7035,30165,21230,8705,21230,8705,12683,7035,34607,60433,12210,12210,11,870,29095,10065,36747,31860,8243,8673,59137,61332,11213,9490,60073,21,706,4235,705,7200,101,100,101,706,4235,705,7200,100,101,101,21,706,4235,705,7200,101,100,101,706,4235,705,7200,100,101,101,21,706,4235,705,7200,101,100,101,706,4235,705,7200,100,101,101,21,706,4235,705,7200,101,100,101,706,4235,705,7200,100,101,101,43150,42018,51093,59383,37278,34498,3185,30275,2503,40758,709,20905,62337,21900,43320,51785,60658,60613,24903,42708,37657,20613,52902,11089,59573,275,7207,11087,23338,59553,20835,39937,20410,20410,22040,47432,50412,59037,8175,29490,8175,29490,20060,9630,25733,8115,1205,16237,17360,11375,3765,44077,24650,35735,35735,54712,51452,1685,46902,58532,52318,18800,41590,1793,20888,44793,46928,52422,56647,59622,60093,20770,40348,61727,61827,56442,54127,12635,60287,12635,7040,27358,61707,20770,20910,81,48318,15820,31392,15820,26115,16915,61297,12255,12010,54312,56477,58012,22110,22110,30795,30795,49000,38825,9800,12015,36828,49807,2240,45547,50567,45480,32280,37705,39270,2240,14730,3968,44328,50637,57853,20210,52300,20705,29110,47347,32350,36715,42542,45508,35910,26935,48582,57972,19730,19730,49642,26015,26015,60227,15285,5005,208,325,8907,16242,38375,38375,6295,45327,46010,50827,6490,1690,11207,16137,11205,11205,42292,29445,34320,13763,2130,41305,42372,55652,40353,47932,31630,62238,53697,47452,18942,29152,37162,38627,53982,58467,58537,58637,40087,46518,42132,27370,39850,34560,39855,39850,34560,39855,54207,53647,16435,57362,44477,16435,36638,47832,19735,12260,12260,19735,53687,30013,330,5365,330,5365,34365,59317,29493,29503,32348,44150,38220,38220,23423,40095,14910,53317,23708,40515,47372,56212,12905,56282,52942,17410,12070,17410,12070,29835,44557,28848,2585,53452,59002,51298,51297,40730,23500,23500,40730,35047,43813,12075,47457,50782,34682,8080,12638,7141,37120,60398,58428,36340,27880,36340,27880,46385,15450,35130,26540,35130,26540,45575,39085,1318,11653,27560,41545,36050,1790,3030,21235,18615,18415,3030,27560,41545,36050,18615,1790,18415,21235,44517,60148,37483,3298,13643,47972,17033,30565,6995,42342,15205,3291,34366,3291,17703,17701,17701,43770,31435,41503,1650,24180,46855,28905,28905,41550,41550,53603,27990,27990,48665,34358,46205,26100,40270,23760,40270,23760,18653,28518,30518,23140,59917,44897,26335,2265,5010,23140,26335,30003,51637,34760,34760,59997,54782,36998,44357,62362,38225,47573,4980,20240,22766,42913,18258,35390,28842,54167,36480,13193,18115,4743,10365,36425,56007,26795,40945,6183,6188,7883,9858,12193,23148,26018,28968,28983,35863,27668,8909,27730,52338,54582,47485,31955,1235,21680,19190,25125,19438,27995,27995,2830,52305,52305,51337,17245,55028,55567,26475,59072,22790,37368,45258,3917,48027,46637,35395,21445,21445,43168,18620,12830,30650,45263,2238,10670,38093,27193,10005,11188,39185,61702,60743,32465,531,41883,43457,34325,34325,50482,47662,30975,12395,12395,11108,44763,41595,53557,25585,25585,38340,3835,11208,3836,21450,7435,39137,47367,60707,14795,52072,14795,18845,51055,15485,18695,51055,18695,15485,43055,40060,19718,50087,50982,12020,58787,34530,50257,42273,54887,38755,6425,6425,50122,30310,19965,54662,24335,24335,3110,5195,30120,10965,15238,40643,29648,23325,35018,33300,538,536,536,1100,16073,59872,56352,20690,59202,50442,41743,4315,33990,33990,52465,17770,12605,12605,35530,14800,12115,12115,49407,58277,32285,22990,1320,16073,42437,44847,50323,52388,60182,61542,40360,39432,45775,40360,51428,23685,3223,19128,30298,39807,24440,51182,17425,17425,36485,14220,49350,43635,14940,14940,29840,20160,48135,8060,7595,61482,53487,34115,14090,2893,28285,13185,55367,53412,21548,62147,32760,38885,30855,30855,48532,2635,24600,2635,24600,418,1128,1143,1148,2678,2700,4468,4538,5998,14233,16318,17028,17243,19813,22593,22613,22913,25523,416,7193,416,2695,416,418,1528,2063,5968,52573,31813,55552,2670,5870,2670,5870,19295,12458,26263,29123,7008,24930,59637,5118,18318,26858,10573,28631,28630,5875,108,568,31938,29408,35083,33587,7600,24605,31135,16080,16080,61832,44315,44315,50187,5773,36680,41205,49688,27070,7250,7250,12270,62318,10010,42422,13710,13710,9080,45133,55322,54262,5880,46662,44062,59617,62152,52658,28910,36780,36780,13755,26435,54012,53692,11068,7365,24445,10205,19940,19940,13870,13870,55842,58972,14095,17430,55677,14440,26045,44382,14440,22730,531,695,35713,40803,42547,10793,15063,45657,33315,7880,7880,19510,12610,36583,18603,41,557,1902,1420,1901,751,750,751,1901,556,1420,1901,61158,20008,17093,750,751,751,1901,556,1910,2497,2496,2496,1911,2497,2496,2496,1911,2497,2496,2496,26155,35052,31520,8348,41,557,1902,1420,1901,751,750,751,1901,556,1420,1901,750,751,751,1901,556,22135,38600,40,557,1902,13573,1420,1901,7336,751,750,751,1901,556,1420,1901,7336,750,751,751,1901,556,32453,9233,60998,41,557,1902,1420,1901,751,750,751,1901,556,1420,1901,750,751,751,1901,556,48630,13035,2895,13035,2895,22683,61132,51988,9408,11563,19743,34005,24280,43103,27160,27160,34005,32230,38647,27762,38687,31440,7370,33420,30710,54960,58092,12678,45318,61208,24893,27818,16685,24710,22638,52195,52195,41817,61647,31525,31525,38618,9393,15558,22618,38605,9310,55598,60582,29795,33425,18120,21933,25958,44648,3535,16535,59742,58632,47458,44022,59597,46302,24730,15875,51497,52117,11585,33620,37458,48347,25935,25935,11523,14183,22273,28553,29653,36988,42203,42643,49168,49278,57533,57983,58023,43963,58003,59673,56098,32668,25628,46158,38638,38640,59392,51477,40852,51387,33068,45813,25460,17860,40365,17860,40365,51427,24305,15122,5623,2400,2400,43193,58417,54192,36490,21550,3170,40885,49702,4285,14525,14525,27645,18560,38563,60685,27115,15330,6695,15330,6695,29208,42743,59967,57107,36045,28070,37945,19233,21295,463,17748,37443,38050,45012,42750,42750,43173,45683,1911,2497,2496,2496,11086,11086,3090,32688,32470,3045,26710,18010,4040,26710,3045,18010,4040,13135,13143,10755,13135,10755,59107,34268,61118,38007,5473,6688,21458,25923,26363,36398,43158,45363,54513,55228,55803,58228,30063,5943,12133,56243,22058,1258,5163,11513,20793,47138,31468,32773,20848,31018,21358,9863,7853,53573,12248,9963,15868,46958,8313,58703,42128,33558,531,531,613,1948,6208,6868,8993,9058,13153,16418,19738,24033,24413,27483,31998,38078,43178,45383,47403,48198,48438,51893,52598,53478,54343,54373,56988,57783,60178,61358,61538,14143,6548,25618,31573,11853,4038,40643,10793,43103,14458,20798,54413,54788,2713,8808,12203,60163,50888,2798,18183,4083,1768,37588,42238,54258,13478,6728,12788,32168,4903,16958,26370,37858,46782,45062,3980,33298,22845,45222,33110,60117,13115,45008,43922,21025,28857,20093,45883,32700,475,475,28468,27165,40327,50783,59563,60417,1518,55198,35478,23640,35473,32605,2203,46348,23640,32605,3020,3398,51442,32043,62347,32475,26890,8483,22983,32378,39988,42488,51848,55778,60828,10753,45338,8928,2973,14285,3245,15888,33935,11978,43423,9823,6453,37005,45078,59433,538,10053,19238,41655,16440,32548,15625,58332,48367,36980,47427,36981,1904,28148,12025,12025,11998,32058,19845,19845,44892,33005,2121,19135,19135,5938,7620,22370,52475,5023,5273,5355,13547,19473,5355,25453,39505,14650,43505,15980,43290,13470,38415,35915,5363,60777,7625,16143,25300,56902,37615,59632,50017,44527,17365,17365,54457,35570,3485,40520,40520,2121,11193,19135,19135,56677,2120,19135,19135,13875,9200,14100,13875,9200,11590,25255,55347,25255,28290,17665,58762,61055,2121,19135,44752,19135,46210,37145,14710,6608,55135,1813,14225,25005,13690,52497,57092,14840,53237,12215,12215,3665,53262,29275,24655,23535,30420,50397,2270,17555,17555,56862,6970,15373,41388,38830,38830,47447,8010,29027,8010,54292,62257,19560,4223,28958,34708,41563,50198,58223,59662,60363,31240,31240,55993,41153,55042,30170,27845,27845,31195,14600,47272,25890,1538,11993,12058,20193,23043,34503,42113,50838,56038,15560,16090,11595,44122,48653,35705,22781,22781,62027,34032,16775,16775,22640,11000,22640,11000,36140,10678,3175,1775,3175,1775,13485,43877,55647,29087,57453,10370,38835,38835,32853,29295,54018,18373,37745,668,32698,43098,43585,34033,39658,28808,6993,24718,18188,35103,29358,46390,13525,31393,19390,36540,46445,46445,36540,2185,2185,19645,7650,52792,39140,8290,8290,44027,39832,13695,22850,44650,28038,30035,28923,47828,31963,11135,25010,25010,51362,17290,17290,24185,61507,17640,17640,1138,1528,2061,5968,1138,1528,2061,5968,46395,55642,44042,31335,41555,34120,28530,14290,14290,23250,43798,51735,13985,28250,56247,635,16247,21947,42593,33510,50927,56822,3815,2350,21963,10470,4820,21885,3978,13255,60473,23540,17700,40237,23540,17700,21335,57297,50902,24155,26605,21949,23065,44577,46383,1455,25590,9410,25590,9410,29960,29960,61452,6745,3910,6745,17295,49707,17295,3910,35062,57192,22826,8935,14618,28768,51158,13000,37430,56752,12555,4930,12555,4930,49337,12275,27195,27195,36070,11430,18483,29390,31830,46160,24660,15630,40737,31830,26375,9273,26610,40685,26995,15225,8455,35460,26610,40685,26995,37950,15225,32070,19300,51342,24775,4715,47647,50547,46400,2225,28260,28260,17638,41898,60403,131,131,15410,53007,8148,11775,43758,45787,15107,640,640,17620,45580,46757,10858,58263,60078,51660,7130,4450,19880,2499,10296,10296,36976,19055,906,906,37673,27473,31055,57453,47247,50917,4098,25465,48058,816,4158,3280,60935,59322,34988,48328,54948,57353,57523,7973,32983,60553,14458,27295,14445,35820,34108,34138,39268,52308,15818,26808,24610,31635,3138,40563,830,44788,57907,1465,21068,21268,42998,57853,62062,4855,33995,20798,22175,32062,2843,22175,44105,37538,58347,14023,7375,7375,57413,1278,11408,18858,22568,26928,40348,41008,42803,43253,44783,45308,47313,48248,50868,52433,54288,60503,52008,53498,35108,60815,5494,4521,2510,5492,19588,19593,41728,43933,46583,49153,52183,61068,23648,5535,54132,13938,31223,8835,11008,61320,27440,38970,61028,26715,62072,7410,55582,31445,31445,36145,36145,9315,16540,7440,18951,13138,13143,13158,40783,5163,51298,5248,27088,27093,27098,30088,32983,60553,48283,51273,57867,59512,19943,29083,51293,58028,24718,24450,55515,18108,20953,23813,37763,54223,2993,8373,18133,20893,26618,32423,35168,47998,50943,15565,24475,58577,19958,49513,60940,37393,30085,48277,30085,16030,480,5562,8318,10458,23545,20875,15252,23545,20875,18310,4455,5888,9513,5886,22855,8968,4150,35888,43258,21905,1623,1023,2408,19118,24475,30145,9423,19703,22678,25488,28143,45028,46308,57017,61877,50542,25090,2538,28105,5420,266,4222,4221,31530,1620,10745,52315,29205,15370,481,5562,21996,6540,40020,20110,10890,36495,6000,7675,43540,39010,46622,25090,1620,28105,29205,15370,6000,10745,6540,40020,5420,266,4221,52315,481,21996,31530,52837,20110,10890,36495,7675,1021,2406,19117,42925,1021,2406,42925,28993,12218,12223,17543,26028,28978,28998,16995,55332,48992,35215,5330,13880,43545,43820,39275,31060,45107,7710,21988,21998,30175,54677,7398,15373,54658,8265,40890,10880,15803,54918,54928,54053,20088,2570,16433,24813,27713,2571,25595,21995,45008,40740,11853,10753,36543,8963,26825,47893,20006,45235,13885,13885,21630,1590,34793,815,1158,1156,1156,13978,20490,20490,18950,10658,10663,13148,27565,33065,33065,3293,36545,4206,4206,9596,9596,48332,19956,371,371,3563,22771,22771,4511,22776,11115,11115,11120,19047,11121,19047,11121,19047,11121,11121,14341,16045,2508,19049,54053,7636,2901,7165,16140,16140,7631,44271,25661,25661,39546,39546,22811,17171,12615,47855,57637,306,416,5886,1021,5671,24855,9320,58128,15255,15255,306,416,5886,5671,23830,14350,1021,27405,47817,1665,35825,45735,48288,17228,56587,52917,46837,13438,34992,37632,59250,11435,30880,4928,10088,11203,23058,24190,25513,28973,31618,34143,41903,59218,59352,5571,4500,305,415,5885,1020,49043,61643,5670,10088,12570,5571,4500,305,415,5885,5670,1020,13040,54507,14815,12570,25978,14355,2556,5497,5496,5496,25200,2640,41745,27000,38095,27000,38095,22795,57997,4515,32075,22796,308,418,5571,4501,306,416,5886,1021,5671,12571,5571,4501,306,416,5886,1021,5671,12571,16920,9050,10058,18393,32123,20460,32610,47217,50217,3205,32610,61030,20460,4246,46747,9343,11053,14018,16768,16858,24673,48618,55608,22415,38168,1031,965,1032,7210,1031,965,7210,45622,40657,5113,20215,9120,61692,5291,8912,5290,5290,10095,41310,5955,31798,1755,29632,30483,57337,38710,11715,41358,41413,43618,46253,7910,44160,15840,6495,61562,31275,29627,16598,52862,43563,46582,13620,13620,33400,51438,13033,29535,35605,910,12460,61972,40842,31450,39623,53353,60382,6408,50497,21723,6515,10555,8798,31238,33288,34008,34018,36693,38483,46553,51710,17170,25165,21385,37018,59117,55882,41750,405,1425,51710,55267,49670,3745,3745,34935,12535,12535,5145,4330,5185,53787,335,1683,16252,23683,32313,57482,54053,29377,6190,15540,14351,18465,52017,58753,37240,21773,41028,59042,45407,15670,32480,32480,15670,46840,46841,26940,6830,27735,42982,52558,29635,37800,18125,26628,45372,60053,5540,16050,50042,53178,5725,22298,58447,9660,57032,31610,31790,15920,9728,50032,34430,56083,6835,13890,13890,9205,9205,39345,37362,29640,9590,48377,23602,9615,49257,55722,1648,32223,12608,23653,23673,26493,2075,51138,38207,2143,11025,50447,13375,495,3347,6803,10633,13018,18388,21103,24103,29715,29715,15493,10131,1375,16257,19060,14405,49573,61168,14105,16690,251,737,4240,4240,1908,6198,2705,785,11513,9805,5913,17318,40925,4516,4290,22300,51740,27783,59607,61377,51103,6170,40825,39280,4390,4460,17970,36250,5465,5465,37920,44482,58098,42262,3190,50957,21808,31868,35013,54768,60368,61953,54923,20013,11,11,15718,35728,21483,49507,23575,6965,20013,10590,32692,10610,41370,36345,41370,36345,58792,13190,13190,57157,2610,36500,36578,24935,36350,53347,14735,14735,12930,11030,43537,24860,21715,51507,17520,37710,24340,12745,20995,45585,3101,21118,20853,49682,57358,42043,39748,47097,53122,8901,58692,1483,25678,3435,36967,16925,52897,6780,48805,9620,9620,53342,43550,25280,59302,39783,57253,3303,32330,52527,30180,1815,8693,14915,14915,34995,40432,10838,21535,21535,45402,57278,1158,1228,2111,10703,29758,40748,43018,48212,48293,58073,29037,57922,3715,54432,59732,14810,38557,1155,50237,54732,1225,37597,47417,56717,47418,56662,57292,2110,14810,3715,1155,1225,2110,36998,49842,19065,27445,34513,36558,38690,12165,20365,1565,12165,20365,1565,61717,37263,62037,593,2593,5708,9143,9153,9188,11358,13798,19418,19443,22323,25228,28088,36523,41508,41518,46343,48998,51968,55218,55223,61003,61618,7228,41600,14500,18040,21850,2480,9810,37337,16750,16750,35740,10118,32047,54017,2675,7300,7300,2675,37955,48168,37653,209,22645,206,49207,40862,5626,15805,56188,5293,20203,5546,8915,8915,12805,2405,19117,54413,11440,45138,6543,20773,20793,40348,58995,49083,11088,49037,16835,37925,21560,21560,40205,40205,46987,22883,61182,51870,49927,1875,8308,22363,27508,41487,60258,6133,7733,20248,39798,47138,54788,51547,29515,780,31795,31795,37010,52155,250,737,4240,16515,4240,16515,251,737,4240,4240,24665,6785,8470,23300,23300,61243,5499,2555,5497,5496,5496,8914,5710,46310,55192,55563,27740,44407,3310,7445,16755,7445,36785,16755,33115,51347,3050,6860,43225,27300,44132,1860,10985,27533,7083,18918,24638,27513,27523,30513,33313,45850,10985,28350,44347,9050,17000,17645,21610,21610,15910,60702,7415,8048,18153,26613,26648,3528,4373,5828,16808,27503,28583,32923,33993,18883,27745,33515,22643,25568,28408,28473,31468,36913,36943,52463,61123,22650,25233,37015,37015,13895,5735,13895,5735,41848,4465,4465,50008,26275,23233,49697,40960,39952,11915,14505,47412,39350,61862,30185,12380,24195,54952,21240,40275,25285,25285,40275,4590,30715,9815,47197,51665,39695,39695,14993,61532,23783,17193,3743,6643,15143,23898,24298,40283,51003,56408,57248,58678,60543,61038,62378,49583,38128,20513,28738,28993,26568,31118,50303,26418,46668,17193,21278,17475,6310,42458,50653,10540,47517,10540,6311,7715,12515,23375,12515,23375,41680,36908,5541,35507,39355,53032,50768,27305,34508,56177,52438,14110,39190,59687,44115,31200,20295,28800,20295,28800,36255,44678,45827,28060,2556,5497,5496,5496,2283,34940,18548,35063,51298,23873,10513,13038,24148,29943,32748,15553,18433,29998,32773,42968,165,5592,12453,60122,27220,27220,29173,58562,2345,4201,4200,138,23678,29368,34858,38158,44453,53813,57488,57803,57843,57913,58013,59208,60338,15728,7753,60208,29568,13093,17810,48945,13958,39152,33023,37960,12860,47597,12860,35305,166,5592,29057,45652,46737,28060,28636,11094,25338,25772,17560,17560,545,11092,11091,11091,53017,47067,61587,29245,29245,2160,37088,17300,17300,47162,8906,8906,4355,22420,30315,28110,23618,43612,2680,53207,49677,28723,27650,29065,34357,22655,20808,24200,9175,49012,14923,34843,32395,27260,15148,42895,6158,2713,12063,37733,13950,22425,13950,22425,21768,22510,24390,7420,7420,4985,28636,49545,9055,9055,41210,39860,17480,59277,14495,14495,41215,43858,28635,24528,35220,56437,52592,49802,31205,4201,36790,47962,7955,8585,5545,8915,5546,8915,8915,8915,8919,103,52098,44397,22390,22390,50787,57367,56642,61305,42797,60442,35885,40620,35885,27375,40620,53887,54073,50922,30725,1605,8295,26135,8295,26135,53912,45207,11035,42457,28355,8760,43668,60923,60945,62123,41080,10268,3205,25948,27347,52112,1700,23718,1868,9523,9280,19885,16930,46303,56333,59007,59438,45052,44872,810,55962,57452,60078,57952,50883,54157,51157,46015,46015,810,54852,49557,56457,57067,53192,22885,20745,25872,32645,58183,55525,57727,61030,2645,52078,54837,59697,27850,1023,2723,4408,4753,7783,12708,13878,14513,17308,26568,33383,39668,49043,52943,61643,61948,34513,28425,4935,32915,15428,40667,25015,25020,18205,29330,17910,30620,17830,37805,25015,25020,18205,30620,17830,29330,17910,37805,5200,43123,33940,41220,61752,28595,3448,7450,45935,51207,23180,23180,18188,22868,37688,44092,58112,40980,57702,9173,9183,39078,42498,31585,56368,39145,31585,37312,39637,18505,18513,54563,48128,32815,27570,6,51,1430,65,566,4245,205,30,1431,51,565,13570,1950,51,1430,65,566,4245,205,30,1431,51,565,13570,1950,56553,9983,47883,12420,12420,38490,2995,33305,19775,43407,52277,39090,12170,1023,28535,9945,55057,59648,41932,34565,34565,2080,48017,25700,25470,21775,30595,18700,35745,23030,23030,52132,16723,18890,57853,38100,10130,10131,31140,14360,14360,47622,4360,4595,20168,19780,61202,31,14361,23390,38230,41678,61015,27005,528,15683,24338,58843,22438,56487,21340,24455,11708,52488,2005,57933,10210,53923,8603,40830,27655,21245,35000,19043,49178,8795,48760,8795,48760,60512,57718,56517,28867,43737,2355,42263,46562,14230,14230,5890,39062,1938,18058,920,36888,30885,30098,32413,23938,27010,18715,7045,21318,20915,12890,35357,14530,16570,43992,36720,46908,47922,42612,37477,1131,16262,1130,16262,9588,36973,4493,14333,22748,55663,1131,16262,12175,10275,44742,58433,11600,11260,40895,10915,55977,57772,60327,1570,44582,56597,37625,25975,21250,900,14780,21255,27855,20115,7680,900,20115,37625,37662,25975,21250,21255,14780,27855,7680,59057,46315,19823,3115,48337,33853,11485,11485,11780,45715,31068,12838,57197,44932,12620,43007,24235,6578,52812,26183,37423,44988,10113,51298,61250,1603,3288,6323,23398,17005,34543,21253,27543,58398,59558,44387,19515,26290,26295,26295,1705,53837,20615,20615,22660,47612,9748,12093,12963,39333,39602,40198,46593,48013,53453,56288,57518,60793,27213,10683,35503,20858,12733,5113,96,29327,4645,54398,62368,133,4778,26962,96,47222,948,1098,3013,3033,5478,12398,13078,13238,14968,17408,17493,19423,21078,22248,23483,31118,33013,42423,47478,49013,54578,57378,10758,33048,5963,19970,19305,22198,27963,7720,7720,30730,27453,45967,55757,58152,43705,50793,27885,6135,17403,33398,52608,53028,47213,13273,593,7228,4128,7120,41868,7120,51453,29132,53657,45960,31586,31586,29823,30648,31728,35213,36728,37408,40568,50023,50373,51568,52203,57243,57348,57398,58588,59373,60638,61493,8203,37428,15498,56108,2258,6668,8383,15593,54548,42338,30303,53383,60433,60613,23708,60473,27473,26808,40563,57413,3103,10838,23233,25948,33383,40968,6398,54893,45843,39818,60208,103,17718,42408,50098,60738,61403,4658,58053,33073,49638,32113,57223,57793,57808,22673,4998,41743,36970,36970,2615,28980,2615,28980,27225,32553,10425,2275,8808,11835,1043,4158,5418,10588,11338,12883,13123,13783,18163,18358,18528,18838,20968,26298,28138,32693,32888,35583,35648,35668,37373,38183,38263,40718,40738,40768,40778,42998,43048,45593,45743,45788,47653,48217,48252,48278,48283,48308,51227,51233,51273,54678,54693,57992,58103,58203,43487,31127,15142,18160,14955,6680,12475,16023,5016,51372,6335,48007,20585,14965,26432,38147,38092,32687,13140,4223,42592,57932,4825,54727,31982,54992,2548,3725,10160,21090,5335,8050,47462,35763,60552,60542,54547,45287,48152,27047,40592,5016,18160,14955,6680,12475,6335,20585,14965,13140,4825,3725,10160,21090,5335,8050,4968,45757,58003,58117,6876,6876,13195,12828,1043,1655,26788,44733,47943,49388,53378,54903,22428,526,526,45612,56802,49382,378,558,743,1583,2553,2813,3333,6378,10218,14898,21238,26303,42942,45783,2198,8563,29213,34868,37523,12093,12091,22800,20565,22801,39360,333,9555,23031,60950,53997,43713,53417,9210,55457,46127,53072,42047,19785,30125,6040,29077,20575,53457,15880,35433,48810,61222,685,2503,3785,5550,8920,8920,5551,8920,8920,12863,18208,18223,26713,29718,40528,50387,23973,18420,18420,15545,5551,8920,8920,48422,20695,61628,17868,8520,4238,36991,35033,42962,3625,51277,48287,36990,52647,9338,41793,47672,12180,25600,25600,29910,59673,16055,16098,16618,20018,28663,1315,1315,7510,36355,36355,7573,12103,25348,25843,27978,29793,31373,37438,39993,44533,45748,49793,53058,55148,55773,56703,58428,58783,61413,38038,36448,45548,47398,28663,32573,44088,4563,58308,40218,36213,3588,14418,40243,25638,53078,32863,47573,41903,6158,35433,48568,56973,20018,15423,58463,9928,50748,32368,54648,11733,56223,56558,18928,30363,45143,15303,17498,5090,35640,32920,32920,56637,43205,43085,30495,15455,21088,12335,4110,37722,28430,23690,29540,33803,8483,8408,23690,29540,35610,46530,31988,59577,52912,33430,49217,19650,6975,2430,29965,5453,46535,46535,60522,14535,30600,7810,7725,7725,7810,56867,25895,59097,23305,56687,34068,28000,23305,19565,15908,22810,22810,44442,16650,47593,850,4828,5568,56827,57942,29720,10100,36055,34697,34742,8045,2280,10215,17865,15270,29720,15270,10100,36055,2360,38848,18920,35972,8045,2280,10215,17865,47503,12120,37222,42758,3720,43345,60820,39942,27420,54482,47967,55462,18023,29115,35058,59120,50733,23617,58765,37973,52082,33645,33645,60770,33190,8100,30638,350,42937,57607,6568,24068,29443,35103,40363,42923,16445,42782,6790,59842,35465,31687,55688,38650,12935,60202,60807,40867,41618,16628,48743,7263,19273,37493,40493,27183,35253,30013,27543,47478,8073,42013,3388,6873,48327,1330,1330,5895,20725,20725,6950,13235,30190,30190,18710,16450,58212,41960,57558,34055,34055,57578,27310,36150,36150,27310,41977,52668,52907,5798,3250,11720,34610,7915,56397,4760,5790,62032,2561,22540,17160,12295,20245,20245,30350,8950,62057,42172,25900,25900,61667,22115,20292,44487,13223,13233,15728,41163,25940,42503,30980,8065,22305,39682,23278,4415,8525,43410,57047,56512,5230,40848,61282,35680,60762,15675,7000,21830,43428,10615,26615,1720,8620,1720,8620,26615,26545,5853,7563,19763,19798,31403,46220,34060,26895,59472,28640,3490,52762,1495,62207,44165,52010,8590,44343,7140,6935,3820,4210,4211,12080,11163,16088,806,16267,16266,51955,16266,805,16267,16266,16266,5395,25260,42532,47512,56617,35992,29070,29070,34765,34765,23797,26672,3950,12385,61517,3950,12385,30735,6670,35618,23185,23185,5601,34785,59783,27600,24345,13530,32707,20300,41528,30500,16760,61217,3095,49787,28255,28165,16840,9975,42353,13380,4008,26788,23983,37918,48302,125,2532,5595,5595,126,2532,5595,5595,425,757,7815,10430,10650,42552,6308,29073,61723,62077,8653,18965,37020,34255,39433,43350,41850,34255,43350,41850,52392,22930,22930,28115,6228,62313,28435,28715,40007,47312,53297,19708,36742,49967,49142,36155,29733,59053,14390,44832,21390,25308,44767,52325,11840,30860,40985,20250,12762,36290,46020,21703,30443,58018,29183,22063,27723,28623,33773,42713,47498,48883,48953,54273,54898,56733,59228,60243,20068,59033,21548,48653,25058,44758,49783,12973,23858,6128,42243,59187,60040,52708,18380,15400,47362,39997,40137,44852,38150,24160,40318,39722,16655,20805,20805,60722,6,51,1430,65,566,4245,205,30,1431,51,565,13570,1950,51,1430,65,566,4245,205,30,1431,51,565,13570,1950,6,51,1430,65,2656,566,4245,205,30,1431,51,565,13570,1950,51,1430,65,46102,1518,2038,2638,3498,3513,4178,9333,11503,2656,566,3483,4245,205,30,1431,5,51,1430,65,2656,566,4245,205,30,1580,1431,51,565,13570,2658,1950,51,1430,65,2656,566,4245,205,30,1580,1431,51,565,13570,51,1950,565,13570,1950,6,51,1430,65,566,4245,205,30,1431,51,565,13570,1950,51,1430,65,566,4245,205,30,1431,51,565,13570,1950,2410,3327,21515,13395,60587,27208,10738,24533,30395,6933,33025,10820,10820,33025,558,41797,19425,35790,25480,48162,4578,22743,49788,15810,14450,9950,18385,8870,18385,8870,2863,12508,59963,3308,16773,9203,59683,5070,17608,3840,26265,43113,41660,49517,1550,55982,10475,15815,40408,10475,15815,37352,60717,30985,26830,30985,26830,14820,55062,17085,17085,5508,35890,2785,2745,43983,12603,54023,26987,35750,52653,56072,7085,19740,54872,7085,19740,35128,60197,53778,10730,3125,15965,10970,42955,1345,15720,9725,52822,41465,20463,22310,21980,160,4252,7983,7993,161,4252,4733,1355,54728,14830,58400,1780,28641,4530,43385,47242,25980,25980,11785,52522,14890,2735,2735,43295,18830,39178,18045,23583,40402,53902,31977,28935,38235,52330,26675,38235,52330,26675,48815,55437,3055,3055,20848,22205,24478,32030,57447,50857,935,13333,18963,28133,49532,51918,54282,45495,22843,49572,45495,29495,4765,57627,25477,49088,28673,62007,46308,51687,39015,39015,54883,61918,49657,55282,62047,61622,45017,38890,62197,38890,38403,40638,40968,43273,57860,18425,60880,376,561,1936,376,561,24285,1936,28641,18895,5750,56048,9625,51930,48820,26140,30945,38760,61957,9208,33845,43555,43555,33845,22180,36732,40103,22120,38655,42665,51960,56653,61728,42900,730,1916,3292,1916,33775,21345,40777,24603,33780,43560,30890,33780,43560,30890,48642,58882,60955,31340,30895,60955,31340,30895,17370,17370,15985,16718,1060,19365,60830,48885,41375,34640,34640,52692,27810,43997,36430,36430,30530,17685,3130,6300,54848,44763,3405,11313,25053,25058,38738,38768,41428,2935,19455,36360,59722,2765,1983,7318,16613,25148,27958,27983,27988,27998,28018,28043,28053,28063,30928,30938,30958,30988,31018,31033,33848,33878,38798,38833,41493,41498,41513,41553,43788,43793,43808,61353,50778,26543,40443,25025,54692,21455,25025,21455,28835,33785,17650,38500,55215,55215,11156,58197,40845,40845,61772,18850,30040,22805,22805,25290,41758,43418,42122,22590,22590,38895,39365,940,16272,1805,11068,37285,47573,41100,41100,14900,14900,20520,4680,4135,29188,54937,3730,3730,2523,13735,46320,46405,33790,32650,31738,35523,28645,19610,19610,7820,53842,30195,28645,61687,42770,17785,40662,48562,53462,24350,10655,24350,10655,1200,46410,36505,38765,36365,36435,36160,36505,38765,36365,36435,36160,8130,34692,59832,33520,24370,50522,41650,10240,45688,19195,61617,23395,34260,4030,41650,23395,10240,19195,34260,4030,38977,28646,8933,28646,41922,31723,13625,27500,27500,49847,36370,14798,41762,60157,26680,13955,26680,13955,57632,30625,24490,62157,45185,30090,35400,6398,9413,11063,16683,25298,31333,35558,41533,42828,45453,46542,54873,54893,55713,25973,53178,10503,2875,19143,52778,19388,45282,550,50312,29215,56830,40025,13368,62372,6500,22695,2436,38560,16958,47827,31960,25485,20808,20165,54397,27450,40317,23345,10280,6630,46080,20525,26405,7012,6735,12660,29650,47402,6545,37585,10050,32110,47942,37435,24750,8015,10170,12425,29478,11055,23698,43495,59802,38570,57077,2875,28440,35360,13145,61265,11920,28440,35360,13145,61265,11920,2100,47632,52050,34960,12767,23335,18130,41855,23335,18130,37527,41855,550,17775,26160,10045,10315,46415,29215,15055,1610,26305,1610,26305,56830,34672,17250,17250,29250,53827,53863,59922,7960,2720,14475,7960,2720,14475,643,37622,53802,40025,3143,57587,38900,30950,38900,30950,7920,59747,29845,6500,33320,23910,37988,8390,6700,8390,6700,12440,22695,33365,34700,40372,20165,42490,6630,30240,2436,20920,8210,46065,29850,29500,46065,29500,29850,17735,23340,60355,6465,35340,26220,27535,27535,26220,23280,32245,9665,40450,8370,40450,9665,8370,33405,32130,23835,32400,45628,32135,20170,25790,40075,38560,46420,27015,13445,46073,7115,49693,35980,31960,28170,28170,22185,58750,22185,58750,7825,7825,15460,25485,12400,26445,61270,47897,24428,31448,55587,60188,46075,29255,35495,60625,32180,40210,46075,35495,40210,29255,60625,32180,13200,41287,15110,10480,7773,12008,14528,19745,44563,50843,45605,38565,41380,6355,41380,6355,17740,18595,61722,18595,30955,30955,51875,51875,20925,8090,31983,27450,46425,42142,18335,49095,40145,15290,29970,42905,40080,4165,32730,42195,12915,47860,43265,12915,37930,47860,43265,5703,24015,56572,54337,15635,40747,24095,59692,57732,58502,23345,10280,6325,630,45092,59797,17928,56937,26325,23950,15860,15860,12340,52797,3760,46080,20525,24495,26405,10190,6800,10190,6800,17890,13577,48378,54722,21555,27575,41385,1095,1095,21555,27575,41385,29883,1660,49302,29210,29210,24745,57237,10447,12660,29650,6545,37585,10050,37435,12835,24105,57707,24105,12835,24750,8015,10170,32110,6735,12425,6600,48177,8555,44170,46025,26310,13365,13365,20465,46760,1290,57827,43912,6360,33525,27890,33525,11055,27890,21500,2865,24615,37750,54427,37520,37520,22995,52093,43495,38570,54042,48830,11155,7948,24395,47552,45632,29045,59972,17368,23465,48067,54117,35227,53467,60112,17010,46927,14715,36900,34647,17010,14715,36900,27848,38487,25030,18900,7685,47017,54847,18900,7685,25030,2685,11108,29195,32095,30408,27955,27955,31987,8120,14235,25170,22700,25220,52107,29220,17915,8150,17915,8150,22430,31747,42910,26450,10535,10535,42910,26450,3930,59777,26652,20175,20175,36060,43325,8940,28445,28445,25265,365,8853,16277,8851,8851,14320,1113,59827,52257,12345,25666,25666,17643,15585,28005,15585,28005,43725,43725,37265,42043,16695,49403,5760,43775,21115,13360,21115,13360,15230,21970,14805,39983,48598,50213,58087,22515,27265,41105,16580,34625,17375,21358,25175,38420,7640,23050,23050,41103,23605,40455,31290,29725,36165,36165,723,21958,10285,21260,44143,13900,7408,36510,61112,36905,19750,19750,36905,56167,20775,22668,59443,62273,25035,9120,32405,32405,47548,26165,18230,45190,26165,18230,18008,57468,40625,40625,45190,8105,56843,21660,21660,36515,4475,14655,55742,61300,58058,43353,51267,56452,57503,20133,23190,36960,61432,29545,8430,8430,21000,21483,24968,47082,25665,25665,43092,28985,11968,61477,58857,43367,43373,51567,14568,58917,38273,42037,55172,59643,38245,34330,38240,36260,7730,37985,6980,13150,38155,35973,9325,34330,38240,38245,36260,7730,32820,30425,37985,13150,38155,6980,9325,22735,25632,5150,2436,2966,2436,2966,24020,14115,10078,50377,9250,11870,49658,9415,8924,3294,44758,34805,54737,19996,46832,28671,1916,3292,34383,8143,47598,6200,58888,3255,53937,15295,2285,15295,2285,47618,19996,46832,28671,13345,59587,23405,11083,48568,42297,56137,1916,3292,1915,3292,34383,36850,49998,3635,15990,36375,56042,33700,5138,8873,36585,56372,28010,23460,15490,15550,15490,15550,38310,60637,44542,45392,22595,30655,581,581,47112,56098,583,51487,6110,6110,42463,59807,34010,9690,56297,28793,8695,38732,55733,57787,18033,30233,41027,23195,23195,40990,34,60618,61613,9883,22860,22860,25670,25671,59162,20180,47008,64,26,377,1435,561,5565,11210,60,105,106,5600,560,106,376,1435,561,5565,11210,60,105,106,5600,560,106,376,26,377,1435,561,5565,11210,60,105,106,5600,560,106,376,1435,561,5565,11210,60,105,106,5600,560,106,376,54612,26,377,1435,561,5565,11210,60,105,106,5600,560,106,376,1435,561,5565,11210,60,105,106,5600,560,106,376,25,377,903,1248,1723,2288,18078,1435,561,5565,11210,60,105,106,5600,560,106,376,1435,561,5565,11210,60,105,106,5600,560,106,376,27380,21910,42633,14918,2370,33345,3790,32142,10780,19310,52030,18630,54408,48297,12203,25998,23588,36458,34378,14365,14366,34378,19976,19976,51572,45843,7575,54762,49587,49117,42835,2023,3518,11508,14263,41893,12653,2403,19975,52888,50238,19975,32250,35138,53273,38718,46573,1399,22315,7948,26733,26,377,1435,561,5565,11210,60,105,106,5600,560,106,376,1435,561,5565,11210,60,105,106,5600,560,106,376,24940,51707,4550,4550,46773,52972,44067,42913,29718,33960,46138,19315,41392,5830,26455,29975,38425,48102,8215,45158,47538,5015,15375,57052,61552,26460,12030,12030,7335,4420,48958,53197,50710,31245,15948,35935,1220,14346,25193,3913,23168,15500,17575,17575,43645,13733,55242,25490,55102,56992,61232,36295,18905,5118,8607,23448,50593,40208,725,1395,1395,21463,1065,51258,45288,45838,54588,60333,36003,30068,37768,30573,18058,3883,35953,46453,6153,26053,38318,39213,51648,53443,61963,24523,44463,38618,32563,10825,44175,5300,13400,28681,43650,33705,43650,33705,8138,46702,43518,23200,30058,15693,3145,21520,63,44682,726,1395,1395,726,36923,39478,1395,7315,18635,1395,18635,7315,4650,55050,38143,41757,46753,45690,59837,26775,32433,40357,50978,1275,43062,3000,15640,12560,1275,3000,15640,12560,6220,50303,3985,24115,29178,35540,9670,55972,37158,25705,50027,9863,20120,31755,20120,31755,38002,3060,2290,23793,29543,11245,22260,46120,31640,39818,4735,9060,38530,40573,48405,33195,15040,42043,51463,60063,1433,11203,17975,4013,49392,39225,25378,51008,12875,1360,54733,58743,5103,29363,29963,60208,11190,25675,4175,17175,13060,32767,59082,10990,46722,11190,34435,41235,25675,4175,17175,385,16282,33643,30200,30200,386,16282,7278,19268,24928,30833,30858,46173,48647,13060,25305,3495,25305,3495,14480,59382,19570,31302,103,17230,6230,33710,7830,12085,20270,9695,12085,20270,7830,9695,43982,2590,7990,23915,7990,16845,21985,2590,23915,47027,10620,48083,58157,43655,38315,43300,38315,43300,53772,30280,21570,17705,45802,1850,298,578,2243,17718,39968,42408,42683,42763,47903,51678,52658,58368,59853,61363,61833,61828,48163,45003,49323,57128,59878,51408,14128,16908,18423,26418,29753,29993,30343,38173,42818,44748,48298,50963,55198,55283,55613,57178,57258,27385,36075,33435,24780,60802,48482,48470,27660,19395,18135,17015,14240,30660,28998,14370,52167,18855,21710,18855,21710,6175,30990,35310,61738,41560,48890,41560,48890,3610,25495,42840,26170,11755,14905,17020,38535,16700,16700,10975,27750,23920,23920,3543,11673,14308,17063,22713,28388,39523,25408,20036,714,61788,510,2537,16287,710,2536,710,2536,36265,11373,48735,5665,24945,24945,36910,12625,12840,36910,12625,12840,5755,13330,5740,5755,13330,5740,10980,61577,10905,51757,40658,14723,55595,40750,55595,31328,27200,57833,33803,50642,18170,33285,42965,18170,33285,42965,48950,48950,58715,33200,55807,33120,55260,31223,18765,34335,31543,34498,44983,50928,41810,60995,41810,60995,5733,5743,7378,9198,9223,9348,13908,25258,44607,34125,34125,55470,55470,22435,22435,59572,35840,45108,19790,5430,15383,29655,60282,16973,45845,34945,60960,34492,39285,61388,14718,38345,35845,42092,34185,21858,51093,53088,36795,34185,48975,19273,13535,5800,45500,26038,7655,46948,18430,15680,18430,15680,17180,13888,21635,29855,25118,25123,25138,2575,4920,19140,45112,19140,43252,6433,6438,23458,59943,44927,40125,40125,33945,33945,24090,45042,39050,17958,58872,20185,18805,5190,32525,9215,36660,36170,27505,51,28295,51,28295,36170,27505,24205,17895,17895,52562,2460,6913,27895,17380,15970,21865,55475,18233,57008,13305,27315,32485,24785,17385,26703,43780,21060,43780,21060,50052,22440,6798,18260,61423,34448,32825,5673,2940,5100,3395,36080,2940,5100,3395,5671,10245,16292,37577,24120,38575,1840,37540,37540,1135,51212,3035,40525,40525,28095,26720,33125,1841,24460,855,16297,29258,40222,42670,56387,50492,5900,22600,30740,33530,47822,21575,51470,41665,39172,56117,21580,2170,38350,14120,5835,14120,5835,22398,52122,15915,20370,19410,37025,39727,49627,51607,26620,12125,27510,26620,12125,27510,47787,56652,47050,47050,5905,33310,33310,37030,13290,28360,52432,55542,43443,16850,49147,60965,12360,41733,58827,58832,47527,62017,60092,45132,34707,39967,47902,59852,53942,1226,2238,3830,1226,3830,1226,19890,1226,3356,11790,12430,20530,20530,23358,950,16302,1796,1795,12993,26380,24465,40460,43212,2955,38905,18788,7688,31455,39890,4303,19200,4328,10133,17953,20273,20573,4326,4326,5680,25985,47968,30995,32530,30320,48930,51993,30745,8755,61298,6265,28015,47297,6265,28015,28265,54333,54333,37503,753,21915,40018,13220,6880,13220,32535,4105,34915,50878,17025,17025,52732,48895,39737,53012,18910,1115,17030,42112,28540,18910,1115,17030,28540,42442,50342,61792,49717,151,1442,150,1442,7813,7833,7863,23103,40900,53267,27285,151,1442,15335,58082,50613,40197,18050,39972,19320,3615,54353,57798,1740,3943,40433,34423,2325,35302,20643,50552,57320,57320,25365,50372,33030,57622,32022,45527,48587,45432,18265,14660,56092,38770,45975,26625,23765,26625,23765,47058,52482,52435,52435,25500,6563,1416,16935,46328,23285,10595,5155,5315,14975,31895,30493,54858,29860,56592,3210,13552,16940,37503,42597,27170,36175,53922,50793,57042,17120,15555,27170,36175,45797,8745,3540,20375,30800,8745,20375,3540,30800,17120,15555,32050,32050,32615,46,1932,1445,291,290,1445,291,290,32925,45,1932,1445,291,290,1445,291,290,373,3825,25540,10330,49422,50817,3945,24290,45742,21368,33330,8840,19148,11007,33370,33950,34153,50392,40823,50692,62048,54627,56973,5040,3140,5040,3140,14665,29915,30400,30400,54993,4045,53630,35405,3990,10293,3990,57353,40652,6505,6505,35410,18175,11605,58327,31730,59102,55825,61742,55825,32830,49908,23205,46230,6915,7998,8003,12308,14783,24865,34218,46765,37035,28668,42403,52833,8493,9540,45418,45333,48255,61738,56917,12565,53892,133,47467,28668,48592,26550,37990,56467,54643,58288,60548,45147,50733,57882,57953,60097,5285,11097,59497,11490,10121,10120,10120,5250,16307,47473,32418,26555,9373,10578,10898,14248,21613,29323,44263,60163,48208,14148,20883,54668,12943,34793,30963,18342,4963,41042,50697,50067,38110,1028,28915,44637,48937,2650,8530,13298,11365,35068,17035,41057,35513,19980,28193,54417,60402,35012,57577,34378,57892,35512,43927,41240,24210,8971,8300,38910,33350,8956,58572,21733,12640,8955,45388,60710,53963,235,4257,8927,26093,8926,8926,236,4257,8927,8926,8926,14748,34653,56508,36847,46813,41488,36520,36520,48835,40410,25545,37107,40225,22520,8635,16083,59907,2395,19981,24950,44045,37737,29228,8073,56883,58433,7885,7885,10930,10930,39375,3301,3301,55673,35618,13978,50577,49892,51862,20013,20018,25668,43710,43710,21008,35978,18733,15045,15045,39237,9495,20013,20018,25668,53607,40407,44947,13975,5985,40072,13975,5985,39867,35037,41262,29395,57542,50877,51437,533,20810,20125,49603,55432,31000,27455,20198,12713,45773,1350,21185,32835,32835,23840,18088,57592,61902,50888,20780,27638,53503,21590,6925,21468,42628,29920,58967,48485,16103,23210,41120,41120,24515,7455,29505,7018,33535,28413,34263,36903,39438,44138,790,14278,16312,12185,12185,791,16312,51302,32217,50793,16455,19795,16455,19795,4740,4740,40785,47578,12633,5783,14980,61767,16460,31005,31005,16460,62042,51243,43022,43187,54517,43182,6985,24755,17335,28122,37097,37130,49708,39343,52882,9755,52677,61075,57338,38115,11610,3299,37400,52160,9560,53407,47152,25370,25710,10125,10518,32638,45598,32613,33650,21352,45728,52782,34650,14153,34650,39802,8395,13653,33583,38633,49152,37040,44320,41470,18082,35158,52613,42702,59927,29745,31995,34920,21800,48145,34920,42880,31995,29745,6720,48372,15423,29633,27075,52147,12328,56593,46593,59167,61623,29800,44455,44455,28650,28651,50755,44657,27320,30665,29660,48537,37865,706,24400,12538,57072,3580,3580,12405,51432,37533,60318,37843,33915,35230,43023,35965,46235,58670,41605,36302,19348,46007,17435,7460,49762,55302,57043,16513,19205,41245,19205,41245,256,3297,7217,3296,3296,3296,3296,3296,3296,36180,50923,50918,55208,2798,13358,19895,19895,42192,46165,53227,39380,39385,39380,39385,24143,40688,58477,7853,57977,543,40470,4348,36185,255,3297,7217,3296,3296,3296,3296,3296,3296,49652,4868,26288,445,11217,44928,53573,17780,2218,4555,345,3302,3301,4260,3301,4260,28545,28545,26725,27460,49048,30380,5105,57963,3500,1145,16317,3500,1145,3735,50687,18210,45888,26560,32540,38380,13010,26945,57497,48460,26420,26560,42865,29400,31812,55912,52757,16568,7465,7465,39515,39515,38665,46112,18290,583,8830,8830,32490,62162,21395,21400,21395,21400,25878,32185,32655,32185,32655,26793,23350,53538,51097,37552,26200,24760,32930,24240,10725,48382,50947,47995,47995,30865,30430,30205,43270,43270,32545,32545,28920,28920,13740,33988,57552,49772,49812,30805,40487,28365,32697,47218,46240,46240,22786,34386,22821,19853,57778,9893,12248,14708,23268,435,7222,31820,31820,17145,17145,56777,56847,29665,17040,58753,47617,45153,55287,56942,40157,50222,6698,13205,46522,60567,36590,54403,23695,41272,54347,36590,13205,23695,62212,17040,17820,21655,14270,26145,8183,46062,53582,57837,30045,46072,47547,30045,10545,57082,50347,51368,53947,56787,34015,23255,42467,34015,23255,22705,58047,4295,25795,59217,25040,53653,44037,40012,57612,50717,28300,6115,26572,26838,53992,7933,9963,13323,14088,15018,28208,32442,40023,43888,43923,45018,46603,50098,50883,54158,57768,58812,61042,57812,54567,42507,37457,53602,40802,43122,46307,40102,54642,6655,45808,49017,59702,51377,6655,48072,40408,24245,4770,26410,31280,5032,45532,34130,19325,22465,43355,26217,1558,6113,7723,7728,7753,9743,9763,12088,14553,17413,25863,42108,44493,49783,54103,20273,47087,19772,25427,43642,61427,61857,4065,31345,36812,29647,108,12650,45417,753,35147,12090,23415,12645,35157,23415,4065,31345,12645,820,820,12650,54402,12090,44050,57087,32382,7840,7840,47977,61095,61367,32580,35113,53952,2548,43028,48893,59453,4818,17753,23363,26208,22718,44198,1168,23378,41098,12848,35318,13045,54062,32290,20785,62327,47047,62332,38840,54815,45377,18705,6565,12675,45317,18705,6565,12675,30605,40067,17870,45457,7303,11278,13668,19283,22068,23938,24843,30773,26998,1630,26028,58203,21463,31535,50662,61497,42523,37272,6368,37378,56983,21468,37498,19408,52537,31808,39458,56158,34782,34265,9140,33850,38385,41635,48095,29865,51140,51622,23845,34265,60375,32840,53967,60738,18435,60493,9140,26340,33850,15210,24085,49542,24753,42870,32845,35545,10805,53722,60970,40375,40030,2180,3728,29550,20815,48042,20840,583,5843,8018,9008,13313,27353,33183,33913,34188,37783,39648,43693,49163,49183,51748,53368,53908,55443,55738,57328,57568,57888,60588,43003,30103,43283,45038,28813,44798,6008,32978,6273,34633,10833,14548,14618,18483,35108,18393,18513,20133,24968,28793,25998,61788,18088,54468,37608,54473,29683,3688,59738,27783,59268,58358,6768,20313,44883,47178,10223,31723,37217,42358,46518,49273,61392,34270,61487,28740,17340,22003,25550,12350,49457,25588,4425,30505,23420,12055,61167,22320,61917,8135,31540,22665,53322,28550,20620,6070,31105,39595,45067,29100,58952,24735,34270,8135,59817,25550,12055,28740,17340,12350,6070,31105,46717,31540,4425,30505,23420,22320,56502,23290,22665,28550,20620,39595,29100,24735,60018,15165,32018,33920,17123,23645,12705,23645,12705,1966,13050,39095,49105,9130,42622,58605,56472,53447,50092,55792,52412,33440,12790,31947,28450,28450,19210,36148,41252,31835,14383,49518,1965,16493,60843,12168,44277,53263,5080,37598,40943,54073,19013,47743,50773,51935,43173,61642,9065,22393,37412,51935,9065,4208,56837,30355,30355,5980,40538,8891,7748,26150,30900,16465,36382,30900,16465,51790,8891,2030,2190,3332,7845,3331,7845,3331,39822,53392,40807,32000,57162,3375,38845,38845,3645,9828,3645,9700,9700,25158,51977,39895,33715,51252,18640,11195,11196,18183,115,537,10163,1045,536,536,16320,1045,536,35018,56277,23078,47208,36305,40128,536,16320,19215,38610,12772,54143,23925,43432,116,537,1045,536,536,16320,1045,536,536,16320,47437,51197,9500,37635,5235,60437,625,6353,29138,44988,45127,8898,10113,61912,49007,8190,34872,60152,26658,53277,18755,54468,28600,34687,25310,58852,30750,36915,42312,11760,60768,10995,22008,39533,56638,32620,58463,60237,52842,18215,54617,48465,35098,33355,32960,48927,436,7222,7630,48917,61027,7630,35857,56357,51713,38120,24415,21508,35788,27080,18540,39555,55512,36685,62112,15830,39040,8929,294,298,578,11099,9578,9848,9988,17078,24838,24898,25603,27993,28008,28398,28453,28568,28613,30798,31478,31828,33528,36358,39453,41863,49463,55558,61148,50587,39242,19330,23215,26250,7900,54242,52848,45298,15845,18000,45992,52007,52008,56152,13005,2210,61992,26425,8815,32190,50737,55312,50718,21065,12600,54022,23580,23585,35315,40942,8020,51072,11795,40280,37420,47540,38390,56422,15935,48163,8815,26425,32190,60010,35415,21065,40143,3920,12600,23580,23585,35315,12777,30130,8020,29900,11795,40280,37420,38390,47540,15935,25315,46602,9330,9330,36690,36690,28305,27860,55992,39667,46992,42022,7255,17305,17305,8976,19052,22605,56417,21665,53538,17485,7873,14633,23118,23143,25953,28908,39833,52512,56507,20435,20435,23610,36015,8833,45462,5240,945,945,29020,50675,8625,18600,18600,15340,54202,28075,6660,6660,12445,51827,23930,21405,32753,21588,27425,24025,98,34518,34663,47293,47908,20738,50458,12293,42923,14553,30905,22610,22610,31803,10875,10875,20305,17710,61547,44248,12500,33540,41187,18445,43785,22870,43785,13708,24955,61662,865,1725,1725,270,16327,271,16327,36570,271,16327,271,16327,271,271,271,16327,271,16327,17045,28605,47418,51530,14250,28543,52217,18860,17178,49110,61797,4895,23090,48693,62167,16470,16615,55252,29108,29167,3750,55318,51980,16470,20878,22583,23770,54238,59588,61813,9730,31802,56892,52682,59757,59787,57202,42052,60212,53852,10105,44072,55987,45063,25507,47692,26272,60787,32117,50932,35017,52570,16765,5910,556,47007,36920,25375,57177,14720,57007,42627,9760,40152,56622,42322,57247,39332,54272,6150,5840,29062,50437,39902,13893,47772,22470,44812,28940,10105,5503,3005,3005,25950,25950,51880,6550,16600,22240,556,14720,2855,5910,9760,52570,44842,22470,16765,23775,50232,29450,17440,56657,9730,36920,25375,42718,12235,51732,11615,45152,23428,59432,6150,5840,61977,28020,55667,54967,9505,36550,38915,22740,37342,6637,53397,57152,54653,45082,19755,6525,36595,14125,14125,22740,11660,45202,54048,10070,11140,16615,6530,50422,30630,43790,32255,6075,30630,43790,32255,6075,33855,35958,15385,15385,12520,40153,52102,20595,26385,10080,47092,5380,1370,10933,10938,16332,8970,13960,39020,55237,31942,23220,50127,34732,60127,11448,566,13573,5566,298,578,571,25095,5566,566,28455,571,33545,28750,28750,33012,1250,10375,61512,37380,10375,37380,32965,59977,50182,36623,18760,10273,15253,21783,32372,45153,57108,51682,17765,17800,19520,505,4020,2543,44877,5295,21992,2220,37367,31937,4490,6136,16625,22668,18785,19010,21585,26207,18770,6315,1845,8623,3270,5470,17400,10895,21613,2880,7875,3215,8987,22375,4690,17800,37170,24060,19520,505,4020,17765,5295,2220,2850,11172,220,7228,2750,12073,6280,4490,6136,16625,14860,18785,18730,18730,14686,19010,21585,18770,6315,18625,7171,1845,7170,60608,5470,10895,17400,3270,2880,15995,7875,3215,22375,1995,4690,33235,49282,23348,10283,24470,40042,55492,21975,12782,39670,180,11177,25845,57937,17633,40285,32295,32295,28655,39195,26685,39742,16145,38695,16146,955,21173,42483,16335,4815,26208,16335,4815,40478,56698,26518,29558,20190,20190,14540,11875,11875,12280,31692,14670,37317,7645,7645,45195,45195,49397,28555,28555,56067,45002,4090,11182,53672,59462,42128,23428,24500,57492,54772,54987,11495,53832,1813,51158,11495,43795,19800,23000,43795,5738,49427,13760,13760,24405,17445,660,7157,50582,12190,9335,12190,9335,19986,14130,20380,19986,46942,58862,53052,48840,56443,36190,39541,4501,4501,13075,13075,2330,19805,48675,24870,24545,14560,39787,48680,38700,30755,41565,36195,61447,57112,42845,19615,46607,45338,10935,20930,29455,62357,19615,42845,10935,20930,53848,18693,37537,29455,29460,58797,39932,62317,41255,44727,35958,200,7888,47253,47332,50028,34575,61498,8995,26248,60277,45302,60052,57377,13730,37842,24960,19985,19985,34575,8995,59613,10515,18140,10515,18140,37812,53752,58892,60057,13730,58107,24960,12530,12530,21670,24550,55150,62127,33900,42042,40398,14478,28945,37565,16863,11845,12390,14395,39560,25380,3693,25130,4615,11500,11500,39423,41640,62182,58802,24620,17525,38540,43987,11393,41085,37385,31350,27605,27605,47873,50055,61192,50987,37245,33900,28370,29465,14135,8545,8545,56252,46008,19693,22935,59112,35420,39561,42832,11665,35320,28743,61842,41395,56562,35245,17625,35245,17625,27465,59153,14415,14415,7433,9538,46538,59502,21258,731,20933,731,753,3878,57893,23480,23480,25045,36385,31418,7005,7005,8248,50937,6583,59452,45428,28852,6535,15705,20590,40230,2295,6633,19122,43108,45487,48077,48082,34478,20487,57167,55325,42232,34020,12313,50133,56603,32265,49157,58177,9510,34190,9510,34190,49491,8923,11148,49490,60652,46727,49687,60385,58132,41400,573,539,3304,57142,10088,19810,19810,49062,1778,2488,3073,7128,21063,26848,26868,29878,35478,35498,32355,8393,50992,54232,18325,43242,44712,3235,4128,8975,19052,44807,34580,8475,21093,28310,4083,2870,37372,291,7800,18725,2870,13300,291,7800,18725,24412,44472,57187,31250,19998,38320,3065,54367,19054,5504,44427,26630,37935,29617,57838,57852,46130,2960,56377,51940,50177,47727,27435,27435,47353,31010,48600,46030,48600,46030,16520,2815,16620,41333,50262,6058,48547,49212,1730,50077,9775,44782,9775,1000,7030,1000,61557,43570,28025,6235,43392,47627,47657,57037,60132,6235,13082,54682,10878,23428,59667,50477,42077,9145,33550,61607,26635,31560,34340,7735,43590,11925,7735,43590,11925,52402,11670,11670,50708,20538,34248,35993,47023,53713,6433,18818,15748,11800,59857,41853,31645,44327,44282,8535,10785,7305,33035,17185,4915,4915,21540,32085,34895,18773,44127,6940,41273,19243,3286,3286,18720,19083,37543,20385,61197,985,5338,8891,4095,8891,4095,986,8891,8891,23955,23983,37918,44538,34353,293,51027,34472,8710,43458,53943,44687,61502,56317,49817,56132,59237,61382,48447,34000,34000,31210,8715,52273,6243,53343,11620,31355,41645,61778,27630,770,16342,32738,19103,32625,45103,15000,15000,18440,35550,56318,19991,19991,32588,60885,42567,31927,19990,55762,19990,46615,17186,40952,6945,28573,12300,42205,490,245,2542,8053,9002,2540,2540,246,2542,9002,2540,2540,42210,43468,37077,48458,32335,56367,38545,39433,25608,44180,1973,55038,15740,34597,14675,14675,27755,45193,10380,3705,6318,7340,33655,11930,11930,53507,34275,54542,20413,53257,31565,27940,25850,3309,10810,4860,6560,6560,191,4266,190,3305,13555,4265,3306,240,5605,2561,2560,2561,241,60458,3305,13555,4265,3306,191,4266,241,190,4266,5605,2561,2560,2561,7965,240,13328,31272,47837,55632,4183,32360,38250,12195,19815,39392,52447,52472,18970,8023,34737,2375,28753,59148,61188,2138,6258,8033,44828,50218,50227,12358,9605,56427,37286,34748,7740,5805,34585,55727,46643,59758,60007,47255,52153,27230,51592,28460,45412,55078,16585,41937,38662,36440,36440,23055,23055,55112,49592,46565,5915,43835,52173,33965,58740,51985,58740,51985,62173,43833,1120,2658,2656,2656,27120,48307,37347,39045,8235,23700,4060,40192,60835,15950,38920,46197,15415,1005,16347,9163,47302,19470,19470,28560,15868,32495,8908,60292,44292,51162,7745,7745,6955,1210,31591,31590,33720,7203,2436,2436,54622,10135,8240,26855,8240,26855,10135,59982,42215,52848,11165,21952,40797,62092,56912,62097,58610,360,3352,5507,5506,5506,5506,5506,35963,58207,46083,46663,9928,20605,31918,53782,47652,19995,12285,44917,53057,19995,37640,53432,59583,27390,27390,12365,12365,37330,2000,58567,33170,6840,6840,33170,12285,45033,53422,39217,51113,39523,23427,18270,59822,57182,42915,29980,57012,21045,34345,19900,41895,34345,19900,41895,56672,29160,18270,17760,44948,47532,37440,37440,15170,2823,5320,56362,44267,12698,53867,20653,58680,9606,8683,43567,53152,16475,1140,19415,9985,36800,61942,1140,9985,36800,56227,30760,19415,59192,28030,3380,28030,3380,39700,39700,14295,14295,16475,22045,53362,52047,53287,5650,22745,25605,5650,25605,22745,43800,27765,59537,21792,41315,23225,23225,21140,12240,2673,19768,20368,21928,23183,36038,46683,1896,1896,58033,12205,12205,40530,32195,58652,1070,25760,25760,9545,9545,50007,45122,20113,19543,10715,59092,56623,5423,51643,21954,5509,44862,17310,47013,61592,58685,60975,22085,55122,48797,43715,19220,49192,13335,11725,14020,14020,11505,22710,39435,22710,39435,11505,39792,41475,20528,27128,22140,41405,20123,21488,33795,35075,27905,55293,37875,42850,27770,54075,35727,45250,55155,60628,20820,61115,28035,21265,42997,59647,35055,29730,15945,4960,57775,31805,8245,26120,37755,24030,40565,35005,37590,49355,23850,21835,20430,27900,27770,54075,37870,55155,33795,35075,10495,27905,61115,20820,37875,42850,45250,29730,15945,4960,51410,26230,43095,55220,25050,43095,55220,25050,26880,14255,50760,29670,15150,28035,21265,34900,18645,35895,35055,30155,18015,26800,35365,29985,40290,24310,57775,8400,31805,55087,8245,10450,5075,37715,26120,37755,24030,40565,35005,32630,10335,37692,32270,32270,43275,37590,36390,29805,8195,49355,53872,33040,41480,36605,19335,37965,51077,58257,13183,13155,38255,13155,38255,43042,58192,43698,51885,52027,42745,51965,48955,58367,46325,26860,27945,36630,35900,35900,51885,36630,42745,51965,48955,46325,26860,27945,9703,56798,34853,36758,46178,49588,55943,59338,61658,57743,21783,51717,14025,27910,43660,47262,52847,33725,31596,31595,9515,9515,31255,18315,27205,54687,18315,14325,27205,34197,49737,17050,27893,30918,36368,17050,29675,21740,10675,10675,46817,32970,13085,30073,39440,16945,39200,1951,35962,52247,34598,37645,51073,57767,61275,61275,33905,14678,54968,24875,17590,1,530,211,10,11,3355,9005,55,380,5610,13580,0,823,2898,8223,10238,15118,23643,35148,42688,530,211,6511,10,57353,11,3355,9005,55,380,5610,13580,530,211,6511,10,4163,12373,13363,17673,23313,61513,44352,45450,16545,45450,16545,36925,11,55897,40905,50688,19905,6488,12628,15073,15103,15128,15138,17898,20728,20743,26408,26453,29333,32213,32258,34928,37608,40298,47698,57388,61528,11472,19225,17953,4600,29123,3525,19225,4600,3525,55697,59532,17540,17540,3355,9005,55,380,5610,13580,15825,15955,530,211,1,530,211,10,11,3355,9005,55,380,5610,13580,47463,53522,530,211,10,11,31650,13700,3355,9005,55,380,5610,13225,33047,13580,10,47682,39077,11,53742,3355,9005,55,380,5610,13580,11458,46587,17255,42323,6080,7580,52967,50297,55617,53127,56722,42007,31460,22875,22875,18985,49753,52272,56257,49962,1907,6195,44330,6195,25990,44330,10250,44097,49187,11880,30435,21870,56497,46140,13810,11880,44055,30435,21870,46140,44722,9565,20500,47472,36805,49247,55957,56522,46892,13810,58733,61060,24880,38705,47602,34440,34440,44335,35940,16095,16095,48685,41362,6045,14043,21677,34763,35353,48172,18355,18355,56967,51217,5255,39445,14030,61290,20358,18245,44912,37820,18470,46977,42588,7013,51130,3025,27020,32680,27020,3025,32680,56922,40187,2195,28040,14972,2195,28040,33028,12150,17490,17490,4115,26175,10893,51795,33730,683,32902,13102,9705,9705,48798,61047,19460,55288,16323,13630,46913,32850,34135,57462,34135,32850,37302,34835,32660,21145,24165,18145,1768,1848,45047,46777,49872,41278,6210,39675,36200,43402,59367,33625,49022,4470,39055,31892,6703,9255,11445,11445,59332,9570,22940,55937,28720,25765,28720,28765,13320,28765,13320,12418,1530,16352,37327,25765,22533,34280,20983,23968,60323,16950,46668,32260,5556,1160,16357,23133,5555,21270,14605,6561,6561,52872,1510,19688,4685,58552,28523,22050,4798,20508,4720,60578,20390,11675,36205,8540,46245,44340,44340,10140,40263,29688,60422,32943,37612,38430,62247,273,16328,37045,46578,21150,40143,11798,6290,51408,49917,3995,37825,26510,35555,3070,35555,3070,1,530,211,10,11,3355,9005,55,380,5610,13580,530,211,10,11,3355,9005,55,380,5610,13580,16060,16060,54688,18103,2910,3798,34193,62087,1568,17055,17055,46847,17165,7803,47738,59413,61403,56322,6478,6508,17913,17918,29283,32203,32208,37588,40253,45198,57602,32183,40273,40278,45178,47863,53593,54013,54033,57323,42708,46707,3648,9828,42805,14610,52997,61212,4145,22060,22060,56017,12655,36085,54805,7788,30440,30440,26020,52650,52650,9518,19400,43825,8960,31065,1041,721,21955,46450,51990,16100,19405,19100,43830,1920,5690,46787,4658,29577,42417,56127,14740,43382,40995,9955,39155,6705,43805,14740,40995,9955,39155,6705,43805,21190,30135,31840,48745,24885,38670,34480,40630,16605,41410,19820,51890,41410,19820,8640,8513,8493,10628,12973,18368,24108,1028,26690,26888,41265,24670,41265,24670,341,1052,1937,5500,5501,5500,5501,51222,340,1052,1937,5500,5501,5500,5501,51890,44837,44627,44632,47062,12035,58620,51392,10625,19848,44157,10625,12288,30910,53323,46958,50967,28483,35763,50203,51352,42013,47722,40782,51117,46967,42675,4186,11102,59582,45447,58620,17260,25165,48120,38775,2690,20000,20000,44918,3670,3670,53567,32188,19525,4321,21795,16525,20001,20001,27430,39797,4320,19288,54997,53393,34667,11543,12543,33958,53668,33053,16613,18063,42082,15505,31545,40480,3963,8623,45593,37760,60840,60840,37760,6120,4186,11102,4185,11102,44732,4365,16000,30670,58137,15657,17658,37187,47642,29135,13265,13265,29135,24037,35020,60980,47102,19085,21958,53222,12945,12945,38210,19620,27775,41965,33735,58267,21690,13168,45278,56022,34773,44203,33175,39208,53762,54182,55278,8720,40790,9965,5020,27030,24675,43810,6605,41792,6930,26865,20495,2975,28868,37357,22150,42387,44572,47762,9368,48310,30210,36935,30255,54407,53132,35080,13645,6010,2980,6983,42630,38958,28273,29748,30193,32728,47072,48577,49317,27090,50102,54867,54637,41032,29570,27665,29405,51272,55712,53862,35097,1038,5098,6738,8433,29648,32178,45518,47167,47987,50352,23710,21470,50597,18065,37770,37830,40352,30000,10455,48165,61242,7080,18150,36940,30230,45885,9825,29105,15125,37775,17690,42742,8898,28758,37182,53357,55392,57662,58217,60602,22945,24790,48827,54928,59442,36538,60732,2300,7135,13490,51802,16495,5313,19947,26218,26863,35242,36498,43972,45908,46217,47387,49292,53623,55452,56607,3925,54462,30295,51137,50748,26485,47227,54422,13055,50627,40385,6585,23940,57817,60232,42573,59847,56727,56943,11538,37682,45227,45458,46353,47063,50152,42347,15235,19420,34025,35620,38163,583,33445,54672,25610,31845,37383,58807,51895,18220,60315,9575,1170,30050,17655,13635,42238,51767,59727,33375,55313,61417,12663,42157,44227,44817,44942,55127,56567,58937,6085,31110,21505,45320,57212,54435,58037,3595,34082,28713,35562,55922,39290,50462,13408,35425,18955,4520,12220,42362,46043,57512,5037,16480,35667,26123,12550,4865,3560,26910,46612,50912,3150,50828,51202,55702,54258,59918,32865,23110,27085,48282,11460,13275,42793,21120,6520,10630,12305,51832,29990,32735,5966,5966,19400,15710,60312,6570,12845,41860,42572,43117,50362,15930,53727,54177,57522,52397,56747,43575,22325,9340,24380,49202,12665,40705,54932,38030,27580,14845,27923,47107,35685,25555,35710,5966,5965,38925,49553,12108,47287,54322,60037,6390,53092,8740,15425,35140,50167,48018,5678,37322,9125,36930,43665,9855,28565,48787,18475,26730,43825,38675,33903,46002,32870,35755,23828,1555,12965,42557,50862,53767,57027,13015,2035,30055,26480,29147,59657,37223,12225,50258,3298,50647,53612,57847,10500,8435,1003,23095,53002,54222,51515,23528,48272,12680,26835,24375,49508,3273,5475,53957,48987,1033,18550,36827,38167,48125,52927,58362,45505,24040,58617,8918,53897,58907,59627,43932,43857,43937,21155,23453,31303,34083,36998,37758,46802,52827,61677,19825,4990,3845,40635,7995,50622,36998,15262,18555,7125,31308,9260,42173,56302,24215,20633,50368,54522,13230,51397,12040,52987,23485,50517,27515,8670,42017,59383,37275,34497,40755,60657,60147,37482,3298,13640,18650,19435,44762,16070,16071,52387,11065,15060,61157,20005,17090,8345,51988,12678,45318,61207,24890,27815,9393,15558,22615,11523,14183,22273,28553,29653,36987,42202,42642,49167,49277,57532,57982,58022,43960,58002,59672,56097,32665,25625,46155,19230,460,17745,37443,5473,6688,21458,25923,36398,43157,45362,54512,55227,55802,58227,30060,5940,12130,56242,22055,1255,5160,11510,20790,47137,31465,32770,20845,31015,21355,9860,7850,53572,12245,9960,15865,46957,8310,58700,42127,33555,613,1948,6208,6868,8993,9058,13153,16418,19738,24033,24413,27483,31998,38078,43177,45383,47403,48198,48437,51893,52597,53477,54342,54373,56987,57782,60178,61357,61537,14140,6548,25615,31570,11850,4035,40640,10790,43100,14455,20795,54410,54787,2710,8805,12200,60162,50887,2795,18180,4080,1765,37588,42237,54257,13475,6725,12787,32168,4900,28465,50783,59562,1515,55197,35475,35470,2200,46347,3398,8483,22983,32377,39987,42488,51847,55777,60827,10750,45337,2970,15885,11975,43422,9820,6450,45077,538,10053,19235,32055,34033,39657,28805,6990,24715,18185,35100,29355,7970,32980,60553,29080,51293,58027,45007,36543,8960,3561,2140,21805,31865,54767,60368,61952,54922,20010,21482,20011,20850,39782,57252,23780,17191,3743,6642,15143,23898,24295,40283,51002,56407,57248,58677,60543,61037,62377,49582,38125,20510,28735,28990,26565,31115,50302,26415,46667,17190,21275,18545,35063,51298,29170,138,23678,29367,34857,38158,44453,53812,57487,57802,57842,57912,58013,59207,60338,15725,7750,60207,29565,13090,37730,103,52097,37688,58842,22438,30095,32410,23935,31065,6575,26180,37423,44987,10110,9748,12093,12963,39333,40198,46593,48012,53453,56287,57517,60792,27210,10680,35500,20855,12730,5110,17403,33397,52607,53028,47212,13270,590,7225,4125,41865,29823,31728,35212,36728,37408,40568,50022,50373,51568,52202,57242,57348,57398,58587,59372,61492,8200,37427,15495,56107,2255,6665,8380,15590,54548,42337,30300,53382,60432,60612,23705,60472,27470,26805,40563,57412,3100,10835,23230,25947,33380,40965,6395,54892,45842,39817,60208,101,17715,42407,50097,60737,61402,4655,58052,33072,49637,32113,57222,57792,57808,22670,4995,1041,20965,35760,4965,1040,47943,49388,53377,54902,12091,61627,16618,20016,28661,7573,12103,25348,25843,27978,29793,31373,37438,39992,44532,45747,49792,53058,55148,55772,56703,58782,61412,38035,36445,45548,47397,28660,32572,44087,4560,58307,40217,36210,3585,14418,40242,25635,53077,32860,47572,41900,6155,35430,48567,56972,20015,15420,58462,9925,50747,32365,54647,11730,56222,56557,18925,30360,45142,15300,17495,33800,8480,8405,37970,55687,41617,48742,7260,19270,37492,40490,27180,35250,30010,27540,47477,8070,42010,3385,22063,27723,28622,33773,42713,47497,48882,48953,54273,54897,56732,59227,60242,20065,59032,21545,48652,25055,44757,49782,12970,23855,6125,42242,2860,12507,43417,720,21955,52887,35135,53272,38715,46570,5115,23448,50592,51257,45288,45837,54587,60332,36000,30065,37765,30570,18055,3880,35953,46450,6153,26052,38318,39212,51647,53442,61963,24520,44460,38615,32562,15690,11370,15380,16970,21855,51092,17955,61422,34445,51990,37502,57352,28665,42402,52832,8490,61737,28666,58287,60547,47473,32415,9373,10577,10898,14245,21613,29323,44262,48205,14145,20880,54667,12940,34790,30960,27638,53502,16100,14150,581,26025,58202,21460,42522,6368,37377,56982,21465,37497,19405,24753,583,5843,8018,9008,13313,27353,33183,33913,34188,37782,39647,43693,49162,49183,51747,53367,53907,55442,55737,57328,57567,57887,60588,43000,30100,43280,45037,28810,44797,6005,32975,6270,34630,10830,14545,14615,18480,35105,18390,18510,20130,24965,28790,25995,61787,18087,54467,37608,54472,29680,3688,59737,27780,59267,58357,6765,20310,44882,47177,40535,34662,47292,47908,20735,50457,12290,42920,14550,48690,17630,40478,56697,26515,29555,6580,43105,12310,50132,56602,20538,34248,35993,47022,53712,6430,18815,41273,19240,19100,62172,43830,27125,56797,34852,36758,46177,49588,55942,59337,61657,21780,47697,61527,29120,16323,40262,29685,54688,53592,11543,12543,33957,53667,33050,16610,18060,3960,45592,10173,51627,53932,11657,38930,24895,8350,43723,47797,14745,16490,50797,60062,24690,3953,29995,6320,1305,55717,53627,5796,28225,34223,5796,17675,24220,29560,32935,58102,27025,11070,13788,51147,12093,2883,16703,20623,29423,35008,40238,42992,62277,32985,31150,16590,37112,23035,15730,42392,27520,9180,22245,15745,30915,30070,61260,26640,14035,55627,6130,8498,15215,45437,2450,30215,62187,47807,46527,35372,3220,19127,8680,39705,62263,43492,51368,1920,1136,1136,1136,12028,25910,52582,37257,26780,55732,8410,44777,59652,23515,7755,28847,60607,57647,10840,24530,47543,38963,5961,5961,36842,5960,10298,5690,12480,42302,43263,27035,56977,23965,60322,25903,57132,50197,12795,11773,12428,19000,44497,48153,49957,50192,52262,57878,25820,2390,47562,15405,28950,27095,17315,46907,4010,20740,5385,31870,43957,55917,23650,9345,42267,43303,22155,30635,50272,33283,49617,49632,31735,14260,22982,61102,9765,16855,39450,54493,29925,19420,15235,34025,35620,33445,25610,31845,51895,18220,1170,60315,9575,30050,17655,13635,33375,31110,6085,21505,45320,54435,3595,35425,18955,4520,12220,16480,12550,4865,3560,26910,3150,6520,10630,12305,29990,32735,15710,6570,12845,41860,15930,9340,43575,22325,24380,40705,38030,27580,14845,38925,32408,14336,36930,9125,43665,9855,28565,18475,26730,53707,38675,24555,14336,49882,12965,1555,13015,30055,2035,26480,12225,42002,9710,59453,541,541,21155,4990,3845,19825,40635,7995,18555,7125,9260,24215,13230,12040,27515,37275,40755,15228,13640,18650,19340,22145,19435,16071,16485,11065,15060,20005,17090,8345,24890,27815,22615,32665,25625,43960,46155,28180,19230,460,17745,32855,58072,1255,30060,20790,5940,22055,15865,7850,8310,31465,9860,9960,12130,5160,20845,32770,31015,21355,12245,58700,11510,33555,12200,18180,14140,31570,11850,43100,10790,14455,20795,25615,4035,40640,8805,2795,4080,54410,2710,1765,13475,6725,4900,35470,35475,1515,2200,10750,2970,6450,19235,32055,29355,6990,24715,18185,35100,28805,12858,21038,24043,61268,61278,17265,721,21955,2140,21805,31865,20010,20850,23780,24295,31115,38125,21275,17190,28735,20510,28990,26565,26415,18545,13090,37730,11075,30095,23935,32410,6575,26180,10110,10680,27210,20855,12730,5110,35500,1040,36445,30360,4560,36210,38035,25635,41900,3585,32860,6155,17495,28660,20015,15420,9925,18925,32365,11730,35430,15300,8480,33800,8405,37970,7260,19270,27180,35250,42010,30010,40490,27540,8070,3385,20065,6125,21545,23855,25055,12970,2860,35135,11735,11735,38715,46570,8465,8465,5115,13020,30065,37765,30570,36000,3880,18055,24520,44460,38615,8313,20853,29853,35143,35473,35883,37983,38368,38373,38378,40628,18028,23748,26563,29458,29788,32368,38393,51518,18013,26518,26833,33173,28665,8490,14245,48205,20880,14145,12940,34790,30960,14150,26025,21460,21465,25995,29680,18510,30100,43280,10830,28810,32975,14545,20130,43000,6005,6270,34630,35105,14615,18480,18390,24965,28790,27780,6765,20310,40535,20735,12290,14550,42920,48690,17630,26515,29555,6580,43105,12310,6430,18815,19240,400,16362,27125,21780,29120,29685,33050,16610,18060,3960,8350,38930,24895,16490,14745,4905,29995,6320,1305,13605,5796,28225,5796,29560,32935,27025,11070,6130,39290,32865,27085,23110,11460,13275,21120,35685,25555,35710,5965,8740,35140,15425,6390,19005,32870,35755,24375,23485,8670,33175,9965,6605,40790,27030,6930,26865,24675,43810,8720,5020,20495,28465,15885,11975,9820,2975,22150,36935,48310,30210,30255,29170,15725,7750,29565,13270,4125,41865,590,7225,15495,6395,4995,2255,30300,8200,15590,22670,40965,8380,3100,10835,4655,27470,26805,6665,23705,23230,33380,101,17715,20965,35760,4965,13645,6010,35080,15215,2980,42630,49832,27090,29405,29570,27665,18065,37830,37770,37775,23710,18150,45885,21470,9825,10455,29105,17690,30000,48165,7080,36940,30230,15125,15690,24790,22945,2300,7135,16495,3925,30295,32415,26485,13055,4160,4160,40385,6585,23940,24690,17675,24220,8680,3220,10840,22155,30635,32550,8435,10500,23095,51515,26835,12680,5475,32550,7265,2450,30215,3075,3075,20498,50277,48125,18550,24040,45505,9085,12665,32980,7970,26013,61567,29080,11370,39705,42810,15380,16970,21855,50432,32300,17955,11935,34445,22245,16590,31150,26640,23035,15730,9180,30070,61260,32985,27520,15745,30915,14035,24525,48982,24525,25910,26780,8410,23515,7755,24530,5961,5960,12480,27035,23965,12795,19000,5385,31870,15405,4010,25820,28950,17315,2390,20740,27095,23650,9345,23945,34450,31735,14260,16855,39450,9765,3288,7855,2438,18655,45782,31885,43113,12850,16367,18485,12388,54080,45323,14485,59142,32740,49562,19015,27253,41570,3203,18793,27313,27393,11940,11805,31020,5920,20420,49213,20255,59247,25907,20540,11625,2335,8408,37050,11806,1485,13770,62178,15850,17680,45702,15005,28470,28470,30325,3440,45752,45492,48083,50682,15345,355,16372,25205,42535,40380,29063,32323,46018,62333,38040,15373,4775,50212,14850,14850,38040,30540,10035,53877,29358,4775,1575,12923,21300,24145,24145,3770,20753,50868,26853,44660,51750,4300,51750,4300,5165,42397,56612,2365,2366,2366,33335,2143,5045,3410,30898,32420,8000,4795,32420,8000,4795,47407,19465,10173,51628,53933,28863,44887,56718,55658,34200,34200,30220,42220,28995,28995,7123,20493,27808,32745,32745,765,1417,16377,766,1417,16377,41192,51502,53217,47418,18250,1280,51905,6003,29690,37778,32875,13260,32875,13260,34285,54648,8595,19245,60427,24355,24355,18493,29378,32143,32768,34893,35208,35358,37578,37668,40168,40223,43063,45113,45118,45163,45713,54023,54553,57118,57432,57708,59958,60283,60438,48202,54187,54532,58077,60032,47157,28323,35163,8337,32425,21840,2780,1185,49867,28570,39520,28570,39520,20715,39512,26735,36817,30405,30405,15030,10660,10660,7515,22178,62198,38395,36438,58703,45677,54702,44642,48032,17835,45117,36215,25060,60457,6365,6365,55547,51327,273,16328,271,16327,271,20020,42862,21030,19978,29225,29225,42635,20021,13873,35435,35435,48443,23005,27048,32668,42753,43438,36700,54912,31360,1540,31575,11811,9603,19963,25686,31601,11113,1820,24315,43872,50893,19978,59047,3180,35690,32880,9603,19963,8630,40810,27785,12800,35513,21383,43140,43140,59482,40158,14588,35797,47077,40540,43595,5275,43600,60077,20985,56792,5325,60458,13025,44822,3630,42723,11328,11333,13753,13813,33818,43743,46433,50168,54128,23970,23970,31655,38850,30547,11658,38933,24898,8353,17193,46480,18728,58222,7988,17628,48572,45510,26900,8342,43723,47798,14748,16493,27525,55997,17530,58947,54072,7690,27395,33095,60662,5810,22525,308,21968,19070,19070,44960,49607,55507,33450,10720,13163,34905,56027,25628,8250,55867,28725,2040,25288,25855,15333,9601,9601,9601,3571,3571,2455,53532,29347,34965,32122,30675,39317,6875,20090,23165,20090,23165,32125,28375,43065,13120,13120,40658,45557,42060,18350,1526,28670,44562,34475,1525,28670,42060,18350,34475,1525,1526,47702,59998,3650,3650,57672,62367,25385,40318,58377,58290,49360,21360,54483,52232,40202,11388,32100,11851,3505,36995,22813,31600,36995,27400,35175,28380,1595,32053,43310,10640,11851,19575,27530,19575,27530,54795,10885,16005,26840,61997,13838,27360,6345,23418,24795,55817,1880,23040,23040,13948,17125,2665,25390,34168,10485,23858,29568,53,7503,11643,19728,19753,28298,19830,51808,9580,9580,8270,12045,12045,41785,55175,62202,40418,18143,46338,54907,57957,59897,43010,17720,58017,51242,9160,34770,13405,20535,18320,43010,17720,13280,40733,41415,38935,41415,38935,8880,9940,48035,40575,48187,34810,20885,20885,9160,13405,20535,34770,21305,35695,4328,44867,50438,55797,34815,4325,46250,6350,28610,11330,13680,28610,4325,34815,46250,6350,11330,13680,18190,45102,16010,41125,20800,48018,61892,15645,24765,61872,13683,16548,22098,24963,38718,3885,32500,3885,32500,46330,61263,38400,38400,28145,28145,29190,25680,31928,7380,24505,44217,1190,44787,13325,610,19910,13325,7380,24505,19910,1190,23295,610,1903,1480,1460,55073,1461,1480,4130,9350,37695,55782,11980,32242,59567,38855,40702,44402,58053,3510,41275,13310,1075,27790,3510,41275,13310,1075,27790,21310,58580,33455,36090,47232,50798,60063,24693,3953,29998,6323,1308,3260,5468,25681,31025,2915,37667,48352,27177,42647,42477,46860,26030,23655,35920,38435,8415,40722,45920,13070,15603,27198,11733,17098,20970,20970,8708,13268,18618,18638,21378,21533,27188,30203,40523,18583,27223,30238,15750,21448,27163,30213,35733,23998,41130,5260,37487,170,5617,10203,171,5617,171,5617,57677,37498,23505,55718,3748,4870,37178,15598,11810,51238,27325,6068,7760,12818,43307,35830,19020,33460,53387,57747,32040,32040,30523,38720,25135,39455,25135,39455,19090,56402,53628,5085,12880,54352,12880,31,31,45910,24535,36020,30108,15650,54577,15650,29328,24360,6440,56192,27330,40583,43315,37593,39552,41420,7020,56223,5370,18418,27130,16065,57272,280,9012,13562,13063,32768,20935,51535,410,7193,5798,28228,34223,5798,17725,24625,52727,61072,21745,42252,9910,9910,14685,37282,20883,16066,27670,27670,3573,9601,9600,9600,58962,11740,27865,19386,19386,138,25685,59127,7226,713,1368,46085,101,21959,60853,11885,46827,6647,47057,34590,50632,54247,28998,34882,60680,16035,17678,24223,18395,20505,20505,18395,55180,25510,25510,31328,50173,25800,51527,60502,58147,47357,10865,5815,19857,36413,14825,34182,34350,34350,24540,43942,16705,13970,13905,16705,13970,13905,30963,14375,33925,16035,12378,26643,46053,27675,28045,9830,15510,53963,59752,22750,58252,4745,26085,44747,6073,7708,6675,55097,51970,18070,36803,28315,28315,14973,25410,55407,18930,43675,15273,4370,2305,4565,4370,11300,19345,11300,19345,10795,2305,31470,4570,9550,16790,3450,39295,31395,10300,7493,7943,9383,14123,17418,22508,34563,39393,39608,41878,42578,45873,48603,49578,49838,55763,58878,59078,61218,7288,16813,49497,21398,36343,54832,2925,37055,37055,14750,17840,37307,57508,38160,40415,42263,6225,6225,38160,40415,33240,21785,7610,20135,30330,16660,33360,24720,10255,24720,10255,31260,39243,36310,7520,39160,45915,121,2547,2546,121,2547,2546,2546,2546,120,2547,6658,2546,2546,5350,10870,19915,20220,59293,17320,29563,38465,32938,58103,27028,21403,27883,58088,5838,6388,9923,11558,19698,22933,34848,39858,44698,45878,46033,47243,52448,52578,52588,52988,55768,55863,62358,16955,52442,16955,4635,50037,37060,10705,45722,14155,21315,30105,21315,30105,44465,8185,11040,26283,9720,28996,28996,28815,33660,53372,15735,54037,38505,12648,16121,12646,12646,10385,33560,19733,48362,29623,47982,15515,54473,61578,4940,59132,11073,38265,3850,18155,45768,39460,405,1412,19473,1425,60412,55913,10685,43027,15595,10685,15595,37893,50407,57697,31660,26282,31030,20750,50867,31030,20750,6245,7050,30575,50743,54602,56663,57217,28575,13450,2755,39525,52977,37533,24688,32670,46430,10060,46430,27962,46972,52368,56558,11765,11765,25153,34140,34140,30005,11630,13788,51148,16120,61573,1641,1640,34913,40213,3955,61643,18400,12423,31665,37065,43983,16635,57372,6090,61080,50878,27023,12093,21320,48292,5205,44997,898,16133,5796,5795,5796,5795,5798,61762,23365,41868,40172,28580,28580,51315,24250,37087,56877,61407,17450,13490,9875,37742,35658,5170,13103,34798,37693,37888,45093,47518,47948,52773,57368,57753,59793,50667,55378,57927,36637,378,558,743,2553,47592,45687,56842,50612,53962,50792,62307,22210,20560,39165,5966,5966,24725,2883,16703,20623,29423,35008,40238,42993,55563,62278,32988,31153,16593,37113,23038,15733,42393,27523,9183,22248,15748,30918,30073,61263,26643,14038,55628,10442,19430,20378,33073,37447,62018,37835,37835,36610,21653,49638,13978,19988,31605,13976,13976,31670,12648,9591,24125,60383,11821,37276,5845,16070,12533,40162,45108,59387,56627,37462,57117,20330,15570,44602,32990,31606,13976,13976,19988,24300,23590,6133,4120,35255,53437,3548,3561,20011,17191,12091,20016,28661,720,21955,15435,15440,14400,28666,581,9780,31722,3883,17518,18928,44952,50502,42527,51693,5948,9598,20003,20028,25663,28648,31588,39548,43393,47628,47658,57038,60133,54758,5930,49442,48695,11250,23660,56337,60643,3293,49307,44665,41970,700,16382,49877,3308,40107,25140,10460,46882,21648,54748,51308,58187,33245,15065,13385,30810,60985,34145,45662,1136,1136,1136,22153,30878,41143,20940,5961,39465,29093,55253,12525,35283,8255,10390,54488,58435,33465,30470,13478,1034,50828,16960,18975,14376,3015,25515,11400,44592,29580,11008,33220,22125,54447,3003,7328,9228,21713,23023,26653,27108,28698,38018,40838,41013,43938,45723,48703,51283,51398,52008,53298,55348,55543,58148,60323,60448,61338,61798,62128,15520,15175,29930,5210,45697,44003,573,11255,16498,22018,33558,36153,52642,8498,11256,6095,49358,22755,30245,12590,31875,20600,3550,281,9012,13562,281,9012,13562,11104,55682,45972,56483,29478,43395,54800,4933,13500,39827,5695,12865,41232,5388,6128,21663,28933,30358,30363,42128,17502,9845,9845,28050,28050,62222,25825,25825,16710,46872,39870,22808,35985,13990,15025,35850,32873,56878,39300,32080,17535,54007,39767,43237,44838,28820,15218,29683,27948,33708,36348,38813,46193,54742,58397,44707,195,5620,13236,5620,13236,196,31883,21964,29300,45595,45595,25065,185,9017,13567,21960,21960,7890,57712,186,9017,13567,21960,186,9017,13567,21960,21960,21960,52787,9898,12263,39903,47298,4955,57293,55747,27040,52220,14681,14680,14555,13500,38940,44372,14338,46833,34381,34381,34381,34381,53588,29585,23860,5265,6805,4043,4700,36220,6373,26287,34862,13350,13350,37975,24260,38107,58487,48457,52662,40177,37557,42452,47042,11450,25395,25395,31400,31400,6810,35945,18243,49952,45808,34775,10025,40695,6590,18273,18283,6728,32608,32277,45438,31108,34878,12788,10505,13995,23070,23070,47747,12740,12740,18063,23763,14160,13820,27275,25715,39605,39605,57717,35303,7015,7015,4058,4058,34205,28887,30623,34455,51688,25720,52542,2453,30218,62188,9835,12208,47267,29590,1285,41335,42735,28676,28675,34573,47808,31900,46528,35373,3223,19128,8683,40910,15643,52737,17196,17195,3080,968,1033,1613,2118,2203,3418,3673,3688,3733,4448,7188,7828,9623,10413,11933,12358,12368,12548,12743,14153,14298,14943,15003,15388,16973,17088,17423,17428,19848,20083,20548,20963,21123,22553,22878,23153,24323,26768,27928,31413,31963,34448,34648,34733,36783,39578,44158,44318,44898,47718,62323,7213,6408,3771,12378,10770,3771,20025,20025,10770,56,54197,3135,3135,20710,2340,16387,19132,22380,48510,470,16392,9420,9420,45072,13585,13585,57313,12378,1695,49972,56292,37070,8790,35975,32750,43110,15600,15600,35975,32750,43110,6420,6420,47557,6905,23100,23100,35625,54857,45223,22950,303,20095,8030,12415,20095,8030,12415,61467,54592,14985,60757,46952,33860,18810,56423,5050,33865,34093,20395,20395,39610,48960,20070,22808,49487,25690,31623,39598,44308,47840,98,47182,21598,60027,52042,20733,52035,40930,46137,48847,19025,23533,29248,32153,34923,60033,6595,44432,52632,6050,6050,10130,10131,2725,21600,16118,4330,28663,43230,49577,55862,32113,35028,381,54377,57597,41905,28055,7288,13688,14038,16813,19638,27858,28418,39123,9888,20428,23258,34538,34371,32658,21125,39065,27950,31405,16105,34178,36333,46263,51540,48085,17220,48085,17220,42243,3455,16397,19633,34370,24003,18515,19073,22816,22815,10768,1273,8155,40978,25691,24420,10645,3306,3306,645,23623,35617,26090,26090,40118,17595,50417,5951,24005,29510,29510,24005,11003,38550,2885,26338,54172,34970,22265,52313,59707,3710,15130,7878,24560,18275,7895,59523,16111,21160,39708,62263,20233,23188,53542,55932,47187,9840,43493,31675,55838,46887,5986,27335,33805,50893,43728,62142,41227,39685,39685,51357,48357,45068,15147,15143,20732,15123,45267,45183,47848,35110,35110,54002,56857,15605,29750,15605,29750,55497,4535,22863,11680,4536,11680,4536,39615,57137,26695,15465,40427,39177,50572,51112,32563,26645,37980,26645,37980,35172,23308,45428,12575,41620,29103,1078,3388,5643,5648,7253,9068,11243,13623,16428,16463,16468,27728,33498,36163,36168,36228,36383,36433,35,3383,13648,43558,540,5625,296,295,570,571,21035,540,21035,5625,296,295,570,571,8413,10580,41910,41910,59222,36315,26810,41915,55357,20990,9265,34655,29870,21640,32505,35835,28475,49177,22065,28475,22065,51550,8893,16508,31873,48778,53218,53822,53928,57873,1735,34290,39470,9425,51910,25400,32305,38680,8485,35152,53253,45767,53022,665,22675,10086,10085,13030,56552,36887,21075,43427,41425,14565,46770,32430,26700,6795,40433,34150,21005,13650,22715,22530,32940,36395,48197,36725,27635,8495,21650,54487,24110,21075,1735,26000,11945,39470,9425,51910,35440,32305,38680,8485,20860,34290,25400,665,10086,10085,21650,6795,46770,21005,22715,22530,14565,32940,36725,22675,12135,10760,13030,32430,5120,60452,41425,47777,18665,26700,34150,13650,55207,3218,8988,36395,27635,8495,49932,60990,18605,41047,51338,35162,35173,24110,19850,18280,19850,18280,56978,22955,6055,32205,15938,60747,49347,53698,15180,18345,32635,39530,32200,23995,36945,39530,32200,32635,23995,36945,22955,6055,22330,32205,9905,41332,40420,10200,35025,10200,35025,53212,38893,8765,27687,2595,55203,13095,32887,40495,8440,29757,13240,17942,40312,20400,17833,34712,9520,9520,50467,29760,20473,16110,56112,39205,22270,39205,22270,2504,8675,4375,58507,45272,35158,35925,31680,28763,20026,20026,18195,45870,45875,45870,45875,21165,16500,1390,41997,22475,970,7162,2500,2501,2500,2501,21410,35768,53427,46035,46035,51632,12870,23235,53562,12573,15048,17878,54970,2905,5613,36095,62082,17095,17095,5925,59298,16715,16715,29133,46145,7925,41280,27365,26055,43493,57097,9726,57822,50813,48317,54047,39433,20733,31710,6160,59743,17558,61397,39957,59547,10690,9913,42257,8355,8725,10040,3400,24150,39232,20335,9726,31950,31303,43482,50487,29810,14460,45058,8110,40073,36400,61987,4085,4085,4385,1105,47202,42928,25520,25520,22768,316,4272,51247,316,4272,29695,315,4272,17223,59738,3890,3890,14265,42162,6143,59542,28955,37260,28955,37260,5215,32090,55872,13893,26255,59257,23817,7525,19920,7525,19920,52227,34747,9990,25320,33205,56943,47773,42607,34038,22960,10225,12638,12636,26490,35180,12636,2045,7765,15135,15135,31710,48900,26490,7530,13868,616,1037,1036,5630,1036,1036,5630,1036,615,1037,7738,17373,1036,39395,5630,1036,1036,39395,5630,1036,50082,5308,3515,14040,14040,3515,5820,46260,49120,5820,46260,17455,19660,39070,44063,13065,5220,36270,9865,39712,33130,316,4272,156,1907,2552,1955,1906,2551,1955,155,1907,2552,1955,1906,2551,1955,1906,2551,1906,2551,57897,3085,46652,45143,35383,38363,28585,40388,25070,48402,27270,51368,27270,5480,46448,9090,39018,43840,35770,48322,38945,9715,60517,11045,7448,15430,35957,29410,42137,28960,28960,38045,37663,25560,544,6663,34375,34375,34802,7270,53732,10565,8700,17100,5873,45997,7790,30610,1173,14903,15363,17758,26213,32013,49040,16530,49040,16530,1015,1923,50357,34295,1909,156,1907,2552,1955,1906,2551,1955,1906,2551,11515,34376,34376,60532,48493,22773,31581,1039,27689,34380,39627,57457,35480,42885,18095,35185,50847,15525,36100,30285,33473,55032,17875,17875,55577,50720,30510,30510,7425,9355,13263,14338,23198,6750,36,540,5625,296,295,570,571,540,5625,296,295,570,571,36,540,5625,296,295,570,571,540,5625,296,295,570,571,46095,23240,37900,15575,21475,54708,10260,32168,12843,13583,37997,52352,31365,31365,7385,35775,431,7232,430,7232,12188,25983,28963,4033,6815,47577,15530,45627,15530,11455,34037,11455,37478,61,61,40975,30335,40975,59952,47717,30053,43118,1138,1138,1138,20031,20030,20933,29558,13540,13541,45548,17473,4945,14523,21438,62298,3778,12563,3298,17863,26358,36005,23523,49723,16778,17093,17113,19913,25593,25608,28548,28558,31243,36996,36996,17060,17060,11058,21695,25915,12410,12028,25913,60218,36615,1586,1585,23380,7535,21605,54572,58578,31228,1136,24070,33135,60667,22335,38440,41703,18775,8855,8855,19030,43510,40935,51770,51775,44965,33015,10920,49482,14933,12465,43628,46243,21563,53923,53117,32890,54717,32890,50507,48802,49767,50725,29815,37512,34385,17693,24113,42317,46508,31147,9150,9150,48227,16125,16553,58547,34845,14950,60288,26950,46335,26950,46335,34845,34467,17201,8820,17130,17130,27795,17135,55628,12710,12710,30365,17563,8153,32063,14175,10823,47677,34028,46573,23443,26308,8173,30780,43268,26483,3758,47638,29493,29503,32348,1528,2060,5968,8965,27783,20200,34065,39475,6435,26093,4868,26288,52170,34193,17658,22811,9898,16115,9888,20428,23258,16505,5873,22820,51107,20225,35963,6063,34155,14175,16965,14490,36625,22445,34568,52583,53243,34982,15863,33595,34003,39103,39108,61847,2730,31700,20035,52587,2843,4903,12538,45078,57073,55002,31760,59268,16505,38258,24565,6885,30780,16795,33740,7060,33055,39475,8965,19625,22820,20225,61943,4620,6435,47567,24910,49370,4575,4575,20700,2468,22008,37258,61582,26783,55733,8413,3420,31008,4000,42512,30515,30515,58322,49018,716,716,20660,22190,41980,34820,29893,32683,40623,11463,22480,28175,2060,5968,46932,33565,39305,36405,21750,51995,10815,10815,44012,39757,42065,42065,56547,51555,52602,31695,20945,12228,31610,39113,45448,57213,57223,57793,58358,58977,59242,59993,31790,35115,51015,11815,57407,25830,43460,22825,35345,62342,15303,58712,39268,52308,19588,19593,25565,23715,35032,43372,6698,23968,60323,28480,45277,46352,54372,35950,55378,4055,46243,46507,35115,11815,31120,43460,35345,23665,11340,62352,4055,51015,25830,22825,23715,18610,18780,27100,4800,36602,60477,14420,50823,25565,41060,18690,18690,35085,60352,47910,23550,27680,29415,29595,28480,35950,55562,37092,42468,15920,58900,4056,4056,47147,20195,61908,20195,53147,47915,31410,20200,31410,1333,21278,58592,26628,10510,45155,36225,10510,45155,56812,47192,58695,36225,33870,46357,7075,32678,62117,22458,49797,23048,34065,4970,22450,39915,62308,52355,38980,19250,4553,6013,20118,60850,60850,52867,52170,59232,2145,53107,43378,51578,52000,22811,23318,11268,30015,28220,49712,33385,3583,11828,44333,16783,19613,22473,34058,13983,41773,41783,16115,29230,46670,7320,22378,28173,31173,55467,29700,41015,18820,18820,10845,52450,57477,58777,45792,20040,59077,52577,45413,14045,7470,46040,46040,28508,9360,33665,9360,33665,33978,36633,39732,9095,13705,13705,10563,56782,57808,22385,23275,22385,23275,27135,5715,51007,54030,54030,60458,7105,52747,1380,9022,9020,9020,600,16402,39118,25225,25225,13858,16758,50002,13800,58732,36230,20405,17200,31905,19860,27610,59327,17900,30893,52932,60507,43845,1760,40593,38405,581,580,581,580,583,581,581,5428,581,581,41988,52712,27800,48702,27800,36025,12050,11109,99,37743,51693,53332,53523,58953,47968,6400,29177,10988,38178,46348,61518,62198,11050,9220,11050,9220,22393,61372,4625,52360,56577,18980,18980,29017,14620,35603,5225,41000,23768,23555,49567,46057,8858,21965,21965,21965,21965,49125,61120,61120,23918,50972,15323,34953,42658,48008,1230,19865,19865,52877,59282,23010,37100,23010,37100,22830,54562,7055,56852,44778,59653,23518,1970,1970,26235,56077,27915,33570,16103,7758,28848,59527,43865,62067,16,742,11185,95,741,755,135,136,741,96,1036,11185,95,741,755,135,136,741,96,1036,16,742,11185,95,741,755,135,136,741,96,1036,11185,95,741,755,135,136,741,96,1036,44567,11405,9225,11405,9225,60608,54297,57648,10843,9653,12118,14573,31833,18660,38262,16,742,11185,95,741,755,135,136,741,96,1036,11185,95,741,755,135,136,741,96,1036,2093,2108,2738,6078,7038,9708,12148,17398,23073,37118,16,742,11185,95,741,755,135,136,741,96,1036,11185,95,741,755,135,136,741,96,1036,15,742,2113,11185,2111,95,741,426,757,821,135,136,741,96,1036,11185,2111,95,741,426,821,135,136,741,96,1036,44772,17498,19580,16,742,11185,2111,95,741,755,821,135,136,741,96,1036,11185,2111,95,741,755,821,135,136,741,96,1036,16,742,11185,95,741,755,135,136,741,96,1036,11185,95,741,755,135,136,741,96,1036,50223,6845,14363,22783,17610,23865,1470,16407,27185,27185,60087,42282,40330,23437,44813,26005,34390,8860,8860,2470,19145,19145,33378,21280,8945,36705,34070,1081,16533,27818,30788,30803,43593,46153,46158,58623,1080,22083,21755,21113,23063,32238,42708,48498,56148,48163,9430,9435,13340,41007,41012,8928,31483,44958,38780,22258,51582,15123,45268,9970,37468,26125,7390,45932,43473,24738,52627,14050,14050,25725,23698,26323,57227,61383,30920,23260,19665,2010,13370,10635,6768,24533,9525,17065,13655,3865,70,2088,576,575,716,715,576,575,716,715,71,576,575,716,715,14465,576,575,9648,11878,14438,14443,22923,25763,25768,37103,716,715,31070,22230,44185,33250,31475,27805,31475,27805,22673,41858,6340,16770,16770,14165,8810,30538,13713,48767,52235,61172,36948,34600,27545,11305,53857,28890,17140,43768,38860,24970,708,46485,22965,36235,26733,17070,61757,2966,2966,2308,2973,8348,2965,8353,2966,2258,20533,37808,40448,37202,6470,53037,26095,40368,25075,28385,25075,28385,46897,17600,9185,9185,17600,36620,36620,18343,57547,53352,54052,45137,49602,60177,29028,3555,46687,34160,10850,48865,48705,36938,20445,620,16412,33810,29218,2465,22005,20975,2465,22005,8438,37700,37507,21415,18092,10145,421,4277,6018,7678,9698,12213,47278,6033,7668,7683,11903,11923,11928,17288,20178,31758,44443,47038,420,4277,17303,47543,50512,4998,23503,57582,62287,60857,2310,10570,23670,10570,2310,44692,19350,45550,36320,46792,25243,23670,10165,17960,38963,49222,24643,41022,30290,53402,11745,25583,43498,59803,38573,17390,41290,11114,4190,11112,11111,11111,4191,11112,11111,11111,1770,3010,21170,21170,3010,58982,35973,62382,27475,52267,31370,31370,9980,42357,9980,47002,7660,47307,60692,795,21175,21180,46038,13910,34087,39372,56307,5963,5963,36843,5963,36450,36737,10955,10955,36450,10773,51422,48192,56492,33875,45032,33875,15085,7475,2790,27273,58837,55845,55845,39568,22215,44982,22215,22160,33390,10198,52617,28825,9635,52667,59147,55837,6165,28825,9635,14413,39310,59557,41987,17565,13660,7795,27357,49837,3655,49367,19380,28187,9590,10298,46257,46712,46743,51583,52242,52923,52948,54252,59062,60847,61597,14170,53157,10295,52717,35537,11635,54752,44502,4391,51167,11890,29125,61125,51902,45940,56237,12715,48142,57002,49502,7585,1106,8500,42432,37905,34075,43132,32035,14625,11525,23105,43850,60107,44792,62237,42743,60362,9270,53497,17225,32310,51102,8305,60257,17605,56047,59642,42462,61612,25405,57832,61387,26037,55672,39342,32017,44247,42482,32587,43467,61187,51113,35352,50202,45515,26218,45905,53623,50367,6865,8992,16417,32165,42487,60367,23675,60335,29820,56702,27350,43720,29420,26010,55657,11640,19630,48495,30537,12213,47277,52922,52947,60347,60342,10295,11890,29125,28680,4050,52807,61125,49722,53198,7585,1106,8500,37905,11125,28390,5485,11126,32035,11525,14170,11635,41575,4391,45940,14625,12715,34075,11640,19630,25405,58232,14640,49027,13410,23105,19355,43850,55907,718,46502,19370,14920,7860,13665,30235,10765,2085,19370,2085,14920,7860,13665,30235,10765,21420,25805,49667,5368,14728,51617,56182,58262,49692,43172,46642,46052,53587,54307,56767,60752,21645,21645,9270,44617,41612,17225,40545,32310,26442,30250,35445,8305,59427,29018,33880,24045,35190,21920,31850,19035,17605,46435,51022,52672,25696,25695,17937,39962,42377,43243,44922,45542,46047,47382,50062,53232,53527,56737,22275,26060,36950,11320,29600,54820,12140,30765,25955,44647,34540,11310,25145,24425,53027,30520,36410,54747,48490,33470,54820,30765,22275,36950,11320,29600,25955,30520,12140,41135,30680,34540,11310,25145,24425,36410,26060,48490,33470,19870,58897,11685,11685,56327,36105,15610,43017,49752,54552,46597,58237,16015,19260,24900,33580,16510,27920,59272,56102,19255,41320,19260,33575,24900,2315,13278,38950,15785,47342,33580,16510,27920,33475,6865,32165,27350,43720,7110,23675,60335,29820,45515,45905,26010,29420,30227,1890,38292,13480,24800,49242,13670,52502,27820,28877,30410,35325,48495,11950,13353,31713,58958,59932,14425,22895,62177,14425,22895,55247,11160,11160,31075,29000,40550,40550,51670,25640,22791,22791,9440,3620,48427,55487,28320,28320,55787,3265,41913,20313,4430,38785,5693,12483,42303,43263,83,27038,2501,56978,23968,60323,2501,21050,38865,13,4875,44883,5948,9598,20003,20028,25663,28648,31588,39548,5655,22783,1471,16407,20041,38725,43680,36855,55067,11820,50893,4498,30770,30770,4693,25525,20673,30775,15265,37250,39843,9328,28263,33648,18935,58317,49862,37283,56052,31035,42183,32005,28485,41300,27140,25903,57133,50198,12798,861,860,45340,51187,29352,11773,12428,19003,44498,48153,49958,50193,52263,57878,38355,25823,2393,47563,15408,28953,27098,17318,46908,4013,20743,5388,31873,38355,53757,15090,48763,27793,43958,55918,23653,9348,990,35758,42268,43303,60142,22158,30638,46473,2105,2105,35330,7480,20865,12720,33590,33150,57385,57385,30445,59942,22823,13285,39120,39120,16860,16860,20315,49662,9530,41685,55090,57418,37150,37150,19961,19961,34391,1520,17660,59703,30615,20075,46917,17053,2985,39535,7770,7770,59010,8753,31040,55230,4305,7508,44383,19961,19961,15163,32273,47178,9585,36525,59307,34485,34485,9585,40002,2205,44220,42930,20950,42930,20950,26870,2933,29433,33163,33168,35903,9070,10538,35338,45533,51108,60348,6652,34391,41430,58772,719,6920,6843,52571,36998,35657,5948,9598,20003,20028,25663,28648,31588,39548,22806,22806,25676,31611,4191,11112,11111,11111,4503,21968,11123,19048,373,1526,1526,1526,1526,1526,21968,11123,19048,7748,16958,38510,50273,60343,19105,8730,8730,16029,8981,16027,30110,4975,8980,16027,44377,27585,56323,24358,22535,11955,9445,59027,21070,19106,47453,34300,28490,33210,32958,31817,52175,14053,13355,44002,13355,19658,34305,53112,41870,33283,49618,49633,31738,14263,22983,61103,9768,16858,39453,25860,25860,45167,61225,52407,44190,28495,33215,32025,52957,2515,31765,7775,7775,4580,26031,28730,23265,28730,23265,20438,50137,55607,11520,11520,41695,14470,45945,19875,55612,9728,56392,22340,14785,17293,43472,7540,3690,3690,20228,44478,49747,26905,40692,52557,54332,59758,34210,39773,49740,49740,10940,45982,37135,2509,33255,46510,38688,61462,1400,2507,2506,2506,16075,11960,34572,39880,16076,60383,33260,24225,32435,27590,29427,31393,1400,2507,2506,2506,1401,2507,2506,2506]`,
"rowCount": 12478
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
bolonia
bolzano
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
hr
hrvatska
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
repubblica san marino
repubblicadisanmarino
rg
ri
rieti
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
turin
tuscany
tv
tyrol
tyrol
ud
udin
udine
umbria
umbrien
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
vv`,
"postings": `[1,1,1,0,83,173,104,101,101,100,109,105,106,646,171,171,83,171,171,511,511,513,114,110,111,143,594,93,591,91,591,91,91,591,93,593,124,61,61,309,305,119,115,291,120,120,125,129,639,635,636,134,130,653,653,139,173,135,140,140,5,6,6,141,646,145,151,150,156,155,159,164,160,149,154,169,165,166,166,170,171,184,175,383,180,179,144,174,189,146,185,11,10,483,190,15,16,543,195,386,541,541,358,200,201,206,205,210,199,204,273,219,644,261,526,215,511,311,311,683,194,244,224,513,221,221,326,221,326,220,328,241,225,651,516,651,516,511,511,651,651,234,230,231,655,656,656,235,229,209,240,608,214,649,646,146,171,571,146,171,571,331,488,20,20,488,21,21,249,641,641,245,573,274,259,250,255,256,269,264,260,261,261,261,261,254,265,270,270,279,654,650,651,176,651,651,651,26,26,25,25,275,26,516,178,573,618,176,571,616,173,266,284,281,281,280,281,646,645,28,289,286,286,285,286,294,290,83,659,656,543,299,295,304,386,158,178,300,656,36,36,138,183,11,16,239,656,221,326,176,571,616,156,176,391,596,606,391,221,326,176,571,616,156,176,391,391,596,606,221,326,176,571,616,156,176,391,596,606,391,221,326,176,571,616,156,176,391,596,606,391,241,305,310,315,31,30,329,324,320,325,331,334,664,660,35,36,36,330,331,339,335,41,40,41,41,319,344,6,340,341,345,393,598,608,371,351,350,351,45,46,291,678,46,355,355,360,384,349,669,369,541,541,365,366,374,371,371,370,371,354,379,375,376,50,665,380,381,380,359,364,389,386,386,386,385,386,394,390,391,399,395,396,396,516,516,86,404,528,400,393,608,636,516,414,406,405,406,411,410,415,416,420,421,444,409,439,386,386,426,425,430,430,435,429,449,440,123,56,56,55,445,446,450,441,459,469,455,460,61,419,465,666,666,666,666,431,454,434,60,61,424,464,479,470,471,475,476,484,489,480,485,486,480,486,481,485,676,676,474,494,490,495,38,653,504,499,509,501,500,23,23,501,505,676,501,514,181,321,511,510,675,675,66,65,543,66,543,66,515,520,521,641,223,328,529,674,71,70,71,525,526,526,530,71,670,671,671,671,679,518,539,535,388,541,83,171,541,171,314,310,534,519,544,540,540,81,171,81,171,641,524,641,640,531,531,549,545,546,546,554,518,550,555,313,641,641,574,564,560,75,76,76,569,559,143,565,571,571,81,81,571,80,81,81,81,80,81,81,81,570,576,575,571,581,580,581,584,561,561,76,579,83,173,589,586,585,85,86,433,599,684,91,571,171,526,91,571,526,623,171,90,590,136,181,90,590,136,181,91,591,91,591,93,593,616,536,595,681,680,680,681,609,614,606,604,601,601,96,96,601,96,95,601,600,28,601,601,606,605,605,611,610,615,616,341,629,620,620,626,625,631,630,619,634,624]`,
"rowCount": 137
};
