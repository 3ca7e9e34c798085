import { setLogLevel } from "firebase/firestore";

// Firestore logs each lost connection and refused request, which these tests cause on purpose.
setLogLevel("silent");
