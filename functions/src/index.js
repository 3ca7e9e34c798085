import { initializeApp } from "firebase-admin/app";

initializeApp();

export { applyMutations } from "./mutations/applyMutations.js";
export * from "./portal/index.js";
export * from "./twoFactor/index.js";
