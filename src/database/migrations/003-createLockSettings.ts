export const CREATE_LOCK_SETTINGS = [];
