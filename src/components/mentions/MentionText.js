import { splitMentionText } from "../../../domain/mentions";
import AppText from "../common/AppText";

/** Shows `value`, a `{ text, mentions }`, with its mentions marked. */
const MentionText = ({ value, ...textProps }) => (
  <AppText {...textProps}>
    {splitMentionText(value).map(({ text, start, userId }) =>
      userId ? (
        <AppText key={start} color="primary" weight="semibold">
          {text}
        </AppText>
      ) : (
        text
      ),
    )}
  </AppText>
);

export default MentionText;
