export const CREATE_ENTITLEMENT = [];
