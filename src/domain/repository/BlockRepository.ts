export interface BlockRepository {}
