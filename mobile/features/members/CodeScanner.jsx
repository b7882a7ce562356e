import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CameraOff, ScanLine } from '../../components/icons';
import { Sheet } from '../../components/Sheet';
import { colors, radii } from '../../constants/theme';
import { useServices } from '../../services/ServicesContext';
import { playHaptic } from '../../utils/haptics';

/** A button that scans one QR code. It asks for the camera only when pressed, and explains a denied permission. */
export function CodeScanner({ onScan }) {
    const { usePermission, QrScanner } = useServices().camera;
    const { status, requestPermission } = usePermission();
    const [isRequested, setIsRequested] = useState(false);
    const stopScanning = () => setIsRequested(false);

    async function startScanning() {
        await requestPermission();
        setIsRequested(true);
    }

    function handleScan(text) {
        playHaptic('selection');
        stopScanning();
        onScan(text);
    }

    if (status === 'denied') {
        return (
            <Banner
                icon={CameraOff}
                color={colors.statusWarning}
                title="Ingle can’t use the camera"
                message="Type the code instead, or allow the camera in your phone’s settings."
                actionLabel="Open settings"
                onAction={() => Linking.openSettings()}
                isActionBelow
            />
        );
    }
    return (
        <>
            <Button label="Scan QR code" icon={ScanLine} variant="secondary" onPress={startScanning} />
            <Sheet
                isOpen={isRequested && status === 'granted'}
                onClose={stopScanning}
                title="Scan QR code"
                subtitle="Hold the code inside the frame"
                isTitleCentered
                footer={<Button label="Type the code instead" variant="secondary" onPress={stopScanning} />}
            >
                <View style={styles.frame}>
                    <QrScanner onScan={handleScan} style={styles.camera} />
                </View>
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create({
    frame: {
        alignSelf: 'center',
        width: 280,
        height: 280,
        borderRadius: radii.sheet,
        borderWidth: 2,
        borderColor: colors.accentText,
        overflow: 'hidden',
    },
    camera: { flex: 1 },
});
