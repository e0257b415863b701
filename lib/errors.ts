/** A request that breaks a product rule. `userMessage` is shown on screen; `message` is logged. */
export class RuleError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.name = 'RuleError';
    this.userMessage = userMessage;
  }
}

/** Throws when `userMessage`, the result of a validator for `fieldName`, reports a problem. */
export function assertValid(fieldName: string, userMessage: string | null): void {
  if (userMessage !== null) {
    throw new RuleError(`${fieldName} is invalid: ${userMessage}`, userMessage);
  }
}
