import type { Unsubscribe } from '../../services/device';
import type { Services } from '../../services/services';
import type { Session, SessionState } from '../../session/session';
import { publishWidgets } from './publishWidgets';

/** Keeps the work off a tap's frame, and merges a burst of changes. */
export const PUBLISH_DELAY_MS = 2000;

/**
 * Updates the widgets after each change of data or session, and on opening or leaving the app. An
 * entry point calls it as the bundle loads, because a push can change the data without React.
 */
export function startWidgets(services: Services, session: Session): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromStore: Unsubscribe | undefined;

  function publishNow(): void {
    clearTimeout(timer);
    publishWidgets(services, session).catch(services.reportError);
  }

  function schedulePublish(): void {
    clearTimeout(timer);
    // A timer may never fire in the background.
    if (services.foreground.getValue()) timer = setTimeout(publishNow, PUBLISH_DELAY_MS);
    else publishNow();
  }

  function handleSessionChange({ account }: SessionState): void {
    unsubscribeFromStore?.();
    unsubscribeFromStore = account?.store.state.subscribe((state, previousState) => {
      if (state.dataset !== previousState.dataset) schedulePublish();
    });
    if (account) schedulePublish();
    else publishNow();
  }

  services.foreground.subscribe(schedulePublish);
  session.state.subscribe(handleSessionChange);
  handleSessionChange(session.state.getState());
}
