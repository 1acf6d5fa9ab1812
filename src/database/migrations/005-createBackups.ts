export const CREATE_BACKUPS = [];
