export default function useSessionMonitor() {}
