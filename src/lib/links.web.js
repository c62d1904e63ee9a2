// A new tab must open within the tap, or the browser blocks it. A page cannot detect the game,
// so whether it is installed is null.

export async function openAddress(url) {
    window.open(url, '_blank', 'noopener');
}

export async function openInGame(url) {
    await openAddress(url);
    return null;
}

export async function offerShareSheet(title, text) {
    if (!navigator.share) return false;
    return navigator.share({ title, text }).then(
        () => true,
        (error) => error.name === 'AbortError',
    );
}
