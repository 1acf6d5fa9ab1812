import type {Root} from 'react-dom/client';

import {DesktopPage} from './DesktopPage';

import './desktopPage.css';

export function renderDesktopPage(root: Root): void {
  const appUrl = `/index.html${location.search}`;
  // With `?data=` left in the address, every reload would replace the data.
  history.replaceState(null, '', location.pathname);
  root.render(<DesktopPage appUrl={appUrl} />);
}
