const MAX_REMEMBERED = 5000;

/** Works out each result once. Types, units, dates, values and sources recur all through a file, most often in a row. */
export const remembering = <Result, Given = string>(compute: (given: Given) => Result) => {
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
