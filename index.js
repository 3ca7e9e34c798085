import { registerRootComponent } from "expo";
import App from "./App";
import { createAdapters } from "./src/adapters";
import { readFirebaseConfig } from "./src/adapters/firebaseConfig";

const adapters = createAdapters();
const firebaseConfig = readFirebaseConfig();

const PhoneApp = () => <App adapters={adapters} firebaseConfig={firebaseConfig} />;

registerRootComponent(PhoneApp);
