import "./preview.css";
import { registerRootComponent } from "expo";
import App from "../App";
import { createFirebaseConfig } from "./environment";
import { createBrowserAdapters } from "./fakes/browserAdapters";
import { createFakeFontScale } from "./fakes/fontScale";
import { getPorts } from "./ports";

// The page is served on its offset's `metro` port. An environment variable would not do: Metro's
// cache keeps the value that an earlier export inlined.
const portOffset = Number(location.port) - getPorts(0).metro;
const firebaseConfig = createFirebaseConfig(getPorts(portOffset));

const adapters = createBrowserAdapters();
// Browser tests and the console script the fakes through this: laurelDev.camera.emitRead("FH-1").
globalThis.laurelDev = { ...adapters, fontScale: createFakeFontScale() };

const DevApp = () => <App adapters={adapters} firebaseConfig={firebaseConfig} />;

registerRootComponent(DevApp);
