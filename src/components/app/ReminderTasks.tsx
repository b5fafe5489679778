export const ReminderTasks = () => null;
