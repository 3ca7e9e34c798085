import { useIsNarrow } from "../cases/useIsNarrow";

const MIN_WIDTH_WITH_SIDE_COLUMN = 280;

/** True when large text leaves a row no room for a second column, which then goes below. */
export const useIsRowStacked = () => useIsNarrow(MIN_WIDTH_WITH_SIDE_COLUMN);
