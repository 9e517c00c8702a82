import {useCallback, useEffect, useState} from 'react';
import {DEFAULT_DEVICE_NAME, DEVICES} from '../../devices';
import {callRemote, remoteServices} from '../remote';
import {ControlGroups} from './ControlGroups';
import {DeviceFrame} from './DeviceFrame';

const REPLACE_DATA_QUESTION =
  'This deletes every job, client and photo in the preview. Continue?';

export function PreviewPage() {
  const [deviceName, setDeviceName] = useState(DEFAULT_DEVICE_NAME);
  const [controls, setControls] = useState([]);
  const [launchCount, setLaunchCount] = useState(0);
  const [isReplacingData, setIsReplacingData] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  const restartApp = () => setLaunchCount(count => count + 1);
  const refreshControls = useCallback(
    async () => setControls(await callRemote('panel', 'getControls')),
    [],
  );

  // Each shot changes the scene, and replacing the data replaces the camera.
  useEffect(
    () =>
      isReplacingData
        ? undefined
        : remoteServices.camera.subscribe(refreshControls),
    [isReplacingData, refreshControls],
  );

  async function callPanel(methodName, ...args) {
    setErrorMessage(null);
    try {
      await callRemote('panel', methodName, ...args);
      await refreshControls();
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  async function replaceData(methodName) {
    const hasData = await callRemote('panel', 'hasFiles');
    if (!hasData || confirm(REPLACE_DATA_QUESTION)) {
      setIsReplacingData(true);
      await callPanel(methodName);
      setIsReplacingData(false);
    }
  }

  async function selectOption({label, restartsApp}, selectedIndex) {
    setControls(
      controls.map(control =>
        control.label === label ? {...control, selectedIndex} : control,
      ),
    );
    await callPanel('selectOption', label, selectedIndex);
    if (restartsApp) {
      restartApp();
    }
  }

  return (
    <>
      <DeviceFrame
        deviceName={deviceName}
        isRunning={!isReplacingData}
        launchCount={launchCount}
      />
      <aside className="panel">
        <header>
          <h1>Shineproof preview</h1>
          <p>The phone app, with stand-ins for the phone.</p>
        </header>
        <div className="buttons">
          <button
            className="primary"
            disabled={isReplacingData}
            onClick={() => replaceData('loadSampleData')}>
            Load sample data
          </button>
          <button onClick={restartApp}>Restart app</button>
          <button
            disabled={isReplacingData}
            onClick={() => replaceData('resetData')}>
            Reset
          </button>
        </div>
        {errorMessage && <p role="alert">{errorMessage}</p>}
        <section>
          <h2>Device</h2>
          <div className="buttons">
            {Object.entries(DEVICES).map(([name, {label}]) => (
              <button
                key={name}
                aria-pressed={name === deviceName}
                onClick={() => setDeviceName(name)}>
                {label}
              </button>
            ))}
          </div>
        </section>
        <ControlGroups controls={controls} onSelect={selectOption} />
      </aside>
    </>
  );
}
