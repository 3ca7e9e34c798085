/** The fields of a `sendToCremation` mutation that passes every check. */
export const COMPLETE_CHECKLIST = {
  pacemaker: "no",
  isAuthorised: true,
  hasPermit: true,
  areBelongingsChecked: true,
  isInHouse: true,
  location: "Crematory",
};
