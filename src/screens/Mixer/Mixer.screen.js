const MixerScreen = () => null;

export default MixerScreen;
