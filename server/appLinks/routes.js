// The two files by which a phone lets the operator's app open this server's shared addresses.
import { HttpProblem } from '../http/HttpProblem.js';
import { TEXT, byKey, many, shape } from '../http/answers.js';

const schemas = {
    apple: {
        summary:
            'Names the iOS app that may open the screens of `/app/`; 404 until `IOS_APP_ID` is set',
        access: 'anonymous',
        response: {
            200: shape({
                applinks: shape({
                    details: many(shape({ appIDs: many(TEXT), components: many(byKey(TEXT)) })),
                }),
            }),
        },
    },
    android: {
        summary: 'Names the Android app that may; 404 until `ANDROID_CERT_SHA256` is set',
        access: 'anonymous',
        response: {
            200: many(
                shape({
                    relation: many(TEXT),
                    target: shape({
                        namespace: TEXT,
                        package_name: TEXT,
                        sha256_cert_fingerprints: many(TEXT),
                    }),
                }),
            ),
        },
    },
};

export default async function appLinkRoutes(app) {
    const { iosAppId, androidPackage, androidCertificates } = app.settings;

    app.get('/.well-known/apple-app-site-association', { schema: schemas.apple }, async () => {
        if (!iosAppId) throw new HttpProblem(404, 'notFound');
        return { applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/app/*' }] }] } };
    });

    app.get('/.well-known/assetlinks.json', { schema: schemas.android }, async () => {
        if (androidCertificates.length === 0) throw new HttpProblem(404, 'notFound');
        const target = {
            namespace: 'android_app',
            package_name: androidPackage,
            sha256_cert_fingerprints: androidCertificates,
        };
        return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    });
}
