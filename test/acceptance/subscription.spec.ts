import { expect, test } from '../browser/harness/fixtures';
import { button, goBack, heading, openTab, takePhoto, toggle } from '../browser/harness/steps';

test('check 9: without a subscription, Cloud backup opens the Subscription screen and stays off', async ({
  page,
  phone,
}) => {
  await phone.open();
  await openTab(page, 'Settings');
  await toggle(page, 'Cloud backup').click();
  await expect(heading(page, 'Subscription')).toBeVisible();
  await expect(button(page, 'Subscribe')).toBeEnabled();

  await goBack(page);
  await expect(toggle(page, 'Cloud backup')).not.toBeChecked();
  await expect(button(page, 'Cloud files')).toBeHidden();
});

test('check 11: the assistant works while the calendar stays off', async ({
  page,
  phone,
  api,
  account,
  projects: [project],
}) => {
  await api.subscribe(account);
  await phone.open({ project });
  await takePhoto(page);
  await expect.poll(phone.captures).toMatchObject([{ state: 'staged' }]);

  await openTab(page, 'Settings');
  await expect(page.getByText(/^Active until/)).toBeVisible();
  await button(page, 'Assistant & calendar').click();
  await toggle(page, 'Assistant').click();
  await button(page, 'Open assistant').click();
  await page.getByRole('textbox', { name: 'Your question' }).fill('What is not delivered yet?');
  await button(page, 'Ask').click();
  await expect(page.getByRole('log', { name: 'Answers' })).toContainText(project.name);

  await goBack(page);
  await expect(toggle(page, 'Assistant')).toBeChecked();
  await expect(toggle(page, 'Calendar')).not.toBeChecked();
  await expect(button(page, 'Open calendar')).toBeHidden();
  expect(await account.client.getUser()).toMatchObject({
    assistantConsent: true,
    calendarConsent: false,
    creditsWeekUsed: 1,
  });
  await expect(account.client.getCalendar()).rejects.toMatchObject({ code: 'consent_required' });
});
