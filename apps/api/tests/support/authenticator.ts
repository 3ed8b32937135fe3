import { isoCBOR } from '@simplewebauthn/server/helpers';
import {
    createHash,
    generateKeyPairSync,
    randomBytes,
    sign,
} from 'node:crypto';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const CREDENTIAL_INCLUDED = 0x40;

function hashSha256(data: string | Buffer) {
    return createHash('sha256').update(data).digest();
}

/** Holds one ES256 passkey whose counter stays 0, as a synced one does. */
export function createAuthenticator() {
    const { privateKey, publicKey } = generateKeyPairSync('ec', {
        namedCurve: 'P-256',
    });
    const credentialId = randomBytes(16);
    const id = credentialId.toString('base64url');
    const credentialFields = { id, rawId: id, type: 'public-key' };

    function encodePublicKey() {
        const { x, y } = publicKey.export({ format: 'jwk' });
        // COSE labels: key type EC2, algorithm ES256, curve P-256, x, y.
        return isoCBOR.encode(
            new Map<number, number | Uint8Array>([
                [1, 2],
                [3, -7],
                [-1, 1],
                [-2, new Uint8Array(Buffer.from(x!, 'base64url'))],
                [-3, new Uint8Array(Buffer.from(y!, 'base64url'))],
            ])
        );
    }

    function encodeHeader(rpId: string, flags: number) {
        return Buffer.concat([hashSha256(rpId), Buffer.of(flags, 0, 0, 0, 0)]);
    }

    function encodeClientData(type: string, challenge: string, origin: string) {
        return Buffer.from(JSON.stringify({ type, challenge, origin }));
    }

    return {
        id,
        createRegistration(
            options: { challenge: string; rp: { id: string } },
            { origin = `https://${options.rp.id}` } = {}
        ) {
            const aaguid = Buffer.alloc(16);
            const authData = Buffer.concat([
                encodeHeader(
                    options.rp.id,
                    USER_PRESENT | USER_VERIFIED | CREDENTIAL_INCLUDED
                ),
                aaguid,
                Buffer.of(0, credentialId.length),
                credentialId,
                encodePublicKey(),
            ]);
            const attestation = isoCBOR.encode(
                new Map<string, string | Uint8Array | Map<string, string>>([
                    ['fmt', 'none'],
                    ['attStmt', new Map()],
                    ['authData', new Uint8Array(authData)],
                ])
            );
            return {
                ...credentialFields,
                response: {
                    clientDataJSON: encodeClientData(
                        'webauthn.create',
                        options.challenge,
                        origin
                    ).toString('base64url'),
                    attestationObject:
                        Buffer.from(attestation).toString('base64url'),
                },
            };
        },
        createAssertion(
            options: { challenge: string; rpId: string },
            { origin = `https://${options.rpId}`, isUserVerified = true } = {}
        ) {
            const authData = encodeHeader(
                options.rpId,
                USER_PRESENT | (isUserVerified ? USER_VERIFIED : 0)
            );
            const clientData = encodeClientData(
                'webauthn.get',
                options.challenge,
                origin
            );
            const signedData = Buffer.concat([
                authData,
                hashSha256(clientData),
            ]);
            return {
                ...credentialFields,
                response: {
                    clientDataJSON: clientData.toString('base64url'),
                    authenticatorData: authData.toString('base64url'),
                    signature: sign('sha256', signedData, privateKey).toString(
                        'base64url'
                    ),
                },
            };
        },
    };
}
