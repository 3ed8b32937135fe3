const ENTITIES: Record<string, string> = {
    '&': '&amp;',
    '<': '&lt;',
    '>': '&gt;',
    '"': '&quot;',
    "'": '&#39;',
};

export interface Html {
    markup: string;
}

type HtmlValue = string | Html | Html[] | undefined;

function renderValue(value: HtmlValue): string {
    if (typeof value === 'string') {
        return value.replace(
            /[&<>"']/g,
            (character) => ENTITIES[character] ?? character
        );
    }
    return [value]
        .flat()
        .map((fragment) => fragment?.markup)
        .join('');
}

/** A template tag that escapes strings, for text and quoted attributes. */
export function html(
    strings: TemplateStringsArray,
    ...values: HtmlValue[]
): Html {
    return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}
