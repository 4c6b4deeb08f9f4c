import { screen } from '@testing-library/react-native';
import ApiError from '../../services/api/ApiError';
import { describeResumesZip } from '../../services/api/exports.service';
import { advanceTime, pressButton } from '../../test/interactions';
import { createRecruiterScenario } from '../../test/recruiterScenario';

let database, fair, addSlot, addBooking, openConsole, booking;

beforeEach(() => {
  ({ database, fair, addSlot, addBooking, openConsole } = createRecruiterScenario());
  booking = addBooking('Maya', addSlot('11:00'));
});

describe('acceptance check 9', () => {
  it('opens the résumé of a student who booked the employer', async () => {
    const { device } = await openConsole();

    await pressButton('Open Maya’s résumé');

    expect(device.files.downloadFile).toHaveBeenCalledWith({
      url: `${device.apiUrl}/resumes/${booking.resumeId}/file`,
      headers: { Authorization: `Bearer ${await device.tokenStorage.loadToken()}` },
      fileName: 'Maya.pdf',
      signal: expect.any(AbortSignal),
    });
    expect(device.files.shareFile).toHaveBeenCalledWith(
      'file:///downloads/Maya.pdf',
      'application/pdf',
    );
  });

  it('offers no résumé of a student who booked another employer', async () => {
    const owner = database.addRecruiter(database.addEmployer(fair, { name: 'Corvane' }));
    addBooking('Wei', addSlot('11:00', { owner }));

    await openConsole();

    expect(screen.getByLabelText(/résumé$/)).toHaveAccessibleName('Open Maya’s résumé');
  });

  it('opens nothing and says so when the server refuses the résumé', async () => {
    const { device } = await openConsole();
    device.files.downloadFile.mockRejectedValue(new ApiError({ status: 404 }));

    await pressButton('Open Maya’s résumé');

    expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
    expect(device.files.shareFile).not.toHaveBeenCalled();
  });
});

describe('a slow download', () => {
  const DOWNLOAD_TIME_MS = 5000;
  let files;

  beforeEach(async () => {
    addBooking('Wei', addSlot('11:15'));
    ({ files } = (await openConsole()).device);
    files.downloadFile.mockImplementation(
      ({ fileName }) => new Promise((resolve) => setTimeout(resolve, DOWNLOAD_TIME_MS, fileName)),
    );
    await pressButton('Open Maya’s résumé');
  });

  it.each(['Back', 'Wei'])('is aborted when "%s" leaves the screen', async (buttonName) => {
    await pressButton(buttonName);
    await advanceTime(DOWNLOAD_TIME_MS);

    expect(files.downloadFile.mock.lastCall[0].signal.aborted).toBe(true);
    expect(files.shareFile).not.toHaveBeenCalled();
  });

  it('is replaced by that of another résumé', async () => {
    await pressButton('Open Wei’s résumé');
    await advanceTime(DOWNLOAD_TIME_MS);

    expect(files.shareFile.mock.calls).toEqual([['Wei.pdf', 'application/pdf']]);
  });
});

describe('export', () => {
  async function openExportSheet() {
    const app = await openConsole();
    await pressButton('Export');
    return app;
  }

  it.each([
    ['Candidates as a spreadsheet', 'bookings.csv', 'text/csv'],
    ['All résumés', 'resumes.zip', 'application/zip'],
  ])('"%s" shares %s', async (buttonName, fileName, mimeType) => {
    const { device } = await openExportSheet();

    await pressButton(buttonName);

    expect(device.files.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: `${device.apiUrl}/fairs/${fair.id}/${fileName}` }),
    );
    expect(device.files.shareFile).toHaveBeenCalledWith(
      `file:///downloads/Spring Engineering Fair ${fileName}`,
      mimeType,
    );
  });

  it('ignores a second tap during the download', async () => {
    const { device } = await openExportSheet();
    device.files.downloadFile.mockReturnValue(new Promise(() => {}));

    await pressButton('All résumés');
    await pressButton('All résumés');

    expect(device.files.downloadFile).toHaveBeenCalledTimes(1);
  });

  it('reports a failed download and stays available', async () => {
    const { device } = await openExportSheet();
    device.files.downloadFile.mockRejectedValue(new ApiError({ status: 500 }));

    await pressButton('All résumés');

    expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'All résumés' })).toBeEnabled();
  });

  it('is disabled without bookings, with the reason', async () => {
    booking.state = 'cancelled';

    await openExportSheet();

    expect(screen.getAllByRole('button', { name: /to export yet/, disabled: true })).toHaveLength(
      2,
    );
  });

  it('is disabled offline, with the reason', async () => {
    const app = await openExportSheet();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'All résumés' })).toBeDisabled();
    expect(screen.getByText('You’re offline. Reconnect to export.')).toBeOnTheScreen();
  });

  it('keeps the file name of a long fair name within 255 bytes', () => {
    const { fileName } = describeResumesZip({ ...fair, name: '𠮷'.repeat(200) });

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
