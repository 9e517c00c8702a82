import {useState} from 'react';
import {SCENE_NAMES} from '../../sampleScenes';
import {getSamplePhotoUrl, SAMPLE_LOGO_URL} from '../sampleUrls';
import {FileInput} from './FileInput';

const SAMPLES = [
  ...[false, true].flatMap(isClean =>
    SCENE_NAMES.map((sceneName, index) => ({
      label: `${sceneName}, ${isClean ? 'clean' : 'untidy'}`,
      fileName: 'photo.jpg',
      url: getSamplePhotoUrl({
        sceneName,
        isClean,
        orientation: index % 3 === 1 ? 'portrait' : 'landscape',
      }),
    })),
  ),
  {label: 'Sample logo', fileName: 'logo.png', url: SAMPLE_LOGO_URL},
];

async function fetchSample({url, fileName}) {
  return new File([await (await fetch(url)).blob()], fileName);
}

/** Calls `onPick` with at most `limit` files; a `limit` of 0 is unlimited. */
export function PhotoLibrary({limit, onPick}) {
  const [selection, setSelection] = useState([]);
  const isMultiple = limit !== 1;

  const pickSamples = async samples =>
    onPick(await Promise.all(samples.map(fetchSample)));

  function toggleSample(sample) {
    if (!isMultiple) {
      pickSamples([sample]);
    } else if (selection.includes(sample)) {
      setSelection(selection.filter(entry => entry !== sample));
    } else if (limit === 0 || selection.length < limit) {
      setSelection([...selection, sample]);
    }
  }

  return (
    <>
      <FileInput
        label="Choose photos from this computer"
        accept="image/*"
        multiple={isMultiple}
        onPick={onPick}
      />
      <div className="photo-grid">
        {SAMPLES.map(sample => (
          <button
            key={sample.url}
            aria-label={sample.label}
            aria-pressed={selection.includes(sample)}
            onClick={() => toggleSample(sample)}>
            <img src={sample.url} alt="" />
            {selection.includes(sample) && (
              <span>{selection.indexOf(sample) + 1}</span>
            )}
          </button>
        ))}
      </div>
      {isMultiple && (
        <button
          className="primary"
          disabled={selection.length === 0}
          onClick={() => pickSamples(selection)}>
          Add
        </button>
      )}
    </>
  );
}
