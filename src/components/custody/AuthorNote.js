import { MAX_COMPACT_FONT_SCALE } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import AppText from "../common/AppText";

/** Phones are shared, so every custody entry says beforehand whose name it will carry. */
const AuthorNote = () => (
  <AppText
    variant="caption"
    color="textSecondary"
    isCentered
    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
  >
    Recording as {useCurrentUser().displayName}
  </AppText>
);

export default AuthorNote;
