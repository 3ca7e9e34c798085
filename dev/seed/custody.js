export const seedCustody = async () => {};
