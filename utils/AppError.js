/** An error with a technical `message` and a stable `code`, which screens map to user-facing text. */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
