import {createContext} from 'react';

/** Holds `openSheet`; see `useSheets`. */
export const SheetContext = createContext(null);
