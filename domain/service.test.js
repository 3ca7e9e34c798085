import { serviceRecord } from "./service.js";

const CONTEXT = { country: "US", organisation: { timeZone: "America/Los_Angeles" } };

test.each([
  [{ date: "January 14, 1927", time: "11:00 AM" }],
  [{ date: "December 31, 9999", time: "11:00 PM" }],
  [-1],
])("refuses the service time %j, which cannot be stored", (serviceAt) => {
  expect(serviceRecord.parseChanges({ serviceAt }, {}, CONTEXT).issues).toEqual([
    { field: "serviceAt", message: "Check the year" },
  ]);
});
