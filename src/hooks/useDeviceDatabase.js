import { useAccount } from "./useAccount";

/** The database that stays with the phone across users. */
export const useDeviceDatabase = () => useAccount().deviceDatabase;
