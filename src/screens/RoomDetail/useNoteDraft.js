import {useCallback, useEffect, useRef, useState} from 'react';
import * as v from 'valibot';

import {noteSchema} from '../../domain/fieldSchemas';
import {setRoomNote} from '../../domain/rooms';
import {useEditJob} from '../../hooks/useEditJob';
import {useIsAppActive} from '../../hooks/useIsAppActive';

/** Each save writes the whole job, so keystrokes within this interval share one. */
const SAVE_INTERVAL_MS = 400;

function getErrorMessage(text) {
  return v.safeParse(noteSchema, text).issues?.[0].message;
}

/**
 * Holds the room's note as typed and saves it meanwhile. A text over the limit
 * stays in the draft with `errorMessage`, and the last valid one stays saved.
 */
export function useNoteDraft({id: roomId, jobId, note}) {
  const {applyEdit} = useEditJob(jobId);
  const isAppActive = useIsAppActive();
  const [text, setText] = useState(note);
  const pendingSaveRef = useRef(null);

  const savePendingText = useCallback(() => {
    const pendingSave = pendingSaveRef.current;
    if (pendingSave) {
      pendingSaveRef.current = null;
      clearTimeout(pendingSave.timeoutId);
      applyEdit(setRoomNote, {roomId, note: pendingSave.text});
    }
  }, [applyEdit, roomId]);

  // Saves at once when the room closes or the app leaves the foreground.
  useEffect(() => savePendingText, [savePendingText, isAppActive]);

  function changeText(newText) {
    setText(newText);
    if (!getErrorMessage(newText)) {
      const timeoutId =
        pendingSaveRef.current?.timeoutId ??
        setTimeout(savePendingText, SAVE_INTERVAL_MS);
      pendingSaveRef.current = {text: newText, timeoutId};
    }
  }

  return {text, errorMessage: getErrorMessage(text), changeText};
}
