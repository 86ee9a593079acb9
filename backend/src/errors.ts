/** A fault in what the operator gave. The command line prints its message and no stack. */
export class InputError extends Error {}

/** A refusal that the API sends as `{ error: { code, message } }`. */
export class ApiError extends InputError {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}
