export class NoAnswer extends Error {}

/** Stops waiting for a call, with `NoAnswer`. The call itself goes on, and may still take effect. */
export const withDeadline = <Result>(call: Promise<Result>, milliseconds: number) =>
  new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => reject(new NoAnswer()), milliseconds);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
