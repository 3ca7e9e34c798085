export const custodyHandlers = {};
