import {getButton} from '../support/locators';
import {openListedMarker, openMap} from '../support/navigation';
import {expect, test} from '../support/test';

test('share an image and a map', async ({app, page, captureScreenshot}) => {
  await app.open({
    data: 'everyday',
    settings: {hasMapsKey: false, archiving: 'slow'},
  });
  await openMap(page);
  await openListedMarker(page, 'Corner Roastery');
  await getButton(page, 'Photo 1 of 4').click();
  await captureScreenshot('share-photo');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').clear();

  await getButton(page, 'Edit map').click();
  await getButton(page, 'Share map').click();
  await captureScreenshot('share-map');
  await getButton(page, 'KMZ with photos').click();
  await captureScreenshot('share-map-progress');
  await app.updateSettings({archiving: 'failing'});
  await expect(
    page.getByText('Couldn’t share this map. Try again.'),
  ).toBeVisible();
  await captureScreenshot('share-map-error');
});
