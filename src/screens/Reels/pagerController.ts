// Reconciles the card that the user scrolls to with the card that the player is on.

/** Distances are in cards. */
const ALIGNMENT_TOLERANCE = 0.01;
const MIN_SWIPE_DISTANCE = 0.2;
/** Cards further away are not mounted, so scrolling to one would show a blank list. */
const MAX_SCROLL_DISTANCE = 2;
const SCROLL_IDLE_TIMEOUT_MS = 150;

interface PagerControllerOptions {
  initialIndex: number;
  scrollToIndex: (index: number) => void;
  /** The requested card is too far to scroll to. */
  onJump: () => void;
  onSwipe: (index: number) => void;
}

export interface PagerController {
  /** Shows the card at `index`, after any gesture in progress. A swipe overrides the request. */
  requestIndex: (index: number) => void;
  /** `position` is the scroll offset divided by the card height. */
  recordScroll: (position: number) => void;
  setTouching: (isTouching: boolean) => void;
  /** A native scroll view cancels the touch when it begins to drag, so both are tracked. */
  setDragging: (isDragging: boolean) => void;
  cancelTimer: () => void;
}

export function createPagerController(options: PagerControllerOptions): PagerController {
  let requestedIndex = options.initialIndex;
  /** The card that the list rests on, or is being scrolled to by this controller. */
  let shownIndex = options.initialIndex;
  let position = options.initialIndex;
  /** A new list first scrolls from 0 to its initial card. */
  let isAutoScrolling = options.initialIndex > 0;
  let isTouching = false;
  let isDragging = false;
  /** Defined until a touch or a scroll has settled. */
  let idleTimerId: ReturnType<typeof setTimeout> | undefined;

  const isAlignedWith = (index: number) => Math.abs(position - index) <= ALIGNMENT_TOLERANCE;
  const isFingerDown = () => isTouching || isDragging;

  function cancelTimer(): void {
    clearTimeout(idleTimerId);
    idleTimerId = undefined;
  }

  /** Android does not snap a drag that a card's own scroll view passed on to the list. */
  function getSwipedIndex(): number {
    return position > shownIndex
      ? Math.ceil(position - MIN_SWIPE_DISTANCE)
      : Math.floor(position + MIN_SWIPE_DISTANCE);
  }

  function reconcilePosition(): void {
    const isUserScrolling = idleTimerId !== undefined && !isAutoScrolling;
    if (isFingerDown() || isUserScrolling) return;

    const swipedIndex = isAutoScrolling ? shownIndex : getSwipedIndex();
    const isNewSwipe = swipedIndex !== shownIndex && swipedIndex !== requestedIndex;
    if (isNewSwipe) requestedIndex = swipedIndex;
    const isJump =
      requestedIndex !== shownIndex && Math.abs(requestedIndex - position) > MAX_SCROLL_DISTANCE;
    shownIndex = requestedIndex;
    isAutoScrolling = !isAlignedWith(shownIndex);

    if (isJump) options.onJump();
    else if (isAutoScrolling) options.scrollToIndex(shownIndex);
    if (isNewSwipe) options.onSwipe(swipedIndex);
  }

  /** Leaves time for the list's own snap animation, or for a drag to follow a cancelled touch. */
  function reconcileWhenIdle(): void {
    cancelTimer();
    idleTimerId = setTimeout(() => {
      idleTimerId = undefined;
      reconcilePosition();
    }, SCROLL_IDLE_TIMEOUT_MS);
  }

  return {
    requestIndex(index) {
      if (index === requestedIndex) return;
      requestedIndex = index;
      reconcilePosition();
    },
    recordScroll(nextPosition) {
      position = nextPosition;
      if (isFingerDown()) isAutoScrolling = false;
      cancelTimer();
      if (isAlignedWith(isAutoScrolling ? shownIndex : Math.round(position))) reconcilePosition();
      else reconcileWhenIdle();
    },
    setTouching(nextIsTouching) {
      isTouching = nextIsTouching;
      reconcileWhenIdle();
    },
    setDragging(nextIsDragging) {
      isDragging = nextIsDragging;
      reconcileWhenIdle();
    },
    cancelTimer,
  };
}
