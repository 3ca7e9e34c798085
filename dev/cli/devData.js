import path from "node:path";
import { getSuiteDirectory } from "./emulatorSuite.js";

export const DEV_DATA_DIRECTORY = path.join(getSuiteDirectory("dev"), "data");
