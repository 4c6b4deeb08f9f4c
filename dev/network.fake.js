export default {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, reportState, { signal: subscription.signal });
    }
    reportState();
    return () => subscription.abort();
  },
};
