export interface SeedAccount {
  userId: string;
  email: string;
  password: string;
  displayName: string;
  isModerator: boolean;
}

const buildMember = (userId: string, displayName: string): SeedAccount => ({
  userId,
  email: `${userId}@tumas.test`,
  password: 'tumas-heslo',
  displayName,
  isModerator: false,
});

/** Keyed by uid. dev/README.md lists these logins. */
export const SEED_ACCOUNTS = {
  jana: buildMember('jana', 'Jana Kováčová'),
  peter: buildMember('peter', 'Peter Horváth'),
  lucia: buildMember('lucia', 'Lucia Vargová'),
  martin: buildMember('martin', 'Martin Baláž'),
  zuzana: buildMember('zuzana', 'Zuzana Hudecová'),
  tomas: buildMember('tomas', 'Tomáš Polák'),
  katarina: buildMember('katarina', 'Katarína Tóthová'),
  michal: buildMember('michal', 'Michal Lukáč'),
  roman: buildMember('roman', 'Roman K.'),
  moderator: { ...buildMember('moderator', 'Eva Šimková'), isModerator: true },
} satisfies Record<string, SeedAccount>;
