/** An error whose message is written for the learner and is shown as it is. */
export class UserError extends Error {}
