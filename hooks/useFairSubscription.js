export default function useFairSubscription() {}
