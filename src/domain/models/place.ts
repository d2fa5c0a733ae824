export interface Position {
  lat: number;
  lng: number;
}

export interface Town extends Position {
  name: string;
  district: string;
}
