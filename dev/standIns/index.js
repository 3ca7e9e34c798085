export const startStandIns = async () => ({ urls: {}, close: async () => {} });
