// Alert.alert does nothing in a browser.
export const askToConfirm = async ({ title, message }) =>
    window.confirm([title, message].filter(Boolean).join('\n\n'));

/** Has the browser ask before it reloads or closes the page. Gives the function that stops this. */
export function askBeforeUnload() {
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
}
