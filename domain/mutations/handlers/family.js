export const familyHandlers = {};
