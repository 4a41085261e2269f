import { expect, test } from './support/fixtures';

test('a sheet that is closed before it starts to open does not stay open', async ({
  app,
  page,
}) => {
  await app.launchApp({ settings: { reduceMotion: false } });
  await expect(page.getByTestId('current-card')).toBeVisible();
  const closeOnMount = page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        new MutationObserver((_, observer) => {
          const closeButton = document.querySelector<HTMLElement>('[aria-label="Close"]');
          if (!closeButton) return;
          observer.disconnect();
          closeButton.click();
          resolve();
        }).observe(document.body, { childList: true, subtree: true });
      }),
  );

  await app.pressControl('Menu');
  await closeOnMount;

  await expect(page.getByRole('dialog')).toBeHidden();
});
