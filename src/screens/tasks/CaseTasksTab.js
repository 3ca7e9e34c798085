const CaseTasksTab = () => null;

export default CaseTasksTab;
