import { createFakeApi } from './api.fake';
import { pressButton } from './interactions';
import { buildResume, getFairInstant } from './records';
import renderApp from './renderApp';

export const TWO_DAY_HOURS = { endsAt: getFairInstant('16:00', '2027-02-10') };

/** Returns a fake API with a fair and an employer's two recruiters, and acts as the first one. */
export function createRecruiterScenario() {
  const api = createFakeApi();
  const { database } = api;
  const fair = database.addFair();
  const employer = database.addEmployer(fair);
  const recruiter = database.addRecruiter(employer);
  const teammate = database.addRecruiter(employer, { displayName: 'Tomás Keller' });

  /** `time` is in the fair's zone: "11:40". */
  function addSlot(time, { owner = recruiter, date, ...slotFields } = {}) {
    return database.addSlot(fair, owner, { startsAt: getFairInstant(time, date), ...slotFields });
  }

  /** Adds a student named `displayName`, who books `slot`. */
  function addBooking(displayName, slot, bookingFields) {
    const resume = buildResume({ fileName: `${displayName}.pdf` });
    return database.addBooking(slot, database.addStudent({ displayName, resume }), bookingFields);
  }

  const openHome = () => renderApp({ api, user: recruiter });

  async function openConsole() {
    const app = await openHome();
    await pressButton(fair.name);
    return app;
  }

  return {
    api,
    database,
    fair,
    employer,
    recruiter,
    teammate,
    addSlot,
    addBooking,
    openHome,
    openConsole,
  };
}
