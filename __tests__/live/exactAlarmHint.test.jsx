import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import createBookingScenario from '../../test/bookingScenario';
import { createFakeDevice } from '../../test/device.fake';
import renderApp from '../../test/renderApp';

async function openMyDay({ systemVersion, permission }) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(systemVersion);
  const { api, fair, student, addBookedEmployer } = createBookingScenario();
  addBookedEmployer({}, '11:00');
  const device = createFakeDevice(api);
  device.push.permission = permission;
  await renderApp({ api, device, user: student, link: `fairs/${fair.id}/my-day` });
}

const isHintShown = () => screen.queryByRole('button', { name: /Get reminders on time/ }) !== null;

describe('the exact alarm hint on My day', () => {
  it('shows from API level 34, on Android only', async () => {
    await openMyDay({ systemVersion: 34, permission: 'granted' });

    expect(isHintShown()).toBe(Platform.OS === 'android');
  });

  it('is absent at API level 33, which grants exact alarms at install', async () => {
    await openMyDay({ systemVersion: 33, permission: 'granted' });

    expect(isHintShown()).toBe(false);
  });

  it('is absent while notifications are denied', async () => {
    await openMyDay({ systemVersion: 34, permission: 'denied' });

    expect(isHintShown()).toBe(false);
  });
});
