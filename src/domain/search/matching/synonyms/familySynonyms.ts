export const FASHION_SYNONYMS = `
bunda, bundička, jacket
kabát, kabátik, coat
nohavice, gate, kalhoty, trousers, =pants
rifle, džínsy, džíny, jeans
tričko, triko, T-shirt, tshirt
košeľa, košile, shirt
sveter, svetrík, pulóver, sweater
mikina, hoodie, sweatshirt
šaty, šatočky, =šiat, =dress
sukňa, suknička, skirt
šortky, kraťasy, shorts
plavky, swimsuit
topánky, topánočky, obuv, boty, =shoe, shoes
tenisky, botasky, sneakers
čižmy, čižmičky, kozačky
kabelka, handbag
taška, =bag
batoh, ruksak, backpack
kufor, kufr, suitcase
peňaženka, peněženka, wallet
čiapka, čiapočka, čapica, čepice
rukavice, glove, gloves
okuliare, brýle, glasses
prsteň, prstienok
náušnice, earrings
oblečenie, clothes, clothing
parfum, parfém, voňavka, =perfume
Levis, Levi's
HM, H&M
`;

export const KIDS_SYNONYMS = `
kočík, kočiar, kočiarik, kočárek, stroller, =pram, pushchair
autosedačka, auto sedačka, sedačka do auta, car seat
cyklosedačka, sedačka na bicykel
postieľka, postýlka, =cot, crib
kolíska, kolébka, cradle
hračka, toy, toys
bábika, panenka, doll
plyšová hračka, plyšák
odrážadlo, odrážedlo, balance bike
hojdačka, houpačka
šmykľavka, šmýkačka, skluzavka
plienky, diapers, nappies
spoločenská hra, stolová hra, dosková hra, board game
hra, =game, games
kniha, knižka, book
`;

export const ANIMALS_SYNONYMS = `
pes, psík, psíček, pejsek, dog
fenka, =fena, =fenu
šteniatko, šteňatá, štěňátko, puppy, puppies
mačka, mačička, =cat
kocúr, kocúrik
mačiatko, =kotě, koťátko, kitten, kittens
králik, králiček, rabbit
zajac, zajačik
labrador, labradorský
retriever, retríver
škrečok, křeček, hamster
morča, morčatá, morčiatko, morské prasiatko, guinea pig
papagáj, papoušek, parrot
korytnačka, želva, turtle, tortoise
sliepka, sliepočka, slepice
nosná sliepka, nosnica
kôň, kůň, =horse
akvárium, akvárko, aquarium
klietka, klec, =cage
pelech, peliešok
vôdzka, vodítko, leash
nemecký ovčiak, vlčiak, německý ovčák, German shepherd
yorkshire, jorkšír, yorkšír, york
`;
