/**
 * The user database's history, oldest first. Its `user_version` counts the
 * steps applied, so add to the end and never change a released step.
 */
export const USER_MIGRATIONS: readonly string[] = [];
