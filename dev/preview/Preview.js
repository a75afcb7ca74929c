import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ControlPanel } from './ControlPanel';
import { SystemLayer } from './SystemLayer';

const PHONE_SIZE = { width: 390, height: 844 };
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const MIN_FRAMED_WINDOW_WIDTH = 760;

// `?frame=none` fills a wide window too, and `?frame=bars` adds a phone's system bars at any size.
const frameParameter = new URLSearchParams(location.search).get('frame');

export function Preview({ backend, notifications, children }) {
    const windowSize = useWindowDimensions();
    const isFramed = frameParameter === null && windowSize.width >= MIN_FRAMED_WINDOW_WIDTH;
    const hasSystemBars = isFramed || frameParameter === 'bars';
    const width = isFramed ? PHONE_SIZE.width : windowSize.width;
    const height = isFramed ? Math.min(PHONE_SIZE.height, windowSize.height) : windowSize.height;
    const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
    const insets = hasSystemBars ? PHONE_INSETS : NO_INSETS;
    return (
        <>
            <div className={isFramed ? 'phone framed' : 'phone'} style={{ width, height }}>
                <SafeAreaFrameContext value={frame}>
                    <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
                </SafeAreaFrameContext>
                {hasSystemBars && <div className="status-bar">9:41</div>}
                {hasSystemBars && <div className="home-indicator" />}
                <SystemLayer notifications={notifications} topInset={insets.top} />
            </div>
            {isFramed && <ControlPanel backend={backend} notifications={notifications} />}
        </>
    );
}
