const MAX_REMEMBERED = 5000;

/** Works out each text once. Types, units, values and sources recur all through a file. */
export const remembering = <Result>(compute: (text: string) => Result) => {
  const results = new Map<string, Result>();
  return (text: string) => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size === MAX_REMEMBERED) results.clear();
      results.set(text, (result = compute(text)));
    }
    return result;
  };
};
