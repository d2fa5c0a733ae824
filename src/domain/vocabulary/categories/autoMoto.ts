import type { CategoryTerms } from '../categoryTerms';

export const AUTO_MOTO_TERMS: CategoryTerms = {
  goods: `
    auto, pneumatiky, motorka, disky, skúter, hliníkové disky,
    zimné pneumatiky, letné pneumatiky, zimné kolesá, letné kolesá, štvorkolka,
    prívesný vozík, strešný box, strešný nosič, nosič bicyklov, nosič lyží,
    karavan, dodávka, traktor, malotraktor, moped, autobatéria, autorádio,
    autokamera, kamera do auta, autokoberce, autopoťahy, autodiely,
    ťažné zariadenie, priečniky, snehové reťaze, zimné gumy, letné gumy,
    puklice, nárazník, blatník, kapota, svetlomet, hmlovky, smerovka,
    spätné zrkadlo, čelné sklo, prevodovka, turbo, turbodúchadlo, spojka,
    výfuk, katalyzátor, DPF, alternátor, štartér, vstrekovače, karburátor,
    tlmiče, náprava, poloos, brzdové kotúče, brzdové platničky,
    riadiaca jednotka, volant, airbag, spojler, deflektory, vanička do kufra,
    motorový olej, zdvihák, autodiagnostika, vozidlo, kamión, náves, autobus,
    mikrobus, veterán, kabriolet, SUV, pitbike, minibike, chopper, intercooler,
    kompresor klimatizácie, palubná doska, tachometer, rozvody, zotrvačník,
    lambda sonda, palivové čerpadlo, stierače, xenóny, rezervné koleso, vlečka,
    pluh, nabíjačka autobatérií, štartovacie káble`,
  brands: `
    Škoda, Octavia, Fabia, Volkswagen, BMW, Audi, Mercedes, Ford, Opel,
    Peugeot, Renault, Citroën, Toyota, Kia, Hyundai, Passat, Golf, Superb,
    Fiat, Seat, Mazda, Honda, Nissan, Suzuki, Volvo, Dacia, Mitsubishi, Subaru,
    Jeep, Tesla Model, Porsche, Lexus, Chevrolet, Alfa Romeo, Land Rover,
    Range Rover, Mini Cooper, Iveco, Lada, Trabant, Felicia, Kodiaq, Karoq,
    Kamiq, Roomster, Tiguan, Touran, Touareg, Sharan, Transporter, Mondeo,
    Fiesta, Astra, Corsa, Insignia, Zafira, Clio, Mégane, Corolla, Yaris, Ceed,
    Sportage, Tucson, Qashqai, Duster, Jawa, Babetta, Simson, Kawasaki, Ducati,
    Aprilia, Piaggio, Vespa, Harley-Davidson, CFMoto, Yamaha MT, Yamaha YZF,
    KTM Duke, KTM EXC, Zetor, Michelin, Barum, Matador, Nokian, Pirelli,
    Goodyear, Hankook, Bridgestone, TDI, TSI, HDi, dCi, CRDi, Yamaha R,
    Yamaha FZ, Continental, Dunlop, Alpinestars, Dainese, Caddy, Multivan,
    Transit, Sprinter, Vivaro, Punto, Avensis, Auris, Civic, Vitara, Saab,
    Cupra, Lancia, R13, R14, R15, R16, R17, R18, R19, R20`,
  qualifiers: `
    moto, motorkársky, motocyklový, motokrosový`,
};
