/** What a paste could not keep as it was, as sentences for the learner. */
export type Notices = Set<string>;

/** Its message tells the learner why nothing was pasted. */
export class Refusal extends Error {}
