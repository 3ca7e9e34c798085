export const caseListRoutes = {};
