const TrackSettingsScreen = () => null;

export default TrackSettingsScreen;
