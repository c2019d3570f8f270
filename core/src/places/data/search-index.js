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
abbazia pisani
abbaziapisani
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
aciliacastelfusanoostiaantica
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
acquaricadelcapo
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
affermo
affi
affile
afragola
africo
africo nuovo
africo vecchio
africonuovo
africovecchio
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
agliandronipaternella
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
agrigento
agro
agropoli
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
aiellistazione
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
alanodipiave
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
albapenia
albare stazione
albaredo
albaredo
albaredo adige
albaredo arnaboldi
albaredo per san marco
albaredoarnaboldi
albaredodadige
albaredopersanmarco
albarestazione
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
albianomagra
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
alicesuperiore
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
alta val tidone
alta valle intelvi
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
ambriaspino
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
amodiomassariola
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
ancona falconara
ancona marche
anconafalconara
anconamarche
andali
andalo
andalo valtellino
andalovaltellino
andevenno
andezeno
andora
andora
andorno micca
andornomicca
andrano
andrate
andrate molinetto
andratemolinetto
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
angelidimergo
angelin arensod
angelistazione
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
anitrellachiaiamari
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
anoiasuperiore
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
anterselvadimezzo
antessano
antey san andre
anteysaintandre
antholz
antica
antica colle piscioso
anticacollepiscioso
antico
anticoli corrado
anticolicorrado
antignano
antilia
antillo
antimo
antino
antioco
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
anzola emilia
anzola ossola
anzoladellemilia
anzoladossola
anzu
aoi
aosta
aosta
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
aquila arroscia
aquiladarroscia
aquiladiarroscia
aquileia
aquileia
aquilonia
aquino
aquino
ara nova
aradeo
aragona
aramengo
aranci
aranova
arazzo
arba
arbarei
arbatax
arbia
arbia
arbia
arbia
arbizzano san maria
arbizzanosantamaria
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
arciempolitana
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
ardolesanmarino
ardore
ardore marina
ardoremarina
arduini
are
area produttiva
areaproduttiva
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
argegno
argelato
argenta
argentano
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
arianoferrarese
arianoirpino
arianonelpolesine
ariasana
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
arnone
arola
arola preazzano
arolapreazzano
arona
arosio
arpaia
arpaise
arpina
arpino
arpino
arpino
arpiola pianfurcano
arpiolapianfurcano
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
artigianale foroni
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
arzonapizzinni
ascea
asciano
asciano
ascoli piceno
ascoli satriano
ascolipiceno
ascolisatriano
ascrea
ascula
asiago
asigliano veneto
asigliano vercellese
asiglianoveneto
asiglianovercellese
asio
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
atinainferiore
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
aunadisotto
aurano
aurelia
auricarro
aurigo
aurina
aurisina
aurisina cave
aurisinacave
aurogna
auronzo cadore
auronzodicadore
aurunca
ausonia
ausonio
austis
avagnina
avane
avatanei
avegno
avegno chiesa
avegnochiesa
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
avezzanosorbello
aviano
aviano castello
avianocastello
aviatico
avigliana
avigliano
avigliano umbro
aviglianoumbro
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
bacuabis
badalasco
badalucco
badesi
badesse
badetto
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
badiaacerreto
badiaaelmi
badiaagnano
badiaalpino
badiacalavena
badiapavese
badiapolesine
badiaprataglia
badiatedalda
badile
badioli
badoere
badoglio
badolato
badolato marina
badolatomarina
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
bagni tabiano
bagni tivoli
bagnidilucca
bagniditabiano
bagniditivoli
bagno
bagno
bagno ripoli
bagno romagna
bagno roselle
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
bagnoroselle
bagnu
bagolino
baia latina
baiaelatina
baiano
bainsizza
baio
bairo
baiso
bajardo
balangero
balatro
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
balsoranonuovo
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
barbaranodelcapo
barbaranomossano
barbaranoromano
barbaranovicentino
barbarasco
barbaresco
barbariga
barbasso
barbata
barbeano
barbena
barberi
barberino mugello
barberino tavarnelle
barberino val elsa
barberinodimugello
barberinotavarnelle
barberinovaldelsa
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
bari karol wojtyla
bari palese
bari sardo
bariano
bariano
baricella
baricetta
barikarolwojtyla
barile
baripalese
barisardo
barisciano
barizzo
barlassina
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
basiliano
basiliano vissandone
basilianovissandone
basilica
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
bastidadedossi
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
battaglionebagnara
battendieri
battiati
battifolle ruscello poggiola
battifolleruscellopoggiola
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
bazzano
bazzano
bazzano
bds
beccacivetta azzano
beccacivettaazzano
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
bellafarnia
bellagio
bellano
bellante
bellante stazione
bellantestazione
bellaria igea marina
bellaria pole petriccio
bellariaigeamarina
bellariapolepetriccio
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
bellizzi
bellizzi
bellizzi irpino
bellizziirpino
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
beltigliosangiovanni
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
belvederelidia
belvederemarittimo
belvedereostrense
belvederepianotavola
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
bettolazeloforomagno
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
biancade
biancavilla
bianche
bianchi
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
bisaccianuova
bisacquino
bisceglie
biscossi
bisegna
bisenti
bisenzio
bishopric perugia
bishopricofperugia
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
bivioacquavellaponte
biviocascinare
biviocavamanara
biviodicapanelle
biviomortola
biviosanpolo
biviosantacecilia
biviostradavecchia
bivona
bivongi
bizzarone
bizzarrino
blandino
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
boccacallalta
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
bojonlova
bolano
bolano
bolbeno
boldone
bolgare
bolladello peveranza
bolladellopeveranza
bollate
bollengo
bologna
bologna
bologna borgo panigale
bologna guglielmo marconi
bologna marconi
bolognaborgopanigale
bolognaguglielmomarconi
bolognamarconi
bolognano
bolognano vignole
bolognanovignole
bolognese
bolognese
bolognese
bolognetta
bolognola
bolotana
bolsena
boltiere
bolzano
bolzano
bolzano bellunese
bolzano dolomiti
bolzano novarese
bolzano vicentino
bolzanobellunese
bolzanodolomiti
bolzanonovarese
bolzanovicentino
bolzone
bomarzo
bomba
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
borabassa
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
borgatamarina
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
borghettomelara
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
borgobainsizza
borgocarbonara
borgocarillia
borgocarso
borgocelano
borgochiese
borgodale
borgodanaunia
borgodiranzo
borgoditerzo
borgoeuropa
borgofaiti
borgoflora
borgofornaripieve
borgoforte
borgofradiavolo
borgofranco ivrea
borgofranco po
borgofrancodivrea
borgofrancosulpo
borgograppa
borgohermada
borgolares
borgolavezzaro
borgolotti
borgomale
borgomanero
borgomantovano
borgomaro
borgomasino
borgomassano
borgomelano
borgomezzavalle
borgomontello
borgonato
borgone susa
borgonesusa
borgonovo
borgonovo val tidone
borgonovovaltidone
borgonuovo
borgonuovo
borgopace
borgopiave
borgopodgora
borgopriolo
borgoquinzio
borgoratto alessandrino
borgoratto mormorolo
borgorattoalessandrino
borgorattomormorolo
borgorevel
borgoricco
borgorose
borgosabotinofoceverde
borgosandalmazzo
borgosangiacomo
borgosangiovanni
borgosanlorenzo
borgosanmartino
borgosanmartino
borgosanmichele
borgosanpietro
borgosansiro
borgosantagata
borgosantamaria
borgosantamaria
borgosantamaria
borgosantamariaimmacolata
borgosatollo
borgosesia
borgostazione
borgoticino
borgotossignano
borgovalbelluna
borgovalditaro
borgovalsugana
borgovelino
borgoveneto
borgovercelli
borgoverde
borgovirgilio
borgovodice
bormida
bormida
bormida
bormida
bormida
bormida
bormida
bormida
bormida genepro
bormidagenepro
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
bosco belloro
bosco caggione
bosco chiesanuova
bosco ex parmigiano
bosco marengo
bosco mesola
bosco perrotta
bosco san ippolito
bosco strisce
boscobelloro
boscochiaro
boscochiesanuova
boscoexparmigiano
boscomarengo
boscomesola
boscone
boscone
bosconero
boscoreale
boscosantippolito
boscostrisce
boscotrecase
bosentino migazzone
bosentinomigazzone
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
bovalinosuperiore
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
bozen dolomiti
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
brallo pregola
brallodipregola
branca
brancaleone
brancaleone marina
brancaleonemarina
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
bredacisoni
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
brennouseria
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
briccofavole
bricherasio
brienno
brienza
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
brigo paluello
brigopaluello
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
brn
brnik
broccostella
brogliano
brognaturo
brognoligo costalunga
brognoligocostalunga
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
buddittogliustraulas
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
buffalorabettole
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
c ponticello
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
caacquabuona
caballarin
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
cacorner
cadandrea
cade gaida
cadecaroli
cadefabbri
cadegaida
cadegliano viconago
cadeglianoviconago
cadeglioppi
cadelbosco sopra
cadelbosco sotto
cadelboscodisopra
cadelboscodisotto
cadenabbia
cadeo
caderzone terme
caderzoneterme
cadignano
cadilana
cadine
cadipietra
cadiroggio
cadisola
cadoneghe
cadorago
cadorago caslino piano
cadoragocaslinoalpiano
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
cadrezzate osmate
cadrezzateconosmate
cadriano
caduti
caerano san marco
caeranodisanmarco
cafasse
cafasso borgo nuovo
cafassoborgonuovo
caffaro
cafusino
cag
cagallo
caggiano
caggione
cagli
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
calabra
calabra
calabria
calabria
calabria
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
calagonone
calalunga pietragrande
calalungapietragrande
calalzo cadore
calalzodicadore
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
calcherafrontale
calci
calciano
calcinaia
calcinate
calcinate pesce
calcinatedelpesce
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
caldierinorota
caldiero
caldine
caldogno
caldonazzo
caleipo sossai
caleiposossai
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
calino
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
calnovafiorentina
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
camigliatellosilano
camilleri vallelata
camillerivallelata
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
camnagoboscone
camo
camogli
camoneone
camorosini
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
campanellagianforma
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
campitellodifassa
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
campo carne
campo elba
campo fiori
campo giove
campo jemini
campo ligure
campo limpido favale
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
campocavallo
campochiaro
campochiesa
campocroce
campodarsego
campodeifiori
campodenno
campodicarne
campodigiove
campodimele
campodimele
campodipietra
campodipietra
campoditrens
campodolcino
campodoro
campofelice fitalia
campofelice roccella
campofelicedifitalia
campofelicediroccella
campofilone
campofiorenzo california
campofiorenzocalifornia
campofiorito
campoformido
campofranco
campogalliano
campojemini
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
campolimpidofavale
campolongo
campolongo
campolongo brenta
campolongo maggiore
campolongo maggiore liettoli
campolongo tapogliano
campolongo torre cavenzano
campolongoaltorrecavenzano
campolongomaggiore
campolongomaggioreliettoli
campolongosulbrenta
campolongotapogliano
campolungo villa san antonio
campolungovillasantantonio
campomaggiore
campomaggiore san luca
campomarino
campomarino
campomorone
camponellelba
camponogara
campopino
campora
campora san giovanni
camporasangiovanni
camporeale
camporgiano
camporinaldo
camporosso
camporosso valcanale
camporossoinvalcanale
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
campotizzoro
campotosto
campotures
campoverde
campovico
camucia monsigliolo
camuciamonsigliolo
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
canalenuovo
canalesancristoforo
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
cancellieramassimettapantanelle
cancello
cancello
cancello arnone
cancello arnone
cancelloarnone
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
canevaditolmezzo
canezza
canicatti
canicattini bagni
canicattinibagni
caniezza
canino
canischio
canistro
canistro inferiore
canistroinferiore
canna
cannaiola
cannalonga
cannara
cannelli
cannero riviera
canneroriviera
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
cannizzarofavara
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
canovasanzeno
canove
canove roana
canovediroana
cansano
cantagallo
cantagrillo casalguidi
cantagrillocasalguidi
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
cantonmadonna
cantu
cantu asnago
cantuasnago
canzano
canzian isonzo
canzo
canzolino
caomaggiore
caonorai
caorle
caorso
capaccio paestum
capaccio scalo
capacciopaestum
capaccioscalo
capaci
capalbio
capalbio scalo
capalbioscalo
capanelle
capanne prato cinquale
capannepratocinquale
capanni
capannoli
capannori
capena
capergnanica
capestrano
capezzano cologna
capezzano inferiore
capezzanocologna
capezzanoinferiore
capiago intimiano
capiago intimiano olmeda
capiagointimiano
capiagointimianoolmeda
capirro
capistrano
capistrello
capitan loreto
capitanloreto
capitano
capitello
capitello
capitignano
capitignano
capizzi
capizzone
capo
capo
capo
capo
capo
capo
capo mazzo
capo orlando
capo passero
capo ponte
capo rizzuto
capo rizzuto
capo spulico
capocolle
capodarco
capodichino
capodimonte
capodimonte
capodiponte
capodorlando
capodrise
capofiume
capolago
capoliveri
capolona
capomazzo
caponago
caporciano
caporiacco
caporizzuto
caposele
capoterra
capovalle
capovilla castello
capovillacastello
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
cappellamorrone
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
capraradabruzzo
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
capri leone
capri leone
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
carainati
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
carbonaradipo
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
caredia lacco
caredialacco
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
carezzanomaggiore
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
carifitorellopriscoli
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
carlentininord
carlino
carlo
carlo
carlo
carlo arena
carlo canavese
carlo condofuri marina
carloforte
carlopoli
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
carrarapontenuovo
carrarasangiorgio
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
carrubazzamotta
carrubbo
carso
carsoli
carteria sesto
cartiera stazione
cartierastazione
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
carzagoriviera
carzano
casa diavolo
casa ponte
casa rocco amato
casa san
casabbioni
casabianca
casabona
casaburi
casacalenda
casacanditella
casacastalda
casacorba
casadeldiavolo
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
casalbertone
casalbordino
casalbore
casalborgone
casalborsetti
casalbuono
casalbuttano uniti
casalbuttanoeduniti
casalcermelli
casalciprano
casaldepazzi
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
casaledellamadonna
casaledimezzani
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
casalisanpotito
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
casalpalocco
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
casanodoganaisola
casanova
casanova
casanova
casanova elvo
casanova lerrone
casanova lonati
casanova morbasco
casanova torre
casanovadelmorbasco
casanovaditorre
casanovaelvo
casanovalerrone
casanovalonati
casape
casapesenna
casapinta
casaponte
casaprota
casapulla
casarano
casarea
casargo
casarile
casaroccodamato
casarsa delizia
casarsadelladelizia
casarza ligure
casarzaligure
casasanta
casasco
casasco
casasco intelvi
casascointelvi
casate
casateia
casatenovo
casatisma
casauria
casauria
casavatore
casavecchia
casavio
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
cascinaelisa
cascinagrossa
cascinanuova
cascinare
cascinare
cascinarestelli
cascinavallestazionedicarimate
cascinazza
cascine calderari
cascine capri
cascine croce
cascine maggio
cascine san pietro
cascinecalderari
cascinelacroce
cascinemaggio
cascinesanpietro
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
casebadioli
casebruciate
casecampolipanetta
casecibbasciasciacrocifissotondarellavirano
casecocconi
casedelmolino
casedosa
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
casellodeimorti
casemanzonipascolocoroldo
casentino
casenuove
casenuove
casenuove
casenuoverusso
caseo
caserana
caserta
caserta
casette
casette
casette
casette ete
casette verdini
casettedete
casetteverdini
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
casolebruzio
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
cassibile
cassiglio
cassina fra martino
cassina pecchi
cassina rizzardi
cassina valsassina
cassinadepecchi
cassinaframartino
cassinarizzardi
cassinasco
cassinavalsassina
cassine
cassinelle
cassinelle concentrico
cassinelleconcentrico
cassinetta lugagnano
cassinettadilugagnano
cassino
cassino alberi
cassinodalberi
casso
cassola
cassolnovo
castagna
castagna
castagnaro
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
castagnolominore
castalda
castana
castanea furie
castaneadellefurie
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
castel morrone
castel piano
castel rio
castel ritaldi
castel rocchero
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
castelchiodato
castelcivita
castelcondino
castelcovati
castelcucco
casteldaccia
casteldaiano
casteldario
casteldarne
casteldazzano
casteldelbosco
casteldelci
casteldelfino
casteldelgiudice
casteldellaquila
casteldelmonte
casteldelpiano
casteldelrio
casteldicasio
casteldidone
casteldiieri
casteldiiudica
casteldilama
casteldileva
casteldilucio
casteldisangro
casteldisasso
castelditora
castelditusa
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
castelfrancodisopra
castelfrancodisotto
castelfrancoemilia
castelfrancoinmiscano
castelfrancopiandisco
castelfrancoveneto
castelfrentano
castelfusano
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
castellace
castellafiume
castellalfero
castellalto
castellammare golfo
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
castellazzodebarzi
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
castellettopo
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
castellinascalo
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
castellodipratofontana
castellolavazzo
castellomolinadifiemme
castellomonteleone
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
castelnuovodeisabbioni
castelnuovodelgarda
castelnuovodelladaunia
castelnuovodelsa
castelnuovodiceva
castelnuovodiconza
castelnuovodifarfa
castelnuovodigarfagnana
castelnuovodiporto
castelnuovodivaldicecina
castelnuovodonbosco
castelnuovofogliani
castelnuovomagra
castelnuovomisericordia
castelnuovonigra
castelnuovoparano
castelnuovorangone
castelnuovoscrivia
castelnuovovomano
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
castelvecchiopascoli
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
castiglion fibocchi
castiglion fiorentino
castiglioncello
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
castiglionedellavalle
castiglionedellestiviere
castiglionedigarfagnana
castiglionedintelvi
castiglionedisicilia
castiglionedorcia
castiglionefalletto
castiglioneinteverina
castiglionemantovano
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
castionsdellemura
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
castrocaroterme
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
casuzze finaiti n
cataeggio
cataldo
cataldo
cataldo
cataldo
catania
catania
catania
catania
catania fontanarossa
catania vincenzo bellini
cataniafontanarossa
cataniavincenzobellini
catanzaro
catanzaro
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
caterina villarmosa
catiepolo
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
caucanafinaiticasuzzefinaitin
caudina
caudio
caulonia
caulonia marina
cauloniamarina
cautano
cava
cava
cava aliga
cava cuculera nobile
cava manara
cava manara
cava tirreni
cavacuculeranobile
cavacurta
cavadaliga
cavadetirreni
cavaglia
cavaglietto
cavaglio agogna
cavaglio spoccia
cavagliodagogna
cavagliospoccia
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
cavallerifumeri
cavallerleone
cavallermaggiore
cavallina
cavallino
cavallino
cavallino treporti
cavallinotreporti
cavallirio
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
cavezzo
cavi casalone
cavicasalone
cavin botti
cavinbotti
cavino
caviola
cavizzana
cavo
cavola
cavolano schiavoi
cavolanoschiavoi
cavoni ginestreto
cavoniginestreto
cavora lenticchia
cavoralenticchia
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
cazzagoexpolo
cazzagosanmartino
cazzano san andrea
cazzano tramigna
cazzanoditramigna
cazzanosantandrea
cdaponticello
ceccano
cecchina
cecchini
ceccolini
cecilia
cecima
cecina
cecina
cecina
cedegolo
cedessano
cedrasco
cedro
cedro
cefala diana
cefaladiana
cefalu
ceggia
ceglie messapica
cegliemessapica
celano
celano
celat san tomaso agordino
celatica tolari
celaticatolari
celatsantomasoagordino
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
cenate sotto
cenatedisotto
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
centasannicolo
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
centro
centro
centro tre denari
centro urbano
centro valle intelvi
centrotredenari
centrourbano
centrovalleintelvi
centuripe
ceolini
cepagatti
ceparana carpena
ceparanacarpena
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
ceramidapellegrina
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
ceredacozzacornedo
ceredano
ceredello
ceregnano
cerello battuello
cerellobattuello
cerenzia
ceres
ceresane curanuova
ceresanecuranuova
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
ceretebasso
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
cerquottimadonnadelpiano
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
cerretocastello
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
cerriaprano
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
cetraromarina
ceva
ceva
cevo
challand san anselme
challand san victor
challandsaintanselme
challandsaintvictor
chambave
chambery
chamois
champdepraz
champorcher
chantignan
charvensod
chatillon
chef lieu
cheflieu
cherasco
cheremule
chez roncoz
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
chianchittapallio
chianchittatrappitello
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
chiassatregozzano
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
chiesadimacra
chiesainvalmalenco
chiesanuova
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
chiesinocollodi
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
chiugianalacommenda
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
chiusi scalo
chiusi verna
chiusidellaverna
chiusiscalo
chivasso
chizzola
chorio
christina groden
christina groeden
christophe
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
cianodenza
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
cinquefrondi
cinquegrana
cinquestradecimpello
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
cismondelgrappa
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
citeriore
citerna
citra
citta castello
citta giardino
citta pieve
citta san angelo
cittadella
cittadella capo
cittadelladelcapo
cittadellapieve
cittadicastello
cittaducale
cittagiardino
cittanova
cittareale
cittasantangelo
cittiglio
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
civita castellana
civitacampomarano
civitacastellana
civitadantino
civitaluparella
civitanova alta
civitanova marche
civitanova sannio
civitanovaalta
civitanovadelsannio
civitanovamarche
civitaquana
civitate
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
cizzagocomezzano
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
coazze
coazzolo
coccaglio
coccanile cesta
coccanilecesta
cocchiara
cocconato
cocconi
cocquio trevisago
cocquiotrevisago
cocullo
cocumola
codaruina
codemondo quaresimo
codemondoquaresimo
codena
codevigo
codevilla
codifiume
codigoro
codisotto
codissago
codiverno
codogna cardano
codognacardano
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
coli
colico
colla maffone
colla muggiasca
collagna
collalbo
collalto sabino
collaltosabino
collamaffone
collamuggiasca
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
colleatterratoalto
collebeato
colleberardi
collebrianza
collebrincioni
collecampanoscrima
collecchio
collecorvino
collecroce
colledanchise
colledara
colledelfagiano
colledellatorre
colledelpino
collediana
colledifuori
colledimacine
colledimezzo
colleditora
colledivaldelsa
collefarnese
colleferro
collefontana fontana liri inferiore
collefontanafontanaliriinferiore
collegiove
collegno
colleisarco
collelavena
collelongo
collemainello
collemandina
collemeto
collemonfortani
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
collesantamariavarano
collesestriere
collespina
colletorto
colleumberto
collevecchio
colleverde
colleverde ii
colleverdeii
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
collidicicerone
collidienea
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
colloredodimontealbanolauzzana
colloredodiprato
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
colognacaraverio
colognagavazzonuova
colognapaese
colognaspiaggia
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
colombarotimoline
colombella
colombiera molicciara
colombieramolicciara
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
colsanmartino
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
comeana
comeglians
comelico
comelico
comelico superiore
comelicosuperiore
comense
comerio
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
comparati
compatri
compiano
compiobbi
complesso agave
complessoagave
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
coniolo
coniolo
coniolo bricco
coniolobricco
cono
consandolo
conscenti
conscio
conselice
conselve
consiglio rumo
consigliodirumo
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
contradadifesaii
contradasantannaiv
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
coopcento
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
corcianopigge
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
coreseterra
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
coriglianocalabro
coriglianodotranto
coriglianorossano
coriglianoscalo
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
cornenogallianocarellamariaga
corner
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
corpo cava
corpo reno
corpodicava
corpolo
corporeno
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
corsanicobargecchia
corsano
corsico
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
cortedecortesi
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
cortenuovadisopra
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
corticellepieve
cortiglione
cortina ampezzo
cortina strada vino
cortinadampezzo
cortinasullastradadelvino
cortino
cortoghiana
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
cosio arroscia
cosio arroscia
cosio valtellino
cosiodarroscia
cosiodiarroscia
cosiovaltellino
cosma damiano
cosmo albanese
cosniga zoppe
cosnigazoppe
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
costa barco
costa lambro
costa masnaga
costa mezzate
costa nobili
costa rovigo
costa san abramo
costa serina
costa smeralda
costa valle imagna
costa vescovato
costa volpino
costabarco
costabissara
costacciaro
costadenobili
costadimezzate
costadirovigo
costalambro
costalunga
costamasnaga
costano
costantino
costantino albanese
costantino calabro
costanzana
costanzo
costanzo
costarainera
costaroni
costasantabramo
costaserina
costavalleimagna
costavescovato
costavolpino
coste
costermano garda
costermanosulgarda
costigliole asti
costigliole saluzzo
costiglioledasti
costigliolesaluzzo
cote azur
cotignola
cotronei
cotropagno
cottanello
country park
countrypark
courmayeur
covelo
covo
covolo levada
covololevada
cozza cornedo
cozzana
cozze
cozzile
cozzo
craco
craco peschiera
cracopeschiera
crandola valsassina
crandolavalsassina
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
cremonese
cremonese
cremonese
cremonese uniti
cremosano
crepaldo
crescentino
crespadoro
crespano grappa
crespanodelgrappa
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
crispicavour
crissa
crissolo
crist
cristina
cristina aspromonte
cristina bissone
cristina gela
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
crocettanogare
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
cropanimarina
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
cuassoalpiano
cuccaro monferrato
cuccaro monferrato
cuccaro vetere
cuccaromonferrato
cuccarovetere
cucciago
cucco riviere
cuccoriviere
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
cuneo levaldigi
cuneolevaldigi
cunettone villa
cunettonevilla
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
dalpozzo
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
desenzanodelgarda
deserto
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
doberdo lago doberdob
doberdob
doberdodellagodoberdob
dodici morelli
dodicimorelli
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
dolina
dolo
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
donigalafenugheddu
donnalucata
donnas
donnici inferiore
donnici superiore
donniciinferiore
donnicisuperiore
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
dorligo valle dolina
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
dossoville
doues
dovadola
dovarese
dovera
dozza
dragonea
dragoni
drapia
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
drubiagliograngia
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
eia
elba
elba
elba
elba marina campo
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
emilia
emilia
emilia
emilia
emilia
emilia
emilia
emilia
emilia viadagola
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
enomondo
enrico forlanini
enricoforlanini
entellina
entracque
entratico
envie
enza
enza
enza
epiro
episcopia
eppan weinstrasse
eppananderweinstrasse
equense
equo
era
eraclea
eraclea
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
euroairport
europa
eusanio
eusanio forconese
eusanio sangro
eusebio
evandro
evangelista
evangelisti rubino
evangelistirubino
ex parmigiano
ex polo
exilles
exupery
ezzelini
ezzelino
fabbri
fabbrica
fabbrica curone
fabbrica durini
fabbricacurone
fabbricadurini
fabbriche vallico
fabbriche vergemoli
fabbrichedivallico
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
fabroscalo
facen travagola
facentravagola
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
falernascalo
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
falzedipiave
falzes
falzesignoressa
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
faraldonocelleto
faranovarese
faraolivanaconsola
farasanmartino
faravicentino
fardella
farfa
farfengo
farigliano
farina iv
farinaiv
farindola
farini
farnese
farnese
farneta
farneta
farneto
farnia
faro superiore
farosuperiore
farra alpago
farra isonzo
farra lsonzo
farra soligo
farradalpago
farradisoligo
farradisonzo
farradlsonzo
fasana
fasanella
fasano
fasano
fasano san trinita pianello
fasanosstrinitapianello
fascia
fassa
fassa
fassa
fassa
fassa sen jan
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
favariavatanei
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
felettoumberto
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
ferrara monte baldo
ferraradimontebaldo
ferrarese
ferraris
ferrazzano
ferrera erbognone
ferrera varese
ferreradivarese
ferreraerbognone
ferrere
ferriera
ferriera pontasso
ferrierapontasso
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
ficarazzellibagniitalia
ficarazzi
ficarolo
ficarra
ficulle
fidenza
fidenzio
fidenzio
fidoni
fie sciliar
fieallosciliar
fiemme
fiemme
fiemme
fiera primiero
fieradiprimiero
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
filareboschettominiera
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
firenze amerigo vespucci
firenze peretola
firenzeamerigovespucci
firenzeperetola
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
fiumarettadiameglia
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
flecciachianavasso
flero
flora
florence
florence amerigo vespucci
florence peretola
florenceamerigovespucci
florenceperetola
florencia
florencia amerigo vespucci
florencia peretola
florenciaamerigovespucci
florenciaperetola
florenz
florenz amerigo vespucci
florenz peretola
florenzamerigovespucci
florenzperetola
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
folignano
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
fondacomargherito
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
fontana vaglio
fontanadellemonache
fontanafredda
fontanafredda
fontanafredda
fontanaliri
fontananuovabevia
fontanapradosa
fontanarosa
fontanarossa
fontanascurano
fontanavaglio
fontane
fontane bianche
fontane zurane gresine
fontanebianche
fontanelice
fontanella
fontanella ozino
fontanellaozino
fontanellato
fontanelle
fontanelle
fontanelle
fontanesi san lucia
fontanesisantalucia
fontaneto agogna
fontanetodagogna
fontanetto po
fontanettopo
fontanezuranegresine
fontanigorda
fontanile
fontaniva
fonte
fonte
fonte alto
fonte nuova
fonte umano san martino alta
fontealto
fonteblanda
fontecchio
fontechiari
fontegreca
fonteno
fontenuova
fonteumanosanmartinoalta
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
forli sannio
forlidelsannio
forlimpopoli
forma
formazza
forme suio san cataldo
formedisuiosancataldo
formello
formia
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
fornacetorribina
fornacette
fornacezarattini
fornaci
fornaci
fornaci
fornaci
fornaci
fornaci
fornaci barga
fornacidibarga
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
fornocasale
fornodizoldo
fornola
fornole
fornovo san giovanni
fornovo taro
fornovoditaro
fornovosangiovanni
forone
foroni
forte
forte marmi
fortedeimarmi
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
fossaltamaggiore
fossalto
fossalunga
fossamerlo
fossano
fossanova san marco
fossanovasanmarco
fossarmato
fossatello san luca marcelluzzo
fossato ionico fossatello san luca marcelluzzo
fossato serralta
fossato vico
fossatodivico
fossatoionicofossatellosanlucamarcelluzzo
fossatoserralta
fossignano
fossili
fosso
fosso ghiaia
fosso san giuliano
fossodisangiuliano
fossoghiaia
fossoli
fossombrone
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
frattasantacaterina
frattaterme
frattatodina
fratte
fratte
fratte rosa
fratterosa
fratticiola selvatica
fratticiolaselvatica
frattina
frau walde san felix
fraviano
frazione chiesa
frazionechiesa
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
fubine monferrato
fubinemonferrato
fucecchio
fuipiano valle imagna
fuipianovalleimagna
fulgatore torretta
fulgatoretorretta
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
fusine
fusine
fusino
futani
g b pastine
gabbiano
gabbio cereda ramate
gabbioceredaramate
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
gaibanellasantedigio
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
gallo matese
gallo tre re mezzana corti
gallodoro
gallomatese
gallotreremezzanacorti
gallotti
galluccio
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
garigliano
garigliano
garino
garlasco
garlate
garlenda
garniga nuova
garniga terme
garniganuova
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
gatteoamare
gattico veruno
gatticoveruno
gattinara
gatto
gattorna
gauro
gavardo
gavarno rinnovata
gavarno tribulina
gavarnorinnovata
gavarnotribulina
gavasseto
gavazzana
gavazzo nuova
gavello
gaverina terme
gaverinaterme
gavi
gavignano
gavignano sabino
gavignanosabino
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
gazzolovolpino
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
genesio
genesio atesino
genesio uniti
geneva
geneva cointrin
genevacointrin
genga
genio civile
geniocivile
genivolta
gennaro vesuviano
genola
genoni
genova
genova
genova cristoforo colombo
genova sestri
genovacristoforocolombo
genovasestri
genovesi
gentile
gentile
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
gerbolezucche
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
ghettoditrebbiantico
ghevio
ghiaia
ghiaie
ghiardo
ghiare madonna
ghiaremadonna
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
giardinagallotti
giardinello
giardinetti tor vergata
giardinettitorvergata
giardini naxos
giardininaxos
giardino
giardino botto
giardinobotto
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
gigliocastello
giglioporto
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
ginestrafiorentina
ginestre
ginestreto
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
gionghicappella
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
giovanni asso
giovanni bianco
giovanni campano
giovanni croce
giovanni dosso
giovanni fassa sen jan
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
gioviponteallachiassa
giovo
girardi bellavista terrazze
girardibellavistaterrazze
girasole
girate
girifalco
girone
gironico piano
gironicoalpiano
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
goffredo
goito
golasecca
golferenzo
golfi
golfo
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
gordona
gorfigliano
gorga
gorghetto
gorgo
gorgo chiesa
gorgo monticano
gorgoalmonticano
gorgodellachiesa
gorgofreddo
gorgoglione
gorgonzola
goriano sicoli
gorianosicoli
gorino
gorizia
gorla maggiore
gorla minore
gorlago
gorlamaggiore
gorlaminore
gorle
gornate olona
gornate superiore
gornateolona
gornatesuperiore
gorno
goro
gorra
gorreto
gorzano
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
gradopineta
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
granarolodellemiliaeviadagola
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
gravedonasangregorio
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
grignanopolesine
grignasco
grigno
grimacco
grimalda
grimaldi
grimani
grimano
grimano terme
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
grosso
grotta olmo
grottaccia
grottadellolmoi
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
grotte san stefano
grottedicastro
grotteria
grottesantostefano
grotti
grottola
grottole
grottolella
grs
gruaro
gruaro bagnara
gruarobagnara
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
grumolopedemonte
grumonevano
grunuovo campomaggiore san luca
grunuovocampomaggioresanluca
grutti
gsies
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
guardavallemarina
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
guidomandrimarina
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
hafling
hermada
hoe
hone
iacp
ialmicco
iannassi bosco perrotta
iannassiboscoperrotta
idro
ieri
ifilipponi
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
ilcaravaggio
ilfabbro
illasi
illorai
ilrigo
ilromito
ilrosi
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
incisainvaldarno
incisascapaccino
incudine
indicatore
indiprete
induno
induno olona
indunoolona
industriale
industriale
industriale
industriale bazzano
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
intelvi
intelvi
intelvi
intelvi
intelvi
intelvi
intelvi
intelvi
interamna
intignano
intimiano
intimiano olmeda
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
is urigus
isarco
isarco
isasca
isauro
isca ionio
isca marina
iscamarina
iscasulloionio
ischia
ischia
ischia castro
ischia porto
ischiadicastro
ischiaporto
ischitella
iseo
iseo
isera
isernia
isernia
isernia
isili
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
isola cantone
isola capo rizzuto
isola dovarese
isola femmine
isola fondra
isola giglio
isola gran sasso italia
isola liri
isola piano
isola rizza
isola san antonio
isola scala
isola vicentina
isolabella
isolabona
isolaccia
isoladarbia
isoladasti
isoladelcantone
isoladelgiglio
isoladelgransassoditalia
isoladellascala
isoladellefemmine
isoladelliri
isoladelpiano
isoladicaporizzuto
isoladifondra
isoladovarese
isolalta
isolarizza
isolasantantonio
isolavicentina
isole tremiti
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
istiadombronelestiacciole
istrana
isurigus
itala
itala marina
italamarina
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
izano
jacopo girone
jacurso
jan
jato
jean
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
kaltern weinstrasse
kalternanderweinstrasse
kamma
karneid
karol wojtyla
karolwojtyla
kastelbell tschars
kastelbelltschars
kastelruth
kiens
klagenfurt
klausen
kloten
klu
km
kuens
kurtatsch weinstrasse
kurtatschanderweinstrasse
kurtinig weinstrasse
kurtiniganderweinstrasse
laas
labico
laborra
labotte
labro
labso
lacaletta
lacalifornia
lacassa
lacchiarella
lacco
lacco ameno
laccoameno
lacedonia
laces
lacinella
laconi
lacugnano
ladispoli
laerru
lafiora
laforma
lagala
laganadi
laganosa
lagarina
lagaro
laggio cadore
laggiodicadore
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
lago doberdob
lago maggiore
lago maggiore
lago puccini
lagonegro
lagopesole
lagosanto
lagrancia
lagrande
lagunare
lagundo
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
lallio
laloggia
lalucca
laluce
lama
lama
lama
lama mocogno
lama peligni
lama pezzoli
lama reno
lamaddalena
lamaddalena
lamadeipeligni
lamadireno
lamagdeleine
lamamocogno
lamapezzoli
lamartella
lamassiminacasallumbroso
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
lameziasanteufemia
lameziaterme
lameziaterme
lamie
lamie olimpie selva
lamiediolimpieselva
lamis
lamon
lamorra
lamosano
lampedusa
lampedusa linosa
lampedusaelinosa
lamporecchio
lamporo
lamuddizza
lana
lana
lanciano
lancusi penta bolano
lancusipentabolano
landi
landi pedica
landiona
landipedica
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
lanzodintelvi
lanzotorinese
lapedona
lapide
lapievemolino
lapio
laplace
lappano
laquila
larciano
lardaro
larderia
lardirago
lares
larga
largo zullo sterparo
largozullosterparo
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
larosa
larotta
las plassas
lasa
lasalettatamara
lasalle
lasalutedilivenza
lascari
laserra
lases
lases
lasino
lasnigo
laspezia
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
latina iv km
latina scalo
latinascalo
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
lauzacco
lauzzana
lavagna
lavagna
lavagno
lavaiano
lavalle
lavalleagordina
lavallettabrianza
lavariano
lavarone
lavazzo
lavecchia
lavello
lavena ponte tresa
lavenapontetresa
laveno mombello
lavenomombello
lavenone
lavezzola
laviano
lavilla
lavilla
lavinaio monterosso
lavinaiomonterosso
lavinio
lavis
lavittoria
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
lebotteghe
lecasineperignanospinelli
lecastella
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
lecozze
ledro
ledro
ledro
leffe
leforna
leggiuno
legionari
legionari
legnago
legnano
legnano
legnaro
legno
legrazie
legraziediancona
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
lentigionesorboloamane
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
leonesantaelisabetta
leonessa
leonforte
leonhard passeier
leporano
leporano marina
leporanomarina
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
lerughe
lesa
lesegno
leselve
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
levizzanorangone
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
licinellatorredipaestum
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
lido adriano
lido azzurro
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
lidoadriano
lidoazzurro
lidocampomarino
lidodegliestensi
lidodeipini
lidodellenazioni
lidodiclasse
lidodifermo
lidodijesolo
lidodinoto
lidodiostia
lidodipomposalidodegliscacchi
lidodisavio
lidodispina
lidoditarquinia
liebe frau walde san felix
liedolo
lierna
liettoli
lieu
lignana
lignano sabbiadoro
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
limitidigreccio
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
linguaglossa
lino
linosa
liona
lioni
lipari
lipioni
lipomo
lippia
lipuntisangiovanni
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
littaparodicascinagrossa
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
livorno ferraris
livornoferraris
livraga
lizzanello
lizzano
lizzano belvedere
lizzanoinbelvedere
lizzola
lju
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
lodronedarzo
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
loretostazione
loria
loro ciuffenna
loro piceno
lorociuffenna
loropiceno
lorsica
losana
loseto
losine
losson battaglia
lossondellabattaglia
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
lubagnu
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
lucca sicula
luccasicula
luce
luce
lucera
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
lucomugello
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
lunettafrassino
lungavilla
lungo
lungro
luni
luni mare
lunigiana
lunigiana
lunimare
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
luzzana
luzzano
luzzara
luzzi
lyon san exupery
lyonsaintexupery
lys
macario
maccacari
maccagno pino veddasca
maccagnoconpinoeveddasca
maccarese
maccarese stazione
maccaresestazione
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
maccoliperrillo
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
macineborgoloreto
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
madonnadellacqua
madonnadellalbero
madonnadellegrazieiacp
madonnadelpantano
madonnadelpiano
madonnadelsasso
madonnadicampiglio
madonnadidossobuono
madonnapozzoguacito
madonnina cologno
madonninaecologno
madrano canzolino
madranocanzolino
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
maglionecrosa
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
mailand centrale
mailand linate
mailand malpensa
mailand orio serio
mailandbergamo
mailandcentrale
mailandlinate
mailandmalpensa
mailandorioalserio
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
malagnino
malalbergo
malanghero
malatina
malavicina
malborghetto valbruna
malborghettovalbruna
malcesine
malche san croce serroni
malchesantacroceserroni
male
malegno
maleo
malesco
maletto
malfa
malgesso
malgesso bregano
malgrate
maligni
malito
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
mandriolasantagostino
mandrogne
manduria
mane
manera
manerba garda
manerbadelgarda
manerbio
manesseno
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
manoppelloscalo
mansue
manta
mantegazza
mantello
mantico
mantiglia ardea
mantigliadiardea
mantignana
mantignano ugnano
mantignanougnano
mantova
mantovana
mantovana
mantovano
mantovano
mantovano
mantovano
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
maranolatrivio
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
marchesinobovo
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
marcosimone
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
marea
marea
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
margherita
margherita
margherita
margherita
margherita adige
margherita belice
margherita ligure
margherita savoia
margherita staffora
margheritadisavoia
margherito
margine coperta traversagna
marginecopertatraversagna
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
maria campagna
maria capua vetere
maria carita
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
marina camerota
marina campo
marina campo
marina caronia
marina carrara
marina casal velino
marina cerveteri
marina davoli
marina fuscaldo
marina ginosa
marina gioiosa ionica
marina grosseto
marina mancaversa
marina massa
marina modica
marina montemarciano
marina palmense
marina pisa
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
marinadialtidona
marinadiandora
marinadiardeatorsanlorenzo
marinadicamerota
marinadicampo
marinadicaronia
marinadicarrara
marinadicasalvelino
marinadicerveteri
marinadidavoli
marinadifuscaldo
marinadiginosa
marinadigioiosaionica
marinadigrosseto
marinadimancaversa
marinadimassa
marinadimodica
marinadimontemarciano
marinadipisa
marinadiragusa
marinadiravenna
marinadisanlorenzo
marinadisantamariadelcedro
marinadisantilariodelloionio
marinadisanvito
marinadischiavonea
marinadivasto
marinapalmense
marinaromea
marinasannicola
marinella
marinella
marinella
marinella
marineo
marini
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
marittimo
marittimo
marittimo
marittimo
marittimo
marlengo
marliana
marling
marmentino
marmi
marmirolo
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
marseille provence
marseilleprovence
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
marsure
marta
marta
martana
martano
martell
martella
martella
martellago
martelletto
martelli laganosa
martellilaganosa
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
martiridipizzocalvo
martis
martone
marudo
maruggio
marzabotto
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
masidicavalese
masiera
masino
masio
masitorello
maslianico
masnaga
mason vicentino
masone
masonvicentino
masotti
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
massafinalese
massafiscaglia
massafra
massaia
massalengo
massalengo motta vigana
massalengomottavigana
massalombarda
massalubrense
massamarittima
massamartana
massano
massanzago
massanzago ca baglioni san dono
massanzagocabaglionisandono
massariola
massarosa
massazza
massello
massenzatico
masserano
masseria seminario
masseria vecchia ovest
masseriaseminario
masseriavecchiaovest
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
mazaraii
mazzano
mazzano romano
mazzanoromano
mazzarino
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
meda
mede
medea
medesano
medeuzza
medicina
mediglia
mediis
medolago
medole
medolla
meduna livenza
medunadilivenza
meduno
meggiano
megliadino san fidenzio
megliadino san vitale
megliadinosanfidenzio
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
menfi
mentana
meolo
meran
merana
merano
merate
mercallo
mercatale
mercatale
mercatale
mercatale san quirico
mercatalesanquirico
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
mercatovecchio
mercenasco
mercogliano
merenzata
mereto tomba
meretoditomba
mergo
mergo
mergozzo
meri
merine
merlara
merli
merlino
merone
merso sopra
mersodisopra
mesagne
mescolino minelle
mescolinominelle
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
mezzanoinferiore
mezzanosuperiore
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
milan
milan bergamo
milan centrale
milan linate
milan malpensa
milan orio serio
milanbergamo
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
milanino
milanlinate
milanmalpensa
milano
milano bergamo
milano centrale
milano linate
milano malpensa
milano marittima
milano orio serio
milanobergamo
milanocentrale
milanolinate
milanomalpensa
milanomarittima
milanoorioalserio
milanorioalserio
milazzo
milena
mileto
mili san pietro
milici
milicia
milis
milis
milisanpietro
militello
militello rosmarino
militello val catania
militelloinvaldicatania
militellorosmarino
millepini
millesimo
milo
milzano
mimosa poggio verde nuova comunita
mimosapoggioverdenuovacomunita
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
mioladipine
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
misanomonte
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
mizzole
moasca
mocogno
moconesi
modena
modena
modena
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
moggiodisotto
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
molazzana
mole bisleti
molebisleti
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
molinadiledro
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
moliniditenna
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
molinodelpallone
molinodelpiano
molinomozzibittarelli
molinonuovo
molinopera
molinovecchioscapitolabaio
molise
molise
molise
molise
molise
moliterno
mollia
molochio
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
monale
monasterace
monasterace marina
monasteracemarina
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
monfortemarina
monfortesangiorgio
monfumo
mongardino
monghidoro
mongiana
mongiardino ligure
mongiardinoligure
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
monreale
monreale
monrupino repentabor
monrupinorepentabor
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
montaltoligure
montaltopavese
montaltouffugo
montan angelin arensod
montan weinstrasse
montananderweinstrasse
montanangelinarensod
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
monte albano
monte albano lauzzana
monte albino
monte argentario
monte baldo
monte caminetto
monte castello
monte castello vibio
monte cavallo
monte cerignone
monte colombo
monte colombo
monte compatri
monte cremasco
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
montecaminetto
montecarlo
montecarotto
montecassiano
montecastello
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
montecolombo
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
montegrimano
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
montemaggiorealmetauro
montemaggiorebelsito
montemagno monferrato
montemagnomonferrato
montemale cuneo
montemaledicuneo
montemarano
montemarciano
montemarciano
montemarcone
montemarenzo
montemarzino
montemerlo
montemesola
montemezzo
montemigliorelaselvotta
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
montepaonelido
monteparano
montepastore
montepertuso
montepiano
monteporzio
monteporziocatone
monteprandone
montepulciano
montepulciano stazione
montepulcianostazione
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
monterosello
monterosi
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
montesangiovanni
montesangiovannicampano
montesangiovanniinsabina
montesangiusto
montesanmarino
montesanmartino
montesano marcellana
montesano salentino
montesano scalo
montesanosalentino
montesanoscalo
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
montesilvanocolle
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
montevidoncombatte
montevidoncorrado
montevirginio
montezemolo
monti
monti
monti
monti arena bosco caggione
montiano
montiano
monticano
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
monticellifontana
monticellipavese
monticelliterme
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
monticellodifara
monticellomondonico
montichiari
montichiari
monticiano
montidarenaboscocaggione
montieri
montiferro
montiglio monferrato
montigliomonferrato
montignano marzocca
montignanomarzocca
montignoso
montirone
montjovet
montodine
montoggio
montonate
montone
montopoli sabina
montopoli sabina
montopoli val arno
montopolidisabina
montopoliinsabina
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
montorosuperiore
montorso vicentino
montorsovicentino
montottone
montresta
montu beccaria
montubeccaria
monvalle
monza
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
mordano
morelli
morelli
morelli
morelli catena sottana
morellicatenasottana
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
mossosantamaria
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
muehlenintaufers
muehlwald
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
muhlenintaufers
muhlwald
mulazzano
mulazzano ponte
mulazzanoponte
mulazzo
mulhouse
mulini
mulino
muliparte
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
murtamaria
musano
musci
muscoline
musei
musestre
musestrelle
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
muzzadicorneglianolaudense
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
naples
naples capodichino
naplescapodichino
napola
napoles
napoles capodichino
napolescapodichino
napoli
napoli
napoli
napoli
napoli
napoli
napoli capodichino
napolicapodichino
narbolia
narcao
narco
nardi
nardo
nardodipace
narni
narni scalo
narniscalo
naro
narzole
nasino
naso
nasuti
natile nuovo
natilenuovo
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
navesanrocco
naviglio
naviglio
naviglio
naviglio
naviglio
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
neapel capodichino
neapelcapodichino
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
neiveborgonovo
nembro
nemi
nemoli
neoneli
nepezzano
nepi
nera
nera
nereto
neri
nerito
nerola
nervesa battaglia
nervesadellabattaglia
nerviano
nervina
nespoledo villacaccia
nespoledovillacaccia
nespolo
nesso
neto
netro
nettuno
neumarkt
neva
nevano
neviano
neviano arduini
nevianodegliarduini
neviglie
neyran etabloz
neyranetabloz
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
nigolinebonomelli
nigra
nimis
ninea
ninfa
niscemi
nissoria
niutta
niviano
nizza
nizza
nizza monferrato
nizza sicilia
nizzadisicilia
nizzamonferrato
noale
noasca
nobile
nobile monguzzo
nobilemonguzzo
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
nocerascalo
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
nogaredodiprato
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
nova levante
nova milanese
nova ponente
nova siri
nova siri scalo
novacella
novafeltria
novagli
novaledo
novalesa
novalevante
novamilanese
novaponente
novara
novara
novara sicilia
novaradisicilia
novarese
novarese
novarese
novarese
novarese
novarese
novaretto
novasiri
novasiriscalo
novate mezzola
novate milanese
novatemezzola
novatemilanese
nove
nove san floriano
novedrate
novegro tregarezzo san felice
novegrotregarezzosanfelice
novella
novellara
novello
noventa padovana
noventa piave
noventa vicentina
noventadipiave
noventapadovana
noventavicentina
noverasco sporting mirasole
noverascosportingmirasole
novesanfloriano
novi ligure
novi modena
novi velia
novidimodena
noviglio
noviligure
novivelia
novoledo
novoli
nsi
nubia
nucetto
nucleo industriale bazzano
nucleoindustrialedibazzano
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
nuraxifigus
nuraxinieddu
nureci
nurri
nus
nusco
nuvolento
nuvolera
nuxis
ob soci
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
oggiona san stefano
oggionaconsantostefano
oggionasantostefano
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
olbia costa smeralda
olbiacostasmeralda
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
oliaspeciosa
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
oltrebrenta
oltreilcolle
oltressenda alta
oltressendaalta
oltrona san mamette
oltronadisanmamette
olza fogarole
olzafogarole
olzai
ombrone stiacciole
ome
omegna
omero
omignano
omignano scalo
omignanoscalo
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
orbetello scalo
orbetelloscalo
orcenico inferiore
orcenicoinferiore
orcia
orcia
orcia
orciano pesaro
orciano pisano
orcianodipesaro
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
orsogna
orsola
orsola terme
orsomarso
orta atella
orta nova
orta san giulio
ortacesus
ortadiatella
ortanova
ortasangiulio
orte
orte scalo
ortelle
ortescalo
ortezzano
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
orune
orvieto
orvieto
orvieto scalo
orvietoscalo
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
ospitalmonacale
ossago lodigiano
ossagolodigiano
ossana
ossi
ossimo
ossimo inferiore
ossimo superiore
ossimoinferiore
ossimosuperiore
ossola
ossona
ossuccio
ostana
ostellato
osteno
osteno
osteno claino
ostenoclaino
osteria
osteria cacciatori stella
osteria fontana
osteria gatto
osteria grande
osteria nuova
osteria nuova
osteria nuova
osteria ramazzano
osteriadeicacciatoristella
osteriadelgatto
osteriadellafontana
osteriadiramazzano
osteriagrande
osterianuova
osterianuova
osterianuova
ostia
ostia antica
ostiano
ostiglia
ostra
ostra vetere
ostravetere
ostrense
ostuni
otranto
otranto
otricoli
ottana
ottati
ottava
ottaviano
ottiglio
otto
ottobiano
ottone
oulx
oulx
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
ozzanotaro
ozzero
p
p p
p palazzi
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
padernodelgrappa
padernodugnano
padernofranciacorta
padernoponchielli
padiglione
padiglione
padivarma
padola
padova
padova
padovana
padovana
padovana
padria
padriciano
padru
padula
padula
padule
padule san marco
padulesanmarco
paduli
padulle
paesana
paese
paese
paese
paestum
paestum
paganella
pagani
paganica tempera
paganicatempera
paganico
paganico
paganico sabino
paganicosabino
pagazzano
paggese san maria
paggesesantamaria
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
palatapepoli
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
palazzodelpero
palazzolo
palazzolo acreide
palazzolo oglio
palazzolo stella
palazzolo vercellese
palazzoloacreide
palazzolodellostella
palazzolosulloglio
palazzolovercellese
palazzomancinellivaccara
palazzopignano
palazzosangervasio
palazzuolo senio
palazzuolosulsenio
palena
palermiti
palermo
palermo falcone borsellino
palermo punta raisi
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
palizzimarina
palizzolo
pallagorio
pallanza intra suna
pallanzaintrasuna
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
pantanocosa
pantelleria
pantelleria
pantianicco
pantigliate
panzano chianti
panzanoinchianti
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
paolovi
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
parcodiguerra
parcoleonardo
parcomazzola
parcoprincipi
parcoscizzoparchitello
pare
parella
parenti
parete
pareto
parghelia
paringianu
parini
park
parlasco
parlesca solfagnano
parma
parma
parma
parma giuseppe verdi
parmagiuseppeverdi
parmense
parmense
parmense
parmezzana calzana
parmezzanacalzana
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
passo treia
passodelbidollo
passodimirabellapianopantano
passoditreia
passons
passoripe
passoscuro
pasta
pastena
pastene
pastenelle pacitti sprumaro
pastenellepacittisprumaro
pasteria lapide
pasterialapide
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
pavia udine
paviadiudine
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
pedaceperito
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
pelliointelvi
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
perginevaldarno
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
pernocaripresinaci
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
pescaglia
pescaia
pescantina
pescara
pescara
pescara abruzzo
pescaraabruzzo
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
peschieraborromeo
peschieradelgarda
pescia
pescia romana
pesciaromana
pescina
pesco
pesco sannita
pescocostanzo
pescolanciano
pescopagano
pescopagano
pescopennataro
pescorocchiano
pescosannita
pescosansonesco
pescosolido
peseggia gardigiano
peseggiagardigiano
pesina spezie
pesinaspezie
pesine bisse
pesinebisse
pesio
pessano bornago
pessanoconbornago
pessina cremonese
pessinacremonese
pessinetto
pessione
petacciato
petilia policastro
petiliapolicastro
petina
petit fenis
petitfenis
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
pezzanofiletta
pezzaze
pezze greco
pezzedigreco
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
pianabattolla
pianacalzata
pianacce
pianacrixia
pianadeglialbanesi
pianadimonteverna
pianasanraffaele
pianazzo
piancamuno
piancastagnaio
piancogno
piandimeleto
piandimugnone
piandisanbartolotrespiano
piandisco
piandisco
piandivenola
piane
piane
piane archi quadroni
piane crati
piane montegiorgio
piane morro
pianecrati
pianedarchiquadroni
pianedimontegiorgio
pianedimorro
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
pianellovallesina
pianellovaltidone
pianengo
pianetti
pianezza
pianezze
pianezze lago
pianezzedellago
pianfei
pianfurcano
piangaiano
piangipane
piani
piani poggio fidoni
pianico
pianiga
pianillo
pianipoggiofidoni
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
pianodaccio
pianodagazio
pianodeigeli
pianodelvoglio
pianodiconca
pianodicoregliaghivizzano
pianodifrassineta
pianodimommio
pianodisorrento
pianodivalerianobottagna
pianola
pianomaglioblandino
pianomolinidisola
pianopantaleo
pianopantano
pianopoli
pianoro
pianrossocosta
piansano
piantedo
pianura
pianura vomano
pianuravomano
piario
piasco
piateda
piatto
piattoni villa san antonio
piattonivillasantantonio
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
piazza pandola
piazza roma
piazza serchio
piazza tralia pendolo
piazzaalserchio
piazzaarmerina
piazzabrembana
piazzacaduti
piazzadelgaldosantangelo
piazzadipandola
piazzano piana fara
piazzanopianalafara
piazzaroma
piazzatorre
piazzatraliapendolo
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
piedelcolle
piedelsasso
piedicavallo
piedimonte
piedimonte etneo
piedimonte matese
piedimonte san germano
piedimonte san germano alta
piedimonteetneo
piedimontematese
piedimontesangermano
piedimontesangermanoalta
piedimulera
piediripa
piefalcade
piegaro
piegolelle san bartolomeo
piegolellesanbartolomeo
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
pieriapratocarnico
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
pietralacroce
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
pievealtoppo
pieveanievole
pievebovigliana
pievedalpago
pievedelcairo
pievedelgrappa
pievedibonoprezzo
pievedicadore
pievedicento
pievedicoriano
pievediledro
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
pievesaliceto
pievesangiacomo
pievesantostefano
pievetesino
pievetorina
pievevecchia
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
pignola
pignone
pigra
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
pinascadubbione
pincara
pine
pine
pinerolo
pinerolo
pinerolo
pineta
pineta
pineto
pini
pini
pini macchiozza
pino
pino
pino asti
pino ginestre
pino sponda lago maggiore
pino torinese
pino veddasca
pinocchio ancona
pinocchiodiancona
pinodasti
pinosullaspondadellagomaggiore
pinotorinese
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
piobesitorinese
piode
piolatorre
pioltello
piombino
piombino dese
piombinodese
pionca
pioppe salvaro
pioppedisalvaro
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
piro
pisa
pisa
pisa
pisa galileo galilei
pisa san giusto
pisagalileogalilei
pisana
pisana
pisani
pisani
pisano
pisano
pisasangiusto
piscina
piscinas
piscinola
piscioso
pisciotta
piscopio
pisignano
pisignano
pisogne
pisoniano
pisticci
pisticci scalo
pisticciscalo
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
plan felinaz felinaz
plan introd
plandintrod
planfelinazfelinaz
planu
plasencis
plassas
plataci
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
poascosorigherio
pobandino
pocapaglia
pocenia
podenzana
podenzano
poderia
podesta costa
podgora
pofi
poggetto
poggi inferiore poggi superiore
poggi superiore
poggiana
poggiardo
poggibonsi
poggiinferiorepoggisuperiore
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
poggioberni
poggiobustone
poggiocatino
poggiodeipini
poggiodiroio
poggiodomo
poggioellera
poggiofavarosanbernardo
poggiofiorito
poggioimperiale
poggiola
poggiomarino
poggiomirteto
poggiomirtetoscalo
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
poggioterzarmata
poggiotorriana
poggiridenti
poggiridenti piano
poggiridentipiano
pogliano milanese
poglianomilanese
pognana lario
pognanalario
pognano
pogno
poiana granfion
poiana maggiore
poianadigranfion
poianamaggiore
poianella
poiano
poirino
pojana maggiore
pojanamaggiore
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
polesineparmense
polesinezibello
poli
polia
policastro
policastro bussentino
policastrobussentino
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
pompeiana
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
ponnasuperiore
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
pontbozet
pontcanavese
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
ponteabozzone
ponteaelsa
ponteaema
ponteallania
ponteapoppi
pontearche
pontearmellinazonaresidenziale
ponteatressa
pontebarizzo
pontebba
pontebuggianese
pontecaffaro
pontecagnano
pontecagnano faiano
pontecagnanofaiano
pontecchio polesine
pontecchiopolesine
pontechianale
pontecingoli
pontecorvo
pontecurone
pontedassi
pontedassio
pontedellaspio
pontedellaventurina
pontedellolio
pontedera
pontedibarbarano
pontedicastegnero
pontediferro
pontedilegno
pontedinanto
pontedipiave
pontediserravalle
pontedoro
ponteetecaldarette
pontefelcino
pontegalerialapisana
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
pontenellealpipolpet
pontenizza
pontenossa
pontenuovo
pontenuovo
pontenure
pontepattoli
pontepietra
ponteranica
ponterio pian porto
ponteriopiandiporto
ponterizzoli
ponteronca
ponterosso
ponterotto giustizia
ponterottogiustizia
pontesanlorenzo
pontesanmarco
pontesanmichele
pontesannicolo
pontesanpietro
pontesasso
pontestazzemese
pontestura
pontetaro
ponteterra
pontetto roldo
pontettoroldo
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
pontondellelce
pontoni
pontremoli
pontsaintmartin
pontsuazampaillant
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
porano
porcari
porcellengo
porcia
pordenone
pordenone
pordenone
porlezza
pornassio
porossan
porotto cassama
porottocassama
porpetto
porporano
porretta terme
porrettaterme
porrino
porro
portacomaro
portalbera
porte
porte rendena
portedirendena
portella mare
portelladimare
portici
portico caserta
portico romagna
portico san benedetto
porticodicaserta
porticodiromagna
porticoesanbenedetto
portigliola
portiglioni
portile
portio
porto
porto
porto
porto
porto
porto
porto adda
porto azzurro
porto ceresio
porto cervo
porto cesareo
porto corsini
porto empedocle
porto ercole
porto fuori
porto garibaldi
porto mantovano
porto morone
porto potenza picena
porto recanati
porto salvo
porto san elpidio
porto san giorgio
porto san margherita
porto san paolo
porto san paolo
porto san stefano
porto tolle
porto torres
porto valtravaglia
porto viro
portoazzurro
portobuffole
portocannone
portoceresio
portocervo
portocesareo
portocorsini
portodadda
portoempedocle
portoercole
portoferraio
portofino
portofuori
portogaribaldi
portogruaro
portogruaro
portomaggiore
portomantovano
portopalo capo passero
portopalodicapopassero
portopotenzapicena
portorecanati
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
posillipo
posina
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
postua
potenza
potenza
potenza
potenza picena
potenza picena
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
pozzalecasenuove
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
pozzodellachiana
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
praia mare
praiaamare
praiano
pralboino
prali
pralormo
pralungo
pramaggiore
pramaggiore blessaglia
pramaggioreblessaglia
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
pratacentro
pratadansidonia
pratadipordenone
pratadiprincipatoultra
pratadisotto
prataglia
pratameno
pratantico indicatore
pratanticoindicatore
pratasannita
pratella
prati
praticello
praticello gattatico
praticellodigattatico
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
prato cinquale
prato comune
prato coppola
prato lauro
prato mare
prato perillo
prato sesia
prato stelvio
pratoallostelvio
pratocarnico
pratocomune
pratodelmare
pratodicoppola
pratofontana
pratola peligna
pratola serra
pratolapeligna
pratolaserra
pratolauro
pratole
pratolino
pratolongo
pratolungo
pratoperillo
pratora
pratosesia
pratovecchio stia
pratovecchiostia
pravisdomini
pray
prazzo
prazzo superiore
prazzosuperiore
pre san didier
preara moraro leva nord
prearamorarolevanord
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
prelacastello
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
principato ultra
principe
principi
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
priscosandrinpiccolo
priula colfosco
priulacolfosco
priverno
prizzi
proceno
procida
procida
procopio
produttiva
progetto case bazzano
progetto case coppito 3
progetto case sassa nsi
progettocasebazzano
progettocasecoppito3
progettocasesassansi
progno
progresso
promano
propata
prosecco contovello
proseccocontovello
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
proves
provesano
provezze
provinciale gasparona
provincialegasparona
provvidenti
prunella
prunetto
psa
psr
pucciarelli
puccini
puegnago garda
puegnago garda
puegnagodelgarda
puegnagosulgarda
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
puia villanova
puianello
puiavillanova
pula
pula
pulce
pulfero
pulsano
pumenengo
punta
punta marina
punta raisi
punta sabbioni
puntamarina
puntaraisi
puntasabbioni
punti san giovanni
puos alpago
puosdalpago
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
quadronifontolfiimpicciaturomaligni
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
quartieresarmazzano
quarto
quarto
quarto altino
quarto inferiore
quartodaltino
quartoinferiore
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
quattrostrade
quattrostrade
quattrostrade
quattrostrade
quattrostrade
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
rabbifonti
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
raffa
raffadali
raffaele
raffaele cimena
raffaello sanzio
raffaellosanzio
ragalna
raggiolo
ragogna
ragoli
ragusa
ragusa
ragusa comiso
ragusacomiso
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
ramodipalorasa
ramon
ramon campagna
ramoncampagna
rampazzo
ramponio verna
ramponioverna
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
raparo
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
rastignanocarteriadisesto
rasun anterselva
rasun sopra
rasunanterselva
rasundisopra
rasura
ratschings
rauscedo domanins
rauscedodomanins
ravanusa
ravara
ravarino
ravascletto
ravello
ravenna
ravenna
raveo
raverio
ravina
ravindola
raviscanina
ravosa magredis
ravosamagredis
re
re mezzana corti
re uniti
rea
reale
reale
realmonte
reana roiale
reana rojale
reanadelroiale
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
reggio calabria
reggio calabria
reggio calabria stretto
reggio emilia
reggio scornavacca vardano
reggiocalabria
reggiocalabriastretto
reggiodicalabria
reggiolo
reggionellemilia
reghena
regoledo
regolelli
regona
reino
reitano
remanzacco
remedello
remedello sopra
remedello sotto
remedellodisopra
remedellodisotto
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
renocentese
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
resinai
resiutta
restelli
resuttano
retegno
retorbido
rettifilo vannullo
rettifilovannullo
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
riace
riace marina
riacemarina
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
rilievo
rima
rimaggio
rimasco
rimella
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
riomarina
riomurtas
rionellelba
rionero sannitico
rionero vulture
rioneroinvulture
rionerosannitico
riosaliceto
riosalsocasebernardi
riosanmartino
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
ripafrattafarneta
ripalimosani
ripalta arpina
ripalta cremasca
ripalta guerina
ripaltaarpina
ripaltacremasca
ripaltaguerina
ripapersico
ripapozziquercetaponterosso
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
rivavaldobbia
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
rivoltolonca
rivotorto
rizza
rizzardi
rizziconi
rizzolaga campolongo
rizzolagacampolongo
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
roatachiusani
roatarossi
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
roccadicaprileone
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
roccaimperialemarina
roccalbegna
roccalumera
roccamalatina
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
roccaseccastazione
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
rocchettacairo
rocchettadivara
rocchettaecroce
rocchettaligure
rocchettanervina
rocchettanuova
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
rodeghieririgonipodestacosta
rodello
rodeneck
rodengo
rodengo saiano
rodengosaiano
rodero
rodi garganico
rodi milici
rodia san saba
rodiassaba
rodigarganico
rodigo
rodimilici
roe
roe alte
roe volciano
roealte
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
rogoredo valaperta rimoldo
rogoredovalapertarimoldo
rogorotto
roiale
roiate
roio
roio piano
roio sangro
roiodelsangro
roiopiano
roisan
rojale
roldo
roletto
rolo
rom
rom ciampino
rom fiumicino
rom leonardo vinci
rom termini
roma
roma
roma
roma
roma
roma
roma
roma ciampino
roma fiumicino
roma ii
roma leonardo vinci
roma termini
romaciampino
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
romano ezzelino
romano garfagnana
romano lombardia
romanobanco
romanocanavese
romanodezzelino
romanodilombardia
romanore
romans
romans isonzo
romansdisonzo
romatermini
rombiolo
romciampino
rome
rome ciampino
rome fiumicino
rome leonardo vinci
rome termini
romea
romea vecchia
romeavecchia
romeciampino
romefiumicino
romeleonardodavinci
romeno
romentino
rometermini
rometta
rometta marea
romettamarea
romfiumicino
romito
romito magra
romitomagra
romleonardodavinci
romola
romtermini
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
ronchettodellerane
ronchi
ronchi campanile
ronchi legionari
ronchi legionari
ronchi valsugana
ronchideilegionari
ronchideilegionari
ronchidicampanile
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
roncocampocanneto
roncocanavese
roncocesi
roncoferraro
roncofreddo
roncofreddo san paola
roncofreddosantapaola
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
rora
roreto
rosa
rosa
rosa
rosa
rosa
rosa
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
rosignanosolvaycastiglioncello
rosmarino
rosolina
rosolini
rosora
rossa
rossana
rossano
rossano
rossano stazione
rossano veneto
rossanostazione
rossanoveneto
rossi
rossi
rossiglione
rosso costa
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
rovereveronese
roveri
rovescala
roveto
roveto
roveto superiore
rovetta
rovetta
roviano
rovigo
rovigo
rovito
rovolon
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
sabbionizampine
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
sacro cuore
sacrocuore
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
saintmarcel
saintmaurice
saintnicolas
saintoyen
saintpierre
saintrhemy
saintrhemyenbosses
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
salaalbarro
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
salerni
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
salettosanbartolomeo
salgareda
sali vercellese
salice
salice salentino
salice terme
salice terme
salicesalentino
saliceterme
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
salineioniche
salino
salionze
salisano
salita riola
salitariola
salitto valle
salittovalle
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
sammardenchia
sammarino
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
san dorligo valle dolina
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
san gabriele mondonuovo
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
san giovanni asso
san giovanni bianco
san giovanni campano
san giovanni croce
san giovanni dosso
san giovanni fassa sen jan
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
san lucia abruzzi
san lucia mela
san lucia piave
san lucia san maria nova
san lucia serino
san lucido
san lupo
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
san maria campagna
san maria capua vetere
san maria carita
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
san marina
san marina salina
san marinella
san marino
san marino
san marino
san marino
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
san pellegrino terme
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
san sofia
san sofia epiro
san sossio baronia
san sostene
san sostene marina
san sosti
san sperate
san spirito
san spirito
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
san teresa riva
san tomaso agordino
san tomaso agordino
san tommaso tre archi
san trinita pianello
san ulrich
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
san vigilio
san vigilio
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
sanbaronto
sanbartolo
sanbartolomeo
sanbartolomeo
sanbartolomeo
sanbartolomeoalmare
sanbartolomeoinbosco
sanbartolomeoingaldo
sanbartolomeovalcavargna
sanbasile
sanbasilio
sanbasilio
sanbassano
sanbellino
sanbenedetto
sanbenedettobelbo
sanbenedettodeimarsi
sanbenedettodeltronto
sanbenedettoinperillis
sanbenedettopo
sanbenedettoullano
sanbenedettovaldisambro
sanbenignocanavese
sanbernardino
sanbernardino
sanbernardinoverbano
sanbernardo
sanbiagio
sanbiagio
sanbiagio
sanbiagio
sanbiagio
sanbiagio
sanbiagio
sanbiagiodellacima
sanbiagiodellavalle
sanbiagiodicallalta
sanbiagioplatani
sanbiagiosaracinisco
sanbiase
sanbiase
sanbonifacio
sanboviosanfelice
sanbrancato
sanbriccio
sanbuono
sancalogero
sancandido
sancanziandisonzo
sancarlo
sancarlo
sancarloallarena
sancarlocanavese
sancarlocondofurimarina
sancascianodeibagni
sancascianoinvaldipesa
sancassiano
sancassiano
sancastrese
sancataldo
sancataldo
sancataldo
sancesareo
sancesariodilecce
sancesariosulpanaro
sanchiaffredo
sanchiriconuovo
sanchiricoraparo
sancipirello
sancipriano
sanciprianodaversa
sanciprianopicentino
sanciprianopo
sanciprianosbarbaracentinale
sanciroulmifilci
sanclaudio
sanclemente
sanclemente
sanclemente
sancolombano
sancolombano
sancolombanoallambro
sancolombanobelmonte
sancolombanocertenoli
sancono
sancosmoalbanese
sancostantino
sancostantinoalbanese
sancostantinocalabro
sancostanzo
sancristoforo
sanctis
sand taufers
sandamaso
sandamianoalcolle
sandamianodasti
sandamianomacra
sandanieledelfriuli
sandanielepo
sandefendente
sandemetriocorone
sandemetrionevestini
sandetole
sandidero
sandigliano
sandintaufers
sandon
sandonaci
sandonadipiave
sandonato
sandonato
sandonato
sandonato
sandonatodilecce
sandonatodininea
sandonatomilanese
sandonatovaldicomino
sandonnino
sandonnino
sandorligodellavalledolina
sandra
sandrigo
sandrin piccolo
sandro pertini
sandropertini
sanfatucchio
sanfaustino
sanfaustino
sanfedeleintelvi
sanfedelelusignano
sanfedelesuperiore
sanfele
sanfelice
sanfelice
sanfelice
sanfeliceacancello
sanfelicecirceo
sanfelicedelbenaco
sanfelicedelmolise
sanfelicesulpanaro
sanfeliciano
sanferdinando
sanferdinando
sanferdinandodipuglia
sanfermodellabattaglia
sanfidenzio
sanfili
sanfilippobattendieri
sanfilippodelmela
sanfilipposuperiore
sanfior
sanfiorano
sanfiordisotto
sanfloriano
sanflorianodelcollio
sanflorianoolmi
sanfloro
sanfoca
sanframondi
sanfrancesco
sanfrancescoalcampo
sanfratello
sanfre
sanfront
sangabrielemondonuovo
sangallo
sangano
sangavinomonreale
sangemini
sangenesio
sangenesioatesino
sangenesioeduniti
sangennarovesuviano
sangermanochisone
sangermanodeiberici
sangermanovercellese
sangervasiobresciano
sangiacomo
sangiacomo
sangiacomo
sangiacomo
sangiacomo
sangiacomo
sangiacomo
sangiacomo
sangiacomodeglischiavoni
sangiacomodellesegnate
sangiacomodelmartignone
sangiacomodimusestrelle
sangiacomofilippo
sangiacomomarinella
sangiacomovercellese
sangiano
sangillio
sangimignano
sanginesio
sangineto
sangineto lido
sanginetolido
sangiorgio
sangiorgio
sangiorgio
sangiorgio
sangiorgio
sangiorgio
sangiorgioacremano
sangiorgioalbanese
sangiorgioaliri
sangiorgioaltagliamentopozzi
sangiorgiobigarello
sangiorgiocanavese
sangiorgiodellarichinvelda
sangiorgiodellepertiche
sangiorgiodelsannio
sangiorgiodilivenza
sangiorgiodilomellina
sangiorgiodinogaro
sangiorgiodipesaro
sangiorgiodipiano
sangiorgioinbosco
sangiorgioinbrenta
sangiorgioinsalici
sangiorgioionico
sangiorgiolamolara
sangiorgiolucano
sangiorgiomonferrato
sangiorgiomorgeto
sangiorgiopiacentino
sangiorgioscarampi
sangiorgiosulegnano
sangioriodisusa
sangiovanni
sangiovanni
sangiovanni
sangiovanni
sangiovanni
sangiovanni
sangiovanni
sangiovanni
sangiovannialnatisone
sangiovanniapiro
sangiovanniateduccio
sangiovannibianco
sangiovannidasso
sangiovannideldosso
sangiovannidifassasenjan
sangiovannidigerace
sangiovannidilivenza
sangiovanniepaolo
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
sangiovannipatoni
sangiovannirotondo
sangiovannisanbernardino
sangiovannisantacaterina
sangiovannisuergiu
sangiovanniteatino
sangiovannivaldarno
sangiuliano
sangiulianodelsannio
sangiulianodipuglia
sangiulianomilanese
sangiulianonuovo
sangiulianoterme
sangiulianovecchio
sangiuseppe
sangiuseppe
sangiuseppe
sangiuseppe
sangiuseppe
sangiuseppejato
sangiuseppelepratacotropagno
sangiuseppevesuviano
sangiustino
sangiustinovaldarno
sangiustocanavese
sangodenzo
sangregorio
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
sanjacopoalgirone
sanlazzarodisavena
sanleo
sanleonardo
sanleonardo
sanleonardo
sanleonardodicutro
sanleonardoinpassiria
sanleonemose
sanleuciodelsannio
sanliberale
sanliberato
sanlorenzello
sanlorenzo
sanlorenzo
sanlorenzo
sanlorenzo
sanlorenzo
sanlorenzo
sanlorenzo
sanlorenzoalmare
sanlorenzobellizzi
sanlorenzodelvallo
sanlorenzodirovetta
sanlorenzodisebato
sanlorenzodorsino
sanlorenzoinbanale
sanlorenzoincampo
sanlorenzoinnoceto
sanlorenzoisontino
sanlorenzomaggiore
sanlorenzonuovo
sanluca
sanlucido
sanlupo
sanluri
sanmacario
sanmamete
sanmangodaquino
sanmangopiemonte
sanmangosulcalore
sanmarcellino
sanmarcello
sanmarcellopistoiese
sanmarcellopiteglio
sanmarco
sanmarco
sanmarco
sanmarco
sanmarcoargentano
sanmarcodalunzio
sanmarcodeicavoti
sanmarcoevangelista
sanmarcoinlamis
sanmarcolacatola
sanmarino
sanmartino
sanmartino
sanmartino
sanmartino
sanmartino
sanmartino
sanmartino
sanmartinoalcimino
sanmartinoalfieri
sanmartinoallapalma
sanmartinoaltagliamento
sanmartinobassa
sanmartinobuonalbergo
sanmartinocanavese
sanmartinodagri
sanmartinodallargine
sanmartinodeimulini
sanmartinodellabattaglia
sanmartinodellago
sanmartinodellescale
sanmartinodestra
sanmartinodicampagna
sanmartinodifinita
sanmartinodilupari
sanmartinodivenezze
sanmartinoinargine
sanmartinoinbadia
sanmartinoincampo
sanmartinoinfreddanamonsagrati
sanmartinoinpassiria
sanmartinoinpensilis
sanmartinoinrio
sanmartinoinstrada
sanmartinointrignano
sanmartinopizzolano
sanmartinosannita
sanmartinosantanzino
sanmartinosiccomario
sanmartinosinistrac
sanmartinospino
sanmartinosullamarrucina
sanmartinovallecaudina
sanmarzanodisangiuseppe
sanmarzanooliveto
sanmarzanosulsarno
sanmassimo
sanmatteo
sanmaurizio
sanmauriziocanavese
sanmauriziodopaglio
sanmauro
sanmauroamare
sanmaurocastelverde
sanmaurocilento
sanmaurodisaline
sanmauroforte
sanmaurolabruca
sanmauromarchesato
sanmauropascoli
sanmaurotorinese
sanmichele
sanmichele
sanmichele
sanmichele
sanmichele
sanmichele
sanmichele
sanmichelealladige
sanmichelealtagliamento
sanmicheledeimucchietti
sanmichelediganzaria
sanmicheledipiave
sanmichelediserino
sanmicheleegrato
sanmicheleinbosco
sanmichelemondovi
sanmichelesalentino
sanmicheletiorre
sanminiato
sanminiatobasso
sannazario
sannazzaro
sannazzaro
sannazzaro burgondi
sannazzarodeburgondi
sannazzarosesia
sannazzarovalcavargna
sannicandro bari
sannicandrodibari
sannicandrogarganico
sanniccolodicelle
sannico
sannicola
sannicola
sannicola
sannicola
sannicolaarcella
sannicolabaronia
sannicoladacrissa
sannicoladellalto
sannicolalastrada
sannicolamanfredi
sannicolo
sannicolo
sannicolo
sannicolo
sannicoloatordino
sannicolocomelico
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
sanpancrazio
sanpancrazio
sanpancraziosalentino
sanpanfilodocre
sanpantaleo
sanpantaleone
sanpaolo
sanpaolo
sanpaolo
sanpaoloalbanese
sanpaolobelsito
sanpaolocannistra
sanpaolodargon
sanpaolodicivitate
sanpaolodijesi
sanpaolosolbrito
sanpatrizio
sanpellegrinoterme
sanpierdisonzo
sanpierino
sanpiermarina
sanpierniceto
sanpieroasieve
sanpieroinbagno
sanpieroincampo
sanpieropatti
sanpietro
sanpietro
sanpietro
sanpietro
sanpietro
sanpietro
sanpietro
sanpietro
sanpietro
sanpietro
sanpietroalnatisone
sanpietroaltanagro
sanpietroamaida
sanpietroapatierno
sanpietroapostolo
sanpietroavellana
sanpietrobelvedere
sanpietrocapofiume
sanpietroclarenza
sanpietrodicadore
sanpietrodicarida
sanpietrodifeletto
sanpietrodimorubio
sanpietrodolba
sanpietroinamantea
sanpietroincariano
sanpietroincasale
sanpietroincerro
sanpietroinfine
sanpietroingu
sanpietroinguarano
sanpietroinlama
sanpietrointrento
sanpietroinvalle
sanpietroinvincoli
sanpietroinvolta
sanpietromosezzo
sanpietromussolino
sanpietropiturno
sanpietrospecchiarica
sanpietrovaldastico
sanpietrovallemina
sanpietrovernotico
sanpietroviminario
sanpiodellecamere
sanpolo
sanpolo
sanpolodeicavalieri
sanpolodenza
sanpolodipiave
sanpoloinchianti
sanpolomatese
sanponso
sanpossidonio
sanpotito
sanpotitosannitico
sanpotitoultra
sanprisco
sanprocopio
sanprospero
sanprospero
sanprospero
sanquirico
sanquiricodorcia
sanquiricoincollina
sanquirino
sanraffaelecimena
sanremo
sanroberto
sanrocchetto
sanrocco
sanrocco
sanrocco
sanrocco
sanrocco
sanroccoalporto
sanromano
sanromano
sanromanoingarfagnana
sanrufo
sansabino
sansalvatore
sansalvatore
sansalvatoredifitalia
sansalvatoremonferrato
sansalvatoretelesino
sansalvo
sansalvomarina
sansavino
sansavino
sansebastiano
sansebastianoalvesuvio
sansebastianocurone
sansebastianodapo
sansecondo
sansecondodipinerolo
sansecondoparmense
sansepolcro
sanseverinolucano
sanseverinomarche
sansevero
sansigismondo
sansilvestro
sansiro
sansossiobaronia
sansostene
sansostenemarina
sansosti
sansperate
sanstinodilivenza
santabarbara
santabrigida
santabrigida
santacaterinaalbanese
santacaterinadelloionio
santacaterinadelloioniomarina
santacaterinadeste
santacaterinavillarmosa
santacesareaterme
santacolombaii
santacorinna
santacristina
santacristinadaspromonte
santacristinaebissone
santacristinagela
santacristinavalgardena
santacroce
santacroce
santacroce
santacrocebigolina
santacrocecamerina
santacrocedelsannio
santacrocedimagliano
santacrocescuole
santacrocesullarno
santadi
santadomenica
santadomenicatalao
santadomenicavittoria
santaelisabetta
santaeufemialamezia
santafiora
santafiora
santaflavia
santafrancesca
santagapito
santagata
santagata
santagatabolognese
santagatadegoti
santagatadelbianco
santagatadiesaro
santagatadimilitello
santagatadipuglia
santagatafeltria
santagatafossili
santagatalibattiati
santagatamartesana
santagatasuiduegolfi
santagatasulsanterno
santagiuletta
santagiusta
santagiustina
santagiustina
santagiustinaincolle
santagnello
santagostino
santalbanostura
santalberto
santalberto
santalbino
santalessioconvialone
santalessioinaspromonte
santalessiosiculo
santalfio
santaluce
santalucia
santalucia
santalucia
santalucia
santalucia
santalucia
santalucia
santalucia
santaluciadelmela
santaluciadipiave
santaluciadiserino
santaluciasantamarialanova
santamargherita
santamargherita
santamargheritadadige
santamargheritadibelice
santamargheritadistaffora
santamargheritaligure
santamaria
santamaria
santamaria
santamaria
santamaria
santamaria
santamaria
santamariaamonte
santamariaapparente
santamariaavalle
santamariaavico
santamariacapuavetere
santamariacodifiume
santamariacoghinas
santamariadegliangeli
santamariadeisabbioni
santamariadelcedro
santamariadelfocallo
santamariadellaversa
santamariadelmolise
santamariadelmonte
santamariadelpiano
santamariadicampagna
santamariadilicodia
santamariadinon
santamariadisala
santamariadisettimo
santamariahoe
santamariaimbaro
santamariainduno
santamariainfante
santamariainpietrafitta
santamariainstelle
santamariainvalle
santamarialacarita
santamarialafossa
santamarialalonga
santamarialastella
santamarialegrotte
santamariamaddalena
santamariamaggiore
santamarianavarrese
santamarianuova
santamarianuova
santamarina
santamarinasalina
santamarinella
santamarta
santamatonasuti
santambrogio
santambrogioditorino
santambrogiodivalpolicella
santambrogiosulgarigliano
santammaro
santamonicacella
santanastasia
santanatoliadinarco
santandra
santandrea
santandrea
santandrea
santandreaamontecchio
santandreaapostolodelloionio
santandreabagni
santandreabonagia
santandreadelgarigliano
santandreadiconza
santandreafrius
santandreainbesanigo
santandreaincasale
santandreainmonte
santandreaioniomarina
santandreapizzoneciamprisco
santangelo
santangelo
santangelo
santangeloacupolo
santangeloafasanella
santangeloallesca
santangeloascala
santangelodalife
santangelodeilombardi
santangelodelpesco
santangelodibrolo
santangelodicelle
santangelodipiovedisacco
santangeloinformis
santangeloinlizzola
santangeloinpontano
santangeloinvado
santangeloinvillagiglio
santangelolefratte
santangelolimosano
santangelolodigiano
santangelolomellina
santangelomuxaro
santangeloromano
santaninfa
santanna
santanna
santanna
santanna
santanna
santannaarresi
santannaavagnina
santannadalfaedo
santannai
santannamorosina
santansovino
santantimo
santantioco
santantonino
santantoninodisusa
santantonio
santantonio
santantonio
santantonio
santantonio
santantonio
santantonio
santantonio
santantonioabate
santantoniodascula
santantoniodigallura
santapalombaromaii
santapaolina
santapollinare
santapollinare
santapollinare
santarcangelo
santarcangelo
santarcangelo romagna
santarcangelodiromagna
santarcangelotrimonte
santarpino
santarsenio
santarufina
santasevera
santaseveranord
santaseverina
santasofia
santasofiadepiro
santateclacastelpagano
santateresa
santateresadiriva
santateresagallura
santatto
santavalburga
santaveneraportosalvo
santavenere
santavenerina
santavittoria
santavittoriadalba
santavittoriainmatenano
sante marie
santegidio
santegidio
santegidio
santegidioallavibrata
santegidiodelmontealbino
santelena
santelena
santelenairpina
santelenasannita
santelia
santeliaapianisi
santeliafiumerapido
santelpidioamare
santemarie
santena
santenea
santeodoro
santeodoro
santeodoro
santeramo colle
santeramoincolle
santerenziano
santerenzo
santermete
santerno
santerno
santeufemiaamaiella
santeufemiadaspromonte
santeufemiadellafonte
santeulalia
santeusanio
santeusaniodelsangro
santeusanioforconese
santeusebio
santhia
santicosmaedamiano
santilariodelloionio
santilariodenza
santina
santino
santippolito
santippolito
santo
santolcese
santomarino
santomasoagordino
santomenna
santomero
santommasotrearchi
santomobonoterme
santoniodeilazzari
santonofrio
santonofriofloriano
santonuovo
santopadre
santoreste
santorso
santorsola
santorsolaterme
santospirito
santostefano
santostefano
santostefanoalmare
santostefanobelbo
santostefanobonaldo
santostefanocarraie
santostefanodaveto
santostefanodelsole
santostefanodicadore
santostefanodicamastra
santostefanodimagra
santostefanodirogliano
santostefanodisessanio
santostefanoinaspromonte
santostefanoinvairano
santostefanolodigiano
santostefanoquisquina
santostefanoroero
santostefanoticino
santu lussurgiu
santuario
santulussurgiu
santurbano
sanvalentino
sanvalentinoallamuta
sanvalentinoinabruzzociteriore
sanvalentinotorio
sanvenanzio
sanvenanzio
sanvenanzo
sanvendemiano
sanvendemianofossamerlo
sanveromilis
sanvigilio
sanvigilio
sanvincenzo
sanvincenzo
sanvincenzoatorri
sanvincenzolacosta
sanvincenzovalleroveto
sanvincenzovallerovetosuperiore
sanvitale
sanvitalegrande
sanvitaliano
sanvito
sanvito
sanvito
sanvito
sanvito
sanvitoalmantico
sanvitoaltagliamento
sanvitoaltorre
sanvitocerreto
sanvitochietino
sanvitodeinormanni
sanvitodicadore
sanvitodifagagna
sanvitodileguzzano
sanvitolocapo
sanvitoromano
sanvitosulloionio
sanvittore
sanvittore
sanvittoredellazio
sanvittoreolona
sanza
sanzaccaria
sanzeno
sanzeno
sanzeno
sanzenodimontagna
sanzenonaviglio
sanzenone
sanzenoneallambro
sanzenonealpo
sanzenonedegliezzelini
sanzenosangiuseppe
sanzio
saonara
saponara
saponara marittima
saponaramarittima
sappada
sappo minulio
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
sassomorelli
sassuolo
satriano
satriano
satriano lucania
satrianodilucania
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
savarnaconventello
savazza
savelletri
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
savonera
savorgnano
savorgnano torre
savorgnanodeltorre
scacchi
scafa
scafati
scagnello
scala
scala
scala
scala coeli
scalacoeli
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
scalodibaragiano
scaloferroviario
scaloferroviario
scaloferroviario
scaloteverina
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
scannabuecascinecapri
scanno
scano brembo
scano montiferro
scanoalbrembo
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
scarlinoscalo
scarmagno
scarnafigi
scaro reggio scornavacca vardano
scaroreggioscornavaccavardano
scarperia san piero
scarperiaesanpiero
scarpizzolo
scauri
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
scopeto madonna gulia
scopetomadonnagulia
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
secca grande
seccagrande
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
sedicipinilamacchiozza
sedico
sedilo
sedini
sedrano
sedriano
sedrina
sefro
sega
segabiello
segariu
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
selargius
selbagnone
selcetta
selci
selci lama
selcilama
selegas
selino basso
selinobasso
sella giudicarie
sellagiudicarie
sellano
sellero
sellia
sellia marina
selliamarina
selva
selva
selva cadore
selva molini
selva montello
selva progno
selva val gardena
selvadeimolini
selvadelmontello
selvadicadore
selvadiprogno
selvadivalgardena
selvatelle
selvatica
selvazzano dentro
selvazzanodentro
selve
selve marcone
selvemarcone
selvino
selvotta
selvotta
semestene
semiana
seminara
seminario
semogo
semonte casamorcia
semontecasamorcia
sempione
semproniano
sen jan
senago
senale san felice
senales
senalesanfelice
seneghe
senerchia
seniga
senigallia
senio
senis
senise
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
serramiceli
serramonacesca
serrano
serrapedace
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
serravalle chienti
serravalle langhe
serravalle pistoiese
serravalle po
serravalle scrivia
serravalle sesia
serravalleapo
serravalledichienti
serravallelanghe
serravallepistoiese
serravallescrivia
serravallesesia
serre
serre rapolano
serredirapolano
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
sestocremonese
sestoeduniti
sestofiorentino
sestoimolese
sestola
sestosangiovanni
sestri
sestri levante
sestriere
sestriere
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
sezzescalo
sfaranda
sferracavallo
sferracavallo
sforzacosta
sfruz
sgonico zgonik
sgonicozgonik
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
silvella
silvestro
silvi
silvi paese
silvio berlusconi
silvioberlusconi
silvipaese
simala
simaxis
simbario
simeri
simeri crichi
simeri mare
simericrichi
simerimare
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
sipicciano
siracusa
siri
siri scalo
sirignano
siris
sirmione
siro
siro
sirolo
sirone
siror
sirta
sirtori
sissa
sissa trecasali
sissatrecasali
sistiana visogliano
sistianavisogliano
sito
siurgus donigala
siurgusdonigala
siusi
siviano
siziano
sizzano
sluderno
smarano
smariafiumicello
smeralda
smerillo
smv
soana
soave
soave
soccavo
soccher paiane casan arsie
soccherpaianecasanarsie
socchieve
soccorso
soccorso
soci
soci
soddi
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
solanoinferiore
solanosuperiore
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
soldano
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
solignanonuovo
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
sorrento
sorrento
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
sotto
sotto monte giovanni xxiii
sottocastello
sottoilmontegiovannixxiii
sottoselva
sover
soverato
soverato superiore
soveratosuperiore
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
speziale
spezie
spezzano albanese
spezzano piccolo
spezzano sila
spezzanoalbanese
spezzanodellasila
spezzanopiccolo
spiaggia
spianate
spiano
spiazzo
spicchio sovigliana
spicchiosovigliana
spigno monferrato
spigno saturnia
spigno saturnia inferiore
spignomonferrato
spignosaturnia
spignosaturniainferiore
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
spinettamarengo
spinimbecco
spino
spino
spino adda
spinodadda
spinola
spinone lago
spinoneallago
spinoso
spinpalazzi
spirano
spirito
spirito
spoccia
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
squillace
squillace lido
squillacelido
squinzano
stabbia
stabia
staffa
staffolo
staffora
staggia
stagno lombardo
stagnolombardo
staiti
staletti
stallavena lugo
stallavenalugo
stallone talavorno
stallonetalavorno
stanghe
stanghella
staranzano
starza vecchia
starzavecchia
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
stazione
stazione
stazione
stazione
stazione allerona
stazione carimate
stazione fasano
stazione fornola
stazione masotti
stazione montalto coretto
stazione morrovalle
stazione padule
stazione parlesca solfagnano
stazione pavona palazzo margana
stazione valmozzola
stazionediallerona
stazionedifasano
stazionedipadule
stazionediparlescaesolfagnano
stazionedipavonapalazzomargana
stazionefornola
stazionemasotti
stazionemontaltocoretto
stazionemorrovalle
stazionevalmozzola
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
stelvio
stelvio
stenico
sternatia
sterparo
sterzing
steverjan
stezzano
stia
stia
stiacciole
stiago
stiatico
stiava
sticciano scalo
sticcianoscalo
stienta
stigliano
stigliano
stignano
stilfs
stilfserjoch
stilo
stimigliano
stino livenza
stintino
stio
stiore
stiviere
stleonhardinpasseier
stlorenzen
stmartininpasseier
stmartininthurn
stmoritzsamedan
stornara
stornarella
storo
stpankraz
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
stradaincasentino
stradainchianti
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
stramontanarapieve
strangolagalli
strassoldo
straulas
strauss
stravignino
stregna
strembo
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
stura
stura
stura
sturno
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
suplanu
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
susanna
susegana
susella
sustinente
sutera
sutri
sutrio
suvereto
suzzara
szg
tabellano
tabiago cibrone
tabiagocibrone
tabiano
taburno
taceno
tadasuni
tadino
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
tancamarchese
taneto
taormina
tapogliano
tar
tarano
taranta peligna
tarantapeligna
tarantasca
taranto
taranto grottaglie
tarantogrottaglie
tarcento
tardiano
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
tarvisio
tarzo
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
tavarnellevaldipesa
tavarnuzze
tavazzano villavesco
tavazzanoconvillavesco
tavenna
taverna
taverna
taverna
taverna ravindola
tavernaravindola
tavernaro
taverne arbia
tavernedarbia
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
tempalamandra
tempera
tempio pausania
tempiopausania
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
terme lari
terme terra sole
terme vigliatore
termeno strada vino
termenosullastradadelvino
termevigliatore
termini
termini
termini imerese
terminiimerese
termoli
ternate
ternengo
terni
terno isola
ternodisola
terontola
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
terraverdecortepalasio
terrazze
terrazzo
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
testaccio
testana
teste
testico
teti
tetti neirotti
tettineirotti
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
thiene
thiesi
thuile
thurn
tiana
tiarno sopra
tiarno sotto
tiarnodisopra
tiarnodisotto
tiberina
tiberina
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
tires
tirino
tiriolo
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
tivolillepasqualimerenzata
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
tonara
tonco
tondarella virano
tonengo
tonengo
tonengo casale
tonengocasale
tonezza cimone
tonezzadelcimone
tonnara bonagia
tonnaradibonagia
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
torchionemoia
tordandrea
tordinia villa ripa
tordiniavillaripa
tordino
torella lombardi
torella sannio
torelladeilombardi
torelladelsannio
torelli torrette
torellitorrette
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
torino sangro
torinocaselle
torinodisangro
torio
toritto
torlino vimercati
torlinovimercati
torlupara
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
torrazzadeimandelli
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
torre caracciolo
torre cavenzano
torre colonna sperone
torre fine
torre greco
torre isola
torre lago puccini
torre maina
torre mangano
torre melissa
torre mondovi
torre mosto
torre negri
torre nocelle
torre orsaia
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
torre suda
torreannunziata
torreano
torrebelvicino
torreberettiecastellaro
torreboldone
torrebormida
torrebruna
torrecajetani
torrecanavese
torrecaracciolo
torrecolonnasperone
torrecuso
torredarese
torredebusi
torredelgreco
torredellagopuccini
torredelmangano
torredenegri
torredepasseri
torredepicenardi
torrederoveri
torredifine
torredimosto
torrediruggiero
torredisantamaria
torredisola
torreglia
torregrotta
torrelenocelle
torremaggiore
torremaina
torremelissa
torremezzo falconara
torremezzodifalconara
torremondovi
torrenieri
torrenova
torreorsaia
torrepallavicina
torrepellice
torreratti persi
torrerattipersi
torres
torresangiorgio
torresangiovanni
torresanpatrizio
torresantasusanna
torreselle
torresina
torresuda
torretta
torretta
torretta
torretta scalzapecora
torrettascalzapecora
torrette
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
torrionquartara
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
tortoramarina
tortorella
tortoreto
tortoreto lido
tortoretolido
tortorici
tortreteste
torvaianica
torvaianica alta
torvaianicaalta
torvergata
torviscosa
toscana
toscanella
toscolano maderno
toscolanomaderno
tosi
tossicia
tossignano
tovena
tovo san agata
tovo san giacomo
tovodisantagata
tovosangiacomo
tps
trabia
tradate
trafinello
trafinelloi
tragliatella campitello
tragliatellacampitello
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
trasquera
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
treberte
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
trecroci
tredozio
trefontane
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
trenta
trentinara
trento
trento
trento
trentola ducenta
trentoladucenta
trenzano
treponti
trepontoni
treporti
treppo carnico
treppo grande
treppo ligosullo
treppocarnico
treppogrande
treppoligosullo
trepuzzi
trequanda
tres
tresa
tresana
tresche conca
trescheconca
trescine
trescore balneario
trescore cremasco
trescorebalneario
trescorecremasco
tresenda
tresigallo final rero
tresigallofinaldirero
tresignana
tresivio
tresnuraghes
trespiano
tressa
trestina
trevano
trevenzuolo
trevi
trevi lazio
trevico
treviglio
trevignano
trevignano romano
trevignanoromano
treville
treville
trevinellazio
treviolo
trevisago
treviso
treviso
treviso
treviso
treviso antonio canova
treviso bresciano
treviso san angelo
trevisoantoniocanova
trevisobresciano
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
trieste
trieste
trieste ronchi legionari
triesteronchideilegionari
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
trinitadagultu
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
triveroprativeroponzone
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
troviggiano
trovo
trs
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
turagobordone
turania
turano lodigiano
turanolodigiano
turate
turbigo
tures
turgnano
turi
turri
turriaco
turrivalignani
tursi
tusa
tusa
tuscania
tuscia
tusciano
tuturano
ubiale
ubiale clanezzo
ubialeclanezzo
uboldo
ucria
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
uggianomontefusco
uggiapazzerabizzarrino
uggiate ronago
uggiate trevano
uggiateconronago
uggiatetrevano
ugnano
ugo niutta
ugoniutta
ula tirso
ulassai
ulatirso
ulignano
uliveto terme
ulivetoterme
ullano
ulmi filci
ulrich
ulten
ultimo
ultra
ultra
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
urbino
urbisaglia
urgnano
uri
uria
urigus
urio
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
vaccara
vaccarino
vaccarizzo albanese
vaccarizzo delfino
vaccarizzoalbanese
vaccarizzodelfino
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
vado centro
vado ligure
vadocentro
vadoligure
vadue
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
val lemina
val liona
val masino
val nizza
val parma
val pesa
val pesa
val rezzo
val sabbia
val sambro
val taro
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
valdaoradisotto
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
valdicava
valdichy
valdidentro
valdieri
valdilana
valdina
valdinizza
valdisotto
valdivizze
valdizoldo
valdobbia
valdobbiadene
valdottavo
valduggia
valeggio
valeggio mincio
valeggiosulmincio
valentano
valentia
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
valganna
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
valle dolina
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
valle uzzone
valle vado
valleagricola
valleaurina
vallebernardo
vallebona
vallecannobina
vallecastellana
vallecerrina
vallecorsa
vallecrosia
vallecupa
valledellangelo
valledicadore
valledicasies
valledimaddaloni
valledivado
valledolmo
valledoria
valleecastello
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
vallemartella
vallemosso
vallepietra
vallerano
vallermosa
vallerotonda
vallesaccarda
vallesalimbene
vallesanbartolomeo
vallesangiovanni
vallesannicolao
vallesanta
vallescuropasso localita stefano
vallescuropassolocalitastefano
vallese
vallesina
valletta brianza
valleve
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
valvomano
valvori
valzemola
vambolieri
vandoies
vandoies sopra
vandoies sotto
vandoiesdisopra
vandoiesdisotto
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
varconotarercole
varcosabino
vardano
varedo
varena
varenna
varese
varese
varese ligure
vareseligure
varesino
varesino
variano
varigotti
variney chez roncoz
varineychezroncoz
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
vattaro
vattaro
vauda canavese
vauda canavese superiore
vaudacanavese
vaudacanavesesuperiore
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
vecchianonodica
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
veggiavillalunga
vegliaturo
veglie
veglio
veiano
vejano
vela
velasca
velate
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
venadimaida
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
vendemiano
vendemiano fossamerlo
vendoglio carvacco
vendogliocarvacco
vendone
vendrogno
venecia
venecia marco polo
venecia tessera
venecia treviso
veneciamarcopolo
veneciatessera
veneciatreviso
venedig
venedig marco polo
venedig tessera
venedig treviso
venedigmarcopolo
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
veneticomarina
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
venezia
venezia marco polo
venezia tessera
venezia treviso
veneziamarcopolo
veneziatessera
veneziatreviso
venezzano
venezze
veniano
venice
venice marco polo
venice tessera
venice treviso
venicemarcopolo
venicetessera
venicetreviso
venise
venise marco polo
venise tessera
venise treviso
venisemarcopolo
venisetessera
venisetreviso
venola
venosa
venosta
venosta
ventasso
venticano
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
verbano
verbicaro
vercana
verceia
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
verde nuova comunita
verdellino
verdello
verderio
verderio inferiore
verderio superiore
verderioinferiore
verderiosuperiore
verdi
verdi
verdini
verduno
verezzi
vergano villa
verganovilla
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
verona valerio catullo
verona villafranca
veronavaleriocatullo
veronavillafranca
veronella
veronese
veronese
veronese
veronese
veronese
veronese
veronese
veronese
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
vesuviana
vesuviano
vesuviano
vesuvio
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
viafaustocoppi
viagrande
vialarga
vialatinaivkm
viale
vialfre
vialippia
vialone
viano
viapastrengo
viareggio
viarigi
viasgiovanni
vibio
vibo valentia
vibonati
vibovalentia
vibrata
vicalvi
vicarello
vicari
vicaria
vicchio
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
vicocanavese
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
vienna schwechat
viennaschwechat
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
vigaranopieve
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
vighizzolodeste
vigilio
vigilio
vigliano asti
vigliano bettolino
vigliano biellese
viglianobettolino
viglianobiellese
viglianodasti
vigliatore
vigliatore 2
vigliatore2
vignacastrisi
vignale
vignale monferrato
vignale riotorto
vignalemonferrato
vignaleriotorto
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
vignoleolmi
vignolo
vignone
vigo
vigo cadore
vigo fassa
vigo meano
vigo rendena
vigo ton
vigodarzere
vigodicadore
vigodifassa
vigoditon
vigolana
vigolo
vigolo marchese
vigolo vattaro
vigolomarchese
vigolovattaro
vigolzone
vigomeano
vigone
vigonovo
vigonovo fontanafredda
vigonovo sopra
vigonovodisopra
vigonovofontanafredda
vigonza
vigonzone
vigorendena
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
villa adda
villa adige
villa adriana
villa agnedo
villa agri
villa alme
villa arco
villa asolo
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
villaagnedo
villabaldassarri
villabartolomea
villabasilica
villabassa
villabate
villabella
villabiscossi
villaborgo
villabruna umin
villabrunaumin
villacaccia
villacaldari
villacampanile
villacampolasta
villacarcina
villacastelli
villaceccolini
villaceliera
villachiara
villaciambra
villacidro
villacollemandina
villacortese
villadadda
villadadige
villadagri
villadalme
villadarco
villadasolo
villadeati
villadelbosco
villadelbosco
villadelconte
villadibriano
villadichiavenna
villadimolvena
villadiserio
villaditirano
villadivilla
villadivilla
villadogna
villadoneta
villadoro
villadose
villadosia
villadossola
villaestense
villafalletto
villafaraldi
villafelice
villafontana
villafontana
villafornace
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
villaggio argentina
villaggio busonera
villaggio gulfi
villaggio montegrappa
villaggio pino ginestre
villaggio residenziale
villaggio sole
villaggio taunus
villaggioargentina
villaggiobusonera
villaggiodelpinoleginestre
villaggiodelsole
villaggiogulfi
villaggiomontegrappa
villaggioresidenziale
villaggiotaunus
villagrande
villagrande
villagrande
villagrande
villagrande strisaili
villagrandestrisaili
villaguardia
villaguattera
villainferno
villair amerique
villairamerique
villalagarina
villalago
villalatina
villalba
villalba
villalbese
villalempa
villalfonsina
villaliterno
villalittorio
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
villamotta
villamusone
villanabian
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
villanovadelghebbocanton
villanovadelsillaro
villanovadicamposampiero
villanovaforru
villanovafranca
villanovamarchesana
villanovamondovi
villanovamonferrato
villanovamonteleone
villanovasantamargherita
villanovasolaro
villanovastrisaili
villanovasullarda
villanovatruschedu
villanovatulo
villanterio
villanuova
villanuova clisi
villanuovasulclisi
villaoliveti
villaopicina
villaorba
villapasquali
villapedergnano
villaperuccio
villapiana
villapiana lido
villapiana ronchena
villapiana scalo
villapianalido
villapianaronchena
villapianascalo
villapigna
villapinta
villapoma
villapotenza
villapriolo
villaputzu
villar dora
villar focchiardo
villar pellice
villar perosa
villar san costanzo
villaraspa
villaraspa
villaraverio
villarazzo
villarbasse
villarboit
villardora
villareggia
villarendena
villarfocchiardo
villaricca
villarmosa
villaromagnano
villarosa
villarosa
villarotta
villarpellice
villarperosa
villarsancostanzo
villasalina
villasalto
villasanfilippo
villasangiovanni
villasangiovanniintuscia
villasangiuseppe
villasanleonardo
villasanmartino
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
villasaviola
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
villaverucchio
villavesco
villavicentina
villavomano
villazaccheo
ville
ville
ville
ville anaunia
ville fiemme
ville sarre
villedanaunia
villedifiemme
villefranche
villeneuve
villesse
villesursarre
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
vivodorcia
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
vulture
waidbruck
walde san felix
weather station
weatherstation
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
wojtyla
wolkenstein groden
wolkenstein groeden
wolkensteiningroden
wolkensteiningroeden
x
xxiii
zaccanopoli
zaccaria
zaccheo
zafferana etnea
zafferanaetnea
zag
zagarise
zagarolo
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
zelosurrigone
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
zibidoallambro
zibidosangiacomo
zignago
zimella
zimone
zinasco
zinasco nuovo
zinasconuovo
ziracco
zoagli
zocca
zocco
zoccorino vergo
zoccorinovergo
zogno
zola predosa
zolapredosa
zoldo
zoldo
zoldo alto
zoldoalto
zolla
zollino
zona 179
zona artigianale foroni
zona industriale
zona industriale
zona industriale
zona laurin
zona p p
zona residenziale
zona179
zonaartigianaleforoni
zonaindustriale
zonaindustriale
zonaindustriale
zonalaurin
zonapeep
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
zuerich kloten
zuerichkloten
zugliano
zugliano terenzano cargnacco
zuglianoterenzanocargnacco
zuglio
zullo sterparo
zumaglia
zumpano
zungoli
zungri
zuni
zurane gresine
zurich
zurich kloten
zurichkloten`,
"postings": `[30722,38494,36910,2096,2096,2314,25694,11786,44397,35448,15116,8416,35448,15116,8416,15088,33344,34573,36133,36133,1116,25494,47713,16480,16480,33646,34026,21536,1726,33314,35334,45134,1910,25878,40542,19074,13768,5620,16952,42116,19212,35316,43205,44562,32657,29652,16996,14552,456,14988,2424,1356,3204,24497,14988,2424,1356,1421,1421,760,3204,24497,29226,33938,46654,45949,35300,23832,20408,10116,13752,22984,22984,13752,8452,19216,5470,40665,24381,24381,17432,43733,14244,14244,10256,43201,42030,43197,36129,41649,29848,2344,31736,12128,26112,29848,2344,31736,12128,26112,8896,29026,1952,1952,5630,2392,18828,25170,1982,3474,5714,6034,6054,6070,6186,7590,7642,7802,9610,10934,11446,11454,12994,13610,15750,17398,19606,21958,21966,29430,38638,3068,7898,9814,13874,13902,23218,35674,41646,1020,18012,27236,18012,27236,2116,15354,19370,22218,35338,4114,4394,6104,28002,16080,21088,460,14836,28529,28301,28529,28301,24122,29246,40002,41726,44238,5610,29950,6502,28346,19266,17422,33018,4042,32474,4274,19142,14206,41954,41550,18524,38101,6836,21784,7124,2888,34781,34781,21058,39333,20100,20100,40889,15364,24056,14040,11620,29936,29936,40650,40790,5326,7342,10888,46069,18068,15442,22482,24774,25198,23206,31426,18382,23194,25394,29530,29534,47830,11808,23202,21092,22322,28342,33060,43193,38697,3276,20016,3276,20016,26746,27874,25682,516,27982,2324,10132,20764,36238,19442,46357,1071,7844,18578,19708,31760,10804,21352,44921,44921,31650,19220,16260,12384,19220,16260,12384,27896,23516,35436,24545,11068,6832,31192,15120,37020,6228,19424,30876,19424,30876,27288,28848,28848,12488,44557,34217,34217,4520,1244,1096,13262,15482,17714,17722,17750,17754,17790,18622,22534,24782,24790,31038,4112,40185,4112,37320,9472,8592,7038,21634,23862,23906,23922,27870,29914,35378,8874,18474,40758,900,21540,6036,15478,34928,21540,900,6036,34928,40185,41225,22934,36125,9812,47625,35192,47625,9812,35192,41225,18540,32765,37024,37024,41593,7528,21366,1452,15582,15280,15280,35052,35052,2686,38453,38650,34754,5400,25916,41297,44789,40661,43365,32014,34190,43189,22298,31014,11308,11308,18340,26004,20696,17576,32249,17576,32249,9028,21604,30461,1556,25226,43261,6460,28537,2024,6898,36638,15676,4524,4524,9296,9296,9332,29352,13496,30637,31052,14570,13684,748,27994,41861,19380,19380,20644,13852,20644,15414,21884,212,31636,14956,31636,14956,29002,6038,8712,35394,21750,27346,40657,10564,16114,25724,27744,35330,15494,43185,15792,27032,27032,17742,27026,21782,3804,42873,1032,1068,1068,27276,9756,27976,17144,12740,25960,27036,15408,47261,27036,15408,47261,6784,16678,33642,19348,23996,17144,15283,33464,23188,37084,18740,38466,8716,12268,17852,17852,7616,7702,7620,7624,7620,7624,7384,15014,20768,6312,23198,32150,33830,47230,36948,6310,17746,20786,24402,2504,18950,32433,6262,10012,22776,7394,29342,30406,30854,33666,34354,34866,39642,42186,46850,14152,13488,484,17880,20744,13488,14152,12388,7072,31092,8596,3588,12388,7072,31092,8596,3588,38190,24485,15236,32778,27900,6346,14600,16132,7984,26258,33318,37378,38234,40462,45016,8276,39480,5540,12644,2884,9796,9796,8276,39480,33168,19398,41449,21032,10344,14396,3476,32960,3476,32960,9404,9404,3330,10424,13048,4220,31646,27496,19276,12300,27936,37469,38537,43642,41250,16572,15744,47633,31408,31408,36121,41161,41161,38097,39994,25662,9190,3586,9324,42046,3936,43757,14732,10390,26896,372,372,32738,35533,23662,32501,32501,14452,43866,7974,25408,8564,2256,1698,4314,31466,9810,16074,19040,36117,27810,46349,244,22162,28390,1896,1896,1896,1896,27940,25320,31280,31280,20342,17580,5864,24450,15100,15100,10568,30880,39365,39365,29070,20366,21390,21734,23798,36562,36794,38894,47630,19310,39146,40634,40866,30250,21266,19750,21138,38402,42538,40266,26474,35404,22285,18916,39189,268,25292,25292,47457,29976,31308,9534,19802,40365,46777,46329,46777,30814,46329,550,3050,4130,5378,22350,23422,33342,35670,36266,37258,37602,16678,14950,39414,12370,27694,27738,30246,21590,35374,47050,4390,12426,27350,21762,33462,6386,20950,10306,27698,12086,32470,9336,8392,18316,19666,15796,15796,1292,26764,2212,9924,2212,9924,44038,32245,32245,5738,20754,28518,39990,44530,44658,44710,45898,16114,17510,39018,41770,46726,18180,17798,17336,11864,17336,11864,966,26741,7354,17100,37465,37465,27098,31562,46302,47533,13552,28497,10186,33168,13806,45741,45741,28625,29068,29068,13806,1422,41773,41773,19290,25620,25620,24836,18990,26064,1282,25778,4430,43557,23956,41806,11130,3206,15334,19138,19898,26586,27066,33478,33750,36606,36654,38814,40570,42534,44666,2314,41570,548,21810,39198,548,16576,31836,47089,31836,38093,33312,33312,20300,21488,20300,21488,21544,31846,39150,652,3776,31840,3776,31840,43181,1899,1108,15285,15287,18592,8556,16436,41169,18846,36322,39986,16684,21666,19310,28594,21118,33550,5940,3560,5940,3560,12112,18652,18652,16662,4142,31626,46546,20332,29088,4124,14736,448,46513,6934,21288,472,45858,42168,47777,42168,47777,14088,14130,18920,10320,21662,22237,5436,5580,28936,17226,22237,24878,24096,30126,30193,6670,30226,34893,37854,24529,24529,12928,21898,24720,9060,11824,8770,38258,29726,16322,32349,8504,25658,5773,21638,9516,26505,10136,40146,16908,32510,38941,43730,38737,17298,12180,38737,23448,23448,4548,958,2660,41490,4540,7868,7568,3280,6268,2782,11982,18538,28020,26196,916,36874,11062,27358,13500,11428,38421,38421,10720,26361,26361,11994,43549,32381,32381,3338,22012,34846,20468,45737,20468,3341,43861,30814,43901,29106,3404,1976,25242,248,29192,5068,2140,7034,3930,46836,13194,38974,8250,18230,35706,36813,9590,39484,31652,23708,41405,34417,38125,1704,9972,38125,1704,9972,41405,2216,23712,10348,24624,39129,32465,9722,47517,38089,24064,19692,34749,27592,27592,38769,3432,46558,17660,29892,2422,36781,45068,31860,47626,22648,16608,29120,12572,3898,5182,6630,11294,24462,10354,26486,37352,30457,30457,2524,9408,18872,27664,25286,4026,6760,11065,40653,40653,46489,18408,16236,18408,16236,7464,23324,23324,7464,10022,18412,17510,14324,31198,37102,42170,47474,47778,11938,9340,9340,16858,16164,36190,13936,27768,298,21096,16264,16264,14092,38085,3952,6342,43626,11516,24948,4336,15748,15748,17228,1256,12926,36113,45733,38181,9928,1520,45245,45245,10428,6656,30773,616,8668,616,8668,37232,41570,7908,27456,22436,27456,22436,28066,42022,18658,4768,4824,34834,34433,46425,46686,12722,23990,26038,35394,5972,1860,44442,1640,1906,11312,47210,33468,10808,292,5862,7458,7462,13326,15490,15506,17802,22566,22574,24842,27022,27030,32926,37062,39542,39554,16162,33472,23656,1670,12608,16792,16792,33326,37278,13822,5392,14054,12304,34857,34857,27700,5372,5332,16890,18744,18464,43806,24068,10130,47597,11680,1028,16796,3840,43177,43177,47032,36109,44005,35132,7846,6434,47897,47897,47661,13988,13988,2282,16612,21122,28048,39018,36249,38590,15584,44929,44929,27372,6868,31758,696,39652,676,4014,5286,22726,8692,972,42497,42497,5652,24477,24477,31300,3348,4196,16540,16540,11700,35120,1368,35056,29550,7365,22652,17856,22360,798,27360,3570,17554,38757,32924,3232,13624,6040,32924,3232,13624,6040,21006,9344,27168,33084,12162,44134,282,44821,26280,1672,33645,33645,38549,22676,19448,45729,39253,13768,20678,23062,41165,40649,16084,38081,39421,33116,36881,4960,40645,25548,38081,39421,40649,36881,16084,33116,4960,40645,25548,36725,38382,32281,28974,14804,30189,30189,42369,26016,10050,32389,41269,30549,756,28526,2852,34166,34390,5516,16388,5516,16388,29356,11936,11936,32241,34149,24776,11432,7174,10046,21002,31698,39146,41658,8352,43381,17545,8352,43381,17545,28350,34401,1608,8288,32237,1608,8288,9137,43173,14500,11872,28068,28068,11872,14500,36105,40641,43169,44509,9712,3496,5008,7424,23220,19156,7804,9712,19156,23220,5008,3496,7424,7804,18668,12232,32237,34266,11520,16652,16652,10400,40618,47962,26768,14164,35136,13144,43489,43609,38074,20086,24840,24840,24780,30884,11072,30884,24780,11072,39714,8844,29124,12956,28236,38106,34813,46784,46812,4690,36988,310,12460,32233,32233,25274,19180,47773,20128,38250,29980,36397,13148,9142,38862,32409,31844,31844,32437,23788,14044,41493,47016,43165,34593,43681,41581,17000,36930,16936,5304,5304,4656,20272,24124,24124,32649,35917,19912,23304,45362,32558,32082,37461,7964,25580,36101,37461,7964,25580,36101,38069,28884,15800,39209,29252,43161,42174,36601,5172,3876,36097,5172,3876,36097,20648,27292,20648,36457,32597,27488,45241,43945,1008,1008,45829,37308,30453,36474,40697,44317,38165,44717,45060,11304,11304,16356,29128,7872,13152,2572,26900,28108,29780,5160,30390,15588,38521,5848,34298,22896,46705,64,1750,5410,8690,204,204,12900,11436,14078,8244,44313,204,14680,204,12900,19012,46122,9032,272,29196,28888,38557,28808,28808,21258,23566,27690,3028,45414,47801,5785,4296,24300,27748,29822,39865,32714,43218,42454,7906,7622,28702,34650,34718,35742,36522,38398,32046,10382,13362,25062,18450,39393,24304,17340,18016,10904,42094,24192,26513,17808,20472,16532,16880,44481,7332,9772,9772,16688,38873,7332,11376,44329,29956,5976,25998,27954,9980,32285,32285,20966,38377,30449,19210,24330,42014,43157,24598,29346,38438,43517,18214,18072,844,10272,23400,18072,844,23400,10272,21112,20132,9110,30794,39426,34301,32337,32753,38877,28892,2192,28892,2192,25258,47593,25180,47593,25180,12024,43153,5962,8022,8034,16190,20506,33766,40874,11876,11876,34389,34389,41718,5610,30313,30313,37028,700,21286,282,35798,29360,36394,19352,30048,12904,43149,10960,22209,30862,34142,543,17553,17553,20510,22738,44121,29172,29172,40637,3500,20700,11988,27240,28188,38065,1916,13248,27038,14494,11202,24798,24854,32902,39518,39526,23924,13904,43245,38617,18636,27548,31096,27548,18636,31096,7740,31848,8918,10620,38061,38061,11352,12960,6916,28637,28637,2476,41525,2476,41525,34633,44861,34522,14364,54,13706,23238,45020,11380,4484,11380,4484,4108,27934,38057,38057,26501,43741,8516,38842,27704,45778,852,23162,7280,32850,19224,27636,5544,30108,29656,28072,19224,27636,28072,29656,5544,30108,1824,12766,25968,34137,34137,16382,22121,22277,34686,39041,32876,44201,5480,16424,34577,17424,17424,32876,44201,5480,16424,34577,35000,36729,30012,45080,13678,16122,35176,11172,27542,45410,39526,12478,45130,6210,622,21626,12058,35176,17104,19428,11172,30988,452,9182,24160,44357,10088,6662,15752,11356,11356,18544,15016,45725,38797,15680,15680,15856,29406,18054,7654,13558,27040,42,160,40,40,16240,22712,46840,18346,47130,41041,15804,26,15288,4216,34822,32774,41846,45406,24278,43298,44290,47334,5700,9426,13528,13528,11176,47702,32229,31006,44681,47893,47281,44166,5104,16268,32725,25822,13110,24208,32928,42144,32928,42144,36481,20412,15808,22840,20412,15808,22840,3284,3284,40634,15636,17996,16028,25448,9348,4552,33420,45937,14144,38633,15345,15345,32626,45957,28674,30445,12204,22032,22032,40629,10244,46533,15632,47578,18320,43349,43,8498,32698,33790,34334,34474,42626,44826,46758,3646,22702,14974,33298,43410,30493,1828,40838,23836,9586,12696,29950,31670,22460,13396,29256,17652,22820,39742,42326,4400,40689,34133,5012,3912,14268,13156,30441,14636,18468,40717,40998,42264,1040,7242,21926,30070,39770,11524,33176,46497,6644,29862,3558,25214,40006,34129,9412,25270,5980,19148,26216,37088,45721,20416,1412,31720,8666,12392,32801,32801,10752,788,46986,37260,19044,886,47813,47813,5484,31138,44002,41822,18170,17812,11260,4136,488,5404,38526,15048,40625,42029,34329,42077,42057,44849,32417,36741,39069,42029,42077,42057,34329,44849,36741,32417,39069,12820,23960,20304,36358,32458,20704,20704,46964,14336,30466,35180,40621,22780,87,26060,38053,16204,16204,2614,11968,28812,28812,22464,21966,43145,43145,21608,39464,47469,33180,32461,17916,17916,21956,11384,21956,11384,41613,9312,39193,28950,37356,22468,32970,15560,6940,26689,26689,5888,22330,47285,6086,7628,26701,26701,820,17584,48,12042,84,84,84,84,84,84,23696,30597,30597,5094,6494,6502,12744,42216,15052,12236,7632,220,5729,45777,5728,22472,7912,45777,5728,22472,7912,43433,18776,27784,29972,21696,5044,14990,38810,40866,28494,21888,25012,4660,7636,4660,7636,34125,18324,41793,2844,36093,42445,43353,29472,21184,21448,20552,36089,2070,14740,43141,16740,26120,12868,20742,36342,12872,46844,38437,38437,15530,17818,29660,27472,27472,27500,4516,29412,44502,27532,32225,10060,46453,32221,15860,3352,3352,39373,39373,8848,28489,31196,17816,12996,32693,9300,25016,31196,17816,25016,12996,32693,9300,15666,16396,7044,30888,15564,15564,19242,36385,36717,42098,46169,47677,15412,16072,40617,41309,38049,45717,18312,44189,42985,46189,36745,46337,38041,28449,29508,32634,38681,9736,36513,32757,38037,6588,39054,29584,86,40613,34121,22928,38033,47609,43493,32217,44237,3376,9616,19600,2172,28485,44113,44409,30709,20136,43593,32025,44157,25184,26629,25096,9220,14188,6444,3624,7852,25600,8108,15416,44057,2648,43137,6588,40617,18236,41309,38049,45717,18312,15412,16072,47609,25096,44189,42985,46189,36745,38045,46337,11076,47121,11076,47121,38041,28449,29508,17664,38681,32880,1936,9736,27116,26772,36513,32757,35460,38037,45885,15368,15368,32806,6436,6436,26497,43769,29584,40613,34121,22928,38033,29000,33120,29000,33120,43493,6352,10292,32217,3376,9616,19600,2172,20136,43593,32025,44157,25184,44237,28485,44113,44409,30709,4704,3368,26629,9220,14188,3624,6444,7852,25600,8108,15416,44057,2648,43137,9266,20182,24866,27074,29006,32994,33052,39534,28629,28629,11360,4642,15864,28569,15812,42268,19456,41669,10730,33352,28136,2010,154,7988,7988,21820,28024,47461,35396,36077,17900,7232,20816,34117,46261,46254,46621,20752,20752,7446,8098,13318,32046,33502,34113,40506,42418,43477,45374,38841,34846,13908,36609,15512,32213,39166,38885,39221,38841,36465,13908,36609,15512,32213,1474,34682,13160,1676,38885,39221,5308,40609,40609,39488,22584,15124,15124,29364,33034,25100,28896,10688,14656,40605,42081,39246,45973,9520,13690,27766,34617,32665,44137,41097,23002,44206,4708,28028,44454,32209,31664,12700,7052,19785,19785,12700,15816,4496,6108,6764,6764,12536,26574,3288,3288,20718,34110,14048,2668,220,5729,5728,5728,47986,27190,35060,11656,40826,1100,27178,27244,38029,2220,3922,10432,39293,29456,29368,29368,38025,12704,28297,28297,26686,4898,20420,5788,25194,27248,15968,29304,41413,40601,43133,13400,41385,41445,6316,41445,6316,11306,40813,6272,7532,45713,24746,47889,22874,6044,6048,6048,9614,32205,17384,28522,31306,27296,7916,17948,18240,18240,32741,32741,9620,3618,4938,6358,17920,34446,42614,43342,23160,23160,11704,30517,16088,16088,13137,10064,88,7352,7352,7352,7352,15854,18074,29350,43129,37200,36193,13688,13688,2056,13940,1464,40597,40597,45709,38677,22736,22736,207,34948,43833,8542,15234,3278,3286,3294,5710,9042,9406,10930,12966,12986,17338,17346,17350,21942,13012,42622,47274,39045,39045,9148,33064,12612,46848,13240,46848,13240,29286,39006,31100,7640,31100,7640,38169,38169,356,541,25932,540,540,25932,540,540,27172,22476,29308,47725,9036,6524,22740,22740,24952,35344,10908,2056,15291,3326,16616,11764,30080,30585,30585,8876,14950,34952,36777,4748,2428,15968,24784,30892,47689,28192,28192,30896,38669,29774,38410,37457,38021,1392,8068,29570,22728,5656,39297,5792,46968,36073,20308,2652,25024,2652,9018,35004,9524,19916,11546,3000,22744,19544,27092,14762,30186,19920,23964,23964,7335,34801,18000,24844,19420,10500,18876,1468,10436,5188,46461,45953,45953,12876,17264,10860,43125,2128,26725,41333,40593,46117,32625,32625,26308,6614,6600,17972,17972,25756,13404,22205,8116,15128,11316,18982,38657,26124,31708,2686,8982,16800,18880,14292,25870,17028,13024,13024,30437,15248,43817,17180,7778,26128,20672,40589,22364,22368,24724,24128,7484,47453,19924,4500,9476,24048,34105,14864,14864,18058,9048,38605,44810,33862,5984,8192,16900,16900,23748,2064,7388,45705,43957,296,3436,296,3436,18806,10800,8376,7876,7392,15488,7392,15488,11940,5731,41317,46653,47629,28526,38105,39133,46097,32717,46093,39085,43121,47805,40917,36069,34393,45921,22245,38013,26477,46653,38105,43657,31104,31104,31258,5944,5660,7076,47782,4602,22008,46097,47629,32201,39133,32717,32201,17924,17924,36069,5016,34101,5016,34101,38289,8176,29476,29476,38017,43913,36065,46741,40245,38013,2748,5948,22221,22221,11822,13990,16174,16178,18370,18378,18386,20782,20790,20802,27474,27482,29526,31418,31422,33214,33222,35250,37222,40742,15672,15672,39305,28606,6320,6320,13164,39053,39053,33854,46093,279,39085,16804,34846,5120,148,276,276,33068,40949,23660,6948,23660,6948,9454,32309,47289,40585,18852,5686,8520,33172,18076,25064,34097,35304,5908,18166,41394,3388,9706,3388,948,23510,34093,5518,29938,114,1914,17034,1914,16744,10666,12710,17454,19222,19226,19678,19682,23882,24374,34093,46433,46433,18368,18368,17792,24040,12880,26020,41261,30088,30088,10812,45124,15252,10828,8840,8840,16086,40581,30433,42365,25584,27002,23088,23088,41157,41157,8380,27888,3888,7644,39001,39001,3504,24481,9528,10912,38009,41665,45970,35554,6220,18640,6220,3780,3780,46710,26561,25324,36885,36885,6240,30757,3592,13856,45773,45773,16336,4574,2892,4666,28557,32325,18548,35749,22732,20228,22732,20228,36506,38269,43961,6976,42361,43121,10404,20232,42276,3646,43146,44049,20708,22552,22552,38777,38981,38981,36061,13022,4376,23840,21230,23582,22556,23844,38721,12824,1024,28481,520,12748,15424,27492,16136,43597,6052,6052,5796,13628,13628,41733,21292,22988,19184,23172,11440,43825,33388,16692,39674,8524,18748,18748,45092,22832,8524,6112,45825,42238,46998,4044,28654,46570,31108,31108,1212,43117,32197,33492,45701,10782,19400,27998,46605,7572,7396,44477,22036,31566,45769,24164,28900,6552,47373,31056,31056,29260,31496,16428,29260,31496,16428,29810,4488,38005,5626,8340,43113,8600,30170,18856,41129,37453,37453,38489,38489,47621,34798,27956,27044,20840,20840,22992,4800,4800,43849,8900,34681,34681,48013,9316,43613,47805,3032,39237,42590,43258,44966,8044,8044,21158,5228,5228,16508,30429,32749,41361,29416,10068,29416,10068,26493,19228,34089,34349,34349,258,3014,5290,21234,23526,38694,43582,3998,17286,32594,19712,10072,43281,16520,16520,36992,36849,884,5440,40577,884,39173,18344,31816,3880,31816,18344,3880,39157,42858,36437,22372,22372,41137,17952,17952,5440,32193,33674,27388,27388,6920,2538,9186,11022,14218,30254,32122,36773,42570,12708,43842,26489,10204,47809,27752,36057,13372,28609,43253,8072,30425,15972,9740,728,5584,4232,5584,4232,46077,12708,34677,29852,36613,40573,2752,47809,20712,26489,27752,29692,43109,16940,43253,15972,25068,16208,31692,8852,31692,8852,19716,36505,36505,24000,6404,14976,6472,36057,38002,25684,36053,21116,21188,34494,21116,21188,25888,13372,28609,38185,46682,43341,4900,26509,23264,40777,40777,4900,26509,43341,23264,40569,40569,27852,26694,8660,40978,5880,10204,3656,43653,31532,28273,28273,14868,16468,44185,9292,40565,40565,10832,29600,29600,10832,13514,3692,8106,8072,10384,14172,22932,22932,30425,29784,9740,41301,44193,22201,22201,18572,11570,15826,20716,7428,23200,12272,44901,39233,23200,44077,12272,44901,39233,19905,20716,14072,38581,3362,4474,9182,11082,11098,11110,11118,13210,13218,15402,19974,19998,22378,22422,26782,26810,26814,26842,28810,28846,30886,30906,30938,30946,34922,47042,39430,18280,23792,46509,39061,39061,2994,46021,10352,26485,26485,10352,25396,16956,40561,7236,38149,40557,22376,20476,22376,20476,16212,23560,13818,33408,9152,3440,4508,14340,8948,45793,45793,44857,1348,7172,7172,34321,10276,34904,25760,42101,42101,27904,40553,25728,12208,40549,26284,26284,13084,13084,31933,43105,43842,47165,9716,20480,20480,9716,40325,39802,36529,36529,31854,10964,21512,43101,27960,40545,32705,11444,11444,1400,21416,1400,21416,46852,12000,550,24565,24565,43097,36913,36913,35320,15184,22229,22229,16580,15372,30629,37997,31112,21068,28076,21068,31112,28076,24848,9352,33284,39730,16404,36645,30900,34886,46421,20246,29422,46421,816,42021,42021,19048,8170,9416,38446,14034,40917,3660,10016,2328,26633,2328,26633,5548,12184,46065,46065,34330,19837,19837,44813,8384,624,5232,18184,25764,28733,32513,28733,32513,9420,24493,9420,24493,38505,26264,10468,38457,38457,44733,40361,43093,29788,34209,14912,22844,10574,10578,12738,24382,35526,37462,44705,4260,12866,15820,3270,37449,19258,38305,36049,44,21052,39313,15820,4260,5276,33762,43089,12156,10224,44705,10984,37264,43085,37449,14504,1864,33104,41705,41705,31544,41181,38173,45650,29420,9876,43689,33160,29420,33160,9876,43689,37993,12492,12492,33969,40725,44353,30713,26172,33256,6620,6620,33256,15908,8456,35288,35288,36389,40541,40541,16972,16972,10280,45024,44293,20984,20984,42284,8568,30750,10768,26358,29480,30805,9624,9624,17820,17820,6056,6056,21152,21152,17588,36557,44089,16748,16748,35008,39760,10768,13556,6244,13556,6244,23018,4712,20868,20868,46137,2268,1254,3072,26750,31668,19280,31668,19280,7432,34393,13252,13252,19060,19060,34085,40817,8672,46996,46996,11236,25524,3292,22784,3292,22784,40,2604,15640,34550,24628,35140,18780,44721,16736,37989,24892,20484,20484,16736,37989,24892,13440,29896,4828,1404,9304,40537,30829,4746,46816,39370,47085,2536,2536,22508,19496,19320,22034,45697,10418,17076,2288,6642,43809,43809,29620,32190,26776,21936,35064,17108,24728,22440,32964,47717,47717,28172,29984,26378,38197,42357,3582,7020,23982,21224,34637,34637,4452,37985,41310,11320,44910,8528,1000,6788,26868,25328,4078,25920,13444,2444,39405,39405,16272,32042,33546,42618,3338,11118,26354,9064,21644,1084,4160,43457,4396,43081,6356,6356,7504,7284,26490,40533,25414,25426,45838,47270,26625,9532,9532,14744,39134,33088,14916,37446,2540,9356,2540,9356,44217,7138,8696,3116,21872,37981,6440,6440,35380,31214,47769,20920,22198,38113,38901,46633,3508,24896,45693,36045,408,39217,11388,11602,12576,15428,12576,15428,43077,11996,29832,10296,29840,29832,10296,29840,12540,24104,28194,36289,32262,424,9134,32377,19853,32377,19853,4958,11768,46924,46924,31638,29156,31248,31116,36329,11180,38325,28697,28697,42353,38050,10472,24506,36825,36825,11772,39492,6540,27048,9932,2576,7536,29844,45282,9536,36041,36041,31376,36445,47613,43641,9145,45921,45689,15188,44361,19100,23716,43073,36169,36445,4004,7734,46361,13109,22588,17566,7373,9093,2272,10440,36298,25828,29700,34701,37977,39337,24748,13109,8648,18924,17592,40529,23604,11624,11624,22588,29856,9093,2272,21192,542,3794,30250,32530,36377,38961,39746,43522,15224,18188,15644,43777,25544,48029,1104,9936,3628,1180,1180,15224,18188,43777,48029,9936,32968,24752,32968,24752,15644,25544,1104,7880,3628,22996,17388,31340,21296,20556,22996,31340,17388,21296,20556,14192,2124,20052,22230,10450,41433,47589,5512,30593,5512,14604,38629,20020,30593,2636,15148,20560,18220,24900,21492,680,680,21492,15936,45994,7373,3252,20624,9940,5280,19124,26068,19124,26068,10440,14400,26904,22748,14488,37973,2348,6840,6840,30422,36190,4048,22289,22289,19066,34081,46381,36996,27128,31316,39137,41293,39137,41293,36996,27128,31316,27608,8548,31792,47613,27596,6792,2384,30685,28152,11392,43641,7216,7216,7488,7488,9145,31058,45052,47101,47101,36801,44829,4380,25188,16906,27774,2292,47501,22245,41185,11448,37969,14308,11264,3908,3908,18586,38285,21002,2914,888,38661,39277,41037,44909,38661,32722,39277,38517,42078,41037,44909,44229,46709,30750,28657,41221,39205,46709,28657,41221,39205,19928,19928,32577,38381,34142,34822,38409,34493,38833,46537,36910,44033,44337,41785,34466,38793,44169,46473,39389,36926,38381,38409,34493,38833,46537,41785,44033,15868,15868,13168,13376,288,22345,24521,28509,30417,39033,44241,21960,15152,18972,3356,18972,21960,15152,3356,44209,44209,44337,38690,38793,44169,46473,39389,48045,39349,340,6814,43453,44437,45685,28661,34461,28661,34461,45681,4832,16022,27964,10076,36037,28325,41217,35913,14198,11452,11452,20312,22222,20312,9424,9424,13560,34481,25536,12376,16392,12376,25536,16392,30185,12172,30185,12172,8652,37965,7582,36649,30413,6176,7508,6176,7508,9480,344,28940,28940,46890,44885,23416,20336,17612,14096,12964,12964,24398,11310,45677,1980,3168,25704,1968,3076,17848,29176,3168,1980,3076,25704,1968,17848,29176,28016,19178,35730,24377,45084,44465,3444,13448,31820,3444,44465,13448,28944,31820,13328,24904,47097,47097,18004,18004,1248,38649,38649,33446,2704,7744,31570,45237,11728,6640,17596,6640,17596,17708,28477,11204,22560,17600,11204,22560,17600,46585,46585,27878,27300,31929,31929,4612,4612,7748,6116,13944,44978,18576,45857,9720,3568,23564,28948,5092,40505,21156,14196,31568,34073,37204,14280,12504,34069,1422,31344,6728,18752,33456,3552,12040,35324,10836,13888,6572,43069,24012,6732,2820,4716,31548,12320,10236,23288,14312,32932,13564,23420,16544,4088,3740,16812,16488,27612,2132,31740,8620,23520,35272,39861,14328,35144,1660,20808,23564,13756,10140,39417,15976,15976,35160,28948,5092,35368,5552,21156,31568,34513,34073,18976,37204,7708,18388,5556,18576,9720,39229,3568,40505,33516,39496,33456,45857,31548,10236,23288,14196,29424,35324,10836,6572,43069,24012,8620,23520,35272,39861,12842,45673,2144,2896,14280,45669,12288,18928,1172,25688,5204,32185,3892,1152,32185,3892,1172,25688,5204,1152,12504,34069,31344,6728,21996,18752,3552,7920,25936,12040,20820,33356,13888,15492,10020,21004,14920,3766,37413,6888,45233,25768,15492,6924,3188,464,3188,464,4456,2966,25818,41617,2352,12752,2352,12752,3088,40857,40857,46928,46928,41089,43413,2544,48017,32972,2784,32972,22680,29406,10020,21004,41357,42093,9264,34944,9264,42093,34944,4760,20936,20936,35012,32345,34609,25192,28140,42148,31120,39536,20140,17824,43881,4492,22512,32884,28140,42148,25192,17824,31120,39536,20140,43881,4492,22512,32884,5434,23692,4664,4664,14296,18700,30533,14296,24788,24788,18700,30533,29860,34956,29860,34956,14404,894,2426,10682,12654,15410,15550,17686,22870,24478,27638,27914,32681,36033,37770,41706,43326,45574,47930,47950,29224,25196,17796,8248,17344,31256,6844,7992,43065,21160,16032,46289,46609,23092,21018,31256,25196,8248,29224,21160,17796,17344,6844,7992,46609,43065,16032,46289,23092,9724,46333,19188,19128,27856,23776,19128,19188,27856,23776,14920,37441,6732,2820,46856,22788,11908,36361,21452,4716,27860,30689,26072,12320,29372,28681,14076,26164,5020,6464,14076,26164,6464,5020,25332,34910,37961,40517,41837,24852,6660,21964,29004,27188,27000,45028,16808,29740,21496,13316,45849,25604,46449,3572,8356,5892,40513,32808,25648,6736,3768,36029,9268,16484,26705,24852,6660,21964,29004,27188,27000,16808,36029,3572,21496,45849,45028,29740,25604,8356,6736,16484,13316,46449,5892,40513,32808,25648,3768,9268,26705,21196,33746,21876,42260,14220,23536,10152,14312,32932,45665,7832,41993,13564,4088,3740,16812,16488,27612,2132,23420,35260,35260,16544,31740,21548,8932,22752,26252,32976,7104,37957,17928,40509,42236,43061,42172,25772,42236,42172,43061,25772,16696,7788,19374,45152,21228,23540,23540,21228,1336,5048,10024,5048,10024,14328,35224,35144,1660,2824,4720,41081,22080,18712,3916,11042,30090,35529,10932,27772,20240,14748,26932,18680,23608,40501,2944,43569,19076,16884,5912,16492,8252,8428,14992,2044,16548,26936,7400,45661,27772,20240,14748,10932,8252,23608,2944,8428,45661,2044,18680,40501,14992,16492,26932,16548,43569,19076,16884,5912,26936,7400,18712,3916,14248,21380,30992,30497,41685,20340,13568,20340,13568,44225,26481,37953,11944,37953,11944,17392,17392,18080,16448,37646,6120,14660,14660,10572,12580,12580,10572,6710,16558,16562,16992,22848,27594,10324,47885,8292,47885,8292,12308,10324,14960,5488,26537,9360,14872,14872,23796,23796,25892,17148,35384,1792,9802,45866,43057,1818,37562,38078,44586,68,1838,4322,7142,52,52,52,52,264,19282,1358,34309,43982,10816,40050,46250,23906,16234,19306,36902,8922,26477,21400,23434,25930,6746,8434,3260,12828,12828,380,45865,45865,10422,21218,8812,30557,30557,18884,36818,46702,33641,28685,7752,42058,704,28685,40497,33641,704,12936,32872,22480,47301,22480,47301,45917,15376,9816,41193,9816,30561,11708,46770,14374,28533,44777,44777,28904,9244,34373,4164,28601,3688,3688,22484,42222,7752,25336,25062,35190,37140,7512,7512,2728,43821,14008,14008,21848,21848,35068,25412,25412,34653,5236,33294,47898,31380,13860,17396,9040,17396,9040,40778,15756,6476,45993,45993,44205,44205,34429,44593,37208,43053,40493,36025,36025,34597,34597,43605,43605,14478,9156,12602,17738,36890,5024,11660,40709,5192,27176,26545,4724,27176,26545,4724,20364,20756,20756,20364,41317,1652,17541,36021,32546,32418,37176,1620,16486,18706,22900,47521,31284,10670,42034,26048,26048,3192,8048,2376,2376,5368,45718,47829,41689,41689,47829,25832,21500,25832,21500,14752,27782,32478,31348,31124,31348,10544,31124,31640,27004,9628,37630,39414,18980,31060,9308,46860,42252,18980,46860,42252,31060,9308,23404,23408,16888,8700,16888,8700,24744,24744,6828,36689,16064,16064,29916,32181,15760,13572,30513,30513,15760,13572,23192,23192,38585,11456,18440,11228,13950,40893,47709,7436,47709,39010,32558,32365,1192,8274,44662,19877,10444,33400,58,8798,36017,47797,24550,36658,38929,46397,13492,38929,46397,13492,10820,45657,5388,22197,22197,34449,43049,14456,9390,35452,35452,6768,13087,19416,33637,33637,11240,7420,31260,31260,18148,16816,36013,34065,32357,12528,17604,29864,40489,17032,17032,21356,27220,29536,2296,10756,2672,34761,32622,34761,22998,46553,11912,36393,36393,24236,24632,28737,28737,15940,19841,31128,13434,17712,42104,17712,42104,43045,20368,39425,39425,39692,39692,34061,27304,7480,22684,9044,9044,42212,476,29594,14756,34057,22590,4584,23056,19052,43277,7540,12968,1120,12968,1120,41033,41205,43041,38541,38541,36009,38953,19566,35450,36494,38082,39540,43325,12088,35072,5176,23452,12336,25568,43325,39540,12088,25568,35072,5176,23452,12336,43929,30996,30996,46545,46545,46754,20144,20144,15104,15226,25462,9484,2580,28952,16092,24108,9484,24108,2580,28952,16092,27864,2900,15618,47449,9692,9692,23928,44725,31500,31500,8076,8076,43037,6772,9248,46820,29312,17716,22936,1236,19866,1196,27908,19604,3720,19604,3720,5336,40598,10356,386,22688,28142,31818,28713,23848,6796,36005,39454,17348,24636,17348,24636,22193,1472,1048,1472,1048,30092,14674,3982,10618,6998,8238,17152,34053,3448,43033,236,1592,43361,16752,46161,35148,11812,45653,11828,15212,31452,32936,46321,36002,43029,16820,18084,14300,5492,26761,26761,7440,45030,25156,27096,29072,27096,29072,24956,15292,46936,29076,33020,46601,15532,9280,28789,28789,5852,31712,46166,41266,5765,32246,9085,32812,3596,5198,5202,14286,40926,47346,31524,30845,26673,30845,26673,8420,8420,20972,19932,3858,14298,16498,20998,31986,35814,38262,7168,7168,21788,11832,2868,38293,8796,8796,2032,19192,33858,34233,34233,37312,47605,20242,1456,5968,25094,17608,15980,25366,18638,25518,800,11114,23196,10614,21678,28729,34510,39213,44930,47669,47958,47921,47377,15720,47921,15720,13910,39436,40293,40485,41289,43249,45229,47377,23196,11582,13754,18314,10188,10188,36665,36665,41345,724,10514,21504,15912,13576,11596,13576,11596,44801,45645,34074,608,24640,10876,29540,29540,19702,21582,23806,17642,25552,7648,17569,17569,16140,15724,9744,11184,19936,14876,11184,19936,29544,44690,29092,37060,16756,37060,16756,14876,29096,18724,6664,26757,18716,18716,26757,1424,45985,45225,18262,18262,13346,22434,283,22293,32646,280,920,26474,14964,34177,30409,30409,15978,40481,33633,38834,33212,33212,34398,15592,26008,4052,23612,41402,23456,25260,24605,32816,43025,9212,39500,42134,43021,23006,43017,22940,20424,7756,16810,16838,23634,23650,25746,25750,27742,29754,44109,22702,14012,31312,38645,47081,13222,29940,12756,6722,30258,6848,43421,33436,29484,29522,47933,40478,31064,46693,29688,29688,23000,23000,5136,19894,16512,308,308,4244,33072,19838,40477,8816,43745,40477,36952,33184,45749,33184,14032,18416,14032,18416,30653,32820,34581,43785,33304,10766,38705,22692,46402,4014,8614,31330,32558,16700,6754,40473,39857,1920,33392,44673,17956,15192,3264,31874,3264,35236,7652,17884,7652,17884,7656,4556,11396,43013,43013,16184,16184,41446,46864,6846,40469,22564,924,22564,924,4152,19074,14316,12438,892,32453,6692,3048,2100,35525,35525,6692,892,8464,32453,5520,31472,3048,11268,8398,12972,43269,43329,24509,29100,11712,37000,3724,3724,15824,9540,9540,15824,26622,25972,25776,2964,31592,2964,25776,35356,30405,876,26176,30405,26176,876,23700,8686,157,656,18986,21056,35328,19064,27788,14304,12068,14576,21100,10476,5196,35328,19064,21056,10476,12068,5196,27788,14304,14576,21100,25072,5735,11530,47881,28469,28469,41377,45470,31264,31264,22890,7150,32177,45746,38966,26168,33440,24792,39440,10938,40074,41798,7856,23852,7738,16522,17932,47909,43309,32173,6060,15295,43773,47337,19940,19940,13172,35016,6124,36001,36001,31746,20104,46538,9364,9364,37268,37949,28473,35997,35997,41749,8080,25200,32010,3796,35993,45785,32793,39369,39369,9880,3256,2772,24052,23914,19548,21814,7288,20208,4528,44669,13948,13948,40465,7492,1410,23210,19845,37945,30980,47257,7968,45641,40913,44565,22852,18832,22250,25452,7244,44161,46393,47077,34049,33264,33264,44161,46393,25780,12212,1746,1766,2366,6382,9626,25122,27038,27342,44926,47858,27808,21940,32593,44301,43573,43397,34045,37941,36633,39025,38745,41774,33216,27640,43009,16704,43005,38753,33268,43701,9884,2184,24593,40461,40461,9632,45637,21940,45633,32593,3748,8640,29850,27808,19056,43573,43701,38745,44301,34045,37284,31580,33268,2184,43397,2224,30393,30393,42224,556,37941,43481,23664,36633,23338,32169,39025,41509,25652,8720,35989,37937,37272,34809,34908,28816,34908,28816,2920,27640,16704,12760,33216,43009,43005,38753,19104,9884,21072,24593,26753,26753,6254,43001,41401,32605,3820,12132,31476,22980,24112,3820,12432,24112,12132,41401,32605,20402,40014,28240,18088,27526,33246,41597,31476,22980,46824,36666,18472,40757,35985,18472,40757,35985,46305,39345,23308,23820,28734,40457,34549,40381,42997,28589,6248,34549,40381,42997,28589,6248,6128,41662,592,4668,4668,6252,6252,592,44854,40070,43210,32850,15618,6018,35981,26469,43965,26469,28689,22273,22273,1074,8990,48002,12276,34666,12480,31268,20344,4988,23856,19845,40453,18008,36713,30509,42089,9444,13042,20372,22756,1588,29214,27572,13884,13884,3426,11330,13482,19608,31858,45510,30401,31428,33226,47946,16168,16168,1462,15648,28470,11528,11528,22488,38789,18842,1364,5733,26108,18912,17570,23036,25340,304,44693,3970,25464,32165,41953,41953,11460,14252,46114,36554,11460,14036,38373,19646,25490,32570,46630,23524,39744,27708,39744,27708,23524,40449,41957,25380,40797,47098,35276,2608,40737,9866,40445,4904,5052,4904,5052,3296,34041,37206,10724,26354,9160,31700,1156,20488,29664,21648,41681,31132,41501,47273,47273,17194,32161,40237,37933,5096,4912,36205,36205,4106,23152,9970,4818,44493,19356,19356,12106,26886,12256,32070,14508,41973,41769,41973,41769,16892,27712,20018,14556,14556,32710,1740,21266,29742,21232,21232,24908,44661,44661,30589,37929,22254,1784,18152,2848,44174,46930,28465,36910,34694,1070,27308,736,35977,16824,2584,44865,40441,16244,38141,28805,12240,2196,45449,45449,22189,2464,6324,17268,34037,40357,10184,28454,37128,10184,37128,21120,21120,42993,42993,34410,25784,35973,5260,5672,38238,46501,43845,44653,24373,8724,360,13141,24373,8724,360,13141,10144,38498,13176,4248,29744,17004,29744,17004,1984,6420,25104,34033,25104,35204,25256,25256,1988,5712,5712,34762,13772,3600,13772,3600,40437,15156,30870,15156,43885,17720,17720,29262,32189,32189,46098,18552,24212,14100,14100,24212,37348,22734,7996,44338,12666,40433,46701,34285,46701,35969,34285,25622,28230,15284,15284,1568,39077,17468,9944,27192,2872,10480,34245,43869,34297,34297,8728,1124,33842,39544,18244,18244,41721,19284,35020,35024,28956,37925,29568,15226,47073,23004,7712,20564,21968,40942,29568,47073,23004,20564,7712,11972,15456,18092,18092,24196,18020,41841,46781,46781,15904,15904,21968,7614,47074,23006,43717,25470,30674,44129,37921,37921,28960,7972,29460,7972,29460,29824,30573,1632,23060,37280,23060,23060,34029,44381,25204,25204,22904,46566,16276,14750,504,37100,47473,9456,37100,47473,9456,8502,29914,30477,30477,26024,24796,30904,24796,30904,3244,24984,25528,30096,26132,31068,19270,41382,43474,3330,36473,36821,10916,13580,35208,16248,34025,25152,378,29264,32980,4672,36473,6276,23380,35208,13580,16248,36821,30586,10916,35965,39806,27870,19682,26872,10126,20098,27120,34805,34025,25152,29264,32980,4672,20534,11732,11732,7456,13256,7456,13256,798,6528,10944,34470,31480,34757,34757,15536,47145,11464,30473,30473,34762,34021,39273,6610,33124,27892,44093,44093,37344,37344,48037,21622,43969,37004,32888,28196,29054,4804,46477,14608,13584,20568,20568,1144,694,13734,29418,9714,11642,13750,15918,18190,21944,27180,21948,27196,46345,24912,404,22986,29438,34342,18198,20572,30469,5828,20772,26465,26465,26461,19612,38317,10220,10220,18444,20024,39185,43529,40429,37917,21908,3784,10968,10718,31925,4056,36889,4148,36889,22026,42120,43737,35682,26038,18170,26058,18262,29046,39234,1072,1072,27138,8078,18218,26422,28658,31518,35678,41678,41741,44181,45930,3898,40006,5626,10530,25702,38598,36834,31228,41045,39241,8000,28617,8000,28617,39853,44786,46649,38834,22040,21384,34017,25976,12676,32369,32369,41889,47446,42989,11750,5496,29180,29180,12014,536,5737,5736,5736,5736,5736,29428,29428,32852,29488,43709,15196,32157,5739,55,11272,34381,11272,34381,20206,47305,29748,47305,29748,13452,43977,43977,28461,24644,28686,5743,5988,13408,13408,17288,21404,5800,31352,31352,13412,580,39510,5740,5740,36305,36305,43333,31072,44366,4460,10504,12370,10160,10160,10148,11600,11600,28738,39361,35432,15432,39620,39620,8800,31796,6064,15984,29010,29050,15984,12584,47865,6360,2640,6800,46521,11400,1992,12340,1992,12340,37913,37144,37172,10744,40849,16482,47069,5692,41710,5444,13416,20276,46445,43337,7576,18230,3378,1492,41893,28782,33188,45066,8502,5862,27342,32914,6410,20606,31416,31416,47877,2612,2612,34258,24248,31350,21498,17904,13420,10692,28614,33076,24473,3234,7200,13052,14808,38442,17888,20256,20256,13504,41062,12832,14840,12544,7218,9636,18194,12666,19034,20414,42053,17724,38930,39560,33030,23096,2110,33629,39564,35228,5220,17352,24732,4942,36173,1500,1500,41229,1052,39782,45221,17232,11676,6432,6432,43501,10660,26050,44302,13260,29104,15548,7472,24968,29104,15548,13260,7472,24968,36446,46338,8368,28842,24962,40425,41974,16280,35957,18308,18308,17436,12648,14664,20028,29200,13776,20872,20874,20872,30825,30825,45765,46081,22290,40421,9252,33360,39716,16096,17876,20224,33244,33244,45629,5720,8174,32037,2732,5730,17356,25980,30290,20316,16172,16172,33594,23910,26094,16758,18932,32701,2488,22084,22084,9068,31410,47481,47657,13318,862,8706,28144,32730,37638,40066,43890,8742,1134,21630,18842,13456,19754,35521,35521,28293,15540,35517,45217,35517,45217,40417,22342,45402,28526,24517,19728,37909,13186,13238,7192,35513,45150,35444,8174,15436,9696,20738,47309,31800,44034,13730,40413,13760,25108,47594,23050,34013,37148,46529,22185,44982,37148,22181,46529,31164,20912,23022,11628,8256,34325,18860,19656,31384,45112,13532,38217,11654,47113,9776,5856,39849,32585,32585,5804,26288,30016,32294,11364,2286,4956,28346,4956,3604,16708,598,35953,6432,6432,20280,41898,42180,38561,16712,41006,33380,24856,24856,11023,968,6878,37878,9640,1906,37594,41962,43674,6898,5382,9748,46233,10206,11020,40118,11020,11020,34358,534,16222,39978,41558,37318,16546,35474,8514,19118,21408,17170,31724,38662,17190,38674,38610,46437,24200,278,5648,39422,1890,3310,2186,12174,35786,36098,45850,46868,36998,19814,2598,37092,130,1174,2798,3778,3790,5034,5074,10070,22126,3198,628,38738,13588,13588,32606,40946,18348,23244,15304,1820,13788,31062,120,120,19358,26940,18024,17728,5042,8226,30410,17070,21552,3560,3560,2318,27622,41013,3664,12830,2568,9434,20314,18328,27448,25210,6132,6972,688,30302,39318,24553,1796,37120,39110,6766,42150,33444,33444,28044,28156,18644,19266,27694,17492,30120,41429,12090,9644,28160,28160,12312,33424,2756,16234,43346,16230,34154,28244,43790,26298,28662,45970,5618,2438,10834,12850,31168,14998,546,12722,28266,28278,35354,8094,18418,41554,15684,7332,44190,43706,33334,16930,46482,14450,8554,46181,46181,36610,26546,36956,5754,6338,2718,32718,40965,29008,41005,29008,41005,47585,27576,47585,27576,8204,42917,13410,1204,6704,6704,17440,32401,14332,34881,34881,46721,46721,45625,14104,47637,31288,31288,32505,416,29888,8120,20858,45621,22792,22792,14652,43574,33316,12652,3412,33316,12652,3412,43237,25344,1714,26457,12344,25344,42986,18372,36938,12332,12332,1898,46238,23860,1596,23860,1596,14924,152,152,41965,43425,18784,12680,34869,34869,15240,42210,26934,42244,47581,11324,29704,47905,32153,28501,32153,15988,28501,14176,36485,38449,21852,420,35336,35336,36565,26078,46373,34009,36310,41802,19080,6068,17668,22856,3948,21420,11776,19080,6068,3948,33050,38621,38621,17668,22856,21420,11776,29900,25606,45617,20056,41029,41029,21412,20900,21060,43398,41177,42654,44285,38062,30181,30181,32149,20876,33573,4836,32149,4836,20876,33573,40409,27738,992,44998,37437,37437,46944,27390,27434,33838,37514,13898,40062,12164,31000,45398,46038,44174,46281,28610,31232,31232,1352,36530,38589,38589,43298,40821,12728,41853,39046,9164,11,34230,34558,33786,3332,3332,24998,44685,34960,24534,16024,14702,30397,45613,9906,15380,47873,47873,24514,26574,27386,27682,35726,41234,45874,47410,13678,2994,6754,29882,5062,38278,34733,39126,39126,6448,23616,27386,15516,38749,33625,3334,6214,38241,2072,17422,18598,7082,13460,30908,46241,22374,36301,20212,47926,35522,11030,12726,4422,18756,2260,38389,40885,17196,26302,6544,1064,22074,22842,28650,33554,5962,7516,19288,21676,19288,21676,42981,5472,40405,168,39712,39712,38126,11146,14624,25208,29184,29184,25208,20108,28777,43853,43853,20904,48061,38846,41486,41910,44506,44753,27968,42206,1070,37905,44905,40401,45609,21076,15384,3956,3956,29604,29602,25348,18714,23502,41657,41657,4252,16252,21708,21036,1564,32302,44962,39402,13780,13780,16034,16078,20734,45605,45605,31388,23008,3852,18096,19901,6340,11916,6340,11916,42977,34569,9428,9428,15682,34793,1616,25984,1616,25984,46034,31504,9004,13592,19660,46253,46253,16460,31874,44461,30742,31508,25836,35949,17066,14684,27312,30036,19082,33082,38642,41718,8890,37398,41141,22016,5128,45866,45866,26374,31921,2796,3392,2796,3392,26558,40706,23902,22860,4588,22860,4588,8030,40058,16518,38774,41273,19630,26780,2800,13596,13596,26780,2800,2402,33990,38982,638,3862,3918,2780,2780,47810,45869,16,372,372,372,372,10192,19232,5084,26442,4092,21982,24034,31694,5272,23284,34005,26028,45965,42045,42045,4352,21712,14760,5596,14760,5596,8514,4352,26529,46042,8160,8160,8,444,20940,6580,28553,23248,5246,5562,45601,47345,47345,6136,46190,16,372,372,372,372,16,372,372,372,372,16,372,372,372,372,31704,32034,37902,45394,27526,26714,1844,21792,1414,29934,375,14512,47953,15256,31784,39468,45802,45894,17650,32218,28561,14282,41065,7339,46090,144,7337,16410,46450,14460,30661,14140,14140,15388,35945,37897,46053,5200,21200,5200,21200,13864,18310,5152,644,11836,7500,2188,34645,17400,26076,26076,39845,38869,38869,928,35941,43465,39666,12908,31172,998,14498,34790,35938,41325,44061,46153,46430,14408,30394,47493,47577,42973,41305,46217,47493,4356,19790,47537,14408,47577,42973,14516,52,41305,46217,36286,40837,24465,40837,18580,11468,47137,47137,8196,8004,40397,43405,43589,43589,15440,15440,22444,22444,24465,37132,28964,6364,8008,28266,38233,1240,34353,38233,37893,33320,23488,27652,29268,1240,34353,10040,2346,34146,37889,43838,13992,39656,14356,20952,36453,23544,27224,32145,33334,26200,19196,36677,43949,13600,13600,38601,18508,18508,45597,10408,3004,122,172,5745,28080,28080,3812,34669,33520,37561,37561,3960,932,32385,21164,25264,9278,1176,30964,32141,44341,30246,36549,23100,48054,41905,36085,13121,41905,22177,36085,28457,30701,41605,44421,44877,46025,30389,30389,36746,32521,19512,29548,25416,29552,29548,25416,29552,41125,40393,11080,43521,34001,11080,43521,34001,28750,36501,13604,8200,8200,13604,41529,43626,21598,6592,6592,25296,45593,21202,21210,23542,33128,27980,27980,16478,29624,10172,40389,16674,29792,36405,44469,8656,42969,40769,11868,8052,11868,8052,40769,21456,33997,22174,1436,41369,41369,46129,37434,37433,29920,16524,16524,37433,29920,26717,33018,8056,36081,38925,38925,36081,26569,5124,27460,46338,44466,26944,20060,26944,20060,35076,10548,25692,18888,25692,18888,33364,29160,746,7714,19664,31136,26296,996,1728,14764,12780,12616,1728,19664,31136,26296,12780,996,12616,14764,34173,46518,28794,1906,9186,36477,11562,22020,4324,32137,10360,1900,25296,1900,32984,22944,31102,2228,17036,35240,20824,20824,31140,31140,41482,20148,20148,36960,26650,34964,18568,29668,16716,29668,16716,12806,20566,21990,16256,46249,34269,18732,1260,3008,16256,46249,34269,18732,21590,39089,25484,25484,45589,45589,41849,27386,34589,47957,47957,27984,35702,22169,14016,15972,31610,12506,25840,22337,41561,27052,8862,12396,2814,6804,27008,42965,19084,30032,3722,3726,4970,6410,8146,16262,18510,20870,20882,26166,19750,5747,19944,41158,41341,35256,23296,672,15084,13180,17828,20152,20152,1612,39660,39660,38265,38265,11736,44778,43537,18836,45585,15992,28382,34046,2501,36597,36733,25844,14928,14928,31930,12784,27716,22088,34070,1422,7024,28286,19382,6532,29228,47441,46094,23620,280,31346,32621,32621,25268,25268,37885,36709,22592,8308,8308,7354,33782,31176,41873,18192,18192,28052,2244,14932,4616,30693,35933,46389,10092,41417,10092,12940,37276,10576,12840,37276,12840,10576,31656,29608,13590,38569,38865,8012,46009,25400,37877,37877,32202,41789,28908,16496,16496,38909,21824,13784,39841,17156,17156,1788,3128,21680,7248,10382,29886,22350,16400,26410,24216,286,284,284,588,45581,42961,14344,46657,37881,32190,2528,25028,25028,39696,12140,8472,8472,25940,10096,8084,8084,37873,43545,23492,16144,2388,32481,33993,39086,41174,46457,47365,29708,30673,33416,29708,30673,37430,16656,10858,21810,30809,17236,37869,11880,11880,27056,9648,37180,32892,10196,10196,21460,13952,35360,5108,4752,47321,40385,25112,9544,6730,20376,8856,42957,41209,15006,47869,23824,29012,22492,22492,36765,1476,17360,1476,17360,1502,2626,2666,3574,4794,9658,11558,11734,11740,13666,15834,15850,16090,18142,22910,30522,47826,16010,39706,24490,43321,15828,3512,15828,3512,13264,8358,18682,20962,4334,17672,46125,3062,12558,19134,6958,20652,20652,13632,24394,21138,25662,26737,4756,17364,22716,47617,33192,47617,33192,39285,3438,27200,30912,39094,19292,4464,4464,8208,48026,6536,32253,32253,9240,9240,5832,34838,42953,41313,3516,36789,34405,36789,34405,46713,47977,40382,20828,27252,27252,9272,18808,40377,40377,40373,7322,4560,17240,6680,13764,13764,9368,9368,44553,46229,9548,11884,42949,9820,18528,34877,34877,9820,15944,280,368,26058,30746,32581,7118,10266,33621,24228,4968,4968,13424,8476,28630,12770,47174,13822,11610,1408,1408,1408,18612,26621,26621,23012,5318,15460,28248,32,1073,1072,1072,1072,1072,23610,5942,46922,35464,8752,1644,8752,1644,15906,47065,39590,6070,7642,13610,25040,17112,31682,19360,19360,25040,23460,30789,22325,30857,30857,22948,4564,24308,22380,39772,44601,8510,34866,47130,17642,20010,11276,17444,15870,39640,39640,32493,47437,23016,23016,28262,6058,10642,15854,28252,5992,42202,45213,21424,24312,12400,15286,18462,34886,2036,11160,45913,45913,46625,36082,34853,46057,36409,36409,17460,10892,38161,40369,7660,24736,28454,36577,18448,18448,7610,9618,15578,20594,21310,28634,32030,32290,38386,38702,42318,42322,44146,33082,44418,45390,43990,23770,18226,34934,28818,28820,45577,38205,30765,39225,24046,34350,18100,12216,29712,12216,29712,37429,37429,17132,11033,11033,5568,5568,32454,44453,44453,41825,27060,15008,1832,29988,38761,2508,9888,9888,19732,12732,28222,45160,19324,10448,4096,10448,4096,21010,32470,45573,42945,45573,42945,26292,20216,27812,13214,14812,6674,12126,27570,27884,33989,31520,31520,33989,32554,34598,7336,7336,1776,24470,23624,1744,19016,12324,2404,19016,1744,12324,2404,8820,8826,7088,8820,7088,45649,45649,25222,46978,28545,3306,4090,14938,18754,19854,26986,31894,33778,40782,43622,44550,44758,21634,3558,8098,42614,15402,694,3106,7602,14426,35722,22970,23830,14470,22626,14858,6414,4946,40054,8190,6498,10886,35718,5302,45050,32274,24686,280,280,314,3742,4230,5814,8834,13606,16926,17550,19602,23314,28274,32770,34138,35714,36230,36338,39522,39910,40046,40982,41630,42610,44266,46050,47362,47210,9586,3998,18218,23050,13898,2402,29886,7118,31682,9834,14430,39738,40694,1518,5678,8154,45386,38534,1586,12446,2434,1738,27602,32774,40050,9078,4122,9114,23414,2930,11502,18760,27754,36429,33857,2356,24214,33857,16036,34521,34521,24072,46613,8804,34642,34205,34205,14612,22165,13894,33458,23784,256,256,20526,19364,30385,38926,45209,45382,830,44974,25910,16620,25906,23720,1226,35710,16620,23720,1720,22502,37425,23342,47981,23628,19160,5422,17574,24358,30266,32490,41990,42606,47194,7086,34470,5762,1694,9700,1868,10902,24988,7978,32018,6382,3934,27392,33774,45446,286,6570,13218,31216,11084,23686,10696,43241,36737,27376,36153,27376,1075,20270,8016,8016,7994,23350,13692,13692,33985,24004,3554,4772,15652,39700,28346,3190,17224,13394,17224,18094,29432,9984,31864,10988,31764,9072,28112,26204,34094,46733,4776,17976,42941,27616,46309,38133,34509,11840,11840,34509,41885,25964,1996,29796,29796,42937,1168,9372,5916,9552,9372,5916,7664,17936,44645,17936,44645,20380,12064,46573,46948,34777,34968,27476,10028,4042,42124,1010,9652,17732,9224,41453,42933,10120,40765,8164,8164,6424,40845,21064,40845,17404,16552,21912,37865,1264,11976,11976,43445,4304,10486,31018,28968,28968,36245,5072,22125,5072,22125,41997,47937,13464,20862,26662,31150,39014,43510,46270,46285,22796,22796,44278,32586,44041,21716,20032,20032,22760,9948,36185,18420,846,7990,8042,13978,16182,26466,32306,38042,43014,10644,7668,33981,38818,26052,15984,15984,47765,26453,11348,11348,26453,15872,7276,15872,7276,26784,7030,1836,984,1836,984,33961,42929,22161,43994,6808,28972,28972,23894,21080,40330,12582,27672,354,24414,31678,32856,26454,30802,20786,4322,17450,12450,25670,21110,35080,24466,13336,27100,35124,35124,27100,3856,3856,13536,4784,41929,29204,5284,5284,34421,30605,30605,9228,16040,33232,20186,21612,20838,35838,23302,17736,17736,37421,11780,11780,17040,47393,12044,12044,16010,18262,16010,18262,35084,43985,33977,22864,31144,25116,20576,9704,9704,16340,33006,39444,9460,20348,44445,332,15297,32118,24648,39065,44281,39065,2232,1312,15310,6872,2880,15244,2354,8904,45186,16556,30381,16556,14844,30381,44941,38357,17016,18936,15299,16196,34165,34165,35074,804,18196,6072,18196,6072,21556,21556,47253,4140,2300,4140,11784,37861,11784,37861,2300,26693,26693,42925,16020,9962,20762,39342,8732,27560,42921,8432,2948,8432,2948,39261,8212,19384,19384,26312,7544,12670,21124,23224,34936,17408,10700,30781,30781,23224,18764,5966,18940,29904,19236,10372,5396,25896,18940,29904,19236,27816,10372,23352,13268,37417,17496,2788,35925,37857,35088,1232,20356,20356,12042,31358,46342,84,84,10516,40713,5178,7808,32974,34365,34365,11053,336,336,12028,33368,36497,7170,43650,46370,37360,4424,2616,13716,1411,27372,28450,19594,22656,43994,35921,39165,39165,18104,35326,41141,2478,1892,46872,45781,26754,36546,41974,44854,44958,5042,23986,46766,9834,19460,40,42917,9824,26136,46029,36705,43469,25106,25130,29266,39662,10850,19094,17368,23104,1806,30710,412,33718,42905,808,14646,14790,32798,43838,47785,2904,25032,14430,15496,24461,1618,24461,15496,33108,28374,42901,9490,4568,4568,22118,34738,44054,30862,42546,710,7526,12950,15810,19190,30394,30526,32098,32514,33826,34858,35518,35854,39398,42042,42102,45182,40154,39886,25674,46788,3323,13816,3320,13490,13494,31262,34230,35906,38230,40502,47102,16626,41409,9422,24494,7370,47036,19568,29080,47142,19020,47789,4592,42897,22952,22952,26788,26788,5996,11164,4620,13016,8822,8826,8838,30150,3106,37434,3170,19306,19310,19314,21654,23986,46766,36902,38402,43693,45569,13766,20934,38886,42314,17450,17244,42192,12390,14550,16750,27686,41558,1706,5342,12410,14502,18946,23590,25706,35310,38058,10648,44773,13774,37942,46876,27550,21652,36697,36697,21652,2304,5306,16560,11049,16560,11049,12548,4728,6154,16044,2472,26182,31738,15260,21700,6082,13578,15902,18118,22290,33258,35794,44125,47601,37853,17800,20244,3268,23020,7080,39664,21008,10484,3992,29588,13912,27064,3576,4808,32824,29108,36209,37853,17800,20244,21008,10484,3576,7080,3992,29588,3268,39664,23020,41641,13912,27064,4808,31620,31620,20890,8166,8170,11966,18518,20878,20894,11532,44401,38501,25732,3220,9376,32828,33024,29272,22660,33973,33973,4840,44773,21720,42025,42025,10486,17954,41658,5264,29992,7184,10838,41030,41770,41674,13890,1428,11078,17578,19930,18200,34642,29924,13898,7086,27102,19108,36058,13820,33288,9380,9380,15056,868,25506,1540,17538,14200,14200,13016,7014,7018,8830,19668,24044,24044,1902,27104,6220,6220,35509,13772,204,204,15976,15976,7832,15980,13088,9744,1418,13091,41674,33172,18244,18244,29460,29460,11672,8480,41669,34617,35280,44485,35749,38269,17612,6000,43810,10388,10388,16760,9752,46693,19540,36701,912,26140,41273,34669,39841,33412,36662,11722,42893,40741,40741,35909,9046,26669,28785,45108,25044,22516,2946,16194,17044,18134,23090,25134,31362,45565,46246,20874,37138,47418,15326,8756,40521,10104,41997,46285,18478,9756,17892,1480,31272,19240,27912,19240,27912,15996,44521,2656,23356,15996,11472,5808,45941,43677,6574,12598,24458,14180,23724,35801,37849,5632,19781,23724,37849,46940,14180,35801,32109,17565,36861,6018,7314,9486,11342,11422,17418,36822,42382,15688,28278,544,508,545,544,508,545,34453,30621,30621,3058,13996,15464,47465,5748,8908,8908,6604,30968,40901,3564,23210,976,22329,22329,21962,44629,28868,44629,7760,30998,31034,32878,34994,4992,33132,10868,3964,47357,22824,22353,11206,40921,32842,35905,9168,35905,9168,24292,38546,47685,21236,38729,25988,472,8360,47705,30177,22956,29510,40526,46441,46441,3910,37845,15118,3976,6944,5670,22794,24206,25042,25054,27210,28162,35178,36489,34337,37372,11672,33693,17860,30269,14880,46593,27402,46185,42889,31276,216,37372,44525,37216,2176,2176,25588,8412,8412,3092,27108,3120,40349,176,926,16654,23514,42885,41674,22261,22261,3728,10624,9752,12656,41373,45074,27504,15158,30870,45561,34489,10728,23632,23632,10728,35232,35232,19200,4200,19948,31917,41398,21300,27720,12404,18954,33965,46698,37841,40758,3408,44385,6256,42881,23084,23204,10928,37837,25352,43066,41565,4204,9384,9384,5920,5920,29316,28445,21304,38337,47161,36317,36317,17557,6232,46101,38717,42877,902,23454,8474,16630,16646,18850,7884,39198,28289,1186,7292,37833,44137,28325,37413,260,4182,6998,8742,12594,14662,16974,21360,21360,10582,41425,784,39273,9792,37778,47134,9556,36549,11280,1078,3734,1512,392,7602,6368,20446,33961,22161,11802,30020,2656,2512,15596,39448,19982,46353,47385,37830,3712,29960,29276,32133,2620,12292,26876,3300,3300,27792,33957,43606,32129,32129,1848,37825,15182,23254,26642,40042,45262,47698,41710,13826,8,8,10770,26358,15318,38673,38673,16584,4300,13826,6964,24613,24613,6980,31004,26948,31004,26948,46045,8860,8860,43417,4544,27068,27130,28769,17676,26952,44817,40341,10044,10044,8676,7296,34293,17616,15112,37821,11948,27656,17160,8572,14588,33372,14670,35505,14474,37817,43070,32790,30474,35897,40337,5740,45557,1962,18258,9328,28645,11476,40753,4168,37032,6236,6236,41933,41933,32832,17960,45553,30490,42602,1910,23528,40333,21724,1012,5586,10176,10176,25624,30849,30849,7154,14996,14996,33953,44202,13117,22234,30570,32786,36542,36641,44986,22217,44133,40977,45745,34153,28649,17537,38121,39821,2497,28585,36157,42865,36158,43225,44221,22217,44133,40977,34153,28585,38121,45745,28649,17537,39821,2497,36157,42865,43225,44221,27386,37813,19572,26510,28790,28852,8124,8124,47433,27518,47761,1442,3394,4538,5870,5878,5906,7490,9310,13358,13374,15614,17914,20230,27086,31106,31114,35054,37130,39578,42154,42158,46926,47430,31180,9868,12348,15216,1396,6372,28745,11328,11328,26080,6622,24453,40329,40329,22908,20064,20064,22908,27820,35374,28610,123,15876,120,37809,30173,10840,43122,8910,13986,8588,4264,39738,7548,34662,17549,3994,14410,14426,30394,45096,37150,7338,38301,11404,27796,29636,29636,36269,16066,47105,39504,37805,1056,5298,15646,19622,32721,32721,45270,3686,4858,14022,30270,35722,40694,39105,21220,7564,23208,23208,27396,39624,136,11144,11144,17412,4172,5412,16380,16380,47050,3327,3324,3324,3324,5751,3396,35028,43813,44846,19952,34437,4624,11332,4624,27256,11332,24076,37409,3080,4224,31728,19464,34849,1044,7264,19642,4390,12998,17390,19626,19634,21986,24226,33432,7264,20428,34257,34257,5808,11536,12048,15044,15044,10920,46465,4596,5102,12426,18942,18970,2030,2562,3478,11382,19618,20618,23938,25030,12970,19956,24652,15874,18178,20478,20530,22970,27326,27350,39694,46982,15880,17918,27400,27400,9388,3416,9388,3416,31318,2624,2624,37802,18688,16326,37797,30040,30797,7924,9872,35893,29320,47673,21728,8296,17048,39837,14768,29672,17964,17964,29672,2708,22384,6376,35889,37364,29524,29524,10222,47249,16734,11690,2174,4434,11062,16814,17126,29678,38554,42598,43602,45206,46486,47182,47834,38250,27934,14218,20738,20890,18910,22706,38110,18798,36898,11690,14798,11920,3824,32634,38458,6932,36905,6932,36905,4844,8396,16440,8396,16440,31236,27322,26449,29324,40873,40873,38682,19468,26690,44457,39686,9560,29232,46209,33112,22764,14052,20780,14052,20780,26880,33574,34265,20204,34265,4062,25592,12718,26694,37434,16794,6906,8754,17010,21542,23814,10638,12630,21586,23830,31634,320,8354,45941,19404,19404,20982,43677,1308,16650,22270,26682,27950,33218,41882,42550,43430,43590,44074,44270,46274,45134,10778,4874,46678,21262,8790,12168,37104,9438,30737,24014,27824,8624,36225,8624,25788,36225,22157,33617,36805,20204,20656,7343,18006,19833,11980,11980,552,7341,7340,7340,40729,36177,47485,21040,21040,1200,28442,11788,11788,35885,5744,5744,2548,15692,21828,20248,17566,33949,1504,40685,37793,20726,19736,20924,26649,26649,15884,14438,17052,5896,38313,10182,25538,38313,23568,19432,11058,31596,3702,1518,8046,27670,9432,15696,9432,15696,15154,15764,17200,4600,4600,2988,20656,37212,5812,5812,30916,29556,11924,45549,9864,9864,30920,34558,20656,17302,25736,42861,40321,38153,22768,27260,35881,5028,5500,5752,5752,5755,41694,33945,15668,15668,37789,44993,44993,44573,47028,32613,46141,26180,29868,26180,19516,29868,40317,41834,38805,38805,22388,880,5288,18596,5288,18596,41601,33941,7300,32633,32633,20432,5640,32914,46862,46880,47922,30100,6734,5632,19781,19798,41521,940,16682,1050,6166,31292,13720,11480,36410,43778,46197,46422,33937,34753,42857,44981,43993,46370,43485,38542,41945,39341,33524,33937,34753,43993,43485,41945,33524,42857,44981,39341,41661,41661,38445,38445,44197,43893,40761,16068,14380,19829,23752,44162,42196,44489,46940,1484,40313,41222,46589,20036,1526,2582,2822,4902,8534,9374,9878,11794,18910,24282,30310,37138,40770,47418,47718,26510,20492,2952,23932,10530,30377,17740,17744,12464,21104,12260,22064,12188,27724,17740,17744,12464,22064,12188,21104,12260,27724,3132,32458,24992,30924,47445,47445,20628,1970,4628,33496,38989,16284,16284,12450,27642,33933,44497,30056,44245,5894,5902,30682,32250,23064,43286,29208,23064,28437,30373,12684,12690,39790,35354,23864,19672,4,40,56,120,24,40,40,56,120,24,40,44370,6514,36634,8328,8328,28168,10452,24220,13636,32537,40309,29164,8128,20580,6484,44781,45422,32601,25420,25420,11744,36833,36833,18284,18108,15160,22044,12844,26084,40785,11306,12976,43838,27916,22720,9760,9760,35877,2552,2712,13958,13640,47109,24,9760,16452,27988,31234,46932,19244,278,10738,17158,45882,15706,44153,14848,17248,7754,42058,43386,6684,40206,5514,29964,19740,14772,25628,13086,38654,5668,37016,5668,37016,46493,44450,44649,22321,22321,34629,1316,32130,36417,9656,9656,3520,30761,12362,480,28318,22520,21662,23582,16854,19248,12856,4360,14830,14520,8644,26729,26729,9892,11188,34729,27228,36346,36873,36873,32125,28577,28577,604,6218,27370,2646,9738,15958,43570,8132,6740,34585,44338,7672,7416,29996,7204,44541,42853,46293,2804,34185,42849,27620,18476,14776,468,10080,14780,20040,13916,4812,468,13916,27620,28433,18476,28433,14776,14780,10080,20040,4812,45545,35032,13674,10628,35501,24922,7580,7580,7812,33404,22666,8606,42845,34261,8484,32517,17080,4018,41869,18634,27558,33770,6618,37434,46992,878,1898,3834,16458,11540,25406,14778,19650,44106,46666,34109,34109,13428,18692,18696,18696,944,42017,14284,14284,15888,35873,6322,8702,30369,30554,30838,35194,36294,41370,42594,43630,45982,19398,7034,25930,14478,8554,3058,72,22257,2736,41590,47974,86,2842,19869,72,22257,35869,1730,3086,3310,6910,8310,8782,13362,15558,20262,22706,24370,32254,36142,38314,41574,44698,7090,24582,13788,13272,15514,22146,4848,4848,22392,19578,34345,42841,42349,32940,39382,20068,24570,39878,40954,40970,35674,8918,4538,4416,31334,4416,38870,22253,22253,41585,33508,23064,23064,21446,22086,24530,26390,27234,28486,29830,37614,37618,37766,39998,44098,44114,44410,44750,45758,46194,47266,19802,28594,43258,1254,4078,10670,42034,32010,21814,41898,46042,45894,16674,45186,19594,19094,30710,42546,7154,16326,19798,24282,30046,3902,41626,33650,30778,46678,12102,32006,38998,45358,47342,2746,44954,24622,37610,23386,42542,44046,43010,15898,2998,32190,27368,27368,1460,20880,1460,20880,19408,23690,6852,1268,5678,2478,3266,7474,8810,9298,12702,14566,18698,20258,24614,24618,26354,26362,26762,28298,28370,28798,30166,30190,30558,30782,32370,32798,33606,34366,34386,35478,35770,36573,36698,36902,36941,38402,38821,39374,39834,40858,42026,43402,43713,44970,32777,24449,11061,30169,11022,32121,37445,9133,36297,19865,28613,28285,24469,8824,32117,43385,11045,40841,24445,40305,26445,28281,28429,36149,26098,46765,45205,42033,34253,35865,19777,30545,32777,24449,11061,30169,32121,37445,9133,36297,19865,28613,28285,24469,8824,32117,43385,11045,40841,24445,26445,28281,28429,45205,42033,46765,35865,19777,30545,40305,36149,34253,2978,33613,44069,44418,8864,27710,904,19078,34774,36570,38422,40038,41578,15698,276,276,33929,42837,39325,1598,3882,6690,10162,14766,18702,31913,33910,34890,1222,5482,21014,25546,27582,16000,14260,16000,29328,6594,6192,46884,40345,32946,40301,5924,44841,36749,42037,32113,13644,21684,3608,22153,14264,41701,10896,25874,37036,47061,364,1414,2200,5756,5756,8626,12466,12478,19018,21362,29802,37785,16878,12620,12620,10632,36197,14348,47510,12222,5448,27380,26582,32109,2088,39357,36661,36661,27380,41105,6014,32474,35861,8136,18204,18204,21516,45390,11222,13830,20678,744,744,4676,26956,26956,4726,8074,18014,19846,20138,21422,22894,27566,30262,33598,34518,39378,40722,42402,43594,44466,44746,45378,47206,27874,27026,34354,35706,20678,24598,33766,2686,42590,30254,26842,9802,30258,18230,39782,23902,35702,31362,3702,25874,36138,42586,13830,10526,44306,6470,39150,23558,41010,7774,42294,42582,13006,21866,34566,10422,11934,3044,26012,23936,23936,44473,44473,31716,31672,21972,10552,8260,28741,20496,16660,21240,24882,5422,5358,16660,21240,25992,35168,24542,45541,40297,24316,38349,13540,4308,1360,21560,3290,35172,35172,46061,9896,22048,4916,4852,4852,4916,44405,18424,46769,16384,46769,42833,25086,20156,16384,13468,10918,34213,11244,34213,36878,428,11046,42345,42829,21364,6608,26300,26557,26441,5100,4060,6688,12220,10396,21364,10396,6608,26300,26557,26441,1320,28982,13000,26533,26533,5100,4060,6688,12220,36514,8088,28525,28525,32502,2156,31804,46792,30365,19552,42009,36625,42009,36625,44081,12334,20956,25646,45104,39062,17565,45076,27834,41001,24756,24756,45168,24132,5140,22078,500,32629,44149,4010,21162,25670,29710,31618,11088,32677,4176,45841,25900,24441,43762,28824,8680,45933,45201,30817,32398,38714,4474,13246,28358,29774,19374,25750,21598,19650,36142,5118,31414,1934,4234,36545,752,752,36545,3524,14368,14368,4288,21732,21732,12852,11092,45001,31392,44706,25076,25076,44794,19472,26792,26792,19472,32781,40745,40898,1872,7764,25444,4996,42825,2828,3452,47757,15788,11664,8228,14020,14020,21856,47753,32301,18428,32301,18428,47525,15444,15361,33925,8882,8890,10778,32758,18452,32694,22596,5112,15600,30717,16362,2588,5452,31832,42821,42817,3156,29970,47177,26032,45197,10732,4328,15200,31878,6984,18944,952,5524,952,5524,18944,18892,3498,4718,13626,13654,22918,34972,25080,19164,45537,20660,2000,41925,13472,47965,33136,39604,5504,33210,4276,2236,8060,836,39568,836,3248,17940,32317,35857,44613,26697,26697,20928,20928,25488,25488,17521,19825,2332,8300,47245,2332,8300,47245,22396,4080,26594,16288,16288,25500,46778,19696,17164,24437,14056,31122,21976,11336,47093,47093,1780,38949,38949,20352,20284,11408,6508,32214,8996,2378,19078,16886,27790,35497,80,1081,4920,6856,42813,32653,3822,20930,47426,47989,5546,13028,27404,25212,30674,31808,31320,25212,31808,31320,42001,16100,16100,20252,3758,48030,20500,20720,30361,35853,40289,35853,40289,13582,28597,37781,38225,26796,21374,45742,9780,33921,14884,17982,33917,39668,7860,22496,30060,14024,9129,26908,33528,15102,21930,44582,20986,19938,22214,24858,32026,36442,37110,38334,41338,41986,42578,46298,46410,13874,45374,15006,38818,17774,34478,37634,8710,16782,3682,32566,45533,45120,40610,12588,10508,35849,30353,30357,33913,27944,17020,30754,30481,11248,14436,14436,46729,4,40,56,120,24,40,40,56,35845,830,1134,1478,2006,2018,2494,6010,7594,1994,120,24,4,40,56,120,24,33909,40,40,56,120,24,33909,40,40,1344,14980,9008,45193,19394,7074,17306,21892,45193,4274,24016,7140,7140,24016,32441,13364,26116,18112,36553,36553,2698,15954,38950,10844,9828,6488,12592,5716,12592,5716,1630,9110,46254,1914,11346,5918,46586,14560,12018,2248,18684,31690,31220,38361,38361,856,42809,6876,10848,30334,6876,10848,28421,46617,22600,19112,22600,19112,43953,11604,11604,3334,26184,1576,1544,34250,8470,40870,19773,26088,39710,43273,4392,13608,41321,4392,13608,41321,25690,46673,40514,7068,1800,10976,7252,31628,764,10772,40285,31076,14182,15604,100,5050,5058,2802,772,40842,10112,42272,988,20660,16048,31824,36853,18480,36853,18480,7816,40281,10156,1536,1536,31768,12932,30578,12352,16590,30625,41637,24433,20844,27992,39672,18984,27992,39672,18984,37040,44009,1748,1748,14470,15520,23332,44001,44001,38513,492,8962,13026,22274,38405,39538,41049,33324,16034,37777,33324,37777,21204,2832,44797,19909,39366,20686,47749,35794,39321,29112,39321,29112,41786,47686,38525,42805,47745,47541,33905,29016,47961,29016,47745,33905,38525,42805,47541,47961,28102,29882,30046,31750,42248,12624,46828,17116,20660,12980,20320,44990,25356,39548,37044,18600,22568,28912,47721,5922,24916,32836,32836,24916,15500,28621,30834,15448,28828,31484,39572,42754,47494,31600,24860,14852,30165,30165,17362,24864,32840,22524,24864,32840,22524,38341,46265,46888,22868,22528,46888,22868,22528,11844,11844,10992,11302,560,13320,46796,37068,31008,25468,25468,40277,20004,34721,27012,27012,22000,12080,3816,41074,33782,1944,7454,17770,17774,28894,28918,31046,1664,13380,26960,45529,1560,1106,4514,11218,17846,20126,20142,20146,20154,20170,20190,20198,20206,22554,22562,22578,22602,22626,22638,24918,24942,28942,28970,31094,31098,31110,31142,32998,33002,33014,47306,39026,18890,29746,17748,39833,14936,17748,39833,14936,20804,24868,12052,28176,42152,42152,42341,29968,29968,47681,12944,21616,16004,16004,17968,32298,32478,32617,15832,15832,29020,29332,740,1004,7322,27528,27528,35702,30112,30112,10164,10164,14224,2760,2460,22202,39829,2160,2160,9256,35036,35092,24872,23756,23170,25934,20664,13508,13508,4924,40273,21736,20664,47477,31528,12152,30541,36761,40269,17168,7012,17168,7012,8424,35096,27072,28916,26964,27016,26800,27072,28916,26964,27016,26800,5164,26437,46365,24656,17184,38625,31212,6708,34410,13184,47429,16456,25216,2396,31212,16456,6708,13184,47429,25216,2396,30813,20664,20664,30813,32105,24610,9172,19616,19616,37773,26968,10094,32685,46549,18988,9436,18988,9436,43669,22068,17272,48057,33272,21656,25848,3902,6074,11274,17974,22862,25958,31126,31550,33310,36585,41322,41626,42538,18474,40758,6898,3928,39714,34797,37769,21016,42220,29592,8990,48001,3968,15916,28220,11502,35837,23300,18116,14438,13956,41589,19576,30753,16416,6744,4064,33556,14228,18788,4437,4128,8496,21308,36337,3996,27600,6568,23384,36569,27564,17476,5076,6652,8332,21190,7316,16666,31856,45509,28228,42801,3928,20504,25820,8828,47004,7928,20504,25820,8828,47004,7928,1160,36333,39616,25608,9089,16408,12408,31324,16408,12408,28417,31324,34797,12144,18616,6564,35100,37769,21016,10260,2164,18704,2164,18704,42220,26433,11748,11748,21044,40266,42065,45525,5032,1524,9848,5032,1524,9848,338,28413,41441,29592,1810,44765,29024,22572,29024,22572,5000,45521,21464,48001,3968,24232,16828,27846,5344,4100,5344,4100,8344,15916,24268,25480,30821,13956,31456,4064,21768,14524,8436,33548,21468,21208,33548,21208,21468,12116,16412,45136,3940,25812,18656,19644,19644,18656,16364,23464,6260,29752,5340,29752,6260,5340,24296,23392,16764,23572,33670,23396,13960,18352,29612,28220,35104,19252,9052,34898,4412,38666,26244,35837,23300,20288,20288,15504,45072,15504,45072,4928,4928,10556,18116,8312,18812,47008,36509,17222,22954,42797,46290,33552,21048,25924,45148,23424,29640,33552,25924,29640,21048,45148,23424,8868,32573,10300,6880,4894,8002,9890,13612,34182,38038,33384,28224,31012,3860,31012,3860,12120,12764,47425,47425,12764,22576,22576,39508,39508,14528,5132,24446,41589,19576,35108,32321,12564,37152,30753,29632,10412,21564,31604,29616,2484,23800,31432,8664,35284,31744,8664,27800,35284,31744,3390,16912,42793,40261,10704,30569,30569,16968,45517,43525,42789,16416,6744,3836,2936,33901,33901,45513,12274,42785,18720,16864,10880,10880,8264,41857,5208,33556,14228,17276,18788,6668,4180,6668,4180,4437,12244,36318,41865,15012,19676,31016,20260,20260,15012,19676,31016,21494,908,38913,21012,21012,17472,42781,7381,8496,21308,36337,3996,27600,6568,36569,27564,8604,16976,44533,16976,44533,8604,17476,5076,6652,23384,4128,8332,4036,35493,5476,33140,33532,18708,8988,8988,14184,35212,720,44925,44925,34501,3864,24660,20072,24660,7316,20072,14968,1636,17372,27676,40257,27580,27580,16148,39622,31856,45509,28228,40253,37048,5022,17204,36253,34845,20916,45505,11842,35833,40249,26429,40669,45501,11544,35937,10032,27316,26541,11544,10032,35937,27316,26541,20034,28725,17752,12984,4816,36309,41073,12984,4816,17752,36309,41073,1508,7354,20992,34845,23372,21902,20124,20124,24541,24541,5156,9660,17864,15920,17908,41201,21020,12264,35829,5180,12264,35829,5180,15700,24429,31608,18816,6928,6928,31608,18816,2320,45497,19849,19849,13964,13964,26304,31788,20508,20508,17944,200,9728,594,45493,40989,8268,18248,18248,12046,10664,20160,10664,20160,32956,32956,27520,32790,11284,39138,3428,32988,14668,8984,14668,8984,10376,10100,30826,35454,39178,43981,43981,15768,19436,30116,11192,25456,11848,14858,17868,28116,4780,16188,16188,30114,16600,29756,22836,21368,26804,26804,15306,6748,14784,33122,9392,4590,27076,47189,27320,13616,13616,27320,44605,14412,15894,46726,47806,17756,15464,23576,23576,36278,18620,12484,33276,18620,12484,12322,43690,29872,29872,33276,5144,44938,15072,15072,27080,2632,9988,42777,47024,44210,31810,39117,42773,44850,13930,16292,27364,47353,21244,5376,5376,14592,15318,17702,35825,18248,18248,31909,20884,7966,47313,45489,31958,32313,37765,37765,9922,45485,28698,32101,44425,46006,28000,25272,27996,26884,4856,27844,4312,8832,27948,26534,6004,25272,27996,28000,26884,4856,23868,21916,27844,8832,27948,4312,6004,15948,19857,3096,16916,9564,6590,39201,5952,7888,38526,6076,5759,1903,34478,25508,40901,13808,35841,35841,20684,25310,5174,36226,3736,46394,1876,40241,10416,1272,10416,1272,36754,13808,35841,35841,20684,8972,46177,46177,16464,7334,36138,32449,44333,1900,25310,27280,37954,24425,10996,26972,44889,24800,3078,5718,27132,43293,20164,16500,10580,10636,10580,10636,28032,46193,46193,33897,34841,15836,22092,36273,43990,38933,3668,3668,32414,46645,25048,6280,44513,20778,5588,30645,42530,42769,12342,21762,30869,30869,16296,16296,30064,27,45866,47498,6434,16052,16052,18252,18252,45813,13968,36894,47,20,44,44,39825,20,44,44,20,470,682,954,1274,12378,44,44,19520,15264,31466,10178,1328,24252,2204,24421,24421,7108,13276,39608,12788,41250,36917,36917,8154,18494,16594,27034,25306,9764,9764,25306,13792,13792,39049,33650,4732,40937,38253,38801,31552,38253,1122,2022,7598,9682,31354,5570,13792,40034,38122,13792,23468,25698,40030,28874,35190,799,15608,5022,19034,20,44,44,17680,38309,2676,2676,35222,40233,34817,31610,21362,25004,36382,13280,32805,32805,3480,18820,21568,28120,35821,5224,33262,35262,10488,43725,47241,18824,8020,8020,2592,37114,40229,40229,37236,22800,10950,26220,660,9748,17886,2302,10584,11992,11992,32896,43789,43789,18120,43441,42765,47057,26912,12988,3062,5777,16490,37630,29638,796,796,14942,564,38734,34254,34542,41830,45370,26258,21638,27690,22026,12362,2278,26234,35130,3698,19882,28038,30218,37394,40026,47710,17298,33226,47946,28262,24558,7144,33144,3200,9012,20692,32900,24804,32900,24804,5170,36341,36341,32810,16300,21630,10750,1812,14984,46,34621,27334,29410,4512,12792,12792,4512,2740,42108,28686,32297,32297,35210,33396,45853,19068,23598,30349,38622,708,32525,1708,10708,8440,708,32525,1708,10708,8440,3752,38110,2360,16980,22134,25944,6264,43513,28618,18288,37761,37761,6414,13920,23176,13920,23176,28409,1752,1276,16738,21242,7404,15568,34912,23108,30778,2808,5816,28200,29834,35400,24136,10248,32790,39406,46762,12296,2382,38461,29248,18038,39318,8636,1852,39822,45066,3054,21558,22238,46678,18256,2492,11676,8772,24525,45481,7268,36461,25360,30928,18256,2492,11676,208,24754,21740,21740,4486,13242,17670,22474,22494,34946,39181,8772,24525,17980,2004,17980,2004,9852,45393,13476,24513,24513,11724,3760,24808,4932,8064,6284,8064,4932,6284,34249,34249,45393,1440,5056,16832,5056,11412,1440,16832,36865,6988,36926,44141,32904,30861,30861,28036,31772,28036,31772,40225,21796,15020,12092,33609,1036,1242,12102,30786,31498,32006,32802,36282,39278,40382,44374,46562,47378,47618,47578,36554,34466,38794,44170,46474,39390,9574,11462,12622,18798,21394,21582,21850,28530,32234,33706,36918,39054,42378,42806,44378,44902,44974,19524,26316,24320,17500,46033,46033,35489,35416,19744,13340,12412,11548,9664,22096,20894,41133,12948,15108,12948,15108,3716,22604,25792,47406,31148,37072,31148,37072,2076,18124,31556,18624,7792,10168,11552,28204,11288,26525,11288,26525,7256,19960,16836,16836,2042,7726,9718,11586,15930,20462,29442,18062,13844,379,47554,776,376,376,26888,7498,37008,3372,17684,17684,27324,8488,8608,27324,8488,8608,3424,8960,3420,3424,8960,3420,7260,47197,47197,7196,41253,30622,10038,42200,29928,42200,22858,19388,44678,24882,38369,12436,24204,31632,12436,24204,31632,37108,37108,45056,24140,42297,24080,42164,24494,12884,25276,23030,26714,33894,39066,31304,46920,31304,46920,3414,3422,4570,5914,5934,6022,9398,17938,34445,25120,34445,25120,42184,42184,15704,15704,46089,46089,26152,33974,13648,3272,10494,21312,45477,45477,11514,33428,25596,46892,26677,29280,47382,10034,28056,26156,32533,25160,15222,37902,40918,27264,25160,37124,13246,3456,33328,19818,4788,36070,12628,10736,12628,10736,11680,9382,15060,21472,17822,17826,17838,1432,2940,34901,34901,32097,32097,16494,16506,45254,33889,29628,33889,29628,24996,24996,16964,34237,29140,12282,45473,13972,12912,3124,23668,5928,27184,26808,19620,40,20384,40,20384,26808,19620,17056,12248,12248,40221,1376,4262,20076,11852,10980,15228,42188,12486,43830,8940,19476,23636,17504,11856,19010,32992,14640,32992,14640,38193,15708,12508,47390,25370,23872,1668,3052,22500,26320,1668,3052,22500,6712,28801,16984,28801,28232,27584,27584,9768,39113,1732,29800,29800,20236,19024,24084,17252,2208,21050,30841,30841,31488,42761,38741,3528,15840,22400,24664,36241,15024,37304,31224,30677,42757,15028,1208,28060,9568,3484,9568,3484,15674,40217,10924,14108,13352,27408,30345,37757,38281,18948,8092,19624,18948,8092,19624,35817,42753,35248,35248,3532,42753,24224,24224,27412,8936,20436,42041,43317,42041,43317,31842,11416,38221,46896,8280,31266,45889,45469,45469,36829,47781,46429,34837,26661,30785,36281,46561,40957,47781,34837,46429,40957,26661,30785,36281,46561,2498,1422,13724,7820,8336,14232,14232,16426,1324,8726,10588,18768,17256,29760,32637,1680,29028,4818,22960,29572,13188,24690,3380,18484,36626,22608,23672,21832,37096,39594,22404,5636,47138,3788,20168,36869,3788,20168,36869,20360,41478,41478,28706,15268,29586,8880,4236,8880,23676,2448,25572,39258,11556,11556,40213,37076,30485,42069,12992,596,11560,32305,20584,12992,32305,596,11560,20584,32733,38469,47573,37753,92,4918,4934,4954,16226,30000,40209,19452,10456,44545,37750,30837,30837,12356,30341,13284,2080,39950,42998,2330,30850,25346,1296,26425,26425,14306,37745,42228,42228,18028,37617,37617,24020,43897,24577,34485,35485,34361,12512,9992,43749,28920,33512,18952,16720,18952,16720,36190,41197,39684,39684,18128,11484,35042,16368,6968,3100,3208,10208,23272,21970,40942,21476,42749,42749,12888,11488,28706,32093,19368,26812,40205,39382,42745,11632,10640,19368,26812,42745,34533,5628,2040,14112,22448,5628,14112,2040,22448,40205,11632,10640,23344,23344,23728,23940,36,152,152,152,152,206,2240,18156,6776,37741,37737,37733,17120,33605,33605,14866,24240,7369,7369,24272,25000,25142,37729,30846,38857,47746,41901,42586,3012,1808,3012,1808,9996,21520,21896,21896,40306,2408,39720,25852,2364,7374,2364,44958,30337,3972,3972,25856,12440,7676,43233,23164,46225,42204,47421,42204,23876,38170,16304,34976,5062,5066,8238,10082,17620,25182,35216,27416,20682,32022,40022,5426,6180,33886,34494,35388,47406,44897,8444,40201,86,35901,20682,35481,18896,27848,42741,41782,42574,45190,33881,39062,43486,43933,46565,46565,7060,7345,45465,7584,35813,35813,3172,35666,23586,18900,6042,7378,9670,15046,21102,34746,38274,45386,35378,9590,14494,39802,8686,25506,22582,13133,13133,2974,30161,39161,38129,27920,542,20832,33877,38849,1488,5456,25650,11564,30157,26722,13796,20302,41917,46341,26641,44793,25306,44617,26721,46341,26641,44793,44617,26721,34197,30932,17060,5292,29032,24256,42337,15126,34758,45164,41154,124,5761,18562,5760,5760,10054,25474,42702,28653,28653,36610,32722,27084,27084,37052,29728,18160,28405,29644,15772,5532,45989,1340,13796,17688,33092,28773,21026,5118,43062,44338,4972,4972,7220,7220,29336,1908,1908,42406,26594,38473,37725,40197,13826,13830,18250,32944,32944,14598,26242,12866,10252,10252,30617,6140,13826,13830,18250,40997,30333,34861,30329,40997,30333,30329,30505,34861,26549,32549,21128,43997,39257,39257,38545,38545,282,14440,13924,39386,43449,22612,19580,13982,8538,34782,768,14724,23880,23880,16768,13106,44577,47569,38534,14416,19726,40018,15032,4268,14946,32362,21524,46013,35420,16308,30124,30124,17292,4632,21212,4342,24668,20482,25218,27318,29378,33118,396,9694,8140,8140,37405,24417,39382,11096,13652,11096,13652,2812,2812,29944,36358,9094,3446,10212,47641,11100,22616,22616,11100,47741,37390,31905,31905,31901,39817,32429,4316,17480,11816,22333,27464,28581,37862,30202,41545,6328,40929,46956,44630,27924,7680,1907,27552,39628,6196,40193,35809,18032,18292,6624,6914,23746,33378,23726,24760,15321,33638,40189,25472,9594,25472,30325,5348,9194,24710,28814,38229,38229,27420,33196,31080,13101,26602,40186,32421,45461,21388,23312,25576,15176,35364,25576,31584,23312,21388,4116,36845,10526,22330,19296,41877,8254,42750,35194,45905,47542,21428,33220,33220,20668,20668,37248,33873,19480,22100,21316,36213,27756,372,17208,8414,42737,2060,42737,2060,8316,38321,28326,45130,28678,24972,25740,31906,26236,34980,45032,31184,28401,13306,33601,33601,11888,4636,38145,42746,42913,11142,13192,30936,13192,30936,26816,38806,39166,42734,1586,8982,13728,13728,32265,34940,40681,29340,29344,29340,29344,17006,29906,42729,4946,44413,290,29764,2542,26820,140,1905,47814,1904,1904,1904,1904,1904,1904,39121,2914,19862,240,33890,40054,12148,8430,2680,184,1909,1908,1908,20588,20588,19028,19584,39002,21880,12552,44094,2008,4792,2008,4792,2168,37721,37721,12468,33462,18904,23680,28084,19204,44701,35408,18800,18904,31572,21132,24489,24489,43633,43633,41821,41821,11186,4640,4640,29436,29436,28832,35805,12532,5696,5696,23640,47925,47925,14888,14892,14888,14892,18410,23428,23760,23428,23760,19082,16420,41526,39037,28397,18648,17484,23944,17084,7064,36721,39281,35308,35308,22504,21920,21744,31748,31748,23684,23684,20836,20836,9260,26702,44637,37717,38429,22452,30741,30741,20440,24413,24413,35802,34984,34984,15988,25312,16016,13698,42242,6442,8190,10026,16354,232,23216,23216,11652,11652,42721,42725,21320,11568,45074,36753,34770,43473,42453,30321,39021,4098,8872,35797,46569,27136,41802,16664,32561,35797,46569,40985,27136,8872,16664,32561,47861,11568,12176,9688,18604,36753,42453,5206,30321,39021,34689,41913,43729,21620,34897,36277,21620,43729,34897,36277,6936,42717,37438,38765,40181,44913,25052,16344,32329,25052,32329,16344,15924,44433,2516,18356,46245,46245,17760,40654,34601,30317,44025,39401,20388,3672,19821,39401,19118,41285,5010,6498,8954,9542,10238,22222,24409,29590,33906,34206,34382,36934,38542,38998,41946,42642,46525,47169,44561,41549,32569,28453,41481,30745,32457,35793,30833,41781,4068,34578,39245,45457,38353,44561,41549,30745,45457,32569,28453,41481,30833,4068,39245,35789,32457,35793,41781,30334,17088,2836,43473,18792,22828,3345,34765,34765,25124,13288,15728,31812,19897,19897,862,3670,4850,4854,4874,6318,6334,8066,9910,11870,18406,32154,34218,37634,40614,36165,15341,19885,34713,47237,47565,2420,22872,28605,22349,33885,26637,16472,26601,16472,2420,22872,28605,22349,33885,41801,41801,26637,33096,26601,42869,24585,4936,4936,36921,46972,47349,23704,25678,40177,31882,37074,46002,2878,12130,16430,19810,15934,33162,618,16442,30110,8614,25798,8760,41473,23496,14420,47857,36937,47853,28976,47857,47853,39764,33869,12848,4008,8508,34865,12848,4008,8508,34865,22052,30769,36937,12224,34649,34649,7426,9206,13254,15406,16854,17602,20066,22426,19238,18728,18518,44970,14942,23024,37713,47269,47269,32690,28393,3874,28350,42570,14946,28354,13350,40173,23214,29394,43254,26421,25220,5868,24920,28088,31200,35340,21480,37292,37709,16772,25220,45140,23884,40169,45358,12632,46434,26421,5868,18736,24920,10364,16960,37705,17478,31576,23888,25948,7128,41469,46900,29716,29596,1600,21248,14444,36617,14464,3490,5078,8946,19502,24126,24970,25162,28762,30634,32930,37626,39206,41054,41146,41534,42566,43918,44158,44642,44770,45194,31646,21666,31758,34686,20790,33762,3582,23982,3794,25462,7150,9906,9962,12670,25674,12598,12690,13930,17702,20778,18494,47554,13106,40906,27614,41766,21334,2134,45366,19982,45810,42562,4158,14066,33758,36858,6694,24610,28669,31950,36746,37922,47233,25224,47229,20740,11820,18164,8272,38237,18194,2596,21980,16476,8040,47133,15612,47685,5168,23028,15892,40165,20592,14288,3632,22696,29492,34077,20944,46317,17464,25224,34077,5168,45453,47229,18164,8040,20740,11820,8272,38237,47133,3632,22696,36593,23028,2596,21980,16476,15612,42713,16372,15892,40165,20592,14288,29492,20944,46317,17464,45450,10328,24538,24976,11634,16624,8532,16624,8532,8764,29168,37156,32089,45004,43857,40161,38509,42709,40877,24324,8576,24405,20512,20512,13196,26790,32293,32293,23228,9774,38362,1088,11126,46806,34457,40846,3036,28586,30734,41834,36882,38746,39552,32554,47417,5820,15670,28389,28389,39552,47417,5820,43905,21860,21860,13868,29810,5732,4870,18608,22532,11104,28385,22532,11104,28385,39472,5732,1128,1216,4940,4940,30725,41697,41697,30153,23316,44321,1924,28980,28980,2104,6386,2104,6288,6288,17854,40809,29576,24812,38889,12796,12446,285,328,26446,284,284,284,26410,44249,16206,36134,26916,29630,284,13200,28256,9125,41774,16840,31897,36145,37701,6144,27624,3160,46773,46773,324,3850,20970,33770,33865,5738,6618,47561,38781,12192,26417,46541,18974,41365,43369,40906,20632,26413,17984,46085,22408,27328,32405,7796,45246,7272,29450,44474,23732,44306,45945,41025,12472,39813,35412,26474,24260,23968,38729,39125,47141,47141,39125,26617,42705,37374,27928,14974,26114,19300,12712,29464,44297,27204,47917,10852,29132,5763,155,7347,6210,6402,6518,11598,17598,17646,18206,20150,20162,20470,20514,20606,20642,22446,22978,23222,24662,26958,29390,31330,37990,43882,47122,38861,30873,30873,38861,13292,16312,18672,4984,40157,41382,34122,12316,34305,40153,40154,44029,8736,1228,40153,47701,18804,5684,23432,38609,43297,39402,14644,8468,40869,16588,16592,25796,30733,5080,37697,7824,29676,27556,35264,28092,43305,10940,36554,5684,47701,18804,23432,30733,37697,45116,38609,43297,25860,14644,30314,2308,8468,40869,16588,16592,25796,9121,21688,5080,21508,7824,29676,27556,28092,35264,43305,10940,17988,36933,36933,6008,6008,27208,27208,20392,20044,44277,30309,44277,30309,36373,32085,4468,11792,11792,15844,43301,15076,41526,11928,4962,9974,16238,16258,18458,20826,30606,40149,42701,14160,42701,14160,16604,26268,5698,33861,33861,3164,3084,3084,20908,37228,5528,12768,12768,10460,41069,20220,4072,4072,8348,40909,16844,14896,23818,19556,16920,74,26546,26566,35698,36742,14374,38262,8226,31618,9910,22536,15848,15848,24402,14060,12096,47225,34226,8388,24672,32485,12640,32996,16056,32996,9238,17692,47413,440,956,956,1684,27124,11572,20636,36158,37324,9672,20586,41949,12952,11678,37160,47557,47557,2924,16216,36978,47985,11108,11220,43865,20950,22309,2180,43854,39584,47985,11108,15822,16724,42030,46178,47614,6308,24401,44037,40145,46557,46685,44441,32081,46121,40825,6612,33853,44977,33858,19893,35785,19813,45969,24533,38845,26409,39704,11340,20444,36893,27332,18036,44377,10036,43829,32361,6332,30865,42909,32077,43601,30553,41337,3696,3488,22357,39353,30305,9386,35781,15732,33849,40825,35785,19813,44037,30865,40145,46557,35781,46121,20848,6612,33853,3330,1712,1712,18456,18456,39512,19893,4000,11208,44441,15552,46685,33849,10036,1624,32081,44977,38845,20444,36893,6332,39353,43829,45969,24533,26409,39704,34497,15732,11340,16728,38709,21168,11892,42697,6308,24401,27332,18036,32378,44377,8180,32361,41277,7684,34769,34769,42909,32077,17534,45445,45445,43601,30553,41337,3696,3488,22357,47737,20172,30305,44429,41609,41609,6148,27112,29036,15952,28765,4449,40141,44253,41318,33845,13620,3984,27140,9572,9572,15952,7716,34357,34357,41506,6584,11220,43865,14384,38921,22072,33000,23472,3636,22072,33000,23472,3636,24924,26370,10496,10496,8400,30866,41461,18772,6596,35777,3236,780,7222,7226,9440,29116,44869,24397,24397,16316,37693,26405,26405,45977,7554,17804,20516,24676,20748,20748,24369,24369,684,6812,47221,27540,6812,47221,27540,23972,46689,37689,27158,6738,11050,15166,24361,34770,42946,38637,12160,13432,384,10616,33841,3196,30301,28381,24393,2644,15894,19809,3828,5526,1888,3304,40969,15046,38273,19805,4964,1856,15656,2768,12160,27484,16944,13432,384,10616,33841,38637,3196,30301,3884,31240,28381,24393,1548,8054,3800,2644,12864,12864,19809,3828,46222,3304,38273,40969,1888,19805,11000,4964,1856,15656,11256,2768,24168,38825,16418,6746,17260,30297,44537,9117,29512,104,18392,43617,12038,29680,23500,23500,20672,29236,18992,30293,28856,496,14714,31938,2876,19810,2876,30594,43926,18870,21254,13976,13976,9900,7892,7892,8216,24501,10000,28377,33837,33837,33280,33280,39433,20596,20596,43265,34465,34465,2440,42005,45805,32274,17534,17280,42689,40701,41893,7588,40925,1010,39342,7588,40925,33004,13656,16152,33004,3418,39169,9276,9276,17212,11896,348,37685,8144,6012,8144,6012,13800,9576,14116,13800,36837,45909,40137,37056,42974,26824,29456,8780,8780,18996,13660,36964,17624,17316,9916,30465,30465,36968,28860,22412,31152,26828,47329,42685,31560,13512,36657,34470,7224,14532,21172,47901,13512,36657,31560,7224,14532,47901,40646,12838,28373,28373,21172,21176,46173,30613,48025,48025,30940,34553,26370,116,4974,35986,36673,37762,25424,47270,19838,46113,34693,46697,44697,28677,17696,13800,13800,25424,46113,44697,34693,46610,6912,12416,6912,12416,46697,28757,40133,46469,46717,28677,44065,17696,8408,8408,15080,17320,42128,47849,47849,24960,32789,32789,30458,9850,20852,27588,11426,7864,8304,9784,29468,18040,2138,17832,2720,7592,7592,29370,31204,47929,47929,46577,17376,11952,28208,34561,7514,30104,27544,22876,19700,19700,35290,37224,47053,38565,27508,24960,20448,21180,9580,5468,5468,42681,33602,13570,16104,46201,25864,29468,32073,7720,25800,20742,47653,31020,44949,25744,12032,25744,12032,19588,45606,9800,9800,4614,6178,35174,45789,14782,14534,2274,44618,17764,26976,22930,4332,4332,5250,39153,4022,46001,34638,46001,22249,22249,3988,10760,29648,4066,5312,31686,32382,34141,36909,36925,34141,36909,36925,25386,15357,43437,42176,32069,32069,25056,8242,38786,43666,23480,38829,43461,6152,25164,6152,25164,37196,5758,37196,45441,36785,39093,39093,45144,42333,31024,287,1911,42677,15326,13664,30521,13664,30521,38413,986,1402,1762,4422,14642,19126,19142,21490,25910,25926,23548,5346,38685,41121,32269,33833,32269,7208,13093,34605,25428,5416,20396,2434,28369,152,43373,28369,152,43373,17549,33829,33829,42693,22804,13810,28040,1756,41969,13095,3331,34505,18956,27804,22317,43730,43837,43837,34916,1688,42673,39556,37681,35773,19564,19564,35998,22620,35456,33536,35456,33536,11148,1604,11224,32746,37677,3622,35929,39289,39289,960,37673,6344,33825,6344,33825,532,4348,532,47217,32844,20176,3764,32661,36421,36621,43781,46277,3764,9101,39809,32661,36421,36621,43781,46277,17534,46597,37669,32065,5872,24680,47505,18960,23040,25280,4860,32860,7932,4860,32860,7932,41189,7724,7724,38034,14238,25206,26698,35694,40014,16506,12922,10794,7828,45437,31322,23112,34145,34145,34289,5460,7112,4504,24024,11684,20996,20996,15000,23364,25556,34725,4280,32562,13222,1896,1896,12860,27586,14120,47117,524,28282,5732,5732,16868,16886,27790,34394,25290,154,38329,26401,5600,32622,40958,34697,47213,44021,44021,37665,44965,44965,45433,47325,47325,36201,25036,25036,22772,5604,41818,3770,41934,7688,22880,31208,47610,19720,1112,23806,23736,33722,10228,10228,12636,25952,44022,13804,13804,24562,46832,32061,24505,24505,13804,42669,13804,42669,35196,11684,30289,30289,4284,20610,8232,31436,16848,132,28430,31440,32394,28717,36946,23532,43285,43285,28212,30674,18210,33148,1094,42106,10788,26517,10004,26517,10004,19964,33278,6816,2148,3830,4532,24764,7936,7936,40129,25228,41753,14142,40125,23044,20112,18396,1915,7132,2908,112,1912,1912,128,46018,1912,1912,112,5036,128,8958,24601,36533,42665,23552,28004,8148,13668,30285,40121,30285,40121,41389,13032,5082,26397,1332,20750,45274,47126,1182,3782,5090,34286,37850,39009,8278,39009,6224,42633,27530,26374,4864,3460,25432,42661,36470,46558,46213,46213,35252,41038,19412,38993,20520,34829,34829,43494,11196,32057,30281,27020,27020,16192,16192,44737,37661,35184,3536,33036,39634,25008,45064,39588,45064,39588,48070,33034,600,19328,35477,35477,28365,29136,5240,16668,2416,30277,46800,10952,29040,36669,10520,1380,5886,36353,13392,13392,20600,10886,23644,5746,45961,34281,39029,4868,4868,4292,648,23068,23068,24816,41237,6628,5244,19132,5244,19132,6628,46029,31444,41382,15300,30669,47845,43697,47841,45008,196,3333,3332,3332,3332,3332,26614,44177,33558,36790,6470,14276,23290,40117,35769,13808,8220,34821,40721,13808,27628,40113,46670,19528,19528,8284,8284,27536,20264,35769,43565,40117,24116,4208,4208,24116,8220,34821,40721,33822,40109,30697,38838,29442,17533,12516,45429,42657,31612,21572,42653,42653,14628,25284,13732,31356,25284,13732,31356,42649,17533,20976,12516,12136,34862,35765,27568,27568,10332,1610,3212,42645,34277,8526,40105,14314,45036,6224,5574,34709,40673,11112,2664,13356,6516,27268,47733,2664,6516,27268,44609,22416,13356,46205,20180,1928,20180,1928,29528,29528,9708,9708,11112,15392,41633,41497,41057,3360,15956,18208,3360,18208,15956,33008,19968,45425,47733,15349,30972,16320,16320,14688,8184,13630,15282,15830,16286,26286,36042,1068,1068,43978,8156,8156,29804,23436,46417,568,18332,18332,6184,6184,37801,37801,34825,13914,13450,7056,46681,46681,42910,3270,37450,15303,3335,33817,11796,36914,47529,45040,46904,15420,44689,38365,44689,38365,32948,13204,38917,8964,7768,9488,9488,7596,15928,29376,15928,29376,7596,30649,31084,14230,19334,15468,31028,13922,14958,24876,25656,20084,42174,27764,31564,19972,39728,26357,33292,42132,45150,14448,46976,20184,14788,32797,45421,25644,21372,10948,2972,42240,23212,5248,18584,27680,16924,29828,25632,27604,37184,16776,15204,14156,20080,19972,39728,27760,42132,24876,25656,6892,20084,46976,14448,27764,31564,26357,33292,21372,10948,2972,37300,18660,31676,42156,17768,31676,42156,17768,19152,9676,37252,21324,10316,20184,14788,32797,25560,12800,45421,26188,25644,21704,12328,19088,25824,21576,29684,17136,42240,5352,23212,43393,5248,6860,21376,27660,18584,27680,16924,29828,25632,23740,6780,28425,23484,23484,28425,31752,27604,26980,21432,5216,37184,40101,24028,31088,27144,13296,27828,37657,44117,8854,8836,28008,8836,28008,32373,43533,32934,39516,41393,31516,39576,37112,44373,35040,19136,20116,27164,26192,26192,39516,41393,27164,31516,39576,37112,44373,35040,19136,20116,6290,43542,26606,27238,36694,38254,42558,46134,47514,43642,15166,40097,9492,20088,32908,35761,41381,41381,24820,23072,23072,6156,6156,22808,12556,19392,41281,41281,12556,9732,19392,26665,38189,11576,38189,20074,22546,26966,11576,21328,15132,7028,7028,36425,23976,8784,21642,29380,11492,29240,26613,26613,41241,26518,27632,37698,42641,47012,47012,42641,24964,10006,41610,17628,12004,0,280,8,8,60,0,1646,5230,6706,16622,26638,31502,280,8,44958,8,60,280,8,2482,8290,8986,12070,16390,47222,33813,33308,11168,33308,11168,27336,8,43357,30004,37722,13736,3958,8490,10274,10298,10306,10314,12250,14370,14378,18790,18818,21106,23450,23474,25582,27614,29690,35690,42234,47398,9141,13208,2716,20962,2028,9141,13208,2716,2028,43721,45417,11964,11964,60,10956,280,0,280,8,8,60,36150,41085,41085,280,8,8,23116,9232,60,8884,24581,24581,8,36705,30681,30681,8,40093,60,7562,36217,11752,32078,3640,4736,40773,38897,44393,40089,43213,32341,22964,16060,16060,13044,37654,41817,41817,43941,38693,1077,3732,33200,1077,3732,38693,18488,33200,6716,34673,38433,7896,21924,15232,43841,34920,9320,7896,33100,21924,15232,43841,34920,33809,6200,14208,35665,35665,27272,39249,43801,44325,35757,9320,46166,46952,17632,28864,35753,25364,25364,33204,26224,36972,32497,3612,9506,15337,25486,26610,36489,42637,38417,3176,29384,9496,47020,14102,12496,33805,27728,12660,36629,32238,4438,37288,1724,19256,23780,19256,1724,23780,43469,30273,1220,20188,11041,1220,20188,11041,24018,8112,2452,18628,39476,24824,362,24365,9097,6292,9097,6292,38366,47185,13384,43474,9176,36886,23892,25128,43909,25128,23892,28693,25532,23764,14692,17024,12420,1738,34337,36537,37649,30950,3744,29516,26832,32053,45753,24740,38957,2628,29144,24589,4102,5956,7552,7552,45761,6204,16108,44945,20724,18336,20724,20760,8952,20760,8952,8326,840,28361,18336,15782,25232,14578,16874,45350,11496,36898,23476,612,16250,14792,9952,40085,824,13566,2764,44389,20570,15396,2858,14214,2792,46182,14124,7728,26836,5464,34988,33208,33208,6632,30242,21338,46313,23954,28769,28124,48005,27424,36206,14696,30314,7826,3808,39390,38977,2368,27732,18864,25956,1760,25956,1760,41282,12386,2252,2214,25166,47837,8126,11580,11580,36349,11668,36030,43374,45922,47342,44761,44761,3950,3974,12262,12266,21070,23442,23446,27602,29658,33282,35830,44873,23426,29670,29674,33266,35286,39726,40378,41466,42230,32218,36525,2106,6386,31536,9956,41213,47157,2468,44365,44365,8492,26324,39756,4906,21928,21928,18512,39708,39708,6158,13344,33028,22664,32397,35128,39592,13348,48069,33032,9284,35745,2746,22301,32257,42629,10048,32713,30068,6492,29212,4104,33012,32713,10048,30068,6492,29212,4104,33012,14728,21692,23232,37012,17636,28836,25388,29876,11212,31032,13672,39520,31032,13672,5536,5442,5426,6994,8710,12578,16978,542,19000,19158,30944,17416,30944,17416,39329,180,3328,3328,3328,3328,39520,33693,33801,34529,35741,35741,8024,45012,37401,6992,13694,33797,6992,33797,8222,22540,40166,35718,39081,20538,26098,38854,39141,31414,35737,30149,30149,38477,35733,31492,46669,46669,33793,33793,45012,11756,17860,35348,28924,4740,13812,13812,34822,2120,2120,40081,23430,13436,15172,11152,13812,13812,19560,30269,2532,13258,41077,41698,26393,7626,8418,26522,41518,24034,11218,12366,32049,10592,23032,29768,2342,5526,34386,27684,46804,46804,27684,3676,7348,34773,2556,11004,22104,43505,11037,12058,28513,36221,20968,8912,8912,20968,17561,25636,46908,36401,15306,40077,34773,8688,8688,27972,13516,19976,31396,24828,42329,15092,9146,34274,44805,25494,34026,24120,29246,40001,41725,44238,5608,29948,6500,28345,19264,17420,33016,4040,32473,4272,19140,14204,5324,22322,28341,15476,32013,34189,36637,6038,35392,21748,27344,21780,41249,39993,25660,9188,3584,1696,4314,31464,29070,20366,21390,21734,23798,36561,36793,38893,19308,39145,40633,40865,30249,21264,19748,21136,38401,42537,40265,26473,550,3050,4130,5378,22350,23422,33342,35669,36265,37601,16676,14948,39413,12368,27692,27736,30245,21588,35372,47049,4388,12424,27348,21760,33460,6384,20948,10304,27696,12084,32469,5738,20754,28517,39989,44529,44657,44709,45897,16112,17508,39017,41770,46725,27098,46301,1280,4428,41805,11128,3206,15333,19138,19898,26585,27066,33478,33749,36605,36653,38813,40570,42533,44665,2312,41569,21808,39197,39150,18844,36321,39985,8768,38257,29724,4024,16856,43805,45361,32558,45413,43217,42454,7622,28701,34650,34717,35742,36522,38397,32045,10380,13360,25060,25996,27954,24328,42013,18212,23236,27542,45409,39524,12476,45128,6208,620,21624,12056,9180,32774,41845,45405,24276,43298,47333,8498,32697,33789,34333,34473,42625,44825,46757,3644,22700,14972,33296,43409,39740,42325,2068,26573,20718,26685,42621,29284,39005,9018,25868,13020,13816,8168,32041,33546,42617,3337,11116,26353,18586,21000,2912,19176,35729,37645,1816,37562,38077,44585,40050,46250,23904,16232,19304,36901,8920,32418,14672,3980,6996,8236,41265,21580,23804,18260,18260,13344,10764,46401,4012,8612,31328,32557,31873,38965,10936,40073,41797,44853,40069,43209,32848,15616,6016,17192,38497,8500,29912,39805,27868,19680,10124,20098,35681,26036,18168,26056,18260,29044,39234,8078,35677,41677,45929,3896,40005,5624,10528,25700,38597,36834,3378,28781,5860,27340,32912,6408,20604,38441,12664,19032,33028,28840,24962,33593,23908,26092,16758,860,8704,32729,37637,40065,43889,8740,1132,21628,18840,22341,45401,28526,8172,37878,1906,37593,41961,43673,6896,5380,534,16220,39977,41557,37316,16546,35473,8512,19116,17188,38674,1890,3308,40945,39109,546,12720,28265,28277,35352,41553,43705,33332,16928,46481,5754,40061,45397,46037,34229,34557,33785,14700,24514,26574,27386,27682,35725,41233,47409,13676,2992,6752,29880,5060,38277,27386,11029,12724,4420,22842,5960,32302,44961,17064,38642,41717,8888,37397,8028,40057,16516,38773,19628,5560,32033,45394,27524,26713,29932,45801,46517,28793,1906,9184,12804,33781,41173,7320,10264,47173,13820,11608,5316,39590,8510,34866,47129,17640,20008,6058,10642,15852,7610,9618,15578,20594,21310,28633,32029,32289,38385,38701,42317,42321,44145,33080,44417,45389,43989,23768,18224,34932,13212,6672,12124,27570,3306,4090,14938,19854,26986,31893,33777,40781,43621,44549,44757,21632,3556,8096,42613,15400,692,3104,7600,14424,35721,22968,23828,14468,22624,14856,6412,4944,40053,8188,6496,10884,35717,5300,45048,32273,24684,314,3742,4230,5814,8834,13606,16926,17550,19602,23314,28274,32769,34138,35713,36230,36338,39522,39910,40045,40981,41629,42609,44265,46050,47361,47209,9584,3998,18216,23048,13896,2400,29884,7116,31680,9832,14428,39736,40693,1516,5676,8152,45385,38533,1584,12444,2432,1736,27602,32773,40049,9076,4120,9113,23414,2928,20524,38926,45381,828,44973,25908,25904,1224,35709,22502,5422,17574,24357,30265,32490,41989,42605,47193,7084,34469,1692,10900,7976,32017,6380,3932,33773,286,6570,13216,23348,26454,30801,20784,4320,17448,12448,25668,21108,5040,23984,46766,20932,38886,42313,34641,27102,1184,15180,23252,40041,45262,47697,41709,13824,15317,13824,14472,30489,42601,16732,11688,2174,4433,11062,16814,17124,29678,38553,42597,43602,45206,46485,47181,47833,38249,27932,14216,20736,20888,18908,22704,38109,18796,36897,11688,14796,12716,26694,37434,20980,16650,22269,26681,27950,33218,41881,42549,43429,43590,44073,44269,46273,45134,10776,4872,46677,21260,8788,27668,41693,27642,45881,15706,21660,23580,16852,22664,4016,18632,27558,33769,6616,6322,8702,30554,30838,35194,36293,41370,42593,43629,45981,19396,7032,25928,14476,8552,3056,24569,39878,40953,40970,35673,8916,4536,31332,21446,24530,26389,27234,28486,29830,37613,37618,37766,39997,44097,44114,44410,44749,45757,47265,19801,28593,43257,1252,4076,10668,42034,32009,21812,41897,46041,45893,16672,45185,19592,19092,30710,42545,7152,16324,19797,24280,30044,3900,41625,33649,30777,46678,12100,32005,38997,45357,47341,2744,44953,24621,37609,23386,42541,44045,43010,15896,2996,14564,26096,2976,36570,38422,40037,41577,47509,11222,13828,20676,4726,8074,18014,19846,20138,21422,22894,27566,30261,33597,34517,39377,40722,42402,43594,44745,45377,47205,27872,27024,34354,35705,20676,24597,33765,2684,42589,30253,26840,9802,30257,18228,39781,23900,35701,31360,3700,25872,36137,42585,13828,10524,44305,6468,39149,23556,41009,7772,42293,42581,13004,21864,34565,10420,11932,24880,5420,5356,27832,43761,32397,38713,4472,13244,28357,29772,19372,25748,21596,19648,36141,5116,31412,1932,19938,22213,24858,32026,36441,37110,38333,41338,41985,42577,46297,46409,13872,45373,15004,38817,17772,34477,37633,8708,16780,3680,32565,1628,9109,32477,15304,40033,25696,40029,28872,35188,3060,16490,37629,38733,34254,34541,41829,45369,26256,21636,27688,22024,12360,2276,26234,35128,3698,19881,28038,30217,37393,40025,47710,17296,33224,47945,28260,24557,10748,7496,10492,11512,15220,37901,12280,47389,25368,39592,28705,44957,20680,32021,40021,5424,47405,20680,42573,45189,35666,23584,6042,7377,9668,15046,21102,34745,38274,35376,9588,14492,39801,8684,25504,22580,19726,40017,9592,18516,44969,14940,32689,3874,28349,42569,14944,28353,13348,17478,3490,5078,8946,19502,24126,24970,25162,28761,30633,32930,37625,39206,41053,41145,41533,42565,43917,44158,44641,44769,45194,31644,21664,31756,34685,20788,33761,3580,23980,3792,25460,7148,9904,9960,12668,25672,12596,12688,13928,17700,20776,18492,47553,13105,40905,27614,41765,21332,2134,45365,19980,45809,42561,4156,14064,33757,36857,29808,26565,35697,36742,14372,38261,8224,31616,9908,36976,12036,30594,43925,18868,21252,4020,31684,8240,38785,43665,14238,25206,26698,35693,40013,16504,12920,32562,13220,48069,33032,19332,43541,26605,27238,36693,38254,42557,46133,47513,15164,35689,47397,20960,30241,21336,41282,41465,7626,8418,26521,41517,24032,11216,12364,2340,34385,6654,37621,40009,9105,29048,17644,5320,32954,35685,10052,11124,37597,46761,17428,2334,21584,3832,732,42553,41813,20328,25186,12072,17068,21256,23948,43401,19260,7324,9302,37585,11290,14290,19806,21150,25634,26526,30382,32761,48033,23988,22724,11200,28493,16176,10780,32261,19632,5900,15556,10792,22544,21640,47000,18964,9500,43685,3684,5430,10368,33745,10864,21752,48021,35661,35657,26657,10856,5572,29532,47830,32509,37438,9768,8018,18432,39981,28337,19072,42529,5360,34873,45353,16536,4876,22173,46221,43753,7156,17304,35266,29074,28641,34313,9284,8372,31742,32641,19268,44101,16872,45349,18430,42525,39013,8580,7806,8334,13056,33741,35866,37581,38529,39973,42254,18376,12736,36493,10512,20856,19312,11800,36345,2380,14376,3240,23256,33737,42521,16628,6020,31774,32001,15480,22076,38117,24566,38613,38881,23168,9680,17573,47153,6336,11420,29388,41406,21528,45413,43217,28701,34717,38397,13360,32045,10380,25060,25996,24328,42013,18212,23236,45409,39524,12476,620,45128,6208,21624,12056,9180,41845,45405,24276,47333,32697,33789,34333,34473,42625,44825,46757,22700,43409,3644,14972,33296,39740,42325,2068,26573,26685,42621,25868,13020,13816,8168,32041,42617,3337,11116,26353,21000,2912,19176,35729,37645,1816,38077,44585,3980,6996,8236,41265,21580,23804,10764,46401,4012,8612,31328,32557,31873,38965,10936,40073,41797,40069,43209,6016,32848,15616,17192,29912,39805,27868,19680,10124,29044,23578,9740,28781,27340,5860,32912,6408,20604,38441,12664,19032,41621,28840,17324,9740,37641,8704,860,32729,37637,40065,43889,8740,21628,1132,18840,22341,45401,8172,32333,6296,46002,288,288,40061,45397,46037,34229,34557,33785,14700,35725,41233,47409,2992,6752,13676,29880,5060,38277,11029,12724,4420,5960,44961,17064,41717,8888,37397,8028,19628,40057,32033,27524,26713,29932,45801,10374,28793,9184,12804,13300,15472,33781,41173,11120,7320,10264,47173,13820,11608,5316,17640,47129,20008,15852,28633,32029,32289,38385,38701,42317,42321,44145,23768,18224,45389,43989,33080,44417,34932,20296,13212,6672,12124,23896,44985,44985,31893,33777,40781,43621,44549,44757,692,21632,14424,32273,3556,15400,10884,4944,5300,35721,22968,6412,40053,6496,8096,42613,35717,3104,14468,23828,22624,14856,8188,45048,7600,24684,32769,35713,40045,40981,41629,42609,44265,47361,8152,12444,9113,9584,47209,23048,13896,31680,40693,45385,7116,9832,14428,18216,2400,29884,5676,1584,2432,39736,1516,38533,1736,32773,40049,9076,4120,2928,45381,25904,25908,828,44973,1224,35709,24357,30265,41989,42605,47193,7084,34469,1692,3932,33773,13216,23348,30801,21108,4320,17448,12448,25668,20784,8622,14622,16930,47006,47014,11760,34641,1184,15180,23252,40041,47697,41709,13824,15317,14472,30489,42601,16732,4433,17124,38553,42597,46485,47181,47833,22704,27932,14796,36897,11688,20736,38249,14216,38109,20888,18908,18796,12716,8788,27668,7328,41693,45881,21660,16852,23580,4016,18632,33769,6616,36293,42593,43629,45981,7032,19396,14476,8552,3056,25928,40037,30261,33597,34517,39377,44745,45377,47205,30257,27024,42585,21864,24597,2684,26840,27872,18228,36137,33765,31360,41009,39781,42589,23900,3700,11932,35705,20676,30253,35701,13828,10524,6468,13004,34565,44305,23556,39149,7772,42293,42581,25872,10420,5420,24880,5356,27832,43761,38713,4472,13244,28357,36141,19372,25748,31412,21596,29772,19648,5116,1932,22213,36441,38333,41985,42577,46297,46409,13872,3680,34477,15004,37633,16780,38817,45373,17772,8708,32565,1628,9109,40033,25696,40029,7776,7776,28872,35188,5408,5408,3060,37629,38733,8744,34541,41829,45369,21636,27688,22024,26256,2276,12360,19881,30217,37393,40025,24557,47945,17296,33224,28260,5302,14474,21470,25702,25906,26178,27842,28074,28078,28082,29874,12338,16706,18906,21174,21418,23558,28094,37318,12326,18870,19114,24118,20680,32021,40021,5424,47405,42573,45189,7377,9668,34745,35376,14492,39801,9588,8684,25504,22580,40017,9592,18516,32689,44969,14940,28353,28349,42569,14944,28761,30633,37625,41053,41145,41533,42565,43917,44641,44769,18492,21332,12688,13105,21664,31756,34685,33761,7148,20788,23980,9904,13928,47553,31644,3580,3792,25460,25672,9960,12668,12596,45365,42561,33757,36857,17700,20776,40905,41765,45809,19980,4156,14064,29808,26565,35697,14372,8224,9908,38261,31616,36976,12036,43925,18868,21252,4020,31684,8240,38785,43665,35693,16504,40013,12920,13220,584,19332,43541,26605,36693,42557,46133,47513,15164,35689,47397,20960,21336,41465,26521,41517,24032,11216,12364,2340,34385,37621,40009,9105,5320,29048,17644,35685,11124,10052,2932,21584,3832,732,42553,41813,20328,21256,23948,43401,19260,7324,3684,45361,29284,39005,23904,19304,36901,16232,8920,14672,44853,38497,35681,26036,18168,26056,18260,35677,41677,45929,40005,5624,25700,10528,38597,3896,13060,33593,23908,26092,17188,28277,16516,38773,5560,46517,24120,40001,41725,6500,4040,29948,19264,4272,19140,17420,33016,5608,32473,28345,14204,20524,10900,7976,32017,6380,5324,28341,15476,32013,34189,36637,27344,35392,21748,21780,20980,22269,26681,41881,42549,43429,44073,44269,46273,10776,4872,21260,46677,24569,40953,35673,8916,31332,4536,26389,37613,39997,44097,44749,45757,47265,3900,28593,44045,2996,1252,32009,21812,19801,47341,10668,45893,15896,30044,41625,38997,43257,7152,30777,2744,44953,19592,19092,41897,42545,45357,37609,42541,4076,16672,16324,24621,45185,19797,24280,33649,12100,32005,14564,26096,2976,47509,41249,39993,9188,3584,25660,10368,32477,1696,31464,37605,36561,36793,38893,40265,19308,39145,40865,21136,21264,19748,40633,30249,42537,38401,26473,35669,36265,37601,12368,27736,27692,27696,16676,12424,33460,14948,39413,6384,30245,47049,20948,12084,32469,21588,35372,4388,27348,21760,10304,10748,28517,39989,44529,44657,45897,17508,39017,16112,44709,46725,46301,1280,4428,41805,11128,15333,26585,33749,36605,36653,38813,42533,44665,2312,41569,21808,44957,23584,18844,36321,39985,8768,38257,2480,2480,29724,4024,16856,30241,37597,46761,17428,12072,17068,33745,26657,5572,10856,43805,39981,46221,43753,7156,32001,15480,22076,23688,37593,41961,43673,5380,6896,16220,39977,41557,37316,35473,19116,8512,3308,23688,4476,40945,10864,21752,48021,1764,1764,35661,35657,39109,14206,37589,35352,12720,28265,41553,43705,16928,33332,46481,5836,8500,23984,5040,18506,47369,20932,42313,44805,7496,41577,29532,31540,10492,32509,11512,39197,15220,37901,39309,23504,12280,7940,47389,25368,37585,32761,48033,15556,11200,28493,32261,22724,18964,16176,10780,5900,21640,47000,23988,43685,19632,10792,22544,9500,17300,39269,17300,18432,28337,42529,19072,5360,34873,45353,16536,4876,22173,17304,28641,34313,8372,32641,44101,19268,16872,45349,42525,39013,8580,13056,33741,37581,38529,39973,36345,3240,23256,36493,10512,2380,18376,20856,11800,12736,14376,19312,33737,42521,16628,6020,16860,38117,25372,38613,38881,23168,9680,47153,11420,29388,6336,17573,1898,4948,12808,34889,34889,23268,31690,8616,12672,8302,39732,33298,9856,45345,23808,37577,13064,19426,31156,12902,19474,19530,7944,7836,22628,3540,14148,39290,14028,46661,19793,14240,7692,1300,5358,27428,7836,812,9288,47970,10872,12076,33589,10232,20528,20528,21836,1964,34377,33733,36926,38573,10464,192,17896,31460,29720,22358,23522,33526,47854,27876,10486,2840,39177,10128,10128,27876,22004,6556,39969,21110,2840,39177,864,8670,14816,17008,17008,14394,39398,19130,33236,39452,24688,39452,24688,3108,32709,32709,44729,43377,24244,1186,3016,1948,22530,23588,5064,2856,23588,5064,2856,35653,13388,6654,37622,40010,22246,33729,42866,43646,25168,25168,21756,31448,20892,20892,4418,14202,20002,23812,23812,388,32673,38137,39965,39965,36158,12500,712,39528,3578,21340,27698,23912,23912,25236,41010,5508,13224,46105,17172,17172,13142,22262,24422,24526,26634,26730,26758,28574,28802,30534,30842,32526,34318,34870,34882,34902,40870,41778,44261,44534,44918,45478,46066,46774,36929,41485,41909,44505,45997,36929,41485,41909,44505,45997,35649,20406,26590,5769,23592,15208,1572,632,37573,20608,29440,20608,29440,14360,30749,30749,19036,28521,21900,28521,21900,10240,7016,7016,4680,15498,47962,28096,27018,45050,33585,41101,34161,35645,12196,34317,34317,26844,17776,46017,46017,3872,3872,44273,39101,13832,31997,14616,13794,21024,21024,31468,13832,9370,25876,25876,36026,16156,19778,23770,31522,31838,27212,39961,22884,848,23052,7840,13782,18268,23076,7358,1016,17140,34369,38834,13794,46745,1840,26040,23916,13782,10740,29952,19984,8584,26722,14878,31696,31696,45341,30322,9938,26349,35641,29812,32864,32868,46369,46369,14580,44345,3216,46018,8748,33725,2092,32594,7466,7470,9270,9322,24894,32962,35114,38598,41306,16876,16876,23120,28984,22149,9106,29050,17646,5322,11690,35152,43509,43509,5054,12034,35637,33336,19168,5781,32954,35686,10054,11126,19636,44257,11956,46073,41833,41833,4820,19532,24060,45337,3464,15776,33248,38945,44569,24332,8842,25564,44589,18226,5252,44013,20728,1136,17966,18400,10450,1372,39957,22281,25612,24457,24457,22108,30793,30793,13892,13892,23388,20452,31660,8808,8808,30622,34545,31420,20684,34181,25384,16008,20684,34181,31420,25384,16008,35633,45590,2108,2108,44817,47973,47973,18044,30754,43873,42256,37188,14860,42010,40973,30421,30421,7510,23376,13898,2012,27384,23076,27384,19536,25708,20456,872,23346,31776,7004,13480,19640,13480,19640,39748,7188,11008,19120,47729,9342,19504,3844,16474,17512,43793,1060,16180,16180,9430,11636,1496,18048,25154,6884,16782,21262,42,4670,7706,13598,13618,20386,13680,39482,6212,6212,5268,8032,8032,31296,42136,48065,29734,12418,35050,40353,44713,46593,31648,12104,44581,37389,5884,25492,9016,14236,12560,31648,12104,8924,29922,31036,29052,31036,29052,5724,6480,35312,44581,29836,35629,37389,25512,14496,14496,5884,9016,14236,25492,14820,26044,34157,39354,42517,25516,34992,3848,20640,7468,9216,20640,25516,34992,3848,7468,9216,12452,33721,33721,11012,30128,14432,36834,47649,10712,17488,47665,9218,11170,15430,17698,28874,2280,23648,2280,23648,35044,47002,28100,28100,20268,20268,20988,18264,24506,4572,17284,34341,636,33717,8956,312,13740,8956,4572,17284,34341,13740,636,33717,16376,312,1074,1960,26848,43006,1960,2456,6024,27644,42513,7980,24573,45333,28988,30657,33713,44954,2016,30948,8944,572,19988,2016,30948,8944,572,19988,14824,42288,24336,26328,36161,37598,46762,17430,2334,21586,3834,734,1880,3302,18264,22632,1648,28573,28573,36517,19769,32541,31993,35244,18520,18520,16632,26208,28128,5364,30145,33488,10678,31889,19386,7774,11614,14568,14568,5598,8914,12782,12794,14874,14994,19378,21742,29798,12754,19406,21766,10796,14930,19362,21750,26070,16898,30132,3180,28549,640,6678,42509,28354,16528,42554,2178,2916,28502,10674,7840,37454,19484,3630,4880,8598,31885,26144,13068,24340,39953,44213,23340,23340,21994,28876,17836,29392,17836,29392,43289,41814,3040,39949,24,24,39949,33480,17308,26272,21670,10716,41573,10716,41573,22258,17176,3924,43497,19488,29842,31780,27606,30641,31040,4344,42294,3228,12618,19336,42505,188,8774,24526,14536,37328,6160,20330,25186,12108,17380,39945,47149,15136,31989,6456,6456,28333,28333,14494,19752,19752,33709,45329,7780,20048,18268,45817,46041,378,33560,15307,46810,7900,35625,4445,36189,36189,25436,39265,41353,20894,26385,45156,12074,17070,12600,14212,14212,12600,42140,18132,18132,22858,38014,18360,37385,45181,42309,45181,42309,36681,7176,3468,15329,26998,10108,26733,25288,25288,17312,34201,11292,9452,9396,11292,9452,9396,22582,24980,8294,18966,34742,19756,20192,6388,10596,41154,46637,15960,44837,2816,18556,33705,33705,3634,4838,4084,42501,39580,12372,27270,20400,20400,11042,18064,43937,13008,32916,10398,2560,1284,2688,2560,7444,13304,7444,13304,7120,1284,22972,2692,6188,11368,1972,29288,22912,6756,4662,5018,6050,9570,11874,15762,25418,29498,30286,31342,32186,33450,35458,37554,38938,42670,45290,46782,47094,4494,11386,37569,14890,26946,40805,1656,27432,27432,10056,12200,28329,42498,27952,29732,32130,3756,3756,27952,29732,24172,15168,4764,13932,21840,11252,24264,17452,6720,17452,6720,22812,30874,26920,4684,29216,33484,3020,4070,3224,7180,13744,14000,45774,11804,21258,28148,23950,43402,19262,14894,20062,43982,3486,3894,6466,7638,13574,16102,25542,29554,30514,33454,33538,34102,36854,39906,40058,40122,42074,42474,43178,47902,11500,41017,11500,38209,27436,7048,33581,33581,9596,14828,21668,14828,21668,33228,5212,7304,19890,6304,20892,20892,20792,24768,40993,10784,41021,28180,6820,24692,13602,35469,21298,36757,10600,41766,47198,6696,45833,7326,28012,14388,12428,34666,29396,216,13394,45861,43634,7036,31881,10672,7036,10672,31881,28590,37565,43585,23124,19889,19889,22636,14392,39397,22636,14392,39397,3772,4364,22028,38754,41921,42493,43226,20612,9056,1552,29444,39941,28326,17426,23772,35112,6576,35112,22145,22145,36581,41162,42582,7800,7800,17850,25132,25132,21592,28705,7696,9302,37586,47302,896,25570,29642,2336,47418,12604,8330,23128,27440,34250,11232,43553,3648,46960,39258,19258,14832,36541,36541,3136,33701,466,47401,16432,31334,30237,20616,20616,37296,17092,28441,28441,42485,42485,47201,11900,6428,28709,28709,26578,3112,9098,26630,28426,28638,30729,32589,33902,36826,36906,41226,44085,44233,44922,44994,46330,38465,44910,44997,28749,36877,34409,44937,37749,41153,39381,47941,38465,44997,37749,41153,39381,28749,36877,34409,44937,47941,15524,14256,29220,18260,18260,17456,11290,14290,19806,21150,25634,26526,30382,32762,44846,48034,23990,22726,11202,28494,16178,10782,32262,19634,5902,15558,10794,22546,21642,47002,18966,9502,43686,7361,13368,14114,24622,28753,47782,27740,27740,27148,37610,13802,23080,23132,16988,46442,7848,27524,3492,8410,30233,33974,45325,42489,28541,44917,44917,14080,10652,34193,23992,23080,13802,17128,16596,3686,21816,25752,41745,2046,13824,11688,13828,20676,15304,10536,10540,9788,20680,6348,24609,2278,11946,13006,34625,38689,31985,39070,3562,6222,13814,13838,18246,20666,23066,29462,38689,31985,32662,36422,36622,43782,46278,40478,3548,38593,36980,7408,24609,16636,43229,45954,1902,38725,33240,31400,10972,38905,1914,30229,17840,6864,35621,15070,39786,39222,43389,24176,10268,9000,22456,46912,25136,33697,9768,15478,22514,30878,14540,29400,20938,43866,8404,25774,5256,6824,40862,42280,24344,21952,9078,547,37562,11504,13036,1716,18136,7520,34169,21268,7370,24156,15452,41713,1710,4526,5938,15110,16170,19786,19850,20706,27858,30182,30530,33582,33786,37398,37466,39430,40154,40290,42310,43318,44646,45218,45350,47262,47558,47850,10604,10336,26617,21532,3140,33577,34222,7412,11130,15370,24686,26794,41513,5430,3652,37186,15964,21772,8460,23260,14272,2048,7351,43561,34397,34397,43382,21190,31828,39752,2950,30601,3384,8628,32445,3242,3682,15074,20842,21862,21866,32274,13113,6400,6400,20196,20196,48049,18380,18380,11296,35961,29560,16006,26248,9464,26160,23910,42486,29292,23360,11960,41245,30665,31981,33694,20796,10370,21334,20118,24806,26950,28954,34958,39937,44105,44105,33689,5576,23266,15311,21084,33376,33376,17780,108,15308,15308,4976,44893,41729,6446,8202,30306,36870,2968,44222,42481,19272,39644,10008,9912,29056,33685,9742,35842,25308,25308,25308,25308,41938,21272,16784,3184,4184,2406,2776,26852,3878,19861,19861,26381,8976,8976,27836,17096,28665,42477,36945,36945,41757,30225,30225,28321,31977,36365,7556,18052,18052,22916,22916,4188,26228,12494,38577,34578,25496,6548,29908,4028,12518,12526,4122,23722,24389,33746,22698,25550,9114,6900,9468,16200,16200,35617,8560,8560,12366,16718,9600,45845,19444,18296,29496,29496,44449,44449,26426,4340,4340,25172,22141,22066,25376,39322,18300,41809,10866,21754,48022,6392,8158,35613,21276,716,30984,31512,20688,20688,26378,35662,23276,35658,26658,10858,5574,30008,10710,39933,11692,11692,1768,510,546,1226,1954,2098,2122,2134,2162,2166,2614,4930,6238,6842,7938,8278,8286,8422,8562,9594,9710,10198,10230,10498,11514,11606,11878,11882,13694,13886,14246,14558,14674,15798,16062,16266,17146,19062,20102,22926,23302,25370,26406,26542,27254,29478,33194,33798,34270,35582,47886,3910,8294,7100,13836,13836,7100,62,41941,1804,1804,1304,15660,35440,252,6080,6080,33681,42994,8294,936,38425,43973,27444,5664,26240,23816,31688,10676,10676,26240,23816,31688,3920,3920,35609,4256,16224,16224,26000,40941,40941,34522,16116,13900,5088,8324,13900,5088,8324,47317,39797,10216,45901,35605,24928,12916,43306,3024,24932,25098,14128,14128,29500,37116,13876,16006,37557,18272,23094,29494,33186,35268,74,35601,45925,41737,15314,39612,30024,36381,36381,39073,13072,16550,21042,23402,25578,45998,4032,33677,39929,3616,3616,1528,15036,27108,20678,31732,37553,42473,37553,42473,23386,25642,41653,44309,31364,20200,4494,9222,9502,11386,13530,20042,20486,29190,6438,14154,16346,26478,25300,23762,14676,29148,20120,22920,26470,26938,34998,37332,35332,11716,35332,11716,32566,4608,13526,25300,16902,12692,16012,16012,7098,706,22137,30054,18272,17216,7008,1912,1912,664,17546,26593,26593,18560,18560,30426,12008,38393,13776,16904,21216,21216,16904,7278,28216,2956,18734,41457,25616,15572,41690,45321,2152,10308,4966,17328,12520,4980,45794,14704,29534,47830,14010,16290,41117,44633,36589,6396,32510,23136,43314,35597,19492,24884,38834,32958,47997,32529,32529,29520,29520,38809,38809,36233,34078,11057,11062,15313,11034,33569,33270,35274,25676,25676,39925,43797,10680,21392,10680,21392,44881,16054,7732,47825,7732,47825,29504,42469,19004,10560,30565,30577,30577,37549,38837,38837,24558,18968,27840,18968,27840,26597,26597,16386,34638,8448,31188,20946,574,1934,3354,3358,4466,5822,7402,9170,11074,11102,11106,19942,24638,26802,26806,26858,27014,28386,28,1930,9190,32838,288,14620,288,14620,5362,6960,31368,31368,11057,45317,26924,19096,31372,42465,14584,22816,25476,21484,15064,23652,26148,20532,38653,15404,20532,38653,15404,37336,5734,11138,23258,37026,39966,41294,41349,43702,964,25240,29404,6084,39532,18056,23508,28844,26749,40778,34665,40705,352,15900,15325,44369,28317,31877,31044,9920,35220,23596,19008,30850,25140,14596,9192,15932,15780,23952,26984,36229,27232,19724,5428,40861,964,18496,7948,29404,6084,39532,25880,23508,28844,26749,34665,14480,25240,18056,352,15325,28317,35220,14596,15932,15780,40705,9920,23952,27232,15900,8100,7092,23596,3064,44369,31877,46237,46237,31044,35593,12816,19008,25140,9192,42733,42733,1858,26984,36229,19724,5428,38177,46916,40861,12772,30141,38266,26589,26589,26598,13696,12524,13696,12524,44102,16120,3620,23444,10942,45313,39301,41906,10340,12568,23744,29448,23440,16896,27352,29448,23440,23744,16896,27352,16120,3620,15620,23444,6452,32745,29736,32745,6676,25640,6676,25640,39921,29018,5644,19765,1444,42146,8792,24617,24617,29776,5384,22233,22233,8892,15313,13125,30853,30853,33569,14132,12190,26645,6164,6164,38969,21396,14190,42461,29244,15576,29244,15576,1415,5564,2564,44621,44621,33673,33673,26602,26212,23140,20758,13836,13836,12456,33448,33452,33448,33452,14708,11132,792,31973,15736,512,1412,1412,1412,1412,14900,26674,41537,33540,33540,37545,8632,16328,40881,10254,12230,39776,26332,48009,11612,11612,3544,46722,11300,11300,22254,34924,5004,30952,19508,18532,32510,44165,44785,38930,36285,41505,30674,15314,23156,3704,45914,11978,47297,30537,44165,45309,7040,6458,31969,5328,5612,6560,1940,17012,30609,14084,44785,23292,36285,24514,32609,37541,21436,9836,34234,5148,30330,26988,47693,2436,2436,9448,35589,35585,31622,18140,18140,15974,37381,21344,164,11718,45366,2284,2284,9684,31965,41505,3690,45837,20860,27516,45837,20860,27516,3144,23368,42457,9386,18676,46629,46629,17529,4688,13748,4688,13748,39917,26373,26373,6520,17992,24144,42454,35782,32353,26366,16124,6700,18848,25712,1140,4884,10312,10312,23156,37080,18848,4692,9366,316,549,4862,11846,548,29348,548,548,29348,548,38985,24498,2020,9504,9504,2020,3472,34996,37164,3472,34996,11904,13544,29152,34406,8776,3148,26892,6416,30501,24088,96,1077,1076,1076,42449,1772,36809,34566,25834,28070,20620,29726,17784,36237,19440,37438,36237,19440,3312,35126,5840,29114,33040,26100,36261,29060,6300,45177,7308,4626,10532,26369,26369,21140,32277,20864,20864,27880,28434,18172,291,4074,25304,25304,26553,4480,40961,6952,5592,11616,3514,34413,22056,622,10166,10478,12134,18654,23326,37136,11156,37136,11156,9020,37537,25244,1079,7604,25304,25304,45173,35426,15978,23056,551,19767,25308,30221,43637,25912,31588,12380,25716,37533,10608,26336,21800,24350,44625,12228,12228,44501,44501,37240,21984,21984,4604,6028,9742,16298,4144,33564,16332,27776,10656,14952,39862,6724,23414,8610,28565,42049,22888,22888,4576,26104,228,8142,18482,20866,2398,4192,36357,10612,33669,10612,33669,36357,7560,26365,7560,26365,28578,44,44,30052,21844,30052,46641,35581,35581,21626,31874,9770,13840,13840,14534,21254,34354,11918,2960,9886,14922,47874,2194,8442,1906,12218,18750,26260,16542,37510,11350,11610,11626,13742,18198,18210,20590,20598,22798,27384,27384,11584,11584,7318,15096,18436,8320,8018,18434,46398,27152,2860,16444,4696,15040,39793,44774,22786,16948,24092,45797,15624,28132,32742,12892,5704,5704,13076,31868,30028,39456,39460,33252,24008,7212,37493,10190,8364,32886,34986,40206,41329,23920,41061,23920,41061,38213,38481,37529,37244,21440,28313,25312,12086,31961,36314,24549,5876,24549,5876,36433,11174,44741,25540,10200,46218,19208,35048,19208,35048,25540,26345,11696,5688,11640,11640,19992,11644,43686,8536,8536,21868,11982,5182,24462,9612,7142,36817,25062,35190,16486,18706,5198,22432,31746,18842,2186,36098,21202,21210,23542,16010,19982,13984,25084,29408,18562,2914,19862,39632,25166,12058,6446,6438,14154,16346,11136,3514,16016,39409,14004,26614,3626,25144,9612,11508,9860,27160,15712,25422,39982,40566,26709,10882,24716,25038,29174,29178,47645,1532,23148,13844,42073,42073,1618,2930,8414,33774,42738,41437,23180,45810,11136,28010,17332,4240,36817,22432,11372,24832,4372,24036,29408,13520,16016,14004,47734,4888,35577,17656,37192,2696,2696,14352,1386,28338,47545,19074,42530,5362,1956,22618,2372,32669,21988,21988,42441,39246,380,380,14320,15508,31404,25520,21502,23782,29870,15740,20292,18262,36257,24696,29296,26992,15140,39596,7136,7136,33665,30213,31424,31424,33665,44517,37340,39913,23144,14544,23084,29182,33794,42542,42562,43410,44046,45301,45305,45662,23204,25680,37256,7844,44289,18384,31852,16020,25816,47949,10422,46753,8174,29266,39662,13490,13494,18176,16680,26581,31957,4098,16874,45350,20536,34273,36521,39909,26232,44910,34986,36313,25680,7844,44289,22708,31852,25816,46753,16640,7476,47821,37256,18384,16020,16680,36313,12776,12896,47949,19316,2864,28721,46257,9804,38490,18176,30084,12836,12836,25664,46505,26581,31957,35292,16564,19760,21144,21280,20536,36521,39909,26232,34273,44845,44845,28309,32330,10928,45088,36841,13980,47586,13980,40733,35296,22924,13984,22924,754,14798,45297,18954,6904,33260,26856,6904,33260,42437,36181,45044,26856,24936,36325,4384,23778,47993,15722,38157,16186,25084,2980,15716,29580,47942,39676,29084,13228,2678,3586,13918,46808,46808,41977,39632,45293,1188,40833,31822,37346,39600,16394,28850,21600,20324,37525,24284,2062,7854,33202,11358,13510,15734,25078,9458,31282,31290,21028,35200,17872,15658,20290,22742,43877,21348,30076,12924,12924,7160,39688,39409,42433,46109,34241,13848,45289,39905,45289,39905,34830,9508,4644,33544,33544,20558,6032,24772,6032,24772,25018,27166,30209,5844,9236,9236,6950,43010,44597,15664,16360,15664,16360,19340,3400,39317,39724,39317,39724,46018,4404,40793,28164,300,29186,17912,17912,9358,11334,38201,42429,46165,46165,26860,14136,11696,23280,13700,19704,45285,12252,22526,39901,46145,33044,980,30546,28104,31946,39897,19996,39429,19996,39429,26276,8036,7355,75,28710,39070,41086,41565,46318,36626,3904,22133,22133,7266,28302,35710,47246,47962,7312,5932,7312,5932,15670,47277,2724,39680,43921,13040,13040,22313,9964,22313,25986,3152,30072,16722,16568,37521,34425,5706,37168,46980,46980,16834,39097,10442,25602,31478,36298,668,13704,13704,42085,46325,16160,27452,16160,27452,16024,39789,39789,4368,44349,34874,45354,16538,1092,1092,18664,42425,20092,24700,4878,22174,45281,45281,33056,47793,12,72,72,548,72,72,548,12,72,72,548,72,72,548,34525,7524,5936,7524,5936,46222,41541,43754,7158,6250,8086,9926,23226,12812,28797,28797,1154,1166,1538,3638,4354,6294,8110,11866,16202,27458,12,72,72,548,72,72,548,33753,11934,13484,12,72,72,548,72,72,548,12,72,72,548,72,72,548,39022,4212,9762,15986,12020,16788,1448,19376,19376,45277,31953,29696,17525,33850,18500,25316,5708,5708,1388,24278,14800,27216,25088,11158,20010,22438,22450,32862,34930,34934,45014,576,15418,15144,24594,32218,35430,44058,36554,6088,6092,8968,30525,30529,30525,30529,5762,22982,34462,28928,15566,37489,37489,11034,33570,6504,27578,18588,4580,34537,32426,17466,41421,9512,9512,18304,16666,18718,43765,47326,22548,16348,13548,25020,8992,7000,4158,17306,6168,11588,9196,2264,76,1150,380,380,380,380,9840,6246,7894,9818,9822,16094,18334,18338,27454,22668,15544,33152,24180,22976,20000,22976,20000,15898,31326,11344,11344,9604,5680,22130,9242,38245,39648,47045,27354,25440,19652,7448,41257,20812,11648,32982,28992,17704,374,35156,16128,26864,19034,11592,47489,1286,1694,5318,5322,1254,14234,27726,29750,28505,3944,39893,18564,29714,17788,20460,17788,20460,35573,12012,5904,5904,12012,27156,27156,13134,44173,40525,41673,34661,39385,46049,22126,2052,36797,25148,44173,7164,40525,41673,37064,36984,34661,27346,14168,39385,432,24888,46049,21018,1384,14572,1384,5382,27648,28305,14904,13097,6636,3590,4810,6286,8162,35546,3602,4802,4814,7914,7930,7934,11778,13966,23178,34214,36102,224,11790,35266,37517,2998,16526,43577,48041,47041,2316,6956,16644,47041,6956,2316,33661,13308,33348,26928,35569,17926,16644,6648,12284,29074,38345,17394,30705,21804,39889,7784,18190,31858,45510,28230,11860,30956,7359,7356,7356,7356,4132,6908,14712,14712,6908,46377,26534,47913,19596,41149,22892,22892,6512,31949,6512,31949,36413,4796,35565,46413,400,14716,14720,33542,9400,26653,30581,43345,43345,28642,34314,27028,28673,7240,28673,7240,27028,7102,38493,38493,35561,42421,24940,33821,24940,33821,10284,4648,1580,19442,46405,42208,42208,30598,15528,33893,15528,33893,15484,24288,40853,20800,37513,40897,45273,43313,3708,20800,37513,43313,9798,29300,46665,31945,46665,31945,11984,40897,9200,4908,19789,38937,38937,19789,2112,38297,45273,13332,22297,35557,36306,36685,37490,38337,40750,41110,41113,42061,46149,47161,47549,9608,41645,15353,40789,26745,7700,41489,34833,38073,7904,20964,46984,42097,33500,42417,8540,35553,43581,38001,4744,5432,32545,27780,25092,32645,23336,9968,7612,16228,33048,45873,34789,48053,32470,46269,5964,39885,11720,23512,37829,5296,45269,12016,44989,46005,32413,47497,18060,44677,47381,19817,42405,30201,24537,34225,31937,24561,32393,47125,38838,26609,38853,33340,19898,33476,40570,38641,4228,23412,32489,45261,16648,45132,21444,42401,19500,32952,21148,18504,43645,7704,13524,35428,22129,8162,35545,40749,41109,45257,46385,15353,40789,38073,7904,20964,20692,2412,41093,46984,42097,37509,37509,40230,35553,43581,38001,4744,5432,32545,27780,20464,32645,3316,23336,7612,9608,41645,26745,7700,41489,34833,31160,33500,42417,9968,8540,25092,44989,7704,13524,40749,41109,18060,47381,42305,9976,39057,9024,16228,13312,33048,45873,34789,42413,48053,382,36769,13324,10180,4952,9204,21764,7096,1148,13324,1148,10180,4952,9204,21764,7096,14908,18364,37505,38973,44809,43649,38665,32553,36469,34741,41937,38973,44809,32553,34741,43649,38665,36469,41937,40801,44833,45821,46269,15068,15068,5964,34613,39885,32737,32737,11720,29816,23512,19873,21776,22297,37829,25884,5296,45269,45265,22314,24944,16932,25720,15272,23240,13080,12016,35116,37501,41761,46005,32413,47497,18276,18276,13129,30205,31941,32270,34657,34705,34785,36449,37497,39881,40677,43221,15580,18536,27356,7460,21284,39768,8104,22420,18460,34885,25404,7452,17844,17220,39877,21992,26996,39785,35424,24348,39768,22420,15580,27356,7460,21284,18460,34885,21992,8104,30136,22112,25404,7452,17844,17220,39877,26996,39785,18536,35424,24348,13708,46737,7736,7736,44677,19817,42409,42405,30201,26340,10684,32785,37653,41777,32785,37653,41777,24537,36369,34225,31937,42301,11016,13236,17648,24708,11140,20096,24561,46581,32393,43661,13232,30976,13236,24704,47125,17648,1288,8922,29064,10824,26609,35549,24708,11140,20096,38853,24352,38641,4228,23412,32489,45261,42401,19500,32952,4408,16648,45132,21444,33340,33476,18504,21148,43645,22265,15276,28269,9080,17516,38485,9208,39873,20012,22305,21904,25804,35428,7952,22129,8978,35545,45257,46385,23158,46157,46530,9808,16076,47969,9808,16076,42397,22672,20896,47969,29820,29820,37368,18232,15992,15992,6096,2084,35541,44933,20404,20404,42389,1884,31370,14066,2600,28932,9286,8374,31742,32642,54,19270,1412,44102,16874,45350,1412,14632,28996,10,3868,33758,3562,6222,13814,13838,18246,20666,23066,29462,3364,15986,13848,28880,32920,27284,44017,7848,38834,2650,22424,22424,2770,18144,14330,22428,10392,27512,29542,6006,20358,24758,42393,37485,28334,42385,22640,32286,23320,20540,30960,19344,18430,42526,39014,8582,436,33300,37481,22241,7806,8334,13058,33742,35866,37582,38530,39974,42254,28064,18378,12738,36494,10514,20858,19314,11802,36346,2382,14378,3242,23258,28064,40829,10288,37018,19990,33738,42522,16630,6022,528,26094,31774,32002,46101,15482,22078,35146,1164,1164,25808,4652,14484,8544,24712,24100,42232,42232,21932,45253,45253,16018,8928,29188,29188,11424,11424,14068,37477,6172,31244,42112,43138,27480,27480,13780,13780,25316,832,12060,45458,22060,13880,35537,11578,1700,29452,4892,4892,45100,22644,42160,2520,4674,34878,13780,13780,10326,23486,36858,6216,27088,46749,25392,25392,6216,30197,5184,33164,31624,14548,31624,14548,19144,1662,21154,24110,24114,26194,5824,6930,26706,34766,39410,45258,4441,25316,31048,45249,383,4210,39704,27386,26577,26577,3562,6222,13814,13838,18246,20666,23066,29462,16004,16004,18256,23084,206,16008,16008,16008,16008,4870,11502,28184,38118,46386,5616,5616,11027,21672,2984,11024,33657,19684,44762,17174,15784,7956,6100,45877,14648,36086,25248,20544,24148,23966,24385,39636,9514,8980,34221,8980,15346,34221,25252,41981,31336,24566,38614,38882,23170,9682,17574,47154,6338,11422,29390,18404,18404,33653,46988,40933,33156,20548,24152,23328,39869,23184,4896,4896,2700,18522,20732,16352,20732,16352,14162,37473,42381,7608,42381,7608,31252,9844,33504,13712,42377,42377,42373,15628,10084,11782,32425,32425,4700,2136,2136,14006,34002,37377,37377,47817,19172,30721,43625,22117,34737,44053,41397,41477,46558,30721,43625,22117,34737,44053,41397,41477,25176,30478,37220,37220,7228,34441,27468,1419,24184,35164,30858,47293,1416,1416,1416,7960,26377,26377,29564,46442,24188,17072,23600,19688,22225,24466,1416,1416,1416]`,
"rowCount": 12018
};
export const AREA_INDEX = {
"keys": `abruzzen
abruzzes
abruzzi
abruzzo
adige
adige
ag
agrigento
al
alessandria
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
benevento
bergamo
bg
bi
biella
bl
bn
bo
bologna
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
comer see
comer see
comersee
comersee
como
como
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
fg
fi
firenze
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
genova
germania
germany
giulia
go
gorizia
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
li
li
liechtenstein
liguria
ligurie
ligurien
livorno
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
macerata
maggiore
maggiore
maggiore
mailand
mantova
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
mi
milan
milano
mn
mo
modena
molise
monaco
monza brianza
monzabrianza
monzaedellabrianza
ms
mt
na
naples
napoles
napoli
neapel
no
novara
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
padova
palermo
parma
pavia
pc
pd
pe
penisola sorrentina
penisolasorrentina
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
pistoia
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
ravenna
rc
re
reggio calabria
reggio emilia
reggiocalabria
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
sa
salento
salento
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
schweiz
see
see
si
si
sicile
sicilia
sicily
siena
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
ta
taranto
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
treviso
trieste
ts
tuscany
tv
tyrol
tyrol
ud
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
venetien
veneto
venezia
venezia giulia
venice
venise
verbania
verbano cusio ossola
verbanocusioossola
vercelli
verona
versilia
vi
vibo valentia
vibovalentia
vicenza
viterbo
vr
vt
vv`,
"postings": `[0,0,0,0,66,138,83,80,87,84,516,136,136,66,136,136,408,408,410,91,88,114,475,74,472,72,472,72,72,472,74,474,99,48,48,247,244,95,92,232,96,96,100,103,511,508,508,107,104,522,522,111,138,108,112,112,4,4,4,112,516,116,120,124,127,131,128,119,123,135,132,136,136,147,140,306,144,143,115,139,151,116,148,8,8,386,152,12,12,434,156,308,432,432,286,160,164,168,159,163,218,175,515,208,420,172,408,248,248,546,155,195,179,410,176,260,176,260,176,262,180,520,412,520,412,408,408,520,520,187,184,524,524,524,188,183,167,192,486,171,519,516,116,136,456,116,136,456,264,390,16,16,16,16,199,512,512,196,458,219,207,200,204,215,211,208,208,208,208,203,212,216,216,223,523,520,520,140,520,520,520,20,20,20,20,220,20,412,142,458,494,140,456,492,138,212,227,224,516,516,22,231,228,235,232,66,527,524,434,239,236,243,308,126,142,240,524,28,28,110,146,8,12,191,524,176,260,140,456,492,124,140,312,476,484,312,176,260,140,456,492,124,140,312,312,476,484,176,260,140,456,492,124,140,312,476,484,312,176,260,140,456,492,124,140,312,476,484,312,192,244,248,252,24,24,263,259,256,260,267,531,528,28,28,28,264,271,268,32,32,32,32,255,275,4,272,276,314,478,486,296,280,36,36,232,542,36,284,284,288,307,279,535,295,432,432,292,299,296,296,283,303,300,40,532,304,304,304,287,291,311,308,308,308,308,315,312,319,316,316,316,412,412,68,323,422,320,314,486,508,412,331,324,328,332,336,355,327,351,308,308,340,344,344,348,343,359,352,98,44,44,44,356,360,367,375,364,368,48,335,372,532,532,532,532,344,363,347,48,48,339,371,383,376,380,387,391,384,388,384,384,388,540,540,379,395,392,396,30,522,403,399,407,400,400,18,18,400,404,540,411,144,256,408,540,540,52,52,434,52,434,52,412,416,512,178,262,423,539,56,56,56,420,424,56,536,536,536,536,543,414,431,428,310,432,66,136,432,136,251,248,427,415,435,432,432,64,136,64,136,512,419,512,512,439,436,443,414,440,444,250,512,512,459,451,448,60,60,60,455,447,114,452,64,64,456,64,64,64,64,64,64,64,64,456,460,464,467,60,463,66,138,471,468,68,68,346,479,547,72,456,136,420,72,456,420,498,136,72,472,108,144,72,472,108,144,72,472,72,472,74,474,492,428,476,544,544,544,544,487,491,484,483,480,480,76,76,76,76,480,22,480,480,484,484,484,488,492,272,503,496,496,500,504,495,507,499]`,
"rowCount": 137
};
