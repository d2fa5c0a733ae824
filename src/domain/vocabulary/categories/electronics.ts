import type { CategoryTerms } from '../categoryTerms';

export const ELECTRONICS_TERMS: CategoryTerms = {
  goods: `
    iPhone, notebook, televízor, telefón, práčka, chladnička, počítač, tablet,
    monitor, slúchadlá, PlayStation, kávovar, vysávač, reproduktor, fotoaparát,
    MacBook, iPad, grafická karta, tlačiareň, umývačka riadu, sušička,
    mikrovlnka, mraznička, objektív, smart hodinky, Xbox, Apple Watch,
    Galaxy Watch, AirPods, klávesnica, myš, procesor, konzola, herná konzola,
    kamera, sporák, rúra, varná doska, indukčná doska, digestor,
    robotický vysávač, kuchynský robot, mixér, fritéza, kanvica, žehlička,
    soundbar, projektor, dron, router, modem, nabíjačka, powerbanka, ovládač,
    gamepad, joystick, základná doska, pevný disk, externý disk, SSD,
    operačná pamäť, pamäťová karta, USB kľúč, dokovacia stanica, webkamera,
    mikrofón, zosilňovač, receiver, subwoofer, gramofón, rádio, magnetofón,
    prehrávač, domáce kino, HiFi veža, set-top box, satelit, anténa, čítačka,
    skener, toner, zrkadlovka, bezzrkadlovka, videokamera, fotopasca, statív,
    blesk, gimbal, displej, server, klimatizácia, ventilátor, ohrievač, bojler,
    čistička vzduchu, zvlhčovač, odvlhčovač, parný čistič, tepovač, odšťavovač,
    hriankovač, toastovač, vaflovač, pekáreň, ryžovar, vinotéka, výrobník ľadu,
    elektrický gril, kontaktný gril, fén, kulma, holiaci strojček, zastrihávač,
    epilátor, zubná kefka, šijací stroj, kalkulačka, vysielačka, meteostanica,
    termostat, mixážny pult, syntetizátor, fitness náramok, VR okuliare,
    herný volant, PC skrinka, ochranné sklo, solárny panel, záložný zdroj,
    tlakomer, keyboard`,
  brands: `
    Samsung, Apple, Xiaomi, Lenovo, Huawei, Sony, LG, Asus, Acer, Dell, HP,
    Nintendo, Galaxy, Redmi, Honor, Motorola, Nokia, OnePlus, Realme, Pixel,
    Philips, Panasonic, Canon, Nikon, Fujifilm, Olympus, GoPro, DJI, JBL, Bose,
    Marshall, Sennheiser, Sonos, Denon, Technics, Pioneer, Garmin, Amazfit,
    Kindle, PocketBook, ThinkPad, iMac, MSI, Intel, AMD, Ryzen, Nvidia,
    GeForce, RTX, GTX, Radeon, Logitech, Razer, Kingston, Synology, TP-Link,
    Epson, Whirlpool, Electrolux, Gorenje, Beko, Miele, AEG, Indesit, Dyson,
    Roomba, Rowenta, Tefal, Sencor, DeLonghi, Nespresso, Thermomix, Hisense,
    TCL, Steam Deck, Oculus, Meta Quest, DDR, HDMI, USB, Bluetooth, WiFi`,
  qualifiers: `
    elektronický`,
};
