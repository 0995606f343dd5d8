// Reconciles the card that the user scrolls to with the card that the player is on.
import { getCardRange, getDistanceToEdge } from './cardRange';

/** Distances are in cards. */
const ALIGNMENT_TOLERANCE = 0.01;
const MIN_SWIPE_DISTANCE = 0.2;
/** Cards further away are not mounted, so scrolling to one would show a blank list. */
const MAX_SCROLL_DISTANCE = 2;
/** This near an edge of its range, the list is remounted the next time that it comes to rest. */
const REMOUNT_DISTANCE = 10;
const SCROLL_IDLE_TIMEOUT_MS = 150;

interface PagerControllerOptions {
  /** The list holds `getCardRange(initialIndex)`. */
  initialIndex: number;
  /** Ends a drag that reports nothing for this long, where the platform can omit its end event. */
  dragTimeoutMs?: number;
  scrollToIndex: (index: number) => void;
  /** The list must be remounted around the requested card. */
  onRemount: () => void;
  onSwipe: (index: number) => void;
  /** No other card than the one at `index` is on screen. */
  onArrive: (index: number) => void;
  onFingerChange: (isFingerDown: boolean) => void;
}

export interface PagerController {
  /** Shows the card at `index`, after any gesture in progress. A swipe overrides the request. */
  requestIndex: (index: number) => void;
  /** `position` is the fractional ayah index at the top of the list. */
  recordScroll: (position: number) => void;
  setTouching: (isTouching: boolean) => void;
  /** A native scroll view cancels the touch when it begins to drag, so both are tracked. */
  setDragging: (isDragging: boolean) => void;
  cancelTimers: () => void;
}

export function createPagerController(options: PagerControllerOptions): PagerController {
  const range = getCardRange(options.initialIndex);
  let requestedIndex = options.initialIndex;
  /** The card that the list rests on, or is being scrolled to by this controller. */
  let shownIndex = options.initialIndex;
  let position = options.initialIndex;
  /** While true, scroll events are not swipes. A new list first scrolls to its initial card. */
  let isAutoScrolling = options.initialIndex > 0;
  /** True when an automatic scroll replaced another, whose events can still arrive. */
  let isRedirected = false;
  /** The card on which the latest touch began. */
  let touchedIndex: number | undefined;
  let isTouching = false;
  let isDragging = false;
  /** Defined until a touch or a scroll has settled. */
  let idleTimerId: ReturnType<typeof setTimeout> | undefined;
  let dragTimerId: ReturnType<typeof setTimeout> | undefined;

  const isAlignedWith = (index: number) => Math.abs(position - index) <= ALIGNMENT_TOLERANCE;
  const isFingerDown = () => isTouching || isDragging;

  function cancelIdleTimer(): void {
    clearTimeout(idleTimerId);
    idleTimerId = undefined;
  }

  /** Android does not snap a drag that a card's own scroll view passed on to the list. */
  function getSwipedIndex(): number {
    return position > shownIndex
      ? Math.ceil(position - MIN_SWIPE_DISTANCE)
      : Math.floor(position + MIN_SWIPE_DISTANCE);
  }

  function canScrollTo(index: number): boolean {
    return (
      Math.abs(index - position) <= MAX_SCROLL_DISTANCE && getDistanceToEdge(range, index) >= 0
    );
  }

  function reconcilePosition(): void {
    const isUserScrolling = idleTimerId !== undefined && !isAutoScrolling;
    if (isFingerDown() || isUserScrolling) return;

    const swipedIndex = isAutoScrolling ? shownIndex : getSwipedIndex();
    const isNewSwipe = swipedIndex !== shownIndex && swipedIndex !== requestedIndex;
    if (isNewSwipe) requestedIndex = swipedIndex;
    const hasNewTarget = requestedIndex !== shownIndex;
    shownIndex = requestedIndex;
    isRedirected ||= hasNewTarget && isAutoScrolling;
    isAutoScrolling = isRedirected || !isAlignedWith(shownIndex);

    if (hasNewTarget && !canScrollTo(shownIndex)) options.onRemount();
    else if (!isAutoScrolling) options.onArrive(shownIndex);
    else options.scrollToIndex(shownIndex);
    if (isRedirected) reconcileWhenIdle();
    if (isNewSwipe) options.onSwipe(swipedIndex);
  }

  /** A remount at rest draws the same pixels, unless the user has scrolled inside the card. */
  function remountNearEdge(): void {
    const isAtRest = !isFingerDown() && !isAutoScrolling && isAlignedWith(requestedIndex);
    const maxDistance = touchedIndex === requestedIndex ? 0 : REMOUNT_DISTANCE;
    if (isAtRest && getDistanceToEdge(range, requestedIndex) <= maxDistance) options.onRemount();
  }

  /** Leaves time for the list's own snap animation, or for a drag to follow a cancelled touch. */
  function reconcileWhenIdle(): void {
    cancelIdleTimer();
    idleTimerId = setTimeout(() => {
      idleTimerId = undefined;
      isRedirected = false;
      reconcilePosition();
      remountNearEdge();
    }, SCROLL_IDLE_TIMEOUT_MS);
  }

  function restartDragTimer(): void {
    clearTimeout(dragTimerId);
    if (!isDragging || options.dragTimeoutMs === undefined) return;
    dragTimerId = setTimeout(() => {
      isDragging = false;
      handleFingerChange();
    }, options.dragTimeoutMs);
  }

  function handleFingerChange(): void {
    options.onFingerChange(isFingerDown());
    restartDragTimer();
    reconcileWhenIdle();
  }

  reconcileWhenIdle();
  return {
    requestIndex(index) {
      if (index === requestedIndex) return;
      requestedIndex = index;
      reconcilePosition();
    },
    recordScroll(nextPosition) {
      position = nextPosition;
      if (isFingerDown()) {
        isAutoScrolling = false;
        isRedirected = false;
      }
      restartDragTimer();
      cancelIdleTimer();
      const isAligned = isAlignedWith(isAutoScrolling ? shownIndex : Math.round(position));
      if (isAligned && !isRedirected) reconcilePosition();
      reconcileWhenIdle();
    },
    setTouching(nextIsTouching) {
      isTouching = nextIsTouching;
      if (isTouching) {
        touchedIndex = shownIndex;
        // An earlier drag has ended, even if no event said so.
        isDragging = false;
      }
      handleFingerChange();
    },
    setDragging(nextIsDragging) {
      isDragging = nextIsDragging;
      handleFingerChange();
    },
    cancelTimers() {
      cancelIdleTimer();
      clearTimeout(dragTimerId);
    },
  };
}
