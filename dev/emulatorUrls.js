import { createFirebaseConfig } from "./environment.js";
import { FUNCTIONS_REGION, HOST, PROJECT_ID } from "./ports.js";

export const getFunctionUrl = (ports, name) =>
  `http://${HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;

/** `method` is one of Auth's REST API, such as "signInWithPassword". */
export const getAuthUrl = (ports, method) => {
  const { apiKey } = createFirebaseConfig(ports).options;
  return `http://${HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=${apiKey}`;
};
