import { createContext } from 'react';

/** True when the content of the enclosing Screen has scrolled under its header. */
export const IsScrolledContext = createContext(false);
