import {useState} from 'react';

import {shapesSchema} from '../../domain/annotations';
import {parseInput} from '../../domain/fieldSchemas';

/** Saved shapes can be undone one by one, like those drawn since. */
function createHistory(savedShapes) {
  const earlierStates = savedShapes.map((_, index) =>
    savedShapes.slice(0, index),
  );
  return [...earlierStates, savedShapes];
}

/** Holds the shapes being edited. `setShapes` throws a UserError past a limit. */
export function useShapeHistory(savedShapes) {
  const [history, setHistory] = useState(() => createHistory(savedShapes));
  const shapes = history[history.length - 1];
  return {
    shapes,
    hasChanges:
      shapes.length !== savedShapes.length ||
      shapes.some((shape, index) => shape !== savedShapes[index]),
    canUndo: history.length > 1,
    undo: () =>
      setHistory(current =>
        current.length > 1 ? current.slice(0, -1) : current,
      ),
    setShapes(nextShapes) {
      parseInput(shapesSchema, nextShapes);
      setHistory(current => [...current, nextShapes]);
    },
  };
}
