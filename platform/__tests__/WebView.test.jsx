import { render, screen } from '@testing-library/react-native';

import { WebView } from '../WebView';

function renderNativeProps(props) {
  render(<WebView html="<p>page</p>" {...props} />);
  return screen.root.props;
}

test('the page loads and cannot navigate away', () => {
  const { source, onShouldStartLoadWithRequest } = renderNativeProps();

  expect(onShouldStartLoadWithRequest({ url: source.baseUrl })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(false);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s reports a termination',
  (eventName) => {
    const onTerminate = jest.fn();

    renderNativeProps({ onTerminate })[eventName]({ nativeEvent: {} });

    expect(onTerminate).toHaveBeenCalledTimes(1);
  },
);
