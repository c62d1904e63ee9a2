/** A route for stubServer that answers only after `release()`. `asked` resolves when the call has arrived. */
export function heldRoute(answer) {
    let arrive, release;
    const asked = new Promise((resolve) => (arrive = resolve));
    const released = new Promise((resolve) => (release = resolve));
    async function route(call) {
        arrive();
        await released;
        return answer(call);
    }
    return { route, asked, release };
}
