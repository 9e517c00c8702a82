import {useContext, useMemo} from 'react';
import * as v from 'valibot';

import {ConfirmSheet} from './ConfirmSheet';
import {FormSheet} from './FormSheet';
import {MenuSheet} from './MenuSheet';
import {SheetContext} from './SheetContext';

/**
 * Returns functions that open a bottom sheet and resolve when it closes.
 * `openSheet(Sheet, props)` renders `<Sheet {...props} onClose />` outside the
 * navigator and resolves to the argument of `onClose`.
 */
export function useSheets() {
  const openSheet = useContext(SheetContext);
  return useMemo(
    () => ({
      openSheet,
      confirm: props => openSheet(ConfirmSheet, props),
      openMenu: props => openSheet(MenuSheet, props),
      openForm: props => openSheet(FormSheet, props),

      /** A form with one field. `schema` and `onSubmit` take the text itself. */
      promptText: ({
        title,
        submitLabel,
        schema,
        initialText,
        onSubmit,
        ...field
      }) =>
        openSheet(FormSheet, {
          title,
          submitLabel,
          fields: [{name: 'text', ...field}],
          schema: v.object({text: schema}),
          initialValues: {text: initialText},
          onSubmit: ({text}) => onSubmit(text),
        }),
    }),
    [openSheet],
  );
}
