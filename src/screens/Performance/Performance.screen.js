const PerformanceScreen = () => null;

export default PerformanceScreen;
