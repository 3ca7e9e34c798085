import { TWO_FACTOR_SECRET } from "./seed/twoFactor.js";
import { generateTotpCode } from "./totpCode.js";

console.log(generateTotpCode(process.argv[2] ?? TWO_FACTOR_SECRET));
