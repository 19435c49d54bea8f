export const ACCOUNT_ERROR_CODES = [] as const;

export const accountOperations = {};
