const CaseHeader = () => null;

export default CaseHeader;
