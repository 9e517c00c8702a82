import {setPlatform} from './support/phone';
import DateTimePicker from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import {WebView} from 'react-native-webview';
import {DatePicker} from '../../src/services/DatePicker';
import {HtmlView} from '../../src/services/HtmlView';
import {PdfView} from '../../src/services/PdfView';
import {CachesDirectoryPath} from './support/mockReactNativeFs';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('react-native-pdf-renderer', () => jest.fn(() => null));
jest.mock('react-native-webview', () => ({WebView: jest.fn(() => null)}));

const getProps = component => component.mock.lastCall[0];
const onError = jest.fn();

describe('HtmlView', () => {
  beforeEach(() => {
    render(<HtmlView path="/var/a 1.html" onError={onError} />);
  });

  test('loads the file with access to the cache and no scripts', () => {
    expect(getProps(WebView)).toMatchObject({
      source: {uri: 'file:///var/a%201.html'},
      allowFileAccess: true,
      allowingReadAccessToURL: `file://${CachesDirectoryPath}`,
      javaScriptEnabled: false,
    });
  });

  test('lets the library open no URL in another app', () => {
    expect(getProps(WebView).originWhitelist).toEqual(['*']);
  });

  test.each([
    ['file:///var/a%201.html', true],
    ['file:///private/var/a%201.html', true],
    ['file:///var/other.html', false],
    ['https://example.com/a%201.html', false],
    ['mailto:office@example.com', false],
  ])('allows navigation to %s: %s', (url, isAllowed) => {
    expect(getProps(WebView).onShouldStartLoadWithRequest({url})).toBe(
      isAllowed,
    );
  });

  test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'reports %s as an error',
    eventName => {
      getProps(WebView)[eventName]({
        nativeEvent: {description: 'Not found'},
        preventDefault: jest.fn(),
      });
      expect(onError.mock.lastCall[0].message).toContain('/var/a 1.html');
    },
  );
});

describe('PdfView', () => {
  const createElement = () => <PdfView path="/a 1.pdf" onError={onError} />;

  test.each([
    ['ios', 'file:///a%201.pdf'],
    ['android', '/a 1.pdf'],
  ])('on %s passes the source as %s', (platform, expectedSource) => {
    setPlatform(platform);
    render(createElement());
    expect(getProps(PdfRendererView).source).toBe(expectedSource);
  });

  test('reports an unreadable file', () => {
    render(createElement());
    getProps(PdfRendererView).onError();
    expect(onError.mock.lastCall[0].message).toContain('/a 1.pdf');
  });
});

describe('DatePicker', () => {
  test.each([
    ['ios', 'inline'],
    ['android', 'default'],
  ])('on %s shows the local date in the %s display', (platform, display) => {
    setPlatform(platform);
    render(<DatePicker value="2026-03-08" />);
    expect(getProps(DateTimePicker)).toMatchObject({
      mode: 'date',
      display,
      value: new Date(2026, 2, 8),
    });
  });

  test('reports the local calendar date', () => {
    const onChange = jest.fn();
    render(<DatePicker value="2026-03-08" onChange={onChange} />);
    getProps(DateTimePicker).onValueChange({}, new Date(2026, 11, 31, 23, 59));
    expect(onChange).toHaveBeenCalledWith('2026-12-31');
  });

  test('reaches the latest callback through an unchanged handler', () => {
    const onDismiss = jest.fn();
    const {rerender} = render(<DatePicker value="2026-03-08" />);
    const initialHandler = getProps(DateTimePicker).onDismiss;

    rerender(<DatePicker value="2026-03-08" onDismiss={onDismiss} />);
    initialHandler();

    expect(getProps(DateTimePicker).onDismiss).toBe(initialHandler);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
