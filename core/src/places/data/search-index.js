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
asciano
asciano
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
bagni tabiano
bagni tivoli
bagnidilucca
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
baiadomizia
baiaelatina
baiano
baiasardinia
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
barberino mugello
barberino tavarnelle
barberino val elsa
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
capo vaticano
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
grotte san stefano
grottedicastro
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
ischia porto
ischiadicastro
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
lignano sabbiadoro
lignanopineta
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
marina altidona
marina andora
marina ardea tor san lorenzo
marina camerota
marina campo
marina campo
marina cantone
marina caronia
marina carrara
marina casal velino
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
marinadicamerota
marinadicampo
marinadicarrara
marinadigioiosaionica
marinadimassa
marinadipietrasanta
marinadipisa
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
noventa vicentina
noventadipiave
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
otto
ottobiano
ottone
oulx
oulx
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
passo tonale
passo treia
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
porto corsini
porto empedocle
porto empedocle
porto ercole
porto fuori
porto garibaldi
porto mantovano
porto marghera
porto morone
porto pino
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
portonovo
portopalo capo passero
portopalodicapopassero
portopiccolo
portopino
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
pumenengo
punta
punta ala
punta marina
punta raisi
punta sabbioni
puntaala
puntaldia
puntaraisi
puntasabbioni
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
sellagiudicarie
sellano
sellero
sellia
sellia marina
selliamarina
selva
selva
selva cadore
selva gardena
selva molini
selva montello
selva progno
selva val gardena
selvadeimolini
selvadicadore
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
silvi paese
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
stelvio
stelvio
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
torrecanne
torrecuso
torredarese
torredebusi
torredelgreco
torredellago
torredellagopuccini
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
"postings": `[40368,51098,47753,2115,2115,3928,34808,17243,56482,48215,21485,12520,48215,21485,12520,21450,45210,13511,43682,46882,2015,34448,61657,23160,23160,45768,43878,29610,3028,45148,47763,60013,3303,35113,54068,26458,19811,8725,23775,54790,26630,47720,10480,57488,42727,39920,23825,20770,885,21320,4070,2425,5310,5305,21320,4070,2425,2237,1340,5310,5305,38858,44728,60403,60247,47610,32450,28000,14800,19785,31160,31160,19785,12560,26640,8538,54177,32387,24370,57362,20395,20395,15005,57327,53913,57412,47432,53742,40270,3965,42930,17680,35460,40270,3965,42930,17680,35460,13220,38578,3415,3415,8738,4025,26140,33878,3468,5823,8858,9353,9378,9398,9538,11483,11548,11753,14143,15878,16833,16843,18793,19603,22248,24328,27163,30153,30163,39178,51358,5125,11868,14403,19928,19958,31498,46888,52833,1825,25020,36430,25020,36430,3660,10288,26848,28713,47768,6713,7078,9440,2406,18992,2406,37923,22645,28980,890,1438,21120,37847,37852,32853,38883,53438,53858,54953,8713,40468,9958,5023,26708,24358,43488,6603,41468,6923,26543,20348,54153,54243,25715,50292,10395,29940,10785,4835,45447,28943,48527,27600,27600,54657,21775,32765,20130,17050,40435,40435,53493,52393,2978,11078,15820,59937,25090,21873,30518,33343,33913,31468,41743,25503,31453,34163,39378,39383,61938,17270,31463,28985,28543,37033,43555,58202,48427,5435,27500,5435,27500,35213,37713,34793,976,16100,16100,976,16100,16100,975,16100,16100,37898,3935,16105,16105,14820,28450,48078,26948,59387,1899,11801,25788,27290,42960,15715,29380,57427,42688,26645,22880,18015,26645,22880,18015,37740,31990,48180,30397,16370,10390,41300,21490,48445,11130,11130,2873,9600,26925,40815,26925,40815,36535,11250,11250,18145,57332,44167,1475,2245,1085,19168,21918,24658,24668,24703,24708,24753,25843,30578,33353,33363,41093,6710,52287,6710,51195,13970,12790,10678,29738,32488,32543,32568,37708,40383,47883,13183,25648,52853,1645,29615,9355,21913,45825,29615,1645,9355,45825,52447,31098,46797,14400,61482,46265,14400,46265,14605,25740,41962,48450,48450,52477,11395,29398,2600,22038,21690,21690,46015,46015,4563,49787,51273,44548,670,35160,52612,56357,52737,56737,42063,44248,55382,27863,41058,16670,16670,25450,35305,28360,24485,42172,24485,13390,29695,38922,2760,33948,55797,9905,37222,3520,10493,47438,22155,7315,7315,13755,13755,13800,39075,19455,39977,41110,20788,19695,1325,37913,54127,26865,26865,28291,19905,28290,21838,30060,390,16112,42645,21280,42645,21280,38548,9358,12950,47988,29888,36613,52922,391,16112,15425,22693,34870,37520,47738,21933,56437,22300,36130,36130,24693,36123,29933,6285,56382,995,1895,1895,36495,14326,37890,24010,18465,35240,36135,21830,61012,36135,21830,10330,23428,45493,26820,32670,24010,21694,45565,31445,48580,26020,50343,12955,17840,24830,24830,3573,11515,11623,11520,11525,11520,11525,11205,21353,28455,9725,31458,41748,44148,61163,3570,3570,48310,9723,24698,28483,31478,4280,26298,41702,9658,14660,30890,11218,39058,39728,39988,43688,44993,45223,51873,55148,60583,3575,20275,19445,3575,925,24860,28420,19445,20275,18020,10720,41165,12795,6015,18020,10720,41165,12795,6015,49413,31597,21640,43163,37745,9768,20825,22715,11970,35678,45153,49423,49483,54038,58315,12335,51480,8635,18350,4830,14380,14380,12335,51480,43926,26888,53892,28910,15140,20575,5825,43415,5825,43415,13890,13890,175,488,5503,7142,486,486,486,486,488,488,18865,6850,42678,36905,26725,17895,37805,50987,50997,57418,54083,23275,22240,61527,41665,41665,47407,52042,49917,52808,34758,13623,6013,13790,51738,6450,57742,20990,15213,35950,706,706,41288,47937,32193,42432,20645,54928,148,34220,1710,3855,2983,6973,42308,14398,22638,26415,47257,37618,58937,450,2527,5577,28763,37088,3285,3286,3285,3286,451,2527,5577,3285,3286,3285,3286,37810,5970,41445,41445,11115,27918,24490,9125,30803,21465,21465,15430,40820,48762,38633,27948,29423,29868,32403,46748,48253,48993,61498,26768,49778,54543,54313,40708,29248,27343,29083,50948,55388,53538,34773,48090,29707,26255,50477,515,34036,34035,61422,40545,41500,8193,14048,53272,59457,59467,38653,1038,5098,6733,8423,29323,31853,45193,46843,47663,50028,50693,23428,21268,50273,17983,37448,37508,40028,29678,10448,47843,60918,7073,18068,36618,29908,45563,9818,28783,15083,37453,17628,42418,13805,12490,25415,378,27238,22305,22305,2320,35785,3795,14540,3795,14540,56568,42407,8888,28433,36858,53033,55068,57338,57893,60278,22693,24468,48503,54603,59118,13480,25245,24763,24250,17340,24250,17340,1738,34767,11093,23955,50957,14975,36213,42523,60408,61277,19530,37147,14893,43925,19853,58727,37462,38630,38630,19853,4205,2238,3833,53817,26743,34650,34650,33420,26358,35395,2303,34963,7128,13468,57577,32620,51478,16448,5313,19808,25893,26538,34918,36173,43648,45583,45893,47063,48968,53298,55128,56283,3928,54138,1036,29973,50813,1036,23280,43110,60987,43110,50707,45145,45145,27865,29550,27865,29550,29620,43123,50423,1215,18987,6250,43115,6250,43115,55737,3289,1985,16117,21697,1986,16117,21697,21699,25805,12715,23100,54232,26163,46903,54098,23435,29778,26768,37103,29058,45743,9220,5945,9220,5945,17660,25885,25885,23408,6743,42608,59758,27905,38660,6725,20995,875,59742,10533,29280,910,59698,54945,54945,20196,20195,20248,26260,15110,29773,29037,4605,8495,8675,38465,5358,13523,33473,32815,40798,7015,24482,10183,39853,44762,50218,31402,18710,30078,33275,13430,17290,13033,50303,40063,22958,42662,12650,34753,7827,29743,14025,34352,14830,52358,23715,43168,51092,57513,50482,24203,17745,31885,31885,7340,1728,4525,54428,7335,11840,11450,5440,9665,4708,17498,25738,37970,35580,1670,47598,15098,36628,19460,16810,49062,15615,35322,17513,54697,5038,30230,45308,28070,59942,28070,5027,57957,38653,57737,38683,5720,3460,33968,455,7167,11400,7995,3695,10673,2876,19018,60565,19083,51293,12303,25313,46997,47073,14118,51490,42710,32265,54167,45117,49942,2990,14600,2990,14600,3800,32270,15145,33155,50547,41792,14283,61407,50737,32775,27270,45627,13468,37245,37245,49597,5765,59433,24590,40345,4068,47562,58420,43175,61483,30720,23340,38700,18260,6388,8143,10128,16653,31738,15153,51325,40072,4310,18950,13895,26195,37400,34023,6583,10295,15202,53327,58397,25550,22850,25550,22850,11310,31685,31685,11310,14673,25555,24468,20490,41308,48618,54948,17443,13810,13810,23653,22760,46733,20000,37555,598,28990,22885,22885,20200,49402,6475,9763,16920,33560,3195,22245,22245,24115,2260,18708,48127,59122,49612,14545,2715,60442,15260,10165,39807,1165,12895,1165,12895,4195,50375,54138,11880,36790,30460,36790,30460,38033,466,16122,51818,25898,7605,4610,44178,44067,59447,59463,18453,32663,35363,47988,9275,3225,56878,466,16122,465,3298,16122,16675,61213,45570,15720,585,9118,11303,11308,16127,19248,21928,21948,24768,30618,30628,33428,36118,36128,43363,48533,51598,51613,22758,45575,32185,2943,18305,23580,23580,45173,50733,19868,8440,20153,17900,44982,8365,8415,8350,23693,26025,25635,57493,32780,14818,61572,17126,1835,23585,6330,55442,60990,47552,57592,46130,11803,9873,61977,61477,20065,20065,3888,23345,29063,38010,8840,8840,2563,2563,48503,47382,48348,22040,54982,36650,10455,42958,1260,51970,1240,6568,8283,30828,12925,1750,57182,8765,32822,41475,5635,6820,23235,23235,13485,13486,17150,46115,2445,46035,39528,10427,30725,24835,30360,1398,36630,5993,22663,48812,43360,5375,19620,9360,43360,5375,19620,9360,28878,13815,36315,43690,17723,57598,533,56627,35705,2945,45767,18955,48912,30755,26955,59622,48942,2058,3578,19810,28338,53977,53492,22650,50127,50212,43810,47417,7860,53522,34550,22650,43810,7860,34550,46332,49993,41762,38513,21080,40392,18955,57847,35325,14713,41922,52742,39622,1335,36898,4790,43883,44253,8600,23040,8600,23040,39080,17440,17440,42922,44577,33345,16815,10848,12533,14708,42818,49778,54333,12430,56157,23337,12430,15453,37053,44392,2820,12350,42262,10185,2820,12350,12732,57212,20705,17355,38035,38035,17355,20705,46612,52667,55677,56797,14270,5850,7920,11260,31500,26560,11755,14270,26560,31500,7920,5850,11260,11755,25915,6458,10220,10185,45503,16925,15175,23395,3201,15175,23395,15230,3201,18973,53773,61873,35790,20290,3200,46135,3200,19025,56582,4393,55092,50843,27583,33425,33425,33350,40830,16375,40830,33350,16375,52453,5511,11065,11065,13145,38705,18745,38260,49588,44262,60485,60535,7518,48385,608,18110,42492,34008,26590,61727,27640,49258,40550,48072,19030,11458,50263,41022,43120,43120,42452,32390,20135,51517,60960,56257,43567,54782,51487,23830,47878,23755,8305,8305,7475,27825,32855,32855,40972,47262,27365,31645,59908,42248,41728,50852,11950,34600,46712,11950,34600,50077,9090,22310,49112,38925,58017,54968,47787,8130,6365,47312,8130,6365,28301,36540,28300,47117,41772,36885,60472,56207,1810,1810,59442,51155,39597,46368,54452,55497,49532,55197,58400,16665,16665,23000,38710,2070,3360,4395,35955,38085,40175,8115,39763,22045,51277,9095,44648,31050,58607,85,1927,3058,8458,12923,745,371,370,18675,16820,20183,12295,745,55987,371,20925,370,18675,26380,59888,13395,520,16132,38800,2580,50937,38295,38295,29238,32068,37443,5055,59523,61677,8317,6950,33085,37525,40228,54282,43058,56403,56618,11878,11523,37358,44903,45133,46028,46738,49828,42023,15193,19293,33703,25613,49652,33090,24255,25025,15840,51958,32940,34227,24775,28075,23225,23680,57112,5510,11065,14350,14350,23440,48927,11065,16745,58132,40490,9280,35298,37838,5511,11065,11065,14615,41857,583,28803,581,581,49782,39587,26628,33123,54348,56107,32248,39063,49983,56607,25288,25095,1535,15025,31825,25095,1535,31825,15025,29045,27645,12488,38993,48903,44097,42292,41827,48642,38410,3775,38410,3775,33988,61492,33890,33890,17550,56777,9253,12018,12033,22793,28118,43763,52708,17360,17360,43882,54198,8713,39817,48455,1265,29278,533,46198,39085,46308,26825,40645,18680,56342,3240,1918,3293,28707,45163,1029,16035,16035,22662,28123,30843,55017,38775,38775,53312,5855,28365,17505,36435,38190,49747,3365,19150,36138,20698,16543,33373,33443,43328,51563,51573,32580,19960,55877,49092,25860,37065,41170,37065,25860,41170,11675,43125,13248,15490,50527,225,18750,10510,37562,4155,53212,4155,44772,57017,44898,20540,83,19728,31523,58320,16750,7265,16750,7265,5515,6705,37803,50617,34432,57842,12665,50963,37465,58963,1545,31393,10995,43253,26650,37350,8640,40770,39925,38040,26650,37350,38040,39925,8640,40770,3160,18498,35250,45057,23033,28472,29937,44713,51287,43290,56952,8550,23085,45482,24360,24360,43290,8550,23085,45940,47442,40590,58520,19688,22703,46225,16500,37058,58483,51573,18133,59993,9568,1173,29728,17593,46225,23960,26930,16500,41015,881,16137,880,16137,13613,32900,54722,14760,10173,22250,16725,16725,25745,21355,60307,48732,22160,22160,22375,39148,25073,11563,19538,36140,311,4227,50,50,53,310,4227,50,50,22855,30805,60570,25458,60883,52052,22315,33,5520,21702,5521,21702,6845,44593,41913,51443,59403,33053,54988,57083,61093,8835,13918,19495,19495,5521,21702,16505,61668,42042,41048,54932,61782,61117,56773,8045,22890,41822,35038,17868,32965,43365,54875,43365,54875,47067,28005,22320,30980,28005,22320,30980,5445,5445,54543,22105,25000,22585,34290,13820,7345,45495,60082,20265,48847,19517,41508,58597,36413,39857,17765,30255,30255,52527,14990,59132,561,22100,61503,25420,55532,54,12643,41833,43903,44493,44618,54803,56243,58613,6088,30788,21303,44998,56888,2538,39437,3165,15778,32455,14113,18420,40468,42758,30490,19335,38930,24580,30940,54113,57713,7090,52847,44197,7925,6405,20425,19035,1560,20870,25640,52637,53283,58060,1855,10943,30113,40673,54498,16930,43970,60457,10145,40288,5943,33933,52768,44222,13900,34003,9285,26550,35605,48585,58887,28010,2501,42890,12893,18025,42437,15650,1385,60803,50710,26420,1618,8555,41223,57123,52433,25233,24780,16610,6735,930,8450,49333,21395,53422,53912,44892,54687,52162,57177,42467,47582,51367,18570,32625,27870,47253,2523,42798,5570,28370,28370,60760,20505,39463,46230,52842,9225,134,35390,49922,22810,22810,4448,17480,38305,38305,30495,30163,55837,29700,51455,61307,43975,41382,24905,24905,30150,16755,30150,16755,51882,13780,48537,38483,51330,30500,43428,22010,10540,34182,9155,29308,61132,9418,11530,4880,33662,1505,24495,75,17573,131,215,131,130,131,215,131,130,32240,39242,76,131,215,131,130,131,215,131,130,8028,9948,9958,18470,56490,76,131,215,131,130,131,215,131,130,21400,17800,11535,230,3337,8877,58962,3336,8876,30505,11885,3336,8876,30505,11885,55312,26065,37585,40530,29815,7965,21323,51033,54313,36788,30065,33645,7480,11540,7480,11540,44087,25425,52182,4780,46497,55157,55562,39245,29145,29500,28175,46637,3598,21000,55817,23510,35475,18630,28418,46378,18635,60575,49982,21978,24788,39930,36815,36815,36910,3430,39155,55253,36965,42087,14725,59437,42627,22380,5640,5640,50907,13150,37092,41305,24785,18795,42177,13760,33650,41305,24785,33650,18795,13760,22143,23050,10685,40840,22015,22015,26678,45902,47677,51578,58342,61602,21835,22635,53772,53902,50507,60067,25410,5180,57947,57102,59747,46192,60072,50512,37347,39295,42133,50442,14300,47177,40837,50517,10065,50638,39690,133,53777,44972,31090,50382,61452,54752,42382,54952,5675,14150,27155,3740,37082,57022,57072,40237,27650,54822,42387,57002,33895,34472,33765,13660,20320,9885,6060,11810,34625,12125,21840,55822,4495,57092,10065,25325,25410,21835,22635,33765,5180,49127,16380,60822,16380,39295,24595,43295,3390,14300,36235,35795,48280,58602,21780,21780,41068,9875,9875,34397,55077,39690,31090,38545,43815,38545,43815,9775,15050,5675,14150,27155,3740,27650,33895,7535,5660,13660,20320,6060,9885,11810,34625,12125,21840,4495,13723,27708,33458,36183,38553,43458,43535,51588,36257,1500,7458,22385,36507,22325,58065,26965,53482,15628,45235,38120,1021,1021,1023,3503,293,11975,11975,29980,37975,61372,48065,46992,24885,10930,28570,43887,58272,59638,59352,28430,28430,11288,12113,14968,19238,42023,44287,45618,53468,55913,56212,58708,50962,45308,19965,46487,21955,42027,50593,50967,50982,46817,19965,21955,2633,43593,19040,2950,8310,52382,51495,30640,21495,21495,39090,43508,33770,38415,15570,20895,51997,52017,48693,58697,14030,19703,37553,44907,42122,56622,52957,31183,55873,7540,37980,58093,41852,42750,18425,10695,26782,18425,22330,7280,9445,10300,10300,18205,33758,5450,5450,28388,44063,20140,4540,231,3337,8877,3336,8876,3336,8876,61843,36343,46040,17095,53528,1975,36328,36440,50237,3805,6418,15265,49657,4503,39215,39095,39095,50277,18430,37857,35238,7768,28015,9015,33908,36445,22516,38995,54617,52877,56087,19340,53822,52192,9730,9730,16668,51802,9670,11405,58832,33308,61777,31023,9365,9370,9370,14148,41497,24310,36493,41488,36545,11890,24945,25331,25330,41377,14155,6053,7833,9783,24910,44283,55708,55918,31390,31390,17155,39307,22655,22655,16527,14730,140,3342,11091,11090,11091,11090,22373,25098,39073,55937,49195,46912,19700,19700,3565,16142,16141,16141,20005,2620,760,760,58852,50572,30840,30840,374,45855,55177,13490,12698,21638,5438,5448,5458,8853,13408,13893,15873,18758,18783,24253,24263,24268,30133,18820,55598,61023,48467,13565,43575,18310,15990,15991,60580,19140,60580,19140,38968,50138,41175,11545,41175,11545,1421,49582,675,1027,4217,5582,35195,1026,1026,35195,1026,1026,36320,30510,39000,61642,13400,9985,30845,30845,33565,47780,15845,3566,16142,16141,16141,21704,5498,23350,17215,40725,39327,13185,21268,45860,48202,7580,4075,22515,33355,40845,61607,38195,38195,40850,48962,40168,50003,51132,50332,2475,12075,39563,30830,8770,49822,9020,60765,47467,27875,4506,33655,4505,13383,45945,14035,27370,16958,5000,30850,27085,36205,21028,40388,27375,32630,32630,11069,44477,25005,33430,26920,15345,26200,2625,15270,8150,60142,60317,18640,24160,15790,56307,3680,34427,52982,53012,59162,41507,35740,10098,10080,24970,24970,34935,19345,28602,12135,21500,16680,26343,48742,35480,42870,4563,13333,23590,26205,20455,35103,23865,18835,18835,4660,21655,55622,24055,11723,35485,28331,52242,30365,30370,33280,32860,11335,61387,27380,7285,13975,32750,43907,21160,21160,25078,13415,49667,55858,45138,9290,12230,23705,23705,32315,3590,11210,59017,55097,595,5770,595,5770,26103,15710,12465,11845,11215,21925,11215,21925,17445,8879,54327,60402,61497,36898,49587,49832,59077,41982,60417,49997,55862,61947,52762,46622,44212,59087,28537,49847,34212,54862,41180,41180,41388,9230,8775,10725,61693,7413,30225,41947,24915,24915,7930,44372,7930,5745,12210,39250,39250,49002,58127,46542,58742,52977,4665,9235,27882,17288,20068,22773,22778,25488,25498,25508,28478,28488,28503,36818,36828,39373,41733,41738,44123,44133,46728,49418,52593,21768,1431,22150,22150,49882,36488,9735,9735,19045,50637,43748,529,23595,45308,8065,285,3317,7172,525,525,43580,52532,32190,10550,32190,10550,13948,41442,61147,52757,26170,8808,12670,43945,25105,33715,44987,47665,9180,25228,51703,5700,14263,5700,1715,31983,5360,8740,8603,40438,193,4268,193,3308,13533,23873,4268,3308,23515,15543,18438,24398,26648,26653,27253,27258,32513,32573,8740,5360,60167,25485,21765,25485,21765,24755,32735,18645,35335,54372,40740,40740,15725,59970,21660,5568,15745,13135,13135,22653,52397,39652,57837,34605,36093,31290,31290,52012,12470,37730,6375,11550,48722,5860,31642,14040,15850,50232,51762,60463,47818,9585,25865,9585,6255,6255,58668,34392,34070,46587,9630,39797,6020,19910,58967,22975,7373,4840,7488,36427,41952,25750,48087,30835,27760,30835,27760,48193,50147,55247,10595,58192,15235,27765,58080,6088,55838,54842,28375,30600,30600,49272,49562,48287,18833,7055,32460,29203,32088,30605,32465,48777,18575,1830,36867,980,18475,21850,36900,22720,55642,9375,9375,9025,19625,19625,53887,29285,31165,26595,31425,16825,58117,45340,23445,52008,12675,26030,26030,58660,30960,12675,9450,60157,57438,60933,6605,36523,60243,41185,41185,2175,3718,58147,41777,45600,59977,15688,26890,37918,59092,11460,11220,56602,30260,42528,59097,32905,38420,10020,61017,41115,41115,38935,42355,23090,38935,42355,23090,40213,7270,48432,8733,12415,56387,6678,12800,26175,54212,50912,50497,61562,44958,37860,36145,28605,28605,31170,7655,7655,58097,13225,43592,61812,1990,55122,5060,51167,55783,55808,57983,12045,12045,29113,8210,8210,23190,39487,41707,52047,39160,14735,39160,14735,34197,26655,45072,45487,478,5043,8288,29208,32003,49638,56678,6543,24188,42398,27295,14740,56022,23205,23205,48390,46657,1615,11198,8500,53187,1615,50202,25455,43035,6370,43035,25455,6370,50672,811,48297,30375,30375,53952,7385,7385,8500,41602,44948,36675,36675,10515,4343,12458,13618,15973,20363,39893,47362,56658,18435,56173,34717,14920,61892,37530,47567,19305,37327,4236,55832,12080,39792,22520,14305,1300,8680,6865,8680,6865,59032,18435,44612,40275,46167,52627,4670,28380,37530,4236,39995,57097,23760,22520,33720,22815,42800,13155,42800,13155,27300,48192,32675,9840,21305,9920,49178,34795,47602,29055,29150,45008,29055,29150,35125,19305,49407,58768,55707,7770,34187,31555,52927,7770,31555,53297,37685,34738,12885,54108,9145,14920,6100,58047,42460,37752,21165,23140,55267,13750,52917,15750,39720,39720,15750,19478,6145,12123,12080,15195,20300,31095,31095,40180,14305,53767,55072,16145,28862,16145,25780,16988,22343,28385,11265,31460,17845,56932,49227,31460,57797,17845,26917,28385,20175,50007,5653,7253,13613,16388,16408,16423,16433,19103,19113,21823,27448,27478,30383,30443,35813,35848,35853,35888,38298,38358,40833,40873,40923,40943,45818,60533,48378,2065,32395,59562,50407,4993,60172,15150,15150,34200,23780,53227,10935,49502,53252,30380,28080,30380,28080,22820,32060,4523,45405,13570,5775,7300,20510,13290,59197,55507,2415,10845,10845,44182,15030,45780,34940,53962,37755,53662,34875,17770,8478,54032,35710,35710,1405,18915,18915,42837,56173,56982,60782,14275,28085,28085,14275,5340,54343,48017,43138,7085,29580,56367,37865,52987,43152,16830,16830,2485,29460,2485,29460,60585,17520,1038,32957,54817,46687,47725,21575,28817,23285,21785,38897,48547,41190,28955,38045,28955,41190,38045,33435,13825,44885,53753,23060,47942,40855,44323,59112,5018,27783,39168,1490,51817,26425,12203,13905,49233,20123,2740,14665,4206,8951,16048,3940,34882,3940,8645,6440,59632,44893,25922,56432,12475,1175,4206,8215,25250,34945,37492,42477,8951,13910,30897,13910,51377,35685,15305,50327,57682,52442,57357,40185,45097,21220,30985,2393,15438,15443,32388,47898,50853,57232,6905,18628,22335,5423,51317,26698,5425,49957,48302,61,28935,48937,22335,7156,6905,8270,44473,55047,17715,14950,15925,50715,56017,20710,3230,3871,43755,5425,54502,42495,54682,49577,58783,39165,14480,57142,43870,39165,43870,14480,50757,18150,18150,43917,52722,57622,39712,35550,44700,10105,10105,44700,22440,12565,47545,47545,47002,54067,23800,23800,15035,58330,57317,28855,28855,58195,265,4222,39188,15670,35403,4221,39255,40767,14160,14160,24790,24790,9380,9380,29105,29105,24500,47697,57292,23520,23520,45950,54485,15670,4221,19535,9635,19535,9635,31203,7545,28640,28640,59577,3870,2258,5130,34828,42755,26730,42755,26730,11270,19155,19155,26440,26440,45042,52417,12900,60930,60930,16585,34500,5455,30900,5455,30900,52,4435,22110,45633,33160,46140,26070,55942,23500,49137,33490,28090,28090,23500,33490,19390,40350,7685,2490,13765,52817,39982,7578,60540,48768,60827,4340,4340,30545,27015,26785,30258,59927,15253,23925,3895,10143,57802,39765,41418,35805,30125,46045,23965,33285,30465,43420,61622,38170,40555,34248,49722,58187,6008,10655,32653,29195,45102,7225,49792,53903,16685,55053,12680,1800,10335,35915,34075,6663,35165,19395,4100,51137,22895,553,42038,45718,57188,5038,16433,35343,13435,29750,1108,1960,6765,58167,7080,55947,9780,9780,11365,11000,34718,53812,34233,34253,59218,61173,33777,14045,14045,21005,49833,43705,21225,51048,4345,13830,4345,13830,57067,10803,12930,5175,30045,49687,9880,9880,47905,41328,61687,28725,27803,49967,49007,59052,5865,33495,59182,46807,825,49322,16760,17028,18265,21855,18265,21855,56417,17515,40245,15055,40255,40245,15055,40255,18210,32830,38198,47282,42068,845,6338,42392,25597,7858,17220,60675,60675,42648,38755,41365,41195,48062,16510,51122,37947,57917,50508,15310,31603,47622,17225,51510,10005,36150,14550,4400,11410,40260,59203,14050,46357,41615,47487,61487,57417,13142,58277,21580,57342,26490,32275,56907,46802,6550,11668,59392,17867,30645,23333,10282,12612,3875,15275,47683,35050,40010,44967,48552,49052,33310,12870,26265,24505,53192,32120,17055,17055,30645,40280,3875,29155,1028,6273,40708,40903,47632,49817,54468,57038,21625,25255,22115,56007,34540,61987,1980,14555,6065,2135,2135,21625,25255,14555,43425,33315,43425,33315,22115,34540,1980,11850,6065,31175,24315,41550,29295,28180,31175,41550,24315,29295,28180,20325,3675,27545,28818,15288,53702,61597,8590,40152,8590,20830,50827,27505,4480,21525,28185,25295,33500,29555,1245,1245,29555,22475,59613,5400,28265,14560,8275,26520,35405,26520,35405,15275,20580,35960,30855,20690,50867,3970,10400,10400,39878,46733,6610,27817,26448,45022,59167,48395,36250,41520,49077,53602,48395,36250,41520,37275,12705,43005,37255,10340,4015,40067,38145,16765,10910,10910,11340,11340,41118,58380,60742,46302,55427,7060,33900,23713,37573,3900,61312,53827,16835,50582,20470,16615,6400,6400,25798,50207,12533,4868,1625,48707,51352,51827,55052,41163,51372,54688,55102,58667,39188,37192,51752,48857,27385,27385,41482,49992,45163,44593,50002,45007,50567,59277,47753,55892,58107,54557,44678,48997,56802,59552,51082,47758,22390,22390,19050,19310,541,28557,31417,36872,39392,50057,55602,30155,21530,26330,5645,26330,30155,21530,5645,57732,50178,61917,50102,650,5587,6558,10368,651,5587,56547,58012,59722,38257,44632,59842,7690,22578,37870,14745,47197,37207,53357,47182,20333,16840,16840,27885,27883,27885,13915,13915,19540,45027,34515,17990,23045,17990,34515,23045,40387,17735,17735,12875,50762,11473,46322,39337,9525,11370,9525,11370,13980,655,38470,38470,60633,55277,31845,27910,24530,20205,18755,18755,31618,16673,59867,3465,5245,34840,3445,5135,24825,38780,5245,3465,5135,34840,3445,24825,38780,37960,3563,26588,46288,32757,58540,58102,5780,19400,43050,5780,19400,38475,43050,19250,33505,60682,25010,25010,2250,51272,45543,4585,11680,42533,60162,17180,10140,24510,10140,24510,24650,36842,16545,30610,24515,16545,30610,24515,59357,37718,36550,42842,7420,7420,11685,9455,20010,55663,25785,59697,14280,5990,32065,38480,8025,53467,29110,20330,42530,44917,49200,20440,18165,44937,2238,41555,2890,26035,45555,5935,17570,47730,15755,19945,10045,57032,32695,10255,4750,7550,11045,42500,17920,14970,31590,20475,43370,19545,31850,23240,6680,6205,23605,23175,37280,3685,42935,12835,31995,47520,54382,20495,46145,2930,28545,32065,19790,14835,49142,22525,22525,46170,38480,8025,47830,8650,29110,42530,43407,26335,49200,11630,25510,8655,25785,14280,49147,5990,45660,51525,45555,11045,42500,14970,31590,20330,39170,47730,15755,10045,32695,12835,31995,47520,14910,18598,60047,3700,4845,20440,58847,17880,26270,2125,34800,8170,42252,6380,2090,6380,2125,34800,8170,2090,18165,41555,2890,30200,26035,5935,11895,35200,17570,28575,45240,19945,21930,14670,28875,21230,6238,13350,5065,8373,16108,60202,34950,21930,10520,5270,895,16082,5270,895,7230,4953,35023,54062,3975,18480,3975,18480,5140,10575,10575,60685,60685,54692,55527,4350,61807,43430,4710,43430,30760,39148,14670,28875,51927,51957,13720,45845,13720,45845,7595,28765,28765,45955,42002,43787,33905,38125,54885,41200,51590,27655,24795,55232,7275,30550,43300,38125,54885,33905,24795,41200,51590,27655,7275,30550,43300,8493,32230,7485,7485,4910,25975,39842,4910,33360,33360,25975,40285,45865,40285,45865,20585,1638,4073,15563,18363,21833,21998,24623,31018,32823,37353,37773,41392,46407,49988,54503,58088,59643,61858,62018,38855,33910,24760,12300,24260,41385,10405,11980,55757,29115,22590,59862,59287,31295,28893,41385,33910,12300,38855,29115,24760,24260,10405,11980,22590,31295,14285,59587,26600,26525,37690,32350,26525,26600,37690,32350,21230,51007,10255,4750,60590,30905,17400,47627,29505,7550,37695,39427,13190,17920,39100,36802,20180,35535,7935,9910,20180,35535,9910,7935,34080,45793,49087,53557,53992,33440,10170,30160,38550,36340,36090,58335,23600,40110,29560,19235,59537,34630,59227,5995,12435,9160,53452,43190,34740,10260,6240,47412,13725,23170,35012,33440,10170,30160,38550,36340,36090,23600,5995,29560,58335,40110,34630,12435,10260,23170,19235,9160,43190,34740,6240,13725,29160,45113,30050,58025,20365,32015,14850,20475,43370,60352,4510,51542,19545,6680,6205,23605,23175,37280,3685,31850,47210,47210,23240,42935,29625,5345,30860,35670,43435,10760,50347,24920,53222,57435,56557,54965,34955,57435,54965,34955,23450,11735,26858,60345,29200,32020,32020,29200,2380,7970,14675,7970,14675,20495,46470,46145,2930,4755,7555,51962,30315,14965,25990,6410,4890,14928,14965,40743,47857,15875,37570,27775,21010,36000,25935,32125,51857,4925,55337,26460,23685,9185,23180,12305,2215,21325,3545,23245,36005,11225,59667,37570,27775,21010,15875,12305,32125,4925,2215,3545,25935,21325,23180,36000,23245,26460,23685,9185,36005,11225,25990,6410,20400,29410,41025,39367,51867,27915,19550,27915,19550,55062,35547,49672,17450,17450,24320,24320,25110,23115,50588,9460,20900,20900,15435,18270,18270,15435,6815,10233,23258,23263,30990,37248,15115,61997,12355,12355,17905,15115,21285,8560,35192,13835,21170,21170,32400,32400,35130,24015,47915,3120,3588,14388,60293,55087,3153,50503,50878,55378,91,3322,1940,80,81,1940,80,81,90,3178,3322,6983,10808,1940,80,81,1940,80,81,500,26733,2428,44652,57763,15730,53933,59593,32543,22848,26763,47958,11448,13253,29440,31868,35178,10273,12538,5410,18580,18580,716,60292,15258,29188,13100,40442,26210,47353,59898,45492,37817,11690,52163,1270,54537,1270,18720,43280,30515,61247,30515,58492,21790,14405,51967,14405,39317,5975,58773,20558,36372,54702,38425,13690,44667,6770,36882,6140,6140,30520,56508,11690,34085,33703,46248,48745,11375,11375,4630,55847,20090,20090,30015,30015,46050,34230,34230,44412,8220,44928,61978,41620,19915,24325,13405,24325,13405,52928,22255,9925,59612,55872,44297,55732,49210,56672,53002,48117,45357,57772,20678,13575,18298,24688,46673,7940,17100,52657,8155,36325,34192,7560,36325,7560,27945,28435,28435,27945,2920,23312,48107,42108,42468,49015,2845,23173,25983,31055,61327,41450,15548,54223,35375,35375,690,16152,12050,4005,4005,8410,60068,61937,51987,35055,29565,35055,29565,21015,37583,43093,41560,41205,41560,15400,41205,42650,36095,14165,50268,50273,26340,41120,13770,60595,57550,26340,60595,57550,41120,13770,31830,31835,23690,12935,23690,12935,33305,33305,10385,46597,22625,22625,40400,42237,22260,19555,22260,19555,31450,31450,49527,16845,25600,16575,20018,52297,61637,11275,49903,42248,42102,2150,12333,57973,25902,15280,45380,68,108,218,748,1048,1428,1448,1943,1958,4243,4263,4268,5598,5633,7203,8988,13083,16103,16288,19013,46707,61697,30823,46283,50487,59892,19450,19450,15735,60322,8435,27802,43642,58057,20650,13873,48270,48270,10310,18919,26910,45402,16590,11255,41400,41400,25205,23610,48227,44697,42277,18195,24520,40290,54002,23870,23870,29385,36385,39510,3905,15655,4545,44112,43133,31178,58872,17405,46307,33000,33165,38137,22480,25322,41210,19383,24655,54710,24655,54710,55367,27950,48902,52135,52135,45317,36555,11330,30765,13410,13410,56120,915,39703,21020,43912,30648,7390,31255,26430,56057,775,18760,2020,18760,2020,51437,53592,56882,50557,47792,50627,27113,47238,48218,50128,51595,58087,17630,46055,8135,31895,17940,34585,51595,17630,34585,46055,8135,31895,17940,56697,41030,41030,59757,58388,27660,27660,21470,21628,34308,13985,4405,38485,22665,32835,13985,32835,4405,38485,22665,37700,4850,22083,61347,14245,14245,32585,56137,42360,42360,12085,12085,56217,10315,13695,60545,39010,24660,31100,2230,26108,2155,37760,27160,6180,27160,6180,8355,761,15155,508,30770,38128,43038,37952,32470,10345,47427,51428,24265,33170,24265,33170,29012,2630,1865,2630,1865,40745,20918,4023,6518,10623,12288,24020,44272,5785,57432,440,16157,2805,56937,23530,59847,46150,17275,59487,17295,21610,42145,43375,59947,47098,55687,8375,25115,20460,8565,35257,11280,58338,33845,36210,38635,36210,38635,33570,13495,21707,60695,2520,2521,2521,38640,3425,43490,58412,21980,13740,36232,9100,42875,58408,3275,51508,8322,42408,12737,43195,6025,8163,8168,20448,53508,61008,42440,40497,35442,7178,12525,12525,28830,27390,2188,2835,4913,4918,6423,10113,42203,50133,10840,10840,29945,17300,4805,48872,13080,13080,3530,26605,44738,44732,5525,51185,61557,27778,2605,9265,33753,24525,22530,34118,25863,34493,1450,16428,31455,15488,29793,36452,44203,48972,54983,61457,62038,61797,61037,22210,22210,19968,51395,53292,53412,54172,55882,60237,31455,17003,19788,25413,14895,14895,47342,53782,1295,15363,29570,22445,19560,17020,19560,17020,57642,59557,44918,1150,33175,15805,39515,39515,27283,29668,32413,24568,34560,11555,23212,22730,22215,14310,16515,27395,21175,16515,27395,39520,54798,38665,48530,23535,48530,23535,21175,38670,26005,7177,10175,7175,34567,25995,7175,25995,2565,58762,60212,5968,5968,19273,13470,30458,534,29827,42808,531,1675,34773,21290,44187,39602,22528,52222,45437,50568,44120,44120,45648,22050,35310,6615,32130,53733,31900,33990,31822,43200,56732,13650,51530,54833,55212,31188,55297,31105,28020,11695,23603,23633,32158,32178,34923,34928,37513,40128,56637,30788,20095,41510,48727,9718,60852,19118,40445,18485,10248,39918,10410,58217,45530,39260,39363,61927,54433,41125,59677,39970,39970,31180,31180,8085,25183,23195,605,605,6885,43620,25923,54432,300,13105,57922,300,48330,43980,59082,43980,20120,25560,20120,25560,39787,43205,43347,57367,45030,15668,50282,30775,59988,6568,12828,41538,42248,23455,3848,8843,53352,54202,3370,45345,57202,24950,21585,5415,42793,5415,46525,11560,24865,11560,24865,11565,7350,16770,55712,22785,22785,52193,60600,10408,52857,30615,1680,30615,1680,6755,581,581,26458,20480,18083,1635,42867,10210,5095,1041,581,3640,47897,10210,581,1635,1041,12575,8605,21751,21751,42325,5095,16620,583,12498,18765,55907,55057,30972,38675,17160,48400,6185,6185,22340,14055,14055,22340,34728,35260,34960,6455,4950,42565,4950,34960,6455,47805,39727,1600,35555,35555,1600,32250,12918,212,260,4232,26353,28940,47735,26445,37590,20465,17605,20795,28995,15315,8160,47735,26445,28940,15315,17605,8160,37590,20465,20795,28995,33725,8884,16938,61902,36512,52207,58508,41405,41405,31043,10818,42057,59408,50038,35540,45535,33365,51400,15883,53403,53853,11815,32475,11673,23208,24925,61967,55567,41517,9385,21709,55037,61002,27400,27400,488,1368,19055,45960,9465,47097,42943,27605,59278,13840,13840,50720,50847,38002,47027,53317,12090,33915,42013,6275,47012,58987,41842,48767,14485,5405,4695,32760,32553,27090,29978,11005,5685,7320,55627,20015,20015,52312,11345,2498,13471,13471,31473,25517,49287,41000,61197,11955,59777,52227,57817,30995,26145,7625,28528,34295,10945,2901,2901,57857,58562,60912,43962,44850,44850,34965,17775,3048,3078,3993,9813,14163,33803,36138,36608,57503,62003,37615,30130,42397,56962,57007,56957,44932,49187,47557,50452,50447,53818,44125,37360,57482,23460,54747,50417,44855,57547,14490,3755,31912,54037,14170,59812,30130,59982,6215,12860,40273,37615,26435,50800,42550,44855,3755,3810,40022,56975,1055,57117,32195,31713,42622,53762,34745,12960,47477,49152,50725,45197,45790,38310,45790,38310,4885,37360,23460,18490,44125,26495,14490,28960,34662,9648,57147,53732,42372,6305,17685,42330,31155,32840,6305,18075,32840,17685,27993,53388,38265,25120,36953,44348,52132,42330,31155,60550,47343,25645,52852,46927,25645,58497,49432,31665,32430,37493,53167,45632,52332,57472,37567,9640,9640,9470,54528,1110,7490,7490,9645,9645,1110,57198,52073,56423,43253,22083,9333,47052,33852,56447,37237,27807,1903,13343,62048,17850,45443,18135,41410,27920,7895,32480,2900,2901,52967,25015,47542,39552,53652,13940,18858,27955,30865,2800,38833,37125,19940,19940,5758,16698,19438,27165,43173,59478,111,308,11185,11186,1945,40712,41860,11185,44138,22765,22765,11186,2618,306,22120,306,1945,36513,16935,16935,30525,50742,26158,2440,8882,35455,26250,23213,31225,34090,110,308,11185,306,11186,1945,11185,306,11186,1945,56847,6498,34310,42192,54152,16850,20405,59953,47838,16850,20125,49927,27213,34443,42183,58933,32000,54465,12805,54465,12805,32000,52837,51862,34135,52362,60683,47525,4440,52772,14468,52567,7775,7975,7775,7975,5460,44042,49203,15620,35343,13585,42820,2095,28095,39940,29755,54057,1091,16172,8890,8890,41215,52102,61022,24073,42007,51732,49452,8030,7795,46252,6703,31380,14598,7678,57717,26830,26830,17653,35938,17825,41908,20715,54622,54602,23695,37470,27503,20775,20775,42073,3040,29248,40113,29205,29205,33510,57972,40142,50687,28808,3105,25210,4785,57223,60688,37537,47753,44978,1898,36565,1310,46792,23615,4410,54757,52427,22860,49572,36972,17805,3780,59692,29017,4140,9740,24165,44037,54117,14890,37133,48670,14890,48670,29060,29060,56987,45363,34970,46222,8250,8790,49133,58857,57662,57237,32572,12965,680,18392,12965,680,14840,48878,19060,6890,40115,23835,40115,23835,3470,9860,33780,43932,33780,46350,33985,33985,3475,8855,8855,44113,19815,6030,19815,6030,52812,21535,40703,21535,55762,24665,24665,38938,41417,59078,4335,25755,32970,20210,20210,32970,51260,30838,11985,58108,18378,53157,7623,59897,44502,48232,34653,38248,21696,21696,2775,49107,24415,14565,36345,4810,15320,44092,56572,44647,12970,2025,2543,44553,51600,25335,25335,53647,26735,45965,45970,38490,49617,39560,21628,60812,31185,11635,28190,30165,54533,39560,31185,28190,11635,17485,21890,25125,25125,32945,25030,54517,58552,22435,22435,30165,11513,60813,31188,57977,34318,39108,56202,48947,38495,21768,145,39220,145,39220,40230,40787,1195,13563,16148,2056,50795,2055,2055,44847,57397,33920,33920,31060,59773,22900,21013,960,16162,48615,13950,48615,13950,12648,40383,39447,35345,33370,40870,33370,40870,5390,33605,34505,40750,35490,41130,26713,52523,54963,486,5503,46367,48292,15855,19565,46425,13270,4180,22865,43877,33840,713,1365,38940,43440,7495,9675,31780,486,46425,19565,22865,39328,15855,47457,54608,37708,27258,35920,14813,27598,13270,36240,4180,44922,33840,1365,38940,43440,7495,28153,17185,17185,485,485,11300,19160,11300,19160,486,1398,486,9990,15890,45013,42335,45062,7135,395,60837,16855,39422,44113,45292,50012,10093,43820,37735,57637,51250,51250,8920,8920,61957,29723,54837,48405,43305,38200,38613,7660,60372,20835,19570,28195,28195,2050,1258,19763,39163,14273,17078,19783,22453,25258,30135,36330,30140,36350,58617,33515,800,16167,801,16167,31163,39193,43893,25268,28200,39452,9065,28460,34177,34402,27170,49497,14945,14945,25605,27510,51077,58232,52372,50427,30090,6260,15910,15608,42747,6620,46672,6750,30248,54805,55207,46783,35363,25233,35388,5968,5968,38603,49228,1901,1901,36268,12088,25293,34458,37193,42423,46963,52717,53998,58157,59713,6388,52768,8733,15383,34818,49843,47693,41345,53787,51237,11990,36832,11990,54307,57498,60272,50568,30265,29415,43777,35265,18395,42722,54652,61428,55487,17198,8570,38785,38785,17538,1010,8887,8886,8886,8886,8886,39175,39175,43255,39265,57057,21590,41397,8889,84,16625,43562,16625,27738,61027,40120,40120,19405,57707,37072,33180,37818,8894,9295,19350,19350,24190,29445,9030,41565,41565,19355,1090,16172,51553,8890,8890,46417,55552,41135,55693,7235,15350,17983,14860,14860,14845,17025,17025,38138,51057,48175,21860,51765,51765,13085,43010,9390,22535,38558,38608,22535,18275,62062,9785,4485,10350,59922,16775,3480,17945,3480,17945,49962,48750,48905,15640,52492,23163,60922,8815,54598,8505,19360,27830,58302,55577,11465,25313,5678,2660,36998,43985,58418,12648,9118,36608,43343,9848,28243,41730,41730,61907,4445,4445,44023,33015,41563,29563,24890,19365,15575,37823,5530,43625,31607,5378,10895,18870,21085,48463,24870,27810,27810,19465,54393,18585,21125,18215,10913,14175,25263,18378,26408,28008,52057,24670,50488,51620,43503,31300,3653,45322,51625,46480,8195,24270,33290,7838,46847,1125,7180,1125,7180,52777,4328,1870,52753,60137,24120,17121,9871,9871,56632,15535,35378,56963,19165,38680,21995,11320,33585,38680,21995,19165,11320,33585,47488,60073,12450,38353,33578,53337,54623,22905,46552,25405,25405,24375,18355,20905,27515,38805,5950,28645,28646,28645,39657,59072,59542,27818,53147,13700,45245,52860,22670,24855,27755,44345,44345,59192,8865,12206,4640,3601,3601,3600,8878,24275,35270,40628,27890,22770,22770,45678,32548,35433,23538,26275,41902,15178,4170,16177,30320,30320,13440,41668,61357,61542,19238,1558,12943,38130,42233,50538,53443,56703,12993,2038,29733,26158,19410,27348,48152,37957,21985,47922,60122,53392,28823,59333,36898,31742,27315,49662,19073,19138,10885,47912,60303,48195,12208,21865,14250,28413,61112,43015,55893,19758,52167,19795,33785,61493,31248,44532,48755,58632,28447,55638,48755,28507,41255,28715,31208,17060,12310,45142,26180,27225,9716,9716,41625,59150,19500,48807,17093,60817,14355,9105,54272,40827,9035,35715,40595,40928,16730,3893,7855,5023,7855,6035,23465,1118,46957,9870,9870,27835,53058,55025,48987,23470,51813,45275,33445,33445,15974,1745,10468,49933,14180,3298,50323,53288,57523,10493,8428,14315,5183,59267,1621,14923,15972,53458,1621,15971,1621,15971,44878,1003,22833,52678,53898,51193,23243,47948,12663,26513,29450,24043,42895,48708,24068,49183,50413,58432,32950,528,8760,50213,3273,5478,3758,17738,47313,47368,59538,60605,48398,25948,4428,48595,1366,1366,243,2128,4728,5608,6253,6268,7953,8003,14738,2563,2563,2563,28703,243,5298,21758,1180,50483,19575,19575,42373,53633,25460,31530,21721,3155,5963,19831,41123,206,206,26833,36010,25035,24675,7963,12273,39603,2408,18993,23918,29630,5946,5946,2313,37303,51887,6105,18583,4380,13928,27888,25430,36755,33928,9475,10590,905,2223,50683,31232,2385,48645,48663,10303,54888,45540,45540,38005,38150,25870,26708,37448,24445,40790,52092,17633,14185,9013,38155,38155,17910,45505,4675,22848,55983,22843,14783,38270,54918,35728,38258,60463,2435,8723,4088,15753,18608,41260,21333,1033,18453,36503,37843,47803,12108,25563,52603,22165,6505,11066,57948,58038,45183,23748,58293,20643,12713,60252,18970,18970,46488,34193,48335,8908,11135,9758,4603,41983,53472,38555,51812,38555,61582,37140,37140,12245,58172,19353,2165,10225,10225,24380,42707,20500,44837,58972,59022,20215,61512,41455,41455,42257,835,40320,12140,28628,59037,30910,30910,20890,57008,45150,18360,5730,45150,18360,5730,57987,34095,3008,34912,17950,34095,2658,57103,25490,46723,17935,17935,3288,60128,32485,2810,32485,2810,21235,291,291,54552,56942,26075,18400,45387,21645,55523,36003,57530,61612,16690,40015,61942,41782,36852,22540,20305,47167,49297,30020,840,47765,47765,46372,35413,60297,44227,46693,54078,26465,9395,24600,31000,6470,29465,17230,26465,9395,6470,43528,50652,24600,31000,29465,17230,40355,34633,58587,27550,54592,29455,28680,28945,56958,53837,56688,57077,50528,40512,41747,28650,44352,7695,7695,28650,53942,37508,1785,2368,16182,57603,51042,60725,7638,9628,11838,36678,36733,53573,17725,41040,58583,59303,57223,60232,37328,41350,41350,2420,48018,48347,54988,52377,5280,52022,48468,13590,14,43608,43533,43613,5506,5506,16013,33623,54972,45875,31793,22581,20953,39582,59142,14518,21795,61972,30978,33758,36673,37433,46478,52503,59783,61353,19688,4993,3848,40313,7988,50298,44377,48593,48593,9890,32135,36673,21960,49837,45312,5508,9573,49122,3605,24358,25813,10733,19415,40875,58692,30378,47157,27740,61838,48153,15218,18458,7118,26040,3860,49622,54632,24075,35733,10010,1885,30308,30983,38233,45753,9253,11380,26740,29790,26740,29790,55012,8540,51697,320,7187,52450,52450,321,7187,49943,16468,8953,20855,33925,38790,38790,33925,27610,35802,54992,28685,61867,50608,53863,54208,57753,56992,37875,55503,1898,51142,57247,51742,59662,28965,21800,6480,6480,39730,39723,34100,25993,31973,54332,6895,22870,29835,28915,2770,14695,14695,41848,55978,50393,19820,19820,22593,22643,28408,2658,2655,58827,15070,15070,2655,41630,31190,2825,25130,25542,9760,17410,9760,17410,56822,43652,13920,13920,22163,43572,2840,35275,2840,35275,60478,42365,13365,19580,27230,59637,23130,42793,56562,40163,42400,35060,47387,23913,20930,36570,40630,26468,43638,50043,54198,13208,51073,53377,30235,8075,60293,60293,34423,42812,4725,5705,4725,5705,34373,52698,32538,31005,7395,31005,7395,12028,52663,23203,50193,53797,27193,35810,4730,19585,19585,35810,4730,4038,44688,49563,1193,6353,6413,4705,4705,61893,59567,20,10123,706,4235,705,7190,101,100,101,706,4235,705,7190,100,101,101,14900,26665,8015,34418,6685,30183,32728,42803,8265,31585,44582,35350,60267,51737,11151,21717,7025,29840,21025,8695,21025,8695,12663,7025,34282,60108,12190,12190,11,870,28770,10055,36422,31535,8233,8663,58812,61007,11198,9480,59748,21,706,4235,705,7190,101,100,101,706,4235,705,7190,100,101,101,21,706,4235,705,7190,101,100,101,706,4235,705,7190,100,101,101,21,706,4235,705,7190,101,100,101,706,4235,705,7190,100,101,101,21,706,4235,705,7190,101,100,101,706,4235,705,7190,100,101,101,42825,41693,50768,59058,36953,34173,3185,29950,2503,40433,709,20720,62012,21665,42995,51460,60333,60288,24578,42383,37332,20443,52577,11074,59248,275,7197,11072,23068,59228,20655,39612,20260,20260,21805,47107,50087,58712,8165,29165,8165,29165,19920,9620,25408,8105,1205,16187,17305,11360,3765,43752,24330,35410,35410,54387,51127,1685,46577,58207,51993,18685,41265,1793,20703,44468,46603,52097,56322,59297,59768,20590,40023,61402,61502,56117,53802,12615,59962,12615,7030,27033,61382,20590,20725,81,47993,15775,31067,15775,25790,16860,60972,12235,11995,53987,56152,57687,21870,21870,30470,30470,48675,38500,9790,12000,36503,49482,2240,45222,50242,45155,31955,37380,38945,2240,14700,3968,44003,50312,57528,20070,51975,20530,28785,47022,32025,36390,42217,45183,35585,26610,48257,57647,19590,19590,49317,25690,25690,59902,15240,5005,208,325,8897,16192,38050,38050,6295,45002,45685,50502,6485,1690,11192,16087,11190,11190,41967,29120,33995,13738,2130,40980,42047,55327,40028,47607,31305,61913,53372,47127,18817,28827,36837,38302,53657,58142,58212,58312,39762,46193,41807,27045,39525,34235,39530,39525,34235,39530,53882,53322,16385,57037,44152,16385,36313,47507,19595,12240,12240,19595,53362,29688,330,5365,330,5365,34040,58992,29168,29178,32023,43825,37895,37895,23153,39770,14875,52992,23423,40190,47047,55887,12880,55957,52617,17350,12055,17350,12055,29510,44232,28523,2585,53127,58677,50973,50972,40405,23215,23215,40405,34722,43488,12060,47132,50457,34357,8070,12618,7131,36795,60073,58103,36015,27555,36015,27555,46060,15405,34805,26215,34805,26215,45250,38760,1318,11638,27235,41220,35725,1790,3030,21030,18515,18315,3030,27235,41220,35725,18515,1790,18315,21030,44192,59823,37158,3298,13618,47647,16978,30240,6985,42017,15160,3291,34041,3291,43445,31110,41178,1650,23875,46530,28580,28580,41225,41225,53278,27665,27665,48340,34033,45880,25775,39945,23475,39945,23475,18553,28193,30193,22875,59592,44572,26010,2265,5010,22875,26010,29678,51312,34435,34435,59672,54457,36673,44032,62037,37900,47248,4980,20100,22521,42588,18168,35065,28517,53842,36155,13168,18030,4743,10355,36100,55682,26470,40620,6183,6188,7873,9848,12173,22883,25693,28643,28658,35538,27343,8899,27405,52013,54257,47160,31630,1235,21445,19065,24800,27670,27670,2830,51980,51980,51012,17190,54703,55242,26150,58747,22545,37043,44933,3917,47702,46312,35070,21240,21240,42843,18520,12810,30325,44938,2238,10660,37768,26868,9995,11173,38860,61377,60418,32140,531,41558,43132,34000,34000,50157,47337,30650,12375,12375,11093,44438,41270,53232,25260,25260,38015,3835,11193,3836,21245,7425,38812,47042,60382,14765,51747,14765,18725,50730,15440,18595,50730,18595,15440,42730,39735,19578,49762,50657,12005,58462,34205,49932,41948,54562,38430,6420,6420,49797,29985,19825,54337,24025,24025,3110,5195,29795,10950,15193,40318,29323,23055,34693,32975,538,536,536,1100,16023,59547,56027,20515,58877,50117,41418,4315,33665,33665,52140,17695,12585,12585,35205,14770,12095,12095,49082,57952,31960,22735,1320,16023,42112,44522,49998,52063,59857,61217,40035,39107,45450,40035,51103,23400,3223,19003,29973,39482,24125,50857,17365,17365,36160,14190,49025,43310,14905,14905,29515,20020,47810,8050,7585,61157,53162,33790,14060,2893,27960,13160,55042,53087,21343,61822,32435,38560,30530,30530,48207,2635,24280,2635,24280,418,1128,1143,1148,2678,2700,4468,4538,5998,14203,16268,16973,17188,19673,22348,22368,22658,25198,416,7183,416,2695,416,418,1528,2063,5968,52248,31488,55227,2670,5870,2670,5870,19170,12438,25938,28798,6998,24605,59312,5118,18228,26533,10563,28306,28305,5875,108,568,31613,29083,34758,33262,7590,24285,30810,16030,16030,61507,43990,43990,49862,5773,36355,40880,49363,26745,7240,7240,12250,61993,10000,42097,13685,13685,9070,44808,54997,53937,5880,46337,43737,59292,61827,52333,28585,36455,36455,13730,26110,53687,53367,11053,7355,24130,10195,19800,19800,13845,13845,55517,58647,14065,17370,55352,14410,25720,44057,14410,22485,531,695,35388,40478,42222,10778,15018,45332,32990,7870,7870,19370,12590,36258,18503,41,557,1902,1420,1901,751,750,751,1901,556,1420,1901,60833,19868,17038,750,751,751,1901,556,1910,2497,2496,2496,1911,2497,2496,2496,1911,2497,2496,2496,25830,34727,31195,8338,41,557,1902,1420,1901,751,750,751,1901,556,1420,1901,750,751,751,1901,556,21895,38275,40,557,1902,13548,1420,1901,7326,751,750,751,1901,556,1420,1901,7326,750,751,751,1901,556,32128,9223,60673,41,557,1902,1420,1901,751,750,751,1901,556,1420,1901,750,751,751,1901,556,48305,13010,2895,13010,2895,22438,60807,51663,9398,11548,19603,33680,23970,42778,26835,26835,33680,31905,38322,27437,38362,31115,7360,33095,30385,54635,57767,12658,44993,60883,24568,27493,16630,24385,22393,51870,51870,41492,61322,31200,31200,38293,9383,15513,22373,38280,9300,55273,60257,29470,33100,18035,21698,25633,44323,3535,16485,59417,58307,47133,43697,59272,45977,24405,15825,51172,51792,11570,33295,37133,48022,25610,25610,11508,14153,22033,28228,29328,36663,41878,42318,48843,48953,57208,57658,57698,43638,57678,59348,55773,32343,25303,45833,38313,38315,59067,51152,40527,51062,32743,45488,25135,17780,40040,17780,40040,51102,23995,15077,5623,2400,2400,42868,58092,53867,36165,21345,3170,40560,49377,4285,14495,14495,27320,18460,38238,60360,26790,15285,6690,15285,6690,28883,42418,59642,56782,35720,27745,37620,19108,21090,463,17678,37118,37725,44687,42425,42425,42848,45358,1911,2497,2496,2496,11071,11071,3090,32363,32145,3045,26385,17925,4040,26385,3045,17925,4040,13110,13118,10740,13110,10740,58782,33943,60793,37682,5473,6683,21253,25598,26038,36073,42833,45038,54188,54903,55478,57903,29738,5943,12113,55918,21823,1258,5163,11498,20613,46813,31143,32448,20668,30693,21153,9853,7843,53248,12228,9953,15818,46633,8303,58378,41803,33233,531,531,613,1948,6208,6863,8983,9048,13128,16368,19598,23738,24103,27158,31673,37753,42853,45058,47078,47873,48113,51568,52273,53153,54018,54048,56663,57458,59853,61033,61213,14113,6543,25293,31248,11838,4038,40318,10778,42778,14428,20618,54088,54463,2713,8798,12183,59838,50563,2798,18093,4083,1768,37263,41913,53933,13453,6723,12768,31843,4903,16903,26045,37533,46457,44737,3980,32973,22595,44897,32785,59792,13090,44683,43597,20840,28532,19953,45558,32375,475,475,28143,26840,40002,50458,59238,60092,1518,54873,35153,23355,35148,32280,2203,46023,23355,32280,3020,3398,51117,31718,62022,32150,26565,8473,22728,32053,39663,42163,51523,55453,60503,10738,45013,8918,2973,14255,3245,15838,33610,11963,43098,9813,6448,36680,44753,59108,538,10043,19113,41330,16390,32223,15580,58007,48042,36655,47102,36656,1904,27823,12010,12010,11983,31733,19705,19705,44567,32680,2121,19010,19010,5938,7610,22125,52150,5023,5273,5355,13522,19333,5355,25128,39180,14620,43180,15930,42965,13445,38090,35590,5363,60452,7615,16093,24975,56577,37290,59307,49692,44202,17310,17310,54132,35245,3485,40195,40195,2121,11178,19010,19010,56352,2120,19010,19010,13850,9190,14070,13850,9190,11575,24930,55022,24930,27965,17600,58437,60730,2121,19010,44427,19010,45885,36820,14680,6603,54810,1813,14195,24680,13665,52172,56767,14805,52912,12195,12195,3665,52937,28950,24335,23250,30095,50072,2270,17490,17490,56537,6960,15328,41063,38505,38505,47122,8000,28702,8000,53967,61932,19420,4223,28633,34383,41238,49873,57898,59337,60038,30915,30915,55668,40828,54717,29845,27520,27520,30870,14570,46947,25565,1538,11978,12043,20053,22783,34178,41788,50513,55713,15515,16040,11580,43797,48328,35380,22536,22536,61702,33707,16720,16720,22395,10985,22395,10985,35815,10668,3175,1775,3175,1775,13460,43552,55322,28762,57128,10360,38510,38510,32528,28970,53693,18273,37420,668,32373,42773,43260,33708,39333,28483,6983,24393,18098,34778,29033,46065,13500,31068,19260,36215,46120,46120,36215,2185,2185,19505,7640,52467,38815,8280,8280,43702,39507,13670,22600,44325,27713,29710,28598,47503,31638,11120,24685,24685,51037,17235,17235,23880,61182,17575,17575,1138,1528,2061,5968,1138,1528,2061,5968,46070,55317,43717,31010,41230,33795,28205,14260,14260,22980,43473,51410,13955,27925,55922,635,16197,21712,42268,33185,50602,56497,3815,2350,21728,10460,4820,21650,3978,13230,60148,23255,39912,23255,21130,56972,50577,23850,26280,21714,22800,44252,46058,1455,25265,9400,25265,9400,29635,29635,61127,6740,3910,6740,17240,49382,17240,3910,34737,56867,22576,8925,14588,28443,50833,12975,37105,56427,12535,4930,12535,4930,49012,12255,26870,26870,35745,11415,18383,29065,31505,45835,24340,15585,40412,31505,26050,9263,26285,40360,26670,15180,8445,35135,26285,40360,26670,37625,15180,31745,19175,51017,24450,4715,47322,50222,46075,2225,27935,27935,17573,41573,60078,131,131,15365,52682,8138,11760,43433,45462,15062,640,640,17555,45255,46432,10843,57938,59753,51335,7120,4450,19740,2499,10286,10286,36651,18930,906,906,37348,27148,30730,57128,46922,50592,4098,25140,47733,816,4158,3280,60610,58997,34663,48003,54623,57028,57198,7963,32658,60228,14428,26970,14415,35495,33783,33813,38943,51983,15773,26483,24290,31310,3138,40238,830,44463,57582,1465,20883,21063,42673,57528,61737,4855,33670,20618,21935,31737,2843,21935,43780,37213,58022,13993,7365,7365,57088,1278,11393,18738,22323,26603,40023,40683,42478,42928,44458,44983,46988,47923,50543,52108,53963,60178,51683,53173,34783,60490,5494,4521,2510,5492,19448,19453,41403,43608,46258,48828,51858,60743,23363,5535,53807,13913,30898,8825,10993,60995,27115,38645,60703,26390,61747,7400,55257,31120,31120,35820,35820,9305,16490,7430,18826,13113,13118,13133,40458,5163,50973,5248,26763,26768,26773,29763,32658,60228,47958,50948,57542,59187,19803,28758,50968,57703,24393,24135,55190,18023,20768,23523,37438,53898,2993,8363,18048,20708,26293,32098,34843,47673,50618,15520,58252,19818,49188,60615,37068,29760,47952,29760,15980,480,5562,8308,10448,23260,15207,23260,18220,4455,5888,9503,5886,22605,8958,4150,35563,42933,21670,1623,1023,2408,18993,29820,9413,19563,22433,25163,27818,44703,45983,56692,61552,50217,24765,2538,27780,5420,266,4222,4221,31205,1620,10730,51990,28880,15325,481,5562,21761,6535,39695,19970,10875,36170,6000,7665,43215,38685,46297,24765,1620,27780,28880,15325,6000,10730,6535,39695,5420,266,4221,51990,481,21761,31205,52512,19970,10875,36170,7665,1021,2406,18992,42600,1021,2406,42600,28668,12198,12203,17478,25703,28653,28673,16940,55007,48667,34890,5330,13855,43220,43495,38950,30735,44782,7700,21753,21763,29850,54352,7388,15328,54333,8255,40565,10865,15758,54593,54603,53728,19948,2570,16383,24488,27388,2571,25270,21760,44683,40415,11838,10738,36218,8953,26500,47568,19866,44910,13860,13860,21405,1590,34468,815,1158,1156,1156,20340,20340,18825,10648,10653,13123,27240,32740,32740,3293,36220,4206,4206,9586,9586,48007,19816,371,371,3563,22526,22526,4511,22531,11100,11100,11105,18922,11106,18922,11106,18922,11106,11106,14311,15995,2508,18924,53728,7626,2901,7155,16090,16090,7621,43946,25336,25336,39221,39221,17116,12595,47530,57312,306,416,5886,1021,5671,24530,9310,57803,15210,15210,306,416,5886,5671,23540,14320,1021,27080,47492,1665,35500,45410,47963,17173,56262,52592,46512,13413,34667,37307,58925,11420,30555,4928,10078,11188,22798,23885,25188,28648,31293,33818,41578,58893,59027,5571,4500,305,415,5885,1020,48718,61318,5670,10078,12550,5571,4500,305,415,5885,5670,1020,13015,54182,14785,12550,25653,14325,2556,5497,5496,5496,24875,2640,41420,26675,37770,26675,37770,22550,57672,4515,31750,22551,308,418,5571,4501,306,416,5886,1021,5671,12551,5571,4501,306,416,5886,1021,5671,12551,16865,9040,10048,18293,31798,20310,32285,46892,49892,3205,32285,60705,20310,4246,46422,9333,11038,13988,16713,16803,24353,48293,55283,22170,37843,1031,965,1032,7200,1031,965,7200,45297,40332,5113,20075,9110,61367,5291,8902,5290,5290,10085,40985,5955,31473,1755,29307,30158,57012,38385,11700,41033,41088,43293,45928,7900,43835,15795,6490,61237,30950,29302,16548,52537,43238,46257,13595,13595,33075,51113,13008,29210,35280,910,12440,61647,40517,31125,39298,53028,60057,6403,50172,21488,6510,10545,8788,30913,32963,33683,33693,36368,38158,46228,51385,17115,24840,21180,36693,58792,55557,41425,405,1425,51385,54942,49345,3745,3745,34610,12515,12515,5145,4330,5185,53462,335,1683,16202,23398,31988,57157,53728,29052,6190,15495,14321,18365,51692,58428,36915,21538,40703,58717,45082,15625,32155,32155,15625,46515,46516,26615,6825,27410,42657,52233,29310,37475,18040,26303,45047,59728,5540,16000,49717,52853,5725,58122,9650,56707,31285,31465,15870,9718,49707,34105,55758,6830,13865,13865,9195,9195,39020,37037,29315,9580,48052,23317,9605,48932,55397,1648,31898,12588,23368,23388,26168,2075,50813,37882,2143,11010,50122,13350,495,3347,6798,10623,12993,18288,20903,23803,29390,29390,15448,10121,1375,16207,18935,14375,49248,60843,14075,16635,251,737,4240,4240,1908,6198,2705,785,11498,9795,5913,17263,40600,4516,4290,22055,51415,27458,59282,61052,50778,6170,40500,38955,4390,4460,17885,35925,5465,5465,37595,44157,57773,41937,3190,50632,21573,31543,34688,54443,60043,61628,54598,19873,11,11,15673,35403,21278,49182,23290,6955,19873,10580,32367,10600,41045,36020,41045,36020,58467,13165,13165,56832,2610,36175,36253,24610,36025,53022,14705,14705,12905,11015,43212,24535,21480,51182,17455,37385,24030,12725,20810,45260,3101,20913,20673,49357,57033,41718,39423,46772,52797,8891,58367,1483,25353,3435,36642,16870,52572,6775,48480,9610,9610,53017,43225,24955,58977,39458,56928,3303,32005,52202,29855,1815,8683,14880,14880,34670,40107,10823,21330,21330,45077,56953,1158,1228,2111,29433,40423,42693,47887,47968,57748,28712,57597,3715,54107,59407,14780,38232,1155,49912,54407,1225,37272,47092,56392,47093,56337,56967,2110,14780,3715,1155,1225,2110,36673,49517,18940,27120,34188,36233,38365,12145,1565,12145,1565,61392,36938,61712,593,2593,5708,9133,9143,9178,11343,13773,19288,19308,22078,24903,27763,36198,41183,41193,46018,48673,51643,54893,54898,60678,61293,7218,41275,14470,17955,21615,2480,9800,37012,16695,16695,35415,10108,31722,53692,2675,7290,7290,2675,37630,47843,37328,209,22400,206,48882,40537,5626,15760,55863,5293,20063,5546,8905,8905,12785,2405,18992,54088,11425,44813,6538,20593,20613,40023,58670,48758,11073,48712,16780,37600,39880,39880,46662,22628,60857,51545,49602,1875,8298,22118,27183,41162,59933,6133,7723,20108,39473,46813,54463,51222,29190,780,31470,31470,36685,51830,250,737,4240,16465,4240,16465,251,737,4240,4240,24345,6780,8460,23030,23030,60918,5499,2555,5497,5496,5496,8904,5710,45985,54867,55238,27415,44082,3310,7435,16700,7435,36460,16700,32790,51022,3050,6855,42900,26975,43807,1860,10970,27208,7073,18798,24318,27188,27198,30188,32988,45525,10970,28025,44022,9040,16945,17580,21390,21390,15860,60377,7405,8038,18068,26288,26323,3528,4373,5828,16753,27178,28258,32598,33668,18763,27420,33190,22398,25243,28083,28148,31143,36588,36618,52138,60798,22405,24908,36690,36690,13870,5735,13870,5735,41523,4465,4465,49683,25950,22963,49372,40635,39627,11900,14475,47087,39025,61537,29860,12360,23890,54627,21035,39950,24960,24960,39950,4590,30390,9805,46872,51340,39370,39370,14948,61207,23498,17138,3743,6638,15098,23608,23988,39958,50678,56083,56923,58353,60218,60713,62053,49258,37803,20363,28413,28668,26243,30793,49978,26093,46343,17138,21073,17415,6310,42133,50328,10530,47192,10530,6311,7705,12495,23105,12495,23105,41355,36583,5541,35182,39030,52707,50443,26980,34183,55852,52113,14080,38865,59362,43790,30875,20150,28475,20150,28475,35930,44353,45502,27735,2556,5497,5496,5496,2283,34615,18448,34738,50973,23583,10503,13013,23843,29618,32423,15508,18333,29673,32448,42643,165,5592,12433,59797,26895,26895,28848,58237,2345,4201,4200,138,23393,29043,34533,37833,44128,53488,57163,57478,57518,57588,57688,58883,60013,15683,7743,59883,29243,13068,17730,48620,13933,38827,32698,37635,12840,47272,12840,34980,166,5592,28732,45327,46412,27735,28311,11079,25013,25447,17495,17495,545,11077,11076,11076,52692,46742,61262,28920,28920,2160,36763,17245,17245,46837,8896,8896,4355,22175,29990,27785,23333,43287,2680,52882,49352,28398,27325,28740,34032,22410,20628,23895,9165,48687,14888,34518,32070,26935,15103,42570,6158,2713,12048,37408,13925,22180,13925,22180,21533,22265,24080,7410,7410,4985,28311,49220,9045,9045,40885,39535,17420,58952,14465,14465,40890,43533,28310,24208,34895,56112,52267,49477,30880,4201,36465,47637,7945,8575,5545,8905,5546,8905,8905,8905,8909,103,51773,44072,22145,22145,50462,57042,56317,60980,42472,60117,35560,40295,35560,27050,40295,53562,53748,50597,30400,1605,8285,25810,8285,25810,53587,44882,11020,42132,28030,8750,43343,60598,60620,61798,40755,10258,3205,25623,27022,51787,1700,23433,1868,9513,9270,19745,16875,45978,56008,58682,59113,44727,44547,810,55637,57127,59753,57627,50558,53832,50832,45690,45690,810,54527,49232,56132,56742,52867,22630,20565,25547,32320,57858,55200,57402,60705,2645,51753,54512,59372,27525,1023,2723,4408,4753,7773,12688,13853,14483,17253,26243,33058,39343,48718,52618,61318,61623,34188,28100,4935,32590,15383,40342,24690,24695,18115,29005,17830,30295,17750,37480,24690,24695,18115,30295,17750,29005,17830,37480,5200,42798,33615,40895,61427,28270,3448,7440,45610,50882,22910,22910,18098,37363,43767,57787,40655,57377,9163,9173,38753,42173,31260,56043,38820,31260,36987,39312,18405,18413,54238,47803,32490,27245,6,51,1430,65,566,4245,205,30,1431,51,565,13545,1950,51,1430,65,566,4245,205,30,1431,51,565,13545,1950,56228,9973,47558,12400,12400,38165,2995,32980,19635,43082,51952,38765,12150,1023,28210,9935,54732,59323,41607,34240,34240,2080,47692,25375,25145,21540,30270,18600,35420,51807,16668,18770,57528,37775,10120,10121,30815,14330,14330,47297,4360,4595,20028,19640,60877,31,14331,23120,37905,41353,60690,26680,528,15638,24028,58518,22193,56162,21135,24140,11693,52163,2005,57608,10200,53598,8593,40505,27330,21040,34675,18918,48853,8785,48435,8785,48435,60187,57393,56192,28542,43412,2355,41938,46237,14200,14200,5890,38737,1938,17973,920,36563,30560,29773,32088,23648,26685,18615,7035,21113,20730,12865,35032,14500,16520,43667,36395,46583,47597,42287,37152,1131,16212,1130,16212,9578,36648,4493,14303,22503,55338,1131,16212,12155,10265,44417,58108,11585,11245,40570,10900,55652,57447,60002,1570,44257,56272,37300,25650,21045,900,14750,21050,27530,19975,7670,900,19975,37300,37337,25650,21045,21050,14750,27530,7670,58732,45990,19683,3115,48012,33528,11470,11470,11765,45390,30743,12818,56872,44607,12600,42682,23930,6573,52487,25858,37098,44663,10103,50973,60925,1603,3288,6323,23128,16950,34218,21048,27218,58073,59233,44062,19375,25965,25970,25970,1705,53512,20445,20445,22415,47287,9738,12938,39008,39277,39873,46268,47688,53128,55963,57193,60468,26888,10673,35178,20678,12713,5113,96,29002,4645,54073,62043,133,4778,26637,96,46897,948,1098,3013,3033,5478,12378,13053,13213,19293,22008,30793,32688,42098,47153,48688,54253,57053,10743,32723,5963,19830,19180,21958,27638,7710,7710,30405,27128,45642,55432,57827,43380,50468,27560,6135,17348,33073,52283,52703,46888,13248,593,7218,4128,7110,41543,7110,51128,28807,53332,45635,31261,31261,29498,30323,31403,34888,36403,37083,40243,49698,50048,51243,51878,56918,57023,57073,58263,59048,60313,61168,8193,37103,15453,55783,2258,6663,8373,15548,54223,42013,29978,53058,60108,60288,23423,60148,27148,26483,40238,57088,3103,10823,22963,25623,33058,40643,6393,54568,45518,39493,59883,103,17648,42083,49773,60413,61078,4658,57728,32748,49313,31788,56898,57468,57483,22428,4998,41418,36645,36645,2615,28655,2615,28655,26900,32228,10415,2275,8798,11820,1043,4158,5418,10578,11323,13098,13758,18258,18428,20783,25973,27813,32368,32563,35258,35323,35343,37048,37858,37938,40393,40413,40443,40453,42673,42723,45268,45418,45463,47328,47892,47927,47953,47958,47983,50902,50908,50948,54353,54368,57667,57778,57878,43162,30802,15097,6675,12455,15973,5016,51047,6335,47682,26107,37822,37767,32362,13115,4223,42267,57607,4825,54402,31657,54667,2548,3725,10150,5335,8040,47137,35438,60227,60217,54222,44962,47827,26722,40267,5016,6675,12455,6335,13115,4825,3725,10150,5335,8040,4968,45432,57678,57792,6871,6871,13170,12808,1043,1655,26463,44408,47618,49063,53053,54578,22183,526,526,45287,56477,49057,378,558,743,1583,2553,2813,3333,6373,10208,14863,21033,25978,42617,45458,2198,8553,28888,34543,37198,22555,20415,22556,39035,333,9545,60625,53672,43388,53092,9200,55132,45802,52747,41722,19645,29800,6040,28752,20420,53132,15830,35108,48485,60897,685,2503,3785,5550,8910,8910,5551,8910,8910,12843,18118,18133,26388,29393,40203,50062,23678,18320,18320,15500,5551,8910,8910,48097,20520,61303,17788,8510,4238,36666,34708,42637,3625,50952,47962,36665,52322,9328,41468,47347,12160,25275,25275,29585,59348,16005,16048,16568,19878,28338,1315,1315,7500,36030,36030,7563,12083,25023,25518,27653,29468,31048,37113,39668,44208,45423,49468,52733,54823,55448,56378,58103,58458,61088,37713,36123,45223,47073,28338,32248,43763,4563,57983,39893,35888,3588,14388,39918,25313,52753,32538,47248,41578,6158,35108,48243,56648,19878,15378,58138,9918,50423,32043,54323,11718,55898,56233,18808,30038,44818,15258,17433,5090,35315,32595,32595,56312,42880,42760,30170,15410,12315,4110,37397,28105,23405,29215,33478,8473,8398,23405,29215,35285,46205,31663,59252,52587,33105,48892,19510,6965,2430,29640,5453,46210,46210,60197,14505,30275,7800,7715,7715,7800,56542,25570,58772,23035,56362,33743,27675,23035,19425,15858,44117,16595,47268,850,4828,5568,56502,57617,29395,10090,35730,34372,34417,8035,2280,10205,17785,15225,29395,15225,10090,35730,2360,38523,18800,35647,8035,2280,10205,17785,47178,12100,36897,42433,3720,43020,60495,39617,27095,54157,47642,55137,17938,28790,34733,58795,50408,23332,58440,37648,51757,33320,33320,60445,32865,8090,30313,350,42612,57282,6563,29118,34778,40038,42598,16395,42457,6785,59517,35140,31362,55363,38325,12910,59877,60482,40542,41293,48418,7253,19148,37168,40168,26858,34928,29688,27218,47153,8063,41688,3388,6868,48002,1330,1330,5895,20545,20545,6940,13210,29865,29865,18610,16400,57887,41635,57233,33730,33730,57253,26985,35825,35825,26985,41652,52343,52582,5798,3250,11705,34285,7905,56072,4760,5790,61707,2561,22295,17105,12275,20105,20105,30025,8940,61732,41847,25575,25575,61342,21875,20147,44162,13198,13208,15683,40838,25615,42178,30655,8055,22060,39357,23008,4415,8515,43085,56722,56187,5230,40523,60957,35355,60437,15630,6990,21595,43103,10605,26290,1720,8610,1720,8610,26290,26220,5853,7553,19623,19658,31078,45895,33735,26570,59147,28315,3490,52437,1495,61882,43840,51685,8580,44018,7130,6925,3820,4210,4211,12065,11148,16038,806,16217,16216,51630,16216,805,16217,16216,16216,5395,24935,42207,47187,56292,35667,28745,28745,34440,34440,23507,26347,3950,12365,61192,3950,12365,30410,6665,35293,22915,22915,5601,34460,59458,27275,24035,13505,32382,20155,41203,30175,16705,60892,3095,49462,27930,27840,16785,9965,42028,13355,4008,26463,23688,37593,47977,125,2532,5595,5595,126,2532,5595,5595,425,757,7805,10420,10640,42227,6308,28748,61398,61752,8643,18840,36695,33930,39108,43025,41525,33930,43025,41525,52067,22675,22675,27790,6228,61988,28110,28390,39682,46987,52972,19568,36417,49642,48817,35830,29408,58728,14360,44507,21185,24983,44442,52000,11825,30535,40660,20110,12742,35965,45695,21468,30118,57693,28858,27398,28298,33448,42388,47173,48558,48628,53948,54573,56408,58903,59918,19928,58708,21343,48328,24733,44433,49458,12948,23568,6128,41918,58862,59715,52383,18280,15355,47037,39672,39812,44527,37825,23855,39993,39397,16600,20625,20625,60397,6,51,1430,65,566,4245,205,30,1431,51,565,13545,1950,51,1430,65,566,4245,205,30,1431,51,565,13545,1950,6,51,1430,65,2656,566,4245,205,30,1431,51,565,13545,1950,51,1430,65,45777,1518,2038,2638,3498,3513,4178,9323,11488,2656,566,3483,4245,205,30,1431,5,51,1430,65,2656,566,4245,205,30,1580,1431,51,565,13545,2658,1950,51,1430,65,2656,566,4245,205,30,1580,1431,51,565,13545,51,1950,565,13545,1950,6,51,1430,65,566,4245,205,30,1431,51,565,13545,1950,51,1430,65,566,4245,205,30,1431,51,565,13545,1950,2410,3327,21310,13370,60262,26883,10723,24213,30070,6923,32700,10805,10805,32700,558,41472,19295,35465,25155,47837,4578,22498,49463,15765,14420,9940,18285,8860,18285,8860,2863,12488,59638,3308,16718,9193,59358,5070,17543,3840,25940,42788,41335,49192,1550,55657,10465,15770,40083,10465,15770,37027,60392,30660,26505,30660,26505,54737,17030,17030,5508,35565,2785,2745,43658,12583,53698,26662,35425,52328,55747,7075,19600,54547,7075,19600,34803,59872,53453,10715,3125,15915,10955,42630,1345,15675,9715,52497,41140,20313,22065,21745,160,4252,7973,7983,161,4252,4733,1355,54403,14795,58075,1780,28316,4530,43060,46917,25655,25655,11770,52197,14855,2735,2735,42970,18715,38853,17960,23298,40077,53577,31652,28610,37910,52005,26350,37910,52005,26350,48490,55112,3055,3055,20668,21965,31705,57122,50532,935,13308,18838,27808,49207,51593,53957,45170,22593,49247,45170,29170,4765,57302,25152,48763,28348,61682,45983,51362,38690,38690,54558,61593,49332,54957,61722,61297,44692,38565,61872,38565,38078,40313,40643,42948,57535,18325,60555,376,561,1936,376,561,23975,1936,28316,18775,5750,55723,9615,51605,48495,25815,30620,38435,61632,9198,33520,43230,43230,33520,21940,36407,39778,21880,38330,42340,51635,56328,61403,42575,730,1916,3292,1916,33450,21140,40452,24283,33455,43235,30565,33455,43235,30565,48317,58557,60630,31015,30570,60630,31015,30570,17315,17315,15935,16663,1060,19240,60505,48560,41050,34315,34315,52367,27485,43672,36105,36105,30205,17620,3130,6300,54523,44438,3405,11298,24728,24733,38413,38443,41103,2935,19315,36035,59397,2765,1983,7308,16563,24823,27633,27658,27663,27673,27693,27718,27728,27738,30603,30613,30633,30663,30693,30708,33523,33553,38473,38508,41168,41173,41188,41228,43463,43468,43483,61028,50453,26218,40118,24700,54367,21250,24700,21250,28510,33460,17585,38175,54890,54890,11141,57872,40520,40520,61447,18730,29715,22560,22560,24965,41433,43093,41797,22345,22345,38570,39040,940,16222,1805,11053,36960,47248,40775,40775,14865,14865,20370,4680,4135,28863,54612,3730,3730,2523,13710,45995,46080,33465,32325,31413,35198,28320,19470,19470,7810,53517,29870,28320,61362,42445,17710,40337,48237,53137,24040,10645,24040,10645,1200,46085,36180,38440,36040,36110,35835,36180,38440,36040,36110,35835,8120,34367,59507,33195,24060,50197,41325,10230,45363,19070,61292,23125,33935,4030,41325,23125,10230,19070,33935,4030,38652,28321,8923,28321,41597,31398,13600,27175,27175,49522,36045,14768,41437,59832,26355,13930,26355,13930,57307,30300,24170,61832,44860,29765,35075,6393,9403,11048,16628,24973,31008,35233,41208,42503,45128,46217,54548,54568,55388,25648,52853,10493,2875,19018,52453,44957,550,49987,28890,56505,39700,13343,62047,6495,22450,2436,38235,16903,47502,31635,25160,20628,20025,54072,27125,39992,23075,10270,6625,45755,20375,26080,7002,6730,12640,29325,47077,6540,37260,10040,31785,47617,37110,24425,8005,10160,12405,29153,11040,23413,43170,59477,38245,56752,2875,28115,35035,13120,60940,11905,28115,35035,13120,60940,11905,2100,47307,51725,34635,12747,23065,18045,41530,23065,18045,37202,41530,550,17700,25835,10035,10305,46090,28890,15010,1610,25980,1610,25980,56505,34347,17195,17195,28925,53502,53538,59597,7950,2720,14445,7950,2720,14445,643,37297,53477,39700,3143,57262,38575,30625,38575,30625,7910,59422,29520,6495,32995,23620,37663,8380,6695,8380,6695,12420,22450,33040,34375,40047,20025,42165,6625,29915,2436,20735,8200,45740,29525,29175,45740,29175,29525,17665,23070,60030,6460,35015,25895,27210,27210,25895,23010,31920,9655,40125,8360,40125,9655,8360,33080,31805,23545,32075,45303,31810,20030,25465,39750,38235,46095,26690,13420,45748,7105,49368,35655,31635,27845,27845,21945,58425,21945,58425,7815,7815,15415,25160,12380,26120,60945,47572,24113,31123,55262,59863,45750,28930,35170,60300,31855,39885,45750,35170,39885,28930,60300,31855,13175,40962,15065,10470,7763,11993,14498,19605,44238,50518,45280,38240,41055,6350,41055,6350,17670,18495,61397,18495,30630,30630,51550,51550,20740,8080,31658,27125,46100,41817,18240,48770,39820,15245,29645,42580,39755,4165,32405,41870,12890,47535,42940,12890,37605,47535,42940,5703,23720,56247,54012,15590,40422,23795,59367,57407,58177,23075,10270,6325,630,44767,59472,17848,56612,26000,23660,15810,15810,12320,52472,3760,45755,20375,24175,26080,10180,6795,10180,6795,17810,13552,48053,54397,21350,27250,41060,1095,1095,21350,27250,41060,29558,1660,48977,28885,28885,24420,56912,10437,12640,29325,6540,37260,10040,37110,12815,23805,57382,23805,12815,24425,8005,10160,31785,6730,12405,6595,47852,8545,43845,45700,25985,13340,13340,20315,46435,1290,57502,43587,6355,33200,27565,33200,11040,27565,21295,2865,24295,37425,54102,37195,37195,22740,51768,43170,38245,53717,48505,11140,7938,24085,47227,45307,28720,59647,17313,47742,53792,34902,53142,59787,16955,46602,14685,36575,34322,16955,14685,36575,27523,38162,24705,18780,7675,46692,54522,18780,7675,24705,2685,11093,28870,31770,30083,27630,27630,31662,8110,14205,24845,22455,24895,51782,28895,17835,8140,17835,8140,22185,31422,42585,26125,10525,10525,42585,26125,3930,59452,26327,20035,20035,35735,43000,8930,28120,28120,24940,365,8843,16227,8841,8841,14290,1113,59502,51932,12325,25341,25341,17578,15540,27680,15540,27680,43400,43400,36940,41718,16640,49078,5760,43450,20910,13335,20910,13335,15185,21735,14775,39658,48273,49888,57762,22270,26940,40780,16530,34300,17320,21153,24850,38095,7630,22790,22790,40778,23320,40130,30965,29400,35840,35840,723,21723,10275,21055,43818,13875,7398,36185,60787,36580,19610,19610,36580,55842,20595,22423,59118,61948,24710,9110,32080,32080,47223,25840,18140,44865,25840,18140,17923,57143,40300,40300,44865,8095,56518,21425,21425,36190,4475,14625,55417,60975,57733,43028,50942,56127,57178,19993,22920,36635,61107,29220,8420,8420,20815,21278,24643,46757,25340,25340,42767,28660,11953,61152,58532,43042,43048,51242,14538,58592,37948,41712,54847,59318,37920,34005,37915,35935,7720,37660,6970,13125,37830,35648,9315,34005,37915,37920,35935,7720,32495,30100,37660,13125,37830,6970,9315,22490,25307,5150,2436,2966,2436,2966,23725,14085,10068,50052,9240,11855,49333,9405,8914,3294,44433,34480,54412,19856,46507,28346,1916,3292,34058,8133,47273,6200,58563,3255,53612,15250,2285,15250,2285,47293,19856,46507,28346,13320,59262,23135,11068,48243,41972,55812,1916,3292,1915,3292,34058,36525,49673,3635,15940,36050,55717,33375,5138,8863,36260,56047,27685,23185,15445,15505,15445,15505,37985,60312,44217,45067,22350,30330,581,581,46787,55773,583,51162,6110,6110,42138,59482,33685,9680,55972,28468,8685,38407,55408,57462,17948,29908,40702,22925,22925,40665,34,60293,61288,9873,22610,22610,25345,25346,58837,20040,46683,64,26,377,1435,561,5565,11195,60,105,106,5600,560,106,376,1435,561,5565,11195,60,105,106,5600,560,106,376,26,377,1435,561,5565,11195,60,105,106,5600,560,106,376,1435,561,5565,11195,60,105,106,5600,560,106,376,54287,26,377,1435,561,5565,11195,60,105,106,5600,560,106,376,1435,561,5565,11195,60,105,106,5600,560,106,376,25,377,903,1248,1723,2288,17993,1435,561,5565,11195,60,105,106,5600,560,106,376,1435,561,5565,11195,60,105,106,5600,560,106,376,27055,21675,42308,14883,2370,33020,3790,31817,10765,19185,51705,18530,54083,47972,12183,25673,23303,36133,34053,14335,14336,34053,19836,19836,51247,45518,7565,54437,49262,48792,42510,2023,3518,11493,14233,41568,12633,2403,19835,52563,49913,19835,31925,34813,52948,38393,46248,1399,22070,7938,26408,26,377,1435,561,5565,11195,60,105,106,5600,560,106,376,1435,561,5565,11195,60,105,106,5600,560,106,376,24615,51382,4550,4550,46448,52647,43742,42588,29393,33635,45813,19190,41067,5830,26130,29650,38100,47777,8205,44833,47213,5015,15330,56727,61227,26135,12015,12015,7325,4420,48633,52872,50385,30920,15898,35610,1220,14316,24868,3913,15455,17510,17510,43320,13708,54917,25165,54777,56667,60907,35970,18785,5118,8597,23178,50268,39883,725,1395,1395,21258,1065,50933,44963,45513,54263,60008,35678,29743,37443,30248,17973,3883,35628,46128,6153,25728,37993,38888,51323,53118,61638,24203,44138,38293,32238,10810,43850,5300,13375,28356,43325,33380,43325,33380,8128,46377,43193,22930,29733,15648,3145,21315,63,44357,726,1395,1395,726,36598,39153,1395,7305,18535,1395,18535,7305,4650,54725,37818,41432,46428,45365,59512,26450,32108,40032,50653,1275,42737,3000,15595,12540,1275,3000,15595,12540,6220,49978,3985,23810,28853,35215,9660,55647,36833,25380,49702,9853,19980,31430,19980,31430,37677,3060,2290,23503,29218,11230,22020,45795,31315,39493,4735,9050,38205,40248,48080,32870,14995,41718,51138,59738,1433,11188,17890,4013,49067,38900,25053,50683,12855,1360,54408,58418,5103,29038,29638,59883,11175,25350,4175,17120,13035,32442,58757,10975,46397,11175,34110,40910,25350,4175,17120,385,16232,33318,29875,29875,386,16232,7268,19143,24603,30508,30533,45848,48322,13035,24980,3495,24980,3495,14450,59057,19430,30977,103,17175,6230,33385,7820,12070,9685,12070,7820,9685,43657,2590,7980,23625,7980,16790,21750,2590,23625,46702,10610,47758,57832,43330,37990,42975,37990,42975,53447,29955,21360,17635,45477,1850,298,578,2243,17648,39643,42083,42358,42438,47578,51353,52333,58043,59528,61038,61508,61503,47838,44678,48998,56803,59553,51083,14098,16853,18323,26093,29428,29668,30018,37848,42493,44423,47973,50638,54873,54958,55288,56853,56933,27060,35750,33110,24455,60477,48157,48145,27335,19265,18050,16960,14210,30335,28673,14340,51842,18735,21475,18735,21475,6175,30665,34985,61413,41235,48565,41235,48565,3610,25170,42515,25845,11740,14870,16965,38210,16645,16645,10960,27425,23630,23630,3543,11658,14278,17008,22468,28063,39198,25083,19896,714,61463,510,2537,16237,710,2536,710,2536,35940,11358,48410,5665,24620,24620,36585,12605,12820,36585,12605,12820,5755,13305,5740,5755,13305,5740,10965,61252,10890,51432,40333,14693,55270,40425,55270,31003,26875,57508,33478,50317,18080,32960,42640,18080,32960,42640,48625,48625,58390,32875,55482,32795,54935,30898,18655,34010,31218,34173,44658,50603,41485,60670,41485,60670,5733,5743,7368,9188,9213,9338,13883,24933,44282,33800,33800,55145,55145,22190,22190,59247,35515,44783,19650,5430,15338,29330,59957,16918,45520,34620,60635,34167,38960,61063,14688,38020,35520,41767,33860,21623,50768,52763,36470,33860,48650,19148,13510,5800,45175,25713,7645,46623,18330,15635,18330,15635,17125,13863,21410,29530,24793,24798,24813,2575,4920,19015,44787,19015,42927,6428,6433,23183,59618,44602,39800,39800,33620,33620,23790,44717,38725,17873,58547,20045,18690,5190,32200,9205,36335,35845,27180,51,27970,51,27970,35845,27180,23900,17815,17815,52237,2460,6908,27570,17325,15920,21630,55150,18143,56683,13280,26990,32160,24460,17330,26378,43455,20875,43455,20875,49727,22195,6793,18170,61098,34123,32500,5673,2940,5100,3395,35755,2940,5100,3395,5671,10235,16242,37252,23815,38250,1840,37215,37215,1135,50887,3035,40200,40200,27770,26395,32800,1841,24145,855,16247,28933,39897,42345,56062,50167,5900,22355,30415,33205,47497,21365,51145,41340,38847,55792,21370,2170,38025,14090,5835,14090,5835,22153,51797,15865,20220,19280,36700,39402,49302,51282,26295,12105,27185,26295,12105,27185,47462,56327,46725,46725,5905,32985,32985,36705,13265,28035,52107,55217,43118,16795,48822,60640,12340,41408,58502,58507,47202,61692,59767,44807,34382,39642,47577,59527,53617,1226,2238,3830,1226,3830,1226,19750,1226,3356,11775,12410,20380,20380,23088,950,16252,1796,1795,12968,26055,24150,40135,42887,2955,38580,7678,31130,39565,4303,19075,4328,10123,4326,4326,5680,25660,47643,30670,32205,29995,48605,51668,30420,8745,60973,6265,27690,46972,6265,27690,27940,54008,54008,37178,753,21680,39693,13195,6875,13195,32210,4105,34590,50553,16970,16970,52407,48570,39412,52687,18790,1115,16975,41787,28215,18790,1115,16975,28215,42117,50017,61467,49392,151,1442,150,1442,7803,7823,7853,22838,40575,52942,26960,151,1442,15290,57757,50288,39872,17965,39647,19195,3615,54028,57473,1740,3943,40108,34098,2325,34977,20468,50227,56995,56995,25040,50047,32705,57297,31697,45202,48262,45107,18175,14630,55767,38445,45650,26300,23480,26300,23480,46733,52157,52110,52110,25175,6558,1416,16880,46003,23015,10585,5155,5315,14930,31570,30168,54533,29535,56267,3210,13527,16885,37178,42272,26845,35850,53597,50468,56717,17065,15510,26845,35850,45472,8735,3540,20225,30475,8735,20225,3540,30475,17065,15510,31725,31725,32290,46,1932,1445,291,290,1445,291,290,32600,45,1932,1445,291,290,1445,291,290,373,3825,25215,10320,49097,50492,3945,23980,45417,21163,33005,8830,19023,10992,33045,33625,33828,50067,40498,50367,61723,54302,56648,5040,3140,5040,3140,14635,29590,30075,30075,54668,4045,53305,35080,3990,10283,3990,57028,40327,6500,6500,35085,18085,11590,58002,31405,58777,55500,61417,55500,32505,49583,22935,45905,7988,7993,12288,14753,24540,33893,46440,36710,28343,42078,52508,8483,9530,45093,45008,47930,61413,56592,12545,53567,133,47142,28343,48267,26225,37665,56142,54318,57963,60223,44822,50408,57557,57628,59772,5285,11082,59172,11475,10111,10110,10110,5250,16257,47148,32093,26230,9363,10568,10883,14218,21393,28998,43938,59838,47883,14118,20698,54343,12918,34468,30638,18247,4963,40717,50372,49742,37785,1028,28590,44312,48612,2650,8520,13273,11350,34743,16980,40732,35188,19840,27868,54092,60077,34687,57252,34053,57567,35187,43602,40915,23905,8961,8290,38585,33025,8946,58247,21498,12620,8945,45063,60385,53638,235,4257,8917,25768,8916,8916,236,4257,8917,8916,8916,14718,34328,56183,36522,46488,41163,36195,36195,48510,40085,25220,36782,39900,22275,8625,16033,59582,2395,19841,24625,43720,37412,28903,8063,56558,58108,7875,7875,10915,10915,39050,3301,3301,55348,35293,50252,49567,51537,19873,19878,25343,43385,43385,20823,35653,18628,15000,15000,38912,9485,19873,19878,25343,53282,40082,44622,5985,39747,5985,39542,34712,40937,29070,57217,50552,51112,533,20630,19985,49278,55107,30675,27130,20058,12693,45448,1350,20980,32510,32510,23550,18003,57267,61577,50563,20600,27313,53178,21375,6915,21263,42303,29595,58642,48160,16053,22940,40795,40795,24195,7445,29180,7008,33210,28088,33938,36578,39113,43813,790,14248,16262,12165,12165,791,16262,50977,31892,50468,16405,19655,16405,19655,4740,4740,40460,47253,12613,5783,14935,61442,16410,30680,30680,16410,61717,50918,42697,42862,54192,42857,6975,24430,17280,27797,36772,36805,49383,39018,52557,9745,52352,60750,57013,37790,11595,3299,37075,51835,9550,53082,46827,25045,25385,10115,10508,32313,45273,32288,33325,21147,45403,52457,34325,14123,34325,39477,8385,13628,33258,38308,48827,36715,43995,41145,17997,34833,52288,42377,59602,29420,31670,34595,21565,47820,34595,42555,31670,29420,6715,48047,15378,29308,26750,51822,12308,56268,46268,58842,61298,29475,44130,44130,28325,28326,50430,44332,26995,30340,29335,48212,37540,706,24090,12518,56747,3580,3580,12385,51107,37208,59993,37518,33590,34905,42698,35640,45910,58345,41280,35977,19223,45682,17375,7450,49437,54977,56718,16463,19080,40920,19080,40920,256,3297,7207,3296,3296,3296,3296,3296,3296,35855,50598,50593,54883,2798,13333,19755,19755,41867,45840,52902,39055,39060,39055,39060,23838,40363,58152,7843,57652,543,40145,4348,35860,255,3297,7207,3296,3296,3296,3296,3296,3296,49327,4868,25963,445,11202,44603,53248,17705,2218,4555,345,3302,3301,4260,3301,4260,28220,28220,26400,27135,48723,30055,5105,57638,3500,1145,16267,3500,1145,3735,50362,18120,45563,26235,32215,38055,12985,26620,57172,48135,26095,26235,42540,29075,31487,55587,52432,16518,7455,7455,39190,39190,38340,45787,18200,583,8820,8820,32165,61837,21190,21195,21190,21195,25553,31860,32330,31860,32330,26468,23080,53213,50772,37227,25875,24435,32605,23935,10710,48057,50622,47670,47670,30540,30105,29880,42945,42945,32220,32220,28595,28595,13715,33663,57227,49447,49487,30480,40162,28040,32372,46893,45915,45915,22541,34061,22571,19713,57453,9883,12228,14678,22998,435,7212,31495,31495,17090,17090,56452,56522,29340,16985,58428,47292,44828,54962,56617,39832,49897,6693,13180,46197,60242,36265,54078,23410,40947,54022,36265,13180,23410,61887,16985,17740,14240,25820,8173,45737,53257,57512,29720,45747,47222,29720,10535,56757,50022,51043,53622,56462,33690,22985,42142,33690,22985,22460,57722,4295,25470,58892,24715,53328,43712,39687,57287,50392,27975,6115,26247,26513,53667,7923,9953,13298,14058,14973,27883,32117,39698,43563,43598,44693,46278,49773,50558,53833,57443,58487,60717,57487,54242,42182,37132,53277,40477,42797,45982,39777,54317,6650,45483,48692,59377,51052,6650,47747,40083,23940,4770,26085,30955,5032,45207,33805,19200,22220,43030,25892,1558,6113,7713,7718,7743,9733,9753,12073,14523,17353,25538,41783,44168,49458,53778,46762,19632,25102,43317,61102,61532,4065,31020,36487,29322,108,12630,45092,753,34822,23145,12625,34832,23145,4065,31020,12625,820,820,12630,54077,43725,56762,32057,7830,7830,47652,60770,61042,32255,34788,53627,2548,42703,48568,59128,4818,17683,23093,25883,22473,43873,1168,23108,40773,12828,34993,13020,53737,31965,20605,62002,46722,62007,38515,54490,45052,18605,6560,12655,44992,18605,6560,12655,30280,39742,17790,45132,7293,11263,13643,19158,21828,23648,24518,30448,26673,1630,25703,57878,21258,31210,50337,61172,42198,36947,6363,37053,56658,21263,37173,19278,52212,31483,39133,55833,34457,33940,9130,33525,38060,41310,47770,29540,50815,51297,23555,33940,60050,32515,53642,60413,18335,60168,9130,26015,33525,15165,23785,49217,24428,42545,32520,35220,10790,53397,60645,40050,39705,2180,3728,29225,20635,47717,20660,583,5843,8008,8998,13288,27028,32858,33588,33863,37458,39323,43368,48838,48858,51423,53043,53583,55118,55413,57003,57243,57563,60263,42678,29778,42958,44713,28488,44473,6008,32653,6273,34308,10818,14518,14588,18383,34783,18293,18413,19993,24643,28468,25673,61463,18003,54143,37283,54148,29358,3688,59413,27458,58943,58033,6763,20168,44558,46853,10213,31398,36892,42033,46193,48948,61067,33945,61162,28415,17285,21768,25225,12330,49132,25263,4425,30180,23150,12040,60842,22075,61592,8125,31215,22420,52997,28225,20450,6070,30780,39270,44742,28775,58627,24410,33945,8125,59492,25225,12040,28415,17285,12330,6070,30780,46392,31215,4425,30180,23150,22075,56177,23020,22420,28225,20450,39270,28775,24410,59693,15120,31693,33595,17068,23360,12685,23360,12685,1966,13025,38770,48780,9120,42297,58280,56147,53122,49767,55467,52087,33115,12770,31622,28125,28125,19085,35823,40927,31510,14353,49193,1965,16443,60518,12148,43952,52938,5080,37273,40618,53748,18888,47418,50448,51610,42848,61317,9055,22148,37087,51610,9055,4208,56512,30030,30030,5980,40213,8881,7738,25825,30575,16415,36057,30575,16415,51465,8881,2030,2190,3332,7835,3331,7835,3331,39497,53067,40482,31675,56837,3375,38520,38520,3645,9818,3645,9690,9690,24833,51652,39570,33390,50927,18540,11180,11181,18093,115,537,10153,1045,536,536,16270,1045,536,34693,55952,22813,46883,35980,39803,536,16270,19090,38285,12752,53818,23635,43107,116,537,1045,536,536,16270,1045,536,536,16270,47112,50872,9490,37310,5235,60112,625,6348,28813,44663,44802,8888,10103,61587,48682,8180,34547,59827,26333,52952,18650,54143,28275,34362,24985,58527,30425,36590,41987,11745,60443,10980,21773,39208,56313,32295,58138,59912,52517,18125,54292,48140,34773,33030,32635,48602,436,7212,7620,48592,60702,7620,35532,56032,51388,37795,21303,35463,26755,18440,39230,55187,36360,61787,15785,38715,8919,294,298,578,11084,9568,9838,9978,17023,24513,24573,25278,27668,27683,28073,28128,28243,28288,30473,31153,31503,33203,36033,39128,41538,49138,55233,60823,50262,38917,19205,22945,25925,7890,53917,52523,44973,17915,45667,51682,51683,55827,12980,2210,61667,26100,8805,31865,50412,54987,50393,20880,12580,53697,23295,23300,34990,40617,8010,50747,11780,39955,37095,47215,38065,56097,15885,47838,8805,26100,31865,59685,35090,20880,39818,3920,12580,23295,23300,34990,12757,29805,8010,29575,11780,39955,37095,38065,47215,15885,24990,46277,9320,9320,36365,36365,27980,27535,55667,39342,46667,41697,7245,17250,17250,8966,18927,22360,56092,21430,53213,17425,7863,14603,22853,22878,25628,28583,39508,52187,56182,20285,20285,23325,35690,8823,45137,5240,945,945,28695,50350,8615,18500,18500,15295,53877,27750,6655,6655,12425,51502,23640,21200,32428,27100,23730,98,34193,34338,46968,47583,20558,50133,12273,42598,14523,30580,22365,22365,31478,10860,10860,20160,17640,61222,43923,12480,33215,40862,18345,43460,22615,43460,13683,24630,61337,865,1725,1725,270,16277,271,16277,36245,271,16277,271,16277,271,271,271,16277,271,16277,16990,28280,47093,51205,14220,28218,51892,18740,17123,48785,61472,4895,22825,48368,61842,16420,16565,54927,28783,28842,3750,54993,51655,16420,22338,23485,53913,59263,61488,9720,31477,56567,52357,59432,59462,56877,41727,59887,53527,10095,43747,55662,44738,25182,47367,25947,60462,31792,50607,34692,52245,16710,5910,556,46682,36595,25050,56852,14690,56682,42302,9750,39827,56297,41997,56922,39007,53947,6150,5840,28737,50112,39577,13868,47447,22225,44487,28615,10095,5503,3005,3005,25625,25625,51555,6545,16550,22000,556,14690,2855,5910,9750,52245,44517,22225,16710,23490,49907,29125,17380,56332,9720,36595,25050,42393,12215,51407,11600,44827,23158,59107,6150,5840,61652,27695,55342,54642,9495,36225,38590,22495,37017,6632,53072,56827,54328,44757,19615,6520,36270,14095,14095,22495,11645,44877,53723,10060,11125,16565,6525,50097,30305,43465,31930,6075,30305,43465,31930,6075,33530,35633,15340,15340,12500,39828,51777,26060,10070,46767,5380,1370,10918,10923,16282,8960,13935,38695,54912,31617,22950,49802,34407,59802,11433,566,13548,5566,298,578,571,24770,5566,566,28130,571,33220,28425,28425,32687,1250,10365,61187,37055,10365,37055,32640,59652,49857,36298,10263,15208,21548,32047,44828,56783,51357,17720,19380,505,4020,2543,44552,5295,21757,2220,37042,31612,4490,6136,22423,18885,25882,18660,6315,1845,8613,3270,5470,17345,10880,21393,2880,7865,3215,8977,22130,4690,17720,36845,23765,19380,505,4020,5295,2220,2850,11157,220,7218,2750,12058,6280,4490,6136,14825,18625,18625,14656,18885,18660,6315,18525,7161,1845,7160,60283,5470,10880,17345,3270,2880,15945,7865,3215,22130,1995,4690,32910,48957,23078,10273,24155,39717,55167,21740,12762,39345,180,11162,25520,57612,17568,39960,31970,31970,28330,38870,26360,39417,16095,38370,16096,955,20968,42158,16285,4815,25883,16285,4815,40153,56373,26193,29233,20050,20050,14510,11860,11860,12260,31367,14640,36992,7635,7635,44870,44870,49072,28230,28230,55742,44677,4090,11167,53347,59137,41803,23158,24180,57167,54447,54662,11480,53507,1813,50833,11480,43470,19660,22745,43470,5738,49102,13735,13735,24095,17385,660,7147,50257,12170,9325,12170,9325,19846,14100,20230,19846,46617,58537,52727,48515,56118,35865,39216,4501,4501,13050,13050,2330,19665,48350,24545,24225,14530,39462,48355,38375,30430,41240,35870,61122,56787,42520,19475,46282,45013,10920,20745,29130,62032,19475,42520,10920,20745,53523,18593,37212,29130,29135,58472,39607,61992,40930,44402,35633,200,7878,46928,47007,49703,34250,61173,8985,25923,59952,44977,59727,57052,13705,37517,24635,19845,19845,34250,8985,59288,10505,18055,10505,18055,37487,53427,58567,59732,13705,57782,24635,12510,12510,21435,24230,54825,61802,33575,41717,40073,14448,28620,37240,16808,11830,12370,14365,39235,25055,3693,24805,4615,11485,11485,39098,41315,61857,58477,24300,17460,38215,43662,11378,40760,37060,31025,27280,27280,47548,49730,60867,50662,36920,33575,28045,29140,14105,8535,8535,55927,45683,19553,22680,58787,35095,39236,42507,11650,34995,28418,61517,41070,56237,34920,17560,34920,17560,27140,58828,14385,14385,7423,9528,46213,59177,21053,731,20748,731,753,3878,57568,24720,36060,31093,6995,6995,8238,50612,6578,59127,45103,28527,6530,15660,39905,2295,6628,18997,42783,45162,47752,47757,34153,20337,56842,55000,41907,33695,12293,49808,56278,31940,48832,57852,9500,33865,9500,33865,49166,8913,11133,49165,60327,46402,49362,60060,57807,41075,573,539,3304,56817,10078,19670,19670,48737,1778,2488,3073,7118,20878,26523,26543,29553,35153,35173,32030,8383,50667,53907,18235,42917,44387,3235,4128,8965,18927,44482,34255,8465,27985,4083,2870,37047,291,7790,2870,13275,291,7790,24102,44147,56862,30925,19858,37995,3065,54042,18929,5504,44102,26305,37610,29292,57513,57527,45805,2960,56052,51615,49852,47402,27110,27110,47028,30685,48275,45705,48275,45705,16470,2815,16570,41008,49937,6058,48222,48887,1730,49752,9765,44457,9765,1000,7020,1000,61232,43245,27700,6235,43067,47302,47332,56712,59807,6235,13057,54357,10863,23158,59342,50152,41752,9135,33225,61282,26310,31235,34015,7725,43265,11910,7725,43265,11910,52077,11655,11655,50383,20388,33923,35668,46698,53388,6428,18703,15703,11785,59532,41528,31320,44002,43957,8525,10770,7295,32710,17130,4915,4915,21335,31760,34570,18663,43802,6930,40948,19118,3286,3286,18620,18958,37218,20235,60872,985,5338,8881,4095,8881,4095,986,8881,8881,23665,23688,37593,44213,34028,293,50702,34147,8700,43133,53618,44362,61177,55992,49492,55807,58912,61057,48122,33675,33675,30885,8705,51948,6243,53018,11605,31030,41320,61453,27305,770,16292,32413,18978,32300,44778,14955,14955,18340,35225,55993,19851,19851,32263,60560,42242,31602,19850,55437,19850,46290,17131,40627,6935,28248,12280,41880,490,245,2542,8043,8992,2540,2540,246,2542,8992,2540,2540,41885,43143,36752,48133,32010,56042,38220,39108,25283,43855,1973,54713,15695,34272,14645,14645,27430,44868,10370,3705,6318,7330,33330,11915,11915,53182,33950,54217,20263,52932,31240,27615,25525,3309,10795,4860,6555,6555,191,4266,190,3305,13530,4265,3306,240,5605,2561,2560,2561,241,60133,3305,13530,4265,3306,191,4266,241,190,4266,5605,2561,2560,2561,7955,240,13303,30947,47512,55307,4183,32035,37925,12175,19675,39067,52122,52147,18845,8013,34412,2375,28428,58823,60863,2138,6258,8023,44503,49893,49902,12338,9595,56102,36961,34423,7730,5805,34260,55402,46318,59433,59682,46930,51828,26905,51267,28135,45087,54753,16535,41612,38337,36115,36115,22795,22795,54787,49267,46240,5915,43510,51848,33640,58415,51660,58415,51660,61848,43508,1120,2658,2656,2656,26795,47982,37022,38720,8225,23415,4060,39867,60510,15900,38595,45872,15370,1005,16297,9153,46977,19330,19330,28235,15818,32170,8898,59967,43967,50837,7735,7735,6945,1210,31266,31265,33395,7193,2436,2436,54297,10125,8230,26530,8230,26530,10125,59657,41890,52523,11150,21717,40472,61767,56587,61772,58285,360,3352,5507,5506,5506,5506,5506,35638,57882,45758,46338,9918,20435,31593,53457,47327,19855,12265,44592,52732,19855,37315,53107,59258,27065,27065,12345,12345,37005,2000,58242,32845,6835,6835,32845,12265,44708,53097,38892,50788,39198,23157,18180,59497,56857,42590,29655,56687,20860,34020,19760,41570,34020,19760,41570,56347,28835,18180,17690,44623,47207,37115,37115,15125,2823,5320,56037,43942,12678,53542,20478,58355,9596,8673,43242,52827,16425,1140,19285,9975,36475,61617,1140,9975,36475,55902,30435,19285,58867,27705,3380,27705,3380,39375,39375,14265,14265,16425,21810,53037,51722,52962,5650,22500,25280,5650,25280,22500,43475,27440,59212,21557,40990,22955,22955,20935,12220,2673,19628,21693,22913,35713,46358,1896,1896,57708,12185,12185,40205,31870,58327,1070,25435,25435,9535,9535,49682,44797,19973,19403,10700,58767,56298,5423,51318,21719,5509,44537,17255,46688,61267,58360,60650,21845,54797,48472,43390,19095,48867,13310,11710,13990,13990,11490,22465,39110,22465,39110,11490,39467,41150,20378,26803,21900,41080,19983,21283,33470,34750,27580,54968,37550,42525,27445,53750,35402,44925,54830,60303,20640,60790,27710,21060,42672,59322,34730,29405,15895,4960,57450,31480,8235,25795,37430,23735,40240,34680,37265,49030,23560,21600,20280,27575,27445,53750,37545,54830,33470,34750,10485,27580,60790,20640,37550,42525,44925,29405,15895,4960,51085,25905,42770,54895,24725,42770,54895,24725,26555,14225,50435,29345,15105,27710,21060,34575,18545,35570,34730,29830,17930,26475,35040,29660,39965,24000,57450,8390,31480,54762,8235,10440,5075,37390,25795,37430,23735,40240,34680,32305,10325,37367,31945,31945,42950,37265,36065,29480,8185,49030,53547,32715,41155,36280,19210,37640,50752,57932,13158,13130,37930,13130,37930,42717,57867,43373,51560,51702,42420,51640,48630,58042,46000,26535,27620,36305,35575,35575,51560,36305,42420,51640,48630,46000,26535,27620,9693,56473,34528,36433,45853,49263,55618,59013,61333,57418,21548,51392,13995,27585,43335,46937,52522,33400,31271,31270,9505,9505,30930,18225,26880,54362,18225,14295,26880,33872,49412,16995,27568,30593,36043,16995,29350,21505,10665,10665,46492,32645,13060,29748,39115,16890,38875,1951,35637,51922,34273,37320,50748,57442,60950,60950,33580,14648,54643,24550,17525,1,530,211,10,11,3355,8995,55,380,5610,13555,0,823,2898,8213,10228,15073,23358,34823,42363,530,211,6506,10,57028,11,3355,8995,55,380,5610,13555,530,211,6506,10,4163,12353,13338,17608,23043,61188,44027,45125,16495,45125,16495,36600,11,55572,40580,50363,19765,6483,12608,15028,15058,15083,15093,17818,20548,20563,26083,26128,29008,31888,31933,34603,37283,39973,47373,57063,61203,11457,19100,4600,28798,3525,19100,4600,3525,55372,59207,17475,17475,3355,8995,55,380,5610,13555,15780,15905,530,211,1,530,211,10,11,3355,8995,55,380,5610,13555,47138,53197,530,211,10,11,31325,13675,3355,8995,55,380,5610,13200,32722,13555,10,47357,38752,11,53417,3355,8995,55,380,5610,13555,11443,46262,17200,41998,6080,7570,52642,49972,55292,52802,56397,41682,31135,22620,22620,18860,49428,51947,55932,49637,1907,6195,44005,6195,25665,44005,10240,43772,48862,11865,30110,21635,56172,45815,13785,11865,43730,30110,21635,45815,44397,9555,20350,47147,36480,48922,55632,56197,46567,13785,58408,60735,24555,38380,47277,34115,34115,44010,35615,16045,16045,48360,41037,6045,14013,21442,34438,35028,47847,18255,18255,56642,50892,5255,39120,14000,60965,20213,18155,44587,37495,18370,46652,42263,7003,50805,3025,26695,32355,26695,3025,32355,56597,39862,2195,27715,14927,2195,27715,32703,12130,4115,25850,10878,51470,33405,683,32577,13077,9695,9695,48473,60722,19320,54963,16273,13605,46588,32525,33810,57137,33810,32525,36977,34510,32335,20940,23860,18060,1768,1848,44722,46452,49547,40953,6210,39350,35875,43077,59042,33300,48697,4470,38730,31567,6698,9245,11430,11430,59007,9560,22685,55612,28395,25440,28395,28440,13295,28440,13295,12398,1530,16302,37002,25440,22288,33955,20798,23673,59998,16895,46343,31935,5556,1160,16307,22868,5555,21065,14575,6556,6556,52547,1510,19548,4685,58227,28198,21815,4798,20358,4720,60253,20240,11660,35880,8530,45920,44015,44015,10130,39938,29363,60097,32618,37287,38105,61922,273,16278,36720,46253,20945,39818,11783,6290,51083,49592,3995,37500,26185,35230,3070,35230,3070,1,530,211,10,11,3355,8995,55,380,5610,13555,530,211,10,11,3355,8995,55,380,5610,13555,16010,16010,54363,18018,2910,3798,33868,61762,1568,17000,17000,46522,17110,7793,47413,59088,61078,55997,6473,6503,17833,17838,28958,31878,31883,37263,39928,44873,57277,31858,39948,39953,44853,47538,53268,53688,53708,56998,42383,46382,3648,9818,42480,14580,52672,60887,4145,55692,12635,35760,54480,7778,30115,30115,25695,52325,52325,9508,19270,43500,8950,30740,1041,721,21720,46125,51665,16050,19275,18975,43505,1920,5690,46462,4658,29252,42092,55802,14710,43057,40670,9945,38830,6700,43480,14710,40670,9945,38830,6700,43480,20985,29810,31515,48420,24560,38345,34155,40305,16555,41085,19680,51565,41085,19680,8630,8503,8483,10618,12948,18268,23808,1028,26365,26563,40940,24350,40940,24350,341,1052,1937,5500,5501,5500,5501,50897,340,1052,1937,5500,5501,5500,5501,51565,44512,44302,44307,46737,12020,58295,51067,10615,19708,43832,10615,12268,30585,52998,46633,50642,28158,35438,49878,51027,41688,47397,40457,50792,46642,42350,4186,11087,59257,45122,58295,17205,24840,47795,38450,2690,19860,19860,44593,3670,3670,53242,31863,19385,4321,21560,16475,19861,19861,27105,39472,4320,19163,54672,53068,34342,11528,12523,33633,53343,32728,16563,17978,41757,15460,31220,40155,3963,8613,45268,37435,60515,60515,37435,6120,4186,11087,4185,11087,44407,4365,15950,30345,57812,15612,17593,36862,47317,28810,13240,13240,28810,23742,34695,60655,46777,18960,21723,52897,12920,12920,37885,19480,27450,41640,33410,57942,21455,13143,44953,55697,34448,43878,32850,38883,53437,53857,54953,8710,40465,9955,5020,26705,24355,43485,6600,41467,6920,26540,20345,2975,28543,37032,21910,42062,44247,47437,9358,47985,29885,36610,29930,54082,52807,34755,13620,6010,2980,6973,42305,38633,27948,29423,29868,32403,46747,48252,48992,26765,49777,54542,54312,40707,29245,27340,29080,50947,55387,53537,34772,1038,5098,6733,8423,29323,31853,45193,46842,47662,50027,23425,21265,50272,17980,37445,37505,40027,29675,10445,47840,60917,7070,18065,36615,29905,45560,9815,28780,15080,37450,17625,42417,8888,28433,36857,53032,55067,57337,57892,60277,22690,24465,48502,54603,59117,36213,60407,2300,7125,13465,51477,16445,5313,19807,25893,26538,34917,36173,43647,45583,45892,47062,48967,53298,55127,56282,3925,54137,29970,50812,50423,26160,46902,54097,13030,50302,40060,6580,23650,57492,59907,42248,59522,56402,56618,11523,37357,44902,45133,46028,46738,49827,42022,15190,19290,33700,35295,37838,583,33120,54347,25285,31520,37058,58482,51570,18130,59990,9565,1170,29725,17590,13610,41913,51442,59402,33050,54988,61092,12643,41832,43902,44492,44617,54802,56242,58612,6085,30785,21300,44995,56887,54110,57712,3595,33757,28388,35237,55597,38965,50137,13383,35100,18830,4520,12200,42037,45718,57187,5037,16430,35342,25798,12530,4865,3560,26585,46287,50587,3150,50503,50877,55377,53933,59593,32540,22845,26760,47957,11445,13250,42468,20915,6515,10620,12285,51507,29665,32410,5966,5966,19270,15665,59987,6565,12825,41535,42247,42792,50037,15880,53402,53852,57197,52072,56422,43250,22080,9330,24070,48877,12645,40380,54607,37705,27255,14810,27598,46782,35360,25230,35385,5966,5965,38600,49228,12088,46962,53997,59712,6385,52767,8730,15380,34815,49842,47693,5678,36997,9115,36605,43340,9845,28240,48462,18375,26405,43500,38350,33578,45677,32545,35430,23538,1555,12940,42232,50537,53442,56702,12990,2035,29730,26155,28822,59332,36898,12205,49933,3298,50322,53287,57522,10490,8425,1003,22830,52677,53897,51190,23243,47947,12660,26510,24065,49183,3273,5475,53632,48662,1033,18450,36502,37842,47800,52602,58037,45180,23745,58292,8908,53572,58582,59302,43607,43532,43612,20950,30978,33758,36673,37433,46477,52502,61352,19685,4990,3845,40310,7985,50297,36673,15217,18455,7115,30983,9250,41848,55977,23910,50043,54197,13205,51072,12025,52662,23200,50192,27190,8660,41692,59058,36950,34172,40430,60332,59822,37157,3298,13615,18550,44437,16020,16021,52062,11050,15015,60832,19865,17035,8335,51663,12658,44993,60882,24565,27490,9383,15513,22370,11508,14153,22033,28228,29328,36662,41877,42317,48842,48952,57207,57657,57697,43635,57677,59347,55772,32340,25300,45830,19105,460,17675,37118,5473,6683,21253,25598,36073,42832,45037,54187,54902,55477,57902,29735,5940,12110,55917,21820,1255,5160,11495,20610,46812,31140,32445,20665,30690,21150,9850,7840,53247,12225,9950,15815,46632,8300,58375,41802,33230,613,1948,6208,6863,8983,9048,13128,16368,19598,23738,24103,27158,31673,37753,42852,45058,47078,47873,48112,51568,52272,53152,54017,54048,56662,57457,59853,61032,61212,14110,6543,25290,31245,11835,4035,40315,10775,42775,14425,20615,54085,54462,2710,8795,12180,59837,50562,2795,18090,4080,1765,37263,41912,53932,13450,6720,12767,31843,4900,28140,50458,59237,1515,54872,35150,35145,2200,46022,3398,8473,22728,32052,39662,42163,51522,55452,60502,10735,45012,2970,15835,11960,43097,9810,6445,44752,538,10043,19110,31730,33708,39332,28480,6980,24390,18095,34775,29030,7960,32655,60228,28755,50968,57702,44682,36218,8950,3561,2140,21570,31540,54442,60043,61627,54597,19870,21277,19871,20670,39457,56927,23495,17136,3743,6637,15098,23608,23985,39958,50677,56082,56923,58352,60218,60712,62052,49257,37800,20360,28410,28665,26240,30790,49977,26090,46342,17135,21070,18445,34738,50973,28845,138,23393,29042,34532,37833,44128,53487,57162,57477,57517,57587,57688,58882,60013,15680,7740,59882,29240,13065,37405,103,51772,37363,58517,22193,29770,32085,23645,30740,6570,25855,37098,44662,10100,9738,12938,39008,39873,46268,47687,53128,55962,57192,60467,26885,10670,35175,20675,12710,5110,17348,33072,52282,52703,46887,13245,590,7215,4125,41540,29498,31403,34887,36403,37083,40243,49697,50048,51243,51877,56917,57023,57073,58262,59047,61167,8190,37102,15450,55782,2255,6660,8370,15545,54223,42012,29975,53057,60107,60287,23420,60147,27145,26480,40238,57087,3100,10820,22960,25622,33055,40640,6390,54567,45517,39492,59883,101,17645,42082,49772,60412,61077,4655,57727,32747,49312,31788,56897,57467,57483,22425,4995,1041,20780,35435,4965,1040,47618,49063,53052,54577,61302,16568,19876,28336,7563,12083,25023,25518,27653,29468,31048,37113,39667,44207,45422,49467,52733,54823,55447,56378,58457,61087,37710,36120,45223,47072,28335,32247,43762,4560,57982,39892,35885,3585,14388,39917,25310,52752,32535,47247,41575,6155,35105,48242,56647,19875,15375,58137,9915,50422,32040,54322,11715,55897,56232,18805,30035,44817,15255,17430,33475,8470,8395,37645,55362,41292,48417,7250,19145,37167,40165,26855,34925,29685,27215,47152,8060,41685,3385,27398,28297,33448,42388,47172,48557,48628,53948,54572,56407,58902,59917,19925,58707,21340,48327,24730,44432,49457,12945,23565,6125,41917,2860,12487,43092,720,21720,52562,34810,52947,38390,46245,5115,23178,50267,50932,44963,45512,54262,60007,35675,29740,37440,30245,17970,3880,35628,46125,6153,25727,37993,38887,51322,53117,61638,24200,44135,38290,32237,15645,11355,15335,16915,21620,50767,17870,61097,34120,51665,37177,57027,28340,42077,52507,8480,61412,28341,57962,60222,47148,32090,9363,10567,10883,14215,21393,28998,43937,47880,14115,20695,54342,12915,34465,30635,27313,53177,16050,14120,581,25700,57877,21255,42197,6363,37052,56657,21260,37172,19275,24428,583,5843,8008,8998,13288,27028,32858,33588,33863,37457,39322,43368,48837,48858,51422,53042,53582,55117,55412,57003,57242,57562,60263,42675,29775,42955,44712,28485,44472,6005,32650,6270,34305,10815,14515,14585,18380,34780,18290,18410,19990,24640,28465,25670,61462,18002,54142,37283,54147,29355,3688,59412,27455,58942,58032,6760,20165,44557,46852,40210,34337,46967,47583,20555,50132,12270,42595,14520,48365,17565,40153,56372,26190,29230,6575,42780,12290,49807,56277,20388,33923,35668,46697,53387,6425,18700,40948,19115,18975,61847,43505,26800,56472,34527,36433,45852,49263,55617,59012,61332,21545,47372,61202,28795,16273,39937,29360,54363,53267,11528,12523,33632,53342,32725,16560,17975,3960,45267,10163,51302,53607,11642,38605,24570,8340,43398,47472,14715,16440,50472,59737,24365,3953,29670,6320,1305,55392,53302,5796,27900,33898,5796,17610,23915,29235,32610,57777,26700,11055,13763,50822,2883,16648,20453,29098,34683,39913,42667,61952,32660,30825,16540,36787,22775,15685,42067,27195,9170,22005,15700,30590,29745,60935,26315,14005,55302,6130,8488,15170,45112,2450,29890,61862,47482,46202,35047,3220,19002,8670,39380,61938,43167,51043,1920,1136,1136,1136,12013,25585,52257,36932,26455,55407,8400,44452,59327,23230,7745,28522,60282,57322,10825,24210,47218,38638,5961,5961,36517,5960,10288,5690,12460,41977,42938,26710,56652,23670,59997,25578,56807,49872,12775,11758,12408,18875,44172,47828,49632,49867,51937,57553,25495,2390,47237,15360,28625,26770,17260,46582,4010,20560,5385,31545,43632,55592,23365,9335,41942,42978,21915,30310,49947,32958,49292,49307,31410,14230,22727,60777,9755,16800,39125,54168,29600,19290,15190,33700,35295,33120,25285,31520,51570,18130,1170,59990,9565,29725,17590,13610,33050,30785,6085,21300,44995,54110,3595,35100,18830,4520,12200,16430,12530,4865,3560,26585,3150,6515,10620,12285,29665,32410,15665,6565,12825,41535,15880,9330,43250,22080,24070,40380,37705,27255,14810,38600,32083,14306,36605,9115,43340,9845,28240,18375,26405,53382,38350,24235,14306,49557,12940,1555,12990,29730,2035,26155,12205,41677,9700,59128,541,541,20950,4990,3845,19685,40310,7985,18455,7115,9250,23910,13205,12025,27190,36950,40430,15183,13615,18550,19215,21905,16021,16435,11050,15015,19865,17035,8335,24565,27490,22370,32340,25300,43635,45830,27855,19105,460,17675,32530,57747,1255,29735,20610,5940,21820,15815,7840,8300,31140,9850,9950,12110,5160,20665,32445,30690,21150,12225,58375,11495,33230,12180,18090,14110,31245,11835,42775,10775,14425,20615,25290,4035,40315,8795,2795,4080,54085,2710,1765,13450,6720,4900,35145,35150,1515,2200,10735,2970,6445,19110,31730,29030,6980,24390,18095,34775,28480,12838,20853,23748,60943,60953,17210,721,21720,2140,21570,31540,19870,20670,23495,23985,30790,37800,21070,17135,28410,20360,28665,26240,26090,18445,13065,37405,11060,29770,23645,32085,6570,25855,10100,10670,26885,20675,12710,5110,35175,1040,36120,30035,4560,35885,37710,25310,41575,3585,32535,6155,17430,28335,19875,15375,9915,18805,32040,11715,35105,15255,8470,33475,8395,37645,7250,19145,26855,34925,41685,29685,40165,27215,8060,3385,19925,6125,21340,23565,24730,12945,2860,34810,11720,11720,38390,46245,8455,8455,5115,12995,29740,37440,30245,35675,3880,17970,24200,44135,38290,8303,20673,29528,34818,35148,35558,37658,38043,38048,38053,40303,17943,23463,26238,29133,29463,32043,38068,51193,17928,26193,26508,32848,28340,8480,14215,47880,20695,14115,12915,34465,30635,14120,25700,21255,21260,25670,29355,18410,29775,42955,10815,28485,32650,14515,19990,42675,6005,6270,34305,34780,14585,18380,18290,24640,28465,27455,6760,20165,40210,20555,12270,14520,42595,48365,17565,26190,29230,6575,42780,12290,6425,18700,19115,400,16312,26800,21545,28795,29360,32725,16560,17975,3960,8340,38605,24570,16440,14715,4905,29670,6320,1305,13580,5796,27900,5796,29235,32610,26700,11055,6130,38965,32540,26760,22845,11445,13250,20915,35360,25230,35385,5965,8730,34815,15380,6385,18880,32545,35430,24065,23200,8660,32850,9955,6600,40465,26705,6920,26540,24355,43485,8710,5020,20345,28140,15835,11960,9810,2975,21910,36610,47985,29885,29930,28845,15680,7740,29240,13245,4125,41540,590,7215,15450,6390,4995,2255,29975,8190,15545,22425,40640,8370,3100,10820,4655,27145,26480,6660,23420,22960,33055,101,17645,20780,35435,4965,13620,6010,34755,15170,2980,42305,49507,26765,29080,29245,27340,17980,37505,37445,37450,23425,18065,45560,21265,9815,10445,28780,17625,29675,47840,7070,36615,29905,15080,15645,24465,22690,2300,7125,16445,3925,29970,32090,26160,13030,4160,4160,40060,6580,23650,24365,17610,23915,8670,3220,10825,21915,30310,32225,8425,10490,22830,51190,26510,12660,5475,32225,7255,2450,29890,3075,3075,20348,49952,47800,18450,23745,45180,9075,12645,32655,7960,25688,61242,28755,11355,39380,42485,15335,16915,21620,50107,31975,17870,11920,34120,22005,16540,30825,26315,22775,15685,9170,29745,60935,32660,27195,15700,30590,14005,24205,48657,24205,25585,26455,8400,23230,7745,24210,5961,5960,12460,26710,23670,12775,18875,5385,31545,15360,4010,25495,28625,17260,2390,20560,26770,23365,9335,23655,34125,31410,14230,16800,39125,9755,3288,7845,2438,18555,45457,31560,42788,12830,16317,18385,12368,53755,44998,14455,58817,32415,49237,18890,26928,41245,3203,18678,26988,27068,11925,11790,30695,5920,20270,48888,20115,58922,25582,20390,11610,2335,8398,36725,11791,1485,13745,61853,15800,17615,45377,14960,28145,28145,30000,3440,45427,45167,47758,50357,15300,355,16322,24880,42210,40055,28738,31998,45693,62008,37715,15328,4775,49887,14815,14815,37715,30215,10025,53552,29033,4775,1575,12898,21095,23840,23840,3770,20573,50543,26528,44335,51425,4300,51425,4300,5165,42072,56287,2365,2366,2366,33010,2143,5045,3410,30573,32095,7990,4795,32095,7990,4795,47082,19325,10163,51303,53608,28538,44562,56393,55333,33875,33875,29895,41895,28670,28670,7113,20343,27483,32420,32420,765,1417,16327,766,1417,16327,40867,51177,52892,47093,18160,1280,51580,6003,29365,37453,32550,13235,32550,13235,33960,54323,8585,19120,60102,24045,24045,18393,29053,31818,32443,34568,34883,35033,37253,37343,39843,39898,42738,44788,44793,44838,45388,53698,54228,56793,57107,57383,59633,59958,60113,47877,53862,54207,57752,59707,46832,27998,34838,8327,32100,21605,2780,1185,49542,28245,39195,28245,39195,20535,39187,26410,36492,30080,30080,14985,10650,10650,7505,21938,61873,38070,36113,58378,45352,54377,44317,47707,17755,44792,35890,24735,60132,6360,6360,55222,51002,273,16278,271,16277,271,19880,42537,20845,19838,28900,28900,42310,19881,13848,35110,35110,48118,22750,26723,32343,42428,43113,36375,54587,31035,1540,31250,11796,9593,19823,25361,31276,11098,1820,24005,43547,50568,19838,58722,3180,35365,32555,9593,19823,8620,40485,27460,12780,35188,21178,42815,42815,59157,39833,14558,35472,46752,40215,43270,5275,43275,59752,20800,56467,5325,60133,13000,44497,3630,42398,11313,11318,13728,13788,33493,43418,46108,49843,53803,23675,23675,31330,38525,30222,11643,38608,24573,8343,17138,46155,57897,7978,17563,48247,45185,26575,8332,43398,47473,14718,16443,27200,55672,17465,58622,53747,7680,27070,32770,60337,5810,22280,308,21733,18945,18945,44635,49282,55182,33125,10705,13138,34580,55702,25303,8240,55542,28400,2040,24963,25530,15288,9591,9591,9591,3571,3571,2455,53207,29022,34640,31797,30350,38992,6870,19950,19950,31800,28050,42740,13095,13095,40333,45232,41735,1526,28345,44237,34150,1525,28345,41735,34150,1525,1526,47377,59673,3650,3650,57347,62042,25060,39993,58052,57965,49035,21155,54158,51907,39877,11373,31775,11836,3505,36670,31275,36670,27075,34850,28055,1595,31728,42985,10630,11836,19435,27205,19435,27205,54470,10870,15955,26515,61672,13813,27035,6340,23148,24470,55492,1880,22780,22780,13923,17070,2665,25065,33843,10475,23568,29243,53,7493,11628,19588,19613,27973,19690,51483,9570,9570,8260,12030,12030,41460,54850,61877,40093,18058,46013,54582,57632,59572,42685,17650,57692,50917,9150,34445,13380,20385,18230,42685,17650,13255,40408,41090,38610,41090,38610,8870,9930,47710,40250,47862,34485,20700,20700,9150,13380,20385,34445,21100,35370,4328,44542,50113,55472,34490,4325,45925,6345,28285,11315,13655,28285,4325,34490,45925,6345,11315,13655,18100,44777,15960,40800,20620,47693,61567,15600,24440,61547,13658,16498,21858,24638,38393,3885,32175,3885,32175,46005,60938,38075,38075,27820,27820,28865,25355,31603,7370,24185,43892,1190,44462,13300,610,19770,13300,7370,24185,19770,1190,23025,610,1903,1480,1460,54748,1461,1480,4130,9340,37370,55457,11965,31917,59242,38530,40377,44077,57728,3510,40950,13285,1075,27465,3510,40950,13285,1075,27465,21105,58255,33130,35765,46907,50473,59738,24368,3953,29673,6323,1308,3260,5468,25356,30700,2915,37342,48027,26852,42322,42152,46535,25705,23370,35595,38110,8405,40397,45595,13045,15558,26873,11718,17043,20785,20785,8698,13243,18518,18538,21173,21328,26863,29878,40198,18483,26898,29913,15705,21243,26838,29888,35408,23703,40805,5260,37162,170,5617,10193,171,5617,171,5617,57352,37173,23220,55393,3748,4870,36853,15553,11795,50913,27000,6068,7750,12798,42982,35505,18895,33135,53062,57422,31715,31715,30198,38395,24810,39130,24810,39130,18965,56077,53303,5085,54027,31,31,45585,24215,35695,29783,15605,54252,15605,29003,24050,6435,55867,27005,40258,42990,37268,39227,41095,7010,55898,5370,18318,26805,16015,56947,280,9002,13537,13038,32443,20750,51210,410,7183,5798,27903,33898,5798,17655,24305,52402,60747,21510,41927,9900,9900,14655,36957,20698,16016,27345,27345,3573,9591,9590,9590,58637,11725,27540,138,25360,58802,7216,713,1368,45760,101,21724,60528,11870,46502,6642,46732,34265,50307,53922,28673,34557,60355,15985,17613,23918,18295,20355,20355,18295,54855,25185,25185,31003,49848,25475,51202,60177,57822,47032,10850,5815,19717,36088,14790,33857,34025,34025,24220,43617,16650,13945,13880,16650,13945,13880,30638,14345,33600,15985,12358,26318,45728,27350,27720,9820,15465,53638,59427,22505,57927,4745,25760,44422,6073,7698,6670,54772,51645,17985,36478,27990,27990,14928,25085,55082,18810,43350,15228,4370,2305,4565,4370,11285,19220,11285,19220,10780,2305,31145,4570,9540,16735,3450,38970,31070,10290,7483,7933,9373,14093,17358,22263,34238,39068,39283,41553,42253,45548,48278,49253,49513,55438,58553,58753,60893,7278,16758,49172,21193,36018,54507,2925,36730,36730,14720,17760,36982,57183,37835,40090,41938,6225,6225,37835,40090,32915,21550,7600,19995,30005,16605,33035,24395,10245,24395,10245,30935,38918,35985,7510,38835,45590,121,2547,2546,121,2547,2546,2546,2546,120,2547,6653,2546,2546,5350,10855,19775,20080,58968,17265,29238,38140,32613,57778,26703,21198,27558,57763,5838,6383,9913,11543,19558,22678,34523,39533,44373,45553,45708,46918,52123,52253,52263,52663,55443,55538,62033,16900,52117,16900,4635,49712,36735,10690,45397,14125,21110,29780,21110,29780,44140,8175,11025,25958,9710,28671,28671,28490,33335,53047,15690,53712,38180,12628,16071,12626,12626,10375,33235,19593,48037,29298,47657,15470,54148,61253,4940,58807,11058,37940,3850,18070,45443,39135,405,1412,19333,1425,60087,55588,10675,42702,15550,10675,15550,37568,50082,57372,31335,25957,30705,20570,50542,30705,20570,6245,7040,30250,50418,54277,56338,56892,28250,13425,2755,39200,52652,37208,24363,32345,46105,10050,46105,27637,46647,52043,56233,11750,11750,24828,33815,33815,29680,11615,13763,50823,16070,61248,1641,1640,34588,39888,3955,61318,18300,12403,31340,36740,43658,16580,57047,6090,60755,50553,26698,21115,47967,5205,44672,898,16083,5796,5795,5796,5795,5798,61437,23095,41543,39847,28255,28255,50990,23945,36762,56552,61082,17390,13465,9865,37417,35333,5170,13078,34473,37368,37563,44768,47193,47623,52448,57043,57428,59468,50342,55053,57602,36312,378,558,743,2553,47267,45362,56517,50287,53637,50467,61982,21970,20410,38840,5966,5966,24400,2883,16648,20453,29098,34683,39913,42668,55238,61953,32663,30828,16543,36788,22778,15688,42068,27198,9173,22008,15703,30593,29748,60938,26318,14008,55303,10432,19300,20228,32748,37122,61693,37510,37510,36285,49313,19848,31280,31345,12628,9581,23820,60058,11806,36951,5845,16020,12513,39837,44783,59062,56302,37137,56792,20185,15525,44277,32665,31281,19848,23990,23305,6133,4120,34930,53112,3548,3561,19871,17136,19876,28336,720,21720,15390,15395,14370,28341,581,9770,31397,3883,17453,18808,44627,50177,42202,51368,5948,9588,19863,19888,25338,28323,31263,39223,43068,47303,47333,56713,59808,54433,5930,49117,48370,11235,23375,56012,60318,3293,48982,44340,41645,700,16332,49552,3308,39782,24815,10450,46557,21423,54423,50983,57862,32920,15020,13360,30485,60660,33820,45337,1136,1136,1136,21913,30553,40818,20755,5961,39140,28768,54928,12505,34958,8245,10380,54163,58110,33140,30145,13453,1034,50503,16905,18850,14346,3015,25190,11385,44267,29255,10993,32895,21885,54122,3003,7318,9218,21478,22768,26328,26783,28373,37693,40513,40688,43613,45398,48378,50958,51073,51683,52973,55023,55218,57823,59998,60123,61013,61473,61803,15475,15130,29605,5210,45372,43678,573,11240,16448,21783,33233,35828,52317,8488,11241,6095,49033,22510,29920,12570,31550,20430,3550,281,9002,13537,281,9002,13537,11089,55357,45647,56158,29153,43070,54475,4933,13475,39502,5695,12845,40907,5388,6128,21428,28608,30033,30038,41803,17437,9835,9835,27725,27725,61897,25500,25500,16655,46547,39545,22563,35660,13960,14980,35525,32548,56553,38975,31755,17470,53682,39442,42912,44513,28495,15173,29358,27623,33383,36023,38488,45868,54417,58072,44382,195,5620,13211,5620,13211,196,31558,21729,28975,45270,45270,24740,185,9007,13542,21725,21725,7880,57387,186,9007,13542,21725,186,9007,13542,21725,21725,21725,52462,9888,12243,39578,46973,4955,56968,55422,26715,51895,14651,14650,14525,13475,38615,44047,14308,46508,34056,34056,34056,34056,53263,29260,23570,5265,6800,4043,4700,35895,6368,25962,34537,13325,13325,37650,23950,37782,58162,48132,52337,39852,37232,42127,46717,11435,25070,25070,31075,31075,6805,35620,18153,49627,45483,34450,10015,40370,6585,18183,18193,6723,32283,31952,45113,30783,34553,12768,10495,13965,22805,22805,47422,12720,12720,17978,23478,14130,13795,26950,25390,39280,39280,57392,34978,7005,7005,4058,4058,33880,28562,30298,34130,51363,25395,52217,2453,29893,61863,9825,12188,46942,29265,1285,41010,42410,28351,28350,34248,47483,31575,46203,35048,3223,19003,8673,40585,15598,52412,17141,17140,3080,968,1033,1613,2118,2203,3418,3673,3688,3733,4448,7178,7818,9613,10403,11918,12338,12348,12528,12723,14123,14268,14908,14958,15343,16918,17033,17363,17368,19708,19943,20398,20778,20918,22308,22623,22888,24013,26443,27603,31088,31638,34123,34323,34408,36458,39253,43833,43993,44573,47393,61998,7203,6403,3771,12358,10755,3771,19885,19885,10755,56,53872,3135,3135,2340,16337,19007,22135,48185,470,16342,9410,9410,44747,13560,13560,56988,12358,1695,49647,55967,36745,8780,35650,32425,42785,15555,15555,35650,32425,42785,6415,6415,47232,6900,22835,22835,35300,54532,44898,22695,303,19955,8020,12395,19955,8020,12395,61142,54267,14940,60432,46627,33535,18695,56098,5050,33540,33768,20245,20245,39285,48635,19930,22563,49162,25365,31298,39273,43983,47515,98,46857,59702,51717,20553,51710,40605,45812,48522,18900,23248,28923,31828,34598,59708,6590,44107,52307,6050,6050,10120,10121,2725,21380,16068,4330,28338,42905,49252,55537,31788,34703,381,54052,57272,41580,27730,7278,13663,14008,16758,19498,27533,28093,38798,9878,20278,22988,34213,34046,32333,20920,38740,27625,31080,16055,33853,36008,45938,51215,47760,17165,47760,17165,41918,3455,16347,19493,34045,23708,18415,18948,22566,22565,10753,1273,8145,40653,25366,24105,10635,3306,3306,645,23338,35292,25765,25765,39793,17530,50092,5951,23710,29185,29185,23710,10988,38225,2885,26013,53847,34645,22025,51988,59382,3710,15085,7868,24240,18185,7885,59198,16061,20955,39383,61938,20093,22918,53217,55607,46862,9830,43168,31350,55513,46562,5986,27010,33480,50568,43403,61817,40902,39360,39360,51032,48032,44743,15102,15098,20552,15078,44942,44858,47523,34785,34785,53677,56532,15560,29425,15560,29425,55172,4535,22613,11665,4536,11665,4536,39290,56812,26370,15420,40102,38852,50247,50787,32238,26320,37655,26320,37655,34847,23038,45103,12555,41295,28778,1078,3388,5643,5648,7243,9058,11228,13598,16378,16413,16418,27403,33173,35838,35843,35903,36058,36108,35,3383,13623,43233,540,5625,296,295,570,571,20850,540,20850,5625,296,295,570,571,8403,10570,41585,41585,58897,35990,26485,41590,55032,20805,9255,34330,29545,21415,32180,35510,28150,48852,21825,28150,21825,51225,8883,16458,31548,48453,52893,53497,53603,57548,1735,33965,39145,9415,51585,25075,31980,38355,8475,34827,52928,45442,52697,665,22430,10076,10075,13005,56227,36562,43102,41100,14535,46445,32105,26375,6790,40108,33825,20820,13625,22470,22285,32615,36070,47872,36400,27310,8485,54162,1735,25675,11930,39145,9415,51585,35115,31980,38355,8475,20680,33965,25075,665,10076,10075,6790,46445,20820,22470,22285,14535,32615,36400,22430,12115,10745,13005,32105,5120,60127,41100,47452,18565,26375,33825,13625,54882,3218,8978,36070,27310,8485,49607,60665,18505,40722,51013,34837,34848,19710,18190,19710,18190,56653,22700,6055,31880,15888,60422,49022,53373,15135,18250,32310,39205,31875,23700,36620,39205,31875,32310,23700,36620,22700,6055,22085,31880,9895,41007,40095,10190,34700,10190,34700,52887,38568,8755,27362,2595,54878,13070,32562,40170,8430,29432,13215,17862,39987,20250,17753,34387,9510,9510,50142,29435,20323,16060,55787,38880,22030,38880,22030,2504,8665,4375,58182,44947,34833,35600,31355,28438,19886,19886,18105,45545,45550,45545,45550,20960,16450,1390,41672,22230,970,7152,2500,2501,2500,2501,21205,35443,53102,45710,45710,51307,12850,22965,53237,12553,15003,17798,54645,2905,5613,35770,61757,17040,17040,5925,58973,16660,16660,28808,45820,7915,40955,27040,25730,43168,56772,9716,57497,50488,47992,53722,39108,20553,31385,6160,59418,17493,61072,39632,59222,10680,9903,41932,8345,8715,10030,3400,23845,38907,20190,9716,31625,30978,43157,50162,29485,14430,44733,8100,39748,36075,61662,4085,4085,4385,1105,46877,42603,25195,25195,22523,316,4272,50922,316,4272,29370,315,4272,17168,59413,3890,3890,14235,41837,6143,59217,28630,36935,28630,36935,5215,31765,55547,13868,25930,58932,23527,7515,19780,7515,19780,51902,34422,9980,24995,32880,56618,47448,42282,33713,22705,10215,12618,12616,26165,34855,12616,2045,7755,15090,15090,31385,48575,26165,7520,13843,616,1037,1036,5630,1036,1036,5630,1036,615,1037,7728,17318,1036,39070,5630,1036,1036,39070,5630,1036,49757,5308,3515,14010,14010,3515,5820,45935,48795,5820,45935,17395,19520,38745,43738,13040,5220,35945,9855,39387,32805,316,4272,156,1907,2552,1955,1906,2551,1955,155,1907,2552,1955,1906,2551,1955,1906,2551,1906,2551,57572,3085,46327,44818,35058,38038,28260,40063,24745,48077,26945,51043,26945,5480,46123,9080,38693,43515,35445,47997,38620,9705,60192,11030,7438,15385,35632,29085,41812,28635,28635,37720,37338,25235,544,6658,34050,34050,34477,7260,53407,10555,8690,17045,5873,45672,7780,30285,1173,14868,15318,17688,25888,31688,48715,16480,48715,16480,1015,1923,50032,33970,1909,156,1907,2552,1955,1906,2551,1955,1906,2551,11500,34051,34051,60207,48168,22528,31256,1039,27364,34055,39302,57132,35155,42560,18010,34860,50522,15480,35775,29960,33148,54707,17795,17795,55252,50395,30185,30185,7415,9345,13238,14308,22928,6745,36,540,5625,296,295,570,571,540,5625,296,295,570,571,36,540,5625,296,295,570,571,540,5625,296,295,570,571,45770,22970,37575,15530,21270,54383,10250,31843,12823,13558,37672,52027,31040,31040,7375,35450,431,7222,430,7222,12168,25658,28638,4033,6810,47252,15485,45302,15485,11440,33712,11440,37153,61,61,40650,30010,40650,59627,47392,29728,42793,1138,1138,1138,19891,19890,20748,29233,13515,13516,45223,17413,4945,14493,21233,61973,3778,12543,3298,17783,26033,35680,23238,49398,16723,17038,17058,19773,25268,25283,28223,28233,30918,36671,36671,17005,17005,11043,21460,25590,12390,12013,25588,59893,36290,1586,1585,23110,7525,21385,54247,58253,30903,1136,23770,32810,60342,22090,38115,41378,18665,8845,8845,18905,43185,40610,51445,51450,44640,32690,10905,49157,14898,12445,43303,45918,53598,52792,32565,54392,32565,50182,48477,49442,50400,29490,37187,34060,17628,41992,46183,30822,9140,9140,47902,16075,16503,58222,34520,14915,59963,26625,46010,26625,46010,34520,34142,17146,8810,17075,17075,27470,17080,55303,12690,12690,30040,17498,8143,31738,14145,10808,47352,33703,46248,23173,25983,8163,30455,42943,26158,3758,47313,29168,29178,32023,1528,2060,5968,8955,27458,20060,33740,39150,6430,25768,4868,25963,51845,33868,17593,9888,16065,9878,20278,22988,16455,5873,22570,50782,20085,35638,6063,33830,14145,16910,14460,36300,22200,34243,52258,52918,34657,15813,33270,33678,38778,38783,61522,2730,31375,19895,52262,2843,4903,12518,44753,56748,54677,31435,58943,16455,37933,24245,6880,30455,16740,33415,7050,32730,39150,8955,19485,22570,20085,61618,4620,6430,47242,24585,49045,4575,4575,20525,2468,21773,36933,61257,26458,55408,8403,3420,30683,4000,42187,30190,30190,57997,48693,716,716,20485,21950,41655,34495,29568,32358,40298,11448,22235,27850,2060,5968,46607,33240,38980,36080,21515,51670,10800,10800,43687,39432,41740,41740,56222,51230,52277,31370,20760,12208,31285,38788,45123,56888,56898,57468,58033,58652,58917,59668,31465,34790,50690,11800,57082,25505,43135,22575,35020,62017,15258,58387,38943,51983,19448,19453,25240,23430,34707,43047,6693,23673,59998,28155,44952,46027,54047,35625,55053,4055,45918,46182,34790,11800,30795,43135,35020,23380,11325,62027,4055,50690,25505,22575,23430,18510,18670,26775,4800,36277,60152,14390,50498,25240,40735,18590,18590,34760,60027,47585,23265,27355,29090,29270,28155,35625,55237,36767,42143,15870,58575,4056,4056,46822,20055,61583,20055,52822,47590,31085,20060,31085,1333,21073,58267,26303,10500,44830,35900,10500,44830,56487,46867,58370,35900,33545,46032,7065,32353,61792,22213,49472,22788,33740,4970,22205,39590,61983,52030,38655,19125,4553,6013,19978,60525,60525,52542,51845,58907,2145,52782,43053,51253,51675,23048,11253,29690,27895,49387,33060,3583,11813,44008,16728,19473,22228,33733,13953,41448,41458,16065,28905,46345,7310,22133,27848,30848,55142,29375,40690,18705,18705,10830,52125,57152,58452,45467,19900,58752,52252,45088,14015,7460,45715,45715,28183,9350,33340,9350,33340,33653,36308,39407,9085,13680,13680,10553,56457,57483,22140,23005,22140,23005,26810,5715,50682,53705,53705,60133,7095,52422,1380,9012,9010,9010,600,16352,38793,24900,24900,13833,16703,49677,13775,58407,35905,20255,17145,31580,19720,27285,59002,17820,30568,52607,60182,43520,1760,40268,38080,581,580,581,580,583,581,581,5428,581,581,41663,52387,27475,48377,27475,35700,12035,11094,99,37418,51368,53007,53198,58628,47643,6395,28852,10973,37853,46023,61193,61873,11035,9210,11035,9210,22148,61047,4625,52035,56252,18855,18855,28692,14590,35278,5225,40675,23483,23270,49242,45732,8848,21730,21730,21730,21730,48800,60795,60795,23628,50647,15278,34628,42333,47683,1230,19725,19725,52552,58957,22755,36775,22755,36775,22580,54237,7045,56527,44453,59328,23233,1970,1970,25910,55752,27590,33245,16053,7748,28523,59202,43540,61742,16,742,11170,95,741,755,135,136,741,96,1036,11170,95,741,755,135,136,741,96,1036,16,742,11170,95,741,755,135,136,741,96,1036,11170,95,741,755,135,136,741,96,1036,44242,11390,9215,11390,9215,60283,53972,57323,10828,9643,12098,14543,31508,18560,37937,16,742,11170,95,741,755,135,136,741,96,1036,11170,95,741,755,135,136,741,96,1036,2093,2108,2738,6078,7028,9698,12128,17343,22808,36793,16,742,11170,95,741,755,135,136,741,96,1036,11170,95,741,755,135,136,741,96,1036,15,742,2113,11170,2111,95,741,426,757,821,135,136,741,96,1036,11170,2111,95,741,426,821,135,136,741,96,1036,44447,17433,19440,16,742,11170,2111,95,741,755,821,135,136,741,96,1036,11170,2111,95,741,755,821,135,136,741,96,1036,16,742,11170,95,741,755,135,136,741,96,1036,11170,95,741,755,135,136,741,96,1036,49898,6840,14333,22538,17545,23575,1470,16357,26860,26860,59762,41957,40005,23167,44488,25680,34065,8850,8850,2470,19020,19020,33053,21075,8935,36380,33745,1081,16483,27493,30463,30478,43268,45828,45833,58298,1080,21843,21520,31913,42383,48173,55823,47838,9420,9425,13315,40682,40687,8918,31158,44633,38455,22018,51257,15078,44943,9960,37143,25800,7380,45607,43148,24413,52302,14020,14020,25400,23413,25998,56902,61058,30595,22990,19525,2010,13345,10625,6763,24213,9515,17010,13630,3865,70,2088,576,575,716,715,576,575,716,715,71,576,575,716,715,14435,576,575,9638,11863,14408,14413,22668,25438,25443,36778,716,715,30745,21990,43860,32925,31150,27480,31150,27480,22428,41533,16715,16715,14135,8800,30213,13688,48442,51910,60847,36623,34275,27220,11290,53532,28565,17085,43443,38535,24645,708,46160,22710,35910,26408,17015,61432,2966,2966,2308,2973,8338,2965,8343,2966,2258,20383,37483,40123,36877,6465,52712,25770,40043,24750,28060,24750,28060,46572,17535,9175,9175,17535,36295,36295,18248,57222,53027,53727,44812,49277,59852,28703,3555,46362,33835,10835,48540,48380,36613,20295,620,16362,33485,28893,2465,21770,20790,2465,21770,8428,37375,37182,21210,18007,10135,421,4277,6018,7668,9688,12193,46953,6033,7658,7673,11888,11908,11913,17233,20038,31433,44118,46713,420,4277,17248,47218,50187,4998,23218,57257,61962,60532,2310,10560,23385,10560,2310,44367,19225,45225,35995,46467,24918,23385,10155,17875,38638,48897,24323,40697,29965,53077,11730,25258,43173,59478,38248,17335,40965,11099,4190,11097,11096,11096,4191,11097,11096,11096,1770,3010,20965,20965,3010,58657,35648,62057,27150,51942,31045,31045,9970,42032,9970,46677,7650,46982,60367,795,20970,20975,45713,13885,33762,39047,55982,5963,5963,36518,5963,36125,36412,10940,10940,36125,10758,51097,47867,56167,33550,44707,33550,15040,7465,2790,26948,58512,55520,55520,39243,21975,44657,21975,21920,33065,10188,52292,28500,9625,52342,58822,55512,6165,28500,9625,14383,38985,59232,41662,17500,13635,7785,27032,49512,3655,49042,19255,27862,9580,10288,45932,46387,46418,51258,51917,52598,52623,53927,58737,60522,61272,14140,52832,10285,52392,35212,11620,54427,44177,4391,50842,11875,28800,60800,51577,45615,55912,12695,47817,56677,49177,7575,1106,8490,42107,37580,33750,42807,31710,14595,11510,22840,43525,59782,44467,61912,42418,60037,9260,53172,17170,31985,50777,8295,59932,17540,55722,59317,42137,61287,25080,57507,61062,25712,55347,39017,31692,43922,42157,32262,43142,60862,50788,35027,49877,45190,25893,45580,53298,50042,6860,8982,16367,31840,42162,60042,23390,60010,29495,56377,27025,43395,29095,25685,55332,11625,19490,48170,30212,12193,46952,52597,52622,60022,60017,10285,11875,28800,28355,4050,52482,60800,49397,52873,7575,1106,8490,37580,11110,28065,5485,11111,31710,11510,14140,11620,41250,4391,45615,14595,12695,33750,11625,19490,25080,57907,14610,48702,13385,22840,19230,43525,55582,718,46177,19245,14885,7850,13640,29910,10750,2085,19245,2085,14885,7850,13640,29910,10750,21215,25480,49342,5368,14698,51292,55857,57937,49367,42847,46317,45727,53262,53982,56442,60427,21420,21420,9260,44292,41287,17170,40220,31985,26117,29925,35120,8295,59102,28693,33555,23750,34865,21685,31525,18910,17540,46110,50697,52347,25371,25370,17857,39637,42052,42918,44597,45217,45722,47057,49737,52907,53202,56412,22035,25735,36625,11305,29275,54495,12120,30440,25630,44322,34215,11295,24820,24110,52702,30195,36085,54422,48165,33145,54495,30440,22035,36625,11305,29275,25630,30195,12120,40810,30355,34215,11295,24820,24110,36085,25735,48165,33145,19730,58572,11670,11670,56002,35780,15565,42692,49427,54227,46272,57912,15965,19135,24575,33255,16460,27595,58947,55777,19130,40995,19135,33250,24575,2315,13253,38625,15740,47017,33255,16460,27595,33150,6860,31840,27025,43395,7100,23390,60010,29495,45190,45580,25685,29095,29902,1890,37967,13455,24475,48917,13645,52177,27495,28552,30085,35000,48170,11935,13328,31388,58633,59607,14395,22640,61852,14395,22640,54922,11145,11145,30750,28675,40225,40225,51345,25315,22546,22546,9430,3620,48102,55162,27995,27995,55462,3265,41588,20168,4430,38460,5693,12463,41978,42938,83,26713,2501,56653,23673,59998,2501,20865,38540,13,4875,44558,5948,9588,19863,19888,25338,28323,31263,39223,5655,22538,1471,16357,19901,38400,43355,36530,54742,11805,50568,4498,30445,30445,4693,25200,20498,30450,15220,36925,39518,9318,27938,33323,57992,49537,36958,55727,30710,41858,31680,28160,40975,26815,25578,56808,49873,12778,861,860,45015,50862,29027,11758,12408,18878,44173,47828,49633,49868,51938,57553,38030,25498,2393,47238,15363,28628,26773,17263,46583,4013,20563,5388,31548,38030,53432,15045,48438,27468,43633,55593,23368,9338,990,35433,41943,42978,59817,21918,30313,46148,2105,2105,35005,7470,20685,12700,33265,32825,57060,57060,30120,59617,22573,13260,38795,38795,16805,16805,20170,49337,9520,41360,54765,57093,36825,36825,19821,19821,34066,1520,17595,59378,30290,19935,46592,16998,2985,39210,7760,7760,58685,8743,30715,54905,4305,7498,44058,19821,19821,15118,31948,46853,9575,36200,58982,34160,34160,9575,39677,2205,43895,42605,20765,42605,20765,26545,2933,29108,32838,32843,35578,9060,10528,35013,45208,50783,60023,6647,34066,41105,58447,719,6910,6838,52246,36673,35332,5948,9588,19863,19888,25338,28323,31263,39223,22561,22561,25351,31286,4191,11097,11096,11096,4503,21733,11108,18923,373,1526,1526,1526,1526,1526,21733,11108,18923,7738,16903,38185,49948,60018,18980,8720,8720,15979,8971,15977,29785,4975,8970,15977,44052,27260,55998,24048,22290,11940,9435,58702,20885,18981,47128,33975,28165,32885,32633,31492,51850,14023,13330,43677,13330,19518,33980,52787,41545,32958,49293,49308,31413,14233,22728,60778,9758,16803,39128,25535,25535,44842,60900,52082,43865,28170,32890,31700,52632,2515,31440,7765,7765,4580,25706,28405,22995,28405,22995,20288,49812,55282,11505,11505,41370,14440,45620,19735,55287,9718,56067,22095,14755,17238,43147,7530,3690,3690,20088,44153,49422,26580,40367,52232,54007,59433,33885,39448,49415,49415,10925,45657,36810,2509,32930,46185,38363,61137,1400,2507,2506,2506,16025,11945,34247,39555,16026,60058,32935,23920,32110,27265,29102,31068,1400,2507,2506,2506,1401,2507,2506,2506]`,
"rowCount": 12413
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
