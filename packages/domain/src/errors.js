/** An expected failure. `code` and `details` are stable and cross the network; `message` is for logs. */
export class IngleError extends Error {
    constructor(code, message, details) {
        super(message);
        this.name = 'IngleError';
        this.code = code;
        this.details = details;
    }
}

/** Returns the first issue of a ZodError as `path: message`. */
export function describeSchemaError(zodError) {
    const [{ path, message }] = zodError.issues;
    return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

/** Returns `input` parsed by `schema`, or throws an IngleError with `errorCode`. */
export function parseInput(schema, input, errorCode = 'INVALID_REQUEST') {
    const result = schema.safeParse(input);
    if (!result.success) {
        throw new IngleError(errorCode, describeSchemaError(result.error));
    }
    return result.data;
}
