/**
 * The user database's history, oldest first. Its `user_version` counts the
 * steps applied, so add to the end and never change a released step.
 */
export const USER_MIGRATIONS: readonly string[] = [
  `CREATE TABLE favorite (
     id TEXT PRIMARY KEY,
     sortOrder INTEGER NOT NULL,
     createdAt TEXT NOT NULL,
     json TEXT NOT NULL
   );
   CREATE TABLE alarm (
     id TEXT PRIMARY KEY,
     state TEXT NOT NULL,
     json TEXT NOT NULL
   )`,
];
