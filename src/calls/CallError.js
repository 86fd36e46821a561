/** A failure on the phone's side. Like an ApiError, its code selects the user's message. */
export class CallError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'CallError';
    this.code = code;
  }
}
