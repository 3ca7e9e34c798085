const OverviewTab = () => null;

export default OverviewTab;
