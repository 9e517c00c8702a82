import {useEffect, useRef, useState} from 'react';
import {DEVICES} from '../../devices';

const STAGE_MARGIN = 56;

/** Shows the app at the device's size, scaled down to fit the window. */
export function DeviceFrame({deviceName, isRunning, launchCount}) {
  const stageRef = useRef(null);
  const [stage, setStage] = useState({width: Infinity, height: Infinity});

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) =>
      setStage(entry.contentRect),
    );
    observer.observe(stageRef.current);
    return () => observer.disconnect();
  }, []);

  const {width, height} = DEVICES[deviceName].viewport;
  const scale = Math.min(
    1,
    stage.width / (width + STAGE_MARGIN),
    stage.height / (height + STAGE_MARGIN),
  );

  return (
    <main ref={stageRef} className="stage">
      <div className="device" data-device={deviceName} style={{scale}}>
        <iframe
          key={`${launchCount}-${isRunning}`}
          title="Shineproof"
          src={isRunning ? '/app' : 'about:blank'}
          style={{width, height}}
        />
      </div>
    </main>
  );
}
