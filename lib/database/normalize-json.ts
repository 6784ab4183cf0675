/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/**
 * Returns `value` as the server would store it: a JSON copy without undefined properties, in whose
 * strings NUL and lone surrogates are U+FFFD.
 */
export function normalizeJson<Value>(value: Value): Value {
  const json = JSON.stringify(value, (_key, member: unknown) =>
    typeof member === 'string' ? member.replace(UNSTORABLE_CHARACTERS, '\uFFFD') : member,
  );
  return JSON.parse(json) as Value;
}
