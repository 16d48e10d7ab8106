const MAX_REMEMBERED = 5000;

/** Computes once for each object. By default an answer is kept only for as long as its object is. */
export const remembered =
  <Key extends object, Answer extends object>(compute: (key: Key) => Answer, answers = new WeakMap<Key, Answer>()) =>
  (key: Key) => {
    let answer = answers.get(key);
    if (!answer) answers.set(key, (answer = compute(key)));
    return answer;
  };

/** Computes once for each text or number, and is quickest where the same one comes twice in a row, as in a file. */
export const rememberedByValue = <Result, Given = string>(compute: (given: Given) => Result) => {
  const results = new Map<Given, Result>();
  let last: Given | undefined;
  let result: Result | undefined;
  return (given: Given) => {
    if (given !== last) result = results.get((last = given));
    if (result === undefined) {
      if (results.size === MAX_REMEMBERED) results.clear();
      results.set(given, (result = compute(given)));
    }
    return result;
  };
};

/** Computes on first use. */
export const once = <Answer extends object>(compute: () => Answer) => {
  let answer: Answer | undefined;
  return () => (answer ??= compute());
};

/** A map that holds only the entries most recently read or written. */
export const recentlyUsed = <Key, Value>(capacity: number) => {
  const entries = new Map<Key, Value>();
  const set = (key: Key, value: Value) => {
    entries.delete(key);
    entries.set(key, value);
    if (entries.size > capacity) entries.delete(entries.keys().next().value as Key);
    return value;
  };
  const get = (key: Key) => {
    const value = entries.get(key);
    return value && set(key, value);
  };
  return { get, set, getOrMake: (key: Key, make: () => Value) => get(key) ?? set(key, make()) };
};
