import { revalidateLogic, useForm } from "@tanstack/react-form";
import { useState } from "react";

import { getAccountErrorMessage } from "../services/account/errorMessages";

/** A form that is sent to the server. Returns `{ form, errorMessage }`. */
export const useAccountForm = ({ schema, defaultValues, activity, onSubmit }) => {
  const [errorMessage, setErrorMessage] = useState(null);
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value }) => {
      setErrorMessage(null);
      try {
        await onSubmit(schema.parse(value));
      } catch (error) {
        setErrorMessage(getAccountErrorMessage(error, activity));
      }
    },
  });
  return { form, errorMessage };
};
