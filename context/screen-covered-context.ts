import { createContext } from 'react';

/** True below a layer that hides the whole navigator without changing its focused route. */
export const ScreenCoveredContext = createContext(false);
