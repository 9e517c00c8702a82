import {useCallback, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {createId} from '../../utils/createId';
import {SheetContext} from './SheetContext';

/**
 * Hides covered content from screen readers and from keyboard focus. If the
 * view were collapsable, toggling `aria-hidden` would reparent every native
 * screen, which restarts the camera and resets scroll positions.
 */
function Layer({isCovered, children}) {
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      inert={isCovered}
      style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/**
 * Draws bottom sheets over its children. They are ordinary views, not native
 * modals, because iOS cannot present a picker or share sheet while a modal closes.
 */
export function SheetProvider({children}) {
  const [sheets, setSheets] = useState([]);

  const openSheet = useCallback(
    (Sheet, props) =>
      new Promise(resolve => {
        const id = createId();
        function onClose(result) {
          Keyboard.dismiss();
          setSheets(current => current.filter(sheet => sheet.id !== id));
          resolve(result);
        }
        Keyboard.dismiss();
        const element = <Sheet {...props} onClose={onClose} />;
        setSheets(current => [...current, {id, element}]);
      }),
    [],
  );

  return (
    <SheetContext value={openSheet}>
      <View style={styles.fill}>
        <Layer isCovered={sheets.length > 0}>{children}</Layer>
        {sheets.map(({id, element}, index) => (
          <Layer key={id} isCovered={index < sheets.length - 1}>
            {element}
          </Layer>
        ))}
      </View>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
