import 'virtual:fonts.css';
import './page.css';

import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import type { AppDependencies } from '@/hooks/useAppDependencies';

/** The API serves the web build, so both have one origin. */
export function mountApp(dependencies: Omit<AppDependencies, 'apiUrl'> = {}): void {
  createRoot(document.getElementById('root')!).render(<App apiUrl={window.location.origin} {...dependencies} />);
}
