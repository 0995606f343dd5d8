// Decides when a pane scrolls to the highlighted word. It never undoes the user's own scroll.

/** Offsets are rounded to pixels. */
const OFFSET_TOLERANCE = 1;

interface WordFollower {
  recordScroll: (offset: number) => void;
  /**
   * Returns the offset to scroll to, or null to stay. After the user has scrolled, following
   * resumes when a highlighted word is in view again, or with `isForced`.
   */
  followWord: (
    word: { top: number; height: number },
    paneHeight: number,
    isForced: boolean,
  ) => number | null;
  /** Call when the pane is scrolled back to its top. */
  resetOffset: () => void;
}

export function createWordFollower(): WordFollower {
  let offset = 0;
  /** The destination of the last automatic scroll. Null after a scroll by the user. */
  let targetOffset: number | null = 0;

  return {
    recordScroll(nextOffset) {
      // A wheel, a keyboard and a screen reader send no drag event, so the direction decides.
      const isTowardTarget =
        targetOffset !== null &&
        Math.abs(nextOffset - targetOffset) <=
          Math.max(Math.abs(offset - targetOffset), OFFSET_TOLERANCE);
      if (!isTowardTarget) targetOffset = null;
      offset = nextOffset;
    },
    followWord({ top, height }, paneHeight, isForced) {
      const viewTop = targetOffset ?? offset;
      const isInView =
        top >= viewTop - OFFSET_TOLERANCE &&
        top + height <= viewTop + paneHeight + OFFSET_TOLERANCE;
      if (isInView) targetOffset = viewTop;
      if (isInView || (targetOffset === null && !isForced)) return null;

      // The previous line stays in view when the next one fits too.
      const spaceAbove = paneHeight >= 3 * height ? height : Math.min((paneHeight - height) / 2, 0);
      targetOffset = Math.max(top - spaceAbove, 0);
      return targetOffset;
    },
    resetOffset() {
      targetOffset = 0;
    },
  };
}
