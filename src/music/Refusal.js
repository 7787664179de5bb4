/** A request that cannot be met. Its message is one sentence, shown to the user as it is. */
export class Refusal extends Error {
  name = 'Refusal';
}
