import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";

import CrashScreen from "./src/components/common/CrashScreen";
import ThemeProviders from "./src/components/common/ThemeProviders";
import AccountProvider from "./src/components/session/AccountProvider";
import { AdaptersContext } from "./src/hooks/useAdapters";
import RootNavigator from "./src/navigation/RootNavigator";

const App = ({ adapters, firebaseConfig }) => {
  useEffect(() => {
    adapters.screenPrivacy.enable();
  }, [adapters]);

  return (
    <ThemeProviders>
      <ErrorBoundary FallbackComponent={CrashScreen} onError={() => adapters.splashScreen.hide()}>
        <AdaptersContext value={adapters}>
          <AccountProvider firebaseConfig={firebaseConfig}>
            <RootNavigator />
          </AccountProvider>
        </AdaptersContext>
      </ErrorBoundary>
    </ThemeProviders>
  );
};

export default App;
