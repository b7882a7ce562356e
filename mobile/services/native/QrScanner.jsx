import { CameraView } from 'expo-camera';
import { useRef } from 'react';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Calls `onScan(text)` once for each new code, although the camera reports a visible code on every frame. */
export function QrScanner({ onScan, style }) {
    const lastTextRef = useRef(null);

    function handleBarcodeScanned({ data }) {
        if (data !== lastTextRef.current) {
            lastTextRef.current = data;
            onScan(data);
        }
    }

    return (
        <CameraView style={style} barcodeScannerSettings={SCANNER_SETTINGS} onBarcodeScanned={handleBarcodeScanned} />
    );
}
