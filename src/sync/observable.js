import mitt from "mitt";

/** An immutable value with subscribers, in the shape that `useSyncExternalStore` takes. */
export const createObservable = (initialValue) => {
  const events = mitt();
  let value = initialValue;
  return {
    getSnapshot: () => value,
    subscribe: (listener) => {
      events.on("change", listener);
      return () => events.off("change", listener);
    },
    update: (fields) => {
      if (Object.entries(fields).every(([name, field]) => value[name] === field)) return;
      value = { ...value, ...fields };
      events.emit("change", value);
    },
  };
};
