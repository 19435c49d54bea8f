export const MESSAGING_ERROR_CODES = [] as const;

export const messagingOperations = {};
