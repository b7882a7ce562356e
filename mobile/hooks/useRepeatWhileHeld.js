import { useEffect, useEffectEvent, useState } from 'react';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 110;

/** Returns Pressable props that call `onRepeat` at an interval during a long press, until release or `isDisabled`. */
export function useRepeatWhileHeld(onRepeat, isDisabled) {
    const [isHeld, setIsHeld] = useState(false);
    const handleRepeat = useEffectEvent(() => onRepeat());

    // A Pressable that becomes disabled during a press may never report the release.
    if (isHeld && isDisabled) {
        setIsHeld(false);
    }

    useEffect(() => {
        if (!isHeld) {
            return undefined;
        }
        const interval = setInterval(() => handleRepeat(), REPEAT_INTERVAL_MS);
        return () => clearInterval(interval);
    }, [isHeld]);

    function startRepeating() {
        onRepeat();
        setIsHeld(true);
    }

    return { delayLongPress: HOLD_DELAY_MS, onLongPress: startRepeating, onPressOut: () => setIsHeld(false) };
}
