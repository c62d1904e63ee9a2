export default async function healthRoutes(app) {
    app.get(
        '/health',
        {
            schema: {
                summary: 'Tells that the server is up, and if it is a demo',
                access: 'anonymous',
            },
        },
        async () => ({ status: 'ok', demo: Boolean(app.settings.demo) }),
    );
}
