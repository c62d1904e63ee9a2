// Alert.alert does nothing in a browser.
export const askToConfirm = async ({ title, message }) =>
    window.confirm([title, message].filter(Boolean).join('\n\n'));
