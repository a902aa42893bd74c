import { type ReactElement, useState, useSyncExternalStore } from 'react';

import type { DeviceState, Operation } from '../device/deviceState';
import { DEFAULT_DEVICE_STATE } from '../device/deviceState';
import type { PreviewControls } from '../previewControls';
import { Actions, Choice, Section } from './PanelControls';

const FAILING_OPERATIONS: Record<string, Operation> = {
  Capture: 'capture',
  Write: 'write',
  Read: 'read',
  Share: 'share',
};

interface Props {
  controls: PreviewControls;
  onRestart: () => void;
}

export const DevicePanel = ({ controls, onRestart }: Props): ReactElement => {
  const device = useSyncExternalStore(
    controls.addDeviceListener,
    controls.getDevice,
  );
  const [isSeeding, setIsSeeding] = useState(false);

  const renderChoice = <Key extends keyof DeviceState>(
    label: string,
    key: Key,
    options: Record<string, DeviceState[Key]>,
  ): ReactElement => (
    <Choice
      label={label}
      options={options}
      value={device[key]}
      onChange={(value) => controls.setDevice({ [key]: value })}
    />
  );

  const hasFault = (operation: Operation): boolean =>
    device.faults.some((fault) => fault.operation === operation);

  const toggleFault = (operation: Operation): void => {
    if (!hasFault(operation)) {
      controls.addFault({ operation, effect: 'failOnce' });
      return;
    }
    controls.setDevice({
      faults: device.faults.filter((fault) => fault.operation !== operation),
    });
  };

  const seedStrips = (stripCount: number): void => {
    setIsSeeding(true);
    void controls.seedStrips(stripCount).finally(() => setIsSeeding(false));
  };

  const operations = Object.entries(FAILING_OPERATIONS);
  return (
    <>
      <Section title="Camera">
        {renderChoice('Picture', 'cameraSource', {
          Webcam: 'webcam',
          Illustration: 'scene',
        })}
        {renderChoice('Camera access', 'cameraPermission', {
          Allowed: 'granted',
          'Not asked': 'requestable',
          Denied: 'denied',
        })}
        {renderChoice('Hardware', 'cameraStatus', {
          Working: 'running',
          'In use': 'interrupted',
          Broken: 'failed',
          None: 'unavailable',
        })}
      </Section>
      <Section title="Phone">
        {renderChoice('Gallery access', 'isGalleryAllowed', {
          Allowed: true,
          Denied: false,
        })}
        {renderChoice('Free storage', 'freeByteCount', {
          '32 GB': DEFAULT_DEVICE_STATE.freeByteCount,
          '80 MB': 80e6,
          '1 MB': 1e6,
        })}
        {renderChoice('App', 'appStatus', {
          Foreground: 'active',
          Background: 'background',
        })}
        <Actions
          label="Press"
          actions={{
            'Volume up': () => controls.pressVolumeKey(1),
            'Restart app': onRestart,
          }}
        />
        <Actions
          label="Fail the next"
          actions={Object.fromEntries(
            operations.map(([label, name]) => [label, () => toggleFault(name)]),
          )}
          activeLabels={operations
            .filter(([, name]) => hasFault(name))
            .map(([label]) => label)}
        />
      </Section>
      <Section title="Library">
        <Actions
          label={isSeeding ? 'Adding…' : 'Add samples'}
          isDisabled={isSeeding}
          actions={{
            '12 strips': () => seedStrips(12),
            '200 strips': () => seedStrips(200),
            '5,000 strips': () => seedStrips(5000),
          }}
        />
      </Section>
    </>
  );
};
