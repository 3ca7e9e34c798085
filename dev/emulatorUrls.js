import { FUNCTIONS_REGION, HOST, PROJECT_ID } from "../ports.js";

export const getFunctionUrl = (ports, name) =>
  `http://${HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
