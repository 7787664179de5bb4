const SampleRecorderScreen = () => null;

export default SampleRecorderScreen;
