const CaseListScreen = () => null;

export default CaseListScreen;
