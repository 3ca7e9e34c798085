import { TEST_PORT_OFFSET, getPorts } from "./ports.js";

test("no two checkouts or suites share a port", () => {
  const offsets = Array.from({ length: 16 }, (_, index) => index * 100);

  const ports = offsets
    .flatMap((offset) => [getPorts(offset), getPorts(offset + TEST_PORT_OFFSET)])
    .flatMap(Object.values);

  expect(new Set(ports).size).toBe(ports.length);
});
