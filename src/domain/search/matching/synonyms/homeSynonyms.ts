export const ELECTRONICS_SYNONYMS = `
telefón, mobil, mobilný telefón, smartfón, smartphone, phone, mobile phone, cell phone
iPhone, ajfón, ifón
MacBook, mac book, mekbuk
AirPods, air pods
Xbox, X-Box
televízor, telka, TV, televízia, televize, television
notebook, noťas, laptop, ntb, notbuk
počítač, PC, computer
slúchadlá, slúchatká, headphones, earphones
reproduktor, reprák, repro, speaker
fotoaparát, foťák
kamera, =camera
objektív, =lens
tlačiareň, tiskárna, printer
myš, myška, =mouse
grafická karta, =grafika, graphics card, GPU
procesor, CPU, processor
základná doska, motherboard, základní deska
pevný disk, HDD, harddisk, hard disk, hard drive
nabíjačka, nabíječka, charger
kábel, =cable
ovládač, controller
displej, display
konzola, console
PlayStation, PS, plejko, play station
hodinky, watch
smart hodinky, smartwatch, inteligentné hodinky, chytré hodinky
powerbanka, power bank
router, smerovač
WiFi, Wi-Fi
HiFi, Hi-Fi
handsfree, hands free
projektor, dataprojektor, projector
zosilňovač, zesilovač, amplifier
gramofón, turntable, record player
mikrofón, microphone
čítačka, čtečka, reader
práčka, washing machine, washer
sušička, dryer
chladnička, lednice, lednička, fridge, refrigerator
mraznička, mrazák, freezer
umývačka, umývačka riadu, myčka, dishwasher
mikrovlnka, mikrovlnná rúra, mikrovlnná trouba, microwave
rúra, trouba, =oven
sporák, šporák, cooker
digestor, odsávač pár
vysávač, =vacuum, vacuum cleaner, hoover
kávovar, presovač, coffee machine, coffee maker
kanvica, konvice, kettle
fén, sušič vlasov, hair dryer
klimatizácia, klíma, klimatizace, air conditioner
fritéza, fryer
šijací stroj, šicí stroj, sewing machine
vŕtačka, drill
uhlová brúska, flexka, =flexa, =flexu, karbobrúska
motorová píla, motorovka, chainsaw
kosačka, sekačka, mower, lawn mower
batéria, akumulátor, battery
`;

export const FURNITURE_SYNONYMS = `
gauč, pohovka, sedačka, sedacia súprava, sedací souprava, sofa, couch
dvojmiestny gauč, dvojsedačka, dvojpohovka
trojmiestny gauč, trojsedačka
váľanda, valenda
stôl, stůl, =table
písací stôl, psací stůl, =desk
konferenčný stolík, konferák, konferenční stolek, coffee table
nočný stolík, noční stolek, bedside table, nightstand
stolička, židle, chair
kreslo, fotel, armchair
posteľ, =bed
manželská posteľ, dvojposteľ, double bed
poschodová posteľ, patrová postel, palanda, bunk bed
matrac, madrac, mattress
skriňa, wardrobe
komoda, chest of drawers, dresser
polica, polička, shelf, shelves
knižnica, knihovna, bookcase, bookshelf
koberec, carpet, rug
zrkadlo, zrcadlo, mirror
vankúš, polštář, pillow
paplón, perina, duvet
taburetka, taburet
botník, shoe cabinet
lampa, lampička
luster, chandelier
záves, curtain
kuchyňa, kuchynská linka, kitchen
obývačka, obývacia izba, obývák, living room
spálňa, ložnice
nábytok, furniture
dvere, door
`;

export const REAL_ESTATE_SYNONYMS = `
byt, apartment
dom, dům, =house
rodinný dom, RD
garsónka, garzónka, garsoniéra
pozemok, parcela
chata, cottage
garáž, garage
prenájom, prenajmem, prenajímam, pronájem, =rent
izba, pokoj, room
izbový, =izb, izbák, pokojový
1-izbový, jednoizbový, jednoizbák
2-izbový, dvojizbový, dvojizbák
3-izbový, trojizbový, trojizbák
4-izbový, štvorizbový, štvorizbák
5-izbový, päťizbový
1-izbový byt, 1i byt
2-izbový byt, 2i byt
3-izbový byt, 3i byt
4-izbový byt, 4i byt
`;
