export const createSuccess = (data) => ({ success: true, data });

/** `error` is a message for the user. */
export const createFailure = (error) => ({ success: false, error });
