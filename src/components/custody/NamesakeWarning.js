import { formatPersonName } from "../../../domain/personName";
import AlertBanner from "../common/AlertBanner";

const describeGroups = (groups) =>
  groups.length === 1
    ? {
        title: `${groups[0].length} people named ${groups[0][0].lastName}`,
        names: groups[0].map(formatPersonName).join(" and "),
      }
    : {
        title: `${groups.length} last names are shared`,
        names: groups.map(([{ lastName }]) => lastName).join(", "),
      };

/** One banner for all `groups`, so that the list stays in view. Each row carries its own mark. */
const NamesakeWarning = ({ groups }) => {
  if (groups.length === 0) return null;
  const { title, names } = describeGroups(groups);
  return (
    <AlertBanner tone="warning" title={title} message={`${names}. Scan the tag before any move.`} />
  );
};

export default NamesakeWarning;
