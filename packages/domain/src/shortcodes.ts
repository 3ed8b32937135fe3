/** The names that Slack and Discord copy in place of the emoji in results. */
const SHORTCODES_BY_EMOJI = {
    '⬛': ['black_large_square'],
    '⬜': ['white_large_square'],
    '🟩': ['green_square', 'large_green_square'],
    '🟨': ['yellow_square', 'large_yellow_square'],
    '🟦': ['blue_square', 'large_blue_square'],
    '🟪': ['purple_square', 'large_purple_square'],
    '🟧': ['orange_square', 'large_orange_square'],
    '🟥': ['red_square', 'large_red_square'],
    '🔵': ['blue_circle', 'large_blue_circle'],
    '🟡': ['yellow_circle', 'large_yellow_circle'],
    '💡': ['bulb', 'light_bulb'],
    '🎉': ['tada', 'party_popper'],
    '🦐': ['shrimp'],
    '🫧': ['bubbles'],
    '🤡': ['clown', 'clown_face'],
    '🐟': ['fish'],
    '🦑': ['squid'],
    '🏮': ['izakaya_lantern', 'lantern', 'red_paper_lantern'],
    '🌟': ['star2', 'glowing_star'],
    '🏆': ['trophy'],
    '📅': ['date'],
    '🌍': ['earth_africa'],
    '🌎': ['earth_americas'],
    '👑': ['crown'],
    '🌗': ['last_quarter_moon'],
    '🏁': ['checkered_flag'],
    '⬆': ['arrow_up'],
    '↗': ['arrow_upper_right'],
    '➡': ['arrow_right'],
    '↘': ['arrow_lower_right'],
    '⬇': ['arrow_down'],
    '↙': ['arrow_lower_left'],
    '⬅': ['arrow_left'],
    '↖': ['arrow_upper_left'],
    '1\u20E3': ['one'],
    '2\u20E3': ['two'],
    '3\u20E3': ['three'],
    '4\u20E3': ['four'],
    '5\u20E3': ['five'],
    '6\u20E3': ['six'],
    '7\u20E3': ['seven'],
    '8\u20E3': ['eight'],
    '9\u20E3': ['nine'],
};

const EMOJI_BY_SHORTCODE = new Map<string, string>(
    Object.entries(SHORTCODES_BY_EMOJI).flatMap(([emoji, names]) =>
        names.map((name) => [`:${name}:`, emoji] as const)
    )
);

const KNOWN_SHORTCODE = new RegExp(
    [...EMOJI_BY_SHORTCODE.keys()].join('|'),
    'g'
);

export function replaceShortcodes(text: string): string {
    return text.replace(
        KNOWN_SHORTCODE,
        (shortcode) => EMOJI_BY_SHORTCODE.get(shortcode) ?? shortcode
    );
}
