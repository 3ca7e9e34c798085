const DemographicsTab = () => null;

export default DemographicsTab;
