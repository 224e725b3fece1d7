import { expect, test } from '../browser/harness/fixtures';
import { group, heading, libraryRow, openTab } from '../browser/harness/steps';
import { DAY_MS } from '../harness/api';
import { inspect } from './inspect';
import { expectShown, STAGED } from './situations';

test('a screen left open stays true as days pass and the phone changes zone', async ({
  page,
  phone,
  projects: [project],
}) => {
  const returnAfter = async (days: number) => {
    await phone.skipTime(days * DAY_MS);
    await phone.revisit();
  };
  await phone.open({ conditions: { airplaneMode: true } });
  await phone.seed({ project, ...STAGED });
  await openTab(page, 'Library');
  const recentDay = heading(page, /^(Today|Yesterday)$/);
  await expect(recentDay).toBeVisible();

  await returnAfter(25);
  await expect(recentDay).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Transfers, some expire soon' })).toBeVisible();

  await phone.evaluate(({ ports }) => void (ports.clock.utcOffsetMinutes = () => -300));
  await phone.revisit();
  await expect(libraryRow(page, 'Photo')).toContainText(/\(UTC\+10:00\).*Expires/);
  await inspect(page, 'library-other-zone');
  await libraryRow(page, 'Photo').click();
  await expectShown(page, 'present time zone, UTC-05:00');
  await expect(group(page, 'State')).toContainText('open the desktop app before then');

  await returnAfter(5);
  await expect(group(page, 'State')).toContainText('has not heard yet whether');
  await inspect(page, 'detail-overdue');
});
