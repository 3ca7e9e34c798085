export const syncTemplateTasks = async (store, mutation, context) => {};
