export const CONTROL_ERROR_CODES = [] as const;

export const controlOperations = {};
