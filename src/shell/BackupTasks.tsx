export function BackupTasks(): null {
  return null;
}
