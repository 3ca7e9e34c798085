export const seedNotes = async () => {};
