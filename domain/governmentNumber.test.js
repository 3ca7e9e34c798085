import { parseGovernmentNumber } from "./governmentNumber.js";

test.each(["536.90.4399", "536\u00a090\u00a04399", "\u202a536-90-4399\u202c"])(
  "the pasted SSN %j is stored as nine digits",
  (text) => {
    expect(parseGovernmentNumber(text, { country: "US" }).data).toBe("536904399");
  },
);
