/** Resolves after the next frame, so that a progress indicator is drawn before long synchronous work. */
export function waitForPaint() {
    return new Promise(resolve => {
        requestAnimationFrame(() => setTimeout(resolve, 0));
    });
}
