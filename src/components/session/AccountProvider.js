import { useEffect, useState } from "react";

import { AccountStoreContext } from "../../hooks/useAccount";
import { useAdapters } from "../../hooks/useAdapters";
import { useObservable } from "../../hooks/useObservable";
import { createAccountStore } from "../../services/account/accountStore";

const AccountProvider = ({ firebaseConfig, children }) => {
  const adapters = useAdapters();
  const [store] = useState(() => createAccountStore({ adapters, firebaseConfig }));
  const { status, error } = useObservable(store.state);
  const hasStarted = status !== "starting";

  useEffect(() => {
    store.start();
    return () => {
      store.close();
    };
  }, [store]);

  useEffect(() => {
    if (hasStarted) adapters.splashScreen.hide();
  }, [adapters, hasStarted]);

  if (error) throw error;
  return <AccountStoreContext value={store}>{hasStarted && children}</AccountStoreContext>;
};

export default AccountProvider;
