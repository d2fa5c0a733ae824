import { z } from 'zod';

import { charityRoundSchema, voteSchema } from '../../domain/models/charity';
import {
  conversationSchema,
  messageSchema,
  readMarkerSchema,
} from '../../domain/models/conversation';
import { listingSchema } from '../../domain/models/listing';
import { reportSchema } from '../../domain/models/report';
import { userSchema } from '../../domain/models/user';

const listingsSchema = z.array(listingSchema);

/** A cursor is never rendered, so a damaged one only fails its request. */
const cursorSchema = z.looseObject({}).nullable();

const buildLivePageSchema = (itemSchema: z.ZodType): z.ZodType =>
  z.object({ items: z.array(itemSchema), olderCursor: cursorSchema });

const buildInfiniteDataSchema = (pageFields: z.ZodRawShape): z.ZodType =>
  z.object({
    pages: z.array(z.looseObject({ ...pageFields, nextCursor: cursorSchema })),
    pageParams: z.array(cursorSchema),
  });

/** The data of each persisted query, by the leading parts of its query key. */
export const CACHED_DATA_SCHEMAS: Record<string, z.ZodType> = {
  blockedUserIds: z.array(z.string()),
  charityRounds: z.array(charityRoundSchema),
  conversation: conversationSchema.nullable(),
  hiddenListings: listingsSchema,
  inbox: buildLivePageSchema(conversationSchema),
  listing: z.object({
    lastKnownListing: listingSchema.nullable(),
    isUnavailable: z.boolean(),
  }),
  'listingLists/search': buildInfiniteDataSchema({
    titleMatches: listingsSchema,
    descriptionMatches: listingsSchema,
  }),
  'listingLists/seller': buildInfiniteDataSchema({ listings: listingsSchema }),
  openReports: z.array(reportSchema),
  ownListings: z.object({
    listings: listingsSchema,
    maxCount: z.number(),
    hasMore: z.boolean(),
  }),
  readMarkers: z.array(readMarkerSchema),
  thread: buildLivePageSchema(messageSchema),
  unreadConversations: z.array(conversationSchema),
  user: userSchema.nullable(),
  vote: voteSchema.nullable(),
};

export const findCachedDataSchema = (
  queryKey: readonly unknown[],
): z.ZodType | undefined => {
  const [name, variant] = queryKey.filter(part => typeof part === 'string');
  return (
    CACHED_DATA_SCHEMAS[`${name}`] ?? CACHED_DATA_SCHEMAS[`${name}/${variant}`]
  );
};
