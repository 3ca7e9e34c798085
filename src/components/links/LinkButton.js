import IconAction from "../common/IconAction";

/** The round button at the end of a row that hands its value to another app. */
const LinkButton = (props) => <IconAction variant="tonal" iconSize={20} {...props} />;

export default LinkButton;
