export const SyncTasks = () => null;
