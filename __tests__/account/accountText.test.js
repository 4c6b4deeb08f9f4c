import { formatGuestData, formatSignOutLoss } from '../../utils/accountText';

describe('formatGuestData', () => {
  it('lists each kind of data that the guest has', () => {
    expect(formatGuestData({ favoriteCount: 2, noteCount: 1, pitch: 'Hi, I’m Maya.' })).toBe(
      '2 favorites, 1 note and a pitch',
    );
  });

  it('is empty when the guest saved nothing', () => {
    expect(formatGuestData({ favoriteCount: 0, noteCount: 0, pitch: ' ' })).toBe('');
  });
});

describe('formatSignOutLoss', () => {
  it('counts the unsynced changes', () => {
    expect(formatSignOutLoss({ unsyncedCount: 3, pitch: '' })).toMatch(/^3 changes/);
  });

  it('names the pitch, which is never synced', () => {
    expect(formatSignOutLoss({ unsyncedCount: 0, pitch: 'Hi, I’m Maya.' })).toBe(
      'Your pitch is saved only on this phone and will be deleted.',
    );
  });

  it('is empty when nothing would be lost', () => {
    expect(formatSignOutLoss({ unsyncedCount: 0, pitch: '' })).toBe('');
  });
});
