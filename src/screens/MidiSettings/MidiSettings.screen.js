const MidiSettingsScreen = () => null;

export default MidiSettingsScreen;
