export default function useReminders() {}
