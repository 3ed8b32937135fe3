export interface License {
    name: string;
    notice: string;
    url: string;
}

export const LICENSES: License[] = [
    {
        name: 'Bricolage Grotesque',
        notice: '© The Bricolage Grotesque Project Authors. SIL Open Font License 1.1.',
        url: 'https://openfontlicense.org',
    },
    {
        name: 'Inter',
        notice: '© The Inter Project Authors. SIL Open Font License 1.1.',
        url: 'https://openfontlicense.org',
    },
    {
        name: 'Material Design Icons',
        notice: '© Pictogrammers. Apache License 2.0.',
        url: 'https://www.apache.org/licenses/LICENSE-2.0',
    },
    {
        name: 'Fluent Emoji',
        notice: '© Microsoft Corporation. MIT License.',
        url: 'https://github.com/microsoft/fluentui-emoji/blob/main/LICENSE',
    },
];
