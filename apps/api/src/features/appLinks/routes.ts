import { Router } from 'express';

import type { Settings } from '@/config';

/** Serves the files that tie invite links and passkeys to the apps. */
export function createAssociationRouter(settings: Settings): Router {
    const { appleAppId, androidPackageName } = settings;
    const router = Router();
    if (appleAppId) {
        router.get(
            '/.well-known/apple-app-site-association',
            (_request, response) => {
                response.json({
                    applinks: {
                        details: [
                            {
                                appIDs: [appleAppId],
                                components: [{ '/': '/join/*' }],
                            },
                        ],
                    },
                    webcredentials: { apps: [appleAppId] },
                });
            }
        );
    }
    if (androidPackageName) {
        router.get('/.well-known/assetlinks.json', (_request, response) => {
            response.json([
                {
                    relation: [
                        'delegate_permission/common.handle_all_urls',
                        'delegate_permission/common.get_login_creds',
                    ],
                    target: {
                        namespace: 'android_app',
                        package_name: androidPackageName,
                        sha256_cert_fingerprints:
                            settings.androidCertificateFingerprints,
                    },
                },
            ]);
        });
    }
    return router;
}
