/** An error whose message is fit for the pilot: it names the cause, and what to do about it. */
export class Refusal extends Error {}
