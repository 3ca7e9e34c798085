export const seedFamily = async () => {};
