/** Gives a function that runs each piece of work once all before it have ended, whether or not they failed. */
export const createQueue = () => {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>) => {
    const turn = last.then(work);
    last = turn.catch(() => {});
    return turn;
  };
};
