import { Lang, parse } from '@ast-grep/napi';

/** Chromium has these. Hermes, with what React Native and Expo add to it, cannot be relied on to. */
const MISSING = {
  member_expression: [
    String.raw`\.(toSorted|throwIfAborted|isWellFormed|toWellFormed|toBase64|toHex)$`,
    String.raw`\.(symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$`,
    String.raw`\.(keys|values|entries)\(\)\s*\.(map|filter|find|some|every|reduce|forEach|toArray)$`,
    String.raw`^(Object\.groupBy|Map\.groupBy|Array\.fromAsync|Promise\.try|RegExp\.escape)$`,
    String.raw`^Uint8Array\.from(Base64|Hex)$`,
    String.raw`^Intl\.(DisplayNames|DurationFormat|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter)$`,
    String.raw`\bcrypto\.(randomUUID|subtle)$`,
    String.raw`\bsignal\??\.reason$`,
    String.raw`^navigator\.(clipboard|geolocation|languages?|mediaDevices|onLine|share|storage)$`,
    String.raw`^(window|document)\.(addEventListener|body|createElement|location|matchMedia|querySelector)$`,
  ],
  identifier: [
    '^(Atomics|BroadcastChannel|FinalizationRegistry|SharedArrayBuffer|Temporal|WebAssembly)$',
    '^(indexedDB|localStorage|sessionStorage)$',
  ],
};

/** The browser tests would pass with any of these, and the phone would fail. */
export function findApisMissingFromHermes(path: string, source: string): string[] {
  const any = Object.entries(MISSING).map(([kind, names]) => ({ kind, regex: names.join('|') }));
  return parse(path.endsWith('.ts') ? Lang.TypeScript : Lang.Tsx, source)
    .root()
    .findAll({ rule: { any } })
    .map((node) => `${path}:${node.range().end.line + 1} uses ${node.text()}, which Hermes lacks.`);
}
