import {createContext} from 'react';

/** Tells the enclosing `Screen` that an overlay covers it, and returns the undo function. */
export type RegisterOverlay = () => () => void;

export const OverlayContext = createContext<RegisterOverlay | null>(null);
