import type { DocumentData } from 'firebase-admin/firestore';

export interface SeedDocument {
  path: string;
  fields: DocumentData;
}
