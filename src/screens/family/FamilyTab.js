const FamilyTab = () => null;

export default FamilyTab;
