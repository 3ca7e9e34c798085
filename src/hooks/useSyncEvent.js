import { useEffect, useEffectEvent } from "react";

import { useSession } from "./useSession";

/** Calls `listener` for each sync engine event of `type`. */
export const useSyncEvent = (type, listener) => {
  const { events } = useSession().sync;
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const callListener = (payload) => handleEvent(payload);
    events.on(type, callListener);
    return () => events.off(type, callListener);
  }, [events, type]);
};
