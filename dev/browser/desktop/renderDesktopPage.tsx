import type {Root} from 'react-dom/client';

import {DesktopPage} from './DesktopPage';

import './desktopPage.css';

export function renderDesktopPage(root: Root): void {
  root.render(<DesktopPage />);
}
