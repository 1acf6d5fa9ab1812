import {render, screen} from '@testing-library/react-native';
import {Config} from 'react-native-config';

import {GooglePanorama} from './GooglePanorama';

jest.mock('react-native-config', () => ({Config: {}}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const onLoadError = jest.fn();

async function renderPanorama(panoramaId = 'pano-1') {
  await render(
    <GooglePanorama
      panoramaId={panoramaId}
      coordinate={{latitude: 1e-7, longitude: -87.63}}
      onLoadError={onLoadError}
    />,
  );
}

beforeEach(() => {
  onLoadError.mockClear();
  Config.STREET_VIEW_EMBED_KEY = 'embed-key';
  Config.STREET_VIEW_REFERRER_URL = 'https://app.example.com';
});

it('loads the Embed API in an iframe under the referrer URL', async () => {
  await renderPanorama();

  expect(screen.root!.props.source).toEqual({
    baseUrl: 'https://app.example.com',
    html: expect.stringContaining(
      'src="https://www.google.com/maps/embed/v1/streetview?key=embed-key&amp;pano=pano-1&amp;location=0.000000%2C-87.630000"></iframe>',
    ),
  });
});

it('escapes markup in panoramaId', async () => {
  await renderPanorama('"><script>&');

  expect(screen.root!.props.source.html).toContain(
    'pano=%22%3E%3Cscript%3E%26&amp;',
  );
});

it.each([
  ['about:blank', true, true],
  ['https://app.example.com/', true, true],
  ['https://www.google.com/maps/embed/v1/streetview?key=k', true, true],
  ['https://frame.example.org/', false, true],
  ['https://www.google.com/maps/@41,-87', true, false],
  ['https://app.example.com.example.org/', true, false],
  ['https://app.example.com/page', true, false],
  ['intent://maps', true, false],
])(
  'answers a request for %s with isTopFrame %s with %s',
  async (url, isTopFrame, expected) => {
    await renderPanorama();
    const {onShouldStartLoadWithRequest} = screen.root!.props;

    expect(onShouldStartLoadWithRequest({url, isTopFrame})).toBe(expected);
  },
);

it.each([
  'onError',
  'onHttpError',
  'onContentProcessDidTerminate',
  'onRenderProcessGone',
])('reports %s as a load error', async handlerName => {
  await renderPanorama();

  screen.root!.props[handlerName]();

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

it('reports a load error and mounts no WebView without an embed key', async () => {
  Config.STREET_VIEW_EMBED_KEY = '';

  await renderPanorama();

  expect(onLoadError).toHaveBeenCalledTimes(1);
  expect(screen.toJSON()).toBeNull();
});
