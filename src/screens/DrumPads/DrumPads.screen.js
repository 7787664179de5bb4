const DrumPadsScreen = () => null;

export default DrumPadsScreen;
