import {act, render, screen} from '@testing-library/react-native';
import {HtmlView} from '../HtmlView';

jest.mock('react-native-webview', () => ({WebView: require('react-native').View}));

function renderWebView(onLinkPress) {
  render(<HtmlView html="<p>Text</p>" title="Hyphema" onLinkPress={onLinkPress} />);
  return screen.getByLabelText('Hyphema').props;
}

test('disables scripts', () => {
  expect(renderWebView().javaScriptEnabled).toBe(false);
});

test('hands a link to the app instead of loading it', () => {
  const onLinkPress = jest.fn();

  const shouldLoad = renderWebView(onLinkPress).onShouldStartLoadWithRequest({url: 'canthus://item/timolol'});

  expect(shouldLoad).toBe(false);
  expect(onLinkPress).toHaveBeenCalledWith('canthus://item/timolol');
});

test('follows a link to a section of the document', () => {
  const {onShouldStartLoadWithRequest, source} = renderWebView();

  expect(onShouldStartLoadWithRequest({url: `${source.baseUrl}#section-2`})).toBe(true);
});

test('mounts the document again after a refused link has loaded', () => {
  const {onShouldStartLoadWithRequest, onLoadEnd} = renderWebView(jest.fn());
  const webView = screen.getByLabelText('Hyphema');
  const url = 'canthus://item/timolol';

  onShouldStartLoadWithRequest({url});
  act(() => onLoadEnd({nativeEvent: {url}}));

  expect(screen.getByLabelText('Hyphema') === webView).toBe(false);
});
