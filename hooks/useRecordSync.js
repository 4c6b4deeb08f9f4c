export default function useRecordSync() {}
