import { useState } from "react";

const createFieldRegistry = () => {
  const fields = new Map();
  let scrollToView = null;

  const focusField = (name) => fields.get(name)?.inputRef.current?.focus();

  return {
    registerField: (name, refs) => {
      fields.set(name, refs);
      return () => fields.delete(name);
    },
    setScrollHandler: (handler) => {
      scrollToView = handler;
    },
    hasField: (name) => fields.has(name),
    focusField,
    revealField: (name) => {
      if (!fields.has(name)) return;
      scrollToView?.(fields.get(name).viewRef.current);
      focusField(name);
    },
  };
};

/** Tracks a form's mounted fields, so that one can be focused and scrolled to by name. */
export const useFieldRegistry = () => useState(createFieldRegistry)[0];
