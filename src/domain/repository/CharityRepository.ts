export interface CharityRepository {}
