export const location = {
  sk: {
    title: 'Vyberte obec',
    townName: 'Názov obce',
    district: 'okres {{district}}',
    useDevicePosition: 'Použiť moju polohu',
    originHint:
      'Vzdialenosti meriame od polohy telefónu. Keď nie je dostupná, meriame ich od zvolenej obce.',
    noMatch: {
      title: 'Túto obec v zozname nemáme',
      body: 'Menšie obce v ňom nie sú. Zvoľte najbližšiu väčšiu obec alebo použite svoju polohu.',
      nearbyTown: 'Zvoliť obec {{town}}',
    },
    problems: {
      denied:
        'K polohe nemáme prístup. Povoľte ho v nastaveniach alebo vyberte obec zo zoznamu.',
      failed: 'Polohu sa nepodarilo zistiť. Vyberte obec zo zoznamu.',
      abroad: 'Ste mimo Slovenska. Vyberte obec zo zoznamu.',
    },
  },
  en: {
    title: 'Choose a town',
    townName: 'Town name',
    district: '{{district}} district',
    useDevicePosition: 'Use my position',
    originHint:
      "Distances are measured from the phone's position. When it is unavailable, they are measured from your chosen town.",
    noMatch: {
      title: 'This place is not on our list',
      body: 'Small villages are not listed. Choose the nearest larger town, or use your position.',
      nearbyTown: 'Choose {{town}}',
    },
    problems: {
      denied:
        'We have no access to your location. Allow it in Settings, or choose a town from the list.',
      failed: 'We could not find your position. Choose a town from the list.',
      abroad: 'You are outside Slovakia. Choose a town from the list.',
    },
  },
};
