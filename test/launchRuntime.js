import { startSession } from '../redux/slices/account';
import { createRuntime } from '../services/runtime';

const SETTLE_TIME_MS = 50;

/** Lets the requests and storage writes that have started finish. */
export async function settleRuntime() {
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
}

export async function signInRuntime({ session, store }, api, user) {
  await session.saveToken(api.database.issueToken(user));
  store.dispatch(startSession(JSON.parse(JSON.stringify(user))));
  await settleRuntime();
}

/** Starts the app's services on `device` without any screen. A second call is a restart. */
export async function launchRuntime(device) {
  await settleRuntime();
  return createRuntime(device);
}

/** Sets the phone's clock `errorMs` ahead of the server's, which keeps its time. */
export function setPhoneClockError({ database }, errorMs) {
  jest.setSystemTime(database.getTime() + errorMs);
  database.clockOffsetMs = -errorMs;
}
