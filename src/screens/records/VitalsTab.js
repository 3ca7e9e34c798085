const VitalsTab = () => null;

export default VitalsTab;
