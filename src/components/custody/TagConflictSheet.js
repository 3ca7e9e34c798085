const TagConflictSheet = () => null;

export default TagConflictSheet;
