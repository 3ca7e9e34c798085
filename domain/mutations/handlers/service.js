export const serviceHandlers = {};
