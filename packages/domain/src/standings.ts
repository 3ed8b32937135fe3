/** A score shared this many days after its puzzle day, or more, is late. */
export const LATE_DAY_COUNT = 2;

/** The number of days that a member's recent scores cover, including today. */
export const RECENT_DAY_COUNT = 30;
