import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/tests/support/create-test-services';
import { getPathname, pressControl, renderApp } from '@/tests/support/render-app';
import { createStudyWeek } from '@/tests/support/stats-fixtures';

describe('Share card', () => {
  test('Share exports a 1080 × 1350 image to the share sheet', async () => {
    const services = await createStudyWeek();
    const captureView = jest.spyOn(services.imageCapture, 'captureView');
    const shareFile = jest.spyOn(services.sharing, 'shareFile');
    await renderApp(services, '/share');

    await pressControl('Share');

    expect(captureView.mock.calls[0]?.[1]).toEqual({ widthPx: 1080, heightPx: 1350 });
    expect(shareFile).toHaveBeenCalledWith('file:///cache/capture.png', 'image/png');
  });

  test('a free user who links to the month gets the week', async () => {
    await renderApp(await createStudyWeek(), '/share?period=month');

    expect(
      screen.getByLabelText('1 – 7 February, 1h 15m, 2 sessions, 1 day streak, Law top subject'),
    ).toBeOnTheScreen();
  });

  test('the month opens the Paywall for a free user', async () => {
    await renderApp(await createStudyWeek(), '/share');

    await pressControl('Month, Premium', 'radio');

    expect(getPathname()).toBe('/paywall');
  });

  test('closing the Paywall keeps the period chosen before the month', async () => {
    await renderApp(await createStudyWeek(), '/share?period=day');
    await pressControl('Month, Premium', 'radio');

    await pressControl('Close');

    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  });

  test.each(['Summit', 'Paper', 'Bars'])('%s ignores the system text size', async (name) => {
    await renderApp(await createTestServices(), '/share');

    await pressControl(name, 'radio');

    expect(screen.getByText('0m', { includeHiddenElements: true })).toHaveProp(
      'allowFontScaling',
      false,
    );
  });
});
