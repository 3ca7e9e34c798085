import { setLogLevel } from "firebase/firestore";
import { setLogLevel as setRestLogLevel } from "firebase/firestore/lite";

// Firestore logs each lost connection and refused request, which these tests cause on purpose.
setLogLevel("silent");
setRestLogLevel("silent");
