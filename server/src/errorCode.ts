/** The code that Node or a library put on an error, such as ENOSPC. */
export const codeOf = (error: unknown): unknown =>
  error instanceof Error && 'code' in error ? error.code : undefined;
