/** Returns a rejection handler that yields null for an Admin SDK error with `code`, and rethrows any other. */
export const ignoreErrorCode =
  (code: string | number) =>
  (error: { code?: unknown }): null => {
    if (error.code !== code) {
      throw error;
    }
    return null;
  };
