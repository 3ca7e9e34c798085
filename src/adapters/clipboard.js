import { setStringAsync } from "expo-clipboard";

export const createClipboard = () => ({ copyText: (text) => setStringAsync(text) });
