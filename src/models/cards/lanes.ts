/** Review takes the due cards of these lanes before any other. */
export const FIRST_LANES = ['forgotten', 'unasked'] as const;

/** Cards that fall due on their dates, in the order in which Review takes them. */
export const DATED_LANES = [...FIRST_LANES, 'seen'] as const;

/**
 * Imported cards with no answer, in the order in which they become a day's new ones. An `otherWay`
 * card is the direction that is left of a notion whose first one has been answered.
 */
export const WAITING_LANES = ['otherWay', 'waiting'] as const;

export type WaitingLane = (typeof WAITING_LANES)[number];

/** Every card is in just one. */
export type Lane = (typeof DATED_LANES)[number] | WaitingLane;

export const isWaiting = ({ lane }: { lane: Lane }): boolean =>
  WAITING_LANES.some(waiting => waiting === lane);
