import { z } from 'zod';

export interface Position {
  lat: number;
  lng: number;
}

export const townSchema = z.object({
  name: z.string(),
  district: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Town = z.infer<typeof townSchema>;
