/** Resolves to the first value that `subscribe` emits, and then unsubscribes. */
export const readFirstValue = subscribe => {
  let unsubscribe;
  return new Promise((next, error) => {
    unsubscribe = subscribe({ next, error });
  }).finally(() => unsubscribe());
};
