import { createEnrolmentUri, findTimeStep, generateSecret } from "./totp.js";

// Base32 of the ASCII seed "12345678901234567890" in RFC 6238 appendix B.
const RFC_SECRET = "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ";

// The RFC lists eight digits. A six-digit code is their last six.
test.each([
  [59, "94287082", 0x1],
  [1111111109, "07081804", 0x23523ec],
  [1111111111, "14050471", 0x23523ed],
  [1234567890, "89005924", 0x273ef07],
  [2000000000, "69279037", 0x3f940aa],
  [20000000000, "65353130", 0x27bc86aa],
])("accepts the RFC 6238 SHA-1 vector at %d seconds", (seconds, rfcCode, expectedStep) => {
  const code = rfcCode.slice(-6);

  expect(findTimeStep({ secret: RFC_SECRET, code, timestamp: seconds * 1000 })).toBe(expectedStep);
});

test.each([
  ["without its leading zero", "81804", 1111111109],
  ["two steps after its own", "081804", 1111111109 + 60],
  ["two steps before its own", "081804", 1111111109 - 60],
])("refuses a code %s", (_title, code, seconds) => {
  expect(findTimeStep({ secret: RFC_SECRET, code, timestamp: seconds * 1000 })).toBeNull();
});

test("accepts a code one step after its own", () => {
  const timestamp = (1111111109 + 30) * 1000;

  expect(findTimeStep({ secret: RFC_SECRET, code: "081804", timestamp })).toBe(0x23523ec);
});

test("generates a 160-bit base32 secret", () => {
  expect(generateSecret()).toMatch(/^[A-Z2-7]{32}$/);
});

test("the enrolment URI names the issuer, the account and the secret", () => {
  expect(createEnrolmentUri(RFC_SECRET, "dana@example.com")).toBe(
    `otpauth://totp/Laurel:dana%40example.com?issuer=Laurel&secret=${RFC_SECRET}&algorithm=SHA1&digits=6&period=30`,
  );
});
