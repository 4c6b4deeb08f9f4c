import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import {
  Callout,
  ConfirmDialog,
  ErrorCallout,
  TextField,
  ToastHost,
} from '../../components/common';
import { showToast } from '../../services/toast';
import renderComponent, { fireLayout } from '../../test/renderComponent';

const announceMessage = AccessibilityInfo.announceForAccessibilityWithOptions;

// TalkBack reads the live region, so an announcement on Android would be spoken twice.
function expectAnnouncementOnIosOnly(expectedMessage) {
  const messages = announceMessage.mock.calls.map(([message]) => message);
  expect(messages).toEqual(Platform.OS === 'ios' ? [expectedMessage] : []);
}

async function renderToast(toast) {
  await renderComponent(<ToastHost />);
  await act(async () => showToast(toast));
}

beforeEach(() => announceMessage.mockClear());

describe('VoiceOver', () => {
  it('announces a toast', async () => {
    await renderToast({ title: 'Booking cancelled', body: 'The time is open again.' });

    expectAnnouncementOnIosOnly('Booking cancelled\nThe time is open again.');
  });

  it('announces a failed request', async () => {
    await renderComponent(<ErrorCallout error={{ code: 'slot_taken' }} />);

    expectAnnouncementOnIosOnly('That time was just taken');
  });

  it('announces a field error once, not at each keystroke', async () => {
    await renderComponent(<TextField label="Email" value="d" error="Check this address." />);

    screen.rerender(<TextField label="Email" value="da" error="Check this address." />);

    expectAnnouncementOnIosOnly('Email\nCheck this address.');
  });

  it('does not announce an informational callout', async () => {
    await renderComponent(<Callout title="Booking is open" />);

    expect(announceMessage).not.toHaveBeenCalled();
  });
});

it('moves the screen reader focus to the heading of a dialog', async () => {
  const { device } = await renderComponent(
    <ConfirmDialog visible title="Discard?" confirmLabel="Discard" />,
  );

  fireLayout(screen.getByRole('heading', { name: 'Discard?' }), { width: 298, height: 28 });

  expect(device.system.focusScreenReader.mock.lastCall[0].props.role).toBe('heading');
});

it('keeps the press on a toast action when the swipe handler requests the touch', async () => {
  await renderToast({ title: 'Note deleted', action: { label: 'Undo', onPress: jest.fn() } });

  const { onResponderTerminationRequest } = screen.getByRole('button', { name: 'Undo' }).props;

  expect(onResponderTerminationRequest()).toBe(false);
});
