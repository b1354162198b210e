/** For how many days each kind of record is kept. docs/endings.md states the same times. */
export const KEPT_DAYS = {
  attempts: 90,
  mails: 90,
  /** These two count from the end of their trip. */
  labelFiles: 30,
  scans: 730,
  staffRecords: 730,
} as const;
