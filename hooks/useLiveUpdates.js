export default function useLiveUpdates() {}
