import './shell.css';

import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { PreviewControls } from '../previewControls';
import { DevicePanel } from './DevicePanel';
import { Choice, Section } from './PanelControls';
import { APP_READY_MESSAGE } from './shellProtocol';

const SCREEN_SIZES = {
  Phone: { width: 390, height: 844 },
  Small: { width: 320, height: 568 },
  Sideways: { width: 844, height: 390 },
  Tablet: { width: 820, height: 1180 },
};

/** The space that the panel, the bezel and the page's padding take from the window. */
const RESERVED_SIZE = { width: 620, height: 64 };

/** Runs the app in an iframe, so that it measures a phone's window, beside the control panel. */
export const DesktopShell = (): ReactElement => {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PreviewControls>();
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES.Phone);
  const windowSize = useWindowDimensions();

  useEffect(() => {
    const connectToApp = ({ data }: MessageEvent): void => {
      if (data !== APP_READY_MESSAGE) return;
      setControls(frameRef.current?.contentWindow?.previewControls);
      frameRef.current?.focus();
    };
    window.addEventListener('message', connectToApp);
    return () => window.removeEventListener('message', connectToApp);
  }, []);

  const restartApp = async (): Promise<void> => {
    await controls?.flushStorage();
    setControls(undefined);
    frameRef.current?.contentWindow?.location.replace('/');
  };

  const scale = Math.min(
    1,
    (windowSize.width - RESERVED_SIZE.width) / screenSize.width,
    (windowSize.height - RESERVED_SIZE.height) / screenSize.height,
  );

  return (
    <main className="shell">
      <div
        className="shell-phone"
        style={{
          width: screenSize.width * scale,
          height: screenSize.height * scale,
        }}
      >
        <iframe
          ref={frameRef}
          title="Four Cut"
          src={window.location.href}
          style={{ ...screenSize, transform: `scale(${scale})` }}
        />
      </div>
      <aside className="shell-panel">
        <header>
          <h1>Four Cut preview</h1>
          <p>
            The phone app, with a simulated phone around it. The up arrow is the
            volume key. Sharing and saving download the file.
          </p>
        </header>
        <Section title="Screen">
          <Choice
            label="Size"
            options={SCREEN_SIZES}
            value={screenSize}
            onChange={setScreenSize}
          />
        </Section>
        {controls ? (
          <DevicePanel controls={controls} onRestart={restartApp} />
        ) : (
          <p role="status">Starting the app…</p>
        )}
      </aside>
    </main>
  );
};
