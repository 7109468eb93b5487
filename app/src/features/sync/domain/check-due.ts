const HOUR_MS = 3_600_000;

/** Whether to ask the backend unprompted. A clock that was set back counts. */
export function isCheckDue(checkedAt: number | null, now: number): boolean {
  return checkedAt === null || now < checkedAt || now - checkedAt >= HOUR_MS;
}
