const ServiceTab = () => null;

export default ServiceTab;
