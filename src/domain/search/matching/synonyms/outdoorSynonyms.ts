export const AUTO_MOTO_SYNONYMS = `
auto, automobil, osobné auto, =car
motorka, motocykel, motorbike, motorcycle
štvorkolka, čtyřkolka, ATV
pneumatiky, pneu, =gumy, tyre, tyres, =tire, =tires
hliníkové disky, elektróny, alu disky, alloy wheels
koleso, wheel
príves, prívesný vozík, trailer
karavan, caravan
strešný box, autobox, střešní box, roof box
automobilová batéria, autobatéria, auto batéria, autobaterka, batéria do auta
automobilové rádio, autorádio, auto rádio, rádio do auta
nosič bicyklov, cyklonosič
diely, náhradné diely, súčiastky, díly, =parts, spare parts
nafta, diesel
kombi, =combi
Volkswagen, VW
Škoda, škodovka
Octavia, oktávia, oktávka
Fabia, fabka
Felicia, felda
Mercedes, Mercedes-Benz, meďák
BMW, bavorák
Babetta, babeta
`;

export const SPORT_SYNONYMS = `
bicykel, bicyklík, bajk, bike, bicycle, bicygel, =kolo, jízdní kolo
horský bicykel, MTB, horák
cestný bicykel, cesťák, road bike, silniční kolo
elektrický bicykel, elektrobicykel, elektro bicykel, ebike, e-bike, ebajk, elektrobajk, elektrokolo
kolobežka, kick scooter
elektrická kolobežka, elektrokolobežka, elektro kolobežka, e-kolobežka
prilba, helma, helmet
lyže, =ski, skis
lyžiarky, lyžiarske topánky, lyžiarska obuv, lyžáky, ski boots
bežecké lyže, bežky
snowboard, snoubord
korčule, brusle, skates
sánky, =sane, sáňky, sledge
činka, dumbbell
expander, posilňovacia guma, odporová guma, guma na cvičenie
bežecký pás, běžecký trenažér, treadmill
rotoped, stacionárny bicykel, exercise bike
lopta, míč, ball
raketa, racket
futbalový, fotbalový, football
stan, =tent
spacák, spací vak, spací pytel, sleeping bag
udica, rybársky prút, fishing rod
kajak, kayak
čln, člun, boat
paddleboard, paddle board, padlboard
stolný tenis, ping-pong, pingpong, table tennis
gitara, kytara, guitar
klavír, piano
`;
