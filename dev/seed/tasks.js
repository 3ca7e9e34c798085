export const seedTasks = async () => {};
