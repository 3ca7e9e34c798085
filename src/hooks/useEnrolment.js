import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { getAccountErrorMessage } from "../services/account/errorMessages";
import { startEnrolment } from "../services/account/twoFactor";
import { useSession } from "./useSession";

/** Requests a new TOTP secret on mount. `enrolment` is `{ secret, uri }`. */
export const useEnrolment = (activity) => {
  const session = useSession();
  const { data, error, mutate } = useMutation({
    mutationFn: () => startEnrolment(session),
    // The secret leaves memory with the screen.
    gcTime: 0,
  });

  useEffect(() => mutate(), [mutate]);

  return {
    enrolment: data,
    errorMessage: error && getAccountErrorMessage(error, activity),
    retry: () => mutate(),
  };
};
