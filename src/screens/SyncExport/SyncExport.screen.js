const SyncExportScreen = () => null;

export default SyncExportScreen;
