/**
 * Accounts differ in size by orders of magnitude. A prepared statement would
 * keep the plan of a large account, and scan the whole table for a small one.
 */
export const UNPREPARED = { isPrepared: false };
