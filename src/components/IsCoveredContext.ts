import {createContext} from 'react';

/** True beneath the app lock, where nothing may take focus, announce text or handle Back. */
export const IsCoveredContext = createContext(false);
