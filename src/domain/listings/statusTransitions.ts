import type { ListingStatus } from '../models/listing';

export type ListingActor = 'owner' | 'moderator';

const STATUS_TRANSITIONS: Record<
  ListingStatus,
  Record<ListingActor, ListingStatus[]>
> = {
  active: { owner: ['reserved', 'sold', 'deleted'], moderator: ['hidden'] },
  reserved: { owner: ['active', 'sold', 'deleted'], moderator: ['hidden'] },
  sold: { owner: ['deleted'], moderator: [] },
  hidden: { owner: ['deleted'], moderator: ['active'] },
  deleted: { owner: [], moderator: [] },
};

export const getNextStatuses = (
  actor: ListingActor,
  status: ListingStatus,
): ListingStatus[] => STATUS_TRANSITIONS[status][actor];
