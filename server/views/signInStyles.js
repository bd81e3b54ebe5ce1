// The style sheet and font files of the sign-in pages.

import { createRequire } from "node:module";

import { palette, tones } from "../../theme/palette.js";

const require = createRequire(import.meta.url);

export const FONT_PATH_BY_NAME = {
  "title.ttf":
    require.resolve("@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf"),
  "regular.ttf":
    require.resolve("@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf"),
  "bold.ttf":
    require.resolve("@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf"),
};

export const SIGN_IN_STYLES = `
@font-face { font-family: Fraunces; font-weight: 600; font-display: swap; src: url(fonts/title.ttf); }
@font-face { font-family: Figtree; font-weight: 400; font-display: swap; src: url(fonts/regular.ttf); }
@font-face { font-family: Figtree; font-weight: 700; font-display: swap; src: url(fonts/bold.ttf); }
* { box-sizing: border-box; margin: 0; }
body { background: ${palette.page}; color: ${palette.text}; font: 1rem/1.45 Figtree, system-ui, sans-serif; }
header { background: ${tones.deal.tint}; border-bottom: 10px solid ${palette.accent}; }
header p, main { max-width: 26rem; margin: 0 auto; padding: 24px 20px; }
header p {
  background: radial-gradient(circle at calc(100% - 64px) 100%, ${palette.highlight} 43px, transparent 44px);
  color: ${palette.accent}; font-size: 0.8rem; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase;
}
h1 { font: 600 1.9rem/1.2 Fraunces, Georgia, serif; }
main p { margin-top: 8px; color: ${palette.muted}; overflow-wrap: anywhere; }
strong { color: ${palette.text}; }
label { display: block; margin: 20px 0 6px; font-weight: 700; }
input, button, a { display: block; width: 100%; min-height: 48px; padding: 12px 14px; border-radius: 14px; font: inherit; }
input { border: 1px solid ${palette.inputBorder}; background: ${palette.card}; color: inherit; }
input[aria-invalid="true"] { border-color: ${palette.danger}; }
#code { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.3em; text-align: center; }
button { margin-top: 16px; border: 0; background: ${palette.accent}; color: ${palette.onAccent}; font-weight: 700; cursor: pointer; }
button:active, a:active { opacity: 0.7; }
[aria-busy] button { opacity: 0.55; cursor: progress; }
:focus-visible { outline: 2px solid ${palette.accent}; outline-offset: 2px; }
.secondary { margin-top: 4px; background: none; color: ${palette.accent}; font-weight: 700; text-align: center; text-decoration: none; }
main .error { color: ${palette.danger}; }
main .note { margin-top: 20px; font-size: 0.875rem; }
`;
