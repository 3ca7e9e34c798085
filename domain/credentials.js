import { z } from "zod";

import { normalizeEmail } from "./email.js";

const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .min(1, "Enter your email")
  .pipe(
    z.email({ pattern: z.regexes.unicodeEmail, error: "Enter an email like name@example.com" }),
  );

export const passwordResetSchema = z.object({ email: emailSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "Enter your password"),
});
