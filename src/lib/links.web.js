// A new tab must open within the tap, or the browser blocks it. A page cannot detect the game.

export async function openAddress(url) {
    window.open(url, '_blank', 'noopener');
}

export async function openInGame(url) {
    await openAddress(url);
    return false;
}

export async function offerShareSheet({ title, url }) {
    if (!navigator.share) return false;
    return navigator.share({ title, url }).then(
        () => true,
        (error) => error.name === 'AbortError',
    );
}
