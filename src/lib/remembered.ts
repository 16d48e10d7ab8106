/** Computes once for each object. By default an answer is kept only for as long as its object is. */
export const remembered =
  <Key extends object, Answer extends object>(compute: (key: Key) => Answer, answers = new WeakMap<Key, Answer>()) =>
  (key: Key) => {
    let answer = answers.get(key);
    if (!answer) answers.set(key, (answer = compute(key)));
    return answer;
  };

/** Computes on first use. */
export const once = <Answer extends object>(compute: () => Answer) => {
  let answer: Answer | undefined;
  return () => (answer ??= compute());
};
