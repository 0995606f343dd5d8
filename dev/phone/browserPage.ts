// Connects the simulated phone to the browser's address bar, focus and scroll position.
import { SCENARIO_PARAMETER_NAMES, type ScenarioQuery } from '../scenarios/scenarioOptions';
import { addFieldListener } from '../standIns/observableState';
import type { Phone } from './createPhone';
import { isMawqutCovered } from './phoneState';

const RELOAD_DELAY_MS = 1000;

/** Returns the scenario parameters and removes them from the URL, so a reload keeps stored state. */
export function consumeScenarioQuery(): ScenarioQuery | null {
  const url = new URL(window.location.href);
  if (!url.searchParams.has('scenario')) return null;

  const query = Object.fromEntries(url.searchParams);
  SCENARIO_PARAMETER_NAMES.forEach((name) => url.searchParams.delete(name));
  window.history.replaceState(null, '', url);
  return query;
}

/** Delivers a deep link through the browser history, which React Navigation observes. */
export function openBrowserPath(path: string): void {
  window.history.pushState(null, '', path);
  window.dispatchEvent(new PopStateEvent('popstate'));
}

export function connectBrowserPage(phone: Phone): void {
  // Browser tests and the developer console drive the phone through this global.
  Object.assign(window, { simulatedPhone: phone });

  // Another tab, or the previous page's worker during an import, can still hold SQLite's files.
  // expo-sqlite's worker cannot recover from that failure, so the page loads again.
  const initialUrl = window.location.href;
  addFieldListener(phone.state, 'startupError', (message) => {
    if (!message?.includes('NoModificationAllowedError')) return;
    phone.state.updateFields({ startupError: 'Waiting for Mawqut’s other tab to close.' });
    setTimeout(() => window.location.replace(initialUrl), RELOAD_DELAY_MS);
  });

  phone.state.addChangeListener(() => {
    document.body.classList.toggle('mawqut-covered', isMawqutCovered(phone.state.getSnapshot()));
  });

  // On a narrow viewport the control panel is below the screen that it has just changed.
  addFieldListener(phone.state, 'foreground', () => window.scrollTo(0, 0));

  // An open modal traps focus with a listener on the document, which would disable the panel.
  window.addEventListener(
    'focus',
    (event) => {
      const isInPanel = event.target instanceof Element && event.target.closest('#control-panel');
      if (isInPanel) event.stopPropagation();
    },
    { capture: true },
  );
}
