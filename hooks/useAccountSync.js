export function useAccountSync() {}
