export const ALARM_ERROR_CODES = [] as const;

export const alarmOperations = {};
