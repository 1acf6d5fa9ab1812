import {
  LONGEST_MAP_NAME,
  LONGEST_MARKER_TITLE,
} from '../../dev/sampleData/extremes/names';
import {getButton} from '../support/locators';
import {openListedMarker, openMarker} from '../support/navigation';
import {expect, test} from '../support/test';

test('complete marker', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday', settings: {location: 'granted'}});
  await openMarker(page);
  await captureScreenshot('marker-detail');

  await getButton(page, 'Photo 2 of 4').click();
  await captureScreenshot('image-viewer');

  await getButton(page, 'Close').click();
  await getButton(page, 'Delete marker').click();
  await captureScreenshot('marker-detail-delete');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Open in…').click();
  await captureScreenshot('map-app-sheet');

  await getButton(page, 'Waze').click();
  await app.updateSettings({installedMapSchemes: [], isLinkFailing: true});
  await getButton(page, 'Open in…').click();
  await captureScreenshot('map-app-sheet-no-app');

  await getButton(page, 'Open in browser').click();
  await captureScreenshot('marker-detail-link-failed');
});

test('sparse markers', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday'});
  await openMarker(page, 'Lakefront bench');
  await captureScreenshot('marker-detail-title-only');

  await getButton(page, 'Back').click();
  await openListedMarker(page, 'Morning Bakery');
  await captureScreenshot('marker-detail-one-photo');
});

test('loading and failures', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday'});
  await app.deleteImageFiles();
  await app.updateSettings({
    databaseReads: 'slow',
    faultSqlPattern: 'AS sizeBytes',
  });
  await openMarker(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshot('marker-detail-loading');

  await app.updateSettings({databaseReads: 'failing'});
  await captureScreenshot('marker-detail-error');

  await app.updateSettings({databaseReads: 'normal'});
  await getButton(page, 'Try again').click();
  await captureScreenshot('marker-detail-missing-photo');

  await getButton(page, 'Photo 1 of 4, unavailable').click();
  await captureScreenshot('image-viewer-missing-photo');
});

test('extremes', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'extremes'});
  await openMarker(page, LONGEST_MARKER_TITLE, LONGEST_MAP_NAME);
  await captureScreenshot('marker-detail-longest');

  await getButton(page, /^Copy coordinates/).scrollIntoViewIfNeeded();
  await captureScreenshot('marker-detail-longest-scrolled');
});

test('deleted marker', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday'});
  await openMarker(page);
  await getButton(page, 'Delete marker').click();
  // The row stays until the list has been read again.
  await app.updateSettings({
    databaseReads: 'slow',
    faultSqlPattern: 'coverImagePath',
  });
  await getButton(page, 'Delete').click();
  await getButton(page, 'Dismiss message').click();
  await getButton(page, 'Corner Roastery').click();
  await app.updateSettings({databaseReads: 'normal'});
  await expect(page.getByText('This marker was deleted')).toBeVisible();
  await captureScreenshot('marker-detail-deleted');
});
