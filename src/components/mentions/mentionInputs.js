import MentionField from "./MentionField";

const renderMentionField = (inputProps) => <MentionField {...inputProps} />;

/** The `renderInputs` of a `RecordFields` whose record has a text with mentions. */
export const MENTION_INPUTS = { body: renderMentionField, notes: renderMentionField };
