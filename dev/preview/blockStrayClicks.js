/**
 * A browser follows a tap with a click on whatever is under the finger by then, which can be a screen
 * that the tap has just opened. A phone sends no such click.
 */
export function blockStrayClicks() {
    document.addEventListener('touchend', event => {
        const hasScreenChanged = event.target.closest('button')?.closest('[aria-hidden=true]');
        if (hasScreenChanged && event.cancelable) {
            event.preventDefault();
        }
    });
}
