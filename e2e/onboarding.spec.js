const { expect, test } = require('@playwright/test');
const { seriousAxeFindings, setTextScale } = require('./support/app');

test('the notice shows once, and the keyboard gets past it', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('privacy-notice')).toContainText('not a medical device');
  expect(await seriousAxeFindings(page)).toEqual([]);
  await page.getByTestId('onboarding-continue').focus();
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('period-title')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('period-title')).toBeVisible();
  await expect(page.getByTestId('privacy-notice')).toHaveCount(0);
});

test('with large text on a small phone, Continue stays in view and the notice scrolls to its end', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextScale(page, 2);
  await page.goto('/');
  await expect(page.getByTestId('onboarding-continue')).toBeInViewport({ ratio: 1 });
  const lastPoint = page.getByText('Your health data');
  await lastPoint.scrollIntoViewIfNeeded();
  await expect(lastPoint).toBeInViewport();
});
