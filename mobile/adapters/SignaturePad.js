import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

// The app draws the frame and the buttons.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

/**
 * Fills its parent, which must not scroll. `onChange` gets the signature as a base64 PNG after each
 * stroke, and undefined while the canvas is blank or a stroke is under way. `ref` has `clear()`.
 */
export function SignaturePad({ ref, onChange }) {
  const canvasRef = useRef();
  useImperativeHandle(ref, () => ({ clear: () => canvasRef.current.clearSignature() }), []);
  const resetSignature = () => onChange(undefined);
  return (
    <SignatureCanvas
      ref={canvasRef}
      trimWhitespace
      minWidth={1.5}
      maxWidth={3.5}
      webStyle={WEB_STYLE}
      // The canvas reloads blank after iOS ends its web process.
      onLoadEnd={resetSignature}
      onBegin={resetSignature}
      onClear={resetSignature}
      onEnd={() => canvasRef.current.readSignature()}
      // Trimming a canvas without visible ink gives "data:,".
      onOK={(dataUri) => onChange(dataUri.split(',')[1] || undefined)}
    />
  );
}
