// jest-expo backs expo-file-system with an in-memory file system.

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import files from '../../services/device/files';
import planImages from '../../services/device/planImages';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const RESUME_URL = 'https://api.fairday.example/resumes/1/file';
const PLAN_URL = 'https://api.fairday.example/images/plan-1.png';
const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');

function writeFile(file) {
  file.create({ intermediates: true, overwrite: true });
  file.write('%PDF-1.7');
  return file;
}

function downloadResume(fileName = 'resume.pdf') {
  return files.downloadFile({ url: RESUME_URL, headers: { Authorization: 'Bearer 1' }, fileName });
}

beforeEach(() => {
  files.deleteCachedFiles();
  planImages.deleteImagesExcept([]);
  downloadFileAsync.mockReset().mockImplementation(async (url, file) => writeFile(file));
});

describe('pickFile', () => {
  it('describes a file whose provider reports no size or type', async () => {
    const { uri } = writeFile(new File(Paths.cache, 'DocumentPicker', 'copy.pdf'));
    getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'Résumé José.pdf' }] });

    expect(await files.pickFile(['application/pdf'])).toEqual({
      name: 'Résumé José.pdf',
      size: 8,
      formPart: { uri, name: 'Résumé José.pdf', type: 'application/octet-stream' },
    });
  });

  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile(['application/pdf'])).toBeNull();
  });
});

describe('downloadFile', () => {
  it('sends the headers and replaces an earlier copy', async () => {
    await downloadResume();

    expect(downloadFileAsync).toHaveBeenCalledWith(RESUME_URL, expect.any(File), {
      headers: { Authorization: 'Bearer 1' },
      idempotent: true,
    });
  });

  it.each([
    ['Résumé José.pdf', 'Résumé José.pdf'],
    ['../../notes.pdf', '_._.._notes.pdf'],
    ['..', '_.'],
    ['Fair #1: 100%?.ics', 'Fair _1_ 100__.ics'],
    [`${'履'.repeat(100)}.pdf`, `${'履'.repeat(59)}.pdf`],
  ])('stores "%s" inside the download directory', async (fileName, expectedName) => {
    const uri = await downloadResume(fileName);

    expect(decodeURIComponent(uri).split('/').slice(-2)).toEqual(['downloads', expectedName]);
  });

  it.each([
    ['response has status 401', 'invalid_token'],
    ['response has status: 404', 'not_found'],
    ['The Internet connection appears to be offline.', 'network_error'],
  ])('turns the native error "%s" into the code %s', async (message, code) => {
    downloadFileAsync.mockRejectedValue(new Error(`Unable to download a file: ${message}`));

    await expect(downloadResume()).rejects.toMatchObject({ name: 'ApiError', code });
  });
});

it('shares a file with its type', async () => {
  await files.shareFile('file:///cache/day.ics', 'text/calendar');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/day.ics', { mimeType: 'text/calendar' });
});

it('deletes both downloaded and picked files', async () => {
  const downloadedFile = new File(await downloadResume());
  const pickedFile = writeFile(new File(Paths.cache, 'DocumentPicker', 'copy.pdf'));

  files.deleteCachedFiles();

  expect([downloadedFile.exists, pickedFile.exists]).toEqual([false, false]);
});

describe('planImages', () => {
  it('stores a plan outside the cache, which the system may purge', async () => {
    const uri = await planImages.storeImage(PLAN_URL);

    expect(uri).toContain(Paths.document.uri);
    expect(new File(uri).exists).toBe(true);
  });

  it('downloads a plan once', async () => {
    await planImages.storeImage(PLAN_URL);
    await planImages.storeImage(PLAN_URL);

    expect(downloadFileAsync).toHaveBeenCalledTimes(1);
  });

  it('downloads again after an interrupted download', async () => {
    downloadFileAsync.mockImplementationOnce(async (url, file) => {
      writeFile(file);
      throw new Error('connection reset');
    });
    await expect(planImages.storeImage(PLAN_URL)).rejects.toThrow('connection reset');

    await planImages.storeImage(PLAN_URL);

    expect(downloadFileAsync).toHaveBeenCalledTimes(2);
  });

  it('deletes the plans that are not retained', async () => {
    const retainedFile = new File(await planImages.storeImage(PLAN_URL));
    const obsoleteFile = new File(await planImages.storeImage(PLAN_URL.replace('-1', '-2')));

    planImages.deleteImagesExcept([PLAN_URL]);

    expect([retainedFile.exists, obsoleteFile.exists]).toEqual([true, false]);
  });
});
