import { expect, getButton, getVisibleText, openApp, test } from './support/app';
import { bookSlot, createOffer, getMyDayPath, starEmployers } from './support/booking';
import { confirmDialog, downloadFile } from './support/interactions';
import { createEmployer, createFair, createStudent } from './support/server';
import { dragTouch, getCenterPoint } from './support/touch';

const DRAG_OPTIONS = { holdMs: 500 };

let fair;
let student;

test.beforeEach(async ({ counselor }) => {
  fair = await createFair(counselor);
  student = await createStudent(counselor);
});

test.describe('favorite booths', () => {
  let employers;

  function getStop(page, visitNumber) {
    return getButton(page, new RegExp(`^Stop ${visitNumber} `));
  }

  function getHandlePoint(page, index) {
    return getCenterPoint(page.getByTestId('drag-handle').nth(index));
  }

  async function dragHandle(page, { fromIndex, toIndex }) {
    const from = await getHandlePoint(page, fromIndex);
    await dragTouch(page, from, await getHandlePoint(page, toIndex), DRAG_OPTIONS);
  }

  async function fetchVisitOrder(employer) {
    const { data } = await student.client.put('/favorites', []);
    return data.records.find(({ employerId }) => employerId === employer.id).visitOrder;
  }

  test.beforeEach(async ({ page, counselor }) => {
    employers = await Promise.all(
      [...'ABCDEFGHIJKLMNOPQRST'].map((letter) =>
        createEmployer(counselor, fair, { name: `Firm ${letter}` }),
      ),
    );
    await starEmployers(student, fair, employers);
    await openApp(page, getMyDayPath(fair), student);
    // A trial tap waits until the list has been laid out.
    await getStop(page, 1).tap({ trial: true });
  });

  test('dragging a handle reorders the booths and syncs the order', async ({ page }) => {
    await dragHandle(page, { fromIndex: 0, toIndex: 2 });

    await expect(getStop(page, 1)).toContainText('Firm B');
    await expect(getStop(page, 3)).toContainText('Firm A');
    await expect.poll(() => fetchVisitOrder(employers[0])).toBe(2);
  });

  test('dragging still works after the favorites change on another tab', async ({ page }) => {
    await page.getByRole('tab', { name: 'Employers' }).tap();
    await getButton(page, 'Remove Firm A from favorites').tap();
    await page.getByRole('tab', { name: 'My day' }).tap();
    await getStop(page, 1).tap({ trial: true });

    await dragHandle(page, { fromIndex: 2, toIndex: 0 });

    await expect(getStop(page, 1)).toContainText('Firm D');
  });

  test('dragging a handle to the edge scrolls the list', async ({ page }) => {
    const from = await getHandlePoint(page, 1);
    const initialPoint = await getCenterPoint(getStop(page, 1));

    await dragTouch(page, from, { x: from.x, y: page.viewportSize().height - 20 }, DRAG_OPTIONS);

    expect((await getCenterPoint(getStop(page, 1))).y).toBeLessThan(initialPoint.y);
  });

  test('swiping over the names scrolls without reordering', async ({ page }) => {
    const from = await getCenterPoint(getStop(page, 8));

    await dragTouch(page, from, { x: from.x, y: from.y - 300 });

    await expect(getStop(page, 1)).not.toBeInViewport();
    await expect(getStop(page, 8)).toContainText('Firm H');
  });
});

test.describe('a booking', () => {
  async function fetchBookedCounts() {
    const { data: slots } = await student.client.get(`/fairs/${fair.id}/slots`);
    return slots.map(({ bookedCount }) => bookedCount);
  }

  test.beforeEach(async ({ page, counselor }) => {
    const { slots } = await createOffer(counselor, fair, { name: 'Corvane' }, { slotCount: 2 });
    await bookSlot(student, slots[0]);
    await openApp(page, getMyDayPath(fair), student);
  });

  test('acceptance check 11: is cancelled and frees its spot', async ({ page }) => {
    await getButton(page, /Corvane/).tap();
    await getButton(page, 'Cancel booking').tap();
    await confirmDialog(page, 'Cancel booking');

    await expect(getVisibleText(page, 'Your day is open')).toBeVisible();
    expect(await fetchBookedCounts()).toEqual([0, 0]);
  });

  test('is rescheduled in one step', async ({ page }) => {
    await getButton(page, /Corvane/).tap();
    await getButton(page, 'Reschedule').tap();
    await page.getByRole('radio', { name: '11:15 AM' }).tap();
    await getButton(page, 'Continue with 11:15 AM').tap();
    await getButton(page, 'Confirm new time').tap();

    await expect(getButton(page, /Corvane/)).toContainText('11:15');
    expect(await fetchBookedCounts()).toEqual([0, 1]);
  });

  test('is shared as a calendar file', async ({ page }) => {
    const { bytes } = await downloadFile(getButton(page, 'Share as a calendar file'));

    expect(bytes.toString()).toMatch(/^SUMMARY:.*Corvane/m);
  });
});
