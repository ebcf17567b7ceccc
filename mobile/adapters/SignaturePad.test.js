// Runs the real signature library. Only its WebView is replaced, with the messages of its page.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { SignaturePad } from './SignaturePad.js';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, onMessage, onLoadEnd }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return <View testID="webView" onMessage={onMessage} onLoadEnd={onLoadEnd} />;
  }
  return { WebView };
});

const onChange = jest.fn();
const padRef = createRef();

const postMessage = (data) =>
  fireEvent(screen.getByTestId('webView'), 'message', { nativeEvent: { data } });

beforeEach(() => {
  jest.clearAllMocks();
  render(<SignaturePad ref={padRef} onChange={onChange} />);
});

test('the end of a stroke reads the canvas', () => {
  postMessage('END');
  expect(mockInjectJavaScript).toHaveBeenCalledWith('readSignature();true;');
});

test('the image is reported as base64 without its data URI prefix', () => {
  postMessage('data:image/png;base64,iVBORw0K');
  expect(onChange.mock.calls).toEqual([['iVBORw0K']]);
});

test.each(['BEGIN', 'CLEAR', 'data:,'])('the message "%s" resets the signature', (message) => {
  postMessage(message);
  expect(onChange.mock.calls).toEqual([[undefined]]);
});

test('a reload of the page resets the signature', () => {
  fireEvent(screen.getByTestId('webView'), 'loadEnd');
  expect(onChange.mock.calls).toEqual([[undefined]]);
});

test('clear() clears the canvas', () => {
  padRef.current.clear();
  expect(mockInjectJavaScript).toHaveBeenCalledWith('clearSignature();true;');
});
