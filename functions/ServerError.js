/** An expected failure. `code` and `details` reach the app. `message` is logged, so it never quotes content. */
class ServerError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ServerError';
    this.code = code;
    this.details = details;
  }
}

/** Returns `data` as validated by `schema`, or throws `invalid-request`. */
function parseRequest(schema, data) {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw new ServerError('invalid-request', `data.${result.error.issues[0].path.join('.')} is invalid`);
}

module.exports = { ServerError, parseRequest };
